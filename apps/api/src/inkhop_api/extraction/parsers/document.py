"""Documents and whiteboards, which become a title and a Markdown body."""

from collections.abc import Sequence
from dataclasses import replace
from statistics import median

from inkhop_api.extraction.candidates import create_text_candidate
from inkhop_api.extraction.engine import Candidate, CaptureContext, FieldCandidates
from inkhop_api.extraction.keywords import load_keywords
from inkhop_api.extraction.layout.markdown import find_indented_lines, render_markdown, split_marker
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.layout.paragraphs import merge_adjacent_lines
from inkhop_api.extraction.layout.titles import create_title, find_title, is_large
from inkhop_api.extraction.line import Line

KEYWORDS = load_keywords("document")

# These kinds take any text for which no other kind has evidence.
FALLBACK_SCORE = 0.4
MAX_COUNTED_KEYWORDS = 2
KEYWORD_WEIGHT = 0.15
LETTER_WEIGHT = 0.001
MAX_SHORT_NOTE_LETTER_COUNT = 300
PROSE_LINE_WEIGHT = 0.08
MAX_STRUCTURE_SCORE = 0.6
MIN_PROSE_COLUMN_COUNT = 34
MAX_PROSE_CAPITAL_SHARE = 0.1
LIST_ITEM_WEIGHT = 0.1
MIN_LIST_ITEM_COUNT = 3
MAX_COUNTED_LIST_ITEMS = 4
LARGE_WRITING_WEIGHT = 0.03
MIN_LARGE_WRITING_HEIGHT_FRACTION = 0.03


def score_document(layout: Layout, context: CaptureContext) -> float:
    letter_count = sum(line.letter_count for line in layout.lines)
    structure_score = (
        LETTER_WEIGHT * max(letter_count - MAX_SHORT_NOTE_LETTER_COUNT, 0)
        + PROSE_LINE_WEIGHT * sum(map(is_prose, layout.lines))
        + score_lists(layout)
    )
    keyword_count = max(count_keywords(layout, list_name) for list_name in KEYWORDS)
    return (
        FALLBACK_SCORE + min(structure_score, MAX_STRUCTURE_SCORE) + KEYWORD_WEIGHT * keyword_count
    )


def score_whiteboard(layout: Layout, context: CaptureContext) -> float:
    height_fraction = median(min(line.region.height, line.region.width) for line in layout.lines)
    if height_fraction < MIN_LARGE_WRITING_HEIGHT_FRACTION:
        return 0
    keyword_score = KEYWORD_WEIGHT * count_keywords(layout, "board_notes")
    return FALLBACK_SCORE + LARGE_WRITING_WEIGHT + score_lists(layout) + keyword_score


def score_lists(layout: Layout) -> float:
    lines = [line for line in layout.lines if line.is_mostly_letters and " " in line.text]
    list_items = find_indented_lines(lines) | {line for line in lines if split_marker(line.text)[0]}
    if len(list_items) < MIN_LIST_ITEM_COUNT:
        return 0
    return LIST_ITEM_WEIGHT * min(len(list_items), MAX_COUNTED_LIST_ITEMS)


def count_keywords(layout: Layout, list_name: str) -> int:
    return min(KEYWORDS[list_name].count_distinct(layout.folded_text), MAX_COUNTED_KEYWORDS)


def is_prose(line: Line) -> bool:
    """A long line with fewer capitals and digits than an address or a list of names has."""
    if line.column_count < MIN_PROSE_COLUMN_COUNT or not line.is_mostly_letters:
        return False
    count = sum(character.isupper() or character.isdigit() for character in line.text)
    return count <= MAX_PROSE_CAPITAL_SHARE * len(line.text)


def parse_document(page_layout: Layout, context: CaptureContext) -> FieldCandidates:
    layout = merge_adjacent_lines(page_layout)
    if not (paragraph := find_title(layout, layout.lines)):
        return {"body": create_body(layout, layout.lines)}
    title, first_line = create_title(paragraph), paragraph.lines[0]
    if not is_large(first_line, layout):
        title = replace(title, is_uncertain=True)
        if is_prose(first_line):
            return {"title": title, "body": create_body(layout, layout.lines)}
    body_lines = [line for line in layout.lines if line not in paragraph.lines]
    return {"title": title, "body": create_body(layout, body_lines)}


def create_body(layout: Layout, lines: Sequence[Line]) -> Candidate[str]:
    return create_text_candidate(render_markdown(layout, lines), lines)
