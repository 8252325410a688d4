"""Events encoded as an iCalendar VEVENT."""

from contextlib import suppress
from datetime import datetime, time
from zoneinfo import ZoneInfo

from babel.core import get_global
from vobject.base import VObjectError
from vobject.icalendar import stringToDurations

from inkhop_api.extraction.barcodes.components import Properties, get_property_text, read_component
from inkhop_api.extraction.dates.schedule import add_days
from inkhop_api.extraction.dates.time_zones import find_named_zones
from inkhop_api.extraction.engine import CaptureContext
from inkhop_api.extraction.field_values import (
    FieldValue,
    FieldValues,
    get_value,
    prefer_encoded_values,
)
from inkhop_api.extraction.fields import TIME_ZONES


def parse_vevent(payload: str, context: CaptureContext) -> FieldValues | None:
    properties = read_component(payload, "VEVENT")
    if not properties or not (start := read_date_time(properties, "dtstart")):
        return None
    end = read_end(properties, start) or start
    is_all_day = "T" not in get_property_text(properties, "dtstart")
    if is_all_day:
        # iCalendar's end is exclusive; the reply's `end` is the event's last day.
        end = datetime.combine(add_days(end, -1), time.min, start.tzinfo)
    is_zone_unknown = "TZID" in properties["dtstart"][0].params and not start.tzinfo
    return {
        "title": FieldValue(get_property_text(properties, "summary")),
        "start": FieldValue(start.replace(tzinfo=None), is_uncertain=is_zone_unknown),
        "end": FieldValue(end.replace(tzinfo=None)) if end > start else None,
        "all_day": FieldValue(is_all_day),
        "time_zone": FieldValue(str(start.tzinfo)) if start.tzinfo else None,
        "location": FieldValue(get_property_text(properties, "location")),
        "notes": FieldValue(get_property_text(properties, "description")),
    }


def read_date_time(properties: Properties, name: str) -> datetime | None:
    try:
        value = datetime.fromisoformat(get_property_text(properties, name).strip())
        if value.tzinfo:
            return value.astimezone(ZoneInfo("UTC"))
    except (ValueError, OverflowError):
        return None
    zone = find_zone("".join(properties[name][0].params.get("TZID", [])))
    return value.replace(tzinfo=ZoneInfo(zone)) if zone else value


def find_zone(tzid: str) -> str | None:
    """Besides an IANA name, `tzid` may be a Windows name, an abbreviation or a path to a city."""
    zones = [tzid, get_global("windows_zone_mapping").get(tzid)]
    zones += find_named_zones(tzid.rpartition("/")[2])
    return next((zone for zone in zones if zone in TIME_ZONES), None)


def read_end(properties: Properties, start: datetime) -> datetime | None:
    """Return DTEND or the end of DURATION, in the time zone of `start`."""
    with suppress(VObjectError, IndexError, OverflowError, ValueError):
        if not (end := read_date_time(properties, "dtend")):
            end = start + stringToDurations(get_property_text(properties, "duration"))[0]
        if start.tzinfo and end.tzinfo:
            return end.astimezone(start.tzinfo)
        return end.replace(tzinfo=start.tzinfo)
    return None


def merge_vevent(encoded: FieldValues, printed: FieldValues) -> FieldValues:
    """A printed local time outranks one that is encoded in UTC."""
    has_printed_time = get_value(printed, "start") and not get_value(printed, "all_day")
    source = printed if has_printed_time and get_value(encoded, "time_zone") == "UTC" else encoded
    return {
        **prefer_encoded_values(encoded, printed),
        **{name: source.get(name) for name in ("start", "end", "all_day")},
        "time_zone": source.get("time_zone") or printed.get("time_zone"),
    }
