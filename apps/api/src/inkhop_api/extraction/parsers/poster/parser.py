"""Posters, invitations, tickets and bookings."""

from collections.abc import Sequence
from itertools import accumulate

from inkhop_api.extraction.candidates import create_candidate, has_low_confidence
from inkhop_api.extraction.dates.event_days import EventDayReader
from inkhop_api.extraction.dates.relative_days import find_relative_days
from inkhop_api.extraction.dates.time_spans import find_times
from inkhop_api.extraction.engine import Candidate, CaptureContext, FieldCandidates
from inkhop_api.extraction.keywords import load_keywords
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.layout.paragraphs import group_paragraphs, merge_adjacent_lines
from inkhop_api.extraction.layout.screenshots import remove_status_bar
from inkhop_api.extraction.line import Line
from inkhop_api.extraction.parsers.poster.event_day import list_stacked_rows
from inkhop_api.extraction.parsers.poster.event_time import extract_schedule
from inkhop_api.extraction.parsers.poster.location import extract_location
from inkhop_api.extraction.parsers.poster.title import extract_title
from inkhop_api.extraction.values.addresses import is_address

KEYWORDS = load_keywords("poster")

DATE_WEIGHT = 0.25
UPCOMING_DATE_WEIGHT = 0.35
WEEKDAY_WEIGHT = 0.15
TIME_WEIGHT = 0.15
EVENT_WORD_WEIGHT = 0.15
MAX_EVENT_WORD_COUNT = 3
PLACE_WEIGHT = 0.1
LONG_TEXT_WEIGHT = -0.4
# A chat or a boarding pass has all of this evidence too, and its own must outweigh it.
MAX_SCORE = 1.2
MAX_POSTER_TEXT_LENGTH = 1200
MAX_STACKED_POSTER_LINE_COUNT = 30
MAX_DAYS_AHEAD = 300

MAX_NOTES_LENGTH = 300
MIN_NOTE_LENGTH = 5


def score_poster(layout: Layout, context: CaptureContext) -> float:
    text = remove_status_bar(layout).folded_text[:MAX_POSTER_TEXT_LENGTH]
    today = context.captured_at.date()
    has_time = any(not span.is_bare_number for span in find_times(text))
    stacks = list_stacked_rows(layout) if len(layout.lines) <= MAX_STACKED_POSTER_LINE_COUNT else []
    date_text = " ; ".join([text.replace("\n", " "), *(stack.folded_text for stack in stacks)])
    first_days = [
        days.first_day
        for days in EventDayReader(layout, context).find_days(date_text)
        if has_time or not days.first_span.may_be_fraction
    ]
    is_upcoming = any(0 < (day - today).days <= MAX_DAYS_AHEAD for day in first_days)
    # Opening hours name several weekdays.
    names_one_day = len(find_relative_days(text, today)) == 1
    event_word_count = KEYWORDS["event_words"].count_distinct(text)
    score = (
        DATE_WEIGHT * (bool(first_days) or (names_one_day and has_time))
        + UPCOMING_DATE_WEIGHT * is_upcoming
        + WEEKDAY_WEIGHT * names_one_day
        + TIME_WEIGHT * has_time
        + EVENT_WORD_WEIGHT * min(event_word_count, MAX_EVENT_WORD_COUNT)
        + PLACE_WEIGHT * bool(KEYWORDS["venues"].search(text) or is_address(text))
        + LONG_TEXT_WEIGHT * (len(layout.text) > MAX_POSTER_TEXT_LENGTH)
    )
    return min(score, MAX_SCORE)


def parse_poster(layout: Layout, context: CaptureContext) -> FieldCandidates:
    layout = merge_adjacent_lines(remove_status_bar(layout))
    schedule, schedule_lines = extract_schedule(layout, context)
    title, title_lines = extract_title(layout, schedule_lines)
    lines = [line for line in layout.lines if line not in title_lines or line in schedule_lines]
    location, location_lines = extract_location(layout, lines, schedule_lines)
    notes = extract_notes(layout, [*title_lines, *schedule_lines, *location_lines])
    return {"title": title, **schedule, "location": location, "notes": notes}


def extract_notes(layout: Layout, used_lines: Sequence[Line]) -> Candidate[str]:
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
    return create_candidate("\n".join(note.text for note in notes), note_lines)
