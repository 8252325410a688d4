"""Questions about the items of a menu or a receipt: which there are, what they are and cost."""

from collections.abc import Sequence

from inkhop_api.chat.capture import Capture
from inkhop_api.chat.dishes import Dish, format_dishes
from inkhop_api.chat.formatting import (
    end_sentence,
    format_amount,
    format_count,
    format_list,
    join_names,
    join_paragraphs,
    round_amount,
)
from inkhop_api.chat.mentions import (
    PRICE_TEMPLATE,
    Mention,
    find_antecedents,
    list_dishes,
    parse_mentions,
    sum_amounts,
)
from inkhop_api.chat.question import Question
from inkhop_api.chat.schemas import ChatReply

# A sum of items has no surcharge, so a request to leave one out is already met.
FRAMING_TEMPLATE = (
    "<exclusions|before> (?:<stop_words> )?<surcharges|tip>|<list_words|item_details|sums|each>"
)


def answer_item_question(question: Question, capture: Capture) -> ChatReply | None:
    if not capture.dishes or question.answer_type not in (None, "amount", "count"):
        return None
    if question.matches("<asks_method>|<asks_count> <people>"):
        return None
    answer = describe_items(question, capture)
    return ChatReply(answer=answer, source_fields=["items"]) if answer else None


def describe_items(question: Question, capture: Capture) -> str | None:
    rest = question.remove_matches(FRAMING_TEMPLATE)
    if question.matches("<affordability>"):
        rest = rest.remove_matches(PRICE_TEMPLATE)
    is_sum = question.matches("<sums>") and not question.answer_type
    answer_type = "amount" if is_sum else question.thread_answer_type
    mentions = parse_mentions(rest, capture.dishes)
    if mentions is None or rest.matches("<negations|exclusions>"):
        return None
    antecedents = find_antecedents(question, capture.dishes)
    if mentions and question.previous and question.matches("^<follow_up_openers>.* <additions>"):
        previous_rest = question.previous.remove_matches(FRAMING_TEMPLATE)
        mentions = [*(parse_mentions(previous_rest, capture.dishes) or []), *mentions]
    elif not mentions and not rest.remove_matches("<light_verbs>").significant_words:
        if question.matches("<both>") or (
            len(antecedents) == 1
            and not question.matches("<whole_bill>")
            and (answer_type or question.matches("<item_details|each>"))
        ):
            mentions = antecedents
        elif question.matches("<list_words>") and answer_type == "count":
            return describe_count(capture.dishes)
        elif question.matches("<list_words>") and not answer_type:
            return format_list("Here's what's listed:", format_dishes(capture.dishes))
    if not mentions:
        return None

    if answer_type == "count" and capture.has_intent("arithmetic"):
        dishes = list_dishes(mentions)
        return format_list(describe_count(dishes), format_dishes(dishes))
    if answer_type == "amount" or any((mention.quantity or 0) > 1 for mention in mentions):
        return describe_price(mentions, is_purchase=capture.has_intent("arithmetic"))
    if question.matches("<any_words>") and len(mentions) == 1:
        return describe_dishes(mentions[0].matches)
    # In "does the fish come with rice?", the description of the first one is the answer.
    dishes = list_dishes(mentions[:1] if question.matches("<item_details>") else mentions)
    if answer_type == "count":
        return format_list(describe_count(dishes), format_dishes(dishes)) if dishes[1:] else None
    return describe_dishes(dishes)


def describe_count(dishes: Sequence[Dish]) -> str:
    unit_count = sum(dish.quantity for dish in dishes)
    has_multiples = 1 < len(dishes) < unit_count
    return f"I count {unit_count}" + (
        f", on {format_count(len(dishes), 'line')}." if has_multiples else "."
    )


def describe_dishes(dishes: Sequence[Dish]) -> str:
    if len(dishes) > 1:
        return format_list("Here's what I found:", format_dishes(dishes))
    if dishes[0].quantity > 1 and (
        price_text := describe_price([Mention(list(dishes))], is_purchase=True)
    ):
        return price_text
    description = dishes[0].description.translation or dishes[0].description.text
    return join_paragraphs(
        format_list("Here it is:", format_dishes(dishes)),
        end_sentence(f"The menu adds: {description}") if description else None,
    )


def describe_price(mentions: Sequence[Mention], *, is_purchase: bool) -> str | None:
    """Several matches of one mention are added up on a receipt, and are a choice on a menu."""
    first, *others = dishes = list_dishes(mentions)
    if not any(dish.amount for dish in dishes):
        return None
    total = sum_amounts(mentions)
    if not total or (not is_purchase and len(dishes) > len(mentions)):
        return format_list("These are the prices I can see:", format_dishes(dishes))
    total_text = format_amount(total, first.currency)
    if others or mentions[0].quantity not in (None, first.quantity):
        names = join_names([mention.label for mention in mentions])
        introduction = f"It's {total_text} for {names}."
    elif first.amount and first.quantity > 1:
        unit_price = round_amount(first.amount / first.quantity, first.currency)
        unit_text = format_amount(unit_price, first.currency)
        introduction = f"It's {unit_text} each, and {total_text} for {first.quantity}."
    elif len(mentions) == 1:
        introduction = f"It's {total_text}."
    else:
        return None
    return format_list(introduction, format_dishes(dishes))
