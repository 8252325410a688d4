import pytest


@pytest.mark.parametrize(
    ("text", "expected_start", "expected_end"),
    [
        ("31 Dec 2027 9pm-2am", "2027-12-31T21:00:00", "2028-01-01T02:00:00"),
        ("5 Jun 2027 1-2:30pm", "2027-06-05T13:00:00", "2027-06-05T14:30:00"),
        ("14. März 19 Uhr", "2027-03-14T19:00:00", None),
        ("samedi 30 janvier à 20h30", "2027-01-30T20:30:00", None),
        ("14-16 May", "2027-05-14T00:00:00", "2027-05-16T00:00:00"),
        ("Fri 30 April - Sun 2 May", "2027-04-30T00:00:00", "2027-05-02T00:00:00"),
        ("30 April - 2 May 2028", "2028-04-30T00:00:00", "2028-05-02T00:00:00"),
        ("14.-16.05.2027", "2027-05-14T00:00:00", "2027-05-16T00:00:00"),
        ("14\nMAY\n\n8pm", "2027-05-14T20:00:00", None),
        ("14 May 19.30", "2027-05-14T19:30:00", None),
        ("14 May\nTickets 12.50", "2027-05-14T00:00:00", None),
        ("14 May\nTickets from 15", "2027-05-14T00:00:00", None),
        ("May 14\n5:30", "2027-05-14T17:30:00", None),
        ("May 14\nDoors 7pm\nShow 8pm", "2027-05-14T20:00:00", None),
        ("2027年5月14日(金) 開場18:00 開演18:30", "2027-05-14T18:30:00", None),
        ("14 May\n10 AM -\n4 PM", "2027-05-14T10:00:00", "2027-05-14T16:00:00"),
        ("Start: May 14 6pm\nEnd: May 16 9am", "2027-05-14T18:00:00", "2027-05-16T09:00:00"),
        ("On May 14, from 1:15\nto 3:45 p.m.", "2027-05-14T13:15:00", "2027-05-14T15:45:00"),
        ("May 14, 6 to\n8 pm", "2027-05-14T18:00:00", "2027-05-14T20:00:00"),
        ("May 14\n11am to 3", "2027-05-14T11:00:00", "2027-05-14T15:00:00"),
        ("14 May 6pm - 16 May 4pm", "2027-05-14T18:00:00", "2027-05-16T16:00:00"),
        ("14-15 May\n10pm-4am", "2027-05-14T22:00:00", "2027-05-15T04:00:00"),
        ("14 May\n19.30\nDoors 19.00", "2027-05-14T19:30:00", None),
        ("12-13-14 May", "2027-05-12T00:00:00", "2027-05-14T00:00:00"),
        ("12th, 13th & 14th May", "2027-05-12T00:00:00", "2027-05-14T00:00:00"),
        ("the fourteenth of May\nat four o'clock", "2027-05-14T16:00:00", None),
        ('Friday 14" May', "2027-05-14T00:00:00", None),
        ("RSVP by 28/04/2027\n06/05/2027", "2027-05-06T00:00:00", None),
        ("Rehearsal 7 May\nDate: 14 May", "2027-05-14T00:00:00", None),
        ("14 May, children from 5\n3pm", "2027-05-14T15:00:00", None),
        ("Scanned 10:42 AM\n14 May\n3pm", "2027-05-14T15:00:00", None),
        ("14 May\nFood 5pm\nStarts 7pm", "2027-05-14T19:00:00", None),
        ("# 14.05", "2027-05-14T00:00:00", None),
        ("14 May\n2028", "2028-05-14T00:00:00", None),
        ("RSVP by May 1\nMay 14 at 6pm", "2027-05-14T18:00:00", None),
    ],
)
def test_the_start_and_the_end_are_read(read_poster, text, expected_start, expected_end):
    fields = read_poster(f"# Spring Gala\n{text}")

    assert (fields["start"], fields["end"]) == (expected_start, expected_end)


@pytest.mark.parametrize(
    "schedule",
    [
        "May 14\n6:30p-8p",
        "May 14\n6:30 'til 8 pm",
        "14 mai\n18 h 30 > 20 h",
        "May 14\n6:30 - 7 pm  Welcome\n7 - 8 pm  Talks",
        "MAY      6:30 PM -\n14       8 PM",
        "Friday 5/14 from 6:30-8",
    ],
)
def test_the_wordings_of_a_time_range_give_the_same_event(extract_text, schedule):
    fields = extract_text(f"# Poetry Slam\n{schedule}")["fields"]

    assert (fields["start"], fields["end"]) == ("2027-05-14T18:30:00", "2027-05-14T20:00:00")


def test_a_second_plausible_time_is_an_alternative_of_an_uncertain_start(extract_text):
    reply = extract_text("# Quiz\nMay 14\n7-9pm\nHappy hour 4-6pm", "poster")

    assert "start" in reply["uncertainFields"]
    assert reply["alternatives"]["start"] == ["2027-05-14T16:00:00"]


@pytest.mark.parametrize(
    ("text", "expected_zone"),
    [
        ("11 a.m. PT / 2 p.m. ET", "America/Los_Angeles"),
        ("6-7pm (Eastern Time)", "America/New_York"),
        ("14:00 CET", "Europe/Berlin"),
        ("18:00 GMT+2", "Etc/GMT-2"),
        ("16:00 UTC", "UTC"),
        ("9am Singapore time", "Asia/Singapore"),
        ("9am\nAll times are CST", "America/Chicago"),
        ("7pm IST\nCall +353 1 555 0142", "Europe/Dublin"),
        ("20h et buffet à la salle des fêtes", None),
        ("7pm\nPacific Hall", None),
    ],
)
def test_a_time_zone_is_read_beside_a_time(read_poster, text, expected_zone):
    assert read_poster(f"# Tax Basics\nMay 14\n{text}")["timeZone"] == expected_zone


@pytest.mark.parametrize(
    "text",
    ["Box office opens 10am\n14 May 2027\n7pm", "10am\nFree\nFood\nMusic\nGames\n14 May 2027, 7pm"],
)
def test_a_time_with_another_label_or_far_from_the_date_is_not_the_start(read_poster, text):
    assert read_poster(text)["start"] == "2027-05-14T19:00:00"
