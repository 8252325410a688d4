"""Questions about the diets and the allergens of a menu's dishes."""

from collections.abc import Sequence

from inkhop_api.chat.capture import Capture
from inkhop_api.chat.dishes import (
    GENERIC_KEYWORDS,
    Dish,
    analyze_dishes,
    find_antecedent,
    find_dishes,
    format_dishes,
)
from inkhop_api.chat.formatting import format_list, join_names, join_paragraphs
from inkhop_api.chat.question import Question
from inkhop_api.chat.restrictions import (
    ALLERGENS,
    RESTRICTION_KEYWORDS,
    Restriction,
    Verdict,
    classify_dish,
    find_previous_restrictions,
    find_restrictions,
)

ALLERGY_KEYWORDS = "allergy|allergic|allergen|intolerant|intolerance"
AVOIDANCE_KEYWORDS = f"without|free|no|not|non|avoid|safe|celiac|halal|kosher|{ALLERGY_KEYWORDS}"
FRAMING_KEYWORDS = "|".join(
    (RESTRICTION_KEYWORDS, AVOIDANCE_KEYWORDS, GENERIC_KEYWORDS, "contain|suitable|friendly|made")
)
ALLERGY_ADVICE = (
    "A menu doesn't list everything, so I can't rule anything out. "
    "If it's an allergy, please tell the staff."
)


def answer_diet_question(question: Question, capture: Capture) -> str | None:
    if not capture.has_intent("diets") or not capture.items:
        return None
    restrictions = find_restrictions(question)
    follows_diet_question = question.is_elliptical and bool(find_previous_restrictions(question))
    if not (restrictions or follows_diet_question or question.has_keyword(ALLERGY_KEYWORDS)):
        return None

    dishes = analyze_dishes(capture)
    subject_words = question.get_other_words(FRAMING_KEYWORDS)
    named_dishes = find_dishes(subject_words, dishes) or find_antecedent(question, dishes)
    if not restrictions and follows_diet_question:
        if not named_dishes:
            return None
        restrictions = find_previous_restrictions(question)
    if not restrictions:
        return describe_allergens(named_dishes)
    foods = [dish for dish in dishes if not dish.is_drink]
    return describe_groups(question, named_dishes or foods or dishes, restrictions)


def describe_allergens(named_dishes: Sequence[Dish]) -> str:
    """Answer an allergy question that names none of the known allergens."""
    if len(named_dishes) != 1:
        names = join_names([allergen.name for allergen in ALLERGENS], "or")
        mentions = format_list("Ask about these:", format_dishes(named_dishes))
        return join_paragraphs(
            mentions if named_dishes else None, f"I can look for {names}.", ALLERGY_ADVICE
        )
    present_names = [
        allergen.name
        for allergen in ALLERGENS
        if classify_dish(named_dishes[0], [allergen]) is Verdict.UNSUITABLE
    ]
    return join_paragraphs(
        format_list("Ask about this one:", format_dishes(named_dishes)),
        f"It's usually made with {join_names(present_names)}." if present_names else None,
        ALLERGY_ADVICE,
    )


def describe_groups(
    question: Question, dishes: Sequence[Dish], restrictions: Sequence[Restriction]
) -> str:
    """List the group that the question asks for, and name the dishes of the other two."""
    groups: dict[Verdict, list[Dish]] = {verdict: [] for verdict in Verdict}
    for dish in dishes:
        groups[classify_dish(dish, restrictions)].append(dish)
    headings = build_headings(restrictions)
    advice = build_advice(question, groups[Verdict.LIKELY], restrictions)

    if len(dishes) == 1:
        listed_verdict = classify_dish(dishes[0], restrictions)
    else:
        listed_verdict = get_requested_verdict(question, restrictions)
    if listed_dishes := groups.pop(listed_verdict):
        opening = format_list(f"{headings[listed_verdict]}:", format_dishes(listed_dishes))
    else:
        opening = f"I can't see a dish that's {headings[listed_verdict].lower()}."
    other_groups = [
        f"{headings[verdict]}: {join_names([dish.name.text for dish in group])}."
        for verdict, group in groups.items()
        if group
    ]
    return join_paragraphs(opening, *other_groups, advice)


def get_requested_verdict(question: Question, restrictions: Sequence[Restriction]) -> Verdict:
    if all(restriction.is_diet for restriction in restrictions):
        requests_suitable = not question.has_keyword("not|non|avoid")
    else:
        requests_suitable = question.has_keyword(AVOIDANCE_KEYWORDS)
    return Verdict.LIKELY if requests_suitable else Verdict.UNSUITABLE


def build_headings(restrictions: Sequence[Restriction]) -> dict[Verdict, str]:
    diets = [restriction.name for restriction in restrictions if restriction.is_diet]
    allergens = [restriction.name for restriction in restrictions if not restriction.is_diet]
    suitable, unsuitable = list(diets), [f"not {diet}" for diet in diets]
    if allergens:
        suitable.append(f"made without {join_names(allergens, 'or')}")
        unsuitable.append(f"usually made with {join_names(allergens, 'or')}")
    return {
        Verdict.LIKELY: f"Likely {join_names(suitable)}",
        Verdict.UNKNOWN: "Not sure, so ask the staff",
        Verdict.UNSUITABLE: join_names(unsuitable, "or").capitalize(),
    }


def build_advice(
    question: Question, likely_dishes: Sequence[Dish], restrictions: Sequence[Restriction]
) -> str:
    if question.has_keyword("halal|kosher"):
        return "Only the staff can say whether a dish is halal or kosher."
    if not all("meat" in restriction.excluded_tags for restriction in restrictions):
        return ALLERGY_ADVICE
    names = [
        dish.name.text
        for dish in likely_dishes
        if any("stock" in term.tags for term in dish.name.terms)
    ]
    if names:
        return f"Ask whether they use vegetable stock for {join_names(names)}."
    return "Recipes vary, so it's worth checking with the staff."
