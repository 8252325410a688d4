import pytest

EMAIL = """
    ## Your booking is confirmed
    From: Roomfinder reservations
    ## The Larches
    12 Mill Lane, Keswick CA12 4TT
    Confirmation number       5530 118 274
    Check-in                  Mon 18 January 2027, from 15:00
    Check-out                 Thu 21 January 2027, until 11:00
    Room                      Garden Twin, 3 nights
    Price per night           £95.00
    Total price               £285.00
    Free cancellation until 15 January 2027, 23:59.
"""
STACKED_DATES = """
    Buchungsbestätigung
    BUCHUNGSNUMMER: 2841.507.936
    PIN-CODE: 4417
    Hotel Lindenblick                       ANREISE          ABREISE          ZIMMER    NÄCHTE
    Adresse: Seestraße 4, 78464 Konstanz    12               15               1         3
    Telefon: +49 7531 555010                MÄRZ             MÄRZ
                                            Freitag          Montag
                                            14:00 - 22:00    07:00 - 10:30
    Preis          € 342
    Stornierungsgebühren: bis 10. März 2027 23:59: € 0
"""
SENTENCES = """
    Bonjour Léa,
    Votre réservation à l'établissement Hôtel des Tilleuls est bien confirmée.
    Séjour du 2 au 5 avril 2027, 3 nuits
    Réservé le 08/01/2027 à 10:15
"""
HOLIDAY_FLAT = """
    ## Sunny attic near the river
    Check-in              Checkout
    Thu, Mar 4            Sun, Mar 7
    Confirmation code
    HMX4K2PZ9A
    Address
    Rua das Flores 21, Porto
"""
ARRIVAL_AND_DEPARTURE = """
    ## Agriturismo Le Querce
    Data prenotazione: 07/01/2027
    Arrivo: 23/04/2027
    Partenza: 26/04/2027
"""


@pytest.mark.parametrize(
    ("text", "expected_times"),
    [
        (STACKED_DATES, ("2027-03-12T14:00:00", "2027-03-15T10:30:00", False)),
        (SENTENCES, ("2027-04-02T00:00:00", "2027-04-05T00:00:00", True)),
        (ARRIVAL_AND_DEPARTURE, ("2027-04-23T00:00:00", "2027-04-26T00:00:00", True)),
    ],
)
def test_a_stay_lasts_from_check_in_to_check_out(extract_text, text, expected_times):
    fields = extract_text(text, "booking")["fields"]

    assert (fields["start"], fields["end"], fields["allDay"]) == expected_times


@pytest.mark.parametrize(
    ("text", "expected_title"),
    [
        (STACKED_DATES, "Hotel Lindenblick"),
        (SENTENCES, "Hôtel des Tilleuls"),
        (ARRIVAL_AND_DEPARTURE, "Agriturismo Le Querce"),
        ("Property: Baan Mali\nCheck-in 4 March\nCheck-out 7 March", "Baan Mali"),
        (HOLIDAY_FLAT, "Sunny attic near the river"),
    ],
)
def test_a_stay_is_named_after_its_hotel(extract_text, text, expected_title):
    assert extract_text(text, "booking")["fields"]["title"] == expected_title


def test_a_hotel_confirmation_gives_every_field(extract_text):
    assert extract_text(EMAIL)["fields"] == {
        "title": "The Larches",
        "start": "2027-01-18T15:00:00",
        "end": "2027-01-21T11:00:00",
        "allDay": False,
        "timeZone": None,
        "location": "The Larches, 12 Mill Lane, Keswick CA12 4TT",
        "notes": None,
        "bookingType": "stay",
        "destination": None,
        "destinationTimeZone": None,
        "bookingReference": "5530 118 274",
        "seat": "Garden Twin",
        "total": "285.00",
        "currency": "GBP",
        "category": "lodging",
    }


@pytest.mark.parametrize("address", ["Havnestien 8, Oslo", "Nørregade 21, 8000 Aarhus"])
def test_the_location_includes_a_street_and_its_city(extract_text, address):
    text = f"## Hotel Fjord\n{address}\nCheck-in 4 March\nCheck-out 7 March"

    assert extract_text(text, "booking")["fields"]["location"] == f"Hotel Fjord, {address}"


def test_a_check_out_without_a_time_is_uncertain_if_the_check_in_has_one(extract_text):
    reply = extract_text(EMAIL.replace(", until 11:00", ""), "booking")

    assert reply["uncertainFields"] == ["end"]


@pytest.mark.parametrize(
    ("text", "expected_room"),
    [
        ("Deluxe King", "Deluxe King"),
        ("Room    412", "412"),
        ("Room    1", None),
        ("You can ask for twin beds when you get there", None),
    ],
)
def test_the_room_is_a_type_of_room(extract_text, text, expected_room):
    reply = extract_text(f"Check-in 4 March\nCheck-out 7 March\n{text}", "booking")

    assert reply["fields"]["seat"] == expected_room
