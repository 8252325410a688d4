"""Decides which lines Tesseract reads again, and with which model.

Tesseract takes more than twice PP-OCRv4's time for a line. It therefore starts with a sample of
the page, and reads the rest only if the sample has characters that PP-OCRv4 cannot write.
"""

import re
from collections.abc import Callable
from concurrent.futures import Executor
from dataclasses import replace
from functools import partial

from cv2.typing import MatLike

from inkhop_api.extraction.ocr.merging import (
    ACCENTED_LETTER_PATTERN,
    JAPANESE_SUPPLEMENT_PATTERN,
    LATIN_SUPPLEMENT_PATTERN,
    merge_readings,
)
from inkhop_api.extraction.ocr.page import Page, Readings
from inkhop_api.extraction.ocr.reading import Reading
from inkhop_api.extraction.ocr.tesseract_reader import TesseractReader
from inkhop_api.extraction.ocr.text_box import TextBox, limit_total_length

# Lengths of text are sums of aspect ratios, to which reading time is proportional.
JAPANESE_SAMPLE_LENGTH = 40
LATIN_SAMPLE_LENGTH = 35
MAX_REFINED_LENGTH = 400

# Names and titles are set in the largest type.
PROMINENT_LINE_COUNT = 3
MIN_ACCENT_PROBABILITY = 0.002
# The accents and signs that the sample must gain. A single one is often a speck.
MIN_SUPPLEMENT_GAIN = 2

HAN_PATTERN = re.compile("[一-鿿]")
JAPANESE_PATTERN = re.compile(
    r"""
    [一-鿿][ぁ-ゖ] | 〒\d | 会社  # An inflected word, a postal code or "company".
    | (?: ([ぁ-ゖァ-ヺー]) (?!\1) ){3}  # Kana, without the repetition of a misread ornament.
    """,
    re.VERBOSE,
)
CLIPPED_LONG_VOWEL_PATTERN = re.compile("[ァ-ヺ]-$")
MIN_JAPANESE_CONFIDENCE = 0.85
# PP-OCRv4 drops kana, which leaves a line with few characters for its length.
MIN_CHARACTERS_PER_LENGTH = 0.5


class ReadingRefiner:
    def __init__(self, executor: Executor, *, thread_count: int) -> None:
        self._executor = executor
        self._latin_reader = TesseractReader("Latin", engine_count=thread_count)
        self._japanese_reader = TesseractReader("jpn", engine_count=1)
        self._vertical_japanese_reader = TesseractReader("jpn_vert", engine_count=1)

    def refine_readings(self, page: Page) -> Readings:
        return page.readings | self._refine_latin(page) | self._refine_japanese(page)

    def _refine_japanese(self, page: Page) -> Readings:
        """Return the refined readings, or none if `page` is not Japanese."""
        boxes = [box for box, reading in page.readings.items() if _may_be_japanese(box, reading)]
        boxes.sort(key=lambda box: box.width, reverse=True)
        sample = limit_total_length(boxes, JAPANESE_SAMPLE_LENGTH)
        readings = self._read_boxes(self._read_japanese_line, page, sample)
        if not any(map(_is_japanese, readings.values())):
            return {}
        readings |= self._read_boxes(self._read_japanese_line, page, boxes[len(sample) :])
        return _merge_into_page(page, readings, JAPANESE_SUPPLEMENT_PATTERN)

    def _refine_latin(self, page: Page) -> Readings:
        boxes = _rank_latin_boxes(page.readings)
        sample = limit_total_length(boxes, LATIN_SAMPLE_LENGTH)
        readings = self._read_boxes(self._latin_reader.read_line, page, sample)
        refined = _merge_into_page(page, readings, LATIN_SUPPLEMENT_PATTERN)
        gain = sum(
            _count_supplements(refined[box]) - _count_supplements(page.readings[box])
            for box in sample
        )
        if gain < MIN_SUPPLEMENT_GAIN:
            return refined
        readings = self._read_boxes(self._latin_reader.read_line, page, boxes[len(sample) :])
        return refined | _merge_into_page(page, readings, LATIN_SUPPLEMENT_PATTERN)

    def _read_boxes(
        self, read_line: Callable[[MatLike, TextBox], Reading], page: Page, boxes: list[TextBox]
    ) -> Readings:
        boxes = limit_total_length(boxes, MAX_REFINED_LENGTH)
        readings = self._executor.map(partial(read_line, page.pixels), boxes)
        return dict(zip(boxes, readings, strict=True))

    def _read_japanese_line(self, pixels: MatLike, box: TextBox) -> Reading:
        reading = self._japanese_reader.read_line(pixels, box)
        if reading.mean_confidence >= MIN_JAPANESE_CONFIDENCE:
            return _restore_long_vowel_mark(reading)
        vertical_reading = self._vertical_japanese_reader.read_line(pixels, box)
        return max(reading, vertical_reading, key=lambda item: item.mean_confidence)


def _merge_into_page(
    page: Page, readings: Readings, supplement_pattern: re.Pattern[str]
) -> Readings:
    return {
        box: merge_readings(page.readings[box], reading, supplement_pattern)
        for box, reading in readings.items()
    }


def _restore_long_vowel_mark(reading: Reading) -> Reading:
    """The box often ends inside a final long vowel mark, whose remainder reads as a hyphen."""
    if not CLIPPED_LONG_VOWEL_PATTERN.search(reading.text):
        return reading
    *characters, hyphen = reading.characters
    return Reading([*characters, replace(hyphen, value="ー")])


def _may_be_japanese(box: TextBox, reading: Reading) -> bool:
    is_sparse = len(reading.characters) + 1 < MIN_CHARACTERS_PER_LENGTH * box.aspect_ratio
    return is_sparse or HAN_PATTERN.search(reading.text) is not None


def _is_japanese(reading: Reading) -> bool:
    sure_text = "".join(
        item.value if item.confidence >= MIN_JAPANESE_CONFIDENCE else " "
        for item in reading.characters
    )
    return JAPANESE_PATTERN.search(sure_text) is not None


def _count_supplements(reading: Reading) -> int:
    patterns = (ACCENTED_LETTER_PATTERN, LATIN_SUPPLEMENT_PATTERN)
    return sum(len(pattern.findall(reading.text)) for pattern in patterns)


def _rank_latin_boxes(readings: Readings) -> list[TextBox]:
    """Return the boxes of Latin text, starting with those that gain most from a second reading."""
    boxes = [
        box
        for box, reading in readings.items()
        if reading.characters and not HAN_PATTERN.search(reading.text)
    ]
    prominent_boxes = sorted(boxes, key=lambda box: box.height)[-PROMINENT_LINE_COUNT:]
    return sorted(
        boxes,
        key=lambda box: (
            box not in prominent_boxes,
            readings[box].accent_probability < MIN_ACCENT_PROBABILITY,
            readings[box].min_confidence,
        ),
    )
