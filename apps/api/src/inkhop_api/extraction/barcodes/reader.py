"""Decoding of the barcodes that carry a whole capture's fields."""

from dataclasses import dataclass

from PIL.Image import Image

from inkhop_api.extraction.barcodes.search import ALL_FORMATS, find_barcode_payloads
from inkhop_api.extraction.engine import CaptureContext
from inkhop_api.extraction.field_values import FieldValues
from inkhop_api.extraction.fields import CaptureKind
from inkhop_api.extraction.kinds.registry import KINDS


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


def read_barcode_extraction(
    image: Image, context: CaptureContext, format_names: str = ALL_FORMATS
) -> BarcodeExtraction | None:
    """Return the fields of the first barcode in `image` that holds a pass, contact or event."""
    payloads = find_barcode_payloads(image, format_names)
    return next(filter(None, (parse_payload(payload, context) for payload in payloads)), None)
