"""The evidence that a photo shows a bill that is still to be paid."""

from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.ranking import Evidence

EVIDENCE_WEIGHTS = {
    "prior": -6.0,
    "has_total": 3.5,
    "has_tax_or_subtotal": 2.0,
    "has_item_sum": 3.0,
    "priced_rows": 1.5,
    "receipt.headings": 1.5,
    "receipt.tax": 1.0,
    "bill.payment_requests": 4.5,
    "bill.titles": 2.0,
    "bill.amount_due": 1.5,
    "bill.paid": -4.5,
    "has_payment_deadline": 3.0,
    "is_settled": -10.0,
    "is_short": -1.5,
}

# "Due by 14 May", "Terms: 14 days", "Net 30"
DEADLINE_TEMPLATE = (
    r"\bdue (?:by|on|date)|<bill.due_immediately>|\bnet ?[1-9][05](?![0-9.,])"
    r"|<bill.terms>.{0,20}[0-9] ?<bill.day_units>"
)
# "Balance due 0.00", or a stamp.
SETTLED_TEMPLATE = (
    r"(?m)<bill.amount_due>[^0-9\n]{0,8}0[.,]00(?![0-9])|^(?:status)?\W*<bill.paid_stamps>\W*$"
)


def collect_evidence(layout: Layout) -> Evidence:
    deadline = layout.vocabulary.compile_template(DEADLINE_TEMPLATE).search(layout.folded_text)
    return {"has_payment_deadline": bool(deadline), "is_settled": is_settled(layout)}


def is_settled(layout: Layout) -> bool:
    return bool(layout.vocabulary.compile_template(SETTLED_TEMPLATE).search(layout.folded_text))
