"""The dates on a receipt or a bill, and the one on which it was issued."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import date
from itertools import islice

from inkhop_api.extraction.dates.date_spans import find_dates
from inkhop_api.extraction.dates.event_days import detect_printed_locale
from inkhop_api.extraction.dates.resolution import is_day_first_locale, list_possible_dates
from inkhop_api.extraction.dates.time_spans import find_times
from inkhop_api.extraction.engine import CaptureContext
from inkhop_api.extraction.field_values import FieldValue
from inkhop_api.extraction.layout.labels import LabelReader
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.line import Line
from inkhop_api.extraction.ranking import Candidate, rank_candidates

DATE_WEIGHTS = {
    "has_year": 3.0,
    "has_time": 1.5,
    "has_date_label": 1.5,
    "has_other_label": -4.0,
    "order_support": 1.5,
    "is_recent": 3.0,
    "is_just_issued": 2.5,
    "is_future": -1.5,
}
# A time zone can put the purchase one day after the capture.
RECENT_AGES_IN_DAYS = range(-1, 400)
JUST_ISSUED_AGES_IN_DAYS = range(-1, 10)
PHONE_ORDER_SUPPORT = 0.5
MAX_DATE_COUNT = 200
DATE_LABELS = (
    "receipt.date_labels",
    "receipt.other_date_labels",
    "bill.due_labels",
    "bill.discounts",
)


@dataclass(frozen=True)
class DateReading:
    """One of the calendar dates that a printed date can mean."""

    value: date
    lines: Sequence[Line]
    # The keyword lists that label the date.
    labels: set[str]
    has_year: bool
    has_time: bool
    # 1 if the photo settles this order of day and month, less if only the phone suggests it.
    order_support: float


def list_date_readings(
    layout: Layout, context: CaptureContext, currency: FieldValue[str | None]
) -> list[DateReading]:
    # An ISO 4217 code starts with the code of its territory.
    has_currency = currency.value and not currency.is_uncertain
    currency_locale = f"und-{currency.value:.2}" if has_currency else None
    printed_locale = detect_printed_locale(layout) or currency_locale
    return list(islice(read_dates(layout, context, printed_locale), MAX_DATE_COUNT))


def read_dates(
    layout: Layout, context: CaptureContext, printed_locale: str | None
) -> Iterator[DateReading]:
    is_day_first = is_day_first_locale(printed_locale or context.locale)
    label_reader = LabelReader(layout, DATE_LABELS)
    for row in layout.rows:
        spans = find_dates(row.text, layout.vocabulary)
        has_time = bool(spans and find_times(row.text, layout.vocabulary))
        for span in spans:
            labels = label_reader.create_row_mention(span, row, span.start, span.end).list_names
            if span.may_be_fraction and not (has_time or "receipt.date_labels" in labels):
                continue
            lines = row.get_lines_in_span(span.start, span.end)
            options = list_possible_dates(
                span, context.captured_at.date(), is_day_first=is_day_first
            )
            is_settled = printed_locale or not span.is_numeric or len(options) == 1
            for values in options:
                support = (values is options[0]) * (1 if is_settled else PHONE_ORDER_SUPPORT)
                for value in values:
                    yield DateReading(value, lines, labels, span.has_year, has_time, support)


def extract_purchase_date(readings: list[DateReading], today: date) -> FieldValue[date | None]:
    values = [reading.value for reading in readings]
    candidates = []
    for reading in readings:
        age_in_days = (today - reading.value).days
        is_recent = age_in_days in RECENT_AGES_IN_DAYS
        evidence = {
            "has_year": reading.has_year,
            "has_time": reading.has_time,
            "has_date_label": "receipt.date_labels" in reading.labels,
            "has_other_label": "receipt.other_date_labels" in reading.labels,
            "order_support": reading.order_support,
            "is_recent": is_recent,
            "is_just_issued": age_in_days in JUST_ISSUED_AGES_IN_DAYS,
            "is_future": age_in_days < RECENT_AGES_IN_DAYS.start,
        }
        is_guess = not is_recent or "receipt.other_date_labels" in reading.labels
        is_verified = age_in_days == 0 or values.count(reading.value) > 1
        candidates.append(
            Candidate(
                reading.value, reading.lines, evidence, is_guess=is_guess, is_verified=is_verified
            )
        )
    return rank_candidates(candidates, DATE_WEIGHTS)
