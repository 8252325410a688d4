"""The departure and the arrival of a flight, a train, a bus or a ferry."""

from collections.abc import Sequence
from datetime import date, datetime, time, timedelta
from itertools import dropwhile
from zoneinfo import ZoneInfo

from inkhop_api.extraction.dates.schedule import add_days
from inkhop_api.extraction.field_values import FieldValue, convert_value
from inkhop_api.extraction.ranking import Candidate, rank_candidates
from inkhop_api.extraction.tickets.ticket import Ticket, TimeMention
from inkhop_api.extraction.tickets.time_roles import (
    DAY_BOUNDARIES,
    TimeRole,
    can_have_role,
    weigh_labels,
)

ARRIVAL_WEIGHTS = {
    "prior": -2.0,
    "has_own_label": 3.5,
    "has_other_label": -3.0,
    "has_unrelated_label": -8.0,
    "ends_itinerary": 2.0,
    "is_aligned_with_departure": 1.0,
    "precedes_departure": -2.0,
}
MAX_CONNECTION_TIME = timedelta(hours=3)
# Across the date line, a flight lands on the day before it leaves, or two days after.
ARRIVAL_DAY_OFFSETS = (-1, 0, 1, 2)

ORIGIN_LABELS = ("tickets.departure", "tickets.origin")
DESTINATION_LABELS = ("tickets.arrival", "tickets.destination")
BOARDING_LABELS = ("boarding_pass.boarding", "boarding_pass.gate_closing")
DEPARTURE = TimeRole(ORIGIN_LABELS, (*DESTINATION_LABELS, *BOARDING_LABELS))
ARRIVAL = TimeRole(DESTINATION_LABELS, (*ORIGIN_LABELS, *BOARDING_LABELS))
STOP = TimeRole((*ORIGIN_LABELS, *DESTINATION_LABELS), BOARDING_LABELS)


def rank_arrival_times(
    ticket: Ticket, departure: TimeMention, *, includes_connections: bool
) -> FieldValue[TimeMention | None]:
    """Return the arrival of the first leg, or if `includes_connections` that of the last."""
    # Summaries before and after the timetable may repeat the departure.
    repetitions = (item for item in reversed(ticket.times) if item == departure)
    itineraries = (list_itinerary(ticket, item) for item in repetitions)
    itinerary = next((times for times in itineraries if len(times) > 1), [departure])
    final_arrival = find_final_arrival(itinerary if includes_connections else itinerary[:2])
    candidates = [
        Candidate(
            mention,
            [mention.line],
            {
                **weigh_labels(ARRIVAL, mention),
                "ends_itinerary": mention is final_arrival,
                "is_aligned_with_departure": ticket.are_in_one_row(mention, itinerary[0])
                or mention.line.measure_horizontal_overlap(itinerary[0].line) > 0,
                "precedes_departure": measure_interval(mention.value, departure.value)
                < MAX_CONNECTION_TIME,
            },
        )
        for mention in ticket.times
        if mention != departure
    ]
    return rank_candidates(candidates, ARRIVAL_WEIGHTS)


def list_itinerary(ticket: Ticket, departure: TimeMention) -> list[TimeMention]:
    """Return `departure` and the distinct times of the stops that are printed after it."""
    later_times = dropwhile(lambda item: item is not departure, ticket.times)
    stop_times = (
        item
        for item in later_times
        if can_have_role(ticket, STOP, item) and item.value not in DAY_BOUNDARIES
    )
    return remove_durations(list(dict.fromkeys([departure, *stop_times])))


def remove_durations(times: Sequence[TimeMention]) -> list[TimeMention]:
    """Return `times` without a "1h57" that is printed between or after 08h59 and 10h56."""
    durations = {
        measure_interval(first.value, last.value)
        for index, first in enumerate(times)
        for last in times[index + 1 :]
    }
    is_duration = [measure_interval(time.min, item.value) in durations for item in times]
    return [item for index, item in enumerate(times) if index == 0 or not is_duration[index]]


def find_final_arrival(times: Sequence[TimeMention]) -> TimeMention | None:
    """`times` alternate between departures and arrivals. A long stop precedes the return trip."""
    arrivals, connections = times[1::2], times[2:-1:2]
    for arrival, connection in zip(arrivals, connections, strict=False):
        if measure_interval(arrival.value, connection.value) > MAX_CONNECTION_TIME:
            return arrival
        if arrival.day and connection.day and connection.day != arrival.day:
            return arrival
    return arrivals[-1] if arrivals else None


def measure_interval(start: time, end: time) -> timedelta:
    return (datetime.combine(date.min, end) - datetime.combine(date.min, start)) % timedelta(days=1)


def resolve_arrival(
    departure: FieldValue[datetime | None],
    arrival: FieldValue[TimeMention | None],
    time_zones: tuple[str, str] = ("UTC", "UTC"),
) -> FieldValue[datetime | None]:
    """Return `arrival` on its printed day, or else on the first day that puts it after `departure`.

    `time_zones` are those of the origin and of the destination.
    """
    if not (start := departure.value):
        return FieldValue(None)
    origin_zone, destination_zone = map(ZoneInfo, time_zones)

    def resolve_day(mention: TimeMention) -> datetime | None:
        printed_days = [mention.day.value] if mention.day and not mention.day.is_ambiguous else []
        days = [*printed_days, *(add_days(start.date(), offset) for offset in ARRIVAL_DAY_OFFSETS)]
        ends = (datetime.combine(day, mention.value, destination_zone) for day in days)
        end = next((end for end in ends if end > start.replace(tzinfo=origin_zone)), None)
        return end and end.replace(tzinfo=None)

    return convert_value(arrival, resolve_day).flag_if(departure.is_uncertain)
