import pytest


@pytest.fixture
def read_fields(extract_text):
    return lambda *rows, **options: extract_text("\n".join(rows), "receipt", **options)["fields"]


@pytest.mark.parametrize(
    ("rows", "merchant"),
    [
        (["TAX INVOICE", "HARBOUR LIGHTS", "12 Quay Street"], "Harbour Lights"),
        (["Welcome to Fern & Finch!", "Table 4"], "Fern & Finch"),
        (["*** Copper Kettle #2041 ***", "Tel 555 0142"], "Copper Kettle"),
        (["Open every day", "Alder Tools Ltd (20481024)", "3 Mill Road"], "Alder Tools Ltd"),
        (["NORTHGATE TIMBER", "TRADING LTD", "3 Mill Road"], "Northgate Timber Trading Ltd"),
        (["# BLUE", "# HERON", "3 Mill Road", "Table 4", "Tea  3.00"], "Blue Heron"),
        (["# MARIGOLO", "Marigold Bakery Ltd", "3 Mill Road"], "Marigold Bakery Ltd"),
        (["領収書", "株式会社あおば商店", "電話 03-5550-0142"], "株式会社あおば商店"),
        (["The Copper Table", "3 Mill Road", "Table 4"], "The Copper Table"),
        (["RECEIPT", "3 Mill Road"], None),
    ],
)
def test_the_merchant_is_the_name_in_the_header(read_fields, rows, merchant):
    assert read_fields(*rows, "TOTAL  3.00")["merchant"] == merchant


def test_the_language_of_a_receipt_outranks_the_locale_of_the_phone(read_fields):
    fields = read_fields("Lyon 03/04/2026", "TOTAL TTC 9,80 €", locale="en-US")

    assert (fields["date"], fields["currency"]) == ("2026-04-03", "EUR")


def test_a_us_address_puts_the_month_first(read_fields):
    fields = read_fields("Salem, OR 97301", "03/04/2026", "TOTAL 9.80", locale="de-DE")

    assert fields["date"] == "2026-03-04"


def test_a_date_whose_order_only_the_phone_suggests_is_uncertain(extract_text):
    reply = extract_text("03/04/2026\nTOTAL 9.80", "receipt", locale="en-GB")

    assert reply["fields"]["date"] == "2026-04-03"
    assert "date" in reply["uncertainFields"]


def test_the_day_of_the_capture_outranks_the_local_date_order(read_fields):
    fields = read_fields("03/04/2026", locale="en-US", captured_at="2026-04-03T19:00:00")

    assert fields["date"] == "2026-04-03"


def test_a_japanese_date_may_start_with_a_short_year(read_fields):
    assert read_fields("26/12/18 13:09", "合計  ¥990")["date"] == "2026-12-18"


def test_a_date_without_a_year_lies_in_the_past(read_fields):
    assert read_fields("18 Dec", captured_at="2027-01-03T10:00:00")["date"] == "2026-12-18"


def test_an_expiry_date_is_not_the_date_of_purchase(read_fields):
    assert read_fields("Valid until 5 Jan 2027", "20 Dec 2026")["date"] == "2026-12-20"


def test_a_fraction_is_not_a_date(read_fields):
    assert read_fields("1/2 Chicken  9.00")["date"] is None


@pytest.mark.parametrize(
    ("rows", "name"),
    [
        (["2 x GREEN TEA  6.00 A"], "Green Tea"),
        (["Green tea    2    3.00    6.00"], "Green tea"),
        (["Green tea", "2 pcs  3.00  6.00"], "Green tea"),
        (["Green tea  6.00", "2 x 3.00"], "Green tea"),
        (["Item  Qty  Amount", "4001234520025  2  6.00", "Green tea"], "Green tea"),
        (["Green tea 004001234520 F  6.00 N"], "Green tea"),
        (["Green tea  6.00", "Discount  1.00"], "Green tea"),
        (["001 789100 Green tea 2 UN X 3.00  6.00"], "Green tea"),
        (["Diesel  6.00", "Per gallon  $3.459"], "Diesel"),
        (["Birthday card  6.00"], "Birthday card"),
    ],
)
def test_an_item_has_its_name_and_line_amount(read_fields, rows, name):
    fields = read_fields(*rows, "TOTAL  6.50", "Cash  10.00")

    assert fields["items"] == [{"name": name, "amount": "6.00"}]


@pytest.mark.parametrize(
    ("rows", "category"),
    [
        (["Corner Bistro", "Soup  6.00"], "food"),
        (["City Cars", "Taxi fare  16.00"], "travel"),
        (["Hotel Alder", "2 nights  180.00", "Coffee  3.00"], "lodging"),
        (["Quill & Co", "Envelopes  4.00", "Toner  30.00"], "office"),
        (["Alder Tools", "Hammer  12.00"], "other"),
    ],
)
def test_the_category_follows_from_the_merchant_and_the_items(read_fields, rows, category):
    assert read_fields(*rows)["category"] == category


def test_a_tax_identifier_before_the_merchant_is_dropped(extract_text):
    reply = extract_text("CNPJ: 11.222.333/0001-44 Vale Verde Ltda\nTOTAL  9,80", "receipt")

    assert reply["fields"]["merchant"] == "Vale Verde Ltda"


def test_a_company_under_another_name_is_an_uncertain_merchant(extract_text):
    reply = extract_text("Blue Door\nQuillon Holdings Ltd\nTOTAL  9.80", "receipt")

    assert "merchant" in reply["uncertainFields"]


@pytest.mark.parametrize(
    ("rows", "merchant"),
    [
        (["КАССОВЫЙ ЧЕК", 'ООО "Северный ветер"', "ИТОГ  90.00"], "Северный ветер"),
        (["영수증", "상호: 달빛식당", "합계  9,000"], "달빛식당"),
        (["TOTAL  3.00", "Thank you for shopping at Alder Tools"], "Alder Tools"),
        (["Spend less and smile more", "Lidl Northgate Retail Park", "TOTAL  3.00"], "Lidl"),
        (["Bill to:", "Quillon Ltd", "", "Sold by:", "Alder Tools", "Total  3.00"], "Alder Tools"),
        (["MARIG0LD", "3 Mill Road", "TOTAL  3.00"], "Marigold"),
    ],
)
def test_the_merchant_is_separated_from_the_text_around_it(read_fields, rows, merchant):
    assert read_fields(*rows)["merchant"] == merchant


def test_the_other_order_of_day_and_month_is_offered(extract_text):
    reply = extract_text("03/04/2026\nTOTAL 9.80", "receipt", locale="en-GB")

    assert reply["alternatives"]["date"] == ["2026-03-04"]


def test_a_chain_gives_the_category(read_fields):
    assert read_fields("Esso", "TOTAL  60.00")["category"] == "travel"
