"""The currency of the amounts in a photo."""

from collections import Counter
from collections.abc import Iterable

from babel.languages import get_official_languages
from babel.numbers import get_currency_precision, get_territory_currencies

from inkhop_api.extraction.engine import CaptureContext
from inkhop_api.extraction.field_values import FieldValue
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.ranking import Candidate, rank_candidates, scale_count
from inkhop_api.extraction.values.country import get_likely_country
from inkhop_api.extraction.values.locale_tags import get_language, get_territory
from inkhop_api.extraction.values.money import (
    CURRENCIES_BY_MARK,
    CURRENCY_MARK_PATTERN,
    PrintedAmount,
    uses_decimals,
)
from inkhop_api.extraction.vocabulary import Vocabulary

CURRENCY_WEIGHTS = {
    "marks_an_amount": 7.0,
    "marked_amounts": 2.0,
    "is_default_of_mark": 0.5,
    "has_detached_mark": 3.5,
    "country_votes": 4.0,
    "matches_language": 3.0,
    "is_home_currency": 1.5,
    "is_phone_currency": 1.0,
    "has_unexpected_decimals": -2.0,
}
# English is printed in too many countries to suggest one of them.
INTERNATIONAL_LANGUAGE = "en"


def extract_currency(layout: Layout, context: CaptureContext) -> FieldValue[str | None]:
    """A currency that marks no amount is a guess, unless two indicators agree on it."""
    amounts = [(amount, row) for row in layout.rows for amount in row.amounts]
    has_decimals = uses_decimals(amount for amount, _ in amounts)
    marks = [
        amount.currency_mark
        for amount, row in amounts
        if amount.currency_mark and has_reliable_mark(amount, row.folded_text, layout.vocabulary)
    ]
    mark_counts = count_marked_currencies(marks)
    default_currencies = {CURRENCIES_BY_MARK[mark][0] for mark in marks}
    mention_counts = count_marked_currencies(CURRENCY_MARK_PATTERN.findall(layout.text))
    countries = list(layout.country_votes.elements())
    votes = Counter(list_currencies(countries))
    phone_country = get_phone_country(context.locale)
    phone_currencies = list_currencies([phone_country])
    # An ISO 4217 code starts with the code of its country.
    language_currencies = list_language_currencies(
        layout.language, [*countries, phone_country, *(code[:2] for code in mark_counts)]
    )

    def create_candidate(code: str) -> Candidate[str]:
        evidence = {
            "marks_an_amount": code in mark_counts,
            "marked_amounts": scale_count(mark_counts[code]),
            "is_default_of_mark": code in default_currencies,
            "has_detached_mark": mention_counts[code] > mark_counts[code],
            "country_votes": scale_count(votes[code]),
            "matches_language": code in language_currencies,
            "is_home_currency": code == context.home_currency,
            "is_phone_currency": code in phone_currencies,
            "has_unexpected_decimals": has_decimals and not get_currency_precision(code),
        }
        printed_indicator_count = votes[code] + (code in mention_counts)
        is_expected = code in (*language_currencies, *phone_currencies)
        is_guess = code not in mark_counts and printed_indicator_count + is_expected < 2
        return Candidate(code, (), evidence, is_guess=is_guess)

    codes = (*mark_counts, *votes, *language_currencies, context.home_currency, *phone_currencies)
    candidates = map(create_candidate, filter(None, dict.fromkeys(codes)))
    return rank_candidates(candidates, CURRENCY_WEIGHTS)


def has_reliable_mark(amount: PrintedAmount, folded_row: str, vocabulary: Vocabulary) -> bool:
    """Except beside a total, "PEN 2.00" is more often an item, and "RM 204" a room."""
    mark = amount.currency_mark or ""
    may_be_code = mark.isupper() or folded_row[amount.end : amount.end + 1].isalnum()
    is_abbreviation = len(mark) == 2 and mark.isascii() and mark.isalpha() and may_be_code
    is_ambiguous = mark.lower() in vocabulary.get_phrases("currency.ambiguous_marks") or (
        is_abbreviation and not (amount.has_decimals or amount.has_digit_groups)
    )
    return not is_ambiguous or vocabulary.has_keyword(
        folded_row, "receipt.total", "receipt.final_total"
    )


def count_marked_currencies(marks: Iterable[str]) -> Counter[str]:
    return Counter(code for mark in marks for code in CURRENCIES_BY_MARK[mark])


def get_phone_country(locale_tag: str) -> str | None:
    return get_territory(locale_tag) or get_likely_country(get_language(locale_tag))


def list_language_currencies(language: str | None, countries: list[str | None]) -> list[str]:
    """Return the currencies of the main country of `language`, and of `countries` that use it."""
    if not language or language == INTERNATIONAL_LANGUAGE:
        return []
    return list_currencies(
        country
        for country in (get_likely_country(language), *countries)
        if country and language in map(get_language, get_official_languages(country, de_facto=True))
    )


def list_currencies(countries: Iterable[str | None]) -> list[str]:
    return [code for country in countries if country for code in get_territory_currencies(country)]
