"""Receipts and invoices."""

import re

from inkhop_api.extraction.engine import CaptureContext, FieldCandidates
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.parsers.receipt.arithmetic import compute_item_totals
from inkhop_api.extraction.parsers.receipt.category import infer_category
from inkhop_api.extraction.parsers.receipt.entries import read_entries
from inkhop_api.extraction.parsers.receipt.items import extract_items
from inkhop_api.extraction.parsers.receipt.merchant import extract_merchant
from inkhop_api.extraction.parsers.receipt.purchase_date import extract_purchase_date
from inkhop_api.extraction.parsers.receipt.roles import KEYWORDS, TOTAL_ROLES, Role
from inkhop_api.extraction.parsers.receipt.tax import extract_tax
from inkhop_api.extraction.parsers.receipt.total import extract_total
from inkhop_api.extraction.values.currency import extract_currency

TOTAL_WEIGHT = 0.8
SETTLEMENT_ROLES = {Role.SUBTOTAL, Role.TAX, Role.PAYMENT, Role.CHANGE, Role.REFUND}
SETTLEMENT_ROLE_WEIGHT = 0.35
ITEM_SUM_WEIGHT = 0.6
HEADING_WEIGHT = 0.3
TILL_WORD_WEIGHT = 0.1
MAX_COUNTED_TILL_WORDS = 5
TIMESTAMP_WEIGHT = 0.5

# A numeric date followed by a time that, unlike an event's, is not on a quarter of an hour.
TIMESTAMP_PATTERN = re.compile(
    r"[0-9][-/.年][0-9]{1,2}[-/.月][0-9].{0,12}[0-9]:(?!00|15|30|45)[0-5][0-9]"
)


def score_receipt(layout: Layout, context: CaptureContext) -> float:
    if not (entries := read_entries(layout)):
        return 0
    roles = {entry.role for entry in entries}
    item_totals = compute_item_totals(entries) if Role.ITEM in roles else set()
    has_item_sum = any(
        entry.value in item_totals for entry in entries if entry.role is not Role.ITEM
    )
    till_word_count = sum(
        KEYWORDS[list_name].count_distinct(layout.folded_text)
        for list_name in ("boilerplate", "column_headings", "total", "tax", "payment")
    )
    return (
        TOTAL_WEIGHT * (not roles.isdisjoint(TOTAL_ROLES))
        + SETTLEMENT_ROLE_WEIGHT * len(roles & SETTLEMENT_ROLES)
        + ITEM_SUM_WEIGHT * has_item_sum
        + HEADING_WEIGHT * bool(KEYWORDS["headings"].search(layout.folded_text))
        + TIMESTAMP_WEIGHT * bool(TIMESTAMP_PATTERN.search(layout.folded_text))
        + TILL_WORD_WEIGHT * min(till_word_count, MAX_COUNTED_TILL_WORDS)
    )


def parse_receipt(layout: Layout, context: CaptureContext) -> FieldCandidates:
    currency = extract_currency(layout, context)
    entries = read_entries(layout, currency.value if currency else None)
    merchant = extract_merchant(layout)
    total = extract_total(layout, entries)
    return {
        "merchant": merchant,
        "date": extract_purchase_date(layout, context, currency),
        "total": total,
        "currency": currency,
        "tax": extract_tax(entries, total.value) if total else None,
        "category": infer_category(layout, merchant),
        "items": extract_items(layout, entries),
    }
