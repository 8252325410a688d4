"""Detection of the numbers that may be a time of day. `time_spans` decides which of them are."""

import re
from dataclasses import dataclass
from typing import Literal

from inkhop_api.extraction.masking import MASK
from inkhop_api.extraction.vocabulary import TOKEN_BOUNDARY, Vocabulary

Period = Literal["am", "pm"]

NAMED_TIME = "(?:12 ?)?(?:(?P<noon><dates.noon>)|<dates.midnight>)"
# "at", "Beginn:"
PREFIX = "(?P<prefix><dates.time_prefixes>)[.:]? ?"
# "午後", "오후 ", the "PM" of "PM 6:00"
LEADING_PERIOD = (
    "(?:(?P<morning><dates.morning>)|(?P<afternoon><dates.afternoon>))(?:(?<![a-z]) )?"
    r"|(?P<leading_meridiem>[ap])\.?m\.? ?(?=[0-9]{1,2}:)"
)
# "halb", "half past", "quarter to", "20 past"
LEADING_OFFSET = (
    "(?P<half_to><dates.half_to>) |(?P<half_past><dates.half_past>) "
    "|(?<!from )(?P<leading_minutes><minute_name>|[12]?[05](?= <dates.minutes_past>))"
    " (?:<dates.minutes_past>|(?P<minutes_to><dates.minutes_to>)) "
)
HOUR = "(?P<hour>2[0-4]|[01]?[0-9]|<hour_name>)"
# "時30分", ":30", ".30", "h30"
MINUTES = (
    " ?(?P<cjk_unit>[時时点點시])(?![間간])(?: ?(?P<cjk_minute>[0-5]?[0-9])[分분]?)?"
    "|(?P<separator>: ?|[.u]| ?h| h )(?P<minute>[0-5][0-9])(?::[0-5][0-9])?"
)
# "pm", the "p" of "7:30p" and "7p-9p", "in the evening", "o'clock", "Uhr"
UNIT = (
    r"(?P<meridiem>[ap])(?:\.? ?m\b\.?|(?<=[:-][0-9][0-9][ap]|.-[0-9][ap])\b|(?=-[0-9:]+[ap]))"
    "|(?P<suffix_am><dates.suffixes_am>)|(?P<suffix_pm><dates.suffixes_pm>)"
    r"|<dates.suffixes_12_hour>|(?P<suffix_24_hour><dates.suffixes_24_hour>|(?<=:[0-9]{2})h\b)"
)
# "y media" but not "half price", "menos cuarto"
TRAILING_OFFSET = (
    " ?(?P<trailing_half><dates.half_past>)(?! ?[a-z]{4})"
    "| (?:<dates.plus_minutes>|(?P<minus_minutes><dates.minus_minutes>))"
    " (?P<trailing_minutes><minute_name>)"
)
NOT_AFTER_A_NUMBER = "(?<![0-9$€£¥#])(?<![0-9][.:,/])"
NOT_BEFORE_A_NUMBER = "(?![0-9]|[.,/:][0-9]| ?%| ?[€$£](?![0-9]))"
CLOCK_TEMPLATE = (
    f"{TOKEN_BOUNDARY}(?:{PREFIX})??(?:(?P<named_time>{NAMED_TIME})|(?:{LEADING_PERIOD})?"
    f"(?P<offset>{LEADING_OFFSET})?{NOT_AFTER_A_NUMBER}{HOUR}(?:{MINUTES})?{NOT_BEFORE_A_NUMBER}"
    f"(?: ?(?P<unit>{UNIT})|(?![a-z]))(?:{TRAILING_OFFSET})?)"
)


@dataclass(frozen=True)
class Clock:
    """`start` is the offset after any prefix."""

    start: int
    end: int
    hour: int
    # Negative for "quarter to".
    minute: int
    period: Period | None
    has_time_syntax: bool
    has_time_prefix: bool = False


def find_clocks(folded_text: str, vocabulary: Vocabulary) -> list[Clock]:
    """The dates in `folded_text` must be masked."""
    matches = vocabulary.compile_template(CLOCK_TEMPLATE).finditer(folded_text)
    return [read_clock(match, vocabulary) for match in matches]


def read_clock(match: re.Match[str], vocabulary: Vocabulary) -> Clock:
    if match["named_time"]:
        return Clock(*match.span("named_time"), 12, 0, "pm" if match["noon"] else "am", True)
    hour = vocabulary.parse_number("hour_name", match["hour"])
    minute_offset = read_minute_offset(match, vocabulary)
    # "19.30" is more often a price, unless it follows a prefix or a date.
    follows_date = match.string[: match.start()].rstrip(" .,·•|/-").endswith(MASK)
    has_minutes = match["minute"] and (match["separator"] != "." or match["prefix"] or follows_date)
    return Clock(
        match.start("offset" if match["offset"] else "hour"),
        match.end(),
        hour,
        int(match["minute"] or match["cjk_minute"] or minute_offset),
        read_period(match, hour),
        has_time_syntax=bool(match["unit"] or match["cjk_unit"] or has_minutes),
        has_time_prefix=bool(match["prefix"] or minute_offset),
    )


def read_minute_offset(match: re.Match[str], vocabulary: Vocabulary) -> int:
    """Return the minutes that words add to the hour: -15 for "quarter to"."""
    if match["half_to"]:
        return -30
    if match["half_past"] or match["trailing_half"]:
        return 30
    name = match["leading_minutes"] or match["trailing_minutes"] or "0"
    minutes = vocabulary.parse_number("minute_name", name)
    return -minutes if match["minutes_to"] or match["minus_minutes"] else minutes


def read_period(match: re.Match[str], hour: int) -> Period | None:
    meridiem = match["meridiem"] or match["leading_meridiem"]
    if hour > 12:
        return "am" if hour == 24 else "pm"
    if meridiem == "p" or match["suffix_pm"] or match["afternoon"]:
        return "pm"
    if meridiem == "a" or match["suffix_am"] or match["morning"] or match["hour"].startswith("0"):
        return "am"
    if match["hour"].isdigit() and ("h" in (match["separator"] or "") or match["suffix_24_hour"]):
        return "pm" if hour == 12 else "am"
    return None
