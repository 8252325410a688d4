from textwrap import dedent

import pytest


@pytest.fixture
def read_body(extract_text):
    return lambda text: extract_text(f"# Title\n{dedent(text)}", "document")["fields"]["body"]


def test_the_title_is_the_largest_text_and_may_wrap(extract_text):
    text = "Volume 4\n# A year in\n# the garden\nBy Ada\nSpring came late.\nSo did summer."

    assert extract_text(text, "document")["fields"]["title"] == "A year in the garden"


def test_wrapped_lines_are_joined_into_paragraphs(read_body):
    text = """
        The garden reopens in March with a new green-
        house, and every plot gets compost from
        Alder Farm.

        Keys are at the office.
    """

    assert read_body(text) == (
        "The garden reopens in March with a new greenhouse, and every plot gets compost from"
        " Alder Farm.\n\nKeys are at the office."
    )


def test_japanese_lines_are_joined_without_a_space(read_body):
    text = "来週の会議は都合により三階の会議室で\n行います。"

    assert read_body(text) == "来週の会議は都合により三階の会議室で行います。"


def test_bullets_and_numbers_become_list_items(read_body):
    assert read_body("• Seeds\n* Twine\n1) Dig\n2.Sow") == "- Seeds\n- Twine\n1. Dig\n2. Sow"


def test_a_bullet_that_is_read_as_a_letter_continues_a_list(read_body):
    assert read_body("• Seeds\ne Twine") == "- Seeds\n- Twine"


def test_indented_lines_under_a_heading_become_a_list(read_body):
    assert read_body("To buy\n  Seeds\n  Twine") == "## To buy\n\n- Seeds\n- Twine"


def test_two_columns_are_read_one_after_the_other(read_body):
    text = """
        Apples      Hammer
        Pears       Nails
        Plums       Glue
    """

    assert read_body(text) == "Apples\nPears\nPlums\n\nHammer\nNails\nGlue"


def test_the_numbers_of_a_table_stay_in_their_rows(read_body):
    text = """
        Apples      120
        Pears       85
        Plums       40
    """

    assert read_body(text) == "Apples 120\nPears 85\nPlums 40"


def test_the_first_line_of_a_paragraph_stays_in_the_body_if_there_is_no_heading(extract_text):
    text = "The garden reopens in March with a larger\ngreenhouse and new beds."

    reply = extract_text(text, "document")

    assert reply["fields"]["body"] == text.replace("\n", " ")


def test_a_poorly_read_body_is_uncertain(extract_text):
    reply = extract_text("# Plan\nsow beans", "whiteboard", confidence=0.6)

    assert "body" in reply["uncertainFields"]


@pytest.mark.parametrize("heading", ["To do", "TODO:", "Weekend to-do list", "Groceries"])
def test_each_line_under_a_list_heading_is_an_item(extract_text, heading):
    text = f"{heading}\nSlides for the board meeting on Friday\nDentist\nPassport"

    assert extract_text(text, "document")["fields"]["body"] == (
        "- Slides for the board meeting on Friday\n- Dentist\n- Passport"
    )


def test_tasks_without_a_heading_are_a_list(extract_text):
    reply = extract_text("Call the bank about\nthe new card\nBuy stamps\nPay rent", "document")

    assert reply["fields"]["body"] == "- Call the bank about the new card\n- Buy stamps\n- Pay rent"


@pytest.mark.parametrize(("empty_box", "checked_box"), [("☐", "☑"), ("[ ]", "[X]"), ("口", "✓")])
def test_check_boxes_keep_their_state(read_body, empty_box, checked_box):
    assert read_body(f"{empty_box} Seeds\n{checked_box} Twine") == "- [ ] Seeds\n- [x] Twine"


def test_sentences_under_a_list_heading_stay_a_paragraph(extract_text):
    text = "We will write to you when the results are known."

    assert extract_text(f"# Next steps\n{text}", "document")["fields"]["body"] == text


@pytest.mark.parametrize("text", ["# Einkaufsliste\nMilch\nBrot", "Buy stamps\nPay rent\nCall Ada"])
def test_a_short_list_is_a_document(extract_text, text):
    assert extract_text(text)["kind"] == "document"
