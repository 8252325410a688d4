"""The items of a menu or a receipt with their translations, and references to them."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from inkhop_api.chat.capture import Capture
from inkhop_api.chat.formatting import format_amount, format_bullet
from inkhop_api.chat.question import Question, count_matching_words
from inkhop_api.chat.text_analysis import AnalyzedText
from inkhop_api.translation.lexicon import FOOD_ROLES, Role

ANIMAL_TAGS = frozenset({"meat", "fish", "shellfish"})
GENERIC_KEYWORDS = "dish|item|thing|option|food|meal|menu|receipt|ones|order|eat|serve"
PRONOUN_KEYWORDS = "is it|is that|does it|does that|in it|in that|that 1"


@dataclass(frozen=True)
class Dish:
    name: AnalyzedText
    description: AnalyzedText
    amount: Decimal | None
    currency: str | None

    @property
    def price_text(self) -> str | None:
        return format_amount(self.amount, self.currency) if self.amount else None

    @property
    def is_drink(self) -> bool:
        foods = [term for term in self.name.terms if term.role in FOOD_ROLES]
        # "Orange juice" is a drink and "coffee cake" is not.
        heads = [term for term in foods if term.role is Role.DISH] or foods
        has_animal_tag = any(term.tags & ANIMAL_TAGS for term in foods)
        return bool(heads) and not has_animal_tag and all("drink" in term.tags for term in heads)

    @property
    def category(self) -> str:
        if self.is_drink:
            return "drink"
        tags = {tag for term in self.name.terms for tag in term.tags}
        return "dessert" if "dessert" in tags and not tags & ANIMAL_TAGS else ""


def analyze_dishes(capture: Capture) -> list[Dish]:
    names, descriptions = capture.analyzed_names, capture.analyzed_descriptions
    return [
        Dish(name, description, item.amount, capture.currency)
        for item, name, description in zip(capture.items, names, descriptions, strict=True)
    ]


def format_dishes(dishes: Sequence[Dish]) -> list[str]:
    return [
        format_bullet(dish.name.text, dish.name.translation, dish.price_text) for dish in dishes
    ]


def find_dishes(words: Sequence[str], dishes: Sequence[Dish]) -> list[Dish]:
    """Return the dishes that have all of `words` in their name, or else in their whole text."""

    def has_words(dish: Dish, additional_text: str = "") -> bool:
        searched_text = f"{dish.name.searchable_text} {dish.category} {additional_text}"
        return count_matching_words(words, searched_text) == len(words)

    if not words:
        return []
    named_dishes = [dish for dish in dishes if has_words(dish)]
    return named_dishes or [
        dish for dish in dishes if has_words(dish, dish.description.searchable_text)
    ]


def find_antecedent(question: Question, dishes: Sequence[Dish]) -> list[Dish]:
    """Return the dish that "it" refers to: the only one that the previous answer lists."""
    if not question.has_keyword(PRONOUN_KEYWORDS) or question.has_keyword("say|which|anything"):
        return []
    answer_lines = question.previous_answer.splitlines()
    listed_dishes = [dish for dish in dishes if format_bullet(dish.name.text) in answer_lines]
    return listed_dishes if len(listed_dishes) == 1 else []
