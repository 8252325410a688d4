"""The sample photos of receipts, menus, documents, signs and labels, through POST /extract."""

import pytest


@pytest.fixture
def extract_sample(client, read_sample):
    def _extract_sample(name, **form):
        data = {"capturedAt": "2027-01-09T14:00:00", **form}
        return client.post("/extract", files={"image": read_sample(name)}, data=data).json()

    return _extract_sample


def test_the_receipt_sample_gives_an_expense(extract_sample):
    reply = extract_sample("receipt.jpg")

    assert (reply["kind"], reply["uncertainFields"]) == ("receipt", [])
    assert reply["fields"] == {
        "merchant": "Caffè Lumina",
        "date": "2027-01-09",
        "total": "23.40",
        "currency": "EUR",
        "tax": "2.13",
        "category": "food",
        "items": [
            {"name": "Cappuccino", "amount": "7.00"},
            {"name": "Focaccia", "amount": "6.50"},
            {"name": "Insalata", "amount": "9.90"},
        ],
    }


def test_the_region_of_the_total_locates_it_in_the_photo(extract_sample):
    region = extract_sample("receipt.jpg")["fieldRegions"]["total"]

    assert region == pytest.approx({"x": 0.65, "y": 0.58, "width": 0.18, "height": 0.05}, abs=0.02)


def test_a_kind_hint_overrides_the_classifier(extract_sample):
    assert extract_sample("receipt.jpg", kindHint="document")["kind"] == "document"


def test_the_menu_sample_gives_its_dishes(extract_sample):
    reply = extract_sample("menu.jpg")

    assert (reply["kind"], reply["sourceLang"]) == ("menu", "it")
    assert (reply["fields"]["title"], reply["fields"]["currency"]) == ("Nonna Ada", "EUR")
    assert [(item["name"], item["price"]) for item in reply["fields"]["items"]] == [
        ("Bruschetta al pomodoro", "7.00"),
        ("Vitello tonnato", "12.00"),
        ("Risotto ai funghi", "15.00"),
        ("Tagliatelle al ragù di manzo", "14.00"),
        ("Ravioli di zucca", "13.00"),
        ("Torta al limone", "6.00"),
    ]


def test_the_document_sample_gives_paragraphs_and_a_list(extract_sample):
    reply = extract_sample("document.jpg")

    assert (reply["kind"], reply["fields"]["title"]) == ("document", "Your plot renewal for 2027")
    assert (
        "for the coming year, please do the following before the end of the month:\n\n"
        "- Sign and return the renewal form\n"
        "- Pay the yearly fee at the garden office\n"
    ) in reply["fields"]["body"]


def test_the_whiteboard_sample_gives_headings_and_lists(extract_sample):
    reply = extract_sample("whiteboard.jpg")

    assert (reply["kind"], reply["fields"]["title"]) == ("whiteboard", "Spring launch plan")
    assert reply["fields"]["body"] == (
        "## This week\n\n"
        "- Finish the landing page\n- Book the photo shoot\n- Order 200 sample boxes\n\n"
        "## Before launch\n\n"
        "- Send the press kit\n- Train the support team\n- Go live on 15 March"
    )


def test_the_sign_sample_gives_its_spanish_text(extract_sample):
    reply = extract_sample("sign.jpg")

    assert (reply["kind"], reply["sourceLang"]) == ("sign", "es")
    assert reply["fields"] == {
        "title": "Prohibido Aparcar",
        "body": "Salida de vehículos\nSe avisará a la grúa",
    }


def test_the_membership_card_sample_is_a_label(extract_sample):
    reply = extract_sample("membership-card.jpg")

    assert (reply["kind"], reply["fields"]["title"]) == ("other", "Alder Grove Public Library")
