"""Menus and price lists."""

import math

from pydantic import Field

from inkhop_api.extraction.engine import CaptureContext
from inkhop_api.extraction.field_values import FieldValue, FieldValues
from inkhop_api.extraction.fields import MAX_LIST_LENGTH, Amount, CurrencyCode, Text
from inkhop_api.extraction.kinds.definition import KindDefinition
from inkhop_api.extraction.kinds.menu.cells import read_cell_rows
from inkhop_api.extraction.kinds.menu.dishes import DishReader
from inkhop_api.extraction.kinds.menu.food_terms import count_food_terms
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.layout.titles import is_large, rank_titles
from inkhop_api.extraction.ranking import Evidence, scale_count
from inkhop_api.extraction.values.currency import extract_currency
from inkhop_api.schemas import ApiModel

EVIDENCE_WEIGHTS = {
    "prior": -3.0,
    "food_terms": 1.5,
    "priced_rows": 1.5,
    "menu.sections": 2.0,
    "menu.titles": 2.5,
    "menu.recipe_terms": -1.5,
    "number_column_share": 3.5,
}


class MenuItem(ApiModel):
    name: Text
    description: Text | None = None
    price: Amount | None = None


class MenuFields(ApiModel):
    title: Text | None = None
    items: list[MenuItem] = Field(default_factory=list, max_length=MAX_LIST_LENGTH)
    currency: CurrencyCode | None = None


def collect_evidence(layout: Layout) -> Evidence:
    return {"food_terms": scale_count(count_food_terms(layout.folded_text, layout.vocabulary))}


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


MENU = KindDefinition(
    name="menu",
    description="A menu or a price list",
    field_model=MenuFields,
    evidence_weights=EVIDENCE_WEIGHTS,
    collect_evidence=collect_evidence,
    parse_layout=parse_menu,
    main_fields=("items",),
    action_confidences={"saveNote": 0.6, "translate": 0.3},
    chat_intents=("diets", "items"),
)
