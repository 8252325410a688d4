from inkhop_api.extraction.engine import CaptureContext
from inkhop_api.extraction.field_values import FieldValues
from inkhop_api.extraction.kinds.poster.parser import parse_poster
from inkhop_api.extraction.kinds.receipt.parser import parse_receipt
from inkhop_api.extraction.layout.page import Layout


def parse_booking(layout: Layout, context: CaptureContext) -> FieldValues:
    purchase = parse_receipt(layout, context)
    return {
        **parse_poster(layout, context),
        "total": purchase["total"],
        "currency": purchase["currency"],
    }
