"""Questions about the value of a field."""

from inkhop_api.chat.capture import Capture
from inkhop_api.chat.events import format_events
from inkhop_api.chat.field_topics import DATE_FIELDS, SUBJECT_KEYWORDS
from inkhop_api.chat.formatting import end_sentence, format_amount, format_local_time, truncate_text
from inkhop_api.chat.question import Question, split_words
from inkhop_api.extraction.kinds.definition import FieldTopic


def answer_password_question(question: Question, capture: Capture) -> str | None:
    if not capture.has_intent("password") or not question.has_keyword(
        "password|pass|passphrase|passcode|key"
    ):
        return None
    if capture.get_text("security") == "nopass":
        return "This network is open, so it needs no password."
    return "The password isn't shared with this chat. Tap the eye next to it on the card to see it."


def answer_field_question(question: Question, capture: Capture) -> str | None:
    topics = find_named_topics(question, capture) or find_implied_topics(question, capture)
    return " ".join(describe_field(topic, capture) for topic in topics) or None


def find_named_topics(question: Question, capture: Capture) -> list[FieldTopic]:
    matches = {topic: question.find_keyword_words(topic.keywords) for topic in capture.topics}
    if question.text.startswith(("when", "what time")):
        # "When does the gate close" does not ask for the gate.
        matches = {topic: matches[topic] for topic in matches if topic.field_name in DATE_FIELDS}
    # "Email address" does not also ask for the address.
    return [
        topic
        for topic, words in matches.items()
        if words and not any(words < other_words for other_words in matches.values())
    ]


def find_implied_topics(question: Question, capture: Capture) -> list[FieldTopic]:
    """Return the topics whose weak keywords account for all the content words of `question`."""
    title = truncate_text(capture.get_text("name") or capture.get_text("title"))
    subject_words = question.find_keyword_words("|".join([SUBJECT_KEYWORDS, *split_words(title)]))
    matches = {
        topic: words
        for topic in capture.topics
        if (words := question.find_keyword_words(topic.weak_keywords))
    }
    if set(question.content_words).difference(subject_words, *matches.values()):
        return []
    # "When is the flight" asks for the time only, and "what's my flight" for the number.
    return [topic for topic, words in matches.items() if words - subject_words] or list(matches)


def describe_field(topic: FieldTopic, capture: Capture) -> str:
    if value := format_field(topic.field_name, capture):
        return end_sentence(topic.template.format(label=topic.label, value=value))
    return f"I can't find the {topic.label} in this capture."


def format_field(field_name: str, capture: Capture) -> str:
    """Return the field as an answer shows it, or "" if it is empty."""
    text = truncate_text(capture.get_text(field_name))
    match field_name:
        case "total" | "tax" | "price" if amount := capture.get_amount(field_name):
            return format_amount(amount, capture.currency)
        case _ if field_name in DATE_FIELDS:
            is_all_day = capture.fields.get("allDay") is True
            return format_local_time(text, capture.locale, includes_time=not is_all_day)
        case "events":
            return format_events(capture)
        case "security" if text == "nopass":
            return "no password"
        case "security" if text == "WPA":
            return "WPA3" if capture.fields.get("isWpa3") is True else "WPA or WPA2"
        case "isHidden":
            return "hidden" if capture.fields.get("isHidden") is True else "not marked as hidden"
        case _:
            return text
