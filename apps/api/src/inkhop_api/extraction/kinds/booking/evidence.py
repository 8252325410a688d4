"""The evidence that a photo shows a ticket or the confirmation of a booking."""

EVIDENCE_WEIGHTS = {
    "prior": -3.0,
    "has_upcoming_date": 1.5,
    "booking.headings": 6.0,
}
