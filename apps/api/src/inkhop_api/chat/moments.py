"""Weekdays, clock times and durations, as a question or a printed sentence names them."""

import re
from dataclasses import dataclass, replace
from datetime import date, datetime, time, timedelta
from typing import NamedTuple

from babel.dates import get_day_names

from inkhop_api.chat.keywords import compile_template, get_phrases, normalize_text
from inkhop_api.chat.question import Question
from inkhop_api.extraction.dates.date_patterns import RANGE_CONNECTOR
from inkhop_api.extraction.dates.relative_days import find_relative_days
from inkhop_api.extraction.dates.schedule import infer_period
from inkhop_api.extraction.dates.time_spans import find_times
from inkhop_api.extraction.field_values import FieldValue
from inkhop_api.extraction.vocabulary import COMMON_VOCABULARY, Vocabulary, build_phrase_pattern
from inkhop_api.text_folding import fold_text

WEEKDAY_NAMES = get_day_names(locale="en")
ALL_WEEKDAYS = frozenset(range(7))
WEEKDAYS_BY_PATTERN = {
    re.compile(build_phrase_pattern(get_phrases(list_name))): frozenset(weekdays)
    for list_name, weekdays in (("daily", range(7)), ("workdays", range(5)), ("weekend", (5, 6)))
}
WEEKDAY_RANGE_TEMPLATE = rf"(?P<first><weekday>)(?:[. ]?{RANGE_CONNECTOR}(?P<last><weekday>))?"
DURATION_UNITS = ("minutes", "hours", "days", "weeks")
DURATION_COUNT = r"[0-9]{1,3}(?:\.[0-9]{1,2})?"


class WeekdaySpan(NamedTuple):
    start: int
    end: int
    weekdays: frozenset[int]


@dataclass(frozen=True)
class Moment:
    weekdays: frozenset[int] = frozenset()
    day: date | None = None
    clock: time | None = None


def find_weekdays(text: str, vocabulary: Vocabulary) -> list[WeekdaySpan]:
    """Return the spans such as "Sundays", "Mon-Fri" and "weekend", from left to right."""
    folded_text = fold_text(text).replace("days", "day ")
    spans = [
        WeekdaySpan(*match.span(), weekdays)
        for pattern, weekdays in WEEKDAYS_BY_PATTERN.items()
        for match in pattern.finditer(folded_text)
    ]
    for match in vocabulary.compile_template(WEEKDAY_RANGE_TEMPLATE).finditer(folded_text):
        first = vocabulary.parse_number("weekday", match["first"])
        last = vocabulary.parse_number("weekday", match["last"] or match["first"])
        day_count = (last - first) % 7 + 1
        weekdays = frozenset((first + offset) % 7 for offset in range(day_count))
        spans.append(WeekdaySpan(*match.span(), weekdays))
    return sorted(spans)


def parse_moment(question: Question, now: datetime | None) -> tuple[Moment, Question]:
    """Return the days and the clock time that `question` names, and the rest of it."""
    text = question.source_text
    weekday_spans = find_weekdays(text, COMMON_VOCABULARY)
    moment = Moment(frozenset(weekday for span in weekday_spans for weekday in span.weekdays))
    # A span omits the "s" of a plural.
    spans = [(span.start, span.end + text.startswith("s", span.end)) for span in weekday_spans]
    if now and (days := find_relative_days(text, COMMON_VOCABULARY, now.date())):
        day = now.date() + timedelta(days[0].day_offset)
        moment = Moment(moment.weekdays | {day.weekday()}, day)
        spans.append((days[0].start, days[0].end))
    if times := find_times(text, COMMON_VOCABULARY):
        time_span = infer_period(FieldValue(times[0]), fold_text(text), COMMON_VOCABULARY).value
        # A range stays in the question, since one clock time does not account for it.
        if time_span and time_span.end_time is None:
            moment = replace(moment, clock=time_span.start_time)
            spans.append((time_span.start, time_span.end))
    for start, end in spans:
        text = text[:start] + " " * (end - start) + text[end:]
    return moment, replace(question.replace_text(normalize_text(text)), source_text=text)


def parse_duration(normalized_text: str) -> tuple[timedelta, str]:
    """Return the sum of spans such as "2 hours" and "an hour and a half", and the other text."""
    duration = timedelta()
    for unit in DURATION_UNITS:
        template = f"(half )?(?:({DURATION_COUNT})|<one_unit>)( <and_half>)? <{unit}>( <and_half>)?"
        if match := compile_template(template).search(normalized_text):
            count = float(match[2] or 1) / (2 if match[1] else 1)
            duration += timedelta(**{unit: count + (0.5 if match[3] or match[4] else 0)})
            normalized_text = normalized_text[: match.start()] + normalized_text[match.end() :]
    return duration, normalized_text
