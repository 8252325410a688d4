import pytest

from tests.chat.conftest import LOCAL_TIME


@pytest.mark.parametrize(
    ("kind", "question", "fields", "expected"),
    [
        ("poster", "How long is it?", {"end": "2027-03-13T22:00:00"}, "It's 2 hours 30 minutes"),
        ("boardingPass", "How long between boarding and takeoff?", {}, "It's 30 minutes"),
        ("booking", "How many nights?", {"end": "2027-02-17T11:00:00"}, "It's 3 nights."),
        ("booking", "How much per night?", {"end": "2027-02-17", "total": "270"}, "90 a night"),
        ("bill", "How many days until it's due?", {}, "is in 17 days."),
    ],
)
def test_a_duration_is_calculated(ask_questions, kind, question, fields, expected):
    assert expected in ask_questions(kind, question, local_time=LOCAL_TIME, **fields)


def test_a_flight_time_allows_for_the_time_zones(ask_questions):
    answer = ask_questions(
        "boardingPass", "How long is the flight?", destination="JFK", end="2027-02-02T11:05:00"
    )

    assert answer.startswith("It's 8 hours")


def test_an_event_without_an_end_has_no_duration(get_reply):
    assert not get_reply("poster", "How long is it?").is_answered
