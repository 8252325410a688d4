"""The amount that a bill asks for, which after a deposit or arrears is not its total."""

from collections import Counter
from decimal import Decimal
from itertools import islice

from inkhop_api.extraction.field_values import FieldValue
from inkhop_api.extraction.kinds.receipt.roles import (
    ADJUSTMENT_ROLES,
    TOTAL_ROLES,
    Role,
    classify_label,
)
from inkhop_api.extraction.kinds.receipt.value_labels import read_label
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


def extract_amount_due(
    layout: Layout, currency: str | None, total: FieldValue[Decimal | None]
) -> FieldValue[Decimal | None]:
    """`total` is that of the bill read as a receipt. A credit balance gives a negative value."""
    all_amounts = (
        (amount.apply_precision(currency), row) for row in layout.rows for amount in row.amounts
    )
    amounts = list(islice(all_amounts, MAX_AMOUNT_COUNT))
    value_counts = Counter(amount.value for amount, _ in amounts)
    candidates = []
    for amount, row in amounts:
        label = read_label(layout, row, amount.start, amount.end)
        # "Total" at the head of a column labels the items.
        role = classify_label(label.partition("\n")[0], layout.vocabulary)
        has_due_label = layout.vocabulary.has_keyword(label, "bill.amount_due")
        is_total = amount.value == total.value
        is_charge = amount.value and not amount.is_negative
        if not (is_total or (amount.is_formatted_as_money and (is_charge or has_due_label))):
            continue
        line = row.get_lines_in_span(amount.start, amount.end)[-1]
        evidence = {
            "has_due_label": has_due_label,
            "has_total_label": role in TOTAL_ROLES,
            "is_receipt_total": is_total,
            "is_other_amount": layout.vocabulary.has_keyword(label, "bill.other_amounts"),
            "is_component": role in (*ADJUSTMENT_ROLES, Role.SUBTOTAL),
            "repetitions": scale_count(value_counts[amount.value] - 1),
            "text_size": layout.measure_prominence(line),
        }
        is_confirmed = value_counts[amount.value] > 1 or (is_total and not total.is_uncertain)
        is_certain = has_due_label or (role in TOTAL_ROLES and is_confirmed)
        value = -amount.value if amount.is_negative else amount.value
        candidates.append(
            Candidate(value, [line], evidence, is_guess=not is_certain, is_verified=is_confirmed)
        )
    return rank_candidates(candidates, AMOUNT_DUE_WEIGHTS)
