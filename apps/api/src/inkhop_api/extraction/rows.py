"""Grouping of lines into rows."""

from collections.abc import Iterable
from dataclasses import dataclass
from functools import cached_property

from inkhop_api.extraction.line import Line


@dataclass(frozen=True, eq=False)
class Row:
    """The lines that share a baseline, from left to right."""

    lines: list[Line]

    @cached_property
    def text(self) -> str:
        return " ".join(line.text for line in self.lines)

    @cached_property
    def folded_text(self) -> str:
        return " ".join(line.folded_text for line in self.lines)

    @property
    def height(self) -> float:
        return max(line.height for line in self.lines)

    def get_lines_in_span(self, start: int, end: int) -> list[Line]:
        """Return the lines that hold `text[start:end]`."""
        lines, offset = [], 0
        for line in self.lines:
            if offset < end and start < offset + len(line.text):
                lines.append(line)
            offset += len(line.text) + 1
        return lines


def group_rows(lines: Iterable[Line]) -> list[Row]:
    groups: list[list[Line]] = []
    for line in sorted(lines, key=lambda line: line.center_y):
        if groups and line.center_y - groups[-1][0].center_y < line.height / 2:
            groups[-1].append(line)
        else:
            groups.append([line])
    return [Row(sorted(group, key=lambda line: line.left)) for group in groups]
