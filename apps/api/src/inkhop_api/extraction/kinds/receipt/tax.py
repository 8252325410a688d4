"""The tax on a receipt, from its labelled rows or from its tax summary table."""

from collections.abc import Iterator
from decimal import Decimal
from itertools import permutations

from inkhop_api.extraction.field_values import FieldValue
from inkhop_api.extraction.kinds.receipt.entries import Entry
from inkhop_api.extraction.kinds.receipt.roles import Role
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.ranking import Candidate, rank_candidates

TAX_WEIGHTS = {
    "prior": 1.0,
    "is_labelled": 1.0,
    "restates_other_rows": 2.0,
    "completes_total": 3.0,
}
MAX_TAX_SHARE_OF_TOTAL = Decimal("0.25")


def extract_tax(
    layout: Layout, entries: list[Entry], total: Decimal | None
) -> FieldValue[Decimal | None]:
    candidates = list_tax_candidates(layout, entries, total) if total else ()
    return rank_candidates(candidates, TAX_WEIGHTS)


def list_tax_candidates(
    layout: Layout, entries: list[Entry], total: Decimal
) -> Iterator[Candidate[Decimal]]:
    """Several rows are either separate taxes, or one tax repeated or itemized."""
    printed_values = {
        amount.value for entry in entries for amount in entry.amounts if amount.value <= total
    }
    labelled_taxes = {
        entry: tax
        for entry in entries
        if layout.vocabulary.has_keyword(entry.row.folded_text, "receipt.tax")
        and is_plausible_tax(tax := min(amount.value for amount in entry.amounts), total)
        and (entry.role is not Role.SUBTOTAL or entry.is_table_row)
    }
    for taxes in filter(None, (labelled_taxes, find_tabulated_taxes(entries, printed_values))):
        lines = [line for entry in taxes for line in entry.amount_lines]
        tax_sum = sum(taxes.values(), Decimal(0))
        for tax in (tax_sum, max(taxes.values())):
            evidence = {
                "is_labelled": taxes is labelled_taxes,
                "restates_other_rows": tax == tax_sum - tax,
                "completes_total": total - tax in printed_values,
            }
            yield Candidate(tax, lines, evidence, is_verified=evidence["completes_total"])


def find_tabulated_taxes(
    entries: list[Entry], printed_values: set[Decimal]
) -> dict[Entry, Decimal]:
    """Return the tax of each row in which a tax and a net amount add up to a printed amount."""
    return {
        entry: tax.value
        for entry in entries
        if entry.role is Role.UNKNOWN
        for tax, net in permutations(entry.amounts, 2)
        if (gross := tax.value + net.value) in printed_values and is_plausible_tax(tax.value, gross)
    }


def is_plausible_tax(tax: Decimal, gross: Decimal) -> bool:
    return 0 < tax <= gross * MAX_TAX_SHARE_OF_TOTAL
