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
from inkhop_api.extraction.kinds.definition import FieldTopic, KindDefinition
from inkhop_api.extraction.kinds.shared_topics import CURRENCY, NOTES

CHAT_TOPICS = (
    FieldTopic("title", "title", "title", "name|called|event|film|movie|show|train"),
    FieldTopic(
        "start",
        "start",
        "start|begin|starting|check in|checkin|depart|departure|leave|leaving",
        "when|time|date|day",
        "It starts on {value}",
    ),
    FieldTopic(
        "end",
        "end time",
        "end|finish|until|check out|checkout|arrive|arrival",
        "over|long|last",
        "It ends on {value}",
    ),
    FieldTopic(
        "location",
        "location",
        "location|venue|address|leave from|leaving from|depart from|departure station",
        "where|place|hotel|station|staying|held",
    ),
    FieldTopic("destination", "destination", "destination|going to|arrival station", "going|go"),
    FieldTopic(
        "bookingReference",
        "booking reference",
        "reference|confirmation|pnr|locator|booking number|order number|reservation number",
        "booking|reservation|code|number",
    ),
    FieldTopic("seat", "seat or room", "seat|sit|sitting", "room|row|coach|carriage"),
    FieldTopic("total", "total", "total|altogether", "how much|pay|paid|cost|amount|price|fare"),
    CURRENCY,
    NOTES,
)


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
    chat_topics=CHAT_TOPICS,
)
