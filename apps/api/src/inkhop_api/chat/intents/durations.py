"""Questions about a length of time: of the event, between two times, or from now."""

from datetime import UTC, datetime, time, timedelta, tzinfo
from typing import NamedTuple
from zoneinfo import ZoneInfo

from inkhop_api.chat.actions import resolve_day
from inkhop_api.chat.capture import Capture
from inkhop_api.chat.formatting import (
    format_amount,
    format_clock,
    format_count,
    format_duration,
    format_local_time,
    round_amount,
)
from inkhop_api.chat.intents.fields import find_topics
from inkhop_api.chat.question import Question
from inkhop_api.chat.replies import quote_sentences
from inkhop_api.chat.schemas import ChatReply
from inkhop_api.chat.search import SentenceSearch
from inkhop_api.chat.sentences import Sentence
from inkhop_api.extraction.fields import TIME_ZONES
from inkhop_api.extraction.tickets.airports import load_airports

NIGHTLY_PRICE_TEMPLATE = "<per_night|sums|calculation_words>"


class TimePoint(NamedTuple):
    """A time with its zone, and the field or the sentence that it came from."""

    value: datetime
    has_clock: bool
    source: str | Sentence


def answer_duration_question(question: Question, capture: Capture) -> ChatReply | None:
    if question.matches("<per_night>") and question.matches_only(NIGHTLY_PRICE_TEMPLATE):
        return describe_nightly_price(capture)
    if question.answer_type != "duration":
        return None
    # "Take off" names a time, although "take" alone does not.
    rest = question.remove_matches("<asks_duration|lasting>(?! off)")
    parts = [
        part
        for part in rest.split_at("<interval_links|countdown>")
        if part.significant_words or not question.subject_words.isdisjoint(part.text.split())
    ]
    is_relative = question.is_follow_up and question.matches("<before|after>")
    if len(parts) == 1 and question.previous and is_relative:
        parts.append(question.previous)
    if len(parts) == 2:
        start, end = (find_point(part, capture) for part in parts)
        return describe_interval(start, end, capture)
    if question.matches("<countdown>") and len(parts) < 2:
        point = find_point(parts[0] if parts else question.replace_text(""), capture)
        return describe_countdown(point, capture.now, capture) if point and capture.now else None
    if any(part.significant_words for part in parts):
        return None
    if question.matches("<nights>") and (night_count := count_nights(capture)):
        return ChatReply(
            answer=f"It's {format_count(night_count, 'night')}.", source_fields=["start", "end"]
        )
    start, end = read_field_point("start", capture), read_field_point("end", capture)
    return describe_interval(start, end, capture)


def get_time_zone(capture: Capture, *, is_destination: bool = False) -> tzinfo:
    """Return UTC if the capture names no zone, which leaves differences as on the clock."""
    airport = load_airports().get(capture.get_text("destination" if is_destination else "origin"))
    name = capture.get_text("destinationTimeZone" if is_destination else "timeZone")
    name = name or (airport.time_zone if airport else "")
    if not is_destination:
        return ZoneInfo(name) if name in TIME_ZONES else UTC
    origin_zone = get_time_zone(capture)
    return ZoneInfo(name) if name in TIME_ZONES and origin_zone is not UTC else origin_zone


def read_field_point(field_name: str, capture: Capture) -> TimePoint | None:
    if not (value := capture.get_local_time(field_name)):
        return None
    zone = get_time_zone(capture, is_destination=field_name == "end")
    return TimePoint(value.replace(tzinfo=zone), capture.has_clock_time(field_name), field_name)


def find_point(phrase: Question, capture: Capture) -> TimePoint | None:
    """Return the time that `phrase` names: a field, or else the only time of a sentence."""
    for topic in find_topics(phrase, capture, "time"):
        if point := read_field_point(topic.field_name, capture):
            return point
    sentences = SentenceSearch(phrase, capture.sentences).find_sentences("time")
    if len(sentences) != 1 or len(sentences[0].times) > 1:
        return None
    [sentence] = sentences
    clock = next(iter(sentence.times), None)
    if day := resolve_day(sentence, capture):
        value = datetime.combine(day, clock or time.min)
    elif clock and not sentence.date_spans and (start := capture.get_local_time("start")):
        values = (datetime.combine(start + timedelta(offset), clock) for offset in (-1, 0, 1))
        value = min(values, key=lambda candidate: abs(candidate - start))
    else:
        return None
    return TimePoint(value.replace(tzinfo=get_time_zone(capture)), bool(clock), sentence)


def cite_points(answer: str, *points: TimePoint) -> ChatReply:
    reply = quote_sentences(
        [point.source for point in points if isinstance(point.source, Sentence)], answer
    )
    reply.source_fields += [point.source for point in points if isinstance(point.source, str)]
    return reply


def describe_interval(
    first: TimePoint | None, last: TimePoint | None, capture: Capture
) -> ChatReply | None:
    if not first or not last or first.value == last.value:
        return None
    start, end = sorted((first.value, last.value))
    has_clock = first.has_clock and last.has_clock
    duration = (
        end.astimezone(UTC) - start.astimezone(UTC) if has_clock else end.date() - start.date()
    )
    start_text, end_text = (
        format_clock(value.time(), capture.locale)
        if has_clock and not duration.days
        else format_local_time(value, capture.locale, includes_time=has_clock)
        for value in (start, end)
    )
    has_zone_change = has_clock and start.utcoffset() != end.utcoffset()
    note = ", allowing for the time difference" if has_zone_change else ""
    if not has_clock and last.source == "end":
        duration, note = duration + timedelta(days=1), ", counting both days"
    return cite_points(
        f"It's {format_duration(duration)} from {start_text} to {end_text}{note}.", first, last
    )


def describe_countdown(point: TimePoint, now: datetime, capture: Capture) -> ChatReply:
    value = point.value.replace(tzinfo=None)
    duration = value - now if point.has_clock else value.date() - now.date()
    time_text = format_local_time(value, capture.locale, includes_time=point.has_clock)
    duration_text = format_duration(abs(duration))
    relation = f"is in {duration_text}" if duration.days >= 0 else f"was {duration_text} ago"
    # The request has the phone's clock, but not its zone.
    has_zone = point.has_clock and point.value.tzinfo is not UTC
    note = ", if you're in that time zone" if has_zone else ""
    return cite_points(f"{time_text} {relation if duration else 'is today'}{note}.", point)


def count_nights(capture: Capture) -> int:
    start, end = capture.get_local_time("start"), capture.get_local_time("end")
    return max((end.date() - start.date()).days, 0) if start and end else 0


def describe_nightly_price(capture: Capture) -> ChatReply | None:
    total, currency = capture.get_amount("total"), capture.currency
    night_count = count_nights(capture)
    if not total or not night_count:
        return None
    price_text = format_amount(round_amount(total / night_count, currency), currency)
    stay_text = f"{format_amount(total, currency)} for {format_count(night_count, 'night')}"
    return ChatReply(
        answer=f"{stay_text} is {price_text} a night.", source_fields=["total", "start", "end"]
    )
