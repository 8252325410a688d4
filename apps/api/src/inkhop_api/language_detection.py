"""Identification of the language of recognized text."""

import re
from functools import cache

from py3langid.langid import MODEL_FILE, LanguageIdentifier

LANGUAGES = ("en", "es", "fr", "de", "it", "pt", "nl", "ja", "zh")
MAX_SAMPLE_LENGTH = 2000
MIN_PROBABILITY = 0.4
WORD_PATTERN = re.compile(r"[^\W\d_]{2,}")


@cache
def load_language_identifier() -> LanguageIdentifier:
    identifier = LanguageIdentifier.from_model_file(MODEL_FILE, norm_probs=True)
    identifier.set_languages(LANGUAGES)
    return identifier


def detect_language(text: str) -> str | None:
    """Return the ISO 639-1 code of the language of `text`, or None if it is inconclusive."""
    sample = " ".join(WORD_PATTERN.findall(text[:MAX_SAMPLE_LENGTH].lower()))
    language, probability = load_language_identifier().classify(f" {sample} ")
    return str(language) if sample and probability >= MIN_PROBABILITY else None
