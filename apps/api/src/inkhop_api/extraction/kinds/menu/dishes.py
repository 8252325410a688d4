"""Grouping of a menu's cells into dishes with a name, a description and a price."""

import re
from collections.abc import Iterator

from inkhop_api.extraction.field_values import FieldValue, create_field_value
from inkhop_api.extraction.keywords import load_keywords
from inkhop_api.extraction.kinds.menu.cells import Cell, has_words, split_cell_blocks
from inkhop_api.extraction.kinds.menu.food_terms import count_food_words
from inkhop_api.extraction.values.addresses import is_address
from inkhop_api.extraction.values.capitalization import restore_case
from inkhop_api.text_folding import fold_text

KEYWORDS = load_keywords("menu")
# Distances in line heights.
MAX_GAP_WITHIN_DISH = 0.8
MIN_GAP_DIFFERENCE = 0.25
MIN_HEADING_HEIGHT_RATIO = 1.5
MAX_ADJOINING_CELLS = 4
# With fewer prices per line of food, every such line is a dish, as on a set menu.
MIN_PRICED_SHARE = 0.2
MAX_SECTION_HEADING_WORDS = 3

NUMBERING_PATTERN = re.compile(r"^(?:[\W_]+|[A-Z]?[0-9]{1,3}[a-z]?[.)] ?(?![0-9]))")
# Allergen and footnote references such as "(2, 4)".
REFERENCE_PATTERN = re.compile(r" ?\((?:[0-9]{1,2}|[A-Za-z](?=[,.)]))[0-9A-Z,. ]{0,30}\)|\*+")


def extract_dishes(cells: list[Cell]) -> list[FieldValue[object]]:
    blocks = split_cell_blocks(cells)
    is_price_last = are_prices_below_names(blocks)
    groups = [group for block in blocks for group in group_dishes(block, is_price_last)]
    food_groups = [[cell] for block in blocks for cell in block if names_food(cell)]
    if len(groups) < MIN_PRICED_SHARE * len(food_groups):
        groups = food_groups
    return [create_dish(group) for group in groups if is_dish_name(group[0])]


def measure_gap(first: Cell, second: Cell) -> float:
    """Return the vertical gap between two cells, in line heights."""
    gap = max(first.line.top - second.line.bottom, second.line.top - first.line.bottom)
    return gap / min(first.line.height, second.line.height)


def are_prices_below_names(blocks: list[list[Cell]]) -> bool:
    """Return whether most priced cells end their dish: nearer to the cell above than below."""
    votes = [
        not upper.price and measure_gap(upper, cell) + MIN_GAP_DIFFERENCE < measure_gap(cell, lower)
        for block in blocks
        for upper, cell, lower in zip(block, block[1:], block[2:], strict=False)
        if cell.price
    ]
    return sum(votes) > len(votes) / 2


def group_dishes(block: list[Cell], is_price_last: bool) -> Iterator[list[Cell]]:
    """Yield each priced cell of `block` with the unpriced cells that adjoin it, top to bottom."""
    for index, cell in enumerate(block):
        if not cell.price:
            continue
        if is_price_last or not cell.label:
            cells_above = block[max(index - MAX_ADJOINING_CELLS, 0) : index]
            yield collect_adjoining_cells(cell, cells_above[::-1])[::-1]
        else:
            yield collect_adjoining_cells(cell, block[index + 1 : index + 1 + MAX_ADJOINING_CELLS])


def collect_adjoining_cells(priced_cell: Cell, neighbors: list[Cell]) -> list[Cell]:
    """Return `priced_cell` and those of `neighbors`, nearest first, that belong to its dish."""
    group = [priced_cell]
    for cell in neighbors:
        if group[-1].label and cell.line.measure_horizontal_overlap(group[-1].line) <= 0:
            continue
        is_heading = (
            is_section(cell) or cell.line.height > MIN_HEADING_HEIGHT_RATIO * group[-1].line.height
        )
        if cell.price or is_heading or measure_gap(cell, group[-1]) > MAX_GAP_WITHIN_DISH:
            break
        group.append(cell)
    return group


def is_section(cell: Cell) -> bool:
    text = cell.line.folded_text
    return len(text.split()) <= MAX_SECTION_HEADING_WORDS and bool(
        KEYWORDS["sections"].search(text)
    )


def names_food(cell: Cell) -> bool:
    return count_food_words(cell.line.folded_text) > 0 and not is_section(cell)


def is_dish_name(cell: Cell) -> bool:
    label = fold_text(cell.label)
    is_supplement = label.endswith("+")
    return has_words(label) and not (
        is_supplement or KEYWORDS["notes"].search(label) or is_address(label)
    )


def create_dish(group: list[Cell]) -> FieldValue[object]:
    first_text, *other_texts = (REFERENCE_PATTERN.sub("", cell.label) for cell in group)
    name, _, remark = NUMBERING_PATTERN.sub("", first_text).partition(" (")
    description = " ".join(filter(has_words, (remark, *other_texts))).removeprefix("(")
    price = next((cell.price.value for cell in group if cell.price), None)
    dish = {
        "name": restore_case(name),
        "description": description if "(" in description else description.replace(")", ""),
        "price": price,
    }
    lines = [cell.line for cell in group if cell is group[0] or cell.price]
    return create_field_value(
        dish, lines, is_uncertain=any(cell.has_misread_price for cell in group)
    )
