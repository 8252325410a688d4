"""Choice of the capture kind from the evidence that each kind's parser reports."""

from inkhop_api.extraction.engine import CaptureContext
from inkhop_api.extraction.fields import CaptureKind
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.parsers.registry import PARSERS

# Two kinds hardly ever reach this score on one photo, so the remaining ones are not scored.
CONCLUSIVE_SCORE = 2.0


def classify_layout(layout: Layout, context: CaptureContext) -> CaptureKind:
    scores: dict[CaptureKind, float] = {}
    for kind, parser in PARSERS.items():
        scores[kind] = parser.score(layout, context)
        if scores[kind] >= CONCLUSIVE_SCORE:
            break
    return max(scores, key=lambda kind: scores[kind])
