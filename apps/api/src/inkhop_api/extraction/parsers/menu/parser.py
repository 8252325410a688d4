"""Menus and price lists."""

from itertools import takewhile

from inkhop_api.extraction.currency import extract_currency
from inkhop_api.extraction.engine import Candidate, CaptureContext, FieldCandidates
from inkhop_api.extraction.layout import Layout
from inkhop_api.extraction.parsers.menu.cells import Cell, read_cells
from inkhop_api.extraction.parsers.menu.dishes import (
    KEYWORDS,
    extract_dishes,
    is_dish_name,
    is_section,
)
from inkhop_api.extraction.titles import create_title, find_title

FORMATTED_PRICE_WEIGHT = 0.11
BARE_PRICE_WEIGHT = 0.04
MAX_PRICE_SCORE = 0.7
DISH_WEIGHT = 0.08
MAX_COUNTED_DISHES = 5
SECTION_WEIGHT = 0.15
MAX_COUNTED_SECTIONS = 3
TITLE_WEIGHT = 0.25


def score_menu(layout: Layout, context: CaptureContext) -> float:
    cells = read_cells(layout)
    price_score = sum(
        FORMATTED_PRICE_WEIGHT if cell.price.is_formatted_as_money else BARE_PRICE_WEIGHT
        for cell in cells
        if cell.price
    )
    dish_count = KEYWORDS["dishes"].count_distinct(layout.folded_text)
    section_count = sum(is_section(cell) for cell in cells if not cell.price)
    return (
        min(price_score, MAX_PRICE_SCORE)
        + DISH_WEIGHT * min(dish_count, MAX_COUNTED_DISHES)
        + SECTION_WEIGHT * min(section_count, MAX_COUNTED_SECTIONS)
        + TITLE_WEIGHT * bool(KEYWORDS["titles"].search(layout.folded_text))
    )


def parse_menu(layout: Layout, context: CaptureContext) -> FieldCandidates:
    currency = extract_currency(layout, context)
    cells = read_cells(layout, currency.value if currency else None)
    return {
        "title": extract_title(layout, cells),
        "items": extract_dishes(cells),
        "currency": currency if any(cell.price for cell in cells) else None,
    }


def extract_title(layout: Layout, cells: list[Cell]) -> Candidate[str] | None:
    """Return the largest text above the first section heading or dish."""
    header_cells = takewhile(
        lambda cell: not (is_section(cell) or (cell.price and is_dish_name(cell))), cells
    )
    header_bottom = max((cell.line.bottom for cell in header_cells), default=None)
    lines = [line for line in layout.lines if header_bottom and line.center_y < header_bottom]
    paragraph = find_title(layout, lines)
    return create_title(paragraph) if paragraph else None
