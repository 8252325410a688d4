"""Normalization and validation of one field value."""

import re
from decimal import Decimal
from typing import Any

from pydantic import ValidationError

from inkhop_api.schemas import ApiModel

# Spaces at either end are significant in these fields.
VERBATIM_FIELDS = ("ssid", "password")


def normalize_phone_number(printed_number: str) -> str:
    """Return `printed_number` in digits, "+", spaces and dashes, without a "(0)" trunk prefix."""
    dashed_number = re.sub(r"[.‐-―−]", "-", printed_number.replace("(0)", " "))
    spaced_number = " ".join(re.sub(r"[^0-9+-]", " ", dashed_number).split())
    return re.sub(r" ?([+-]) ?", r"\1", spaced_number)


def normalize_value(field_name: str, value: object) -> object:
    match value:
        case list():
            return [normalize_value(field_name, entry) for entry in value]
        case dict():
            return {key: normalize_value(key, entry) for key, entry in value.items()}
        case Decimal():
            return f"{value:.2f}"
        case str() if field_name == "phones":
            return normalize_phone_number(value)
        case str() if field_name not in VERBATIM_FIELDS:
            return value.strip() or None
        case _:
            return value


def normalize_field(model: type[ApiModel], field_name: str, value: object) -> Any:  # noqa: ANN401
    """Return `value` as `model` stores it under `field_name`, or None if it is invalid."""
    try:
        fields = model.model_validate({field_name: normalize_value(field_name, value)})
    except ValidationError:
        return None
    return getattr(fields, field_name)
