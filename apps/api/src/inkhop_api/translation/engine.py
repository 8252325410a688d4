"""The interface that the built-in and the model-server translation engines implement."""

from collections.abc import Sequence
from typing import Protocol

from inkhop_api.translation.schemas import TranslateReply, TranslateRequest


class TranslationEngine(Protocol):
    def get_target_languages(self) -> Sequence[str]: ...

    async def translate_blocks(self, request: TranslateRequest) -> TranslateReply:
        """Translate into `request.target_lang`, which the router has checked to be supported."""
        ...
