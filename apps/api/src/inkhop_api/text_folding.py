"""Case-, accent- and width-insensitive comparison of text."""

import unicodedata
from functools import lru_cache

# Unicode has no decomposition for these characters.
EQUIVALENTS = dict(zip("’‘´`–—−ßøıłæœđ", "''''---soilaod", strict=True))


def fold_text(text: str) -> str:
    """Return `text` in lower case, without Latin accents and with full-width forms as ASCII.

    The length is preserved, so an index into the result is also an index into `text`.
    """
    return text.lower() if text.isascii() else "".join(map(fold_character, text))


@lru_cache(maxsize=8192)
def fold_character(character: str) -> str:
    if equivalent := EQUIVALENTS.get(character.lower()):
        return equivalent
    decomposed = unicodedata.normalize("NFKD", character)
    base = "".join(part for part in decomposed if not unicodedata.combining(part))
    return (base if len(base) == 1 and base.isascii() else character).lower()[0]
