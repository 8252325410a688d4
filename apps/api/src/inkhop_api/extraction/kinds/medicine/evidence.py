"""The evidence that a photo shows a medicine."""

from inkhop_api.extraction.kinds.medicine.name import SUBSTANCE_PATTERN
from inkhop_api.extraction.kinds.medicine.strength import STRENGTH_PATTERN
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.ranking import Evidence

EVIDENCE_WEIGHTS = {
    "prior": -2.0,
    "has_strength": 3.0,
    "has_substance": 3.0,
    "medicine.forms": 3.0,
    "medicine.medical_terms": 3.0,
    "has_trademark_sign": 2.5,
    "is_short": 1.5,
}


def collect_evidence(layout: Layout) -> Evidence:
    return {
        "has_strength": bool(STRENGTH_PATTERN.search(layout.folded_text)),
        "has_substance": bool(SUBSTANCE_PATTERN.search(layout.folded_text)),
    }
