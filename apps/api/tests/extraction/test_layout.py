import cmath
import math
import random
from dataclasses import replace

import pytest

from inkhop_api.extraction.layout.orientation import has_certain_orientation
from inkhop_api.extraction.layout.page import build_layout
from inkhop_api.extraction.layout.text_lines import convert_text_lines
from inkhop_api.extraction.schemas import BoundingBox, TextLine

RECEIPT = """
    Green tea                     3.00
    Cheese and onion scone        4.50
    Soup                          6.00
    Sparkling water               2.20
    TOTAL                        15.70
"""
RECEIPT_ROWS = [
    "Green tea 3.00",
    "Cheese and onion scone 4.50",
    "Soup 6.00",
    "Sparkling water 2.20",
    "TOTAL 15.70",
]
IMAGE_SIZE = 1000


def photograph_lines(lines, degrees):
    """Return `lines` as the server converts them from a photo turned by `degrees`."""
    rotation = cmath.rect(1 / IMAGE_SIZE, math.radians(degrees))
    text_lines = []
    for line in lines:
        corners = [
            complex(x, y) * rotation + complex(0.5, 0.5)
            for x in (line.left, line.right)
            for y in (line.top, line.bottom)
        ]
        left, *_, right = sorted(corner.real for corner in corners)
        top, *_, bottom = sorted(corner.imag for corner in corners)
        box = BoundingBox(x=left, y=top, width=right - left, height=bottom - top)
        text_lines.append(TextLine(text=line.text, bounding_box=box))
    return convert_text_lines(text_lines, (IMAGE_SIZE, IMAGE_SIZE))


def read_rows(lines):
    return [row.text for row in build_layout(lines).rows]


def test_the_order_of_the_lines_does_not_matter(build_lines):
    lines = build_lines(RECEIPT)
    random.Random(1).shuffle(lines)

    assert read_rows(lines) == RECEIPT_ROWS


@pytest.mark.parametrize("slope", [-0.05, 0.05])
def test_amounts_stay_with_their_labels_on_curled_paper(build_lines, slope):
    lines = [
        replace(
            line, top=line.top + slope * line.center_x, bottom=line.bottom + slope * line.center_x
        )
        for line in build_lines(RECEIPT)
    ]

    assert read_rows(lines) == RECEIPT_ROWS


@pytest.mark.parametrize("degrees", [0, 6, -20, 90, 183, 265])
def test_a_turned_photo_gives_the_same_rows(build_lines, degrees):
    lines = photograph_lines(build_lines(RECEIPT), degrees)

    assert read_rows(lines) == RECEIPT_ROWS
    assert has_certain_orientation(lines)


@pytest.mark.parametrize(("degrees", "is_certain"), [(0, True), (90, False), (180, False)])
def test_centered_text_has_a_certain_orientation_only_if_upright(build_lines, degrees, is_certain):
    lines = build_lines("   Please\nkeep off the\n   grass.")

    assert has_certain_orientation(photograph_lines(lines, degrees)) == is_certain


def test_text_that_is_poorly_read_throughout_has_no_language(build_lines):
    assert build_layout(build_lines("Ausfahrt freihalten", confidence=0.5)).language is None
