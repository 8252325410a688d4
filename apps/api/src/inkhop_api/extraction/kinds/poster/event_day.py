"""The choice of the event's day among the dates that a poster prints."""

from collections.abc import Iterator
from dataclasses import dataclass, replace
from datetime import date
from itertools import islice

from inkhop_api.extraction.dates.date_spans import find_dates
from inkhop_api.extraction.dates.event_days import EventDayReader, EventDays
from inkhop_api.extraction.dates.relative_days import find_relative_days
from inkhop_api.extraction.dates.resolution import is_plausible_date
from inkhop_api.extraction.dates.schedule import add_days
from inkhop_api.extraction.engine import CaptureContext
from inkhop_api.extraction.keywords import load_keywords
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.layout.rows import Row
from inkhop_api.extraction.line import Line

KEYWORDS = load_keywords("poster")

SIZE_WEIGHT = 0.5
MAX_RELATIVE_HEIGHT = 3.0
UPCOMING_WEIGHT = 1.5
WEEKDAY_WEIGHT = 1.0
DATE_LABEL_WEIGHT = 1.0
FRACTION_WEIGHT = -1.0
OTHER_DATE_WEIGHT = -3.0
MIN_CERTAIN_SCORE_MARGIN = 0.4
MAX_STACKED_LINE_LENGTH = 12
MAX_MENTION_COUNT = 40


@dataclass(frozen=True)
class DayMention:
    first_day: date
    last_day: date | None
    lines: list[Line]
    score: float
    is_ambiguous: bool


def list_stacked_rows(layout: Layout) -> list[Row]:
    """Return each pair of stacked short lines as a row, for "23" above "JAN"."""
    short_lines = dict.fromkeys(
        line
        for row in layout.rows
        if not find_dates(row.text, layout.vocabulary)
        for line in row.lines
        if len(line.text) <= MAX_STACKED_LINE_LENGTH
    )
    return [
        Row([line, lower])
        for line in short_lines
        if (lower := layout.find_line_below(line)) and lower in short_lines
    ]


def score_days(days: EventDays, row: Row, today: date) -> float:
    span = days.first_span
    label = row.folded_text[: span.start]
    return (
        UPCOMING_WEIGHT * is_plausible_date(days.last_day or days.first_day, today, "future")
        + WEEKDAY_WEIGHT * (span.weekday == days.first_day.weekday())
        + DATE_LABEL_WEIGHT * bool(KEYWORDS["date_labels"].search(label))
        + FRACTION_WEIGHT * span.may_be_fraction
        + OTHER_DATE_WEIGHT * is_other_date_label(label)
    )


def is_other_date_label(folded_label: str) -> bool:
    return any(KEYWORDS[name].search(folded_label) for name in ("other_dates", "end_labels"))


def find_printed_mentions(layout: Layout, context: CaptureContext) -> Iterator[DayMention]:
    day_reader = EventDayReader(layout, context)
    for row in layout.rows + list_stacked_rows(layout):
        for days in day_reader.find_days(row.folded_text):
            lines = row.get_lines_in_span(days.first_span.start, days.end)
            size = min(layout.get_relative_height(lines[0]), MAX_RELATIVE_HEIGHT)
            score = SIZE_WEIGHT * size + score_days(days, row, context.captured_at.date())
            yield DayMention(days.first_day, days.last_day, lines, score, days.is_ambiguous)


def find_relative_mentions(layout: Layout, context: CaptureContext) -> Iterator[DayMention]:
    """These are always ambiguous, since "this Friday" may have been printed weeks ago."""
    today = context.captured_at.date()
    for row in layout.rows:
        for day in find_relative_days(row.text, layout.vocabulary, today):
            lines = row.get_lines_in_span(day.start, day.end)
            yield DayMention(add_days(today, day.day_offset), None, lines, 0, is_ambiguous=True)


def select_day(layout: Layout, context: CaptureContext) -> DayMention | None:
    """Of equally prominent dates, such as those of a tour, return the first as ambiguous."""
    mentions = list(islice(find_printed_mentions(layout, context), MAX_MENTION_COUNT))
    if not mentions:
        return next(find_relative_mentions(layout, context), None)
    min_score = max(mention.score for mention in mentions) - MIN_CERTAIN_SCORE_MARGIN
    best, *rivals = (mention for mention in mentions if mention.score >= min_score)
    has_rival = any(rival.first_day != best.first_day for rival in rivals)
    return replace(best, is_ambiguous=best.is_ambiguous or has_rival)
