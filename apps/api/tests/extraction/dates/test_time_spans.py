import pytest

from inkhop_api.extraction.dates.time_spans import find_times
from inkhop_api.extraction.vocabulary import load_vocabulary

VOCABULARY = load_vocabulary(frozenset({"de", "es", "fr", "it", "ja", "nl", "pt", "zh"}))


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
        ("PM 2:00", "14:00"),
        ("quarter to 8 pm", "19:45"),
        ("a quarter past seven in the evening", "19:15"),
        ("quarter to 1 pm", "12:45"),
        ("20 past 6", "06:20"),
        ("um Viertel vor acht", "07:45"),
        ("a las ocho menos cuarto", "07:45"),
        ("20h et quart", "20:15"),
    ],
)
def test_a_printed_time_is_read(text, expected):
    assert [f"{span.start_time:%H:%M}" for span in find_times(text, VOCABULARY)] == [expected]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("5 Jun 2027 1-2:30pm", "13:00-14:30"),
        ("11-2pm", "11:00-14:00"),
        ("10am-2", "10:00-14:00"),
        ("7pm till 11", "19:00-23:00"),
        ("noon - 3", "12:00-15:00"),
        ("between 2 and 4pm", "14:00-16:00"),
        ("de las 10:00 a las 14:00", "10:00-14:00"),
        ("AM10:00~PM6:00", "10:00-18:00"),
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
    [span] = find_times(text, VOCABULARY)

    assert f"{span.start_time:%H:%M}-{span.end_time:%H:%M}" == expected


@pytest.mark.parametrize(
    ("language", "text"),
    [
        ("ko", "오후 7시 30분"),
        ("ru", "начало в 19.30"),
        ("uk", "о 19.30"),
        ("el", "7:30 μ.μ."),
        ("th", "19.30 น."),
        ("pl", "godz. 19.30"),
        ("cs", "od 19.30 hod."),
        ("tr", "Saat: 19.30"),
    ],
)
def test_a_time_is_read_in_the_language_of_the_photo(language, text):
    [span] = find_times(text, load_vocabulary(frozenset({language})))

    assert f"{span.start_time:%H:%M}" == "19:30"


@pytest.mark.parametrize("text", ["7pm - 18 Alder Lane", "9pm-21+", "3pm and 7pm"])
def test_a_following_number_is_not_always_the_end(text):
    assert find_times(text, VOCABULARY)[0].end_time is None


@pytest.mark.parametrize("text", ["19.30", "from $15", "ages 5-12", "14.05.2027", "at 5th Avenue"])
def test_other_numbers_are_not_times(text):
    assert find_times(text, VOCABULARY) == []
