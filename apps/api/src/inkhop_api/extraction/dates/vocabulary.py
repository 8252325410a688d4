"""Month and weekday names from Babel, and the other words that dates and times contain."""

from collections.abc import Iterable
from typing import Literal

from babel import Locale
from babel.dates import get_day_names, get_month_names

from inkhop_api.extraction.keywords import KeywordList, load_keywords
from inkhop_api.extraction.keywords.files import load_phrases_by_language
from inkhop_api.text_folding import fold_text

KEYWORDS = load_keywords("dates")
LOCALES = [Locale(language) for language in load_phrases_by_language("dates")]
HOUR_NUMBERS = {
    fold_text(name): number
    for phrases in load_phrases_by_language("dates").values()
    for number, name in enumerate(phrases.get("hour_names", []), start=1)
}


def list_month_numbers(locales: Iterable[Locale]) -> dict[str, int]:
    """Return month numbers by folded name, without the numbered months of Chinese and Japanese."""
    numbers: dict[str, int] = {}
    for locale in locales:
        for number, name in get_month_names("wide", locale=locale).items():
            abbreviation = get_month_names("abbreviated", locale=locale)[number].rstrip(".")
            numbers |= dict.fromkeys(map(fold_text, (name, abbreviation)), number)
    return {name: number for name, number in numbers.items() if name.isascii()}


def list_weekday_numbers(width: Literal["wide", "abbreviated"]) -> dict[str, int]:
    """Return `date.weekday()` numbers by folded name. Portuguese may omit "-feira"."""
    return {
        fold_text(variant): number
        for locale in LOCALES
        for number, name in get_day_names(width, locale=locale).items()
        for variant in (name.rstrip("."), name.rstrip(".").partition("-")[0])
    }


def get_pattern(list_name: str) -> str:
    return f"(?:{KEYWORDS[list_name].pattern.pattern})"


def build_name_pattern(names: Iterable[str]) -> str:
    return f"(?:{KeywordList(names).pattern.pattern})"


MONTH_NUMBERS = list_month_numbers(LOCALES)
# The names of the languages that write "May 14".
LEADING_MONTH_NUMBERS = list_month_numbers(
    locale for locale in LOCALES if locale.date_formats["long"].pattern.startswith("M")
)
FULL_WEEKDAY_NUMBERS = list_weekday_numbers("wide")
WEEKDAY_NUMBERS = list_weekday_numbers("abbreviated") | FULL_WEEKDAY_NUMBERS
WEEKDAY_NUMBERS |= {
    name: WEEKDAY_NUMBERS[name[:3]] for name in KEYWORDS["weekday_abbreviations"].phrases
}
RANGE_CONNECTOR = rf" ?(?:[-‐―ー~〜→▶►>&]{{1,2}}|{get_pattern('range_connectors')}) ?"
