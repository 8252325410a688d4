"""Grouping of lines into rows, also where a curled or tilted page makes the rows slope."""

import re
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from functools import cached_property
from itertools import pairwise
from statistics import fmean

import numpy as np

from inkhop_api.extraction.layout.skew import compute_gaussian
from inkhop_api.extraction.line import Line
from inkhop_api.extraction.values.money import PrintedAmount, find_amounts

CANDIDATE_SLOPES = np.linspace(-0.15, 0.15, 61)
# Each line is paired with this many of its successors in vertical order.
MAX_PARTNER_COUNT = 16
# Distances in line heights.
MAX_HORIZONTAL_OVERLAP = 1.0
MAX_BASELINE_OFFSET = 0.55
ALIGNMENT_TOLERANCE = 0.25
SLOPE_WINDOW = 5.0
# The alignment, averaged over a window, that a slope of 1 must gain over level rows.
SLOPE_PENALTY = 3.0

# Alone in a box, "1 518.00" is one amount, and not a quantity and a price.
SPACED_AMOUNT_PATTERN = re.compile(r"[=*]?[0-9]{1,3}(?: [0-9]{3})+(?:\.[0-9]{2})?")


@dataclass(frozen=True, eq=False)
class LineGroup:
    """Lines that are read as one text."""

    lines: Sequence[Line]

    @cached_property
    def text(self) -> str:
        return " ".join(line.text for line in self.lines)

    @cached_property
    def folded_text(self) -> str:
        return " ".join(line.folded_text for line in self.lines)


class Row(LineGroup):
    """The lines that share a baseline, from left to right."""

    @cached_property
    def amounts(self) -> list[PrintedAmount]:
        texts = (
            line.text.replace(" ", "'") if SPACED_AMOUNT_PATTERN.fullmatch(line.text) else line.text
            for line in self.lines
        )
        return find_amounts(" ".join(texts))

    def locate_offset(self, offset: int) -> tuple[Line, int]:
        """Return the line at `offset` in `text`, and the offset in that line."""
        for line in self.lines:
            if offset < len(line.text):
                break
            offset -= len(line.text) + 1
        return line, max(offset, 0)

    def get_lines_in_span(self, start: int, end: int) -> list[Line]:
        """Return the lines that hold `text[start:end]`."""
        return select_lines_in_span(self.lines, [line.text for line in self.lines], start, end)


def select_lines_in_span(
    lines: Sequence[Line], texts: Sequence[str], start: int, end: int
) -> list[Line]:
    """`start` and `end` are offsets into `texts`, one for each of `lines`, joined by spaces."""
    selected_lines, offset = [], 0
    for line, text in zip(lines, texts, strict=True):
        if offset < end and start < offset + len(text):
            selected_lines.append(line)
        offset += len(text) + 1
    return selected_lines


def group_rows(unordered_lines: Iterable[Line]) -> list[Row]:
    """Return the rows from top to bottom. The best-aligned pairs of lines are joined first."""
    lines = sorted(unordered_lines, key=lambda line: (line.center_y, line.left, line.text))
    slopes = dict(zip(lines, estimate_row_slopes(lines), strict=True))
    offsets = {
        (line, partner): measure_baseline_offset(line, partner, slopes[line])
        for index, line in enumerate(lines)
        for partner in lines[index + 1 : index + 1 + MAX_PARTNER_COUNT]
    }
    aligned_pairs = [pair for pair, offset in offsets.items() if offset < MAX_BASELINE_OFFSET]
    rows_by_line = {line: Row([line]) for line in lines}
    for line, partner in sorted(aligned_pairs, key=lambda pair: offsets[pair]):
        if rows_by_line[line] is rows_by_line[partner]:
            continue
        members = [*rows_by_line[line].lines, *rows_by_line[partner].lines]
        members.sort(key=lambda member: member.left)
        if all(are_side_by_side(*neighbors) for neighbors in pairwise(members)):
            rows_by_line.update(dict.fromkeys(members, Row(members)))

    page_center_x = fmean(line.center_x for line in lines)

    def get_level_y(row: Row) -> float:
        return fmean(
            line.center_y - slopes[line] * (line.center_x - page_center_x) for line in row.lines
        )

    return sorted(dict.fromkeys(rows_by_line.values()), key=get_level_y)


def are_side_by_side(line: Line, partner: Line) -> bool:
    max_overlap = min(
        MAX_HORIZONTAL_OVERLAP * min(line.height, partner.height),
        min(line.width, partner.width) / 2,
    )
    return line.measure_horizontal_overlap(partner) < max_overlap


def measure_baseline_offset(line: Line, partner: Line, slope: float) -> float:
    """Return how far `partner` is from the row through `line`, in line heights."""
    expected_y = line.center_y + slope * (partner.center_x - line.center_x)
    return abs(partner.center_y - expected_y) / ((line.height + partner.height) / 2)


def estimate_row_slopes(lines: list[Line]) -> list[float]:
    """Return for each line the slope that aligns the most lines near it with a partner.

    `lines` must be in vertical order.
    """
    x, y, widths, heights = np.array(
        [(line.center_x, line.center_y, line.width, line.height) for line in lines]
    ).T
    index_offsets = np.arange(-MAX_PARTNER_COUNT, MAX_PARTNER_COUNT + 1)
    partners = np.clip(np.arange(len(lines))[:, None] + index_offsets, 0, len(lines) - 1)
    # Axes: line, partner.
    delta_x, delta_y = x[partners] - x[:, None], y[partners] - y[:, None]
    is_beside = np.abs(delta_x) > (widths[partners] + widths[:, None]) / 2
    # Axes: slope, line, partner.
    offsets = np.where(is_beside, delta_y, np.inf) - CANDIDATE_SLOPES[:, None, None] * delta_x
    alignments = compute_gaussian(np.abs(offsets).min(axis=2) / heights / ALIGNMENT_TOLERANCE)
    window = compute_gaussian((y - y[:, None]) / (SLOPE_WINDOW * np.median(heights)))
    local_alignments = np.einsum("sl,lm->sm", alignments, window / window.sum(axis=0))
    scores = local_alignments - SLOPE_PENALTY * np.abs(CANDIDATE_SLOPES)[:, None]
    return [float(CANDIDATE_SLOPES[index]) for index in scores.argmax(axis=0)]
