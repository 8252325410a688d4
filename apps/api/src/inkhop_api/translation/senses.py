"""Choice of one concept for each segment: "entrée" is a starter or an entrance."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import pairwise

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


@dataclass(slots=True)
class Term:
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
    role = None
    for segment in block.segments:
        start, end, match = segment.start, segment.end, segment.match
        text = block.text[start:end]
        if match and not (len(text) == 1 and LABEL_PATTERN.match(block.text, start)):
            concept = select_concept(match, excluded_domain, role, block.language)
            role = concept.role
            terms.append(Term(text, start, end, concept, role, match.is_inflected))
        else:
            role = Role.NUMBER if text[:1].isdigit() else None
            terms.append(Term(text, start, end, None, role, is_inflected=False))
    # Right to left, so that every article of a name such as "de la Vega" sees the name after it.
    for index in reversed(range(len(terms) - 1)):
        if (term := terms[index]).role in CONTEXT_DEPENDENT_ROLES:
            term.concept = resolve_function_word(terms, index)
            term.role = term.concept.role if term.concept else None
    has_suffix = PRIVATIVE_SUFFIX_PATTERN.search(block.text)
    return move_privative_suffixes(terms, block.text) if has_suffix else terms


def select_concept(
    match: Match, excluded_domain: Domain, previous_role: Role | None, language: Language
) -> Concept:
    # After a food, "grigliata" is "grilled" and not "grill platter". So is an unlisted inflection.
    if match.is_inflected or (language.is_head_first and previous_role in MODIFIED_ROLES):
        for concept in match.stem_concepts:
            if concept.role is Role.ADJECTIVE and match.concepts[0].role is Role.DISH:
                return concept
    if len(match.concepts) == 1:
        return match.concepts[0]

    def rank_concept(concept: Concept) -> tuple[bool, ...]:
        continues_range = previous_role in RANGE_BOUND_ROLES and concept.role is Role.TO
        is_counted = previous_role is Role.NUMBER and concept.role is Role.UNIT
        is_verb = concept.role is Role.VERB
        is_expected = continues_range or is_counted or (is_verb and previous_role in MODAL_ROLES)
        is_unexpected = is_verb and previous_role in (Role.ARTICLE, Role.ADJECTIVE)
        is_excluded = concept.domain is excluded_domain
        return not is_expected, is_unexpected, is_excluded, concept.role is Role.TO

    return min(match.concepts, key=rank_concept)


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
    is_range = index > 0 and terms[index - 1].role in RANGE_BOUND_ROLES
    if term.role is Role.TO and next_term.role is Role.NUMBER and not is_range:
        # "Ferme à 19 heures".
        return get_concept("at")
    if term.role is Role.OF and next_term.role in RANGE_BOUND_ROLES and Role.TO in following_roles:
        return get_concept("from")
    return term.concept


def move_privative_suffixes(terms: list[Term], text: str) -> list[Term]:
    """Turn "sojafrei" and "soy-free" into "without soy"."""
    result = list(terms)
    for index, (noun, suffix) in enumerate(pairwise(terms)):
        is_attached = noun.role in NOUN_ROLES and text[noun.end : suffix.start] in ("", "-")
        if is_attached and PRIVATIVE_SUFFIX_PATTERN.fullmatch(suffix.source_text):
            suffix.concept, suffix.role = get_concept("without"), Role.WITHOUT
            result[index : index + 2] = suffix, noun
    return result
