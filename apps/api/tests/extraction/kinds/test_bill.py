from datetime import datetime

import pytest

from inkhop_api.extraction.barcodes.reader import parse_payload
from inkhop_api.extraction.engine import CaptureContext
from inkhop_api.extraction.parsing import parse_with_barcode
from inkhop_api.extraction.reply import build_reply

WATER_BILL = """
    ## Alder Valley Water
    Your water bill
    Bill date: 5 January 2027
    Account number: 3120 4477
    Fresh water      60.00
    Waste water      32.40
    Amount due      £92.40
    Payment due by 26 January 2027
    Sort code 20-00-00 Account 10203040
    Reference AV31204477
"""
INVOICE = """
    ## Alder Tools Ltd
    Invoice 2041
    Invoice date: 5 January 2027
    Due date: 4 February 2027
    Ladder      80.00
    VAT         16.00
    Total      £96.00
"""
EPC_CODE = "BCD\n002\n1\nSCT\n\nErle Werkzeug GmbH\nDE89370400440532013000\nEUR96.5\n\n\nRE 2041"
SWISS_CODE = "\r\n".join(
    [
        *("SPC", "0200", "1", "CH9300762011623852957"),
        *("S", "Erle AG", "Seeweg", "3", "6003", "Luzern", "CH"),
        *[""] * 7,
        *("240.00", "CHF"),
        *[""] * 7,
        *("SCOR", "RF18539007547034", "Miete", "EPD"),
    ]
)


@pytest.fixture
def read_bill(extract_text):
    return lambda *rows: extract_text("\n".join(rows), "bill")


@pytest.fixture
def scan_invoice(build_lines):
    """Return the reply to `text` with a QR code that holds `payload`."""

    def _scan_invoice(payload, text=INVOICE, kind_hint=None):
        context = CaptureContext(datetime(2027, 1, 9))
        barcode = parse_payload(payload, context)
        raw_extraction = parse_with_barcode(build_lines(text), barcode, context, kind_hint)
        return build_reply(raw_extraction, context).model_dump(mode="json", by_alias=True)

    return _scan_invoice


def test_a_utility_bill_gives_every_payment_detail(extract_text):
    assert extract_text(WATER_BILL)["fields"] == {
        "merchant": "Alder Valley Water",
        "date": "2027-01-05",
        "dueDate": "2027-01-26",
        "total": "92.40",
        "currency": "GBP",
        "tax": None,
        "category": "other",
        "paymentReference": "AV31204477",
        "account": "10203040",
    }


def test_a_payee_is_flagged_if_the_website_belongs_to_another_name(extract_text):
    reply = extract_text(f"{INVOICE}    Birch Joinery\n    www.birchjoinery.com")

    assert "merchant" in reply["uncertainFields"]
    assert reply["alternatives"]["merchant"][0] == "Birch Joinery"


def test_a_payee_with_its_own_website_is_not_flagged(extract_text):
    reply = extract_text(f"{INVOICE}    www.alder-tools.com")

    assert "merchant" not in reply["uncertainFields"]


def test_the_reminder_is_offered_before_the_expense(extract_text):
    actions = extract_text(WATER_BILL)["suggestedActions"]

    assert [action["type"] for action in actions[:2]] == ["createReminder", "logExpense"]


def test_an_unpaid_invoice_is_a_bill(extract_text):
    assert extract_text(INVOICE)["kind"] == "bill"


@pytest.mark.parametrize("row", ["PAID", "Balance due  £0.00", "Paid in full"])
def test_a_paid_invoice_is_a_receipt(extract_text, row):
    assert extract_text(f"{INVOICE}    {row}")["kind"] == "receipt"


@pytest.mark.parametrize(
    "rows",
    [
        ["Total  100.00", "Deposit received  40.00", "Balance due  60.00"],
        ["Previous amount due  90.00", "Current charges  25.00", "Amount due  60.00"],
        ["Amount due after 4 February  66.00", "Amount due  60.00"],
        ["Minimum payment due  10.00", "New balance  60.00"],
        ["Due date       Please pay", "04/02/2027     60.00", "Credit limit  900.00"],
        ["Total TTC  100,00 €", "Acompte  40,00 €", "Reste à payer  60,00 €"],
    ],
)
def test_the_total_is_the_amount_to_pay_now(read_bill, rows):
    assert read_bill(*rows)["fields"]["total"] == "60.00"


@pytest.mark.parametrize("balance", ["0.00", "-12.00", "12.00 CR"])
def test_nothing_is_due_on_a_settled_account(read_bill, balance):
    assert read_bill("Total  60.00", f"Amount due  {balance}")["fields"]["total"] is None


@pytest.mark.parametrize(
    ("terms", "due_date"),
    [
        ("Terms: Net 30", "2027-02-04"),
        ("Terms: 2/10 net 30", "2027-02-04"),
        ("Please pay within 14 days", "2027-01-19"),
        ("Zahlbar innerhalb 10 Tagen mit 2% Skonto, 30 Tage netto", "2027-02-04"),
        ("Conditions de paiement : 30 jours fin de mois", "2027-02-28"),
        ("Due on receipt", "2027-01-05"),
        ("Net 30\nDue date: 8 February 2027", "2027-02-08"),
        ("Billing period 31 days", None),
    ],
)
def test_the_due_date_follows_from_the_terms(read_bill, terms, due_date):
    assert read_bill("Date: 2027-01-05", terms)["fields"]["dueDate"] == due_date


@pytest.mark.parametrize(
    "row",
    [
        "IBAN DE89370400440532013000",
        "IBAN: DE89 3704 0044 0532 0130 00 BIC COBADEFFXXX",
        "IBAN DE89 37O4 0044 0532 0130 00",
    ],
)
def test_an_iban_with_a_right_checksum_is_certain(read_bill, row):
    reply = read_bill(row)

    assert reply["fields"]["account"] == "DE89 3704 0044 0532 0130 00"
    assert "account" not in reply["uncertainFields"]


def test_an_iban_with_a_wrong_checksum_is_uncertain(read_bill):
    assert "account" in read_bill("IBAN DE89 3704 0044 0532 0180 00")["uncertainFields"]


def test_a_creditor_reference_with_a_wrong_checksum_is_uncertain(read_bill):
    assert "paymentReference" in read_bill("Reference RF18 5390 0754 7084")["uncertainFields"]


@pytest.mark.parametrize(
    ("row", "reference"),
    [
        ("Your reference: PO-7788", "INV-2041"),
        ("Payment reference: 5500 1234", "5500 1234"),
        ("RF18 5390 0754 7034", "RF18 5390 0754 7034"),
        ("+++090/9337/55493+++", "+++090/9337/55493+++"),
    ],
)
def test_only_a_payment_reference_outranks_the_invoice_number(read_bill, row, reference):
    assert read_bill("Invoice no. INV-2041", row)["fields"]["paymentReference"] == reference


@pytest.mark.parametrize(
    ("payload", "expected"),
    [
        (
            EPC_CODE,
            ["Erle Werkzeug GmbH", "96.50", "EUR", "RE 2041", "DE89 3704 0044 0532 0130 00"],
        ),
        (
            SWISS_CODE,
            ["Erle AG", "240.00", "CHF", "RF18539007547034", "CH93 0076 2011 6238 5295 7"],
        ),
    ],
    ids=["EPC", "Swiss"],
)
def test_a_payment_code_outranks_the_print(scan_invoice, payload, expected):
    fields = scan_invoice(payload)["fields"]

    names = ("merchant", "total", "currency", "paymentReference", "account")
    assert [fields[name] for name in names] == expected


def test_the_print_fills_what_a_payment_code_lacks(scan_invoice):
    fields = scan_invoice("BCD\n002\n1\nSCT\n\nAlder Tools\nDE89370400440532013000")["fields"]

    assert (fields["total"], fields["dueDate"]) == ("96.00", "2027-02-04")


def test_a_paid_invoice_is_a_receipt_despite_its_payment_code(scan_invoice):
    reply = scan_invoice(EPC_CODE, f"{INVOICE}    PAID")

    assert (reply["kind"], reply["alternativeKinds"]) == ("receipt", ["bill"])


def test_a_paid_invoice_that_the_user_calls_a_bill_uses_its_payment_code(scan_invoice):
    assert scan_invoice(EPC_CODE, f"{INVOICE}    PAID", "bill")["fields"]["total"] == "96.50"


@pytest.mark.parametrize(
    ("terms", "is_uncertain"),
    [
        ("Please pay within 14 days", False),
        ("Please pay within 14 days of receipt", True),
        ("Zahlbar innerhalb von 14 Tagen nach Erhalt der Rechnung", True),
    ],
)
def test_a_term_that_starts_on_receipt_gives_an_uncertain_date(read_bill, terms, is_uncertain):
    reply = read_bill("Date: 2027-01-05", terms)

    assert ("dueDate" in reply["uncertainFields"]) == is_uncertain


def test_the_caption_under_a_large_date_labels_it(extract_text):
    text = "Alder Power\nStatement date: 2 Jan 2027\n\n\n\n# 23 Jan 2027\nNew charges due by"

    assert extract_text(text, "bill")["fields"]["dueDate"] == "2027-01-23"
