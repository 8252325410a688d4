"""Identification of each block's language by lexicon coverage.

A statistical identifier is unreliable on lines of two or three words, so it is consulted only
about text that the lexicon covers poorly.
"""

import re
from collections import Counter
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from functools import cached_property

from inkhop_api.language_detection import detect_languages
from inkhop_api.translation.languages import (
    CHINESE,
    JAPANESE,
    LANGUAGES,
    Language,
)
from inkhop_api.translation.lexicon import CONTENT_ROLES, FOOD_ROLES, PREDICATE_ROLES, Domain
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
MIN_TRUSTED_COVERAGE = 0.45
MIN_SAMPLE_LENGTH = 25
# ISO 639-2 for an undetermined language: here, one in a script that the lexicon lacks.
UNKNOWN_LANGUAGE_CODE = "und"
WORD_PATTERN = re.compile(r"[^\W\d_]+")
KANA_PATTERN = re.compile("[ぁ-ゖァ-ヺ]")
HAN_PATTERN = re.compile(f"[{HAN_RANGE}]")
SUPPORTED_LETTER_PATTERN = re.compile(f"[ a-zß-ɏḀ-ỿ{KANA_RANGE}{HAN_RANGE}]")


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

    @cached_property
    def menu_evidence(self) -> int:
        """The number of menu senses among the phrases, minus that of sign senses."""
        matches = [segment.match for segment in self.segments if segment.match]
        domains = [concept.domain for match in matches for concept in match.concepts]
        return domains.count(Domain.MENU) - domains.count(Domain.SIGNS)

    @cached_property
    def is_dish(self) -> bool:
        """Whether the block names food, and has no verb, negation or warning."""
        matches = [segment.match for segment in self.segments if segment.match]
        role_sets = [{concept.role for concept in match.concepts} for match in matches]
        return (
            self.menu_evidence > 0
            and any(roles & FOOD_ROLES for roles in role_sets)
            and not any(roles <= PREDICATE_ROLES for roles in role_sets)
        )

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
    return [
        segment_in_best_language(text, tokens, priors)
        for text, tokens in zip(normalized_texts, token_lists, strict=True)
    ]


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
    """A name such as "Saint-Lazare" counts as one word, and the "B" of "Salida B" as none."""
    count = 0
    is_within_name = False
    for segment in segments:
        word = "" if segment.match else text[segment.tokens[0].start : segment.tokens[0].end]
        is_label = len(word) == 1 and word.isupper()
        if word.isalpha() and not is_label and not (is_within_name and word.istitle()):
            count += 1
        is_within_name = word.istitle()
    return count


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
