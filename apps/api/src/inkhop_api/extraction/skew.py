"""Removal of the skew of text, estimated from its axis-aligned bounding boxes."""

import math
from collections.abc import Sequence
from itertools import combinations
from statistics import median

from inkhop_api.extraction.line import Line

MIN_MEASURED_CHARACTER_COUNT = 4
MAX_MEASURED_LINE_COUNT = 60
MAX_SKEW_DEGREES = 30
SKEW_SEARCH_OFFSETS_DEGREES = (0, -0.5, 0.5, -1, 1, -1.5, 1.5, -2, 2)
# In character widths.
ALIGNMENT_TOLERANCE = 0.6
ALIGNMENT_NEIGHBOR_COUNT = 4
MIN_HEIGHT_PER_CHARACTER_WIDTH = 1.0


def remove_skew(lines: Sequence[Line]) -> list[Line]:
    skew_degrees = estimate_skew_degrees(lines)
    return [level_line(line, skew_degrees) for line in lines]


def level_line(line: Line, skew_degrees: float) -> Line:
    """Return the level box of text whose baseline descends by `skew_degrees` inside `line`."""
    cosine, sine = math.cos(math.radians(skew_degrees)), math.sin(math.radians(skew_degrees))
    x = line.center_x * cosine + line.center_y * sine
    y = line.center_y * cosine - line.center_x * sine
    determinant = cosine**2 - sine**2
    width = max((line.width * cosine - line.height * abs(sine)) / determinant, line.width / 2)
    min_height = min(MIN_HEIGHT_PER_CHARACTER_WIDTH * width / len(line.text), line.height)
    height = max((line.height * cosine - line.width * abs(sine)) / determinant, min_height)
    left, top = x - width / 2, y - height / 2
    return Line(line.text, left, top, left + width, top + height, line.region, line.confidence)


def estimate_skew_degrees(lines: Sequence[Line]) -> float:
    """The shapes of the boxes give the size of the skew, and their alignment gives its sign."""
    sample = sorted(
        (
            line
            for line in lines
            if len(line.text) >= MIN_MEASURED_CHARACTER_COUNT and line.width > 1
        ),
        key=lambda line: line.center_y,
    )[:MAX_MEASURED_LINE_COUNT]
    magnitude = estimate_skew_magnitude(sample)
    candidates = [
        sign * magnitude + offset for offset in SKEW_SEARCH_OFFSETS_DEGREES for sign in (1, -1)
    ]
    return max(
        candidates,
        key=lambda degrees: score_alignment([level_line(line, degrees) for line in sample]),
    )


def estimate_skew_magnitude(lines: Sequence[Line]) -> float:
    """Fit height / width = k / character_count + tan(skew) with the Theil-Sen estimator."""
    points = [(1 / len(line.text), line.height / line.width) for line in lines]
    slopes = [(y2 - y1) / (x2 - x1) for (x1, y1), (x2, y2) in combinations(points, 2) if x1 != x2]
    if not slopes:
        return 0
    slope = median(slopes)
    tangent = median(y - slope * x for x, y in points)
    return min(max(math.degrees(math.atan(tangent)), 0), MAX_SKEW_DEGREES)


def score_alignment(lines: Sequence[Line]) -> float:
    """Return a soft count of the nearby pairs of lines that share an edge, an axis or a row."""
    score = 0.0
    for index, line in enumerate(lines):
        for other in lines[index + 1 : index + 1 + ALIGNMENT_NEIGHBOR_COUNT]:
            offset = min(
                abs(line.left - other.left),
                abs(line.right - other.right),
                abs(line.center_x - other.center_x),
                abs(line.center_y - other.center_y),
            )
            score += math.exp(
                -((offset / (ALIGNMENT_TOLERANCE * line.width / len(line.text))) ** 2)
            )
    return score
