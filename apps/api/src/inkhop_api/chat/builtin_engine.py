"""Chat without a model server. An answer accounts for every content word, or is not given."""

from inkhop_api.chat.capture import Capture
from inkhop_api.chat.intents.arithmetic import answer_arithmetic_question
from inkhop_api.chat.intents.commands import answer_command
from inkhop_api.chat.intents.diets import answer_diet_question
from inkhop_api.chat.intents.durations import answer_duration_question
from inkhop_api.chat.intents.events import answer_events_question
from inkhop_api.chat.intents.fallback import answer_greeting, decline_with_advice
from inkhop_api.chat.intents.fields import (
    answer_field_question,
    answer_from_default_field,
    answer_password_question,
)
from inkhop_api.chat.intents.hours import answer_hours_question
from inkhop_api.chat.intents.items import answer_item_question
from inkhop_api.chat.intents.medicine import answer_medicine_question, answer_supply_question
from inkhop_api.chat.intents.prices import answer_price_comparison
from inkhop_api.chat.intents.rates import answer_rate_question
from inkhop_api.chat.intents.text import (
    answer_dates_question,
    answer_search_question,
    answer_summary_question,
)
from inkhop_api.chat.keywords import get_phrases, normalize_text
from inkhop_api.chat.question import parse_question
from inkhop_api.chat.schemas import ChatReply, ChatRequest
from inkhop_api.concurrency import WorkerPool

# From the most specific to the most general. A handler returns None to pass.
INTENT_HANDLERS = (
    answer_greeting,
    answer_password_question,
    answer_command,
    answer_hours_question,
    answer_supply_question,
    answer_duration_question,
    answer_arithmetic_question,
    answer_price_comparison,
    answer_diet_question,
    answer_item_question,
    answer_rate_question,
    answer_events_question,
    answer_field_question,
    answer_dates_question,
    answer_summary_question,
    answer_medicine_question,
    answer_search_question,
    answer_from_default_field,
)


class BuiltinChatEngine:
    def __init__(self) -> None:
        self._worker_pool = WorkerPool(thread_count=2, max_job_count=64)

    async def answer_question(self, request: ChatRequest) -> ChatReply:
        return await self._worker_pool.run_job(lambda: build_reply(request))


def build_reply(request: ChatRequest) -> ChatReply:
    capture = Capture(request)
    known_words = list_known_words(capture)
    question = parse_question(request.question, request.history, capture.subject_words, known_words)
    for handle_intent in INTENT_HANDLERS:
        if reply := handle_intent(question, capture):
            return reply
    return decline_with_advice(question, capture)


def list_known_words(capture: Capture) -> set[str]:
    """Return the words to correct misspellings to. More would turn "contract" into "contact"."""
    keywords = [keyword for topic in capture.topics for keyword in topic.keywords]
    stems = normalize_text(", ".join([*keywords, *get_phrases("often_misspelled")])).split()
    return capture.subject_words.union(stems, *(dish.name_stems for dish in capture.dishes))
