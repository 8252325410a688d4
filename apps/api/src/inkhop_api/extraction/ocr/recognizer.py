"""The OCR pipeline: PP-OCRv4 finds and reads the lines, then Tesseract refines the readings."""

import math
from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from functools import partial
from statistics import median

import numpy as np
from cv2.typing import MatLike
from PIL.Image import Image

from inkhop_api.extraction.line import Line
from inkhop_api.extraction.ocr.detection import TextDetector
from inkhop_api.extraction.ocr.paddle_reader import PaddleReader
from inkhop_api.extraction.ocr.page import Page, Readings, build_lines
from inkhop_api.extraction.ocr.reading import Reading
from inkhop_api.extraction.ocr.refinement import ReadingRefiner
from inkhop_api.extraction.ocr.text_box import (
    TextBox,
    estimate_text_angle,
    is_vertical,
    limit_total_length,
)

THREAD_COUNT = 2
# OpenCV remaps with 16-bit coordinates, while a JPEG may be twice as long.
MAX_IMAGE_SIDE = 32_000
# Bounds the reading time of a page. A sum of aspect ratios, about 6,000 characters.
MAX_TEXT_LENGTH = 2400

ORIENTATION_SAMPLE_SIZE = 5
MIN_UPRIGHT_CONFIDENCE = 0.93
# A page with more lines is a receipt or a document, and is not searched for display text.
MAX_DISPLAY_PAGE_LINE_COUNT = 35
# The score by which a line of display text must exceed that of the fragments that it replaces.
MIN_DISPLAY_SCORE_GAIN = 0.7
# A line is not read again if confident fragments cover this share of it.
MIN_READ_WIDTH_SHARE = 0.85
MIN_READ_CONFIDENCE = 0.9


class TextRecognizer:
    def __init__(self) -> None:
        self._executor = ThreadPoolExecutor(THREAD_COUNT)
        self._detector = TextDetector(thread_count=THREAD_COUNT)
        self._reader = PaddleReader()
        self._refiner = ReadingRefiner(self._executor, thread_count=THREAD_COUNT)

    def recognize_lines(self, image: Image) -> list[Line]:
        """Return the lines of the RGB `image`, whose text may be skewed, sideways or inverted."""
        page = self._read_upright_page(np.asarray(_limit_size(image)))
        if len(page.readings) <= MAX_DISPLAY_PAGE_LINE_COUNT:
            page = replace(page, readings=self._add_display_text(page))
        page = replace(page, readings=self._refiner.refine_readings(page))
        return build_lines(page)

    def _read_upright_page(self, photo: MatLike) -> Page:
        boxes = self._detector.detect_boxes(photo)
        if is_vertical(estimate_text_angle(boxes)):
            page = self._read_turned_page(photo, quarter_turn_count=1)
        else:
            page = Page(photo, 0, self._read_boxes(photo, boxes))
        if self._is_upside_down(page):
            return self._read_turned_page(photo, page.quarter_turn_count + 2)
        return page

    def _read_turned_page(self, photo: MatLike, quarter_turn_count: int) -> Page:
        # The detector outlines upright text best, so it runs again on the turned pixels.
        pixels = np.ascontiguousarray(np.rot90(photo, quarter_turn_count))
        boxes = self._detector.detect_boxes(pixels)
        return Page(pixels, quarter_turn_count, self._read_boxes(pixels, boxes))

    def _is_upside_down(self, page: Page) -> bool:
        level_boxes = [box for box in page.readings if not is_vertical(box.angle)]
        sample = sorted(level_boxes, key=lambda box: box.width)[-ORIENTATION_SAMPLE_SIZE:]
        readings = [page.readings[box] for box in sample]
        confidences = [reading.mean_confidence for reading in readings]
        if not sample or median(confidences) >= MIN_UPRIGHT_CONFIDENCE:
            return False
        reversed_boxes = [box.reverse_direction() for box in sample]
        reversed_readings = self._read_boxes(page.pixels, reversed_boxes).values()
        reversed_score = sum(reading.score for reading in reversed_readings)
        return reversed_score > sum(reading.score for reading in readings)

    def _add_display_text(self, page: Page) -> Readings:
        """Return the readings of `page` with the very large text that they miss or split."""
        readings = dict(page.readings)
        display_boxes = [
            box
            for box in self._detector.detect_display_boxes(page.pixels)
            if not _is_already_read(box, readings)
        ]
        for display_box, reading in self._read_boxes(page.pixels, display_boxes).items():
            fragments = _find_fragments(display_box, readings)
            fragment_score = sum(readings[box].score for box in fragments)
            if reading.score >= fragment_score + MIN_DISPLAY_SCORE_GAIN:
                readings = {box: readings[box] for box in readings if box not in fragments}
                readings[display_box] = reading
        return readings

    def _read_boxes(self, pixels: MatLike, boxes: list[TextBox]) -> Readings:
        largest_first = sorted(boxes, key=lambda box: box.height, reverse=True)
        selected_boxes = limit_total_length(largest_first, MAX_TEXT_LENGTH)
        return dict(self._executor.map(partial(self._read_box, pixels), selected_boxes))

    def _read_box(self, pixels: MatLike, box: TextBox) -> tuple[TextBox, Reading]:
        """Return `box` in its reading direction, with its text. A vertical line runs either way."""
        candidates = [box, box.reverse_direction()] if is_vertical(box.angle) else [box]
        results = [(item, self._reader.read_line(pixels, item)) for item in candidates]
        return max(results, key=lambda result: result[1].score)


def _limit_size(image: Image) -> Image:
    factor = math.ceil(max(image.size) / MAX_IMAGE_SIDE)
    return image.reduce(factor) if factor > 1 else image


def _find_fragments(display_box: TextBox, readings: Readings) -> list[TextBox]:
    return [
        box
        for box in readings
        if display_box.contains_point(box.center) or box.contains_point(display_box.center)
    ]


def _is_already_read(display_box: TextBox, readings: Readings) -> bool:
    read_width = sum(
        box.width
        for box in _find_fragments(display_box, readings)
        if readings[box].mean_confidence >= MIN_READ_CONFIDENCE
    )
    return read_width >= MIN_READ_WIDTH_SHARE * display_box.width
