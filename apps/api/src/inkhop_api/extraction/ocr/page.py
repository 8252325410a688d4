"""The readings of a photo, and their conversion into lines."""

import math
from dataclasses import dataclass

import numpy as np
from cv2.typing import MatLike

from inkhop_api.extraction.line import Line
from inkhop_api.extraction.ocr.page_reader import Readings
from inkhop_api.extraction.ocr.text_box import (
    Points,
    TextBox,
    estimate_text_angle,
    is_vertical,
    rotate_points,
)
from inkhop_api.extraction.schemas import BoundingBox

# A less confident reading is usually of a pattern or a logo.
MIN_MEAN_CONFIDENCE = 0.5


@dataclass(frozen=True)
class Page:
    """`pixels` is the photo after `quarter_turn_count` counterclockwise turns."""

    pixels: MatLike
    quarter_turn_count: int
    readings: Readings

    @property
    def size(self) -> Points:
        height, width = self.pixels.shape[:2]
        return np.array([width, height])


def build_lines(page: Page) -> list[Line]:
    """Return the legible lines of `page`, from top to bottom."""
    boxes = [
        box
        for box, reading in page.readings.items()
        if reading.mean_confidence >= MIN_MEAN_CONFIDENCE
    ]
    # A cup or a wheel reads as a character, so isolated characters alone do not count as text.
    if all(len(page.readings[box].characters) == 1 for box in boxes):
        return []
    text_angle = estimate_text_angle(boxes)
    lines = [_build_line(page, box, text_angle) for box in boxes]
    return sorted(lines, key=lambda line: line.center_y)


def _build_line(page: Page, box: TextBox, text_angle: float) -> Line:
    level_center = rotate_points(box.center - page.size / 2, -text_angle) + page.size / 2
    is_crossing = is_vertical(box.angle - text_angle)
    size = np.array([box.height, box.width] if is_crossing else [box.width, box.height])
    left, top = (level_center - size / 2).tolist()
    right, bottom = (level_center + size / 2).tolist()
    reading = page.readings[box]
    # One wrong character makes a value wrong, so the most doubtful one has half the weight.
    confidence = (reading.mean_confidence + reading.min_confidence) / 2
    return Line(reading.text, left, top, right, bottom, _locate_in_photo(page, box), confidence)


def _locate_in_photo(page: Page, box: TextBox) -> BoundingBox:
    offsets = rotate_points(box.corners / page.size - 0.5, page.quarter_turn_count * math.pi / 2)
    corners = np.clip(offsets + 0.5, 0, 1)
    (x, y), (width, height) = corners.min(axis=0).tolist(), np.ptp(corners, axis=0).tolist()
    return BoundingBox(x=x, y=y, width=width, height=height)
