"""Detection of printed dates. `resolution` turns a span into a calendar date."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from typing import NamedTuple

from rapidfuzz import process
from rapidfuzz.distance import Hamming

from inkhop_api.extraction.dates.date_patterns import (
    DATE_TEMPLATES,
    ERA_OFFSETS,
    SPELLED_DATE_TEMPLATE,
)
from inkhop_api.extraction.masking import mask_spans
from inkhop_api.extraction.vocabulary import Vocabulary
from inkhop_api.text_folding import fold_text

MAX_WEEKDAY_DISTANCE = 20
# By printed year: two Gregorian digits, Taiwan's calendar and the Buddhist calendar.
YEAR_OFFSETS = {range(100): 2000, range(100, 200): 1911, range(2500, 2600): -543}
THAI_YEAR_OFFSETS = {range(50, 100): 1957, **YEAR_OFFSETS}

# OCR confuses the letter O with the digit 0: "0ct", "AG0STO", "2O27", "7:3Opm".
ZERO_IN_NAME_PATTERN = re.compile("(?<![0-9:.])0(?=[a-z]{2})|(?<=[a-z]{2})0(?![0-9:.])")
LETTER_IN_NUMBER_PATTERN = re.compile(
    "(?<=[0-9])o(?=:?[0-9])|(?<=[0-9]:[0-5o])o|(?<=[0-9]:)o(?=[0o])"
)
# A short token must precede a year, since other words also differ from "June" by one letter.
POSSIBLE_MONTH_PATTERN = re.compile(
    r"[^\s\d.,/-]{7,}|[^\s\d.,/-]{4,6}(?= (?:[0-9]{1,2}, )?2[05][0-9]{2}\b)"
)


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

    @property
    def has_two_orders(self) -> bool:
        return self.is_numeric and all(reading.month <= 12 for reading in self.readings[:2])

    def order_readings(self, *, is_day_first: bool) -> tuple[PartialDate, ...]:
        """Return the readings, starting with the one in the local order of day and month."""
        if is_day_first or not self.is_numeric:
            return self.readings
        return (self.readings[1], self.readings[0], *self.readings[2:])


def find_dates(text: str, vocabulary: Vocabulary) -> list[DateSpan]:
    """Return the dates in `text` from left to right. "14-16 May" gives two."""
    remaining_text, templates = fold_text(text), [SPELLED_DATE_TEMPLATE]
    if re.search(r"\d", text):
        templates = [*DATE_TEMPLATES, SPELLED_DATE_TEMPLATE]
        remaining_text = POSSIBLE_MONTH_PATTERN.sub(
            lambda match: repair_month(match[0], vocabulary), repair_zeros(remaining_text)
        )
    spans: list[DateSpan] = []
    for template in templates:
        for match in vocabulary.compile_template(template).finditer(remaining_text):
            spans += create_spans(match, vocabulary)
            remaining_text = mask_spans(remaining_text, [match.span()])
    return sorted(spans, key=lambda span: span.start)


def repair_zeros(folded_text: str) -> str:
    return ZERO_IN_NAME_PATTERN.sub("o", LETTER_IN_NUMBER_PATTERN.sub("0", folded_text))


def repair_month(token: str, vocabulary: Vocabulary) -> str:
    """Return the name of the only month that is within one letter of `token`, or else `token`."""
    months = vocabulary.get_phrases("month")
    matches = sorted(process.extract(token, months, scorer=Hamming.distance, score_cutoff=1))
    names = [name for name, *_ in matches if len(name) == len(token)]
    return (
        names[0] if len({vocabulary.find_number("month", name) for name in names}) == 1 else token
    )


def create_spans(match: re.Match[str], vocabulary: Vocabulary) -> Iterator[DateSpan]:
    groups = match.groupdict()
    start, end = match.span()
    weekday = vocabulary.find_number(
        "weekday", groups.get("weekday") or find_weekday(match, vocabulary)
    )
    year = read_year(groups, vocabulary)
    if "first" in groups and not groups.get("last_day"):
        yield DateSpan(start, end, read_numeric_date(groups, year), True, weekday)
        return
    month_text = groups.get("month") or groups["first"]
    month = vocabulary.parse_number("month", month_text)
    # Two digits after a month's name may be a house number or a price instead of the year.
    is_year_optional = not month_text.isdigit() and len(groups.get("year") or "") == 2
    years = (year, None) if is_year_optional else (year,)
    day_groups = [name for name in ("first_day", "day", "second", "last_day") if groups.get(name)]
    days = [vocabulary.parse_number("day_name", groups[name]) for name in day_groups]
    readings = [tuple(PartialDate(year, month, day) for year in years) for day in days]
    if len(day_groups) == 1:
        yield DateSpan(start, end, readings[0], False, weekday)
    else:
        yield DateSpan(start, match.end(day_groups[0]), readings[0], False, weekday)
        yield DateSpan(match.start(day_groups[1]), end, readings[1], False, None)


def find_weekday(date_match: re.Match[str], vocabulary: Vocabulary) -> str:
    """Return the weekday name that adjoins `date_match`, or an empty string."""
    text, (start, end) = date_match.string, date_match.span()
    match = vocabulary.compile_template(
        "(<weekday>)[ .,|·•-]{0,3}(?:<dates.date_prefixes> ?)?$"
    ).search(text, max(start - MAX_WEEKDAY_DISTANCE, 0), start)
    # The weekday after "5/14~16" is that of the last day.
    if not match and not date_match.groupdict().get("last_day"):
        match = vocabulary.compile_template(r"[ .,(\[]{0,3}(<weekday>)").match(text, end)
    return match[1] if match else ""


def read_year(groups: dict[str, str], vocabulary: Vocabulary) -> int | None:
    if not (digits := groups.get("year")):
        return None
    year = 1 if digits == "元" else int(digits)
    if era := groups.get("era"):
        return ERA_OFFSETS[era] + year
    offsets = THAI_YEAR_OFFSETS if "th" in vocabulary.languages else YEAR_OFFSETS
    return year + next((offset for years, offset in offsets.items() if year in years), 0)


def read_numeric_date(groups: dict[str, str], year: int | None) -> tuple[PartialDate, ...]:
    first, second = int(groups["first"]), int(groups["second"])
    readings = (PartialDate(year, second, first), PartialDate(year, first, second))
    if len(groups.get("year", "")) == len(groups["first"]) == 2:
        return (*readings, PartialDate(2000 + first, second, int(groups["year"])))
    return readings
