"""Identifies a script that PP-OCRv4 cannot write, by trying Tesseract's models on a few lines."""

import re
from dataclasses import replace

from inkhop_api.extraction.ocr.language_data import TesseractModel
from inkhop_api.extraction.ocr.page_reader import PageReader, Readings
from inkhop_api.extraction.ocr.reading import Reading, sum_scores
from inkhop_api.extraction.ocr.tesseract_reader import TesseractReaders
from inkhop_api.extraction.ocr.text_box import TextBox, limit_total_length

# A word of each script. A model that is given another script seldom writes one with confidence.
TOKEN_PATTERNS: dict[TesseractModel, re.Pattern[str]] = {
    "jpn": re.compile("[ぁ-ゖァ-ヺー]{3,}"),
    "kor": re.compile("[가-힣]{2,}"),
    "rus": re.compile("[Ѐ-ӿ]{4,}"),
    "ell": re.compile("[Ά-ώ]{4,}"),
    "tha": re.compile("[ก-๎]{4,}"),
}
# PP-OCRv4 reads these scripts as uncertain Latin, and drops the letters of the others.
LATIN_LOOKALIKE_MODELS = ("rus", "ell")
MAX_LOOKALIKE_CONFIDENCE = 0.8
# A line with more characters for each line height of length has not lost its letters.
MAX_DROPPED_LINE_DENSITY = 1.2
MIN_LOOKALIKE_GAIN = 1.1
MIN_LETTER_CONFIDENCE = 0.9
MIN_TOKEN_SHARE = 0.3
# What tells Ukrainian from Russian. These make up 7% of its letters.
UKRAINIAN_PATTERN = re.compile("[іїєґ]", re.IGNORECASE)
MIN_UKRAINIAN_SHARE = 0.02
KANJI_PATTERN = re.compile("[一-鿿]")
# What tells Japanese from Chinese: kana, a postal code or "company".
JAPANESE_PATTERN = re.compile(r"[一-鿿][ぁ-ゖ]|〒\d|会社|([ぁ-ゖァ-ヺ]).?(?!\1)[ぁ-ゖァ-ヺー]{2}")
MIN_JAPANESE_CONFIDENCE = 0.85

# Latin text has about two characters for each line height of its length.
MIN_CHARACTERS_PER_LENGTH = 1
# A page of which PP-OCRv4 leaves less unread is not probed, so a Latin photo seldom pays for it.
MIN_UNREAD_SHARE = 0.15
MAX_PROBE_LINE_LENGTH = 12
PROBE_LENGTH = 16
LONG_PROBE_LENGTH = 60


def identify_script(
    page: PageReader, sample: Readings, readers: TesseractReaders
) -> TesseractModel | None:
    """Return the model for the page, or None if PP-OCRv4's `sample` is Latin, Chinese or noise."""

    def read_probe(model: TesseractModel, boxes: list[TextBox], length: float) -> list[Reading]:
        return list(page.read_boxes(readers[model], limit_total_length(boxes, length)).values())

    if han_boxes := [box for box in sample if KANJI_PATTERN.search(sample[box].text)]:
        boxes = [box for box in sample if box in han_boxes or _is_poorly_read({box: sample[box]})]
        boxes.sort(key=lambda box: box.width, reverse=True)
        if any(map(_is_japanese, read_probe("jpn", boxes, LONG_PROBE_LENGTH))):
            return "jpn"
    if not _is_poorly_read(sample):
        return None

    probe_boxes = {model: _select_probe_boxes(model, sample) for model in TOKEN_PATTERNS}
    probes = {model: read_probe(model, probe_boxes[model], PROBE_LENGTH) for model in probe_boxes}
    shares = {model: _measure_match_share(probes[model], TOKEN_PATTERNS[model]) for model in probes}
    top_model, share = max(shares.items(), key=lambda item: item[1])
    if share < MIN_TOKEN_SHARE:
        return None
    if top_model in LATIN_LOOKALIKE_MODELS:
        # These models also turn Latin capitals into words, though less well than the Latin one.
        latin_probe = read_probe("Latin", probe_boxes[top_model], PROBE_LENGTH)
        if sum_scores(probes[top_model]) < MIN_LOOKALIKE_GAIN * sum_scores(latin_probe):
            return None
    if top_model == "rus":
        probe = read_probe("ukr", probe_boxes["rus"], LONG_PROBE_LENGTH)
        if _measure_match_share(probe, UKRAINIAN_PATTERN) >= MIN_UKRAINIAN_SHARE:
            return "ukr"
    return top_model


def measure_unread_share(readings: Readings) -> float:
    """Return the share of the lines' length that PP-OCRv4 left out or read with doubt."""
    unread_length = sum(_measure_unread_length(box, readings[box]) for box in readings)
    return unread_length / sum(box.aspect_ratio for box in readings) if readings else 0


def _measure_unread_length(box: TextBox, reading: Reading) -> float:
    expected_count = max(len(reading.characters), MIN_CHARACTERS_PER_LENGTH * box.aspect_ratio)
    return box.aspect_ratio * (1 - reading.score / expected_count)


def _is_poorly_read(readings: Readings) -> bool:
    return measure_unread_share(readings) > MIN_UNREAD_SHARE


def _select_probe_boxes(model: TesseractModel, sample: Readings) -> list[TextBox]:
    """Return the middle parts of the uncertain lines, the likeliest for `model` first."""
    boxes = [box for box in sample if _is_poorly_read({box: sample[box]})]
    if model in LATIN_LOOKALIKE_MODELS:
        boxes = [box for box in boxes if sample[box].min_confidence < MAX_LOOKALIKE_CONFIDENCE]
        boxes.sort(key=lambda box: sum(map(str.isalpha, sample[box].text)), reverse=True)
    else:
        densities = {box: len(sample[box].characters) / box.aspect_ratio for box in boxes}
        boxes = [box for box in boxes if densities[box] < MAX_DROPPED_LINE_DENSITY]
        boxes.sort(key=lambda box: _measure_unread_length(box, sample[box]), reverse=True)
    return [replace(box, width=min(box.width, MAX_PROBE_LINE_LENGTH * box.height)) for box in boxes]


def _is_japanese(reading: Reading) -> bool:
    return JAPANESE_PATTERN.search(reading.mask_text(MIN_JAPANESE_CONFIDENCE)) is not None


def _measure_match_share(readings: list[Reading], pattern: re.Pattern[str]) -> float:
    """Return the share of the characters, other than confident digits, that match confidently."""
    text = " ".join(reading.mask_text(MIN_LETTER_CONFIDENCE) for reading in readings)
    character_count = len(re.sub(r"[\d.,:/-]", "", text))
    return sum(map(len, pattern.findall(text))) / max(character_count, 1)
