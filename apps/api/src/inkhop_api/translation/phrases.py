"""Conversion of terms to target-language phrases, still in the order of the source."""

import re
from collections.abc import Sequence
from typing import NamedTuple

from inkhop_api.translation.languages import ENGLISH, Language
from inkhop_api.translation.lexicon import Concept, Role, get_concept
from inkhop_api.translation.senses import Term

ENGLISH_PLURAL_PATTERN = re.compile(r"(?<=o)es$|(?<![su'])s$")


class Phrase(NamedTuple):
    text: str
    # None for punctuation and unknown words, which keep their source text.
    role: Role | None
    # The form in front of another noun, if it differs: "mushroom" for "mushrooms".
    singular_text: str | None = None
    # The adjectives at the start of `text`, which stay in front of a noun modifier.
    adjective_prefix: str = ""

    @property
    def modifier_text(self) -> str:
        return self.singular_text or self.text


def create_phrase(english_text: str, target: Language) -> Phrase:
    concept = get_concept(english_text)
    return Phrase(concept.get_text(target), concept.role)


def translate_terms(text: str, terms: Sequence[Term], target: Language) -> list[Phrase]:
    """Translate the `terms` of `text`. Adjacent untranslated terms become one verbatim phrase."""
    phrases: list[Phrase] = []
    verbatim_start = None
    for index, term in enumerate(terms):
        if term.concept is None or is_label(term, terms[index + 1 : index + 2]):
            if verbatim_start is None:
                verbatim_start = term.start
            else:
                phrases.pop()
            verbatim_text = text[verbatim_start : term.end]
            is_number = term.role is Role.NUMBER and verbatim_text[0].isdigit()
            phrases.append(Phrase(verbatim_text, Role.NUMBER if is_number else None))
            continue
        verbatim_start = None
        # The lexicon has no genders, and menus and signs read well without articles.
        if term.role is not Role.ARTICLE:
            previous = terms[max(index - 1, 0)]
            is_counted = previous.role is Role.NUMBER and previous.source_text != "1"
            is_plural = term.is_inflected or (is_counted and term.role is Role.UNIT)
            phrases.append(translate_concept(term.concept, target, is_plural=is_plural))
    return phrases


def is_label(term: Term, following_terms: Sequence[Term]) -> bool:
    """Return whether `term` is a letter such as the "A" of "Salida A", not a function word."""
    is_capital_letter = len(term.source_text) == 1 and term.source_text.isupper()
    return is_capital_letter and (
        not following_terms
        or following_terms[0].start == term.end
        or not following_terms[0].source_text[0].isalnum()
    )


def translate_concept(concept: Concept, target: Language, *, is_plural: bool) -> Phrase:
    text, *synonyms = concept.synonyms[target]
    if target is not ENGLISH:
        return Phrase(text, concept.role)
    # Only a row such as "egg;eggs", which is singular in the other languages, has a plural.
    if is_plural and synonyms and singularize_english(synonyms[0]) == text:
        return Phrase(synonyms[0], concept.role, text)
    return Phrase(text, concept.role, singularize_english(text))


def singularize_english(text: str) -> str:
    if text.endswith("ies"):
        return f"{text.removesuffix('ies')}y"
    return ENGLISH_PLURAL_PATTERN.sub("", text)
