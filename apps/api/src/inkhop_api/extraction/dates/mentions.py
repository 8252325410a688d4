"""The days and the times that a page prints, also where one is split over two lines."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from functools import cached_property
from itertools import islice, pairwise
from typing import Generic, TypeVar

from inkhop_api.extraction.dates.date_spans import find_dates
from inkhop_api.extraction.dates.event_days import EventDayReader, EventDays
from inkhop_api.extraction.dates.time_spans import TimeSpan, find_times
from inkhop_api.extraction.layout.labels import MAX_MENTION_COUNT
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.layout.rows import Row
from inkhop_api.extraction.line import Line
from inkhop_api.extraction.vocabulary import Vocabulary

MIN_COLUMN_GAP_IN_LINE_HEIGHTS = 2

# "22.02" or "19.30" at the start of a line, perhaps after an icon.
DOTTED_NUMBER_PATTERN = re.compile(r"[^0-9$€£]? ?[0-3]?[0-9](\.)([0-5]?[0-9])(?=$| [^\W\d]{3})")
YEAR_PATTERN = re.compile("20[0-9]{2}")

ValueT = TypeVar("ValueT")
ValueT_co = TypeVar("ValueT_co", covariant=True)


@dataclass(frozen=True, eq=False)
class RowMention(Generic[ValueT_co]):
    """`value` is printed from `start` to `end` in `row`, which may also be two stacked lines."""

    value: ValueT_co
    row: Row
    start: int
    end: int

    @cached_property
    def lines(self) -> list[Line]:
        return self.row.get_lines_in_span(self.start, self.end)

    @property
    def leading_text(self) -> str:
        return self.row.folded_text[: self.start]


def find_day_mentions(
    reader: EventDayReader, *, joins_cells: bool = True
) -> list[RowMention[EventDays]]:
    """If `joins_cells`, a date may span the lines of a row."""

    def read_rows(rows: Sequence[Row]) -> Iterator[RowMention[EventDays]]:
        mentions = (
            RowMention(days, row, days.first_span.start, days.end)
            for row in rows
            for days in reader.find_days(separate_dated_cells(row, layout.vocabulary))
        )
        return islice(mentions, MAX_MENTION_COUNT)

    layout = reader.layout
    rows = layout.rows if joins_cells else [Row([line]) for line in layout.lines]
    mentions = list(read_rows(rows))
    dated_lines = {line for mention in mentions for line in mention.lines}
    numbers = find_dotted_numbers(layout)
    if not any(map(is_dotted_time, numbers.values())):
        mentions += [
            RowMention(days, Row([line]), days.first_span.start, days.end)
            for line, number in islice(numbers.items(), MAX_MENTION_COUNT)
            for days in reader.find_days(f"{number[0]}.")
            if line not in dated_lines
        ]
    # A line with a date of its own is continued only by a year or by the end of a range.
    # The stacked numbers of a list, "6." and "7.", are no date.
    stacked_mentions = [
        mention
        for mention in read_rows(list_stacked_rows(layout))
        if (dated_lines.isdisjoint(mention.lines) and not mention.value.first_span.may_be_fraction)
        or YEAR_PATTERN.fullmatch(mention.lines[-1].text)
        or mention.value.last_day
    ]
    return merge_mentions(layout, mentions, stacked_mentions)


def find_dotted_numbers(layout: Layout) -> dict[Line, re.Match[str]]:
    """On one page, these are either all days or all times."""
    matches = {line: DOTTED_NUMBER_PATTERN.match(line.folded_text) for line in layout.lines}
    return {line: match for line, match in matches.items() if match}


def is_dotted_time(number: re.Match[str]) -> bool:
    return number[2] in ("00", "15", "30", "45")


def separate_dated_cells(row: Row, vocabulary: Vocabulary) -> str:
    """Return the folded text with tabs, so that the columns "Sep 4", "Oct 23" hold no "4 Oct"."""
    text = row.lines[0].folded_text
    for left, right in pairwise(row.lines):
        is_separate = (
            right.left - left.right > MIN_COLUMN_GAP_IN_LINE_HEIGHTS * left.height
            and any(find_dates(line.text, vocabulary) for line in (left, right))
        )
        text += ("\t" if is_separate else " ") + right.folded_text
    return text


def find_time_mentions(layout: Layout) -> list[RowMention[TimeSpan]]:
    numbers = find_dotted_numbers(layout)
    are_numbers_times = any(map(is_dotted_time, numbers.values()))

    def get_text(row: Row) -> str:
        if are_numbers_times and (number := numbers.get(row.lines[0])):
            return f"{row.text[: number.start(1)]}:{row.text[number.end(1) :]}"
        return row.text

    def read_rows(rows: Sequence[Row]) -> Iterator[RowMention[TimeSpan]]:
        mentions = (
            RowMention(span, row, span.start, span.end)
            for row in rows
            for span in find_times(get_text(row), layout.vocabulary)
        )
        return islice(mentions, MAX_MENTION_COUNT)

    # A dash at the start of a line is a bullet.
    wrapped_rows = [row for row in list_stacked_rows(layout) if row.folded_text[0] != "-"]
    stacked_mentions = [
        mention
        for mention in read_rows(wrapped_rows)
        if mention.value.end_time or mention.lines[-1].text.isalpha()
    ]
    return merge_mentions(layout, list(read_rows(layout.rows)), stacked_mentions)


def list_stacked_rows(layout: Layout) -> list[Row]:
    """Return each line with the one below it, if they hold a digit."""
    rows = (Row([line, lower]) for line in layout.lines if (lower := layout.find_line_below(line)))
    return list(islice((row for row in rows if re.search(r"\d", row.text)), MAX_MENTION_COUNT))


def merge_mentions(
    layout: Layout,
    row_mentions: list[RowMention[ValueT]],
    stacked_mentions: list[RowMention[ValueT]],
) -> list[RowMention[ValueT]]:
    """Return the mentions in reading order. One that spans stacked lines replaces its parts."""
    mentions = [mention for mention in stacked_mentions if mention.lines[1:]]
    stacked_lines = {line for mention in mentions for line in mention.lines}
    mentions += [mention for mention in row_mentions if stacked_lines.isdisjoint(mention.lines)]
    return sorted(mentions, key=lambda mention: layout.get_row_index(mention.lines[0]))
