import pytest

from inkhop_api.chat.field_validation import constrain_fields
from tests.chat.conftest import FIELDS_BY_KIND


@pytest.mark.parametrize("kind", FIELDS_BY_KIND)
def test_valid_fields_are_unchanged(kind):
    assert constrain_fields(kind, FIELDS_BY_KIND[kind]) == FIELDS_BY_KIND[kind]


def test_a_key_of_another_kind_is_dropped():
    assert constrain_fields("sign", {"title": "Exit", "items": []}) == {"title": "Exit"}


@pytest.mark.parametrize("value", [["Exit"], {"text": "Exit"}, True])
def test_a_value_of_another_type_becomes_null(value):
    assert constrain_fields("sign", {"title": value}) == {"title": None}


def test_a_number_becomes_text():
    assert constrain_fields("receipt", {"total": 23.4}) == {"total": "23.4"}


def test_a_text_is_truncated_to_its_limit():
    fields = constrain_fields("menu", {"items": [{"name": "a" * 100_000}]})

    assert fields == {"items": [{"name": "a" * 1000}]}


def test_a_list_is_truncated_to_its_limit():
    assert len(constrain_fields("menu", {"items": [{"name": "Soup"}] * 5000})["items"]) == 1000
