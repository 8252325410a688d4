"""The texts of a menu, each with the price that is printed in its line or beside it."""

import re
from collections.abc import Iterator
from dataclasses import dataclass, replace
from itertools import pairwise, zip_longest

from inkhop_api.extraction.kinds.menu.prices import (
    MenuPrice,
    find_prices,
    has_text,
    select_plausible_prices,
)
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.layout.paragraphs import are_parts_of_one_phrase, are_stacked
from inkhop_api.extraction.line import Line, join_lines
from inkhop_api.extraction.vocabulary import Vocabulary

LEADER_CHARACTERS = " .…·•_-–—:|/=*~"
MAX_CELLS_PER_ROW = 20

SPREAD_CHARACTER_PATTERN = re.compile(r"(?:^| )[一-힣]$")


@dataclass(frozen=True, eq=False)
class Cell:
    """`label` is empty for a price that stands alone."""

    line: Line
    label: str
    price: MenuPrice | None = None


def read_cell_rows(layout: Layout, currency: str | None) -> list[list[Cell]]:
    vocabulary = layout.vocabulary
    prices = {line: find_prices(line, currency, vocabulary) for line in layout.lines}
    plausible_prices = select_plausible_prices([price for line in prices for price in prices[line]])
    has_weight_column = vocabulary.has_keyword(layout.folded_text, "menu.weight_columns")
    rows = []
    for row in layout.rows:
        cells: list[Cell] = []
        for line in row.lines:
            line_prices = [price for price in prices[line] if price in plausible_prices]
            for cell in split_line(line, line_prices, vocabulary):
                append_cell(cells, cell)
        rows.append(remove_measures(cells[:MAX_CELLS_PER_ROW], has_weight_column))
    return attach_prices([row for row in rows if row])


def split_line(line: Line, prices: list[MenuPrice], vocabulary: Vocabulary) -> Iterator[Cell]:
    """Split "Soup 4.00 Salad 5.50" after each price. Of several sizes, the first is kept."""
    last_end = prices[-1].end if prices else 0
    remainder = line.text[last_end:].strip(LEADER_CHARACTERS)
    is_unit = bool(prices) and line.text.startswith("/", last_end)
    has_remainder = has_text(remainder, vocabulary) and not is_unit
    start = 0
    for price in prices:
        label = line.text[start : price.start].strip(LEADER_CHARACTERS).removesuffix("(")
        label = label if has_text(label, vocabulary) else ""
        # Text in lower case after the last price describes that dish.
        if label and price is prices[-1] and has_remainder and remainder[0].islower():
            label, has_remainder = f"{label} - {remainder}", False
        if label or not start:
            yield Cell(slice_line(line, start, price.end), label, price)
        start = price.end
    if has_remainder:
        yield Cell(slice_line(line, last_end, len(line.text)), remainder)


def slice_line(line: Line, start: int, end: int) -> Line:
    left, right = (line.left + line.width * offset / len(line.text) for offset in (start, end))
    return replace(line, text=line.text[start:end].strip(), left=left, right=right)


def append_cell(cells: list[Cell], cell: Cell) -> None:
    """Append `cell`, or join it to the last of `cells` if OCR has split one name."""
    last = cells[-1] if cells and cell.label and not cells[-1].price else None
    # A short Chinese or Korean name is spread over the width of its column.
    is_spread = last and SPREAD_CHARACTER_PATTERN.search(last.label)
    if last and (is_spread or are_parts_of_one_phrase(last.line, cell.line)):
        cells[-1] = Cell(
            join_lines([last.line, cell.line]), f"{last.label} {cell.label}", cell.price
        )
    else:
        cells.append(cell)


def remove_measures(row: list[Cell], has_weight_column: bool) -> list[Cell]:
    """Remove a weight, or a volume such as "0,33", that has a column before that of the prices."""
    measures = [
        cell
        for cell, next_cell in pairwise(row)
        if cell.price
        and not (cell.label or next_cell.label)
        and (has_weight_column or cell.price.value < 1)
    ]
    return [cell for cell in row if cell not in measures]


def attach_prices(rows: list[list[Cell]]) -> list[list[Cell]]:
    """Move each price that stands in a column of prices to the text beside it."""
    leading_count = sum(not row[0].label and not row[-1].price for row in rows)
    is_price_first = leading_count > sum(
        bool(row[0].label or row[1:]) and bool(row[-1].price) for row in rows
    )
    prices = {cell: cell.price for row in rows for cell in row if cell.price}
    are_most_prices_bare = 2 * sum(price.is_bare for price in prices.values()) > len(prices)
    for index, row in enumerate(rows):
        nearby_cells = [cell for cells in rows[max(index - 2, 0) : index + 3] for cell in cells]
        for cell, next_cell in zip_longest(row, row[1:]):
            if cell.label or not cell.price:
                continue
            name_cell = next_cell if is_price_first else find_cell_on_left(cell, row, nearby_cells)
            # Among formatted prices, a bare number without a text beside it is a footnote.
            if name_cell or (cell.price.is_bare and not are_most_prices_bare):
                del prices[cell]
            if (
                name_cell
                and name_cell.label
                and (name_cell not in prices or (name_cell.price and name_cell.price.is_bare))
            ):
                prices[name_cell] = cell.price
    priced_rows = (
        [replace(cell, price=prices.get(cell)) for cell in row if cell.label or cell in prices]
        for row in rows
    )
    return [row for row in priced_rows if row]


def find_cell_on_left(price_cell: Cell, row: list[Cell], nearby_cells: list[Cell]) -> Cell | None:
    """Return the cell that `price_cell` is level with, unless it ends or starts a paragraph."""
    line = price_cell.line
    column = [cell for cell in nearby_cells if cell.line.measure_horizontal_overlap(line) > 0]
    is_in_price_column = any(
        not cell.label and cell is not price_cell and are_stacked(line, cell.line)
        for cell in column
    )
    if not is_in_price_column and any(is_in_paragraph(line, cell.line) for cell in column):
        return None
    level_cells = [
        cell
        for cell in nearby_cells
        if cell.line.center_x < line.left
        and (cell in row or (cell.line.top < line.bottom and line.top < cell.line.bottom))
    ]
    column_left = max((cell.line.left for cell in level_cells), default=0)
    return min(
        (cell for cell in level_cells if cell.line.right >= column_left),
        key=lambda cell: (cell not in row, cell.line.top),
        default=None,
    )


def is_in_paragraph(price_line: Line, text_line: Line) -> bool:
    """Return whether the lines are stacked, and share their left edge or their axis."""
    offsets = (price_line.left - text_line.left, price_line.center_x - text_line.center_x)
    is_aligned = min(map(abs, offsets)) < price_line.height / 2
    return is_aligned and price_line is not text_line and are_stacked(price_line, text_line)
