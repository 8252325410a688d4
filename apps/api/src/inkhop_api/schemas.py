"""The base model and the types that several routes share."""

from typing import Annotated

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

LocaleTag = Annotated[str, Field(pattern=r"^[A-Za-z]{2,3}([-_][A-Za-z0-9]{1,8}){0,12}$")]


class ApiModel(BaseModel):
    """A JSON object with camelCase keys. A reply always includes every key."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        json_schema_serialization_defaults_required=True,
    )


class ErrorReply(ApiModel):
    code: str
    message: str
