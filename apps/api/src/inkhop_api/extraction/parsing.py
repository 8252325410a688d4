"""From text lines to field candidates: layout, kind, then that kind's parser."""

from bisect import bisect
from collections.abc import Sequence
from dataclasses import replace
from itertools import accumulate

from inkhop_api.extraction.barcodes.merging import merge_candidates
from inkhop_api.extraction.barcodes.reader import BarcodeExtraction
from inkhop_api.extraction.classifier import classify_layout
from inkhop_api.extraction.engine import CaptureContext, RawExtraction
from inkhop_api.extraction.fields import CaptureKind
from inkhop_api.extraction.layout.page import Layout, build_layout
from inkhop_api.extraction.line import Line
from inkhop_api.extraction.parsers.registry import PARSERS

# Bounds the time spent searching for fields. A dense page has about a quarter of this.
MAX_SEARCHED_CHARACTER_COUNT = 20_000


def parse_lines(
    lines: Sequence[Line], context: CaptureContext, kind: CaptureKind | None = None
) -> RawExtraction:
    """Parse `lines`, which must not be empty, as `kind`, or else as the best-scoring kind."""
    layout = build_layout(lines)
    leading_layout = truncate_layout(layout)
    kind = kind or classify_layout(leading_layout, context)
    parser = PARSERS[kind]
    candidates = parser.parse(layout if "body" in parser.main_fields else leading_layout, context)
    return RawExtraction(kind, candidates, layout.text, layout.language, layout.lines)


def truncate_layout(layout: Layout) -> Layout:
    character_counts = list(accumulate(len(line.text) for line in layout.lines))
    line_count = bisect(character_counts, MAX_SEARCHED_CHARACTER_COUNT) + 1
    return build_layout(layout.lines[:line_count]) if line_count < len(layout.lines) else layout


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
