"""The names of dishes and ingredients in a text."""

import re
from itertools import chain

from inkhop_api.extraction.keywords import load_keywords
from inkhop_api.text_folding import fold_text
from inkhop_api.translation.lexicon import Role, load_concepts

# Shorter names are often ordinary words in another language, as "sale" and "pain" are.
WORD_PATTERN = re.compile(r"[a-z]{5,}")
LEXICON_WORDS = frozenset(
    word
    for concept in load_concepts()
    if concept.role in (Role.DISH, Role.FOOD)
    for word in map(fold_text, chain.from_iterable(concept.synonyms.values()))
    if WORD_PATTERN.fullmatch(word)
)
OTHER_DISHES = load_keywords("menu")["dishes"]


def count_food_words(folded_text: str) -> int:
    """Return the number of distinct food words in `folded_text`."""
    lexicon_words = {
        word
        for word in WORD_PATTERN.findall(folded_text)
        if word in LEXICON_WORDS or word.removesuffix("s") in LEXICON_WORDS
    }
    return len(lexicon_words.union(OTHER_DISHES.pattern.findall(folded_text)))
