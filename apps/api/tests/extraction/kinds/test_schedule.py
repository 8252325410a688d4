import pytest

AGENDA = """
    # Harbour Summit
    12-13 March 2027
    Friday 12 March
    09:00 - 09:45    Welcome             Main Hall
    10:00 - 11:00    Tide Models         The Loft
    Saturday 13 March
    09:30 - 10:30    Closing Panel       Main Hall
"""
LETTER = """
    ## Alder Primary School
    11 January 2027

    Dear Parents,

    Our visit to the farm is on Tuesday 2 March. The bus leaves
    at 9am and returns at 2:30pm.

    Please send the signed form back to us by Friday 19
    February.

    The spring concert will be on Thursday 18 March at 6pm in the gym.
"""
FIXTURES = """
    # Spring Fixtures
    Date          Opponent        Start    End      Venue
    Sat 6 Feb     Mill Rovers     10:30    12:00    Home
    Sat 13 Feb    Quay United     14:00    15:30    Away
    Sat 20 Feb    Cup round
"""


@pytest.fixture
def read_events(extract_text):
    def _read_events(text, *names):
        events = extract_text(text, "schedule")["fields"]["events"]
        return [tuple(event[name] for name in names) for event in events]

    return _read_events


@pytest.mark.parametrize("text", [AGENDA, LETTER, FIXTURES])
def test_several_dated_entries_are_a_schedule(extract_text, text):
    assert extract_text(text)["kind"] == "schedule"


def test_the_main_action_creates_the_events(extract_text):
    assert extract_text(AGENDA, "schedule")["suggestedActions"][0]["type"] == "createEvent"


def test_the_times_of_an_agenda_belong_to_the_heading_above_them(read_events):
    assert read_events(AGENDA, "title", "start", "end", "location") == [
        ("Welcome", "2027-03-12T09:00:00", "2027-03-12T09:45:00", "Main Hall"),
        ("Tide Models", "2027-03-12T10:00:00", "2027-03-12T11:00:00", "The Loft"),
        ("Closing Panel", "2027-03-13T09:30:00", "2027-03-13T10:30:00", "Main Hall"),
    ]


def test_a_footer_that_repeats_the_date_is_no_entry(read_events):
    text = f"{AGENDA}\n    Harbour Summit, 12 March 2027"

    assert read_events(text, "title") == read_events(AGENDA, "title")


def test_a_letter_gives_the_dates_in_its_sentences_and_not_its_own(read_events):
    assert read_events(LETTER, "title", "start", "end", "location") == [
        ("Send the signed form back to us", "2027-02-19T00:00:00", None, None),
        ("Visit to the farm", "2027-03-02T09:00:00", "2027-03-02T14:30:00", None),
        ("Spring concert", "2027-03-18T18:00:00", None, "Gym"),
    ]


def test_a_table_is_read_by_its_columns(read_events):
    assert read_events(FIXTURES, "title", "start", "end", "allDay", "location") == [
        ("Mill Rovers", "2027-02-06T10:30:00", "2027-02-06T12:00:00", False, "Home"),
        ("Quay United", "2027-02-13T14:00:00", "2027-02-13T15:30:00", False, "Away"),
        ("Cup round", "2027-02-20T00:00:00", None, True, None),
    ]


def test_two_columns_of_entries_stay_apart(read_events):
    text = """
        Mar 4     Rovers    7pm          Apr 1     Town      6pm
        Mar 11    United    5pm          Apr 8     City      4pm
    """

    assert read_events(text, "title", "start") == [
        ("Rovers", "2027-03-04T19:00:00"),
        ("United", "2027-03-11T17:00:00"),
        ("Town", "2027-04-01T18:00:00"),
        ("City", "2027-04-08T16:00:00"),
    ]


@pytest.mark.parametrize(
    "text",
    [
        "Sat 6 March, 7pm\nAlder Church\n\nSun 7 March, 5pm\nQuay Hall",
        "Alder Church\nSat 6 March, 7pm\n\nQuay Hall\nSun 7 March, 5pm",
        "Alder Church        Quay Hall\n6 March             7 March\n7pm                 5pm",
    ],
)
def test_the_dates_of_a_concert_share_its_title_and_have_their_own_places(read_events, text):
    assert read_events(f"# Winter Light\n\n\n\n\n\n{text}", "title", "start", "location") == [
        ("Winter Light", "2027-03-06T19:00:00", "Alder Church"),
        ("Winter Light", "2027-03-07T17:00:00", "Quay Hall"),
    ]


@pytest.mark.parametrize(
    "days",
    [
        "5, 12 and 13 March",
        "March 5, 12 & 13",
        "Fri 5, Fri 12 & Sat 13 March",
        "5 March\n12 March\n13 March",
    ],
)
def test_one_time_applies_to_each_day_of_a_list(read_events, days):
    assert read_events(f"# The Long Road\n{days}\nAll shows 8pm", "start") == [
        (f"2027-03-{day}T20:00:00",) for day in ("05", "12", "13")
    ]


def test_weekday_headings_are_days_of_the_printed_range(read_events):
    text = "# Folk Days\n14-15 May 2027\nFriday\n19:00  Ceilidh\nSaturday\n11:00  Parade"

    assert read_events(text, "title", "start") == [
        ("Ceilidh", "2027-05-14T19:00:00"),
        ("Parade", "2027-05-15T11:00:00"),
    ]


def test_days_belong_to_the_month_heading_above_them(read_events):
    text = "## March\n3 Quiz night\nWed 17  Folk club\n## April\n7-9  Book fair"

    assert read_events(text, "title", "start") == [
        ("Quiz night", "2027-03-03T00:00:00"),
        ("Folk club", "2027-03-17T00:00:00"),
        ("Book fair", "2027-04-07T00:00:00"),
    ]


@pytest.mark.parametrize(
    ("text", "expected_starts"),
    [
        ("5 March\n9.30 Welcome\n10.05 Budget", ["2027-03-05T09:30:00", "2027-03-05T10:05:00"]),
        ("14.05 Leeds\n15.05 York", ["2027-05-14T00:00:00", "2027-05-15T00:00:00"]),
    ],
)
def test_the_dotted_numbers_of_a_page_are_all_times_or_all_days(read_events, text, expected_starts):
    assert read_events(text, "start") == [(start,) for start in expected_starts]


def test_the_time_of_the_doors_is_no_entry(read_events):
    text = "5 March  Doors 7pm, show 8pm\n6 March  Doors 6pm, show 7pm"

    assert read_events(text, "start") == [("2027-03-05T20:00:00",), ("2027-03-06T19:00:00",)]


def test_an_agenda_without_am_and_pm_runs_from_morning_to_evening(read_events):
    text = "5 March\n8:30  Coffee\n11:00  Show and tell\n2:00  Panel\n7:30  Quiz"

    assert read_events(text, "start") == [
        (f"2027-03-05T{time}:00",) for time in ("08:30", "11:00", "14:00", "19:30")
    ]


def test_the_entries_of_an_agenda_without_a_date_are_uncertain(extract_text):
    reply = extract_text("# Agenda\n09:00  Welcome\n10:00  Budget", "schedule")

    assert reply["uncertainFields"] == ["events.0", "events.1"]


def test_the_time_zone_applies_to_the_whole_schedule(extract_text):
    reply = extract_text(f"{AGENDA}    All times CET", "schedule")

    assert reply["fields"]["timeZone"] == "Europe/Berlin"


def test_the_numbers_of_a_list_are_no_date(extract_text):
    reply = extract_text(
        """
        # Junior Cup
        20 March 2027
        3.    Oakfield
        4.    Riverside
        09:30  First round
        10:30  Final
        """,
        "schedule",
    )

    assert [event["start"] for event in reply["fields"]["events"]] == [
        "2027-03-20T09:30:00",
        "2027-03-20T10:30:00",
    ]


def test_each_time_in_a_row_belongs_to_the_day_before_it(extract_text):
    events = extract_text("Open days\n5 March 10:00, 9 March 14:00", "schedule")["fields"]["events"]

    assert [event["start"] for event in events] == ["2027-03-05T10:00:00", "2027-03-09T14:00:00"]


@pytest.mark.parametrize("entry", ["Quiz night - Town Hall", "Quiz night\n           Town Hall"])
def test_a_location_may_follow_the_title_of_an_entry(extract_text, entry):
    events = extract_text(f"5 March    {entry}\n9 March    Bake sale", "schedule")["fields"][
        "events"
    ]

    assert (events[0]["title"], events[0]["location"]) == ("Quiz night", "Town Hall")
