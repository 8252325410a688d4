"""The totals that the other amounts of a receipt imply."""

from decimal import Decimal
from functools import reduce

from inkhop_api.extraction.kinds.receipt.entries import Entry, list_purchase_entries
from inkhop_api.extraction.kinds.receipt.roles import ADJUSTMENT_ROLES, SUM_ROLES, Role

MAX_ADJUSTMENT_COUNT = 6
MAX_PAYMENT_COUNT = 6


def compute_paid_totals(entries: list[Entry]) -> set[Decimal]:
    """Return each payment, and the sum of the payments, less the change."""
    payments = [entry.value for entry in entries if entry.role is Role.PAYMENT][:MAX_PAYMENT_COUNT]
    change = get_change(entries)
    return {paid - change for paid in (*payments, sum(payments, Decimal(0))) if paid > change}


def get_change(entries: list[Entry]) -> Decimal:
    return next((entry.value for entry in entries if entry.role is Role.CHANGE), Decimal(0))


def compute_item_totals(entries: list[Entry]) -> set[Decimal]:
    """Return the sum of the items, with and without the discounts and charges among them."""
    purchases = list_purchase_entries(entries)
    items = [entry for entry in purchases if entry.role is Role.ITEM]
    item_sum = sum((entry.signed_value for entry in items), Decimal(0))
    adjustments = [entry for entry in purchases if entry.role in ADJUSTMENT_ROLES]
    purchase_sum = sum((entry.signed_value for entry in adjustments), item_sum)
    return {purchase_sum} | reduce(apply_adjustment, adjustments[:MAX_ADJUSTMENT_COUNT], {item_sum})


def find_adjusted_sums(entries: list[Entry]) -> list[tuple[Entry, Entry]]:
    """Return the pairs of a sum and a later entry that equals it plus the entries in between."""
    pairs = []
    for index, base in enumerate(entries):
        if base.role not in (*SUM_ROLES, Role.PAYMENT) or not base.value:
            continue
        reachable_values = {base.value}
        for entry in entries[index + 1 : index + 2 + MAX_ADJUSTMENT_COUNT]:
            is_result = (
                entry.role not in (*ADJUSTMENT_ROLES, Role.CHANGE) and not entry.is_table_row
            )
            if is_result and entry.value != base.value and entry.value in reachable_values:
                pairs.append((base, entry))
            reachable_values = apply_adjustment(reachable_values, entry)
    return pairs


def apply_adjustment(values: set[Decimal], entry: Entry) -> set[Decimal]:
    """Return `values` with and without `entry`, since a printed tax may already be included."""
    if entry.role is Role.ROUNDING:
        deltas = [entry.value, -entry.value]
    elif entry.role in (*ADJUSTMENT_ROLES, Role.UNKNOWN):
        deltas = [entry.signed_value]
    else:
        deltas = []
    return values | {value + delta for value in values for delta in deltas}
