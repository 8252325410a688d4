"""The title and the location that are printed beside or under an entry's day and time."""

import math
import re
from collections import defaultdict
from collections.abc import Sequence
from typing import NamedTuple

from inkhop_api.extraction.dates.mentions import RowMention
from inkhop_api.extraction.kinds.poster.location import is_location
from inkhop_api.extraction.kinds.poster.segments import SEPARATORS, list_segments
from inkhop_api.extraction.layout.page import FindNeighbor, Layout
from inkhop_api.extraction.line import Line
from inkhop_api.extraction.values.capitalization import restore_case
from inkhop_api.text_folding import fold_text

# "Quiz night - Town Hall", "Quiz night (Room 2)"
TRAILING_PART_PATTERN = re.compile(r"(.+?)(?: [-–—|@·•] |, | \()(.+?)\)?")


class Description(NamedTuple):
    title: str | None
    location: str | None
    lines: Sequence[Line]


class DescriptionReader:
    def __init__(
        self,
        layout: Layout,
        days: Sequence[RowMention[object]],
        times: Sequence[RowMention[object]],
    ) -> None:
        self._layout = layout
        self._day_lines = [line for day in days for line in day.lines]
        self._dated_lines = {*self._day_lines, *(line for time in times for line in time.lines)}
        self._texts_by_line: dict[Line, list[str]] = defaultdict(list)
        # A day without its month, or a weekday without a date, remains in its segment.
        day_texts = {day.lines[0]: day.row.text[day.start : day.end] for day in days}
        for segment in list_segments(layout):
            text = segment.text.removeprefix(day_texts.get(segment.line, "")).strip(SEPARATORS)
            if text and not layout.vocabulary.has_keyword(
                fold_text(text), "schedule.ticket_details"
            ):
                self._texts_by_line[segment.line].append(restore_case(text))
        # The "v" between two teams is too short to be a segment.
        self._texts_by_line |= {line: ["v"] for line in layout.lines if line.folded_text == "v"}
        self._location_cell = self._find_location_cell()
        # Days without text in their rows all have it on the same side.
        self._find_neighbor = max(
            layout.find_line_below, layout.find_line_above, key=self._count_adjoining_locations
        )
        self._are_neighbors_locations = (
            self._count_adjoining_locations(self._find_neighbor) >= len(days) / 2
        )

    def read_description(self, mentions: Sequence[RowMention[object]]) -> Description:
        lines = [line for mention in mentions for line in mention.lines]
        cells = list(dict.fromkeys(cell for line in lines for cell in self._list_cells(line)))
        if not cells:
            if not (neighbor := self._find_text_line(lines[-1], self._find_neighbor)):
                return Description(None, None, lines)
            if self._are_neighbors_locations:
                return Description(None, self._texts_by_line[neighbor][0], [*lines, neighbor])
            cells = [neighbor]
        lower_line = self._find_text_line(cells[-1], self._layout.find_line_below)
        if (
            lower_line
            and self._is_location(lower_line)
            and not any(map(self._is_location, cells[1:]))
        ):
            cells.append(lower_line)
        return Description(*self._split_cells(cells), [*lines, *cells])

    def _list_cells(self, dated_line: Line) -> list[Line]:
        """Return the lines with text in the row of `dated_line`, within its column of days."""
        own_lefts = [line.left for line in self._day_lines if line.left <= dated_line.right]
        other_lefts = [line.left for line in self._day_lines if line.left > dated_line.right]
        right_limit = min(other_lefts) if own_lefts and other_lefts[1:] else math.inf
        left_limit = max(own_lefts, default=-math.inf)
        if sum(line.right < left_limit for line in self._day_lines) < 2:
            left_limit = -math.inf
        row = self._layout.get_row(dated_line)
        return [
            line
            for line in row.lines
            if self._texts_by_line[line]
            and (line is dated_line or left_limit < line.center_x < right_limit)
        ]

    def _find_text_line(self, line: Line, find_neighbor: FindNeighbor) -> Line | None:
        """Return the nearest text beyond any weekday or time, unless it is another entry's."""
        neighbor = find_neighbor(line)
        while neighbor and not self._texts_by_line[neighbor]:
            if neighbor in self._day_lines and line in self._day_lines:
                return None
            neighbor = find_neighbor(neighbor)
        if not neighbor:
            return None
        row = self._layout.get_row(neighbor)
        return neighbor if self._dated_lines.isdisjoint(row.lines) else None

    def _split_cells(self, cells: Sequence[Line]) -> tuple[str, str | None]:
        """Return the title and the location. A row's only text is its title, even if a place."""
        texts = {line: ", ".join(self._texts_by_line[line]) for line in cells}
        if cells[1:] and (location_lines := list(filter(self._is_location, cells))):
            location = texts.pop(location_lines[-1])
            return " ".join(texts.values()), location
        title = " ".join(texts.values())
        match = TRAILING_PART_PATTERN.fullmatch(title)
        if match and is_location(fold_text(match[2]), self._layout.vocabulary):
            return match[1], match[2]
        return title, None

    def _find_location_cell(self) -> Line | None:
        """Return the header of a column of locations, or a cell if most of a column are places."""
        layout, vocabulary = self._layout, self._layout.vocabulary
        pattern = vocabulary.get_pattern("poster.location_labels", "schedule.columns")
        headers = [line for line in layout.lines if pattern.fullmatch(line.folded_text)]
        last_cells = [
            row.lines[-1]
            for row in layout.rows
            if self._dated_lines.intersection(row.lines)
            and any(self._texts_by_line[line] for line in row.lines[:-1])
        ]
        locations = [cell for cell in last_cells if is_location(cell.folded_text, vocabulary)]
        return next(
            iter(headers + (locations if len(locations) >= len(last_cells) / 2 else [])), None
        )

    def _is_location(self, line: Line) -> bool:
        cell = self._location_cell
        is_in_column = (
            cell is not None
            and min(abs(cell.left - line.left), abs(cell.right - line.right)) < cell.height
        )
        return is_in_column or is_location(line.folded_text, self._layout.vocabulary)

    def _count_adjoining_locations(self, find_neighbor: FindNeighbor) -> int:
        neighbors = {self._find_text_line(line, find_neighbor) for line in self._day_lines}
        return sum(self._is_location(line) for line in neighbors if line)
