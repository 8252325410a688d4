"""Ranking of the actions that fit an extraction."""

from collections.abc import Mapping

from inkhop_api.extraction.fields import CaptureKind
from inkhop_api.extraction.schemas import ActionType, SuggestedAction

# Every kind can become a note or a reminder.
DEFAULT_CONFIDENCES: dict[ActionType, float] = {"saveNote": 0.4, "createReminder": 0.2}
CONFIDENCES_BY_KIND: dict[CaptureKind, dict[ActionType, float]] = {
    "businessCard": {"addContact": 0.96, "createReminder": 0.45},
    "receipt": {"logExpense": 0.96},
    "poster": {"createEvent": 0.95, "createReminder": 0.5},
    "chatScreenshot": {"createEvent": 0.9, "createReminder": 0.6},
    "boardingPass": {"createEvent": 0.96, "createReminder": 0.5},
    "menu": {"saveNote": 0.6, "translate": 0.3},
    "sign": {"saveNote": 0.6, "translate": 0.3},
    "medicine": {"createReminder": 0.9},
    "document": {"saveNote": 0.9},
    "whiteboard": {"saveNote": 0.95},
    "wifi": {"joinWifi": 0.97},
    "other": {"saveNote": 0.7, "logExpense": 0.6},
}
REQUIRED_FIELDS: dict[ActionType, tuple[str, ...]] = {
    "addContact": ("name", "phones", "emails"),
    "createEvent": ("start",),
    "logExpense": ("total", "price"),
    "joinWifi": ("ssid",),
}
MISSING_FIELD_FACTOR = 0.6
TRANSLATION_FIRST_KINDS = ("menu", "sign")
PRIMARY_TRANSLATION_CONFIDENCE = 0.92
SECONDARY_TRANSLATION_CONFIDENCE = 0.35


def rank_actions(
    kind: CaptureKind, values: Mapping[str, object], *, is_foreign_language: bool
) -> list[SuggestedAction]:
    """Return the actions for `kind`, most confident first. `values` is keyed by field name."""
    confidences = DEFAULT_CONFIDENCES | CONFIDENCES_BY_KIND[kind]
    if is_foreign_language:
        confidences["translate"] = (
            PRIMARY_TRANSLATION_CONFIDENCE
            if kind in TRANSLATION_FIRST_KINDS
            else SECONDARY_TRANSLATION_CONFIDENCE
        )
    for action_type, field_names in REQUIRED_FIELDS.items():
        if action_type in confidences and not any(values.get(name) for name in field_names):
            confidences[action_type] *= MISSING_FIELD_FACTOR
    return [
        SuggestedAction(type=action_type, confidence=round(confidence, 2))
        for action_type, confidence in sorted(confidences.items(), key=lambda item: -item[1])
    ]
