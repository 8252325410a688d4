import re

from inkhop_api.extraction.engine import CaptureContext
from inkhop_api.extraction.field_values import FieldValue, FieldValues, create_field_value
from inkhop_api.extraction.keywords import load_keywords
from inkhop_api.extraction.kinds.boarding_pass.airports import describe_flight, load_airports
from inkhop_api.extraction.kinds.boarding_pass.flight_time import (
    extract_boarding_note,
    extract_schedule,
)
from inkhop_api.extraction.kinds.boarding_pass.route import extract_route
from inkhop_api.extraction.layout.labels import find_labelled_values
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.layout.screenshots import remove_status_bar

KEYWORDS = load_keywords("boarding_pass")


FLIGHT_NUMBER_PATTERN = re.compile(
    r"\b(?:[A-Z]{2,3}|[A-Z][0-9]|[0-9][A-Z]|[A-Z](?= [0-9]{3}))[ -]?[0-9]{1,4}\b(?![:/])"
)
UNLABELLED_FLIGHT_NUMBER_PATTERN = re.compile(r"\b(?![AP]M)[A-Z]{2} ?[0-9]{2,4}\b(?![:/])")
SEAT_PATTERN = re.compile(r"\b[0-9]{1,3} ?[A-L]\b")
GATE_PATTERN = re.compile(r"\b(?:[A-Z][ -]?)?[0-9]{1,3}[A-Z]?\b(?![:.])")
BOOKING_REFERENCE_PATTERN = re.compile(r"\b(?:[A-Z0-9]{6}|(?=.*[0-9])[A-Z0-9]{5,8})$")


def parse_boarding_pass(layout: Layout, context: CaptureContext) -> FieldValues:
    layout = remove_status_bar(layout)
    flight_number = extract_labelled_code(layout, "flight", FLIGHT_NUMBER_PATTERN)
    flight_number = flight_number or extract_unlabelled_code(
        layout, UNLABELLED_FLIGHT_NUMBER_PATTERN
    )
    seat = extract_labelled_code(layout, "seat", SEAT_PATTERN)
    route = extract_route(layout)
    origin, destination = (load_airports().get(stop.value) if stop else None for stop in route)
    return {
        **describe_flight(flight_number, *route),
        **extract_schedule(layout, context, origin, destination),
        "seat": seat or extract_unlabelled_code(layout, SEAT_PATTERN),
        "gate": extract_labelled_code(layout, "gate", GATE_PATTERN),
        "booking_reference": extract_labelled_code(
            layout, "booking_reference", BOOKING_REFERENCE_PATTERN
        ),
        "notes": extract_boarding_note(layout),
    }


def extract_labelled_code(
    layout: Layout, list_name: str, pattern: re.Pattern[str]
) -> FieldValue[str] | None:
    for value in find_labelled_values(layout, KEYWORDS[list_name]):
        if match := pattern.match(value.text.lstrip(" .:#")):
            return create_field_value(re.sub("[ -]", "", match[0]), [value.line])
    return None


def extract_unlabelled_code(layout: Layout, pattern: re.Pattern[str]) -> FieldValue[str] | None:
    for row in layout.rows:
        if match := pattern.search(row.text):
            lines = row.get_lines_in_span(*match.span())
            return create_field_value(match[0].replace(" ", ""), lines, is_uncertain=True)
    return None
