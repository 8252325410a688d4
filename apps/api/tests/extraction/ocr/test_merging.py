import re
from dataclasses import replace

import pytest

from inkhop_api.extraction.ocr.merging import merge_by_character, merge_by_token
from inkhop_api.extraction.ocr.reading import Character, Reading


def build_reading(text, *, non_space_probability=0.0):
    """A character followed by a question mark is uncertain; the others are confident."""
    return Reading(
        [
            Character(value, 0.4 if uncertainty else 0.95, 1 if space else non_space_probability)
            for space, value, uncertainty in re.findall(r"( ?)(\S)(\??)", text)
        ]
    )


def merge_texts(paddle_text, tesseract_text):
    return merge_by_character(build_reading(paddle_text), build_reading(tesseract_text)).text


@pytest.mark.parametrize(
    ("paddle_text", "expected"),
    [("Joao Pena", "João Peña"), ("StraBe", "Straße"), ("7,00", "€7,00"), ("S5", "$5")],
)
def test_tesseract_supplies_accents_and_signs(paddle_text, expected):
    assert merge_texts(paddle_text, expected) == expected


def test_tesseract_supplies_kana_and_japanese_character_forms():
    assert merge_texts("东京本店", "東京さくら本店") == "東京さくら本店"


def test_a_missing_kanji_is_supplied_at_a_moderate_confidence():
    tesseract_reading = Reading([Character(value, 0.7) for value in "北薬局"])

    assert merge_by_character(build_reading("北局"), tesseract_reading).text == "北薬局"


def test_tesseract_supplies_a_stroked_l_that_was_read_as_t():
    assert merge_texts("Biatystok", "Białystok") == "Białystok"


def test_an_uncertain_middle_dot_between_words_is_kept():
    assert merge_texts("Quiz ·? Raffle", "Quiz - Raffle") == "Quiz · Raffle"


def test_an_uncertain_middle_dot_inside_a_number_becomes_a_hyphen():
    assert merge_texts("555·?0142", "555-0142") == "555-0142"


def test_an_uncertain_accent_is_ignored():
    assert merge_texts("Portland", "Portlañ?d") == "Portland"


def test_an_uncertain_character_is_corrected():
    assert merge_texts("I?ago-48", "lago-48") == "lago-48"


def test_a_confident_digit_is_kept():
    assert merge_texts("t6nw 33,64", "tónw 33,54") == "t6nw 33,64"


def test_a_dropped_letter_is_restored():
    assert merge_texts("fernhil.example", "fernhill.example") == "fernhill.example"


def test_an_icon_read_as_a_letter_is_ignored():
    assert merge_texts("555-0142", "O 555-0142") == "555-0142"


def test_an_improbable_space_counts_when_tesseract_confirms_it():
    paddle_reading = build_reading("NOENTRY", non_space_probability=0.01)

    merged = merge_by_character(paddle_reading, build_reading("NO ENTRY"))

    assert merged.text == "NO ENTRY"


def build_positioned_reading(text, confidence):
    """The position of each character is the index of its word."""
    return Reading(
        [
            replace(character, confidence=confidence, position=index)
            for index, token in enumerate(text.split())
            for character in build_reading(f" {token}").characters
        ]
    )


@pytest.mark.parametrize(
    ("paddle_text", "tesseract_text", "tesseract_confidence", "expected"),
    [
        pytest.param("Ten. 555", "Тел. 555", 0.97, "Тел. 555", id="dictionary word"),
        pytest.param("Open", "Ореп", 0.9, "Open", id="Latin word"),
        pytest.param("CYMMA", "СУММА", 0.8, "СУММА", id="homoglyphs"),
        pytest.param("19,50", "Ίθ,50ε", 0.93, "19,50", id="misread number"),
        pytest.param("9,500", "9,500원", 0.92, "9,500원", id="dropped unit"),
    ],
)
def test_each_word_comes_from_the_better_reading(
    paddle_text, tesseract_text, tesseract_confidence, expected
):
    paddle_reading = build_positioned_reading(paddle_text, 0.99)
    tesseract_reading = build_positioned_reading(tesseract_text, tesseract_confidence)

    assert merge_by_token(paddle_reading, tesseract_reading).text == expected


def test_agreement_raises_the_confidence():
    merged = merge_by_character(build_reading("4?"), build_reading("4"))

    assert merged.min_confidence == pytest.approx(0.97)


def test_the_gap_beside_an_underscore_is_not_a_space():
    assert build_reading("LOFT_ GUEST").text == "LOFT_GUEST"
