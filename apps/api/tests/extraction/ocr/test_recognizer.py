from io import BytesIO
from pathlib import Path

import pytest
from PIL import Image, ImageDraw, ImageOps

PHOTOS_DIRECTORY = Path(__file__).parent / "photos"


@pytest.fixture
def recognize(recognizer):
    """Return the lines of an image, keyed by their text."""
    return lambda image: {line.text: line for line in recognizer.recognize_text(image).lines}


@pytest.fixture
def open_sample(read_sample):
    return lambda name: Image.open(BytesIO(read_sample(name)))


def draw_texts(size, texts_by_position, font_size):
    image = Image.new("RGB", size, "white")
    for position, text in texts_by_position.items():
        ImageDraw.Draw(image).text(position, text, "black", font_size=font_size)
    return image


def test_lines_keep_their_accents_and_word_spaces(recognize, open_sample):
    lines = recognize(open_sample("sign.jpg"))

    assert list(lines) == ["PROHIBIDO APARCAR", "Salida de vehículos", "Se avisará a la grúa"]


def test_light_text_on_a_dark_background_keeps_its_accents(recognize, open_sample):
    assert "Caffè Lumina" in recognize(ImageOps.invert(open_sample("receipt.jpg")))


def test_a_cedilla_and_a_tilde_are_read(recognize):
    lines = recognize(Image.open(PHOTOS_DIRECTORY / "portuguese-card.jpg"))

    assert "Dra. Conceição dos Arvoredos" in lines


def test_a_sharp_s_is_read(recognize):
    assert list(recognize(Image.open(PHOTOS_DIRECTORY / "sharp-s.jpg"))) == ["Weiß Optik"]


def test_every_price_keeps_its_euro_sign(recognize, open_sample):
    lines = recognize(open_sample("menu.jpg"))

    assert [text[0] for text in lines if text.endswith(",00")] == ["€"] * 6


@pytest.mark.parametrize("degrees", [0, 90, 270])
def test_kana_and_japanese_character_forms_are_read(recognize, degrees):
    photo = Image.open(PHOTOS_DIRECTORY / "japanese-card.jpg").rotate(degrees, expand=True)

    assert recognize(photo).keys() >= {
        "風見沢 あかり",
        "ソラネコト合同会社",
        "福岡市中央区空音1-9-3",
    }


def test_vertical_japanese_is_read(recognize):
    assert "代表取締役" in recognize(Image.open(PHOTOS_DIRECTORY / "vertical-japanese-card.jpg"))


def test_the_digit_groups_of_a_line_are_each_read_once(recognize, open_sample):
    assert "4242 4242 4242 4242" in recognize(open_sample("payment-card.jpg"))


def test_letters_that_fill_the_photo_are_read(recognize):
    assert list(recognize(draw_texts((1600, 900), {(60, 80): "SALE"}, 620))) == ["SALE"]


def test_a_tiny_image_is_read(recognize):
    assert list(recognize(draw_texts((90, 24), {(6, 3): "Gate B12"}, 15))) == ["Gate B12"]


def test_every_small_line_of_a_long_receipt_is_read(recognize):
    texts = {(30, 40 + 60 * index): f"Article {2200 + index}" for index in range(65)}

    assert list(recognize(draw_texts((600, 4000), texts, 18))) == list(texts.values())


def test_text_is_read_in_an_image_of_the_greatest_jpeg_width(recognize):
    image = draw_texts((65_000, 240), {(40_000, 20): "Platform 9"}, 160)

    assert list(recognize(image)) == ["Platform 9"]


def test_a_row_is_level_in_the_reading_frame_of_a_skewed_photo(recognize):
    image = draw_texts((900, 500), {(100, 230): "Grand total", (680, 230): "19.44"}, 40)

    lines = recognize(image.rotate(15, Image.Resampling.BICUBIC, fillcolor="white"))

    assert lines["19.44"].center_y == pytest.approx(lines["Grand total"].center_y, abs=15)


@pytest.mark.parametrize(
    ("degrees", "expected_center"),
    [(0, (0.3, 0.15)), (90, (0.15, 0.7)), (180, (0.7, 0.85)), (270, (0.85, 0.3))],
)
def test_the_region_locates_the_line_in_a_turned_photo(recognize, degrees, expected_center):
    image = draw_texts((800, 600), {(100, 65): "Meeting room 4"}, 40)

    region = recognize(image.rotate(degrees, expand=True))["Meeting room 4"].region

    center = (region.x + region.width / 2, region.y + region.height / 2)
    assert center == pytest.approx(expected_center, abs=0.02)


@pytest.mark.parametrize(
    ("language", "expected"),
    [
        ("korean", ["서울시 마포구 하늘로 45", "합계 9,500원", "Open daily"]),
        ("russian", ["Выход через главный зал", "ИТОГО 1250,00", "Open daily"]),
        ("ukrainian", ["Вихід через головну залу", "ФІСКАЛЬНИЙ ЧЕК", "Open daily"]),
        ("greek", ["Μουσακάς με μελιτζάνες", "ΣΥΝΟΛΟ 28,50", "Open daily"]),
        ("thai", ["ร้านกาแฟบ้านสวน", "ใบเสร็จรับเงิน", "Open daily"]),
    ],
)
def test_another_script_is_read_beside_latin_text(recognize, language, expected):
    photo = Image.open(PHOTOS_DIRECTORY / f"{language}-lines.jpg")

    assert list(recognize(photo)) == expected


@pytest.mark.parametrize(
    ("language", "expected"), [("russian", "Выход через главный зал"), ("thai", "ร้านกาแฟบ้านสวน")]
)
def test_another_script_is_turned_upright(recognize, language, expected):
    photo = Image.open(PHOTOS_DIRECTORY / f"{language}-lines.jpg").rotate(180)

    assert next(iter(recognize(photo))) == expected


def test_letter_spaced_capitals_are_not_taken_for_cyrillic(recognize):
    letters = {(40 + 44 * index, 60): letter for index, letter in enumerate("PHOTOGRAPHER")}

    assert (
        "".join(recognize(draw_texts((640, 160), letters, 36))).replace(" ", "") == "PHOTOGRAPHER"
    )


def test_long_lines_of_small_print_lose_no_letters(recognize):
    text = "The holder of this ticket accepts the conditions that are posted at the entrance"
    image = draw_texts(
        (800, 200), {(20, 20 + 26 * index): f"{text} {index + 2}" for index in range(6)}, 17
    )

    assert list(recognize(image)) == [f"{text} {number}" for number in range(2, 8)]


def test_a_japanese_sign_of_single_words_is_read(recognize):
    assert list(recognize(Image.open(PHOTOS_DIRECTORY / "japanese-sign.jpg"))) == ["危険", "入るな"]


def test_kana_without_kanji_are_read_on_a_grainy_background(recognize):
    lines = recognize(Image.open(PHOTOS_DIRECTORY / "kana-lines.jpg"))

    assert list(lines) == ["ここにゴミをすてないでください", "ありがとうございます"]
