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
    template: str
    excluded_tags: Set[str]
    is_diet: bool = False


ALLERGENS = (
    Restriction("dairy", "<dairy>", {"dairy"}),
    Restriction("egg", "<egg>", {"egg"}),
    Restriction("gluten", "<gluten>", {"gluten"}),
    Restriction("nuts", "<nuts>", {"nuts", "peanut"}),
    Restriction("peanuts", "<peanuts>", {"peanut"}),
    Restriction("fish", "<fish>", {"fish"}),
    Restriction("shellfish", "<shellfish>", {"shellfish"}),
    Restriction("soy", "<soy>", {"soy"}),
    Restriction("sesame", "<sesame>", {"sesame"}),
)
RESTRICTIONS = (
    Restriction("vegan", "<vegan>", VEGAN_EXCLUDED_TAGS, is_diet=True),
    Restriction("vegetarian", "<vegetarian>", ANIMAL_TAGS, is_diet=True),
    Restriction("pescatarian", "<pescatarian>", {"meat"}, is_diet=True),
    Restriction("meat", "<meat>", {"meat"}),
    Restriction("pork", "<pork>", {"pork"}),
    Restriction("alcohol", "<alcohol>", {"alcohol"}),
    Restriction("hot spices", "<hot_spices>", {"spicy"}),
    *ALLERGENS,
)
# "The pork" names a dish.
NOT_AFTER_ARTICLE = "(?<!the )"


def parse_restrictions(question: Question) -> tuple[list[Restriction], Question]:
    """Return the restrictions that `question` names, and the rest of it."""
    restrictions, rest = [], question
    for restriction in RESTRICTIONS:
        template = ("" if restriction.is_diet else NOT_AFTER_ARTICLE) + restriction.template
        if question.matches(template):
            restrictions.append(restriction)
            rest = rest.remove_matches(template)
    return restrictions, rest


def classify_dish(dish: Dish, restrictions: Sequence[Restriction]) -> Verdict:
    return max(classify_for_restriction(dish, restriction) for restriction in restrictions)


def classify_for_restriction(dish: Dish, restriction: Restriction) -> Verdict:
    terms = [*drop_negated_terms(dish.name.terms), *drop_negated_terms(dish.description.terms)]
    is_labelled = has_label(dish, restriction)
    conflicts = [
        term
        for text in (dish.name, dish.description)
        for term in find_conflicts(text.terms, restriction, is_labelled=is_labelled)
    ]
    if is_labelled:
        # The label of "veggie burger" outweighs the usual recipe, but not a listed ingredient.
        has_ingredient = any(term.role is Role.FOOD for term in conflicts)
        return Verdict.UNKNOWN if has_ingredient else Verdict.LIKELY
    if conflicts:
        return Verdict.UNSUITABLE
    # A dish whose filling varies, tagged "meat?", may hold any allergen.
    uncertain_tags = {"meat?", *(f"{tag}?" for tag in restriction.excluded_tags)}
    if any(term.tags & uncertain_tags or is_unrecognized(term) for term in terms):
        return Verdict.UNKNOWN
    return Verdict.LIKELY if has_main_ingredient(terms) else Verdict.UNKNOWN


def find_conflicts(
    terms: Sequence[Term], restriction: Restriction, *, is_labelled: bool
) -> Iterator[Term]:
    """Skip substitutes: "vegan gravy", and "coconut bacon" if the whole dish `is_labelled`."""
    modifier_tags: set[str] = set()
    follows_plant = False
    for term in drop_negated_terms(terms):
        tags = {
            tag for tag in term.tags & restriction.excluded_tags if f"no-{tag}" not in modifier_tags
        }
        if tags and not (is_labelled and follows_plant):
            yield term
        is_modifier = term.role is Role.ADJECTIVE or term.source_text == "/"
        modifier_tags = modifier_tags | term.tags if is_modifier else set()
        follows_plant = (
            restriction.is_diet and term.role is Role.FOOD and not term.tags & VEGAN_EXCLUDED_TAGS
        )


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
