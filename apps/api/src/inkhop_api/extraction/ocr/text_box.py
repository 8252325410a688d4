"""The rotated rectangle around a line of text."""

import math
from collections.abc import Sequence
from dataclasses import dataclass, replace
from typing import Self

import cv2
import numpy as np
from cv2.typing import MatLike
from numpy.typing import NDArray

MAX_OVERSAMPLING = 3

Points = NDArray[np.float64]


def rotate_points(points: Points, angle: float) -> Points:
    """Rotate `points` clockwise about the origin by `angle` radians."""
    cosine, sine = math.cos(angle), math.sin(angle)
    rotation: Points = np.array([[cosine, sine], [-sine, cosine]])
    return points @ rotation


@dataclass(frozen=True, eq=False)
class TextBox:
    """`width` runs along the reading direction, which is `angle` radians clockwise from +x."""

    center: Points
    width: float
    height: float
    angle: float

    @classmethod
    def from_points(cls, points: Points, angle: float) -> Self:
        """Return the smallest box at `angle` that contains `points`."""
        level_points = rotate_points(points, -angle)
        minimum, maximum = level_points.min(axis=0), level_points.max(axis=0)
        width, height = (maximum - minimum).tolist()
        return cls(rotate_points((minimum + maximum) / 2, angle), width, height, angle)

    @property
    def corners(self) -> Points:
        offsets = np.array([[-1, -1], [1, -1], [1, 1], [-1, 1]]) * (self.width / 2, self.height / 2)
        return self.center + rotate_points(offsets, self.angle)

    @property
    def aspect_ratio(self) -> float:
        return self.width / self.height

    def contains_point(self, point: Points) -> bool:
        along, across = np.abs(rotate_points(point - self.center, -self.angle))
        return bool(along <= self.width / 2 and across <= self.height / 2)

    def reverse_direction(self) -> Self:
        return replace(self, angle=self.angle + math.pi)


def crop_box(pixels: MatLike, box: TextBox, size: tuple[int, int]) -> MatLike:
    """Return the straightened contents of `box`, resized to `size` (width, height)."""
    # Remapping does not average pixels, so large text is sampled finely and then shrunk.
    oversampling = min(math.ceil(box.height / size[1]), MAX_OVERSAMPLING)
    along, across = (
        (np.arange(side * oversampling, dtype=np.float32) + 0.5) / (side * oversampling) - 0.5
        for side in size
    )
    x = along * box.width
    y = across[:, np.newaxis] * box.height
    cosine, sine = math.cos(box.angle), math.sin(box.angle)
    center_x, center_y = box.center.tolist()
    crop = cv2.remap(
        pixels,
        center_x + x * cosine - y * sine,
        center_y + x * sine + y * cosine,
        cv2.INTER_CUBIC,
        borderMode=cv2.BORDER_REPLICATE,
    )
    return cv2.resize(crop, size, interpolation=cv2.INTER_AREA)


def limit_total_length(boxes: list[TextBox], max_length: float) -> list[TextBox]:
    """Return the shortest prefix of `boxes` whose aspect ratios add up to `max_length`, or all."""
    total_lengths = np.cumsum([box.aspect_ratio for box in boxes])
    return boxes[: np.searchsorted(total_lengths, max_length) + 1]


def is_vertical(angle: float) -> bool:
    return abs(math.sin(angle)) > abs(math.cos(angle))


def estimate_text_angle(boxes: Sequence[TextBox]) -> float:
    """Return the prevailing angle of `boxes`, modulo a half turn: their weighted medoid."""
    if not boxes:
        return 0
    angles = np.array([box.angle for box in boxes])
    # A square box says nothing about the direction.
    weights = np.array([max(box.width - box.height, 0) for box in boxes])
    distances = np.abs(np.sin(angles[:, np.newaxis] - angles))
    return float(angles[np.argmin(distances @ weights)])
