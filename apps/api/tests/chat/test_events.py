import pytest


@pytest.mark.parametrize("question", ["What's on the schedule?", "When are the events?"])
def test_the_entries_of_a_schedule_are_listed(ask_questions, question):
    assert ask_questions("schedule", question) == (
        "On the schedule: Farm visit, Tuesday, 2 March 2027;"
        " Concert, Thursday, 18 March 2027 at 18:00, Gym."
    )


def test_invalid_entries_are_omitted(ask_questions):
    answer = ask_questions("schedule", "What's on the schedule?", events=[7, {"title": None}])

    assert answer == "I can't find the events in this capture."
