"""The date of purchase on a receipt."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date

from inkhop_api.extraction.dates.date_spans import DateSpan, find_dates
from inkhop_api.extraction.dates.event_days import detect_printed_locale
from inkhop_api.extraction.dates.resolution import (
    is_day_first_locale,
    list_possible_dates,
    resolve_date,
)
from inkhop_api.extraction.dates.time_spans import find_times
from inkhop_api.extraction.engine import CaptureContext
from inkhop_api.extraction.field_values import FieldValue, create_field_value
from inkhop_api.extraction.kinds.receipt.roles import KEYWORDS
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.layout.rows import Row

YEAR_WEIGHT = 3.0
MONTH_NAME_WEIGHT = 1.5
TIME_WEIGHT = 1.5
DATE_LABEL_WEIGHT = 1.5
RECENCY_WEIGHT = 2.5
LOCAL_ORDER_WEIGHT = 0.5
JUST_BOUGHT_WEIGHT = 0.7
OTHER_DATE_LABEL_PENALTY = 4.0
# Rejects a bare "1/2", which is more often a fraction.
MIN_FORM_SCORE = 1.0
# A time zone can put the purchase one day after the capture.
RECENT_AGES_IN_DAYS = range(-1, 400)
JUST_BOUGHT_AGES_IN_DAYS = range(3)


@dataclass(frozen=True)
class PrintedDate:
    row: Row
    span: DateSpan
    value: date
    form_score: float
    is_ambiguous: bool
    # False if day, month and year are read in another order than the locale's.
    has_local_order: bool


def extract_purchase_date(
    layout: Layout, context: CaptureContext, currency: FieldValue[str] | None
) -> FieldValue[date] | None:
    capture_date = context.captured_at.date()
    printed_locale = detect_printed_locale(layout) or get_currency_locale(currency)
    is_day_first = is_day_first_locale(printed_locale or context.locale)
    printed_dates = [
        printed for row in layout.rows for printed in read_dates(row, capture_date, is_day_first)
    ]
    if not printed_dates:
        return None
    best_date = max(printed_dates, key=lambda printed: score_date(printed, capture_date))
    is_order_guessed = not best_date.has_local_order or (
        best_date.is_ambiguous and not printed_locale
    )
    is_recent = (capture_date - best_date.value).days in RECENT_AGES_IN_DAYS
    lines = best_date.row.get_lines_in_span(best_date.span.start, best_date.span.end)
    return create_field_value(
        best_date.value, lines, is_uncertain=is_order_guessed or not is_recent
    )


def score_date(printed: PrintedDate, capture_date: date) -> float:
    age_in_days = (capture_date - printed.value).days
    return (
        printed.form_score
        + LOCAL_ORDER_WEIGHT * printed.has_local_order
        + RECENCY_WEIGHT * (age_in_days in RECENT_AGES_IN_DAYS)
        + JUST_BOUGHT_WEIGHT * (age_in_days in JUST_BOUGHT_AGES_IN_DAYS)
    )


def get_currency_locale(currency: FieldValue[str] | None) -> str | None:
    """An ISO 4217 code starts with the code of its territory."""
    return f"und-{currency.value[:2]}" if currency and not currency.is_uncertain else None


def read_dates(row: Row, capture_date: date, is_day_first: bool) -> Iterator[PrintedDate]:
    if not (spans := find_dates(row.text)):
        return
    row_score = (
        TIME_WEIGHT * bool(find_times(row.text))
        + DATE_LABEL_WEIGHT * bool(KEYWORDS["date_labels"].search(row.folded_text))
        - OTHER_DATE_LABEL_PENALTY * bool(KEYWORDS["other_date_labels"].search(row.folded_text))
    )
    for span in spans:
        score = row_score + YEAR_WEIGHT * span.has_year + MONTH_NAME_WEIGHT * (not span.is_numeric)
        resolved = resolve_date(span, capture_date, is_day_first=is_day_first, direction="past")
        if not resolved or score < MIN_FORM_SCORE:
            continue
        for reading in span.readings:
            for value in list_possible_dates(reading, capture_date):
                yield PrintedDate(
                    row, span, value, score, resolved.is_ambiguous, value == resolved.value
                )
