"""Conversion of the phone's text lines into the reading frame."""

from collections.abc import Sequence

from inkhop_api.extraction.layout.orientation import rotate_upright
from inkhop_api.extraction.line import Line
from inkhop_api.extraction.schemas import MAX_TEXT_LINE_LENGTH, TextLine

# Phones report lower confidences than the server's OCR does for equally good readings. Raising
# them to this power maps 0.45, below which a phone's line is unreliable, to the server's 0.85.
CONFIDENCE_EXPONENT = 0.2


def convert_text_lines(text_lines: Sequence[TextLine], image_size: tuple[int, int]) -> list[Line]:
    """Return the non-blank `text_lines` level and upright. `image_size` is (width, height)."""
    lines = [
        create_line(text_line, *image_size) for text_line in text_lines if text_line.text.strip()
    ]
    return rotate_upright(lines) if lines else []


def create_line(text_line: TextLine, image_width: int, image_height: int) -> Line:
    box, confidence = text_line.bounding_box, text_line.confidence
    return Line(
        text=" ".join(text_line.text.split()),
        left=box.x * image_width,
        top=box.y * image_height,
        right=(box.x + box.width) * image_width,
        bottom=(box.y + box.height) * image_height,
        region=box,
        confidence=None if confidence is None else confidence**CONFIDENCE_EXPONENT,
    )


def create_text_line(line: Line) -> TextLine:
    """Return `line` as a phone would report it, so that a later request can send it back."""
    return TextLine(
        text=line.text[:MAX_TEXT_LINE_LENGTH],
        bounding_box=line.region,
        confidence=line.confidence and round(line.confidence ** (1 / CONFIDENCE_EXPONENT), 3),
    )
