"""The keywords of a photo's languages.

The file `keywords/<language>/<topic>.toml` maps list names to phrases, such as
`total = ["total", "amount due"]`. Code refers to that list as "<topic>.<list name>". A list name
without a topic, such as "month", refers to the numbered names of `load_calendar_names`.
"""

import re
from collections import defaultdict
from collections.abc import Iterable
from functools import cache, lru_cache
from itertools import chain

from inkhop_api.extraction.dates.names import load_calendar_names
from inkhop_api.extraction.keyword_files import load_keyword_lists
from inkhop_api.text_folding import fold_text

# The patterns of one vocabulary take up to 3 MB.
MAX_CACHED_VOCABULARY_COUNT = 20

# Only these scripts have word boundaries. Korean attaches its particles, and others have no spaces.
# The second range holds Greek and Cyrillic. A class of more than two ranges compiles slowly.
LETTER = "[a-zα-ґ]"
TOKEN_BOUNDARY = f"(?<!{LETTER}(?={LETTER}))"
CHARACTER_PATTERNS = {
    # OCR loses spaces, and abbreviations are printed with or without a period.
    " ": r"\.? ?",
    "*": f"{LETTER}*",
    # OCR loses Thai tone marks, and decomposes the vowel "am".
    **{mark: f"{mark}?" for mark in "\u0e48\u0e49\u0e4a\u0e4b\u0e4c"},
    "\u0e33": "\u0e4d?[\u0e32\u0e33]",
}
NO_MATCH = "(?!)"
OPTIONAL_CHARACTER_PATTERN = re.compile("[ .\u0e48-\u0e4c]")
PLACEHOLDER_PATTERN = re.compile(r"(?<!\?P)<([\w.]+)>")


def build_character_pattern(character: str) -> str:
    # Korean labels are often letter-spaced.
    spacing = " ?" if "가" <= character <= "힣" else ""
    return spacing + CHARACTER_PATTERNS.get(character, re.escape(character))


def build_phrase_pattern(folded_phrases: Iterable[str]) -> str:
    """Return a group that matches the longest of `folded_phrases`, as whole words in folded text.

    A digit may touch a phrase, the spaces inside it are optional, and "*" stands for any letters.
    """
    # Branching on the first character spares the regex engine a try at every phrase.
    endings_by_initial = defaultdict(list)
    for phrase in sorted(folded_phrases, key=lambda phrase: (-len(phrase), phrase)):
        ending = "".join(map(build_character_pattern, phrase[1:]))
        endings_by_initial[re.escape(phrase[0])].append(ending)
    alternatives = "|".join(
        f"{initial}(?:{'|'.join(endings)})" for initial, endings in endings_by_initial.items()
    )
    return f"(?:{TOKEN_BOUNDARY}(?:{alternatives or NO_MATCH}){TOKEN_BOUNDARY})"


class Vocabulary:
    """Its patterns match text that `fold_text` returned. An unknown list name raises KeyError."""

    def __init__(self, languages: frozenset[str]) -> None:
        self.languages = languages
        self._calendar_names = load_calendar_names(languages)
        self._numbers = {
            (list_name, OPTIONAL_CHARACTER_PATTERN.sub("", name)): number
            for list_name, numbers in self._calendar_names.items()
            for name, number in numbers.items()
        }
        # Cached per instance, so that the patterns are freed with it.
        self.get_phrases = cache(self._merge_phrases)
        self.get_pattern = cache(self._compile_lists)
        self.compile_template = cache(self._compile_template)

    def has_keyword(self, folded_text: str, *list_names: str) -> bool:
        return any(self.get_pattern(list_name).search(folded_text) for list_name in list_names)

    def is_keyword(self, folded_text: str, *list_names: str) -> bool:
        return bool(self.get_pattern(*list_names).fullmatch(folded_text))

    def starts_with_keyword(self, folded_text: str, *list_names: str) -> bool:
        return bool(self.get_pattern(*list_names).match(folded_text))

    def has_match(self, folded_text: str, template: str) -> bool:
        return bool(self.compile_template(template).search(folded_text))

    def has_full_match(self, folded_text: str, template: str) -> bool:
        return bool(self.compile_template(template).fullmatch(folded_text))

    def count_keywords(self, folded_text: str, *list_names: str) -> int:
        """Return the number of distinct phrases of the lists in `folded_text`."""
        return len(set(self.get_pattern(*list_names).findall(folded_text)))

    def find_number(self, list_name: str, folded_name: str) -> int | None:
        """Return 5 for the "may" of the list "month", or None if the list lacks `folded_name`."""
        return self._numbers.get((list_name, OPTIONAL_CHARACTER_PATTERN.sub("", folded_name)))

    def parse_number(self, list_name: str, digits_or_name: str) -> int:
        number = self.find_number(list_name, digits_or_name)
        return int(digits_or_name) if number is None else number

    def _merge_phrases(self, *list_names: str) -> frozenset[str]:
        return frozenset(
            fold_text(phrase) for name in list_names for phrase in self._list_phrases(name)
        )

    def _list_phrases(self, list_name: str) -> Iterable[str]:
        if list_name in self._calendar_names:
            return self._calendar_names[list_name]
        phrases = load_keyword_lists()[list_name]
        return chain(*(phrases.get(language, ()) for language in ("common", *self.languages)))

    def _compile_lists(self, *list_names: str) -> re.Pattern[str]:
        return re.compile(build_phrase_pattern(self.get_phrases(*list_names)))

    def _compile_template(self, template: str) -> re.Pattern[str]:
        """Compile a regex in which "<receipt.total>" stands for a phrase of that list."""
        return re.compile(
            PLACEHOLDER_PATTERN.sub(
                lambda match: build_phrase_pattern(self.get_phrases(match[1])), template
            )
        )


@lru_cache(MAX_CACHED_VOCABULARY_COUNT)
def load_vocabulary(languages: frozenset[str]) -> Vocabulary:
    """Return the keywords of `languages`, of English, and those that are common to all."""
    return Vocabulary(languages | {"en"})


# For names and addresses, which keep their own language on any page.
COMMON_VOCABULARY = load_vocabulary(frozenset())
