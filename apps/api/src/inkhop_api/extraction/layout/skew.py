"""Removal of the skew of text, estimated from its axis-aligned bounding boxes."""

from collections.abc import Sequence
from dataclasses import replace

import numpy as np
from numpy.typing import NDArray

from inkhop_api.extraction.line import TYPICAL_GLYPH_ASPECT_RATIO, Line

CANDIDATE_DEGREES = np.linspace(-30, 30, 241)
MIN_MEASURED_CHARACTER_COUNT = 3
MAX_MEASURED_LINE_COUNT = 80
MIN_HEIGHT_IN_CHARACTER_WIDTHS = 1.0
ALIGNMENT_TOLERANCE_IN_CHARACTER_WIDTHS = 0.6
ALIGNMENT_NEIGHBOR_COUNT = 4
PENALTY_PER_DEGREE = 0.01
# Arithmetic on results that underflow is many times slower.
MAX_EXPONENT = 50


def compute_gaussian(offsets: NDArray[np.float64]) -> NDArray[np.float64]:
    """Return 1 for an offset of 0, and nearly 0 for one beyond 2."""
    return np.exp(-np.minimum(offsets**2, MAX_EXPONENT))


def remove_skew(lines: Sequence[Line]) -> list[Line]:
    degrees = np.array([estimate_skew_degrees(lines)])
    x, y, widths, heights = compute_level_boxes(lines, degrees)[:, 0]
    edges = np.stack([x - widths / 2, y - heights / 2, x + widths / 2, y + heights / 2], axis=1)
    return [
        replace(line, left=left, top=top, right=right, bottom=bottom)
        for line, (left, top, right, bottom) in zip(lines, edges.tolist(), strict=True)
    ]


def compute_level_boxes(lines: Sequence[Line], degrees: NDArray[np.float64]) -> NDArray[np.float64]:
    """Return the boxes that the text has if its baseline descends by each of `degrees`.

    The axes are (center x, center y, width, height), angle and line.
    """
    x, y, widths, heights = np.array(
        [(line.center_x, line.center_y, max(line.width, 1), line.height) for line in lines]
    ).T
    cosine, sine = np.cos(np.radians(degrees))[:, None], np.sin(np.radians(degrees))[:, None]
    determinant = cosine**2 - sine**2
    level_widths = (widths * cosine - heights * np.abs(sine)) / determinant
    level_heights = (heights * cosine - widths * np.abs(sine)) / determinant
    # A line that is less skewed than the page would otherwise get a negative height.
    character_widths = widths / [line.column_count for line in lines]
    min_heights = np.minimum(MIN_HEIGHT_IN_CHARACTER_WIDTHS * character_widths, heights)
    return np.stack(
        [
            x * cosine + y * sine,
            y * cosine - x * sine,
            np.maximum(level_widths, widths / 2),
            np.maximum(level_heights, min_heights),
        ]
    )


def estimate_skew_degrees(lines: Sequence[Line]) -> float:
    """Return the angle at which the lines align best and their glyphs have a typical shape."""
    sample = [line for line in lines if len(line.text) >= MIN_MEASURED_CHARACTER_COUNT]
    sample = sorted(sample, key=lambda line: line.center_y)[:MAX_MEASURED_LINE_COUNT]
    if len(sample) < 2:
        return 0
    x, y, widths, heights = compute_level_boxes(sample, CANDIDATE_DEGREES)
    character_widths = widths / [line.column_count for line in sample]
    shape_errors = np.abs(np.log(heights / character_widths / TYPICAL_GLYPH_ASPECT_RATIO))
    scores = -shape_errors.mean(axis=1)

    # Two lines are aligned if they share a left edge, a right edge, a vertical axis or a row.
    axes = np.stack([x - widths / 2, x + widths / 2, x, y])
    tolerances = ALIGNMENT_TOLERANCE_IN_CHARACTER_WIDTHS * character_widths
    for distance in range(1, ALIGNMENT_NEIGHBOR_COUNT + 1):
        offsets = np.abs(axes[..., distance:] - axes[..., :-distance]).min(axis=0)
        scores += compute_gaussian(offsets / tolerances[:, distance:]).sum(axis=1) / len(sample)
    scores -= PENALTY_PER_DEGREE * np.abs(CANDIDATE_DEGREES)
    return float(CANDIDATE_DEGREES[scores.argmax()])
