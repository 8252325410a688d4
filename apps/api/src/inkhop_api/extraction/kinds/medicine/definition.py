"""Medicine boxes, blister packs and pharmacy labels."""

from pydantic import Field

from inkhop_api.extraction.fields import MAX_LIST_LENGTH, LocalDate, Paragraph, Text
from inkhop_api.extraction.kinds.definition import KindDefinition
from inkhop_api.extraction.kinds.medicine.evidence import EVIDENCE_WEIGHTS, collect_evidence
from inkhop_api.extraction.kinds.medicine.parser import parse_medicine
from inkhop_api.schemas import ApiModel


class MedicineFields(ApiModel):
    name: Text | None = None
    strength: Text | None = None
    instructions: Paragraph | None = None
    warnings: list[Text] = Field(default_factory=list, max_length=MAX_LIST_LENGTH)
    expiry_date: LocalDate | None = None


MEDICINE = KindDefinition(
    name="medicine",
    description="A medicine's box, label or leaflet",
    field_model=MedicineFields,
    evidence_weights=EVIDENCE_WEIGHTS,
    collect_evidence=collect_evidence,
    parse_layout=parse_medicine,
    main_fields=("name",),
    action_confidences={"createReminder": 0.9},
    chat_intents=("directions",),
)
