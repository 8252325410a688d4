import pytest


@pytest.mark.parametrize(
    "text",
    ["E-mail: Ada@Quillon.com", "ada @ quillon.com", "ada@quillon,com", "e ada@quillon. com"],
)
def test_an_email_address_is_read(read_card, text):
    fields = read_card(text)

    assert (fields["emails"], fields["website"]) == (["ada@quillon.com"], None)


@pytest.mark.parametrize("text", ["Instagram @quillon.studio", "202.555.0142 @quillon.studio"])
def test_a_social_handle_is_not_an_email_address(read_card, text):
    assert read_card(text)["emails"] == []


def test_domains_that_differ_by_one_letter_are_uncertain(extract_text):
    reply = extract_text("ada@quil1on.example\nwww.quillon.example", "businessCard")

    assert {"emails.0", "website"} <= set(reply["uncertainFields"])


def test_a_doubled_letter_that_an_email_address_lost_is_restored_and_uncertain(extract_text):
    reply = extract_text("## Aaron Sample\nOwner\naron@quillon.example", "businessCard")

    assert reply["fields"]["emails"] == ["aaron@quillon.example"]
    assert "emails.0" in reply["uncertainFields"]


def test_the_email_domain_is_offered_as_the_missing_website(extract_text):
    reply = extract_text("ada@quillon.example", "businessCard")

    assert (reply["fields"]["website"], reply["alternatives"]["website"]) == (
        None,
        ["quillon.example"],
    )


def test_a_website_outranks_a_social_profile(read_card):
    assert read_card("facebook.com/quillon\nquillon.example")["website"] == "quillon.example"
