"""Days that are named relative to the capture: "tomorrow", "Saturday", "next Friday"."""

import re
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

# Latin abbreviations are also words ("sat", "mon"), so they count only in front of a time.
LATIN_ABBREVIATIONS = [name for name in WEEKDAY_NUMBERS if name.isascii() and len(name) > 2]
UNAMBIGUOUS_NAMES = [
    *FULL_WEEKDAY_NUMBERS,
    *(name for name in WEEKDAY_NUMBERS if not name.isascii() and len(name) > 1),
]
RELATIVE_DAY_PATTERN = re.compile(
    "|".join(rf"(?P<{name}>{get_pattern(name)})" for name in DAY_OFFSETS)
    + rf"|(?P<weekday>{build_name_pattern(UNAMBIGUOUS_NAMES)}"
    + rf"|{build_name_pattern(LATIN_ABBREVIATIONS)}"
    + rf"(?=[.,]? (?:{get_pattern('time_prefixes')} )?[0-9]))"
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
        elif match.lastgroup:
            days.append(RelativeDay(*match.span(), DAY_OFFSETS[match.lastgroup], False))
    return days


def read_weekday(match: re.Match[str], reference: date) -> RelativeDay:
    start, end = match.span()
    nearby_text = match.string[max(start - MAX_MODIFIER_DISTANCE, 0) : end + MAX_MODIFIER_DISTANCE]
    offset_in_week = WEEKDAY_NUMBERS[match["weekday"]] - reference.weekday()
    if KEYWORDS["next_week"].search(nearby_text):
        return RelativeDay(start, end, offset_in_week + 7, is_ambiguous=False)
    if KEYWORDS["next"].search(nearby_text):
        # Said on a Monday, "next Friday" can be in this week or in the following one.
        return RelativeDay(start, end, offset_in_week % 7 or 7, is_ambiguous=offset_in_week > 0)
    return RelativeDay(start, end, offset_in_week % 7, is_ambiguous=offset_in_week == 0)
