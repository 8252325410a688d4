"""Finds lines of text with the PP-OCRv4 detector, a Differentiable Binarization network."""

import math
from dataclasses import replace
from statistics import median

import cv2
import numpy as np
from cv2.typing import MatLike

from inkhop_api.extraction.ocr.box_fitting import fit_line_boxes
from inkhop_api.extraction.ocr.models import DETECTION_MODEL, load_model, run_model
from inkhop_api.extraction.ocr.text_box import Points, TextBox

# Sizes of the network's input.
STANDARD_PIXEL_COUNT = 700_000
SMALL_TEXT_PIXEL_COUNT = 1_300_000
DISPLAY_TEXT_PIXEL_COUNT = 200_000
MAX_TILE_PIXEL_COUNT = 480_000
MAX_ENLARGEMENT = 2
MIN_SCALE_GAIN = 1.2

# In pixels of the network's input.
MIN_LINE_HEIGHT = 22
MIN_DISPLAY_LINE_HEIGHT = 16
TEXT_AREA_MARGIN = 48
TILE_OVERLAP = 96
INPUT_STRIDE = 32
MAX_INPUT_SIDE = 8192

MIN_PIXEL_PROBABILITY = 0.3
MIN_KERNEL_PROBABILITY = 0.5
MIN_KERNEL_SIDE = 3
MAX_KERNEL_COUNT = 1000


class TextDetector:
    def __init__(self, *, thread_count: int) -> None:
        self._session = load_model(DETECTION_MODEL, thread_count=thread_count)

    def detect_boxes(self, pixels: MatLike) -> list[TextBox]:
        """Return a box for each line. Its angle may be a half turn off the reading direction."""
        return self._detect_at_size(pixels, STANDARD_PIXEL_COUNT)

    def detect_small_text(self, pixels: MatLike, boxes: list[TextBox]) -> list[TextBox]:
        """Return `boxes`, or if they are small, those of their area at a higher resolution."""
        scale = _compute_scale(pixels, STANDARD_PIXEL_COUNT)
        if not boxes or median(box.height for box in boxes) * scale >= MIN_LINE_HEIGHT:
            return boxes
        corners = np.vstack([box.corners for box in boxes])
        margin = TEXT_AREA_MARGIN / scale
        left, top = np.maximum(corners.min(axis=0) - margin, 0).astype(int)
        right, bottom = (corners.max(axis=0) + margin).astype(int)
        text_area = pixels[top:bottom, left:right]
        if _compute_scale(text_area, SMALL_TEXT_PIXEL_COUNT) < MIN_SCALE_GAIN * scale:
            return boxes
        boxes = self._detect_at_size(text_area, SMALL_TEXT_PIXEL_COUNT)
        return [replace(box, center=np.add(box.center, (left, top))) for box in boxes]

    def detect_display_boxes(self, pixels: MatLike) -> list[TextBox]:
        """Return the large lines, which `detect_boxes` may miss or split."""
        boxes = self._detect_at_size(pixels, DISPLAY_TEXT_PIXEL_COUNT)
        scale = _compute_scale(pixels, DISPLAY_TEXT_PIXEL_COUNT)
        return [box for box in boxes if box.height * scale >= MIN_DISPLAY_LINE_HEIGHT]

    def _detect_at_size(self, pixels: MatLike, pixel_count: int) -> list[TextBox]:
        size = np.array(pixels.shape[1::-1])
        scale = _compute_scale(pixels, pixel_count)
        input_size = np.maximum(np.round(size * scale / INPUT_STRIDE), 1).astype(int) * INPUT_STRIDE
        interpolation = cv2.INTER_AREA if scale < 1 else cv2.INTER_CUBIC
        network_input = cv2.resize(pixels, input_size.tolist(), interpolation=interpolation)
        outlines = _find_kernel_outlines(self._predict_probabilities(network_input))
        return fit_line_boxes([outline * (size / input_size) for outline in outlines])

    def _predict_probabilities(self, network_input: MatLike) -> MatLike:
        """Return each pixel's probability of text. A large input is halved, to bound memory."""
        height, width = network_input.shape[:2]
        if height * width <= MAX_TILE_PIXEL_COUNT:
            return run_model(self._session, network_input).reshape(height, width)
        axis, length = (0, height) if height >= width else (1, width)
        middle = length // (2 * INPUT_STRIDE) * INPUT_STRIDE
        first_tile = np.split(network_input, [middle + TILE_OVERLAP], axis)[0]
        second_tile = np.split(network_input, [middle - TILE_OVERLAP], axis)[1]
        first, second = map(self._predict_probabilities, (first_tile, second_tile))
        halves = [np.split(first, [middle], axis)[0], np.split(second, [TILE_OVERLAP], axis)[1]]
        return np.concatenate(halves, axis)


def _compute_scale(pixels: MatLike, pixel_count: int) -> float:
    height, width = pixels.shape[:2]
    area_scale = math.sqrt(pixel_count / (width * height))
    return float(min(area_scale, MAX_INPUT_SIDE / max(width, height), MAX_ENLARGEMENT))


def _find_kernel_outlines(probabilities: MatLike) -> list[Points]:
    """Return the outline of each kernel, the shrunken core of a line that the network predicts."""
    mask = (probabilities > MIN_PIXEL_PROBABILITY).astype(np.uint8)
    # Growing the mask right and down puts the contour's coordinates on the outer pixel edges.
    contours, _ = cv2.findContours(
        cv2.dilate(mask, np.ones((2, 2))), cv2.RETR_EXTERNAL, cv2.CHAIN_APPROX_SIMPLE
    )
    outlines = []
    for contour in sorted(contours, key=cv2.contourArea, reverse=True)[:MAX_KERNEL_COUNT]:
        x, y, width, height = cv2.boundingRect(contour)
        window = np.s_[y : y + height, x : x + width]
        mean_probability = cv2.mean(probabilities[window], mask[window])[0]
        if min(width, height) > MIN_KERNEL_SIDE and mean_probability >= MIN_KERNEL_PROBABILITY:
            outlines.append(contour.reshape(-1, 2).astype(np.float64))
    return outlines
