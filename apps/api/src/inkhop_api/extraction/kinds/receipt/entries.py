"""The rows of a receipt that hold an amount, each with the role that its label gives it."""

import re
from dataclasses import dataclass, replace
from decimal import Decimal
from itertools import takewhile

from inkhop_api.extraction.kinds.receipt.roles import (
    KEYWORDS,
    SUM_ROLES,
    TOTAL_ROLES,
    Role,
    classify_label,
)
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.layout.rows import Row
from inkhop_api.extraction.line import Line
from inkhop_api.extraction.values.money import PrintedAmount, find_amounts

MAX_AMOUNTS_PER_ROW = 6
MIN_DECIMAL_SHARE = 0.4
MIN_COLUMN_COUNT = 2
MAX_BARE_LABEL_WORD_COUNT = 2
MAX_TAX_CODE_LENGTH = 6
MAX_UNGROUPED_VALUE = 1_000_000

# The end of "2 x" or "0.5 kg @", which precede a unit price.
MULTIPLIER_PATTERN = re.compile(r"[0-9] ?[a-z]{0,4}\.? ?[x×@] ?$")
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
    entries: list[Entry] = []
    # The role of the previous row if it has no amount, because the amount is below it or illegible.
    pending_role = Role.UNKNOWN
    is_above_sums = True
    for row, amounts in find_row_amounts(layout, currency).items():
        if is_above_sums and not amounts and count_column_headings(row) >= MIN_COLUMN_COUNT:
            # The numbers above the table of items are addresses and opening hours.
            entries.clear()
            continue
        role = classify_label(row.folded_text)
        if role is Role.UNKNOWN and len(amounts) == 1 and amounts[0].start == 0:
            role = pending_role
        if role is Role.UNKNOWN and is_above_sums and is_item_row(row, amounts):
            role = Role.ITEM
        if amounts and role is not Role.NON_MONETARY:
            entries.append(Entry(row, role, amounts))
        is_label = bool(amounts) or len(row.lines[0].text.split()) <= MAX_BARE_LABEL_WORD_COUNT
        if entries and role in SUM_ROLES and is_label:
            is_above_sums = False
        pending_role = Role.UNKNOWN if amounts else role
    return reclassify_early_payments(entries)


def find_row_amounts(layout: Layout, currency: str | None) -> dict[Row, list[PrintedAmount]]:
    numbers_by_row = {
        row: find_amounts(row.text, currency)[-MAX_AMOUNTS_PER_ROW:] for row in layout.rows
    }
    decimal_flags = [
        number.has_decimals
        for numbers in numbers_by_row.values()
        for number in numbers
        if number.is_formatted_as_money
    ]
    prints_decimals = sum(decimal_flags) > MIN_DECIMAL_SHARE * len(decimal_flags)
    is_amount = is_decimal_amount if prints_decimals else is_whole_amount
    return {
        row: [number for number in numbers if is_amount(number, row)]
        for row, numbers in numbers_by_row.items()
    }


def is_decimal_amount(number: PrintedAmount, row: Row) -> bool:
    """On a receipt that prints decimals, only a rounded total or a marked amount may lack them."""
    if number.has_decimals or number.currency_mark:
        return number.has_decimals or not FUEL_PRICE_PATTERN.search(row.text, 0, number.end)
    label = row.folded_text[: number.start].strip(" :")
    return number.end == len(row.text) and any(
        KEYWORDS[role].pattern.fullmatch(label) for role in TOTAL_ROLES
    )


def is_whole_amount(number: PrintedAmount, row: Row) -> bool:
    """On a receipt without decimals, a bare number needs a label or a column of its own."""
    if number.is_formatted_as_money:
        return True
    is_in_amount_column = len(row.lines) > 1 and row.lines[-1].text[0] in "123456789"
    return (
        number.end == len(row.text)
        and number.value < MAX_UNGROUPED_VALUE
        and not KEYWORDS["boilerplate"].search(row.folded_text)
        and (is_in_amount_column or classify_label(row.folded_text) is not Role.UNKNOWN)
    )


def is_item_row(row: Row, amounts: list[PrintedAmount]) -> bool:
    if not amounts or len(row.text) - amounts[-1].end > MAX_TAX_CODE_LENGTH:
        return False
    return not MULTIPLIER_PATTERN.search(row.folded_text, 0, amounts[-1].start)


def count_column_headings(row: Row) -> int:
    return KEYWORDS["column_headings"].count_distinct(row.folded_text)


def reclassify_early_payments(entries: list[Entry]) -> list[Entry]:
    """A payment word above a larger first sum belongs to an item, such as a birthday card."""
    sum_index = next((index for index, entry in enumerate(entries) if entry.role in SUM_ROLES), 0)
    return [
        replace(entry, role=Role.ITEM)
        if entry.role is Role.PAYMENT and entry.value < entries[sum_index].value
        else entry
        for entry in entries[:sum_index]
    ] + entries[sum_index:]


def list_purchase_entries(entries: list[Entry]) -> list[Entry]:
    """Return the entries above the first sum or payment."""
    return list(takewhile(lambda entry: entry.role not in (*SUM_ROLES, Role.PAYMENT), entries))
