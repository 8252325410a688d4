"""The departure, arrival and boarding times that a boarding pass prints."""

import re
from dataclasses import replace
from datetime import date, datetime
from typing import NamedTuple
from zoneinfo import ZoneInfo

from inkhop_api.extraction.dates.date_spans import find_dates
from inkhop_api.extraction.dates.event_days import EventDayReader
from inkhop_api.extraction.dates.schedule import build_schedule
from inkhop_api.extraction.dates.time_spans import TimeSpan, find_times
from inkhop_api.extraction.engine import CaptureContext
from inkhop_api.extraction.field_values import FieldValue, FieldValues, create_field_value
from inkhop_api.extraction.keywords import load_keywords
from inkhop_api.extraction.kinds.boarding_pass.airports import Airport
from inkhop_api.extraction.layout.labels import LabelledValue, find_labelled_values
from inkhop_api.extraction.layout.page import Layout

KEYWORDS = load_keywords("boarding_pass")

# Printed passes omit the colon: "0835", "835A".
COMPACT_TIME_PATTERN = re.compile(r"^([0-9]{2}|[0-9](?=..[AP]))([0-5][0-9])(?= ?[AP]M?$|$)")
MAX_TIME_OFFSET = 6


class LabelledTime(NamedTuple):
    span: TimeSpan
    source: LabelledValue


def find_labelled_time(layout: Layout, list_name: str) -> LabelledTime | None:
    for value in find_labelled_values(layout, KEYWORDS[list_name]):
        spans = find_times(COMPACT_TIME_PATTERN.sub(r"\1:\2", value.text), layout.vocabulary)
        if spans and (
            spans[0].start <= MAX_TIME_OFFSET or find_dates(value.text, layout.vocabulary)
        ):
            return LabelledTime(spans[0], value)
    return None


def extract_day(layout: Layout, context: CaptureContext) -> FieldValue[date] | None:
    labelled_lines = [value.line for value in find_labelled_values(layout, KEYWORDS["date"])]
    day_reader = EventDayReader(layout, context)
    for line in (*labelled_lines, *layout.lines):
        if days := next(day_reader.find_days(line.folded_text), None):
            return create_field_value(days.first_day, [line], is_uncertain=days.is_ambiguous)
    return None


def extract_departure_time(layout: Layout) -> FieldValue[TimeSpan] | None:
    """Return the labelled departure, else the first unlabelled time, else the boarding time."""
    if departure := find_labelled_time(layout, "departure"):
        return create_field_value(departure.span, [departure.source.line])
    boarding, gate_closing, arrival = (
        find_labelled_time(layout, name) for name in ("boarding", "gate_closing", "arrival")
    )
    labelled_times = {item.span.start_time for item in (boarding, gate_closing, arrival) if item}
    for line in layout.lines:
        for span in find_times(line.text, layout.vocabulary):
            is_scheduled = span.start_time.minute % 5 == 0 and not span.is_bare_number
            if is_scheduled and span.start_time not in labelled_times:
                return create_field_value(span, [line], is_uncertain=True)
    earlier = boarding or gate_closing
    return (
        create_field_value(earlier.span, [earlier.source.line], is_uncertain=True)
        if earlier
        else None
    )


def extract_schedule(
    layout: Layout, context: CaptureContext, origin: Airport | None, destination: Airport | None
) -> FieldValues:
    """The end is the arrival in the origin's time zone, because an event has a single zone."""
    day, times = extract_day(layout, context), extract_departure_time(layout)
    if not times:
        return build_schedule(day, None)
    day = day or FieldValue(context.captured_at.date(), is_uncertain=True)
    arrival = find_labelled_time(layout, "arrival")
    arrival_time = arrival.span.start_time if arrival else times.value.end_time
    end_time = None
    if arrival_time and origin and destination and date.min < day.value < date.max:
        local_arrival = datetime.combine(day.value, arrival_time, ZoneInfo(destination.time_zone))
        end_time = local_arrival.astimezone(ZoneInfo(origin.time_zone)).time()
    return build_schedule(day, replace(times, value=replace(times.value, end_time=end_time)))


def extract_boarding_note(layout: Layout) -> FieldValue[str] | None:
    """Return the boarding time after its printed label, as in "Boarding 09:10"."""
    if not (boarding := find_labelled_time(layout, "boarding")):
        return None
    label_line = boarding.source.label_line
    label = next(KEYWORDS["boarding"].pattern.finditer(label_line.folded_text))
    label_text = label_line.text[label.start() : label.end()].capitalize()
    return create_field_value(
        f"{label_text} {boarding.span.start_time:%H:%M}", [boarding.source.line]
    )
