import pytest


@pytest.fixture
def read_poster(extract_text):
    return lambda text, **options: extract_text(text, "poster", **options)["fields"]


def test_the_sample_photo_gives_every_field(client, read_sample):
    reply = client.post(
        "/extract",
        files={"image": read_sample("poster.jpg")},
        data={"capturedAt": "2027-01-09T12:00:00"},
    ).json()

    assert reply["kind"] == "poster"
    assert reply["fields"] == {
        "title": "Blue Hour Jazz",
        "start": "2027-01-23T19:30:00",
        "end": None,
        "allDay": False,
        "location": "The Lantern Room, 8 Quay St",
        "notes": "Nora Vale Quartet · Free entry",
        "timeZone": None,
    }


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


@pytest.mark.parametrize(
    ("text", "expected_location"),
    [
        ("14 May\nWhere: The Old Mill", "The Old Mill"),
        ("14 May, 7pm at The Old Mill", "The Old Mill"),
        ("Alder College\n14 May\nRoom 12", "Alder College, Room 12"),
        ("14 May\nBlack Tie\nCome and join us at The Old Mill", "The Old Mill"),
        ("Town Hall · 14 May", "Town Hall"),
        ("14 May\nThe Old Mill\n12 River Road", "The Old Mill, 12 River Road"),
        ("14 May\nBring a friend and dance in the street all night.\nTOWN HALL", "Town Hall"),
        ("5月14日\n会場：青葉市民ホール", "青葉市民ホール"),
        ("14 May\nwww.gala.example.com", None),
    ],
)
def test_the_location_is_read(read_poster, text, expected_location):
    assert read_poster(f"# Spring Gala\n{text}")["location"] == expected_location


def test_a_large_date_is_not_the_title(read_poster):
    assert read_poster("# SATURDAY\n# 15 MAY\n## Plant Swap\nAll welcome")["title"] == "Plant Swap"


def test_a_ticket_hinted_as_a_poster_is_read_by_its_labels(read_poster):
    fields = read_poster("""
        ## Your tickets
        Ordered    3 Jan 2027 10:42
        Event      Winter Strings
        Date       6 Feb 2027 20:00
        Venue      The Old Mill
    """)

    assert [fields[name] for name in ("title", "start", "location")] == [
        "Winter Strings",
        "2027-02-06T20:00:00",
        "The Old Mill",
    ]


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
    ("text", "expected_title"),
    [
        ("## A NIGHT OF\n# LANTERNS", "A Night of Lanterns"),
        ("# Mill Players present\n# The Long Road", "The Long Road"),
        ("# CONCERT\n\n\n\n# Winter Light", "Winter Light"),
        ("# Town Hall\n\n\n\n# Winter Light", "Winter Light"),
        ("# Winter Light\nSongs from the north", "Winter Light"),
    ],
)
def test_the_title_is_read(read_poster, text, expected_title):
    assert read_poster(f"{text}\n\n14 May\n7pm\nFree entry\nAll welcome")["title"] == expected_title


@pytest.mark.parametrize(
    ("text", "expected_location"),
    [
        ("# 봄 음악회\n일시: 2027년 5월 14일 오후 7시\n장소: 한빛 아트홀", "한빛 아트홀"),
        ("# Весенний концерт\n14 мая в 19:00\nДом культуры Заря", "Дом культуры Заря"),
        ("# Весняне свято\n14 травня о 19:00\nПалац мистецтв", "Палац мистецтв"),
        ("# Συναυλία\n14 Μαΐου, ώρα 19.00\nΔημοτικό Θέατρο", "Δημοτικό Θέατρο"),
        ("# เทศกาลดนตรี\n14 พฤษภาคม 2570 เวลา 19.00 น.\nณ หอประชุมเมือง", "หอประชุมเมือง"),
        ("# Koncert wiosenny\n14 maja, godz. 19.00\nSala Lustrzana", "Sala Lustrzana"),
        ("# Jarní ples\n14. května od 19 hodin\nSokolovna Lipová", "Sokolovna Lipová"),
        ("# Bahar Konseri\n14 Mayıs Saat 19.00\nYer: Lale Salonu", "Lale Salonu"),
        ("# Frühlingsklang\n14. Mai, 19 Uhr\nLindenhalle Auental", "Lindenhalle Auental"),
    ],
)
def test_a_poster_is_read_in_its_language(read_poster, text, expected_location):
    fields = read_poster(text)

    assert (fields["start"], fields["location"]) == ("2027-05-14T19:00:00", expected_location)


def test_the_notes_omit_logos_and_app_controls(read_poster):
    fields = read_poster("""
        Follow
        # Spring Gala
        14 May
        Town Hall

        Tickets £12

        NORVA

        Supported by the Quay Trust

        11 minutes ago
    """)

    assert fields["notes"] == "Tickets £12"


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


def test_a_short_poorly_read_logo_is_not_the_title(extract_text):
    reply = extract_text("# KvB\n\n\n\n## Winter Lecture\n20 March", "poster", confidence=0.7)

    assert reply["fields"]["title"] == "Winter Lecture"


def test_a_title_in_body_type_is_uncertain(extract_text):
    assert "title" in extract_text("Northside\n20 March, 3pm", "poster")["uncertainFields"]


def test_the_caption_of_a_post_is_left_out_of_the_notes(read_poster):
    fields = read_poster(
        """
        Follow
        # Harbour Swing
        20 March, 8pm

        Bring your dancing shoes

        harbour_swing So excited for this one
        """
    )

    assert fields["notes"] == "Bring your dancing shoes"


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
