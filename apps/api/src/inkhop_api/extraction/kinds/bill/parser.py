"""Bills and invoices that ask for payment."""

from inkhop_api.extraction.engine import CaptureContext
from inkhop_api.extraction.field_values import FieldValues
from inkhop_api.extraction.kinds.bill.amount_due import extract_amount_due
from inkhop_api.extraction.kinds.bill.due_date import extract_due_date
from inkhop_api.extraction.kinds.bill.identifiers import (
    extract_account,
    extract_reference,
    list_identifiers,
)
from inkhop_api.extraction.kinds.receipt.category import infer_category
from inkhop_api.extraction.kinds.receipt.entries import read_entries
from inkhop_api.extraction.kinds.receipt.merchant import extract_merchant
from inkhop_api.extraction.kinds.receipt.purchase_date import (
    extract_purchase_date,
    list_date_readings,
)
from inkhop_api.extraction.kinds.receipt.tax import extract_tax
from inkhop_api.extraction.kinds.receipt.total import extract_total
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.values.currency import extract_currency


def parse_bill(layout: Layout, context: CaptureContext) -> FieldValues:
    vocabulary, today = layout.vocabulary, context.captured_at.date()
    currency = extract_currency(layout, context)
    entries = read_entries(layout, currency.value)
    total = extract_total(layout, entries)
    payee = extract_merchant(layout)
    dates = list_date_readings(layout, context, currency)
    other_dates = [
        reading for reading in dates if not vocabulary.has_keyword(reading.label, "bill.due_labels")
    ]
    issue_date = extract_purchase_date(other_dates, today, vocabulary)
    identifiers = list_identifiers(layout)
    return {
        "merchant": payee,
        "date": issue_date,
        "due_date": extract_due_date(layout, dates, issue_date, today),
        "total": extract_amount_due(layout, currency.value, total),
        "currency": currency,
        "tax": extract_tax(layout, entries, total.value),
        # Only the payee's name counts: the water on a water bill is no drink.
        "category": infer_category(payee.value, "", vocabulary),
        "payment_reference": extract_reference(layout, identifiers),
        "account": extract_account(layout, identifiers),
    }
