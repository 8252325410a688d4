"""Adds the accents and currency signs that PP-OCRv4 cannot write to lines of Latin text.

A second reading doubles a line's time. Tesseract therefore starts with a sample of the page, and
reads the rest only if the sample gains such characters.
"""

from inkhop_api.extraction.ocr.merging import SUPPLEMENT_PATTERN, merge_by_character
from inkhop_api.extraction.ocr.page_reader import PageReader, Readings, ReadLine
from inkhop_api.extraction.ocr.reading import Reading
from inkhop_api.extraction.ocr.text_box import TextBox, limit_total_length

SAMPLE_LENGTH = 35
MAX_REFINED_LENGTH = 400

# Names and titles are set in the largest type.
PROMINENT_LINE_COUNT = 3
MIN_ACCENT_PROBABILITY = 0.002
# The accents and signs that the sample must gain. A single one is often a speck.
MIN_SUPPLEMENT_GAIN = 2


def refine_latin_readings(page: PageReader, readings: Readings, read_line: ReadLine) -> Readings:
    def refine_boxes(boxes: list[TextBox]) -> Readings:
        second_readings = page.read_boxes(read_line, boxes, is_optional=True)
        return {
            box: merge_by_character(readings[box], second_readings[box]) for box in second_readings
        }

    boxes = limit_total_length(_rank_latin_boxes(readings), MAX_REFINED_LENGTH)
    refined = refine_boxes(limit_total_length(boxes, SAMPLE_LENGTH))
    gains = [
        _count_supplements(refined[box]) - _count_supplements(readings[box]) for box in refined
    ]
    if sum(gains) >= MIN_SUPPLEMENT_GAIN:
        refined |= refine_boxes(boxes[len(refined) :])
    return readings | refined


def _count_supplements(reading: Reading) -> int:
    return len(SUPPLEMENT_PATTERN.findall(reading.text))


def _rank_latin_boxes(readings: Readings) -> list[TextBox]:
    """Return the boxes of Latin text, starting with those that gain most from a second reading."""
    boxes = [box for box, reading in readings.items() if reading.characters and not reading.has_han]
    prominent_boxes = sorted(boxes, key=lambda box: box.height)[-PROMINENT_LINE_COUNT:]
    return sorted(
        boxes,
        key=lambda box: (
            box not in prominent_boxes,
            readings[box].accent_probability < MIN_ACCENT_PROBABILITY,
            readings[box].min_confidence,
        ),
    )
