import pytest

TUESDAY_NOON = "2027-01-12T12:00:00"


@pytest.fixture
def extract_chat(extract_text):
    def _extract_chat(*messages):
        text = "\n\n".join(["9:41", "## Ada Sample", *messages])
        return extract_text(text, "chatScreenshot", captured_at=TUESDAY_NOON)

    return _extract_chat


def test_the_sample_screenshot_gives_every_field(client, read_sample):
    reply = client.post(
        "/extract", files={"image": read_sample("chat.jpg")}, data={"capturedAt": TUESDAY_NOON}
    ).json()

    assert reply["kind"] == "chatScreenshot"
    assert reply["fields"] == {
        "title": "Dinner with Sofia Marin",
        "start": "2027-01-13T19:30:00",
        "end": None,
        "allDay": False,
        "location": "Nonna Ada",
        "notes": None,
        "timeZone": None,
    }


def test_tomorrow_is_relative_to_the_capture_time(extract_text):
    reply = extract_text("tomorrow at 7pm", "chatScreenshot", captured_at="2026-03-30T09:00:00")

    assert reply["fields"]["start"] == "2026-03-31T19:00:00"


@pytest.mark.parametrize(
    ("messages", "expected_start"),
    [
        (["Dinner tomorrow at 8?"], "2027-01-13T20:00:00"),
        (["Breakfast tomorrow at 8?"], "2027-01-13T08:00:00"),
        (["Free on Friday night?", "Yes, half seven?"], "2027-01-15T19:30:00"),
        (["Friday at 2pm?", "Could we do 3:30pm?"], "2027-01-15T15:30:00"),
        (["Friday at 2pm?", "How about Saturday?"], "2027-01-16T14:00:00"),
        (["Thursday at 2pm works, I can't do Friday"], "2027-01-14T14:00:00"),
        (["Friday at 2pm?", "Great, I'll book it today"], "2027-01-15T14:00:00"),
        (["Friday at 2pm?", "9:15", "Sure 9:20", "See you 9:22"], "2027-01-15T14:00:00"),
        (["Friday 12 March at 2pm?", "Friday at 3pm is better"], "2027-03-12T15:00:00"),
        (["What time on Friday?", "7:30pm"], "2027-01-15T19:30:00"),
        (["Can you do the 3rd at 2pm?"], "2027-02-03T14:00:00"),
        (["¿Cenamos mañana a las nueve?"], "2027-01-13T21:00:00"),
        (["明日の19時はどう？"], "2027-01-13T19:00:00"),
        (["Friday at 2pm?", "Make it 4pm"], "2027-01-15T16:00:00"),
        (["Wednesday at 4pm or Thursday at 9am?", "Wednesday works"], "2027-01-13T16:00:00"),
        (["Drinks on Friday at a quarter past six?"], "2027-01-15T18:15:00"),
        (["Dinner tomorrow, ten to 8?"], "2027-01-13T19:50:00"),
        (["Давай в пятницу в 19:00?"], "2027-01-15T19:00:00"),
        (["내일 저녁 7시 반 어때?"], "2027-01-13T19:30:00"),
        (["Thanks for the photos!"], None),
    ],
)
def test_the_agreed_start_is_read(extract_chat, messages, expected_start):
    assert extract_chat(*messages)["fields"]["start"] == expected_start


def test_a_time_without_a_day_is_uncertain(extract_chat):
    reply = extract_chat("See you at 6pm")

    assert reply["fields"]["start"] == "2027-01-12T18:00:00"
    assert "start" in reply["uncertainFields"]


@pytest.mark.parametrize(
    ("messages", "expected_location"),
    [
        (["Lunch at The Tin Whistle Friday?"], "The Tin Whistle"),
        (["Lunch at The Tin Whistle?", "Closed. Juniper Diner instead"], "Juniper Diner"),
        (["Come to 12 Mill Road at 8pm"], "12 Mill Road"),
        (["Um 15 Uhr im Café Morgenrot"], "Café Morgenrot"),
        (["lunch tomorrow at the tin whistle?"], "the tin whistle"),
        (["Lunch on Friday?"], None),
    ],
)
def test_the_agreed_location_is_read(extract_chat, messages, expected_location):
    assert extract_chat(*messages)["fields"]["location"] == expected_location


def test_the_title_is_in_the_language_of_the_conversation(extract_chat):
    reply = extract_chat("Hast du am Samstag Zeit für einen Kaffee?")

    assert reply["fields"]["title"] == "Kaffee mit Ada Sample"


@pytest.mark.parametrize("text", ["last seen today at 11:45", "上午10:05", "Fine by me 11:47"])
def test_the_apps_own_times_are_not_the_plan(extract_chat, text):
    assert extract_chat("Friday at 7pm?", text)["fields"]["start"] == "2027-01-15T19:00:00"


@pytest.mark.parametrize(
    ("answer", "expected"),
    [("10 works", "10:00"), ("Yep, 6.30", "18:30"), ("2-4?", "14:00"), ("8 da noite", "20:00")],
)
def test_a_time_needs_no_prefix_in_an_answer(extract_chat, answer, expected):
    assert extract_chat("Friday?", answer)["fields"]["start"] == f"2027-01-15T{expected}:00"


def test_repeating_the_start_keeps_the_end(extract_chat):
    assert extract_chat("Friday 7-9pm?", "See you at 7")["fields"]["end"] == "2027-01-15T21:00:00"


def test_a_second_time_makes_the_start_uncertain(extract_chat):
    assert "start" in extract_chat("Friday 7pm?", "Yes, I land at 3pm")["uncertainFields"]


def test_a_confirmed_time_stays_certain_after_a_remark(extract_chat):
    reply = extract_chat("Friday 7pm?", "7pm works", "I land at 3pm")

    assert "start" not in reply["uncertainFields"]


def test_a_day_without_a_time_is_uncertain(extract_chat):
    assert "start" in extract_chat("Friday?", "Sure")["uncertainFields"]


@pytest.mark.parametrize(
    ("text", "expected"), [("7時に東京駅で", "東京駅"), ("在图书馆见", "图书馆")]
)
def test_a_place_may_be_in_japanese_or_chinese(extract_chat, text, expected):
    assert extract_chat("Friday?", text)["fields"]["location"] == expected


def test_a_capitalized_name_with_an_article_is_a_certain_place(extract_text):
    reply = extract_text("Lunch on Friday 1pm at The Copper Kettle?\nSure", "chatScreenshot")

    assert reply["fields"]["location"] == "The Copper Kettle"
    assert "location" not in reply["uncertainFields"]
