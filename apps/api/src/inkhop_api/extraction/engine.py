"""The interface that the built-in and the model-server extraction engines implement."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from inkhop_api.extraction.field_values import FieldValues
from inkhop_api.extraction.fields import CaptureKind
from inkhop_api.extraction.line import Line
from inkhop_api.extraction.schemas import ReadingProblem, TextLine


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
class RawExtraction:
    kind: CaptureKind
    field_values: FieldValues
    recognized_text: str
    source_lang: str | None
    lines: Sequence[Line] = ()
    alternative_kinds: Sequence[CaptureKind] = ()
    reading_problem: ReadingProblem | None = None


class ExtractionEngine(Protocol):
    async def extract_field_values(self, extraction_input: ExtractionInput) -> RawExtraction: ...
