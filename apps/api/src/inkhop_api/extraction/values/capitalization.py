"""Title case for text that is printed in capitals."""

import re

from inkhop_api.extraction.vocabulary import COMMON_VOCABULARY
from inkhop_api.text_folding import fold_text

MINOR_WORDS = COMMON_VOCABULARY.get_phrases("capitalization.minor_words")
ACRONYMS = COMMON_VOCABULARY.get_phrases("capitalization.acronyms")
MAX_ACRONYM_LENGTH = 3

WORD_PATTERN = re.compile(r"\w+(?:['’]\w{1,2}\b)?")
ORDINAL_PATTERN = re.compile(r"[0-9]+(?:st|nd|rd|th)")
CODE_PATTERN = re.compile(r"(?!(?:st|rd|dr|mrs?|ltd|blvd)$)[b-df-hj-np-tv-xz]+|.*[0-9].*")


def restore_case(text: str) -> str:
    """Return `text` in title case if it is all capitals, and otherwise unchanged."""
    has_only_capitals = all(character.isupper() for character in text if character.isalpha())
    if not has_only_capitals or len(text) <= MAX_ACRONYM_LENGTH:
        return text
    return WORD_PATTERN.sub(restore_word_case, text)


def restore_word_case(match: re.Match[str]) -> str:
    word, folded_word = match[0], fold_text(match[0])
    is_inside_phrase = re.search(
        r"\w $", match.string[: match.start()]
    ) and match.string.startswith(" ", match.end())
    if folded_word == "am" and re.search("[0-9] $", match.string[: match.start()]):
        return word
    if is_inside_phrase and folded_word in MINOR_WORDS:
        return word.lower()
    if ORDINAL_PATTERN.fullmatch(folded_word):
        return word.lower()
    if folded_word in ACRONYMS or CODE_PATTERN.fullmatch(folded_word):
        return word
    # Python lowers the Turkish "İ" to two code points.
    word = word[0] + word[1:].replace("İ", "i").lower()
    return f"Mc{word[2:].capitalize()}" if word.startswith("Mc") else word
