"""Normalization of English text, and the keyword lists in data/ as patterns for such text.

A template is a regex that matches whole words of normalized text. In it, "<tip>" stands for a
phrase of the list `tip`, and "<tip|split>" for the longest phrase of either list.
"""

import re
import tomllib
from collections import defaultdict
from collections.abc import Iterable
from decimal import Decimal
from functools import cache
from pathlib import Path
from typing import Any

from Stemmer import Stemmer
from text_to_num import alpha2digit

from inkhop_api.extraction.vocabulary import NO_MATCH
from inkhop_api.text_folding import fold_text

DATA_DIRECTORY = Path(__file__).parent / "data"
NUMBER = "-?[0-9]{1,6}(?:[.,][0-9]{1,3})?"
WORD_PATTERN = re.compile(
    r"[0-9]+(?:st|nd|rd|th)\b|(?:(?<!\S)-)?[0-9]+(?:[.,:][0-9]+)*|[%€$£¥°]|[^\W\d_]+"
)
CLITIC_PATTERN = re.compile(r"'(?:s|m|re|ve|ll|d)\b")
NEGATIVE_CONTRACTION_PATTERN = re.compile(r"\b(?:\w+n't|cannot|(?:ca|do|does|did|is|are)nt)\b")
PLACEHOLDER_PATTERN = re.compile(r"<([\w|]+)>")


def split_words(text: str) -> list[str]:
    return WORD_PATTERN.findall(fold_text(text))


def convert_number_words(text: str) -> str:
    return str(alpha2digit(text, "en", threshold=0))


def normalize_text(text: str) -> str:
    """Return the stems of `text`, separated by spaces, with numbers as digits."""
    text = NEGATIVE_CONTRACTION_PATTERN.sub("not", fold_text(text))
    text = convert_number_words(CLITIC_PATTERN.sub("", text))
    # A stemmer is not thread-safe, so each call has its own.
    return " ".join(Stemmer("english").stemWords(split_words(text)))


def contains_phrase(normalized_text: str, normalized_phrase: str) -> bool:
    return f" {normalized_phrase} " in f" {normalized_text} "


def parse_number(text: str) -> Decimal:
    """Parse a match of `NUMBER`. A comma before three digits separates thousands."""
    return Decimal(re.sub(",(?=[0-9]{3})", "", text).replace(",", "."))


@cache
def read_data_file(name: str) -> dict[str, Any]:
    return tomllib.loads((DATA_DIRECTORY / f"{name}.toml").read_text(encoding="utf-8"))


def get_phrases(list_name: str) -> list[str]:
    phrases: list[str] = (read_data_file("words") | read_data_file("intents"))[list_name]
    return phrases


@cache
def load_synonyms() -> dict[str, set[str]]:
    """Return the normalized printed phrases that can answer each normalized asked phrase."""
    synonyms = defaultdict[str, set[str]](set)
    for entry in read_data_file("synonyms").values():
        equivalents = entry.get("same", [])
        printed_phrases = set(map(normalize_text, equivalents + entry.get("printed", [])))
        for phrase in equivalents + entry.get("asked", []):
            synonyms[normalize_text(phrase)] |= printed_phrases
    return dict(synonyms)


def build_alternation(normalized_phrases: Iterable[str]) -> str:
    """Return a template that matches the longest of `normalized_phrases`."""
    phrases = sorted(normalized_phrases, key=len, reverse=True)
    return f"(?:{'|'.join(map(re.escape, phrases)) or NO_MATCH})"


@cache
def compile_template(template: str) -> re.Pattern[str]:
    def expand_placeholder(match: re.Match[str]) -> str:
        phrases = (phrase for name in match[1].split("|") for phrase in get_phrases(name))
        return rf"(?:{build_alternation(map(normalize_text, phrases))}(?!\S))"

    return re.compile(rf"(?<!\S)(?:{PLACEHOLDER_PATTERN.sub(expand_placeholder, template)})(?!\S)")
