import pytest

from inkhop_api.extraction.values.locale_tags import get_language, get_territory


@pytest.mark.parametrize(
    ("locale_tag", "expected_parts"),
    [
        ("de", ("de", None)),
        ("DE-ch", ("de", "CH")),
        ("zh_Hant_TW", ("zh", "TW")),
        ("es-419", ("es", None)),
        ("ca-ES-valencia", ("ca", "ES")),
        ("en-US-u-fw-mon", ("en", "US")),
        ("en-u-fw-mon", ("en", None)),
        ("xx-YY", ("xx", "YY")),
        ("", ("und", None)),
    ],
)
def test_a_tag_gives_its_language_and_territory(locale_tag, expected_parts):
    assert (get_language(locale_tag), get_territory(locale_tag)) == expected_parts
