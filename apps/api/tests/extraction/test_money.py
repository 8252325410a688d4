import pytest

from inkhop_api.extraction.values.money import find_amounts


@pytest.mark.parametrize(
    ("text", "values"),
    [
        ("12,-", ["12"]),
        ("4€50", ["4.50"]),
        ("$.75", ["0.75"]),
        ("23. 40", ["23.40"]),
        ("Soup.....12", ["12"]),
        ("2 $5.00 $10.00", ["2", "5.00", "10.00"]),
        ("2 150.00", ["2", "150.00"]),
    ],
)
def test_amounts_are_read_as_printed(text, values):
    assert [str(amount.value) for amount in find_amounts(text)] == values


@pytest.mark.parametrize(
    "text", ["09.01.2027", "03/04/26", "12:30", "7.30pm", "10.00%", "0,33 l", "555-0142"]
)
def test_dates_times_rates_and_measures_are_not_amounts(text):
    assert find_amounts(text) == []


@pytest.mark.parametrize("text", ["-3.00", "-$3.00", "$-3.00", "3,00-"])
def test_a_minus_sign_on_either_side_makes_an_amount_negative(text):
    assert find_amounts(text)[0].is_negative


@pytest.mark.parametrize("text", ["Total - 3.00", "Total-----3.00", "¥300-"])
def test_a_separating_dash_is_not_a_minus_sign(text):
    assert not find_amounts(text)[0].is_negative
