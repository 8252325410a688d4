"""Tickets, and confirmations of stays, tables and appointments."""

from inkhop_api.extraction.fields import (
    Amount,
    CurrencyCode,
    EventFields,
    ExpenseCategory,
    Text,
    TimeZone,
)
from inkhop_api.extraction.kinds.booking.booking_type import BookingType
from inkhop_api.extraction.kinds.booking.evidence import EVIDENCE_WEIGHTS, collect_evidence
from inkhop_api.extraction.kinds.booking.parser import parse_booking
from inkhop_api.extraction.kinds.definition import KindDefinition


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
