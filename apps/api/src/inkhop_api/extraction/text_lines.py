"""Conversion of the phone's text lines into the reading frame."""

from collections.abc import Sequence

from inkhop_api.extraction.line import Line
from inkhop_api.extraction.schemas import TextLine


def convert_text_lines(text_lines: Sequence[TextLine], image_size: tuple[int, int]) -> list[Line]:
    width, height = image_size
    return [
        Line(
            text,
            box.x * width,
            box.y * height,
            (box.x + box.width) * width,
            (box.y + box.height) * height,
            box,
            text_line.confidence,
        )
        for text_line in text_lines
        if (text := " ".join(text_line.text.split())) and (box := text_line.bounding_box)
    ]
