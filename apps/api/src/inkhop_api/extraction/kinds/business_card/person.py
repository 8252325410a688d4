"""The name of the person on a business card."""

import re
from collections.abc import Iterator

from inkhop_api.extraction.field_values import FieldValue
from inkhop_api.extraction.kinds.business_card.card import (
    MAX_NEIGHBOR_GAP,
    Card,
    Segment,
    join_segment,
    measure_coverage,
    measure_gap,
    split_line,
)
from inkhop_api.extraction.layout.paragraphs import have_similar_size
from inkhop_api.extraction.line import Line
from inkhop_api.extraction.ranking import Candidate, Evidence, rank_candidates
from inkhop_api.extraction.values.addresses import is_address
from inkhop_api.extraction.values.person_names import (
    format_name,
    has_frequent_name,
    has_name_form,
    remove_honorifics,
)
from inkhop_api.text_folding import contains_text, fold_text

NAME_WEIGHTS = {
    "prior": -1.0,
    "size_ratio": 2.0,
    "matches_mailbox": 3.0,
    "has_honorific": 2.5,
    "has_frequent_name": 2.0,
    "has_initial": 1.0,
    "tokens_beside_patronymic": 3.0,
    "is_near_title": 1.0,
    "precedes_title": 1.0,
    "shares_line_with_title": 2.0,
    # A card in Japanese or Chinese repeats the name in Latin letters, which the email matches.
    "is_large_cjk": 4.0,
    "is_romanization": -2.0,
    "has_two_characters": -2.5,
    "is_part_of_line": -1.0,
    "is_part_of_name": -4.0,
    # The card has no job title and no legal form, so its heading may name a business.
    "may_name_business": -1.5,
    "domain_coverage": -1.5,
    "is_organization": -4.5,
    "has_sentence_keyword": -2.5,
    "has_lowercase_token": -1.0,
}
MIN_MAILBOX_COVERAGE = 0.4

# A capital inside a token is often a misread letter, such as "B" for "ß".
MISREAD_CASE_PATTERN = re.compile(r"[a-z](?<!\b[A-Z].)(?<!Mac)[A-Z]")
INITIAL_PATTERN = re.compile(r"\b[A-ZА-Я]\.")
PATRONYMIC_PATTERN = re.compile(r"(?:[оеії]в(?:ич|на)|ьич|ична|[oe]v(?:ich|na))\b")


def extract_name(card: Card) -> FieldValue[str | None]:
    candidates = []
    for segment in list_segments(card):
        name = read_name(segment.text)
        if is_possible_name(card, name):
            evidence = collect_evidence(card, segment, name)
            is_misread = bool(MISREAD_CASE_PATTERN.search(name) or evidence["has_two_characters"])
            candidates.append(Candidate(name, segment.lines, evidence, is_guess=is_misread))
    return rank_candidates(candidates, NAME_WEIGHTS, is_equivalent=contains_text)


def read_name(text: str) -> str:
    # A comma may follow a leading family name, or precede a suffix.
    first_token, _, remainder = text.partition(", ")
    if (
        remainder
        and first_token.isalpha()
        and first_token.isascii()
        and has_frequent_name(first_token)
    ):
        text = f"{first_token} {remainder}"
    text = re.sub(r",(?= (?:[JS]r|JR|II|III|IV)\b)", "", text)
    return format_name(re.sub(r"\b- | -\b", "-", remove_honorifics(text)))


def list_segments(card: Card) -> Iterator[Segment]:
    yield from (item for item in card.segments if not is_address(item.lines[0].folded_text))
    for segment in split_at_job_titles(card):
        if segment.is_cjk or has_name_evidence(card, segment.text):
            yield segment
    yield from (join_segment(*pair) for pair in card.stacked_pairs if is_wrapped_name(card, *pair))
    # Wide spacing or a second type style splits a name into the lines of one row.
    for row in card.layout.rows:
        lines = [line for line in row.lines if line in card.plain_lines or len(line.text) == 1]
        lines = [line for line in lines if line not in card.title_lines]
        if (
            lines[1:]
            and have_similar_size(lines[0], lines[-1])
            and measure_gap(*lines[:2]) < MAX_NEIGHBOR_GAP
        ):
            yield join_segment(*lines)


def split_at_job_titles(card: Card) -> Iterator[Segment]:
    """Yield the parts of lines such as "Ada Sample Sales Manager", which have no separator."""
    pattern = card.vocabulary.get_pattern("business_card.job_titles")
    for line in card.title_lines:
        if keywords := list(pattern.finditer(line.folded_text)):
            for index in (keywords[0].start(), keywords[-1].end()):
                yield from split_line(line, index, index)


def matches_mailbox(card: Card, text: str) -> bool:
    return measure_coverage(fold_text(text), card.mailbox_names) >= MIN_MAILBOX_COVERAGE


def has_name_evidence(card: Card, text: str) -> bool:
    return has_frequent_name(text) or matches_mailbox(card, text)


def is_wrapped_name(card: Card, upper: Line, lower: Line) -> bool:
    segment = join_segment(upper, lower)
    if PATRONYMIC_PATTERN.search(segment.folded_text):
        return segment.text.count(" ") == 2
    return (segment.text.count(" ") == 1 and not segment.is_cjk) or (
        have_similar_size(upper, lower)
        and has_name_evidence(card, upper.text)
        and matches_mailbox(card, lower.text)
    )


def is_possible_name(card: Card, name: str) -> bool:
    folded_name = fold_text(name)
    return has_name_form(name) and not (
        card.is_job_title(folded_name)
        or card.is_job_title(folded_name.replace(" ", ""))
        or card.has_keyword(folded_name, "legal_forms", "departments", "title_modifiers")
    )


def collect_evidence(card: Card, segment: Segment, name: str) -> Evidence:
    folded_name, lines = fold_text(name), segment.lines
    is_organization = card.is_organization(segment.folded_text) or card.has_keyword(
        segment.folded_text, "departments"
    )
    is_large = card.is_large(segment)
    title_lines = [line for line in card.title_lines if line not in lines]
    has_inline_title = card.is_job_title(segment.remainder)
    # In "Director, Key Accounts", the second part belongs to the title.
    may_continue_title = not (
        segment.is_cjk or lines[0].text.startswith(segment.text) or has_name_evidence(card, name)
    )
    title_gaps = (measure_gap(title_line, line) for line in lines for title_line in title_lines)
    is_romanized_inline = segment.is_cjk and segment.remainder.isascii()
    may_name_business = is_large and not (
        card.title_lines or card.has_keyword(card.layout.folded_text, "legal_forms")
    )
    has_patronymic = bool(PATRONYMIC_PATTERN.search(folded_name))
    return {
        "size_ratio": card.measure_size_ratio(segment),
        # A mailbox at a mail provider is as often named after a business.
        "matches_mailbox": matches_mailbox(card, name)
        and bool(card.domain_names or not may_name_business),
        "has_honorific": remove_honorifics(segment.text) != segment.text.strip(" ,"),
        "has_frequent_name": has_frequent_name(name),
        "has_initial": bool(INITIAL_PATTERN.search(name)),
        "tokens_beside_patronymic": has_patronymic * name.count(" "),
        "is_near_title": has_inline_title or any(gap < MAX_NEIGHBOR_GAP for gap in title_gaps),
        "precedes_title": card.layout.find_line_below(lines[-1]) in title_lines,
        "shares_line_with_title": has_inline_title and not may_continue_title,
        "is_large_cjk": segment.is_cjk and is_large and not is_organization,
        "is_romanization": not segment.is_cjk and join_segment(*card.title_lines).is_cjk,
        "has_two_characters": len(name.replace(" ", "")) == 2,
        "is_part_of_line": bool(segment.remainder) and not is_romanized_inline,
        "is_part_of_name": segment.is_cjk and is_part_of_name(card, segment),
        "may_name_business": may_name_business,
        "domain_coverage": measure_coverage(folded_name, card.domain_names),
        "is_organization": is_organization,
        "has_sentence_keyword": card.has_keyword(folded_name, "sentence_markers"),
        "has_lowercase_token": any(map(str.islower, segment.text.split())),
    }


def is_part_of_name(card: Card, segment: Segment) -> bool:
    """Return whether the CJK token next to `segment` is too short for anything but its name."""
    tokens = (
        card.vocabulary.get_pattern("business_card.job_titles").sub("|", segment.remainder).split()
    )
    is_first_part = segment.lines[0].text.startswith(segment.text)
    return bool(tokens and re.fullmatch("[ぁ-힣]{1,2}", tokens[0 if is_first_part else -1]))
