"""Identification of each block's language by lexicon coverage.

A statistical identifier is unreliable on lines of two or three words, so it is consulted only
about text that the lexicon covers poorly.
"""

import re
from collections import Counter
from collections.abc import Mapping, Sequence, Set
from dataclasses import dataclass

from inkhop_api.language_detection import detect_languages
from inkhop_api.translation.languages import CHINESE, ENGLISH, JAPANESE, LANGUAGES, Language
from inkhop_api.translation.lexicon import CONTENT_ROLES, FOOD_ROLES, PREDICATE_ROLES, Role
from inkhop_api.translation.phrase_index import load_phrase_index
from inkhop_api.translation.segmentation import Segment, split_segments
from inkhop_api.translation.tokens import (
    FOREIGN_LETTER_PATTERN,
    HAN_RANGE,
    KANA_RANGE,
    Token,
    normalize_text,
    split_tokens,
)

MIN_DISH_COVERAGE = 0.5
SENTENCE_ENDINGS = (".", "!", "?", "。")
# The coverage by which a language must beat that of the other blocks to be chosen for one block.
CONTEXT_WEIGHT = 0.3
MIN_LONE_WORD_PRIOR = 0.3
MIN_TRUSTED_COVERAGE = 0.45
MIN_SAMPLE_LENGTH = 25
# ISO 639-2 for an undetermined language: here, one in a script that the lexicon lacks.
UNKNOWN_LANGUAGE_CODE = "und"
LATIN_LANGUAGES = frozenset(LANGUAGES) - {CHINESE, JAPANESE}
WORD_PATTERN = re.compile(r"[^\W\d_]+")
KANA_PATTERN = re.compile("[ぁ-ゖァ-ヺ]")
HAN_PATTERN = re.compile(f"[{HAN_RANGE}]")
SUPPORTED_LETTER_PATTERN = re.compile(f"[ a-zß-ɏḀ-ỿ{KANA_RANGE}{HAN_RANGE}]")


@dataclass(slots=True)
class SegmentedBlock:
    text: str
    language: Language
    segments: Sequence[Segment]
    word_count: int
    known_word_count: int
    # The number of menu senses among the phrases, minus that of sign senses.
    menu_evidence: int
    # Whether the block names food, and has no verb, negation or warning.
    is_dish: bool

    @property
    def coverage(self) -> float:
        return self.known_word_count / (self.word_count or 1)

    @property
    def is_recognized(self) -> bool:
        """Whether every word is known. Only a dish may keep some, as "Spaghetti Nerano" does."""
        if self.is_dish and not self.text.endswith(SENTENCE_ENDINGS):
            return self.coverage >= MIN_DISH_COVERAGE
        return self.coverage == 1


def segment_blocks(texts: Sequence[str], hint: Language | None = None) -> list[SegmentedBlock]:
    """Segment each text in its own language. `hint`, or the other texts, decide close cases."""
    normalized_texts = [normalize_text(text) for text in texts]
    token_lists = [split_tokens(text) for text in normalized_texts]
    priors = estimate_priors([token for tokens in token_lists for token in tokens], hint)
    ranked_priors = dict(sorted(priors.items(), key=lambda item: -item[1]))
    return [
        segment_in_best_language(text, tokens, ranked_priors)
        for text, tokens in zip(normalized_texts, token_lists, strict=True)
    ]


def estimate_priors(tokens: Sequence[Token], hint: Language | None) -> dict[Language, float]:
    """Score each language from 0 to 1 by the letters of `tokens` that its vocabulary covers."""
    if hint:
        return {language: float(language is hint) for language in LANGUAGES}
    folded_tokens = {token.folded for token in tokens if token.folded.isalpha()}
    letter_counts = {
        language: sum(map(len, load_phrase_index(language).stems_by_word.keys() & folded_tokens))
        for language in LANGUAGES
    }
    max_letter_count = max(*letter_counts.values(), 1)
    return {language: count / max_letter_count for language, count in letter_counts.items()}


def segment_in_best_language(
    text: str, tokens: Sequence[Token], priors: Mapping[Language, float]
) -> SegmentedBlock:
    """`priors` is in descending order."""

    def score_block(block: SegmentedBlock) -> tuple[float, int]:
        return block.coverage + CONTEXT_WEIGHT * priors[block.language], -len(block.segments)

    script_languages = get_script_languages(text)
    first_language, *languages = (language for language in priors if language in script_languages)
    best_block = segment_in_language(text, tokens, first_language)
    for language in languages:
        max_score = 1 + CONTEXT_WEIGHT * priors[language]
        if best_block.word_count == 0 or max_score < score_block(best_block)[0]:
            break
        block = segment_in_language(text, tokens, language)
        # One word of a language that the other blocks lack is a coincidence, such as a name.
        is_expected = language is ENGLISH or priors[language] >= MIN_LONE_WORD_PRIOR
        if is_expected or block.known_word_count > 1:
            best_block = max(best_block, block, key=score_block)
    return best_block


def get_script_languages(text: str) -> Set[Language]:
    if KANA_PATTERN.search(text):
        return {JAPANESE}
    return {CHINESE, JAPANESE} if HAN_PATTERN.search(text) else LATIN_LANGUAGES


def segment_in_language(text: str, tokens: Sequence[Token], language: Language) -> SegmentedBlock:
    segments = split_segments(tokens, load_phrase_index(language))
    known_count = unknown_count = menu_evidence = 0
    roles: set[Role] = set()
    has_predicate = is_within_name = False
    for segment in segments:
        if match := segment.match:
            known_count += segment.token_count
            menu_evidence += match.menu_evidence
            roles |= match.roles
            has_predicate |= match.roles <= PREDICATE_ROLES
            is_within_name = False
            continue
        # A name such as "Saint-Lazare" counts as one word, and the "B" of "Salida B" as none.
        word = text[segment.start : segment.end]
        is_label = len(word) == 1 and word.isupper()
        unknown_count += word.isalpha() and not is_label and not (is_within_name and word.istitle())
        is_within_name = word.istitle()
    return SegmentedBlock(
        text,
        language,
        segments,
        word_count=known_count + unknown_count,
        # Function words alone match by coincidence in any language.
        known_word_count=known_count if roles & CONTENT_ROLES else 0,
        menu_evidence=menu_evidence,
        is_dish=menu_evidence > 0 and bool(roles & FOOD_ROLES) and not has_predicate,
    )


def identify_language(blocks: Sequence[SegmentedBlock]) -> str | None:
    """Return the ISO 639-1 code of the main language of `blocks`, or None if it is unclear."""
    word_counts: Counter[str] = Counter()
    for block in blocks:
        if block.is_recognized:
            word_counts[block.language.code] += block.known_word_count
    lexicon_code = max(word_counts, key=lambda code: word_counts[code], default=None)
    if word_counts.total() >= MIN_TRUSTED_COVERAGE * sum(block.word_count for block in blocks):
        return lexicon_code

    sample = " ".join(WORD_PATTERN.findall(" ".join(block.text for block in blocks).lower()))
    if len(SUPPORTED_LETTER_PATTERN.findall(sample)) < len(sample) / 2:
        return UNKNOWN_LANGUAGE_CODE
    if len(sample) >= MIN_SAMPLE_LENGTH or FOREIGN_LETTER_PATTERN.search(sample):
        return detect_languages(sample).main or lexicon_code
    return lexicon_code
