"""A value together with its position on a ticket and its labels."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import date, time
from typing import Generic, Literal, TypeVar

from inkhop_api.extraction.line import Line
from inkhop_api.extraction.tickets.labels import Label

# The cells of one row belong together across gaps that would separate two rows.
HORIZONTAL_DISTANCE_FACTOR = 0.2
QUANTITY_PATTERN = re.compile(r"[0-9]{1,2} ?[^\W\d]?[a-zà-ÿа-я](?![a-z]*[0-9])")

ValueT_co = TypeVar("ValueT_co", covariant=True)
RangeSide = Literal["start", "end"]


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


@dataclass(frozen=True, eq=False)
class DayMention(Mention[date]):
    is_ambiguous: bool
    may_be_fraction: bool
    range_side: RangeSide | None = None


@dataclass(frozen=True, eq=False)
class TimeMention(Mention[time]):
    # True for "7:30", which may also mean 19:30.
    is_period_ambiguous: bool
    # The date that is printed in the same row, or directly above or below.
    day: DayMention | None = None
    range_side: RangeSide | None = None
