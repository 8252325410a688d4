"""The evidence that a photo shows a receipt."""

import re

from inkhop_api.extraction.kinds.receipt.arithmetic import compute_item_totals
from inkhop_api.extraction.kinds.receipt.entries import read_entries
from inkhop_api.extraction.kinds.receipt.roles import TOTAL_ROLES, Role
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.ranking import Evidence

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
