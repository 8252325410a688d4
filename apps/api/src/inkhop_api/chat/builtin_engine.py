"""Chat without a model server: the first intent handler that recognizes the question answers."""

from inkhop_api.chat.capture import Capture
from inkhop_api.chat.intents.bill import answer_bill_question
from inkhop_api.chat.intents.diets import answer_diet_question
from inkhop_api.chat.intents.fallback import describe_capabilities
from inkhop_api.chat.intents.fields import answer_field_question, answer_password_question
from inkhop_api.chat.intents.items import answer_item_list, answer_item_question
from inkhop_api.chat.intents.medicine import answer_medicine_question
from inkhop_api.chat.intents.prices import answer_price_comparison
from inkhop_api.chat.intents.text import (
    answer_dates_question,
    answer_definition_question,
    answer_search_question,
    answer_summary_question,
)
from inkhop_api.chat.question import parse_question
from inkhop_api.chat.schemas import ChatRequest
from inkhop_api.concurrency import WorkerPool

# From the most specific to the most general. A handler returns None to pass.
INTENT_HANDLERS = (
    answer_password_question,
    answer_bill_question,
    answer_price_comparison,
    answer_diet_question,
    answer_dates_question,
    answer_item_list,
    answer_field_question,
    answer_medicine_question,
    answer_item_question,
    answer_summary_question,
    answer_search_question,
    answer_definition_question,
)


class BuiltinChatEngine:
    def __init__(self) -> None:
        self._worker_pool = WorkerPool(thread_count=2, max_job_count=64)

    async def answer_question(self, request: ChatRequest) -> str:
        return await self._worker_pool.run_job(lambda: build_answer(request))


def build_answer(request: ChatRequest) -> str:
    question = parse_question(request.question, request.history)
    capture = Capture(request.kind, request.fields, request.recognized_text or "", request.locale)
    for handle_intent in INTENT_HANDLERS:
        if answer := handle_intent(question, capture):
            return answer
    return describe_capabilities(question, capture)
