"""Case-, accent- and width-insensitive comparison of text."""

import unicodedata
from functools import lru_cache

# Unicode decomposition does not fold these characters.
EQUIVALENTS = dict(zip("’‘´`–—−ßøıłæœđςё", "''''---soilaodσе", strict=True))


def fold_text(text: str) -> str:
    """Return `text` in lower case, without Latin or Greek accents, and in half-width forms.

    The length is preserved, so an index into the result is also an index into `text`.
    """
    return text.lower() if text.isascii() else "".join(map(fold_character, text))


def contains_text(text: str, part: str) -> bool:
    """Return whether `text` contains `part`, ignoring case, accents, spaces and punctuation."""
    letters, part_letters = ("".join(filter(str.isalnum, fold_text(item))) for item in (text, part))
    return part_letters in letters


@lru_cache(maxsize=8192)
def fold_character(character: str) -> str:
    if equivalent := EQUIVALENTS.get(character.lower()):
        return equivalent
    decomposed = unicodedata.normalize("NFKD", character)
    base = "".join(part for part in decomposed if not unicodedata.combining(part))
    is_latin_or_greek = len(base) == 1 and (base.isascii() or "Α" <= base <= "ω")
    return (base if is_latin_or_greek else character).lower()[0]
