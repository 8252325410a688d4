"""Receipts and paid invoices."""

from inkhop_api.extraction.engine import CaptureContext
from inkhop_api.extraction.field_values import FieldValues
from inkhop_api.extraction.kinds.receipt.category import infer_category
from inkhop_api.extraction.kinds.receipt.entries import read_entries
from inkhop_api.extraction.kinds.receipt.items import extract_items
from inkhop_api.extraction.kinds.receipt.merchant import extract_merchant
from inkhop_api.extraction.kinds.receipt.purchase_date import (
    extract_purchase_date,
    list_date_readings,
)
from inkhop_api.extraction.kinds.receipt.tax import extract_tax
from inkhop_api.extraction.kinds.receipt.total import extract_total
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.values.currency import extract_currency


def parse_receipt(layout: Layout, context: CaptureContext) -> FieldValues:
    currency = extract_currency(layout, context)
    entries = read_entries(layout, currency.value)
    dates = list_date_readings(layout, context, currency)
    merchant = extract_merchant(layout)
    total = extract_total(layout, entries)
    return {
        "merchant": merchant,
        "date": extract_purchase_date(dates, context.captured_at.date(), layout.vocabulary),
        "total": total,
        "currency": currency,
        "tax": extract_tax(layout, entries, total.value),
        "category": infer_category(merchant.value, layout.folded_text, layout.vocabulary),
        "items": extract_items(layout, entries),
    }
