"""The evidence that a photo shows a conversation."""

from inkhop_api.extraction.kinds.chat_screenshot.conversation import (
    find_timestamp_offsets,
    is_composer,
    is_status,
)
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.layout.screenshots import is_status_bar
from inkhop_api.extraction.ranking import Evidence, scale_count

EVIDENCE_WEIGHTS = {
    "prior": -3.5,
    "has_status_bar": 2.5,
    "has_delivery_status": 2.0,
    "message_timestamps": 3.5,
    "question_marks": 2.0,
    "chat_screenshot.conversation_words": 2.0,
    "is_long": -1.5,
    "has_display_text": -1.5,
    "has_timestamps_on_screen": 3.5,
}


def collect_evidence(layout: Layout) -> Evidence:
    has_status_bar = is_status_bar(layout.rows[0])
    timestamp_count = len(find_timestamp_offsets(layout))
    return {
        "has_status_bar": has_status_bar,
        "has_timestamps_on_screen": has_status_bar and timestamp_count > 1,
        "has_composer": any(is_composer(line, layout.vocabulary) for line in layout.lines),
        "has_delivery_status": any(is_status(line, layout.vocabulary) for line in layout.lines),
        "message_timestamps": scale_count(timestamp_count),
        "question_marks": scale_count(layout.folded_text.count("?")),
    }
