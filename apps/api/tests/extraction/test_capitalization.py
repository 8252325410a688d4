import pytest

from inkhop_api.extraction.values.capitalization import restore_case


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("A NIGHT AT THE OPERA", "A Night at the Opera"),
        ("ADA'S 30TH BIRTHDAY", "Ada's 30th Birthday"),
        ("SEÁN O'NEILL-MCKAY", "Seán O'Neill-McKay"),
        ("10 AM YOGA CLASS", "10 AM Yoga Class"),
        ("FOUNDER & CEO", "Founder & CEO"),
        ("QUILLON LLC, ROOM B12", "Quillon LLC, Room B12"),
        ("ADA A. SAMPLE", "Ada A. Sample"),
        ("iPhone REPAIR", "iPhone REPAIR"),
        ("ABC商事株式会社", "ABC商事株式会社"),
    ],
)
def test_capitals_become_title_case(text, expected):
    assert restore_case(text) == expected
