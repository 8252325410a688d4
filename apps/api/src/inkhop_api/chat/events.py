"""The entries of a schedule, as an answer shows them."""

from collections.abc import Mapping

from inkhop_api.chat.capture import Capture, parse_text
from inkhop_api.chat.formatting import MAX_BULLET_COUNT, format_local_time, truncate_text


def format_events(capture: Capture) -> str:
    entries = capture.fields.get("events")
    events = (
        [entry for entry in entries if isinstance(entry, dict)] if isinstance(entries, list) else []
    )
    texts = [format_event(event, capture.locale) for event in events[:MAX_BULLET_COUNT]]
    if omitted_events := events[MAX_BULLET_COUNT:]:
        texts.append(f"and {len(omitted_events)} more")
    return "; ".join(filter(None, texts))


def format_event(event: Mapping[str, object], locale: str | None) -> str:
    title, start, location = (
        truncate_text(parse_text(event.get(name))) for name in ("title", "start", "location")
    )
    start_text = format_local_time(start, locale, includes_time=event.get("allDay") is not True)
    return ", ".join(filter(None, (title, start_text, location)))
