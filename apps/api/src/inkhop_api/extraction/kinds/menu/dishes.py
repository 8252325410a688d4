"""Grouping of a menu's cells into dishes with a name, a description and a price."""

import math
import re
from collections import Counter
from collections.abc import Iterator
from dataclasses import replace
from decimal import Decimal
from itertools import takewhile
from statistics import median

from inkhop_api.extraction.field_values import FieldValue, create_field_value, has_low_confidence
from inkhop_api.extraction.kinds.menu.cells import Cell
from inkhop_api.extraction.kinds.menu.dish_text import (
    collect_text_evidence,
    continues_name,
    is_heading,
    remove_references,
    split_name,
)
from inkhop_api.extraction.kinds.menu.food_terms import count_food_terms
from inkhop_api.extraction.kinds.menu.prices import MAX_PRICE_RATIO, has_text
from inkhop_api.extraction.layout.columns import split_blocks
from inkhop_api.extraction.layout.page import FindNeighbor, Layout
from inkhop_api.extraction.layout.paragraphs import are_stacked, have_similar_size
from inkhop_api.extraction.layout.rows import Row
from inkhop_api.extraction.line import Line
from inkhop_api.extraction.ranking import Candidate, rank_candidates
from inkhop_api.extraction.values.addresses import is_address
from inkhop_api.extraction.values.capitalization import restore_case
from inkhop_api.text_folding import fold_text

# The evidence that a cell is the name to which a price belongs.
NAME_WEIGHTS = {
    "prior": 6.0,
    "is_beside_price": 3.0,
    "is_in_price_list": 2.5,
    "is_top_of_stack": 1.0,
    "space_above": 1.5,
    "distance": -1.0,
    "text_size": 4.0,
    "capitalized_share": 2.0,
    "description_markers": -1.5,
    "starts_with_connector": -4.0,
    "is_heading": -7.0,
    # These compare the cell with the names that the evidence above selects on the whole menu.
    "position_share": 4.0,
    "size_deviation": -4.0,
}
MAX_STACK_LINE_COUNT = 5
MAX_GAP_IN_LINE_HEIGHTS = 1.5
MIN_HEADING_SIZE_RATIO = 1.4
# With fewer prices per line of food, the dishes have none of their own, as on a set menu.
MIN_PRICED_SHARE = 0.2


def measure_gap(first: Line, second: Line | None) -> float:
    """Return the vertical gap in line heights, from 0 to `MAX_GAP_IN_LINE_HEIGHTS`."""
    gap = max(first.measure_vertical_gap(second), 0) if second else math.inf
    return min(gap / first.height, MAX_GAP_IN_LINE_HEIGHTS)


def get_position(name: Cell, priced_cell: Cell) -> str:
    if name is priced_cell:
        return "beside"
    return "above" if name.line.top < priced_cell.line.top else "below"


class DishReader:
    def __init__(self, layout: Layout, cell_rows: list[list[Cell]]) -> None:
        """`cell_rows` must not be empty."""
        self._vocabulary = layout.vocabulary
        self._layout = replace(layout, rows=[Row([cell.line for cell in row]) for row in cell_rows])
        self._cells = {cell.line: cell for row in cell_rows for cell in row}
        prices = [cell.price.value for cell in self._cells.values() if cell.price]
        # A higher price has probably lost its decimal point.
        self._max_certain_price = MAX_PRICE_RATIO * median(prices or [Decimal(0)])
        labels = [cell.label for cell in self._cells.values() if cell.price and cell.label]
        self._is_numbered = sum(label[0].isdigit() for label in labels) > max(len(labels) / 2, 1)
        self._headings = {
            cell for cell in self._cells.values() if is_heading(cell.label, layout.vocabulary)
        }

    def read_dishes(self) -> Iterator[FieldValue[object]]:
        """Yield the dishes column by column."""
        cells = [self._cells[line] for block in split_blocks(list(self._cells)) for line in block]
        priced_cells = [cell for cell in cells if cell.price]
        food_cells = [
            cell for cell in cells if count_food_terms(cell.line.folded_text, self._vocabulary)
        ]
        if len(priced_cells) < MIN_PRICED_SHARE * len(food_cells):
            names = self._find_unpriced_names(cells, food_cells)
        else:
            names = self._rank_names(priced_cells)
        name_cells, listed_cells = {name.value for name in names.values()}, set()
        for priced_cell, name in names.items():
            if name.value and name.value not in listed_cells:
                listed_cells.add(name.value)
                lower_cells = self._list_lower_cells(name.value, priced_cell)
                details = list(takewhile(lambda cell: cell not in name_cells, lower_cells))
                yield from self._create_dish(name.value, details, priced_cell, name.is_uncertain)

    def _find_unpriced_names(
        self, cells: list[Cell], food_cells: list[Cell]
    ) -> dict[Cell, FieldValue[Cell | None]]:
        """Return the cells from the first heading or food down that read as names."""
        top = min(cell.line.top for cell in (*food_cells, *self._headings))
        return {
            cell: FieldValue(cell)
            for cell in cells
            if cell.label
            and cell.line.top >= top
            and cell not in self._headings
            and not (
                collect_text_evidence(cell, self._vocabulary)["description_markers"]
                and any(
                    upper not in self._headings and are_stacked(upper.line, cell.line)
                    for upper in self._list_stack(cell, self._layout.find_line_above)[:1]
                )
            )
        }

    def _rank_names(self, priced_cells: list[Cell]) -> dict[Cell, FieldValue[Cell | None]]:
        """Rank twice, since a menu sets most of its names in one position and size."""
        candidates = {cell: list(self._list_name_candidates(cell)) for cell in priced_cells}
        first_choices = {
            cell: name
            for cell in priced_cells
            if (name := rank_candidates(candidates[cell], NAME_WEIGHTS).value)
        }
        if not first_choices:
            return {}
        positions = Counter(get_position(name, cell) for cell, name in first_choices.items())
        median_size = median(name.line.text_size for name in first_choices.values())

        def add_page_evidence(candidate: Candidate[Cell], cell: Cell) -> Candidate[Cell]:
            name = candidate.value
            page_evidence = {
                "position_share": positions[get_position(name, cell)] / positions.total(),
                "size_deviation": min(abs(math.log2(name.line.text_size / median_size)), 1),
            }
            return replace(candidate, evidence={**candidate.evidence, **page_evidence})

        for cell in priced_cells:
            candidates[cell] = [add_page_evidence(name, cell) for name in candidates[cell]]
        return {cell: rank_candidates(candidates[cell], NAME_WEIGHTS) for cell in priced_cells}

    def _list_name_candidates(self, priced_cell: Cell) -> Iterator[Candidate[Cell]]:
        layout = self._layout
        upper_cells = self._list_stack(priced_cell, layout.find_line_above)
        paragraph_cells = [cell for cell in upper_cells if cell not in self._headings]
        # A price directly under another one is that of a larger size.
        upper = layout.find_line_above(priced_cell.line)
        is_further_size = (
            upper and self._cells[upper].price and are_stacked(upper, priced_cell.line)
        )
        lacks_name = not (priced_cell.label or is_further_size) or priced_cell in self._headings
        lower_cells = self._list_stack(priced_cell, layout.find_line_below) if lacks_name else []
        for cell in (priced_cell, *upper_cells, *lower_cells[:1]):
            if not cell.label:
                continue
            line = cell.line
            upper, lower = layout.find_line_above(line), layout.find_line_below(line)
            gap_difference = measure_gap(line, upper) - measure_gap(line, lower)
            nearest_cell = upper_cells[0] if cell in upper_cells else cell
            size_ratio = min(layout.get_relative_text_size(line), MIN_HEADING_SIZE_RATIO)
            evidence = {
                "is_beside_price": cell is priced_cell,
                "is_in_price_list": bool(cell.price and lower and self._cells[lower].price),
                "is_top_of_stack": cell in paragraph_cells[-1:],
                "space_above": gap_difference if upper and lower else 0,
                "distance": measure_gap(priced_cell.line, nearest_cell.line),
                "text_size": math.log2(size_ratio),
                **collect_text_evidence(cell, self._vocabulary),
                "is_heading": cell in self._headings,
            }
            yield Candidate(cell, [line], evidence)

    def _list_stack(self, cell: Cell, find_neighbor: FindNeighbor) -> list[Cell]:
        """Return the unpriced cells that adjoin `cell` in one direction, up to a heading."""
        stack = [cell]
        while len(stack) <= MAX_STACK_LINE_COUNT and (line := find_neighbor(stack[-1].line)):
            is_detached = measure_gap(stack[-1].line, line) == MAX_GAP_IN_LINE_HEIGHTS
            if self._cells[line].price or (is_detached and stack[-1].label):
                break
            stack.append(self._cells[line])
            if stack[-1] in self._headings:
                break
        return stack[1:]

    def _list_lower_cells(self, name: Cell, priced_cell: Cell) -> Iterator[Cell]:
        """Yield the cells between `name` and its price, and the smaller text that follows."""
        upper = name
        if get_position(name, priced_cell) == "above":
            stack = self._list_stack(priced_cell, self._layout.find_line_above)
            yield from (*reversed(stack[: stack.index(name)]), priced_cell)
            upper = priced_cell
        for cell in self._list_stack(upper, self._layout.find_line_below):
            is_larger = cell.line.text_size > MIN_HEADING_SIZE_RATIO * name.line.text_size
            if is_larger or cell in self._headings or not are_stacked(upper.line, cell.line):
                return
            yield cell
            upper = cell

    def _create_dish(
        self, name_cell: Cell, details: list[Cell], priced_cell: Cell, is_uncertain: bool
    ) -> Iterator[FieldValue[object]]:
        """Yield one dish, or none if its name is a weekday or a note."""
        text, texts = name_cell.label, [cell.label for cell in details]
        if (
            texts
            and have_similar_size(name_cell.line, details[0].line)
            and continues_name(text, texts[0], self._vocabulary)
        ):
            text = f"{text} {texts.pop(0)}"
        text = re.sub("^[0-9]{1,3} ", "", text) if self._is_numbered else text
        name, remark = split_name(text, self._vocabulary)
        price, lines = priced_cell.price, [name_cell.line]
        is_street = (not price or price.is_bare) and is_address(fold_text(name))
        if not name or is_street or self._vocabulary.has_keyword(fold_text(name), "menu.notes"):
            return
        texts = [text for text in (remark, *texts) if has_text(text, self._vocabulary)]
        description = remove_references(" ".join(texts)).removeprefix("(")
        dish = {
            "name": restore_case(name),
            "description": description if "(" in description else description.replace(")", ""),
            "price": price and price.value,
        }
        # A currency symbol lowers the confidence of a line whose digits are read well.
        may_be_misread = price and (
            price.is_misread
            or price.value > self._max_certain_price
            or (price.is_bare and has_low_confidence(price.line))
        )
        value = create_field_value(dish, lines, is_uncertain=is_uncertain or bool(may_be_misread))
        yield replace(value, lines=[*lines, price.line]) if price else value
