"""A journey, from its departure to its final arrival."""

from inkhop_api.extraction.field_values import FieldValue, FieldValues, get_value
from inkhop_api.extraction.kinds.boarding_pass.definition import parse_boarding_pass
from inkhop_api.extraction.kinds.booking.details import extract_seat, join_details
from inkhop_api.extraction.tickets.journey_times import (
    DEPARTURE,
    rank_arrival_times,
    resolve_arrival,
)
from inkhop_api.extraction.tickets.stops import extract_named_route
from inkhop_api.extraction.tickets.ticket import Ticket, TimeMention
from inkhop_api.extraction.tickets.time_roles import combine_mentions, rank_days, rank_times

# A flight's confirmation gives these as its boarding pass does.
FLIGHT_FIELDS = (
    "title",
    "start",
    "end",
    "all_day",
    "time_zone",
    "destination_time_zone",
    "location",
    "seat",
)


def parse_journey(ticket: Ticket) -> FieldValues:
    field_values = parse_flight(ticket) or parse_surface_journey(ticket)
    return {**field_values, "category": FieldValue("travel")}


def parse_flight(ticket: Ticket) -> FieldValues | None:
    has_flight_keyword = any(
        ticket.vocabulary.has_keyword(line.folded_text, "boarding_pass.flight")
        for line in ticket.layout.lines
        if line not in ticket.small_print
    )
    flight = parse_boarding_pass(ticket.layout, ticket.context) if has_flight_keyword else {}
    if not get_value(flight, "time_zone"):
        return None
    return {name: flight[name] for name in FLIGHT_FIELDS} | {
        "destination": flight["destination_city"]
    }


def parse_surface_journey(ticket: Ticket) -> FieldValues:
    day = rank_days(ticket, DEPARTURE, ticket.days)
    departure = rank_times(ticket, DEPARTURE, ticket.times, day.value)
    arrival: FieldValue[TimeMention | None] = FieldValue(None)
    if departure.value:
        arrival = rank_arrival_times(ticket, departure.value, includes_connections=True)
    origin, destination = route = extract_named_route(ticket, departure.value, arrival.value)
    start = combine_mentions(day, departure)
    return {
        "title": FieldValue(
            " → ".join(stop.value for stop in route if stop.value),
            [*origin.lines, *destination.lines],
            any(stop.is_uncertain or not stop.value for stop in route),
        ),
        "start": start,
        "end": resolve_arrival(start, arrival),
        "all_day": FieldValue(bool(day.value and not departure.value)),
        "location": origin,
        "destination": destination,
        "seat": extract_seat(ticket),
        "notes": join_details(ticket, ("booking.vehicle", "booking.platform")),
    }
