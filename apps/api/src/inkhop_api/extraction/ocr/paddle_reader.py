"""Reads one line with the PP-OCRv4 recognizer, whose alphabet is Chinese and English."""

from inkhop_api.extraction.ocr.ctc import decode_ctc
from inkhop_api.extraction.ocr.models import RECOGNITION_MODEL, load_model, run_model
from inkhop_api.extraction.ocr.page_reader import PageReader
from inkhop_api.extraction.ocr.reading import Reading
from inkhop_api.extraction.ocr.text_box import TextBox, crop_box

INPUT_HEIGHT = 48
STEP_WIDTH = 8
MIN_STEP_COUNT = 4
MAX_STEP_COUNT = 400
SECONDS_PER_INPUT_COLUMN = 6e-5

# Condensed type has too few time steps for its characters, so an uncertain line of it is read again
# at a greater width. The density is in characters for each line height of width.
MIN_CONDENSED_DENSITY = 2
MIN_FINAL_CONFIDENCE = 0.8
# Width factors of the first and the second reading. Time is proportional to width, and ordinary
# type reads as well when it is narrowed by a fifth.
FIRST_STRETCH, SECOND_STRETCH = 0.8, 1.35

# The labels that gain probability, though seldom enough to win, at an accent, ß, € or £.
ACCENT_LABELS = "ÉËÓÜàáäèéìíòóúüāēīōūǐǒβ£"
FULL_WIDTH_TO_ASCII = {code + 0xFEE0: code for code in range(ord("!"), ord("~") + 1)} | {
    ord("￥"): ord("¥"),
    ord("￡"): ord("£"),
}


class PaddleReader:
    def __init__(self) -> None:
        self._session = load_model(RECOGNITION_MODEL, thread_count=1)
        alphabet = self._session.get_modelmeta().custom_metadata_map["character"]
        self._labels = ["", *alphabet.translate(FULL_WIDTH_TO_ASCII).splitlines(), " "]
        self._accent_indexes = [self._labels.index(label) for label in ACCENT_LABELS]

    def read_line(self, page: PageReader, box: TextBox) -> Reading:
        reading = self._read_stretched_line(page, box, FIRST_STRETCH)
        is_condensed = len(reading.characters) / box.aspect_ratio >= MIN_CONDENSED_DENSITY
        if not is_condensed or reading.min_confidence >= MIN_FINAL_CONFIDENCE:
            return reading
        stretched_reading = self._read_stretched_line(page, box, SECOND_STRETCH)
        return max(reading, stretched_reading, key=lambda item: item.score)

    def _read_stretched_line(self, page: PageReader, box: TextBox, stretch: float) -> Reading:
        step_count = round(stretch * box.aspect_ratio * INPUT_HEIGHT / STEP_WIDTH)
        width = STEP_WIDTH * min(max(step_count, MIN_STEP_COUNT), MAX_STEP_COUNT)
        page.record_work(SECONDS_PER_INPUT_COLUMN * width)
        crop = crop_box(page.pixels, box, (width, INPUT_HEIGHT))
        probabilities = run_model(self._session, crop)
        accent_probability = float(probabilities[:, self._accent_indexes].sum(axis=1).max())
        return Reading(decode_ctc(probabilities, self._labels), accent_probability)
