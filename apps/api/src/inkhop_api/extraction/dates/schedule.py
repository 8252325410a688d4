"""The start, end and all_day fields of an event, from its days and times."""

from dataclasses import replace
from datetime import date, datetime, time

from inkhop_api.extraction.dates.time_spans import TimeSpan
from inkhop_api.extraction.field_values import FieldValue, FieldValues
from inkhop_api.extraction.vocabulary import Vocabulary

# Without other evidence, "at 8" is in the evening and "at 9" is in the morning.
EARLIEST_MORNING_HOUR = 9
# No event starts at night, so "at 6" is not a guess.
LATEST_CERTAIN_AFTERNOON_HOUR = 6


def add_days(day: date, day_count: int) -> date:
    """Saturates at `date.min` and `date.max`, which a request may name as its capture date."""
    return date.fromordinal(min(max(day.toordinal() + day_count, 1), date.max.toordinal()))


def infer_period(
    times: FieldValue[TimeSpan], folded_text: str, vocabulary: Vocabulary
) -> FieldValue[TimeSpan]:
    """Decide between 7:30 and 19:30 by words such as "breakfast" and "tonight" in `folded_text`."""
    span, hour = times.value, times.value.start_time.hour
    if not span.is_period_ambiguous or hour == 12:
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


def build_schedule(
    day: FieldValue[date] | None, times: FieldValue[TimeSpan] | None, last_day: date | None = None
) -> FieldValues:
    """Without `times`, the event lasts all day and its end is the start of `last_day`."""
    if not day:
        return {}
    if not times:
        start = FieldValue(datetime.combine(day.value, time.min), day.lines, day.is_uncertain)
        end = replace(start, value=datetime.combine(last_day, time.min)) if last_day else None
        other_starts = [datetime.combine(other, time.min) for other in day.alternatives]
        return {
            "start": replace(start, alternatives=other_starts),
            "end": end,
            "all_day": FieldValue(True),
        }
    lines = [*day.lines, *times.lines]
    is_uncertain = day.is_uncertain or times.is_uncertain
    start_time, end_time = times.value.start_time, times.value.end_time
    at_other_times = [datetime.combine(day.value, span.start_time) for span in times.alternatives]
    on_other_days = [datetime.combine(other, start_time) for other in day.alternatives]
    other_starts = at_other_times[:1] + on_other_days + at_other_times[1:]
    start = FieldValue(datetime.combine(day.value, start_time), lines, is_uncertain, other_starts)
    if end_time is None:
        return {"start": start}
    end_day = last_day or add_days(day.value, 1 if end_time <= start_time else 0)
    return {
        "start": start,
        "end": FieldValue(datetime.combine(end_day, end_time), lines, is_uncertain),
    }
