"""Look-up of one language's phrases, tolerant of inflection, case and lost accents."""

from collections import defaultdict
from collections.abc import Sequence
from functools import cache
from itertools import accumulate
from typing import NamedTuple

from inkhop_api.translation.languages import Language
from inkhop_api.translation.lexicon import INFLECTED_ROLES, Concept, load_concepts
from inkhop_api.translation.tokens import Token, split_tokens


class Entry(NamedTuple):
    spellings: list[str]
    folded_words: list[str]
    is_synonym: bool
    concept: Concept


class Match(NamedTuple):
    # The senses of the phrase, the most usual first.
    concepts: Sequence[Concept]
    is_inflected: bool
    # The senses that share its stems: "grigliata" is a noun, and also a form of "grigliato".
    stem_concepts: Sequence[Concept] = ()


class PhraseIndex:
    """A phrase's key is the stems of its tokens, joined by the language's word separator."""

    def __init__(self, language: Language) -> None:
        self.language = language
        # Holds the words of the lexicon only, never those of a request.
        self.stems_by_word: dict[str, str] = {}
        self.key_prefixes: set[str] = set()
        self._entries_by_key: dict[str, list[Entry]] = defaultdict(list)
        for concept in load_concepts():
            for index, phrase in enumerate(concept.synonyms[language]):
                self._add_phrase(split_tokens(phrase), concept, is_synonym=index > 0)
        for entries in self._entries_by_key.values():
            entries.sort(key=lambda entry: entry.is_synonym)

    def _add_phrase(self, tokens: Sequence[Token], concept: Concept, *, is_synonym: bool) -> None:
        words = [token.folded for token in tokens]
        stems = [self.get_stem(word) for word in words]
        self.stems_by_word.update(zip(words, stems, strict=True))
        key = self.language.join_words(*stems)
        entry = Entry([token.spelling for token in tokens], words, is_synonym, concept)
        self._entries_by_key[key].append(entry)
        # A katakana word may be written in hiragana, where each character is a token.
        units = stems if self.language.word_separator else list(key)
        self.key_prefixes.update(accumulate(units[:-1], self.language.join_words))

    def get_stem(self, word: str) -> str:
        return self.stems_by_word.get(word) or self.language.stem_word(word)

    def find_match(self, key: str, tokens: Sequence[Token]) -> Match | None:
        """Match `tokens` by spelling, else without accents, else by their stems in `key`."""
        if not (entries := self._entries_by_key.get(key)):
            return None
        spellings = [token.spelling for token in tokens]
        concepts = [entry.concept for entry in entries if entry.spellings == spellings]
        if len(concepts) == len(entries):
            return Match(concepts, is_inflected=False)
        words = [token.folded for token in tokens]
        concepts = concepts or [entry.concept for entry in entries if entry.folded_words == words]
        stem_concepts = [
            entry.concept for entry in entries if entry.concept.role in INFLECTED_ROLES
        ]
        if concepts:
            return Match(concepts, is_inflected=False, stem_concepts=stem_concepts)
        return Match(stem_concepts, is_inflected=True) if stem_concepts else None


@cache
def load_phrase_index(language: Language) -> PhraseIndex:
    return PhraseIndex(language)
