import pytest

from inkhop_api.extraction.kinds.registry import KINDS
from inkhop_api.model_server.field_replies import build_field_reply_model
from inkhop_api.model_server.flat_schema import build_flat_schema

PORTABLE_KEYWORDS = {
    "type",
    "enum",
    "description",
    "items",
    "properties",
    "required",
    "additionalProperties",
}


def build_kind_schema(kind):
    return build_flat_schema(build_field_reply_model(KINDS[kind].field_model))


def walk_schema(schema):
    yield schema
    children = [schema["items"]] if "items" in schema else schema.get("properties", {}).values()
    for child in children:
        yield from walk_schema(child)


@pytest.mark.parametrize("kind", KINDS)
def test_every_node_has_a_type_and_only_portable_keywords(kind):
    for node in walk_schema(build_kind_schema(kind)):
        assert {"type"} <= node.keys() <= PORTABLE_KEYWORDS


def test_a_nested_model_is_inlined_with_required_nullable_fields():
    assert build_kind_schema("receipt")["properties"]["items"]["items"] == {
        "type": "object",
        "properties": {
            "name": {"type": ["string", "null"]},
            "amount": {
                "type": ["string", "null"],
                "description": "A positive decimal without symbol or grouping: 1234.50",
            },
        },
        "required": ["name", "amount"],
        "additionalProperties": False,
    }


def test_an_enumeration_keeps_its_values():
    assert build_kind_schema("wifi")["properties"]["security"]["enum"] == ["WPA", "WEP", "nopass"]
