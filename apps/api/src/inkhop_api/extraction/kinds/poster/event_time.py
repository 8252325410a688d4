"""The choice of the event's start and end among the times that a poster prints."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from itertools import pairwise

from inkhop_api.extraction.dates.date_patterns import RANGE_CONNECTOR
from inkhop_api.extraction.dates.event_days import EventDayReader
from inkhop_api.extraction.dates.schedule import build_schedule, infer_period
from inkhop_api.extraction.dates.time_spans import TimeSpan, find_times, measure_duration_minutes
from inkhop_api.extraction.engine import CaptureContext
from inkhop_api.extraction.field_values import FieldValues, create_field_value
from inkhop_api.extraction.keywords import load_keywords
from inkhop_api.extraction.kinds.poster.event_day import is_other_date_label, select_day
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.layout.rows import Row
from inkhop_api.extraction.line import Line

KEYWORDS = load_keywords("poster")

# Per row between the time and the day.
DISTANCE_WEIGHT = -0.3
BARE_NUMBER_DISTANCE_WEIGHT = -1.5
TIME_RANGE_WEIGHT = 0.3
ROUND_MINUTE_WEIGHT = 2.0
OTHER_TIME_WEIGHT = -3.0
MIN_SCORE = -1.0
MAX_DOORS_TO_START_MINUTES = 150
MAX_END_INTRODUCTION_LENGTH = 36

END_INTRODUCTION = rf"\s*(?:{RANGE_CONNECTOR}|\W*<poster.end_labels>)"


@dataclass(frozen=True)
class TimeMention:
    span: TimeSpan
    row: Row
    row_index: int

    @property
    def lines(self) -> list[Line]:
        return self.row.get_lines_in_span(self.span.start, self.span.end)


def score_time(mention: TimeMention, day_row_index: int) -> float:
    span, distance = mention.span, abs(mention.row_index - day_row_index)
    return (
        DISTANCE_WEIGHT * distance
        + BARE_NUMBER_DISTANCE_WEIGHT * span.is_bare_number * (distance + 1)
        + TIME_RANGE_WEIGHT * (span.end_time is not None)
        + ROUND_MINUTE_WEIGHT * (span.start_time.minute % 5 == 0)
        + OTHER_TIME_WEIGHT * is_other_date_label(mention.row.folded_text[: span.start])
    )


def select_start(mentions: Sequence[TimeMention], day_row_index: int) -> TimeMention | None:
    best = max(mentions, key=lambda mention: score_time(mention, day_row_index), default=None)
    if not best or score_time(best, day_row_index) < MIN_SCORE:
        return None
    if KEYWORDS["doors"].search(best.row.folded_text):
        for mention in mentions:
            delay = measure_duration_minutes(best.span.start_time, mention.span.start_time)
            if delay <= MAX_DOORS_TO_START_MINUTES:
                return mention
    return best


def get_text_between(layout: Layout, first: TimeMention, last: TimeMention) -> str:
    rows = layout.rows[first.row_index : last.row_index]
    text = " ".join([*(row.folded_text for row in rows), last.row.folded_text[: last.span.start]])
    return text[first.span.end :]


def is_continuation(layout: Layout, first: TimeMention, second: TimeMention) -> bool:
    """Return whether `second` is the next slot of a programme, or follows a dash or "Ends"."""
    if first.span.end_time:
        return first.span.end_time == second.span.start_time
    text = get_text_between(layout, first, second)
    return len(text) <= MAX_END_INTRODUCTION_LENGTH and bool(
        layout.vocabulary.compile_template(END_INTRODUCTION).match(text)
    )


def extract_schedule(layout: Layout, context: CaptureContext) -> tuple[FieldValues, list[Line]]:
    """Return the start, end and all_day candidates, and the lines that they were read from."""
    if not (mention := select_day(layout, context)):
        return {}, []
    day = create_field_value(mention.first_day, mention.lines, is_uncertain=mention.is_ambiguous)
    time_mentions = [
        TimeMention(span, row, row_index)
        for row_index, row in enumerate(layout.rows)
        for span in find_times(row.text, layout.vocabulary)
    ]
    successors = dict(pair for pair in pairwise(time_mentions) if is_continuation(layout, *pair))
    continuations = set(successors.values())
    starts = [time_mention for time_mention in time_mentions if time_mention not in continuations]
    day_row_index = layout.get_row_index(mention.lines[-1])
    if not (start := select_start(starts, day_row_index)):
        return build_schedule(day, None, mention.last_day), mention.lines

    span, time_lines, last_day = start.span, start.lines, mention.last_day
    end = start
    while end in successors:
        end = successors[end]
    if end is not start:
        span = replace(span, end_time=end.span.end_time or end.span.start_time)
        time_lines = time_lines + end.lines
        end_days = EventDayReader(layout, context).find_days(get_text_between(layout, start, end))
        last_day = next((days.first_day for days in end_days), last_day)
    has_rival = any(
        rival is not start and score_time(rival, day_row_index) >= 0 for rival in starts
    )
    # The times beside a range of days may be opening hours.
    is_uncertain = span.is_bare_number or has_rival or mention.last_day is not None
    times = create_field_value(span, time_lines, is_uncertain=is_uncertain)
    schedule = build_schedule(
        day, infer_period(times, layout.folded_text, layout.vocabulary), last_day
    )
    return schedule, mention.lines + time_lines
