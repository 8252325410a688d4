"""The symbols, abbreviations and codes that stand for a currency."""

import re
from collections import defaultdict

from inkhop_api.extraction.keyword_files import KEYWORDS_DIRECTORY, read_lists


def load_currencies_by_mark() -> dict[str, list[str]]:
    currencies_by_mark = defaultdict(list)
    for currency, marks in read_lists(KEYWORDS_DIRECTORY / "currencies.toml").items():
        for mark in (currency, *marks):
            currencies_by_mark[mark].append(currency)
    return dict(currencies_by_mark)


CURRENCIES_BY_MARK = load_currencies_by_mark()
LETTER_BOUNDARY = "(?<![A-Za-zÀ-ỹ](?=[A-Za-zÀ-ỹ]))"
MARK_ALTERNATIVES = "|".join(map(re.escape, sorted(CURRENCIES_BY_MARK, key=len, reverse=True)))
CURRENCY_MARK = f"{LETTER_BOUNDARY}(?:{MARK_ALTERNATIVES}){LETTER_BOUNDARY}"
CURRENCY_MARK_PATTERN = re.compile(CURRENCY_MARK)
