"""One dated entry of a schedule."""

from collections.abc import Sequence
from dataclasses import dataclass

from inkhop_api.extraction.dates.schedule import DayRange
from inkhop_api.extraction.dates.time_spans import TimeSpan
from inkhop_api.extraction.line import Line


@dataclass(frozen=True)
class Entry:
    days: DayRange
    times: TimeSpan | None
    title: str | None
    location: str | None
    lines: Sequence[Line]
    is_uncertain: bool
