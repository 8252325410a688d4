"""The tax on a receipt, from its labelled rows or else from its tax summary table."""

from decimal import Decimal
from itertools import permutations

from inkhop_api.extraction.candidates import create_candidate
from inkhop_api.extraction.engine import Candidate
from inkhop_api.extraction.parsers.receipt.entries import Entry, Role, list_purchase_entries

MAX_TAX_SHARE_OF_TOTAL = Decimal("0.25")
MAX_TABLE_COLUMN_COUNT = 4


def extract_tax(entries: list[Entry], total: Decimal) -> Candidate[Decimal] | None:
    taxes = find_labelled_taxes(entries, total) or find_tabulated_taxes(entries, total)
    if not taxes:
        return None
    lines = [line for entry in taxes for line in entry.amount_lines]
    largest_tax, tax_sum = max(taxes.values()), sum(taxes.values(), Decimal(0))
    printed_values = {amount.value for entry in entries for amount in entry.amounts}
    # Several rows are either separate taxes, or one tax repeated or itemized.
    for tax in (tax_sum, largest_tax):
        if total - tax in printed_values:
            return create_candidate(tax, lines)
    is_repeated = len(set(taxes.values())) == 1 or tax_sum == 2 * largest_tax
    return create_candidate(
        largest_tax if is_repeated else tax_sum, lines, is_uncertain=len(taxes) > 1
    )


def find_labelled_taxes(entries: list[Entry], total: Decimal) -> dict[Entry, Decimal]:
    return {
        entry: tax
        for entry in entries
        if entry.role is Role.TAX
        and is_plausible_tax(tax := min(amount.value for amount in entry.amounts), total)
    }


def find_tabulated_taxes(entries: list[Entry], total: Decimal) -> dict[Entry, Decimal]:
    """Return the tax of each row in which tax and net add up to its gross amount or to `total`."""
    taxes = {}
    for entry in entries[len(list_purchase_entries(entries)) :]:
        values = [amount.value for amount in entry.amounts[-MAX_TABLE_COLUMN_COUNT:]]
        for tax, net in permutations(values, 2):
            if tax + net in (total, *values) and is_plausible_tax(tax, tax + net):
                taxes[entry] = tax
    return taxes


def is_plausible_tax(tax: Decimal, gross: Decimal) -> bool:
    return 0 < tax <= gross * MAX_TAX_SHARE_OF_TOTAL
