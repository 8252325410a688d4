"""Days that are named relative to the capture: "tomorrow", "Saturday", "next Friday"."""

import re
from calendar import monthrange
from dataclasses import dataclass
from datetime import date

from inkhop_api.extraction.vocabulary import Vocabulary
from inkhop_api.text_folding import fold_text

DAY_OFFSETS = {"day_after_tomorrow": 2, "today": 0, "tomorrow": 1}
MAX_MODIFIER_DISTANCE = 24

RELATIVE_DAY_TEMPLATE = (
    "|".join(f"(?P<{name}><dates.{name}>)" for name in DAY_OFFSETS)
    # Abbreviations are also words ("sat", "mon"), so they count only before a time or a "?".
    + "|(?P<weekday><full_weekday>"
    + r"|(?=[a-z]{3})<weekday>(?=[.,]? (?:<dates.time_prefixes> )?[0-9]|\?))"
    # "the 23rd", but not "the 3rd floor".
    + "|<dates.day_prefixes> (?P<day>3[01]|[12][0-9]|[1-9])(?![0-9]|[.:,][0-9])"
    + "<dates.ordinal_suffixes>?(?=[.,!?]|$| <dates.time_prefixes>)"
    # Consumes "guten Morgen" and "por la mañana", which end in a word for tomorrow.
    + "|<dates.morning>"
)


@dataclass(frozen=True)
class RelativeDay:
    start: int
    end: int
    day_offset: int
    is_ambiguous: bool


def find_relative_days(text: str, vocabulary: Vocabulary, reference: date) -> list[RelativeDay]:
    """Return the relative days in `text` from left to right, with offsets from `reference`."""
    days = []
    for match in vocabulary.compile_template(RELATIVE_DAY_TEMPLATE).finditer(fold_text(text)):
        if match.lastgroup == "weekday":
            days.append(read_weekday(match, vocabulary, reference))
        elif match.lastgroup == "day":
            days.append(read_day_of_month(match, reference))
        elif match.lastgroup:
            days.append(RelativeDay(*match.span(), DAY_OFFSETS[match.lastgroup], False))
    return days


def read_day_of_month(match: re.Match[str], reference: date) -> RelativeDay:
    _, month_length = monthrange(reference.year, reference.month)
    day_offset = (int(match["day"]) - reference.day) % month_length
    return RelativeDay(*match.span(), day_offset, is_ambiguous=True)


def read_weekday(match: re.Match[str], vocabulary: Vocabulary, reference: date) -> RelativeDay:
    start, end = match.span()
    nearby_text = match.string[max(start - MAX_MODIFIER_DISTANCE, 0) : end + MAX_MODIFIER_DISTANCE]
    offset_in_week = vocabulary.parse_number("weekday", match["weekday"]) - reference.weekday()
    if vocabulary.has_keyword(nearby_text, "dates.next_week"):
        return RelativeDay(start, end, offset_in_week + 7, is_ambiguous=False)
    # Said on a Monday, "next Friday" and "Monday" can both be in this week or in the next.
    has_next = vocabulary.has_keyword(nearby_text, "dates.next")
    is_ambiguous = offset_in_week > 0 if has_next else offset_in_week == 0
    return RelativeDay(start, end, offset_in_week % 7 or 7, is_ambiguous)
