"""The request and reply of POST /extract."""

from typing import Annotated, Literal

from pydantic import ConfigDict, Field
from typing_extensions import TypeAliasType

from inkhop_api.extraction.fields import CaptureKind
from inkhop_api.schemas import ApiModel

MAX_TEXT_LINE_COUNT = 1000
MAX_TEXT_LINE_LENGTH = 500

Fraction = Annotated[float, Field(ge=0, le=1)]

ActionType = TypeAliasType(
    "ActionType",
    Literal[
        "addContact",
        "createEvent",
        "createReminder",
        "logExpense",
        "saveNote",
        "joinWifi",
        "translate",
    ],
)
ReadingProblem = TypeAliasType(
    "ReadingProblem", Literal["incomplete", "unsupportedScript", "illegible"]
)


class BoundingBox(ApiModel):
    """A rectangle as fractions of the upright image, with the origin at the top left."""

    x: Fraction
    y: Fraction
    width: Fraction
    height: Fraction


class TextLine(ApiModel):
    # Gives the request and the reply one schema.
    model_config = ConfigDict(json_schema_serialization_defaults_required=False)

    text: Annotated[str, Field(max_length=MAX_TEXT_LINE_LENGTH)]
    bounding_box: BoundingBox
    confidence: Fraction | None = None


class SuggestedAction(ApiModel):
    type: ActionType
    confidence: Fraction


class ExtractionBase(ApiModel):
    suggested_actions: list[SuggestedAction]
    source_lang: str | None
    recognized_text: str
    uncertain_fields: list[str]
    field_regions: dict[str, BoundingBox]
    alternatives: dict[str, list[str]]
    alternative_kinds: list[CaptureKind]
    text_lines: list[TextLine]
    reading_problem: ReadingProblem | None
