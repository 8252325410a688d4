"""Posters, invitations, tickets and bookings."""

from collections.abc import Sequence
from itertools import accumulate

from inkhop_api.extraction.engine import CaptureContext
from inkhop_api.extraction.field_values import (
    FieldValue,
    FieldValues,
    create_field_value,
    has_low_confidence,
)
from inkhop_api.extraction.kinds.poster.event_time import extract_schedule
from inkhop_api.extraction.kinds.poster.location import extract_location
from inkhop_api.extraction.kinds.poster.title import extract_title
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.layout.paragraphs import group_paragraphs, merge_adjacent_lines
from inkhop_api.extraction.layout.screenshots import remove_status_bar
from inkhop_api.extraction.line import Line

MAX_NOTES_LENGTH = 300
MIN_NOTE_LENGTH = 5


def parse_poster(layout: Layout, context: CaptureContext) -> FieldValues:
    layout = merge_adjacent_lines(remove_status_bar(layout))
    schedule, schedule_lines = extract_schedule(layout, context)
    title, title_lines = extract_title(layout, schedule_lines)
    lines = [line for line in layout.lines if line not in title_lines or line in schedule_lines]
    location, location_lines = extract_location(layout, lines, schedule_lines)
    notes = extract_notes(layout, [*title_lines, *schedule_lines, *location_lines])
    return {"title": title, **schedule, "location": location, "notes": notes}


def extract_notes(layout: Layout, used_lines: Sequence[Line]) -> FieldValue[str]:
    """Return the well-read paragraphs that no other field uses, as many as fit MAX_NOTES_LENGTH."""
    lines = [
        line
        for line in layout.lines
        if line not in used_lines
        # The line to the left of a used one is its label.
        and layout.find_line_right_of(line) not in used_lines
        and not has_low_confidence(line)
    ]
    paragraphs = [
        item for item in group_paragraphs(layout, lines) if len(item.text) >= MIN_NOTE_LENGTH
    ]
    lengths = accumulate(len(paragraph.text) for paragraph in paragraphs)
    notes = paragraphs[: sum(length <= MAX_NOTES_LENGTH for length in lengths)]
    note_lines = [line for note in notes for line in note.lines]
    return create_field_value("\n".join(note.text for note in notes), note_lines)
