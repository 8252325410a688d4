import pytest


@pytest.mark.parametrize(
    ("text", "kind"),
    [
        ("Corner Bistro\nSoup  6.00\nSalad  7.00\nTea  2.00\nTOTAL  15.00", "receipt"),
        ("City Parking\n08/01/2027 14:37\nVISA  4.50", "receipt"),
        ("Corner Bistro\nSoup  6.00\nSalad  7.00\nTea  2.00\nCake  4.00", "menu"),
        ("Menu\nStarters\nLeek soup\nMains\nRoast chicken", "menu"),
        ("DÉFENSE DE STATIONNER\nSortie de véhicules", "sign"),
        ("NO PARKING\nPenalty $75", "sign"),
        ("Alder Lane", "sign"),
        (
            "Ada\nAre you coming?\nYes, see you soon" + "\n" * 70 + "Type a message",
            "chatScreenshot",
        ),
        ("Ingredients: oats, honey\nNet weight 500 g", "other"),
        (
            "Dear Ada,\nThe garden reopens soon with new raised beds.\nKind regards,\nTom",
            "document",
        ),
        ("Launch plan\n- Book the hall\n- Print flyers\n- Go live on 15 March", "document"),
    ],
)
def test_the_kind_follows_from_the_text(extract_text, text, kind):
    assert extract_text(text)["kind"] == kind


def test_a_clear_kind_has_no_alternatives(extract_text):
    reply = extract_text("Corner Store\nSoap  6.00\nTape  7.00\nTOTAL  13.00\nCASH  13.00")

    assert reply["alternativeKinds"] == []


def test_an_uncertain_kind_has_alternatives(extract_text):
    assert extract_text("Alder Lane")["alternativeKinds"]


def test_a_hinted_kind_has_no_alternatives(extract_text):
    assert extract_text("Alder Lane", "sign")["alternativeKinds"] == []
