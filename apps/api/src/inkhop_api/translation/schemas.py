"""The requests and replies of POST /translate and GET /languages."""

from typing import Annotated

from pydantic import ConfigDict, Field

from inkhop_api.schemas import ApiModel

MAX_BLOCK_COUNT = 200
MAX_BLOCK_LENGTH = 500

LanguageCode = Annotated[str, Field(pattern=r"^[a-z]{2}$", description="An ISO 639-1 code.")]
TextBlock = Annotated[str, Field(max_length=MAX_BLOCK_LENGTH)]


class TranslateRequest(ApiModel):
    blocks: Annotated[list[TextBlock], Field(max_length=MAX_BLOCK_COUNT)]
    target_lang: LanguageCode
    source_lang: LanguageCode | None = None


class TranslatedBlock(ApiModel):
    source: str
    target: str


class TranslateReply(ApiModel):
    """One block per request block, in order. An untranslated block has `target` = `source`."""

    # Release 1.0.0 replies without `declinedIndexes`.
    model_config = ConfigDict(json_schema_serialization_defaults_required=False)

    blocks: list[TranslatedBlock]
    declined_indexes: list[int] | None = Field(
        default=None,
        description="The blocks that could not be translated. Other unchanged blocks needed no "
        "translation.",
    )
    source_lang: LanguageCode | None
    is_approximate: bool


class LanguagesReply(ApiModel):
    languages: list[LanguageCode]
