import pytest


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


def test_the_sentences_with_dates_are_listed(ask_questions):
    answer = ask_questions("document", "Which dates are mentioned?")

    assert answer == "The card says:\n\n22 January: samples approved."


def test_a_quote_is_a_paragraph_of_the_answer(ask_questions):
    answer = ask_questions(
        "poster", "When do doors open?", recognized_text="Jazz 7.30pm\nDoors open 7pm"
    )

    assert answer == "The photo says:\n\n“Doors open 7pm”"


@pytest.mark.parametrize(
    ("question", "text", "expected"),
    [
        (
            "Can I bring my dog?",
            "Bar\nSorry, we do not\nadmit pets.",
            "Sorry, we do not admit pets.",
        ),
        ("How much is parking?", "Parking opens at 7.30pm\nParking £4", "Parking £4"),
        ("What's the gas safe number?", "Gas Safe reg. 554210", "Gas Safe reg. 554210"),
        ("Who is the judge?", "The judge is Mrs. Okoro.", "The judge is Mrs. Okoro."),
        ("Is there ice?", "Caution thin ice", "Caution thin ice"),
        ("What are the ingredients?", "Ingredients: oats, honey", "Ingredients: oats, honey"),
    ],
)
def test_the_whole_sentence_with_the_answer_is_quoted(get_reply, question, text, expected):
    assert get_reply("poster", question, recognized_text=text).quotes == [expected]


def test_a_sentence_with_some_of_the_words_is_no_answer(get_reply):
    reply = get_reply("poster", "Is there valet parking?", recognized_text="Parking £4")

    assert (reply.is_answered, reply.quotes) == (False, ["Parking £4"])


def test_an_english_word_is_found_in_foreign_text(ask_questions):
    assert ask_questions("sign", "Can I smoke?").endswith("In English: No smoking.")


def test_an_unanswerable_question_gets_the_list_of_capabilities(ask_questions):
    assert ask_questions("receipt", "Will it rain tomorrow?") == (
        "I couldn't find that in the photo.\n\n"
        "You can ask me what you bought, to work out a tip or to split the bill."
    )


def test_a_meal_that_the_business_serves_is_not_the_meal_on_the_receipt(get_reply):
    text = "09/01/2027 12:10\nBrunch Sat & Sun 10am-2pm"

    reply = get_reply("receipt", "When do they do brunch?", recognized_text=text)

    assert reply.quotes == ["Brunch Sat & Sun 10am-2pm"]


def test_a_sentence_that_wraps_before_a_capital_is_quoted_whole(get_reply):
    text = "Please hand the signed consent form in at reception by Friday 7\nMay."

    reply = get_reply("schedule", "What about the consent form?", recognized_text=text)

    assert reply.quotes == [text.replace("\n", " ")]


def test_the_signature_is_quoted_with_its_name(ask_questions):
    text = "Yours sincerely,\nMrs A. Okoro"

    assert "Okoro" in ask_questions("schedule", "Who signed it?", recognized_text=text)


def test_an_english_line_gets_no_translation(ask_questions):
    answer = ask_questions("sign", "Who is Carla?", title="Lost cat", body="Name: Carla")

    assert answer == "The card says:\n\nName: Carla."
