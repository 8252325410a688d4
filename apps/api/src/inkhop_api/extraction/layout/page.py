"""Recognized lines, arranged into rows in reading order, with geometric look-ups."""

from collections import Counter
from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass, replace
from functools import cached_property
from statistics import median, median_low
from typing import Self

from inkhop_api.extraction.field_values import has_low_confidence
from inkhop_api.extraction.layout.rows import Row, group_rows
from inkhop_api.extraction.line import Line
from inkhop_api.extraction.values.country import count_country_votes
from inkhop_api.extraction.vocabulary import Vocabulary, load_vocabulary
from inkhop_api.language_detection import detect_languages

MAX_NEIGHBOR_ROW_COUNT = 4
MAX_NEIGHBOR_GAP_IN_LINE_HEIGHTS = 2.5

# One of the `find_line_*` methods of a layout.
FindNeighbor = Callable[[Line], Line | None]
# Whether the second line continues the text of the first.
Continues = Callable[[Line, Line], bool]


@dataclass(frozen=True, eq=False)
class Layout:
    """Has at least one row."""

    rows: list[Row]
    # The main language and the keywords of the whole photo, also if `rows` are only a part of it.
    language: str | None
    vocabulary: Vocabulary

    @cached_property
    def lines(self) -> list[Line]:
        return [line for row in self.rows for line in row.lines]

    @cached_property
    def text(self) -> str:
        return "\n".join(row.text for row in self.rows)

    @cached_property
    def folded_text(self) -> str:
        return "\n".join(row.folded_text for row in self.rows)

    @cached_property
    def country_votes(self) -> Counter[str]:
        """The number of addresses and identifiers that point to each ISO 3166 code."""
        return count_country_votes(self.folded_text)

    @property
    def country(self) -> str | None:
        return max(self.country_votes, key=self.country_votes.__getitem__, default=None)

    @cached_property
    def median_line_height(self) -> float:
        return median(line.height for line in self.lines)

    @cached_property
    def body_text_size(self) -> float:
        return median_low(line.text_size for line in self.lines)

    @cached_property
    def _row_indexes(self) -> dict[Line, int]:
        return {line: index for index, row in enumerate(self.rows) for line in row.lines}

    @cached_property
    def _vertical_extent(self) -> tuple[float, float]:
        return min(line.top for line in self.lines), max(line.bottom for line in self.lines)

    def get_row_index(self, line: Line) -> int:
        return self._row_indexes[line]

    def get_row(self, line: Line) -> Row:
        return self.rows[self._row_indexes[line]]

    def get_relative_height(self, line: Line) -> float:
        """Return the height of `line` as a multiple of the median line height."""
        return line.height / self.median_line_height

    def get_relative_text_size(self, line: Line) -> float:
        return line.text_size / self.body_text_size

    def measure_prominence(self, line: Line) -> float:
        """Return 0 for text of the body's size, and 1 for text of at least twice that size."""
        return min(self.get_relative_text_size(line), 2) - 1

    def get_relative_top(self, line: Line) -> float:
        """Return the position of `line`, from 0 at the top of the text to 1 at its bottom."""
        top, bottom = self._vertical_extent
        return (line.top - top) / max(bottom - top, 1)

    def find_line_left_of(self, line: Line) -> Line | None:
        row_lines = self.get_row(line).lines
        return None if line is row_lines[0] else row_lines[row_lines.index(line) - 1]

    def find_line_right_of(self, line: Line) -> Line | None:
        row_lines = self.get_row(line).lines
        return None if line is row_lines[-1] else row_lines[row_lines.index(line) + 1]

    def find_line_below(self, line: Line) -> Line | None:
        """Return the nearest line under `line` that overlaps it horizontally, unless it is far."""
        start = self.get_row_index(line) + 1
        return find_vertical_neighbor(line, self.rows[start : start + MAX_NEIGHBOR_ROW_COUNT])

    def find_line_above(self, line: Line) -> Line | None:
        end = self.get_row_index(line)
        rows = self.rows[max(end - MAX_NEIGHBOR_ROW_COUNT, 0) : end]
        return find_vertical_neighbor(line, reversed(rows))

    def list_label_lines(self, line: Line) -> list[Line]:
        """Return the lines that may label `line`: the one to its left and the one above it."""
        return list(filter(None, (self.find_line_left_of(line), self.find_line_above(line))))

    def list_value_lines(self, line: Line) -> list[Line]:
        """Return the lines that `line` may label: the one to its right and the one below it."""
        return list(filter(None, (self.find_line_right_of(line), self.find_line_below(line))))

    def has_label(self, line: Line, list_name: str) -> bool:
        """Return whether a line that may label `line` is only a keyword of `list_name`."""
        texts = (label.folded_text.strip(" :.") for label in self.list_label_lines(line))
        return any(self.vocabulary.is_keyword(text, list_name) for text in texts)

    def convert_text(self, convert: Callable[[str], str]) -> Self:
        """Return a copy with `convert` applied to the text of each line."""
        rows = [
            Row([replace(line, text=convert(line.text)) for line in row.lines]) for row in self.rows
        ]
        return replace(self, rows=rows)


def follow_lines(
    line: Line, find_neighbor: FindNeighbor, max_count: int, continues: Continues = lambda *_: True
) -> list[Line]:
    """Return the lines that `find_neighbor` reaches from `line`, while each continues the last."""
    lines: list[Line] = []
    while len(lines) < max_count and (neighbor := find_neighbor(line)):
        if not continues(line, neighbor):
            break
        lines.append(neighbor)
        line = neighbor
    return lines


def find_vertical_neighbor(line: Line, rows: Iterable[Row]) -> Line | None:
    for row in rows:
        neighbor = max(row.lines, key=line.measure_horizontal_overlap)
        if line.measure_horizontal_overlap(neighbor) > 0:
            max_gap = MAX_NEIGHBOR_GAP_IN_LINE_HEIGHTS * max(line.height, neighbor.height)
            return neighbor if line.measure_vertical_gap(neighbor) <= max_gap else None
    return None


def build_layout(lines: Sequence[Line]) -> Layout:
    """Return the layout of `lines`, which may be in any order and must not be empty."""
    rows = group_rows(lines)
    languages = detect_languages("\n".join(row.text for row in rows))
    # Every line is poorly read in a script that the recognizer lacks.
    main_language = None if all(map(has_low_confidence, lines)) else languages.main
    return Layout(rows, main_language, load_vocabulary(languages.possible))
