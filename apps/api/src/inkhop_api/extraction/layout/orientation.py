"""Which way up text is, judged from its axis-aligned bounding boxes."""

import unicodedata
from collections.abc import Sequence
from dataclasses import replace
from itertools import pairwise

from inkhop_api.extraction.layout.skew import remove_skew
from inkhop_api.extraction.line import Line

MIN_ELONGATED_CHARACTER_COUNT = 3
# Distances in line heights.
MAX_ALIGNED_OFFSET = 0.5
MIN_RAGGED_OFFSET = 1.5
# Right-aligned designs exist, so a horizontal page is turned over only on this many votes.
MIN_UPSIDE_DOWN_VOTES = 6
MIN_DECISIVE_VOTES = 3
MAX_UPWARD_STEP_SHARE = 0.7
MIN_SIDEWAYS_ASPECT_RATIO = 1.5


def rotate_upright(lines: Sequence[Line]) -> list[Line]:
    """Return `lines` turned by quarter turns and deskewed, so that they read left to right."""
    is_page_sideways = is_sideways(lines)
    lines = remove_skew(rotate_quarter_turn(lines) if is_page_sideways else lines)
    min_votes = 1 if is_page_sideways else MIN_UPSIDE_DOWN_VOTES
    if count_upright_votes(lines) <= -min_votes:
        return rotate_quarter_turn(rotate_quarter_turn(lines))
    return lines


def has_certain_orientation(lines: Sequence[Line]) -> bool:
    """Return whether `lines`, as `rotate_upright` returned them, are unlikely to be upside down."""
    # The order of the lines is not guaranteed, but recognizers mostly list them as they are read.
    steps_up = [line.center_y < previous.top for previous, line in pairwise(lines)]
    if sum(steps_up) > MAX_UPWARD_STEP_SHARE * len(steps_up):
        return False
    longest_line = max(lines, key=lambda line: line.width)
    was_sideways = (
        longest_line.region.height > MIN_SIDEWAYS_ASPECT_RATIO * longest_line.region.width
    )
    votes = count_upright_votes(lines)
    return votes >= MIN_DECISIVE_VOTES if was_sideways else votes > -MIN_DECISIVE_VOTES


def is_sideways(lines: Sequence[Line]) -> bool:
    elongated_lines = [line for line in lines if len(line.text) >= MIN_ELONGATED_CHARACTER_COUNT]
    return 2 * sum(line.height > line.width for line in elongated_lines) > len(elongated_lines)


def rotate_quarter_turn(lines: Sequence[Line]) -> list[Line]:
    """Return `lines` turned counterclockwise."""
    page_right = max(line.right for line in lines)
    return [
        replace(
            line,
            left=line.top,
            right=line.bottom,
            top=page_right - line.right,
            bottom=page_right - line.left,
        )
        for line in lines
    ]


def count_upright_votes(lines: Sequence[Line]) -> int:
    """Return a positive count if `lines` look upright, and a negative one if upside down.

    Upright text is aligned on the left, and a number follows its label.
    """
    ordered_lines = sorted(lines, key=lambda line: line.center_y)
    text_lines = [line for line in ordered_lines if line.is_mostly_letters]
    return sum(vote_on_alignment(*pair) for pair in pairwise(text_lines)) + sum(
        vote_on_row_order(*pair) for pair in pairwise(ordered_lines)
    )


def vote_on_alignment(upper: Line, lower: Line) -> int:
    left_offset = abs(upper.left - lower.left) / lower.height
    right_offset = abs(upper.right - lower.right) / lower.height
    aligned_offset, ragged_offset = sorted((left_offset, right_offset))
    if aligned_offset > MAX_ALIGNED_OFFSET or ragged_offset < MIN_RAGGED_OFFSET:
        return 0
    is_right_to_left = unicodedata.bidirectional(lower.text[0]) in ("R", "AL")
    return 1 if (left_offset < right_offset) != is_right_to_left else -1


def vote_on_row_order(first: Line, second: Line) -> int:
    left, right = sorted((first, second), key=lambda line: line.left)
    is_one_row = abs(left.center_y - right.center_y) <= MAX_ALIGNED_OFFSET * left.height
    # A quantity precedes its label, and is shorter than an amount.
    if not is_one_row or min(len(left.text), len(right.text)) < MIN_ELONGATED_CHARACTER_COUNT:
        return 0
    return left.is_mostly_letters - right.is_mostly_letters
