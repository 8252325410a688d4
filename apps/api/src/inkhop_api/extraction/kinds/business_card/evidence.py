"""The evidence that a photo shows a business card."""

EVIDENCE_WEIGHTS = {
    "prior": -2.0,
    "has_phone": 4.5,
    "has_email": 4.0,
    "has_website": 1.0,
    "has_address": 3.0,
    "business_card.phone_labels": 0.5,
    "business_card.legal_forms": 1.5,
    "is_short": 1.5,
    "has_date": -3.5,
    "has_time": -1.0,
    "priced_rows": -1.0,
}
