"""The purchased items of a receipt."""

import re

from inkhop_api.extraction.field_values import FieldValue, create_field_value
from inkhop_api.extraction.kinds.receipt.arithmetic import compute_item_totals
from inkhop_api.extraction.kinds.receipt.entries import (
    Entry,
    is_table_heading,
    list_purchase_entries,
)
from inkhop_api.extraction.kinds.receipt.roles import MAX_LABEL_LENGTH, Role
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.layout.rows import Row
from inkhop_api.extraction.values.capitalization import restore_case

QUANTITY = r"[0-9]{1,3} ?(?i:[x×@]|<receipt.units>)"
# Quantities and article numbers before and after a name.
AFFIX_TEMPLATE = (
    rf"^[\W_]*(?:(?:{QUANTITY}|[0-9]{{1,2}}|0[0-9]+|[0-9/.-]{{4,}})[.*]?(?: |$)){{0,3}}"
    rf"|(?: [0-9]{{5,}}(?: [A-Z]{{1,2}})?| {QUANTITY}| [xX×]| ?[@*:.=#-])+$"
)
NAME_PATTERN = re.compile(r"[^\W\d_]{3,}+(?!\d)|[\u3040-\ud7a3]{2}")


def extract_items(layout: Layout, entries: list[Entry]) -> list[FieldValue[object]]:
    """Return the items without discounts. They are uncertain if no printed sum matches them."""
    purchases = list_purchase_entries(entries)
    printed_sums = {entry.value for entry in entries if entry.role is not Role.ITEM}
    is_uncertain = printed_sums.isdisjoint(compute_item_totals(entries))
    used_rows = {entry.row for entry in entries}
    items: list[FieldValue[object]] = []
    for entry in purchases:
        if entry.role is not Role.ITEM or entry.signed_value <= 0:
            continue
        name, lines = read_name(layout, entry.row, entry.amounts[0].start), entry.row.lines
        if not name and (name_row := find_name_row(layout, entry.row, used_rows)):
            used_rows.add(name_row)
            name, lines = read_name(layout, name_row, len(name_row.text)), [*lines, *name_row.lines]
        if name:
            item = {"name": restore_case(name), "amount": entry.value}
            items.append(
                create_field_value(
                    item,
                    [line for line in lines if NAME_PATTERN.search(line.text)] + entry.amount_lines,
                    is_uncertain=is_uncertain,
                )
            )
    return items


def read_name(layout: Layout, row: Row, end: int) -> str | None:
    """Return the item name in `row.text[:end]`, without the columns of quantities and tax codes."""
    text = row.text[:end].strip()
    for line in reversed(row.get_lines_in_span(0, len(text))):
        if NAME_PATTERN.search(line.text):
            break
        text = text.removesuffix(line.text).strip()
    name = layout.vocabulary.compile_template(AFFIX_TEMPLATE).sub("", text[:MAX_LABEL_LENGTH])
    return name if NAME_PATTERN.search(name) else None


def find_name_row(layout: Layout, amount_row: Row, used_rows: set[Row]) -> Row | None:
    """Return the row above, or else below, that names an item printed on two rows."""
    index = layout.get_row_index(amount_row.lines[0])
    return next(
        (
            row
            for row in layout.rows[max(index - 1, 0) : index + 2]
            if row not in used_rows
            and NAME_PATTERN.search(row.text)
            and not is_table_heading(row, layout.vocabulary)
        ),
        None,
    )
