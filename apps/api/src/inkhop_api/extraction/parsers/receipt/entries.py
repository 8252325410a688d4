"""The rows of a receipt that hold an amount, each with the role that its label gives it."""

import re
from dataclasses import dataclass, replace
from decimal import Decimal
from enum import StrEnum, auto
from itertools import takewhile

from rapidfuzz import process
from rapidfuzz.distance import Hamming

from inkhop_api.extraction.keywords import load_keywords
from inkhop_api.extraction.layout import Layout
from inkhop_api.extraction.line import Line
from inkhop_api.extraction.money import PrintedAmount, find_amounts
from inkhop_api.extraction.rows import Row

KEYWORDS = load_keywords("receipt")
MIN_CORRECTED_WORD_LENGTH = 5
MAX_LABEL_LENGTH = 80
MAX_TAX_CODE_LENGTH = 3
MAX_UNGROUPED_VALUE = 1_000_000

CORRECTABLE_WORD_PATTERN = re.compile(rf"\b[a-z0-9]{{{MIN_CORRECTED_WORD_LENGTH},}}\b")
TOTAL_WORDS = sorted(KEYWORDS["total"].phrases | KEYWORDS["subtotal"].phrases)


class Role(StrEnum):
    """The values name keyword lists. If a label has words of several roles, the first one wins."""

    NON_MONETARY = auto()
    CHANGE = auto()
    REFUND = auto()
    SUBTOTAL = auto()
    TAX = auto()
    DISCOUNT = auto()
    FINAL_TOTAL = auto()
    ROUNDING = auto()
    PAYMENT = auto()
    TOTAL = auto()
    SURCHARGE = auto()
    ITEM = auto()


TOTAL_ROLES = (Role.TOTAL, Role.FINAL_TOTAL)
SUM_ROLES = (Role.SUBTOTAL, *TOTAL_ROLES)
ADJUSTMENT_ROLES = (Role.TAX, Role.DISCOUNT, Role.ROUNDING, Role.SURCHARGE)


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
        return self.row.get_lines_in_span(self.amounts[-1].start, self.amounts[-1].end)


def read_entries(layout: Layout, currency: str | None = None) -> list[Entry]:
    amounts_by_row = find_row_amounts(layout, currency)
    entries = []
    previous_label = ""
    for row, amounts in amounts_by_row.items():
        if amounts:
            has_label = any(map(str.isalpha, row.text[: amounts[-1].start]))
            label = row.folded_text if has_label else f"{previous_label} {row.folded_text}"
            entries.append(Entry(row, classify_label(label[:MAX_LABEL_LENGTH]), amounts))
        previous_label = "" if amounts else row.folded_text
    entries = [entry for entry in entries if entry.role is not Role.NON_MONETARY]
    return reclassify_early_payments(entries)


def find_row_amounts(layout: Layout, currency: str | None) -> dict[Row, list[PrintedAmount]]:
    """Whole numbers count only on a receipt whose amounts mostly have no decimals."""
    numbers_by_row = {row: find_amounts(row.text, currency) for row in layout.rows}
    formatted_amounts = [
        number
        for numbers in numbers_by_row.values()
        for number in numbers
        if number.is_formatted_as_money
    ]
    decimal_count = sum(amount.has_decimals for amount in formatted_amounts)
    uses_decimals = decimal_count > len(formatted_amounts) / 2
    return {
        row: [
            number
            for number in numbers
            if number.is_formatted_as_money or (not uses_decimals and is_whole_amount(number, row))
        ]
        for row, numbers in numbers_by_row.items()
    }


def is_whole_amount(number: PrintedAmount, row: Row) -> bool:
    ends_row = len(row.text) - number.end <= MAX_TAX_CODE_LENGTH
    is_in_amount_column = len(row.lines) > 1 and row.lines[-1].text[0].isdigit()
    return (
        ends_row
        and number.value < MAX_UNGROUPED_VALUE
        and not KEYWORDS["boilerplate"].search(row.folded_text)
        and (is_in_amount_column or classify_label(row.folded_text) is not Role.ITEM)
    )


def classify_label(folded_label: str) -> Role:
    label = CORRECTABLE_WORD_PATTERN.sub(correct_total_word, folded_label)
    matches = {role: KEYWORDS[role].search(label) for role in Role if role is not Role.ITEM}
    role, match = next((item for item in matches.items() if item[1]), (Role.ITEM, None))
    total_match = matches[Role.FINAL_TOTAL] or matches[Role.TOTAL]
    if role in ADJUSTMENT_ROLES and match and total_match and total_match.start() < match.start():
        if KEYWORDS["inclusive"].search(label):
            return Role.TOTAL
        if KEYWORDS["exclusive"].search(label):
            return Role.SUBTOTAL
    return role


def correct_total_word(match: re.Match[str]) -> str:
    """Return the word for "total" that differs from the matched one in one misread character."""
    same_length_words = [word for word in TOTAL_WORDS if len(word) == len(match[0])]
    nearest = process.extractOne(
        match[0], same_length_words, scorer=Hamming.distance, score_cutoff=1
    )
    return nearest[0] if nearest else match[0]


def reclassify_early_payments(entries: list[Entry]) -> list[Entry]:
    """A payment word above a larger first sum belongs to an item, such as a birthday card."""
    sum_index = next((index for index, entry in enumerate(entries) if entry.role in SUM_ROLES), 0)
    return [
        replace(entry, role=Role.ITEM)
        if entry.role is Role.PAYMENT
        and index < sum_index
        and entry.value < entries[sum_index].value
        else entry
        for index, entry in enumerate(entries)
    ]


def list_purchase_entries(entries: list[Entry]) -> list[Entry]:
    """Return the entries above the first sum or payment."""
    return list(takewhile(lambda entry: entry.role not in (*SUM_ROLES, Role.PAYMENT), entries))
