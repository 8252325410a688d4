"""JSON schemas in the subset that constrained decoding supports on common model servers."""

from functools import cache
from typing import Any

from pydantic import BaseModel

JsonSchema = dict[str, Any]

SUPPORTED_KEYWORDS = ("type", "enum", "description")


def flatten_schema(schema: JsonSchema, definitions: dict[str, JsonSchema]) -> JsonSchema:
    if "$ref" in schema:
        schema = definitions[schema["$ref"]] | schema
    flat_schema = {keyword: schema[keyword] for keyword in SUPPORTED_KEYWORDS if keyword in schema}
    if "items" in schema:
        flat_schema["items"] = flatten_schema(schema["items"], definitions)
    if "properties" in schema:
        flat_schema["properties"] = {
            name: flatten_schema(property_schema, definitions)
            for name, property_schema in schema["properties"].items()
        }
        flat_schema["required"] = list(schema["properties"])
        flat_schema["additionalProperties"] = False
    return flat_schema


@cache
def build_flat_schema(model: type[BaseModel]) -> JsonSchema:
    """Return `model`'s schema with references inlined, no constraints and every key required."""
    schema = model.model_json_schema(ref_template="{model}", union_format="primitive_type_array")
    return flatten_schema(schema, schema.get("$defs", {}))
