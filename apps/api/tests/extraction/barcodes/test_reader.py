from datetime import datetime
from io import BytesIO

import pytest
import zxingcpp
from PIL import Image

from inkhop_api.extraction.barcodes.reader import parse_payload
from inkhop_api.extraction.engine import CaptureContext, RawExtraction
from inkhop_api.extraction.parsing import parse_lines
from inkhop_api.extraction.reply import build_reply

BOARDING_PASS = "M1SAMPLE/ADA          EZX9Q2K LISOSLZZ 0412 002Y014C0031 100"


def build_component(name, *properties):
    return "\r\n".join([f"BEGIN:{name}", *properties, f"END:{name}"])


@pytest.fixture
def extract_payload(build_lines):
    """Return the JSON reply for a photo of a barcode that holds `payload`, beside `text`."""

    def _extract_payload(payload, text="", captured_at="2026-12-31T12:00:00"):
        context = CaptureContext(datetime.fromisoformat(captured_at))
        barcode = parse_payload(payload, context)
        printed = parse_lines(build_lines(text), context, barcode.kind).field_values if text else {}
        raw_extraction = RawExtraction(
            barcode.kind, barcode.merge_printed_values(printed), text, None
        )
        return build_reply(raw_extraction, context).model_dump(mode="json", by_alias=True)

    return _extract_payload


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


def test_a_quoted_printable_vcard_name_is_decoded(extract_payload):
    name = "FN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:Zo=C3=AB M=C3=BCller"

    reply = extract_payload(build_component("VCARD", "VERSION:2.1", name))

    assert reply["fields"]["name"] == "Zoë Müller"


def test_a_vcard_is_decoded_without_its_fax_number(extract_payload):
    payload = build_component(
        "VCARD",
        "VERSION:3.0",
        "N:Okafor;Nia;;Dr.;",
        "ORG:Quillon;Sales",
        "TITLE:Director",
        "TEL;TYPE=WORK,VOICE:+12025550142",
        "TEL;TYPE=FAX:+12025550143",
        "EMAIL:nia@quillon.example",
        "URL:https://quillon.example",
        "ADR:;;12 Mill Road;Albany;NY;12207;",
    )

    assert extract_payload(payload)["fields"] == {
        "name": "Nia Okafor",
        "company": "Quillon",
        "title": "Director",
        "phones": ["+12025550142"],
        "emails": ["nia@quillon.example"],
        "website": "https://quillon.example",
        "address": "12 Mill Road, Albany, NY, 12207",
        "phoneDetails": [{"number": "+12025550142", "label": "work", "extension": None}],
    }


def test_a_mecard_is_decoded(extract_payload):
    fields = extract_payload("MECARD:N:Okafor,Nia;TEL:+12025550142;TEL:+12025550177;;")["fields"]

    assert (fields["name"], fields["phones"]) == ("Nia Okafor", ["+12025550142", "+12025550177"])


def test_an_event_is_decoded(extract_payload):
    payload = build_component(
        "VEVENT",
        "SUMMARY:Spring Gala",
        "DTSTART:20270514T190000",
        "DTEND:20270514T220000",
        "LOCATION:Town Hall, Albany",
    )

    assert extract_payload(payload)["fields"] == {
        "title": "Spring Gala",
        "start": "2027-05-14T19:00:00",
        "end": "2027-05-14T22:00:00",
        "allDay": False,
        "location": "Town Hall, Albany",
        "notes": None,
        "timeZone": None,
    }


def test_an_all_day_event_ends_on_its_last_day(extract_payload):
    payload = build_component("VEVENT", "DTSTART;VALUE=DATE:20270514", "DTEND;VALUE=DATE:20270517")

    fields = extract_payload(payload)["fields"]

    assert (fields["end"], fields["allDay"]) == ("2027-05-16T00:00:00", True)


@pytest.mark.parametrize(
    ("start_line", "expected_zone"),
    [
        ("DTSTART:20270514T190000Z", "UTC"),
        ("DTSTART;TZID=Europe/Madrid:20270514T190000", "Europe/Madrid"),
        ('DTSTART;TZID="Pacific Standard Time":20270514T190000', "America/Los_Angeles"),
        ("DTSTART;TZID=/example.org/2027/Asia/Tokyo:20270514T190000", "Asia/Tokyo"),
    ],
)
def test_an_encoded_time_keeps_its_zone(extract_payload, start_line, expected_zone):
    fields = extract_payload(build_component("VEVENT", start_line))["fields"]

    assert (fields["start"], fields["timeZone"]) == ("2027-05-14T19:00:00", expected_zone)


def test_a_start_in_an_unknown_zone_is_uncertain(extract_payload):
    reply = extract_payload(build_component("VEVENT", "DTSTART;TZID=Custom:20270514T190000"))

    assert reply["uncertainFields"] == ["start"]


@pytest.mark.parametrize(
    ("end_line", "expected_end"),
    [
        ("DURATION:PT90M", "2027-05-14T20:30:00"),
        ("DURATION:P1DT2H", "2027-05-15T21:00:00"),
        ("DTEND:20270514T200000Z", "2027-05-14T22:00:00"),
        ("DTEND:", None),
        ("DTEND:late", None),
        ("DURATION:long", None),
    ],
)
def test_the_end_is_read_in_the_zone_of_the_start_or_omitted(
    extract_payload, end_line, expected_end
):
    payload = build_component("VEVENT", "DTSTART;TZID=Europe/Madrid:20270514T190000", end_line)

    assert extract_payload(payload)["fields"]["end"] == expected_end


def test_an_event_without_its_end_line_is_decoded(extract_payload):
    reply = extract_payload("BEGIN:VEVENT\nSUMMARY:Wine\\, cheese\nDTSTART:20270514T190000\n")

    assert reply["fields"]["title"] == "Wine, cheese"


def test_a_contact_without_its_end_line_is_decoded(extract_payload):
    assert extract_payload("BEGIN:VCARD\nFN:Nia Okafor")["fields"]["name"] == "Nia Okafor"


def test_the_printed_local_time_outranks_an_encoded_utc_time(extract_payload):
    reply = extract_payload(build_component("VEVENT", "DTSTART:20270514T170000Z"), "14 May 7pm")

    assert reply["fields"]["start"] == "2027-05-14T19:00:00"


@pytest.mark.parametrize(
    "payload",
    [
        "https://example.com",
        "WIFI:S:Attic;T:WPA;P:maple-4471;;",
        "M1TOO SHORT",
        build_component("VEVENT", "DTSTART:soon"),
    ],
)
def test_other_and_malformed_payloads_are_ignored(payload):
    assert parse_payload(payload, CaptureContext(datetime(2027, 1, 9))) is None


@pytest.mark.parametrize(
    "payload",
    [
        build_component("VCARD", "FN:Nia Okafor", "private text"),
        build_component("VEVENT", "DTSTART;TZID=private text:20270514T190000"),
    ],
)
def test_the_unreadable_parts_of_a_payload_are_not_logged(extract_payload, caplog, payload):
    extract_payload(payload)

    assert "private text" not in caplog.text
