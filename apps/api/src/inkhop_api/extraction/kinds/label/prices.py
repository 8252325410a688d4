"""The prices on a tag, which often has raised cents, a former price and a price per unit."""

import math
import re
from collections.abc import Iterator, Sequence
from decimal import Decimal

from babel.numbers import get_currency_precision

from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.line import Line
from inkhop_api.extraction.ranking import Candidate
from inkhop_api.extraction.values.money import PrintedAmount, find_amounts

PRICE_WEIGHTS = {
    "prior": 4.0,
    "text_size": 3.0,
    "is_other_price": -3.5,
    "is_unit_price": -1.0,
    "has_inferred_point": 0.5,
}
MAX_PRICES_PER_LINE = 3
MIN_PROMINENT_RELATIVE_HEIGHT = 1.5

CENTS_PATTERN = re.compile(r"[.,]?([0-9]{2})\D{0,4}")
# "$499" where the tag shows 4 and a raised 99.
MERGED_CENTS_PATTERN = re.compile(r"\D{0,3}[1-9][0-9]{0,3}(?:[0-9][5789]|90)\D{0,2}")
# "4 99" in one box, "85p" and "99¢".
SPACED_CENTS_PATTERN = re.compile(r"^(\D{0,3}[0-9]{1,4}) (?=[0-9]{2}\D{0,4}$)")
MINOR_UNITS_PATTERN = re.compile(r"(?<![\w.,])([0-9]{2})[p¢](?!\w)")


def find_prices(
    layout: Layout, lines: Sequence[Line], currency: str | None = None
) -> list[Candidate[Decimal]]:
    prices: list[Candidate[Decimal]] = []
    for line in lines:
        text = MINOR_UNITS_PATTERN.sub(r".\1", SPACED_CENTS_PATTERN.sub(r"\1.", line.text))
        amounts = find_amounts(text, currency)[:MAX_PRICES_PER_LINE]
        start = 0
        for amount in amounts:
            # Each price of "Was $30 Now $19" has its own label.
            label = line.folded_text[start : None if amount is amounts[-1] else amount.end]
            if amount.value and not amount.is_negative:
                prices += read_price(amount, label, line, layout, currency)
            start = amount.end
    return prices


def is_prominent(line: Line, layout: Layout) -> bool:
    return layout.get_relative_height(line) >= MIN_PROMINENT_RELATIVE_HEIGHT


def read_price(
    amount: PrintedAmount, label: str, line: Line, layout: Layout, currency: str | None
) -> Iterator[Candidate[Decimal]]:
    """Yield the values that `amount` can mean."""
    vocabulary = layout.vocabulary
    is_whole_line = amount.end - amount.start >= len(line.text.strip(".,* "))
    evidence = {
        "text_size": max(math.log2(layout.get_relative_height(line)), -1),
        "is_other_price": vocabulary.has_keyword(label, "label.other_price_labels")
        or layout.has_label(line, "label.other_price_labels"),
        "is_unit_price": vocabulary.has_keyword(label, "label.unit_price_labels"),
    }
    may_lack_cents = is_whole_line and not amount.has_decimals
    if may_lack_cents and (cents_line := find_raised_cents(line, layout)):
        cents = Decimal(CENTS_PATTERN.sub(r"\1", cents_line.text))
        yield Candidate(amount.value + cents / 100, [line, cents_line], evidence)
    elif may_lack_cents and is_prominent(line, layout):
        yield Candidate(amount.value, [line], evidence, is_guess=not amount.is_formatted_as_money)
        has_cents = not currency or get_currency_precision(currency) > 0
        if has_cents and MERGED_CENTS_PATTERN.fullmatch(line.text):
            yield Candidate(amount.value / 100, [line], {**evidence, "has_inferred_point": True})
    elif amount.currency_mark or (
        amount.is_formatted_as_money
        and (
            is_whole_line
            or is_prominent(line, layout)
            or vocabulary.has_keyword(label, "label.price_tag")
        )
    ):
        yield Candidate(amount.value, [line], evidence)


def find_raised_cents(units_line: Line, layout: Layout) -> Line | None:
    """Return the two smaller digits that are printed right beside `units_line`."""
    row_index = layout.get_row_index(units_line)
    return next(
        (
            line
            for row in layout.rows[max(row_index - 2, 0) : row_index + 2]
            for line in row.lines
            if units_line.top < line.center_y < units_line.bottom
            and units_line.center_x < line.left <= units_line.right + line.height
            and CENTS_PATTERN.fullmatch(line.text)
        ),
        None,
    )
