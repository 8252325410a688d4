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
