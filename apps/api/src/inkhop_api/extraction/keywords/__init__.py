"""Keyword lists, merged from the files `<language>/<topic>.toml` in this directory.

A file maps list names to phrases, such as `total = ["total", "amount due"]`.
"""

import re
import tomllib
from collections import defaultdict
from collections.abc import Iterable
from functools import cache
from pathlib import Path

from inkhop_api.text_folding import fold_text

KEYWORDS_DIRECTORY = Path(__file__).parent


class KeywordList:
    """Matches phrases as whole words in text that `fold_text` returned.

    A digit may touch a phrase, and the spaces inside a phrase are optional.
    """

    def __init__(self, phrases: Iterable[str]) -> None:
        self.phrases = frozenset(map(fold_text, phrases))
        longest_first = sorted(self.phrases, key=lambda phrase: (-len(phrase), phrase))
        alternatives = "|".join(" ?".join(map(re.escape, item.split())) for item in longest_first)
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
    for path in sorted(KEYWORDS_DIRECTORY.glob(f"*/{topic}.toml")):
        for name, phrases in tomllib.loads(path.read_text(encoding="utf-8")).items():
            phrases_by_name[name] += phrases
    return {name: KeywordList(phrases) for name, phrases in phrases_by_name.items()}
