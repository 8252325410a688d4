"""Questions that compare the prices on a menu or a receipt."""

import re
from collections.abc import Sequence
from decimal import Decimal

from inkhop_api.chat.capture import Capture, parse_amount
from inkhop_api.chat.dishes import (
    Dish,
    analyze_dishes,
    find_dishes,
    format_dishes,
)
from inkhop_api.chat.formatting import format_amount, format_list, join_paragraphs
from inkhop_api.chat.intents.diets import FRAMING_KEYWORDS, build_advice, get_requested_verdict
from inkhop_api.chat.question import Question
from inkhop_api.chat.restrictions import classify_dish, find_restrictions

LOWEST_PRICE_KEYWORDS = "cheapest|cheap|cheaper|least|lowest|inexpensive|affordable"
HIGHEST_PRICE_KEYWORDS = "expensive|dearest|priciest|highest|costliest|cost the most|cost most"
PRICE_KEYWORDS = "price|priced|cost|pay|paid|euro|dollar|pound|yen"
PRICE_LIMIT_PATTERN = re.compile(r"\b(?:under|below|less than|cheaper than) (\d[\d.,]*)")


def answer_price_comparison(question: Question, capture: Capture) -> str | None:
    limit_match = PRICE_LIMIT_PATTERN.search(question.text)
    comparison_keywords = f"{LOWEST_PRICE_KEYWORDS}|{HIGHEST_PRICE_KEYWORDS}"
    if not capture.has_intent("items"):
        return None
    if not limit_match and not question.has_keyword(comparison_keywords):
        return None

    ignored_keywords = f"{comparison_keywords}|most|{limit_match[0] if limit_match else ''}"
    dishes = select_compared_dishes(question, capture, ignored_keywords)
    refers_back = question.has_keyword("those|these|them") and not find_restrictions(question)
    diet_question = question.previous if question.previous and refers_back else question
    if restrictions := find_restrictions(diet_question):
        verdict = get_requested_verdict(diet_question, restrictions)
        dishes = [dish for dish in dishes if classify_dish(dish, restrictions) is verdict]
    if not any(dish.amount for dish in dishes):
        return f"I can't find prices for that on this {capture.kind}."

    if limit_match and (limit := parse_amount(limit_match[1])):
        answer = describe_dishes_under(limit, dishes, capture.currency)
    else:
        answer = describe_extreme(dishes, is_lowest=question.has_keyword(LOWEST_PRICE_KEYWORDS))
    return join_paragraphs(
        answer, build_advice(question, [], restrictions) if restrictions else None
    )


def select_compared_dishes(question: Question, capture: Capture, keywords: str) -> list[Dish]:
    """Return the dishes that the words other than `keywords` name; by default, all but drinks."""
    dishes = analyze_dishes(capture)
    if words := question.get_other_words(f"{keywords}|{PRICE_KEYWORDS}|{FRAMING_KEYWORDS}"):
        # "Risotto or ravioli" names two dishes, and "mushroom risotto" one.
        alternatives = [
            dish for dish in dishes if any(find_dishes([word], [dish]) for word in words)
        ]
        return alternatives if question.has_keyword("or|than") else find_dishes(words, dishes)
    foods = [dish for dish in dishes if not dish.is_drink]
    return foods if foods and capture.has_intent("diets") else dishes


def describe_extreme(dishes: Sequence[Dish], *, is_lowest: bool) -> str:
    amounts = [dish.amount for dish in dishes if dish.amount]
    extreme_amount = min(amounts) if is_lowest else max(amounts)
    matches = [dish for dish in dishes if dish.amount == extreme_amount]
    superlative = "cheapest" if is_lowest else "most expensive"
    introduction = f"The {superlative} {'is' if len(matches) == 1 else 'are'}:"
    caveat = "I left out the ones without a price." if len(amounts) < len(dishes) else None
    return join_paragraphs(format_list(introduction, format_dishes(matches)), caveat)


def describe_dishes_under(limit: Decimal, dishes: Sequence[Dish], currency: str | None) -> str:
    limit_text = format_amount(limit, currency)
    if matches := [dish for dish in dishes if dish.amount and dish.amount < limit]:
        return format_list(f"Under {limit_text}:", format_dishes(matches))
    return f"I can't see any under {limit_text}."
