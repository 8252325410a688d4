"""The company on a business card."""

import re
from collections.abc import Iterator
from itertools import pairwise, product

from rapidfuzz import fuzz

from inkhop_api.extraction.field_values import FieldValue
from inkhop_api.extraction.kinds.business_card.card import (
    MAX_NEIGHBOR_GAP,
    Card,
    Segment,
    join_segment,
    measure_coverage,
    measure_gap,
)
from inkhop_api.extraction.layout.paragraphs import get_font_size, have_similar_size
from inkhop_api.extraction.line import Line
from inkhop_api.extraction.ranking import Candidate, Evidence, rank_candidates
from inkhop_api.extraction.values.capitalization import restore_case
from inkhop_api.text_folding import contains_text, fold_text

COMPANY_WEIGHTS = {
    "prior": -2.0,
    "size_ratio": 2.0,
    "is_large": 1.0,
    "domain_coverage": 3.0,
    "has_legal_form": 3.5,
    "has_trade_keyword": 1.5,
    # A Japanese or Chinese name outranks its translation and its logo, which the domain matches.
    "is_cjk_organization": 2.5,
    "has_several_tokens": 0.5,
    "extra_lines": 0.5,
    "is_generic": -3.0,
    "is_job_title": -3.0,
    "is_abbreviation": -1.5,
    "is_department": -2.0,
    "is_sentence": -1.5,
    # The line under a name is the job title, unless it clearly names a company.
    "is_subtitle": -1.5,
    "is_domain_name": 2.5,
}
MAX_TOKEN_COUNT = 6
MAX_NAME_PART_TOKEN_COUNT = 2
MIN_DOMAIN_COVERAGE = 0.6
MIN_MISREAD_SIMILARITY = 70

LOGO_CHARACTERS = " >*•·|®™©"
# "Restaurant" or "Co., Ltd." alone is only a part of a name.
GENERIC_TEMPLATE = r"\W*(?:(?:<business_card.legal_forms>|<business_card.organizations>)\W*){1,2}"


def extract_company(card: Card, name: FieldValue[str | None]) -> FieldValue[str | None]:
    candidates = [
        Candidate(
            format_company(segment),
            segment.lines,
            collect_evidence(card, segment, name),
            is_guess=is_misread(card, segment) or not is_confirmed(card, segment.folded_text),
        )
        for segment in list_segments(card)
        if not segment.overlaps(name)
    ]
    for domain_name in card.domain_names:
        is_printed = any(contains_text(candidate.value, domain_name) for candidate in candidates)
        if not (is_printed or measure_coverage(fold_text(name.value or ""), [domain_name])):
            company = restore_case(domain_name.replace("-", " ").upper())
            candidates.append(Candidate(company, (), {"is_domain_name": True}, is_guess=True))
    return rank_candidates(candidates, COMPANY_WEIGHTS, is_equivalent=contains_text)


def list_segments(card: Card) -> Iterator[Segment]:
    """Yield names of up to three lines, and those that share a line with a title or an address."""
    for segment in card.segments:
        # One token of an address that matches the domain is a town.
        may_be_city = segment.text.isalpha() and segment.lines[0] not in card.plain_lines
        if not segment.remainder or (is_confirmed(card, segment.folded_text) and not may_be_city):
            yield segment
    pairs = [pair for pair in card.stacked_pairs if is_two_line_name(card, *pair)]
    pairs += [
        (left, right)
        for row in card.layout.rows
        for left, right in pairwise(line for line in row.lines if line in card.plain_lines)
        if measure_gap(left, right) < MAX_NEIGHBOR_GAP
        and any(is_generic(card, line.folded_text) for line in (left, right))
    ]
    yield from (join_segment(*pair) for pair in pairs)
    for (first, second), (other_second, third) in product(pairs, pairs):
        if second is other_second:
            yield join_segment(first, second, third)


def is_two_line_name(card: Card, upper: Line, lower: Line) -> bool:
    """Return whether the lines are a wrapped name, or a name with its trade or its legal form."""
    if card.has_keyword(upper.folded_text, "legal_forms"):
        return is_generic(card, upper.folded_text)
    if join_segment(upper, lower).is_cjk:
        return is_generic(card, lower.folded_text)
    smaller_line = min(upper, lower, key=get_font_size)
    are_large = get_font_size(smaller_line) >= card.min_large_font_size
    if not have_similar_size(upper, lower):
        part, is_same_style = smaller_line, are_large
    elif are_large or re.search(r"(?:&|\bof|\band|\bde)$", upper.folded_text):
        return True
    else:
        part, is_same_style = lower, upper.text.isupper() == lower.text.isupper()
    return len(part.text.split()) <= MAX_NAME_PART_TOKEN_COUNT and (
        is_same_style or card.is_organization(part.folded_text)
    )


def format_company(segment: Segment) -> str:
    parts = [segment.text] if segment.remainder else [line.text for line in segment.lines]
    return " ".join(restore_case(part.strip(LOGO_CHARACTERS)) for part in parts)


def measure_domain_coverage(card: Card, folded_text: str) -> float:
    """A small business without a domain puts its name before the "@"."""
    return measure_coverage(folded_text, card.domain_names or card.mailbox_names)


def is_confirmed(card: Card, folded_text: str) -> bool:
    return (
        card.has_keyword(folded_text, "legal_forms", "institutions")
        or measure_domain_coverage(card, folded_text) >= MIN_DOMAIN_COVERAGE
    )


def is_generic(card: Card, folded_text: str) -> bool:
    return card.vocabulary.has_full_match(folded_text, GENERIC_TEMPLATE)


def is_misread(card: Card, segment: Segment) -> bool:
    """A logo's lettering is misread more often than the plain print of the domain."""
    letters = re.sub("[^a-z0-9]", "", segment.folded_text)
    domain_names = [name.replace("-", "") for name in card.domain_names]
    return letters not in domain_names and any(
        fuzz.ratio(letters, name) >= MIN_MISREAD_SIMILARITY and abs(len(letters) - len(name)) <= 1
        for name in domain_names
    )


def is_abbreviation(card: Card, folded_text: str) -> bool:
    """Return whether `folded_text` is a logo that another line spells out in full."""
    return folded_text.isalpha() and any(
        len(line.text) > len(folded_text)
        and measure_coverage(line.folded_text, [folded_text]) == 1
        and card.is_organization(line.folded_text)
        for line in card.plain_lines
    )


def collect_evidence(card: Card, segment: Segment, name: FieldValue[str | None]) -> Evidence:
    text, token_count = segment.folded_text, len(segment.text.split())
    is_organization = card.is_organization(text)
    return {
        "size_ratio": card.measure_size_ratio(segment),
        "is_large": card.is_large(segment),
        "domain_coverage": measure_domain_coverage(card, text),
        "has_legal_form": card.has_keyword(text, "legal_forms"),
        "has_trade_keyword": card.has_trade_keyword(text),
        "is_cjk_organization": segment.is_cjk and is_organization,
        "has_several_tokens": token_count > 1 and not segment.is_cjk,
        "extra_lines": len(segment.lines) - 1,
        "is_generic": is_generic(card, text),
        "is_job_title": card.is_job_title(text),
        "is_abbreviation": is_abbreviation(card, text),
        "is_department": card.has_keyword(text, "departments"),
        "is_sentence": token_count > MAX_TOKEN_COUNT
        or (card.has_keyword(text, "sentence_markers") and not is_organization),
        "is_subtitle": not segment.remainder and card.find_subtitle(name) in segment.lines,
    }
