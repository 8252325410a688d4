import pytest

from inkhop_api.extraction.keywords import KeywordList
from inkhop_api.text_folding import fold_text

KEYWORDS = KeywordList(["tax", "sub total", "à payer", "合計"])


def test_folding_preserves_the_length():
    assert fold_text("Straße CAFÉ ＴＥＬ İ ガ") == "strase cafe tel i ガ"


@pytest.mark.parametrize("text", ["TAX1", "SUBTOTAL", "Sub. Total", "A PAYER", "税込合計額"])
def test_a_keyword_matches_despite_case_accents_and_spacing(text):
    assert KEYWORDS.search(fold_text(text))


@pytest.mark.parametrize("text", ["Taxi", "Syntax"])
def test_a_keyword_does_not_match_inside_a_word(text):
    assert not KEYWORDS.search(fold_text(text))
