import pytest


@pytest.fixture
def read_currency(extract_text):
    """Return the currency of a receipt and whether it is uncertain."""

    def _read_currency(text, **options):
        reply = extract_text(text, "receipt", **options)
        return reply["fields"]["currency"], "currency" in reply["uncertainFields"]

    return _read_currency


def test_a_missing_currency_is_inferred_from_the_language(read_currency):
    text = "Summe 9,80\nVielen Dank für Ihren Einkauf"

    assert read_currency(text, home_currency="GBP") == ("EUR", True)


def test_a_missing_currency_is_the_home_currency_if_the_language_is_no_guide(read_currency):
    assert read_currency("TOTAL 9.80", home_currency="GBP") == ("GBP", True)


def test_the_language_of_the_phone_suggests_the_currency_of_its_country(read_currency):
    text = "Total 98.00\nGracias por su compra"

    assert read_currency(text, locale="es-MX") == ("MXN", True)


@pytest.mark.parametrize(
    ("header", "currency"),
    [
        ("Ottawa ON K1A 0B1", "CAD"),
        ("(613) 555-0142", "CAD"),
        ("(202) 555-0142", "USD"),
        ("ABN 12 345 678 901", "AUD"),
        ("Tel +65 6555 0142", "SGD"),
        ("www.example.co.nz", "NZD"),
        ("Santiago, Chile", "CLP"),
        ("Salem, OR 97301", "USD"),
    ],
)
def test_the_country_decides_which_dollar_is_meant(read_currency, header, currency):
    assert read_currency(f"{header}\nTOTAL $9.80", locale="de-DE") == (currency, False)


def test_a_dollar_without_a_country_is_uncertain(read_currency):
    assert read_currency("TOTAL $9.80", locale="de-DE") == ("USD", True)


def test_a_room_number_is_not_an_amount_in_ringgit(read_currency):
    assert read_currency("RM 204\nTOTAL 98.00") == ("USD", True)


@pytest.mark.parametrize("item", ["PEN 2.00", "SPICE RUB 4.50"])
def test_an_item_is_not_a_currency_code(read_currency, item):
    assert read_currency(f"{item}\nTOTAL 9.80") == ("USD", True)


def test_kana_make_the_yen_sign_japanese(read_currency):
    assert read_currency("クレジット\n支付金额 ¥980\n合计 ¥980")[0] == "JPY"


def test_two_signs_of_a_country_settle_a_missing_currency(read_currency):
    text = "Salem, OR 97301\n(503) 555-0142\nTOTAL 9.80"

    assert read_currency(text, locale="de-DE") == ("USD", False)


def test_one_sign_of_a_foreign_country_leaves_a_missing_currency_uncertain(read_currency):
    assert read_currency("Salem, OR 97301\nTOTAL 9.80", locale="de-DE") == ("USD", True)


def test_decimals_make_the_yen_sign_chinese(read_currency):
    assert read_currency("TOTAL ¥84.50")[0] == "CNY"
