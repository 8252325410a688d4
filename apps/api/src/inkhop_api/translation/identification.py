"""Identification of each block's language by lexicon coverage.

A statistical identifier is unreliable on lines of two or three words, so it is consulted only
about text that the lexicon covers poorly.
"""

import re
from collections import Counter
from collections.abc import Mapping, Sequence
from dataclasses import dataclass

from inkhop_api.language_detection import detect_languages
from inkhop_api.translation.languages import (
    CHINESE,
    ENGLISH,
    JAPANESE,
    LANGUAGES,
    LANGUAGES_BY_CODE,
    Language,
)
from inkhop_api.translation.lexicon import CONTENT_ROLES
from inkhop_api.translation.phrase_index import load_phrase_index
from inkhop_api.translation.segmentation import Segment, split_segments
from inkhop_api.translation.tokens import HAN_RANGE, KANA_RANGE, Token, normalize_text, split_tokens

MIN_COVERAGE = 0.5
MIN_CERTAIN_COVERAGE = 0.7
# The coverage by which a language must beat that of the other blocks to be chosen for one block.
CONTEXT_WEIGHT = 0.3
MAX_UNSUPPORTED_COVERAGE = 0.3
MIN_SAMPLE_LENGTH = 25
KANA_PATTERN = re.compile("[ぁ-ゖァ-ヺ]")
HAN_PATTERN = re.compile(f"[{HAN_RANGE}]")
SUPPORTED_LETTER_PATTERN = re.compile(f"[ a-zß-ɏ{KANA_RANGE}{HAN_RANGE}]")


@dataclass(frozen=True)
class SegmentedBlock:
    text: str
    language: Language
    segments: Sequence[Segment]
    word_count: int
    known_word_count: int

    @property
    def coverage(self) -> float:
        return self.known_word_count / max(self.word_count, 1)

    @property
    def is_translatable(self) -> bool:
        return self.coverage >= MIN_COVERAGE


def segment_blocks(texts: Sequence[str], hint: Language | None = None) -> list[SegmentedBlock]:
    """Segment each text in its own language. `hint`, or the other texts, decide close cases."""
    normalized_texts = [normalize_text(text) for text in texts]
    token_lists = [split_tokens(text) for text in normalized_texts]
    priors = estimate_priors([token for tokens in token_lists for token in tokens], hint)
    blocks = [
        segment_in_best_language(text, tokens, priors)
        for text, tokens in zip(normalized_texts, token_lists, strict=True)
    ]
    if hint or not any(map(is_doubtful, blocks)) or detect_languages(" ".join(texts)).main != "en":
        return blocks
    return [
        segment_in_language(block.text, tokens, ENGLISH) if is_doubtful(block) else block
        for block, tokens in zip(blocks, token_lists, strict=True)
    ]


def is_doubtful(block: SegmentedBlock) -> bool:
    """Return whether `block` may be English that matches by coincidence, as "Launch plan" does."""
    is_spaced = bool(block.language.word_separator)
    return is_spaced and MIN_COVERAGE <= block.coverage < MIN_CERTAIN_COVERAGE


def estimate_priors(tokens: Sequence[Token], hint: Language | None) -> dict[Language, float]:
    """Score each language from 0 to 1 by the letters of `tokens` that its vocabulary covers."""
    if hint:
        return {language: float(language is hint) for language in LANGUAGES}
    words = {token.folded for token in tokens if token.folded.isalpha()}
    letter_counts = {
        language: sum(map(len, load_phrase_index(language).stems_by_word.keys() & words))
        for language in LANGUAGES
    }
    max_letter_count = max(*letter_counts.values(), 1)
    return {language: count / max_letter_count for language, count in letter_counts.items()}


def segment_in_best_language(
    text: str, tokens: Sequence[Token], priors: Mapping[Language, float]
) -> SegmentedBlock:
    def score_block(block: SegmentedBlock) -> tuple[float, int]:
        return block.coverage + CONTEXT_WEIGHT * priors[block.language], -len(block.segments)

    languages = sorted(get_script_languages(text), key=lambda language: -priors[language])
    best_block = segment_in_language(text, tokens, languages[0])
    for language in languages[1:]:
        max_score = 1 + CONTEXT_WEIGHT * priors[language]
        if best_block.word_count == 0 or max_score < score_block(best_block)[0]:
            break
        best_block = max(best_block, segment_in_language(text, tokens, language), key=score_block)
    return best_block


def get_script_languages(text: str) -> Sequence[Language]:
    if KANA_PATTERN.search(text):
        return [JAPANESE]
    if HAN_PATTERN.search(text):
        return [CHINESE, JAPANESE]
    return [language for language in LANGUAGES if language.word_separator]


def segment_in_language(text: str, tokens: Sequence[Token], language: Language) -> SegmentedBlock:
    segments = split_segments(tokens, load_phrase_index(language))
    # Function words alone match by coincidence in any language.
    has_content = any(
        concept.role in CONTENT_ROLES
        for segment in segments
        if segment.match
        for concept in segment.match.concepts
    )
    known_count = sum(len(segment.tokens) for segment in segments if segment.match)
    word_count = known_count + count_unknown_words(text, segments)
    return SegmentedBlock(text, language, segments, word_count, known_count if has_content else 0)


def count_unknown_words(text: str, segments: Sequence[Segment]) -> int:
    """A name such as "Saint-Lazare" counts as one word."""
    count = 0
    is_within_name = False
    for segment in segments:
        word = "" if segment.match else text[segment.tokens[0].start : segment.tokens[0].end]
        if word.isalpha() and not (is_within_name and word.istitle()):
            count += 1
        is_within_name = word.istitle()
    return count


def find_main_language(blocks: Sequence[SegmentedBlock]) -> Language | None:
    word_counts: Counter[Language] = Counter()
    for block in blocks:
        if block.is_translatable:
            word_counts[block.language] += block.known_word_count
    return word_counts.most_common(1)[0][0] if word_counts else None


def is_unsupported_language(blocks: Sequence[SegmentedBlock]) -> bool:
    """Return whether `blocks` are clearly in a language that the lexicon lacks."""
    known_word_count = sum(block.known_word_count for block in blocks if block.is_translatable)
    if known_word_count >= MAX_UNSUPPORTED_COVERAGE * sum(block.word_count for block in blocks):
        return False
    tokens = (token for block in blocks for segment in block.segments for token in segment.tokens)
    sample = " ".join(token.spelling for token in tokens if token.folded.isalpha())
    if len(SUPPORTED_LETTER_PATTERN.findall(sample)) < len(sample) / 2:
        return True
    code = detect_languages(sample).main if len(sample) >= MIN_SAMPLE_LENGTH else None
    return code is not None and code not in LANGUAGES_BY_CODE
