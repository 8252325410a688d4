"""Documents and whiteboards, which become a title and a Markdown body."""

from collections.abc import Sequence
from dataclasses import replace

from inkhop_api.extraction.engine import CaptureContext
from inkhop_api.extraction.field_values import FieldValue, FieldValues, create_text_value
from inkhop_api.extraction.layout.markdown import render_markdown
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.layout.paragraphs import merge_adjacent_lines
from inkhop_api.extraction.layout.titles import create_title, find_title, is_large
from inkhop_api.extraction.line import Line

MIN_PROSE_COLUMN_COUNT = 34
MAX_PROSE_CAPITAL_SHARE = 0.1


def is_prose(line: Line) -> bool:
    """A long line with fewer capitals and digits than an address or a list of names has."""
    if line.column_count < MIN_PROSE_COLUMN_COUNT or not line.is_mostly_letters:
        return False
    count = sum(character.isupper() or character.isdigit() for character in line.text)
    return count <= MAX_PROSE_CAPITAL_SHARE * len(line.text)


def parse_document(page_layout: Layout, context: CaptureContext) -> FieldValues:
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


def create_body(layout: Layout, lines: Sequence[Line]) -> FieldValue[str]:
    return create_text_value(render_markdown(layout, lines), lines)
