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
        "notes": None,
        "flightNumber": "ZT482",
        "origin": "LIS",
        "destination": "OSL",
        "originCity": "Lisbon",
        "destinationCity": "Oslo",
        "passenger": "Maya Lindqvist",
        "seat": "17C",
        "gate": "B12",
        "bookingReference": "K7RM4P",
        "timeZone": "Europe/Lisbon",
        "boardingTime": "2027-02-14T09:10:00",
        "destinationTimeZone": "Europe/Oslo",
    }


def test_values_are_read_under_their_labels(extract_text):
    fields = extract_text(TABLE_PASS)["fields"]

    assert [fields[name] for name in ("flightNumber", "start", "seat", "gate")] == [
        "ZZ412",
        "2027-02-14T10:10:00",
        "9F",
        "A22",
    ]


@pytest.mark.parametrize(
    ("route", "departure", "arrival", "expected_end"),
    [
        ("LHR - JFK", "10:10", "13:05", "2027-02-14T13:05:00"),
        ("JFK - LHR", "21:30", "09:25", "2027-02-15T09:25:00"),
        ("HEL - ARN", "08:00", "07:55", "2027-02-14T07:55:00"),
        ("HND - LAX", "00:30", "17:45", "2027-02-13T17:45:00"),
        ("LAX - SYD", "22:30", "08:35", "2027-02-16T08:35:00"),
    ],
)
def test_the_arrival_is_in_the_local_time_of_the_destination(
    extract_text, route, departure, arrival, expected_end
):
    text = f"{route}\n14 FEB\nDeparts {departure}\nArrives {arrival}"

    assert extract_text(text, "boardingPass")["fields"]["end"] == expected_end


def test_boarding_for_a_flight_after_midnight_is_on_the_day_before(extract_text):
    reply = extract_text("14 FEB\nBoarding 23:40\nDeparts 00:20", "boardingPass")

    assert reply["fields"]["boardingTime"] == "2027-02-13T23:40:00"


@pytest.mark.parametrize(
    ("text", "expected_zones"),
    [
        ("From: New York\nTo: London", ("America/New_York", "Europe/London")),
        ("JANE DOE\nDepart    CHICAGO\nArrive    PARIS", ("America/Chicago", "Europe/Paris")),
        ("Bordkarte\nVon: München\nNach: Lissabon", ("Europe/Berlin", "Europe/Lisbon")),
        ("# Naples → Sydney", ("Europe/Rome", "Australia/Sydney")),
        ("From Tokyo Haneda to San Francisco", ("Asia/Tokyo", "America/Los_Angeles")),
    ],
)
def test_a_city_without_an_airport_code_gives_the_time_zone(extract_text, text, expected_zones):
    reply = extract_text(text, "boardingPass")

    assert (reply["fields"]["timeZone"], reply["fields"]["destinationTimeZone"]) == expected_zones
    assert "timeZone" not in reply["uncertainFields"]


def test_a_city_without_a_counterpart_gives_an_uncertain_time_zone(extract_text):
    assert "timeZone" in extract_text("Flight ZZ412\n# SOFIA", "boardingPass")["uncertainFields"]


def test_the_time_zone_of_a_name_that_large_cities_share_is_uncertain(extract_text):
    reply = extract_text("From: Portland\nTo: Denver", "boardingPass")

    assert reply["uncertainFields"] == ["timeZone"]
    assert "America/New_York" in reply["alternatives"]["timeZone"]


@pytest.mark.parametrize(
    "text", ["Passenger: Ada Sample", "NAME\nSAMPLE/ADA MRS", "SAMPLE / ADA", "Name    Sample, Ada"]
)
def test_the_passenger_has_the_given_name_first(extract_text, text):
    assert extract_text(text, "boardingPass")["fields"]["passenger"] == "Ada Sample"


@pytest.mark.parametrize(
    "text", ["Gate closes 20 min before departure", "Please come to the gate 30 minutes early"]
)
def test_a_number_of_minutes_is_not_a_gate(extract_text, text):
    assert extract_text(text, "boardingPass")["fields"]["gate"] is None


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


def test_a_gate_is_not_taken_for_the_seat(extract_text):
    assert extract_text("Flight ZZ 412\nGate 12A", "boardingPass")["fields"]["seat"] is None


def test_a_pass_without_a_date_is_assumed_to_be_for_today(extract_text):
    reply = extract_text("Flight ZZ 412\nDeparture 18:10", "boardingPass")

    assert reply["fields"]["start"] == "2027-01-09T18:10:00"
    assert "start" in reply["uncertainFields"]


def test_the_time_zone_of_a_minor_city_is_uncertain(extract_text):
    reply = extract_text("From: Visby\nTo: Stockholm\nFlight ZZ 412", "boardingPass")

    assert reply["fields"]["timeZone"] == "Europe/Stockholm"
    assert "timeZone" in reply["uncertainFields"]


def test_a_start_without_any_time_is_uncertain(extract_text):
    reply = extract_text("Flight LH 400\nDate 14 May 2027", "boardingPass")

    assert "start" in reply["uncertainFields"]


@pytest.mark.parametrize("printed_time", ["0845 Hrs", "0845HRS", "0845 hours", "0845H"])
def test_a_time_without_a_colon_may_have_a_unit(extract_text, printed_time):
    text = f"Flight LH 400\nDate 14 May 2027\nDeparture {printed_time}"

    assert extract_text(text, "boardingPass")["fields"]["start"] == "2027-05-14T08:45:00"


def test_a_title_marks_the_passenger(extract_text):
    reply = extract_text("MS ODALYS QUILLON\n\n\n\nLIS - OSL", "boardingPass")

    assert reply["fields"]["passenger"] == "Odalys Quillon"


def test_a_flight_number_without_a_label_is_uncertain(extract_text):
    reply = extract_text("LIS - OSL\nZT 482", "boardingPass")

    assert reply["fields"]["flightNumber"] == "ZT482"
    assert "flightNumber" in reply["uncertainFields"]


def test_a_lone_code_without_a_label_is_an_uncertain_origin(extract_text):
    reply = extract_text("Flight ZT482\n\n\n\nLIS", "boardingPass")

    assert reply["fields"]["origin"] == "LIS"
    assert "origin" in reply["uncertainFields"]


def test_a_boarding_time_on_an_assumed_day_is_uncertain(extract_text):
    reply = extract_text("LIS - OSL\nBoarding 07:30\nDeparts 08:20", "boardingPass")

    assert "boardingTime" in reply["uncertainFields"]


def test_the_order_of_the_codes_outweighs_one_printed_city(extract_text):
    fields = extract_text("Flight   LIS   - OSL\n\n\n\nOslo", "boardingPass")["fields"]

    assert (fields["origin"], fields["destination"]) == ("LIS", "OSL")


def test_the_seat_beside_a_date_is_not_its_year(extract_text):
    reply = extract_text("Date    Seat  Departs\n14 MAY  28A   08:20", "boardingPass")

    assert reply["fields"]["start"] == "2027-05-14T08:20:00"
