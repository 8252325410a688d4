"""Turns the outlines of the detector's kernels, the shrunken cores of lines, into line boxes."""

import math
from dataclasses import replace

import cv2
import numpy as np

from inkhop_api.extraction.ocr.text_box import Points, TextBox, estimate_text_angle, rotate_points

UNCLIP_RATIO = 1.6

# The outline of a shorter box follows the shapes of its glyphs rather than its baseline.
MIN_ORIENTED_ASPECT_RATIO = 3
# Limits for joining two boxes, relative to the height of the smaller one.
MAX_JOIN_GAP = 0.1
MAX_JOIN_OFFSET = 0.3
MAX_JOIN_HEIGHT_RATIO = 1.5


def fit_line_boxes(outlines: list[Points]) -> list[TextBox]:
    """Return boxes that all point within a quarter turn of the prevailing text angle."""
    text_angle = estimate_text_angle([_fit_tightest_box(outline) for outline in outlines])
    fragments = {_fit_line_box(outline, text_angle): outline for outline in outlines}
    lines: dict[TextBox, Points] = {}
    for box in sorted(fragments, key=lambda box: rotate_points(box.center, -text_angle)[0]):
        # The overlap of two fragments of one line would be read twice, so they are joined.
        if line := next((line for line in lines if _is_continuation(line, box)), None):
            outline = np.vstack([lines.pop(line), fragments[box]])
            lines[_fit_line_box(outline, text_angle)] = outline
        else:
            lines[box] = fragments[box]
    return list(lines)


def _fit_line_box(outline: Points, text_angle: float) -> TextBox:
    kernel = _fit_kernel_box(outline, text_angle)
    growth = UNCLIP_RATIO * kernel.width * kernel.height / (kernel.width + kernel.height)
    return replace(kernel, width=kernel.width + growth, height=kernel.height + growth)


def _fit_kernel_box(outline: Points, text_angle: float) -> TextBox:
    tightest_box = _fit_tightest_box(outline)
    if tightest_box.aspect_ratio < MIN_ORIENTED_ASPECT_RATIO:
        return TextBox.from_points(outline, text_angle)
    angle = text_angle + math.remainder(tightest_box.angle - text_angle, math.pi)
    return replace(tightest_box, angle=angle)


def _fit_tightest_box(outline: Points) -> TextBox:
    _, (width, height), degrees = cv2.minAreaRect(outline.astype(np.float32))
    long_side_angle = math.radians(degrees if width >= height else degrees + 90)
    return TextBox.from_points(outline, math.remainder(long_side_angle, math.pi))


def _is_continuation(line: TextBox, box: TextBox) -> bool:
    smaller_height, larger_height = sorted([line.height, box.height])
    gap = math.dist(line.center, box.center) - (line.width + box.width) / 2
    if (
        gap > MAX_JOIN_GAP * smaller_height
        or larger_height > MAX_JOIN_HEIGHT_RATIO * smaller_height
    ):
        return False
    offsets = [rotate_points(box.center - line.center, -part.angle)[1] for part in (line, box)]
    return all(abs(offset) < MAX_JOIN_OFFSET * smaller_height for offset in offsets)
