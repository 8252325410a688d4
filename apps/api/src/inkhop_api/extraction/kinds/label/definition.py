"""Price tags, product labels, and photos with next to no text."""

from inkhop_api.extraction.fields import Amount, CurrencyCode, DocumentFields
from inkhop_api.extraction.kinds.definition import KindDefinition
from inkhop_api.extraction.kinds.label.evidence import EVIDENCE_WEIGHTS, collect_evidence
from inkhop_api.extraction.kinds.label.parser import parse_label


class LabelFields(DocumentFields):
    price: Amount | None = None
    currency: CurrencyCode | None = None


LABEL = KindDefinition(
    name="other",
    description="A price tag, a product label, or anything else",
    field_model=LabelFields,
    evidence_weights=EVIDENCE_WEIGHTS,
    collect_evidence=collect_evidence,
    parse_layout=parse_label,
    may_caption_barcode=True,
    main_fields=("title", "price"),
    cross_checked_fields=("price",),
    action_confidences={"saveNote": 0.7, "logExpense": 0.6},
    chat_intents=("arithmetic", "full_text"),
)
