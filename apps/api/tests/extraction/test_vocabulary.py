import re

import pytest

from inkhop_api.extraction.vocabulary import build_phrase_pattern, load_vocabulary
from inkhop_api.text_folding import fold_text

PHRASES = ["tax", "sub total", "à payer", "合計", "σύνολο", "итог*", "чек", "합계", "รวมทั้งสิ้น"]
PATTERN = re.compile(build_phrase_pattern(map(fold_text, PHRASES)))


def test_folding_preserves_the_length():
    assert fold_text("Straße CAFÉ ＴＥＬ İ ガ") == "strase cafe tel i ガ"


@pytest.mark.parametrize(
    "text",
    ["TAX1", "SUBTOTAL", "Sub. Total", "A PAYER", "税込合計額", "ΣΥΝΟΛΟ", "합 계", "รวมทังสิน"],
)
def test_a_keyword_matches_despite_case_accents_and_spacing(text):
    assert PATTERN.search(fold_text(text))


@pytest.mark.parametrize("text", ["Taxi", "Syntax", "Пирожочек"])
def test_a_keyword_does_not_match_inside_a_word(text):
    assert not PATTERN.search(fold_text(text))


def test_an_asterisk_matches_any_ending():
    assert PATTERN.fullmatch(fold_text("ИТОГО"))


def test_an_empty_list_matches_nothing():
    assert not re.search(build_phrase_pattern([]), "total")


@pytest.mark.parametrize(("language", "expected"), [("sv", True), ("de", False)])
def test_a_keyword_applies_only_in_its_language(language, expected):
    assert load_vocabulary(frozenset([language])).has_keyword("moms", "receipt.tax") is expected


def test_english_keywords_apply_in_every_language():
    assert load_vocabulary(frozenset(["ja"])).has_keyword("total", "receipt.total")


def test_a_template_embeds_a_keyword_list():
    pattern = load_vocabulary(frozenset()).compile_template("<receipt.total> ([0-9]+)")

    assert pattern.fullmatch("total 12")[1] == "12"
