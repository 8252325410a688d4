from datetime import date

import pytest

from inkhop_api.extraction.dates.date_spans import find_dates
from inkhop_api.extraction.dates.resolution import is_day_first_locale, resolve_date
from inkhop_api.extraction.vocabulary import load_vocabulary

VOCABULARY = load_vocabulary(frozenset({"de", "es", "fr", "it", "ja", "nl", "pt", "zh"}))


def resolve_dates(
    text, reference="2027-01-09", *, is_day_first=True, direction="future", vocabulary=VOCABULARY
):
    options = {"is_day_first": is_day_first, "direction": direction}
    return [
        resolve_date(span, date.fromisoformat(reference), **options)
        for span in find_dates(text, vocabulary)
    ]


def read_dates(text, *arguments, **options):
    return [
        day.value.isoformat() for day in resolve_dates(text, *arguments, **options) if day.value
    ]


@pytest.mark.parametrize(
    "text",
    [
        "14 May 2027",
        "Friday, May 14th, 2027",
        "14th of May",
        "14MAY27",
        "May 14 '27",
        "14 de mayo de 2027",
        "vendredi 14 mai",
        "14. Mai 2027",
        "14 maggio",
        "14 de maio",
        "14 mei",
        "2027-05-14",
        "14.05.2027",
        "14/05/202719:30",
        "5/14/27",
        "14.5.",
        "14 05 2027",
        "FRIDAY | 14 | MAY",
        "Fr 14.05",
        "2027年5月14日",
        "２０２７年５月１４日",
        "令和9年5月14日",
        "R9.5.14",
        "5月14号",
        "5.14 (金)",
        "14 May 7-10pm",
        "14 May 10-11pm",
        "14 May 19:30",
        "14. Mai 19 Uhr",
        "May 14 - 7pm",
        "Room 5 May 14th",
        "14 May 18 Alder Lane",
    ],
)
def test_a_printed_date_is_read(text):
    assert read_dates(text) == ["2027-05-14"]


@pytest.mark.parametrize(
    "text",
    ["$25", "12.05", "202-555-0142", "01.42.10.11.12", "May 2027", "Sold out 5", "31/02/2027"],
)
def test_other_numbers_are_not_dates(text):
    assert read_dates(text) == []


@pytest.mark.parametrize(
    "text",
    [
        "14-16 May",
        "May 14-16, 2027",
        "du 14 au 16 mai",
        "5/14-5/16",
        "May 14 - May 16",
        "du vendredi 14 au dimanche 16 mai",
        "5月14日(金)~16日(日)",
        "5/14(金)~16(日)",
    ],
)
def test_a_range_gives_its_first_and_last_day(text):
    assert read_dates(text) == ["2027-05-14", "2027-05-16"]


@pytest.mark.parametrize(
    ("language", "text"),
    [
        ("ko", "2027년 5월 14일"),
        ("ru", "14 мая 2027 г."),
        ("ru", "14 МАЙ"),
        ("uk", "14 травня"),
        ("el", "14 ΜΑΪΟΥ 2027"),
        ("th", "14 พฤษภาคม พ.ศ. 2570"),
        ("th", "14 พ.ค. 70"),
        ("th", "14/05/70"),
        ("en", "14/05/2570"),
        ("zh", "民國116年5月14日"),
        ("zh", "116/05/14"),
        ("pl", "14 maja"),
        ("cs", "14. května 2027"),
        ("cs", "14. 5."),
        ("tr", "14 MAYIS 2027"),
        ("vi", "ngày 14 tháng 5 năm 2027"),
    ],
)
def test_a_date_is_read_in_the_language_and_the_calendar_of_the_photo(language, text):
    assert read_dates(text, vocabulary=load_vocabulary(frozenset({language}))) == ["2027-05-14"]


def test_a_month_of_another_language_is_not_read():
    assert read_dates("2 set", vocabulary=load_vocabulary(frozenset())) == []


@pytest.mark.parametrize("text", ["14 0ct 2027", "14 October 2O27", "14 de OUTUBR0"])
def test_a_zero_that_is_confused_with_a_letter_is_repaired(text):
    assert read_dates(text) == ["2027-10-14"]


def test_the_first_year_of_an_era_has_its_own_character():
    assert read_dates("令和元年5月1日") == ["2019-05-01"]


def test_a_future_date_without_a_year_crosses_the_new_year():
    assert read_dates("Fri 8 Jan", "2026-12-20") == ["2027-01-08"]


def test_a_past_date_without_a_year_crosses_the_new_year():
    assert read_dates("18 Dec", "2027-01-03", direction="past") == ["2026-12-18"]


def test_an_event_of_last_week_does_not_move_to_next_year():
    assert read_dates("2 January") == ["2027-01-02"]


@pytest.mark.parametrize(
    ("is_day_first", "expected"), [(True, "2027-04-03"), (False, "2027-03-04")]
)
def test_the_given_order_decides_a_numeric_date(is_day_first, expected):
    assert read_dates("03/04/2027", is_day_first=is_day_first) == [expected]


def test_a_date_that_is_plausible_in_both_orders_is_ambiguous():
    assert resolve_dates("03/04/2027")[0].is_uncertain


def test_the_weekday_outranks_the_given_order():
    assert read_dates("Saturday 03/04/2027", is_day_first=False) == ["2027-04-03"]


def test_a_date_that_contradicts_its_weekday_is_ambiguous():
    assert resolve_dates("Monday 14 May 2027")[0].is_uncertain


@pytest.mark.parametrize(
    ("locale_tag", "expected"),
    [
        ("en-US", False),
        ("en_GB", True),
        ("fr", True),
        ("und-MY", True),
        ("zh-Hans-CN", False),
        ("xx", True),
    ],
)
def test_the_locale_gives_the_day_and_month_order(locale_tag, expected):
    assert is_day_first_locale(locale_tag) is expected


def test_a_date_of_last_week_without_a_year_is_certain():
    assert not resolve_dates("2 January")[0].is_uncertain


@pytest.mark.parametrize("text", ["14 Sept", "Sept. 14, 2027"])
def test_september_has_an_abbreviation_of_four_letters(text):
    assert read_dates(text, vocabulary=load_vocabulary(frozenset())) == ["2027-09-14"]
