"""The prices on a tag, which often has raised cents, a former price and a price per unit."""

import re
from dataclasses import dataclass
from decimal import Decimal

from babel.numbers import get_currency_precision

from inkhop_api.extraction.keywords import load_keywords
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.line import Line
from inkhop_api.extraction.values.money import PrintedAmount, find_amounts

KEYWORDS = load_keywords("label")
MAX_PRICES_PER_LINE = 3
MIN_PROMINENT_RELATIVE_HEIGHT = 1.5
MAX_CENTS_GAP_IN_LINE_HEIGHTS = 1.2
OTHER_PRICE_FACTOR = 0.4

CENTS_PATTERN = re.compile(r"[.,]?([0-9]{2})\W{0,2}")
# "$499" where the tag shows 4 and a raised 99.
MERGED_CENTS_PATTERN = re.compile(r"[^0-9]{0,3}[1-9][0-9]{1,2}[5789][^0-9]{0,2}")


@dataclass(frozen=True)
class TagPrice:
    value: Decimal
    lines: list[Line]
    prominence: float
    # True if the number has no decimal point and may have lost one.
    is_guess: bool = False


def find_prices(layout: Layout, currency: str | None = None) -> list[TagPrice]:
    """Return the prices, the most prominent first."""
    prices = [
        price
        for line in layout.lines
        for amount in find_amounts(line.text, currency)[:MAX_PRICES_PER_LINE]
        if (price := read_price(amount, line, layout, currency)) and price.value
    ]
    return sorted(prices, key=lambda price: -price.prominence)


def read_price(
    amount: PrintedAmount, line: Line, layout: Layout, currency: str | None
) -> TagPrice | None:
    if amount.is_negative:
        return None
    prominence = layout.get_relative_height(line)
    if KEYWORDS["other_price_labels"].search(line.folded_text):
        prominence *= OTHER_PRICE_FACTOR
    is_whole_line = amount.end - amount.start >= len(line.text.strip(".,* "))
    is_prominent = prominence >= MIN_PROMINENT_RELATIVE_HEIGHT
    if is_whole_line and not amount.has_decimals:
        if cents_line := find_raised_cents(line, layout):
            cents = Decimal(CENTS_PATTERN.sub(r"\1", cents_line.text))
            return TagPrice(amount.value + cents / 100, [line, cents_line], prominence)
        has_cents = not currency or get_currency_precision(currency) > 0
        if is_prominent and has_cents and MERGED_CENTS_PATTERN.fullmatch(line.text):
            return TagPrice(amount.value / 100, [line], prominence, is_guess=True)
        if is_prominent and not amount.is_formatted_as_money:
            return TagPrice(amount.value, [line], prominence, is_guess=True)
    stands_out = is_whole_line or is_prominent or KEYWORDS["price_tag"].search(line.folded_text)
    if amount.currency_mark or (amount.is_formatted_as_money and stands_out):
        return TagPrice(amount.value, [line], prominence)
    return None


def find_raised_cents(units_line: Line, layout: Layout) -> Line | None:
    """Return the two smaller digits that are printed right beside `units_line`."""
    row_index = layout.get_row_index(units_line)
    return next(
        (
            line
            for row in layout.rows[max(row_index - 2, 0) : row_index + 2]
            for line in row.lines
            if CENTS_PATTERN.fullmatch(line.text)
            and units_line.top < line.center_y < units_line.bottom
            and units_line.center_x
            < line.left
            < units_line.right + MAX_CENTS_GAP_IN_LINE_HEIGHTS * line.height
        ),
        None,
    )
