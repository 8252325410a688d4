"""What the words of a line say about its role on a business card."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from functools import cached_property
from statistics import median_low

from rapidfuzz import fuzz

from inkhop_api.extraction.keywords import load_keywords
from inkhop_api.extraction.kinds.business_card.phones import NUMBER_PATTERN
from inkhop_api.extraction.kinds.business_card.web_addresses import (
    find_websites,
    get_domain_name,
    is_shared_domain,
)
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.layout.paragraphs import Paragraph, are_stacked, get_font_size
from inkhop_api.extraction.line import Line
from inkhop_api.extraction.values.addresses import is_address

KEYWORDS = load_keywords("business_card")
MIN_FUZZY_MATCH_LENGTH = 5
MIN_SIMILARITY = 85
MIN_LARGE_RELATIVE_SIZE = 1.3
MAX_FREE_LINE_COUNT = 60

JOB_TITLE_ENDINGS = tuple(KEYWORDS["job_title_endings"].phrases)
# The stem's length tells "Pizzaria" from "Maria".
TRADE_WORD_PATTERN = re.compile(
    rf"(?:[a-z]{{4}}|[^ -~]{{2}})(?:{'|'.join(KEYWORDS['organization_endings'].phrases)})\b"
)


@dataclass(frozen=True)
class Card:
    layout: Layout
    # The lines that hold no phone number, web address or postal address.
    free_lines: list[Line]
    # The letters before the "@" of each email address.
    mailbox_names: list[str]
    # The registered names of the card's own domains.
    domain_names: list[str]

    @cached_property
    def max_font_size(self) -> float:
        return max(map(get_font_size, self.free_lines or self.layout.lines))

    @cached_property
    def min_large_font_size(self) -> float:
        return MIN_LARGE_RELATIVE_SIZE * median_low(map(get_font_size, self.layout.lines))

    @property
    def company_identifiers(self) -> list[str]:
        """A small business without a domain puts its name before the "@"."""
        return self.domain_names or self.mailbox_names

    def list_lines_except(self, *paragraphs: Paragraph | None) -> list[Line]:
        used_lines = {line for paragraph in paragraphs if paragraph for line in paragraph.lines}
        return [line for line in self.free_lines if line not in used_lines]

    def find_stacked_pairs(self, lines: Sequence[Line]) -> Iterator[Paragraph]:
        for upper in lines:
            lower = self.layout.find_line_below(upper)
            if lower and lower in lines and are_stacked(upper, lower):
                yield Paragraph((upper, lower))


def has_web_address(line: Line) -> bool:
    return "@" in line.text or bool(find_websites(line.folded_text))


def is_free_line(line: Line) -> bool:
    text = line.folded_text
    return (
        line.letter_count > 1
        and line.is_mostly_letters
        and not (has_web_address(line) or NUMBER_PATTERN.search(text) or is_address(text))
    )


def build_card(layout: Layout, web_addresses: list[str]) -> Card:
    return Card(
        layout,
        list(filter(is_free_line, layout.lines))[:MAX_FREE_LINE_COUNT],
        mailbox_names=[re.sub("@.*|[^a-z]", "", item) for item in web_addresses if "@" in item],
        domain_names=[
            get_domain_name(item) for item in web_addresses if not is_shared_domain(item)
        ],
    )


def split_words(folded_text: str) -> list[str]:
    return re.findall("[a-z0-9]+", folded_text)


def has_keyword(list_name: str, folded_text: str) -> bool:
    return bool(KEYWORDS[list_name].search(folded_text))


def is_job_title(folded_text: str) -> bool:
    return not has_keyword("legal_forms", folded_text) and (
        has_keyword("job_titles", folded_text)
        or any(word.endswith(JOB_TITLE_ENDINGS) for word in split_words(folded_text))
    )


def has_trade_word(folded_text: str) -> bool:
    return has_keyword("organizations", folded_text) or bool(TRADE_WORD_PATTERN.search(folded_text))


def is_organization(folded_text: str) -> bool:
    return has_keyword("legal_forms", folded_text) or has_trade_word(folded_text)


def contains_similar_text(text: str, part: str) -> bool:
    if len(part) < MIN_FUZZY_MATCH_LENGTH or len(part) > len(text):
        return len(part) > 2 and part in text
    return fuzz.partial_ratio(part, text) >= MIN_SIMILARITY


def measure_coverage(folded_text: str, identifiers: Sequence[str]) -> float:
    """Return the largest share of one of `identifiers` that the words or their initials spell."""
    words = split_words(folded_text)
    # An acronym may leave out words such as "of".
    acronyms = {"".join(word[0] for word in words if len(word) >= length) for length in (1, 4)}
    coverages = [
        1.0
        if len(identifier) > 1 and identifier in acronyms
        else sum(len(word) for word in set(words) if contains_similar_text(identifier, word))
        / len(identifier)
        for identifier in identifiers
        if identifier
    ]
    return min(max(coverages, default=0), 1)
