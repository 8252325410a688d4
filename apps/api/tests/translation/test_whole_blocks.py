import pytest


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("危険\n入るな", "Danger\nDo not enter"),
        ("ABSTÉNGASE DE\nUSAR EL ASCENSOR", "PLEASE DO NOT USE LIFT"),
        ("Füttern der Tauben\nunerwünscht", "Do not feed pigeons"),
        ("DÉFENSE\nDE TRAVERSER\nLES VOIES", "DO NOT CROSS TRACKS"),
        ("鹿にえさを\n与えないで", "Do not feed deer"),
        ("Im Brandfall Aufzug nicht benutzen", "In case of fire do not use lift"),
        ("Nicht rennen\nNicht drängeln", "Do not run\nDo not rush"),
        ("駐車場はありません", "No car park"),
    ],
)
def test_a_prohibition_stays_a_prohibition(translate_line, text, expected):
    assert translate_line(text) == expected


@pytest.mark.parametrize(
    "text",
    [
        "Ne tirer la poignée qu'en cas de danger",
        "Füttern der Tauben verpönt",
        "Desaconsejamos\nusar el ascensor",
    ],
)
def test_a_sign_with_an_unknown_word_is_declined(translate_line, text):
    assert translate_line(text) == text


@pytest.mark.parametrize(
    "text", ["No fumar, comer ni beber", "Prohibido fumar y comer", "Vietato:\ncorrere\ngiocare"]
)
def test_a_verb_that_an_earlier_negation_may_govern_is_declined(translate_line, text):
    assert translate_line(text) == text


@pytest.mark.parametrize("text", ["Non è vietato entrare", "Sie müssen nicht aussteigen"])
def test_a_negated_prohibition_or_obligation_is_declined(translate_line, text):
    assert translate_line(text) == text


def test_a_clause_that_is_cut_off_is_declined(translate_line):
    assert translate_line("Entrada solo con") == "Entrada solo con"


@pytest.mark.parametrize(
    "text",
    [
        "Nehmen Sie 1 Tablette",
        "Tome 2 al día",
        "2 veces al día",
        "1日3錠",
        "Tomar con leche",
        "Febre",
    ],
)
def test_a_dose_or_a_symptom_is_declined(translate_line, text):
    assert translate_line(text) == text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("烤肉饭", "Roast meat rice"),
        ("肉まん", "Steamed pork buns"),
        ("Wildgulasch", "Game goulash"),
        ("Wilder Tomatensalat", "Wild tomato salad"),
        ("Wildkräutersalat", "Wild herb salad"),
        ("Tocino de cielo", "Egg yolk custard"),
        ("Hertenbiefstuk", "Deer steak"),
    ],
)
def test_a_dish_neither_loses_nor_gains_meat(translate_line, text, expected):
    assert translate_line(text) == expected


def test_a_message_in_several_languages_is_translated_once(translate_line):
    assert translate_line("Sortie de secours\nNotausgang\nEmergency exit") == "Emergency exit"


@pytest.mark.parametrize(
    "text",
    [
        "Los perros no pueden entrar",
        "Hunde dürfen nicht in den Laden",
        "O bilhete deve ser pago até ao fim da viagem.",
        "このバスは駅には行きません",
    ],
)
def test_a_statement_that_needs_grammar_is_declined(translate_line, text):
    assert translate_line(text) == text


def test_a_name_that_is_a_word_of_another_language_is_kept(translate_line):
    assert translate_line("Rosa", "Please wait here", "Staff only") == "Rosa"


def test_a_cocktail_does_not_become_a_pizza(translate_line):
    assert translate_line("Margarita", "Cerveza", "Vino tinto") == "Margarita"
