from pathlib import Path

import numpy as np
import pytest

from inkhop_api.extraction.ocr.problems import find_reading_problem
from inkhop_api.extraction.ocr.reading import Character, Reading
from inkhop_api.extraction.ocr.text_box import TextBox

HINDI_PHOTO_PATH = Path(__file__).parent / "photos" / "hindi-lines.jpg"


def build_readings(confidences):
    """Return a line of 20 characters for each confidence."""
    return {
        TextBox(np.zeros(2), width=300, height=30, angle=0): Reading([Character("a", value)] * 20)
        for value in confidences
    }


@pytest.mark.parametrize(
    ("confidences", "expected"),
    [([], None), ([0.99, 0.99, 0.7], None), ([0.99, 0.7, 0.7], "illegible")],
)
def test_a_page_is_illegible_if_most_of_it_is_uncertain(confidences, expected):
    assert find_reading_problem(build_readings(confidences)) == expected


def test_a_photo_of_an_unsupported_script_gets_a_card_that_says_so(client):
    reply = client.post("/extract", files={"image": HINDI_PHOTO_PATH.read_bytes()}).json()

    assert reply["readingProblem"] == "unsupportedScript"


def test_text_beyond_the_cpu_budget_is_reported(client, read_sample, monkeypatch):
    monkeypatch.setattr("inkhop_api.extraction.builtin_engine.CPU_BUDGET_SECONDS", 0)

    reply = client.post("/extract", files={"image": read_sample("sign.jpg")}).json()

    assert reply["readingProblem"] == "incomplete"


def test_a_well_read_photo_has_no_problem(client, read_sample):
    reply = client.post("/extract", files={"image": read_sample("sign.jpg")}).json()

    assert reply["readingProblem"] is None
