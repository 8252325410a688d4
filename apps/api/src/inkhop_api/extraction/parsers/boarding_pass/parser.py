import re

from inkhop_api.extraction.candidates import create_candidate
from inkhop_api.extraction.engine import Candidate, CaptureContext, FieldCandidates
from inkhop_api.extraction.keywords import load_keywords
from inkhop_api.extraction.layout.labels import find_labelled_values
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.layout.screenshots import remove_status_bar
from inkhop_api.extraction.parsers.boarding_pass.flight_time import (
    extract_boarding_note,
    extract_schedule,
)
from inkhop_api.extraction.parsers.boarding_pass.route import extract_route
from inkhop_api.extraction.values.flights import describe_flight, load_airports

KEYWORDS = load_keywords("boarding_pass")

# The weight of each keyword list that occurs in the text. Event tickets have seats and gates too.
WEIGHTS_BY_LIST_NAME = {
    "headings": 0.8,
    "flight": 0.35,
    "boarding": 0.35,
    "travel_words": 0.25,
    "seat": 0.2,
    "gate": 0.2,
    "departure": 0.15,
}

FLIGHT_NUMBER_PATTERN = re.compile(
    r"\b(?:[A-Z]{2,3}|[A-Z][0-9]|[0-9][A-Z]|[A-Z](?= [0-9]{3}))[ -]?[0-9]{1,4}\b(?![:/])"
)
UNLABELLED_FLIGHT_NUMBER_PATTERN = re.compile(r"\b(?![AP]M)[A-Z]{2} ?[0-9]{2,4}\b(?![:/])")
SEAT_PATTERN = re.compile(r"\b[0-9]{1,3} ?[A-L]\b")
GATE_PATTERN = re.compile(r"\b(?:[A-Z][ -]?)?[0-9]{1,3}[A-Z]?\b(?![:.])")
BOOKING_REFERENCE_PATTERN = re.compile(r"\b(?:[A-Z0-9]{6}|(?=.*[0-9])[A-Z0-9]{5,8})$")


def score_boarding_pass(layout: Layout, context: CaptureContext) -> float:
    return sum(
        weight
        for list_name, weight in WEIGHTS_BY_LIST_NAME.items()
        if KEYWORDS[list_name].search(layout.folded_text)
    )


def parse_boarding_pass(layout: Layout, context: CaptureContext) -> FieldCandidates:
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
) -> Candidate[str] | None:
    for value in find_labelled_values(layout, KEYWORDS[list_name]):
        if match := pattern.match(value.text.lstrip(" .:#")):
            return create_candidate(re.sub("[ -]", "", match[0]), [value.line])
    return None


def extract_unlabelled_code(layout: Layout, pattern: re.Pattern[str]) -> Candidate[str] | None:
    for row in layout.rows:
        if match := pattern.search(row.text):
            lines = row.get_lines_in_span(*match.span())
            return create_candidate(match[0].replace(" ", ""), lines, is_uncertain=True)
    return None
