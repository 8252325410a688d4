"""The expense category that the merchant's name and the purchases suggest."""

from inkhop_api.extraction.field_values import FieldValue
from inkhop_api.extraction.kinds.menu.food_terms import count_food_terms
from inkhop_api.extraction.ranking import Candidate, rank_candidates, scale_count
from inkhop_api.extraction.vocabulary import Vocabulary
from inkhop_api.text_folding import fold_text

CATEGORY_WEIGHTS = {
    "keywords": 2.0,
    "describes_merchant": 2.5,
    # Hotels and filling stations sell food too.
    "food_terms": 1.0,
}
CATEGORIES = ("food", "travel", "lodging", "office")


def infer_category(
    merchant: str | None, folded_text: str, vocabulary: Vocabulary
) -> FieldValue[str | None]:
    name = fold_text(merchant or "")
    candidates = []
    for category in CATEGORIES:
        keyword_list, chain_list = f"expense_category.{category}", f"chains.{category}"
        food_term_count = count_food_terms(folded_text, vocabulary) if category == "food" else 0
        evidence = {
            "keywords": scale_count(vocabulary.count_keywords(folded_text, keyword_list)),
            "describes_merchant": vocabulary.has_keyword(name, keyword_list, chain_list),
            "food_terms": scale_count(food_term_count),
        }
        if any(evidence.values()):
            candidates.append(Candidate(category, (), evidence))
    return rank_candidates(candidates, CATEGORY_WEIGHTS)
