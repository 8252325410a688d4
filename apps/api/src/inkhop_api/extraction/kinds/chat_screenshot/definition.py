"""Screenshots of conversations."""

from inkhop_api.extraction.fields import EventFields
from inkhop_api.extraction.kinds.chat_screenshot.evidence import EVIDENCE_WEIGHTS, collect_evidence
from inkhop_api.extraction.kinds.chat_screenshot.parser import parse_chat_screenshot
from inkhop_api.extraction.kinds.definition import KindDefinition

CHAT_SCREENSHOT = KindDefinition(
    name="chatScreenshot",
    description="A screenshot of a conversation",
    field_model=EventFields,
    evidence_weights=EVIDENCE_WEIGHTS,
    collect_evidence=collect_evidence,
    parse_layout=parse_chat_screenshot,
    main_fields=("start",),
    action_confidences={"createEvent": 0.9, "createReminder": 0.6},
)
