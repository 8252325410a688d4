import pytest


@pytest.fixture
def read_receipt(extract_text):
    return lambda *rows, **options: extract_text("\n".join(rows), "receipt", **options)


@pytest.mark.parametrize(
    ("row", "total", "currency"),
    [
        ("TOTAL R$ 2.340,50", "2340.50", "BRL"),
        ("$1,250,000.00", "1250000.00", "USD"),
        ("Rp 1.250.000", "1250000.00", "IDR"),
        ("合計 ¥8,400", "8400.00", "JPY"),
        ("合计 ¥84.00", "84.00", "CNY"),
        ("合 計  ￥８，４００-", "8400.00", "JPY"),
        ("CHF 1'204.50", "1204.50", "CHF"),
        ("TOTAL KWD 4.750", "4.75", "KWD"),
        ("Net à payer  1 204,50 €", "1204.50", "EUR"),
        ("Grand Total  Rs. 1,23,456.00", "123456.00", "INR"),
        ("합계  12,500원", "12500.00", "KRW"),
        ("Total à payer  8,400 DT", "8.40", "TND"),
        ("TOTAL  KD 3.250", "3.25", "KWD"),
        ("Total  JD 12.500", "12.50", "JOD"),
        ("Total TTC  145,00 DH", "145.00", "MAD"),
        ("Total CHF 1 204.50", "1204.50", "CHF"),
        ("レシート 合計  ¥1, 04 4", "1044.00", "JPY"),
    ],
)
def test_the_total_is_read_in_its_local_number_format(read_receipt, row, total, currency):
    fields = read_receipt(row)["fields"]

    assert (fields["total"], fields["currency"]) == (total, currency)


@pytest.mark.parametrize(
    ("rows", "total"),
    [
        (["Subtotal 18.00", "TOTAL 19.44", "CASH 50.00", "CHANGE 30.56"], "19.44"),
        (["Kettle 30.00", "Voucher -20.00", "TOTAL 10.00"], "10.00"),
        (["Amount 41.20", "Tip 8.00", "Total 49.20"], "49.20"),
        (["Total 41.20", "Tip 8.00", "Total 49.20"], "49.20"),
        (["Total 12.33", "Rounding 0.02", "Total 12.35"], "12.35"),
        (["Total excl. VAT 10.00", "Total VAT 2.00", "Total incl. VAT 12.00"], "12.00"),
        (["Lamp 9.00", "Total savings 21.00", "Total 9.00"], "9.00"),
        (["Total 40.00", "18% tip 7.20 total 47.20", "20% tip 8.00 total 48.00"], "40.00"),
        (["Total 40.00", "Tip  Total", "18%  7.20  47.20", "20%  8.00  48.00"], "40.00"),
        (["Total 30.00", "Gift card 10.00", "Visa 20.00"], "30.00"),
        (["Total 7.25", "Total tendered 20.00", "Change 12.75"], "7.25"),
        (["Summe 11,90", "MwSt  Netto  Steuer", "Summe  10,00  1,90"], "11.90"),
        (["Sub Total 499.50", "CGST 12.49", "SGST 12.49", "Grand Total  524"], "524.00"),
        (["Nasi  25000", "Teh  5000", "Total  30000", "Tunai  50000"], "30000.00"),
        (["小計  ¥900", "消費税  ¥90", "合計  ¥990", "お預り  ¥1,000", "お釣  ¥10"], "990.00"),
        (["Scarf 25.00", "AMOUNT DUE", "$20.00"], "20.00"),
        (["Scarf 25.00", "T0TAL 20.00"], "20.00"),
        (["Total 10.00", "Keep this receipt for a", "refund"], "10.00"),
        (["Hat 15.00", "Refund -5.00", "Total 10.00"], "10.00"),
        (["Total 10.00", "Refund within 30 days with this receipt"], "10.00"),
    ],
)
def test_the_total_is_the_amount_spent(read_receipt, rows, total):
    assert read_receipt(*rows)["fields"]["total"] == total


@pytest.mark.parametrize(
    "rows",
    [
        ["REFUND -12.90"],
        ["Kettle -12.90", "TOTAL -12.90", "VISA 12.90"],
        ["*** REFUND ***", "Kettle 12.90", "TOTAL 12.90"],
        ["Wasserkocher 12,90-", "SUMME 12,90-"],
        ["Kettle  (12.90)", "TOTAL  ($12.90)"],
        ["Kettle  $(12.90)", "Amount due  $ (12.90)"],
        ["Kettle  12.90 CR", "TOTAL  12.90 CR"],
        ["ВОЗВРАТ ПРИХОДА", "Чайник  900.00", "ИТОГ  900.00"],
    ],
)
def test_a_refund_has_no_total(read_receipt, rows):
    assert read_receipt(*rows)["fields"]["total"] is None


def test_a_total_that_no_other_amount_confirms_is_uncertain(read_receipt):
    reply = read_receipt("Tea 3.00", "Scone 4.50", "TOTAL 1.50")

    assert "total" in reply["uncertainFields"]


def test_a_poorly_read_total_is_certain_if_the_items_add_up_to_it(read_receipt):
    reply = read_receipt("Tea 3.00", "Scone 4.50", "TOTAL 7.50", confidence=0.6)

    assert "total" not in reply["uncertainFields"]


def test_a_total_that_is_rounded_to_two_decimals_is_uncertain(read_receipt):
    reply = read_receipt("TOTAL KWD 4.755")

    assert (reply["fields"]["total"], reply["uncertainFields"]) == ("4.76", ["total"])


@pytest.mark.parametrize(
    ("rows", "tax"),
    [
        (["Subtotal 18.00", "Sales tax 8.00%  1.44", "Total 19.44"], "1.44"),
        (["Total qty 2  Subtotal 100.00", "CGST 2.50", "SGST 2.50", "Total 105.00"], "5.00"),
        (["VAT 20% 2.00", "Total 12.00", "VAT included 2.00"], "2.00"),
        (["Summe 22,60", "A 19%  10,00  1,90  11,90", "B 7%  10,00  0,70  10,70"], "2.60"),
        (["Total 11.00", "Total includes GST 1.00"], "1.00"),
        (["Total incl. VAT 12.00"], None),
    ],
)
def test_the_tax_is_the_sum_of_the_distinct_taxes(read_receipt, rows, tax):
    assert read_receipt(*rows)["fields"]["tax"] == tax


def test_a_tax_keyword_of_another_language_is_an_item(read_receipt):
    fields = read_receipt("Moms Apple Pie  3.00", "Ribs  24.00", "TOTAL  27.00")["fields"]

    assert (fields["tax"], len(fields["items"])) == (None, 2)


@pytest.mark.parametrize(
    ("rows", "expected"),
    [
        (["비빔밥  11,000", "부 가 세  1,000", "합 계  11,000"], ("11000.00", "1000.00", "KRW")),
        (["Хлеб  60.00", "ИТОГ  =1 200.00", "Сумма НДС  =200.00"], ("1200.00", "200.00", "RUB")),
        (["Хліб  30,00", "До сплати  60,00 грн", "ПДВ 20%  10,00"], ("60.00", "10.00", "UAH")),
        (["ΚΑΦΕΣ  3,10", "ΣΥΝΟΛΟ  6,20", "ΦΠΑ 24%  1,20"], ("6.20", "1.20", "EUR")),
        (["กาแฟ  50.00", "ภาษี  7.00", "รวมทั้งสิ้น  107.00"], ("107.00", "7.00", "THB")),
        (["PARAGON FISKALNY", "SUMA PTU  2,30", "SUMA PLN  12,30"], ("12.30", "2.30", "PLN")),
        (["Polévka  60,00", "Celkem  121,00 Kč", "DPH 21%  21,00"], ("121.00", "21.00", "CZK")),
        (["EKMEK  *20,00", "TOPKDV  *5,00", "TOPLAM  *55,00"], ("55.00", "5.00", "TRY")),
        (["Kvitto", "Att betala  125,00 kr", "Moms 25%  25,00"], ("125.00", "25.00", "SEK")),
    ],
)
def test_total_tax_and_currency_are_read_in_the_language_of_the_receipt(
    read_receipt, rows, expected
):
    fields = read_receipt(*rows)["fields"]

    assert (fields["total"], fields["tax"], fields["currency"]) == expected


@pytest.mark.parametrize(
    "rows",
    [
        pytest.param(["Total  30.00", "To pay  24.00"], id="final label"),
        pytest.param(["Lamp  30.00", "Sum  24.00", "Cash  50.00", "Change  26.00"], id="payment"),
        pytest.param(["Lamp  30.00", "Subtotal  20.00", "Tax  4.00", "Sum  24.00"], id="tax added"),
        pytest.param(["Amount due  20.00", "Tip  4.00", "Total  24.00"], id="sum before a tip"),
        pytest.param(["Tea  4.00", "Jam  20.00", "Total  29.00", "Total  24.00"], id="item sum"),
        pytest.param(["Lamp  30.00", "Subtotal  24.00", "Sum  24.00"], id="repeated"),
        pytest.param(["Tea  4.00", "Hamper  24.00"], id="largest amount"),
        pytest.param(["Total  29.00", "# Total  24.00"], id="large print"),
        pytest.param(["Lamp  30.00", "T O T A L  24.00"], id="spaced label"),
        pytest.param(["Lamp  30.00", "TAX  .00  BAL  24.00"], id="two labels in a row"),
        pytest.param(["Subtotal  24.00", "Cash  50.00", "Cuange  26.00"], id="misread change"),
    ],
)
def test_one_piece_of_evidence_selects_the_total(read_receipt, rows):
    assert read_receipt(*rows)["fields"]["total"] == "24.00"


def test_the_sum_of_the_items_is_offered_for_a_misread_total(read_receipt):
    reply = read_receipt("Tea 3.00", "Scone 4.50", "TOTAL 1.50")

    assert "7.50" in reply["alternatives"]["total"]


def test_a_subtotal_above_a_blank_total_is_uncertain(read_receipt):
    reply = read_receipt("Amount  20.00", "Tax  2.00", "Subtotal  22.00", "Tip", "Total")

    assert "total" in reply["uncertainFields"]


def test_a_labelled_tax_outranks_an_incomplete_tax_table(read_receipt):
    reply = read_receipt("Total 22.60", "VAT 2.60", "A  10.00  1.90  11.90")

    assert (reply["fields"]["tax"], "tax" in reply["uncertainFields"]) == ("2.60", False)


def test_a_payment_that_contradicts_the_labelled_total_is_uncertain(read_receipt):
    reply = read_receipt("Tea  4.00", "Jam  9.00", "Subtotal  13.00", "Total  18.00", "Visa  13.00")

    assert "total" in reply["uncertainFields"]


def test_a_conversion_in_parentheses_is_not_a_refund(read_receipt):
    assert read_receipt("Tea  €4.50", "Total  €4.50 ($4.90)")["fields"]["total"] == "4.50"
