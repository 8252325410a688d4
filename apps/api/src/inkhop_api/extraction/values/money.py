"""Amounts of money in a line of text."""

import re
from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass, replace
from decimal import Decimal
from typing import Self

from babel.numbers import get_currency_precision

from inkhop_api.extraction.keyword_files import read_lists


def load_currencies_by_mark() -> dict[str, list[str]]:
    currencies_by_mark = defaultdict(list)
    for currency, marks in read_lists("currencies.toml").items():
        for mark in (currency, *marks):
            currencies_by_mark[mark].append(currency)
    return dict(currencies_by_mark)


# The symbols, abbreviations and codes that stand for a currency.
CURRENCIES_BY_MARK = load_currencies_by_mark()
LETTER_BOUNDARY = "(?<![A-Za-zÀ-ỹ](?=[A-Za-zÀ-ỹ]))"
MARK_ALTERNATIVES = "|".join(map(re.escape, sorted(CURRENCIES_BY_MARK, key=len, reverse=True)))
CURRENCY_MARK = f"{LETTER_BOUNDARY}(?:{MARK_ALTERNATIVES}){LETTER_BOUNDARY}"
CURRENCY_MARK_PATTERN = re.compile(CURRENCY_MARK)


UNIT = r"(?:%|(?:[lg]|(?i:[cdm]l|[km]g|oz|lbs?|[ckm]m|[ap]m|k?cal|kwh|м?л|к?г|гр))(?![A-Za-zа-я]))"
AMOUNT_PATTERN = re.compile(
    rf"""
    (?P<leading_sign>(?<![\w-])[-▲△])?
    (?:
        (?P<prefix>{CURRENCY_MARK})(?:(?<=[A-Za-z])\.)?[ :]{{0,2}}(?P<inner_sign>-)?
      | (?<![0-9]) (?<![0-9][.,:/'-])
    )
    (?P<integer>
        # ¥1, 04 4: OCR splits the wide digits of a Japanese total
        (?<=¥) [1-9] (?=[0-9,.]{{0,7}}\ ) (?:[,.]?\ ?[0-9]){{1,6}} (?<![.\ ][0-9]{{2}}) (?=[\ )-]*$)
        # 1,234,567
      | [1-9][0-9]{{0,2}} (?:[.,'][0-9]{{3}}){{1,3}}
        # 12,34,567
      | [1-9][0-9]? (?:,[0-9]{{2}}){{1,2}} ,[0-9]{{3}}
        # 1 234,50, CHF 1 234.50 and 1 234 kr, but not a quantity and a price as in 2 150.00
      | [1-9][0-9]{{0,2}} (?:\ [0-9]{{3}}){{1,2}}
        (?(prefix)|(?=,[0-9]{{2}}(?![0-9])|(?:\.[0-9]{{2}})?\ ?(?:{CURRENCY_MARK})))
      | [0-9]{{1,9}}
        # .75
      | (?<![\w.]) (?=\.[0-9]{{2}})
    )
    (?:
        (?:[.,]\ ?|\ [.,]|€) (?P<cents>[0-9]{{2}})
      | [.,] (?P<other_fraction>[0-9]|[0-9]{{3}}|-{{1,2}})
    )?
    # The number ends here, and is not the start of a date, a time or a measure.
    (?<=[0-9-]) (?![0-9]) (?![.,:/-][0-9]) (?!\ ?{UNIT})
    (?P<trailing_sign>(?<=[.,][0-9]{{2}})(?:-(?!-)|\ ?CR\b))?
    (?:\ ?(?P<suffix>{CURRENCY_MARK})(?!\ ?[-.]?[0-9]))?
    """,
    re.VERBOSE,
)
HALF_WIDTH_FORMS = str.maketrans("０１２３４５６７８９，．：％－−–’￥＄￡", "0123456789,.:%---'¥$£")
THREE_DECIMAL_PRECISION = 3
MIN_DECIMAL_SHARE = 0.4


@dataclass(frozen=True)
class PrintedAmount:
    """`value` is the absolute value. `start` and `end` include the sign and the currency mark."""

    value: Decimal
    start: int
    end: int
    currency_mark: str | None
    has_decimals: bool
    has_digit_groups: bool
    is_negative: bool

    @property
    def is_formatted_as_money(self) -> bool:
        return self.has_decimals or self.has_digit_groups or self.currency_mark is not None

    def apply_precision(self, currency: str | None) -> Self:
        """Return "4.750" as 4.75 if `currency` has three decimals."""
        may_be_decimal = self.has_digit_groups and not self.has_decimals
        if (
            currency
            and may_be_decimal
            and get_currency_precision(currency) == THREE_DECIMAL_PRECISION
        ):
            return replace(self, value=self.value / 1000, has_decimals=True)
        return self


def find_amounts(text: str, currency: str | None = None) -> list[PrintedAmount]:
    """Return the numbers in `text` that can be money: no dates, times, percentages or measures."""
    if not re.search(r"\d", text):
        return []
    matches = AMOUNT_PATTERN.finditer(text.translate(HALF_WIDTH_FORMS))
    return [parse_amount(match).apply_precision(currency) for match in matches]


def parse_amount(match: re.Match[str]) -> PrintedAmount:
    integer, fraction = match["integer"] or "0", match["cents"] or match["other_fraction"]
    digits = "".join(filter(str.isdigit, integer))
    # Accountants put a negative amount in parentheses, with its currency mark inside or before.
    text_before, text_after = match.string[: match.start()], match.string[match.end() :]
    is_parenthesized = text_before.rstrip().endswith("(") and text_after.lstrip().startswith(")")
    has_sign = any(match.group("leading_sign", "inner_sign", "trailing_sign"))
    return PrintedAmount(
        Decimal(f"{digits}.{fraction or ''}".rstrip("-")),
        *match.span(),
        currency_mark=match["prefix"] or match["suffix"],
        has_decimals=fraction is not None,
        has_digit_groups=not integer.isdigit(),
        is_negative=has_sign or is_parenthesized,
    )


def uses_decimals(amounts: Iterable[PrintedAmount]) -> bool:
    """Return whether the page that holds `amounts` usually prints money with decimals."""
    flags = [amount.has_decimals for amount in amounts if amount.is_formatted_as_money]
    return sum(flags) > MIN_DECIMAL_SHARE * len(flags)
