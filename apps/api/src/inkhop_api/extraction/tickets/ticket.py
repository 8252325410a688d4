"""A boarding pass, ticket or confirmation, as the dates, times and codes that it mentions."""

import math
import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace
from datetime import date, time
from itertools import chain, islice
from typing import Literal

from inkhop_api.extraction.dates.event_days import EventDayReader, EventDays
from inkhop_api.extraction.dates.mentions import RowMention, find_day_mentions
from inkhop_api.extraction.dates.resolution import MAX_CERTAIN_DAY_OFFSET
from inkhop_api.extraction.dates.time_spans import find_times
from inkhop_api.extraction.engine import CaptureContext
from inkhop_api.extraction.layout.labels import MAX_MENTION_COUNT, LabelReader, Mention
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.layout.paragraphs import are_stacked
from inkhop_api.extraction.layout.screenshots import remove_status_bar
from inkhop_api.extraction.line import Line
from inkhop_api.extraction.masking import mask_spans
from inkhop_api.extraction.tickets.small_print import find_small_print, join_split_keywords

RangeSide = Literal["start", "end"]

MAX_ADJACENT_DISTANCE = 2.5
MAX_TEXT_SIZE = 3
MAX_LABEL_DISTANCE = 4

TIME_LABELS = (
    "tickets.time",
    "booking.start",
    "booking.doors",
    "tickets.departure",
    "tickets.arrival",
    "boarding_pass.boarding",
)
COMMON_LABELS = (
    "tickets.time",
    "tickets.departure",
    "tickets.arrival",
    "tickets.origin",
    "tickets.destination",
    "tickets.date",
    "tickets.validity",
    "tickets.other_dates",
    "tickets.reference",
    "tickets.ticket_number",
    "tickets.number",
    "tickets.other_numbers",
    "tickets.holder",
    "boarding_pass.headings",
    "boarding_pass.boarding",
    "boarding_pass.gate_closing",
)

# Rail tickets print both the date 14.02 and the time 08.30 in this form.
DOTTED_NUMBER_PATTERN = re.compile(r"(?<![0-9.,])([0-9]{1,2})\.([0-9]{2})(?![.,]?[0-9])")
# Boarding passes omit the colon: "0835", "835A", "0835 Hrs".
COMPACT_TIME_PATTERN = re.compile(
    r"(?<![^ :])([0-9]{2}|[0-9](?=..[AP]))([0-9]{2} ?(?:[AP]M?|(?i:h|hrs?|hours))?)\.?$"
)


@dataclass(frozen=True, eq=False)
class DayMention(Mention[date]):
    is_ambiguous: bool
    may_be_fraction: bool
    range_side: RangeSide | None = None


@dataclass(frozen=True, eq=False)
class TimeMention(Mention[time]):
    # True for "7:30", which may also mean 19:30.
    is_period_ambiguous: bool
    # The date that is printed in the same row, or directly above or below.
    day: DayMention | None = None
    range_side: RangeSide | None = None


class Ticket:
    def __init__(self, layout: Layout, context: CaptureContext, label_lists: Sequence[str]) -> None:
        """`label_lists` names the keyword lists that label a value besides `COMMON_LABELS`."""
        self.layout = join_split_keywords(remove_status_bar(layout))
        self.vocabulary = layout.vocabulary
        self.context = context
        self.label_reader = LabelReader(
            self.layout, (*COMMON_LABELS, *label_lists), MAX_LABEL_DISTANCE
        )
        self.create_mention = self.label_reader.create_mention
        self.small_print = find_small_print(self.layout)
        # The number in the cell beside a date is a seat or a gate, and not its year.
        printed_days = find_day_mentions(EventDayReader(self.layout, context), joins_cells=False)
        self.days = [day for mention in printed_days for day in self._label_days(mention)]
        times = chain.from_iterable(map(self._find_times, self.layout.lines))
        self.times = list(islice(times, MAX_MENTION_COUNT))

    def find_mentions(self, pattern: re.Pattern[str]) -> list[Mention[str]]:
        """Return the matches of `pattern` that are not part of a date or a time."""
        mentions = (
            self.create_mention(match[0], line, *match.span())
            for line in sorted(self.layout.lines, key=lambda line: line in self.small_print)
            for match in pattern.finditer(self.mask_schedule(line))
        )
        return list(islice(mentions, MAX_MENTION_COUNT))

    def mask_schedule(self, line: Line) -> str:
        """Return the text of `line` with its dates, their weekdays and its times masked."""
        mentions = [item for item in (*self.days, *self.times) if item.line is line]
        spans = [(mention.start, mention.end) for mention in mentions]
        weekday_pattern = self.vocabulary.compile_template("<weekday>")
        if mentions:
            spans += [match.span() for match in weekday_pattern.finditer(line.folded_text)]
        return mask_spans(line.text, spans)

    def mask_labels(self, line: Line) -> str:
        """Return the text of `line` with its labels masked, as well as its dates and times."""
        spans = [(label.start, label.end) for label in self.label_reader.find_labels(line)]
        return mask_spans(self.mask_schedule(line), spans)

    def find_continuation(self, mention: Mention[str]) -> Line | None:
        """Return the second line of a labelled cell, which unlike the first is alone in its row."""
        layout, line = self.layout, mention.line
        lower = layout.find_line_below(line) if mention.has_direct_label() else None
        if not lower or self.label_reader.find_labels(lower) or re.search(r"[\d:]", lower.text):
            return None
        row, lower_row = layout.get_row(line), layout.get_row(lower)
        is_wrapped = len(lower_row.lines) == 1 < len(row.lines) and lower not in self.small_print
        return lower if is_wrapped and are_stacked(line, lower) else None

    def are_in_one_row(self, first: Mention[object], second: Mention[object]) -> bool:
        return self.layout.get_row(first.line) is self.layout.get_row(second.line)

    def measure_text_size(self, line: Line) -> float:
        return math.log2(min(max(self.layout.get_relative_text_size(line), 1), MAX_TEXT_SIZE))

    def _label_days(self, mention: RowMention[EventDays]) -> list[DayMention]:
        days = mention.value
        item = self.label_reader.create_row_mention(days, mention.row, mention.start, mention.end)
        row_text = self.layout.get_row(item.line).text
        # Alone, "19.10" is also a time or a price.
        has_date_context = item.get_label_strength("tickets.date") or re.search(
            "[0-9]:[0-9]", row_text
        )
        if DOTTED_NUMBER_PATTERN.fullmatch(item.line.text.split()[0]) and not has_date_context:
            return []
        position = item.line, item.start, item.end, item.labels
        is_ambiguous = days.is_ambiguous and not self._has_certain_order(days)
        day = DayMention(days.first_day, *position, is_ambiguous, days.first_span.may_be_fraction)
        if not days.last_day:
            return [day]
        return [
            replace(day, range_side="start"),
            replace(day, value=days.last_day, range_side="end"),
        ]

    def _has_certain_order(self, days: EventDays) -> bool:
        """Return whether the language settles a numeric date. Only English has both orders."""
        span, day_offset = days.first_span, (days.first_day - self.context.captured_at.date()).days
        has_certain_year = span.has_year or 0 <= day_offset <= MAX_CERTAIN_DAY_OFFSET
        is_plain_number = span.is_numeric and span.weekday is None
        return self.layout.language not in (None, "en") and is_plain_number and has_certain_year

    def _find_times(self, line: Line) -> Iterator[TimeMention]:
        if not re.search(r"\d", line.text):
            return
        for span in find_times(self._restore_colons(line), self.vocabulary):
            if span.is_bare_number:
                continue
            labels = self.label_reader.read_labels(line, span.start)
            position = line, span.start, min(span.end, len(line.text))
            time = TimeMention(span.start_time, *position, labels, span.is_period_ambiguous)
            day = self._find_adjacent_day(time)
            day_labels = day.labels if day and day.line is line else ()
            time = replace(time, day=day, labels=[*labels, *day_labels])
            if span.end_time:
                yield replace(time, range_side="start")
                yield replace(time, value=span.end_time, range_side="end")
            else:
                yield time

    def _restore_colons(self, line: Line) -> str:
        """Return the text of `line` with "08.30" or "0830" as "08:30", if labelled as a time."""
        days = [day for day in self.days if day.line is line]

        def restore_colon(match: re.Match[str]) -> str:
            is_date = any(day.start <= match.start() < day.end for day in days)
            mention = self.create_mention(match[0], line, *match.span())
            is_time = not is_date and mention.get_label_strength(*TIME_LABELS) == 1
            return f"{match[1]}:{match[2]}" if is_time else match[0]

        text = DOTTED_NUMBER_PATTERN.sub(restore_colon, line.text)
        return COMPACT_TIME_PATTERN.sub(restore_colon, text)

    def _find_adjacent_day(self, time: TimeMention) -> DayMention | None:
        days = [day for day in self.days if time.measure_distance(day) <= MAX_ADJACENT_DISTANCE]
        # In "14.02. 08:30 - 15.02. 06:10", each time belongs to the date before it.
        preceding_days = [day for day in days if day.line is time.line and day.end <= time.start]
        return min(preceding_days or days, key=time.measure_distance, default=None)
