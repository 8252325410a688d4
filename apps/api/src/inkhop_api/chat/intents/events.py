"""Questions about the entries of a schedule."""

import re
from collections.abc import Sequence
from datetime import datetime

from inkhop_api.chat.capture import Capture
from inkhop_api.chat.events import Event, read_events
from inkhop_api.chat.formatting import format_bullet, format_list
from inkhop_api.chat.intents.text import describe_time_range
from inkhop_api.chat.moments import Moment, parse_moment
from inkhop_api.chat.question import Question
from inkhop_api.chat.schemas import ChatReply
from inkhop_api.chat.search import MatchLevel, has_answer_type, list_terms

ORDINAL_SUFFIX_PATTERN = re.compile("(?<=[0-9])(?:st|nd|rd|th)")


def answer_events_question(question: Question, capture: Capture) -> ChatReply | None:
    if not capture.has_intent("events") or question.answer_type == "amount":
        return None
    events = select_events(question, read_events(capture), capture)
    if question.answer_type == "place":
        return describe_locations(events)
    if not events:
        return None
    introduction, action = f"There are {len(events)} on the schedule:", None
    if len(events) == 1:
        is_duration = question.answer_type == "duration"
        duration_text = describe_time_range([events[0].sentence], capture) if is_duration else None
        introduction, action = duration_text or "On the schedule:", events[0].action
    answer = format_list(introduction, [event.bullet for event in events])
    return ChatReply(answer=answer, source_fields=["events"], action=action)


def describe_locations(events: Sequence[Event]) -> ChatReply | None:
    if not any(event.location for event in events):
        return None
    if len(events) == 1:
        answer = format_list(f"It's at {events[0].location}:", [events[0].bullet])
        return ChatReply(answer=answer, source_fields=["events"], action=events[0].action)
    bullets = [
        format_bullet(event.title or event.time_text, event.location or "No place given")
        for event in events
    ]
    answer = format_list("Here's where each one is:", bullets)
    return ChatReply(answer=answer, source_fields=["events"])


def select_events(question: Question, schedule: list[Event], capture: Capture) -> list[Event]:
    """Return the events that have each content word, at the position that `question` names."""
    moment, rest = parse_moment(question, capture.now)
    events = [event for event in schedule if includes_moment(event, moment)]
    if question.matches("<relative_days>"):
        events = [event for event in events if event.start.startswith(str(moment.day))]
    is_relative = rest.matches("<before|after>")
    if rest.matches("<negations>") or (is_relative and question.answer_type):
        return []
    rest = rest.remove_matches("<first|last|next|before|after|list_words>")
    # An entry has "3 March" where a question may have "March 3rd".
    rest = rest.replace_text(ORDINAL_SUFFIX_PATTERN.sub("", rest.text))
    is_named = False
    for term in list_terms(rest):
        # The synonyms of a generic word, such as "until" for "deadline", are in every entry.
        min_level = MatchLevel.SYNONYM if term.role == "content" else MatchLevel.LITERAL
        matches = [event for event in events if term.match_sentence(event.sentence) >= min_level]
        if matches or set(term.stems).intersection(rest.content_words):
            events, is_named = matches, True

    if is_relative:
        if not is_named or len(events) != 1:
            return []
        index = schedule.index(events[0])
        return schedule[index + 1 :][:1] if question.matches("<after>") else schedule[:index][-1:]
    if question.matches("<next>"):
        now = capture.now and capture.now.isoformat(timespec="minutes")
        return [event for event in events if now and event.start >= now][:1]
    if question.matches("<first|last>") and question.answer_type != "duration":
        return events[:1] if question.matches("<first>") else events[-1:]
    answer_type = None if question.answer_type == "count" else question.answer_type
    if is_named:
        return [
            event
            for event in events
            if has_answer_type((event.sentence,), answer_type, is_named=True)
        ]
    if rest.significant_words:
        return []
    antecedents = [event for event in events if event.bullet in question.previous_answer]
    is_follow_up = question.is_follow_up or answer_type in ("duration", "clock", "place")
    return antecedents if antecedents and is_follow_up else events


def includes_moment(event: Event, moment: Moment) -> bool:
    if moment.weekdays and datetime.fromisoformat(event.start).weekday() not in moment.weekdays:
        return False
    times = event.sentence.times
    if not moment.clock or not times:
        return True
    return moment.clock == times[0] or times[0] < moment.clock < times[-1]
