"""Menus and price lists."""

import math

from inkhop_api.extraction.engine import Candidate, CaptureContext, FieldCandidates
from inkhop_api.extraction.keywords import load_keywords
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.layout.titles import create_title, find_title, is_large
from inkhop_api.extraction.parsers.menu.cells import Cell, read_cells
from inkhop_api.extraction.parsers.menu.dishes import (
    KEYWORDS,
    extract_dishes,
    is_dish_name,
    is_section,
)
from inkhop_api.extraction.values.currency import extract_currency
from inkhop_api.extraction.values.food_words import count_food_words

RECEIPT_KEYWORDS = load_keywords("receipt")

FORMATTED_PRICE_WEIGHT = 0.11
BARE_PRICE_WEIGHT = 0.04
MAX_PRICE_SCORE = 0.8
FOOD_WORD_WEIGHT = 0.06
MAX_COUNTED_FOOD_WORDS = 15
PRICED_FOOD_WEIGHT = 0.4
MIN_PRICED_FOOD_COUNT = 3
SECTION_WEIGHT = 0.15
MAX_COUNTED_SECTIONS = 3
TITLE_WEIGHT = 0.25
# Receipts and recipes list food too.
OTHER_FOOD_LIST_FACTOR = 0.5
MIN_RECIPE_WORD_COUNT = 2


def score_menu(layout: Layout, context: CaptureContext) -> float:
    cells = read_cells(layout)
    price_weights = [
        FORMATTED_PRICE_WEIGHT if cell.price.is_formatted_as_money else BARE_PRICE_WEIGHT
        for cell in cells
        if cell.price
    ]
    food_word_count = count_food_words(layout.folded_text)
    section_count = sum(is_section(cell) for cell in cells if not cell.price)
    score = (
        min(sum(price_weights), MAX_PRICE_SCORE)
        + FOOD_WORD_WEIGHT * min(food_word_count, MAX_COUNTED_FOOD_WORDS)
        + PRICED_FOOD_WEIGHT * (min(len(price_weights), food_word_count) >= MIN_PRICED_FOOD_COUNT)
        + SECTION_WEIGHT * min(section_count, MAX_COUNTED_SECTIONS)
        + TITLE_WEIGHT * bool(KEYWORDS["titles"].search(layout.folded_text))
    )
    return score * (OTHER_FOOD_LIST_FACTOR if is_receipt_or_recipe(layout.folded_text) else 1)


def is_receipt_or_recipe(folded_text: str) -> bool:
    is_recipe = KEYWORDS["recipe_words"].count_distinct(folded_text) >= MIN_RECIPE_WORD_COUNT
    return is_recipe or any(
        RECEIPT_KEYWORDS[name].search(folded_text) for name in ("total", "subtotal", "final_total")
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
    body_top = min(
        (
            cell.line.top
            for cell in cells
            if is_section(cell) or (cell.price and is_dish_name(cell))
        ),
        default=math.inf,
    )
    lines = [line for line in layout.lines if line.center_y < body_top and is_large(line, layout)]
    paragraph = find_title(layout, lines)
    return create_title(paragraph) if paragraph else None
