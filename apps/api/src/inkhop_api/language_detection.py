"""Identification of the language of recognized text."""

import re
from functools import cache

from py3langid.langid import MODEL_FILE, LanguageIdentifier

from inkhop_api.extraction.keywords import load_vocabularies
from inkhop_api.text_folding import fold_text

VOCABULARIES = load_vocabularies()
# Identified in addition to the languages that have keyword files.
OTHER_LANGUAGES = {"ar", "el", "he", "hi", "hu", "no", "ro", "ru", "th", "uk"}
MAX_SAMPLE_LENGTH = 2000
# Character statistics are unreliable on a few words, so a keyword multiplies its language's odds.
KEYWORD_ODDS_FACTOR = 8
MAX_COUNTED_KEYWORDS = 3
MIN_KEYWORD_BYTE_COUNT = 3
MIN_PROBABILITY = 0.5

TOKEN_PATTERN = re.compile(r"[^\W\d_]{2,}")


@cache
def load_language_identifier() -> LanguageIdentifier:
    identifier = LanguageIdentifier.from_model_file(MODEL_FILE, norm_probs=True)
    identifier.set_languages(OTHER_LANGUAGES.union(VOCABULARIES))
    return identifier


def detect_language(text: str) -> str | None:
    """Return the ISO 639-1 code of the language of `text`, or None if it is inconclusive."""
    tokens = TOKEN_PATTERN.findall(text[:MAX_SAMPLE_LENGTH].lower())
    if not tokens:
        return None
    folded_tokens = {
        fold_text(token) for token in tokens if len(token.encode()) >= MIN_KEYWORD_BYTE_COUNT
    }
    odds: dict[str, float] = dict(load_language_identifier().rank(f" {' '.join(tokens)} "))
    for language, vocabulary in VOCABULARIES.items():
        keyword_count = min(len(folded_tokens & vocabulary), MAX_COUNTED_KEYWORDS)
        odds[language] *= KEYWORD_ODDS_FACTOR**keyword_count
    best_language = max(odds, key=lambda language: odds[language])
    return best_language if odds[best_language] >= MIN_PROBABILITY * sum(odds.values()) else None
