"""Posters, invitations, tickets and bookings."""

from collections.abc import Sequence
from itertools import accumulate

from inkhop_api.extraction.addresses import is_address
from inkhop_api.extraction.candidates import create_candidate, has_low_confidence
from inkhop_api.extraction.dates.date_spans import find_dates
from inkhop_api.extraction.dates.relative_days import find_relative_days
from inkhop_api.extraction.dates.schedule import resolve_event_date
from inkhop_api.extraction.dates.time_spans import find_times
from inkhop_api.extraction.engine import Candidate, CaptureContext, FieldCandidates
from inkhop_api.extraction.headings import merge_adjacent_lines
from inkhop_api.extraction.keywords import load_keywords
from inkhop_api.extraction.layout import Layout
from inkhop_api.extraction.line import Line
from inkhop_api.extraction.parsers.poster.event_time import extract_schedule
from inkhop_api.extraction.parsers.poster.location import extract_location
from inkhop_api.extraction.parsers.poster.title import extract_title
from inkhop_api.extraction.screenshots import remove_status_bar

KEYWORDS = load_keywords("poster")

DATE_WEIGHT = 0.25
UPCOMING_DATE_WEIGHT = 0.35
WEEKDAY_WEIGHT = 0.15
TIME_WEIGHT = 0.15
EVENT_WORD_WEIGHT = 0.15
MAX_EVENT_WORD_COUNT = 3
PLACE_WEIGHT = 0.1
LONG_TEXT_WEIGHT = -0.4
MAX_POSTER_TEXT_LENGTH = 1200
MAX_SCORED_DATE_COUNT = 5
MAX_DAYS_AHEAD = 300

MAX_NOTES_LENGTH = 300
MIN_NOTE_LENGTH = 5


def score_poster(layout: Layout, context: CaptureContext) -> float:
    text = remove_status_bar(layout).folded_text[:MAX_POSTER_TEXT_LENGTH]
    today = context.captured_at.date()
    has_time = any(not span.is_bare_number for span in find_times(text))
    spans = [
        span
        for span in find_dates(text.replace("\n", " "))
        if span.has_year or not span.is_numeric or has_time
    ]
    days = [resolve_event_date(span, text, context) for span in spans[:MAX_SCORED_DATE_COUNT]]
    return (
        DATE_WEIGHT * any(days)
        + UPCOMING_DATE_WEIGHT
        * any(0 < (day.value - today).days <= MAX_DAYS_AHEAD for day in days if day)
        + WEEKDAY_WEIGHT * (len(find_relative_days(text, today)) == 1)
        + TIME_WEIGHT * has_time
        + EVENT_WORD_WEIGHT
        * min(KEYWORDS["event_words"].count_distinct(text), MAX_EVENT_WORD_COUNT)
        + PLACE_WEIGHT * bool(KEYWORDS["venues"].search(text) or is_address(text))
        + LONG_TEXT_WEIGHT * (len(layout.text) > MAX_POSTER_TEXT_LENGTH)
    )


def parse_poster(layout: Layout, context: CaptureContext) -> FieldCandidates:
    layout = merge_adjacent_lines(remove_status_bar(layout))
    schedule, schedule_lines = extract_schedule(layout, context)
    title, title_lines = extract_title(layout, schedule_lines)
    lines = [line for line in layout.lines if line not in title_lines or line in schedule_lines]
    location, location_lines = extract_location(layout, lines, schedule_lines)
    notes = extract_notes(layout, [*title_lines, *schedule_lines, *location_lines])
    return {"title": title, **schedule, "location": location, "notes": notes}


def extract_notes(layout: Layout, used_lines: Sequence[Line]) -> Candidate[str] | None:
    """Return the well-read rows that no other field uses, as many as fit MAX_NOTES_LENGTH."""
    rows = [
        row
        for row in layout.rows
        if sum(map(str.isalnum, row.text)) >= MIN_NOTE_LENGTH
        and not any(line in used_lines or has_low_confidence(line) for line in row.lines)
    ]
    lengths = accumulate(len(row.text) for row in rows)
    rows = [row for row, length in zip(rows, lengths, strict=True) if length <= MAX_NOTES_LENGTH]
    lines = [line for row in rows for line in row.lines]
    return create_candidate("\n".join(row.text for row in rows), lines) if rows else None
