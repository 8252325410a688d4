DIRECTIONS = "The directions on the label are:\n\n- Take 1 tablet every 6 hours with food."
PHARMACIST_ADVICE = "I can only repeat what's printed. If in doubt, ask a pharmacist or doctor."


def test_a_sign_is_read_out_with_its_translation(ask_questions):
    assert ask_questions("sign", "What does it say?") == (
        "It says:\n\n- Chiuso il lunedì\n  Closed on Mondays\n- Vietato fumare\n  No smoking"
    )


def test_a_note_is_read_out_without_its_markdown(ask_questions):
    assert ask_questions("whiteboard", "What does it say?") == (
        "It says:\n\n- Launch plan\n- Milestones\n- 22 January: samples approved\n"
        "- Budget is with Priya"
    )


def test_a_long_text_is_cut_with_a_count(ask_questions):
    body = "\n".join(f"Clause {number}" for number in range(20))

    assert ask_questions("document", "What does it say?", body=body).endswith("And 6 more.")


def test_the_lines_with_dates_are_listed(ask_questions):
    assert ask_questions("document", "Which dates are mentioned?") == (
        "Here's where a date comes up:\n\n- 22 January: samples approved"
    )


def test_a_word_is_found_in_the_recognized_text(ask_questions):
    answer = ask_questions("poster", "When do doors open?", recognized_text="Jazz\nDoors open 7pm")

    assert answer == "Here's where that comes up:\n\n- Doors open 7pm"


def test_an_english_word_is_found_in_foreign_text(ask_questions):
    assert ask_questions("sign", "Can I smoke?").endswith("- Vietato fumare\n  No smoking")


def test_an_unanswerable_question_gets_the_list_of_capabilities(ask_questions):
    assert ask_questions("receipt", "Will it rain tomorrow?") == (
        "I can't find that in this capture.\n\n"
        "You can ask me what you bought, to work out a tip or to split the bill."
    )


def test_directions_are_quoted_as_printed(ask_questions):
    assert ask_questions("medicine", "How do I take it?") == f"{DIRECTIONS}\n\n{PHARMACIST_ADVICE}"


def test_no_dose_is_given_without_printed_directions(ask_questions):
    answer = ask_questions("medicine", "How many should I take?", instructions=None)

    assert answer == f"I can't find any directions on this label.\n\n{PHARMACIST_ADVICE}"


def test_a_safety_question_that_the_label_does_not_cover_is_not_answered(ask_questions):
    answer = ask_questions("medicine", "Can I drink alcohol?")

    assert answer.startswith("I can't find that on the label.")
