"""A line of recognized text, from the server's OCR or from the phone's."""

from dataclasses import dataclass
from functools import cached_property

from inkhop_api.extraction.schemas import BoundingBox
from inkhop_api.text_folding import fold_text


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

    @property
    def width(self) -> float:
        return self.right - self.left

    @property
    def height(self) -> float:
        """At least one pixel, so that it can be a divisor."""
        return max(self.bottom - self.top, 1)

    @property
    def center_x(self) -> float:
        return (self.left + self.right) / 2

    @property
    def center_y(self) -> float:
        return (self.top + self.bottom) / 2

    def measure_horizontal_overlap(self, other: "Line") -> float:
        """Return the width that both lines span, in pixels. A gap between them is negative."""
        return min(self.right, other.right) - max(self.left, other.left)
