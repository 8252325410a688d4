"""The label of a date or an amount, printed before it, above its column or as its caption."""

import re

from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.layout.paragraphs import have_similar_size
from inkhop_api.extraction.layout.rows import Row
from inkhop_api.extraction.line import Line

MAX_LABEL_DISTANCE = 45

# Whatever precedes the end of another amount, date or identifier. A percentage is part of a label.
PREVIOUS_VALUE_PATTERN = re.compile(r"^.*(?:[0-9][.,/-][0-9]{2}|[0-9]{4})(?![0-9]* ?%)")
# Japanese, Chinese and Korean put "until" after a date.
POSTPOSITION_PATTERN = re.compile(r"[ ()぀-힣]{2,8}")


def read_label(layout: Layout, row: Row, start: int, end: int) -> str:
    """Return the folded text before `row.text[start:end]`, then its heading and its caption."""
    preceding_text = row.folded_text[max(start - MAX_LABEL_DISTANCE, 0) : start]
    parts = [PREVIOUS_VALUE_PATTERN.sub("", preceding_text)]
    if postposition := POSTPOSITION_PATTERN.match(row.folded_text, end):
        parts.append(postposition[0])
    line = row.get_lines_in_span(start, end)[-1]
    fills_line = len(line.text) <= end - start + 2
    heading = layout.find_line_above(line) if fills_line else None
    if heading and is_column_heading(heading, layout):
        parts.append(heading.folded_text)
    caption = layout.find_line_below(line) if fills_line else None
    if caption and is_column_heading(caption, layout) and is_display_figure(line, caption):
        parts.append(caption.folded_text)
    return "\n".join(parts)


def is_display_figure(line: Line, caption: Line) -> bool:
    return line.text_size > caption.text_size and not have_similar_size(line, caption)


def is_column_heading(line: Line, layout: Layout) -> bool:
    """A line with a number in it or to its right labels that number instead."""
    lines = filter(None, (line, layout.find_line_right_of(line)))
    return not any(character.isdigit() for other in lines for character in other.text)
