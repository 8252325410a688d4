"""The replies to a greeting, and to a question that no handler answers."""

from inkhop_api.chat.actions import create_card_action
from inkhop_api.chat.capture import Capture
from inkhop_api.chat.intents.medicine import PHARMACIST_ADVICE
from inkhop_api.chat.question import Question
from inkhop_api.chat.replies import decline_question, quote_sentences
from inkhop_api.chat.schemas import ChatReply
from inkhop_api.chat.search import SentenceSearch


def answer_greeting(question: Question, capture: Capture) -> ChatReply | None:
    if question.matches("^<thanks>(?: <thanks>)?$"):
        return ChatReply(answer="You're welcome!")
    if question.matches("^<greetings>$"):
        return ChatReply(answer=describe_capabilities(capture))
    return None


def decline_with_advice(question: Question, capture: Capture) -> ChatReply:
    advice, action = describe_capabilities(capture), None
    if capture.has_intent("directions"):
        advice = PHARMACIST_ADVICE
    elif action := create_card_action("email", capture) or create_card_action("call", capture):
        advice = f"You could ask at {action.recipient}."
    if not (sentence := SentenceSearch(question, capture.sentences).find_related_sentence()):
        return decline_question(advice=advice, action=action)
    introduction = f"{decline_question().answer} This is the closest:"
    reply = quote_sentences([sentence], introduction, advice=advice, action=action)
    return reply.model_copy(update={"is_answered": False})


def describe_capabilities(capture: Capture) -> str:
    if capture.has_intent("diets"):
        return "You can ask me what a dish is, what's cheapest or about diets and allergens."
    if capture.has_intent("items"):
        return "You can ask me what you bought, to work out a tip or to split the bill."
    return "You can ask me about anything that the photo says."
