"""Questions that adjust a total: without an item or the tax, a discount, a tip and a split."""

from decimal import Decimal

from inkhop_api.chat.calculation import Calculation, parse_calculation
from inkhop_api.chat.capture import Capture
from inkhop_api.chat.formatting import (
    format_amount,
    format_bullet,
    format_list,
    get_minor_unit,
    join_names,
    join_paragraphs,
    round_amount,
)
from inkhop_api.chat.mentions import sum_amounts
from inkhop_api.chat.question import Question
from inkhop_api.chat.replies import decline_question
from inkhop_api.chat.schemas import ChatReply

COMMON_TIP_PERCENTAGES = (10, 15, 20)
MAX_PERSON_COUNT = 1000


def answer_arithmetic_question(question: Question, capture: Capture) -> ChatReply | None:
    if not (capture.has_intent("arithmetic") or capture.has_intent("items")):
        return None
    if not (calculation := parse_calculation(question, capture)):
        return None
    if calculation.excludes_tax and (calculation.included or not capture.get_amount("tax")):
        return None
    if calculation.included:
        total = sum_amounts(calculation.included)
        return describe_calculation(calculation, total, "items", capture) if total else None
    for field_name in ("total", "price"):
        if total := capture.get_amount(field_name):
            return describe_calculation(calculation, total, field_name, capture)
    if not capture.has_intent("arithmetic"):
        return None
    return decline_question("a total", "Add it on the card and ask me again.")


def describe_calculation(
    calculation: Calculation, total: Decimal, source_field: str, capture: Capture
) -> ChatReply | None:
    """State each step, so that the user sees what was taken into account."""
    percentages = (calculation.tip_percentage or 0, calculation.discount_percentage or 0)
    if not all(0 <= percentage <= 100 for percentage in percentages):
        return ChatReply(
            answer="I can work with 0% to 100%. Which would you like?", is_answered=False
        )
    currency, steps, source_fields = capture.currency, [], {source_field}
    if calculation.included:
        names = join_names([mention.label for mention in calculation.included])
        steps.append(f"For {names}, it's {format_amount(total, currency)}.")
    deductions = {mention.label: mention.amount for mention in calculation.excluded}
    if deductions:
        source_fields.add("items")
    if calculation.excludes_tax:
        deductions["tax"] = capture.get_amount("tax")
        source_fields.add("tax")
    if calculation.excludes_service and not calculation.included:
        deductions["service"] = find_service_charge(capture)
    for label, amount in deductions.items():
        if not amount or amount > total:
            return None
        total -= amount
        deduction_text = f"{label} ({format_amount(amount, currency)})"
        steps.append(f"Without {deduction_text}, it's {format_amount(total, currency)}.")
    if percentage := calculation.discount_percentage:
        total -= round_amount(total * percentage / 100, currency)
        steps.append(f"With {percentage}% off, it's {format_amount(total, currency)}.")
    if calculation.has_tip:
        tip, tip_text = calculate_tip(calculation, total, currency)
        total += tip
        steps.append(tip_text)
    if calculation.has_split:
        count = calculation.person_count
        if not count or not 1 <= count <= MAX_PERSON_COUNT or count % 1:
            return ChatReply(
                answer="How many people are sharing? Try “Split it between 3”.", is_answered=False
            )
        steps.append(describe_split(total, int(count), currency))
    answer = join_paragraphs(*steps)
    return ChatReply(answer=answer, source_fields=sorted(source_fields)) if answer else None


def find_service_charge(capture: Capture) -> Decimal | None:
    amounts = [
        amount.value
        for sentence in capture.sentences
        if sentence.matches("<surcharges|tip>")
        for amount in sentence.amounts
    ]
    return amounts[0] if len(amounts) == 1 else None


def calculate_tip(
    calculation: Calculation, total: Decimal, currency: str | None
) -> tuple[Decimal, str]:
    """Return the tip and its description. An unspecified tip is 0, with a list of common ones."""
    total_text = format_amount(total, currency)
    if (percentage := calculation.tip_percentage) is not None:
        tip = round_amount(total * percentage / 100, currency)
        text = f"A tip of {percentage}% on {total_text} is {format_amount(tip, currency)}, which"
    elif calculation.tip_amount is None:
        return Decimal(), describe_common_tips(total, currency)
    elif (tip := calculation.tip_amount) > 0:
        text = f"A tip of {format_amount(tip, currency)} on {total_text} is {tip / total:.0%}, and"
    else:
        return Decimal(), f"With no tip added, it's {total_text}."
    return tip, f"{text} makes {format_amount(total + tip, currency)}."


def describe_common_tips(total: Decimal, currency: str | None) -> str:
    bullets = []
    for percentage in COMMON_TIP_PERCENTAGES:
        tip = round_amount(total * percentage / 100, currency)
        sum_text = f"{format_amount(total + tip, currency)} in all"
        bullets.append(format_bullet(f"{percentage}% is {format_amount(tip, currency)}", sum_text))
    return format_list(f"Here are some tips on {format_amount(total, currency)}:", bullets)


def describe_split(total: Decimal, person_count: int, currency: str | None) -> str:
    minor_unit = get_minor_unit(currency)
    unit_count, remainder = divmod(int(total / minor_unit), person_count)
    share = unit_count * minor_unit
    answer = (
        f"{format_amount(total, currency)} between {person_count} is "
        f"{format_amount(share, currency)} each."
    )
    if not remainder:
        return answer
    payers = "one of you pays" if remainder == 1 else f"{remainder} of you pay"
    return f"{answer} To make it exact, {payers} {format_amount(share + minor_unit, currency)}."
