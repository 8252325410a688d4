"""Tickets, and confirmations of stays, tables and appointments."""

import re
from collections.abc import Callable

from inkhop_api.extraction.engine import CaptureContext
from inkhop_api.extraction.field_values import FieldValues
from inkhop_api.extraction.fields import (
    Amount,
    CurrencyCode,
    EventFields,
    ExpenseCategory,
    Text,
    TimeZone,
)
from inkhop_api.extraction.kinds.booking.booking_type import BookingType, classify_booking
from inkhop_api.extraction.kinds.booking.details import SEAT_LABELS
from inkhop_api.extraction.kinds.booking.event import parse_event
from inkhop_api.extraction.kinds.booking.journey import parse_journey
from inkhop_api.extraction.kinds.booking.stay import parse_stay
from inkhop_api.extraction.kinds.booking.total import PRICE_LABELS, extract_total
from inkhop_api.extraction.kinds.definition import KindDefinition
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.ranking import Evidence
from inkhop_api.extraction.tickets.reference import extract_reference
from inkhop_api.extraction.tickets.ticket import Ticket
from inkhop_api.extraction.values.currency import extract_currency

EVIDENCE_WEIGHTS = {
    "prior": -6.0,
    "has_date": 2.5,
    "has_upcoming_date": 3.0,
    "has_time": 1.0,
    "has_scheduled_time": 1.0,
    "has_total": 2.0,
    "booking.headings": 4.5,
    "booking.terms": 2.0,
    "booking.journeys": 1.0,
    "booking.attractions": 1.5,
    "tickets.fare_terms": 0.5,
    "tickets.ticket_number": 3.0,
    "has_booking_reference": 3.0,
    "has_assigned_seat": 3.0,
    "has_row_and_seat": 6.0,
    "has_start_and_end_labels": 5.0,
    "boarding_pass.headings": -7.0,
    "has_flight_and_boarding": -7.0,
}

REFERENCE_TEMPLATE = (
    r"(?:<tickets.reference>|<tickets.ticket_number>)\W{0,3}(?:<tickets.number>\W{0,3})?"
    r"(?=[a-z-]{0,8}[0-9])[a-z0-9-]{6}"
)
SEAT_TEMPLATE = r"(?:<booking.row>|<booking.seat>)\W{0,3}[a-z]?[0-9]"
# Unlike the timestamp of a purchase, it is on a quarter of an hour.
SCHEDULED_TIME_PATTERN = re.compile(r"(?<![0-9:])[0-9]{1,2}[:h](?:00|15|30|45)(?![0-9:])")
LABEL_PAIRS = (
    ("booking.check_in", "booking.check_out"),
    ("tickets.departure", "tickets.arrival"),
)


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


class BookingFields(EventFields):
    """`start` and `end` are a stay's check-in and check-out, or a journey's departure and arrival.

    `location` is the hotel, the departure station or the venue, and `seat` is a stay's room.
    `end` is in `destinationTimeZone` if that is set, as it is for a flight.
    """

    booking_type: BookingType = "event"
    destination: Text | None = None
    destination_time_zone: TimeZone | None = None
    booking_reference: Text | None = None
    seat: Text | None = None
    total: Amount | None = None
    currency: CurrencyCode | None = None
    category: ExpenseCategory = "other"


def collect_evidence(layout: Layout) -> Evidence:
    text, vocabulary = layout.folded_text, layout.vocabulary

    def has_keywords(*list_names: str) -> bool:
        return all(vocabulary.has_keyword(text, list_name) for list_name in list_names)

    return {
        "has_booking_reference": vocabulary.has_match(text, REFERENCE_TEMPLATE),
        "has_assigned_seat": vocabulary.has_match(text, SEAT_TEMPLATE),
        "has_row_and_seat": has_keywords("booking.row", "booking.seat"),
        "has_scheduled_time": bool(SCHEDULED_TIME_PATTERN.search(text)),
        "has_flight_and_boarding": has_keywords("boarding_pass.flight", "boarding_pass.boarding"),
        "has_start_and_end_labels": any(has_keywords(*pair) for pair in LABEL_PAIRS),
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


BOOKING = KindDefinition(
    name="booking",
    description="A rail, bus, ferry, cinema, concert or museum ticket, or the confirmation of a "
    "hotel, restaurant, appointment or flight booking",
    field_model=BookingFields,
    evidence_weights=EVIDENCE_WEIGHTS,
    collect_evidence=collect_evidence,
    parse_layout=parse_booking,
    main_fields=("start",),
    action_confidences={"createEvent": 0.96, "logExpense": 0.55, "createReminder": 0.5},
    optional_actions=("logExpense",),
    chat_intents=("arithmetic",),
)
