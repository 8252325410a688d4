import pytest


def test_the_sample_photo_gives_every_field(client, read_sample):
    reply = client.post("/extract", files={"image": read_sample("medicine.jpg")}).json()

    assert reply["kind"] == "medicine"
    assert reply["fields"] == {
        "name": "Calmivera",
        "strength": "200 mg",
        "instructions": "Adults and children 12 years and over: take 1 tablet every 4 to 6 hours "
        "with water.",
        "expiryDate": "2028-08-31",
        "warnings": [
            "Do not exceed 6 tablets in 24 hours.",
            "Keep out of reach of children.",
            "Read the leaflet before use.",
        ],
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


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Calmivera .25 mg tablets", "0.25 mg"),
        ("Calmivera ,5 mg", "0,5 mg"),
        ("CALMIVERA .125MG", "0.125mg"),
        ("Calmivera cream .05%", "0.05%"),
        ("Calmivera 5 mg/.5 ml", "5 mg/0.5 ml"),
        ("Calmivera 0. 5 mg", "0.5 mg"),
        ("Calmivera 1 000 mg", "1 000 mg"),
        ("Calmivera 1 200 mg", "1 200 mg"),
        ("Vitamin D3 25 000 IU", "25 000 IU"),
        ("Calmivera 1 500 000 UI", "1 500 000 UI"),
        ("Calmivera 20.000 I.E.", "20.000 I.E"),
        ("Vitamin A 7 500 IU", "7 500 IU"),
        ("Vitamin B1 250 mg", "250 mg"),
        ("Calmivera 4o0 mg", "400 mg"),
        ("Calmivera l0O mg", "100 mg"),
        ("Calmivera 75 micrograms", "75 micrograms"),
        ("Кальмивера 25 мг", "25 мг"),
        ("# Calmivera\n# 750\nmg", "750 mg"),
    ],
)
def test_the_strength_is_a_whole_number_with_its_leading_zero(extract_text, text, expected):
    assert extract_text(text, "medicine")["fields"]["strength"] == expected


@pytest.mark.parametrize("text", ["Calmivera 4o0 mg", "Calmivera.5 mg", "Calmivera 28 500 mg"])
def test_a_repaired_or_ambiguous_strength_is_uncertain(extract_text, text):
    assert "strength" in extract_text(text, "medicine")["uncertainFields"]


@pytest.mark.parametrize(
    "text",
    [
        "28 CALMIVERA 250mg CAPSULES\nTake one daily.",
        "14 x Calmivera 20 mg\nTake one daily.",
        "Tab. Calmivera 20 mg",
        "Drug: Calmivera .5 mg",
        "Calmivera 2o0 mg Filmtabletten",
        "Calmivera Capsules\n20 mg\nSwallow two capsules at night\nKeep away from children",
        "Calmivera Syrup\nGive 5 ml twice a day\nStore below 25 C\nEXP 03/2029",
        "# Sandoz\n## Calmivera\n20 mg",
    ],
)
def test_the_name_excludes_quantities_directions_and_the_maker(extract_text, text):
    assert extract_text(text, "medicine")["fields"]["name"] == "Calmivera"


@pytest.mark.parametrize(
    "text",
    [
        "40 mg\nCalmivera 5 mg",
        "# Calmivera\nNet 8 g\n5 mg",
        "# Calmivera\nDo not exceed 40 mg a day.\n\n5 mg",
    ],
)
def test_the_strength_outranks_other_quantities(extract_text, text):
    assert extract_text(text, "medicine")["fields"]["strength"] == "5 mg"


def test_the_date_beside_the_expiry_label_outranks_the_one_below_it(extract_text):
    reply = extract_text("EXP 02/2028\n02/2026", "medicine")

    assert (reply["fields"]["expiryDate"], reply["uncertainFields"]) == ("2028-02-29", [])
