"""The first leg of an IATA bar-coded boarding pass (BCBP, Resolution 792)."""

import re
from calendar import isleap
from dataclasses import replace
from datetime import date, datetime, time, timedelta

from inkhop_api.extraction.barcodes.merging import prefer_encoded_values, replace_event_times
from inkhop_api.extraction.dates.resolution import list_adjacent_years, select_nearest_date
from inkhop_api.extraction.engine import CaptureContext
from inkhop_api.extraction.field_values import FieldValue, FieldValues, get_value
from inkhop_api.extraction.kinds.boarding_pass.airports import describe_flight

BCBP_PATTERN = re.compile(
    r"""M(?P<leg_count>[1-9]) (?P<passenger>.{20}) (?P<ticket_type>.) (?P<booking_reference>.{7})
    (?P<origin>[A-Z]{3}) (?P<destination>[A-Z]{3}) (?P<carrier>.{3}) (?P<flight>.{5})
    (?P<day_of_year>[0-9]{3}|[ ]{3}) (?P<cabin>.) (?P<seat>.{4})""",
    re.VERBOSE,
)
# Passengers without a seat have a status such as "GATE" or "INF" in the seat field.
SEAT_PATTERN = re.compile(r"[1-9][0-9]*[A-Z]")


def resolve_day_of_year(day_of_year: int, reference: date) -> date | None:
    """Return the date nearest to `reference`, since the barcode encodes no year."""
    dates = [
        date(year, 1, 1) + timedelta(days=day_of_year - 1)
        for year in list_adjacent_years(reference)
        if 1 <= day_of_year <= 365 + isleap(year)
    ]
    return select_nearest_date(dates, reference, "future")


def parse_bcbp(payload: str, context: CaptureContext) -> FieldValues | None:
    if not (match := BCBP_PATTERN.match(payload)):
        return None
    flight_number = match["carrier"].strip() + match["flight"].strip().lstrip("0")
    seat = SEAT_PATTERN.search(match["seat"])
    day = resolve_day_of_year(int(match["day_of_year"].strip() or 0), context.captured_at.date())
    return {
        **describe_flight(
            FieldValue(flight_number), FieldValue(match["origin"]), FieldValue(match["destination"])
        ),
        "start": FieldValue(datetime.combine(day, time.min)) if day else None,
        "all_day": FieldValue(True) if day else None,
        "seat": FieldValue(seat[0]) if seat else None,
        "booking_reference": FieldValue(match["booking_reference"].strip()),
    }


def merge_bcbp(encoded: FieldValues, printed: FieldValues) -> FieldValues:
    merged = prefer_encoded_values(encoded, printed)
    return replace_event_times(merged, select_flight_times(encoded, printed))


def select_flight_times(encoded: FieldValues, printed: FieldValues) -> FieldValues:
    """The barcode holds the day of the year; only the print has the year and the time."""
    encoded_start, printed_start = get_value(encoded, "start"), get_value(printed, "start")
    if not isinstance(encoded_start, datetime):
        return printed
    if not isinstance(printed_start, datetime) or get_value(printed, "all_day"):
        return encoded
    if encoded_start.timetuple().tm_yday == printed_start.timetuple().tm_yday:
        return printed
    offset = encoded_start.date() - printed_start.date()
    return {
        name: replace(field_value, value=field_value.value + offset)
        for name, field_value in printed.items()
        if isinstance(field_value, FieldValue) and isinstance(field_value.value, datetime)
    }
