"""Lenient validation of a card's edited fields against the field model of its kind."""

from functools import cache
from typing import Any

from inkhop_api.extraction.fields import CaptureKind
from inkhop_api.extraction.kinds.registry import KINDS

# For a string whose schema has a pattern, a format or an enum in place of a length limit.
DEFAULT_MAX_LENGTH = 320

JsonSchema = dict[str, Any]


@cache
def build_fields_schema(kind: CaptureKind) -> JsonSchema:
    return KINDS[kind].field_model.model_json_schema(ref_template="{model}")


def constrain_fields(kind: CaptureKind, fields: dict[str, Any]) -> dict[str, Any]:
    """Return the keys of `fields` that `kind` has, within their schema's types and lengths.

    Formats are not checked, so a half-typed value such as "30,00" is kept.
    """
    definitions = build_fields_schema(kind).get("$defs", {})

    def constrain_object(values: dict[str, Any], schema: JsonSchema) -> dict[str, Any]:
        properties = schema["properties"]
        return {
            key: constrain_value(values[key], properties[key])
            for key in properties
            if key in values
        }

    def constrain_value(value: object, schema: JsonSchema) -> object:
        match value, schema:
            case _, {"$ref": name}:
                return constrain_value(value, definitions[name])
            case _, {"anyOf": [non_null_schema, *_]}:
                return constrain_value(value, non_null_schema)
            case dict(values), {"type": "object"}:
                return constrain_object(values, schema)
            case list(entries), {"items": entry_schema, "maxItems": max_count}:
                return [constrain_value(entry, entry_schema) for entry in entries[:max_count]]
            case bool(), _:
                return value if schema["type"] == "boolean" else None
            case str() | int() | float(), {"type": "string"}:
                text = str(value)[: schema.get("maxLength", DEFAULT_MAX_LENGTH)]
                # A string cut in the middle of an emoji is valid JSON, but has no UTF-8 encoding.
                return text.encode(errors="replace").decode()
        return None

    return constrain_object(fields, build_fields_schema(kind))
