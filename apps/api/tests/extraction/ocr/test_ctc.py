import string

import numpy as np

from inkhop_api.extraction.ocr.ctc import decode_ctc
from inkhop_api.extraction.ocr.reading import Reading

LABELS = ["", *string.digits, *string.ascii_letters, " "]


def decode_steps(*steps):
    """Each step maps labels to probabilities. The empty label is the blank."""
    probabilities = np.array([[step.get(label, 0) for label in LABELS] for step in steps])
    return Reading(decode_ctc(probabilities, LABELS)).text


def test_a_label_repeats_only_across_a_blank():
    assert decode_steps({"l": 1}, {"l": 1}, {"": 1}, {"l": 1}) == "ll"


def test_a_space_that_wins_no_time_step_is_recovered():
    gap = {"": 0.92, " ": 0.08}

    assert decode_steps({"a": 1}, gap, gap, {"b": 1}) == "a b"
