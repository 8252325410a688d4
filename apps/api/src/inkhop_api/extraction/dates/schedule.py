"""The start, end and all_day fields of an event, from its days and times."""

from dataclasses import replace
from datetime import date, datetime, time
from typing import NamedTuple

from inkhop_api.extraction.dates.time_spans import TimeSpan
from inkhop_api.extraction.field_values import FieldValue, FieldValues, convert_value
from inkhop_api.extraction.vocabulary import Vocabulary

# Without other evidence, "at 8" is in the evening and "at 9" is in the morning.
EARLIEST_MORNING_HOUR = 9
# No event starts at night, so "at 6" is not a guess.
LATEST_CERTAIN_AFTERNOON_HOUR = 6


class DayRange(NamedTuple):
    first_day: date
    last_day: date | None = None


def add_days(day: date, day_count: int) -> date:
    """Saturates at `date.min` and `date.max`, which a request may name as its capture date."""
    return date.fromordinal(min(max(day.toordinal() + day_count, 1), date.max.toordinal()))


def infer_period(
    times: FieldValue[TimeSpan | None], folded_text: str, vocabulary: Vocabulary
) -> FieldValue[TimeSpan | None]:
    """Decide between 7:30 and 19:30 by words such as "breakfast" and "tonight" in `folded_text`."""
    span = times.value
    if not span or not span.is_period_ambiguous or (hour := span.start_time.hour) == 12:
        return times
    is_morning = vocabulary.has_keyword(folded_text, "dates.morning")
    is_afternoon = vocabulary.has_keyword(folded_text, "dates.afternoon")
    if hour <= LATEST_CERTAIN_AFTERNOON_HOUR and not is_morning:
        is_afternoon = True
    elif is_morning == is_afternoon:
        is_afternoon = hour < EARLIEST_MORNING_HOUR
        times = replace(times, is_uncertain=times.is_uncertain or hour <= EARLIEST_MORNING_HOUR)
    later_span = move_to_afternoon(span)
    value, other_span = (later_span, span) if is_afternoon else (span, later_span)
    other_spans = [other_span] if times.is_uncertain else []
    return replace(times, value=value, alternatives=[*other_spans, *times.alternatives])


def move_to_afternoon(span: TimeSpan) -> TimeSpan:
    end_time = span.end_time and add_twelve_hours(span.end_time)
    return replace(span, start_time=add_twelve_hours(span.start_time), end_time=end_time)


def add_twelve_hours(value: time) -> time:
    return value.replace(hour=(value.hour + 12) % 24)


def combine_day_and_time(
    day: FieldValue[date | None], clock: FieldValue[time | None]
) -> FieldValue[datetime | None]:
    """Return `day` at `clock`, or else at midnight. An alternative differs in one of the two."""
    start = convert_value(day, lambda value: datetime.combine(value, clock.value or time.min))
    if not day.value:
        return start
    other_days = start.alternatives
    other_times = [datetime.combine(day.value, value) for value in clock.alternatives if value]
    return FieldValue(
        start.value,
        [*day.lines, *clock.lines],
        day.is_uncertain or clock.is_uncertain,
        [*other_times[:1], *other_days, *other_times[1:]],
    )


def build_schedule(
    days: FieldValue[DayRange | None], times: FieldValue[TimeSpan | None]
) -> FieldValues:
    """Without a time, the event lasts all day and its end is the start of its last day."""
    start = combine_day_and_time(
        convert_value(days, lambda value: value.first_day),
        convert_value(times, lambda value: value.start_time),
    )
    if not days.value:
        return {"start": start}
    (first_day, last_day), span, end = days.value, times.value, None
    if span and span.end_time:
        end_day = last_day or add_days(first_day, 1 if span.end_time <= span.start_time else 0)
        end = datetime.combine(end_day, span.end_time)
    elif last_day and not span:
        end = datetime.combine(last_day, time.min)
    return {
        "start": start,
        "end": replace(start, value=end, alternatives=()),
        "all_day": FieldValue(not span),
    }
