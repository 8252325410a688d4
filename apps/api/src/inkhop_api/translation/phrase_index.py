"""Look-up of one language's phrases, tolerant of inflection, case and lost accents."""

from collections import defaultdict
from dataclasses import dataclass
from functools import cache
from itertools import accumulate

from inkhop_api.text_folding import fold_text
from inkhop_api.translation.languages import Language
from inkhop_api.translation.lexicon import INFLECTED_ROLES, Concept, Domain, Role, load_concepts
from inkhop_api.translation.tokens import split_tokens


@dataclass(frozen=True, slots=True)
class Match:
    # The senses of the phrase, the most usual first.
    concepts: tuple[Concept, ...]
    # The senses that share its stems: "grigliata" is a noun, and also a form of "grigliato".
    stem_concepts: tuple[Concept, ...]
    is_inflected: bool
    roles: frozenset[Role]
    # The number of menu senses minus that of sign senses.
    menu_evidence: int


@cache
def create_match(
    concepts: tuple[Concept, ...], stem_concepts: tuple[Concept, ...], is_inflected: bool
) -> Match:
    roles = frozenset(concept.role for concept in concepts)
    domains = [concept.domain for concept in concepts]
    menu_evidence = domains.count(Domain.MENU) - domains.count(Domain.SIGNS)
    return Match(concepts, stem_concepts, is_inflected, roles, menu_evidence)


class PhraseIndex:
    """A phrase's key is the stems of its tokens, joined by the language's word separator."""

    def __init__(self, language: Language) -> None:
        self.language = language
        # Holds the words of the lexicon only, never those of a request.
        self.stems_by_word: dict[str, str] = {}
        self.keys: set[str] = set()
        self.key_prefixes: set[str] = set()
        self._concepts_by_spelling = defaultdict[str, tuple[Concept, ...]](tuple)
        self._concepts_by_folded_spelling = defaultdict[str, tuple[Concept, ...]](tuple)
        self._inflected_concepts_by_key = defaultdict[str, tuple[Concept, ...]](tuple)
        # A phrase means the concept that lists it first rather than one that has it as a synonym.
        for concept in load_concepts():
            self._add_phrase(concept.get_text(language), concept)
        for concept in load_concepts():
            for synonym in concept.synonyms[language][1:]:
                self._add_phrase(synonym, concept)

    def _add_phrase(self, phrase: str, concept: Concept) -> None:
        tokens = split_tokens(phrase)
        stems = [self.get_stem(token.folded) for token in tokens]
        self.stems_by_word.update(zip((token.folded for token in tokens), stems, strict=True))
        key = self.language.join_words(*stems)
        self.keys.add(key)
        # A katakana word may be written in hiragana, where each character is a token.
        units = stems if self.language.word_separator else list(key)
        self.key_prefixes.update(accumulate(units[:-1], self.language.join_words))

        spelling = self.language.join_words(*(token.spelling for token in tokens))
        self._concepts_by_spelling[spelling] += (concept,)
        self._concepts_by_folded_spelling[fold_text(spelling)] += (concept,)
        if concept.role in INFLECTED_ROLES:
            self._inflected_concepts_by_key[key] += (concept,)

    def get_stem(self, word: str) -> str:
        return self.stems_by_word.get(word) or self.language.stem_word(word)

    def find_match(self, key: str, spelling: str) -> Match | None:
        """Match a phrase by `spelling`, else without accents, else by the stems in `key`."""
        stem_concepts = self._inflected_concepts_by_key.get(key, ())
        concepts = self._concepts_by_spelling.get(spelling)
        concepts = concepts or self._concepts_by_folded_spelling.get(fold_text(spelling))
        if concepts:
            return create_match(concepts, stem_concepts, False)
        return create_match(stem_concepts, stem_concepts, True) if stem_concepts else None


@cache
def load_phrase_index(language: Language) -> PhraseIndex:
    return PhraseIndex(language)
