"""Whether a booking is for a stay, a journey or an event."""

from typing import Literal

from typing_extensions import TypeAliasType

from inkhop_api.extraction.field_values import FieldValue
from inkhop_api.extraction.kinds.booking.stay import CHECK_IN, CHECK_OUT
from inkhop_api.extraction.ranking import Candidate, rank_candidates, scale_count
from inkhop_api.extraction.tickets.stops import extract_named_route
from inkhop_api.extraction.tickets.ticket import Ticket
from inkhop_api.extraction.tickets.time_roles import is_labelled, weigh_labels

BookingType = TypeAliasType("BookingType", Literal["stay", "journey", "event"])

BOOKING_TYPE_WEIGHTS = {
    "is_default": 1.5,
    "keywords": 2.0,
    "small_print_keywords": 0.5,
    "departs_after_arrival": 5.0,
    "has_one_day": -3.0,
    "has_route": 4.0,
}
KEYWORD_LISTS: dict[BookingType, tuple[str, ...]] = {
    "event": ("booking.events", "booking.attractions", "booking.doors", "booking.row"),
    "stay": ("booking.stays", "booking.check_out"),
    "journey": ("booking.journeys", "booking.platform"),
}


def classify_booking(ticket: Ticket) -> FieldValue[BookingType | None]:
    count_keywords, lines = ticket.vocabulary.count_keywords, ticket.layout.lines
    main_text = "\n".join(line.folded_text for line in lines if line not in ticket.small_print)
    small_print = "\n".join(line.folded_text for line in ticket.small_print)
    route = extract_named_route(ticket, None, None)
    structural_evidence = {
        "event": {"is_default": True},
        "stay": {
            "departs_after_arrival": departs_after_arrival(ticket),
            "has_one_day": len(set(ticket.days)) == 1,
        },
        "journey": {"has_route": all(stop.value and not stop.is_uncertain for stop in route)},
    }
    candidates = [
        Candidate(
            booking_type,
            (),
            {
                "keywords": scale_count(count_keywords(main_text, *list_names)),
                "small_print_keywords": scale_count(count_keywords(small_print, *list_names)),
                **structural_evidence[booking_type],
            },
        )
        for booking_type, list_names in KEYWORD_LISTS.items()
    ]
    return rank_candidates(candidates, BOOKING_TYPE_WEIGHTS)


def departs_after_arrival(ticket: Ticket) -> bool:
    """Hotels and railways both print "Arrival" and "Departure", in opposite orders."""
    arrivals, departures = (
        [day.value for day in ticket.days if is_labelled(weigh_labels(role, day))]
        for role in (CHECK_IN, CHECK_OUT)
    )
    return bool(arrivals and departures) and departures[0] > arrivals[0]
