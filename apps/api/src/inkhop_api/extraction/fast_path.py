"""Extraction from the text lines that the phone recognized, and the checks that let it skip OCR."""

from dataclasses import dataclass, replace

from inkhop_api.extraction.barcodes.reader import read_barcode_extraction
from inkhop_api.extraction.engine import ExtractionInput, RawExtraction
from inkhop_api.extraction.field_values import FieldValue, FieldValues, get_value, is_poorly_read
from inkhop_api.extraction.image import decode_jpeg, measure_jpeg
from inkhop_api.extraction.kinds.registry import KINDS
from inkhop_api.extraction.layout.orientation import has_certain_orientation
from inkhop_api.extraction.layout.text_lines import convert_text_lines
from inkhop_api.extraction.parsing import parse_lines, parse_with_barcode

# Below this share of the phone's text, the server's OCR probably lacks the script.
MIN_SERVER_TEXT_SHARE = 0.6


@dataclass(frozen=True)
class PhoneExtraction:
    extraction: RawExtraction
    is_well_read: bool

    @property
    def is_sufficient(self) -> bool:
        return self.is_well_read and has_verified_fields(self.extraction)

    def reconcile_with(self, server_extraction: RawExtraction | None) -> RawExtraction:
        """Return the better of the two extractions, checked against the other."""
        if server_extraction is None:
            return compare_verbatim_fields(self.extraction, {})
        if self._is_better_than(server_extraction):
            return compare_verbatim_fields(self.extraction, server_extraction.field_values)
        return compare_verbatim_fields(server_extraction, self.extraction.field_values)

    def _is_better_than(self, server_extraction: RawExtraction) -> bool:
        min_text_length = MIN_SERVER_TEXT_SHARE * len(self.extraction.recognized_text)
        lacks_text = len(server_extraction.recognized_text) < min_text_length
        if self.is_well_read and (lacks_text or server_extraction.reading_problem):
            return True
        return (
            self.extraction.kind == server_extraction.kind
            and has_main_field(self.extraction)
            and not has_main_field(server_extraction)
        )


def parse_text_lines(extraction_input: ExtractionInput) -> PhoneExtraction | None:
    """Return None if every line is blank. A corrupt image raises, although it is not read."""
    context, kind_hint = extraction_input.context, extraction_input.kind_hint
    image_size = measure_jpeg(extraction_input.jpeg_bytes)
    if not (lines := convert_text_lines(extraction_input.text_lines, image_size)):
        return None
    extraction = parse_lines(lines, context, kind_hint)
    if format_names := KINDS[extraction.kind].searched_barcode_formats:
        image = decode_jpeg(extraction_input.jpeg_bytes, "L")
        if barcode := read_barcode_extraction(image, context, format_names):
            extraction = parse_with_barcode(lines, barcode, context, kind_hint)
    is_well_read = not is_poorly_read(lines) and has_certain_orientation(lines)
    return PhoneExtraction(extraction, is_well_read)


def has_main_field(extraction: RawExtraction) -> bool:
    main_fields = KINDS[extraction.kind].main_fields
    return any(get_value(extraction.field_values, name) for name in main_fields)


def has_verified_fields(extraction: RawExtraction) -> bool:
    kind, field_values = KINDS[extraction.kind], extraction.field_values
    has_failed_cross_check = any(
        isinstance(field_value, FieldValue) and field_value.is_uncertain
        for field_value in map(field_values.get, kind.cross_checked_fields)
    )
    has_verbatim_field = any(get_value(field_values, name) for name in kind.verbatim_fields)
    return has_main_field(extraction) and not has_failed_cross_check and not has_verbatim_field


def compare_verbatim_fields(extraction: RawExtraction, other_values: FieldValues) -> RawExtraction:
    """Flag each verbatim field that `other_values` does not confirm, and offer that reading."""
    field_values = dict(extraction.field_values)
    for name in KINDS[extraction.kind].verbatim_fields:
        field_value, other_value = field_values.get(name), get_value(other_values, name)
        if isinstance(field_value, FieldValue) and field_value.value != other_value:
            alternatives = [other_value, *field_value.alternatives]
            field_values[name] = replace(field_value, is_uncertain=True, alternatives=alternatives)
    return replace(extraction, field_values=field_values)
