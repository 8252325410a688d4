import pytest


@pytest.mark.parametrize(
    ("text", "title", "body"),
    [
        ("# NO\nPARKING", "No Parking", None),
        ("Please keep\noff the grass", "Please keep off the grass", None),
        ("# DANGER!\nDEEP\nWATER", "Danger!", "DEEP WATER"),
        (
            "# PRIVATE ROAD\nResidents only\nNo turning",
            "Private Road",
            "Residents only\nNo turning",
        ),
    ],
)
def test_a_phrase_that_spans_several_lines_stays_whole(extract_text, text, title, body):
    assert extract_text(text, "sign")["fields"] == {"title": title, "body": body}
