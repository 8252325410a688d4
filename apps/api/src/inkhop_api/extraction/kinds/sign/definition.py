"""Signs."""

from inkhop_api.extraction.fields import DocumentFields
from inkhop_api.extraction.kinds.definition import KindDefinition
from inkhop_api.extraction.kinds.sign.evidence import EVIDENCE_WEIGHTS
from inkhop_api.extraction.kinds.sign.parser import parse_sign

SIGN = KindDefinition(
    name="sign",
    description="A sign with a few words",
    field_model=DocumentFields,
    evidence_weights=EVIDENCE_WEIGHTS,
    parse_layout=parse_sign,
    may_caption_barcode=True,
    main_fields=("title", "body"),
    action_confidences={"saveNote": 0.6, "translate": 0.3},
    chat_intents=("full_text",),
)
