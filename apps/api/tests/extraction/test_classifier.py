import pytest


@pytest.mark.parametrize(
    ("text", "kind"),
    [
        ("Corner Bistro\nSoup  6.00\nSalad  7.00\nTea  2.00\nTOTAL  15.00", "receipt"),
        ("City Parking\n08/01/2027 14:37\nVISA  4.50", "receipt"),
        ("Corner Bistro\nSoup  6.00\nSalad  7.00\nTea  2.00\nCake  4.00", "menu"),
        ("Menu\nStarters\nLeek soup\nMains\nRoast chicken", "menu"),
        ("Price list\nHaircut  25\nShave  12", "menu"),
        ("Alder Museum\nAdmission ticket\nAdult  18.00\nTotal  18.00", "booking"),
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


@pytest.mark.parametrize(
    "details",
    [
        "Non-transferable. No readmission. Valid only with photo ID",
        "Ticket no. 88213",
        "Seat 14",
        "Row    Seat\nF      14",
    ],
)
def test_the_details_of_a_ticket_tell_a_booking_from_a_poster(extract_text, details):
    assert extract_text(f"Harbor Lights\n20 Feb 2027 19:30\n{details}")["kind"] == "booking"


def test_a_check_in_and_a_check_out_are_a_booking_and_not_a_schedule(extract_text):
    text = "The Larches\nCheck-in: Mon 18 Jan 2027, 15:00\nCheck-out: Thu 21 Jan 2027, 11:00"

    assert extract_text(text)["kind"] == "booking"


def test_a_boarding_pass_that_names_its_booking_is_not_a_booking(extract_text):
    text = "Boarding pass\nBooking reference: H4TR9W\n19 Jan 2027 11:30\nSeat 14C"

    assert extract_text(text)["kind"] == "boardingPass"


def test_an_invoice_that_names_its_payment_is_a_receipt(extract_text):
    text = "Alder Tools\nInvoice 2041\nBill to: Ada Sample\nTotal  96.00\nPaid on 5 January 2027"

    assert extract_text(text)["kind"] == "receipt"


def test_a_plan_above_a_message_box_is_a_chat(extract_text):
    text = "Ada\nConcert on 20 Feb at 7pm?" + "\n" * 70 + "Type a message"

    assert extract_text(text)["kind"] == "chatScreenshot"


def test_a_cropped_conversation_is_a_chat(extract_text):
    text = "Hey, are you free tomorrow at 7pm?\nSounds good, see you then"

    assert extract_text(text)["kind"] == "chatScreenshot"


def test_a_clear_kind_has_no_alternatives(extract_text):
    reply = extract_text("Corner Store\nSoap  6.00\nTape  7.00\nTOTAL  13.00\nCASH  13.00")

    assert reply["alternativeKinds"] == []


def test_an_uncertain_kind_has_alternatives(extract_text):
    assert extract_text("Alder Lane")["alternativeKinds"]


def test_a_hinted_kind_has_no_alternatives(extract_text):
    assert extract_text("Alder Lane", "sign")["alternativeKinds"] == []
