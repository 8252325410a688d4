"""The days that a list or a table names: dates, lists of days, and weekday headings."""

import re
from collections.abc import Iterator, Sequence
from contextlib import suppress
from dataclasses import dataclass
from datetime import date

from inkhop_api.extraction.dates.date_patterns import (
    DAY,
    LIST_CONNECTOR,
    NOT_A_TIME,
    NUMBER_START,
    ORDINAL,
)
from inkhop_api.extraction.dates.event_days import EventDayReader, EventDays
from inkhop_api.extraction.dates.mentions import RowMention, find_day_mentions
from inkhop_api.extraction.dates.schedule import DayRange, add_days
from inkhop_api.extraction.layout.labels import MAX_MENTION_COUNT
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.vocabulary import Vocabulary

LIST_SEPARATOR = f"(?:, ?|{LIST_CONNECTOR})(?:<weekday>[ .]{{0,2}})?"
# The other days of "5, 12 and 19 March" and of "March 5, 12 & 19".
LEADING_DAYS_TEMPLATE = f"{NUMBER_START}(?:{DAY}{ORDINAL}{LIST_SEPARATOR}){{1,9}}$"
TRAILING_DAYS_TEMPLATE = f"(?:{LIST_SEPARATOR}{DAY}{NOT_A_TIME}{ORDINAL}(?! ?[-/]| <month>)){{1,9}}"
MONTH_HEADING_TEMPLATE = "<month>(?: 20[0-9]{2})?"
WEEKDAY_HEADING_TEMPLATE = r"<full_weekday>|<weekday>(?=\W*(?:[0-9]|$))"
BARE_DAYS_TEMPLATE = (
    rf"(?:<weekday>\W{{0,2}})?{DAY}{NOT_A_TIME}{ORDINAL}(?: ?- ?{DAY}{NOT_A_TIME}{ORDINAL})?"
    r"(?=\W+(?!<month>)\w)"
)


@dataclass(frozen=True)
class ListedDays:
    ranges: tuple[DayRange, ...]
    is_ambiguous: bool


def find_listed_days(reader: EventDayReader) -> list[RowMention[ListedDays]]:
    layout = reader.layout
    mentions = list(find_days_under_months(reader)) or [
        mention
        for mention in find_day_mentions(reader)
        if not (is_issue_date(mention, layout) or is_fraction(mention))
    ]
    first_day = min(
        (item.value.first_day for item in mentions), default=reader.context.captured_at.date()
    )
    listed_days = [
        RowMention(expand_day_list(item, layout.vocabulary), item.row, item.start, item.end)
        for item in mentions
    ]
    if not mentions[1:]:
        dated_rows = [layout.get_row(item.lines[0]) for item in mentions]
        headings = list(find_weekday_headings(layout, first_day, is_ambiguous=not mentions))
        if headings[1:]:
            listed_days += [heading for heading in headings if heading.row not in dated_rows]
    if listed_days and is_overall_range(listed_days[0].value, listed_days[1:]):
        del listed_days[0]
    return listed_days[:MAX_MENTION_COUNT]


def find_days_under_months(reader: EventDayReader) -> Iterator[RowMention[EventDays]]:
    """Yield the days of a calendar that names each month once, as a heading."""
    vocabulary = reader.layout.vocabulary
    days_pattern = vocabulary.compile_template(BARE_DAYS_TEMPLATE)
    month_text = None
    for row in reader.layout.rows:
        if vocabulary.has_full_match(row.folded_text, MONTH_HEADING_TEMPLATE):
            month_text = row.folded_text
        elif month_text and (match := days_pattern.match(row.folded_text)):
            for days in reader.find_days(f"{match[0]} {month_text}"):
                yield RowMention(days, row, *match.span())
        elif not month_text and re.fullmatch(DAY, row.lines[0].text):
            # The months are printed under their days.
            return


def is_fraction(mention: RowMention[EventDays]) -> bool:
    """Without a weekday, "1/2" is a date only at the start of a cell."""
    starts_cell = mention.row.folded_text.startswith(mention.lines[0].folded_text, mention.start)
    return mention.value.first_span.may_be_fraction and not starts_cell


def is_issue_date(mention: RowMention[EventDays], layout: Layout) -> bool:
    """True for the date of the page itself, which is labelled or precedes a letter's greeting."""
    vocabulary = layout.vocabulary
    greeting = vocabulary.compile_template("(?m)^<schedule.greetings>").search(layout.folded_text)
    greeting_row_index = layout.folded_text.count("\n", 0, greeting.start()) if greeting else 0
    is_above_greeting = layout.get_row_index(mention.lines[0]) < greeting_row_index
    return is_above_greeting or vocabulary.has_keyword(
        mention.leading_text, "schedule.issue_labels"
    )


def is_overall_range(days: ListedDays, other_mentions: Sequence[RowMention[ListedDays]]) -> bool:
    """True for the dates of a whole conference, which its day headings repeat."""
    first_day = days.ranges[0].first_day
    last_day = days.ranges[-1].last_day or days.ranges[-1].first_day
    other_days = {mention.value.ranges[0].first_day for mention in other_mentions}
    contained_day_count = sum(first_day <= day <= last_day for day in other_days)
    return first_day < last_day and contained_day_count > len(other_days) / 2


def expand_day_list(mention: RowMention[EventDays], vocabulary: Vocabulary) -> ListedDays:
    days, text = mention.value, mention.row.folded_text
    compile_template = vocabulary.compile_template
    if days.last_day and not compile_template(LIST_CONNECTOR).search(
        text, mention.start, mention.end
    ):
        return ListedDays((DayRange(days.first_day, days.last_day),), days.is_ambiguous)
    if text[mention.start].isdigit():
        day_list = compile_template(LEADING_DAYS_TEMPLATE).search(mention.leading_text)
    else:
        day_list = compile_template(TRAILING_DAYS_TEMPLATE).match(text, mention.end)
    dates = {days.first_day, days.last_day or days.first_day}
    for number in re.findall("[0-9]+", day_list[0] if day_list else ""):
        with suppress(ValueError):
            dates.add(days.first_day.replace(day=int(number)))
    return ListedDays(tuple(map(DayRange, sorted(dates))), days.is_ambiguous)


def find_weekday_headings(
    layout: Layout, first_day: date, *, is_ambiguous: bool
) -> Iterator[RowMention[ListedDays]]:
    """Yield the weekdays that start a row, as days of the week that begins on `first_day`."""
    vocabulary = layout.vocabulary
    for row in layout.rows:
        if match := vocabulary.compile_template(WEEKDAY_HEADING_TEMPLATE).match(row.folded_text):
            weekday = vocabulary.parse_number("weekday", match[0])
            day = add_days(first_day, (weekday - first_day.weekday()) % 7)
            yield RowMention(ListedDays((DayRange(day),), is_ambiguous), row, *match.span())
