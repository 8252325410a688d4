"""The fields that every type of booking has."""

from collections.abc import Callable

from inkhop_api.extraction.engine import CaptureContext
from inkhop_api.extraction.field_values import FieldValues
from inkhop_api.extraction.kinds.booking.booking_type import BookingType, classify_booking
from inkhop_api.extraction.kinds.booking.details import SEAT_LABELS
from inkhop_api.extraction.kinds.booking.event import parse_event
from inkhop_api.extraction.kinds.booking.journey import parse_journey
from inkhop_api.extraction.kinds.booking.stay import parse_stay
from inkhop_api.extraction.kinds.booking.total import PRICE_LABELS, extract_total
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.tickets.reference import extract_reference
from inkhop_api.extraction.tickets.ticket import Ticket
from inkhop_api.extraction.values.currency import extract_currency

LABELS = (
    *PRICE_LABELS,
    *SEAT_LABELS,
    "booking.check_in",
    "booking.check_out",
    "booking.start",
    "booking.doors",
    "booking.end",
    "booking.title",
    "booking.venue",
    "booking.address",
    "booking.room",
    "booking.vehicle",
    "booking.platform",
    "booking.other_labels",
)
PARSERS: dict[BookingType, Callable[[Ticket], FieldValues]] = {
    "stay": parse_stay,
    "journey": parse_journey,
    "event": parse_event,
}


def parse_booking(layout: Layout, context: CaptureContext) -> FieldValues:
    ticket = Ticket(layout, context, LABELS)
    booking_type = classify_booking(ticket)
    currency = extract_currency(layout, context)
    total = extract_total(ticket, currency.value)
    return {
        **PARSERS[booking_type.value or "event"](ticket),
        "booking_type": booking_type,
        "booking_reference": extract_reference(ticket),
        "total": total,
        "currency": currency if total.value else None,
    }
