"""The names of dishes and ingredients in a text."""

import re
from itertools import chain

from inkhop_api.extraction.vocabulary import Vocabulary
from inkhop_api.text_folding import fold_text
from inkhop_api.translation.lexicon import Role, load_concepts

# Shorter names are often ordinary words in another language, as "sale" and "pain" are.
TERM_PATTERN = re.compile(r"[a-z]{5,}")
LEXICON_TERMS = frozenset(
    term
    for concept in load_concepts()
    if concept.role in (Role.DISH, Role.FOOD)
    for term in map(fold_text, chain.from_iterable(concept.synonyms.values()))
    if TERM_PATTERN.fullmatch(term)
)


def count_food_terms(folded_text: str, vocabulary: Vocabulary) -> int:
    """Return the number of distinct dishes and ingredients in `folded_text`."""
    lexicon_terms = {
        token
        for token in TERM_PATTERN.findall(folded_text)
        if token in LEXICON_TERMS or token.removesuffix("s") in LEXICON_TERMS
    }
    return len(lexicon_terms.union(vocabulary.get_pattern("menu.dishes").findall(folded_text)))
