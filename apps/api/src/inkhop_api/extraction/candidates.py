"""Construction of field candidates from the lines that they were read from."""

from collections.abc import Sequence
from dataclasses import replace
from typing import TypeVar

from inkhop_api.extraction.engine import Candidate
from inkhop_api.extraction.line import Line, merge_regions

MIN_RELIABLE_CONFIDENCE = 0.85
MAX_POORLY_READ_SHARE = 0.25

ValueT = TypeVar("ValueT")


def create_candidate(
    value: ValueT, lines: Sequence[Line], *, is_uncertain: bool = False
) -> Candidate[ValueT]:
    """Return `value` with the region of `lines`. A poorly read line also makes it uncertain."""
    region = merge_regions([line.region for line in lines]) if lines else None
    return Candidate(value, region, is_uncertain or any(map(has_low_confidence, lines)))


def create_text_candidate(text: str, lines: Sequence[Line]) -> Candidate[str]:
    """Return a text of many lines, which one poorly read line does not make uncertain."""
    return replace(create_candidate(text, lines), is_uncertain=is_poorly_read(lines))


def has_low_confidence(line: Line) -> bool:
    return line.confidence is not None and line.confidence < MIN_RELIABLE_CONFIDENCE


def is_poorly_read(lines: Sequence[Line]) -> bool:
    """Return whether a large share of the characters of `lines` have a low confidence."""
    poorly_read_length = sum(len(line.text) for line in lines if has_low_confidence(line))
    return poorly_read_length > MAX_POORLY_READ_SHARE * sum(len(line.text) for line in lines)
