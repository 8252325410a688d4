"""Choice of the calendar date that a span means: its day and month order and its missing year."""

from collections.abc import Iterable
from contextlib import suppress
from datetime import date
from functools import lru_cache
from typing import Literal

from babel import Locale, UnknownLocaleError

from inkhop_api.extraction.dates.date_spans import DateSpan
from inkhop_api.extraction.field_values import FieldValue
from inkhop_api.extraction.ranking import Candidate, rank_candidates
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

READING_WEIGHTS = {
    "prior": 5.0,
    "matches_weekday": 12.0,
    "is_plausible": 5.0,
    "has_other_year": -1.5,
}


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


def select_nearest_date(dates: Iterable[date], reference: date, direction: Direction) -> date:
    """Return the plausible date nearest to `reference`, or else the nearest one."""
    return min(
        dates,
        key=lambda day: (not is_plausible_date(day, reference, direction), abs(day - reference)),
    )


def list_possible_dates(span: DateSpan, reference: date, *, is_day_first: bool) -> list[list[date]]:
    """Return the dates of each valid reading, that in the local order first.

    A reading without a year gives two dates, the one nearer to `reference` first.
    """
    options = []
    for year, month, day in span.order_readings(is_day_first=is_day_first):
        dates = []
        for possible_year in [year] if year else list_adjacent_years(reference):
            with suppress(ValueError):
                dates.append(date(possible_year, month, day))
        options.append(sorted(dates, key=lambda value: abs(value - reference))[:2])
    return list(filter(None, options))


def resolve_date(
    span: DateSpan, reference: date, *, is_day_first: bool, direction: Direction
) -> FieldValue[date | None]:
    """Return the date that `span` most likely means, or no value if no reading of it exists.

    The local order of day and month wins a tie, but only as an uncertain value.
    """
    candidates = []
    for dates in list_possible_dates(span, reference, is_day_first=is_day_first):
        likely_year = span.readings[0].year or select_nearest_date(dates, reference, direction).year
        for day in dates:
            evidence = {
                "matches_weekday": day.weekday() == span.weekday,
                "is_plausible": is_plausible_date(day, reference, direction),
                "has_other_year": day.year != likely_year,
            }
            is_far_ahead = (day - reference).days > MAX_CERTAIN_DAY_OFFSET
            if span.has_year:
                is_guess = evidence["has_other_year"]
            else:
                is_guess = not evidence["is_plausible"] or (is_far_ahead and span.weekday is None)
            has_wrong_weekday = span.weekday not in (None, day.weekday())
            candidates.append(Candidate(day, (), evidence, is_guess=is_guess or has_wrong_weekday))
    return rank_candidates(candidates, READING_WEIGHTS)
