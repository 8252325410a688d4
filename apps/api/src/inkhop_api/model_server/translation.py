"""Translation by a language model."""

from collections.abc import Sequence

from pydantic import Field

from inkhop_api.errors import BadGatewayError
from inkhop_api.extraction.values.locale_tags import parse_language_code
from inkhop_api.model_server.client import ModelClient
from inkhop_api.schemas import ApiModel
from inkhop_api.translation.schemas import TranslatedBlock, TranslateReply, TranslateRequest

MAX_TOKENS = 4096
INSTRUCTIONS = """\
Translate each string in `blocks` into the language `targetLang`. The strings were read from one \
photo, often a menu or a sign, and may have recognition errors. A sentence may continue across a \
line break. Keep prices, numbers, proper names and every negation. Repeat a string that cannot be \
translated."""


class Translations(ApiModel):
    source_lang: str | None = Field(description="The ISO 639-1 code of the blocks' language")
    translations: list[str] = Field(description="Exactly one string per block, in order")


class ModelTranslationEngine:
    def __init__(self, client: ModelClient, target_languages: Sequence[str]) -> None:
        self._client = client
        self._target_languages = target_languages

    def get_target_languages(self) -> Sequence[str]:
        return self._target_languages

    async def translate_blocks(self, request: TranslateRequest) -> TranslateReply:
        if not request.blocks:
            return TranslateReply(
                blocks=[],
                declined_indexes=[],
                source_lang=request.source_lang,
                is_approximate=False,
            )
        reply = await self._client.generate_reply(
            Translations,
            instructions=INSTRUCTIONS,
            data=request.model_dump(by_alias=True),
            max_tokens=MAX_TOKENS,
        )
        if len(reply.translations) != len(request.blocks):
            raise BadGatewayError(
                "invalid_model_reply",
                f"the reply has {len(reply.translations)} blocks; expected {len(request.blocks)}",
            )
        blocks = [
            TranslatedBlock(source=source, target=target.strip() or source)
            for source, target in zip(request.blocks, reply.translations, strict=True)
        ]
        return TranslateReply(
            blocks=blocks,
            declined_indexes=[
                index for index, block in enumerate(blocks) if block.target == block.source
            ],
            source_lang=request.source_lang or parse_language_code(reply.source_lang),
            is_approximate=False,
        )
