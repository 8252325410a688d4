from datetime import datetime
from decimal import Decimal

import pytest

from inkhop_api.extraction.engine import CaptureContext, RawExtraction
from inkhop_api.extraction.field_values import FieldValue
from inkhop_api.extraction.reply import build_reply


def build_reply_for(kind, field_values, source_lang=None):
    raw_extraction = RawExtraction(kind, field_values, "", source_lang)
    return build_reply(raw_extraction, CaptureContext(datetime(2027, 1, 9), "en-US"))


def test_an_amount_has_two_decimals():
    assert build_reply_for("receipt", {"total": FieldValue(Decimal("7.5"))}).fields.total == "7.50"


def test_an_invalid_value_is_dropped_with_its_uncertainty():
    reply = build_reply_for("receipt", {"currency": FieldValue("euros", is_uncertain=True)})

    assert (reply.fields.currency, reply.uncertain_fields) == (None, [])


def test_a_list_entry_is_named_by_its_index_among_the_valid_entries():
    emails = [FieldValue("not an address"), FieldValue("ada@example.com", is_uncertain=True)]

    assert build_reply_for("businessCard", {"emails": emails}).uncertain_fields == ["emails.0"]


def test_an_end_before_the_start_is_dropped():
    field_values = {
        "start": FieldValue(datetime(2027, 5, 2)),
        "end": FieldValue(datetime(2027, 5, 1)),
    }

    assert build_reply_for("poster", field_values).fields.end is None


@pytest.mark.parametrize(("source_lang", "action_type"), [("it", "translate"), ("en", "saveNote")])
def test_a_menu_is_translated_first_only_if_its_language_is_foreign(source_lang, action_type):
    assert build_reply_for("menu", {}, source_lang).suggested_actions[0].type == action_type


def test_an_action_without_its_field_ranks_lower():
    assert build_reply_for("chatScreenshot", {}).suggested_actions[0].type == "createReminder"


def test_at_most_three_valid_and_distinct_alternatives_are_offered():
    total = FieldValue(
        Decimal(7),
        alternatives=[Decimal(text) for text in ["7.0", "-1", "2", "2.0", "3", "4", "5"]],
    )

    assert build_reply_for("receipt", {"total": total}).alternatives == {
        "total": ["2.00", "3.00", "4.00"]
    }


def test_an_empty_field_may_have_alternatives():
    start = FieldValue(None, alternatives=[datetime(2027, 5, 2, 19)])

    assert build_reply_for("poster", {"start": start}).alternatives == {
        "start": ["2027-05-02T19:00:00"]
    }


def test_an_arrival_at_an_earlier_local_time_is_kept():
    field_values = {
        "start": FieldValue(datetime(2027, 5, 2, 17)),
        "time_zone": FieldValue("Asia/Tokyo"),
        "end": FieldValue(datetime(2027, 5, 2, 11)),
        "destination_time_zone": FieldValue("America/Los_Angeles"),
    }

    assert build_reply_for("boardingPass", field_values).fields.end == datetime(2027, 5, 2, 11)


def test_a_time_zone_that_is_no_iana_name_is_dropped():
    assert build_reply_for("poster", {"time_zone": FieldValue("BST")}).fields.time_zone is None


def test_printed_values_are_uncertain_if_the_script_is_unsupported(build_lines):
    field_values = {
        "title": FieldValue("Hana", build_lines("Hana")),
        "notes": FieldValue("Encoded"),
    }
    raw_extraction = RawExtraction(
        "poster", field_values, "", None, reading_problem="unsupportedScript"
    )

    reply = build_reply(raw_extraction, CaptureContext(datetime(2027, 1, 9), "en-US"))

    assert reply.uncertain_fields == ["title"]
