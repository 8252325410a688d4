import pytest

THEATRE_TICKET = """
    Eintrittskarte
    Kulturring Nord präsentiert
    # Der Kirschgarten
    Stadttheater Eichenau
    Marktstraße 3, 24103 Kiel
    Samstag, 6. März 2027
    Einlass: 18:45 Uhr     Beginn: 19:30 Uhr
    Reihe 7     Platz 12
    Preis: 34,50 €     inkl. Gebühren 2,50 €
    Bestellnummer: 88412075     Kundennummer: 5512093
    Bestelldatum: 04.01.2027 09:15
    Bei einer Absage wird der Preis bis zum 30.06.2027 auf Antrag erstattet.
"""
MUSEUM_TICKET = """
    # Lena Fischer
    ## Musée des Marées
    E-billet plein tarif
    Valable le : samedi 16 janvier 2027
    Date d'achat : 03/01/2027 à 17:00
    Ce billet ne sera ni repris ni échangé.
    Le musée est ouvert tous les jours de 9h00 à 18h00.
"""
TABLE_CONFIRMATION = """
    ## Your reservation is confirmed
    Trattoria Belmonte
    Table for 4 on Friday, January 22 at 7:45 PM
    Confirmation #20418
"""


def list_action_types(reply):
    return [action["type"] for action in reply["suggestedActions"]]


def test_a_theatre_ticket_gives_every_field(extract_text):
    assert extract_text(THEATRE_TICKET)["fields"] == {
        "title": "Der Kirschgarten",
        "start": "2027-03-06T19:30:00",
        "end": None,
        "allDay": False,
        "timeZone": None,
        "location": "Stadttheater Eichenau, Marktstraße 3, 24103 Kiel",
        "notes": None,
        "bookingType": "event",
        "destination": None,
        "destinationTimeZone": None,
        "bookingReference": "88412075",
        "seat": "Reihe 7, Platz 12",
        "total": "34.50",
        "currency": "EUR",
        "category": "other",
    }


def test_neither_the_purchase_nor_the_opening_hours_are_the_start(extract_text):
    fields = extract_text(MUSEUM_TICKET)["fields"]

    assert (fields["start"], fields["allDay"]) == ("2027-01-16T00:00:00", True)


@pytest.mark.parametrize(
    ("text", "expected_title"),
    [(MUSEUM_TICKET, "Musée des Marées"), (TABLE_CONFIRMATION, "Trattoria Belmonte")],
)
def test_a_visit_is_named_after_its_venue(extract_text, text, expected_title):
    assert extract_text(text)["fields"]["title"] == expected_title


@pytest.mark.parametrize(
    ("text", "expected_location"),
    [
        ("Night Owls\nat The Cellar\n20 Feb 2027", "The Cellar"),
        ("Night Owls\nVenue: The Cellar\n20 Feb 2027", "The Cellar"),
        ("Night Owls\nOld Brewery\n20 Feb 2027", "Old Brewery"),
        ("Night Owls\n20 Feb 2027", None),
    ],
)
def test_the_location_of_an_event_is_its_venue(extract_text, text, expected_location):
    assert extract_text(text, "booking")["fields"]["location"] == expected_location


def test_the_name_of_the_holder_is_not_the_title(extract_text):
    text = "## Anna Miller\n\n\n## Night Owls\n\n\n\n\n20 Feb 2027"

    assert extract_text(text, "booking")["fields"]["title"] == "Night Owls"


def test_a_table_is_a_food_expense(extract_text):
    assert extract_text(TABLE_CONFIRMATION)["fields"]["category"] == "food"


@pytest.mark.parametrize(
    ("text", "expected_start"),
    [
        ("2 Jan 2027 14:32\nHamlet\n20 Feb 2027 19:00", "2027-02-20T19:00:00"),
        ("Cancel by 18 Feb 2027 12:00\nHamlet\n20 Feb 2027 19:00", "2027-02-20T19:00:00"),
        ("Sold 9 Jan 2027 11:52\nHamlet\n9 Jan 2027 19:00", "2027-01-09T19:00:00"),
        ("Season 1 Feb 2027\nPerformance: 20 Feb 2027", "2027-02-20T00:00:00"),
        ("Ends 21 Feb 2027\n\n\n\n20 Feb 2027", "2027-02-20T00:00:00"),
        ("New from 1 Feb 2027\n\n\n\nDate 20 Feb 2027 19:00", "2027-02-20T19:00:00"),
        ("The cafe will stay closed from 1 Feb 2027\n20 Feb 2027", "2027-02-20T00:00:00"),
        (
            "Hamlet\n20 Feb 2027\nGuided tours also leave from the foyer at 11:00",
            "2027-02-20T00:00:00",
        ),
        ("Hamlet\nEnds 21 Feb 2027", None),
        ("Ticket 1/2\nHamlet", None),
        ("Hamlet\nSat 20 Feb 2027\nDoors 18:30", "2027-02-20T18:30:00"),
        ("Hamlet\nDate: Saturday, F ebruary 20, 2027\nTime: 19.00", "2027-02-20T19:00:00"),
    ],
)
def test_the_start_is_told_from_the_other_dates_and_times(extract_text, text, expected_start):
    assert extract_text(text, "booking")["fields"]["start"] == expected_start


def test_an_early_time_without_a_period_is_an_uncertain_evening(extract_text):
    reply = extract_text("Your ticket for the show\nSaturday 20 February 2027 7:30", "booking")

    assert reply["fields"]["start"] == "2027-02-20T19:30:00"
    assert reply["alternatives"]["start"] == ["2027-02-20T07:30:00"]
    assert "start" in reply["uncertainFields"]


@pytest.mark.parametrize(
    ("text", "expected_end"),
    [
        ("Consultation\n20 Feb 2027\n9:00 AM - 9:30 AM", "2027-02-20T09:30:00"),
        ("Club night\n20 Feb 2027\nStart 23:00\nEnd 05:00", "2027-02-21T05:00:00"),
        ("Festival pass\n18-20 June 2027", "2027-06-20T00:00:00"),
        ("Museum pass\nValid from 18 June - 20 September 2027", None),
    ],
)
def test_the_end_is_that_of_a_range_or_a_labelled_one(extract_text, text, expected_end):
    assert extract_text(text, "booking")["fields"]["end"] == expected_end


@pytest.mark.parametrize(
    ("text", "expected_zone"),
    [
        ("Consultation\nFeb 20, 2027 at 3:00 PM ET", "America/New_York"),
        ("Feb 20, 2027 at 3:00 PM\nBooked on Jan 3, 2027, 5:11 PM ET", None),
    ],
)
def test_only_a_zone_beside_the_start_is_the_time_zone(extract_text, text, expected_zone):
    assert extract_text(text, "booking")["fields"]["timeZone"] == expected_zone


@pytest.mark.parametrize(
    ("text", "expected_reference"),
    [
        ("Ticket no. 99120458\nOrder no. TK-4821-QX", "TK-4821-QX"),
        ("Ticket no. 99120458", "99120458"),
        ("Booking reference\nID4K7Q", "ID4K7Q"),
        ("PNR: W4C 83K2D Issued on: 07-01-27", "W4C83K2D"),
        ("Your confirmation code is HMKD42XA.", "HMKD42XA"),
        ("Customer number: 5512093", None),
        ("COLLECT AT THE TICKET OFFICE", None),
        ("Reservation: 2 adults", None),
    ],
)
def test_the_reference_is_the_code_of_the_order(extract_text, text, expected_reference):
    assert extract_text(text, "booking")["fields"]["bookingReference"] == expected_reference


@pytest.mark.parametrize(
    ("text", "expected_total"),
    [
        ("Price EUR    20,00\nFee EUR      4,00\nTotal EUR    24,00", "24.00"),
        ("Price $80.00\nDiscount $20.00\nTotal incl. VAT $60.00", "60.00"),
        ("Adult £18.50", "18.50"),
        ("Booking fee £2.50", None),
        ("Free entry\nAn audio guide can be hired for €6.00 at the desk.", None),
    ],
)
def test_the_total_is_the_price_of_the_whole_booking(extract_text, text, expected_total):
    assert extract_text(text, "booking")["fields"]["total"] == expected_total


def test_a_booking_with_a_price_offers_an_event_and_then_an_expense(extract_text):
    assert list_action_types(extract_text(THEATRE_TICKET))[:2] == ["createEvent", "logExpense"]


def test_a_booking_without_a_price_offers_no_expense(extract_text):
    assert "logExpense" not in list_action_types(extract_text(TABLE_CONFIRMATION))


@pytest.mark.parametrize(
    ("sentence", "field_name"),
    [
        ("The price €6.00 covers an audio guide for the whole day", "total"),
        ("Visitors with wheelchairs should ask for row A when they book", "seat"),
    ],
)
def test_the_small_print_fills_no_field(extract_text, sentence, field_name):
    assert extract_text(f"Hamlet\n20 Feb 2027\n{sentence}", "booking")["fields"][field_name] is None


def test_a_date_in_the_small_print_is_only_an_alternative(extract_text):
    reply = extract_text("Hamlet\nThe cafe will stay closed after 1 Feb 2027", "booking")

    assert reply["fields"]["start"] is None
    assert reply["alternatives"]["start"] == ["2027-02-01T00:00:00"]


def test_a_row_in_the_small_print_is_not_the_seat(extract_text):
    text = "Hamlet\n20 Feb 2027\nWheelchair users will find their spaces behind row 12"

    assert extract_text(text, "booking")["fields"]["seat"] is None


def test_a_reference_that_starts_with_a_digit_outranks_the_ticket_number(extract_text):
    reply = extract_text("Booking      Ticket no\n4kd9xwp      550/2/71046", "booking")

    assert reply["fields"]["bookingReference"] == "4kd9xwp"


def test_the_code_of_a_supplier_is_not_the_reference(extract_text):
    reply = extract_text("Supplier reference: Q4HZ7TLM\nBooking ref: 7720465318", "booking")

    assert reply["fields"]["bookingReference"] == "7720465318"


def test_the_holder_is_not_the_title(extract_text):
    reply = extract_text(
        """
        # Harbour Lights
        14 May 2027 19:30

                       Show
        Ordered by     Maria Lopez
        """,
        "booking",
    )

    assert reply["fields"]["title"] == "Harbour Lights"


def test_an_address_far_from_the_venue_joins_the_location_as_a_guess(extract_text):
    text = """
        ## Trattoria Lucana
        Your reservation is confirmed
        Table for 4
        Saturday 16 January 2027, 19:30
        22 Dock Road, Leeds LS1 2AB
    """

    reply = extract_text(text, "booking")

    assert reply["fields"]["location"] == "Trattoria Lucana, 22 Dock Road, Leeds LS1 2AB"
    assert "location" in reply["uncertainFields"]


def test_a_ticket_that_is_valid_from_midnight_to_midnight_lasts_all_day(extract_text):
    assert extract_text("Alder Zoo\n20 Feb 2027 00:00 - 23:59", "booking")["fields"]["allDay"]


def test_the_time_of_another_day_is_not_the_start(extract_text):
    text = "Alder Zoo\nVisit date: 20 Feb 2027\n4 Jan 2027 14:32"

    assert extract_text(text, "booking")["fields"]["start"] == "2027-02-20T00:00:00"


def test_an_address_is_not_the_title(extract_text):
    text = "Hamlet\nVenue: Alder Theatre\n\n\n\n## 12 Mill Lane, Keswick\n20 Feb 2027 19:00"

    assert extract_text(text, "booking")["fields"]["title"] == "Hamlet"


def test_the_language_settles_the_order_of_day_and_month(extract_text):
    reply = extract_text(
        "Eintrittskarte für die Ausstellung\nDatum: 03.04.2027 19:00 Uhr", "booking"
    )

    assert reply["fields"]["start"] == "2027-04-03T19:00:00"
    assert "start" not in reply["uncertainFields"]


def test_a_time_and_a_price_with_a_period_are_not_dates(extract_text):
    fields = extract_text("Hamlet\n20 Feb 2027\nTime     19.10\nTotal    12.05", "booking")[
        "fields"
    ]

    assert (fields["start"], fields["total"]) == ("2027-02-20T19:10:00", "12.05")


def test_a_reference_that_starts_with_a_split_label_is_uncertain(extract_text):
    reply = extract_text("RESERVATION NUM BER K7RM4P", "booking")

    assert "bookingReference" in reply["uncertainFields"]
