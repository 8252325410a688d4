"""Ranking of the actions that fit an extraction."""

from collections.abc import Mapping

from inkhop_api.extraction.fields import CaptureKind
from inkhop_api.extraction.kinds.registry import KINDS
from inkhop_api.extraction.schemas import ActionType, SuggestedAction

# Every kind can become a note or a reminder.
DEFAULT_CONFIDENCES: dict[ActionType, float] = {"saveNote": 0.4, "createReminder": 0.2}
REQUIRED_FIELDS: dict[ActionType, tuple[str, ...]] = {
    "addContact": ("name", "phones", "emails"),
    "createEvent": ("start", "events"),
    "logExpense": ("total", "price"),
    "joinWifi": ("ssid",),
}
MISSING_FIELD_FACTOR = 0.6
PRIMARY_TRANSLATION_CONFIDENCE = 0.92
SECONDARY_TRANSLATION_CONFIDENCE = 0.35


def rank_actions(
    kind: CaptureKind, values: Mapping[str, object], *, is_foreign_language: bool
) -> list[SuggestedAction]:
    """Return the actions for `kind`, most confident first. `values` is keyed by field name."""
    confidences = {**DEFAULT_CONFIDENCES, **KINDS[kind].action_confidences}
    if is_foreign_language:
        # A kind that always offers a translation leads with it.
        confidences["translate"] = (
            PRIMARY_TRANSLATION_CONFIDENCE
            if "translate" in confidences
            else SECONDARY_TRANSLATION_CONFIDENCE
        )
    for action_type, field_names in REQUIRED_FIELDS.items():
        if action_type in confidences and not any(values.get(name) for name in field_names):
            confidences[action_type] *= MISSING_FIELD_FACTOR
            if action_type in KINDS[kind].optional_actions:
                del confidences[action_type]
    return [
        SuggestedAction(type=action_type, confidence=round(confidence, 2))
        for action_type, confidence in sorted(confidences.items(), key=lambda item: -item[1])
    ]
