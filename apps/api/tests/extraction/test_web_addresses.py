import pytest

from inkhop_api.extraction.values.web_addresses import find_emails, find_websites, get_domain_name


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("tickets at quillon.com/fair", ["quillon.com/fair"]),
        ("www. quillon ,org", ["www.quillon.org"]),
        ("http//quillon.co.uk", ["http://quillon.co.uk"]),
        ("quillon.photography", ["quillon.photography"]),
        ("we are open.now and on sundays", []),
        ("quillon co.ltd", []),
        ("lic.no 4471", []),
        ("ada.de@quillon.com", []),
    ],
)
def test_websites_are_found(text, expected):
    assert find_websites(text) == expected


def test_a_space_after_a_dot_does_not_cut_an_email_address():
    assert find_emails("ada. sample@quillon.com") == ["ada.sample@quillon.com"]


@pytest.mark.parametrize(
    "address", ["ada@mail.quillon.co.uk", "https://www.quillon.or.jp/about", "www.quillon.cdu"]
)
def test_the_domain_name_excludes_subdomains_and_the_suffix(address):
    assert get_domain_name(address) == "quillon"
