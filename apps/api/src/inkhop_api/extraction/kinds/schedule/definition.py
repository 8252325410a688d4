"""Pages with two or more dated entries."""

from collections.abc import Sequence
from dataclasses import replace
from itertools import islice

from pydantic import Field

from inkhop_api.extraction.dates.date_patterns import DAY
from inkhop_api.extraction.dates.event_days import EventDayReader
from inkhop_api.extraction.dates.schedule import build_schedule, infer_period
from inkhop_api.extraction.dates.time_zones import read_time_zone
from inkhop_api.extraction.engine import CaptureContext
from inkhop_api.extraction.field_values import FieldValue, FieldValues, get_value, is_poorly_read
from inkhop_api.extraction.fields import MAX_LIST_LENGTH, LocalDateTime, Text, TimeZone
from inkhop_api.extraction.kinds.definition import KindDefinition
from inkhop_api.extraction.kinds.poster.segments import list_segments
from inkhop_api.extraction.kinds.poster.title import rank_titles
from inkhop_api.extraction.kinds.schedule.entry import Entry
from inkhop_api.extraction.kinds.schedule.listed_entries import read_listed_entries
from inkhop_api.extraction.kinds.schedule.prose_entries import (
    list_prose_paragraphs,
    read_prose_entries,
)
from inkhop_api.extraction.layout.labels import MAX_MENTION_COUNT
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.layout.screenshots import remove_status_bar
from inkhop_api.extraction.ranking import Evidence, scale_count
from inkhop_api.schemas import ApiModel

EVIDENCE_WEIGHTS = {
    "prior": -5.0,
    "has_upcoming_date": 1.0,
    "further_upcoming_dates": 2.5,
    "further_dated_rows": 1.0,
    "further_timed_rows": 1.0,
    "further_weekday_dates": 2.5,
    "has_time": 1.0,
    "has_display_text": 3.0,
    "schedule.headings": 3.0,
    "poster.event_terms": 1.0,
    "has_date": 0.5,
    "further_timed_dates": 3.5,
    "further_times": 0.5,
}

DATE = (
    rf"(?:{DAY}\w{{0,2}}[ .-]{{0,2}}(?:de )?<month>|<month>\W{{0,2}}{DAY}\b"
    rf"|{DAY}(?:[/月월] ?{DAY}|\.{DAY}\.))"
)
TIME = r"[0-2]?[0-9](?:[:h][0-5][05]|\.[0-5][05] ?[-hu]| ?(?:[ap]m\b|<dates.suffixes_24_hour>))"
TEMPLATES = {
    "further_timed_rows": f"(?m)^{TIME}",
    "further_dated_rows": rf"(?m)^\W?(?:<weekday>\W{{0,2}})?({DATE})",
    "further_weekday_dates": rf"<weekday>\W{{0,2}}({DATE})",
    "further_timed_dates": rf"({DATE}).{{0,16}}?\b{TIME}",
}


class ScheduleEvent(ApiModel):
    title: Text | None = None
    start: LocalDateTime
    end: LocalDateTime | None = None
    all_day: bool = False
    location: Text | None = None


class ScheduleFields(ApiModel):
    title: Text | None = None
    time_zone: TimeZone | None = None
    events: list[ScheduleEvent] = Field(default_factory=list, max_length=MAX_LIST_LENGTH)


def collect_evidence(layout: Layout) -> Evidence:
    """Counts distinct dates and times after the first, which a poster has too."""
    vocabulary = layout.vocabulary
    evidence = {}
    for name, template in TEMPLATES.items():
        matches = set(vocabulary.compile_template(template).findall(layout.folded_text))
        evidence[name] = scale_count(max(len(matches) - 1, 0))
    return evidence


def parse_schedule(layout: Layout, context: CaptureContext) -> FieldValues:
    layout = remove_status_bar(layout)
    entries = read_entries(EventDayReader(layout, context))
    entry_lines = {line for entry in entries for line in entry.lines}
    segments = [segment for segment in list_segments(layout) if segment.line not in entry_lines]
    title = rank_titles(layout, segments)
    location = next((item.text for item in segments if item.field_name == "location"), None)
    events = [
        build_event(
            replace(entry, title=entry.title or title.value, location=entry.location or location),
            layout,
        )
        for entry in entries
    ]
    unique_events = {tuple(event.value.values()): event for event in events}
    return {
        "title": title,
        "time_zone": read_time_zone(layout),
        "events": sorted(unique_events.values(), key=lambda event: str(event.value["start"])),
    }


def read_entries(reader: EventDayReader) -> Sequence[Entry]:
    layout = reader.layout
    paragraphs = islice(list_prose_paragraphs(layout), MAX_MENTION_COUNT)
    entries = [entry for paragraph in paragraphs for entry in read_prose_entries(paragraph, reader)]
    prose_lines = {line for entry in entries for line in entry.lines}
    if rows := [row for row in layout.rows if prose_lines.isdisjoint(row.lines)]:
        entries += read_listed_entries(replace(reader, layout=replace(layout, rows=rows)))
    entries = entries[:MAX_MENTION_COUNT]
    return [entry for entry in entries if not is_repeated_date(entry, entries)]


def is_repeated_date(entry: Entry, entries: Sequence[Entry]) -> bool:
    """True for the date in the header or the footer of that day's agenda."""
    timed_entry_count = sum(other.days == entry.days for other in entries if other.times)
    return not entry.times and timed_entry_count > (1 if entry.title else 0)


def build_event(entry: Entry, layout: Layout) -> FieldValue[dict[str, object]]:
    folded_text = " ".join(line.folded_text for line in entry.lines)
    times = infer_period(FieldValue(entry.times), folded_text, layout.vocabulary)
    schedule = build_schedule(FieldValue(entry.days), times)
    event = {
        "title": entry.title,
        **{name: get_value(schedule, name) for name in schedule},
        "location": entry.location,
    }
    is_uncertain = entry.is_uncertain or times.is_uncertain or is_poorly_read(entry.lines)
    return FieldValue(event, entry.lines, is_uncertain)


SCHEDULE = KindDefinition(
    name="schedule",
    description="Two or more dated entries: an agenda, a fixture list or a letter with dates",
    field_model=ScheduleFields,
    evidence_weights=EVIDENCE_WEIGHTS,
    collect_evidence=collect_evidence,
    parse_layout=parse_schedule,
    main_fields=("events",),
    action_confidences={"createEvent": 0.95, "createReminder": 0.3},
    chat_intents=("events",),
)
