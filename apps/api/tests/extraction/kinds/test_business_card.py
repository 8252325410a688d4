import pytest


@pytest.fixture
def read_card(extract_text):
    return lambda text: extract_text(text, "businessCard")["fields"]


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


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [
        ("## Dr. Lotte van den Akker DDS", "Lotte van den Akker"),
        ("## Prof. Dr.-Ing. Ortrud Weßling", "Ortrud Weßling"),
        ("## Ngozi T. Abara, CRS, GRI", "Ngozi T. Abara"),
        ("## Bin Le\nSenior Editor", "Bin Le"),
        ("## ORLA MCGINTY\nSenior Editor", "Orla McGinty"),
        ("# ORLA\n# QUINLAN\nSenior Editor", "Orla Quinlan"),
        ("# Blue Kestrel\n\nTomasz Wrobel\n\n\ntwrobel@bluekestrel.example", "Tomasz Wrobel"),
        ("# Blue Kestrel\n\nTomasz Wrobel\nAccount Manager", "Tomasz Wrobel"),
        ("# Blue Kestrel\n\nSusan Wrobel\n\n\n202-555-0142", "Susan Wrobel"),
        ("## Tomasz Wrobel\nProduct Design\ntomasz@bluekestrel.example", "Tomasz Wrobel"),
        ("## 森川 さやか\nSayaka Morikawa\nmorikawa@kumo.example", "森川 さやか"),
        ("## 森  川    健  太\nmorikawa@kumo.example", "森川 健太"),
    ],
)
def test_the_name_is_read(read_card, text, expected_name):
    assert read_card(text)["name"] == expected_name


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Tomasz Wrobel | Owner", ("Tomasz Wrobel", "Owner")),
        ("Susan Wrobel Sales Manager", ("Susan Wrobel", "Sales Manager")),
        ("代表取締役 森川 健太", ("森川 健太", "代表取締役")),
        ("代表取締役森川健太", ("森川 健太", "代表取締役")),
    ],
)
def test_a_name_and_a_title_on_one_line_are_separated(read_card, text, expected):
    fields = read_card(text)

    assert (fields["name"], fields["title"]) == expected


def test_an_unknown_title_under_the_name_is_uncertain(extract_text):
    reply = extract_text("## Susan Wrobel\nPuppet Maker\nsusan@wrobel.example", "businessCard")

    assert reply["fields"]["title"] == "Puppet Maker"
    assert reply["uncertainFields"] == ["title"]


def test_the_heading_of_a_shop_card_is_the_company(read_card):
    fields = read_card("# Golden Thimble\n12 Mill Road\n020 7946 0321")

    assert (fields["name"], fields["company"]) == (None, "Golden Thimble")


def test_a_company_inferred_from_the_domain_is_uncertain(extract_text):
    reply = extract_text("## Susan Wrobel\nOwner\nsusan@blue-kestrel.example")

    assert reply["fields"]["company"] == "Blue Kestrel"
    assert reply["uncertainFields"] == ["company"]


def test_the_company_that_matches_the_domain_outranks_a_larger_slogan(read_card):
    fields = read_card(
        "## Built to last\n\nSusan Wrobel\nOwner\n\nQuillon\n\nsusan@quillon.example"
    )

    assert fields["company"] == "Quillon"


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


@pytest.mark.parametrize(
    "text",
    ["E-mail: Ada@Quillon.com", "ada @ quillon.com", "ada@quillon,com", "e ada@quillon. com"],
)
def test_an_email_address_is_read(read_card, text):
    fields = read_card(text)

    assert (fields["emails"], fields["website"]) == (["ada@quillon.com"], None)


@pytest.mark.parametrize("text", ["Instagram @quillon.studio", "202.555.0142 @quillon.studio"])
def test_a_social_handle_is_not_an_email_address(read_card, text):
    assert read_card(text)["emails"] == []


def test_domains_that_differ_by_one_letter_are_uncertain(extract_text):
    reply = extract_text("ada@quil1on.example\nwww.quillon.example", "businessCard")

    assert {"emails.0", "website"} <= set(reply["uncertainFields"])


def test_the_lines_of_an_address_are_joined(read_card):
    fields = read_card("Lindenweg 14\n60327 Frankfurt\nTel. 069 90009 214")

    assert fields["address"] == "Lindenweg 14, 60327 Frankfurt"


@pytest.mark.parametrize(
    ("line", "expected"),
    [
        ("Anna Sample FRSC", "Anna Sample"),
        ("Adam Sample, Jr., CPA", "Adam Sample Jr."),
        ("Choi, Ha-Eun, Ph.D.", "Choi Ha-Eun"),
        ("Anna Sample, Dr. Eng.", "Anna Sample"),
        ("Anna Sample 202-555-0177", "Anna Sample"),
        ("王小明 销售经理", "王小明"),
        ("林小美 Amy Lin", "林小美"),
    ],
)
def test_a_name_excludes_the_rest_of_its_line(read_card, line, expected):
    assert read_card(f"## {line}\n202-555-0142")["name"] == expected


def test_a_position_outranks_a_department_as_the_title(read_card):
    assert read_card("Manager\n\n## Anna Sample\nOverseas Sales")["title"] == "Manager"


def test_a_title_continues_on_a_line_that_starts_with_and(read_card):
    fields = read_card("## Anna Sample\nHead of Strategy\nand Growth")

    assert fields["title"] == "Head of Strategy and Growth"


@pytest.mark.parametrize("number", ["〇三ー五五五五ー〇一四二", "〇三|五五五五|〇一四二"])
def test_a_phone_number_may_be_in_han_numerals(read_card, number):
    assert read_card(f"# 山田 花子\n電話 {number}")["phones"] == ["03-5555-0142"]


def test_a_company_and_an_address_in_han_numerals_make_a_card(extract_text):
    reply = extract_text("株式会社見本\n# 山田 花子\n東京都港区芝一丁目二番")

    assert reply["kind"] == "businessCard"


@pytest.mark.parametrize(
    "degrees", ["MEng", "BSc (Hons)", "CEng MIStructE", "FCIOB", "MA", "DipArch RIBA", ", MPharm"]
)
def test_a_degree_is_not_part_of_the_name(read_card, degrees):
    assert read_card(f"Ivor Penhale {degrees}\nSurveyor")["name"] == "Ivor Penhale"


@pytest.mark.parametrize("name", ["Tan Wei Meng", "Yo Lin Ma", "Wei Ming TAN"])
def test_a_family_name_is_not_taken_for_a_degree(read_card, name):
    assert read_card(f"{name}\nSurveyor")["name"] == name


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


def test_a_doubled_letter_that_an_email_address_lost_is_restored_and_uncertain(extract_text):
    reply = extract_text("## Aaron Sample\nOwner\naron@quillon.example", "businessCard")

    assert reply["fields"]["emails"] == ["aaron@quillon.example"]
    assert "emails.0" in reply["uncertainFields"]


def test_the_email_domain_is_offered_as_the_missing_website(extract_text):
    reply = extract_text("ada@quillon.example", "businessCard")

    assert (reply["fields"]["website"], reply["alternatives"]["website"]) == (
        None,
        ["quillon.example"],
    )


def test_a_website_outranks_a_social_profile(read_card):
    assert read_card("facebook.com/quillon\nquillon.example")["website"] == "quillon.example"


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
