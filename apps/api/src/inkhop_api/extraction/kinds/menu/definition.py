"""Menus and price lists."""

from pydantic import Field

from inkhop_api.extraction.fields import MAX_LIST_LENGTH, Amount, CurrencyCode, Text
from inkhop_api.extraction.kinds.definition import KindDefinition
from inkhop_api.extraction.kinds.menu.evidence import EVIDENCE_WEIGHTS, collect_evidence
from inkhop_api.extraction.kinds.menu.parser import parse_menu
from inkhop_api.schemas import ApiModel


class MenuItem(ApiModel):
    name: Text
    description: Text | None = None
    price: Amount | None = None


class MenuFields(ApiModel):
    title: Text | None = None
    items: list[MenuItem] = Field(default_factory=list, max_length=MAX_LIST_LENGTH)
    currency: CurrencyCode | None = None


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
