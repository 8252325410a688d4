"""Recognized lines, arranged into rows in reading order."""

from collections.abc import Iterable
from dataclasses import dataclass

from inkhop_api.extraction.line import Line


@dataclass(frozen=True)
class Row:
    """The lines that share a baseline, from left to right."""

    lines: list[Line]

    @property
    def text(self) -> str:
        return " ".join(line.text for line in self.lines)


@dataclass(frozen=True)
class Layout:
    rows: list[Row]

    @property
    def lines(self) -> list[Line]:
        return [line for row in self.rows for line in row.lines]

    @property
    def text(self) -> str:
        return "\n".join(row.text for row in self.rows)


def build_layout(lines: Iterable[Line]) -> Layout:
    groups: list[list[Line]] = []
    for line in sorted(lines, key=lambda line: line.center_y):
        if groups and line.center_y - groups[-1][0].center_y < line.height / 2:
            groups[-1].append(line)
        else:
            groups.append([line])
    return Layout([Row(sorted(group, key=lambda line: line.left)) for group in groups])
