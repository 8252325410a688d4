"""Look-up of one language's phrases, tolerant of inflection, case and lost accents."""

from bisect import bisect_left
from collections import defaultdict
from collections.abc import Sequence
from functools import cache
from typing import NamedTuple

from inkhop_api.translation.languages import Language
from inkhop_api.translation.lexicon import INFLECTED_ROLES, Concept, load_concepts
from inkhop_api.translation.tokens import Token, split_tokens


class Entry(NamedTuple):
    spelling: str
    folded: str
    synonym_index: int
    concept: Concept


class Match(NamedTuple):
    # The senses of the phrase, the most usual first.
    concepts: tuple[Concept, ...]
    is_inflected: bool


class PhraseIndex:
    """A phrase's key is the stems of its tokens, joined by the language's word separator."""

    def __init__(self, language: Language) -> None:
        self.language = language
        self.vocabulary: set[str] = set()
        self._entries_by_key: dict[str, list[Entry]] = defaultdict(list)
        for concept in load_concepts():
            for synonym_index, phrase in enumerate(concept.synonyms[language]):
                tokens = split_tokens(phrase)
                key = language.join_words(*(language.stem_word(token.folded) for token in tokens))
                self._entries_by_key[key].append(
                    Entry(*join_tokens(tokens), synonym_index, concept)
                )
                self.vocabulary.update(token.folded for token in tokens if token.folded.isalpha())
        for entries in self._entries_by_key.values():
            entries.sort(key=lambda entry: entry.synonym_index > 0)
        self._sorted_keys = sorted(self._entries_by_key)

    def has_key_prefix(self, prefix: str) -> bool:
        index = bisect_left(self._sorted_keys, prefix)
        return index < len(self._sorted_keys) and self._sorted_keys[index].startswith(prefix)

    def find_match(self, key: str, tokens: Sequence[Token]) -> Match | None:
        """Match `tokens` by spelling, else without accents, else by their stems in `key`."""
        if not (entries := self._entries_by_key.get(key)):
            return None
        spelling, folded = join_tokens(tokens)
        if concepts := tuple(entry.concept for entry in entries if entry.spelling == spelling):
            return Match(concepts, is_inflected=False)
        if concepts := tuple(entry.concept for entry in entries if entry.folded == folded):
            return Match(concepts, is_inflected=False)
        concepts = tuple(
            entry.concept for entry in entries if entry.concept.role in INFLECTED_ROLES
        )
        return Match(concepts, is_inflected=True) if concepts else None


def join_tokens(tokens: Sequence[Token]) -> tuple[str, str]:
    """Return the spelling and the folded form of a phrase."""
    return "".join(token.spelling for token in tokens), "".join(token.folded for token in tokens)


@cache
def load_phrase_index(language: Language) -> PhraseIndex:
    return PhraseIndex(language)
