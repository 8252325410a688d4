"""The total of a receipt: the amount that its label and the arithmetic support best."""

from collections import Counter
from dataclasses import replace
from decimal import Decimal

from inkhop_api.extraction.field_values import FieldValue, create_field_value
from inkhop_api.extraction.kinds.receipt.arithmetic import (
    compute_item_totals,
    compute_paid_totals,
    find_adjusted_sums,
    get_change,
)
from inkhop_api.extraction.kinds.receipt.entries import Entry
from inkhop_api.extraction.kinds.receipt.roles import KEYWORDS, TOTAL_ROLES, Role
from inkhop_api.extraction.layout.page import Layout

LABEL_WEIGHTS = {
    Role.FINAL_TOTAL: 4.0,
    Role.TOTAL: 3.0,
    Role.PAYMENT: 1.5,
    Role.SUBTOTAL: 1.0,
    Role.UNKNOWN: 0.2,
    Role.ITEM: 0.0,
}
TABLE_ROW_LABEL_FACTOR = 0.3
PAYMENT_MATCH_WEIGHT = 2.5
ADJUSTED_SUM_WEIGHT = 2.5
ITEM_SUM_WEIGHT = 1.0
REPETITION_WEIGHT = 0.4
MAX_COUNTED_REPETITIONS = 3
LARGEST_AMOUNT_WEIGHT = 0.8
INTERMEDIATE_SUM_PENALTY = 2.5
MIN_CERTAIN_MARGIN = 1.0


def extract_total(layout: Layout, entries: list[Entry]) -> FieldValue[Decimal] | None:
    """The total is uncertain if the receipt has other amounts and none of them confirms it."""
    label_weights = weigh_labels(entries)
    if not label_weights or is_refund(layout, entries):
        return None
    confirmations = weigh_confirmations(entries)
    largest_value = max(entry.value for entry in label_weights)
    intermediate_values = {base.value for base, _ in find_adjusted_sums(entries)}
    scores = {
        entry: label_weight
        + confirmations[entry]
        + LARGEST_AMOUNT_WEIGHT * (entry.value == largest_value)
        - INTERMEDIATE_SUM_PENALTY * (entry.value in intermediate_values)
        for entry, label_weight in label_weights.items()
    }
    best_entry = max(scores, key=lambda entry: scores[entry])
    rival_scores = [score for entry, score in scores.items() if entry.value != best_entry.value]
    candidate = create_field_value(best_entry.value, best_entry.amount_lines)
    if best_entry.value != round(best_entry.value, 2):
        # The reply has two decimals, and some dinars have three.
        return replace(candidate, is_uncertain=True)
    if confirmations[best_entry]:
        margin = scores[best_entry] - max(rival_scores, default=0)
        return replace(candidate, is_uncertain=margin < MIN_CERTAIN_MARGIN)
    if rival_scores or best_entry.role not in TOTAL_ROLES:
        return replace(candidate, is_uncertain=True)
    return candidate


def weigh_labels(entries: list[Entry]) -> dict[Entry, float]:
    """Return the entries that can be the total. A payment that needed change cannot."""
    has_change = get_change(entries) > 0
    return {
        entry: LABEL_WEIGHTS[entry.role] * (TABLE_ROW_LABEL_FACTOR if entry.is_table_row else 1)
        for entry in entries
        if entry.role in LABEL_WEIGHTS
        and entry.value
        and not (has_change if entry.role is Role.PAYMENT else entry.is_negative)
    }


def weigh_confirmations(entries: list[Entry]) -> dict[Entry, float]:
    """Return how strongly the other entries confirm each entry as the total."""
    paid_totals, item_totals = compute_paid_totals(entries), compute_item_totals(entries)
    adjusted_sums = {result.value for _, result in find_adjusted_sums(entries)}
    value_counts = Counter(entry.value for entry in entries)
    return {
        entry: PAYMENT_MATCH_WEIGHT
        * (entry.role is not Role.PAYMENT and entry.value in paid_totals)
        + ITEM_SUM_WEIGHT * (entry.role is not Role.ITEM and entry.value in item_totals)
        + ADJUSTED_SUM_WEIGHT * (entry.value in adjusted_sums)
        + REPETITION_WEIGHT * min(value_counts[entry.value] - 1, MAX_COUNTED_REPETITIONS)
        for entry in entries
    }


def is_refund(layout: Layout, entries: list[Entry]) -> bool:
    header_rows = layout.rows[: layout.rows.index(entries[0].row)]
    headings = (row.folded_text.strip("*-=#<> ") for row in header_rows)
    if any(map(KEYWORDS["refund"].pattern.fullmatch, headings)):
        return True
    totals = [entry for entry in entries if entry.role in TOTAL_ROLES and entry.value]
    refunds = {entry.value for entry in entries if entry.role is Role.REFUND and entry.value}
    if not totals:
        return bool(refunds)
    return totals[0].is_negative or totals[0].value in refunds
