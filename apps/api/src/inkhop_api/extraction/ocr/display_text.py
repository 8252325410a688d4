"""Very large text, which the detector misses or splits unless it sees the photo reduced."""

from collections.abc import Iterable

from inkhop_api.extraction.ocr.page_reader import Readings
from inkhop_api.extraction.ocr.text_box import TextBox

# A line is not read again if confident fragments cover this share of it.
MIN_READ_WIDTH_SHARE = 0.85
MIN_READ_CONFIDENCE = 0.9
# The score by which a line must exceed that of the fragments that it replaces.
MIN_SCORE_GAIN = 0.7


def select_unread_boxes(
    display_boxes: list[TextBox], readings: Readings, prose_boxes: list[TextBox]
) -> list[TextBox]:
    read_boxes = [box for box in readings if readings[box].mean_confidence >= MIN_READ_CONFIDENCE]
    return [
        display_box
        for display_box in display_boxes
        if sum(box.width for box in _find_fragments(display_box, read_boxes + prose_boxes))
        < MIN_READ_WIDTH_SHARE * display_box.width
    ]


def replace_fragments(readings: Readings, display_readings: Readings) -> Readings:
    for display_box, reading in display_readings.items():
        fragments = _find_fragments(display_box, readings)
        if reading.score >= sum(readings[box].score for box in fragments) + MIN_SCORE_GAIN:
            readings = {box: readings[box] for box in readings if box not in fragments}
            readings[display_box] = reading
    return readings


def _find_fragments(line: TextBox, boxes: Iterable[TextBox]) -> list[TextBox]:
    return [
        box for box in boxes if line.contains_point(box.center) or box.contains_point(line.center)
    ]
