"""Days that are named relative to the capture: "tomorrow", "Saturday", "next Friday"."""

import re
from calendar import monthrange
from dataclasses import dataclass
from datetime import date

from inkhop_api.extraction.dates.vocabulary import (
    FULL_WEEKDAY_NUMBERS,
    KEYWORDS,
    WEEKDAY_NUMBERS,
    build_name_pattern,
    get_pattern,
)
from inkhop_api.text_folding import fold_text

DAY_OFFSETS = {"day_after_tomorrow": 2, "today": 0, "tomorrow": 1}
MAX_MODIFIER_DISTANCE = 24

# Latin abbreviations are also words ("sat", "mon"), so they count only before a time or a "?".
LATIN_ABBREVIATIONS = [name for name in WEEKDAY_NUMBERS if name.isascii() and len(name) > 2]
UNAMBIGUOUS_NAMES = [
    *FULL_WEEKDAY_NUMBERS,
    *(name for name in WEEKDAY_NUMBERS if not name.isascii() and len(name) > 1),
]
RELATIVE_DAY_PATTERN = re.compile(
    "|".join(rf"(?P<{name}>{get_pattern(name)})" for name in DAY_OFFSETS)
    + rf"|(?P<weekday>{build_name_pattern(UNAMBIGUOUS_NAMES)}"
    + rf"|{build_name_pattern(LATIN_ABBREVIATIONS)}"
    + rf"(?=[.,]? (?:{get_pattern('time_prefixes')} )?[0-9]|\?))"
    # "the 23rd", but not "the 3rd floor".
    + rf"|{get_pattern('day_prefixes')} (?P<day>3[01]|[12][0-9]|[1-9])(?![0-9]|[.:,][0-9])"
    + rf"{get_pattern('ordinal_suffixes')}?(?=[.,!?]|$| {get_pattern('time_prefixes')})"
    # Consumes "guten Morgen" and "por la mañana", which end in a word for tomorrow.
    + rf"|{get_pattern('morning')}"
)


@dataclass(frozen=True)
class RelativeDay:
    start: int
    end: int
    day_offset: int
    is_ambiguous: bool


def find_relative_days(text: str, reference: date) -> list[RelativeDay]:
    """Return the relative days in `text` from left to right, with offsets from `reference`."""
    days = []
    for match in RELATIVE_DAY_PATTERN.finditer(fold_text(text)):
        if match.lastgroup == "weekday":
            days.append(read_weekday(match, reference))
        elif match.lastgroup == "day":
            days.append(read_day_of_month(match, reference))
        elif match.lastgroup:
            days.append(RelativeDay(*match.span(), DAY_OFFSETS[match.lastgroup], False))
    return days


def read_day_of_month(match: re.Match[str], reference: date) -> RelativeDay:
    _, month_length = monthrange(reference.year, reference.month)
    day_offset = (int(match["day"]) - reference.day) % month_length
    return RelativeDay(*match.span(), day_offset, is_ambiguous=True)


def read_weekday(match: re.Match[str], reference: date) -> RelativeDay:
    start, end = match.span()
    nearby_text = match.string[max(start - MAX_MODIFIER_DISTANCE, 0) : end + MAX_MODIFIER_DISTANCE]
    offset_in_week = WEEKDAY_NUMBERS[match["weekday"]] - reference.weekday()
    if KEYWORDS["next_week"].search(nearby_text):
        return RelativeDay(start, end, offset_in_week + 7, is_ambiguous=False)
    # Said on a Monday, "next Friday" and "Monday" can both be in this week or in the next.
    has_next = bool(KEYWORDS["next"].search(nearby_text))
    is_ambiguous = offset_in_week > 0 if has_next else offset_in_week == 0
    return RelativeDay(start, end, offset_in_week % 7 or 7, is_ambiguous)
