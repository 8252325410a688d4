"""The role that its label gives to an amount on a receipt."""

import re
from enum import StrEnum, auto

from rapidfuzz import process
from rapidfuzz.distance import Hamming

from inkhop_api.extraction.keywords import load_keywords

KEYWORDS = load_keywords("receipt")
TOTAL_WORDS = sorted(KEYWORDS["total"].phrases | KEYWORDS["subtotal"].phrases)
MAX_LABEL_LENGTH = 80

CORRECTABLE_WORD_PATTERN = re.compile(r"\b[a-z0-9]{5,}\b")


class Role(StrEnum):
    """If a label has the keywords of several roles, the first of them wins."""

    NON_MONETARY = auto()
    CHANGE = auto()
    REFUND = auto()
    SUBTOTAL = auto()
    TAX = auto()
    DISCOUNT = auto()
    FINAL_TOTAL = auto()
    ROUNDING = auto()
    PAYMENT = auto()
    SURCHARGE = auto()
    TOTAL = auto()
    # These two have no keyword list. An item is above the first sum, and the unknown below it.
    ITEM = auto()
    UNKNOWN = auto()


TOTAL_ROLES = (Role.TOTAL, Role.FINAL_TOTAL)
SUM_ROLES = (Role.SUBTOTAL, *TOTAL_ROLES)
ADJUSTMENT_ROLES = (Role.TAX, Role.DISCOUNT, Role.ROUNDING, Role.SURCHARGE)


def classify_label(folded_label: str) -> Role:
    label = CORRECTABLE_WORD_PATTERN.sub(correct_total_word, folded_label[:MAX_LABEL_LENGTH])
    matches = {role: KEYWORDS[role].search(label) for role in Role if role in KEYWORDS}
    role, match = next((item for item in matches.items() if item[1]), (Role.UNKNOWN, None))
    # A count may share its row with the subtotal, as in "Total qty 5  Subtotal 9.00".
    if role is Role.NON_MONETARY and matches[Role.SUBTOTAL]:
        return Role.SUBTOTAL
    total_match = matches[Role.FINAL_TOTAL] or matches[Role.TOTAL]
    # "Total incl. tax" is a sum, whereas "Total tax" and "Tax included in total" are the tax.
    if role in ADJUSTMENT_ROLES and match and total_match and total_match.start() < match.start():
        if KEYWORDS["inclusive"].search(label):
            return Role.TOTAL
        if KEYWORDS["exclusive"].search(label):
            return Role.SUBTOTAL
    return role


def correct_total_word(match: re.Match[str]) -> str:
    """Return the word for "total" that differs from the matched one in one misread character."""
    nearest = process.extractOne(match[0], TOTAL_WORDS, scorer=Hamming.distance, score_cutoff=1)
    return nearest[0] if nearest and len(nearest[0]) == len(match[0]) else match[0]
