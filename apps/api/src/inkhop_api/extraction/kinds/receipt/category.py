"""The expense category that the words on a receipt suggest."""

from inkhop_api.extraction.field_values import FieldValue
from inkhop_api.extraction.keywords import load_keywords
from inkhop_api.extraction.kinds.menu.food_terms import count_food_words
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.text_folding import fold_text

KEYWORDS_BY_CATEGORY = load_keywords("expense_category")
MERCHANT_WORD_WEIGHT = 2.0
# Hotels and filling stations sell food too.
DISH_WEIGHT = 0.6
MIN_CERTAIN_SCORE = 1.0


def infer_category(layout: Layout, merchant: FieldValue[str] | None) -> FieldValue[str] | None:
    merchant_name = fold_text(merchant.value) if merchant else ""
    scores = {
        category: keywords.count_distinct(layout.folded_text)
        + MERCHANT_WORD_WEIGHT * keywords.count_distinct(merchant_name)
        for category, keywords in KEYWORDS_BY_CATEGORY.items()
    }
    scores["food"] += DISH_WEIGHT * count_food_words(layout.folded_text)
    best_category, runner_up, *_ = sorted(scores, key=lambda category: -scores[category])
    if not scores[best_category]:
        return None
    min_certain_score = max(MIN_CERTAIN_SCORE, 2 * scores[runner_up])
    return FieldValue(best_category, is_uncertain=scores[best_category] < min_certain_score)
