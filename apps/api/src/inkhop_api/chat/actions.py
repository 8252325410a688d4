"""The actions that a reply can offer. The app performs one only when the user taps it."""

from datetime import date, datetime, time

from inkhop_api.chat.capture import Capture
from inkhop_api.chat.formatting import format_local_time
from inkhop_api.chat.schemas import ChatAction, ChatActionType
from inkhop_api.chat.sentences import Sentence
from inkhop_api.chat.values import VALID_YEARS
from inkhop_api.extraction.actions import REQUIRED_FIELDS, rank_actions
from inkhop_api.extraction.dates.resolution import is_day_first_locale, resolve_date

MAX_TITLE_LENGTH = 60
PURPOSES: dict[ChatActionType, str] = {
    "addContact": "add this to your contacts",
    "call": "call",
    "createEvent": "add this to your calendar",
    "createReminder": "set a reminder",
    "email": "write to",
    "joinWifi": "join the network",
    "logExpense": "log this expense",
    "saveNote": "save this as a note",
    "translate": "translate this",
}


def create_card_action(action_type: ChatActionType, capture: Capture) -> ChatAction | None:
    """Return the action on the capture's own values, or None if the capture lacks them."""
    if action_type == "call" or action_type == "email":
        recipients = list_phone_numbers(capture) if action_type == "call" else list_emails(capture)
        return ChatAction(type=action_type, recipient=recipients[0]) if recipients else None
    actions = rank_actions(capture.kind, capture.fields, is_foreign_language=True)
    field_names = REQUIRED_FIELDS.get(action_type)
    has_values = not field_names or any(map(capture.fields.get, field_names))
    is_offered = any(action.type == action_type for action in actions)
    return ChatAction(type=action_type) if is_offered and has_values else None


def list_phone_numbers(capture: Capture) -> list[str]:
    return capture.get_texts("phones") or [
        number for sentence in capture.sentences if (number := sentence.voice_number)
    ]


def list_emails(capture: Capture) -> list[str]:
    return capture.get_texts("emails") or [
        email for sentence in capture.sentences for email in sentence.emails
    ]


def create_timed_action(
    action_type: ChatActionType, title: str | None, day: date, clock: time | None
) -> ChatAction:
    start = datetime.combine(day, clock or time.min).isoformat(timespec="minutes")
    return ChatAction(type=action_type, title=title or None, start=start, all_day=clock is None)


def resolve_day(sentence: Sentence, capture: Capture) -> date | None:
    """Return the only date of `sentence`, unless its year or its order would be a guess."""
    if len(sentence.date_spans) != 1 or not (capture.now or sentence.date_spans[0].has_year):
        return None
    day = resolve_date(
        sentence.date_spans[0],
        (capture.now or datetime.now()).date(),
        is_day_first=is_day_first_locale(capture.locale or "en-US"),
        direction="future",
    )
    is_valid = day.value and not day.is_uncertain and day.value.year in VALID_YEARS
    return day.value if is_valid else None


def create_quoted_event(sentence: Sentence, capture: Capture) -> ChatAction | None:
    day = resolve_day(sentence, capture)
    if not day or (capture.now and day < capture.now.date()):
        return None
    clocks = [span.start_time for span in sentence.time_spans if not span.is_period_ambiguous]
    title = sentence.text.rstrip(".") if len(sentence.text) <= MAX_TITLE_LENGTH else capture.title
    return create_timed_action("createEvent", title, day, clocks[0] if clocks else None)


def describe_action(action: ChatAction, locale: str | None) -> str:
    parts = ["Tap below to", PURPOSES[action.type], action.recipient]
    if action.start:
        start = datetime.fromisoformat(action.start)
        parts += ["for", format_local_time(start, locale, includes_time=not action.all_day)]
    return f"{' '.join(filter(None, parts))}."
