from inkhop_api.chat.schemas import ChatReply, ChatRequest
from inkhop_api.concurrency import enforce_deadline
from inkhop_api.engines import EnginesDependency
from inkhop_api.errors import describe_errors
from inkhop_api.rate_limit.routing import create_limited_router

DEADLINE_SECONDS = 18

router = create_limited_router("chat", lambda settings: settings.chat_requests_per_minute)


@router.post("/chat", responses=describe_errors(400, 401, 408, 413, 422, 429, 502, 503, 504))
async def answer_question(engines: EnginesDependency, body: ChatRequest) -> ChatReply:
    """Answer a question from the fields and the text of one capture."""
    async with enforce_deadline(DEADLINE_SECONDS):
        return await engines.chat.answer_question(body)
