"""The labels of a value on a ticket, which are printed before it, beside it or above it."""

import re
from collections.abc import Iterator, Sequence
from functools import cache
from typing import NamedTuple

from inkhop_api.extraction.dates.date_spans import repair_zeros
from inkhop_api.extraction.layout.page import FindNeighbor, Layout, follow_lines
from inkhop_api.extraction.line import Line
from inkhop_api.extraction.masking import MASK, mask_spans
from inkhop_api.extraction.values.money import CURRENCY_MARK_PATTERN

# The strength of a label that other text separates from the value. An adjacent one has 1.
INDIRECT_STRENGTH = 0.5
MAX_HEADING_DISTANCE_IN_LINES = 4
MAX_HEADING_TOKEN_COUNT = 6
MAX_ALIGNED_OFFSET_IN_LINE_HEIGHTS = 2.5

# The "de" and the "/" of "Date de départ / Departure".
LABEL_GAP_PATTERN = re.compile(r"[^\w:,]*(?:[a-z]{1,3}[^\w:,]+){0,2}")
# The "on" of "Booked on 2 May", or the weekday of "Date: Sunday, 2 May".
VALUE_GAP_PATTERN = re.compile(r"\W*(?:[a-z]{1,4}\W+)?|\W*:\D*")
# A short keyword is no label inside a name or a code: "Frankfurt an der Oder", "AB4K7Q", "7TO2".
EMBEDDED_TOKEN_PATTERN = re.compile(
    r"(?<=[^\W\d] )[a-zа-я]{1,4}(?= [^\W\d]{2,}\b)"
    r"|(?<=[0-9])[a-z]{1,3}|[a-z]{1,2}(?=-?[0-9][a-z0-9-]*+(?![:.][0-9]))"
)
REMARK_PATTERN = re.compile(r"\([^()]*\)|[0-9.,]{1,5} ?%")
MASKED_LABEL_PATTERN = re.compile(rf"\W{{0,3}}{MASK}(?:[^:]*{MASK})?\W{{0,3}}[a-z]{{0,3}}\W{{0,3}}")


class Label(NamedTuple):
    """Adjacent keywords, such as "Departure date", with the names of the lists that hold them."""

    list_names: frozenset[str]
    line: Line
    start: int
    end: int
    strength: float = 1


def weaken_labels(labels: Sequence[Label]) -> list[Label]:
    return [label._replace(strength=label.strength * INDIRECT_STRENGTH) for label in labels]


class LabelReader:
    """Of overlapping keywords the longest counts, so "Gate closes" does not label a gate."""

    def __init__(self, layout: Layout, list_names: Sequence[str]) -> None:
        self._layout = layout
        self._pattern = layout.vocabulary.get_pattern(*list_names)
        self._list_patterns = {name: layout.vocabulary.get_pattern(name) for name in list_names}
        # Cached per instance, so that the results are freed with it.
        self.find_labels = cache(self._find_labels)
        self.is_label = cache(self._is_label)
        self._get_headings = cache(self._find_headings)

    def read_labels(self, line: Line, start: int) -> list[Label]:
        """Return the labels of the value that begins at the offset `start` of `line`."""
        labels, headings = self.find_labels(line), self._get_headings(line)
        if inline := [label for label in labels if label.end <= start][-1:]:
            is_adjacent = VALUE_GAP_PATTERN.fullmatch(line.folded_text, inline[0].end, start)
            return [*(inline if is_adjacent else weaken_labels(inline)), *weaken_labels(headings)]
        # Some languages put the label after its value: "9:10発".
        trailing = [label for label in labels[:1] if label.end == len(line.text)]
        return [*headings, *weaken_labels(trailing)]

    def _find_headings(self, line: Line) -> list[Label]:
        """Return the labels that other lines give to `line`."""
        row_heading = self._find_heading(line, self._layout.find_line_left_of)
        # A timeline prints "15:00" to the left of "Flight departs".
        right_line = self._layout.find_line_right_of(line)
        if right_line and can_be_heading(right_line) and not self._layout.find_line_left_of(line):
            row_heading = weaken_labels(self.find_labels(right_line))
        column_heading = self._find_heading(line, self._layout.find_line_above)
        upper_line = self._layout.find_line_above(line)
        if upper_line and not are_aligned(upper_line, line):
            column_heading = weaken_labels(column_heading)
        return [*row_heading, *column_heading]

    def _find_labels(self, line: Line) -> list[Label]:
        labels: list[Label] = []
        for label in self._find_keywords(line):
            if labels and LABEL_GAP_PATTERN.fullmatch(line.text, labels[-1].end, label.start):
                list_names = labels[-1].list_names | label.list_names
                labels[-1] = labels[-1]._replace(list_names=list_names, end=label.end)
            else:
                labels.append(label)
        return labels

    def _find_keywords(self, line: Line) -> Iterator[Label]:
        for match in self._pattern.finditer(repair_zeros(line.folded_text)):
            embedded_token = EMBEDDED_TOKEN_PATTERN.match(match.string, match.start())
            if not embedded_token or embedded_token[0] != match[0]:
                patterns = self._list_patterns.items()
                list_names = (name for name, pattern in patterns if pattern.fullmatch(match[0]))
                yield Label(frozenset(list_names), line, *match.span())

    def _is_label(self, line: Line) -> bool:
        """Return whether `line` holds no value. One language of "Odchod / Departure" suffices."""
        if not can_be_heading(line):
            return False
        text = mask_spans(line.text, [(label.start, label.end) for label in self.find_labels(line)])
        translations = CURRENCY_MARK_PATTERN.sub("", REMARK_PATTERN.sub("", text)).split("/")
        return text.endswith(":") or any(map(MASKED_LABEL_PATTERN.fullmatch, translations))

    def _find_heading(self, line: Line, find_neighbor: FindNeighbor) -> list[Label]:
        neighbors = follow_lines(line, find_neighbor, MAX_HEADING_DISTANCE_IN_LINES)
        for neighbor in neighbors:
            if (labels := self.find_labels(neighbor)) and can_be_heading(neighbor):
                is_adjacent = neighbor is neighbors[0] and self.is_label(neighbor)
                return labels if is_adjacent else weaken_labels(labels)
        return []


def are_aligned(upper: Line, lower: Line) -> bool:
    offsets = upper.left - lower.left, upper.center_x - lower.center_x, upper.right - lower.right
    return min(map(abs, offsets)) <= MAX_ALIGNED_OFFSET_IN_LINE_HEIGHTS * upper.height


def can_be_heading(line: Line) -> bool:
    text = REMARK_PATTERN.sub("", line.text)
    return len(text.split()) <= MAX_HEADING_TOKEN_COUNT and not re.search("[1-9]", text)
