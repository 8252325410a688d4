import pytest

TICKETS = "Adults £9, children £4"
TIERS = "Up to 1 hour £2\nUp to 3 hours £5"


@pytest.mark.parametrize(
    ("body", "question", "expected"),
    [
        (TICKETS, "How much for 2 adults and a child?", "2 × £9 + 1 × £4 is £22."),
        (TICKETS, "How much for three kids?", "3 × £4 is £12."),
        (TIERS, "How much for 90 minutes?", "For 1 hour 30 minutes, it's £5."),
        ("£1.50 per hour", "How much for 3 hours?", "For 3 hours, it's £4.50."),
    ],
)
def test_a_printed_price_is_applied(ask_questions, body, question, expected):
    assert ask_questions("sign", question, title="Prices", body=body).startswith(expected)


@pytest.mark.parametrize(
    ("body", "question"), [(TICKETS, "How much for 2 dogs?"), (TIERS, "How much for 5 hours?")]
)
def test_a_price_that_is_not_printed_is_declined(get_reply, body, question):
    assert not get_reply("sign", question, title="Prices", body=body).is_answered


def test_a_follow_up_keeps_the_ticket_type(ask_questions):
    answer = ask_questions("sign", "How much for a child?", "And for two?", body=TICKETS)

    assert answer.startswith("2 × £4 is £8.")


def test_a_follow_up_about_children_keeps_the_adults(ask_questions):
    questions = ("How much for 2 adults and a child?", "And with three children?")

    assert ask_questions("sign", *questions, body=TICKETS).startswith("2 × £9 + 3 × £4 is £30.")


def test_the_speaker_pays_as_an_adult(ask_questions):
    answer = ask_questions("sign", "What would me and my two kids pay?", body=TICKETS)

    assert answer.startswith("1 × £9 + 2 × £4 is £17.")


def test_a_family_of_unknown_ages_is_not_priced_as_adults(ask_questions):
    assert "£36" not in ask_questions("sign", "How much for a family of four?", body=TICKETS)
