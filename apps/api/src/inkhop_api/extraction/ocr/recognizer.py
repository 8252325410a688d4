"""The OCR pipeline: PP-OCRv4 finds the lines, and it and Tesseract read them."""

import math
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass

import numpy as np
from PIL.Image import Image

from inkhop_api.extraction.line import Line
from inkhop_api.extraction.ocr.detection import TextDetector
from inkhop_api.extraction.ocr.display_text import replace_fragments, select_unread_boxes
from inkhop_api.extraction.ocr.language_data import TesseractModel
from inkhop_api.extraction.ocr.lines import build_lines
from inkhop_api.extraction.ocr.merging import merge_by_character, merge_by_token
from inkhop_api.extraction.ocr.paddle_reader import PaddleReader
from inkhop_api.extraction.ocr.page_reader import PageReader, Readings
from inkhop_api.extraction.ocr.problems import find_reading_problem
from inkhop_api.extraction.ocr.reading import sum_scores
from inkhop_api.extraction.ocr.refinement import refine_latin_readings
from inkhop_api.extraction.ocr.scripts import identify_script, measure_unread_share
from inkhop_api.extraction.ocr.tesseract_reader import load_tesseract_readers
from inkhop_api.extraction.ocr.text_box import (
    TextBox,
    estimate_text_angle,
    is_vertical,
    limit_total_length,
)
from inkhop_api.extraction.schemas import ReadingProblem

THREAD_COUNT = 2
# OpenCV remaps with 16-bit coordinates, while a JPEG may be twice as long.
MAX_IMAGE_SIDE = 32_000
# More pixels only take memory: the detector sees far fewer.
MAX_PIXEL_COUNT = 6_000_000

# Lengths are in line heights. A sample of the largest lines decides script and orientation.
SAMPLE_LENGTH = 120
# PP-OCRv4 drops letters from a longer line, and takes more time for it than Tesseract does.
MIN_PROSE_LINE_LENGTH = 25
# On a page with more text in short lines, Tesseract, which is faster, reads the smallest first.
MAX_PADDLE_LENGTH = 350
# PP-OCRv4 reads a line of prose only if Tesseract is less confident than this.
MIN_FINAL_CONFIDENCE = 0.9

# PP-OCRv4 reads almost nothing of inverted text.
MIN_INVERTED_UNREAD_SHARE = 0.5
# A page with more lines is a receipt or a document, and is not searched for display text.
MAX_DISPLAY_PAGE_LINE_COUNT = 35


@dataclass(frozen=True)
class RecognizedText:
    lines: list[Line]
    problem: ReadingProblem | None


class TextRecognizer:
    def __init__(self) -> None:
        self._executor = ThreadPoolExecutor(THREAD_COUNT)
        self._detector = TextDetector(thread_count=THREAD_COUNT)
        self._paddle_reader = PaddleReader()
        self._tesseract_readers = load_tesseract_readers(thread_count=THREAD_COUNT)

    def recognize_text(self, image: Image, *, budget_seconds: float = math.inf) -> RecognizedText:
        """Read the RGB `image`, whose text may be skewed, sideways or inverted.

        `budget_seconds` bounds the work of reading. Fixed input sizes bound that of detection.
        """
        pixels = np.asarray(_limit_size(image))
        boxes = self._detector.detect_boxes(pixels)
        quarter_turn_count = int(is_vertical(estimate_text_angle(boxes)))
        if quarter_turn_count:
            # The detector outlines level text best, so it runs again on the turned pixels.
            pixels = np.ascontiguousarray(np.rot90(pixels))
            boxes = self._detector.detect_boxes(pixels)
        boxes = self._detector.detect_small_text(pixels, boxes)
        page = PageReader(pixels, self._executor, budget_seconds=budget_seconds)
        readings = self._read_page(page, boxes)
        lines = build_lines(readings, np.array(pixels.shape[1::-1]), quarter_turn_count)
        problem = "incomplete" if page.has_skipped_text else find_reading_problem(readings)
        return RecognizedText(lines, problem)

    def _read_page(self, page: PageReader, boxes: list[TextBox]) -> Readings:
        boxes = sorted(boxes, key=_get_reading_priority)
        sample = self._read_with_paddle(page, limit_total_length(boxes, SAMPLE_LENGTH))
        # The script comes first: in one that PP-OCRv4 lacks, both orientations read as noise.
        script_model = identify_script(page, sample, self._tesseract_readers)
        if script_model is None and measure_unread_share(sample) >= MIN_INVERTED_UNREAD_SHARE:
            reversed_boxes = [box.reverse_direction() for box in boxes]
            reversed_sample = self._read_with_paddle(page, reversed_boxes[: len(sample)])
            script_model = identify_script(page, reversed_sample, self._tesseract_readers)
            if script_model or sum_scores(reversed_sample.values()) > sum_scores(sample.values()):
                boxes, sample = reversed_boxes, reversed_sample
        boxes = [*sample, *boxes[len(sample) :]]
        if script_model is None:
            return self._read_latin_or_chinese(page, boxes, sample)
        readings = page.read_boxes(self._tesseract_readers[script_model], boxes)
        return self._merge_paddle_readings(page, script_model, readings, sample)

    def _read_latin_or_chinese(
        self, page: PageReader, boxes: list[TextBox], sample: Readings
    ) -> Readings:
        """Short lines hold most fields, so they come first, in case the budget runs out."""
        is_chinese = any(reading.has_han for reading in sample.values())
        short_boxes = [box for box in boxes if not _is_prose(box)]
        paddle_boxes = boxes if is_chinese else limit_total_length(short_boxes, MAX_PADDLE_LENGTH)
        tesseract_boxes = [box for box in boxes if box not in paddle_boxes]
        readings = {box: sample[box] for box in sample if box in paddle_boxes}
        readings |= self._read_with_paddle(page, [box for box in paddle_boxes if box not in sample])
        if len(boxes) <= MAX_DISPLAY_PAGE_LINE_COUNT:
            display_boxes = self._detector.detect_display_boxes(page.pixels)
            display_boxes = select_unread_boxes(display_boxes, readings, tesseract_boxes)
            readings = replace_fragments(readings, self._read_with_paddle(page, display_boxes))
        tesseract_readings = page.read_boxes(self._tesseract_readers["Latin"], tesseract_boxes)
        readings = refine_latin_readings(page, readings, self._tesseract_readers["Latin"])
        return readings | self._merge_paddle_readings(page, "Latin", tesseract_readings, sample)

    def _read_with_paddle(self, page: PageReader, boxes: list[TextBox]) -> Readings:
        """A vertical line may run either way, so its box is reversed if that reads better."""
        readings = page.read_boxes(self._paddle_reader.read_line, boxes)
        originals = {box.reverse_direction(): box for box in readings if is_vertical(box.angle)}
        for box, reading in page.read_boxes(self._paddle_reader.read_line, list(originals)).items():
            if reading.score > readings[originals[box]].score:
                del readings[originals[box]]
                readings[box] = reading
        return readings

    def _merge_paddle_readings(
        self, page: PageReader, model: TesseractModel, readings: Readings, sample: Readings
    ) -> Readings:
        """Improve `readings`, which Tesseract's `model` made, with PP-OCRv4's second reading."""
        short_or_uncertain_boxes = [
            box
            for box, reading in readings.items()
            if not _is_prose(box) or reading.mean_confidence < MIN_FINAL_CONFIDENCE
        ]
        unread_boxes = [box for box in short_or_uncertain_boxes if box not in sample]
        paddle_readings = sample | page.read_boxes(
            self._paddle_reader.read_line, unread_boxes, is_optional=True
        )
        merge = merge_by_character if model in ("Latin", "jpn") else merge_by_token
        for box in readings.keys() & paddle_readings.keys():
            readings[box] = merge(paddle_readings[box], readings[box])
        return readings


def _is_prose(box: TextBox) -> bool:
    return box.aspect_ratio >= MIN_PROSE_LINE_LENGTH


def _get_reading_priority(box: TextBox) -> tuple[bool, float]:
    """Short lines come first, by size. Prose follows from the top, so a cut leaves no gaps."""
    return (True, box.center[1]) if _is_prose(box) else (False, -box.height)


def _limit_size(image: Image) -> Image:
    area_factor = math.sqrt(image.width * image.height / MAX_PIXEL_COUNT)
    factor = math.ceil(max(max(image.size) / MAX_IMAGE_SIDE, area_factor))
    return image.reduce(factor) if factor > 1 else image
