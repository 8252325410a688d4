"""A line of recognized text, from the server's OCR or from the phone's."""

import math
import re
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cached_property

from inkhop_api.extraction.schemas import BoundingBox
from inkhop_api.text_folding import fold_text

# The height of a line of text over the width of one narrow character.
TYPICAL_GLYPH_ASPECT_RATIO = 2.2
MAX_IMPLIED_HEIGHT_RATIO = 1.4
WIDE_CHARACTER_PATTERN = re.compile("[\u3000-\ud7a3\uff01-\uff60]")


@dataclass(frozen=True, eq=False)
class Line:
    """`left` to `bottom` are pixels in the reading frame, in which the text is level and upright.

    `region` locates the line in the photo, which may be skewed or rotated against that frame.
    Lines compare and hash by identity.
    """

    text: str
    left: float
    top: float
    right: float
    bottom: float
    region: BoundingBox
    confidence: float | None = None

    @cached_property
    def folded_text(self) -> str:
        return fold_text(self.text)

    @cached_property
    def letter_count(self) -> int:
        return sum(map(str.isalpha, self.text))

    @cached_property
    def is_mostly_letters(self) -> bool:
        return self.letter_count > len(self.text.replace(" ", "")) / 2

    @cached_property
    def width(self) -> float:
        return self.right - self.left

    @cached_property
    def height(self) -> float:
        """At least one pixel, so that it can be a divisor."""
        return max(self.bottom - self.top, 1)

    @cached_property
    def column_count(self) -> int:
        """The length of the text in narrow characters. A Chinese or Japanese one counts twice."""
        return max(len(self.text) + len(WIDE_CHARACTER_PATTERN.findall(self.text)), 1)

    @cached_property
    def text_size(self) -> float:
        """The height, steadied by the character width: descenders and padding change a box."""
        implied_height = TYPICAL_GLYPH_ASPECT_RATIO * max(self.width, 1) / self.column_count
        # The bound covers letter-spaced text, and lines of which OCR dropped characters.
        return math.sqrt(self.height * min(implied_height, MAX_IMPLIED_HEIGHT_RATIO * self.height))

    @cached_property
    def center_x(self) -> float:
        return (self.left + self.right) / 2

    @cached_property
    def center_y(self) -> float:
        return (self.top + self.bottom) / 2

    def measure_horizontal_overlap(self, other: "Line") -> float:
        """Return the width that both lines span, in pixels. A gap between them is negative."""
        return min(self.right, other.right) - max(self.left, other.left)

    def measure_vertical_gap(self, other: "Line") -> float:
        """Return the height between the lines, in pixels. An overlap is negative."""
        return max(other.top - self.bottom, self.top - other.bottom)

    def measure_distance(self, other: "Line") -> float:
        """Return the distance between the boxes of the lines, in pixels."""
        horizontal_gap = max(-self.measure_horizontal_overlap(other), 0)
        return math.hypot(horizontal_gap, max(self.measure_vertical_gap(other), 0))


def join_lines(lines: Sequence[Line]) -> Line:
    """Return the lines of one row as a single line, at the height of the longest of them."""
    longest_line = max(lines, key=lambda line: len(line.text))
    return Line(
        " ".join(line.text for line in lines),
        lines[0].left,
        longest_line.top,
        lines[-1].right,
        longest_line.bottom,
        merge_regions([line.region for line in lines]),
        min((line.confidence for line in lines if line.confidence is not None), default=None),
    )


def merge_regions(regions: Sequence[BoundingBox]) -> BoundingBox:
    left, top = min(region.x for region in regions), min(region.y for region in regions)
    right = min(max(region.x + region.width for region in regions), 1)
    bottom = min(max(region.y + region.height for region in regions), 1)
    return BoundingBox(x=left, y=top, width=right - left, height=bottom - top)
