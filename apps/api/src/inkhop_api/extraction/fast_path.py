"""Extraction from the text lines that the phone recognized, and the checks that let it skip OCR."""

from dataclasses import dataclass

from inkhop_api.extraction.barcodes.reader import read_barcode_extraction
from inkhop_api.extraction.candidates import is_poorly_read
from inkhop_api.extraction.engine import Candidate, ExtractionInput, RawExtraction
from inkhop_api.extraction.image import decode_jpeg, measure_jpeg
from inkhop_api.extraction.layout.orientation import has_certain_orientation
from inkhop_api.extraction.layout.text_lines import convert_text_lines
from inkhop_api.extraction.parsers.registry import PARSERS
from inkhop_api.extraction.parsing import parse_lines, parse_with_barcode

# Decoding the image takes longer than parsing, so other kinds are not searched for a barcode.
# A QR code with little text beside it is classified as a sign or as other.
BARCODE_KINDS = ("businessCard", "poster", "boardingPass", "sign", "other")
# Below this share of the phone's text, the server's OCR probably lacks the script.
MIN_SERVER_TEXT_SHARE = 0.6


@dataclass(frozen=True)
class PhoneExtraction:
    extraction: RawExtraction
    is_well_read: bool

    @property
    def is_sufficient(self) -> bool:
        return self.is_well_read and has_verified_fields(self.extraction)

    def is_better_than(self, server_extraction: RawExtraction) -> bool:
        server_text_share = len(server_extraction.recognized_text) / len(
            self.extraction.recognized_text
        )
        if self.is_well_read and server_text_share < MIN_SERVER_TEXT_SHARE:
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
    if extraction.kind in BARCODE_KINDS and (
        barcode := read_barcode_extraction(decode_jpeg(extraction_input.jpeg_bytes), context)
    ):
        extraction = parse_with_barcode(lines, barcode, context, kind_hint)
    is_well_read = not is_poorly_read(lines) and has_certain_orientation(lines)
    return PhoneExtraction(extraction, is_well_read)


def has_main_field(extraction: RawExtraction) -> bool:
    candidates = (extraction.candidates.get(name) for name in PARSERS[extraction.kind].main_fields)
    return any(
        candidate.value if isinstance(candidate, Candidate) else candidate
        for candidate in candidates
    )


def has_verified_fields(extraction: RawExtraction) -> bool:
    candidates = map(extraction.candidates.get, PARSERS[extraction.kind].cross_checked_fields)
    return has_main_field(extraction) and not any(
        isinstance(candidate, Candidate) and candidate.is_uncertain for candidate in candidates
    )
