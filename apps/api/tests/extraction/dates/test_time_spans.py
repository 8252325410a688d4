import pytest

from inkhop_api.extraction.dates.time_spans import find_times


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("19:30", "19:30"),
        ("7:30 p.m.", "19:30"),
        ("7.30PM", "19:30"),
        ("12am", "00:00"),
        ("12 noon", "12:00"),
        ("14. März 19 Uhr", "19:00"),
        ("samedi 30 janvier à 20h30", "20:30"),
        ("ore 21.15", "21:15"),
        ("a las 9 y media", "09:30"),
        ("20.00 uur", "20:00"),
        ("half past 7", "07:30"),
        ("um halb 8", "07:30"),
        ("om half 8", "07:30"),
        ("午後7時半", "19:30"),
        ("19時15分", "19:15"),
        ("晚上8点", "20:00"),
    ],
)
def test_a_printed_time_is_read(text, expected):
    assert [f"{span.start_time:%H:%M}" for span in find_times(text)] == [expected]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("5 Jun 2027 1-2:30pm", "13:00-14:30"),
        ("11-2pm", "11:00-14:00"),
        ("9pm-2am", "21:00-02:00"),
        ("9-2am", "21:00-02:00"),
        ("8pm till midnight", "20:00-00:00"),
        ("9 bis 22 Uhr", "09:00-22:00"),
        ("de 10h à 18h30", "10:00-18:30"),
        ("18.30–23.00", "18:30-23:00"),
        ("6 PM EST -- 8 PM EST", "18:00-20:00"),
        ("午前10時～午後3時", "10:00-15:00"),
        ("13:00〜15:00", "13:00-15:00"),
    ],
)
def test_a_time_range_is_read(text, expected):
    [span] = find_times(text)

    assert f"{span.start_time:%H:%M}-{span.end_time:%H:%M}" == expected


@pytest.mark.parametrize("text", ["19.30", "from $15", "ages 5-12", "14.05.2027", "at 5th Avenue"])
def test_other_numbers_are_not_times(text):
    assert find_times(text) == []
