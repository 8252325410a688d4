"""Boarding passes."""

import re

from inkhop_api.extraction.barcodes.search import ALL_FORMATS
from inkhop_api.extraction.engine import CaptureContext
from inkhop_api.extraction.field_values import FieldValue, FieldValues
from inkhop_api.extraction.fields import EventFields, LocalDateTime, Text, TimeZone
from inkhop_api.extraction.kinds.boarding_pass.barcode import merge_bcbp, parse_bcbp
from inkhop_api.extraction.kinds.boarding_pass.flight_times import extract_flight_times
from inkhop_api.extraction.kinds.boarding_pass.passenger import extract_passenger
from inkhop_api.extraction.kinds.boarding_pass.route import describe_flight, extract_route
from inkhop_api.extraction.kinds.definition import KindDefinition
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.ranking import Candidate, rank_candidates
from inkhop_api.extraction.tickets.reference import extract_reference
from inkhop_api.extraction.tickets.ticket import Ticket

EVIDENCE_WEIGHTS = {
    "prior": -3.5,
    "boarding_pass.headings": 4.5,
    "boarding_pass.flight": 3.0,
    "boarding_pass.boarding": 2.5,
    "boarding_pass.seat": 2.0,
    "boarding_pass.gate": 2.0,
}


CODE_WEIGHTS = {
    "prior": 0.5,
    "has_own_label": 4.0,
    "has_other_label": -2.0,
    "is_small_print": -4.0,
    "is_quantity": -3.0,
}
LABELS = (
    "boarding_pass.carrier",
    "boarding_pass.flight",
    "boarding_pass.seat",
    "boarding_pass.gate",
    "boarding_pass.other_labels",
)

CARRIER = "(?:[A-Z]{2,3}|[A-Z][0-9]|[0-9][A-Z])"
CARRIER_PATTERN = re.compile(rf"\b{CARRIER}$", re.ASCII)
FLIGHT_NUMBER_PATTERN = re.compile(
    rf"\b(?:(?:{CARRIER}|[A-Z](?= [0-9]{{3}}))[ -]?)?[0-9]{{1,4}}\b", re.ASCII
)
UNLABELLED_FLIGHT_NUMBER_PATTERN = re.compile("[A-Z]{2} ?[0-9]{2,4}")
SEAT_PATTERN = re.compile(r"\b[0-9]{1,3} ?[A-L]\b", re.ASCII)
GATE_PATTERN = re.compile(r"\b(?:[A-Z][ -]?)?[0-9]{1,3}(?: ?[A-Z])?\b", re.ASCII)


class BoardingPassFields(EventFields):
    """`boardingTime` and `start` are in `timeZone`, and `end` is in `destinationTimeZone`."""

    flight_number: Text | None = None
    origin: Text | None = None
    destination: Text | None = None
    origin_city: Text | None = None
    destination_city: Text | None = None
    passenger: Text | None = None
    seat: Text | None = None
    gate: Text | None = None
    booking_reference: Text | None = None
    boarding_time: LocalDateTime | None = None
    destination_time_zone: TimeZone | None = None


def parse_boarding_pass(layout: Layout, context: CaptureContext) -> FieldValues:
    ticket = Ticket(layout, context, LABELS)
    route = extract_route(ticket)
    return {
        **describe_flight(extract_flight_number(ticket), route),
        **extract_flight_times(ticket, route),
        "passenger": extract_passenger(ticket),
        "seat": extract_code(ticket, "boarding_pass.seat", SEAT_PATTERN, SEAT_PATTERN),
        "gate": extract_code(ticket, "boarding_pass.gate", GATE_PATTERN),
        "booking_reference": extract_reference(ticket),
    }


def extract_flight_number(ticket: Ticket) -> FieldValue[str | None]:
    """Some passes print the airline's code and the number under separate labels."""
    number = extract_code(
        ticket, "boarding_pass.flight", FLIGHT_NUMBER_PATTERN, UNLABELLED_FLIGHT_NUMBER_PATTERN
    )
    if not number.value or not number.value.isdigit():
        return number
    carrier = extract_code(ticket, "boarding_pass.carrier", CARRIER_PATTERN)
    is_uncertain = number.is_uncertain or not carrier.value
    return FieldValue(f"{carrier.value or ''}{number.value}", number.lines, is_uncertain)


def extract_code(
    ticket: Ticket,
    label_list: str,
    pattern: re.Pattern[str],
    unlabelled_pattern: re.Pattern[str] | None = None,
) -> FieldValue[str | None]:
    """Return the labelled match of `pattern`, or as a guess one that fits `unlabelled_pattern`."""
    candidates = []
    for mention in ticket.find_mentions(pattern):
        has_own_label = mention.has_direct_label(label_list)
        evidence = {
            "has_own_label": has_own_label,
            "has_other_label": mention.has_direct_label() and not has_own_label,
            "is_quantity": mention.is_quantity,
            "is_small_print": mention.line in ticket.small_print,
        }
        if has_own_label or (unlabelled_pattern and unlabelled_pattern.fullmatch(mention.value)):
            code = re.sub("[ -]", "", mention.value)
            candidates.append(Candidate(code, [mention.line], evidence))
    return rank_candidates(candidates, CODE_WEIGHTS)


BOARDING_PASS = KindDefinition(
    name="boardingPass",
    description="A boarding pass for a flight",
    field_model=BoardingPassFields,
    evidence_weights=EVIDENCE_WEIGHTS,
    parse_layout=parse_boarding_pass,
    barcode_parsers=(parse_bcbp,),
    merge_barcode=merge_bcbp,
    searched_barcode_formats=ALL_FORMATS,
    main_fields=("start",),
    action_confidences={"createEvent": 0.96, "createReminder": 0.5},
)
