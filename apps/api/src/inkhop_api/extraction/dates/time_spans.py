"""Detection of printed times of day and time ranges."""

import re
from dataclasses import dataclass
from datetime import time
from typing import Literal

from inkhop_api.extraction.dates.date_spans import MASK, find_dates, mask_span
from inkhop_api.extraction.dates.vocabulary import (
    HOUR_NUMBERS,
    RANGE_CONNECTOR,
    build_name_pattern,
    get_pattern,
)
from inkhop_api.text_folding import fold_text

Period = Literal["am", "pm"]

NAMED_TIME = (
    rf"(?:12 ?)?(?:(?P<noon>{get_pattern('noon')})|(?P<midnight>{get_pattern('midnight')}))"
)
# "halb", "half past", "午後", "at"
PREFIX = (
    rf"(?P<half_to>{get_pattern('half_to')}) |(?P<half_past>{get_pattern('half_past')}) "
    rf"|(?P<morning>{get_pattern('morning')})|(?P<afternoon>{get_pattern('afternoon')})"
    rf"|(?P<prefix>{get_pattern('time_prefixes')}):? ?"
)
HOUR = rf"(?P<hour>2[0-4]|[01]?[0-9]|{build_name_pattern(HOUR_NUMBERS)})"
# "時30分", ":30", ".30", "h30"
MINUTES = (
    r" ?(?P<cjk_unit>[時时点點])(?!間)(?: ?(?P<cjk_minute>[0-5]?[0-9])分?)?"
    r"|(?P<separator>: ?|[.u]| ?h| h )(?P<minute>[0-5][0-9])(?::[0-5][0-9])?"
)
# "pm", the "p" of "7:30p" and "7p-9p", "o'clock", "Uhr"
UNIT = (
    r"(?P<meridiem>[ap])(?:\.? ?m\b\.?|(?<=[:-][0-9][0-9][ap]|.-[0-9][ap])\b|(?=-[0-9:]+[ap]))"
    rf"|(?P<suffix_12_hour>{get_pattern('suffixes_12_hour')})"
    rf"|(?P<suffix_24_hour>{get_pattern('suffixes_24_hour')})"
)
# "y media", but not "half price"
TRAILING_HALF = rf" ?(?P<trailing_half>{get_pattern('half_past')})(?! ?[a-z]{{4}})"
NOT_INSIDE_A_WORD = "(?<![a-z](?=[a-z]))"
NOT_AFTER_A_NUMBER = "(?<![0-9$€£¥#])(?<![0-9][.:,/])"
NOT_BEFORE_A_NUMBER = "(?![0-9]|[.,/:][0-9]| ?[%€$£])"
CLOCK_PATTERN = re.compile(
    rf"{NOT_INSIDE_A_WORD}(?:{NAMED_TIME}|(?:{PREFIX})?{NOT_AFTER_A_NUMBER}{HOUR}(?:{MINUTES})?"
    rf"{NOT_BEFORE_A_NUMBER}(?: ?(?:{UNIT})|(?![a-z]))(?:{TRAILING_HALF})?)"
)
RANGE_GAP_PATTERN = re.compile(rf"(?: {get_pattern('time_zones')})?{RANGE_CONNECTOR}(?:{PREFIX})?")


@dataclass(frozen=True)
class Clock:
    """A number that may be a time. `start` is the offset of the hour, after any prefix."""

    start: int
    end: int
    hour: int
    minute: int
    period: Period | None
    has_time_syntax: bool
    has_time_prefix: bool = False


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


def find_times(text: str) -> list[TimeSpan]:
    """Return the times and time ranges in `text` from left to right."""
    folded_text = fold_text(text)
    for date_span in find_dates(text):
        folded_text = mask_span(folded_text, date_span.start, date_span.end)
    clocks = [read_clock(match) for match in CLOCK_PATTERN.finditer(folded_text)]
    spans = []
    while clocks:
        first = clocks.pop(0)
        if clocks and is_time_range(first, clocks[0], folded_text):
            spans.append(create_range(first, clocks.pop(0)))
        elif first.has_time_syntax or first.has_time_prefix:
            start_time = convert_to_time(first, first.period)
            is_ambiguous, is_bare = first.period is None, not first.has_time_syntax
            spans.append(TimeSpan(first.start, first.end, start_time, None, is_ambiguous, is_bare))
    return spans


def read_clock(match: re.Match[str]) -> Clock:
    if not match["hour"]:
        return Clock(*match.span(), 12, 0, "pm" if match["noon"] else "am", has_time_syntax=True)
    printed_hour = HOUR_NUMBERS.get(match["hour"]) or int(match["hour"])
    hour, minute = printed_hour, int(match["minute"] or match["cjk_minute"] or 0)
    if has_half := any(match.group("half_to", "half_past", "trailing_half")):
        hour, minute = (hour - bool(match["half_to"])) % 24, 30
    has_unit = any(match.group("meridiem", "suffix_12_hour", "suffix_24_hour", "cjk_unit"))
    # "19.30" is more often a price, unless it follows a prefix or a masked date.
    is_introduced = match["prefix"] or match.string[: match.start()].rstrip(" ,·•|/-").endswith(
        MASK
    )
    has_minutes = bool(match["minute"] and (match["separator"] != "." or is_introduced))
    return Clock(
        match.start("hour"),
        match.end(),
        hour,
        minute,
        read_period(match, printed_hour),
        has_time_syntax=has_unit or has_minutes,
        has_time_prefix=bool(match["prefix"]) or has_half,
    )


def read_period(match: re.Match[str], hour: int) -> Period | None:
    if hour > 12:
        return "am" if hour == 24 else "pm"
    if match["meridiem"] == "p" or match["afternoon"]:
        return "pm"
    if match["meridiem"] == "a" or match["morning"] or match["hour"].startswith("0"):
        return "am"
    if match["hour"].isdigit() and ("h" in (match["separator"] or "") or match["suffix_24_hour"]):
        return "pm" if hour == 12 else "am"
    return None


def convert_to_time(clock: Clock, period: Period | None) -> time:
    hour = clock.hour if period is None else clock.hour % 12 + (12 if period == "pm" else 0)
    return time(hour, clock.minute)


def is_time_range(first: Clock, last: Clock, folded_text: str) -> bool:
    is_connected = RANGE_GAP_PATTERN.fullmatch(folded_text, first.end, last.start)
    have_minutes = all("." in folded_text[clock.start : clock.end] for clock in (first, last))
    return bool(is_connected) and (last.has_time_syntax or first.has_time_prefix or have_minutes)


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
