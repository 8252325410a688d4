"""Questions that apply a printed price: to several people, or to a length of stay."""

import math
import re
from collections import Counter
from dataclasses import replace
from datetime import timedelta
from decimal import Decimal
from itertools import pairwise

from inkhop_api.chat.capture import Capture
from inkhop_api.chat.formatting import format_amount, format_duration
from inkhop_api.chat.keywords import compile_template
from inkhop_api.chat.moments import parse_duration
from inkhop_api.chat.question import Question
from inkhop_api.chat.replies import decline_question, quote_sentences
from inkhop_api.chat.schemas import ChatReply
from inkhop_api.chat.search import SentenceSearch
from inkhop_api.chat.sentences import Sentence

MAX_CLAUSE_COUNT = 100
MAX_GROUP_COUNT = 4
CLAUSE_SEPARATOR_PATTERN = re.compile(r"[,;|·•(]| / | - | and | or ")
GROUP_TEMPLATE = (
    "([1-9][0-9]{0,2})(?! <minutes|hours|long_units|currencies|percent|clock_words>)"
    "(?: (?!<stop_words>)([a-z]+))?"
)

# The parts of sentences that hold one price each, with their whole sentences.
Clauses = dict[Sentence, Sentence]


def answer_rate_question(question: Question, capture: Capture) -> ChatReply | None:
    if question.thread_answer_type != "amount" and (
        question.answer_type or not question.matches("<sums|both>")
    ):
        return None
    duration, text = parse_duration(question.text)
    if duration and not question.replace_text(text).remove_matches("<parking|sums>").content_words:
        return describe_tariff(duration, split_clauses(capture), capture)
    return describe_group_price(question, split_clauses(capture), capture)


def split_clauses(capture: Capture) -> Clauses:
    """Skip the lines of items and of the total, which are not prices of one unit."""
    other_amounts = {capture.get_amount("total"), *(dish.amount for dish in capture.dishes)}
    clauses = []
    for sentence in capture.sentences:
        if not sentence.amounts or sentence.amounts[-1].value in other_amounts:
            continue
        boundaries = []
        for first, second in pairwise(sentence.amounts):
            separator = CLAUSE_SEPARATOR_PATTERN.search(sentence.text, first.end, second.start)
            has_leading_prices = sentence.amounts[0].start == 0
            boundaries.append(
                separator.end() if separator else second.start if has_leading_prices else first.end
            )
        for start, end in pairwise([0, *boundaries, len(sentence.text)]):
            clauses.append((replace(sentence, text=sentence.text[start:end]), sentence))
    return {clause: sentence for clause, sentence in clauses[:MAX_CLAUSE_COUNT] if clause.amounts}


def format_price(amount: Decimal, clause: Sentence, capture: Capture) -> str:
    """Keep the currency mark that `clause` prints, since "$" names no single currency."""
    if not (mark := clause.amounts[0].currency_mark):
        return format_amount(amount, capture.currency)
    return f"{mark}{' ' if mark.isalpha() else ''}{format_amount(amount, None)}"


def describe_tariff(duration: timedelta, clauses: Clauses, capture: Capture) -> ChatReply | None:
    """Apply the shortest tier that covers `duration`, or the only rate such as "£2 per hour"."""
    limits = {
        clause: limit
        for clause in clauses
        if (limit := parse_duration(clause.search_text)[0])
        and not clause.matches("<penalties|over>")
    }
    rates = [clause for clause in limits if clause.matches("<rate_markers>")]
    tiers = [
        clause for clause, limit in limits.items() if limit >= duration and clause not in rates
    ]
    prices = {
        clause: clause.amounts[0].value for clause in sorted(tiers, key=limits.__getitem__)[:1]
    }
    if len(rates) == 1 and not any(clause.matches("<stepped_rates>") for clause in clauses):
        prices[rates[0]] = rates[0].amounts[0].value * math.ceil(duration / limits[rates[0]])
    elif rates:
        return quote_sentences([clauses[clause] for clause in limits])
    if not prices:
        return decline_question(f"a price for {format_duration(duration)}") if limits else None
    clause = min(prices, key=prices.__getitem__)
    price_text = format_price(prices[clause], clause, capture)
    return quote_sentences(
        [clauses[clause]], f"For {format_duration(duration)}, it's {price_text}."
    )


def list_groups(question: Question) -> list[tuple[int, str]]:
    """Return the counts and nouns of "2 adults and a child". A noun may be empty."""
    text = compile_template("an?(?= <ticket_holders>)").sub("1", question.text)
    text = compile_template("<speaker>").sub("1 adult", text)
    groups = [(int(count), noun) for count, noun in compile_template(GROUP_TEMPLATE).findall(text)]
    return groups or ([(2, "")] if question.matches("<both>") else [])


def find_unit_price(noun: str, rest: Question, clauses: Clauses) -> Sentence | None:
    # "3 adults" pay the general price if none is printed for adults.
    is_general = not noun or compile_template("<people|general_tickets>").fullmatch(noun)
    for text in [noun, "adult", "ticket", ""][not noun :] if is_general else [noun]:
        search = SentenceSearch(rest.replace_text(f"{rest.text} {text}"), list(clauses))
        matches = search.find_sentences("amount")
        if len({clause.amounts[0].value for clause in matches}) == 1:
            return matches[0]
    return None


def describe_group_price(
    question: Question, clauses: Clauses, capture: Capture
) -> ChatReply | None:
    # The members of "a family of 4" pay different prices.
    if question.matches("<under|over|mixed_groups>"):
        return None
    rest = question.remove_matches(f"{GROUP_TEMPLATE}|an? <ticket_holders>|<both|sums>")
    holders = (asked.find_match("<ticket_holders>") for asked in question.thread)
    default_noun = next((holder[0] for holder in holders if holder), "")
    counts: dict[Sentence, int] = {}
    for asked in reversed(question.thread):
        groups = list_groups(asked)[: MAX_GROUP_COUNT + 1]
        new_counts = Counter[Sentence]()
        for count, noun in groups:
            clause = find_unit_price(noun or default_noun, rest, clauses)
            if not clause or len(groups) > MAX_GROUP_COUNT:
                return None
            new_counts[clause] += count
        # "And with 3 children?" changes one part of a party, and keeps the others.
        is_change = not groups or len(groups) < len(counts) or asked.matches("<additions>")
        counts = (counts if is_change else {}) | new_counts
    if sum(counts.values()) < 2:
        return None
    prices = {clause: clause.amounts[0].value for clause in counts}
    products = [
        f"{counts[clause]} × {format_price(price, clause, capture)}"
        for clause, price in prices.items()
    ]
    total = sum((counts[clause] * price for clause, price in prices.items()), Decimal())
    introduction = f"{' + '.join(products)} is {format_price(total, next(iter(counts)), capture)}."
    return quote_sentences([clauses[clause] for clause in counts], introduction)
