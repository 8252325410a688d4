import pytest


def build_vevent(*properties):
    return "\r\n".join(["BEGIN:VEVENT", *properties, "END:VEVENT"])


def test_an_event_is_decoded(extract_payload):
    payload = build_vevent(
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
    payload = build_vevent("DTSTART;VALUE=DATE:20270514", "DTEND;VALUE=DATE:20270517")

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
    fields = extract_payload(build_vevent(start_line))["fields"]

    assert (fields["start"], fields["timeZone"]) == ("2027-05-14T19:00:00", expected_zone)


def test_a_start_in_an_unknown_zone_is_uncertain(extract_payload):
    reply = extract_payload(build_vevent("DTSTART;TZID=Custom:20270514T190000"))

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
    payload = build_vevent("DTSTART;TZID=Europe/Madrid:20270514T190000", end_line)

    assert extract_payload(payload)["fields"]["end"] == expected_end


def test_an_event_without_its_end_line_is_decoded(extract_payload):
    reply = extract_payload("BEGIN:VEVENT\nSUMMARY:Wine\\, cheese\nDTSTART:20270514T190000\n")

    assert reply["fields"]["title"] == "Wine, cheese"


def test_the_printed_local_time_outranks_an_encoded_utc_time(extract_payload):
    reply = extract_payload(build_vevent("DTSTART:20270514T170000Z"), "14 May 7pm")

    assert reply["fields"]["start"] == "2027-05-14T19:00:00"
