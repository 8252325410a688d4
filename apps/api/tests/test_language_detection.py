import pytest

from inkhop_api.language_detection import detect_language


@pytest.mark.parametrize(
    ("text", "language"),
    [
        ("WET FLOOR", "en"),
        ("NO PARKING", "en"),
        ("PROHIBIDO APARCAR", "es"),
        ("SORTIE", "fr"),
        ("Ausfahrt freihalten", "de"),
        ("Risotto ai funghi € 15,00", "it"),
        ("Saída de emergência", "pt"),
        ("Verboden toegang", "nl"),
        ("ここに駐車しないでください", "ja"),
        ("请勿吸烟", "zh"),
        ("주차 금지 NO PARKING", "ko"),
        ("Посторонним вход воспрещён", "ru"),
        ("Стороннім вхід заборонено", "uk"),
        ("ΑΠΑΓΟΡΕΥΕΤΑΙ Η ΣΤΑΘΜΕΥΣΗ", "el"),
        ("ห้ามจอดรถที่นี่", "th"),
        ("Zakaz wstępu osobom nieupoważnionym", "pl"),
        ("Nepovolaným vstup zakázán", "cs"),
        ("Park etmek yasaktır", "tr"),
    ],
)
def test_a_few_words_identify_the_language(text, language):
    assert detect_language(text) == language


@pytest.mark.parametrize("text", ["", "12.50 / 3", "xkq zzv", "TOTAL"])
def test_inconclusive_text_has_no_language(text):
    assert detect_language(text) is None
