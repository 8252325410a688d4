"""Converts the readings of a photo into lines."""

import math

import numpy as np

from inkhop_api.extraction.line import Line
from inkhop_api.extraction.ocr.page_reader import Readings
from inkhop_api.extraction.ocr.reading import Reading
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


def build_lines(readings: Readings, page_size: Points, quarter_turn_count: int) -> list[Line]:
    """Return the legible lines, top first. The page is the photo, turned counterclockwise."""
    boxes = [box for box in readings if readings[box].mean_confidence >= MIN_MEAN_CONFIDENCE]
    # A cup or a wheel reads as a character, so isolated characters alone do not count as text.
    if all(len(readings[box].characters) == 1 for box in boxes):
        return []
    text_angle = estimate_text_angle(boxes)

    def build_line(box: TextBox, reading: Reading) -> Line:
        level_center = rotate_points(box.center - page_size / 2, -text_angle) + page_size / 2
        is_crossing = is_vertical(box.angle - text_angle)
        size = np.array([box.height, box.width] if is_crossing else [box.width, box.height])
        left, top = (level_center - size / 2).tolist()
        right, bottom = (level_center + size / 2).tolist()
        region = _locate_in_photo(box.corners / page_size, quarter_turn_count)
        # One wrong character makes a value wrong, so the most uncertain one has half the weight.
        confidence = (reading.mean_confidence + reading.min_confidence) / 2
        return Line(reading.text, left, top, right, bottom, region, confidence)

    return sorted((build_line(box, readings[box]) for box in boxes), key=lambda line: line.center_y)


def _locate_in_photo(relative_corners: Points, quarter_turn_count: int) -> BoundingBox:
    offsets = rotate_points(relative_corners - 0.5, quarter_turn_count * math.pi / 2)
    corners = np.clip(offsets + 0.5, 0, 1)
    (x, y), (width, height) = corners.min(axis=0).tolist(), np.ptp(corners, axis=0).tolist()
    return BoundingBox(x=x, y=y, width=width, height=height)
