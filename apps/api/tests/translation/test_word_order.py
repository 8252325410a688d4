import pytest


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Risotto ai funghi", "Mushroom risotto"),
        ("Tagliatelle al ragù di manzo", "Tagliatelle with beef ragù"),
        ("Ravioli di ricotta e spinaci", "Ricotta and spinach ravioli"),
        ("Croquetas caseras de jamón", "Homemade ham croquettes"),
        ("Salade de chèvre chaud", "Warm goat cheese salad"),
        ("牛タン塩焼き", "Salt-grilled beef tongue"),
    ],
)
def test_modifiers_precede_the_noun_in_english(translate_line, text, expected):
    assert translate_line(text) == expected


def test_a_container_keeps_its_of(translate_line):
    assert translate_line("Copa de vino tinto") == "Glass of red wine"


def test_modifiers_follow_the_noun_in_spanish(translate_line):
    assert translate_line("Tomatensuppe", target_lang="es") == "Sopa de tomate"


def test_a_range_starts_with_from(translate_line):
    assert translate_line("Abierto de lunes a viernes") == "Open from Monday to Friday"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Bitte Tür schließen", "Please close door"),
        ("Hunde müssen draußen bleiben", "Dogs must stay outside"),
        ("食券をお買い求めください", "Please buy meal ticket"),
    ],
)
def test_a_final_verb_moves_before_its_object(translate_line, text, expected):
    assert translate_line(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Pizza senza formaggio", "Pizza without cheese"),
        ("Sojafrei", "Without soy"),
        ("No tocar", "Do not touch"),
        ("Ne touchez pas", "Do not touch"),
        ("Vietato attraversare i binari", "Do not cross tracks"),
        ("Tiere füttern verboten", "Do not feed animals"),
        ("Prohibido bañarse", "No swimming"),
        ("Keine Kartenzahlung", "No card payment"),
        ("わさび抜き", "Without wasabi"),
        ("触らないでください", "Please do not touch"),
        ("请勿触摸展品", "Please do not touch exhibits"),
    ],
)
def test_a_negation_is_kept(translate_line, text, expected):
    assert translate_line(text) == expected


def test_an_english_no_is_kept_on_a_portuguese_menu(translate_line):
    assert translate_line("No pizza", "Frango assado com batatas") == "No pizza"


def test_a_preposition_follows_its_object_in_japanese(translate_line):
    assert translate_line("Sin cebolla", target_lang="ja") == "玉ねぎ抜き"


def test_chinese_is_written_without_spaces(translate_line):
    assert translate_line("Sopa de tomate", target_lang="zh") == "番茄汤"
