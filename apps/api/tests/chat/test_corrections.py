import pytest

# A kind, a question, the text, a value in it, and the fields before and after a correction.
CASES = [
    (
        "receipt",
        "What went on the Visa?",
        "Total 28.40\nVisa 28.40",
        "28.40",
        {"total": "28.40"},
        {"total": "23.40"},
    ),
    (
        "boardingPass",
        "Which terminal?",
        "Terminal 2 Gate B82",
        "B82",
        {"gate": "B82"},
        {"gate": "C1"},
    ),
    (
        "poster",
        "Is there a band?",
        "Band from 9pm",
        "9pm",
        {"start": "2027-03-13T21:00:00"},
        {"start": "2027-03-13T20:00:00"},
    ),
    (
        "poster",
        "Which dates are mentioned?",
        "18 March",
        "18 March",
        {"start": "2027-03-18T20:00:00"},
        {"start": "2027-03-13T20:00:00"},
    ),
    (
        "businessCard",
        "Her mobile?",
        "Mobile +46 70 555 0188",
        "0188",
        {"phones": ["+46705550188"]},
        {"phones": ["+46705550133"]},
    ),
    (
        "medicine",
        "With water?",
        "Take 7 tablets daily with water.",
        "7",
        {"instructions": "Take 7 tablets daily with water."},
        {"instructions": "One a day."},
    ),
]


@pytest.mark.parametrize(("kind", "question", "text", "value", "original", "corrected"), CASES)
def test_a_value_is_quoted_only_until_it_is_corrected(
    ask_questions, kind, question, text, value, original, corrected
):
    assert value in ask_questions(kind, question, recognized_text=text, **original)
    assert value not in ask_questions(kind, question, recognized_text=text, **corrected)


def test_an_edited_body_is_not_presented_as_a_quote(get_reply):
    reply = get_reply("document", "Who has the budget?", recognized_text="Budget is with Prlya")

    assert (reply.quotes, reply.source_fields) == ([], ["body"])
