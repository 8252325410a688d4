from io import BytesIO

import pytest
import zxingcpp
from PIL import Image

BOARDING_PASS = "M1SAMPLE/ADA          EZX9Q2K LISOSLZZ 0412 002Y014C0031 100"


@pytest.mark.parametrize("format_name", ["PDF417", "Aztec", "QRCode"])
def test_a_photo_of_a_barcode_alone_gives_a_boarding_pass(client, format_name):
    barcode = zxingcpp.create_barcode(BOARDING_PASS, zxingcpp.barcode_format_from_str(format_name))
    photo, jpeg_file = Image.new("L", (900, 600), "white"), BytesIO()
    photo.paste(Image.fromarray(barcode.to_image(scale=4)), (60, 60))
    photo.save(jpeg_file, "JPEG")

    reply = client.post("/extract", files={"image": jpeg_file.getvalue()}).json()

    assert (reply["kind"], reply["fields"]["flightNumber"]) == ("boardingPass", "ZZ412")


def test_a_boarding_pass_is_decoded(extract_payload):
    assert extract_payload(BOARDING_PASS)["fields"] == {
        "title": "ZZ412 Lisbon → Oslo",
        "start": "2027-01-02T00:00:00",
        "end": None,
        "allDay": True,
        "location": "Lisbon Portela Airport (LIS)",
        "notes": None,
        "flightNumber": "ZZ412",
        "origin": "LIS",
        "destination": "OSL",
        "originCity": "Lisbon",
        "destinationCity": "Oslo",
        "passenger": "Ada Sample",
        "seat": "14C",
        "gate": None,
        "bookingReference": "ZX9Q2K",
        "timeZone": "Europe/Lisbon",
        "boardingTime": None,
        "destinationTimeZone": "Europe/Oslo",
    }


@pytest.mark.parametrize(
    ("captured_at", "expected_start"),
    [("2027-02-20", "2027-03-01T00:00:00"), ("2028-02-20", "2028-02-29T00:00:00")],
)
def test_the_day_of_the_year_accounts_for_leap_years(extract_payload, captured_at, expected_start):
    reply = extract_payload(BOARDING_PASS.replace(" 002Y", " 060Y"), captured_at=captured_at)

    assert reply["fields"]["start"] == expected_start


def test_the_barcode_outranks_the_printed_text(extract_payload):
    assert extract_payload(BOARDING_PASS, "Seat 74C")["fields"]["seat"] == "14C"


def test_the_printed_text_fills_what_the_barcode_lacks(extract_payload):
    assert extract_payload(BOARDING_PASS, "Gate B12")["fields"]["gate"] == "B12"


def test_the_printed_time_joins_the_encoded_day(extract_payload):
    fields = extract_payload(BOARDING_PASS, "Date 7 JAN\nDeparts 09:40")["fields"]

    assert (fields["start"], fields["allDay"]) == ("2027-01-02T09:40:00", False)


@pytest.mark.parametrize(
    ("text", "captured_at", "expected_flight"),
    [
        ("Flight ZZ 77", "2026-12-31", "ZZ77"),
        ("OSL - TOS", "2026-12-31", "ZZ77"),
        ("From: Oslo", "2026-12-31", "ZZ77"),
        ("Flight ZZ 412", "2027-01-03", "ZZ412"),
        ("", "2026-12-31", "ZZ412"),
        ("", "2027-01-03", "ZZ77"),
    ],
)
def test_the_leg_is_the_printed_one_or_else_the_next(
    extract_payload, text, captured_at, expected_flight
):
    payload = (
        "M2SAMPLE/ADA          EZX9Q2K LISOSLZZ 0412 002Y014C0031 104>500"
        "ZX9Q2K OSLTOSZZ 0077 003Y021A0012 100"
    )

    assert extract_payload(payload, text, captured_at)["fields"]["flightNumber"] == expected_flight


@pytest.mark.parametrize(
    ("flight_fields", "expected_values"),
    [
        ("ZZ 412  5   9D  31   100", ["ZZ412", "2027-01-05T00:00:00", "9D"]),
        ("ZZ  412  45Y  9D  31 100", ["ZZ412", "2027-02-14T00:00:00", "9D"]),
        ("ZZ 0412 045Y", ["ZZ412", "2027-02-14T00:00:00", None]),
        ("ZZ 0412 045Y9D", ["ZZ412", "2027-02-14T00:00:00", "9D"]),
        ("ZZ 0412", ["ZZ412", None, None]),
    ],
)
def test_a_padded_or_short_boarding_pass_is_decoded(
    extract_payload, flight_fields, expected_values
):
    fields = extract_payload(f"M1SAMPLE/ADA          EZX9Q2K LISOSL{flight_fields}")["fields"]

    assert [fields[name] for name in ("flightNumber", "start", "seat")] == expected_values


@pytest.mark.parametrize(
    ("flight_day", "issue_date", "expected_day"),
    [
        ("200", "6199", "2026-07-19"),
        ("001", "5365", "2026-01-01"),
        ("060", "4059", "2024-02-29"),
        ("002", "    ", "2027-01-02"),
        ("002", "0000", "2027-01-02"),
    ],
)
def test_the_date_of_issue_gives_the_year_of_the_flight(
    extract_payload, flight_day, issue_date, expected_day
):
    leg = f"M1SAMPLE/ADA          EZX9Q2K LISOSLZZ 0412 {flight_day}Y014C0031 1"

    reply = extract_payload(f"{leg}11>50B0WW{issue_date}BZZ 00")

    assert reply["fields"]["start"] == f"{expected_day}T00:00:00"


def test_a_year_of_issue_long_ago_is_uncertain(extract_payload):
    reply = extract_payload(BOARDING_PASS.removesuffix("00") + "11>50B0WW0001BZZ 00")

    assert reply["uncertainFields"] == ["start"]


def test_the_printed_name_replaces_one_that_the_barcode_truncates(extract_payload):
    payload = BOARDING_PASS.replace("SAMPLE/ADA          ", "SAMPLE BRIGHTWATER/A")

    fields = extract_payload(payload, "Passenger: Ada Sample Brightwater")["fields"]

    assert fields["passenger"] == "Ada Sample Brightwater"
