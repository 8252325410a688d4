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
    "has_status_bar": 3.0,
    "has_composer": 4.0,
    "message_timestamps": 2.5,
    "question_marks": 1.0,
}


def collect_evidence(layout: Layout) -> Evidence:
    return {
        "has_status_bar": is_status_bar(layout.rows[0]),
        "has_composer": any(is_composer(line, layout.vocabulary) for line in layout.lines),
        "has_delivery_status": any(is_status(line, layout.vocabulary) for line in layout.lines),
        "message_timestamps": scale_count(len(find_timestamp_offsets(layout))),
        "question_marks": scale_count(layout.folded_text.count("?")),
    }
