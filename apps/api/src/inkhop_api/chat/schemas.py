"""The request and reply of POST /chat."""

from typing import Annotated, Any, Literal, Self
from uuid import UUID

from pydantic import ConfigDict, Field, model_validator

from inkhop_api.chat.field_validation import constrain_fields
from inkhop_api.extraction.fields import CaptureKind
from inkhop_api.extraction.schemas import ActionType
from inkhop_api.schemas import ApiModel, LocaleTag

MAX_QUESTION_LENGTH = 1000
MAX_RECOGNIZED_TEXT_LENGTH = 100_000
MAX_TURN_COUNT = 50
MAX_TURN_LENGTH = 20_000

ChatActionType = ActionType | Literal["call", "email"]
LocalTime = Annotated[str, Field(pattern=r"^[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}$")]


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
    local_time: LocalTime | None = Field(
        default=None, description='The phone\'s date and time, for "now" and "tomorrow".'
    )
    history: list[ChatTurn] = Field(
        default_factory=list,
        max_length=MAX_TURN_COUNT,
        description="The turns before `question`, oldest first.",
    )

    @model_validator(mode="after")
    def validate_fields(self) -> Self:
        self.fields = constrain_fields(self.kind, self.fields)
        return self


class ChatAction(ApiModel):
    """An action to offer with an answer. The card supplies each value that is null."""

    type: ChatActionType
    title: str | None = Field(default=None, description="Of the event or the reminder.")
    start: LocalTime | None = Field(
        default=None, description="The start of the event, or the time of the reminder."
    )
    all_day: bool = Field(default=False, description="Whether only the date of `start` is known.")
    recipient: str | None = Field(default=None, description="The phone number or email address.")


class ChatReply(ApiModel):
    # Release 1.0.0 replies with `answer` only.
    model_config = ConfigDict(json_schema_serialization_defaults_required=False)

    answer: str = Field(
        description='Paragraphs and "- " bullets. A bullet may have a second line, indented by '
        "two spaces. Each of `quotes` is also a paragraph here, between curly quotation marks."
    )
    is_answered: bool = Field(default=True, description="False if no answer was found.")
    quotes: list[str] = Field(
        default_factory=list, description="Sentences of the photo, with wrapped lines joined."
    )
    source_fields: list[str] = Field(
        default_factory=list, description="The keys of `fields` that the answer came from."
    )
    action: ChatAction | None = None
