import pytest


@pytest.fixture
def read_dishes(extract_text):
    """Return the name, description and price of each dish."""
    return lambda text: [
        tuple(item.values()) for item in extract_text(text, "menu")["fields"]["items"]
    ]


def test_a_description_follows_its_name_and_price(read_dishes):
    text = """
        Leek soup           6.50
        with rye bread

        Fish pie           14.00
    """

    assert read_dishes(text) == [
        ("Leek soup", "with rye bread", "6.50"),
        ("Fish pie", None, "14.00"),
    ]


def test_a_price_may_end_the_description(read_dishes):
    text = """
        Leek soup
        with rye bread $6.50

        Fish pie
        cod, prawns, peas $14.00
    """

    assert read_dishes(text) == [
        ("Leek soup", "with rye bread", "6.50"),
        ("Fish pie", "cod, prawns, peas", "14.00"),
    ]


def test_a_price_may_have_a_line_of_its_own(read_dishes):
    assert read_dishes("Leek soup\nwith rye bread\n€6") == [("Leek soup", "with rye bread", "6.00")]


def test_two_columns_are_read_one_after_the_other(read_dishes):
    text = """
        Soup      6      Tea       2
        Salad     7      Coffee    3
        Pie       9      Juice     4
    """

    names = [name for name, _, _ in read_dishes(text)]

    assert names == ["Soup", "Salad", "Pie", "Tea", "Coffee", "Juice"]


def test_one_line_across_two_columns_holds_two_dishes(read_dishes):
    assert read_dishes("Soup 6.00 Tea 2.50") == [("Soup", None, "6.00"), ("Tea", None, "2.50")]


@pytest.mark.parametrize(
    ("row", "dish"),
    [
        ("12. Linsensuppe (2,4) ........ 4,80 €", ("Linsensuppe", None, "4.80")),
        ("Feta (mit Oliven)  5,-", ("Feta", "mit Oliven", "5.00")),
        ("Latte  3.20  3.80", ("Latte", None, "3.20")),
        ("House red 175 ml  6 / 22", ("House red 175 ml", None, "6.00")),
        ("$9 FISH TACOS", ("Fish Tacos", None, "9.00")),
        ("天ぷらうどん 850円", ("天ぷらうどん", None, "850.00")),
        ("Nasi uduk  25K", ("Nasi uduk", None, "25000.00")),
        ("Cola  0,33  2,90", ("Cola", None, "2.90")),
        ("Борщ  250 г  320", ("Борщ", None, "320.00")),
        ("Club Sandwich 13 turkey, bacon", ("Club Sandwich", "turkey, bacon", "13.00")),
        ("Wings 6 pcs  9", ("Wings", None, "9.00")),
        ("Open sandwich  8.00", ("Open sandwich", None, "8.00")),
    ],
)
def test_a_row_gives_one_dish(read_dishes, row, dish):
    assert read_dishes(row) == [dish]


def test_a_year_is_not_a_price(read_dishes):
    assert [price for _, _, price in read_dishes("Winter 2027\nSoup  6\nPie  9")] == [
        "6.00",
        "9.00",
    ]


def test_a_price_with_a_misread_currency_symbol_is_uncertain(extract_text):
    reply = extract_text("Leek soup S6.50", "menu")

    assert reply["fields"]["items"][0]["name"] == "Leek soup"
    assert "items.0" in reply["uncertainFields"]


def test_a_section_heading_is_not_a_description(read_dishes):
    assert read_dishes("Pie  9.00\nDesserts\nTart  5.00")[0] == ("Pie", None, "9.00")


def test_a_menu_without_prices_lists_its_dishes(read_dishes):
    text = "Starters\nLeek soup\nMains\nRoast chicken"

    assert read_dishes(text) == [("Leek soup", None, None), ("Roast chicken", None, None)]


def test_a_section_heading_is_not_the_title(extract_text):
    assert extract_text("# Starters\nSoup  6.00", "menu")["fields"]["title"] is None


@pytest.mark.parametrize(
    "text",
    [
        pytest.param("Leek Soup\n6.50\nwith rye\n\nFish Pie\n14.00\nwith peas", id="between"),
        pytest.param("6.50\nLeek Soup\nwith rye\n\n14.00\nFish Pie\nwith peas", id="above"),
        pytest.param("6.50   Leek Soup\n14.00  Fish Pie", id="left"),
        pytest.param(
            "Leek Soup      Fish Pie\nwith rye       with peas\n6.50           14.00",
            id="below in two columns",
        ),
        pytest.param(
            "LEEK SOUP\nRye, butter      6.50\nFISH PIE\nCod, peas       14.00",
            id="beside the description",
        ),
        pytest.param("Leek Soup  6.50/9.00\nFish Pie  14/18", id="sizes with a slash"),
        pytest.param(
            "Leek Soup\nSmall 6.50\nLarge 9.00\n\nFish Pie\nSmall 14.00\nLarge 18.00",
            id="sizes in rows",
        ),
        pytest.param("Leek Soup - rye, butter  6.50\nFISH PIE cod and peas  14", id="one line"),
        pytest.param("Monday: Leek Soup  6.50\nTuesday: Fish Pie  14.00", id="after a weekday"),
        pytest.param(
            "Monday       6.50\nLeek Soup\n\nTuesday     14.00\nFish Pie", id="beside a weekday"
        ),
        pytest.param("## To Warm You\nLeek Soup   6.50\nFish Pie   14.00", id="under a heading"),
        pytest.param("Leek Soup  6.50\nwith bacon +2.00\nFish Pie  14.00", id="supplement"),
        pytest.param("1  Leek Soup  6.50\n2  Fish Pie  14.00", id="numbered"),
    ],
)
def test_each_price_goes_to_the_name_of_its_dish(read_dishes, text):
    dishes = [(name, price) for name, _, price in read_dishes(text)]

    assert dishes == [("Leek Soup", "6.50"), ("Fish Pie", "14.00")]


def test_a_dish_may_be_named_after_a_weekday(read_dishes):
    assert read_dishes("Sunday roast  18.00") == [("Sunday roast", None, "18.00")]


def test_a_column_of_weights_is_not_the_prices(read_dishes):
    text = "Блюдо      Выход   Цена\n\n\nПельмени   200     450"

    assert read_dishes(text) == [("Пельмени", None, "450.00")]


def test_a_price_far_above_the_others_is_uncertain(extract_text):
    reply = extract_text("Leek soup  6,50 €\nFish pie  900 €\nPlum tart  5,00 €", "menu")

    assert reply["uncertainFields"] == ["items.1"]


def test_the_numbers_of_a_numbered_menu_are_not_part_of_the_names(read_dishes):
    dishes = read_dishes("1 Leek soup  6.50\n2 Fish pie  14.00\n3 Plum tart  5.00")

    assert [name for name, *_ in dishes] == ["Leek soup", "Fish pie", "Plum tart"]
