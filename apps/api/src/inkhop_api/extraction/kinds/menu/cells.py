"""The lines of a menu, each with the price that is printed in it or to its right."""

import re
from dataclasses import dataclass, replace
from itertools import chain, pairwise
from statistics import median

from inkhop_api.extraction.layout.columns import split_blocks
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.layout.paragraphs import are_words_of_one_phrase
from inkhop_api.extraction.layout.rows import Row
from inkhop_api.extraction.line import Line, join_lines
from inkhop_api.extraction.values.currency_marks import CURRENCY_MARK_PATTERN
from inkhop_api.extraction.values.money import PrintedAmount, find_amounts

MAX_BARE_PRICE = 999_000
MIN_BARE_PRICE_SHARE = 0.2
MAX_PRICE_RATIO = 12
MAX_COLUMN_COUNT = 4
LEADER_CHARACTERS = " .…·_-–—:|/=*"

# Between the prices of several sizes, or after the last one.
PRICE_SEPARATOR_PATTERN = re.compile(r"[ /|.,*-]{0,4}[^\W\d]?[ /|]{0,3}")
MISREAD_MARK_PATTERN = re.compile(r"\b[A-Za-z]{1,2}$")
WORD_PATTERN = re.compile(r"[^\W\d_]{2}")


@dataclass(frozen=True)
class Cell:
    line: Line
    price: PrintedAmount | None

    @property
    def label(self) -> str:
        """The text before the price or, if the price comes first, after it."""
        if not self.price:
            return self.line.text
        parts = (
            MISREAD_MARK_PATTERN.sub("", self.line.text[: self.price.start]),
            self.line.text[self.price.end :],
        )
        return next((part.strip(LEADER_CHARACTERS) for part in parts if has_words(part)), "")

    @property
    def has_misread_price(self) -> bool:
        """True if letters touch the price, as when "$12" is read as "S12" or "SI2"."""
        return bool(self.price and MISREAD_MARK_PATTERN.search(self.line.text, 0, self.price.start))


def read_cells(layout: Layout, currency: str | None = None) -> list[Cell]:
    lines = [line for row in layout.rows for line in attach_prices(row)]
    prices = [find_price(line.text, currency) for line in lines]
    plausible_prices = select_plausible_prices([price for price in prices if price])
    return [
        Cell(line, price if price in plausible_prices else None)
        for line, price in zip(lines, prices, strict=True)
    ]


def select_plausible_prices(prices: list[PrintedAmount]) -> set[PrintedAmount]:
    """A bare whole number counts only if such numbers are common and it has a typical size."""
    formatted_prices = [price for price in prices if price.is_formatted_as_money]
    if len(prices) - len(formatted_prices) <= MIN_BARE_PRICE_SHARE * len(prices):
        return set(formatted_prices)
    typical_value = median(price.value for price in prices)
    min_value, max_value = typical_value / MAX_PRICE_RATIO, typical_value * MAX_PRICE_RATIO
    return {price for price in prices if min_value <= price.value <= max_value}.union(
        formatted_prices
    )


def split_cell_blocks(cells: list[Cell]) -> list[list[Cell]]:
    cells_by_line = {cell.line: cell for cell in cells}
    return [[cells_by_line[line] for line in block] for block in split_blocks(list(cells_by_line))]


def attach_prices(row: Row) -> list[Line]:
    """Return the lines of `row`, with each price joined to the name on its left."""
    groups: list[list[Line]] = []
    for line in chain.from_iterable(map(split_after_prices, row.lines)):
        if groups and continues_cell(groups[-1], line):
            groups[-1].append(line)
        else:
            groups.append([line])
    return [join_lines(group) if group[1:] else group[0] for group in groups]


def continues_cell(cell_lines: list[Line], line: Line) -> bool:
    last_line = cell_lines[-1]
    is_after_item_number = len(cell_lines) == 1 and not has_words(last_line.text)
    is_next_word = has_words(last_line.text[-2:]) and are_words_of_one_phrase(last_line, line)
    return not has_words(line.text) or is_after_item_number or is_next_word


def split_after_prices(line: Line) -> list[Line]:
    """Split a line that runs across several columns, as in "Soup 4.00 Salad 5.50"."""
    prices = [amount for amount in find_amounts(line.text) if amount.is_formatted_as_money]
    offsets = [
        price.end
        for price, following in pairwise(prices[:MAX_COLUMN_COUNT])
        if has_words(line.text[: price.start]) and has_words(line.text[price.end : following.start])
    ]
    spans = pairwise([0, *offsets, len(line.text)])
    return [slice_line(line, start, end) for start, end in spans] if offsets else [line]


def slice_line(line: Line, start: int, end: int) -> Line:
    left, right = (line.left + line.width * offset / len(line.text) for offset in (start, end))
    return replace(line, text=line.text[start:end].strip(), left=left, right=right)


def has_words(text: str) -> bool:
    return bool(WORD_PATTERN.search(CURRENCY_MARK_PATTERN.sub("", text)))


def find_price(text: str, currency: str | None) -> PrintedAmount | None:
    """Return the first of the prices that end `text`, or else an amount with a currency mark."""
    amounts = [
        amount
        for amount in find_amounts(text, currency)
        if amount.value and (amount.is_formatted_as_money or amount.value <= MAX_BARE_PRICE)
    ]
    price, end = None, len(text)
    for amount in reversed(amounts):
        has_same_form = not price or amount.is_formatted_as_money == price.is_formatted_as_money
        if not (has_same_form and PRICE_SEPARATOR_PATTERN.fullmatch(text, amount.end, end)):
            break
        is_in_thousands = text[amount.end : end].strip(" /|") in ("k", "K")
        price = replace(amount, value=amount.value * 1000) if is_in_thousands else amount
        end = amount.start
    return price or next((amount for amount in amounts if amount.currency_mark), None)
