"""The evidence that a photo shows a poster."""

EVIDENCE_WEIGHTS = {
    "prior": -1.5,
    "has_date": 1.0,
    "has_upcoming_date": 1.5,
    "has_time": 2.0,
    "poster.event_words": 1.5,
    "poster.venues": 0.5,
    "has_display_text": 2.0,
    "has_address": 1.0,
    "has_status_bar": -2.0,
    "list_item_share": -1.0,
}
