"""The total of a receipt: the amount that its label and the arithmetic support most."""

from collections import defaultdict
from collections.abc import Iterator
from decimal import Decimal

from inkhop_api.extraction.field_values import FieldValue
from inkhop_api.extraction.kinds.receipt.arithmetic import (
    compute_item_totals,
    compute_paid_totals,
    find_adjusted_sums,
    get_change,
)
from inkhop_api.extraction.kinds.receipt.entries import Entry
from inkhop_api.extraction.kinds.receipt.roles import ADJUSTMENT_ROLES, TOTAL_ROLES, Role
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.ranking import Candidate, rank_candidates, scale_count

TOTAL_WEIGHTS = {
    "has_total_label": 3.5,
    "has_final_label": 2.0,
    "is_paid": 2.5,
    "is_adjusted_sum": 2.5,
    "is_intermediate_sum": -3.0,
    "is_item_sum": 1.5,
    "is_item": -0.5,
    "repetitions": 1.0,
    "is_largest": 1.0,
    "text_size": 1.5,
}


def extract_total(layout: Layout, entries: list[Entry]) -> FieldValue[Decimal | None]:
    """The total is uncertain if the receipt has other amounts and none of them confirms it."""
    if is_refund(layout, entries):
        return FieldValue(None)
    return rank_candidates(list_total_candidates(layout, entries), TOTAL_WEIGHTS)


def list_total_candidates(layout: Layout, entries: list[Entry]) -> Iterator[Candidate[Decimal]]:
    entries_by_value = group_possible_totals(entries)
    charged_values = {entry.value for entry in entries if entry.role is not Role.PAYMENT}
    largest_value = max(charged_values & entries_by_value.keys(), default=0)
    paid_totals, item_totals = compute_paid_totals(entries), compute_item_totals(entries)
    sum_pairs = find_adjusted_sums(entries)
    intermediate_sums = {base.value for base, _ in sum_pairs}
    adjusted_sums = {result.value for _, result in sum_pairs}
    is_any_total_labelled = any(
        entry.role in TOTAL_ROLES and not entry.is_table_row for entry in entries
    )
    for value, group in entries_by_value.items():
        roles = {entry.role for entry in group if not entry.is_table_row}
        main_entry = next((entry for entry in group if entry.role in TOTAL_ROLES), group[-1])
        has_total_label = not roles.isdisjoint(TOTAL_ROLES)
        is_item_sum = value in item_totals and roles != {Role.ITEM}
        evidence = {
            "has_total_label": has_total_label,
            "has_final_label": Role.FINAL_TOTAL in roles,
            "is_paid": value in paid_totals,
            "is_adjusted_sum": value in adjusted_sums,
            "is_intermediate_sum": value in intermediate_sums,
            "is_item_sum": is_item_sum,
            "is_item": main_entry.role is Role.ITEM,
            "repetitions": scale_count(len({entry.role for entry in group}) - 1),
            "is_largest": value == largest_value,
            "text_size": layout.measure_prominence(main_entry.amount_lines[0]),
        }
        is_sum, is_paid = is_item_sum or value in adjusted_sums, value in paid_totals
        is_confirmed = len(group) > 1 or is_sum or (is_paid and Role.PAYMENT not in roles)
        if has_total_label:
            is_certain = is_confirmed or len(entries_by_value) == 1
        else:
            # Below a confirmed subtotal, a handwritten or illegible total may follow.
            is_last_sum = is_paid or (is_sum and Role.SUBTOTAL not in roles)
            is_certain = is_confirmed and is_last_sum and not is_any_total_labelled
        # The reply has two decimals, and some dinars have three.
        is_guess = not is_certain or value != round(value, 2)
        lines = main_entry.amount_lines
        yield Candidate(value, lines, evidence, is_guess=is_guess, is_verified=is_confirmed)
    # These score 0, so they are only offered, for a total that is misread or cut off.
    for value in sorted((paid_totals | item_totals) - entries_by_value.keys(), reverse=True):
        yield Candidate(value, (), {})


def group_possible_totals(entries: list[Entry]) -> dict[Decimal, list[Entry]]:
    """Return the entries that can be the total, by value. A payment that needed change cannot."""
    has_change = get_change(entries) > 0
    entries_by_value = defaultdict(list)
    for entry in entries:
        is_excluded = has_change if entry.role is Role.PAYMENT else entry.is_negative
        if entry.value and entry.role not in (*ADJUSTMENT_ROLES, Role.CHANGE) and not is_excluded:
            entries_by_value[entry.value].append(entry)
    return entries_by_value


def is_refund(layout: Layout, entries: list[Entry]) -> bool:
    header_rows = layout.rows[: layout.rows.index(entries[0].row)] if entries else []
    headings = (row.folded_text.strip("*-=#<>[] ") for row in header_rows)
    if any(layout.vocabulary.is_keyword(heading, "receipt.refund") for heading in headings):
        return True
    totals = [entry for entry in entries if entry.role in TOTAL_ROLES and entry.value]
    refunds = {entry.value for entry in entries if entry.role is Role.REFUND and entry.value}
    if not totals:
        return bool(refunds)
    return totals[0].is_negative or totals[0].value in refunds
