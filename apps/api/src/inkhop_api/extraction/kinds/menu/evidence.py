"""The evidence that a photo shows a menu."""

from inkhop_api.extraction.kinds.menu.food_terms import count_food_terms
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.ranking import Evidence, scale_count

EVIDENCE_WEIGHTS = {
    "prior": -3.0,
    "food_terms": 1.5,
    "priced_rows": 1.5,
    "menu.sections": 2.0,
    "menu.titles": 1.5,
    "menu.recipe_terms": -1.5,
    "number_column_share": 3.5,
}


def collect_evidence(layout: Layout) -> Evidence:
    return {"food_terms": scale_count(count_food_terms(layout.folded_text, layout.vocabulary))}
