from datetime import datetime

import pytest

from inkhop_api.extraction.barcodes.reader import parse_payload
from inkhop_api.extraction.engine import CaptureContext


@pytest.mark.parametrize(
    "payload",
    [
        "https://example.com",
        "WIFI:S:Attic;T:WPA;P:maple-4471;;",
        "M1TOO SHORT",
        "BEGIN:VEVENT\r\nDTSTART:soon\r\nEND:VEVENT",
    ],
)
def test_other_and_malformed_payloads_are_ignored(payload):
    assert parse_payload(payload, CaptureContext(datetime(2027, 1, 9))) is None


@pytest.mark.parametrize(
    "payload",
    [
        "BEGIN:VCARD\r\nFN:Nia Okafor\r\nprivate text\r\nEND:VCARD",
        "BEGIN:VEVENT\r\nDTSTART;TZID=private text:20270514T190000\r\nEND:VEVENT",
    ],
)
def test_the_unreadable_parts_of_a_payload_are_not_logged(extract_payload, caplog, payload):
    extract_payload(payload)

    assert "private text" not in caplog.text
