import pytest

TABLE_PASS = """
    BOARDING PASS
    # LHR    JFK
    FLIGHT     DATE      SEAT     GATE
    ZZ 412     14 FEB    9F       A22
    BOARDING   DEPARTS   ARRIVES
    09:30      10:10     13:05
"""


def test_the_sample_photo_gives_every_field(client, read_sample):
    reply = client.post(
        "/extract",
        files={"image": read_sample("boarding-pass.jpg")},
        data={"capturedAt": "2027-01-09T12:00:00"},
    ).json()

    assert reply["kind"] == "boardingPass"
    assert reply["fields"] == {
        "title": "ZT482 Lisbon → Oslo",
        "start": "2027-02-14T09:40:00",
        "end": None,
        "allDay": False,
        "location": "Lisbon Portela Airport (LIS)",
        "notes": "Boarding 09:10",
        "flightNumber": "ZT482",
        "origin": "LIS",
        "destination": "OSL",
        "originCity": None,
        "destinationCity": None,
        "passenger": None,
        "seat": "17C",
        "gate": "B12",
        "bookingReference": "K7RM4P",
        "timeZone": "Europe/Lisbon",
        "boardingTime": None,
        "destinationTimeZone": None,
    }


def test_values_are_read_under_their_labels(extract_text):
    fields = extract_text(TABLE_PASS)["fields"]

    assert [fields[name] for name in ("flightNumber", "start", "seat", "gate")] == [
        "ZZ412",
        "2027-02-14T10:10:00",
        "9F",
        "A22",
    ]


def test_the_arrival_is_converted_to_the_time_zone_of_the_origin(extract_text):
    assert extract_text(TABLE_PASS)["fields"]["end"] == "2027-02-14T18:05:00"


def test_the_boarding_time_is_an_uncertain_start(extract_text):
    reply = extract_text("Flight ZZ412\nDate 14FEB\nBoarding time 0930\nSeat 9F")

    assert reply["fields"]["start"] == "2027-02-14T09:30:00"
    assert reply["uncertainFields"] == ["start"]


@pytest.mark.parametrize(
    ("text", "expected_route"),
    [
        ("NEW YORK (JFK) to LOS ANGELES (LAX)", ("JFK", "LAX")),
        ("SAMPLE/ADA MRS\nLIS - OSL\n14 JAN", ("LIS", "OSL")),
        ("TO\nOslo OSL\n\nFROM\nLisbon LIS", ("LIS", "OSL")),
        ("From: LISBON\nTo: OSLO", ("Lisbon", "Oslo")),
    ],
)
def test_the_route_is_read(extract_text, text, expected_route):
    fields = extract_text(text, "boardingPass")["fields"]

    assert (fields["origin"], fields["destination"]) == expected_route


@pytest.mark.parametrize("route", ["パリ CDG → ロンドン LHR", "PARIS CDG    TO LONDRES LHR\n\nVOL"])
def test_airport_codes_are_told_from_the_words_around_them(extract_text, route):
    fields = extract_text(route, "boardingPass")["fields"]

    assert (fields["origin"], fields["destination"]) == ("CDG", "LHR")
