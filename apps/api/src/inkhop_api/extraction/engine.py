"""The interface that the built-in and the model-server extraction engines implement."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Generic, Protocol, TypeVar

from inkhop_api.extraction.fields import CaptureKind
from inkhop_api.extraction.line import Line
from inkhop_api.extraction.schemas import BoundingBox, ReadingProblem, TextLine

ValueT_co = TypeVar("ValueT_co", covariant=True)


@dataclass(frozen=True)
class CaptureContext:
    captured_at: datetime
    # The phone's locale, which on a trip is not the locale of the photo.
    locale: str = "en-US"
    home_currency: str | None = None


@dataclass(frozen=True)
class ExtractionInput:
    jpeg_bytes: bytes
    context: CaptureContext
    kind_hint: CaptureKind | None = None
    text_lines: Sequence[TextLine] = ()


@dataclass(frozen=True)
class Candidate(Generic[ValueT_co]):
    """A field value before normalization, with the image region that it was read from."""

    value: ValueT_co
    region: BoundingBox | None = None
    is_uncertain: bool = False
    # Other readings, most plausible first.
    alternatives: Sequence[ValueT_co] = ()


# Keyed by the snake_case field names of the kind's model. A list field has a candidate per entry.
FieldCandidates = Mapping[str, Candidate[object] | Sequence[Candidate[object]] | None]


@dataclass(frozen=True)
class RawExtraction:
    kind: CaptureKind
    candidates: FieldCandidates
    recognized_text: str
    source_lang: str | None
    lines: Sequence[Line] = ()
    alternative_kinds: Sequence[CaptureKind] = ()
    reading_problem: ReadingProblem | None = None


class ExtractionEngine(Protocol):
    async def extract_candidates(self, extraction_input: ExtractionInput) -> RawExtraction: ...
