"""Detection of printed dates. `resolution` turns a span into a calendar date."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from typing import NamedTuple

from inkhop_api.extraction.dates.vocabulary import (
    LEADING_MONTH_NUMBERS,
    MONTH_NUMBERS,
    RANGE_CONNECTOR,
    WEEKDAY_NUMBERS,
    build_name_pattern,
    get_pattern,
)
from inkhop_api.text_folding import fold_text

# The Gregorian year that precedes year 1 of each era.
ERA_OFFSETS = {
    "令和": 2018,
    "r": 2018,
    "平成": 1988,
    "h": 1988,
    "昭和": 1925,
    "民國": 1911,
    "民国": 1911,
}
MAX_WEEKDAY_DISTANCE = 20
MASK = "\0"

ERA = build_name_pattern(ERA_OFFSETS)
DAY = r"(?:3[01]|[12][0-9]|0?[1-9])"
MONTH = r"(?:1[0-2]|0?[1-9])"
FULL_YEAR = r"(?:19|20)[0-9]{2}"
ORDINAL = rf"(?:\.| ?{get_pattern('ordinal_suffixes')})?"
SEPARATOR = rf"[ ,./|·•-]{{0,3}}(?:{get_pattern('date_connectors')} )?"
NUMBER_START = r"(?<![0-9$€£¥#])(?<![0-9][.:/])"
# OCR often drops the space between a date and the time that follows it.
NUMBER_END = r"(?:(?![0-9])|(?=[0-9]{2}:[0-9]{2}))"
CLOCK_UNIT = rf" ?(?:[ap]\.?m\b|{get_pattern('suffixes_24_hour')})"
NOT_A_TIME = rf"(?![0-9]|[:.][0-9]{{2}}(?![0-9])|{CLOCK_UNIT})"
NOT_A_TIME_RANGE = rf"(?!{RANGE_CONNECTOR}[0-9]{{1,2}}{CLOCK_UNIT})"
WEEKDAY = rf"(?P<weekday>{build_name_pattern(WEEKDAY_NUMBERS)})"

# Where two patterns match the same text, the earlier one wins.
DATE_PATTERNS = [
    re.compile(pattern)
    for pattern in (
        # 2027年5月14日, 令和9年5月14日, 5月14日
        rf"(?:(?P<era>{ERA})? ?(?P<year>[0-9]{{1,4}}|元) ?年 ?)?"
        rf"(?<![0-9])(?P<month>{MONTH}) ?月 ?(?P<day>{DAY})(?: ?[日号]|(?![0-9]))",
        # R9.5.14
        rf"(?P<era>{ERA})(?P<year>[0-9]{{1,3}})[./](?P<month>{MONTH})[./](?P<day>{DAY})(?![0-9])",
        # 2027-05-14
        rf"(?<![0-9])(?P<year>{FULL_YEAR}) ?[-/.年] ?(?P<month>{MONTH}) ?[-/.] ?(?P<day>{DAY})"
        rf"{NUMBER_END}",
        # 14.-16.05.2027
        rf"{NUMBER_START}(?P<first_day>{DAY})\.{RANGE_CONNECTOR}(?P<day>{DAY})\.(?P<month>{MONTH})\."
        rf"(?P<year>{FULL_YEAR}|[0-9]{{2}})?",
        # 14/05/2027, 5-14-27
        rf"{NUMBER_START}(?<![0-9]-)(?P<first>{DAY}) ?(?P<separator>[-/.|·•]) ?(?P<second>{DAY})"
        rf" ?(?P=separator)(?: ?(?={FULL_YEAR}))?(?P<year>{FULL_YEAR}|[0-9]{{2}}){NUMBER_END}"
        r"(?![-/.][0-9]{2}(?![0-9]*[:/.]))",
        # 14 05 2027
        rf"(?<![0-9] ){NUMBER_START}(?P<first>[0-3][0-9]) (?P<second>[0-3][0-9])"
        r" (?P<year>20[0-9]{2})(?![0-9])",
        # 14 May 2027, 14-16 de mayo, 14MAY27; not the "5 May" of "Room 5 May 14th"
        rf"{NUMBER_START}(?:(?P<first_day>{DAY}){ORDINAL}{RANGE_CONNECTOR})?(?P<day>{DAY}){ORDINAL}"
        rf"{SEPARATOR}(?P<month>{build_name_pattern(MONTH_NUMBERS)})"
        rf"(?! {DAY}(?:{get_pattern('ordinal_suffixes')}|,? {FULL_YEAR}))"
        rf"(?:(?:{SEPARATOR}(?={FULL_YEAR})|\.?[ /-]?'?)"
        rf"(?P<year>{FULL_YEAR}{NUMBER_END}|[0-9]{{2}}{NOT_A_TIME}{NOT_A_TIME_RANGE}))?",
        # May 14, 2027; May 14-16
        rf"(?P<month>{build_name_pattern(LEADING_MONTH_NUMBERS)})[ ./-]{{0,2}}(?P<day>{DAY})"
        rf"{NOT_A_TIME}{ORDINAL}(?:{RANGE_CONNECTOR}(?P<last_day>{DAY}){NOT_A_TIME}"
        rf"{NOT_A_TIME_RANGE}{ORDINAL})?"
        rf"(?:{SEPARATOR}'?(?P<year>{FULL_YEAR}|(?<=')[0-9]{{2}}){NUMBER_END})?",
        # 5/14, 14.5.
        rf"{NUMBER_START}(?P<first>{DAY})(?:/|\.(?={MONTH}\.))(?P<second>{DAY})(?![./]?[0-9])",
        # Sat 14.05, unless it is a time as in "Sat 7.10pm"
        rf"{WEEKDAY}[ .,]{{1,2}}(?P<first>{DAY})\.(?P<second>0[1-9]|1[0-2]){NOT_A_TIME}",
        # 5.14 (金)
        rf"{NUMBER_START}(?P<first>{DAY})\.(?P<second>{DAY})(?= ?[(\[]{WEEKDAY})",
    )
]
LEADING_WEEKDAY_PATTERN = re.compile(rf"{WEEKDAY}[ .,|·•-]{{0,3}}$")
TRAILING_WEEKDAY_PATTERN = re.compile(rf"[ .,(\[]{{0,2}}{WEEKDAY}")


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
        """True for "1/2", which is also a fraction or a page number."""
        return self.is_numeric and not self.has_year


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
