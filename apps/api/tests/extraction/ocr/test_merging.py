import re

import pytest

from inkhop_api.extraction.ocr.merging import merge_by_character
from inkhop_api.extraction.ocr.reading import Character, Reading


def build_reading(text, *, non_space_probability=0.0):
    """A character followed by a question mark is doubtful; the others are confident."""
    return Reading(
        [
            Character(value, 0.4 if doubt else 0.95, 1 if space else non_space_probability)
            for space, value, doubt in re.findall(r"( ?)(\S)(\??)", text)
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


def test_a_doubtful_accent_is_ignored():
    assert merge_texts("Portland", "Portlañ?d") == "Portland"


def test_a_doubtful_character_is_corrected():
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


def test_agreement_raises_the_confidence():
    merged = merge_by_character(build_reading("4?"), build_reading("4"))

    assert merged.min_confidence == pytest.approx(0.97)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("ada @ example.com", "ada@example.com"),
        ("LOFT_ GUEST", "LOFT_GUEST"),
        ("2 @ 1.50", "2 @ 1.50"),
    ],
)
def test_gaps_inside_addresses_and_identifiers_are_not_spaces(text, expected):
    assert build_reading(text).text == expected
