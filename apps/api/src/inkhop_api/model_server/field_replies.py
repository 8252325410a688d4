"""The reply that a model gives for a kind, derived from that kind's field model.

It checks structure only. `build_reply` validates each value, so that one malformed value is
dropped and does not fail the extraction.
"""

from functools import cache
from types import GenericAlias
from typing import Any, Literal, get_args, get_origin

from pydantic import Field, create_model
from typing_extensions import TypeAliasType

from inkhop_api.extraction.fields import Amount, CurrencyCode, LocalDate, LocalDateTime
from inkhop_api.schemas import ApiModel

FORMAT_DESCRIPTIONS: dict[object, str] = {
    Amount: "A positive decimal without symbol or grouping: 1234.50",
    CurrencyCode: "An ISO 4217 code",
    LocalDate: "YYYY-MM-DD",
    LocalDateTime: "YYYY-MM-DDTHH:MM:SS in the printed local time, without an offset",
}


def relax_annotation(annotation: object) -> object:
    """Return `annotation` with each constrained scalar replaced by a nullable string."""
    if isinstance(annotation, TypeAliasType):
        return relax_annotation(annotation.__value__)
    if get_origin(annotation) is list:
        return GenericAlias(list, relax_annotation(get_args(annotation)[0]))
    if isinstance(annotation, type) and issubclass(annotation, ApiModel):
        return relax_model(annotation)
    if annotation is bool or get_origin(annotation) is Literal:
        return annotation
    return str | None


def describe_format(annotation: object) -> str | None:
    members = (annotation, *get_args(annotation))
    return next((text for alias, text in FORMAT_DESCRIPTIONS.items() if alias in members), None)


def relax_model(model: type[ApiModel]) -> type[ApiModel]:
    definitions: dict[str, Any] = {
        name: (
            relax_annotation(field.annotation),
            Field(description=describe_format(field.annotation)),
        )
        for name, field in model.model_fields.items()
    }
    return create_model(model.__name__, __base__=ApiModel, **definitions)


@cache
def build_field_reply_model(field_model: type[ApiModel]) -> type[ApiModel]:
    description = "The keys whose values are inferred or hard to read"
    return create_model(
        field_model.__name__,
        __base__=relax_model(field_model),
        uncertain_fields=(list[str], Field(description=description)),
    )
