"""A stay, from check-in to check-out."""

from inkhop_api.extraction.field_values import FieldValue, FieldValues
from inkhop_api.extraction.kinds.booking.details import extract_room
from inkhop_api.extraction.kinds.booking.names import describe_location, rank_titles, rank_venues
from inkhop_api.extraction.kinds.booking.phrases import find_phrases
from inkhop_api.extraction.tickets.ticket import Ticket
from inkhop_api.extraction.tickets.time_roles import (
    TimeRole,
    combine_mentions,
    rank_days,
    rank_times,
)

CHECK_IN_LABELS = ("booking.check_in", "tickets.arrival")
CHECK_OUT_LABELS = ("booking.check_out", "tickets.departure")
CHECK_IN = TimeRole(CHECK_IN_LABELS, CHECK_OUT_LABELS)
CHECK_OUT = TimeRole(CHECK_OUT_LABELS, CHECK_IN_LABELS, "end")


def parse_stay(ticket: Ticket) -> FieldValues:
    phrases = find_phrases(ticket)
    hotel = rank_venues(ticket, phrases, ("booking.lodgings", "chains.lodging"), ())
    title = rank_titles(ticket, phrases, hotel, (), is_visit=True)
    return {
        **extract_stay_times(ticket),
        "title": title,
        "location": describe_location(ticket, phrases, hotel, title.value),
        "seat": extract_room(ticket, phrases),
        "category": FieldValue("lodging"),
    }


def extract_stay_times(ticket: Ticket) -> FieldValues:
    """A stay without a check-in time lasts whole days."""
    first_day = rank_days(ticket, CHECK_IN, ticket.days)
    check_in = rank_times(ticket, CHECK_IN, ticket.times, first_day.value)
    start = combine_mentions(first_day, check_in)
    if not first_day.value:
        return {"start": start}
    later_days = [day for day in ticket.days if day.value > first_day.value.value]
    last_day = rank_days(ticket, CHECK_OUT, later_days)
    if not check_in.value:
        end = combine_mentions(last_day, FieldValue(None))
        return {"start": start, "end": end, "all_day": FieldValue(True)}
    other_times = [time for time in ticket.times if time is not check_in.value]
    check_out = rank_times(ticket, CHECK_OUT, other_times, last_day.value)
    end = combine_mentions(last_day, check_out)
    return {"start": start, "end": end.flag_if(not check_out.value)}
