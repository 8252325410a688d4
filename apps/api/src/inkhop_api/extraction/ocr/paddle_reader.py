"""Reads one line with the PP-OCRv4 recognizer, whose alphabet is Chinese and English."""

import numpy as np
from cv2.typing import MatLike

from inkhop_api.extraction.ocr.models import RECOGNITION_MODEL, load_model, run_model
from inkhop_api.extraction.ocr.reading import Character, Reading
from inkhop_api.extraction.ocr.text_box import TextBox, crop_box

INPUT_HEIGHT = 48
STEP_WIDTH = 8
MIN_STEP_COUNT = 4
MAX_STEP_COUNT = 400
BLANK_INDEX = 0

# Condensed type has too few time steps for its characters, so a doubtful line of it is read again
# at a greater width. The density is in characters for each line height of width.
MIN_CONDENSED_DENSITY = 2.2
MIN_FINAL_CONFIDENCE = 0.8
CONDENSED_STRETCH = 1.5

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

    def read_line(self, pixels: MatLike, box: TextBox) -> Reading:
        reading = self._read_stretched_line(pixels, box, 1)
        is_condensed = len(reading.characters) / box.aspect_ratio >= MIN_CONDENSED_DENSITY
        if not is_condensed or reading.min_confidence >= MIN_FINAL_CONFIDENCE:
            return reading
        stretched_reading = self._read_stretched_line(pixels, box, CONDENSED_STRETCH)
        return max(reading, stretched_reading, key=lambda item: item.score)

    def _read_stretched_line(self, pixels: MatLike, box: TextBox, stretch: float) -> Reading:
        step_count = round(stretch * box.aspect_ratio * INPUT_HEIGHT / STEP_WIDTH)
        width = STEP_WIDTH * min(max(step_count, MIN_STEP_COUNT), MAX_STEP_COUNT)
        crop = crop_box(pixels, box, (width, INPUT_HEIGHT))
        probabilities = run_model(self._session, crop)
        accent_probability = float(probabilities[:, self._accent_indexes].sum(axis=1).max())
        return Reading(decode_ctc(probabilities, self._labels), accent_probability)


def decode_ctc(probabilities: MatLike, labels: list[str]) -> list[Character]:
    """Greedily decode `probabilities` (time step by label), whose last label is the space.

    The network underrates spaces, which seldom win a time step, so each character records the
    space probability that accumulated since the previous one.
    """
    characters: list[Character] = []
    space_probability = 0.0
    previous_index = BLANK_INDEX
    for step, index in enumerate(np.argmax(probabilities, axis=1).tolist()):
        confidence = float(probabilities[step, index])
        if not labels[index].strip():
            space_probability += float(probabilities[step, -1])
        elif index != previous_index:
            characters.append(Character(labels[index], confidence, space_probability))
            space_probability = 0
        elif confidence > characters[-1].confidence:
            characters[-1] = Character(labels[index], confidence, characters[-1].space_probability)
        previous_index = index
    return characters
