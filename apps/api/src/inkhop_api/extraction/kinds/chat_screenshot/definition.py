"""Screenshots of conversations."""

from inkhop_api.extraction.dates.event_days import EventDayReader
from inkhop_api.extraction.dates.time_zones import read_time_zone
from inkhop_api.extraction.engine import CaptureContext
from inkhop_api.extraction.field_values import FieldValue, FieldValues
from inkhop_api.extraction.fields import EventFields
from inkhop_api.extraction.keyword_files import load_keyword_lists
from inkhop_api.extraction.kinds.chat_screenshot.conversation import (
    Conversation,
    find_timestamp_offsets,
    is_composer,
    is_status,
    read_conversation,
)
from inkhop_api.extraction.kinds.chat_screenshot.event_time import extract_schedule
from inkhop_api.extraction.kinds.chat_screenshot.location import rank_locations
from inkhop_api.extraction.kinds.definition import KindDefinition
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.layout.screenshots import is_status_bar
from inkhop_api.extraction.ranking import Evidence, scale_count
from inkhop_api.extraction.vocabulary import load_vocabulary
from inkhop_api.language_detection import detect_languages
from inkhop_api.text_folding import fold_text

EVIDENCE_WEIGHTS = {
    "prior": -3.0,
    "has_status_bar": 3.0,
    "has_composer": 6.0,
    "has_delivery_status": 2.5,
    "has_message_timestamps": 4.0,
    "question_marks": 2.0,
    "chat_screenshot.conversation_terms": 2.5,
    "has_timestamps_on_screen": 4.0,
}


TITLE_FORMATS = load_keyword_lists()["chat_screenshot.title_format"]
DEFAULT_LANGUAGE = "en"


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


def parse_chat_screenshot(layout: Layout, context: CaptureContext) -> FieldValues:
    conversation = read_conversation(layout, context)
    return {
        "title": extract_title(conversation),
        **extract_schedule(conversation.messages, EventDayReader(layout, context)),
        "time_zone": read_time_zone(layout),
        "location": rank_locations(conversation.messages, layout.vocabulary),
    }


def extract_title(conversation: Conversation) -> FieldValue[str] | None:
    """Return a title such as "Dinner with Ada" in the conversation's language."""
    text = "\n".join(message.text for message in conversation.messages)
    language = detect_languages(text).main or DEFAULT_LANGUAGE
    if language not in TITLE_FORMATS:
        language = DEFAULT_LANGUAGE
    pattern = load_vocabulary(frozenset([language])).get_pattern("chat_screenshot.activities")
    matches = list(pattern.finditer(fold_text(text)))
    activity = text[matches[-1].start() : matches[-1].end()].capitalize() if matches else None
    if not (contact := conversation.contact).value:
        return FieldValue(activity) if activity else None
    [title_format] = TITLE_FORMATS[language]
    title = (
        title_format.format(activity=activity, contact=contact.value) if activity else contact.value
    )
    return FieldValue(title, contact.lines, contact.is_uncertain or not activity)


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
