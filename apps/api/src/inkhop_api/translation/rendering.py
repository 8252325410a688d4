"""Generation of a block's translation from its terms."""

from collections.abc import Sequence

from inkhop_api.translation.clauses import reorder_clauses
from inkhop_api.translation.identification import SegmentedBlock
from inkhop_api.translation.languages import Language
from inkhop_api.translation.noun_phrases import build_noun_phrases
from inkhop_api.translation.phrases import Phrase, translate_terms
from inkhop_api.translation.senses import select_terms

SPACED_PUNCTUATION = str.maketrans({"、": ",", "。": ".", "・": "/", "¡": None, "¿": None})
CLOSING_PUNCTUATION = tuple(",.;:!?)]*」】")
OPENING_PUNCTUATION = tuple("([「【")


def translate_block(block: SegmentedBlock, target: Language, *, is_menu: bool) -> str | None:
    """Return the translation, or None if `block` is mostly unknown or already in `target`."""
    if not block.is_translatable or block.language is target:
        return None
    phrases = translate_terms(block.text, select_terms(block, is_menu=is_menu), target)
    phrases = build_noun_phrases(phrases, block.language, target)
    phrases = reorder_clauses(phrases, block.language, target)
    return match_capitalization(join_text(phrases, target), block)


def join_text(phrases: Sequence[Phrase], target: Language) -> str:
    text = ""
    for phrase in phrases:
        if target.word_separator:
            addition = phrase.text.translate(SPACED_PUNCTUATION)
            is_attached = addition.startswith(CLOSING_PUNCTUATION) or text.endswith(
                OPENING_PUNCTUATION
            )
        else:
            addition = phrase.text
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
    for index, character in enumerate(translation):
        if character.isalnum():
            return translation[:index] + character.upper() + translation[index + 1 :]
    return translation
