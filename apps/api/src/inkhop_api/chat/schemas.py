"""The request and reply of POST /chat."""

from typing import Annotated, Any, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from inkhop_api.chat.field_validation import constrain_fields
from inkhop_api.extraction.fields import CaptureKind
from inkhop_api.schemas import ApiModel, LocaleTag

MAX_QUESTION_LENGTH = 1000
MAX_RECOGNIZED_TEXT_LENGTH = 100_000
MAX_TURN_COUNT = 50
MAX_TURN_LENGTH = 20_000


class ChatTurn(ApiModel):
    role: Literal["user", "assistant"]
    text: Annotated[str, Field(max_length=MAX_TURN_LENGTH)]


class ChatRequest(ApiModel):
    capture_id: UUID
    kind: CaptureKind
    fields: dict[str, Any] = Field(
        description="The kind's fields as the user edited them, without the Wi-Fi password. "
        "An unknown key or a value of another type is ignored, and a long value is truncated."
    )
    question: Annotated[str, Field(min_length=1, max_length=MAX_QUESTION_LENGTH)]
    recognized_text: Annotated[str, Field(max_length=MAX_RECOGNIZED_TEXT_LENGTH)] | None = None
    locale: LocaleTag | None = None
    history: list[ChatTurn] = Field(
        default_factory=list,
        max_length=MAX_TURN_COUNT,
        description="The turns before `question`, oldest first.",
    )

    @model_validator(mode="after")
    def validate_fields(self) -> Self:
        self.fields = constrain_fields(self.kind, self.fields)
        return self


class ChatReply(ApiModel):
    answer: str = Field(
        description='Paragraphs and "- " bullets. A bullet may have a second line, indented by '
        "two spaces."
    )
