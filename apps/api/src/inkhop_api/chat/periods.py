"""Printed weekly hours, such as "Mon-Fri 9am-5pm" and "Closed on Sundays"."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field
from datetime import time

from inkhop_api.chat.keywords import compile_template, get_phrases, normalize_text
from inkhop_api.chat.moments import ALL_WEEKDAYS, WeekdaySpan, find_weekdays
from inkhop_api.chat.question import list_content_words
from inkhop_api.chat.sentences import Sentence
from inkhop_api.extraction.dates.time_spans import TimeSpan, find_times
from inkhop_api.extraction.vocabulary import build_phrase_pattern
from inkhop_api.text_folding import fold_text

MAX_HEADING_LENGTH = 30
EXCEPTION_PATTERN = re.compile(build_phrase_pattern(get_phrases("period_exceptions")))

Token = WeekdaySpan | TimeSpan | re.Match[str]


@dataclass(eq=False)
class Period:
    """Without `weekdays` it applies on every day, and without `ranges` at every time."""

    sentences: list[Sentence]
    weekdays: set[int] = field(default_factory=set)
    ranges: list[TimeSpan] = field(default_factory=list)
    # True if the other periods do not apply in it: "closed", "except", "free".
    is_exception: bool = False

    @property
    def is_complete(self) -> bool:
        return sum(map(bool, (self.weekdays, self.ranges, self.is_exception))) > 1

    def matches(self, template: str) -> bool:
        return any(sentence.matches(template) for sentence in self.sentences)

    def includes_moment(self, weekday: int, clock: time | None) -> bool:
        weekdays = self.weekdays or ALL_WEEKDAYS
        if clock is None or not self.ranges:
            return weekday in weekdays
        for span in self.ranges:
            start, end = span.start_time, span.end_time or time.min
            is_overnight = end <= start
            if weekday in weekdays and start <= clock and (is_overnight or clock < end):
                return True
            if is_overnight and (weekday - 1) % 7 in weekdays and clock < end:
                return True
        return False


def read_periods(sentences: Sequence[Sentence]) -> list[Period]:
    """Return the periods in order. One that is only days and times starts with its heading."""
    periods: list[Period] = []
    heading: list[Sentence] = []
    previous_token: Token | None = None
    for sentence in sentences:
        tokens = list(list_tokens(sentence))
        if has_label(sentence):
            is_short = len(sentence.text) <= MAX_HEADING_LENGTH
            heading = [sentence] if tokens or (is_short and not sentence.matches("address")) else []
        for token in tokens:
            if not previous_token or starts_period(token, previous_token, periods[-1], sentence):
                periods.append(Period(list(heading)))
            add_token(periods[-1], token, sentence)
            previous_token = token
        if not tokens:
            if previous_token and sentence.matches("<exemptions>"):
                periods[-1].sentences.append(sentence)
            previous_token = None
    return [
        period
        for period in periods
        if period.is_complete or (period.ranges and period.matches("<opening|parking_signs>"))
    ]


def has_label(sentence: Sentence) -> bool:
    text = compile_template("<day_names|period_exceptions>").sub(
        "", normalize_text(sentence.undated_text)
    )
    return any(map(str.isalpha, list_content_words(text)))


def list_tokens(sentence: Sentence) -> Iterator[Token]:
    """Yield nothing for a sentence with a date, whose hours are not weekly."""
    if sentence.date_spans:
        return
    text = sentence.translation or sentence.text
    tokens: dict[int, Token] = {
        span.start: span for span in find_weekdays(text, sentence.vocabulary)
    }
    tokens |= {span.start: span for span in find_times(text, sentence.vocabulary) if span.end_time}
    if tokens or not has_label(sentence):
        tokens |= {match.start(): match for match in EXCEPTION_PATTERN.finditer(fold_text(text))}
    yield from (tokens[start] for start in sorted(tokens))


def starts_period(token: Token, previous_token: Token, period: Period, sentence: Sentence) -> bool:
    is_same_sentence = sentence is period.sentences[-1]
    if type(token) is type(previous_token):
        return not is_same_sentence and (isinstance(token, WeekdaySpan) or has_label(sentence))
    return period.is_complete or (isinstance(token, re.Match) and bool(period.ranges))


def add_token(period: Period, token: Token, sentence: Sentence) -> None:
    if isinstance(token, WeekdaySpan):
        period.weekdays |= token.weekdays
    elif isinstance(token, TimeSpan):
        period.ranges.append(token)
    else:
        period.is_exception = True
    if sentence not in period.sentences:
        period.sentences.append(sentence)
