"""Detection of printed dates. `resolution` turns a span into a calendar date."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from typing import NamedTuple

from inkhop_api.extraction.dates.date_patterns import (
    DATE_PATTERNS,
    ERA_OFFSETS,
    LEADING_WEEKDAY_PATTERN,
    TRAILING_WEEKDAY_PATTERN,
)
from inkhop_api.extraction.dates.vocabulary import (
    MONTH_NUMBERS,
    WEEKDAY_NUMBERS,
)
from inkhop_api.text_folding import fold_text

MAX_WEEKDAY_DISTANCE = 20
MASK = "\0"


class PartialDate(NamedTuple):
    year: int | None
    month: int
    day: int


@dataclass(frozen=True)
class DateSpan:
    start: int
    end: int
    # If `is_numeric`, the day-first reading and then the month-first one. Some may not exist.
    readings: tuple[PartialDate, ...]
    # True if the text does not say which number is the day, as in 03/04/2027.
    is_numeric: bool
    weekday: int | None

    @property
    def has_year(self) -> bool:
        return self.readings[0].year is not None

    @property
    def may_be_fraction(self) -> bool:
        """True for "1/2", which without a weekday is also a fraction or a page number."""
        return self.is_numeric and not self.has_year and self.weekday is None


def find_dates(text: str) -> list[DateSpan]:
    """Return the dates in `text` from left to right. "14-16 May" gives two."""
    folded_text = remaining_text = fold_text(text)
    if not re.search("[0-9]", folded_text):
        return []
    spans: list[DateSpan] = []
    for pattern in DATE_PATTERNS:
        for match in pattern.finditer(remaining_text):
            spans += create_spans(match, folded_text)
            remaining_text = mask_span(remaining_text, *match.span())
    return sorted(spans, key=lambda span: span.start)


def mask_span(text: str, start: int, end: int) -> str:
    """Return `text` with the same length and with nothing to match from `start` to `end`."""
    return text[:start] + MASK * (end - start) + text[end:]


def create_spans(match: re.Match[str], folded_text: str) -> Iterator[DateSpan]:
    groups = match.groupdict()
    start, end = match.span()
    weekday = WEEKDAY_NUMBERS.get(groups.get("weekday") or find_weekday(folded_text, start, end))
    if "first" in groups:
        yield DateSpan(start, end, read_numeric_date(groups), True, weekday)
        return
    day_groups = [name for name in ("first_day", "day", "last_day") if groups.get(name)]
    first_end = match.end(day_groups[0]) if day_groups[1:] else end
    yield DateSpan(start, first_end, read_ordered_date(groups, day_groups[0]), False, weekday)
    for name in day_groups[1:]:
        yield DateSpan(match.start(name), end, read_ordered_date(groups, name), False, None)


def find_weekday(folded_text: str, start: int, end: int) -> str:
    """Return the weekday name that adjoins `folded_text[start:end]`, or an empty string."""
    match = LEADING_WEEKDAY_PATTERN.search(
        folded_text, max(start - MAX_WEEKDAY_DISTANCE, 0), start
    ) or TRAILING_WEEKDAY_PATTERN.match(folded_text, end)
    return match["weekday"] if match else ""


def read_year(groups: dict[str, str]) -> int | None:
    if not (digits := groups.get("year")):
        return None
    year = 1 if digits == "元" else int(digits)
    if era := groups.get("era"):
        return ERA_OFFSETS[era] + year
    return year + 2000 if year < 100 else year


def read_numeric_date(groups: dict[str, str]) -> tuple[PartialDate, ...]:
    year, first, second = read_year(groups), int(groups["first"]), int(groups["second"])
    readings = (PartialDate(year, second, first), PartialDate(year, first, second))
    if len(groups.get("year", "")) == len(groups["first"]) == 2:
        return (*readings, PartialDate(2000 + first, second, int(groups["year"])))
    return readings


def read_ordered_date(groups: dict[str, str], day_group: str) -> tuple[PartialDate, ...]:
    month = MONTH_NUMBERS.get(groups["month"]) or int(groups["month"])
    reading = PartialDate(read_year(groups), month, int(groups[day_group]))
    # Two digits after a month's name may be a house number or a price instead of the year.
    if groups["month"] in MONTH_NUMBERS and len(groups["year"] or "") == 2:
        return (reading, reading._replace(year=None))
    return (reading,)
