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
    "prior": -3.0,
    "has_status_bar": 3.0,
    "has_composer": 4.0,
    "has_delivery_status": 2.5,
    "has_message_timestamps": 4.0,
    "question_marks": 2.0,
    "chat_screenshot.conversation_terms": 2.5,
    "is_long": -1.5,
    "has_timestamps_on_screen": 4.0,
}


def collect_evidence(layout: Layout) -> Evidence:
    has_status_bar = is_status_bar(layout.rows[0])
    timestamp_count = len(find_timestamp_offsets(layout))
    return {
        "has_status_bar": has_status_bar,
        "has_timestamps_on_screen": has_status_bar and timestamp_count > 1,
        "has_composer": any(is_composer(line, layout.vocabulary) for line in layout.lines),
        "has_delivery_status": any(is_status(line, layout.vocabulary) for line in layout.lines),
        "has_message_timestamps": timestamp_count > 1,
        "question_marks": scale_count(layout.folded_text.count("?")),
    }
