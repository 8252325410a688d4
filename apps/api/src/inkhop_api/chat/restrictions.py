"""Diets and allergens, and the classification of a dish against them by its lexicon tags."""

from collections.abc import Iterator, Sequence, Set
from dataclasses import dataclass
from enum import IntEnum, auto

from inkhop_api.chat.dishes import ANIMAL_TAGS, Dish
from inkhop_api.chat.question import Question
from inkhop_api.translation.lexicon import FOOD_ROLES, Domain, Role
from inkhop_api.translation.senses import Term

MAIN_INGREDIENT_TAGS = ANIMAL_TAGS | {"veg", "drink"}
VEGAN_EXCLUDED_TAGS = ANIMAL_TAGS | {"dairy", "egg", "honey"}


class Verdict(IntEnum):
    """Whether a dish suits a restriction. For several restrictions, the highest applies."""

    LIKELY = auto()
    UNKNOWN = auto()
    UNSUITABLE = auto()


@dataclass(frozen=True)
class Restriction:
    name: str
    keywords: str
    excluded_tags: Set[str]
    is_diet: bool = False


ALLERGENS = (
    Restriction("dairy", "dairy|lactose|milk", {"dairy"}),
    Restriction("egg", "egg", {"egg"}),
    Restriction("gluten", "gluten|wheat|celiac|coeliac", {"gluten"}),
    Restriction("nuts", "nut|tree nut", {"nuts", "peanut"}),
    Restriction("peanuts", "peanut", {"peanut"}),
    Restriction("fish", "fish|seafood", {"fish"}),
    Restriction("shellfish", "shellfish|seafood|crustacean|mollusc|kosher", {"shellfish"}),
    Restriction("soy", "soy|soya", {"soy"}),
    Restriction("sesame", "sesame", {"sesame"}),
)
RESTRICTIONS = (
    Restriction("vegan", "vegan|plant based", VEGAN_EXCLUDED_TAGS, is_diet=True),
    Restriction("vegetarian", "vegetarian|veggie|meatless", ANIMAL_TAGS, is_diet=True),
    Restriction("pescatarian", "pescatarian", {"meat"}, is_diet=True),
    Restriction("meat", "meat", {"meat"}),
    Restriction("pork", "pork|halal|kosher", {"pork"}),
    Restriction("alcohol", "alcohol|alcoholic|halal", {"alcohol"}),
    Restriction("hot spices", "spicy|spice", {"spicy"}),
    *ALLERGENS,
)
RESTRICTION_KEYWORDS = "|".join(restriction.keywords for restriction in RESTRICTIONS)


def find_restrictions(question: Question) -> list[Restriction]:
    return [entry for entry in RESTRICTIONS if question.has_keyword(entry.keywords)]


def find_previous_restrictions(question: Question) -> list[Restriction]:
    previous = question.previous
    if previous is None:
        return []
    restrictions = find_restrictions(previous)
    return restrictions or (find_previous_restrictions(previous) if previous.is_elliptical else [])


def classify_dish(dish: Dish, restrictions: Sequence[Restriction]) -> Verdict:
    return max(classify_for_restriction(dish, restriction) for restriction in restrictions)


def classify_for_restriction(dish: Dish, restriction: Restriction) -> Verdict:
    terms = [*drop_negated_terms(dish.name.terms), *drop_negated_terms(dish.description.terms)]
    conflicts = [term for term in terms if term.tags & restriction.excluded_tags]
    if has_label(dish, restriction):
        # The label of "veggie burger" outweighs the usual recipe, but not a listed ingredient.
        has_ingredient = any(term.role is Role.FOOD for term in conflicts)
        return Verdict.UNKNOWN if has_ingredient else Verdict.LIKELY
    if conflicts:
        return Verdict.UNSUITABLE
    # A dish whose filling varies, tagged "meat?", may hold any allergen.
    doubtful_tags = {"meat?", *(f"{tag}?" for tag in restriction.excluded_tags)}
    if any(term.tags & doubtful_tags or is_unrecognized(term) for term in terms):
        return Verdict.UNKNOWN
    return Verdict.LIKELY if has_main_ingredient(terms) else Verdict.UNKNOWN


def drop_negated_terms(terms: Sequence[Term]) -> Iterator[Term]:
    """Omit the "ham" of "without ham", but not that of "with or without ham"."""
    has_alternatives = any(term.role is Role.OR for term in terms)
    previous_role = None
    for term in terms:
        if has_alternatives or previous_role not in (Role.WITHOUT, Role.NEGATION):
            yield term
        previous_role = term.role


def has_label(dish: Dish, restriction: Restriction) -> bool:
    """Return whether the menu calls the whole dish, and not a part of it, "vegan" or the like."""
    label_tags = {f"no-{tag}" for tag in restriction.excluded_tags}
    for terms in (dish.name.terms, dish.description.terms):
        if any("optional" in term.tags or term.role in (Role.NEGATION, Role.OR) for term in terms):
            continue
        for index, term in enumerate(terms):
            if not label_tags <= term.tags:
                continue
            neighbors = terms[max(index - 1, 0) : index + 2]
            is_standalone = not any(
                neighbor.role in FOOD_ROLES or neighbor.is_unknown_word for neighbor in neighbors
            )
            precedes_sides = all(earlier.role is not Role.WITH for earlier in terms[:index])
            is_on_main_part = terms is dish.name.terms and precedes_sides
            if is_on_main_part or is_standalone:
                return True
    return False


def is_unrecognized(term: Term) -> bool:
    if term.concept:
        return term.concept.domain is Domain.SIGNS and term.role in (Role.NOUN, Role.VERB)
    # A single Latin letter is a unit or a footnote mark.
    return term.is_unknown_word and not (len(term.source_text) == 1 and term.source_text.isascii())


def has_main_ingredient(terms: Sequence[Term]) -> bool:
    """Return whether `terms` say what the dish is made of, which "ravioli with fries" does not."""
    tags = {tag for term in terms for tag in term.tags}
    has_only_sides = all("side" in term.tags for term in terms if term.role is Role.DISH)
    return bool(tags & MAIN_INGREDIENT_TAGS) or ("side" in tags and has_only_sides)
