"""Construction of field candidates from the lines that they were read from."""

from collections.abc import Sequence
from typing import TypeVar

from inkhop_api.extraction.engine import Candidate
from inkhop_api.extraction.line import Line
from inkhop_api.extraction.schemas import BoundingBox

MIN_RELIABLE_CONFIDENCE = 0.85

ValueT = TypeVar("ValueT")


def create_candidate(
    value: ValueT, lines: Sequence[Line], *, is_uncertain: bool = False
) -> Candidate[ValueT]:
    """Return `value` with the region of `lines`. A poorly read line also makes it uncertain."""
    region = merge_regions([line.region for line in lines]) if lines else None
    return Candidate(value, region, is_uncertain or any(map(has_low_confidence, lines)))


def has_low_confidence(line: Line) -> bool:
    return line.confidence is not None and line.confidence < MIN_RELIABLE_CONFIDENCE


def merge_regions(regions: Sequence[BoundingBox]) -> BoundingBox:
    left, top = min(region.x for region in regions), min(region.y for region in regions)
    right = min(max(region.x + region.width for region in regions), 1)
    bottom = min(max(region.y + region.height for region in regions), 1)
    return BoundingBox(x=left, y=top, width=right - left, height=bottom - top)
