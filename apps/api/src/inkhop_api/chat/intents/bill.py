"""Questions about a tip or a split of the total."""

import re
from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal

from babel.numbers import get_currency_precision

from inkhop_api.chat.capture import Capture
from inkhop_api.chat.formatting import format_amount, format_bullet, format_list, join_paragraphs
from inkhop_api.chat.question import Question

COMMON_TIP_PERCENTAGES = (Decimal(10), Decimal(15), Decimal(20))
MAX_TIP_PERCENTAGE = 100
MAX_PERSON_COUNT = 1000
DEFAULT_DECIMAL_COUNT = 2
TIP_KEYWORDS = "tip|tipping|gratuity"
SPLIT_KEYWORDS = (
    "split|splitting|divide|share|ways|of us|per person|per head"
    "|each pay|pay each|each owe|each person|much each"
)
FOLLOW_UP_KEYWORDS = "between|among|people|person|instead|make|add|plus|only|without|no"
CURRENCY_KEYWORDS = "euro|dollar|pound|yen|€|$|£|¥"
PERCENTAGE_PATTERN = re.compile(r"(-?\d+(?:[.,]\d+)?) %")
NUMBER_PATTERN = re.compile(r"-?\d+(?:[.,]\d+)?")
TRAILING_COUNT_PATTERN = re.compile(r"\b(?:between|among|by|in|for) (\w+)$")
# A speech recognizer writes a number at the end of a question as a more common word.
TRAILING_NUMBER_WORDS = {"to": 2, "too": 2, "half": 2, "tree": 3, "free": 3, "for": 4, "ate": 8}


@dataclass(frozen=True)
class BillRequest:
    has_tip: bool = False
    has_split: bool = False
    tip_percentage: Decimal | None = None
    person_count: Decimal | None = None


def answer_bill_question(question: Question, capture: Capture) -> str | None:
    if not capture.has_intent("arithmetic") or not (request := parse_bill_request(question)):
        return None
    total = capture.get_amount("total") or capture.get_amount("price")
    if total is None:
        return "I can't find a total to work from. Add it on the card and ask me again."
    if request.has_tip and request.tip_percentage is None:
        return describe_common_tips(total, capture.currency)

    tip_answer = None
    if request.tip_percentage:
        if not 0 < request.tip_percentage <= MAX_TIP_PERCENTAGE:
            return f"I can work out a tip from 0% to {MAX_TIP_PERCENTAGE}%. Which would you like?"
        tip_answer = describe_tip(total, request.tip_percentage, capture.currency)
        total += calculate_tip(total, request.tip_percentage, capture.currency)
    if request.has_split:
        split_answer = describe_split(total, request.person_count, capture.currency)
        return join_paragraphs(tip_answer, split_answer)
    return tip_answer or f"Without a tip, it's {format_amount(total, capture.currency)}."


def parse_bill_request(question: Question) -> BillRequest | None:
    """Return what `question` asks for. A value that it omits comes from the previous question."""
    previous = (question.previous and parse_bill_request(question.previous)) or BillRequest()
    percentages = [parse_number(text) for text in PERCENTAGE_PATTERN.findall(question.text)]
    numbers = find_plain_numbers(question)
    asks_tip, asks_split = question.has_keyword(TIP_KEYWORDS), question.has_keyword(SPLIT_KEYWORDS)
    other_words = question.get_other_words(FOLLOW_UP_KEYWORDS)
    has_only_numbers = all(NUMBER_PATTERN.fullmatch(word) for word in other_words)

    if question.has_keyword("include|included|already") and not percentages and not numbers:
        return None
    if numbers and question.has_keyword("people|person|each"):
        asks_split = True
    if percentages and not question.has_keyword("tax|vat|discount|off"):
        asks_tip = True
    if numbers and has_only_numbers:
        # "And 20?" changes the tip, and "and for 4?" the split.
        asks_split = asks_split or previous.has_split or question.has_keyword("for|between")
        asks_tip = asks_tip or (previous.has_tip and not asks_split)
    if not asks_tip and not asks_split:
        return None
    if asks_tip and question.has_keyword("without|no"):
        percentages = [Decimal(0)]
    elif not asks_split and not percentages and not question.has_keyword(CURRENCY_KEYWORDS):
        percentages = numbers
    return BillRequest(
        has_tip=asks_tip or previous.tip_percentage is not None,
        has_split=asks_split or previous.person_count is not None,
        tip_percentage=percentages[-1] if percentages else previous.tip_percentage,
        person_count=numbers[-1] if numbers and asks_split else previous.person_count,
    )


def parse_number(text: str) -> Decimal:
    return Decimal(text.replace(",", "."))


def find_plain_numbers(question: Question) -> list[Decimal]:
    """Return the numbers of `question` that are not percentages."""
    texts = NUMBER_PATTERN.findall(PERCENTAGE_PATTERN.sub("", question.text))
    match = TRAILING_COUNT_PATTERN.search(question.text)
    if not texts and match and match[1] in TRAILING_NUMBER_WORDS:
        return [Decimal(TRAILING_NUMBER_WORDS[match[1]])]
    return [parse_number(text) for text in texts]


def get_minor_unit(currency: str | None) -> Decimal:
    decimal_count = get_currency_precision(currency) if currency else DEFAULT_DECIMAL_COUNT
    return Decimal(1).scaleb(-decimal_count)


def calculate_tip(total: Decimal, percentage: Decimal, currency: str | None) -> Decimal:
    return (total * percentage / 100).quantize(get_minor_unit(currency), ROUND_HALF_UP)


def describe_tip(total: Decimal, percentage: Decimal, currency: str | None) -> str:
    tip = calculate_tip(total, percentage, currency)
    return (
        f"A tip of {percentage}% on {format_amount(total, currency)} is "
        f"{format_amount(tip, currency)}, which makes {format_amount(total + tip, currency)}."
    )


def describe_common_tips(total: Decimal, currency: str | None) -> str:
    bullets = []
    for percentage in COMMON_TIP_PERCENTAGES:
        tip = calculate_tip(total, percentage, currency)
        sum_text = f"{format_amount(total + tip, currency)} in all"
        bullets.append(format_bullet(f"{percentage}% is {format_amount(tip, currency)}", sum_text))
    return format_list(f"Here are some tips on {format_amount(total, currency)}:", bullets)


def describe_split(total: Decimal, person_count: Decimal | None, currency: str | None) -> str:
    if not person_count or not 1 <= person_count <= MAX_PERSON_COUNT or person_count % 1:
        return "How many people are sharing? Try “Split it between 3”."
    minor_unit = get_minor_unit(currency)
    unit_count, remainder = divmod(int(total / minor_unit), int(person_count))
    share = unit_count * minor_unit
    answer = (
        f"{format_amount(total, currency)} between {int(person_count)} is "
        f"{format_amount(share, currency)} each."
    )
    if not remainder:
        return answer
    payers = "one of you pays" if remainder == 1 else f"{remainder} of you pay"
    return f"{answer} To make it exact, {payers} {format_amount(share + minor_unit, currency)}."
