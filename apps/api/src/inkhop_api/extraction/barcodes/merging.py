"""A barcode's fields outrank the printed text, which fills what the barcode lacks."""

from dataclasses import replace
from datetime import datetime

from inkhop_api.extraction.barcodes.reader import BarcodeExtraction
from inkhop_api.extraction.engine import Candidate, FieldCandidates

SCHEDULE_FIELD_NAMES = ("start", "end", "all_day")


def get_value(candidates: FieldCandidates, name: str) -> object:
    candidate = candidates.get(name)
    return candidate.value if isinstance(candidate, Candidate) else candidate


def merge_schedule(barcode: BarcodeExtraction, printed: FieldCandidates) -> FieldCandidates:
    """Return candidates whose start, end and all_day agree with each other."""
    encoded_start, printed_start = barcode.candidates.get("start"), get_value(printed, "start")
    if not (isinstance(encoded_start, Candidate) and isinstance(encoded_start.value, datetime)):
        return printed
    if not isinstance(printed_start, datetime) or get_value(printed, "all_day"):
        return barcode.candidates
    if barcode.kind != "boardingPass":
        return printed if encoded_start.is_uncertain else barcode.candidates

    # A boarding pass encodes the day of the year; only the print has the year and the time.
    if encoded_start.value.timetuple().tm_yday == printed_start.timetuple().tm_yday:
        return printed
    offset = encoded_start.value.date() - printed_start.date()
    return {
        name: replace(candidate, value=candidate.value + offset)
        for name, candidate in printed.items()
        if isinstance(candidate, Candidate) and isinstance(candidate.value, datetime)
    }


def merge_candidates(barcode: BarcodeExtraction, printed: FieldCandidates) -> FieldCandidates:
    encoded = barcode.candidates
    merged = {**printed, **{name: encoded[name] for name in encoded if get_value(encoded, name)}}
    if "start" in merged:
        schedule = merge_schedule(barcode, printed)
        merged |= {name: schedule.get(name) for name in SCHEDULE_FIELD_NAMES}
    return merged
