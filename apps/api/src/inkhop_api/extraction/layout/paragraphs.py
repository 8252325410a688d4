"""Reassembly of the headings and paragraphs that OCR splits into words and lines."""

import re
from collections.abc import Callable, Iterable, Sequence
from dataclasses import replace
from functools import cached_property
from statistics import fmean
from typing import TypeVar

from inkhop_api.extraction.layout.page import Continues, Layout, follow_lines
from inkhop_api.extraction.layout.rows import LineGroup, Row
from inkhop_api.extraction.line import Line, join_lines

# Distances in line heights.
MAX_TOKEN_GAP = 0.7
MAX_CJK_TOKEN_GAP = 2.0
MAX_LINE_GAP = 0.8
MIN_HEIGHT_RATIO = 0.75
MAX_CJK_TOKEN_LENGTH = 3
MIN_SENTENCE_TOKEN_COUNT = 12
MIN_SENTENCE_LOWER_CASE_COUNT = 5


ItemT = TypeVar("ItemT")


class Paragraph(LineGroup):
    """Stacked lines, from top to bottom."""

    @cached_property
    def font_size(self) -> float:
        return fmean(map(get_font_size, self.lines))


def get_font_size(line: Line) -> float:
    """Return the text size of `line`, or its width if it runs vertically."""
    return line.text_size if line.width > line.height else max(line.width, 1)


def have_similar_size(first: Line, second: Line) -> bool:
    smaller, larger = sorted(map(get_font_size, (first, second)))
    return smaller / larger >= MIN_HEIGHT_RATIO


def are_stacked(first: Line, second: Line) -> bool:
    return first.measure_vertical_gap(second) <= MAX_LINE_GAP * min(first.height, second.height)


def is_wrapped(upper: Line, lower: Line) -> bool:
    """Return whether position and size make `lower` the continuation of `upper`."""
    return are_stacked(upper, lower) and have_similar_size(upper, lower)


def is_sentence(line: Line) -> bool:
    tokens = re.findall(r"\b[^\W\d]{2,}\b", line.text)
    has_sentence_case = sum(map(str.islower, tokens)) >= MIN_SENTENCE_LOWER_CASE_COUNT
    return has_sentence_case or len(tokens) >= MIN_SENTENCE_TOKEN_COUNT or "。" in line.text


def are_parts_of_one_phrase(left: Line, right: Line) -> bool:
    # Japanese and Chinese names and titles are set with wide spaces between their characters.
    is_cjk = all(
        len(line.text.replace(" ", "")) <= MAX_CJK_TOKEN_LENGTH and line.text >= "々"
        for line in (left, right)
    )
    max_gap = (MAX_CJK_TOKEN_GAP if is_cjk else MAX_TOKEN_GAP) * min(left.height, right.height)
    is_vertical = any(len(line.text) > 1 and line.height > 2 * line.width for line in (left, right))
    return right.left - left.right <= max_gap and have_similar_size(left, right) and not is_vertical


def group_runs(
    items: Iterable[ItemT], continues: Callable[[ItemT, ItemT], bool]
) -> list[list[ItemT]]:
    """Return `items` as runs in which each item continues the one before it."""
    runs: list[list[ItemT]] = []
    for item in items:
        if runs and continues(runs[-1][-1], item):
            runs[-1].append(item)
        else:
            runs.append([item])
    return runs


def merge_adjacent_lines(layout: Layout) -> Layout:
    """Return `layout` with the close, equally sized lines of each row joined."""
    rows = []
    for row in layout.rows:
        phrases = group_runs(row.lines, are_parts_of_one_phrase)
        rows.append(Row([join_lines(tokens) if tokens[1:] else tokens[0] for tokens in phrases]))
    return replace(layout, rows=rows)


def group_paragraphs(
    layout: Layout, lines: Sequence[Line], continues: Continues = is_wrapped
) -> list[Paragraph]:
    """Return `lines`, which are in reading order, as runs in which each continues the last."""
    ungrouped_lines = dict.fromkeys(lines)
    paragraphs = []
    while ungrouped_lines:
        first_line = next(iter(ungrouped_lines))
        lower_lines = follow_lines(
            first_line,
            layout.find_line_below,
            len(lines),
            lambda upper, lower: lower in ungrouped_lines and continues(upper, lower),
        )
        paragraphs.append(Paragraph((first_line, *lower_lines)))
        for line in paragraphs[-1].lines:
            del ungrouped_lines[line]
    return paragraphs
