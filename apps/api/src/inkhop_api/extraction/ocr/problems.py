"""Judges whether the readings of a page are text or noise."""

from inkhop_api.extraction.ocr.page_reader import Readings
from inkhop_api.extraction.schemas import ReadingProblem

# A shorter box is often an object or a logo.
MIN_LINE_LENGTH = 2.5
# PP-OCRv4 writes almost nothing for a script that it lacks, and guesses at handwriting.
MIN_SCORE_PER_LENGTH = 0.2
MIN_LEGIBLE_CONFIDENCE = 0.88
MAX_UNREAD_SHARE = 0.5


def find_reading_problem(readings: Readings) -> ReadingProblem | None:
    total_length = unread_length = illegible_length = 0.0
    for box, reading in readings.items():
        if (length := box.aspect_ratio) < MIN_LINE_LENGTH:
            continue
        total_length += length
        if reading.score < MIN_SCORE_PER_LENGTH * length:
            unread_length += length
        elif reading.mean_confidence < MIN_LEGIBLE_CONFIDENCE:
            illegible_length += length
    if unread_length > MAX_UNREAD_SHARE * total_length:
        return "unsupportedScript"
    if unread_length + illegible_length > MAX_UNREAD_SHARE * total_length:
        return "illegible"
    return None
