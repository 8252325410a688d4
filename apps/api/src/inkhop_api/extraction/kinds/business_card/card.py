"""The text of a business card, and what its keywords say about the role of each part."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from functools import cached_property
from itertools import islice
from statistics import median_low

from rapidfuzz import fuzz

from inkhop_api.extraction.field_values import FieldValue
from inkhop_api.extraction.kinds.business_card.phones import NUMBER, PHONE_LABEL
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.layout.paragraphs import are_stacked, get_font_size
from inkhop_api.extraction.line import WIDE_CHARACTER_PATTERN, Line
from inkhop_api.extraction.values.addresses import is_address
from inkhop_api.extraction.values.web_addresses import (
    get_domain_name,
    has_web_address,
    is_shared_domain,
    split_address,
)
from inkhop_api.text_folding import contains_text, fold_text

MIN_FUZZY_MATCH_LENGTH = 5
MIN_SIMILARITY = 85
MIN_LARGE_RELATIVE_SIZE = 1.3
# In font sizes.
MAX_NEIGHBOR_GAP = 2
MAX_LINE_COUNT = 50
MAX_SEGMENT_LENGTH = 90
MAX_SEPARATOR_COUNT = 6

SEPARATOR_TEMPLATE = (
    r" ?[|｜/•·~] ?|, ?(?! ?<business_card.legal_forms>)| (?:at|[@-]) |(?<=[ぁ-힣]) "
    rf"|(?<=[ぁ-힣])(?=[a-z]{{3}})|(?<=[a-z])\W{{1,3}}(?:{PHONE_LABEL}\W{{0,3}})?(?={NUMBER})"
)
NUMBER_PATTERN = re.compile(NUMBER)
# Email addresses spell Cyrillic names in Latin letters.
ROMANIZATION_TABLE = str.maketrans("абвгдезиійклмнопрстуфыэє", "abvgdeziiyklmnoprstufyee", "ъь") | (
    str.maketrans(
        {"ж": "zh", "х": "kh", "ц": "ts", "ч": "ch", "ш": "sh", "щ": "sch", "ю": "yu", "я": "ya"}
    )
)


@dataclass(frozen=True)
class Segment:
    """A line, a part of one, or several lines that may hold one value."""

    text: str
    lines: Sequence[Line]
    # The folded text of the other part of the line.
    remainder: str = ""

    @cached_property
    def folded_text(self) -> str:
        return fold_text(self.text)

    @property
    def font_size(self) -> float:
        return max(map(get_font_size, self.lines))

    @property
    def is_cjk(self) -> bool:
        return bool(WIDE_CHARACTER_PATTERN.search(self.text))

    def overlaps(self, field_value: FieldValue[str | None]) -> bool:
        shares_line = any(line in field_value.lines for line in self.lines)
        return shares_line and not contains_text(self.remainder, field_value.value or "")


class Card:
    def __init__(self, layout: Layout, web_addresses: Sequence[str]) -> None:
        self.layout = layout
        self.vocabulary = layout.vocabulary
        # The letters before the "@" of each email address.
        self.mailbox_names = [
            re.sub("@.*|[^a-z]", "", item) for item in web_addresses if "@" in item
        ]
        # The registered names of the card's own domains.
        self.domain_names = [
            get_domain_name(address) for address in web_addresses if not is_shared_domain(address)
        ]
        # A site at a hosting service has its owner's name as the subdomain.
        subdomains = (split_address(item).subdomain for item in web_addresses if "@" not in item)
        self.domain_names += filter(re.compile("[a-z-]{5,}").fullmatch, subdomains)
        # These hold no phone number, web address or postal address.
        self.segments = [
            segment
            for line in layout.lines[:MAX_LINE_COUNT]
            for segment in self._split_line(line)
            if is_plain_text(segment.folded_text)
        ]
        self.plain_lines = [segment.lines[0] for segment in self.segments if not segment.remainder]
        self.max_font_size = max(map(get_font_size, self.plain_lines or layout.lines))
        self.min_large_font_size = MIN_LARGE_RELATIVE_SIZE * median_low(
            map(get_font_size, layout.lines)
        )

    def _split_line(self, line: Line) -> Iterator[Segment]:
        yield Segment(line.text, [line])
        separators = self.vocabulary.compile_template(SEPARATOR_TEMPLATE).finditer(line.folded_text)
        for separator in islice(separators, MAX_SEPARATOR_COUNT):
            yield from split_line(line, *separator.span())

    @cached_property
    def stacked_pairs(self) -> list[tuple[Line, Line]]:
        pairs = ((line, self.layout.find_line_below(line)) for line in self.plain_lines)
        return [
            (upper, lower)
            for upper, lower in pairs
            if lower and lower in self.plain_lines and are_stacked(upper, lower)
        ]

    @cached_property
    def title_lines(self) -> list[Line]:
        return [line for line in self.plain_lines if self.is_job_title(line.folded_text)]

    def has_keyword(self, folded_text: str, *list_names: str) -> bool:
        return self.vocabulary.has_keyword(
            folded_text, *(f"business_card.{name}" for name in list_names)
        )

    def is_job_title(self, folded_text: str) -> bool:
        endings = tuple(self.vocabulary.get_phrases("business_card.job_title_endings"))
        return not self.has_keyword(folded_text, "legal_forms") and (
            self.has_keyword(folded_text, "job_titles")
            or any(token.endswith(endings) for token in re.findall(r"\w+", folded_text))
        )

    def has_trade_keyword(self, folded_text: str) -> bool:
        endings = tuple(self.vocabulary.get_phrases("business_card.organization_endings"))
        # The stem's length tells "Pizzaria" from "Maria".
        suffixes = re.findall(r"(?:\w{4}|[ぁ-힣]{2})(?<![ぁ-힣]{4})(\w+)", folded_text)
        return self.has_keyword(folded_text, "organizations", "institutions") or any(
            suffix.endswith(endings) for suffix in suffixes
        )

    def is_organization(self, folded_text: str) -> bool:
        return self.has_keyword(folded_text, "legal_forms") or self.has_trade_keyword(folded_text)

    def measure_size_ratio(self, segment: Segment) -> float:
        return min(segment.font_size / self.max_font_size, 1)

    def is_large(self, segment: Segment) -> bool:
        return segment.font_size >= min(self.min_large_font_size, self.max_font_size)

    def find_subtitle(self, name: FieldValue[str | None]) -> Line | None:
        """Return the line directly under the person's `name`."""
        lower = self.layout.find_line_below(name.lines[-1]) if name.lines else None
        return lower if lower and measure_gap(name.lines[-1], lower) < 1 else None


def join_segment(*lines: Line) -> Segment:
    return Segment(" ".join(line.text for line in lines), lines)


def split_line(line: Line, start: int, end: int) -> Iterator[Segment]:
    """Yield the parts of `line` before `start` and after `end`, unless one of them is blank."""
    before, after = line.text[:start].strip(), line.text[end:].strip()
    if before and after:
        yield Segment(before, [line], fold_text(after))
        yield Segment(after, [line], fold_text(before))


def is_plain_text(folded_text: str) -> bool:
    letter_count = sum(map(str.isalpha, folded_text))
    return (
        letter_count > max(len(folded_text.replace(" ", "")) / 2, 1)
        and len(folded_text) <= MAX_SEGMENT_LENGTH
        and "@" not in folded_text.replace(" @ ", "")
        and not NUMBER_PATTERN.search(folded_text)
        and not (has_web_address(folded_text) or is_address(folded_text))
    )


def measure_gap(line: Line, other_line: Line) -> float:
    """Return the distance between two lines, in font sizes of `line`."""
    return line.measure_distance(other_line) / get_font_size(line)


def split_tokens(folded_text: str) -> list[str]:
    return re.findall("[a-z0-9]+", folded_text.translate(ROMANIZATION_TABLE))


def contains_similar_text(text: str, part: str) -> bool:
    if len(part) < MIN_FUZZY_MATCH_LENGTH or len(part) > len(text):
        return len(part) > 2 and part in text
    return fuzz.partial_ratio(part, text) >= MIN_SIMILARITY


def measure_coverage(folded_text: str, identifiers: Sequence[str]) -> float:
    """Return the largest share of one of `identifiers` that the tokens or their initials spell."""
    tokens = split_tokens(folded_text)
    # An acronym may leave out tokens such as "of".
    acronyms = {"".join(token[0] for token in tokens if len(token) >= length) for length in (1, 4)}
    coverages = [
        1.0
        if len(identifier) > 1 and identifier in {*acronyms, "".join(tokens)}
        else sum(len(token) for token in set(tokens) if contains_similar_text(identifier, token))
        / len(identifier)
        for identifier in identifiers
        if identifier
    ]
    return min(max(coverages, default=0), 1)
