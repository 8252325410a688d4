"""The adjustments to a total that a question asks for."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from decimal import Decimal

from inkhop_api.chat.capture import Capture
from inkhop_api.chat.keywords import NUMBER, compile_template, parse_number, split_words
from inkhop_api.chat.mentions import PRICE_TEMPLATE, Mention, parse_mentions
from inkhop_api.chat.question import Question

WITHOUT_TAX_TEMPLATE = "<exclusions|before> (?:<stop_words> )?<tax>|<tax> <removed>|<subtotal>"
WITHOUT_SERVICE_TEMPLATE = "<exclusions|before> (?:<stop_words> )?<surcharges>"
WITH_TAX_TEMPLATE = "<inclusions> (?:the )?<tax>"
WITHOUT_TIP_TEMPLATE = "<exclusions|negations> (?:<stop_words> )?<tip>"
DISCOUNT_TEMPLATE = f"({NUMBER}) <percent> <discount>"
PERCENTAGE_TEMPLATE = f"({NUMBER}) <percent>"
# The currency is not consumed, so that one other than the capture's remains a content word.
MONEY_TEMPLATE = f"{PRICE_TEMPLATE}|{NUMBER}(?= <tip>)"
PERSON_COUNT_TEMPLATE = f"({NUMBER}) <people|companions>|<count_prefixes> ({NUMBER})"
COMPANION_TEMPLATE = f"(?:({NUMBER}) (?:of )?(?:my )?(?:other )?)?(<companions>)"


@dataclass
class Calculation:
    # The items to start from. Without any, it starts from the total.
    included: Sequence[Mention] = ()
    excluded: Sequence[Mention] = ()
    excludes_tax: bool = False
    excludes_service: bool = False
    discount_percentage: Decimal | None = None
    has_tip: bool = False
    tip_percentage: Decimal | None = None
    tip_amount: Decimal | None = None
    has_split: bool = False
    person_count: Decimal | None = None


def parse_calculation(question: Question, capture: Capture) -> Calculation | None:
    """Return what `question` asks for. A follow-up changes the previous calculation."""
    if question.answer_type not in (None, "amount"):
        return None
    previous = (
        question.is_follow_up
        and question.previous
        and parse_calculation(question.previous, capture)
    )
    base = previous or Calculation()
    calculation = replace(base)
    rest = parse_split(parse_tip(parse_reductions(question, calculation), calculation), calculation)
    rest = rest.remove_matches("<sums|calculation_words|asks_amount>")
    parts = [parse_mentions(part, capture.dishes) for part in rest.split_at("<exclusions|removed>")]
    named_parts = [mentions for mentions in parts if mentions]
    if None in parts or len(named_parts) > 1 or (len(parts) > 1 and not named_parts):
        return None
    if len(parts) > 1:
        calculation.excluded = named_parts[0]
    elif named_parts:
        # "What's my share if I had the soup?" and "the soup for 3 of us" only ask for a price.
        is_shared = calculation.person_count and question.matches("<split>")
        if not (is_shared or question.matches("<tip|percent>")):
            return None
        calculation.included, calculation.has_split = named_parts[0], bool(is_shared)
    is_repeated = previous and question.matches("<split|percent>")
    return calculation if calculation != base or is_repeated else None


def parse_reductions(question: Question, calculation: Calculation) -> Question:
    """Update `calculation` and return the rest of `question`, as the next two functions do."""
    if question.matches(f"{WITHOUT_TAX_TEMPLATE}|{WITH_TAX_TEMPLATE}"):
        calculation.excludes_tax = question.matches(WITHOUT_TAX_TEMPLATE)
    if question.matches(WITHOUT_SERVICE_TEMPLATE):
        calculation.excludes_service = True
        question = question.remove_matches(WITHOUT_SERVICE_TEMPLATE)
    if discount := question.find_match(DISCOUNT_TEMPLATE):
        calculation.discount_percentage = parse_number(discount[1])
    return question.remove_matches(
        f"{WITHOUT_TAX_TEMPLATE}|{WITH_TAX_TEMPLATE}|{DISCOUNT_TEMPLATE}"
    )


def parse_tip(question: Question, calculation: Calculation) -> Question:
    percentages = compile_template(PERCENTAGE_TEMPLATE).findall(question.text)
    amounts = compile_template(MONEY_TEMPLATE).findall(question.text)
    if len(percentages + amounts) > 1:
        return question
    if question.matches(WITHOUT_TIP_TEMPLATE):
        calculation.tip_percentage, calculation.tip_amount = None, Decimal()
    elif percentages:
        calculation.tip_percentage, calculation.tip_amount = parse_number(percentages[0]), None
    elif amounts and (calculation.has_tip or question.matches("<tip>")):
        calculation.tip_percentage, calculation.tip_amount = None, parse_number(amounts[0])
    elif not question.matches("<tip>") or question.matches("<printed_tip>"):
        return question
    calculation.has_tip = True
    return question.remove_matches(
        f"{WITHOUT_TIP_TEMPLATE}|{PERCENTAGE_TEMPLATE}|{MONEY_TEMPLATE}|<tip>"
    )


def parse_split(question: Question, calculation: Calculation) -> Question:
    person_count = count_people(question)
    is_implied = person_count is not None and (calculation.has_split or question.matches("<each>"))
    if not is_implied and not question.matches("<split>"):
        return question
    calculation.has_split = True
    if person_count is not None:
        calculation.person_count = person_count
    return question.remove_matches(
        f"{COMPANION_TEMPLATE}|{PERSON_COUNT_TEMPLATE}|<split|halves|people>"
    )


def count_people(question: Question) -> Decimal | None:
    """Return 3 for "between 3" and for "me and 2 friends", and None for "with my friends"."""
    companions = compile_template(COMPANION_TEMPLATE).findall(question.text)
    if companions and question.matches(f"<speaker>|with (?:<stop_words> )?{COMPANION_TEMPLATE}"):
        tokens = split_words(question.source_text)
        if all(count or f"{noun}s" not in tokens for count, noun in companions):
            return sum((parse_number(count or "1") for count, _ in companions), Decimal(1))
    counts = {
        "".join(groups) for groups in compile_template(PERSON_COUNT_TEMPLATE).findall(question.text)
    }
    if len(counts) == 1:
        return parse_number(counts.pop()) + question.matches(f"<speaker> {NUMBER}")
    return Decimal(2) if not counts and question.matches("<halves>") else None
