"""The evidence that a photo shows a document or a whiteboard."""

from statistics import median

from inkhop_api.extraction.kinds.document.parser import is_task_list
from inkhop_api.extraction.layout.markdown import find_indented_lines, is_prose, split_marker
from inkhop_api.extraction.layout.page import Layout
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
