"""Reassembly of a medicine's wrapped lines into headings, list items and paragraphs."""

import re
from collections.abc import Iterator
from dataclasses import dataclass, replace
from functools import partial, reduce
from typing import Literal

from inkhop_api.extraction.kinds.medicine.strength import STRENGTH_PATTERN, WEAK_STRENGTH_PATTERN
from inkhop_api.extraction.layout.columns import split_blocks
from inkhop_api.extraction.layout.markdown import is_prose, join_wrapped_text, split_marker
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.layout.paragraphs import have_similar_size
from inkhop_api.extraction.line import Line
from inkhop_api.extraction.values.addresses import is_address
from inkhop_api.extraction.vocabulary import Vocabulary
from inkhop_api.text_folding import fold_text

Section = Literal["directions", "warnings", "other"]

SECTIONS_BY_LIST_NAME: dict[str, Section] = {
    "medicine.warning_headings": "warnings",
    "medicine.instruction_headings": "directions",
    "medicine.other_headings": "other",
}
# Distances in line heights.
MAX_WRAP_GAP = 1.2
MAX_UNFINISHED_WRAP_GAP = 3
MAX_LINE_COUNT = 300

FORM = "(?:<medicine.forms>|<medicine.ambiguous_forms>)"
STATEMENT_LISTS = ("medicine.instruction_verbs", "medicine.schedules", "medicine.warning_phrases")
OPENER_LISTS = ("medicine.instruction_verbs", "medicine.warning_openers")
SENTENCE_END_PATTERN = re.compile(r"[.!?。]\W?$")
INLINE_BULLET_PATTERN = re.compile(r"(?<=.)(?=[•■▪●])")
UNFINISHED_TEMPLATE = r"(?:<medicine.connectors>|<medicine.negations>|[,、，(&-])$"
# The rest of a heading such as "How to take Calmivera" or "Warnings and precautions".
HEADING_SUFFIX_PATTERN = re.compile(r"(?: [^\s\d.:]+){0,5} ?[?:]?")


@dataclass
class Passage:
    """Text that ends at the end of a line. `lines` holds the source of each of `parts`."""

    parts: list[str]
    lines: list[Line]
    section: Section | None
    is_list_item: bool
    follows_heading: bool

    @property
    def text(self) -> str:
        return reduce(join_wrapped_text, self.parts)


def is_unfinished(text: str, vocabulary: Vocabulary) -> bool:
    """Return whether `text` ends as no sentence can, as in "do not" or "deje de"."""
    return vocabulary.has_match(fold_text(text), UNFINISHED_TEMPLATE)


def group_passages(layout: Layout) -> list[Passage]:
    vocabulary = layout.vocabulary
    passages: list[Passage] = []
    section: Section | None = None
    follows_heading = False
    for line, printed_text in list_line_parts(layout):
        marker, text = split_marker(printed_text)
        heading_section, body = split_heading(text, vocabulary)
        previous = passages[-1] if passages and not follows_heading else None
        is_list_item = bool(marker) or is_unmarked_item(previous, text, vocabulary)
        starts_section = heading_section and (":" in text or not text[0].islower())
        if (
            previous
            and not (is_list_item or starts_section)
            and continues_passage(previous, replace(line, text=text), vocabulary)
        ):
            previous.parts.append(text)
            previous.lines.append(line)
            continue
        if heading_section:
            section, follows_heading = heading_section, True
        elif is_detail(fold_text(text), vocabulary):
            section = None
        # On a pharmacy's label, the line that names the drug heads its directions.
        if previous and text.islower() and not is_list_item:
            upper = previous.lines[-1]
            is_near = measure_gap(upper, line) <= MAX_WRAP_GAP
            is_label_style = is_near and not SENTENCE_END_PATTERN.search(text)
            follows_heading |= is_label_style and ends_with_product(upper.folded_text, vocabulary)
        if body:
            passages.append(Passage([body], [line], section, is_list_item, follows_heading))
            follows_heading = False
    return passages


def list_line_parts(layout: Layout) -> Iterator[tuple[Line, str]]:
    """Yield the lines column by column, each split before the bullets inside it."""
    for block in split_blocks(layout.lines[:MAX_LINE_COUNT]):
        bullet = ""
        for line in sorted(block, key=lambda line: (layout.get_row_index(line), line.left)):
            for text in INLINE_BULLET_PATTERN.split(line.text):
                if any(map(str.isalnum, text)):
                    yield line, bullet + text.strip()
                # OCR may return a bullet as a line of its own.
                bullet = "• " if text.strip() in ("•", "■", "▪", "●", "·") else ""


def split_heading(text: str, vocabulary: Vocabulary) -> tuple[Section | None, str]:
    """Return the section whose heading starts `text`, if any, and the text after the heading."""
    folded_text = fold_text(text)
    for list_name, section in SECTIONS_BY_LIST_NAME.items():
        if not (heading := vocabulary.compile_template(rf"\W?<{list_name}>").match(folded_text)):
            continue
        remainder, folded_remainder = text[heading.end() :], folded_text[heading.end() :]
        if separator := re.match(r" ?[:\]】>》!]+ ?| - |\.$", folded_remainder):
            return section, remainder[separator.end() :]
        is_statement = vocabulary.has_keyword(folded_remainder, *STATEMENT_LISTS)
        if remainder.endswith("?") or (
            HEADING_SUFFIX_PATTERN.fullmatch(remainder) and not is_statement
        ):
            return section, ""
        if re.match(r" (?:[A-Z][a-z]|[0-9])", remainder):
            return section, remainder.lstrip()
    return None, text


def is_detail(folded_text: str, vocabulary: Vocabulary) -> bool:
    """Return whether `folded_text` is an entry such as the quantity, the batch or the expiry."""
    return vocabulary.starts_with_keyword(folded_text, "medicine.details", "medicine.expiry_labels")


def is_unmarked_item(previous: Passage | None, text: str, vocabulary: Vocabulary) -> bool:
    """Return whether `text` is a list item, such as "if you are pregnant", that lost its bullet."""
    if not previous:
        return False
    last_part = fold_text(previous.parts[-1])
    if last_part.endswith(":"):
        return True
    is_list_heading = vocabulary.is_keyword(last_part, "medicine.list_headings")
    follows_item = previous.is_list_item and not (
        is_unfinished(last_part, vocabulary) or SENTENCE_END_PATTERN.search(last_part)
    )
    # In a list that kept its bullets, a line without one is wrapped.
    has_bullet = bool(split_marker(previous.lines[0].text)[0])
    has_opener = vocabulary.starts_with_keyword(fold_text(text), "medicine.item_openers")
    has_verb = vocabulary.starts_with_keyword(fold_text(text), "medicine.instruction_verbs")
    is_same_case = text[0].islower() == previous.parts[0][0].islower()
    return (is_list_heading and has_opener) or (
        follows_item and not has_bullet and is_same_case and (has_opener or has_verb)
    )


def continues_passage(passage: Passage, line: Line, vocabulary: Vocabulary) -> bool:
    """Return whether `line` continues the last sentence of `passage`."""
    upper, upper_text = passage.lines[-1], fold_text(" ".join(passage.parts[-3:]))
    gap = measure_gap(upper, line)
    if is_detail(line.folded_text, vocabulary) and not line.text[0].islower():
        return False
    if is_unfinished(upper_text, vocabulary):
        return gap <= MAX_UNFINISHED_WRAP_GAP
    is_statement = passage.section in ("directions", "warnings") or vocabulary.has_keyword(
        upper_text, *STATEMENT_LISTS, "medicine.negations"
    )
    if not is_statement and ends_with_product(upper_text, vocabulary):
        return False
    is_finished = SENTENCE_END_PATTERN.search(upper_text)
    if line.text[0].islower():
        max_gap = MAX_WRAP_GAP if is_finished else MAX_UNFINISHED_WRAP_GAP
        return gap <= max_gap and (is_statement or have_similar_size(upper, line))
    return (
        gap <= MAX_WRAP_GAP
        and not is_finished
        and (is_statement or is_prose(upper))
        and have_similar_size(upper, line)
        and continues_despite_capital(upper_text, line, vocabulary)
    )


def continues_despite_capital(upper_text: str, line: Line, vocabulary: Vocabulary) -> bool:
    """Judge by its wording a `line` that starts with a capital, a digit or a caseless letter."""
    starts_with = partial(vocabulary.starts_with_keyword, line.folded_text)
    if line.text.isupper() and vocabulary.has_keyword(upper_text, "medicine.warning_phrases"):
        # Joining two warnings loses nothing, whereas cutting one may change its meaning.
        return starts_with("medicine.item_openers") or not (
            starts_with(*OPENER_LISTS) or ends_with_product(line.folded_text, vocabulary)
        )
    if starts_with(*OPENER_LISTS):
        return False
    if starts_with("medicine.schedules", "medicine.connectors", "medicine.counts"):
        return True
    # Only German capitalizes ordinary words inside a sentence.
    if line.text[:2].istitle() and line.text[1:2].islower() and "de" not in vocabulary.languages:
        return ". " in line.text
    return bool(
        vocabulary.has_keyword(line.folded_text, "medicine.schedules", "medicine.warning_phrases")
        or re.search(r"\w\w[.。](?: |$)", line.text)
        or is_prose(line)
    ) and not is_address(line.folded_text)


def measure_gap(upper: Line, lower: Line) -> float:
    return (lower.top - upper.bottom) / upper.height


def ends_with_product(folded_text: str, vocabulary: Vocabulary) -> bool:
    """Return whether `folded_text` ends in a strength or a dosage form."""
    template = rf"(?:{STRENGTH_PATTERN.pattern}|{WEAK_STRENGTH_PATTERN.pattern}|{FORM})$"
    return vocabulary.has_match(folded_text, template)
