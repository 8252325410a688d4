"""Choice of the calendar date that a span means: its day and month order and its missing year."""

from collections.abc import Iterable
from contextlib import suppress
from dataclasses import dataclass
from datetime import date
from functools import lru_cache
from typing import Literal

from babel import Locale, UnknownLocaleError

from inkhop_api.extraction.dates.date_spans import DateSpan, PartialDate
from inkhop_api.extraction.values.locale_tags import get_language, get_territory

# The side of the reference date on which a date is expected.
Direction = Literal["past", "future", "upcoming"]

# Days from the reference date. A time zone adds at most a day to a past date. A ticket is kept for
# months after its future date, whereas the poster for an upcoming one is soon removed.
PLAUSIBLE_DAY_OFFSETS: dict[Direction, range] = {
    "past": range(-30 * 365, 2),
    "future": range(-60, 2 * 365),
    "upcoming": range(-14, 2 * 365),
}
# A date without a year that is further ahead may instead have just passed.
MAX_CERTAIN_DAY_OFFSET = 300


@dataclass(frozen=True)
class ResolvedDate:
    value: date
    # True if another reading is also plausible or the printed weekday contradicts `value`.
    is_ambiguous: bool
    other_readings: tuple[date, ...] = ()


@lru_cache(maxsize=256)
def is_day_first_locale(locale_tag: str) -> bool:
    """Return whether numeric dates start with the day, as they do in most unknown locales."""
    language, territory = get_language(locale_tag), get_territory(locale_tag)
    for identifier in (f"{language}_{territory}", f"und_{territory}") if territory else (language,):
        with suppress(UnknownLocaleError, ValueError):
            pattern: str = Locale.parse(identifier).date_formats["short"].pattern
            return pattern.index("d") < pattern.index("M")
    return True


def is_plausible_date(value: date, reference: date, direction: Direction) -> bool:
    return (value - reference).days in PLAUSIBLE_DAY_OFFSETS[direction]


def list_adjacent_years(reference: date) -> range:
    return range(max(reference.year - 1, date.min.year), min(reference.year + 1, date.max.year) + 1)


def select_nearest_date(
    dates: Iterable[date], reference: date, direction: Direction
) -> date | None:
    """Return the plausible date nearest to `reference`, or else the nearest one."""
    return min(
        dates,
        key=lambda day: (not is_plausible_date(day, reference, direction), abs(day - reference)),
        default=None,
    )


def list_possible_dates(reading: PartialDate, reference: date) -> list[date]:
    dates = []
    for year in [reading.year] if reading.year else list_adjacent_years(reference):
        with suppress(ValueError):
            dates.append(date(year, reading.month, reading.day))
    return dates


def resolve_date(
    span: DateSpan, reference: date, *, is_day_first: bool, direction: Direction
) -> ResolvedDate | None:
    """Return the date that `span` most likely means, or None if no reading of it exists."""
    readings = span.order_readings(is_day_first=is_day_first)
    options = [list_possible_dates(reading, reference) for reading in readings]
    weekday_options = [[day for day in days if day.weekday() == span.weekday] for days in options]
    if has_matching_weekday := any(weekday_options):
        options = weekday_options

    dates = [day for days in options if (day := select_nearest_date(days, reference, direction))]
    if not dates:
        return None
    plausible_dates = [day for day in dates if is_plausible_date(day, reference, direction)]
    value = (plausible_dates or dates)[0]
    has_wrong_weekday = span.weekday is not None and not has_matching_weekday
    has_swapped_reading = any(
        (day.month, day.day) == (value.day, value.month) != (value.month, value.day)
        for day in plausible_dates or dates
    )
    if span.has_year:
        has_guessed_year = value.year != readings[0].year
    else:
        is_far_ahead = (value - reference).days > MAX_CERTAIN_DAY_OFFSET
        has_guessed_year = not plausible_dates or (is_far_ahead and not has_matching_weekday)
    if not (has_wrong_weekday or has_swapped_reading or has_guessed_year):
        return ResolvedDate(value, is_ambiguous=False)
    nearest_dates = (min(days, key=lambda day: abs(day - reference)) for days in options if days)
    return ResolvedDate(value, True, tuple(day for day in nearest_dates if day != value)[:1])
