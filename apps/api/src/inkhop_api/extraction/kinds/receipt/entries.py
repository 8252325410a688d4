"""The amounts of a receipt, each with the role that its label gives it."""

import re
from collections.abc import Iterator
from dataclasses import dataclass, replace
from decimal import Decimal
from itertools import pairwise, takewhile

from inkhop_api.extraction.kinds.receipt.roles import SUM_ROLES, Role, classify_label
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.layout.rows import Row
from inkhop_api.extraction.line import Line
from inkhop_api.extraction.values.money import PrintedAmount, uses_decimals
from inkhop_api.extraction.vocabulary import Vocabulary

MAX_AMOUNTS_PER_ROW = 6
MAX_TAX_CODE_LENGTH = 6
MAX_UNGROUPED_VALUE = 1_000_000
# The roles of a payment and its change if one of their labels is illegible.
PARTLY_LABELLED_PAYMENTS = (
    (Role.PAYMENT, Role.UNKNOWN),
    (Role.PAYMENT, Role.ITEM),
    (Role.UNKNOWN, Role.CHANGE),
)

# The end of "2 x" or "0.5 kg @", which precede a unit price.
MULTIPLIER_PATTERN = re.compile(r"[0-9] ?[^\W\d]{0,4}\.? ?[x×х@] ?$")
# "$3.459" has three decimals, and no thousands.
FUEL_PRICE_PATTERN = re.compile(r"(?<![0-9])[0-9]\.[0-9]{3}$")


@dataclass(frozen=True, eq=False)
class Entry:
    row: Row
    role: Role
    # From left to right. The last one is the entry's own amount.
    amounts: list[PrintedAmount]

    @property
    def value(self) -> Decimal:
        return self.amounts[-1].value

    @property
    def is_negative(self) -> bool:
        return self.amounts[-1].is_negative or self.role in (Role.DISCOUNT, Role.REFUND)

    @property
    def signed_value(self) -> Decimal:
        return -self.value if self.is_negative else self.value

    @property
    def is_table_row(self) -> bool:
        """True for the rows of tax summaries and suggested tips, which have several amounts."""
        return len({amount.value for amount in self.amounts}) > 1

    @property
    def amount_lines(self) -> list[Line]:
        lines = self.row.get_lines_in_span(self.amounts[-1].start, self.amounts[-1].end)
        return [line for line in lines if any(map(str.isdigit, line.text))]


def read_entries(layout: Layout, currency: str | None = None) -> list[Entry]:
    vocabulary = layout.vocabulary
    entries: list[Entry] = []
    # The role of the previous row if it has no amount, because the amount is below it or illegible.
    pending_role = Role.UNKNOWN
    is_above_sums = True
    for row, amounts in find_row_amounts(layout, currency).items():
        if is_above_sums and not amounts and is_table_heading(row, vocabulary):
            # The numbers above the table of items are addresses and opening hours.
            entries.clear()
            continue
        role = classify_label(row.folded_text, vocabulary)
        if role is Role.UNKNOWN and len(amounts) == 1 and amounts[0].start == 0:
            role = pending_role
        if role is Role.UNKNOWN and is_above_sums and is_item_row(row, amounts):
            role = Role.ITEM
        if amounts and role is not Role.NON_MONETARY:
            entries += split_entry(Entry(row, role, amounts), vocabulary)
        is_label = bool(amounts) or row.lines[0].text.count(" ") <= 1
        if entries and role in SUM_ROLES and is_label:
            is_above_sums = False
        pending_role = Role.UNKNOWN if amounts or row.text[-1].isdigit() else role
    inferred_roles = dict(infer_roles(entries))
    return [replace(entry, role=inferred_roles.get(entry, entry.role)) for entry in entries]


def find_row_amounts(layout: Layout, currency: str | None) -> dict[Row, list[PrintedAmount]]:
    numbers_by_row = {
        row: [amount.apply_precision(currency) for amount in row.amounts[-MAX_AMOUNTS_PER_ROW:]]
        for row in layout.rows
    }
    all_numbers = (number for numbers in numbers_by_row.values() for number in numbers)
    is_amount = is_decimal_amount if uses_decimals(all_numbers) else is_whole_amount
    return {
        row: [number for number in numbers if is_amount(number, row, layout.vocabulary)]
        for row, numbers in numbers_by_row.items()
    }


def is_decimal_amount(number: PrintedAmount, row: Row, vocabulary: Vocabulary) -> bool:
    """Where decimals are usual, only a rounded total or an amount with a symbol may lack them."""
    if number.has_decimals or (number.currency_mark and not number.currency_mark.isupper()):
        return number.has_decimals or not FUEL_PRICE_PATTERN.search(row.text, 0, number.end)
    label = row.folded_text[: number.start].strip(" :")
    is_total = vocabulary.is_keyword(label, "receipt.total", "receipt.final_total")
    return is_total and number.end == len(row.text)


def is_whole_amount(number: PrintedAmount, row: Row, vocabulary: Vocabulary) -> bool:
    """On a receipt without decimals, a bare number needs a label or a column of its own."""
    is_in_amount_column = len(row.lines) > 1 and row.lines[-1].text == str(number.value)
    return number.is_formatted_as_money or (
        number.end == len(row.text)
        and number.value < MAX_UNGROUPED_VALUE
        and not vocabulary.has_keyword(row.folded_text, "receipt.boilerplate")
        and (is_in_amount_column or classify_label(row.folded_text, vocabulary) is not Role.UNKNOWN)
    )


def is_item_row(row: Row, amounts: list[PrintedAmount]) -> bool:
    if not amounts or len(row.text) - amounts[-1].end > MAX_TAX_CODE_LENGTH:
        return False
    return not MULTIPLIER_PATTERN.search(row.folded_text, 0, amounts[-1].start)


def is_table_heading(row: Row, vocabulary: Vocabulary) -> bool:
    return vocabulary.count_keywords(row.folded_text, "receipt.column_headings") > 1


def split_entry(entry: Entry, vocabulary: Vocabulary) -> list[Entry]:
    """Split "Cash 50.00 Change 30.56", but neither a table row nor a suggested tip."""
    if entry.role in (Role.ITEM, Role.UNKNOWN, Role.SURCHARGE) or not entry.is_table_row:
        return [entry]
    # In "Total €4.50 ($4.90)", the parentheses hold a remark and not a negative total.
    if entry.role in SUM_ROLES and entry.is_negative and not entry.amounts[0].is_negative:
        return [replace(entry, amounts=entry.amounts[:1])]
    parts, start = [], 0
    for amount in entry.amounts:
        role = classify_label(entry.row.folded_text[start : amount.start], vocabulary)
        parts.append(Entry(entry.row, role, [amount]))
        start = amount.end
    return [entry] if any(part.role is Role.UNKNOWN for part in parts) else parts


def infer_roles(entries: list[Entry]) -> Iterator[tuple[Entry, Role]]:
    """Yield the roles that the amounts imply where a label is misleading or illegible."""
    # A payment word above a larger first sum belongs to an item, such as a birthday card.
    sum_index = next((index for index, entry in enumerate(entries) if entry.role in SUM_ROLES), 0)
    for entry in entries[:sum_index]:
        if entry.role is Role.PAYMENT and entry.value < entries[sum_index].value:
            yield entry, Role.ITEM
    upper_values: set[Decimal] = set()
    for payment, change in pairwise(entries):
        roles = (payment.role, change.role)
        has_one_label = roles in PARTLY_LABELLED_PAYMENTS
        is_difference_printed = payment.value - change.value in upper_values
        if has_one_label and is_difference_printed and payment.value not in upper_values:
            yield from ((payment, Role.PAYMENT), (change, Role.CHANGE))
        upper_values.add(payment.value)


def list_purchase_entries(entries: list[Entry]) -> list[Entry]:
    """Return the entries above the first sum or payment."""
    return list(takewhile(lambda entry: entry.role not in (*SUM_ROLES, Role.PAYMENT), entries))
