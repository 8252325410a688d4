"""The month and weekday names of a photo's languages, from Babel, and its names for numbers."""

import re
from collections.abc import Callable, Iterable, Iterator, Mapping
from functools import cache, lru_cache
from itertools import product

from babel import Locale
from babel.dates import get_day_names, get_month_names

from inkhop_api.extraction.keyword_files import load_keyword_lists
from inkhop_api.extraction.vocabulary import (
    MAX_CACHED_VOCABULARY_COUNT,
    Vocabulary,
    build_phrase_pattern,
)
from inkhop_api.text_folding import fold_text

PLACEHOLDER_PATTERN = re.compile(r"(?<!\?P)<(\w+)>")
# Spaces, periods and Thai tone marks.
OPTIONAL_CHARACTER_PATTERN = re.compile("[ .\u0e48-\u0e4c]")


class NameNumbers(Mapping[str, int]):
    """Numbers by folded name, in each spelling that the name's phrase pattern matches."""

    def __init__(self, numbers: Mapping[str, int]) -> None:
        self._names = list(numbers)
        self._numbers = {
            OPTIONAL_CHARACTER_PATTERN.sub("", name): numbers[name] for name in numbers
        }

    def __getitem__(self, name: str) -> int:
        return self._numbers[OPTIONAL_CHARACTER_PATTERN.sub("", name)]

    def __iter__(self) -> Iterator[str]:
        return iter(self._names)

    def __len__(self) -> int:
        return len(self._names)


class CalendarNames:
    """Weekdays are numbered as by `date.weekday()`."""

    def __init__(self, vocabulary: Vocabulary) -> None:
        self.vocabulary = vocabulary
        locales = [Locale(language) for language in sorted(vocabulary.languages - {"common"})]
        month_first_locales = [
            locale for locale in locales if re.match("[^d]*M", locale.date_formats["long"].pattern)
        ]
        self.month_numbers = NameNumbers(number_names(get_month_names, locales))
        weekdays = number_names(get_day_names, locales)
        for name in vocabulary.get_phrases("dates.weekday_abbreviations"):
            stem = name.removesuffix("s")
            weekdays[name] = next(weekdays[other] for other in weekdays if other.startswith(stem))
        inflected_weekdays = self._number_phrases("dates.inflected_weekdays", start=0)
        self.weekday_numbers = NameNumbers(weekdays | inflected_weekdays)
        self.day_numbers = NameNumbers(self._number_phrases("dates.day_names", start=1))
        self.hour_numbers = NameNumbers(self._number_phrases("dates.hour_names", start=1))
        self.minute_numbers = NameNumbers(
            self._number_phrases("dates.minute_names", start=5, step=5)
        )
        self._names_by_placeholder: dict[str, Iterable[str]] = {
            "month": self.month_numbers,
            "leading_month": number_names(get_month_names, month_first_locales),
            "weekday": self.weekday_numbers,
            "full_weekday": number_names(get_day_names, locales, ["wide"]) | inflected_weekdays,
            "day_name": self.day_numbers,
            "hour_name": self.hour_numbers,
            "minute_name": self.minute_numbers,
        }
        self.compile_template = cache(self._compile_template)

    def _number_phrases(self, list_name: str, start: int, step: int = 1) -> dict[str, int]:
        """Number each language's list in order. An entry may hold synonyms, separated by "|"."""
        return {
            fold_text(name): start + index * step
            for language, entries in load_keyword_lists()[list_name].items()
            if language in self.vocabulary.languages
            for index, entry in enumerate(entries)
            for name in entry.split("|")
        }

    def _compile_template(self, template: str) -> re.Pattern[str]:
        """Extend `Vocabulary.compile_template` by placeholders such as "<month>"."""
        return self.vocabulary.compile_template(
            PLACEHOLDER_PATTERN.sub(
                lambda match: build_phrase_pattern(self._names_by_placeholder[match[1]]), template
            )
        )


@lru_cache(MAX_CACHED_VOCABULARY_COUNT)
def load_calendar_names(vocabulary: Vocabulary) -> CalendarNames:
    return CalendarNames(vocabulary)


def number_names(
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
