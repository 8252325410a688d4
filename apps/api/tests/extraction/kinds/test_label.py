import pytest


def test_a_price_tag_gives_the_product_and_its_largest_price(extract_text):
    reply = extract_text("ROLLED OATS 500G\n# £1.85\n£3.70 per kg")

    assert reply["kind"] == "other"
    assert reply["fields"] == {
        "title": "Rolled Oats 500G",
        "body": "£3.70 per kg",
        "price": "1.85",
        "currency": "GBP",
    }


def test_a_former_price_is_not_the_price(extract_text):
    reply = extract_text("Wool scarf\nWas $30.00\nNow $19.00", "other")

    assert reply["fields"]["price"] == "19.00"


def test_cents_in_a_box_of_their_own_belong_to_the_price(extract_text):
    reply = extract_text("Rolled oats\n# 4  95\neach", "other")

    assert reply["fields"]["price"] == "4.95"


def test_raised_cents_without_a_decimal_point_give_an_uncertain_price(extract_text):
    reply = extract_text("Rolled oats\n# $499\neach", "other")

    assert (reply["fields"]["price"], reply["uncertainFields"]) == ("4.99", ["price"])


def test_a_price_in_yen_has_no_cents(extract_text):
    reply = extract_text("しょうゆ\n# 298円\n税込", "other")

    assert reply["fields"]["price"] == "298.00"


def test_a_label_without_a_price_has_no_currency(extract_text):
    reply = extract_text("## Desk lamp\nModel DL-20\nInput 5.0V 1.50A\nMade in Portugal")

    assert reply["kind"] == "other"
    assert (reply["fields"]["price"], reply["fields"]["currency"]) == (None, None)


@pytest.mark.parametrize(
    ("text", "price"),
    [
        ("Wool scarf\nWas $30.00 Now $19.00", "19.00"),
        ("Wool scarf\nWas  $30.00\nNow  $19.00", "19.00"),
        ("Rolled oats\n£3.70 per kg\n£1.85", "1.85"),
        ("Rolled oats\n# 85p\neach", "0.85"),
        ("Rolled oats\n# $4 99\neach", "4.99"),
    ],
)
def test_the_price_is_what_one_item_costs_now(extract_text, text, price):
    assert extract_text(text, "other")["fields"]["price"] == price
