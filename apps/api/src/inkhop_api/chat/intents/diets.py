"""Questions about the diets and the allergens of a menu's dishes."""

from collections import defaultdict
from collections.abc import Sequence

from inkhop_api.chat.capture import Capture
from inkhop_api.chat.dishes import Dish, format_dishes
from inkhop_api.chat.formatting import format_list, join_names, join_paragraphs
from inkhop_api.chat.mentions import find_antecedents, list_dishes, parse_mentions
from inkhop_api.chat.question import Question
from inkhop_api.chat.replies import decline_question
from inkhop_api.chat.restrictions import (
    ALLERGENS,
    Restriction,
    Verdict,
    classify_dish,
    parse_restrictions,
)
from inkhop_api.chat.schemas import ChatReply
from inkhop_api.extraction.kinds.menu.dish_text import is_heading

DIET_FRAMING_TEMPLATE = (
    "<allergy|avoidance|unsuitable|negations|diet_words|list_words|item_details|companions>"
)
ALLERGY_ADVICE = (
    "A menu doesn't list everything, so I can't rule anything out. "
    "If it's an allergy, please tell the staff."
)


def answer_diet_question(question: Question, capture: Capture) -> ChatReply | None:
    if not capture.has_intent("diets") or question.thread_answer_type not in (None, "count"):
        return None
    diet_question = next(
        (asked for asked in question.thread if parse_restrictions(asked)[0]), question
    )
    restrictions, _ = parse_restrictions(diet_question)
    if not restrictions and not question.matches("<allergy>"):
        return None
    dishes = [dish for dish in capture.dishes if not is_heading(dish.name.text, capture.vocabulary)]
    _, rest = parse_restrictions(question)
    mentions = parse_mentions(rest.remove_matches(DIET_FRAMING_TEMPLATE), dishes)
    if mentions is None or not dishes:
        return decline_question(advice=ALLERGY_ADVICE) if question.matches("<allergy>") else None
    antecedents = [] if question.matches("<any_words>") else find_antecedents(question, dishes)
    named_dishes = list_dishes(mentions or (antecedents if len(antecedents) == 1 else []))

    if restrictions:
        foods = [dish for dish in dishes if not dish.is_drink or question.matches("<alcohol>")]
        answer = describe_groups(diet_question, named_dishes or foods or dishes, restrictions)
    else:
        answer = describe_allergens(named_dishes)
    return ChatReply(answer=answer, source_fields=["items"])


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


def group_dishes(
    dishes: Sequence[Dish], restrictions: Sequence[Restriction]
) -> dict[Verdict, list[Dish]]:
    """Put each name in one group. It is unknown if dishes of that name differ."""
    dishes_by_name = defaultdict(list)
    for dish in dishes:
        dishes_by_name[dish.name.text].append(dish)
    groups: dict[Verdict, list[Dish]] = {verdict: [] for verdict in Verdict}
    for variants in dishes_by_name.values():
        verdict, *other_verdicts = {classify_dish(dish, restrictions) for dish in variants}
        groups[Verdict.UNKNOWN if other_verdicts else verdict].append(variants[0])
    return groups


def describe_groups(
    question: Question, dishes: Sequence[Dish], restrictions: Sequence[Restriction]
) -> str:
    """List the group that the question asks for, and name the dishes of the other two."""
    groups = group_dishes(dishes, restrictions)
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
    is_diet = any(restriction.is_diet for restriction in restrictions)
    if listed_dishes and not is_diet and not question.matches("<allergy|avoidance|negations>"):
        return join_paragraphs(opening, advice)
    other_groups = [
        f"{headings[verdict]}: {join_names([dish.name.text for dish in group])}."
        for verdict, group in groups.items()
        if group
    ]
    return join_paragraphs(opening, *other_groups, advice)


def get_requested_verdict(question: Question, restrictions: Sequence[Restriction]) -> Verdict:
    if question.matches("<unsuitable>"):
        requests_suitable = False
    elif any(restriction.is_diet for restriction in restrictions):
        requests_suitable = not question.matches("<negations> <vegan|vegetarian|pescatarian>")
    else:
        requests_suitable = question.matches("<allergy|avoidance|negations>")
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
    if question.matches("<religious_diets>"):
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
