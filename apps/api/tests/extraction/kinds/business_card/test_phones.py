import pytest


@pytest.mark.parametrize(
    ("text", "expected_phones"),
    [
        ("T (202) 555-0142\nF (202) 555-0143", ["202 555-0142"]),
        ("Tel 202.555.0142 Fax 202.555.0143", ["202-555-0142"]),
        ("Phone    202 555 0142\nFax      202 555 0143", ["202 555 0142"]),
        ("202 555 0142 office 202 555 0143 fax", ["202 555 0142"]),
        ("202 555 0142 (cell)\n202 555 0143 (fax)", ["202 555 0142"]),
        ("Tel/Fax: 5550-0142", ["5550-0142"]),
        ("+44 (0)20 7946 0321 ext. 27", ["+44 20 7946 0321"]),
        ("5550-0142 / 5550-0177", ["5550-0142", "5550-0177"]),
        ("202 555 0142 202 555 0177", ["202 555 0142", "202 555 0177"]),
        ("Fon 089 / 99998 317", ["089 99998 317"]),
        ("Tel 2O2-555-O142", ["202-555-0142"]),
        ("Albany, NY 12207-1234", []),
        ("〒100-0005\n東京都千代田区1-2-3", []),
        ("T100-0005\n東京都千代田区1-2-3", []),
        ("VAT 123 4567 89", []),
        ("Open 9.00 - 17.30", []),
    ],
)
def test_only_phone_numbers_are_listed(read_card, text, expected_phones):
    assert read_card(text)["phones"] == expected_phones


def test_an_international_number_of_the_wrong_length_is_uncertain(extract_text):
    assert extract_text("+1 202 555 014", "businessCard")["uncertainFields"] == ["phones.0"]


def test_a_third_number_without_a_label_may_be_the_fax(extract_text):
    reply = extract_text("202 555 0142\n917 555 0188\n202 555 0143", "businessCard")

    assert reply["uncertainFields"] == ["phones.2"]


@pytest.mark.parametrize("number", ["〇三ー五五五五ー〇一四二", "〇三|五五五五|〇一四二"])
def test_a_phone_number_may_be_in_han_numerals(read_card, number):
    assert read_card(f"# 山田 花子\n電話 {number}")["phones"] == ["03-5555-0142"]


@pytest.mark.parametrize(
    "text",
    [
        "Osaka 530-0001 Japan",
        "Kanagawa, 220-0012",
        "T460-0008 3-1-2 Sakae, Naka-ku",
        "Salem, Oregon 97301-1234",
        "01310-100 São Paulo",
        "登録番号 T1234567890123",
        "東京都知事許可 第1234567号",
        "사업자등록번호 123-45-67890",
        "ИНН 7701234567",
        "Company ref: 01234567",
        "17001234(03)",
    ],
)
def test_postal_codes_and_registration_numbers_are_not_phones(read_card, text):
    assert read_card(f"{text}\nTel 06-5550-0142")["phones"] == ["06-5550-0142"]


@pytest.mark.parametrize(
    ("text", "label", "extension"),
    [
        ("Mobile: 202 555 0142", "mobile", None),
        ("M    202 555 0142", "mobile", None),
        ("202 555 0142 (home)", "home", None),
        ("携帯電話 202 555 0142", "mobile", None),
        ("Office (202) 555 0142 x31", "work", "31"),
        ("Tel 202 555 0142, ext. 208", None, "208"),
        ("TEL 202 555 0142 (内線 77)", None, "77"),
        ("Тел. 202 555 0142 доб. 105", None, "105"),
    ],
)
def test_a_phone_keeps_its_label_and_extension(read_card, text, label, extension):
    fields = read_card(text)

    assert fields["phones"] == ["202 555 0142"]
    assert fields["phoneDetails"] == [
        {"number": "202 555 0142", "label": label, "extension": extension}
    ]
