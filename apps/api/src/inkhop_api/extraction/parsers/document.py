"""Documents, whiteboards and signs, which all become a title and a Markdown body."""

from collections.abc import Sequence
from statistics import median

from inkhop_api.extraction.candidates import is_poorly_read
from inkhop_api.extraction.engine import Candidate, CaptureContext, FieldCandidates
from inkhop_api.extraction.headings import merge_adjacent_lines
from inkhop_api.extraction.keywords import load_keywords
from inkhop_api.extraction.layout import Layout
from inkhop_api.extraction.line import Line, merge_regions
from inkhop_api.extraction.markdown import render_markdown
from inkhop_api.extraction.titles import create_title, find_title

KEYWORDS = load_keywords("document") | load_keywords("sign")

# These kinds take any text for which no other kind has evidence.
FALLBACK_SCORE = 0.4
MAX_COUNTED_KEYWORDS = 2
KEYWORD_WEIGHT = 0.15
NOTICE_WEIGHT = 0.25
PROSE_LINE_WEIGHT = 0.08
MAX_COUNTED_PROSE_LINES = 10
MIN_PROSE_LETTER_COUNT = 28
SHORT_TEXT_WEIGHT = 0.06
MAX_SHORT_TEXT_LETTER_COUNT = 45
MAX_SIGN_LETTER_COUNT = 250
LARGE_WRITING_WEIGHT = 0.03
MIN_LARGE_WRITING_HEIGHT_FRACTION = 0.03


def score_document(layout: Layout, context: CaptureContext) -> float:
    prose_line_count = sum(map(is_prose, layout.lines))
    return (
        FALLBACK_SCORE
        + PROSE_LINE_WEIGHT * min(prose_line_count, MAX_COUNTED_PROSE_LINES)
        + KEYWORD_WEIGHT * count_keywords(layout, "printed_matter")
    )


def score_whiteboard(layout: Layout, context: CaptureContext) -> float:
    height_fraction = median(min(line.region.height, line.region.width) for line in layout.lines)
    if height_fraction < MIN_LARGE_WRITING_HEIGHT_FRACTION:
        return 0
    keyword_score = KEYWORD_WEIGHT * count_keywords(layout, "board_notes")
    return FALLBACK_SCORE + LARGE_WRITING_WEIGHT + keyword_score


def score_sign(layout: Layout, context: CaptureContext) -> float:
    letter_count = sum(line.letter_count for line in layout.lines)
    if letter_count > MAX_SIGN_LETTER_COUNT:
        return 0
    is_short = letter_count <= MAX_SHORT_TEXT_LETTER_COUNT or layout.text.isupper()
    return (
        FALLBACK_SCORE
        + SHORT_TEXT_WEIGHT * is_short
        + NOTICE_WEIGHT * count_keywords(layout, "notices")
    )


def count_keywords(layout: Layout, list_name: str) -> int:
    return min(KEYWORDS[list_name].count_distinct(layout.folded_text), MAX_COUNTED_KEYWORDS)


def is_prose(line: Line) -> bool:
    return line.letter_count >= MIN_PROSE_LETTER_COUNT and not line.text.isupper()


def parse_document(page_layout: Layout, context: CaptureContext) -> FieldCandidates:
    layout = merge_adjacent_lines(page_layout)
    title = find_title(layout, layout.lines)
    body_lines = [line for line in layout.lines if not title or line not in title.lines]
    return {
        "title": create_title(title) if title else None,
        "body": create_body(layout, body_lines),
    }


def create_body(layout: Layout, lines: Sequence[Line]) -> Candidate[str] | None:
    if not lines:
        return None
    region = merge_regions([line.region for line in lines])
    return Candidate(render_markdown(layout, lines), region, is_poorly_read(lines))
