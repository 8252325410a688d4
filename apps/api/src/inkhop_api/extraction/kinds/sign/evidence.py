"""The evidence that a photo shows a sign."""

EVIDENCE_WEIGHTS = {
    "prior": -3.5,
    "is_short": 3.0,
    "has_few_letters": 2.0,
    "is_upper_case": 1.5,
    "sign.notices": 2.5,
    "has_large_writing": 1.5,
    "has_date": -2.0,
    "is_poorly_read": -1.5,
}
