"""Questions about the items of a menu or a receipt: the whole list, or what one is and costs."""

from inkhop_api.chat.capture import Capture
from inkhop_api.chat.dishes import (
    GENERIC_KEYWORDS,
    analyze_dishes,
    find_antecedent,
    find_dishes,
    format_dishes,
)
from inkhop_api.chat.formatting import end_sentence, format_list, join_paragraphs
from inkhop_api.chat.intents.prices import PRICE_KEYWORDS
from inkhop_api.chat.question import Question

LIST_KEYWORDS = f"buy|bought|purchase|ordered|list|pay for|get|have|{GENERIC_KEYWORDS}"
DETAIL_KEYWORDS = "mean|explain|describe|translate|english|made|come|contain|ingredient|without|no"


def answer_item_list(question: Question, capture: Capture) -> str | None:
    if not capture.has_intent("items") or not question.has_only_keywords(LIST_KEYWORDS):
        return None
    if question.has_keyword("how much|when|where"):
        return None
    if not capture.items:
        return f"I can't find any items on this {capture.kind}. You can add them on the card."
    bullets = format_dishes(analyze_dishes(capture))
    return format_list(f"Here's what's on the {capture.kind}:", bullets)


def answer_item_question(question: Question, capture: Capture) -> str | None:
    dishes = analyze_dishes(capture)
    words = question.get_other_words(f"{GENERIC_KEYWORDS}|{PRICE_KEYWORDS}|{DETAIL_KEYWORDS}")
    matches = find_dishes(words, dishes) if words else find_antecedent(question, dishes)
    if not matches:
        return None
    if len(matches) > 1 or question.has_keyword("without|no"):
        return format_list(f"These mention “{' '.join(words)}”:", format_dishes(matches))

    dish = matches[0]
    if not question.has_keyword(f"how much|{PRICE_KEYWORDS}"):
        introduction = f"Here it is on the {capture.kind}:"
    elif dish.price_text:
        introduction = f"It's {dish.price_text}."
    else:
        introduction = "I can't find a price for it."
    description = dish.description.translation or dish.description.text
    return join_paragraphs(
        format_list(introduction, format_dishes(matches)),
        end_sentence(f"The menu adds: {description}") if description else None,
    )
