"""Grouping of a menu's cells into dishes with a name, a description and a price."""

import re
from collections.abc import Iterator

from inkhop_api.extraction.addresses import is_address
from inkhop_api.extraction.candidates import create_candidate
from inkhop_api.extraction.capitalization import restore_case
from inkhop_api.extraction.engine import Candidate
from inkhop_api.extraction.keywords import load_keywords
from inkhop_api.extraction.parsers.menu.cells import Cell, has_words, split_cell_blocks
from inkhop_api.text_folding import fold_text

KEYWORDS = load_keywords("menu")
# Distances in line heights.
MAX_GAP_WITHIN_DISH = 0.8
MIN_GAP_DIFFERENCE = 0.25
MIN_HEADING_HEIGHT_RATIO = 1.5
MAX_CELLS_PER_DISH = 5
MAX_SECTION_HEADING_WORDS = 3

NUMBERING_PATTERN = re.compile(r"^(?:[\W_]+|[A-Z]?[0-9]{1,3}[a-z]?[.)] ?(?![0-9]))")
# Allergen and footnote references such as "(2, 4)".
REFERENCE_PATTERN = re.compile(r" ?\((?:[0-9]{1,2}|[A-Za-z](?=[,.)]))[0-9A-Z,. ]{0,30}\)|\*+")


def extract_dishes(cells: list[Cell]) -> list[Candidate[object]]:
    blocks = split_cell_blocks(cells)
    if not any(cell.price for cell in cells):
        groups = [[cell] for block in blocks for cell in block if is_unpriced_dish(cell)]
    else:
        is_price_last = are_prices_below_names(blocks)
        groups = [group for block in blocks for group in group_dishes(block, is_price_last)]
    return [create_dish(group) for group in groups if is_dish_name(group[0])]


def measure_gap(upper: Cell, lower: Cell) -> float:
    return (lower.line.top - upper.line.bottom) / min(upper.line.height, lower.line.height)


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
    """Yield each priced cell of `block` with the unpriced cells that adjoin it."""
    for index, cell in enumerate(block):
        if not cell.price:
            continue
        group = [cell]
        if is_price_last or not cell.label:
            for upper in reversed(block[max(index - MAX_CELLS_PER_DISH + 1, 0) : index]):
                if not can_adjoin(upper, group[0], measure_gap(upper, group[0])):
                    break
                group.insert(0, upper)
        else:
            for lower in block[index + 1 : index + MAX_CELLS_PER_DISH]:
                if not can_adjoin(lower, group[-1], measure_gap(group[-1], lower)):
                    break
                group.append(lower)
        yield group


def can_adjoin(cell: Cell, neighbor: Cell, gap: float) -> bool:
    is_much_larger = cell.line.height > MIN_HEADING_HEIGHT_RATIO * neighbor.line.height
    return gap <= MAX_GAP_WITHIN_DISH and not (cell.price or is_much_larger or is_section(cell))


def is_section(cell: Cell) -> bool:
    text = cell.line.folded_text
    return len(text.split()) <= MAX_SECTION_HEADING_WORDS and bool(
        KEYWORDS["sections"].search(text)
    )


def is_unpriced_dish(cell: Cell) -> bool:
    return bool(KEYWORDS["dishes"].search(cell.line.folded_text)) and not is_section(cell)


def is_dish_name(cell: Cell) -> bool:
    label = fold_text(cell.label)
    is_supplement = label.endswith("+")
    return has_words(label) and not (
        is_supplement or KEYWORDS["notes"].search(label) or is_address(label)
    )


def create_dish(group: list[Cell]) -> Candidate[object]:
    first_text, *other_texts = (REFERENCE_PATTERN.sub("", cell.label) for cell in group)
    name, _, remark = NUMBERING_PATTERN.sub("", first_text).partition(" (")
    description = " ".join(filter(has_words, (remark, *other_texts))).removeprefix("(")
    price = next((cell.price.value for cell in group if cell.price), None)
    dish = {
        "name": restore_case(name),
        "description": description if "(" in description else description.replace(")", ""),
        "price": price,
    }
    return create_candidate(dish, [cell.line for cell in group if cell is group[0] or cell.price])
