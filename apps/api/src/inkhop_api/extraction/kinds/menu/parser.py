"""Menus and price lists."""

import math

from inkhop_api.extraction.engine import CaptureContext
from inkhop_api.extraction.field_values import FieldValue, FieldValues
from inkhop_api.extraction.kinds.menu.cells import Cell, read_cells
from inkhop_api.extraction.kinds.menu.dishes import (
    extract_dishes,
    is_dish_name,
    is_section,
)
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.layout.titles import create_title, find_title, is_large
from inkhop_api.extraction.values.currency import extract_currency


def parse_menu(layout: Layout, context: CaptureContext) -> FieldValues:
    currency = extract_currency(layout, context)
    cells = read_cells(layout, currency.value if currency else None)
    return {
        "title": extract_title(layout, cells),
        "items": extract_dishes(cells),
        "currency": currency if any(cell.price for cell in cells) else None,
    }


def extract_title(layout: Layout, cells: list[Cell]) -> FieldValue[str] | None:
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
