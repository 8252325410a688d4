"""The most prominent text of a page, as its title."""

import math
import re
from collections.abc import Collection, Iterator, Sequence
from dataclasses import replace

from inkhop_api.extraction.field_values import FieldValue, has_low_confidence
from inkhop_api.extraction.layout.page import Layout, follow_lines
from inkhop_api.extraction.layout.paragraphs import Paragraph, are_stacked
from inkhop_api.extraction.line import Line
from inkhop_api.extraction.ranking import Candidate, rank_candidates
from inkhop_api.extraction.values.capitalization import restore_case
from inkhop_api.text_folding import contains_text

PAGE_TITLE_WEIGHTS = {
    "prior": 4.0,
    "log_size": 4.5,
    "relative_top": -3.5,
    "is_first_body_line": 0.5,
    # These three mark the fragments that OCR finds in pictures.
    "is_poorly_read": -2.0,
    "starts_in_lower_case": -1.5,
    "missing_columns": -2.0,
}
MIN_TITLE_LETTER_COUNT = 2
MAX_TITLE_LENGTH = 90
MIN_TITLE_COLUMN_COUNT = 4
MAX_CONTINUATION_LINE_COUNT = 2
MIN_CONTINUATION_SIZE_RATIO = 0.82
# Text sizes as multiples of the body's.
MIN_HEADING_SIZE = 1.2
MIN_DISPLAY_SIZE = 2.2


def rank_titles(layout: Layout, lines: Sequence[Line]) -> FieldValue[str | None]:
    """Rank the first of `lines` and the large ones, with and without their continuations.

    Among several lines, one that is neither large nor in capitals is a guess.
    """
    eligible_lines = list(filter(can_be_title, lines))
    large_lines = dict.fromkeys(line for line in eligible_lines if is_large(line, layout))
    headings = [extend_heading(layout, line, large_lines) for line in large_lines]
    headings.sort(key=lambda heading: -len(heading.lines))
    single_lines = [Paragraph((line,)) for line in (*large_lines, *eligible_lines[:1])]
    guessed_lines = [line for line in lines if line not in large_lines and not line.text.isupper()]
    candidates = [
        replace(candidate, is_guess=len(lines) > 1 and candidate.lines[0] in guessed_lines)
        for candidate in list_title_candidates(layout, [*headings, *single_lines])
    ]
    return rank_candidates(candidates, PAGE_TITLE_WEIGHTS, is_equivalent=contains_text)


def list_title_candidates(
    layout: Layout, paragraphs: Sequence[Paragraph]
) -> Iterator[Candidate[str]]:
    first_row_index = min((layout.get_row_index(item.lines[0]) for item in paragraphs), default=0)
    for paragraph in paragraphs:
        first_line = paragraph.lines[0]
        main_line = max(paragraph.lines, key=layout.get_relative_text_size)
        size = layout.get_relative_text_size(main_line) if is_large(main_line, layout) else 1
        column_count = sum(line.column_count for line in paragraph.lines)
        evidence = {
            "log_size": math.log2(size),
            "relative_top": layout.get_relative_top(first_line),
            "is_first_body_line": size == 1 and layout.get_row_index(first_line) == first_row_index,
            "is_poorly_read": has_low_confidence(main_line),
            "starts_in_lower_case": paragraph.text[0].islower(),
            "missing_columns": max(MIN_TITLE_COLUMN_COUNT - column_count, 0),
        }
        title = restore_case(re.sub(r"(?<=\w-) (?=[A-Z])", "", paragraph.text))
        yield Candidate(title, paragraph.lines, evidence)


def extend_heading(layout: Layout, line: Line, large_lines: Collection[Line]) -> Paragraph:
    """Return `line` with those of `large_lines` that continue it above and below."""
    get_size = layout.get_relative_text_size
    min_size = min(MIN_CONTINUATION_SIZE_RATIO * get_size(line), MIN_DISPLAY_SIZE)

    def continues(last: Line, neighbor: Line) -> bool:
        return (
            neighbor in large_lines
            and get_size(neighbor) >= min_size
            and are_stacked(last, neighbor)
        )

    upper_lines = follow_lines(line, layout.find_line_above, MAX_CONTINUATION_LINE_COUNT, continues)
    lower_lines = follow_lines(line, layout.find_line_below, MAX_CONTINUATION_LINE_COUNT, continues)
    return Paragraph((*reversed(upper_lines), line, *lower_lines))


def can_be_title(line: Line) -> bool:
    return (
        line.letter_count >= MIN_TITLE_LETTER_COUNT
        and line.is_mostly_letters
        and len(line.text) <= MAX_TITLE_LENGTH
    )


def is_large(line: Line, layout: Layout) -> bool:
    return layout.get_relative_text_size(line) >= MIN_HEADING_SIZE
