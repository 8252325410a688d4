"""A line of recognized text, from the server's OCR or from the phone's."""

from dataclasses import dataclass

from inkhop_api.extraction.schemas import BoundingBox


@dataclass(frozen=True)
class Line:
    """`left` to `bottom` are pixels in the reading frame, in which the text is level and upright.

    `region` locates the line in the photo, which may be skewed or rotated against that frame.
    """

    text: str
    left: float
    top: float
    right: float
    bottom: float
    region: BoundingBox
    confidence: float | None = None

    @property
    def width(self) -> float:
        return self.right - self.left

    @property
    def height(self) -> float:
        return self.bottom - self.top

    @property
    def center_y(self) -> float:
        return (self.top + self.bottom) / 2
