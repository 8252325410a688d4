from datetime import datetime

import pytest

from inkhop_api.extraction.barcodes.reader import parse_payload
from inkhop_api.extraction.engine import CaptureContext
from inkhop_api.extraction.parsing import parse_with_barcode
from inkhop_api.extraction.reply import build_reply

CONTEXT = CaptureContext(datetime(2027, 1, 9, 12), "en-US", None)


def read_payload(payload):
    raw_extraction = parse_with_barcode([], parse_payload(payload, CONTEXT), CONTEXT, None)
    return build_reply(raw_extraction, CONTEXT).model_dump(mode="json", by_alias=True)["fields"]


def read_vcard(content_line):
    return read_payload(f"BEGIN:VCARD\nVERSION:3.0\nFN:Ada Sample\n{content_line}\nEND:VCARD")


@pytest.mark.parametrize(
    ("content_line", "label", "extension"),
    [
        ("TEL;TYPE=CELL:+12025550142", "mobile", None),
        ("TEL;HOME;VOICE:+12025550142", "home", None),
        ("TEL;TYPE=WORK:+12025550142 x31", "work", "31"),
        ("TEL:+12025550142 (Durchwahl 31)", None, "31"),
        ("TEL:+12025550142#31", None, "31"),
        ("TEL:+12025550142,31", None, "31"),
        ("TEL:+12025550142, extension 31", None, "31"),
        ("TEL;VALUE=uri:tel:+12025550142;ext=31", None, "31"),
    ],
)
def test_a_phone_keeps_its_label_and_extension(content_line, label, extension):
    fields = read_vcard(content_line)

    assert fields["phones"] == ["+12025550142"]
    assert fields["phoneDetails"] == [
        {"number": "+12025550142", "label": label, "extension": extension}
    ]


@pytest.mark.parametrize(
    "value",
    [
        "MAILTO:ada@quillon.example",
        "mailto:ada%40quillon.example?subject=Re:%20Hi",
        "Ada <ada@quillon.example>",
    ],
)
def test_an_email_address_excludes_its_uri_syntax(value):
    assert read_vcard(f"EMAIL:{value}")["emails"] == ["ada@quillon.example"]


@pytest.mark.parametrize(
    ("value", "expected"),
    [
        (r"Quillon\, LLC", "Quillon, LLC"),
        (r"Salt\, Pepper \; Thyme", "Salt, Pepper ; Thyme"),
        (r"Sample\, Jr.,Adam", "Adam Sample, Jr."),
    ],
)
def test_an_escaped_comma_does_not_split_a_mecard_name(value, expected):
    assert read_payload(f"MECARD:N:{value};TEL:+12025550142;;")["name"] == expected
