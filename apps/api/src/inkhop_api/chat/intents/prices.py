"""Questions that compare the prices on a menu or a receipt."""

import operator
from collections.abc import Mapping
from decimal import Decimal

from inkhop_api.chat.capture import Capture
from inkhop_api.chat.dishes import Dish, format_dishes
from inkhop_api.chat.formatting import format_amount, format_list, join_paragraphs
from inkhop_api.chat.intents.diets import DIET_FRAMING_TEMPLATE, build_advice, get_requested_verdict
from inkhop_api.chat.keywords import NUMBER, parse_number
from inkhop_api.chat.mentions import find_antecedents, list_dishes, parse_mentions
from inkhop_api.chat.question import Question
from inkhop_api.chat.replies import decline_question
from inkhop_api.chat.restrictions import classify_dish, parse_restrictions
from inkhop_api.chat.schemas import ChatReply
from inkhop_api.extraction.values.capitalization import capitalize_initial

COMPARISON_TEMPLATE = "<lowest_price|highest_price|price_difference>"
LIMIT_TEMPLATE = f"<under|up_to|over> (?:[€$£¥] )?({NUMBER})"
LIMIT_OPERATORS = {"under": operator.lt, "up_to": operator.le, "over": operator.gt}


def answer_price_comparison(question: Question, capture: Capture) -> ChatReply | None:
    template = f"{LIMIT_TEMPLATE}|{COMPARISON_TEMPLATE}"
    comparison = next((asked for asked in question.thread if asked.matches(template)), None)
    if not capture.dishes or not comparison:
        return None
    if comparison is not question and question.matches("<pronouns|asks_amount>"):
        return None
    restrictions, rest = parse_restrictions(question.remove_matches(template))
    rest = rest.remove_matches("<list_words|comparison_words>")
    mentions = parse_mentions(
        rest.remove_matches(DIET_FRAMING_TEMPLATE) if restrictions else rest, capture.dishes
    )
    if mentions is None:
        return None
    # "A starter and a main under 25" and "the cheapest starter and main" are combinations.
    is_choice = len(list_dishes(mentions)) == len(mentions) or question.matches("or")
    if len(mentions) > 1 and (comparison.matches(LIMIT_TEMPLATE) or not is_choice):
        return decline_question(advice="Ask me what two dishes cost together.")
    if question.matches("<plural_pronouns>") or (len(mentions) == 1 and question.matches("than")):
        mentions += find_antecedents(question, capture.dishes)

    foods = [dish for dish in capture.dishes if capture.has_intent("diets") and not dish.is_drink]
    dishes = list_dishes(mentions) or foods or capture.dishes
    if restrictions:
        verdict = get_requested_verdict(question, restrictions)
        dishes = [dish for dish in dishes if classify_dish(dish, restrictions) is verdict]
    if not (amounts := {dish: dish.amount for dish in dishes if dish.amount}):
        return None

    if comparison.matches(LIMIT_TEMPLATE):
        answer = describe_limit(comparison, amounts, capture.currency)
    elif len(mentions) == len(amounts) == 2:
        answer = describe_difference(comparison, amounts, capture.currency)
    elif comparison.matches("<lowest_price|highest_price>"):
        answer = describe_extreme(amounts, is_lowest=comparison.matches("<lowest_price>"))
    else:
        return None
    caveat = "I left out the ones without a price." if len(amounts) < len(dishes) else None
    advice = build_advice(question, [], restrictions) if restrictions else None
    return ChatReply(answer=join_paragraphs(answer, caveat, advice), source_fields=["items"])


def describe_extreme(amounts: Mapping[Dish, Decimal], *, is_lowest: bool) -> str:
    extreme_amount = min(amounts.values()) if is_lowest else max(amounts.values())
    matches = [dish for dish, amount in amounts.items() if amount == extreme_amount]
    superlative = "cheapest" if is_lowest else "most expensive"
    return format_list(
        f"The {superlative} {'is' if len(matches) == 1 else 'are'}:", format_dishes(matches)
    )


def describe_difference(
    question: Question, amounts: Mapping[Dish, Decimal], currency: str | None
) -> str:
    is_lowest = question.matches("<lowest_price>")
    first, second = sorted(amounts, key=lambda dish: amounts[dish], reverse=not is_lowest)
    introduction = "They cost the same."
    if difference := abs(amounts[first] - amounts[second]):
        comparative = "cheaper" if is_lowest else "more expensive"
        introduction = (
            f"{first.name.text} is {comparative}, by {format_amount(difference, currency)}."
        )
    return format_list(introduction, format_dishes([first, second]))


def describe_limit(
    question: Question, amounts: Mapping[Dish, Decimal], currency: str | None
) -> str:
    dishes, conditions = list(amounts), []
    for list_name, compare in LIMIT_OPERATORS.items():
        if match := question.find_match(f"<{list_name}> (?:[€$£¥] )?({NUMBER})"):
            limit = parse_number(match[1])
            dishes = [dish for dish in dishes if compare(amounts[dish], limit)]
            conditions.append(f"{list_name.replace('_', ' ')} {format_amount(limit, currency)}")
    condition = " and ".join(conditions)
    if not dishes:
        return f"I can't see any {condition}."
    return format_list(f"{capitalize_initial(condition)}:", format_dishes(dishes))
