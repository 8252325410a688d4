"""The amount that a bill asks for, which after a deposit or arrears is not its total."""

from collections import Counter
from decimal import Decimal

from inkhop_api.extraction.field_values import FieldValue
from inkhop_api.extraction.kinds.receipt.entries import Entry
from inkhop_api.extraction.kinds.receipt.roles import ADJUSTMENT_ROLES, TOTAL_ROLES, Role
from inkhop_api.extraction.layout.labels import LabelReader
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.ranking import Candidate, rank_candidates, scale_count

AMOUNT_DUE_WEIGHTS = {
    "has_due_label": 5.5,
    "has_total_label": 2.0,
    "is_receipt_total": 1.5,
    "is_other_amount": -6.0,
    "is_component": -2.5,
    "repetitions": 0.5,
    "text_size": 2.0,
}
MAX_AMOUNT_COUNT = 400
AMOUNT_LABELS = ("bill.amount_due", "bill.other_amounts")


def extract_amount_due(
    layout: Layout, currency: str | None, entries: list[Entry], total: FieldValue[Decimal | None]
) -> FieldValue[Decimal | None]:
    """`entries` and `total` are those of the bill read as a receipt. A credit is negative."""
    amounts = [(item.apply_precision(currency), row) for row in layout.rows for item in row.amounts]
    value_counts = Counter(amount.value for amount, _ in amounts)
    totals = {entry.value for entry in entries if entry.role in TOTAL_ROLES}
    components = {
        entry.value for entry in entries if entry.role in (*ADJUSTMENT_ROLES, Role.SUBTOTAL)
    }
    label_reader = LabelReader(layout, AMOUNT_LABELS)
    candidates = []
    for amount, row in amounts[:MAX_AMOUNT_COUNT]:
        labels = label_reader.create_row_mention(amount, row, amount.start, amount.end).list_names
        has_due_label, is_total = "bill.amount_due" in labels, amount.value == total.value
        is_charge = amount.value and not amount.is_negative
        if not (is_total or (amount.is_formatted_as_money and (is_charge or has_due_label))):
            continue
        line = row.get_lines_in_span(amount.start, amount.end)[-1]
        evidence = {
            "has_due_label": has_due_label,
            "has_total_label": amount.value in totals,
            "is_receipt_total": is_total,
            "is_other_amount": "bill.other_amounts" in labels,
            "is_component": amount.value in components - totals,
            "repetitions": scale_count(value_counts[amount.value] - 1),
            "text_size": layout.measure_prominence(line),
        }
        is_confirmed = value_counts[amount.value] > 1 or (is_total and not total.is_uncertain)
        is_certain = has_due_label or (amount.value in totals and is_confirmed)
        value = -amount.value if amount.is_negative else amount.value
        candidates.append(
            Candidate(value, [line], evidence, is_guess=not is_certain, is_verified=is_confirmed)
        )
    return rank_candidates(candidates, AMOUNT_DUE_WEIGHTS)
