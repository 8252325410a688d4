"""Receipts and paid invoices."""

import re

from pydantic import Field

from inkhop_api.extraction.engine import CaptureContext
from inkhop_api.extraction.field_values import FieldValues
from inkhop_api.extraction.fields import (
    MAX_LIST_LENGTH,
    Amount,
    CurrencyCode,
    ExpenseCategory,
    LocalDate,
    Text,
)
from inkhop_api.extraction.kinds.definition import KindDefinition
from inkhop_api.extraction.kinds.receipt.arithmetic import compute_item_totals
from inkhop_api.extraction.kinds.receipt.category import infer_category
from inkhop_api.extraction.kinds.receipt.entries import read_entries
from inkhop_api.extraction.kinds.receipt.items import extract_items
from inkhop_api.extraction.kinds.receipt.merchant import extract_merchant
from inkhop_api.extraction.kinds.receipt.purchase_date import (
    extract_purchase_date,
    list_date_readings,
)
from inkhop_api.extraction.kinds.receipt.roles import TOTAL_ROLES, Role
from inkhop_api.extraction.kinds.receipt.tax import extract_tax
from inkhop_api.extraction.kinds.receipt.total import extract_total
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.ranking import Evidence
from inkhop_api.extraction.values.currency import extract_currency
from inkhop_api.schemas import ApiModel

EVIDENCE_WEIGHTS = {
    "prior": -3.0,
    "has_total": 3.0,
    "has_tax_or_subtotal": 1.5,
    "has_payment": 3.0,
    "has_item_sum": 2.0,
    "has_register_timestamp": 3.5,
    "priced_rows": 2.0,
    "receipt.headings": 1.0,
    "receipt.boilerplate": 1.0,
    "receipt.total": 0.5,
    "receipt.tax": 2.0,
    "has_upcoming_date": -1.0,
    "booking.headings": -1.0,
    "number_column_share": 1.5,
}

# A numeric date followed by a time that, unlike an event's, is not on a quarter of an hour.
TIMESTAMP_PATTERN = re.compile(
    r"[0-9][-/.年][0-9]{1,2}[-/.月][0-9].{0,12}[0-9]:(?!00|15|30|45)[0-5][0-9]"
)


class ReceiptItem(ApiModel):
    name: Text
    amount: Amount | None = None


class ReceiptFields(ApiModel):
    merchant: Text | None = None
    date: LocalDate | None = None
    total: Amount | None = None
    currency: CurrencyCode | None = None
    tax: Amount | None = None
    category: ExpenseCategory = "other"
    items: list[ReceiptItem] = Field(default_factory=list, max_length=MAX_LIST_LENGTH)


def collect_evidence(layout: Layout) -> Evidence:
    entries = read_entries(layout)
    roles = {entry.role for entry in entries}
    item_totals = compute_item_totals(entries) if Role.ITEM in roles else set()
    return {
        "has_total": not roles.isdisjoint(TOTAL_ROLES),
        "has_tax_or_subtotal": not roles.isdisjoint({Role.TAX, Role.SUBTOTAL}),
        "has_payment": not roles.isdisjoint({Role.PAYMENT, Role.CHANGE, Role.REFUND}),
        "has_item_sum": any(
            entry.value in item_totals for entry in entries if entry.role is not Role.ITEM
        ),
        "has_register_timestamp": bool(TIMESTAMP_PATTERN.search(layout.folded_text)),
    }


def parse_receipt(layout: Layout, context: CaptureContext) -> FieldValues:
    currency = extract_currency(layout, context)
    entries = read_entries(layout, currency.value)
    dates = list_date_readings(layout, context, currency)
    merchant = extract_merchant(layout)
    total = extract_total(layout, entries)
    return {
        "merchant": merchant,
        "date": extract_purchase_date(dates, context.captured_at.date()),
        "total": total,
        "currency": currency,
        "tax": extract_tax(layout, entries, total.value),
        "category": infer_category(merchant.value, layout.folded_text, layout.vocabulary),
        "items": extract_items(layout, entries),
    }


RECEIPT = KindDefinition(
    name="receipt",
    description="A receipt, or an invoice that has been paid",
    field_model=ReceiptFields,
    evidence_weights=EVIDENCE_WEIGHTS,
    collect_evidence=collect_evidence,
    parse_layout=parse_receipt,
    main_fields=("total",),
    cross_checked_fields=("total",),
    action_confidences={"logExpense": 0.96},
    chat_intents=("arithmetic", "items"),
)
