"""The parser and the classifier evidence of each capture kind."""

from collections.abc import Callable
from dataclasses import dataclass

from inkhop_api.extraction.engine import CaptureContext, FieldCandidates
from inkhop_api.extraction.fields import CaptureKind
from inkhop_api.extraction.layout import Layout
from inkhop_api.extraction.parsers.document import parse_document, score_document


@dataclass(frozen=True)
class KindParser:
    # The sum of the evidence for the kind: 0 for none, 0.5 for plausible, 1 or more for clear.
    score: Callable[[Layout, CaptureContext], float]
    parse: Callable[[Layout, CaptureContext], FieldCandidates]
    # The phone's text lines are trusted only if they fill at least one of `main_fields`
    # and leave none of `cross_checked_fields` uncertain.
    main_fields: tuple[str, ...]
    cross_checked_fields: tuple[str, ...] = ()


PARSERS: dict[CaptureKind, KindParser] = {
    "document": KindParser(score_document, parse_document, ("title", "body")),
}
