import pytest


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
