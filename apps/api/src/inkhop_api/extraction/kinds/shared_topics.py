"""The chat topics that several kinds have."""

from inkhop_api.extraction.kinds.definition import FieldTopic

TITLE = FieldTopic("title", "title", "title|heading|headline", "name|called")
CURRENCY = FieldTopic("currency", "currency", "currency")
NOTES = FieldTopic("notes", "notes", "notes", "else", "The notes say: {value}")
EVENT_TOPICS = (
    FieldTopic("title", "title", "title", "name|called|event|happening"),
    FieldTopic(
        "start", "start", "start|begin|starting", "when|time|date|day|event", "It starts on {value}"
    ),
    FieldTopic("end", "end time", "end|finish|until", "over|long|last", "It ends on {value}"),
    FieldTopic(
        "location",
        "location",
        "location|venue|address",
        "where|place|take place|held|meet|meeting|go",
    ),
    NOTES,
)
