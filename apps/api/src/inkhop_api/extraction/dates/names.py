"""The month and weekday names of a photo's languages, from Babel, and its names for numbers."""

import re
from collections.abc import Callable, Iterable, Mapping
from itertools import product

from babel import Locale
from babel.dates import get_day_names, get_month_names

from inkhop_api.extraction.keyword_files import load_keyword_lists
from inkhop_api.text_folding import fold_text

# Babel's English has only "Sep".
EXTRA_MONTHS = {"sept": 9}


def load_calendar_names(languages: frozenset[str]) -> dict[str, dict[str, int]]:
    """Return numbers by list name and folded name. Weekdays are numbered as by `date.weekday()`."""
    locales = [Locale(language) for language in sorted(languages)]
    month_first_locales = [
        locale for locale in locales if re.match("[^d]*M", locale.date_formats["long"].pattern)
    ]
    weekdays = map_calendar_numbers(get_day_names, locales)
    for name in map_phrase_numbers("dates.weekday_abbreviations", languages):
        stem = name.removesuffix("s")
        weekdays[name] = next(weekdays[other] for other in weekdays if other.startswith(stem))
    inflected_weekdays = map_phrase_numbers("dates.inflected_weekdays", languages, start=0)
    return {
        "month": map_calendar_numbers(get_month_names, locales) | EXTRA_MONTHS,
        "leading_month": map_calendar_numbers(get_month_names, month_first_locales) | EXTRA_MONTHS,
        "weekday": weekdays | inflected_weekdays,
        "full_weekday": map_calendar_numbers(get_day_names, locales, ["wide"]) | inflected_weekdays,
        "day_name": map_phrase_numbers("dates.day_names", languages),
        "hour_name": map_phrase_numbers("dates.hour_names", languages),
        "minute_name": map_phrase_numbers("dates.minute_names", languages, start=5, step=5),
    }


def map_phrase_numbers(
    list_name: str, languages: frozenset[str], start: int = 1, step: int = 1
) -> dict[str, int]:
    """Number each language's list in order. An entry may hold synonyms, separated by "|"."""
    return {
        fold_text(name): start + index * step
        for language, entries in load_keyword_lists()[list_name].items()
        if language in languages
        for index, entry in enumerate(entries)
        for name in entry.split("|")
    }


def map_calendar_numbers(
    get_names: Callable[..., Mapping[int, str]],
    locales: Iterable[Locale],
    widths: Iterable[str] = ("abbreviated", "wide"),
) -> dict[str, int]:
    """Omits numbered months such as "5月". Portuguese may drop "-feira", and Thai its periods."""
    numbers = {}
    for width, context, locale in product(widths, ("format", "stand-alone"), locales):
        for number, printed_name in get_names(width, context, locale).items():
            name = fold_text(printed_name).rstrip(".")
            if not name[0].isdigit():
                variants = (name, name.partition("-")[0], name.replace(".", ""))
                numbers.update(dict.fromkeys(variants, number))
    return numbers
