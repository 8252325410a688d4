"""The repair of digits that OCR read as the letters that they resemble."""

import re

DIGITS_BY_LETTER = str.maketrans("oils", "0115")


def restore_digits(folded_text: str, pattern: re.Pattern[str]) -> str:
    """Return `folded_text` with "4o0" as "400" within each match of `pattern`."""
    return pattern.sub(lambda match: match[0].translate(DIGITS_BY_LETTER), folded_text)
