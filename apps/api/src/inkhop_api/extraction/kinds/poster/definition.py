"""Posters and invitations."""

from collections.abc import Sequence
from dataclasses import dataclass, replace

from inkhop_api.extraction.barcodes.search import QR_FORMAT
from inkhop_api.extraction.dates.event_days import EventDayReader
from inkhop_api.extraction.dates.schedule import DayRange, add_days, build_schedule, infer_period
from inkhop_api.extraction.dates.time_spans import TimeSpan
from inkhop_api.extraction.dates.time_zones import read_time_zone
from inkhop_api.extraction.engine import CaptureContext
from inkhop_api.extraction.field_values import FieldValue, FieldValues, convert_value
from inkhop_api.extraction.fields import EventFields
from inkhop_api.extraction.kinds.definition import KindDefinition
from inkhop_api.extraction.kinds.poster.barcode import merge_vevent, parse_vevent
from inkhop_api.extraction.kinds.poster.event_day import rank_days
from inkhop_api.extraction.kinds.poster.event_time import rank_times
from inkhop_api.extraction.kinds.poster.location import rank_locations
from inkhop_api.extraction.kinds.poster.notes import extract_notes
from inkhop_api.extraction.kinds.poster.segments import list_segments
from inkhop_api.extraction.kinds.poster.title import rank_titles
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.layout.paragraphs import merge_adjacent_lines
from inkhop_api.extraction.layout.screenshots import remove_status_bar
from inkhop_api.extraction.line import Line
from inkhop_api.text_folding import contains_text

EVIDENCE_WEIGHTS = {
    "prior": -2.0,
    "has_date": 1.0,
    "has_upcoming_date": 2.0,
    "has_time": 2.0,
    "has_one_weekday": 1.0,
    "poster.event_terms": 1.5,
    "poster.venues": 1.0,
    "has_display_text": 2.0,
    "boarding_pass.flight": -1.5,
    "priced_rows": -0.5,
    "prose_share": -1.0,
}


@dataclass(frozen=True)
class EventSchedule:
    field_values: FieldValues
    lines: Sequence[Line] = ()
    # The opening time of an event that lasts for several days.
    daily_hours: Sequence[Line] = ()


def parse_poster(layout: Layout, context: CaptureContext) -> FieldValues:
    layout = merge_adjacent_lines(remove_status_bar(layout))
    schedule = extract_schedule(EventDayReader(layout, context, "upcoming"))
    segments = list_segments(layout)
    title = rank_titles(layout, segments)
    unassigned_segments = [
        segment
        for segment in segments
        if segment.line not in title.lines
        or (segment.is_beside_date and not contains_text(title.value or "", segment.text))
    ]
    location = rank_locations(layout, unassigned_segments, schedule.lines)
    assigned_lines = {*title.lines, *schedule.lines, *location.lines}
    return {
        "title": title,
        **schedule.field_values,
        "time_zone": read_time_zone(layout),
        "location": location,
        "notes": extract_notes(layout, assigned_lines, schedule.daily_hours),
    }


def extract_schedule(reader: EventDayReader) -> EventSchedule:
    days = rank_days(reader)
    if not days.value:
        return EventSchedule({})
    times = rank_times(reader, days.lines[-1])
    if not times.value or (not times.value.last_day and is_daily(days.value, times.value.span)):
        return EventSchedule(build_schedule(days, FieldValue(None)), days.lines, times.lines)
    spans = convert_value(times, lambda value: value.span)
    field_values = build_schedule(
        replace(days, value=DayRange(days.value.first_day, times.value.last_day)),
        infer_period(spans, reader.layout.folded_text, reader.layout.vocabulary),
    )
    return EventSchedule(field_values, [*days.lines, *times.lines])


def is_daily(days: DayRange, span: TimeSpan) -> bool:
    """False for one day, and for one night as in "31 Dec - 1 Jan, 9pm-2am"."""
    ends_next_day = span.end_time is not None and span.end_time < span.start_time
    is_one_night = ends_next_day and days.last_day == add_days(days.first_day, 1)
    return days.last_day is not None and not is_one_night


POSTER = KindDefinition(
    name="poster",
    description="A poster or an invitation for one event",
    field_model=EventFields,
    evidence_weights=EVIDENCE_WEIGHTS,
    parse_layout=parse_poster,
    barcode_parsers=(parse_vevent,),
    merge_barcode=merge_vevent,
    searched_barcode_formats=QR_FORMAT,
    main_fields=("start",),
    action_confidences={"createEvent": 0.95, "createReminder": 0.5},
)
