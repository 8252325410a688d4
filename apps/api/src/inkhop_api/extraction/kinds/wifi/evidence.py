"""The evidence that a photo shows a network name or password."""

from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.ranking import Evidence

EVIDENCE_WEIGHTS = {
    "prior": -4.0,
    "wifi.wifi_terms": 4.5,
    "wifi.ssid_labels": 2.0,
    "wifi.password_labels": 3.0,
    "has_labelled_password": 2.0,
    "is_short": 1.5,
    "has_few_letters": 1.5,
}

LABELLED_PASSWORD_TEMPLATE = r"<wifi.password_labels> ?[:=]"


def collect_evidence(layout: Layout) -> Evidence:
    pattern = layout.vocabulary.compile_template(LABELLED_PASSWORD_TEMPLATE)
    return {"has_labelled_password": bool(pattern.search(layout.folded_text))}
