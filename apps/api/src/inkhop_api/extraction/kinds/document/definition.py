"""Documents and whiteboards, which become a title and a Markdown body."""

from inkhop_api.extraction.fields import DocumentFields
from inkhop_api.extraction.kinds.definition import KindDefinition
from inkhop_api.extraction.kinds.document.evidence import (
    DOCUMENT_WEIGHTS,
    WHITEBOARD_WEIGHTS,
    collect_evidence,
)
from inkhop_api.extraction.kinds.document.parser import parse_document

DOCUMENT = KindDefinition(
    name="document",
    description="A letter, a notice or another printed page",
    field_model=DocumentFields,
    evidence_weights=DOCUMENT_WEIGHTS,
    collect_evidence=collect_evidence,
    parse_layout=parse_document,
    main_fields=("title", "body"),
    action_confidences={"saveNote": 0.9},
    chat_intents=("full_text",),
)
WHITEBOARD = KindDefinition(
    name="whiteboard",
    description="A whiteboard, a slide or a handwritten note",
    field_model=DocumentFields,
    evidence_weights=WHITEBOARD_WEIGHTS,
    parse_layout=parse_document,
    main_fields=("title", "body"),
    action_confidences={"saveNote": 0.95},
    chat_intents=("full_text",),
)
