import pytest


def test_the_sample_photo_gives_every_field(client, read_sample):
    reply = client.post("/extract", files={"image": read_sample("medicine.jpg")}).json()

    assert reply["kind"] == "medicine"
    assert reply["fields"] == {
        "name": "Calmivera",
        "strength": "200 mg",
        "instructions": "Adults and children 12 years and over: take 1 tablet every 4 to 6 hours "
        "with water. Do not exceed 6 tablets in 24 hours.",
        "expiryDate": "2028-08-31",
        "warnings": [],
    }


def test_a_pharmacy_label_names_the_drug(extract_text):
    reply = extract_text("""
        ## Hillside Pharmacy
        ADA SAMPLE
        AMOXICILLIN 500 MG CAPSULES
        TAKE 1 CAPSULE BY MOUTH
        THREE TIMES A DAY
        Qty 21
    """)

    assert reply["fields"] == {
        "name": "Amoxicillin",
        "strength": "500 mg",
        "instructions": "TAKE 1 CAPSULE BY MOUTH THREE TIMES A DAY",
        "expiryDate": None,
        "warnings": [],
    }


def test_a_variant_in_smaller_print_is_part_of_the_name(extract_text):
    assert extract_text("# Calmivera\nforte\n400 mg tablets")["fields"]["name"] == "Calmivera forte"


@pytest.mark.parametrize("strength", ["0,5 mg", "500 mg/30 mg", "250 mg/5 ml", "1000 IU", "2.5%"])
def test_the_strength_is_read(extract_text, strength):
    assert extract_text(f"Calmivera {strength}", "medicine")["fields"]["strength"] == strength


@pytest.mark.parametrize(
    ("text", "expected_date"),
    [
        ("EXP 02/2028", "2028-02-29"),
        ("Exp. Date: AUG 28", "2028-08-31"),
        ("Verwendbar bis 2028-08", "2028-08-31"),
        ("Use by 14/08/2028", "2028-08-14"),
        ("EXP 2028-11-14", "2028-11-14"),
        ("MFG 08/2026", None),
    ],
)
def test_the_expiry_date_is_read(extract_text, text, expected_date):
    assert extract_text(text, "medicine")["fields"]["expiryDate"] == expected_date


def test_the_drug_outranks_a_large_pharmacy_logo(extract_text):
    reply = extract_text("# Hillside\n## ADA SAMPLE\nLISINOPRIL 10 MG TABLET\nQty 90", "medicine")

    assert reply["fields"]["name"] == "Lisinopril"
