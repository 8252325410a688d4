"""The interface that the built-in and the model-server chat engines implement."""

from typing import Protocol

from inkhop_api.chat.schemas import ChatReply, ChatRequest


class ChatEngine(Protocol):
    async def answer_question(self, request: ChatRequest) -> ChatReply: ...
