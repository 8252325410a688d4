"""The directions and warnings of a medicine, as whole sentences."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace
from itertools import pairwise

from inkhop_api.extraction.kinds.medicine.passages import (
    FORM,
    SENTENCE_END_PATTERN,
    Passage,
    Section,
    group_passages,
    is_detail,
    is_unfinished,
)
from inkhop_api.extraction.layout.markdown import join_wrapped_text
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.layout.rows import select_lines_in_span
from inkhop_api.extraction.line import Line
from inkhop_api.extraction.vocabulary import Vocabulary
from inkhop_api.text_folding import fold_text

MAX_CLAIM_TOKEN_COUNT = 5

# The first alternative consumes the period of an abbreviation, and of the initial in "Dr J. Patel".
BOUNDARY_TEMPLATE = (
    r"<medicine.abbreviations>(?:\.? [a-z])?\.|(?P<end>。|[.!?] |(?<=[a-z]{3})\.(?=[a-z]{2}))"
)
# A verb at the start, or after a lead-in such as "Adults:".
IMPERATIVE_TEMPLATE = r"(?:^|[:,] ?)<medicine.instruction_verbs>"
DOSE_TEMPLATE = rf"(?:[0-9½]|<medicine.counts>) ?(?:{FORM}|<medicine.dose_units>)"
ADVICE_TEMPLATE = r"<medicine.warning_phrases>|^<medicine.warning_openers>"
WARNING_TEMPLATE = rf"{ADVICE_TEMPLATE}|<medicine.negations>"


@dataclass(frozen=True)
class Sentence:
    text: str
    lines: Sequence[Line]
    section: Section | None
    # False if the start or the end of the sentence is missing from the photo.
    is_whole: bool
    # True if a period, a bullet or a heading marks the text as more than a stray line.
    is_marked: bool


def list_statements(layout: Layout) -> list[Sentence]:
    """Return the directions and the warnings, each with the section that its wording implies."""
    statements = []
    previous_section: Section = "other"
    for sentence in list_sentences(layout):
        section = classify_sentence(sentence, layout.vocabulary)
        if previous_section == "directions" and qualifies_direction(
            sentence, section, layout.vocabulary
        ):
            section = "directions"
        if section != "other":
            statements.append(replace(sentence, section=section))
        previous_section = section
    return statements


def qualifies_direction(sentence: Sentence, section: Section, vocabulary: Vocabulary) -> bool:
    """Return whether `sentence` alters the preceding direction, as "Then take one" does."""
    text = fold_text(sentence.text)
    if vocabulary.starts_with_keyword(text, "medicine.step_openers"):
        return True
    if section == "warnings" or sentence.section == "other" or is_detail(text, vocabulary):
        return False
    return vocabulary.has_keyword(text, "medicine.schedules", "medicine.dose_qualifiers")


def list_sentences(layout: Layout) -> Iterator[Sentence]:
    """Yield the sentences in reading order. Each list item starts with the heading of its list."""
    passages = group_passages(layout)
    heading: Sentence | None = None
    for passage, following in zip(passages, [*passages[1:], None], strict=False):
        sentences = list(split_sentences(passage, layout.vocabulary))
        is_heading = is_list_heading(passage, layout.vocabulary)
        # A heading in lower case, such as "if you have:", completes the one above it.
        starts_list = is_heading and not passage.text[0].islower()
        if starts_list or passage.follows_heading or not passage.is_list_item:
            heading = None
        elif heading:
            item = sentences[0]
            text = join_wrapped_text(heading.text, item.text)
            sentences[0] = replace(item, text=text, lines=[*heading.lines, *item.lines])
        precedes_item = following and following.is_list_item and not following.follows_heading
        if precedes_item and is_heading:
            heading = sentences.pop()
        yield from sentences


def is_list_heading(passage: Passage, vocabulary: Vocabulary) -> bool:
    text = fold_text(passage.text)
    if text.endswith(":"):
        return True
    is_open = not (passage.is_list_item or SENTENCE_END_PATTERN.search(text))
    is_warning = vocabulary.has_match(text, WARNING_TEMPLATE)
    return is_open and (is_warning or is_unfinished(text, vocabulary))


def split_sentences(passage: Passage, vocabulary: Vocabulary) -> Iterator[Sentence]:
    text = passage.text
    boundaries = [
        match.end()
        for match in vocabulary.compile_template(BOUNDARY_TEMPLATE).finditer(fold_text(text))
        if match["end"] and text[match.end() :].strip() and not text[match.end()].islower()
    ]
    is_introduced = passage.is_list_item or passage.follows_heading
    for start, end in pairwise([0, *boundaries, len(text)]):
        sentence = text[start:end].strip()
        has_period = bool(SENTENCE_END_PATTERN.search(sentence))
        lacks_start = sentence[0].islower() and not is_introduced
        # An item may end in the comma or the conjunction that leads to the next one.
        lacks_end = is_unfinished(
            re.sub(r",( \w{1,4})?$", "", sentence) if passage.is_list_item else sentence, vocabulary
        )
        lines = select_lines_in_span(passage.lines, passage.parts, start, end)
        is_whole = not (lacks_start or lacks_end)
        yield Sentence(sentence, lines, passage.section, is_whole, has_period or is_introduced)


def classify_sentence(sentence: Sentence, vocabulary: Vocabulary) -> Section:
    text = fold_text(sentence.text)
    if is_detail(text, vocabulary) or text.endswith("?"):
        return "other"
    warning = vocabulary.compile_template(WARNING_TEMPLATE).search(text)
    # "Take 1 tablet daily, but not with milk" is a direction, since the dose comes first.
    opening = text[: warning.start()] if warning else text
    has_verb = vocabulary.has_match(opening, IMPERATIVE_TEMPLATE)
    has_dose = vocabulary.has_match(opening, DOSE_TEMPLATE)
    has_schedule = vocabulary.has_keyword(opening, "medicine.schedules")
    is_whole_clause = not warning or re.search(r"[,;(] ?(\w+ )?$", opening)
    if has_schedule and (
        has_verb or (has_dose and is_whole_clause and sentence.section != "warnings")
    ):
        return "directions"
    is_under_heading = sentence.section in ("directions", "warnings")
    if warning:
        # A bare negation also occurs in claims such as "no added sugar".
        is_advice = vocabulary.has_match(text, ADVICE_TEMPLATE)
        is_long = len(text.split()) > MAX_CLAIM_TOKEN_COUNT
        return "warnings" if is_advice or is_long or has_verb or is_under_heading else "other"
    if sentence.section and is_under_heading and (sentence.is_marked or has_schedule or has_dose):
        return sentence.section
    return "directions" if has_verb else "other"
