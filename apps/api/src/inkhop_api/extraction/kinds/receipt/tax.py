"""The tax on a receipt, from its labelled rows or else from its tax summary table."""

from decimal import Decimal
from itertools import permutations

from inkhop_api.extraction.field_values import FieldValue, create_field_value
from inkhop_api.extraction.kinds.receipt.entries import Entry
from inkhop_api.extraction.kinds.receipt.roles import KEYWORDS, Role

MAX_TAX_SHARE_OF_TOTAL = Decimal("0.25")


def extract_tax(entries: list[Entry], total: Decimal) -> FieldValue[Decimal] | None:
    taxes = find_labelled_taxes(entries, total) or find_tabulated_taxes(entries, total)
    if not taxes:
        return None
    lines = [line for entry in taxes for line in entry.amount_lines]
    largest_tax, tax_sum = max(taxes.values()), sum(taxes.values(), Decimal(0))
    # Several rows are either separate taxes, or one tax repeated or itemized.
    for tax in (tax_sum, largest_tax):
        if total - tax in collect_values(entries):
            return create_field_value(tax, lines)
    is_repeated = len(set(taxes.values())) == 1 or tax_sum == 2 * largest_tax
    return create_field_value(
        largest_tax if is_repeated else tax_sum, lines, is_uncertain=len(taxes) > 1
    )


def find_labelled_taxes(entries: list[Entry], total: Decimal) -> dict[Entry, Decimal]:
    return {
        entry: tax
        for entry in entries
        if KEYWORDS["tax"].search(entry.row.folded_text)
        and is_plausible_tax(tax := min(amount.value for amount in entry.amounts), total)
    }


def find_tabulated_taxes(entries: list[Entry], total: Decimal) -> dict[Entry, Decimal]:
    """Return the tax of each row in which a tax and a net amount add up to a printed amount."""
    printed_values = {value for value in collect_values(entries) if value <= total}
    return {
        entry: tax.value
        for entry in entries
        if entry.role is Role.UNKNOWN
        for tax, net in permutations(entry.amounts, 2)
        if (gross := tax.value + net.value) in printed_values and is_plausible_tax(tax.value, gross)
    }


def collect_values(entries: list[Entry]) -> set[Decimal]:
    return {amount.value for entry in entries for amount in entry.amounts}


def is_plausible_tax(tax: Decimal, gross: Decimal) -> bool:
    return 0 < tax <= gross * MAX_TAX_SHARE_OF_TOTAL
