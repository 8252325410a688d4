"""Reads one line with Tesseract, which has the accents, signs and kana that PP-OCRv4 lacks."""

from dataclasses import replace
from queue import SimpleQueue

import cv2
import numpy as np
from cv2.typing import MatLike
from tesserocr import PSM, RIL, PyTessBaseAPI, iterate_level

from inkhop_api.extraction.ocr.language_data import TesseractModel, find_model_directory
from inkhop_api.extraction.ocr.reading import Character, Reading
from inkhop_api.extraction.ocr.text_box import TextBox, crop_box

# Tesseract rates even misread symbols above 85%. This is the factor that it applies for words.
DOUBT_SCALE = 7
# The detector's box around capitals cuts off their accents and underscores.
BOX_HEIGHT_FACTOR = 1.15
INPUT_HEIGHT = 48
MAX_INPUT_WIDTH = 3200
# Top, bottom, left and right, in pixels.
INPUT_MARGINS = (4, 4, 12, 12)


class TesseractReader:
    """An engine serves one thread at a time, so `engine_count` threads can read at once."""

    def __init__(self, model: TesseractModel, *, engine_count: int) -> None:
        directory = str(find_model_directory(model))
        variables = {
            # The crop's polarity is known, which saves a second pass over its negative.
            "tessedit_do_invert": "0",
            # Whether to load the dictionary. The Latin one, for dozens of languages, takes 85 MB.
            "lstm_use_matrix": "0" if model == "Latin" else "1",
        }
        self._idle_engines: SimpleQueue[PyTessBaseAPI] = SimpleQueue()
        for _ in range(engine_count):
            engine = PyTessBaseAPI(directory, model, variables=variables)
            self._idle_engines.put(engine)

    def read_line(self, pixels: MatLike, box: TextBox) -> Reading:
        crop = _crop_dark_on_light(pixels, box)
        engine = self._idle_engines.get()
        try:
            # Line finding reads best, but discards some lines as noise; the raw mode skips it.
            characters = _read_characters(engine, crop, PSM.SINGLE_LINE)
            return Reading(characters or _read_characters(engine, crop, PSM.RAW_LINE))
        finally:
            engine.Clear()
            self._idle_engines.put(engine)


def _read_characters(engine: PyTessBaseAPI, crop: MatLike, mode: PSM) -> list[Character]:
    height, width = crop.shape
    engine.SetPageSegMode(mode)
    engine.SetImageBytes(crop.tobytes(), width, height, 1, width)
    if not engine.GetUTF8Text().strip():
        return []
    return [
        Character(
            value=symbol.GetUTF8Text(RIL.SYMBOL),
            confidence=max(1 - DOUBT_SCALE * (1 - symbol.Confidence(RIL.SYMBOL) / 100), 0),
            space_probability=float(
                symbol.IsAtBeginningOf(RIL.WORD) and symbol.BlanksBeforeWord() > 0
            ),
        )
        for symbol in iterate_level(engine.GetIterator(), RIL.SYMBOL)
        if not symbol.Empty(RIL.SYMBOL) and symbol.GetUTF8Text(RIL.SYMBOL).strip()
    ]


def _crop_dark_on_light(pixels: MatLike, box: TextBox) -> MatLike:
    box = replace(box, height=box.height * BOX_HEIGHT_FACTOR)
    width = min(max(round(box.aspect_ratio * INPUT_HEIGHT), 1), MAX_INPUT_WIDTH)
    crop = cv2.cvtColor(crop_box(pixels, box, (width, INPUT_HEIGHT)), cv2.COLOR_RGB2GRAY)
    cv2.normalize(crop, crop, 0, 255, cv2.NORM_MINMAX)
    background = float(np.median(crop[[0, -1]]))
    padded_crop = cv2.copyMakeBorder(crop, *INPUT_MARGINS, cv2.BORDER_CONSTANT, value=background)
    return cv2.bitwise_not(padded_crop) if background < crop.mean() else padded_crop
