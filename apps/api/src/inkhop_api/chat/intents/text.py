"""Questions about the text of a capture: a summary, its dates or a printed fact."""

from collections.abc import Sequence
from datetime import datetime, time, timedelta

from inkhop_api.chat.actions import create_quoted_event, resolve_day
from inkhop_api.chat.capture import Capture
from inkhop_api.chat.dishes import format_dishes
from inkhop_api.chat.formatting import (
    format_bullet,
    format_clock,
    format_duration,
    format_list,
    format_local_time,
)
from inkhop_api.chat.intents.fields import format_field
from inkhop_api.chat.question import TIME_TYPES, Question
from inkhop_api.chat.replies import decline_question, quote_sentences
from inkhop_api.chat.schemas import ChatAction, ChatReply
from inkhop_api.chat.search import DURATION_TEMPLATE, SentenceSearch, has_answer_type
from inkhop_api.chat.sentences import Sentence
from inkhop_api.extraction.dates.time_spans import measure_duration_minutes

MAX_LISTED_SENTENCE_COUNT = 15


def answer_summary_question(question: Question, capture: Capture) -> ChatReply | None:
    if question.answer_type or not question.matches_only("<summary>|^<summary_questions>$"):
        return None
    values = {topic: value for topic in capture.topics if (value := format_field(topic, capture))}
    bullets = [
        format_bullet(f"{topic.label.capitalize()}: {value}") for topic, value in values.items()
    ]
    bullets += format_dishes(capture.dishes)
    if capture.sentences and (capture.has_intent("full_text") or not bullets):
        bullets = [
            format_bullet(sentence.text, sentence.translation) for sentence in capture.sentences
        ]
        return ChatReply(answer=format_list("It says:", bullets, MAX_LISTED_SENTENCE_COUNT))
    if not bullets:
        return decline_question("any text")
    answer = format_list("Here's what I can see:", bullets, MAX_LISTED_SENTENCE_COUNT)
    return ChatReply(answer=answer, source_fields=[topic.field_name for topic in values])


def answer_dates_question(question: Question, capture: Capture) -> ChatReply | None:
    if not question.matches_only("<date_list>"):
        return None
    sentences = [
        sentence
        for sentence in capture.sentences
        if has_answer_type((sentence,), "date", is_named=False)
    ]
    if not sentences:
        return decline_question("any dates")
    return quote_sentences(sentences[:MAX_LISTED_SENTENCE_COUNT])


def answer_search_question(question: Question, capture: Capture) -> ChatReply | None:
    if capture.has_intent("directions"):
        return None
    search = SentenceSearch(question, capture.sentences)
    answer_type = question.thread_answer_type
    # Among items and in a card's own times, a value without a term is about something else.
    is_covered = (
        capture.dishes
        if answer_type in ("amount", "count")
        else answer_type == "duration" and capture.get_text("start")
    )
    if not search.has_terms and (is_covered or answer_type == "count"):
        return None
    sentences = search.find_sentences(answer_type) or search.find_sentences(question.answer_type)
    if not sentences:
        return None
    if answer_type == "duration":
        return quote_sentences(sentences, describe_time_range(sentences, capture))
    sentence, *others = sentences
    if answer_type in TIME_TYPES and not others and (day := resolve_day(sentence, capture)):
        midnight = datetime.combine(day, time.min)
        day_text = format_local_time(midnight, capture.locale, includes_time=False)
        introduction = None if answer_type == "clock" else f"The date given is {day_text}."
        action = create_quoted_event(sentence, capture)
        return quote_sentences(sentences, introduction, action=action)
    return quote_sentences(sentences, action=suggest_contact_action(sentence))


def suggest_contact_action(sentence: Sentence) -> ChatAction | None:
    if sentence.voice_number:
        return ChatAction(type="call", recipient=sentence.voice_number)
    return ChatAction(type="email", recipient=sentence.emails[0]) if sentence.emails else None


def describe_time_range(sentences: Sequence[Sentence], capture: Capture) -> str | None:
    """Return the time between the two clock times of `sentences`, unless they print a duration."""
    times = [clock for sentence in sentences for clock in sentence.times]
    date_count = sum(len(sentence.date_spans) for sentence in sentences)
    if (
        len(times) != 2
        or date_count > 1
        or any(sentence.matches(DURATION_TEMPLATE) for sentence in sentences)
    ):
        return None
    is_range = any(span.end_time for sentence in sentences for span in sentence.time_spans)
    if not is_range and times[1] <= times[0]:
        return None
    start_text, end_text = (format_clock(clock, capture.locale) for clock in times)
    duration = timedelta(minutes=measure_duration_minutes(*times))
    return f"It's {format_duration(duration)} from {start_text} to {end_text}."
