import pytest

DIRECTIONS = "Take 1 tablet every 6 hours with food."
LABEL = f"""Ibuprofen 200 mg
24 tablets
{DIRECTIONS}
Do not use
• for children under 10
• with aspirin"""


def test_directions_are_quoted_as_printed(get_reply):
    assert get_reply("medicine", "How do I take it?", recognized_text=LABEL).quotes == [DIRECTIONS]


@pytest.mark.parametrize("question", ["Is it for children?", "How many for my 6 year old?"])
def test_a_list_item_keeps_its_prohibition(get_reply, question):
    reply = get_reply("medicine", question, recognized_text=LABEL)

    assert reply.quotes == ["Do not use for children under 10"]


def test_the_warnings_of_the_card_are_listed(ask_questions):
    answer = ask_questions("medicine", "Any warnings?", warnings=["Do not drive.", "Keep dry."])

    assert "Do not drive.\n\nKeep dry." in answer


def test_the_supply_is_calculated_from_the_pack_size(ask_questions):
    answer = ask_questions("medicine", "How long will it last at 3 a day?", recognized_text=LABEL)

    assert answer.startswith("At 3 a day, the pack lasts 8 days.")


def test_no_dose_is_given_without_printed_directions(get_reply):
    assert not get_reply("medicine", "How many should I take?", instructions=None).is_answered


def test_a_safety_question_that_the_label_does_not_cover_is_declined(get_reply):
    assert not get_reply("medicine", "Can I drink alcohol?", recognized_text=LABEL).is_answered


def test_an_age_does_not_match_the_same_number_in_a_dose(get_reply):
    warning = "Do not give to children under 6."
    text = f"Children over 12: take 1 tablet every 4 hours.\n{warning}"

    reply = get_reply(
        "medicine", "Is it safe for my 4 year old?", recognized_text=text, instructions=None
    )

    assert warning in reply.quotes


def test_a_warning_does_not_answer_what_a_medicine_treats(ask_questions):
    text = "Do not use if you have a fever.\nRelieves mild toothache."

    answer = ask_questions("medicine", "What does it treat?", recognized_text=text)

    assert answer.startswith("The photo says:\n\n“Relieves mild toothache.”")


@pytest.mark.parametrize("question", ["What if I take too many?", "How much does it cost?"])
def test_the_directions_do_not_answer_another_question(get_reply, question):
    assert not get_reply("medicine", question).is_answered
