"""Decoding of the barcodes that carry a whole capture's fields."""

from collections.abc import Callable
from dataclasses import dataclass

import zxingcpp
from PIL.Image import Image

from inkhop_api.extraction.barcodes.boarding_pass import parse_bcbp
from inkhop_api.extraction.barcodes.calendar_event import parse_vevent
from inkhop_api.extraction.barcodes.contact import parse_mecard, parse_vcard
from inkhop_api.extraction.engine import CaptureContext, FieldCandidates
from inkhop_api.extraction.fields import CaptureKind

# A payload parser returns None if the payload is not in its format.
PayloadParser = Callable[[str, CaptureContext], FieldCandidates | None]

BARCODE_FORMATS = zxingcpp.barcode_formats_from_str("QRCode,PDF417,Aztec,DataMatrix")
PAYLOAD_PARSERS: tuple[tuple[CaptureKind, PayloadParser], ...] = (
    ("boardingPass", parse_bcbp),
    ("businessCard", parse_vcard),
    ("businessCard", parse_mecard),
    ("poster", parse_vevent),
)


@dataclass(frozen=True)
class BarcodeExtraction:
    kind: CaptureKind
    candidates: FieldCandidates


def parse_payload(payload: str, context: CaptureContext) -> BarcodeExtraction | None:
    for kind, parse in PAYLOAD_PARSERS:
        if candidates := parse(payload, context):
            return BarcodeExtraction(kind, candidates)
    return None


def read_barcode_extraction(image: Image, context: CaptureContext) -> BarcodeExtraction | None:
    """Return the fields of the first barcode in `image` that holds a pass, contact or event."""
    barcodes = zxingcpp.read_barcodes(image, BARCODE_FORMATS, text_mode=zxingcpp.TextMode.Plain)
    return next(filter(None, (parse_payload(barcode.text, context) for barcode in barcodes)), None)
