import unicodedata

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from inkhop_api.translation.languages import LANGUAGES, LANGUAGES_BY_CODE
from inkhop_api.translation.lexicon import Domain, load_concepts


def test_the_longest_phrase_wins(translate_line):
    assert translate_line("Pommes de terre") == "Potatoes"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Melanzane grigliate", "Grilled aubergines"),
        ("Tomates rellenos", "Stuffed tomatoes"),
        ("Camarões grelhados", "Grilled prawns"),
        ("Geräucherter Lachs", "Smoked salmon"),
        ("Gebackener Camembert", "Baked camembert"),
        ("Gevulde tomaten", "Stuffed tomatoes"),
    ],
)
def test_plurals_and_gender_endings_match(translate_line, text, expected):
    assert translate_line(text) == expected


@pytest.mark.parametrize(
    "text",
    ["Soupe à l’oignon", "Soupe a l'oignon", unicodedata.normalize("NFD", "Soupe à l'oignon")],
)
def test_accents_and_apostrophes_match_in_any_form(translate_line, text):
    assert translate_line(text) == "Onion soup"


def test_an_accent_separates_two_words(translate_line):
    assert (translate_line("Pâtes maison"), translate_line("Pâté maison")) == (
        "Homemade pasta",
        "Homemade pâté",
    )


def test_capitals_are_kept(translate_line):
    assert translate_line("SORTIE DE SECOURS") == "EMERGENCY EXIT"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Kalbsleber", "Veal liver"),
        ("Kuerbiscremesuppe", "Pumpkin cream soup"),
        ("Hirschbraten", "Venison roast"),
        ("Tomatensoep", "Tomato soup"),
        ("チキンカレー", "Chicken curry"),
    ],
)
def test_compounds_are_split(translate_line, text, expected):
    assert translate_line(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [("季節の野菜サラダ", "Seasonal vegetable salad"), ("清蒸鲈鱼", "Steamed sea bass")],
)
def test_unspaced_text_is_segmented(translate_line, text, expected):
    assert translate_line(text) == expected


def test_the_food_in_a_partly_unknown_compound_is_translated(translate_line):
    assert translate_line("Spreewaldgurken mit Senf") == "Spreewald cucumber with mustard"


def test_traditional_chinese_matches(translate_line):
    assert translate_line("紅燒牛肉麵") == "Soy-braised beef noodles"


def test_half_width_katakana_matches(translate_line):
    assert translate_line("ﾋﾞｰﾙ") == "Beer"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Cerveza 33cl ..... 3,50 €", "Beer 33cl ..... 3,50 €"),
        ("Queso de La Serena", "Cheese of La Serena"),
        ("Salida A", "Exit A"),
    ],
)
def test_prices_numbers_and_names_pass_through(translate_line, text, expected):
    assert translate_line(text) == expected


def test_a_mostly_unknown_block_is_unchanged(translate_line):
    text = "Ieri Giovanni raccontava storie sul pane"

    assert translate_line(text) == text


def test_english_that_resembles_another_language_is_unchanged(translate_line):
    assert translate_line("Launch plan", "The samples were approved last week") == "Launch plan"


def test_a_block_in_the_target_language_is_unchanged(translate_line):
    assert translate_line("Way out", "Sortie de secours", "Accès interdit") == "Way out"


@pytest.mark.parametrize(
    ("other_block", "expected"), [("Soupe de poisson", "Starter"), ("Sortie", "Entrance")]
)
def test_the_other_blocks_choose_the_sense_of_a_word(translate_line, other_block, expected):
    assert translate_line("Entrée", other_block) == expected


@settings(deadline=None)
@given(text=st.text(max_size=80), target_lang=st.sampled_from(list(LANGUAGES_BY_CODE)))
def test_a_price_survives_any_text(translate_line, text, target_lang):
    translation = translate_line(f"{text} 47,90", "pane e vino " * 40, target_lang=target_lang)

    assert "47,90" in translation


@settings(deadline=None)
@given(data=st.data(), source=st.sampled_from(LANGUAGES), target=st.sampled_from(LANGUAGES))
def test_a_price_survives_any_order_of_known_phrases(translate_line, data, source, target):
    phrase = st.one_of(
        st.sampled_from([row.get_text(source) for row in load_concepts() if row.domain is domain])
        for domain in Domain
    )
    words = data.draw(st.permutations([*data.draw(st.lists(phrase, max_size=8)), "47,90"]))

    assert "47,90" in translate_line(" ".join(words), "pane " * 40, target_lang=target.code)
