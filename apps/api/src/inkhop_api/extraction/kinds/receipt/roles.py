"""The role that its label gives to an amount on a receipt."""

import re
from enum import StrEnum, auto
from functools import lru_cache

from rapidfuzz import process
from rapidfuzz.distance import Hamming

from inkhop_api.extraction.vocabulary import Vocabulary

MAX_LABEL_LENGTH = 80

CORRECTABLE_TOKEN_PATTERN = re.compile(r"\b\w{5,}\b")
# "t o t a l"
SPACED_LETTERS_PATTERN = re.compile(r"\b(?:[^\W\d] ){2,}[^\W\d]\b")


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
    # An amount without a keyword is an item above the first sum, and unknown below it.
    ITEM = auto()
    UNKNOWN = auto()


LISTS_BY_ROLE: dict[Role, str] = {
    role: f"receipt.{role}" for role in Role if role not in (Role.ITEM, Role.UNKNOWN)
}
TOTAL_ROLES = (Role.TOTAL, Role.FINAL_TOTAL)
SUM_ROLES = (Role.SUBTOTAL, *TOTAL_ROLES)
ADJUSTMENT_ROLES = (Role.TAX, Role.DISCOUNT, Role.ROUNDING, Role.SURCHARGE)


def classify_label(folded_label: str, vocabulary: Vocabulary) -> Role:
    label = repair_label(folded_label[:MAX_LABEL_LENGTH], vocabulary)
    # Most rows have no keyword, which one search shows.
    if not vocabulary.get_pattern(*LISTS_BY_ROLE.values()).search(label):
        return Role.UNKNOWN
    offsets = {
        role: match.start()
        for role, list_name in LISTS_BY_ROLE.items()
        if (match := vocabulary.get_pattern(list_name).search(label))
    }
    role = next(iter(offsets), Role.UNKNOWN)
    # A count may share its row with the subtotal, as in "Total qty 5  Subtotal 9.00".
    if role is Role.NON_MONETARY and Role.SUBTOTAL in offsets:
        return Role.SUBTOTAL
    total_offset = offsets.get(Role.FINAL_TOTAL, offsets.get(Role.TOTAL, len(label)))
    # "Total incl. tax" is a sum, whereas "Total tax" and "Tax included in total" are the tax.
    if role in ADJUSTMENT_ROLES and total_offset < offsets[role]:
        if vocabulary.has_keyword(label, "receipt.inclusive"):
            return Role.TOTAL
        if vocabulary.has_keyword(label, "receipt.exclusive"):
            return Role.SUBTOTAL
    return role


@lru_cache
def list_tokens(phrases: frozenset[str]) -> list[str]:
    return sorted({token for phrase in phrases for token in phrase.split()})


def repair_label(label: str, vocabulary: Vocabulary) -> str:
    """Join spaced letters, and restore a word for "total" in which one character is misread."""
    keywords = list_tokens(vocabulary.get_phrases(*(LISTS_BY_ROLE[role] for role in SUM_ROLES)))

    def correct_token(match: re.Match[str]) -> str:
        nearest = process.extractOne(match[0], keywords, scorer=Hamming.distance, score_cutoff=1)
        return nearest[0] if nearest and len(nearest[0]) == len(match[0]) else match[0]

    joined_label = SPACED_LETTERS_PATTERN.sub(lambda match: match[0].replace(" ", ""), label)
    return CORRECTABLE_TOKEN_PATTERN.sub(correct_token, joined_label)
