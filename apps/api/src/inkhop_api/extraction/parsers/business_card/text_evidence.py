"""What the words of a line say about its role on a business card."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from functools import cached_property

from rapidfuzz import fuzz

from inkhop_api.extraction.headings import Paragraph, are_stacked, get_font_size
from inkhop_api.extraction.keywords import load_keywords
from inkhop_api.extraction.layout import Layout
from inkhop_api.extraction.line import Line

KEYWORDS = load_keywords("business_card")
MIN_FUZZY_MATCH_LENGTH = 5
MIN_SIMILARITY = 85

JOB_TITLE_ENDINGS = tuple(KEYWORDS["job_title_endings"].phrases)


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
        return max(map(get_font_size, self.free_lines))

    def list_lines_except(self, *paragraphs: Paragraph | None) -> list[Line]:
        used_lines = {line for paragraph in paragraphs if paragraph for line in paragraph.lines}
        return [line for line in self.free_lines if line not in used_lines]

    def find_stacked_pairs(self, lines: Sequence[Line]) -> Iterator[Paragraph]:
        for upper in lines:
            lower = self.layout.find_line_below(upper)
            if lower and lower in lines and are_stacked(upper, lower):
                yield Paragraph((upper, lower))


def split_words(folded_text: str) -> list[str]:
    return re.findall("[a-z0-9]+", folded_text)


def has_keyword(list_name: str, folded_text: str) -> bool:
    return bool(KEYWORDS[list_name].search(folded_text))


def is_job_title(folded_text: str) -> bool:
    return not has_keyword("legal_forms", folded_text) and (
        has_keyword("job_titles", folded_text)
        or any(word.endswith(JOB_TITLE_ENDINGS) for word in split_words(folded_text))
    )


def is_organization(folded_text: str) -> bool:
    return has_keyword("legal_forms", folded_text) or has_keyword("organizations", folded_text)


def contains_similar_text(text: str, part: str) -> bool:
    if len(part) < MIN_FUZZY_MATCH_LENGTH or len(part) > len(text):
        return len(part) > 2 and part in text
    return fuzz.partial_ratio(part, text) >= MIN_SIMILARITY


def measure_coverage(folded_text: str, identifiers: Sequence[str]) -> float:
    """Return the largest share of one of `identifiers` that the words or their initials spell."""
    words = split_words(folded_text)
    initials = "".join(word[0] for word in words)
    coverages = [
        1.0
        if len(initials) > 1 and identifier == initials
        else sum(len(word) for word in set(words) if contains_similar_text(identifier, word))
        / len(identifier)
        for identifier in identifiers
        if identifier
    ]
    return min(max(coverages, default=0), 1)
