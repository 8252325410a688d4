"""Keyword lists, merged from the files `<language>/<topic>.toml` in this directory.

A file maps list names to phrases, such as `total = ["total", "amount due"]`.
"""

import re
from collections import defaultdict
from collections.abc import Iterable
from functools import cache

from inkhop_api.extraction.keywords.files import (
    load_phrases_by_language,
)
from inkhop_api.text_folding import fold_text

# OCR loses spaces, and abbreviations are printed with or without a period.
WORD_SEPARATOR = r"\.? ?"


class KeywordList:
    """Matches phrases as whole words in text that `fold_text` returned.

    A digit may touch a phrase, and the spaces inside a phrase are optional.
    """

    def __init__(self, phrases: Iterable[str]) -> None:
        self.phrases = frozenset(map(fold_text, phrases))
        # Branching on the first character spares the regex engine a try at every phrase.
        endings_by_initial = defaultdict(list)
        for phrase in sorted(self.phrases, key=lambda phrase: (-len(phrase), phrase)):
            ending = WORD_SEPARATOR.join(map(re.escape, phrase[1:].split(" ")))
            endings_by_initial[re.escape(phrase[0])].append(ending)
        alternatives = "|".join(
            f"{initial}(?:{'|'.join(endings)})" for initial, endings in endings_by_initial.items()
        )
        # Only a boundary between two Latin letters is refused: Chinese and Japanese have no spaces.
        boundary = "(?:(?<![a-z])|(?![a-z]))"
        self.pattern = re.compile(f"{boundary}(?:{alternatives}){boundary}")

    def search(self, folded_text: str) -> re.Match[str] | None:
        return self.pattern.search(folded_text)

    def count_distinct(self, folded_text: str) -> int:
        return len(set(self.pattern.findall(folded_text)))


@cache
def load_keywords(topic: str) -> dict[str, KeywordList]:
    """Return the lists of `topic` by name, each with the phrases of every language."""
    phrases_by_name: dict[str, list[str]] = defaultdict(list)
    for lists in load_phrases_by_language(topic).values():
        for name, phrases in lists.items():
            phrases_by_name[name] += phrases
    return {name: KeywordList(phrases) for name, phrases in phrases_by_name.items()}
