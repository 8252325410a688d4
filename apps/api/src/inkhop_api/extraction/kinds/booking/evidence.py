"""The evidence that a photo shows a ticket or the confirmation of a booking."""

import re

from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.ranking import Evidence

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


def collect_evidence(layout: Layout) -> Evidence:
    text, vocabulary = layout.folded_text, layout.vocabulary

    def has_keywords(*list_names: str) -> bool:
        return all(vocabulary.has_keyword(text, list_name) for list_name in list_names)

    return {
        "has_booking_reference": bool(vocabulary.compile_template(REFERENCE_TEMPLATE).search(text)),
        "has_assigned_seat": bool(vocabulary.compile_template(SEAT_TEMPLATE).search(text)),
        "has_row_and_seat": has_keywords("booking.row", "booking.seat"),
        "has_scheduled_time": bool(SCHEDULED_TIME_PATTERN.search(text)),
        "has_flight_and_boarding": has_keywords("boarding_pass.flight", "boarding_pass.boarding"),
        "has_start_and_end_labels": any(has_keywords(*pair) for pair in LABEL_PAIRS),
    }
