"""Identification of the languages of recognized text."""

import re
from dataclasses import dataclass
from functools import cache

from babel.dates import get_day_names, get_month_names
from py3langid.langid import MODEL_FILE, LanguageIdentifier

from inkhop_api.extraction.keyword_files import KEYWORDS_DIRECTORY, load_keyword_lists
from inkhop_api.text_folding import fold_text

KEYWORD_LANGUAGES = sorted(path.name for path in KEYWORDS_DIRECTORY.glob("[a-z][a-z]"))
# Identified in addition to the languages that have keyword files.
OTHER_LANGUAGES = {"ar", "he", "hi"}
MAX_SAMPLE_LENGTH = 2000
# Character statistics are unreliable on a few tokens, so a keyword multiplies its language's odds.
KEYWORD_ODDS_FACTOR = 8
MAX_COUNTED_KEYWORDS = 3
MIN_KEYWORD_BYTE_COUNT = 3
MIN_MAIN_PROBABILITY = 0.5
MIN_POSSIBLE_PROBABILITY = 0.1
# One such token is often a coincidence, as the Swedish "moms" is on an English receipt.
MIN_SECOND_LANGUAGE_KEYWORD_COUNT = 2
# A shorter token is often an abbreviation, as the Danish "med" is in "Med Fries".
MIN_DISTINCTIVE_BYTE_COUNT = 4
# Each language lengthens every keyword pattern, and so the time to compile and to match it.
MAX_POSSIBLE_LANGUAGE_COUNT = 5

TOKEN_PATTERN = re.compile(r"[^\W\d_]{2,}")
LANGUAGES_BY_SCRIPT_PATTERN = {
    re.compile("[ぁ-ヿ一-鿿]"): {"ja", "zh"},
    re.compile("[가-힣]"): {"ko"},
    re.compile("[а-џ]{2}"): {"ru", "uk"},
    re.compile("[α-ω]{2}"): {"el"},
    re.compile("[ก-๛]"): {"th"},
}


@dataclass(frozen=True)
class DetectedLanguages:
    """ISO 639-1 codes. `main` is None if the text is inconclusive."""

    main: str | None
    # The languages of which the text may hold a part.
    possible: frozenset[str]


@cache
def load_language_identifier() -> LanguageIdentifier:
    identifier = LanguageIdentifier.from_model_file(MODEL_FILE, norm_probs=True)
    identifier.set_languages(OTHER_LANGUAGES.union(KEYWORD_LANGUAGES))
    return identifier


@cache
def load_keyword_tokens(language: str) -> set[str]:
    """Return the folded tokens of the keywords of `language`, and its phrases without spaces."""
    phrases = [*get_month_names(locale=language).values(), *get_day_names(locale=language).values()]
    for phrases_by_language in load_keyword_lists().values():
        phrases += phrases_by_language.get(language, [])
    token_lists = (fold_text(phrase).replace("*", "").split() for phrase in phrases)
    return {token for tokens in token_lists for token in (*tokens, "".join(tokens))}


def detect_languages(text: str) -> DetectedLanguages:
    sample = text[:MAX_SAMPLE_LENGTH].lower()
    possible = {"en"}.union(
        *(codes for pattern, codes in LANGUAGES_BY_SCRIPT_PATTERN.items() if pattern.search(sample))
    )
    if not (tokens := TOKEN_PATTERN.findall(sample)):
        return DetectedLanguages(None, frozenset(possible))

    folded_tokens = {
        fold_text(token) for token in tokens if len(token.encode()) >= MIN_KEYWORD_BYTE_COUNT
    }
    keywords = {code: folded_tokens & load_keyword_tokens(code) for code in KEYWORD_LANGUAGES}
    probabilities = estimate_probabilities(tokens, keywords)
    possible |= {code for code in keywords if probabilities[code] >= MIN_POSSIBLE_PROBABILITY}
    for code in sorted(keywords, key=lambda code: -len(keywords[code])):
        own_keywords = keywords[code].difference(*(keywords.get(known, ()) for known in possible))
        long_keyword_count = sum(
            len(keyword.encode()) >= MIN_DISTINCTIVE_BYTE_COUNT for keyword in own_keywords
        )
        if long_keyword_count >= MIN_SECOND_LANGUAGE_KEYWORD_COUNT:
            possible.add(code)

    main = max(probabilities, key=lambda code: probabilities[code])
    is_conclusive = probabilities[main] >= MIN_MAIN_PROBABILITY
    ranked_codes = sorted(
        possible, key=lambda code: (code not in ("en", main), -len(keywords[code]), code)
    )
    return DetectedLanguages(
        main if is_conclusive else None, frozenset(ranked_codes[:MAX_POSSIBLE_LANGUAGE_COUNT])
    )


def estimate_probabilities(tokens: list[str], keywords: dict[str, set[str]]) -> dict[str, float]:
    """Return each language's probability. `keywords` has those of `tokens` that it knows."""
    odds: dict[str, float] = dict(load_language_identifier().rank(f" {' '.join(tokens)} "))
    for code, known_tokens in keywords.items():
        odds[code] *= KEYWORD_ODDS_FACTOR ** min(len(known_tokens), MAX_COUNTED_KEYWORDS)
    odds_sum = sum(odds.values())
    return {code: language_odds / odds_sum for code, language_odds in odds.items()}
