"""The boarding, departure and arrival times of a flight, each in the local time of its airport."""

from dataclasses import replace
from datetime import datetime

from inkhop_api.extraction.dates.schedule import add_days
from inkhop_api.extraction.field_values import FieldValue, FieldValues
from inkhop_api.extraction.kinds.boarding_pass.route import infer_time_zone
from inkhop_api.extraction.tickets.journey_times import (
    DEPARTURE,
    STOP,
    rank_arrival_times,
    resolve_arrival,
)
from inkhop_api.extraction.tickets.stops import Route
from inkhop_api.extraction.tickets.ticket import Ticket, TimeMention
from inkhop_api.extraction.tickets.time_roles import (
    TimeRole,
    combine_mentions,
    rank_days,
    rank_labelled_times,
    rank_times,
)

BOARDING = TimeRole(("boarding_pass.boarding",), ("boarding_pass.gate_closing", *STOP.own_labels))
GATE_CLOSING = TimeRole(("boarding_pass.gate_closing",), STOP.own_labels)


def extract_flight_times(ticket: Ticket, route: Route) -> FieldValues:
    """Without a departure time, the start is uncertain: the boarding time, or the whole day."""
    day = rank_days(ticket, DEPARTURE, ticket.days)
    departure = rank_times(ticket, DEPARTURE, ticket.times, day.value)
    boarding = rank_labelled_times(ticket, BOARDING, day.value)
    if not departure.value:
        earlier = boarding if boarding.value else rank_labelled_times(ticket, GATE_CLOSING, None)
        departure = replace(earlier if earlier.value else departure, is_uncertain=True)
    start = combine_mentions(day, departure)
    if departure.value and not day.value:
        assumed_start = datetime.combine(ticket.context.captured_at, departure.value.value)
        start = replace(start, value=assumed_start, lines=departure.lines, is_uncertain=True)

    origin_zone, destination_zone = (infer_time_zone(stop, ticket.vocabulary) for stop in route)
    end = None
    if departure.value and origin_zone.value and destination_zone.value:
        arrival = rank_arrival_times(ticket, departure.value, includes_connections=False)
        end = resolve_arrival(start, arrival, (origin_zone.value, destination_zone.value))
    return {
        "start": start,
        "end": end,
        "all_day": FieldValue(bool(day.value and not departure.value)),
        "boarding_time": resolve_boarding(
            start.value, boarding.flag_if(day.is_uncertain or not day.value)
        ),
        "time_zone": origin_zone,
        "destination_time_zone": destination_zone,
    }


def resolve_boarding(
    departure: datetime | None, boarding: FieldValue[TimeMention | None]
) -> FieldValue[datetime] | None:
    if not departure or not boarding.value:
        return None
    is_before_midnight = boarding.value.value > departure.time()
    day = add_days(departure.date(), -is_before_midnight)
    boarding_time = datetime.combine(day, boarding.value.value)
    return FieldValue(boarding_time, boarding.lines, boarding.is_uncertain)
