from datetime import datetime

import pytest

from inkhop_api.extraction.barcodes.reader import parse_payload
from inkhop_api.extraction.engine import CaptureContext, RawExtraction
from inkhop_api.extraction.parsing import parse_lines
from inkhop_api.extraction.reply import build_reply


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
