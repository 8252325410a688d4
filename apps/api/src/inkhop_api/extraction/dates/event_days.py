"""The upcoming dates and date ranges that a photo prints."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date
from functools import cached_property

from inkhop_api.extraction.dates.date_spans import DateSpan, find_dates
from inkhop_api.extraction.dates.resolution import is_day_first_locale, resolve_date
from inkhop_api.extraction.dates.vocabulary import (
    RANGE_CONNECTOR,
    WEEKDAY_NUMBERS,
    build_name_pattern,
)
from inkhop_api.extraction.engine import CaptureContext
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.values.country import detect_country

WEEKDAY = build_name_pattern(WEEKDAY_NUMBERS)
RANGE_GAP_PATTERN = re.compile(rf"\.?(?: ?\({WEEKDAY}\))?{RANGE_CONNECTOR}(?:{WEEKDAY}\W*)?")


@dataclass(frozen=True)
class EventDays:
    first_day: date
    last_day: date | None
    is_ambiguous: bool
    first_span: DateSpan
    # The offset at which the whole range ends.
    end: int


def detect_printed_locale(layout: Layout) -> str | None:
    """Return a locale that orders day and month as `layout` does. English has both orders."""
    if country := detect_country(layout.folded_text):
        return f"und-{country}"
    return None if layout.language == "en" else layout.language


@dataclass(frozen=True)
class EventDayReader:
    """Reads any part of `layout` in the day and month order that the whole of it suggests."""

    layout: Layout
    context: CaptureContext

    @cached_property
    def _is_day_first(self) -> bool:
        return is_day_first_locale(detect_printed_locale(self.layout) or self.context.locale)

    def find_days(self, folded_text: str) -> Iterator[EventDays]:
        spans = find_dates(folded_text)
        while spans:
            first_span = last_span = spans.pop(0)
            if spans and RANGE_GAP_PATTERN.fullmatch(folded_text, first_span.end, spans[0].start):
                last_span = spans.pop(0)
            if days := self._resolve_range(first_span, last_span):
                yield days

    def _resolve_range(self, first_span: DateSpan, last_span: DateSpan) -> EventDays | None:
        is_day_first = last_span.is_numeric and self._is_day_first
        today = self.context.captured_at.date()
        last = resolve_date(last_span, today, is_day_first=is_day_first, direction="future")
        if not last:
            return None
        # The first day of "30/4 - 2/5/2028" takes its order and its year from the last.
        is_day_first = last.value.day == last_span.readings[0].day
        first = resolve_date(first_span, last.value, is_day_first=is_day_first, direction="past")
        if first_span is not last_span and first and first.value < last.value:
            return EventDays(first.value, last.value, last.is_ambiguous, first_span, last_span.end)
        return EventDays(last.value, None, last.is_ambiguous, first_span, last_span.end)
