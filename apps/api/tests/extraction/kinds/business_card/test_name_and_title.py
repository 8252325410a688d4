import pytest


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


@pytest.mark.parametrize(
    "degrees", ["MEng", "BSc (Hons)", "CEng MIStructE", "FCIOB", "MA", "DipArch RIBA", ", MPharm"]
)
def test_a_degree_is_not_part_of_the_name(read_card, degrees):
    assert read_card(f"Ivor Penhale {degrees}\nSurveyor")["name"] == "Ivor Penhale"


@pytest.mark.parametrize("name", ["Tan Wei Meng", "Yo Lin Ma", "Wei Ming TAN"])
def test_a_family_name_is_not_taken_for_a_degree(read_card, name):
    assert read_card(f"{name}\nSurveyor")["name"] == name


def test_a_bilingual_card_gives_the_title_in_the_script_of_the_name(read_card):
    fields = read_card("Sales Manager\n# 山田 太郎\n\n\n\n営業部長")

    assert (fields["name"], fields["title"]) == ("山田 太郎", "営業部長")


def test_the_romanized_name_on_a_japanese_card_is_uncertain(extract_text):
    reply = extract_text(
        "営業部長\n山田 太郎\nTaro Yamada\ntaro.yamada@alder.example", "businessCard"
    )

    assert "name" in reply["uncertainFields"]
