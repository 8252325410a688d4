import pytest


@pytest.mark.parametrize("question", ["What's a 15% tip?", "whats a fifteen percent tip"])
def test_a_tip_is_added_to_the_total(ask_questions, question):
    expected = "A tip of 15% on €23.40 is €3.51, which makes €26.91."

    assert ask_questions("receipt", question) == expected


def test_a_tip_is_rounded_to_the_unit_of_the_currency(ask_questions):
    answer = ask_questions("receipt", "10% tip", total="1235", currency="JPY")

    assert answer == "A tip of 10% on ¥1,235 is ¥124, which makes ¥1,359."


@pytest.mark.parametrize("question", ["How much should I tip?", "Is €5 a good tip?"])
def test_a_tip_without_a_percentage_lists_common_ones(ask_questions, question):
    assert "- 20% is €4.68\n  €28.08 in all" in ask_questions("receipt", question)


@pytest.mark.parametrize(
    "question", ["Split it between 3", "split it three ways", "spit it between tree"]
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


@pytest.mark.parametrize("count", ["", "0", "-2", "2.5", "9" * 60])
def test_a_split_needs_a_whole_number_of_people(ask_questions, count):
    assert ask_questions("receipt", f"Split it between {count}").startswith("How many people")


def test_a_missing_total_is_not_guessed(ask_questions):
    answer = ask_questions("receipt", "What's a 15% tip?", total=None)

    assert answer.startswith("I can't find a total")
