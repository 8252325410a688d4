"""The due date of a bill: printed, or else counted from its date by terms such as "net 30"."""

from calendar import monthrange
from collections.abc import Iterator
from contextlib import suppress
from datetime import date, timedelta

from inkhop_api.extraction.field_values import FieldValue
from inkhop_api.extraction.kinds.receipt.purchase_date import DateReading
from inkhop_api.extraction.layout.labels import LabelReader
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.ranking import Candidate, rank_candidates

DUE_DATE_WEIGHTS = {
    "prior": -4.0,
    "has_due_label": 6.0,
    "order_support": 1.5,
    "has_typical_term": 2.5,
    "is_before_issue": -3.0,
    "follows_from_terms": 7.0,
    "is_discount_deadline": -2.5,
}
TYPICAL_TERMS_IN_DAYS = range(1, 100)

TERM_TEMPLATE = (
    r"\bnet ?([0-9]{1,3})(?![0-9]|[.,][0-9])"
    r"|(?<![0-9.,])([0-9]{1,3})\)? ?<bill.day_units>"
    r"|<bill.due_immediately>"
)


def extract_due_date(
    layout: Layout, readings: list[DateReading], issue_date: FieldValue[date | None], today: date
) -> FieldValue[date | None]:
    candidates = list(list_term_dates(layout, issue_date))
    for reading in readings:
        term_in_days = (reading.value - (issue_date.value or today)).days
        evidence = {
            "has_due_label": "bill.due_labels" in reading.labels,
            "order_support": reading.order_support,
            "has_typical_term": term_in_days in TYPICAL_TERMS_IN_DAYS,
            "is_before_issue": bool(issue_date.value) and term_in_days < 0,
            "is_discount_deadline": "bill.discounts" in reading.labels,
        }
        candidates.append(Candidate(reading.value, reading.lines, evidence))
    return rank_candidates(candidates, DUE_DATE_WEIGHTS)


def list_term_dates(
    layout: Layout, issue_date: FieldValue[date | None]
) -> Iterator[Candidate[date]]:
    if not issue_date.value:
        return
    vocabulary, label_reader = layout.vocabulary, LabelReader(layout, ["bill.terms"])
    for row in layout.rows:
        terms = list(vocabulary.compile_template(TERM_TEMPLATE).finditer(row.folded_text))
        if not terms:
            continue
        # Of two terms in one line, the shorter earns a discount.
        day_count = max(int(term[1] or term[2] or 0) for term in terms)
        text = row.folded_text
        lines = row.get_lines_in_span(*terms[0].span())
        has_label = label_reader.create_row_mention(day_count, row, *terms[0].span()).labels
        if not (has_label or vocabulary.has_keyword(text, "bill.terms", "bill.due_immediately")):
            continue
        has_discount = vocabulary.has_keyword(text, "bill.discounts")
        evidence = {
            "follows_from_terms": True,
            "is_discount_deadline": has_discount and len(terms) == 1,
        }
        # "30 days end of month" is also counted from the end of the month.
        is_end_of_month = vocabulary.has_keyword(text, "bill.end_of_month")
        # The bill does not show the day on which it was received.
        starts_on_receipt = not day_count or vocabulary.has_keyword(text, "bill.from_receipt")
        is_guess = issue_date.is_uncertain or is_end_of_month or starts_on_receipt
        with suppress(OverflowError):
            due_date = issue_date.value + timedelta(day_count)
            if is_end_of_month:
                due_date = due_date.replace(day=monthrange(due_date.year, due_date.month)[1])
            yield Candidate(due_date, lines, evidence, is_guess=is_guess)
