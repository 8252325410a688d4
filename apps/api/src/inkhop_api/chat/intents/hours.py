"""Questions about printed opening hours and parking hours."""

from collections.abc import Sequence
from datetime import time

from inkhop_api.chat.capture import Capture
from inkhop_api.chat.formatting import format_clock, join_names
from inkhop_api.chat.moments import ALL_WEEKDAYS, WEEKDAY_NAMES, Moment, parse_moment
from inkhop_api.chat.periods import Period, read_periods
from inkhop_api.chat.question import TIME_TYPES, Question
from inkhop_api.chat.replies import quote_sentences
from inkhop_api.chat.schemas import ChatReply
from inkhop_api.chat.search import list_terms

MAX_QUOTED_PERIOD_COUNT = 10
# A range such as "5:30-10:00" that starts before this hour may be in the evening.
EARLIEST_MORNING_HOUR = 7


def answer_hours_question(question: Question, capture: Capture) -> ChatReply | None:
    if question.answer_type not in (None, *TIME_TYPES):
        return None
    moment, rest = parse_moment(question, capture.now)
    for earlier in question.thread[1:]:
        earlier_moment, _ = parse_moment(earlier, capture.now)
        moment = Moment(
            moment.weekdays or earlier_moment.weekdays, clock=moment.clock or earlier_moment.clock
        )
    has_moment = moment != Moment()

    def is_asked(template: str) -> bool:
        return any(asked.matches(template) for asked in question.thread)

    is_parking = any(sentence.matches("<parking_signs>") for sentence in capture.sentences)
    is_parking &= is_asked("<parking>") and not is_asked("<opening_verbs>")
    is_parking &= bool(has_moment or question.answer_type or question.matches("<now|opening>"))
    is_opening = not is_parking and (
        is_asked("<opening>") or (has_moment and is_asked("<visiting>"))
    )
    rest = rest.remove_matches("<opening|parking|now>" if is_parking else "<opening|visiting|now>")
    rest = rest.remove_matches("<after>") if moment.clock else rest
    if not (is_parking or is_opening or (has_moment and rest.content_words)):
        return None
    if not (periods := select_periods(rest, capture, is_parking=is_parking)):
        return None

    is_yes_or_no = not (question.answer_type or question.matches("<question_words>"))
    if (now := capture.now) and not moment.weekdays and is_yes_or_no:
        moment = Moment(frozenset({now.weekday()}), clock=moment.clock or now.time())
    if moment != Moment():
        return describe_moment(moment, periods, capture.locale, is_opening=is_opening)
    exceptions = [period for period in periods if period.is_exception]
    asks_exception = question.answer_type == "date" and question.matches("<period_exceptions>")
    return quote_periods(exceptions if exceptions and asks_exception else periods)


def select_periods(rest: Question, capture: Capture, *, is_parking: bool) -> list[Period]:
    """Return the periods that have the content words of `rest`, or else the general ones."""
    periods = read_periods(capture.sentences)
    if rest.content_words:
        terms = [term for term in list_terms(rest) if set(term.stems) & set(rest.content_words)]
        return [
            period
            for period in periods
            if all(any(map(term.match_sentence, period.sentences)) for term in terms)
        ]
    if is_parking:
        return [period for period in periods if not period.matches("<opening_verbs>")]
    # With hours that are in no period, such as "open 7am to dusk", a verdict could be wrong.
    unread_sentences = set(capture.sentences).difference(*(period.sentences for period in periods))
    if any(sentence.times and sentence.matches("<opening_verbs>") for sentence in unread_sentences):
        return []
    return [
        period
        for period in periods
        if period.matches("<opening_verbs>") or not period.matches("<special_hours>")
    ]


def describe_moment(
    moment: Moment, periods: Sequence[Period], locale: str | None, *, is_opening: bool
) -> ChatReply:
    """State whether `moment` is within the hours. If that is not certain, only quote them."""
    weekdays = sorted(moment.weekdays or ALL_WEEKDAYS)

    def select_including(clock: time | None) -> list[Period]:
        return [
            period
            for period in periods
            if any(period.includes_moment(weekday, clock) for weekday in weekdays)
        ]

    day_names = [WEEKDAY_NAMES[weekday] for weekday in weekdays]
    day_text = join_names(day_names) if moment.weekdays else None
    clock_text = format_clock(moment.clock, locale) if moment.clock else None
    moment_text = " at ".join(filter(None, (day_text, clock_text)))
    matches, same_day_periods = select_including(moment.clock), select_including(None)
    exceptions = [
        period for period in matches if period.is_exception and (moment.clock or not period.ranges)
    ]
    is_ambiguous = moment.clock and any(
        span.is_period_ambiguous and span.start_time.hour < EARLIEST_MORNING_HOUR
        for period in same_day_periods
        for span in period.ranges
    )
    if is_ambiguous or (matches and len(weekdays) > 1):
        return quote_periods(same_day_periods or matches)
    if exceptions:
        is_closed = is_opening and any(period.matches("<closed>") for period in exceptions)
        return quote_periods(exceptions, f"It's closed on {moment_text}:" if is_closed else None)
    if all(period.is_exception for period in periods):
        return quote_periods(periods)
    if matches:
        verdict = "It's open" if is_opening else "This applies"
        return quote_periods(matches, f"{verdict} on {moment_text}:")
    verdict = "it looks closed" if is_opening else "this does not apply"
    return quote_periods(
        same_day_periods or periods, f"{moment_text} is outside these hours, so {verdict}:"
    )


def quote_periods(periods: Sequence[Period], introduction: str | None = None) -> ChatReply:
    sentences = [
        sentence for period in periods[:MAX_QUOTED_PERIOD_COUNT] for sentence in period.sentences
    ]
    return quote_sentences(sentences, introduction)
