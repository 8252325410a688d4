"""What the model-server engines need from a server. openai_client.py implements it."""

from collections.abc import Mapping
from typing import Protocol, TypeVar

from pydantic import BaseModel

ReplyT = TypeVar("ReplyT", bound=BaseModel)


class ModelClient(Protocol):
    async def generate_reply(
        self,
        reply_type: type[ReplyT],
        *,
        instructions: str,
        data: Mapping[str, object],
        max_tokens: int,
        jpeg_bytes: bytes | None = None,
    ) -> ReplyT:
        """Return the model's reply. Request content belongs in `data`, never in `instructions`."""

    async def transcribe_wav(self, wav_bytes: bytes) -> str: ...
