"""Questions about the value of a field."""

from collections.abc import Sequence

from inkhop_api.chat.actions import create_card_action
from inkhop_api.chat.capture import Capture
from inkhop_api.chat.formatting import (
    end_sentence,
    format_amount,
    format_count,
    format_local_time,
    truncate_text,
)
from inkhop_api.chat.keywords import compile_template
from inkhop_api.chat.question import TIME_TYPES, AnswerType, Question
from inkhop_api.chat.replies import quote_sentences
from inkhop_api.chat.schemas import ChatAction, ChatActionType, ChatReply
from inkhop_api.chat.search import SentenceSearch
from inkhop_api.chat.topics import FieldTopic
from inkhop_api.chat.values import parse_text
from inkhop_api.extraction.tickets.airports import load_airports

ACTION_TYPES_BY_FIELD: dict[str, ChatActionType] = {
    "dueDate": "createReminder",
    "emails": "email",
    "phones": "call",
    "ssid": "joinWifi",
    "start": "createEvent",
}
DEADLINE_FIELDS = ("dueDate", "expiryDate")
PHONE_LABELS = ("mobile", "work", "home")
# No field holds the method of payment or the payer, although "pay" selects several.
PAYMENT_DETAILS_TEMPLATE = "<asks_method> (?:be )?<payment_verbs>|who <payment_verbs>"


def answer_password_question(question: Question, capture: Capture) -> ChatReply | None:
    if not capture.has_intent("password") or not question.matches("<password>"):
        return None
    if capture.get_text("security") == "nopass":
        return ChatReply(
            answer="This network is open, so it needs no password.", source_fields=["security"]
        )
    return ChatReply(
        answer="The password isn't shared with this chat. "
        "Tap the eye next to it on the card to see it."
    )


def answer_field_question(question: Question, capture: Capture) -> ChatReply | None:
    topics = find_topics(question, capture, question.answer_type)
    rest = question
    for topic in topics:
        rest = rest.remove_matches(topic.any_keyword_template)
    rest = rest.remove_matches("<light_verbs>")
    # "When should we get there?" may ask for a printed time, such as that of the doors.
    has_printed_time = question.answer_type in TIME_TYPES and SentenceSearch(rest, []).has_terms
    if rest.significant_words or has_printed_time:
        topics = []
    return describe_fields(topics, question, capture) or describe_labelled_phone(question, capture)


def answer_from_default_field(question: Question, capture: Capture) -> ChatReply | None:
    """Answer "where do we meet?" with the location, once no sentence has its generic words."""
    topics = find_topics(question, capture, question.answer_type)
    if not topics and question.answer_type:
        topics = find_topics(
            question.remove_matches("<light_verbs>"), capture, question.answer_type
        )
    return describe_fields(topics, question, capture)


def find_topics(
    question: Question, capture: Capture, answer_type: AnswerType | None
) -> list[FieldTopic]:
    """Return the topics of `answer_type` whose keywords account for `question`."""

    def find_stems(template: str) -> set[str]:
        return set(" ".join(compile_template(template).findall(question.text)).split())

    if question.matches(PAYMENT_DETAILS_TEMPLATE):
        return []
    # The "time" of "what time" is no keyword of the end time.
    question = question.remove_matches("(?:what|which) (?:time|date)")
    answer_type = "time" if answer_type in TIME_TYPES else answer_type
    value_types = ("place", "text") if answer_type == "person" else (answer_type,)
    topics = [
        topic for topic in capture.topics if not answer_type or topic.value_type in value_types
    ]
    matches = {topic: find_stems(topic.keyword_template) for topic in topics}
    # "Email address" does not also ask for the address.
    named_topics = [
        topic
        for topic, stems in matches.items()
        if stems and not any(stems < other_stems for other_stems in matches.values())
    ]
    if named_topics:
        matched_stems = (find_stems(topic.any_keyword_template) for topic in named_topics)
        return [] if set(question.content_words).difference(*matched_stems) else named_topics

    ranks = {}
    for topic in topics:
        stems = find_stems(topic.any_keyword_template)
        is_default = answer_type in topic.default_for
        if (stems or is_default) and stems.issuperset(question.significant_words):
            ranks[topic] = (len(stems), is_default)
    return [topic for topic, rank in ranks.items() if rank == max(ranks.values())]


def describe_fields(
    topics: Sequence[FieldTopic], question: Question, capture: Capture
) -> ChatReply | None:
    """Return None if a value is missing, since the text may still have it."""
    values = {topic: format_field(topic, capture) for topic in topics}
    field_names = [topic.field_name for topic in topics]
    # Directions and warnings are quoted sentence by sentence.
    if capture.has_intent("directions") and any(topic.value_type == "prose" for topic in topics):
        return None
    if not values or not all(values.values()):
        return None
    if question.answer_type == "clock" and not all(map(capture.has_clock_time, field_names)):
        timestamps = [
            sentence for sentence in capture.sentences if sentence.date_spans and sentence.times
        ]
        return (
            quote_sentences(timestamps) if len(timestamps) == 1 and topics[0].default_for else None
        )
    sentences = [
        end_sentence(topic.answer.format(label=topic.label, value=value))
        for topic, value in values.items()
    ]
    if field_names[-1] in DEADLINE_FIELDS:
        sentences += describe_days_left(field_names[-1], capture)
    action_type = ACTION_TYPES_BY_FIELD.get(field_names[0])
    action = create_card_action(action_type, capture) if action_type else None
    return ChatReply(answer=" ".join(sentences), source_fields=field_names, action=action)


def describe_days_left(field_name: str, capture: Capture) -> list[str]:
    if not capture.now or not (deadline := capture.get_local_time(field_name)):
        return []
    day_count = (deadline.date() - capture.now.date()).days
    if day_count < 0:
        return [f"That was {format_count(-day_count, 'day')} ago."]
    return [f"That's in {format_count(day_count, 'day')}." if day_count else "That's today."]


def describe_labelled_phone(question: Question, capture: Capture) -> ChatReply | None:
    for details in capture.get_entries("phoneDetails"):
        label, number = details.get("label"), parse_text(details.get("number"))
        if label not in PHONE_LABELS or number not in capture.get_texts("phones"):
            continue
        if question.matches(f"<{label}_phone>") and question.matches_only(
            f"<{label}_phone|call|phone_words>"
        ):
            action = ChatAction(type="call", recipient=number)
            return ChatReply(
                answer=f"The {label} number is {number}.", source_fields=["phones"], action=action
            )
    return None


def format_field(topic: FieldTopic, capture: Capture) -> str:
    """Return the field as an answer shows it, or "" if it is empty."""
    field_name = topic.field_name
    if topic.value_type == "amount" and (amount := capture.get_amount(field_name)):
        return format_amount(amount, capture.currency)
    if topic.value_type == "time" and (value := capture.get_local_time(field_name)):
        return format_local_time(
            value, capture.locale, includes_time=capture.has_clock_time(field_name)
        )
    text = truncate_text(capture.get_text(field_name))
    match field_name:
        case "origin" | "destination" if text and (city := capture.get_text(f"{field_name}City")):
            return f"{city} ({text})"
        case "origin" | "destination" if airport := load_airports().get(text):
            return f"{airport.city} ({text})"
        case "security" if text == "nopass":
            return "no password"
        case "security" if text == "WPA":
            return "WPA3" if capture.fields.get("isWpa3") is True else "WPA or WPA2"
        case "isHidden":
            return "hidden" if capture.fields.get("isHidden") is True else "not marked as hidden"
        case _:
            return text
