import pytest

from inkhop_api.language_detection import detect_languages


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
    assert detect_languages(text).main == language


@pytest.mark.parametrize("text", ["", "12.50 / 3", "xkq zzv", "TOTAL"])
def test_inconclusive_text_has_no_language(text):
    assert detect_languages(text).main is None


def test_one_foreign_keyword_does_not_add_its_language():
    text = "Corner Diner\nMoms Meatloaf 4.00\nCoffee 2.00\nTotal 6.00\nThank you for your visit"

    assert "sv" not in detect_languages(text).possible


def test_an_abbreviation_is_no_evidence_of_a_second_language():
    text = "Corner Diner\nMoms Meatloaf 4.00\nMed Fries 2.00\nTotal 6.00"

    assert detect_languages(text).possible == {"en"}


def test_a_bilingual_text_has_both_languages():
    text = "Merci de votre visite, à bientôt\nMontant à payer\nZwischensumme\nRückgeld"

    assert {"de", "fr"} <= detect_languages(text).possible


def test_a_text_in_many_scripts_has_at_most_five_languages():
    assert len(detect_languages("Exit 出口 출구 Выход Έξοδος ทางออก").possible) == 5
