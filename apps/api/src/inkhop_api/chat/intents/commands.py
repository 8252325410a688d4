"""Requests for an action, such as "Add this to my calendar" and "Remind me tomorrow"."""

import re
from dataclasses import replace
from datetime import date, datetime, time, timedelta

from inkhop_api.chat.actions import (
    create_card_action,
    create_quoted_event,
    create_timed_action,
    describe_action,
    resolve_day,
)
from inkhop_api.chat.capture import Capture
from inkhop_api.chat.events import read_events
from inkhop_api.chat.keywords import normalize_text
from inkhop_api.chat.moments import Moment, parse_duration, parse_moment
from inkhop_api.chat.question import Question
from inkhop_api.chat.replies import decline_question, quote_sentences
from inkhop_api.chat.schemas import ChatAction, ChatActionType, ChatReply
from inkhop_api.chat.search import SentenceSearch
from inkhop_api.chat.sentences import Sentence
from inkhop_api.chat.topics import FieldTopic
from inkhop_api.extraction.values.capitalization import capitalize_initial
from inkhop_api.extraction.vocabulary import COMMON_VOCABULARY

TEMPLATES_BY_ACTION_TYPE: dict[ChatActionType, str] = {
    "createEvent": "<create_event>",
    "addContact": "<add_contact>",
    "logExpense": "<log_expense>",
    "saveNote": "<save_note>",
    "joinWifi": "<join_wifi>",
    "translate": "<translate>",
    "call": "^(?:<command_openers> )*<call>",
    "email": "^(?:<command_openers> )*<email>",
}
# Two spaces are what is left of a removed day or time.
TASK_PATTERN = re.compile(
    r"\bto (\w.*?)(?: at| on| by)?"
    r"(?=  | in (?:an? |\d)| \w+ (?:minute|hour|day|week)s? before\b|[.!?]*$)",
    re.IGNORECASE,
)


def answer_command(question: Question, capture: Capture) -> ChatReply | None:
    if question.matches("<question_words>"):
        return None
    if question.matches("<create_reminder>"):
        if not (reminder := create_reminder(question, capture)):
            return ChatReply(
                answer="When should I remind you? Name one time, like “Remind me tomorrow at 9am”.",
                is_answered=False,
            )
        return offer_action(reminder, capture)
    # "Calls?" and "Email?" ask about a line of the photo.
    is_request = question.matches("^<command_openers>") or not question.source_text.endswith("?")
    for action_type, template in TEMPLATES_BY_ACTION_TYPE.items():
        is_contact = action_type in ("call", "email")
        if not question.matches(template) or (is_contact and not is_request):
            continue
        rest = question.remove_matches(template).remove_matches("<command_words>")
        if is_contact and capture.has_intent("directions"):
            rest = rest.remove_matches("<pharmacies>")
        if not rest.content_words and (action := create_card_action(action_type, capture)):
            return offer_action(action, capture)
        if action_type == "createEvent":
            return offer_named_event(rest, capture) or offer_dated_event(rest, capture)
        if is_contact and not rest.content_words:
            return decline_question()
    return None


def offer_action(action: ChatAction, capture: Capture) -> ChatReply:
    return ChatReply(answer=describe_action(action, capture.locale), action=action)


def offer_named_event(question: Question, capture: Capture) -> ChatReply | None:
    """Offer the entry of a schedule, or else the dated sentence, that `question` names."""
    actions = {event.sentence: event.action for event in read_events(capture)}
    for sentences in (list(actions), capture.sentences):
        for sentence in SentenceSearch(question, sentences).find_sentences("date"):
            if action := actions.get(sentence) or create_quoted_event(sentence, capture):
                return quote_sentences(
                    [sentence], describe_action(action, capture.locale), action=action
                )
    return None


def offer_dated_event(question: Question, capture: Capture) -> ChatReply:
    """Offer an event at the day and time that `question` gives, or else on a date of the card."""
    moment, _ = parse_requested_moment(question, capture)
    if moment.day and moment.clock and not has_passed(moment.day, moment.clock, capture):
        action = create_timed_action("createEvent", None, moment.day, moment.clock)
        return offer_action(action, capture)
    topic = find_time_topic(question, capture)
    start = capture.get_local_time(topic.field_name) if topic else None
    if topic and start and not question.remove_matches(topic.any_keyword_template).content_words:
        clock = start.time() if capture.has_clock_time(topic.field_name) else None
        if not has_passed(start.date(), clock, capture):
            title = ": ".join(filter(None, (topic.label.capitalize(), capture.title)))
            action = create_timed_action("createEvent", title, start.date(), clock)
            reply = offer_action(action, capture)
            return reply.model_copy(update={"source_fields": [topic.field_name]})
    return decline_question("an upcoming date for that")


def parse_requested_moment(question: Question, capture: Capture) -> tuple[Moment, Question]:
    """Extend `parse_moment` by calendar dates, such as "1 March"."""
    request = Sentence(question.source_text, COMMON_VOCABULARY)
    if day := resolve_day(request, capture):
        span = request.date_spans[0]
        question = replace(
            question, source_text=f"{request.text[: span.start]}  {request.text[span.end :]}"
        )
    moment, rest = parse_moment(question, capture.now)
    return replace(moment, day=day or moment.day), rest


def list_time_topics(capture: Capture) -> list[FieldTopic]:
    return [topic for topic in capture.topics if topic.value_type == "time"]


def find_time_topic(question: Question, capture: Capture) -> FieldTopic | None:
    """Return the date field that `question` names, or else the kind's first one."""
    topics = list_time_topics(capture)
    named_topics = [topic for topic in topics if question.matches(topic.keyword_template)]
    return next(iter(named_topics or topics), None)


def has_passed(day: date, clock: time | None, capture: Capture) -> bool:
    return capture.now is not None and datetime.combine(day, clock or time.max) < capture.now


def create_reminder(question: Question, capture: Capture) -> ChatAction | None:
    """Return None if the requested time is not understood, repeats or has passed."""
    moment, rest = parse_requested_moment(question, capture)
    task = TASK_PATTERN.search(rest.source_text)
    title = capitalize_initial(task[1]) if task else None
    offset, text = parse_duration(normalize_text(TASK_PATTERN.sub("", rest.source_text)))
    rest = rest.replace_text(text).remove_matches("<create_reminder|command_words>")
    if len(moment.weekdays) > 1 or rest.matches("<repetitions>"):
        return None

    topic = find_time_topic(rest, capture)
    day, clock = moment.day, moment.clock
    if offset and rest.matches("<before>"):
        if not topic or not (deadline := capture.get_local_time(topic.field_name)):
            return None
        start, has_clock = deadline - offset, capture.has_clock_time(topic.field_name)
        day, clock = start.date(), clock or (start.time() if has_clock else None)
        rest = rest.remove_matches(f"<before>|{topic.any_keyword_template}")
    elif offset and capture.now and not day:
        start = capture.now + offset
        day, clock = start.date(), start.time() if offset.seconds else clock
    elif clock and capture.now and not day:
        day = capture.now.date() + timedelta(days=clock <= capture.now.time())

    if rest.content_words or (not day and (offset or clock or moment.weekdays)):
        return None
    if not day:
        # The card's own reminder is for its first date, as for a check-in and not a check-out.
        is_first_date = topic is next(iter(list_time_topics(capture)), None)
        return ChatAction(type="createReminder", title=title) if is_first_date else None
    if has_passed(day, clock, capture):
        return None
    return create_timed_action("createReminder", title, day, clock)
