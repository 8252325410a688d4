"""Bills and invoices that ask for payment."""

from itertools import islice

from inkhop_api.extraction.barcodes.search import QR_FORMAT
from inkhop_api.extraction.engine import CaptureContext
from inkhop_api.extraction.field_values import FieldValues
from inkhop_api.extraction.fields import Amount, CurrencyCode, ExpenseCategory, LocalDate, Text
from inkhop_api.extraction.kinds.bill.amount_due import extract_amount_due
from inkhop_api.extraction.kinds.bill.barcode import parse_epc_code, parse_swiss_code
from inkhop_api.extraction.kinds.bill.due_date import extract_due_date
from inkhop_api.extraction.kinds.bill.identifiers import (
    extract_account,
    extract_reference,
    find_identifiers,
)
from inkhop_api.extraction.kinds.bill.payee import extract_payee
from inkhop_api.extraction.kinds.definition import KindDefinition
from inkhop_api.extraction.kinds.receipt.category import infer_category
from inkhop_api.extraction.kinds.receipt.entries import read_entries
from inkhop_api.extraction.kinds.receipt.purchase_date import (
    extract_purchase_date,
    list_date_readings,
)
from inkhop_api.extraction.kinds.receipt.tax import extract_tax
from inkhop_api.extraction.kinds.receipt.total import extract_total
from inkhop_api.extraction.layout.labels import MAX_MENTION_COUNT
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.ranking import Evidence
from inkhop_api.extraction.values.currency import extract_currency
from inkhop_api.schemas import ApiModel

EVIDENCE_WEIGHTS = {
    "prior": -6.0,
    "has_total": 3.5,
    "has_tax_or_subtotal": 2.0,
    "has_item_sum": 3.0,
    "priced_rows": 1.5,
    "receipt.headings": 1.5,
    "receipt.tax": 1.0,
    "bill.payment_requests": 4.5,
    "bill.titles": 2.0,
    "bill.amount_due": 1.5,
    "bill.paid": -4.5,
    "has_payment_deadline": 3.0,
    "is_settled": -10.0,
}


# "Due by 14 May", "Terms: 14 days", "Net 30"
DEADLINE_TEMPLATE = (
    r"\bdue (?:by|on|date)|<bill.due_immediately>|\bnet ?[1-9][05](?![0-9.,])"
    r"|<bill.terms>.{0,20}[0-9] ?<bill.day_units>"
)
# "Balance due 0.00", or a stamp.
SETTLED_TEMPLATE = (
    r"(?m)<bill.amount_due>[^0-9\n]{0,8}0[.,]00(?![0-9])|^(?:status)?\W*<bill.paid_stamps>\W*$"
)


class BillFields(ApiModel):
    merchant: Text | None = None
    date: LocalDate | None = None
    due_date: LocalDate | None = None
    total: Amount | None = None
    currency: CurrencyCode | None = None
    tax: Amount | None = None
    category: ExpenseCategory = "other"
    payment_reference: Text | None = None
    account: Text | None = None


def collect_evidence(layout: Layout) -> Evidence:
    has_deadline = layout.vocabulary.has_match(layout.folded_text, DEADLINE_TEMPLATE)
    return {"has_payment_deadline": has_deadline, "is_settled": is_settled(layout)}


def is_settled(layout: Layout) -> bool:
    return layout.vocabulary.has_match(layout.folded_text, SETTLED_TEMPLATE)


def parse_bill(layout: Layout, context: CaptureContext) -> FieldValues:
    vocabulary, today = layout.vocabulary, context.captured_at.date()
    currency = extract_currency(layout, context)
    entries = read_entries(layout, currency.value)
    total = extract_total(layout, entries)
    payee = extract_payee(layout)
    dates = list_date_readings(layout, context, currency)
    other_dates = [reading for reading in dates if "bill.due_labels" not in reading.labels]
    issue_date = extract_purchase_date(other_dates, today)
    identifiers = list(islice(find_identifiers(layout), MAX_MENTION_COUNT))
    return {
        "merchant": payee,
        "date": issue_date,
        "due_date": extract_due_date(layout, dates, issue_date, today),
        "total": extract_amount_due(layout, currency.value, entries, total),
        "currency": currency,
        "tax": extract_tax(layout, entries, total.value),
        # Only the payee's name counts: the water on a water bill is no drink.
        "category": infer_category(payee.value, "", vocabulary),
        "payment_reference": extract_reference(identifiers),
        "account": extract_account(layout, identifiers),
    }


BILL = KindDefinition(
    name="bill",
    description="A bill or an invoice that asks for payment; its total is the amount due",
    field_model=BillFields,
    evidence_weights=EVIDENCE_WEIGHTS,
    collect_evidence=collect_evidence,
    parse_layout=parse_bill,
    barcode_parsers=(parse_epc_code, parse_swiss_code),
    searched_barcode_formats=QR_FORMAT,
    main_fields=("total",),
    cross_checked_fields=("total", "account"),
    action_confidences={"createReminder": 0.95, "logExpense": 0.7},
    chat_intents=("arithmetic",),
)
