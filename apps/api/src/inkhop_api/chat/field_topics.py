"""For each kind, the fields that a question can ask about and the keywords that ask for them."""

from dataclasses import dataclass

from inkhop_api.extraction.fields import CaptureKind


@dataclass(frozen=True)
class FieldTopic:
    field_name: str
    label: str
    keywords: str
    # These select the field only in a question without other content words: "where is it", but
    # not "where is the cloakroom".
    weak_keywords: str = ""
    template: str = "The {label} is {value}"


TITLE = FieldTopic("title", "title", "title|heading|headline", "name|called")
CURRENCY = FieldTopic("currency", "currency", "currency")
NOTES = FieldTopic("notes", "notes", "notes", "else", "The notes say: {value}")

BUSINESS_CARD_TOPICS = (
    FieldTopic("name", "name", "surname", "name|who|whose|called|person|full|first|last"),
    FieldTopic("title", "job title", "title|job|role|position|profession", "they do|he do|she do"),
    FieldTopic(
        "company",
        "company",
        "company|employer|firm|organization|they work|he work|she work|work for|work at",
        "work|business",
    ),
    FieldTopic(
        "phones", "phone number", "phone|telephone|mobile|cell", "number|call|ring|contact|reach"
    ),
    FieldTopic(
        "emails", "email address", "email|email address|mail|mail address", "write|contact|reach"
    ),
    FieldTopic("website", "website", "website|web address|site|url|homepage", "web|online"),
    FieldTopic("address", "address", "address|street|located|based", "where|office|city|location"),
)
RECEIPT_TOPICS = (
    FieldTopic(
        "merchant",
        "merchant",
        "merchant|vendor|seller",
        "where|who|shop|store|restaurant|place|name|called|buy|bought",
        "It's from {value}",
    ),
    FieldTopic("date", "date", "date|when did|when was", "when|day"),
    FieldTopic(
        "total",
        "total",
        "total|altogether|in all",
        "how much|spend|spent|pay|paid|cost|amount|bill|come|price|owe",
    ),
    FieldTopic("tax", "tax", "tax|vat|gst"),
    CURRENCY,
    FieldTopic("category", "category", "category", "kind|type|expense"),
)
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
BOARDING_PASS_TOPICS = (
    FieldTopic("flightNumber", "flight number", "flight number|which flight|what flight", "flight"),
    FieldTopic(
        "origin",
        "origin",
        "origin|flying from|fly from|leave from|leaving from|depart from|departure airport",
        "airport",
        "You fly from {value}",
    ),
    FieldTopic(
        "destination",
        "destination",
        "destination|flying to|fly to|arrival airport|where does it land",
        "where|going|go|flying|airport",
        "You fly to {value}",
    ),
    FieldTopic(
        "start",
        "departure",
        "leave|leaving|depart|departure|take off|takeoff",
        "when|time|date|day|start|fly",
        "It leaves on {value}",
    ),
    FieldTopic("end", "arrival time", "arrive|arrival|land|landing", "end", "It lands on {value}"),
    FieldTopic("gate", "gate", "gate", template="Your gate is {value}"),
    FieldTopic("seat", "seat", "seat|sit|sitting", "row|seed|sheet", "Your seat is {value}"),
    FieldTopic(
        "bookingReference",
        "booking reference",
        "booking|reference|confirmation|pnr|locator|reservation",
    ),
    FieldTopic("timeZone", "time zone", "time zone|timezone"),
    FieldTopic("location", "location", "location"),
    TITLE,
    NOTES,
)
MEDICINE_TOPICS = (
    FieldTopic("name", "name", "", "name|called|medicine|medication|drug"),
    FieldTopic("strength", "strength", "strength|strong|concentration", "mg|milligram"),
    FieldTopic("instructions", "directions", ""),
    FieldTopic(
        "expiryDate",
        "expiry date",
        "expire|expiry|expiration|use by|best before|out of date|good until",
        "date|still good",
    ),
)
WIFI_TOPICS = (
    FieldTopic("ssid", "network name", "ssid|network name", "name|network|called|wifi|wi fi"),
    FieldTopic(
        "security",
        "security",
        "security|secure|encryption|encrypted|wpa|wep",
        "open|protected",
        "The network uses {value}",
    ),
    FieldTopic("isHidden", "visibility", "hidden|visible", template="The network is {value}"),
)

FIELD_TOPICS: dict[CaptureKind, tuple[FieldTopic, ...]] = {
    "businessCard": BUSINESS_CARD_TOPICS,
    "receipt": RECEIPT_TOPICS,
    "poster": EVENT_TOPICS,
    "chatScreenshot": EVENT_TOPICS,
    "boardingPass": BOARDING_PASS_TOPICS,
    "menu": (FieldTopic("title", "name", "title", "name|called|restaurant|place"), CURRENCY),
    "sign": (TITLE,),
    "medicine": MEDICINE_TOPICS,
    "document": (TITLE,),
    "whiteboard": (TITLE,),
    "wifi": WIFI_TOPICS,
    "other": (TITLE, FieldTopic("price", "price", "price|cost", "how much|expensive"), CURRENCY),
}

DATE_FIELDS = frozenset({"date", "start", "end", "expiryDate"})
# Words for the capture itself, which do not change what a question asks for.
SUBJECT_KEYWORDS = (
    "event|concert|party|meeting|dinner|flight|plane|receipt|menu|sign|label|document"
)
