"""The items that a question names, as in "two gnocchi and the soup"."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, field
from decimal import Decimal
from itertools import pairwise

from inkhop_api.chat.dishes import Dish
from inkhop_api.chat.formatting import format_bullet, join_names, round_amount
from inkhop_api.chat.keywords import NUMBER, compile_template, contains_phrase, load_synonyms
from inkhop_api.chat.question import Question

QUANTITY_PATTERN = re.compile("[1-9][0-9]{0,2}")
PRICE_TEMPLATE = f"(?<=[€$£¥] ){NUMBER}|{NUMBER}(?= <currencies|currency_slang>)"


@dataclass
class Mention:
    # The dishes that have all of `stems` in their name, their category or their description.
    matches: list[Dish]
    stems: set[str] = field(default_factory=set)
    quantity: int | None = None

    @property
    def dishes(self) -> list[Dish]:
        """The matches that have the most of `stems` in their name, and then in their category."""
        ranks = {
            dish: (
                len(self.stems & dish.name_stems),
                len(self.stems & dish.category_stems),
                dish.name_stems == self.stems,
            )
            for dish in self.matches
        }
        best_rank = max(ranks.values())
        return [dish for dish, rank in ranks.items() if rank == best_rank]

    @property
    def amount(self) -> Decimal | None:
        """The price of `quantity` units, or else of the whole lines. None if it is not known."""
        first, *others = dishes = self.dishes
        amounts = [dish.amount for dish in dishes if dish.amount]
        if len(amounts) < len(dishes) or (self.quantity and others):
            return None
        if self.quantity:
            return round_amount(amounts[0] * self.quantity / first.quantity, first.currency)
        return sum(amounts, Decimal())

    @property
    def label(self) -> str:
        names = join_names([dish.name.text for dish in self.dishes])
        return f"{self.quantity} × {names}" if self.quantity else names


def parse_mentions(question: Question, dishes: Sequence[Dish]) -> list[Mention] | None:
    """Return the mentions in order, or None if a content word of `question` is part of none."""
    # A price would be read as a quantity.
    if question.matches(PRICE_TEMPLATE):
        return None
    content_words = set(question.content_words)
    naming_words = content_words | question.subject_words
    matched_words = naming_words.union(question.significant_words)
    text = compile_template("<one_item>").sub("1", question.remove_matches("<name_links>").text)
    mentions: list[Mention] = []
    quantity, is_continued = None, False
    for word, next_word in pairwise([*text.split(), ""]):
        if is_quantity(word, next_word, dishes):
            if quantity not in (None, 1):
                return None
            quantity, is_continued = int(word), False
        elif compile_template("<mention_separators>").fullmatch(word):
            quantity, is_continued = None if quantity == 1 else quantity, False
        elif word in matched_words and (matches := find_dishes(word, dishes)):
            if is_continued and (shared := set(matches).intersection(mentions[-1].matches)):
                mentions[-1].matches = [dish for dish in matches if dish in shared]
                mentions[-1].stems.add(word)
            else:
                mentions.append(Mention(matches, {word}, quantity))
                quantity, is_continued = None, True
        elif word in content_words:
            return None
    mentions = [
        mention
        for mention in mentions
        if mention.stems & naming_words or (mention.quantity or 0) > 1
    ]
    if quantity in (None, 1):
        return mentions
    # "The soup for 2" and "2 of those".
    mentions = mentions or find_antecedents(question, dishes)
    if len(mentions) != 1 or (mentions[0].quantity or 0) > 1:
        return None
    mentions[0].quantity = quantity
    return mentions


def is_quantity(word: str, next_word: str, dishes: Sequence[Dish]) -> bool:
    """Return False for a number that is part of a name, as in "8 oz ribeye"."""
    return bool(QUANTITY_PATTERN.fullmatch(word)) and not any(
        contains_phrase(dish.normalized_name, f"{word} {next_word}") for dish in dishes
    )


def find_dishes(word: str, dishes: Sequence[Dish]) -> list[Dish]:
    synonyms = load_synonyms().get(word, set())
    matches = [dish for dish in dishes if word in dish.stems]
    return matches or [dish for dish in dishes if not synonyms.isdisjoint(dish.stems)]


def find_antecedents(question: Question, dishes: Sequence[Dish]) -> list[Mention]:
    """Return the dishes that "it" or "those" refers to: the bullets of the previous answer."""
    lines = set(question.previous_answer.splitlines()) if question.is_follow_up else set()
    return [Mention([dish]) for dish in dishes if format_bullet(dish.name.text) in lines]


def list_dishes(mentions: Sequence[Mention]) -> list[Dish]:
    return list(dict.fromkeys(dish for mention in mentions for dish in mention.dishes))


def sum_amounts(mentions: Sequence[Mention]) -> Decimal | None:
    amounts = [amount for mention in mentions if (amount := mention.amount)]
    return sum(amounts, Decimal()) if len(amounts) == len(mentions) else None
