"""Choice of the capture kind from the evidence that each kind's parser reports."""

from inkhop_api.extraction.engine import CaptureContext
from inkhop_api.extraction.fields import CaptureKind
from inkhop_api.extraction.layout import Layout
from inkhop_api.extraction.parsers.registry import PARSERS


def classify_layout(layout: Layout, context: CaptureContext) -> CaptureKind:
    return max(PARSERS, key=lambda kind: PARSERS[kind].score(layout, context))
