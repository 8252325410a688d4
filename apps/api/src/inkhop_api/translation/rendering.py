"""Translation of a block as a whole, or not at all."""

import re
from collections.abc import Sequence
from itertools import groupby

from inkhop_api.translation.frames import arrange_clause, is_bare_command
from inkhop_api.translation.identification import SegmentedBlock
from inkhop_api.translation.languages import Language
from inkhop_api.translation.lexicon import Domain, Role
from inkhop_api.translation.noun_phrases import (
    build_noun_phrases,
    swap_adpositions,
    swap_possessives,
)
from inkhop_api.translation.phrases import Phrase, translate_terms
from inkhop_api.translation.senses import select_terms

# A longer clause is prose, which word-for-word translation garbles.
MAX_CLAUSE_PHRASE_COUNT = 8
# A block with a full stop is seldom a sign, and needs the grammar that signs leave out.
MAX_SENTENCE_PHRASE_COUNT = 4
SPACED_PUNCTUATION = str.maketrans({"、": ",", "。": ".", "・": "/", "¡": None, "¿": None})
CLOSING_PUNCTUATION = frozenset(",.;:!?)]*」】\n")
OPENING_PUNCTUATION = frozenset("([「【\n")
LINE_START_PATTERN = re.compile(r"^\W*\w", re.MULTILINE)


def translate_block(block: SegmentedBlock, target: Language, *, is_menu: bool) -> str | None:
    """Return the translation, or None if `block` is declined or already in `target`."""
    if not block.is_recognized or block.language is target:
        return None
    # Outside a menu, a food among unknown words is a coincidence.
    if block.coverage < 1 and not is_menu:
        return None
    terms = select_terms(block, is_menu=is_menu)
    concepts = [term.concept for term in terms if term.concept]
    if any(concept.domain is Domain.MEDICINE for concept in concepts):
        return None

    source = block.language
    phrases = build_noun_phrases(translate_terms(block, terms, target), source, target)
    is_sentence = block.text.endswith((".", "。"))
    max_phrase_count = MAX_SENTENCE_PHRASE_COUNT if is_sentence else MAX_CLAUSE_PHRASE_COUNT
    result: list[Phrase] = []
    for is_boundary, group in groupby(phrases, key=lambda phrase: phrase.is_boundary):
        clause = list(group)
        if source.has_postpositions:
            clause = swap_adpositions(clause[::-1])[::-1]
        if not (is_boundary or block.is_dish):
            is_prose = sum(item.role is not Role.NUMBER for item in clause) > max_phrase_count
            # In "No fumar, comer ni beber", the negation also governs the other clause.
            if is_prose or (
                is_bare_command(clause) and any(concept.is_negative for concept in concepts)
            ):
                return None
            if (arranged_clause := arrange_clause(clause, source, target)) is None:
                return None
            clause = arranged_clause
        if target.has_postpositions:
            clause = swap_adpositions(clause)
        result += clause if target.word_separator else swap_possessives(clause)
    return match_capitalization(join_text(result, target), block)


def join_text(phrases: Sequence[Phrase], target: Language) -> str:
    text = ""
    for phrase in phrases:
        addition = phrase.text
        if target.word_separator:
            addition = addition if phrase.gloss else addition.translate(SPACED_PUNCTUATION)
            is_attached = addition[:1] in CLOSING_PUNCTUATION or text[-1:] in OPENING_PUNCTUATION
        else:
            # Adjacent numbers or Latin words would merge without a space.
            is_attached = not (text[-1:].isascii() and addition[0].isascii())
        text += addition if is_attached else f" {addition}"
    return text.strip()


def match_capitalization(translation: str, block: SegmentedBlock) -> str:
    """Apply the case of `block`. A script without case counts as sentence case."""
    if block.language.word_separator and block.text.isupper():
        return translation.upper()
    if block.language.word_separator and block.text.islower():
        return translation
    return LINE_START_PATTERN.sub(lambda match: match[0].upper(), translation)
