import pytest

from tests.chat.conftest import LOCAL_TIME

FARM_VISIT = "- Farm visit\n  Tuesday, 2 March 2027"
CONCERT = "- Concert\n  Thursday, 18 March 2027 at 18:00 · Gym"


@pytest.mark.parametrize("question", ["What's on the schedule?", "When are the events?"])
def test_the_entries_of_a_schedule_are_listed(ask_questions, question):
    assert ask_questions("schedule", question).endswith(f"\n\n{FARM_VISIT}\n{CONCERT}")


@pytest.mark.parametrize(
    ("question", "expected"),
    [
        ("When is the concert?", CONCERT),
        ("What's on March 18th?", CONCERT),
        ("What's the last event?", CONCERT),
        ("What's on Thursday at 6pm?", CONCERT),
        ("What's next?", FARM_VISIT),
        ("What comes after the farm visit?", CONCERT),
        ("What's before the concert?", FARM_VISIT),
    ],
)
def test_one_entry_is_selected(ask_questions, question, expected):
    assert ask_questions("schedule", question, local_time=LOCAL_TIME).endswith(f":\n\n{expected}")


def test_a_question_for_the_place_lists_each_location(ask_questions):
    assert ask_questions("schedule", "What's on the schedule?", "Where is it?") == (
        "Here's where each one is:\n\n- Farm visit\n  No place given\n- Concert\n  Gym"
    )


@pytest.mark.parametrize("question", ["Where is it?", "Where?"])
def test_a_follow_up_refers_to_the_previous_entry(ask_questions, question):
    assert ask_questions("schedule", "When is the concert?", question).startswith("It's at Gym:")


@pytest.mark.parametrize("question", ["When is sports day?", "Where is the farm visit?"])
def test_a_missing_entry_or_value_is_declined(get_reply, question):
    assert not get_reply("schedule", question).is_answered


def test_invalid_entries_are_omitted(get_reply):
    reply = get_reply("schedule", "What's on the schedule?", events=[7, {"title": None}])

    assert not reply.is_answered
