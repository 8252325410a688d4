"""The BEGIN:…END: components that vCard and iCalendar share."""

import logging
import re
from typing import Any

import vobject
from vobject.base import ContentLine, VObjectError

# vobject logs the text of each line that it cannot parse, and the server logs no user data.
logging.getLogger("vobject.base").disabled = True

# vobject's content lines, keyed by lowercase property name.
Properties = dict[str, list[Any]]


def read_component(payload: str, component_name: str) -> Properties | None:
    """Return the properties of the first `component_name`, or None if it is absent or malformed."""
    # Some generators omit the END line.
    pattern = rf"BEGIN:{component_name}\b.*?(?=END:(?:{component_name}|VCALENDAR)|\Z)"
    if not (match := re.search(pattern, payload, re.DOTALL | re.IGNORECASE)):
        return None
    text = f"{match[0].rstrip()}\nEND:{component_name}"
    # vobject unescapes the text of an event only inside a calendar, which QR codes usually omit.
    if is_event := component_name == "VEVENT":
        text = f"BEGIN:VCALENDAR\n{text}\nEND:VCALENDAR"
    try:
        # An event's dates stay text, because vobject rejects the whole event for one invalid date.
        root = vobject.readOne(text, transform=not is_event, allowQP=True, ignoreUnreadable=True)
    except (VObjectError, LookupError, TypeError, ValueError):
        return None
    return {
        name: text_lines
        for name, lines in (root.vevent if is_event else root).contents.items()
        if (text_lines := [line for line in lines if is_text_line(line)])
    }


def is_text_line(line: object) -> bool:
    """False for a nested component, and for binary data such as a photo."""
    return isinstance(line, ContentLine) and not isinstance(line.value, bytes)


def get_property_text(properties: Properties, name: str) -> str:
    return str(properties[name][0].value) if name in properties else ""
