"""Detection of printed times of day and time ranges."""

import re
from dataclasses import dataclass
from datetime import time

from inkhop_api.extraction.dates.clocks import LEADING_PERIOD, PREFIX, Clock, Period, find_clocks
from inkhop_api.extraction.dates.date_patterns import LIST_CONNECTOR, RANGE_CONNECTOR
from inkhop_api.extraction.dates.date_spans import find_dates, repair_zeros
from inkhop_api.extraction.masking import mask_spans
from inkhop_api.extraction.vocabulary import Vocabulary
from inkhop_api.text_folding import fold_text

ZONE_ABBREVIATION = "(?: [a-z]{1,3}t| utc)??"
RANGE_GAP_TEMPLATE = (
    rf"\.?{ZONE_ABBREVIATION}(?:{RANGE_CONNECTOR}|(?P<list_connector>{LIST_CONNECTOR}))"
    f"(?:{PREFIX})?(?:{LEADING_PERIOD})?"
)
# The numbers of "7pm - 18 Alder Lane", "9pm-21+" and "18:00 - 12.05." are not hours.
OTHER_NUMBER_PATTERN = re.compile(r" \W [0-9]+ \w\w|\D+[0-9]+(?:\+|\.[0-9]+\.)")


@dataclass(frozen=True)
class TimeSpan:
    start: int
    end: int
    start_time: time
    end_time: time | None
    # True for "7:30" and "at 7", which may be in the morning, as given here, or 12 hours later.
    is_period_ambiguous: bool
    # True for "at 7", which only its prefix marks as a time.
    is_bare_number: bool


def find_times(text: str, vocabulary: Vocabulary) -> list[TimeSpan]:
    """Return the times and time ranges in `text` from left to right."""
    date_offsets = [(span.start, span.end) for span in find_dates(text, vocabulary)]
    folded_text = mask_spans(repair_zeros(fold_text(text)), date_offsets)
    clocks = find_clocks(folded_text, vocabulary)
    spans = []
    while clocks:
        first = clocks.pop(0)
        if clocks and is_time_range(first, clocks[0], folded_text, vocabulary):
            spans.append(create_range(first, clocks.pop(0)))
        elif first.has_time_syntax or first.has_time_prefix:
            start_time = convert_to_time(first, first.period)
            is_ambiguous, is_bare = first.period is None, not first.has_time_syntax
            spans.append(TimeSpan(first.start, first.end, start_time, None, is_ambiguous, is_bare))
    return spans


def convert_to_time(clock: Clock, period: Period | None) -> time:
    hour = clock.hour if period is None else clock.hour % 12 + (12 if period == "pm" else 0)
    return time((hour + clock.minute // 60) % 24, clock.minute % 60)


def is_time_range(first: Clock, last: Clock, folded_text: str, vocabulary: Vocabulary) -> bool:
    gap = vocabulary.compile_template(RANGE_GAP_TEMPLATE).match(folded_text, first.end)
    if not gap or gap.end() != last.start:
        return False
    if gap["list_connector"]:
        between_pattern = vocabulary.compile_template("<dates.between> ?$")
        has_between = between_pattern.search(folded_text, 0, first.start)
        return last.has_time_syntax and bool(has_between)
    have_minutes = all("." in folded_text[clock.start : clock.end] for clock in (first, last))
    if last.has_time_syntax or have_minutes:
        return True
    is_first_a_time = first.has_time_syntax or first.has_time_prefix
    return is_first_a_time and not OTHER_NUMBER_PATTERN.match(folded_text, first.end)


def create_range(first: Clock, last: Clock) -> TimeSpan:
    """A side without a period takes the one that makes the range shortest: "1-2:30pm", "9-2am"."""
    periods: list[Period] = ["am", "pm"]
    is_ambiguous = first.period is None and last.period is None
    is_bare = first.has_time_prefix and not (first.has_time_syntax or last.has_time_syntax)
    start_periods = [first.period] if first.period or is_ambiguous or last.hour > 12 else periods
    start_time, end_time = min(
        (
            (convert_to_time(first, start_period), convert_to_time(last, end_period))
            for start_period in start_periods
            for end_period in ([last.period] if last.period else periods)
        ),
        key=lambda times: measure_duration_minutes(*times),
    )
    return TimeSpan(first.start, last.end, start_time, end_time, is_ambiguous, is_bare)


def measure_duration_minutes(start_time: time, end_time: time) -> int:
    """Return a duration from 1 minute to 24 hours; `end_time` may be on the next day."""
    minutes = (end_time.hour - start_time.hour) * 60 + end_time.minute - start_time.minute
    return (minutes - 1) % (24 * 60) + 1
