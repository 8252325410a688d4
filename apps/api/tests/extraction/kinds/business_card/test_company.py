import pytest


@pytest.fixture
def extract_card(extract_text):
    return lambda text: extract_text(text, "businessCard")


@pytest.mark.parametrize(
    ("heading", "expected"),
    [
        ("SERRALHERIA\n# VALE VERDE", "Serralheria Vale Verde"),
        ("# Quillon\n## Bedachungen", "Quillon Bedachungen"),
        ("## ALDER\n## CREEK\n## ROASTERS", "Alder Creek Roasters"),
        ("# Quillon Ink\n# Print & Frame Studio", "Quillon Ink Print & Frame Studio"),
        ("University of\nNorth Alder", "University of North Alder"),
        ("有限会社\n## 見本工務店", "有限会社 見本工務店"),
    ],
)
def test_the_lines_of_a_logo_form_one_name(extract_card, heading, expected):
    reply = extract_card(f"{heading}\n\nAda Sample\nOwner\n202-555-0142")

    assert reply["fields"]["company"] == expected


@pytest.mark.parametrize(
    ("line", "expected"),
    [
        ("Quillon Metrics, Inc. | 40 Alder St | Salem, OR 97301", "Quillon Metrics, Inc."),
        ("Engineer at Quillon", "Quillon"),
    ],
)
def test_a_company_may_share_its_line(extract_card, line, expected):
    reply = extract_card(f"## Ada Sample\n{line}\nada@quillon.example")

    assert reply["fields"]["company"] == expected
    assert "company" not in reply["uncertainFields"]


def test_a_logo_word_outranks_a_list_of_services(extract_card):
    reply = extract_card("# quillon\nAnna Sample\nOwner\n\nGarden Design\n202-555-0142")

    assert reply["fields"]["company"] == "quillon"


def test_the_full_name_outranks_its_acronym(extract_card):
    reply = extract_card("# UNA\n\nAda Sample\nDean\nUniversity of North Alder\nada@una.example")

    assert reply["fields"]["company"] == "University of North Alder"


def test_a_japanese_name_outranks_its_logo(extract_card):
    reply = extract_card("# MIHON\n\n## 山田 花子\n\n株式会社ミホン\nhanako@mihon.example")

    assert reply["fields"]["company"] == "株式会社ミホン"


def test_a_shop_that_its_mailbox_names_is_not_a_person(extract_card):
    fields = extract_card("# Vale Verde\nvaleverde@gmail.com\nRua das Flores, 77")["fields"]

    assert (fields["company"], fields["name"]) == ("Vale Verde", None)


def test_a_company_without_a_legal_form_or_a_domain_is_uncertain(extract_card):
    reply = extract_card("# Quillon Studio\nAnna Sample\nOwner\n202-555-0142")

    assert reply["uncertainFields"] == ["company"]


def test_a_second_level_domain_is_not_a_company(extract_card):
    assert extract_card("Ada Sample\nada@quillon.or.jp")["fields"]["company"] == "Quillon"


def test_the_subdomain_of_a_hosted_site_confirms_the_company(extract_card):
    reply = extract_card("# Quillon Studio\nAnna Sample\nOwner\nquillon.wixsite.com")

    assert (reply["fields"]["company"], reply["uncertainFields"]) == ("Quillon Studio", [])


def test_the_heading_of_a_shop_card_is_the_company(read_card):
    fields = read_card("# Golden Thimble\n12 Mill Road\n020 7946 0321")

    assert (fields["name"], fields["company"]) == (None, "Golden Thimble")


def test_a_company_inferred_from_the_domain_is_uncertain(extract_text):
    reply = extract_text("## Susan Wrobel\nOwner\nsusan@blue-kestrel.example")

    assert reply["fields"]["company"] == "Blue Kestrel"
    assert reply["uncertainFields"] == ["company"]


def test_the_company_that_matches_the_domain_outranks_a_larger_slogan(read_card):
    fields = read_card(
        "## Built to last\n\nSusan Wrobel\nOwner\n\nQuillon\n\nsusan@quillon.example"
    )

    assert fields["company"] == "Quillon"
