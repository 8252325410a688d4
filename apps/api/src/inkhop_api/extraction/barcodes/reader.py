"""Decoding of the barcodes that carry a whole capture's fields."""

from dataclasses import dataclass

import zxingcpp
from PIL.Image import Image

from inkhop_api.extraction.engine import CaptureContext
from inkhop_api.extraction.field_values import FieldValues
from inkhop_api.extraction.fields import CaptureKind
from inkhop_api.extraction.kinds.registry import KINDS

BARCODE_FORMATS = zxingcpp.barcode_formats_from_str("QRCode,PDF417,Aztec,DataMatrix")


@dataclass(frozen=True)
class BarcodeExtraction:
    kind: CaptureKind
    field_values: FieldValues

    def merge_printed_values(self, printed: FieldValues) -> FieldValues:
        return KINDS[self.kind].merge_barcode(self.field_values, printed)


def parse_payload(payload: str, context: CaptureContext) -> BarcodeExtraction | None:
    for kind in KINDS.values():
        for parse_barcode in kind.barcode_parsers:
            if field_values := parse_barcode(payload, context):
                return BarcodeExtraction(kind.name, field_values)
    return None


def read_barcode_extraction(image: Image, context: CaptureContext) -> BarcodeExtraction | None:
    """Return the fields of the first barcode in `image` that holds a pass, contact or event."""
    barcodes = zxingcpp.read_barcodes(image, BARCODE_FORMATS, text_mode=zxingcpp.TextMode.Plain)
    return next(filter(None, (parse_payload(barcode.text, context) for barcode in barcodes)), None)
