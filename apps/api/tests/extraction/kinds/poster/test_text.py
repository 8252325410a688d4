import pytest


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


def test_the_label_of_a_neighboring_column_is_not_the_location(read_poster):
    text = "# Art Night\nVENUE           DATE           TIME\nMenara Alder    14 May 2027    7pm"

    assert read_poster(text)["location"] == "Menara Alder"


def test_a_title_is_flagged_if_a_connector_stands_beside_it(extract_text):
    reply = extract_text("# of    Lanterns\nSaturday 23 January, 19:30\nPier Hall", "poster")

    assert (reply["fields"]["title"], "title" in reply["uncertainFields"]) == ("Lanterns", True)


def test_one_word_of_stacked_lettering_is_an_uncertain_title(extract_text):
    details = "Saturday 23 January, 19:30\nPier Hall\nAll ages\nFree\nBring a friend"
    text = f"# LANTERN\n## Party\n\n{details}"

    assert "title" in extract_text(text, "poster")["uncertainFields"]
