import pytest

DIRECTIONS = "Take 1 tablet every 8 hours."


@pytest.fixture
def read_sentences(extract_text):
    """Return the directions and the warnings of a pack that prints `text` under its name."""

    def _read_sentences(text):
        fields = extract_text(f"Calmivera 200 mg\n{text}\nEXP 05/2029", "medicine")["fields"]
        return fields["instructions"], fields["warnings"]

    return _read_sentences


@pytest.mark.parametrize("template", ["{0}\n{1}", "{1}\n{0}", "{0}\n\n{1}"])
@pytest.mark.parametrize(
    ("directions", "warning"),
    [
        (DIRECTIONS, "To protect your stomach, do not\ntake it on an empty stomach."),
        (DIRECTIONS, "You must never\ntake 2 tablets at once."),
        (DIRECTIONS, "It is dangerous to\ntake more than 4 tablets a day."),
        (DIRECTIONS, "Unless a doctor agrees, don't\ngive this to a child."),
        (DIRECTIONS, "Ask a pharmacist before you\ntake it with other medicines."),
        (DIRECTIONS, "People with asthma should not\napply this near the face."),
        ("TAKE 1 TABLET DAILY", "DO NOT\nTAKE WITH MILK"),
        ("Adultos: tome 1 comprimido al día.", "Si nota mareos, deje de\ntomar los comprimidos."),
        ("Tomar 1 cápsula cada 12 horas.", "Durante el embarazo no se debe\ntomar este producto."),
        ("Prendre 1 comprimé par jour.", "En cas de grossesse, ne pas\nprendre ce médicament."),
        (
            "Nehmen Sie täglich 1 Tablette ein.",
            "Bei Magenbeschwerden dürfen Sie keine\nTabletten einnehmen.",
        ),
        ("Assumere 1 compressa al giorno.", "In gravidanza non\nassumere il medicinale."),
        ("Tomar 1 comprimido ao dia.", "Em caso de alergia, pare de\ntomar o medicamento."),
        ("Принимать по 1 таблетке в день.", "При беременности не следует\nпринимать препарат."),
        ("1日2回 朝夕食後 1回1錠", "服用後は車の運転を\nしないでください。"),
        ("1일 3회 식후 1정 복용", "복용 중에는 운전을 하지\n마십시오."),
    ],
)
def test_a_wrapped_warning_stays_whole_and_out_of_the_directions(
    read_sentences, template, directions, warning
):
    separator = "" if warning.endswith("。") else " "

    assert read_sentences(template.format(directions, warning)) == (
        directions,
        [warning.replace("\n", separator)],
    )


@pytest.mark.parametrize(
    "heading", ["Directions: ", "DIRECTIONS\n", "Dosage ", "How to take Calmivera\n", "[Dose] "]
)
def test_the_directions_exclude_their_heading(read_sentences, heading):
    assert read_sentences(heading + DIRECTIONS) == (DIRECTIONS, [])


def test_any_sentence_under_a_warning_heading_is_a_warning(read_sentences):
    assert read_sentences("Warning: Contains peanut oil.") == (None, ["Contains peanut oil."])


@pytest.mark.parametrize(
    "text",
    [
        "Do not use\n• with alcohol\n• if you are pregnant",
        "Do not use ■ with alcohol ■ if you are\npregnant",
        "Do not use\nwith alcohol\nif you are pregnant",
        "Do not\n- use with alcohol\n- use if you are pregnant",
    ],
)
def test_each_list_item_keeps_its_heading(read_sentences, text):
    assert read_sentences(text) == (
        None,
        ["Do not use with alcohol", "Do not use if you are pregnant"],
    )


def test_an_item_under_a_negation_is_no_direction(read_sentences):
    assert read_sentences("Do not:\nTake 2 tablets at once\nTake it at night") == (
        None,
        ["Do not: Take 2 tablets at once", "Do not: Take it at night"],
    )


def test_the_items_of_the_directions_keep_their_age_group(read_sentences):
    directions, _ = read_sentences(
        "Directions\nAdults:\n• 2 tablets daily\nChildren:\n• 1 tablet daily"
    )

    assert directions == "Adults: 2 tablets daily\nChildren: 1 tablet daily"


@pytest.mark.parametrize(
    "text", ["take 6 tablets in 24 hours.", "Take 2 tablets every", "If a rash appears, do not"]
)
def test_a_sentence_that_the_photo_cuts_off_is_left_out(read_sentences, text):
    assert read_sentences(text) == (None, [])


@pytest.mark.parametrize(
    "text",
    [
        "Take 1 tablet daily, but not with milk.",
        "Take 1 tablet every 4 hours (max. 4 a day).",
        "One to be taken twice daily",
        "3 x täglich 1 Tablette nach dem Essen",
    ],
)
def test_a_direction_stays_word_for_word(read_sentences, text):
    assert read_sentences(text) == (text, [])


def test_the_patient_and_the_pharmacy_are_not_directions(read_sentences):
    text = "Take ONE tablet twice a day\nAda Sample 12/01/2027\nAlder Pharmacy, 4 Mill Rd."

    assert read_sentences(text) == ("Take ONE tablet twice a day", [])


@pytest.mark.parametrize(
    "text", ["AVOID PROLONGED\nSUN EXPOSURE", "DO NOT TAKE THIS DRUG\nIF YOU BECOME PREGNANT"]
)
def test_a_warning_in_capitals_is_not_cut_at_the_end_of_a_line(read_sentences, text):
    assert read_sentences(text) == (None, [text.replace("\n", " ")])


def test_directions_that_may_continue_a_warning_in_capitals_are_uncertain(extract_text):
    reply = extract_text("DO NOT ROUTINELY\nTAKE 2 TABLETS DAILY", "medicine")

    assert "instructions" in reply["uncertainFields"]


def test_a_capitalized_line_ends_a_direction_without_a_period(read_sentences):
    assert read_sentences("Take one at night\nStore in a dry place")[0] == "Take one at night"


def test_a_label_in_lower_case_has_its_directions_under_the_drug(read_sentences):
    assert read_sentences("take two tablets at night") == ("take two tablets at night", [])


@pytest.mark.parametrize(
    "qualifier",
    [
        "Then take TWO for 3 days, then ONE.",
        "Then 1 tablet daily for a week and stop.",
        "Reduce by half on Monday.",
        "Day 4: two tablets.",
        "Only when required for pain.",
        "If needed.",
        "For 5 days.",
    ],
)
def test_a_sentence_that_alters_a_direction_stays_with_it(read_sentences, qualifier):
    assert read_sentences(f"{DIRECTIONS}\n{qualifier}") == (f"{DIRECTIONS} {qualifier}", [])


@pytest.mark.parametrize("row", ["Qty: 21 for 7 days", "Birch Pharmacy", "28 tablets"])
def test_other_text_after_a_direction_is_left_out(read_sentences, row):
    assert read_sentences(f"{DIRECTIONS}\n{row}") == (DIRECTIONS, [])
