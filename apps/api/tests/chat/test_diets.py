import pytest

LIKELY_VEGETARIAN = "Likely vegetarian:"
NOT_VEGETARIAN = "Not vegetarian:"
ASK_THE_STAFF = "Not sure, so ask the staff:"


@pytest.fixture
def get_heading(ask_questions):
    """Return the heading of the group that a menu's only dish is put in."""

    def _get_heading(name, description=None, question="Which dishes are vegetarian?"):
        items = [{"name": name, "description": description}]
        return ask_questions("menu", question, items=items).splitlines()[0]

    return _get_heading


@pytest.mark.parametrize(
    "question", ["Which dishes are vegetarian?", "which this is our vegitarian"]
)
def test_dishes_are_put_in_three_groups(ask_questions, question):
    assert ask_questions("menu", question) == (
        "Likely vegetarian:\n\n"
        "- Bruschetta al pomodoro\n  Tomato bruschetta · €7\n"
        "- Risotto ai funghi\n  Mushroom risotto · €15\n\n"
        "Not sure, so ask the staff: Ravioli della casa.\n\n"
        "Not vegetarian: Vitello tonnato.\n\n"
        "Ask whether they use vegetable stock for Risotto ai funghi."
    )


@pytest.mark.parametrize("name", ["Spaghetti carbonara", "BLT", "Lasagne bolognese", "麻婆豆腐"])
def test_meat_that_a_name_implies_is_found(get_heading, name):
    assert get_heading(name) == NOT_VEGETARIAN


def test_meat_in_the_description_is_found(get_heading):
    assert get_heading("Tomato salad", "with crispy bacon") == NOT_VEGETARIAN


@pytest.mark.parametrize(
    "name",
    [
        "Ravioli",
        "Soup of the day",
        "Sandwich with fries",
        "Pajata con pomodoro",
        "Arroz de la casa",
    ],
)
def test_the_absence_of_a_meat_word_does_not_mean_vegetarian(get_heading, name):
    assert get_heading(name) == ASK_THE_STAFF


def test_a_label_outweighs_the_usual_recipe(get_heading):
    assert get_heading("Veggie burger") == LIKELY_VEGETARIAN


@pytest.mark.parametrize(
    ("name", "description"),
    [("Burger with vegan cheese", None), ("Burger", "vegan mayo"), ("Burger", "vegan on request")],
)
def test_a_label_on_a_part_or_an_option_does_not_cover_the_dish(get_heading, name, description):
    assert get_heading(name, description) == NOT_VEGETARIAN


def test_a_negated_ingredient_does_not_count(get_heading):
    assert get_heading("Tortilla de patatas sin jamón") == LIKELY_VEGETARIAN


def test_cheese_is_not_vegan(get_heading):
    assert get_heading("Pizza margherita", question="Anything vegan?") == "Not vegan:"


def test_an_allergen_answer_lists_the_likely_dishes_first(ask_questions):
    answer = ask_questions("menu", "Anything without dairy?")

    assert answer.startswith("Likely made without dairy:\n\n- Bruschetta al pomodoro")


@pytest.mark.parametrize(
    "question",
    ["Anything without dairy?", "I'm allergic to celery", "I'm vegetarian with a nut allergy"],
)
def test_an_allergen_answer_promises_nothing(ask_questions, question):
    assert "I can't rule anything out" in ask_questions("menu", question)


def test_a_question_for_an_ingredient_lists_the_dishes_with_it(ask_questions):
    answer = ask_questions("menu", "Which dishes have fish?")

    assert answer.startswith("Usually made with fish:\n\n- Vitello tonnato")


def test_the_usual_allergens_of_a_dish_are_named(ask_questions):
    answer = ask_questions("menu", "What allergens are in the vitello tonnato?")

    assert "It's usually made with egg and fish." in answer


def test_a_question_about_the_whole_menu_ignores_the_previous_dish(ask_questions):
    answer = ask_questions("menu", "What's cheapest?", "Is there anything vegetarian on it?")

    assert "- Risotto ai funghi" in answer


def test_a_follow_up_keeps_the_restriction(ask_questions):
    answer = ask_questions("menu", "Is the risotto gluten free?", "What about the bruschetta?")

    assert answer.startswith("Usually made with gluten:\n\n- Bruschetta al pomodoro")


def test_a_substitute_in_a_labelled_dish_is_not_meat(get_heading):
    assert get_heading("The VEGAN club", "carrot bacon, lettuce, vegan mayo") == LIKELY_VEGETARIAN


def test_meat_in_a_labelled_dish_is_doubtful(get_heading):
    assert get_heading("Veggie club", "carrot, bacon, lettuce") == ASK_THE_STAFF


def test_a_labelled_ingredient_is_not_meat(get_heading):
    assert get_heading("Mushrooms", "with vegan gravy") == LIKELY_VEGETARIAN


@pytest.mark.parametrize("heading", ["WEDNESDAY", "Salads"])
def test_a_heading_is_not_a_dish(ask_questions, heading):
    items = [{"name": heading, "price": "9"}, {"name": "Tomato soup"}]

    assert heading not in ask_questions("menu", "Which dishes are vegetarian?", items=items)


def test_each_dish_of_a_long_menu_is_named_once(ask_questions):
    names = [f"{food} no. {number}" for food in ("Ham", "Tofu", "Pie") for number in range(10, 30)]

    answer = ask_questions("menu", "Anything vegetarian?", items=[{"name": name} for name in names])

    assert {answer.count(name) for name in names} == {1}


def test_a_name_with_an_english_article_is_not_omitted_as_a_tea(ask_questions):
    items = [{"name": "The Lumberjack"}, {"name": "The Double"}, {"name": "Tomato soup"}]

    assert "The Lumberjack, The Double" in ask_questions("menu", "Anything vegan?", items=items)
