"""A boarding pass, ticket or confirmation, as the dates, times and codes that it mentions."""

import math
import re
from collections.abc import Iterator, Sequence
from dataclasses import replace
from itertools import chain, islice
from typing import TypeVar

from inkhop_api.extraction.dates.date_spans import find_dates
from inkhop_api.extraction.dates.event_days import EventDayReader, EventDays
from inkhop_api.extraction.dates.resolution import MAX_CERTAIN_DAY_OFFSET
from inkhop_api.extraction.dates.time_spans import find_times
from inkhop_api.extraction.engine import CaptureContext
from inkhop_api.extraction.layout.page import Layout, follow_lines
from inkhop_api.extraction.layout.paragraphs import are_stacked
from inkhop_api.extraction.layout.screenshots import remove_status_bar
from inkhop_api.extraction.line import Line
from inkhop_api.extraction.masking import mask_spans
from inkhop_api.extraction.ranking import Evidence
from inkhop_api.extraction.tickets.labels import LabelReader
from inkhop_api.extraction.tickets.mentions import DayMention, Mention, TimeMention
from inkhop_api.extraction.tickets.print_quality import find_small_print, join_split_keywords

# Bounds the comparisons between mentions. A timetable of a return trip has about twenty times.
MAX_MENTION_COUNT = 100
MAX_ADJACENT_DISTANCE = 2.5
MAX_TEXT_SIZE = 3
# The weights of `Ticket.collect_print_evidence`, which a field's table may override.
PRINT_WEIGHTS = {"is_small_print": -2.0, "text_size": 1.0}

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
DAY_NUMBER_PATTERN = re.compile(r"(?:^|[^\W\d],? )[0-9]{1,2}\.?$")

ValueT = TypeVar("ValueT")


class Ticket:
    def __init__(self, layout: Layout, context: CaptureContext, label_lists: Sequence[str]) -> None:
        """`label_lists` names the keyword lists that label a value besides `COMMON_LABELS`."""
        self.layout = join_split_keywords(remove_status_bar(layout))
        self.vocabulary = layout.vocabulary
        self.context = context
        self.label_reader = LabelReader(self.layout, (*COMMON_LABELS, *label_lists))
        self.small_print = find_small_print(self.layout)
        self._day_reader = EventDayReader(self.layout, context)
        days = chain.from_iterable(map(self._find_days, self.layout.lines))
        self.days = list(islice(days, MAX_MENTION_COUNT))
        times = chain.from_iterable(map(self._find_times, self.layout.lines))
        self.times = list(islice(times, MAX_MENTION_COUNT))

    def create_mention(self, value: ValueT, line: Line, start: int, end: int) -> Mention[ValueT]:
        return Mention(value, line, start, end, self.label_reader.read_labels(line, start))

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

    def collect_print_evidence(self, line: Line) -> Evidence:
        is_small_print = line in self.small_print
        return {"is_small_print": is_small_print, "text_size": self.measure_text_size(line)}

    def _find_days(self, line: Line) -> Iterator[DayMention]:
        readings = (list(self._day_reader.find_days(text)) for text in self._list_date_texts(line))
        for days in next(filter(None, readings), []):
            span = days.first_span
            if span.start >= len(line.text):
                return
            labels = self.label_reader.read_labels(line, span.start)
            position = line, span.start, min(days.end, len(line.text))
            is_ambiguous = days.is_ambiguous and not self._has_certain_order(days)
            day = DayMention(days.first_day, *position, labels, is_ambiguous, span.may_be_fraction)
            if days.last_day:
                yield replace(day, range_side="start")
                yield replace(day, value=days.last_day, range_side="end")
            else:
                yield day

    def _has_certain_order(self, days: EventDays) -> bool:
        """Return whether the language settles a numeric date. Only English has both orders."""
        span, day_offset = days.first_span, (days.first_day - self.context.captured_at.date()).days
        has_certain_year = span.has_year or 0 <= day_offset <= MAX_CERTAIN_DAY_OFFSET
        is_plain_number = span.is_numeric and span.weekday is None
        return self.layout.language not in (None, "en") and is_plain_number and has_certain_year

    def _list_date_texts(self, line: Line) -> Iterator[str]:
        """Yield the text of `line`, and then the completions that may make it a date."""
        text = line.folded_text
        yield text
        if DAY_NUMBER_PATTERN.search(text):
            # Hotels print the month above or below a large day number.
            for find_next in (self.layout.find_line_below, self.layout.find_line_above):
                texts = [item.folded_text for item in follow_lines(line, find_next, 2)]
                if texts and texts[0][0].isalpha() and not find_dates(texts[0], self.vocabulary):
                    yield " ".join((text, *texts))
        elif DOTTED_NUMBER_PATTERN.fullmatch(text.split()[0]):
            mention = self.create_mention(text, line, 0, len(text))
            row_text = self.layout.get_row(line).text
            if mention.get_label_strength("tickets.date") or re.search("[0-9]:[0-9]", row_text):
                yield text.replace(".", "/", 1)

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
        days = [
            day
            for day in self.days
            if day.range_side != "end" and time.measure_distance(day) <= MAX_ADJACENT_DISTANCE
        ]
        # In "14.02. 08:30 - 15.02. 06:10", each time belongs to the date before it.
        preceding_days = [day for day in days if day.line is time.line and day.end <= time.start]
        row_days = [day for day in days if self.are_in_one_row(day, time)]
        return min(preceding_days or row_days or days, key=time.measure_distance, default=None)
