import pytest


def test_the_sample_photo_gives_every_field(client, read_sample):
    reply = client.post("/extract", files={"image": read_sample("business-card.jpg")}).json()

    assert reply["kind"] == "businessCard"
    assert reply["fields"] == {
        "name": "Maya Lindqvist",
        "company": "Fernhill Studio",
        "title": "Creative Director",
        "phones": ["+1 415-555-0142"],
        "emails": ["maya.lind@example.com"],
        "website": "fernhill.example.com",
        "address": "18 Alder Lane, Oakland",
        "phoneDetails": [],
    }


def test_the_lines_of_an_address_are_joined(read_card):
    fields = read_card("Lindenweg 14\n60327 Frankfurt\nTel. 069 90009 214")

    assert fields["address"] == "Lindenweg 14, 60327 Frankfurt"


def test_a_company_and_an_address_in_han_numerals_make_a_card(extract_text):
    reply = extract_text("株式会社見本\n# 山田 花子\n東京都港区芝一丁目二番")

    assert reply["kind"] == "businessCard"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("(주)한빛물산\n## 김 민 준\n영업팀 과장", ("김민준", "영업팀 과장", "(주)한빛물산")),
        ("(주)한빛물산\n## 대표이사 박 서 연", ("박서연", "대표이사", "(주)한빛물산")),
        ("한빛대학교\n## 이도윤 선임연구원", ("이도윤", "선임연구원", "한빛대학교")),
        (
            "ООО «Северный ветер»\n\n# ЛАПИН\n## Игорь Петрович\nГенеральный\nдиректор",
            ("Лапин Игорь Петрович", "Генеральный директор", "ООО «Северный ветер»"),
        ),
        (
            "## Олена Гончар\nМенеджер з продажу\n\nТОВ «Світанок»",
            ("Олена Гончар", "Менеджер з продажу", "ТОВ «Світанок»"),
        ),
        (
            "株式会社  見本電工\n\n営業部 課長\n## 佐々木 健",
            ("佐々木 健", "営業部 課長", "株式会社 見本電工"),
        ),
        ("見本株式会社\n\n## 部長 森 川 健 太", ("森川 健太", "部長", "見本株式会社")),
        (
            "## Marek Sowa\nKierownik sprzedaży\n\nDrewex Sp. z o.o.",
            ("Marek Sowa", "Kierownik sprzedaży", "Drewex Sp. z o.o."),
        ),
    ],
)
def test_a_card_is_read_in_its_own_language(read_card, text, expected):
    fields = read_card(f"{text}\n\nTel 02-5550-0142\nFax 02-5550-0143")

    assert (fields["name"], fields["title"], fields["company"]) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("株式会社見本\n## 森川 俊辅", "森川 俊輔"),
        ("## 陈志华\nchen@quillon.com.tw", "陳志華"),
        ("## 陈志华\nchen@quillon.cn", "陈志华"),
    ],
)
def test_han_characters_take_the_form_of_the_cards_language(read_card, text, expected):
    assert read_card(text)["name"] == expected
