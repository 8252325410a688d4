"""The upcoming dates and date ranges that a photo prints."""

import re
from collections import Counter
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace
from datetime import date
from functools import cached_property

from inkhop_api.extraction.dates.date_patterns import (
    BRACKETED_WEEKDAY,
    LIST_CONNECTOR,
    ORDINAL,
    RANGE_CONNECTOR,
)
from inkhop_api.extraction.dates.date_spans import DateSpan, find_dates
from inkhop_api.extraction.dates.resolution import Direction, is_day_first_locale, resolve_date
from inkhop_api.extraction.dates.schedule import add_days
from inkhop_api.extraction.engine import CaptureContext
from inkhop_api.extraction.field_values import FieldValue
from inkhop_api.extraction.layout.page import Layout

RANGE_GAP_TEMPLATE = (
    rf"{ORDINAL}(?: ?<weekday>\.?)?{BRACKETED_WEEKDAY}"
    rf"(?:{RANGE_CONNECTOR}|(?P<list_connector>{LIST_CONNECTOR}|/))(?:<weekday>\W*)?"
    "(?:<dates.date_prefixes> ?)?"
)


@dataclass(frozen=True)
class EventDays:
    first_day: date
    last_day: date | None
    is_ambiguous: bool
    first_span: DateSpan
    # The offset at which the whole range ends.
    end: int
    other_readings: Sequence[date | None] = ()


def detect_printed_locale(layout: Layout) -> str | None:
    """Return a locale that orders day and month as `layout` does. English has both orders."""
    if layout.country:
        return f"und-{layout.country}"
    return None if layout.language == "en" else layout.language


@dataclass(frozen=True)
class EventDayReader:
    """Reads any part of `layout` in the day and month order that the whole of it suggests."""

    layout: Layout
    context: CaptureContext
    direction: Direction = "future"

    @cached_property
    def _is_day_first(self) -> bool:
        return is_day_first_locale(detect_printed_locale(self.layout) or self.context.locale)

    @cached_property
    def _proven_reading_index(self) -> int | None:
        """The reading of numeric dates that others, such as 13/02/2027, prove for the page."""
        votes: Counter[int] = Counter()
        for span in find_dates(self.layout.text, self.layout.vocabulary):
            indexes = [index for index, reading in enumerate(span.readings) if reading.month <= 12]
            if span.is_numeric and len(indexes) == 1:
                # One fraction, such as 24/7, proves nothing.
                votes[indexes[0]] += 1 if span.may_be_fraction else 2
        return next(iter(votes)) if len(votes) == 1 and votes.total() > 1 else None

    def find_days(self, folded_text: str) -> Iterator[EventDays]:
        spans = find_dates(folded_text, self.layout.vocabulary)
        while spans:
            span = spans.pop(0)
            if spans and (days := self._resolve_range(span, spans[0], folded_text)):
                spans.pop(0)
                yield days
            elif (day := self._resolve_day(span)).value:
                other_days = day.alternatives[:1] if day.is_uncertain else ()
                yield EventDays(day.value, None, day.is_uncertain, span, span.end, other_days)

    def _resolve_day(self, span: DateSpan) -> FieldValue[date | None]:
        if span.has_two_orders and (index := self._proven_reading_index) is not None:
            span = replace(span, readings=(span.readings[index],), is_numeric=False)
        is_day_first = span.has_two_orders and self._is_day_first
        today = self.context.captured_at.date()
        return resolve_date(span, today, is_day_first=is_day_first, direction=self.direction)

    def _resolve_range(
        self, first_span: DateSpan, last_span: DateSpan, folded_text: str
    ) -> EventDays | None:
        gap = folded_text[first_span.end : last_span.start]
        vocabulary = self.layout.vocabulary
        connector = vocabulary.compile_template(RANGE_GAP_TEMPLATE).fullmatch(gap)
        if not connector or not (last := self._resolve_day(last_span)).value:
            return None
        # The first day of "30/4 - 2/5/2028" takes its order and its year from the last.
        is_day_first = last.value.day == last_span.readings[0].day
        first = resolve_date(first_span, last.value, is_day_first=is_day_first, direction="past")
        if not first.value or first.value >= last.value:
            return None
        # "14 & 15 May" is a range, and "14 & 21 May" is not.
        if connector["list_connector"] and (last.value - first.value).days > 1:
            return None
        first_day = extend_backwards(first.value, folded_text[: first_span.start])
        return EventDays(first_day, last.value, last.is_uncertain, first_span, last_span.end)


def extend_backwards(first_day: date, leading_text: str) -> date:
    """Return the 12th for "12, 13 & 14 June", of which a range holds only the last two days."""
    previous_day = re.search(rf"\b{first_day.day - 1}(?:\.|[a-z]{{2}})? ?[-,·] ?$", leading_text)
    if not previous_day or first_day.day == 1:
        return first_day
    return extend_backwards(add_days(first_day, -1), leading_text[: previous_day.start()])
