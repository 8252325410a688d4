"""The most prominent text of a page, as its title."""

import math
from collections.abc import Sequence

from inkhop_api.extraction.candidates import create_candidate
from inkhop_api.extraction.capitalization import restore_case
from inkhop_api.extraction.engine import Candidate
from inkhop_api.extraction.headings import Paragraph, are_stacked
from inkhop_api.extraction.layout import Layout
from inkhop_api.extraction.line import Line

MIN_TITLE_LETTER_COUNT = 2
MAX_TITLE_LENGTH = 90
MAX_TITLE_LINE_COUNT = 4
MIN_CONTINUATION_HEIGHT_RATIO = 0.8
# Heights as multiples of the body text's.
MIN_HEADING_HEIGHT = 1.2
MIN_DISPLAY_HEIGHT = 2.0
# The factor by which a line at the bottom must be larger than one at the top to outrank it.
BOTTOM_HEIGHT_FACTOR = 2.5
SHORT_LINE_LETTER_COUNT = 5


def find_title(layout: Layout, lines: Sequence[Line]) -> Paragraph | None:
    """Return the most prominent of `lines`, with the lines that continue it."""
    eligible_lines = [line for line in lines if can_be_title(line)]
    if not eligible_lines:
        return None
    main_line = max(eligible_lines, key=lambda line: score_prominence(line, layout))

    def continues_title(line: Line) -> bool:
        relative_height = layout.get_relative_height(line)
        has_title_size = relative_height >= MIN_DISPLAY_HEIGHT or (
            relative_height >= MIN_HEADING_HEIGHT
            and line.height >= MIN_CONTINUATION_HEIGHT_RATIO * main_line.height
        )
        return has_title_size and line in eligible_lines and len(run) < MAX_TITLE_LINE_COUNT

    run = [main_line]
    while (
        (line := layout.find_line_above(run[0]))
        and are_stacked(line, run[0])
        and continues_title(line)
    ):
        run.insert(0, line)
    while (
        (line := layout.find_line_below(run[-1]))
        and are_stacked(run[-1], line)
        and continues_title(line)
    ):
        run.append(line)
    return Paragraph(tuple(run))


def can_be_title(line: Line) -> bool:
    return (
        line.letter_count >= MIN_TITLE_LETTER_COUNT
        and line.is_mostly_letters
        and len(line.text) <= MAX_TITLE_LENGTH
    )


def score_prominence(line: Line, layout: Layout) -> float:
    """Large, high on the page, and longer than the fragments that OCR finds in pictures."""
    length_factor = min(len(line.text.encode()) / SHORT_LINE_LETTER_COUNT, 1)
    position_divisor = 1 + (BOTTOM_HEIGHT_FACTOR - 1) * math.sqrt(layout.get_relative_top(line))
    return line.height * length_factor / position_divisor


def create_title(paragraph: Paragraph) -> Candidate[str]:
    return create_candidate(restore_case(paragraph.text), paragraph.lines)
