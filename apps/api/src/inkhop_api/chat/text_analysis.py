"""English translations and lexicon terms for the texts of a capture."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from inkhop_api.chat.keywords import split_words
from inkhop_api.translation.identification import SegmentedBlock, segment_blocks
from inkhop_api.translation.languages import ENGLISH
from inkhop_api.translation.rendering import translate_block
from inkhop_api.translation.senses import Term, select_terms

MIN_GLOSSED_COVERAGE = 0.6
# In a name without other English words, the glossary reads it as the French for tea.
LEADING_ARTICLE_PATTERN = re.compile("^the ", re.IGNORECASE)


@dataclass(frozen=True)
class AnalyzedText:
    text: str
    # None if the text is English, declined by the glossary, or the same words in English.
    translation: str | None
    # Ordered so that "without" precedes its object in every language.
    terms: Sequence[Term]
    # The English for each known word of a foreign text. For matching only, never for display.
    glosses: Sequence[str]

    @property
    def english_text(self) -> str:
        """For matching only. Empty if the text is English."""
        return self.translation or " ".join(self.glosses)


def analyze_texts(texts: Sequence[str], *, is_menu: bool) -> list[AnalyzedText]:
    blocks = segment_blocks([LEADING_ARTICLE_PATTERN.sub("", text) for text in texts])
    return [
        analyze_block(text, block, is_menu=is_menu)
        for text, block in zip(texts, blocks, strict=True)
    ]


def analyze_block(text: str, block: SegmentedBlock, *, is_menu: bool) -> AnalyzedText:
    translation = translate_block(block, ENGLISH, is_menu=is_menu)
    if translation and set(split_words(translation)) <= set(split_words(text)):
        translation = None
    terms = select_terms(block, is_menu=is_menu)
    is_foreign = block.language is not ENGLISH and block.coverage >= MIN_GLOSSED_COVERAGE
    glosses = [term.concept.get_text(ENGLISH) for term in terms if term.concept and is_foreign]
    return AnalyzedText(
        text, translation, terms[::-1] if block.language.has_postpositions else terms, glosses
    )
