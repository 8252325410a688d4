"""The entries of a schedule as sentences, so that they are searched as printed text is."""

from inkhop_api.chat.actions import create_timed_action
from inkhop_api.chat.capture import Capture
from inkhop_api.chat.formatting import format_clock, format_local_time
from inkhop_api.chat.schemas import ChatAction
from inkhop_api.chat.sentences import Sentence
from inkhop_api.chat.values import parse_local_time, parse_text
from inkhop_api.extraction.vocabulary import COMMON_VOCABULARY


def read_events(capture: Capture) -> dict[Sentence, ChatAction]:
    """Return the dated entries in chronological order, each with the action that adds it."""
    events = {}
    for entry in capture.get_entries("events"):
        if not (start := parse_local_time(entry.get("start"))):
            continue
        title, location = parse_text(entry.get("title")), parse_text(entry.get("location"))
        end, has_clock = parse_local_time(entry.get("end")), not entry.get("allDay")
        time_text = format_local_time(start, capture.locale, includes_time=has_clock)
        if end and end.date() != start.date():
            time_text += f" until {format_local_time(end, capture.locale, includes_time=has_clock)}"
        elif end and has_clock:
            time_text += f" until {format_clock(end.time(), capture.locale)}"
        text = ", ".join(
            filter(None, (title, parse_text(time_text), location and f"at {location}"))
        )
        sentence = Sentence(text, COMMON_VOCABULARY, field_name="events")
        clock = start.time() if has_clock else None
        events[sentence] = create_timed_action("createEvent", title, start.date(), clock)
    return dict(sorted(events.items(), key=lambda event: event[1].start or ""))
