"""Questions about the entries of a schedule."""

import re
from collections.abc import Mapping
from datetime import datetime

from inkhop_api.chat.capture import Capture
from inkhop_api.chat.events import read_events
from inkhop_api.chat.formatting import format_bullet, format_list
from inkhop_api.chat.intents.text import describe_time_range
from inkhop_api.chat.moments import Moment, parse_moment
from inkhop_api.chat.question import Question
from inkhop_api.chat.replies import quote_sentences
from inkhop_api.chat.schemas import ChatAction, ChatReply
from inkhop_api.chat.search import has_answer_type, list_terms
from inkhop_api.chat.sentences import Sentence

ORDINAL_SUFFIX_PATTERN = re.compile("(?<=[0-9])(?:st|nd|rd|th)")


def answer_events_question(question: Question, capture: Capture) -> ChatReply | None:
    if not capture.has_intent("events") or question.answer_type == "amount":
        return None
    events = read_events(capture)
    if not (entries := select_entries(question, events, capture)):
        return None
    if len(entries) == 1:
        is_duration = question.answer_type == "duration"
        introduction = describe_time_range(entries, capture) if is_duration else None
        return quote_sentences(
            entries, introduction or "On the schedule:", action=events[entries[0]]
        )
    bullets = [format_bullet(entry.text) for entry in entries]
    answer = format_list(f"There are {len(entries)} on the schedule:", bullets)
    return ChatReply(answer=answer, source_fields=["events"])


def select_entries(
    question: Question, events: Mapping[Sentence, ChatAction], capture: Capture
) -> list[Sentence]:
    """Return the entries that have each content word, at the position that `question` names."""
    starts = {entry: action.start or "" for entry, action in events.items()}
    moment, rest = parse_moment(question, capture.now)
    entries = [entry for entry in events if includes_moment(entry, starts[entry], moment)]
    if question.matches("<relative_days>"):
        entries = [entry for entry in entries if starts[entry].startswith(str(moment.day))]
    rest = rest.remove_matches("<first|last|next|list_words>")
    # An entry has "3 March" where a question may have "March 3rd".
    rest = rest.replace_text(ORDINAL_SUFFIX_PATTERN.sub("", rest.text))
    if rest.matches("<before|after|negations>"):
        return []
    is_named = False
    for term in list_terms(rest):
        matches = [entry for entry in entries if term.match_sentence(entry)]
        if matches or set(term.words).intersection(rest.content_words):
            entries, is_named = matches, True

    if question.matches("<next>"):
        now = capture.now and capture.now.isoformat(timespec="minutes")
        return [entry for entry in entries if now and starts[entry] >= now][:1]
    if question.matches("<first|last>") and question.answer_type != "duration":
        return entries[:1] if question.matches("<first>") else entries[-1:]
    if is_named:
        answer_type = None if question.answer_type == "count" else question.answer_type
        return [entry for entry in entries if has_answer_type((entry,), answer_type, is_named=True)]
    if rest.significant_words:
        return []
    antecedents = [entry for entry in entries if entry.text in question.previous_answer]
    return antecedents if antecedents and question.is_follow_up else entries


def includes_moment(entry: Sentence, start: str, moment: Moment) -> bool:
    if moment.weekdays and datetime.fromisoformat(start).weekday() not in moment.weekdays:
        return False
    if not moment.clock or not entry.times:
        return True
    return moment.clock == entry.times[0] or entry.times[0] < moment.clock < entry.times[-1]
