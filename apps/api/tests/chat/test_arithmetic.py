import pytest


@pytest.mark.parametrize("question", ["What's a 15% tip?", "whats a fifteen percent tip"])
def test_a_tip_is_added_to_the_total(ask_questions, question):
    expected = "A tip of 15% on €23.40 is €3.51, which makes €26.91."

    assert ask_questions("receipt", question) == expected


def test_a_tip_is_rounded_to_the_unit_of_the_currency(ask_questions):
    answer = ask_questions("receipt", "10% tip", total="1235", currency="JPY")

    assert answer == "A tip of 10% on ¥1,235 is ¥124, which makes ¥1,359."


@pytest.mark.parametrize("question", ["How much should I tip?", "What's a good tip?"])
def test_a_tip_without_a_percentage_lists_common_ones(ask_questions, question):
    assert "- 20% is €4.68\n  €28.08 in all" in ask_questions("receipt", question)


@pytest.mark.parametrize(
    "question",
    [
        "Split it between 3",
        "split it three ways",
        "Split it between me and 2 friends",
        "Share it with my wife and my brother",
    ],
)
def test_the_total_is_split(ask_questions, question):
    assert ask_questions("receipt", question) == "€23.40 between 3 is €7.80 each."


def test_the_shares_of_an_uneven_split_add_up(ask_questions):
    answer = ask_questions("receipt", "Split it between 3", total="10.00")

    assert answer == "€10 between 3 is €3.33 each. To make it exact, one of you pays €3.34."


def test_a_follow_up_changes_the_person_count(ask_questions):
    answer = ask_questions("receipt", "Split it between 3", "and for 4?")

    assert answer == "€23.40 between 4 is €5.85 each."


def test_a_follow_up_changes_the_percentage(ask_questions):
    assert ask_questions("receipt", "What's a 15% tip?", "and twenty").startswith("A tip of 20%")


def test_a_split_after_a_tip_includes_the_tip(ask_questions):
    answer = ask_questions("receipt", "What's a 10% tip?", "Split it between 3")

    assert answer.endswith("€25.74 between 3 is €8.58 each.")


@pytest.mark.parametrize("count", ["", "0", "-2", "2.5"])
def test_a_split_needs_a_whole_number_of_people(ask_questions, count):
    assert ask_questions("receipt", f"Split it between {count}").startswith("How many people")


def test_a_missing_total_is_not_guessed(ask_questions):
    answer = ask_questions("receipt", "What's a 15% tip?", total=None)

    assert answer.startswith("I couldn't find a total")


@pytest.mark.parametrize(
    ("question", "expected"),
    [
        ("What's the total without the cappuccino?", "Without Cappuccino (€3.40), it's €20."),
        ("How much was it before tax?", "Without tax (€2.40), it's €21."),
        ("What's a 10% tip before tax?", "A tip of 10% on €21 is €2.10, which makes €23.10."),
        ("Add a 5 euro tip", "A tip of €5 on €23.40 is 21%, and makes €28.40."),
        ("What is it with 50% off?", "With 50% off, it's €11.70."),
        ("Split the lemon cake between 4", "€20 between 4 is €5 each."),
        ("Split it between 2 without the cake, with a €1 tip", "€4.40 between 2 is €2.20 each."),
    ],
)
def test_each_adjustment_is_applied(ask_questions, question, expected):
    assert ask_questions("receipt", question, tax="2.40").endswith(expected)


def test_a_printed_service_charge_can_be_left_out(ask_questions):
    text = "Service 2.00\nTotal 23.40"

    answer = ask_questions("receipt", "What is it without service?", recognized_text=text)

    assert answer == "Without service (€2), it's €21.40."


@pytest.mark.parametrize(
    "question",
    [
        "Split it between 3 without the salad",
        "Split it between 2 couples",
        "Split it with my friends",
        "Split it between 3 but I pay double",
        "Split it between 3 and round it up",
        "Add a 5 dollar tip",
        "What's the total in dollars?",
        "What's a 15% tip before tax?",
    ],
)
def test_a_condition_that_cannot_be_applied_is_not_ignored(get_reply, question):
    assert not get_reply("receipt", question).is_answered
