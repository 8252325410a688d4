"""The items of a menu or a receipt, with their translations, sections and quantities."""

import re
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, replace
from decimal import Decimal
from functools import cached_property

from inkhop_api.chat.formatting import format_amount, format_bullet
from inkhop_api.chat.keywords import normalize_text
from inkhop_api.chat.text_analysis import AnalyzedText, analyze_texts
from inkhop_api.chat.values import parse_amount, parse_text
from inkhop_api.extraction.kinds.menu.dish_text import is_heading, remove_weekday
from inkhop_api.extraction.vocabulary import Vocabulary
from inkhop_api.text_folding import fold_text
from inkhop_api.translation.lexicon import FOOD_ROLES, Role

ANIMAL_TAGS = frozenset({"meat", "fish", "shellfish"})
CATEGORY_TAGS = ANIMAL_TAGS | {"alcohol", "pork"}
HEADING_PATTERN = re.compile(r"[^\d,.]{3,30}")
# "2 x Tea", "2 Tea" and "Tea x2", but not the measure in "2 kg Flour".
QUANTITY_PATTERN = re.compile(
    r"^([1-9][0-9]?)(?: ?[x×*] ?| (?!(?:k?g|[mc]?l|oz|lb)\b))(?=[^\W\d])| [x×] ?([1-9][0-9]?)(?!\S)"
)
UNIT_PRICE_PATTERN = re.compile(r"(?<!\S)([1-9][0-9]?)(?: ?[x×@] ?| )[€$£]?([0-9]+[.,][0-9]{2})")


@dataclass(frozen=True, eq=False)
class Dish:
    """A dish on a menu or a line on a receipt. `amount` is the price of `quantity` units."""

    name: AnalyzedText
    description: AnalyzedText
    amount: Decimal | None
    currency: str | None
    quantity: int = 1
    section: str = ""

    @property
    def is_drink(self) -> bool:
        foods = [term for term in self.name.terms if term.role in FOOD_ROLES]
        # "Orange juice" is a drink and "coffee cake" is not.
        heads = [term for term in foods if term.role is Role.DISH] or foods
        has_animal_tag = any(term.tags & ANIMAL_TAGS for term in [*foods, *self.description.terms])
        return bool(heads) and not has_animal_tag and all("drink" in term.tags for term in heads)

    @cached_property
    def normalized_name(self) -> str:
        name = self.name.text
        if self.quantity > 1:
            name = QUANTITY_PATTERN.sub("", fold_text(name))
        return normalize_text(f"{name} {self.name.english_text}")

    @cached_property
    def name_stems(self) -> set[str]:
        return set(self.normalized_name.split())

    @cached_property
    def category_stems(self) -> set[str]:
        tags = {tag for term in self.name.terms for tag in term.tags}
        categories = [self.section, "drink" if self.is_drink else "food", *(tags & CATEGORY_TAGS)]
        if "dessert" in tags and not tags & ANIMAL_TAGS and not self.is_drink:
            categories.append("dessert")
        return set(normalize_text(" ".join(categories)).split())

    @cached_property
    def stems(self) -> set[str]:
        description = normalize_text(f"{self.description.text} {self.description.english_text}")
        return self.name_stems | self.category_stems | set(description.split())


def read_dishes(
    entries: Sequence[Mapping[str, object]],
    lines: Sequence[str],
    vocabulary: Vocabulary,
    currency: str | None,
    *,
    is_purchase: bool,
) -> list[Dish]:
    """Return the named `entries`, with the quantities or the sections that `lines` print."""
    names, descriptions, amounts = [], [], []
    for entry in entries:
        name, description = parse_text(entry.get("name")), parse_text(entry.get("description"))
        # A daily special may be stored as the description of its weekday.
        if not remove_weekday(name, vocabulary):
            name, description = description, ""
        if name:
            names.append(name)
            descriptions.append(description)
            amounts.append(parse_amount(entry.get("price") or entry.get("amount")))
    analyzed_names, analyzed_descriptions = (
        analyze_texts(texts, is_menu=True) for texts in (names, descriptions)
    )
    dishes = [
        Dish(*values, currency)
        for values in zip(analyzed_names, analyzed_descriptions, amounts, strict=True)
    ]
    line_indexes = locate_dishes(dishes, lines)
    if is_purchase:
        return [
            replace(dish, quantity=read_quantity(dish, lines, line_indexes.get(dish)))
            for dish in dishes
        ]
    sections = read_sections(line_indexes, lines, vocabulary)
    return [replace(dish, section=sections.get(dish, "")) for dish in dishes]


def locate_dishes(dishes: Sequence[Dish], lines: Sequence[str]) -> dict[Dish, int]:
    """Return the index of the line with each printed name, if possible below the previous one."""
    folded_lines = list(map(fold_text, lines))
    line_indexes, previous_index = {}, -1
    for dish in dishes:
        name = fold_text(dish.name.text)
        if indexes := [index for index, line in enumerate(folded_lines) if name in line]:
            previous_index = next(
                (index for index in indexes if index > previous_index), indexes[0]
            )
            line_indexes[dish] = previous_index
    return line_indexes


def read_quantity(dish: Dish, lines: Sequence[str], line_index: int | None) -> int:
    own_lines = [dish.name.text] if line_index is None else lines[line_index : line_index + 2]
    for count, unit_price in UNIT_PRICE_PATTERN.findall(" ".join(own_lines).lower()):
        if int(count) * (parse_amount(unit_price) or 0) == dish.amount:
            return int(count)
    match = QUANTITY_PATTERN.search(fold_text(own_lines[0]))
    return int(match[1] or match[2]) if match else 1


def read_sections(
    line_indexes: Mapping[Dish, int], lines: Sequence[str], vocabulary: Vocabulary
) -> dict[Dish, str]:
    """Return the heading above each dish, with its translation."""
    indexes = list(line_indexes.values())
    # The lines of a menu with several columns do not show which heading a dish is under.
    if indexes != sorted(set(indexes)):
        return {}
    dish_text = " ".join(f"{dish.name.text} {dish.description.text}" for dish in line_indexes)
    headings = {
        index: line
        for index, line in enumerate(lines)
        if HEADING_PATTERN.fullmatch(line)
        and (
            is_heading(line, vocabulary)
            or (line[0].isupper() and line not in dish_text and index not in indexes)
        )
    }
    analyses = dict(
        zip(headings, analyze_texts(list(headings.values()), is_menu=True), strict=True)
    )
    sections = {}
    for dish, dish_index in line_indexes.items():
        if above := [heading for index, heading in analyses.items() if index < dish_index]:
            sections[dish] = f"{above[-1].text} {above[-1].english_text}"
    return sections


def format_dishes(dishes: Sequence[Dish]) -> list[str]:
    return [
        format_bullet(
            dish.name.text,
            dish.name.translation,
            format_amount(dish.amount, dish.currency) if dish.amount else None,
        )
        for dish in dishes
    ]
