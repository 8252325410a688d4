import pytest

BRUSCHETTA = "- Bruschetta al pomodoro\n  Tomato bruschetta · €7"
RISOTTO = "- Risotto ai funghi\n  Mushroom risotto · €15"


@pytest.mark.parametrize("question", ["What's cheapest?", "what is the least expensive dish"])
def test_the_cheapest_dish_is_not_a_drink(ask_questions, question):
    assert ask_questions("menu", question) == f"The cheapest is:\n\n{BRUSCHETTA}"


def test_drinks_are_compared_on_request(ask_questions):
    assert "- Acqua minerale" in ask_questions("menu", "What's the cheapest drink?")


def test_the_most_expensive_dish_is_found(ask_questions):
    assert ask_questions("menu", "What's most expensive?") == f"The most expensive is:\n\n{RISOTTO}"


def test_a_comparison_can_be_limited_to_an_ingredient(ask_questions):
    assert "- Vitello tonnato" in ask_questions("menu", "What's the cheapest fish dish?")


def test_two_named_dishes_are_compared(ask_questions):
    answer = ask_questions("menu", "Is the risotto cheaper than the ravioli?")

    assert answer.startswith("Ravioli della casa is cheaper, by €1.50.")


def test_dishes_under_a_price_are_listed(ask_questions):
    assert ask_questions("menu", "anything under ten euros") == f"Under €10:\n\n{BRUSCHETTA}"


@pytest.mark.parametrize("name", ["risotto ai funghi", "mushroom risotto", "rissotto"])
def test_a_dish_is_found_by_its_name_or_its_translation(ask_questions, name):
    assert ask_questions("menu", f"How much is the {name}?") == f"It's €15.\n\n{RISOTTO}"


def test_a_dish_is_explained(ask_questions):
    assert "Veal in tuna sauce" in ask_questions("menu", "What is vitello tonnato?")


def test_a_dish_that_is_not_on_the_menu_is_declined(get_reply):
    assert not get_reply("menu", "What is ossobuco?").is_answered


def test_it_refers_to_the_dish_of_the_previous_answer(ask_questions):
    answer = ask_questions("menu", "What is vitello tonnato?", "How much is it?")

    assert answer.startswith("It's €12.")


def test_the_items_of_a_receipt_are_listed(ask_questions):
    assert ask_questions("receipt", "What did I buy?") == (
        "Here's what's listed:\n\n- Cappuccino\n  €3.40\n- Torta al limone\n  Lemon cake · €20"
    )


@pytest.mark.parametrize(
    "text", ["2 Cappuccino 3.40", "Cappuccino x2 3.40", "Cappuccino 3.40\n2 @ 1.70"]
)
def test_the_price_of_one_unit_is_calculated(ask_questions, text):
    answer = ask_questions("receipt", "How much is one cappuccino?", recognized_text=text)

    assert answer.startswith("It's €1.70 each")


def test_an_order_is_added_up(ask_questions):
    answer = ask_questions("menu", "How much are two risottos and the bruschetta?")

    assert answer.startswith("It's €37 for 2 × Risotto ai funghi and Bruschetta al pomodoro.")


def test_an_order_with_an_unknown_dish_is_declined(get_reply):
    assert not get_reply("menu", "How much are the risotto and a tiramisu?").is_answered


def test_a_section_is_found_by_its_translated_heading(ask_questions):
    text = "ANTIPASTI\nBruschetta al pomodoro 7\nPRIMI\nRisotto ai funghi 15"

    assert (
        ask_questions("menu", "Any starters?", recognized_text=text)
        == f"Here it is:\n\n{BRUSCHETTA}"
    )


def test_a_budget_is_not_read_as_a_quantity(ask_questions):
    answer = ask_questions("menu", "Is 20 euros enough for the bruschetta and the vitello?")

    assert answer.startswith("It's €19 for ")


def test_the_back_of_an_idiom_does_not_remove_an_item(ask_questions):
    answer = ask_questions("receipt", "What did the cappuccino set us back?")

    assert answer.startswith("It's €3.40.")
