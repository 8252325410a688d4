"""The entries of a schedule as sentences, so that they are searched as printed text is."""

from typing import NamedTuple

from inkhop_api.chat.actions import create_timed_action
from inkhop_api.chat.capture import Capture
from inkhop_api.chat.formatting import format_bullet, format_clock, format_local_time
from inkhop_api.chat.schemas import ChatAction
from inkhop_api.chat.sentences import Sentence
from inkhop_api.chat.values import parse_local_time, parse_text
from inkhop_api.extraction.vocabulary import COMMON_VOCABULARY


class Event(NamedTuple):
    title: str
    time_text: str
    location: str
    sentence: Sentence
    action: ChatAction

    @property
    def start(self) -> str:
        return self.action.start or ""

    @property
    def bullet(self) -> str:
        return format_bullet(*filter(None, (self.title, self.time_text, self.location)))


def read_events(capture: Capture) -> list[Event]:
    """Return the dated entries in chronological order."""
    events = []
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
        action = create_timed_action("createEvent", title, start.date(), clock)
        events.append(Event(title, time_text, location, sentence, action))
    return sorted(events, key=lambda event: event.start)
