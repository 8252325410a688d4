"""The most prominent text of a page, as its title."""

from collections.abc import Sequence

from inkhop_api.extraction.field_values import FieldValue, create_field_value, has_low_confidence
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.layout.paragraphs import Paragraph, are_stacked
from inkhop_api.extraction.line import Line
from inkhop_api.extraction.values.capitalization import restore_case

MIN_TITLE_LETTER_COUNT = 2
MAX_TITLE_LENGTH = 90
MAX_CONTINUATION_LINE_COUNT = 2
MIN_CONTINUATION_SIZE_RATIO = 0.82
# Text sizes as multiples of the body's.
MIN_HEADING_SIZE = 1.2
MIN_DISPLAY_SIZE = 2.2
# The factor by which a line at the bottom must be larger than one at the top to outrank it.
BOTTOM_SIZE_FACTOR = 1.8
POORLY_READ_FACTOR = 0.7
LOWER_CASE_FACTOR = 0.75
MIN_FULL_WORD_COLUMN_COUNT = 4


def find_title(layout: Layout, lines: Sequence[Line]) -> Paragraph | None:
    """Return the most prominent of `lines`, with those that continue it, or else the first."""
    if not (eligible_lines := [line for line in lines if can_be_title(line)]):
        return None
    main_line = max(eligible_lines, key=lambda line: score_prominence(line, layout))
    if not is_large(main_line, layout):
        return Paragraph((eligible_lines[0],))
    min_size = MIN_CONTINUATION_SIZE_RATIO * layout.get_relative_text_size(main_line)
    min_size = min(max(min_size, MIN_HEADING_SIZE), MIN_DISPLAY_SIZE)
    large_lines = {
        line for line in eligible_lines if layout.get_relative_text_size(line) >= min_size
    }
    run = [main_line]
    for _ in range(MAX_CONTINUATION_LINE_COUNT):
        upper, lower = layout.find_line_above(run[0]), layout.find_line_below(run[-1])
        if upper and upper in large_lines and are_stacked(upper, run[0]):
            run.insert(0, upper)
        if lower and lower in large_lines and are_stacked(run[-1], lower):
            run.append(lower)
    return Paragraph(tuple(run))


def can_be_title(line: Line) -> bool:
    return (
        line.letter_count >= MIN_TITLE_LETTER_COUNT
        and line.is_mostly_letters
        and len(line.text) <= MAX_TITLE_LENGTH
    )


def is_large(line: Line, layout: Layout) -> bool:
    return layout.get_relative_text_size(line) >= MIN_HEADING_SIZE


def score_prominence(line: Line, layout: Layout) -> float:
    """Large, high on the page, and unlike the fragments that OCR finds in pictures."""
    length_factor = min(line.column_count / MIN_FULL_WORD_COLUMN_COUNT, 1)
    position_divisor = 1 + (BOTTOM_SIZE_FACTOR - 1) * layout.get_relative_top(line)
    legibility_factor = POORLY_READ_FACTOR if has_low_confidence(line) else 1
    case_factor = LOWER_CASE_FACTOR if line.text[0].islower() else 1
    return line.text_size * length_factor * legibility_factor * case_factor / position_divisor


def create_title(paragraph: Paragraph) -> FieldValue[str]:
    return create_field_value(restore_case(paragraph.text), paragraph.lines)
