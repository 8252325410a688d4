import pytest

from tests.chat.conftest import LOCAL_TIME

SHOP = {
    "title": "Opening hours",
    "body": "Mon-Thu 9am-5pm\nFriday 6pm-2am\nSaturday 10am-1pm\nSunday closed",
}
PARKING = {"title": "No parking", "body": "7 AM - 4 PM\nMON - FRI"}


@pytest.mark.parametrize(
    ("question", "expected"),
    [
        ("Is it open now?", "It's open on Saturday at 12:00"),
        ("Are they open tomorrow?", "It's closed on Sunday"),
        ("When do they close on Tuesdays?", "It's open on Tuesday:\n\nOpening hours.\n\nMon-Thu"),
        ("Can I come on Wednesday at 5pm?", "Wednesday at 17:00 is outside these hours"),
        ("Is it open at 1am on Saturday?", "It's open on Saturday at 01:00"),
    ],
)
def test_a_moment_is_compared_with_the_opening_hours(ask_questions, question, expected):
    assert ask_questions("sign", question, local_time=LOCAL_TIME, **SHOP).startswith(expected)


def test_a_parking_rule_is_shown_with_its_hours(ask_questions):
    assert ask_questions("sign", "Can I park here on Monday at 9am?", **PARKING) == (
        "This applies on Monday at 09:00:\n\nNo parking.\n\n7 AM - 4 PM.\n\nMON - FRI."
    )


def test_a_follow_up_keeps_the_day(ask_questions):
    answer = ask_questions("sign", "Can I park on Monday at 9am?", "And at 6pm?", **PARKING)

    assert answer.startswith("Monday at 18:00 is outside these hours")


def test_the_hours_of_an_offer_are_not_opening_hours(get_reply):
    reply = get_reply(
        "receipt", "Are they open on Sunday?", recognized_text="Happy hour Mon-Fri 4-6pm"
    )

    assert not reply.is_answered
