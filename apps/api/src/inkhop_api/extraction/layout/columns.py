"""Reading order for pages with several columns."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import groupby

from inkhop_api.extraction.line import Line

GUTTER_POSITION_COUNT = 60
MIN_COLUMN_LINE_COUNT = 3
MAX_SPLIT_DEPTH = 5


@dataclass(frozen=True)
class ColumnSplit:
    above: list[Line]
    left: list[Line]
    right: list[Line]
    below: list[Line]

    @property
    def parallel_line_count(self) -> int:
        """Lines of numbers do not count, so the amounts of a table stay with their labels."""
        return min(
            count_text_lines_beside(self.left, self.right),
            count_text_lines_beside(self.right, self.left),
        )


def split_blocks(lines: Sequence[Line], max_depth: int = MAX_SPLIT_DEPTH) -> list[list[Line]]:
    """Return `lines` as single-column blocks in reading order, each from top to bottom."""
    if not lines:
        return []
    ordered_lines = sorted(lines, key=lambda line: line.center_y)
    splits = find_column_splits(ordered_lines) if max_depth else ()
    split = max(splits, key=lambda split: split.parallel_line_count, default=None)
    if split is None or split.parallel_line_count < MIN_COLUMN_LINE_COUNT:
        return [ordered_lines]
    parts = (split.above, split.left, split.right, split.below)
    return [block for part in parts for block in split_blocks(part, max_depth - 1)]


def find_column_splits(lines: list[Line]) -> Iterator[ColumnSplit]:
    """Yield each run of consecutive `lines` that a vertical gutter passes through."""
    page_left, page_right = min(line.left for line in lines), max(line.right for line in lines)
    # The boxes of neighboring columns may touch or overlap slightly.
    extents = [(line.left + line.height / 2, line.right - line.height / 2) for line in lines]
    for step in range(1, GUTTER_POSITION_COUNT):
        gutter_x = page_left + (page_right - page_left) * step / GUTTER_POSITION_COUNT
        end = 0
        for is_crossing, group in groupby([left < gutter_x < right for left, right in extents]):
            start, end = end, end + len(list(group))
            if is_crossing or end - start < 2 * MIN_COLUMN_LINE_COUNT:
                continue
            left = [line for line in lines[start:end] if line.center_x < gutter_x]
            right = [line for line in lines[start:end] if line.center_x >= gutter_x]
            if left and right:
                yield ColumnSplit(lines[:start], left, right, lines[end:])


def count_text_lines_beside(column: list[Line], other_column: list[Line]) -> int:
    top, bottom = other_column[0].top, other_column[-1].bottom
    return sum(
        line.is_mostly_letters and top < line.bottom and line.top < bottom for line in column
    )
