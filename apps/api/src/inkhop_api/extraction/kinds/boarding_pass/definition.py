"""Boarding passes."""

from inkhop_api.extraction.fields import EventFields, LocalDateTime, Text, TimeZone
from inkhop_api.extraction.kinds.boarding_pass.barcode import merge_bcbp, parse_bcbp
from inkhop_api.extraction.kinds.boarding_pass.evidence import EVIDENCE_WEIGHTS
from inkhop_api.extraction.kinds.boarding_pass.parser import parse_boarding_pass
from inkhop_api.extraction.kinds.definition import FieldTopic, KindDefinition
from inkhop_api.extraction.kinds.shared_topics import NOTES, TITLE

CHAT_TOPICS = (
    FieldTopic("flightNumber", "flight number", "flight number|which flight|what flight", "flight"),
    FieldTopic(
        "origin",
        "origin",
        "origin|flying from|fly from|leave from|leaving from|depart from|departure airport",
        "airport",
        "You fly from {value}",
    ),
    FieldTopic(
        "destination",
        "destination",
        "destination|flying to|fly to|arrival airport|where does it land",
        "where|going|go|flying|airport",
        "You fly to {value}",
    ),
    FieldTopic(
        "start",
        "departure",
        "leave|leaving|depart|departure|take off|takeoff",
        "when|time|date|day|start|fly",
        "It leaves on {value}",
    ),
    FieldTopic("end", "arrival time", "arrive|arrival|land|landing", "end", "It lands on {value}"),
    FieldTopic(
        "boardingTime",
        "boarding time",
        "boarding time|boarding start|is boarding|board",
        template="Boarding is on {value}",
    ),
    FieldTopic("gate", "gate", "gate", template="Your gate is {value}"),
    FieldTopic("seat", "seat", "seat|sit|sitting", "row|seed|sheet", "Your seat is {value}"),
    FieldTopic(
        "bookingReference",
        "booking reference",
        "booking|reference|confirmation|pnr|locator|reservation",
    ),
    FieldTopic("timeZone", "time zone", "time zone|timezone"),
    FieldTopic("location", "location", "location"),
    TITLE,
    NOTES,
)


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


BOARDING_PASS = KindDefinition(
    name="boardingPass",
    description="A boarding pass for a flight",
    field_model=BoardingPassFields,
    evidence_weights=EVIDENCE_WEIGHTS,
    parse_layout=parse_boarding_pass,
    barcode_parsers=(parse_bcbp,),
    merge_barcode=merge_bcbp,
    main_fields=("start",),
    action_confidences={"createEvent": 0.96, "createReminder": 0.5},
    chat_topics=CHAT_TOPICS,
)
