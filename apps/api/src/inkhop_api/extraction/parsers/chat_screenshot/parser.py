import re

from inkhop_api.extraction.candidates import create_candidate
from inkhop_api.extraction.dates.event_days import EventDayReader
from inkhop_api.extraction.engine import Candidate, CaptureContext, FieldCandidates
from inkhop_api.extraction.keywords import KeywordList, load_keywords
from inkhop_api.extraction.keywords.files import load_phrases_by_language
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.layout.screenshots import is_status_bar
from inkhop_api.extraction.parsers.chat_screenshot.conversation import (
    Conversation,
    find_timestamp_offsets,
    is_composer,
    is_status,
    read_conversation,
)
from inkhop_api.extraction.parsers.chat_screenshot.event_time import extract_schedule
from inkhop_api.extraction.parsers.chat_screenshot.location import extract_location
from inkhop_api.language_detection import detect_language
from inkhop_api.text_folding import fold_text

KEYWORDS = load_keywords("chat_screenshot")
PHRASES_BY_LANGUAGE = load_phrases_by_language("chat_screenshot")
ACTIVITIES_BY_LANGUAGE = {
    language: KeywordList(phrases["activities"])
    for language, phrases in PHRASES_BY_LANGUAGE.items()
}
DEFAULT_LANGUAGE = "en"

STATUS_BAR_WEIGHT = 0.3
COMPOSER_WEIGHT = 0.95
STATUS_WEIGHT = 0.25
TIMESTAMPS_WEIGHT = 0.35
STATUS_BAR_AND_TIMESTAMPS_WEIGHT = 0.6
MIN_TIMESTAMP_COUNT = 3
QUESTION_WEIGHT = 0.2
CONVERSATION_WORD_WEIGHT = 0.2
MAX_CONVERSATION_WORD_COUNT = 4
MAX_MEAN_LINE_LENGTH = 45


def score_chat_screenshot(layout: Layout, context: CaptureContext) -> float:
    if len(layout.text) / len(layout.lines) > MAX_MEAN_LINE_LENGTH:
        return 0
    word_count = KEYWORDS["conversation_words"].count_distinct(layout.folded_text)
    has_status_bar = is_status_bar(layout.rows[0])
    has_timestamps = len(find_timestamp_offsets(layout)) >= MIN_TIMESTAMP_COUNT
    return (
        STATUS_BAR_WEIGHT * has_status_bar
        + COMPOSER_WEIGHT * any(map(is_composer, layout.lines))
        + STATUS_WEIGHT * any(map(is_status, layout.lines))
        + TIMESTAMPS_WEIGHT * has_timestamps
        + STATUS_BAR_AND_TIMESTAMPS_WEIGHT * (has_status_bar and has_timestamps)
        + QUESTION_WEIGHT * ("?" in layout.folded_text)
        + CONVERSATION_WORD_WEIGHT * min(word_count, MAX_CONVERSATION_WORD_COUNT)
    )


def parse_chat_screenshot(layout: Layout, context: CaptureContext) -> FieldCandidates:
    conversation = read_conversation(layout, context)
    return {
        "title": extract_title(conversation),
        **extract_schedule(conversation.messages, EventDayReader(layout, context)),
        "location": extract_location(conversation.messages),
    }


def extract_title(conversation: Conversation) -> Candidate[str] | None:
    """Return a title such as "Dinner with Ada" in the conversation's language."""
    text = "\n".join(message.text for message in conversation.messages)
    language = detect_language(text) or DEFAULT_LANGUAGE
    if language not in ACTIVITIES_BY_LANGUAGE:
        language = DEFAULT_LANGUAGE
    matches = list(ACTIVITIES_BY_LANGUAGE[language].pattern.finditer(fold_text(text)))
    activity = text[matches[-1].start() : matches[-1].end()].capitalize() if matches else None
    if not (contact_line := conversation.contact_line):
        return Candidate(activity) if activity else None
    # The back arrow and the initial in the avatar precede the name.
    contact = re.sub(r"^\W*(?:(\w) (?=\1))?", "", contact_line.text)
    [title_format] = PHRASES_BY_LANGUAGE[language]["title_format"]
    title = title_format.format(activity=activity, contact=contact) if activity else contact
    return create_candidate(title, [contact_line], is_uncertain=not activity)
