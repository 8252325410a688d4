"""Answers about a capture from a language model."""

from typing import Annotated

from pydantic import StringConstraints

from inkhop_api.chat.schemas import ChatRequest
from inkhop_api.model_server.client import ModelClient
from inkhop_api.schemas import ApiModel

MAX_TOKENS = 1024
INSTRUCTIONS = """\
Answer `question`, which is about a photo. `fields` holds the photo's details as the user \
corrected them, so it outranks `recognizedText`. `history` holds the earlier turns.
- Answer briefly, in the language of the question, in plain paragraphs and "- " bullets.
- If the photo does not hold the answer, say so. Do not guess.
- Sort dishes for a diet into likely, not suitable, and ask the staff.
- Never promise that a dish is free of an allergen.
- Never give a dose that the label does not print."""


class Answer(ApiModel):
    answer: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1)]


class ModelChatEngine:
    def __init__(self, client: ModelClient) -> None:
        self._client = client

    async def answer_question(self, request: ChatRequest) -> str:
        reply = await self._client.generate_reply(
            Answer,
            instructions=INSTRUCTIONS,
            data=request.model_dump(by_alias=True, exclude={"capture_id"}),
            max_tokens=MAX_TOKENS,
        )
        return reply.answer
