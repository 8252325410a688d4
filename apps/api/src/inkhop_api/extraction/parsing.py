"""From text lines to field candidates: layout, kind, then that kind's parser."""

from collections.abc import Sequence

from inkhop_api.extraction.classifier import classify_layout
from inkhop_api.extraction.engine import CaptureContext, RawExtraction
from inkhop_api.extraction.fields import CaptureKind
from inkhop_api.extraction.layout import build_layout
from inkhop_api.extraction.line import Line
from inkhop_api.extraction.parsers.registry import PARSERS
from inkhop_api.language_detection import detect_language


def parse_lines(
    lines: Sequence[Line], context: CaptureContext, kind: CaptureKind | None = None
) -> RawExtraction:
    """Parse `lines`, which must not be empty, as `kind`, or else as the best-scoring kind."""
    layout = build_layout(lines)
    kind = kind or classify_layout(layout, context)
    candidates = PARSERS[kind].parse(layout, context)
    return RawExtraction(kind, candidates, layout.text, detect_language(layout.text))
