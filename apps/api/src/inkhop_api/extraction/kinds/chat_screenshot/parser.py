"""Screenshots of conversations."""

import re

from inkhop_api.extraction.dates.event_days import EventDayReader
from inkhop_api.extraction.dates.time_zones import read_time_zone
from inkhop_api.extraction.engine import CaptureContext
from inkhop_api.extraction.field_values import FieldValue, FieldValues, create_field_value
from inkhop_api.extraction.keyword_files import load_keyword_lists
from inkhop_api.extraction.kinds.chat_screenshot.conversation import Conversation, read_conversation
from inkhop_api.extraction.kinds.chat_screenshot.event_time import extract_schedule
from inkhop_api.extraction.kinds.chat_screenshot.location import rank_locations
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.vocabulary import load_vocabulary
from inkhop_api.language_detection import detect_languages
from inkhop_api.text_folding import fold_text

TITLE_FORMATS = load_keyword_lists()["chat_screenshot.title_format"]
DEFAULT_LANGUAGE = "en"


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
    if not (contact_line := conversation.contact_line):
        return FieldValue(activity) if activity else None
    # The back arrow and the initial in the avatar precede the name.
    contact = re.sub(r"^\W*(?:(\w) (?=\1))?", "", contact_line.text)
    [title_format] = TITLE_FORMATS[language]
    title = title_format.format(activity=activity, contact=contact) if activity else contact
    return create_field_value(title, [contact_line], is_uncertain=not activity)
