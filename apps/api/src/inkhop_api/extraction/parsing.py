"""From text lines to field candidates: layout, kind, then that kind's parser."""

from collections.abc import Sequence
from dataclasses import replace

from inkhop_api.extraction.barcodes.merging import merge_candidates
from inkhop_api.extraction.barcodes.reader import BarcodeExtraction
from inkhop_api.extraction.classifier import classify_layout
from inkhop_api.extraction.engine import CaptureContext, RawExtraction
from inkhop_api.extraction.fields import CaptureKind
from inkhop_api.extraction.layout import build_layout
from inkhop_api.extraction.line import Line
from inkhop_api.extraction.parsers.registry import PARSERS


def parse_lines(
    lines: Sequence[Line], context: CaptureContext, kind: CaptureKind | None = None
) -> RawExtraction:
    """Parse `lines`, which must not be empty, as `kind`, or else as the best-scoring kind."""
    layout = build_layout(lines)
    kind = kind or classify_layout(layout, context)
    candidates = PARSERS[kind].parse(layout, context)
    return RawExtraction(kind, candidates, layout.text, layout.language)


def parse_with_barcode(
    lines: Sequence[Line],
    barcode: BarcodeExtraction,
    context: CaptureContext,
    kind_hint: CaptureKind | None,
) -> RawExtraction:
    """`barcode` outranks `lines`, which may be empty, unless `kind_hint` names another kind."""
    kind = kind_hint or barcode.kind
    printed = parse_lines(lines, context, kind) if lines else RawExtraction(kind, {}, "", None)
    if kind != barcode.kind:
        return printed
    return replace(printed, candidates=merge_candidates(barcode, printed.candidates))
