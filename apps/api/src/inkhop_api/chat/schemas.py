"""The request and reply of POST /chat."""

import json
from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from inkhop_api.extraction.fields import CaptureKind
from inkhop_api.schemas import ApiModel, LocaleTag

MAX_QUESTION_LENGTH = 1000
MAX_RECOGNIZED_TEXT_LENGTH = 100_000
MAX_TURN_COUNT = 50
MAX_TURN_LENGTH = 20_000


def replace_lone_surrogates(fields: dict[str, Any]) -> dict[str, Any]:
    """A string cut in the middle of an emoji is valid JSON, but has no UTF-8 encoding."""
    return dict(json.loads(json.dumps(fields, ensure_ascii=False).encode(errors="replace")))


class ChatTurn(ApiModel):
    role: Literal["user", "assistant"]
    text: Annotated[str, Field(max_length=MAX_TURN_LENGTH)]


class ChatRequest(ApiModel):
    capture_id: UUID
    kind: CaptureKind
    fields: Annotated[dict[str, Any], AfterValidator(replace_lone_surrogates)] = Field(
        description="The kind's fields as the user edited them, without the Wi-Fi password. "
        "They are not validated, so an invalid value does not fail the request."
    )
    question: Annotated[str, Field(min_length=1, max_length=MAX_QUESTION_LENGTH)]
    recognized_text: Annotated[str, Field(max_length=MAX_RECOGNIZED_TEXT_LENGTH)] | None = None
    locale: LocaleTag | None = None
    history: list[ChatTurn] = Field(
        default_factory=list,
        max_length=MAX_TURN_COUNT,
        description="The turns before `question`, oldest first.",
    )


class ChatReply(ApiModel):
    answer: str = Field(
        description='Paragraphs and "- " bullets. A bullet may have a second line, indented by '
        "two spaces."
    )
