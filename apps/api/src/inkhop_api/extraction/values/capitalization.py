"""Title case for text that is printed in capitals."""

import re

from inkhop_api.extraction.vocabulary import COMMON_VOCABULARY
from inkhop_api.text_folding import fold_text

PARTICLES = COMMON_VOCABULARY.get_phrases("capitalization.particles")
ACRONYMS = COMMON_VOCABULARY.get_phrases("capitalization.acronyms")
MAX_ACRONYM_LENGTH = 3

TOKEN_PATTERN = re.compile(r"\w+(?:['’]\w{1,2}\b)?")
ORDINAL_PATTERN = re.compile(r"[0-9]+(?:st|nd|rd|th)")
CODE_PATTERN = re.compile(r"(?!(?:st|rd|dr|mrs?|ltd|blvd)$)[b-df-hj-np-tv-xz]+|.*[0-9].*")


def capitalize_initial(text: str) -> str:
    return text[:1].upper() + text[1:]


def restore_case(text: str) -> str:
    """Return `text` in title case if it is all capitals, and otherwise unchanged."""
    has_only_capitals = all(character.isupper() for character in text if character.isalpha())
    if not has_only_capitals or len(text) <= MAX_ACRONYM_LENGTH:
        return text
    return TOKEN_PATTERN.sub(restore_token_case, text)


def restore_token_case(match: re.Match[str]) -> str:
    token, folded_token = match[0], fold_text(match[0])
    leading_text = match.string[: match.start()][-2:]
    is_inside_phrase = re.match(r"\w ", leading_text) and match.string.startswith(" ", match.end())
    if folded_token == "am" and re.match("[0-9] ", leading_text):
        return token
    if (is_inside_phrase and folded_token in PARTICLES) or ORDINAL_PATTERN.fullmatch(folded_token):
        return token.lower()
    if folded_token in ACRONYMS or CODE_PATTERN.fullmatch(folded_token):
        return token
    # Python lowers the Turkish "İ" to two code points.
    token = token[0] + token[1:].replace("İ", "i").lower()
    return f"Mc{token[2:].capitalize()}" if token.startswith("Mc") else token
