import pytest


def test_a_date_without_a_time_is_an_all_day_event(read_poster):
    assert read_poster("Craft fair 14 May 2027") == {
        "title": "Craft fair",
        "start": "2027-05-14T00:00:00",
        "end": None,
        "allDay": True,
        "location": None,
        "notes": None,
        "timeZone": None,
    }


def test_a_date_without_a_year_lies_ahead(read_poster):
    fields = read_poster("Fri 8 Jan", captured_at="2026-12-20T12:00:00")

    assert fields["start"] == "2027-01-08T00:00:00"


def test_the_language_of_the_poster_outranks_the_locale_of_the_phone(read_poster):
    fields = read_poster("# Fête de la musique\nEntrée libre pour tous\n03/04/2027", locale="en-US")

    assert fields["start"] == "2027-04-03T00:00:00"


def test_the_first_of_several_equal_dates_is_uncertain(extract_text):
    reply = extract_text("# Spring Tour\n14 May\n21 May\n28 May", "poster")

    assert reply["fields"]["start"] == "2027-05-14T00:00:00"
    assert "start" in reply["uncertainFields"]


def test_a_date_that_is_long_past_is_uncertain(extract_text):
    assert "start" in extract_text("# Spring Gala\n14 May 2021", "poster")["uncertainFields"]


def test_a_poster_without_a_date_has_no_start(read_poster):
    assert read_poster("# Spring Gala\nComing soon")["start"] is None


def test_the_other_order_of_a_numeric_date_is_an_alternative(extract_text):
    reply = extract_text("# Quiz\n03/04/2027 7pm", "poster")

    assert reply["alternatives"]["start"] == ["2027-04-03T19:00:00"]


@pytest.mark.parametrize(
    ("days", "hours"),
    [
        ("6 - 28 May", "10am-5pm"),
        ("May 6 through May 28, 2027", "Gates open 9 AM"),
        ("Thu 6 May -\nFri 28 May", "Daily from 11:00"),
        ("Du jeudi 6 au vendredi 28 mai", "de 9h à 12h"),
    ],
)
def test_a_range_of_days_lasts_all_day_with_its_hours_in_the_notes(read_poster, days, hours):
    fields = read_poster(f"# Paper Worlds\n{days}\n{hours}")

    assert [fields[name] for name in ("start", "end", "allDay", "notes")] == [
        "2027-05-06T00:00:00",
        "2027-05-28T00:00:00",
        True,
        hours,
    ]


@pytest.mark.parametrize("text", ["December 4", "4 Dec", "4. Dezember"])
def test_a_date_without_a_year_that_passed_weeks_ago_is_the_next_one(extract_text, text):
    reply = extract_text(f"# Winterball\n{text}", "poster")

    assert reply["fields"]["start"] == "2027-12-04T00:00:00"
    assert reply["alternatives"]["start"] == ["2026-12-04T00:00:00"]


@pytest.mark.parametrize(
    ("text", "expected_start"),
    [
        ("Вечер поэзии\n26.02 в 18:30", "2027-02-26T18:30:00"),
        ("Poetry night\n26.02 | 18:30", "2027-02-26T18:30:00"),
        ("Poetry night\n9 Apnil 2027", "2027-04-09T00:00:00"),
        ("Poetry night\nSeptenber 9", "2027-09-09T00:00:00"),
    ],
)
def test_a_short_or_misread_date_is_found(read_poster, text, expected_start):
    assert read_poster(text)["start"] == expected_start


def test_a_word_that_resembles_a_short_month_name_is_no_date(read_poster):
    assert read_poster("Chess club\nRound 3 match")["start"] is None


@pytest.mark.parametrize("days", ["11/12 March", "11./12. March", "11./12.03.2027", "11, 12 March"])
def test_consecutive_days_share_their_month(read_poster, days):
    fields = read_poster(f"# Craft Fair\n{days}")

    assert (fields["start"], fields["end"]) == ("2027-03-11T00:00:00", "2027-03-12T00:00:00")


@pytest.mark.parametrize("deadline", ["Closing date\n2 March", "2 March: entries close"])
def test_a_deadline_may_be_labelled_above_or_after_its_date(read_poster, deadline):
    fields = read_poster(f"# Baking Contest\n{deadline}\nJudging\n20 March")

    assert fields["start"] == "2027-03-20T00:00:00"


def test_a_date_with_a_time_outranks_one_without(read_poster):
    fields = read_poster("# Baking Contest\nForms by 2 March\n20 March, 3pm")

    assert fields["start"] == "2027-03-20T15:00:00"


@pytest.mark.parametrize("days", ["# 20 March", "20-22 March"])
def test_a_large_date_or_a_range_outranks_an_earlier_date(read_poster, days):
    fields = read_poster(f"# Baking Contest\nForms by 2 March\nJudging\n{days}")

    assert fields["start"] == "2027-03-20T00:00:00"


def test_a_weekday_without_a_date_is_an_uncertain_start(extract_text):
    reply = extract_text("# Quiz Night\nThis Friday at 8pm", "poster")

    assert reply["fields"]["start"] == "2027-01-15T20:00:00"
    assert "start" in reply["uncertainFields"]


def test_two_days_a_week_apart_are_not_a_range(read_poster):
    assert read_poster("# Quiz Night\n14 & 21 May")["end"] is None


def test_a_fraction_does_not_outrank_the_date(read_poster):
    assert read_poster("# Quiz Night\n1/2 price drinks\n14 May")["start"] == "2027-05-14T00:00:00"
