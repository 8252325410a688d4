"""The evidence that a photo shows a poster."""

EVIDENCE_WEIGHTS = {
    "prior": -2.0,
    "has_date": 1.0,
    "has_upcoming_date": 2.0,
    "has_time": 2.0,
    "has_one_weekday": 1.0,
    "poster.event_terms": 1.5,
    "poster.venues": 1.0,
    "has_display_text": 2.0,
    "is_long": -2.0,
    "list_item_share": -2.0,
    "boarding_pass.flight": -1.5,
    "priced_rows": -0.5,
    "prose_share": -1.0,
}
