"""The currency of the amounts in a photo."""

from collections import Counter

from babel.numbers import get_territory_currencies

from inkhop_api.extraction.engine import CaptureContext
from inkhop_api.extraction.field_values import FieldValue
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.values.country import detect_country, get_likely_country
from inkhop_api.extraction.values.currency_marks import CURRENCIES_BY_MARK, CURRENCY_MARK_PATTERN
from inkhop_api.extraction.values.locale_tags import get_language, get_territory
from inkhop_api.extraction.values.money import find_amounts

# English is printed in too many countries to suggest one of them.
INTERNATIONAL_LANGUAGE = "en"


def extract_currency(layout: Layout, context: CaptureContext) -> FieldValue[str] | None:
    """Return the printed currency, or else an uncertain one inferred from the text or the phone."""
    local_currencies = list_currencies(detect_country(layout.folded_text))
    likely_currencies = local_currencies + list_likely_currencies(layout.language, context)
    if marked_currencies := find_marked_currencies(layout, likely_currencies):
        supported = [currency for currency in likely_currencies if currency in marked_currencies]
        currency = (supported or marked_currencies)[0]
        is_contradicted = bool(local_currencies) and currency not in local_currencies
        is_ambiguous = len(marked_currencies) > 1 and not supported
        return FieldValue(currency, is_uncertain=is_contradicted or is_ambiguous)
    return FieldValue(likely_currencies[0], is_uncertain=True) if likely_currencies else None


def find_marked_currencies(layout: Layout, likely_currencies: list[str]) -> list[str]:
    """Return the currencies that the most frequent mark can stand for.

    A mark without an amount may be an ordinary abbreviation, so it must be a likely currency's.
    """
    marks = Counter(
        mark
        for amount in find_amounts(layout.text)
        if (mark := amount.currency_mark)
        and (amount.has_decimals or amount.has_digit_groups or not is_abbreviation(mark))
    )
    marks.update(
        mark
        for mark in CURRENCY_MARK_PATTERN.findall(layout.text)
        if set(CURRENCIES_BY_MARK[mark]).intersection(likely_currencies)
    )
    return CURRENCIES_BY_MARK[marks.most_common(1)[0][0]] if marks else []


def is_abbreviation(mark: str) -> bool:
    """Such a mark before a whole number may be something else, as in "RM 204" for a room."""
    return len(mark) == 2 and mark.isascii() and mark.isupper() and mark.isalpha()


def list_likely_currencies(language: str | None, context: CaptureContext) -> list[str]:
    """Return the currencies that a foreign `language` and the phone suggest, best first."""
    currencies = []
    if language and language not in (INTERNATIONAL_LANGUAGE, get_language(context.locale)):
        currencies += list_currencies(get_likely_country(language))
    if context.home_currency:
        currencies.append(context.home_currency)
    phone_country = get_territory(context.locale) or get_likely_country(
        get_language(context.locale)
    )
    return currencies + list_currencies(phone_country)


def list_currencies(country: str | None) -> list[str]:
    return list(get_territory_currencies(country)) if country else []
