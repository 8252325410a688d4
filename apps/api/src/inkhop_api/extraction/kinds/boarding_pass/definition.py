"""Boarding passes."""

from inkhop_api.extraction.fields import EventFields, LocalDateTime, Text, TimeZone
from inkhop_api.extraction.kinds.boarding_pass.barcode import merge_bcbp, parse_bcbp
from inkhop_api.extraction.kinds.boarding_pass.evidence import EVIDENCE_WEIGHTS
from inkhop_api.extraction.kinds.boarding_pass.parser import parse_boarding_pass
from inkhop_api.extraction.kinds.definition import KindDefinition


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
)
