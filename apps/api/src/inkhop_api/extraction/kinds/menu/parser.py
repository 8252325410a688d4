"""Menus and price lists."""

import math

from inkhop_api.extraction.engine import CaptureContext
from inkhop_api.extraction.field_values import FieldValue, FieldValues
from inkhop_api.extraction.kinds.menu.cells import read_cell_rows
from inkhop_api.extraction.kinds.menu.dishes import DishReader
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.layout.titles import is_large, rank_titles
from inkhop_api.extraction.values.currency import extract_currency


def parse_menu(layout: Layout, context: CaptureContext) -> FieldValues:
    currency = extract_currency(layout, context)
    cell_rows = read_cell_rows(layout, currency.value)
    dishes = list(DishReader(layout, cell_rows).read_dishes()) if cell_rows else []
    return {
        "title": extract_title(layout, dishes),
        "items": dishes,
        "currency": currency if any(cell.price for row in cell_rows for cell in row) else None,
    }


def extract_title(layout: Layout, dishes: list[FieldValue[object]]) -> FieldValue[str | None]:
    """Return the largest text above the first section heading or dish."""
    section_pattern = layout.vocabulary.get_pattern("menu.sections")
    sections = [line for line in layout.lines if section_pattern.fullmatch(line.folded_text)]
    body_lines = [*sections, *(dish.lines[0] for dish in dishes)]
    body_top = min((line.top for line in body_lines), default=math.inf)
    lines = [line for line in layout.lines if line.center_y < body_top and is_large(line, layout)]
    return rank_titles(layout, lines)
