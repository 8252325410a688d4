"""Documents and whiteboards, which become a title and a Markdown body."""

from collections.abc import Sequence
from statistics import median

from inkhop_api.extraction.engine import CaptureContext
from inkhop_api.extraction.field_values import FieldValue, FieldValues, create_text_value
from inkhop_api.extraction.fields import DocumentFields
from inkhop_api.extraction.kinds.definition import KindDefinition
from inkhop_api.extraction.layout.markdown import (
    find_indented_lines,
    is_prose,
    render_markdown,
    split_marker,
)
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.layout.paragraphs import merge_adjacent_lines
from inkhop_api.extraction.layout.titles import can_be_title, is_large, rank_titles
from inkhop_api.extraction.line import Line
from inkhop_api.extraction.ranking import Evidence

DOCUMENT_WEIGHTS = {
    "prior": 0.2,
    "prose_share": 5.0,
    "list_item_share": 3.0,
    "document.printed_matter": 1.5,
    "document.board_notes": 2.0,
    "is_poorly_read": 1.0,
    "is_task_list": 4.0,
}
# With large writing it outranks a document, unless more of its wording is that of printed matter.
WHITEBOARD_WEIGHTS = DOCUMENT_WEIGHTS | {
    "prior": -4.0,
    "has_large_writing": 4.3,
    "document.board_notes": 3.5,
    "document.printed_matter": 0.0,
}

MIN_LARGE_WRITING_HEIGHT_FRACTION = 0.03


# "To do", "Weekend to-do list" or "Tasks for Monday", but not "What to do in a fire".
LIST_HEADING_TEMPLATE = r"(?!what|how)(?:\S+ ){0,2}<document.list_headings>(?: \S+){0,2}\W{0,3}"
TASK_TEMPLATE = r"^\W{0,4}<document.task_verbs>|<document.final_task_verbs>$"


def collect_evidence(layout: Layout) -> Evidence:
    lines = [line for line in layout.lines if line.is_mostly_letters and " " in line.text]
    list_items = find_indented_lines(lines) | {line for line in lines if split_marker(line.text)[0]}
    height_fraction = median(min(line.region.height, line.region.width) for line in layout.lines)
    prose_length = sum(len(line.text) for line in layout.lines if is_prose(line))
    return {
        "prose_share": prose_length / len(layout.text),
        "list_item_share": len(list_items) / len(layout.lines),
        "is_task_list": is_task_list(layout),
        "has_large_writing": height_fraction >= MIN_LARGE_WRITING_HEIGHT_FRACTION,
    }


def parse_document(page_layout: Layout, context: CaptureContext) -> FieldValues:
    layout = merge_adjacent_lines(page_layout)
    title = rank_titles(
        layout,
        [line for line in layout.lines if is_large(line, layout) or not split_marker(line.text)[0]],
    )
    # A first sentence or task serves as the title, and stays in the body.
    heading_lines = [
        line
        for line in title.lines
        if is_large(line, layout) or not (is_prose(line) or is_task(line, layout))
    ]
    body_lines = [line for line in layout.lines if line not in heading_lines]
    return {"title": title, "body": create_body(layout, body_lines)}


def has_list_heading(layout: Layout) -> bool:
    line = layout.lines[0]
    is_heading = layout.vocabulary.has_full_match(line.folded_text, LIST_HEADING_TEMPLATE)
    return is_heading and can_be_title(line) and not is_task(line, layout)


def is_task(line: Line, layout: Layout) -> bool:
    has_verb = layout.vocabulary.has_match(line.folded_text, TASK_TEMPLATE)
    return has_verb and not line.text.endswith(".")


def is_task_list(layout: Layout) -> bool:
    """True for a page without sentences that has a list's heading, or mostly lines of tasks."""
    task_count = sum(is_task(line, layout) for line in layout.lines)
    has_sentences = any(is_prose(line) and ". " in f"{line.text} " for line in layout.lines)
    has_mostly_tasks = task_count > max(len(layout.lines) / 2, 1)
    return not has_sentences and (has_list_heading(layout) or has_mostly_tasks)


def create_body(layout: Layout, lines: Sequence[Line]) -> FieldValue[str]:
    return create_text_value(render_markdown(layout, lines, is_list=is_task_list(layout)), lines)


DOCUMENT = KindDefinition(
    name="document",
    description="A letter, a notice or another printed page",
    field_model=DocumentFields,
    evidence_weights=DOCUMENT_WEIGHTS,
    collect_evidence=collect_evidence,
    parse_layout=parse_document,
    main_fields=("title", "body"),
    action_confidences={"saveNote": 0.9},
    chat_intents=("full_text",),
)
WHITEBOARD = KindDefinition(
    name="whiteboard",
    description="A whiteboard, a slide or a handwritten note",
    field_model=DocumentFields,
    evidence_weights=WHITEBOARD_WEIGHTS,
    parse_layout=parse_document,
    main_fields=("title", "body"),
    action_confidences={"saveNote": 0.95},
    chat_intents=("full_text",),
)
