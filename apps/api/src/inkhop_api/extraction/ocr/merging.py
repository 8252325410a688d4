"""Merges Tesseract's reading of a line into PP-OCRv4's, character by character.

PP-OCRv4 is far more robust on photos, so its characters stand unless Tesseract is the surer of
the two, or has read something that PP-OCRv4 cannot write.
"""

import re
from dataclasses import replace
from difflib import SequenceMatcher

from inkhop_api.extraction.ocr.reading import Character, Reading
from inkhop_api.text_folding import fold_text

# Characters that PP-OCRv4 drops or replaces while staying confident.
ACCENTED_LETTER_PATTERN = re.compile("[À-ÖØ-öø-ž]")
LATIN_SUPPLEMENT_PATTERN = re.compile("[ß$€£¿¡]")
JAPANESE_SUPPLEMENT_PATTERN = re.compile("[、-ヿ一-鿿]")
# Level 1 of JIS X 0208, which excludes the simplified Chinese forms that PP-OCRv4 substitutes.
COMMON_KANJI_SHIFT_JIS_CODES = range(0x889F, 0x9873)

# Thresholds on Tesseract's confidence.
MIN_LINE_CONFIDENCE = 0.5
MIN_ACCENT_CONFIDENCE = 0.65
MIN_SURE_CONFIDENCE = 0.8
MIN_CORRECTION_CONFIDENCE = 0.88
# A character that PP-OCRv4 read with a higher confidence is never corrected.
MAX_CORRECTABLE_CONFIDENCE = 0.8

# Applied to PP-OCRv4's space probability where Tesseract does or does not start a word.
CONFIRMED_SPACE_FACTOR = 50
REFUTED_SPACE_FACTOR = 0.12


def merge_readings(
    paddle_reading: Reading, tesseract_reading: Reading, supplement_pattern: re.Pattern[str]
) -> Reading:
    if tesseract_reading.mean_confidence < MIN_LINE_CONFIDENCE:
        return paddle_reading
    matcher = SequenceMatcher(
        a=[fold_text(character.value) for character in paddle_reading.characters],
        b=[fold_text(character.value) for character in tesseract_reading.characters],
        autojunk=False,
    )
    characters: list[Character] = []
    for _, paddle_start, paddle_end, tesseract_start, tesseract_end in matcher.get_opcodes():
        paddle_span = paddle_reading.characters[paddle_start:paddle_end]
        tesseract_span = tesseract_reading.characters[tesseract_start:tesseract_end]
        if len(paddle_span) == len(tesseract_span):
            pairs = zip(paddle_span, tesseract_span, strict=True)
            characters += [_merge_characters(*pair, supplement_pattern) for pair in pairs]
        else:
            is_at_edge = paddle_end == 0 or paddle_start == len(paddle_reading.characters)
            characters += _merge_spans(paddle_span, tesseract_span, supplement_pattern, is_at_edge)
    return Reading(characters)


def _merge_characters(
    paddle: Character, tesseract: Character, supplement_pattern: re.Pattern[str]
) -> Character:
    space_probability = _merge_space_probabilities(paddle, tesseract)
    if paddle.value == tesseract.value:
        confidence = 1 - (1 - paddle.confidence) * (1 - tesseract.confidence)
        return Character(paddle.value, confidence, space_probability)
    is_replaced = (
        _adds_accent(tesseract, paddle)
        or (_is_supplement(tesseract, supplement_pattern) and _may_be_substitute(paddle))
        or _is_correction([tesseract], [paddle])
    )
    return replace(tesseract if is_replaced else paddle, space_probability=space_probability)


def _merge_space_probabilities(paddle: Character, tesseract: Character) -> float:
    # Tesseract splits domain names before their dots.
    if tesseract.confidence < MIN_SURE_CONFIDENCE or tesseract.value == ".":
        return paddle.space_probability
    factor = CONFIRMED_SPACE_FACTOR if tesseract.space_probability else REFUTED_SPACE_FACTOR
    return paddle.space_probability * factor


def _merge_spans(
    paddle_span: list[Character],
    tesseract_span: list[Character],
    supplement_pattern: re.Pattern[str],
    is_at_edge: bool,
) -> list[Character]:
    """Choose between two differing spans of unequal length, either of which may be empty."""
    # Beyond the ends of a line, Tesseract reads icons and borders as letters.
    if not is_at_edge and _is_correction(tesseract_span, paddle_span):
        return tesseract_span
    supplements = [item for item in tesseract_span if supplement_pattern.match(item.value)]
    sure_count = sum(_is_supplement(item, supplement_pattern) for item in supplements)
    sure_paddle_count = sum(item.confidence > MAX_CORRECTABLE_CONFIDENCE for item in paddle_span)
    is_replaced = sure_count > sure_paddle_count and len(supplements) >= len(paddle_span)
    return supplements if is_replaced else paddle_span


def _is_correction(tesseract_span: list[Character], paddle_span: list[Character]) -> bool:
    tesseract_confidence = min((item.confidence for item in tesseract_span), default=0)
    if not paddle_span:
        # Tesseract invents accented letters between the characters of a random string.
        has_accent = any(ACCENTED_LETTER_PATTERN.match(item.value) for item in tesseract_span)
        return tesseract_confidence >= MIN_SURE_CONFIDENCE and not has_accent
    return (
        tesseract_confidence >= MIN_CORRECTION_CONFIDENCE
        and min(item.confidence for item in paddle_span) <= MAX_CORRECTABLE_CONFIDENCE
    )


def _adds_accent(tesseract: Character, paddle: Character) -> bool:
    return (
        tesseract.confidence >= MIN_ACCENT_CONFIDENCE
        and ACCENTED_LETTER_PATTERN.match(tesseract.value) is not None
        and fold_text(tesseract.value) == fold_text(paddle.value)
    )


def _may_be_substitute(paddle: Character) -> bool:
    """Return whether PP-OCRv4 may have written `paddle` for a character outside its alphabet."""
    if paddle.confidence <= MAX_CORRECTABLE_CONFIDENCE:
        return True
    code = int.from_bytes(paddle.value.encode("shift_jis", errors="ignore"))
    return paddle.value.isalpha() and code not in COMMON_KANJI_SHIFT_JIS_CODES


def _is_supplement(character: Character, supplement_pattern: re.Pattern[str]) -> bool:
    return (
        character.confidence >= MIN_SURE_CONFIDENCE
        and supplement_pattern.match(character.value) is not None
    )
