"""Conversion of terms to target-language phrases, still in the order of the source."""

import re
from collections.abc import Sequence
from functools import cache
from itertools import groupby, pairwise
from operator import attrgetter
from typing import NamedTuple

from inkhop_api.translation.identification import SegmentedBlock
from inkhop_api.translation.languages import ENGLISH, Language
from inkhop_api.translation.lexicon import (
    CONNECTIVE_ROLES,
    PREDICATE_ROLES,
    Concept,
    Role,
    get_concept,
)
from inkhop_api.translation.senses import Term

ENGLISH_PLURAL_PATTERN = re.compile(r"(?<=o)es$|(?<![su'])s$")
CLAUSE_PUNCTUATION = ",;:.!?。、()"
# The words that need the rest of their phrase, on whichever line it is.
GOVERNING_ROLES = PREDICATE_ROLES - {Role.WARNING} | {Role.ARTICLE, Role.PARTICLE}


class Phrase(NamedTuple):
    text: str
    # None for punctuation and unknown words, which keep their source text.
    role: Role | None
    # The form in front of another noun, if it differs: "mushroom" for "mushrooms".
    singular_text: str | None = None
    # The adjectives at the start of `text`, which stay in front of a noun modifier.
    adjective_prefix: str = ""
    # The English text of a phrase that is a single concept.
    gloss: str = ""

    @property
    def modifier_text(self) -> str:
        return self.singular_text or self.text

    @property
    def is_boundary(self) -> bool:
        """Whether the phrase is punctuation or a line break that ends a clause."""
        return self.role is None and not self.text[0].isalnum()


def create_phrase(english_text: str, target: Language) -> Phrase:
    concept = get_concept(english_text)
    return Phrase(concept.get_text(target), concept.role, gloss=english_text)


def translate_terms(block: SegmentedBlock, terms: Sequence[Term], target: Language) -> list[Phrase]:
    """Translate the `terms` of `block`, with a boundary at each line break between statements."""
    if "\n" not in block.text and block.language.word_separator:
        return translate_statement(block.text, terms, target)
    phrases: list[Phrase] = []
    start = 0
    for index, (left, right) in enumerate(pairwise(terms), start=1):
        gap = block.text[left.end : right.start]
        # Japanese and Chinese signs also separate their statements with a space.
        is_break = "\n" in gap or (gap.isspace() and not block.language.word_separator)
        if is_break and not is_wrapped(left, right, block.language):
            phrases += translate_statement(block.text, terms[start:index], target)
            phrases.append(Phrase("\n" if "\n" in gap else ",", None))
            start = index
    return phrases + translate_statement(block.text, terms[start:], target)


def is_wrapped(left: Term, right: Term, language: Language) -> bool:
    """Return whether one statement continues across a line break between `left` and `right`."""
    if {left.role, right.role} & {*CONNECTIVE_ROLES, Role.AUXILIARY, Role.ADJECTIVE, None}:
        return True
    if not language.is_verb_final:
        starts_command = right.role in (Role.NEGATION, Role.PROHIBITION, Role.PLEASE)
        return left.role in GOVERNING_ROLES and not (left.role is Role.VERB and starts_command)
    if left.role is Role.VERB or (language.has_postpositions and left.role in PREDICATE_ROLES):
        return right.role is Role.PROHIBITION or (
            language.has_postpositions and right.role in (Role.NEGATION, Role.PLEASE)
        )
    return right.role in PREDICATE_ROLES or left.role in GOVERNING_ROLES - {Role.PROHIBITION}


def translate_statement(text: str, terms: Sequence[Term], target: Language) -> list[Phrase]:
    phrases: list[Phrase] = []
    for concept, group in groupby(terms, key=attrgetter("concept")):
        run = list(group)
        if concept is None:
            phrases += copy_source_text(text[run[0].start : run[-1].end])
        # The lexicon has no genders, and menus and signs read well without articles.
        elif concept.role is not Role.ARTICLE:
            is_counted = phrases and phrases[-1].role is Role.NUMBER and phrases[-1].text != "1"
            is_plural = run[0].is_inflected or (bool(is_counted) and concept.role is Role.UNIT)
            phrases += [translate_concept(concept, target, is_plural)] * len(run)
    return phrases


def copy_source_text(text: str) -> list[Phrase]:
    """Return a run of numbers, punctuation and unknown words, with its final punctuation apart."""
    body = text.rstrip(f"{CLAUSE_PUNCTUATION} ")
    is_number = any(map(str.isdigit, body)) and body[0] not in CLAUSE_PUNCTUATION
    phrases = [
        Phrase(body, Role.NUMBER if is_number else None),
        Phrase(text[len(body) :].strip(), None),
    ]
    return [phrase for phrase in phrases if phrase.text]


@cache
def translate_concept(concept: Concept, target: Language, is_plural: bool) -> Phrase:
    text, *synonyms = concept.synonyms[target]
    phrase = Phrase(text, concept.role, gloss=concept.get_text(ENGLISH))
    if target is not ENGLISH:
        return phrase
    # Only a row such as "egg;eggs", which is singular in the other languages, has a plural.
    if is_plural and synonyms and singularize_english(synonyms[0]) == text:
        return phrase._replace(text=synonyms[0], singular_text=text)
    return phrase._replace(singular_text=singularize_english(text))


def singularize_english(text: str) -> str:
    if text.endswith("ies"):
        return f"{text.removesuffix('ies')}y"
    return ENGLISH_PLURAL_PATTERN.sub("", text)
