"""The answer to a question that no other handler recognizes."""

from inkhop_api.chat.capture import Capture
from inkhop_api.chat.formatting import join_names, join_paragraphs
from inkhop_api.chat.question import Question

MAX_SUGGESTED_FIELD_COUNT = 4


def describe_capabilities(question: Question, capture: Capture) -> str:
    if question.has_only_keywords("thanks|thank|cheers|great|perfect|very|lot"):
        return "You're welcome!"
    is_greeting = question.has_only_keywords("hello|hi|hey|help|ask|can you do")
    return join_paragraphs(
        None if is_greeting else "I can't find that in this capture.",
        f"You can ask me {join_names(list_capabilities(capture), 'or')}.",
    )


def list_capabilities(capture: Capture) -> list[str]:
    if capture.has_intent("diets"):
        return ["what a dish is", "what's cheapest", "about diets and allergens"]
    if capture.has_intent("items"):
        return ["what you bought", "to work out a tip", "to split the bill"]
    labels = [topic.label for topic in capture.topics if capture.get_text(topic.field_name)][
        :MAX_SUGGESTED_FIELD_COUNT
    ]
    last_capability = f"for the {join_names(labels, 'or')}" if labels else "which dates it mentions"
    return ["what it says", "where a word appears", last_capability]
