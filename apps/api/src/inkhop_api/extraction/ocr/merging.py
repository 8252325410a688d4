"""Merges the readings that PP-OCRv4 and Tesseract made of one line.

PP-OCRv4 is far more robust on photos, but drops or replaces the characters that it cannot write.
"""

import re
from bisect import bisect
from dataclasses import replace
from difflib import SequenceMatcher

from inkhop_api.extraction.ocr.reading import Character, Reading
from inkhop_api.text_folding import fold_text

# What only Tesseract reads reliably: a letter outside ASCII, or one of a few signs.
SUPPLEMENT_PATTERN = re.compile(r"[^\W\x00-¾]|[$€£¥¿¡〒、。]")
# Tesseract rates a well-read word at 0.93, or at 0.97 if it is in the dictionary. With this factor
# on their scores, the first ties with a perfect reading by PP-OCRv4, and the second beats it.
SUPPLEMENT_SCORE_FACTOR = 1.3
PLAIN_SCORE_FACTOR = 0.7
# What PP-OCRv4 confidently writes, and the reading by Tesseract that it looks exactly like.
HOMOGLYPH_PATTERNS = {r"[ABCEHIKMNOPTXYZaceiopxy]+\W?": "[Ά-ӿ]", "[BCESY]": "[ß$€£¥]$"}

# Thresholds on Tesseract's confidence.
MIN_LINE_CONFIDENCE = 0.5
MIN_ACCENT_CONFIDENCE = 0.65
MIN_JAPANESE_CONFIDENCE = 0.65
MIN_SPAN_CONFIDENCE = 0.75

# Applied to PP-OCRv4's space probability where Tesseract does or does not start a word.
CONFIRMED_SPACE_FACTOR = 50
REFUTED_SPACE_FACTOR = 0.12


def merge_by_character(paddle: Reading, tesseract: Reading) -> Reading:
    """Align the readings by the characters that they share, as Latin and Japanese ones do."""
    if tesseract.mean_confidence < MIN_LINE_CONFIDENCE:
        return paddle
    matcher = SequenceMatcher(a=_fold_reading(paddle), b=_fold_reading(tesseract), autojunk=False)
    characters: list[Character] = []
    for tag, paddle_start, paddle_end, tesseract_start, tesseract_end in matcher.get_opcodes():
        paddle_span = Reading(paddle.characters[paddle_start:paddle_end])
        tesseract_span = Reading(tesseract.characters[tesseract_start:tesseract_end])
        # Beyond the ends of a line, Tesseract reads icons and borders as letters.
        is_beyond_line = paddle_end == 0 or paddle_start == len(paddle.characters)
        if tag == "equal":
            characters += map(_merge_match, paddle_span.characters, tesseract_span.characters)
        elif not is_beyond_line or SUPPLEMENT_PATTERN.search(tesseract_span.text):
            characters += _select_span(
                paddle_span, _drop_uncertain_characters(tesseract_span)
            ).characters
    return Reading(characters)


def merge_by_token(paddle: Reading, tesseract: Reading) -> Reading:
    """Align the readings by position. The model of another script misreads Latin words."""
    tesseract_tokens: list[list[Character]] = [[]]
    for character in tesseract.characters:
        if character.starts_token and tesseract_tokens[-1]:
            tesseract_tokens.append([])
        tesseract_tokens[-1].append(character)

    boundaries = [token[0].position for token in tesseract_tokens[1:]]
    paddle_tokens: list[list[Character]] = [[] for _ in tesseract_tokens]
    for character in paddle.characters:
        if character.value.isascii():
            paddle_tokens[bisect(boundaries, character.position)].append(character)

    characters: list[Character] = []
    follows_paddle_token = False
    for paddle_token, tesseract_token in zip(paddle_tokens, tesseract_tokens, strict=True):
        token = _select_span(Reading(paddle_token), Reading(tesseract_token)).characters
        if token is paddle_token and follows_paddle_token:
            characters += token
        elif token:
            characters += [replace(token[0], space_probability=1), *token[1:]]
        follows_paddle_token = token is paddle_token
    return Reading(characters)


def _fold_reading(reading: Reading) -> list[str]:
    """PP-OCRv4 writes "l" or "t" for the Polish "ł", so all three align with each other."""
    return [fold_text(character.value).replace("t", "l") for character in reading.characters]


def _merge_match(paddle: Character, tesseract: Character) -> Character:
    """Merge two characters that `_fold_reading` makes equal."""
    # Tesseract splits domain names before their dots.
    if tesseract.confidence >= MIN_SPAN_CONFIDENCE and tesseract.value != ".":
        factor = CONFIRMED_SPACE_FACTOR if tesseract.starts_token else REFUTED_SPACE_FACTOR
        paddle = replace(paddle, space_probability=factor * paddle.space_probability)
    if paddle.value == tesseract.value:
        return replace(paddle, confidence=1 - (1 - paddle.confidence) * (1 - tesseract.confidence))
    if SUPPLEMENT_PATTERN.match(tesseract.value) and tesseract.confidence >= MIN_ACCENT_CONFIDENCE:
        return replace(paddle, value=tesseract.value)
    return replace(paddle, value=_select_span(Reading([paddle]), Reading([tesseract])).text)


def _drop_uncertain_characters(reading: Reading) -> Reading:
    return Reading(
        [item for item in reading.characters if item.confidence >= _get_min_confidence(item.value)]
    )


def _get_min_confidence(text: str) -> float:
    """PP-OCRv4 writes nothing for most kana and many kanji, so less certain ones are kept."""
    return MIN_JAPANESE_CONFIDENCE if re.fullmatch("[ぁ-鿿]+", text) else MIN_SPAN_CONFIDENCE


def _select_span(paddle: Reading, tesseract: Reading) -> Reading:
    if tesseract.mean_confidence < _get_min_confidence(tesseract.text):
        return paddle
    # Tesseract writes a hyphen for the middle dot between two words.
    if (paddle.text, tesseract.text) == ("·", "-") and tesseract.characters[0].starts_token:
        return paddle
    for paddle_pattern, pattern in HOMOGLYPH_PATTERNS.items():
        if re.fullmatch(paddle_pattern, paddle.text) and re.match(pattern, tesseract.text):
            return tesseract
    changes_number = paddle.text not in tesseract.text and not any(map(str.isalpha, paddle.text))
    is_supplement = SUPPLEMENT_PATTERN.search(tesseract.text) and not changes_number
    factor = SUPPLEMENT_SCORE_FACTOR if is_supplement else PLAIN_SCORE_FACTOR
    # PP-OCRv4 confidently writes simplified Chinese forms for kanji. Shift JIS has none of them.
    plausible = [item for item in paddle.characters if item.value.encode("shift_jis", "ignore")]
    return tesseract if factor * tesseract.score > Reading(plausible).score else paddle
