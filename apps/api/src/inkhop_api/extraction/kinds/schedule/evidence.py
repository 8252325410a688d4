"""The evidence that a photo shows a schedule."""

from inkhop_api.extraction.dates.date_patterns import DAY
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.ranking import Evidence, scale_count

EVIDENCE_WEIGHTS = {
    "prior": -5.0,
    "has_upcoming_date": 1.0,
    "further_upcoming_dates": 2.5,
    "further_dated_rows": 1.0,
    "further_timed_rows": 1.0,
    "further_weekday_dates": 2.5,
    "has_time": 1.0,
    "has_display_text": 3.0,
    "schedule.headings": 3.0,
    "has_composer": -4.0,
    "poster.event_terms": 1.0,
    "has_date": 0.5,
    "further_timed_dates": 3.5,
    "further_times": 0.5,
    "has_start_and_end_labels": -3.0,
}

DATE = (
    rf"(?:{DAY}\w{{0,2}}[ .-]{{0,2}}(?:de )?<month>|<month>\W{{0,2}}{DAY}\b"
    rf"|{DAY}(?:[/月월] ?{DAY}|\.{DAY}\.))"
)
TIME = r"[0-2]?[0-9](?:[:h][0-5][05]|\.[0-5][05] ?[-hu]| ?(?:[ap]m\b|<dates.suffixes_24_hour>))"
TEMPLATES = {
    "further_timed_rows": f"(?m)^{TIME}",
    "further_dated_rows": rf"(?m)^\W?(?:<weekday>\W{{0,2}})?({DATE})",
    "further_weekday_dates": rf"<weekday>\W{{0,2}}({DATE})",
    "further_timed_dates": rf"({DATE}).{{0,16}}?\b{TIME}",
}


def collect_evidence(layout: Layout) -> Evidence:
    """Counts distinct dates and times after the first, which a poster has too."""
    vocabulary = layout.vocabulary
    evidence = {}
    for name, template in TEMPLATES.items():
        matches = set(vocabulary.compile_template(template).findall(layout.folded_text))
        evidence[name] = scale_count(max(len(matches) - 1, 0))
    return evidence
