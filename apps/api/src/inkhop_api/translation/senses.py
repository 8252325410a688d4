"""Choice of one concept for each segment: "entrée" is a starter or an entrance."""

import re
from collections.abc import Sequence
from itertools import pairwise
from typing import NamedTuple

from inkhop_api.translation.identification import SegmentedBlock
from inkhop_api.translation.languages import Language
from inkhop_api.translation.lexicon import (
    FOOD_ROLES,
    NEGATIVE_ROLES,
    NOUN_ROLES,
    Concept,
    Domain,
    Role,
    get_concept,
)
from inkhop_api.translation.phrase_index import Match

RANGE_BOUND_ROLES = frozenset({Role.TIME, Role.NUMBER, Role.UNIT})
CONTEXT_DEPENDENT_ROLES = frozenset(
    {Role.ARTICLE, Role.NEGATION, Role.TO, Role.OF, Role.PREPOSITION}
)
MODIFIED_ROLES = FOOD_ROLES | {Role.ADJECTIVE}
MODAL_ROLES = NEGATIVE_ROLES | {Role.PLEASE, Role.AUXILIARY}
CONTEXT_TERM_COUNT = 3
# A letter such as the "A" of "Salida A", which is no function word.
LABEL_PATTERN = re.compile(r"[A-Z](?=\d|\s*(?:$|[,:/)]))")
PRIVATIVE_SUFFIX_PATTERN = re.compile("frei(e[mnrs]?)?|vrije?|free", re.IGNORECASE)


class Term(NamedTuple):
    """A span of a block. Without a concept it is a number, punctuation or an unknown word."""

    source_text: str
    start: int
    end: int
    concept: Concept | None
    role: Role | None
    is_inflected: bool

    @property
    def tags(self) -> frozenset[str]:
        return self.concept.tags if self.concept else frozenset()

    @property
    def is_unknown_word(self) -> bool:
        return self.concept is None and self.source_text.isalpha()


def select_terms(block: SegmentedBlock, *, is_menu: bool) -> list[Term]:
    """Return the terms of `block`. `is_menu` applies if the block itself gives no evidence."""
    evidence = block.menu_evidence
    excluded_domain = Domain.SIGNS if (evidence > 0 if evidence else is_menu) else Domain.MENU
    terms: list[Term] = []
    for segment in block.segments:
        start, end = segment.tokens[0].start, segment.tokens[-1].end
        concept, is_inflected = None, False
        if (match := segment.match) and not LABEL_PATTERN.match(block.text, start):
            previous_role = terms[-1].role if terms else None
            concept = find_adjective_sense(match, previous_role, block.language)
            concept = concept or select_concept(match.concepts, excluded_domain, previous_role)
            is_inflected = match.is_inflected
        verbatim_role = Role.NUMBER if block.text[start].isdigit() else None
        role = concept.role if concept else verbatim_role
        terms.append(Term(block.text[start:end], start, end, concept, role, is_inflected))
    # Right to left, so that every article of a name such as "de la Vega" sees the name after it.
    for index in reversed(range(len(terms) - 1)):
        if terms[index].role in CONTEXT_DEPENDENT_ROLES:
            concept = resolve_function_word(terms, index)
            role = concept.role if concept else None
            terms[index] = terms[index]._replace(concept=concept, role=role)
    return move_privative_suffixes(terms, block.text)


def find_adjective_sense(
    match: Match, previous_role: Role | None, language: Language
) -> Concept | None:
    """Return the adjective that shares the stem of a dish, where it is the likelier sense.

    After a food, "grigliata" is "grilled" and not "grill platter". So is an unlisted inflection.
    """
    follows_food = language.is_head_first and previous_role in MODIFIED_ROLES
    if match.concepts[0].role is not Role.DISH or not (follows_food or match.is_inflected):
        return None
    return next((sense for sense in match.stem_concepts if sense.role is Role.ADJECTIVE), None)


def select_concept(
    concepts: Sequence[Concept], excluded_domain: Domain, previous_role: Role | None
) -> Concept:
    if len(concepts) == 1:
        return concepts[0]

    def rank_concept(concept: Concept) -> tuple[bool, ...]:
        continues_range = previous_role in RANGE_BOUND_ROLES and concept.role is Role.TO
        is_counted = previous_role is Role.NUMBER and concept.role is Role.UNIT
        is_verb = concept.role is Role.VERB
        is_expected = continues_range or is_counted or (is_verb and previous_role in MODAL_ROLES)
        is_unexpected = is_verb and previous_role in (Role.ARTICLE, Role.ADJECTIVE)
        is_excluded = concept.domain is excluded_domain
        return not is_expected, is_unexpected, is_excluded, concept.role is Role.TO

    return min(concepts, key=rank_concept)


def resolve_function_word(terms: Sequence[Term], index: int) -> Concept | None:
    """Return the concept of `terms[index]` given its neighbours; None keeps the source text."""
    term, next_term = terms[index], terms[index + 1]
    following_roles = {later.role for later in terms[index + 1 : index + 1 + CONTEXT_TERM_COUNT]}
    if term.role is Role.ARTICLE and next_term.is_unknown_word:
        return None
    if index == 0 and term.role is Role.PREPOSITION and term.source_text.lower() == "no":
        # Portuguese for "in the", but at the start of a block it may be an English negation.
        return None
    if term.source_text.lower() in ("ne", "n") and Role.NEGATION in following_roles:
        # French "ne ... pas" is one negation, so "ne" is dropped like an article.
        return get_concept("the")
    if term.role is Role.TO and index > 0 and terms[index - 1].role in FOOD_ROLES | {None}:
        # "Spaghetti alla Nerano" names a style, not a destination.
        return None if next_term.is_unknown_word else term.concept
    if term.role is Role.OF and next_term.role in RANGE_BOUND_ROLES and Role.TO in following_roles:
        return get_concept("from")
    return term.concept


def move_privative_suffixes(terms: list[Term], text: str) -> list[Term]:
    """Turn "sojafrei" and "soy-free" into "without soy"."""
    result = list(terms)
    for index, (noun, suffix) in enumerate(pairwise(terms)):
        is_attached = noun.role in NOUN_ROLES and text[noun.end : suffix.start] in ("", "-")
        if is_attached and PRIVATIVE_SUFFIX_PATTERN.fullmatch(suffix.source_text):
            without = suffix._replace(concept=get_concept("without"), role=Role.WITHOUT)
            result[index : index + 2] = without, noun
    return result
