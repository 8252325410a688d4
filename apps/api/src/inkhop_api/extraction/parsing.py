"""From text lines to field candidates: layout, kind, then that kind's parser."""

from bisect import bisect
from collections.abc import Sequence
from dataclasses import replace
from itertools import accumulate

from inkhop_api.extraction.barcodes.reader import BarcodeExtraction
from inkhop_api.extraction.classifier import list_plausible_kinds
from inkhop_api.extraction.engine import CaptureContext, RawExtraction
from inkhop_api.extraction.fields import CaptureKind
from inkhop_api.extraction.kinds.registry import KINDS
from inkhop_api.extraction.layout.page import Layout, build_layout
from inkhop_api.extraction.layout.rows import group_rows
from inkhop_api.extraction.line import Line

# Bounds the time spent searching for fields. A dense page has about a quarter of this.
MAX_SEARCHED_CHARACTER_COUNT = 20_000


def parse_lines(
    lines: Sequence[Line], context: CaptureContext, kind_hint: CaptureKind | None = None
) -> RawExtraction:
    """Parse `lines`, which must not be empty, as `kind_hint`, or else as the top-ranked kind."""
    layout = build_layout(lines)
    leading_layout = truncate_layout(layout)
    kinds = [kind_hint] if kind_hint else list_plausible_kinds(leading_layout, context)
    kind = KINDS[kinds[0]]
    field_values = kind.parse_layout(
        layout if "body" in kind.main_fields else leading_layout, context
    )
    return RawExtraction(
        kind.name, field_values, layout.text, layout.language, layout.lines, kinds[1:]
    )


def truncate_layout(layout: Layout) -> Layout:
    character_counts = list(accumulate(len(line.text) for line in layout.lines))
    line_count = bisect(character_counts, MAX_SEARCHED_CHARACTER_COUNT) + 1
    if line_count >= len(layout.lines):
        return layout
    return replace(layout, rows=group_rows(layout.lines[:line_count]))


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
    return replace(printed, field_values=barcode.merge_printed_values(printed.field_values))
