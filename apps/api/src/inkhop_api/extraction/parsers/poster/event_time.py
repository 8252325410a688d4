"""The choice of the event's day and time among all those that a poster prints."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date
from itertools import islice, zip_longest

from inkhop_api.extraction.candidates import create_candidate
from inkhop_api.extraction.dates.date_spans import find_dates
from inkhop_api.extraction.dates.relative_days import find_relative_days
from inkhop_api.extraction.dates.resolution import is_plausible_date
from inkhop_api.extraction.dates.schedule import (
    add_days,
    build_schedule,
    infer_period,
    resolve_event_date,
)
from inkhop_api.extraction.dates.time_spans import TimeSpan, find_times, measure_duration_minutes
from inkhop_api.extraction.dates.vocabulary import (
    RANGE_CONNECTOR,
    WEEKDAY_NUMBERS,
    build_name_pattern,
)
from inkhop_api.extraction.engine import CaptureContext, FieldCandidates
from inkhop_api.extraction.keywords import load_keywords
from inkhop_api.extraction.layout import Layout
from inkhop_api.extraction.line import Line
from inkhop_api.extraction.rows import Row

KEYWORDS = load_keywords("poster")

SIZE_WEIGHT = 0.5
MAX_RELATIVE_HEIGHT = 3.0
UPCOMING_WEIGHT = 1.5
WEEKDAY_WEIGHT = 1.0
DATE_LABEL_WEIGHT = 1.0
# "1/2" is also a fraction or a page number.
FRACTION_WEIGHT = -1.0
OTHER_DATE_WEIGHT = -3.0
MIN_CERTAIN_SCORE_MARGIN = 0.4

ROW_DISTANCE_WEIGHT = -0.3
TIME_RANGE_WEIGHT = 0.3
ROUND_MINUTE_WEIGHT = 2.0
BARE_NUMBER_WEIGHT = -1.5
MIN_TIME_SCORE = -1.0
MAX_DOORS_TO_START_MINUTES = 150
MAX_STACKED_LINE_LENGTH = 12
MAX_MENTION_COUNT = 40

DAY_RANGE_PATTERN = re.compile(
    rf"(?:\w{{0,2}}|\.| ?\(\w+\)){RANGE_CONNECTOR}(?:{build_name_pattern(WEEKDAY_NUMBERS)}\W*)?"
)


@dataclass(frozen=True)
class DayMention:
    value: date
    last_day: date | None
    lines: list[Line]
    score: float
    is_ambiguous: bool


@dataclass(frozen=True)
class TimeMention:
    span: TimeSpan
    lines: list[Line]
    row: Row
    row_index: int


def list_date_texts(layout: Layout) -> list[Row]:
    """Return the rows, and the stacks of short lines that make a date, such as "23" above "JAN"."""
    short_lines = [
        line
        for row in layout.rows
        if not find_dates(row.text)
        for line in row.lines
        if len(line.text) <= MAX_STACKED_LINE_LENGTH
    ]
    stacks = [
        Row([line, lower])
        for line in short_lines
        if (lower := layout.find_line_below(line)) and lower in short_lines
    ]
    return layout.rows + stacks


def find_day_mentions(layout: Layout, context: CaptureContext) -> Iterator[DayMention]:
    for row in list_date_texts(layout):
        spans = find_dates(row.text)
        last_day = None
        for span, next_span in zip_longest(spans, spans[1:]):
            day = resolve_event_date(span, layout.text, context)
            if not day or day.value == last_day:
                continue
            is_range = next_span and DAY_RANGE_PATTERN.fullmatch(
                row.folded_text, span.end, next_span.start
            )
            range_end = resolve_event_date(next_span, layout.text, context) if is_range else None
            last_day = range_end.value if range_end and range_end.value > day.value else None
            lines = row.get_lines_in_span(span.start, (next_span if last_day else span).end)
            label = row.folded_text[: span.start]
            score = (
                SIZE_WEIGHT * min(layout.get_relative_height(lines[0]), MAX_RELATIVE_HEIGHT)
                + UPCOMING_WEIGHT
                * is_plausible_date(day.value, context.captured_at.date(), "future")
                + WEEKDAY_WEIGHT * (span.weekday == day.value.weekday())
                + DATE_LABEL_WEIGHT * bool(KEYWORDS["date_labels"].search(label))
                + FRACTION_WEIGHT * (span.is_numeric and not span.has_year)
                + OTHER_DATE_WEIGHT * bool(KEYWORDS["other_dates"].search(label))
            )
            yield DayMention(day.value, last_day, lines, score, day.is_ambiguous)


def find_relative_mentions(layout: Layout, context: CaptureContext) -> Iterator[DayMention]:
    """These are always ambiguous, since "this Friday" may have been printed weeks ago."""
    reference = context.captured_at.date()
    for row in layout.rows:
        for day in find_relative_days(row.text, reference):
            lines = row.get_lines_in_span(day.start, day.end)
            yield DayMention(add_days(reference, day.day_offset), None, lines, 0, is_ambiguous=True)


def select_time(layout: Layout, day_row_index: int) -> TimeMention | None:
    def score_time(mention: TimeMention) -> float:
        span = mention.span
        return (
            ROW_DISTANCE_WEIGHT * abs(mention.row_index - day_row_index)
            + TIME_RANGE_WEIGHT * (span.end_time is not None)
            + ROUND_MINUTE_WEIGHT * (span.start_time.minute % 5 == 0)
            + BARE_NUMBER_WEIGHT
            * span.is_bare_number
            * (1 + abs(mention.row_index - day_row_index))
            + OTHER_DATE_WEIGHT
            * bool(KEYWORDS["other_dates"].search(mention.row.folded_text[: span.start]))
        )

    mentions = [
        TimeMention(span, row.get_lines_in_span(span.start, span.end), row, row_index)
        for row_index, row in enumerate(layout.rows)
        for span in find_times(row.text)
    ]
    best = max(mentions, key=score_time, default=None)
    if not best or score_time(best) < MIN_TIME_SCORE:
        return None
    if not KEYWORDS["doors"].search(best.row.folded_text):
        return best
    later_mentions = (
        mention
        for mention in mentions
        if measure_duration_minutes(best.span.start_time, mention.span.start_time)
        <= MAX_DOORS_TO_START_MINUTES
    )
    return next(later_mentions, best)


def extract_schedule(layout: Layout, context: CaptureContext) -> tuple[FieldCandidates, list[Line]]:
    """Return the start, end and all_day candidates, and the lines that they were read from."""
    mentions = list(islice(find_day_mentions(layout, context), MAX_MENTION_COUNT))
    mentions = mentions or list(find_relative_mentions(layout, context))
    if not mentions:
        return {}, []
    # Of equally prominent days, such as those of a tour, the first is chosen.
    min_score = max(mention.score for mention in mentions) - MIN_CERTAIN_SCORE_MARGIN
    best, *rivals = (mention for mention in mentions if mention.score >= min_score)
    is_uncertain = best.is_ambiguous or any(rival.value != best.value for rival in rivals)
    day = create_candidate(best.value, best.lines, is_uncertain=is_uncertain)

    if not (time := select_time(layout, layout.get_row_index(best.lines[-1]))):
        return build_schedule(day, None, best.last_day), best.lines
    times = create_candidate(time.span, time.lines, is_uncertain=time.span.is_bare_number)
    schedule = build_schedule(day, infer_period(times, layout.folded_text), best.last_day)
    return schedule, best.lines + time.lines
