"""From text lines to field candidates: layout, kind, then that kind's parser."""

from bisect import bisect
from collections.abc import Sequence
from dataclasses import replace
from itertools import accumulate

from inkhop_api.extraction.barcodes.reader import BarcodeExtraction
from inkhop_api.extraction.classifier import list_plausible_kinds
from inkhop_api.extraction.engine import CaptureContext, RawExtraction
from inkhop_api.extraction.fields import CaptureKind
from inkhop_api.extraction.kinds.bill.definition import is_settled
from inkhop_api.extraction.kinds.registry import KINDS
from inkhop_api.extraction.layout.page import Layout, build_layout
from inkhop_api.extraction.layout.rows import group_rows
from inkhop_api.extraction.line import Line
from inkhop_api.extraction.tickets.airports import load_airports_by_city
from inkhop_api.language_detection import (
    KEYWORD_LANGUAGES,
    load_keyword_tokens,
    load_language_identifier,
)

# These bound the time of a request. A dense page has about 5,000 characters.
MAX_CLASSIFIED_CHARACTER_COUNT = 6000
MAX_SEARCHED_CHARACTER_COUNT = 12_000


def preload_parser_data() -> None:
    """Load the files that the first request would otherwise wait for."""
    load_language_identifier()
    load_airports_by_city()
    for language in KEYWORD_LANGUAGES:
        load_keyword_tokens(language)


def parse_lines(
    lines: Sequence[Line], context: CaptureContext, kind_hint: CaptureKind | None = None
) -> RawExtraction:
    """Parse `lines`, which must not be empty, as `kind_hint`, or else as the top-ranked kind."""
    layout = build_layout(lines)
    leading_layout = truncate_layout(layout, MAX_CLASSIFIED_CHARACTER_COUNT)
    kinds = [kind_hint] if kind_hint else list_plausible_kinds(leading_layout, context)
    kind = KINDS[kinds[0]]
    has_body = "body" in kind.main_fields
    parsed_layout = layout if has_body else truncate_layout(layout, MAX_SEARCHED_CHARACTER_COUNT)
    field_values = kind.parse_layout(parsed_layout, context)
    return RawExtraction(
        kind.name, field_values, layout.text, layout.language, layout.lines, kinds[1:]
    )


def truncate_layout(layout: Layout, max_character_count: int) -> Layout:
    character_counts = list(accumulate(len(line.text) for line in layout.lines))
    line_count = bisect(character_counts, max_character_count) + 1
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
    # An invoice still has its payment code after it was paid.
    if barcode.kind == "bill" and not kind_hint and lines and is_settled(build_layout(lines)):
        return replace(parse_lines(lines, context, "receipt"), alternative_kinds=["bill"])

    kind = kind_hint or barcode.kind
    printed = parse_lines(lines, context, kind) if lines else RawExtraction(kind, {}, "", None)
    if kind != barcode.kind:
        return printed
    return replace(printed, field_values=barcode.merge_printed_values(printed.field_values))
