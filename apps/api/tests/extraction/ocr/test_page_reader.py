from concurrent.futures import ThreadPoolExecutor

import numpy as np
import pytest

from inkhop_api.extraction.ocr.page_reader import PageReader
from inkhop_api.extraction.ocr.reading import Reading
from inkhop_api.extraction.ocr.text_box import TextBox

# Each is longer than the one before it.
BOXES = [TextBox(np.zeros(2), width=200 + index, height=10, angle=0) for index in range(30)]


def read_line_for_a_tenth_of_a_second(page, box):
    page.record_work(0.1)
    return Reading([])


@pytest.fixture
def page():
    with ThreadPoolExecutor(2) as executor:
        yield PageReader(np.zeros((1, 1, 3)), executor, budget_seconds=1)


def test_the_recorded_work_decides_how_many_of_the_first_lines_are_read(page):
    readings = page.read_boxes(read_line_for_a_tenth_of_a_second, BOXES)

    assert list(readings) == BOXES[:8]


def test_optional_readings_have_a_reserve(page):
    page.read_boxes(read_line_for_a_tenth_of_a_second, BOXES)

    readings = page.read_boxes(read_line_for_a_tenth_of_a_second, BOXES, is_optional=True)

    assert list(readings) == BOXES[:2]


def test_a_skipped_optional_reading_is_not_skipped_text(page):
    page.read_boxes(read_line_for_a_tenth_of_a_second, BOXES, is_optional=True)

    assert not page.has_skipped_text
