from fastapi import APIRouter, Request

from inkhop_api.chat.engine import ChatEngine
from inkhop_api.chat.schemas import ChatReply, ChatRequest
from inkhop_api.concurrency import enforce_deadline
from inkhop_api.errors import describe_errors
from inkhop_api.rate_limit.dependency import limit_requests

DEADLINE_SECONDS = 18

router = APIRouter(
    dependencies=[limit_requests("chat", lambda settings: settings.chat_requests_per_minute)]
)


@router.post("/chat", responses=describe_errors(400, 401, 408, 413, 422, 429, 502, 503, 504))
async def answer_question(request: Request, body: ChatRequest) -> ChatReply:
    """Answer a question from the fields and the text of one capture."""
    engine: ChatEngine = request.app.state.chat_engine
    async with enforce_deadline(DEADLINE_SECONDS):
        return ChatReply(answer=await engine.answer_question(body))
