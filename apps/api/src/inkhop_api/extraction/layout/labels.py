"""The labels of a value, which are printed before it, beside it or above it."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field
from functools import cache
from typing import Generic, NamedTuple, TypeVar

from inkhop_api.extraction.dates.date_spans import repair_zeros
from inkhop_api.extraction.layout.page import FindNeighbor, Layout, follow_lines
from inkhop_api.extraction.layout.paragraphs import have_similar_size
from inkhop_api.extraction.layout.rows import Row
from inkhop_api.extraction.line import Line
from inkhop_api.extraction.masking import MASK, mask_spans
from inkhop_api.extraction.values.money import CURRENCY_MARK_PATTERN

# The strength of a label that other text separates from the value. An adjacent one has 1.
INDIRECT_STRENGTH = 0.5
# Bounds the comparisons between mentions. A timetable of a return trip has about twenty times.
MAX_MENTION_COUNT = 100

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
# The cells of one row belong together across gaps that would separate two rows.
HORIZONTAL_DISTANCE_FACTOR = 0.2
QUANTITY_PATTERN = re.compile(r"[0-9]{1,2} ?[^\W\d]?[a-zà-ÿа-я](?![a-z]*[0-9])")

ValueT = TypeVar("ValueT")
ValueT_co = TypeVar("ValueT_co", covariant=True)


class Label(NamedTuple):
    """Adjacent keywords, such as "Departure date", with the names of the lists that hold them."""

    list_names: frozenset[str]
    line: Line
    start: int
    end: int
    strength: float = 1


@dataclass(frozen=True)
class Mention(Generic[ValueT_co]):
    """Mentions compare by `value`, so a ranking keeps the strongest mention of each value."""

    value: ValueT_co
    line: Line = field(compare=False)
    start: int = field(compare=False)
    end: int = field(compare=False)
    labels: Sequence[Label] = field(compare=False)

    @property
    def is_quantity(self) -> bool:
        """True for a short number before a word, as in "40 minutes" or "1 Sitzplatz"."""
        return bool(QUANTITY_PATTERN.match(self.line.text, self.start))

    @property
    def list_names(self) -> set[str]:
        """The lists of the strongest labels, since weaker ones belong to neighboring values."""
        max_strength = max((label.strength for label in self.labels), default=0)
        return {
            name
            for item in self.labels
            if item.strength == max_strength
            for name in item.list_names
        }

    def get_label_strength(self, *list_names: str) -> float:
        """Return the strength, from 0 to 1, of the strongest label in one of the lists."""
        strengths = (item.strength for item in self.labels if item.list_names & {*list_names})
        return max(strengths, default=0)

    def has_direct_label(self, *list_names: str) -> bool:
        """Return whether a label adjoins the value: one of `list_names`, or without those, any."""
        if list_names:
            return self.get_label_strength(*list_names) == 1
        return any(label.strength == 1 for label in self.labels)

    def measure_distance(self, other: "Mention[object]") -> float:
        """Return the distance to `other` in line heights."""
        (left, right), (other_left, other_right) = self._get_extent(), other._get_extent()
        horizontal_gap = max(left - other_right, other_left - right, 0)
        vertical_offset = abs(self.line.center_y - other.line.center_y)
        line_height = max(self.line.height, other.line.height)
        return (HORIZONTAL_DISTANCE_FACTOR * horizontal_gap + vertical_offset) / line_height

    def _get_extent(self) -> tuple[float, float]:
        left, character_width = self.line.left, self.line.width / len(self.line.text)
        return left + self.start * character_width, left + self.end * character_width


def weaken_labels(labels: Sequence[Label]) -> list[Label]:
    return [label._replace(strength=label.strength * INDIRECT_STRENGTH) for label in labels]


class LabelReader:
    """Of overlapping keywords the longest counts, so "Gate closes" does not label a gate."""

    def __init__(self, layout: Layout, list_names: Sequence[str], max_distance: int = 1) -> None:
        """A label on another line counts if it is at most `max_distance` lines from its value."""
        self._layout = layout
        self._max_distance = max_distance
        self._pattern = layout.vocabulary.get_pattern(*list_names)
        self._list_patterns = {name: layout.vocabulary.get_pattern(name) for name in list_names}
        # Cached per instance, so that the results are freed with it.
        self.find_labels = cache(self._find_labels)
        self.is_label = cache(self._is_label)
        self._get_headings = cache(self._find_headings)

    def create_mention(self, value: ValueT, line: Line, start: int, end: int) -> Mention[ValueT]:
        return Mention(value, line, start, end, self.read_labels(line, start))

    def read_labels(self, line: Line, start: int) -> list[Label]:
        """Return the labels of the value that begins at the offset `start` of `line`."""
        labels, headings = self.find_labels(line), self._get_headings(line)
        if inline := [label for label in labels if label.start < start][-1:]:
            is_adjacent = VALUE_GAP_PATTERN.fullmatch(line.folded_text, inline[0].end, start)
            return [*(inline if is_adjacent else weaken_labels(inline)), *weaken_labels(headings)]
        # Some languages put the label after its value: "9:10発".
        trailing = [label for label in labels[:1] if label.end == len(line.text)]
        return [*headings, *weaken_labels(trailing)]

    def create_row_mention(self, value: ValueT, row: Row, start: int, end: int) -> Mention[ValueT]:
        """`start` and `end` are offsets into `row.text`. The mention is in the line at `start`."""
        line, line_start = row.locate_offset(start)
        return self.create_mention(
            value, line, line_start, min(line_start + end - start, len(line.text))
        )

    def _find_headings(self, line: Line) -> list[Label]:
        """Return the labels that other lines give to `line`."""
        column_labels = self._find_heading(line, self._layout.find_line_above)
        # In a list of labels and values, the line above belongs to another value.
        if any(has_value_on_right(label.line, self._layout) for label in column_labels):
            column_labels = weaken_labels(column_labels)
        row_labels = self._find_heading(line, self._layout.find_line_left_of)
        return [*row_labels, *(column_labels or self._find_caption(line))]

    def _find_caption(self, line: Line) -> list[Label]:
        """Return the labels in the smaller line below a large figure."""
        lower = self._layout.find_line_below(line)
        if not lower or lower.text_size > line.text_size or have_similar_size(line, lower):
            return []
        return weaken_labels(self.find_labels(lower)) if can_be_heading(lower) else []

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
        neighbors = follow_lines(line, find_neighbor, self._max_distance)
        for neighbor in neighbors:
            if (labels := self.find_labels(neighbor)) and can_be_heading(neighbor):
                is_adjacent = neighbor is neighbors[0] and self.is_label(neighbor)
                return labels if is_adjacent else weaken_labels(labels)
        return []


def can_be_heading(line: Line) -> bool:
    return not re.search("[1-9]", REMARK_PATTERN.sub("", line.text))


def has_value_on_right(line: Line, layout: Layout) -> bool:
    right_line = layout.find_line_right_of(line)
    return right_line is not None and not can_be_heading(right_line)
