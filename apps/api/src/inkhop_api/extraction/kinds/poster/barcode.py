"""Events encoded as an iCalendar VEVENT."""

from datetime import date, datetime, time

from inkhop_api.extraction.barcodes.components import get_property_text, read_component
from inkhop_api.extraction.barcodes.merging import prefer_encoded_values, replace_event_times
from inkhop_api.extraction.dates.schedule import add_days
from inkhop_api.extraction.engine import CaptureContext
from inkhop_api.extraction.field_values import FieldValue, FieldValues, get_value


def convert_to_local_time(value: date) -> FieldValue[datetime]:
    """A time in UTC is uncertain, because the request does not name the event's time zone."""
    if isinstance(value, datetime):
        return FieldValue(value.replace(tzinfo=None), is_uncertain=value.tzname() == "UTC")
    return FieldValue(datetime.combine(value, time.min))


def parse_vevent(payload: str, context: CaptureContext) -> FieldValues | None:
    properties = read_component(payload, "VEVENT")
    if not properties or "dtstart" not in properties:
        return None
    start = properties["dtstart"][0].value
    end = properties["dtend"][0].value if "dtend" in properties else start
    if not (isinstance(start, date) and isinstance(end, date)):
        return None
    is_all_day = not isinstance(start, datetime)
    if is_all_day:
        # iCalendar's DTEND is exclusive; the reply's `end` is the event's last day.
        end = max(add_days(end, -1), start)
    return {
        "title": FieldValue(get_property_text(properties, "summary")),
        "start": convert_to_local_time(start),
        "end": convert_to_local_time(end) if end != start else None,
        "all_day": FieldValue(is_all_day),
        "location": FieldValue(get_property_text(properties, "location")),
        "notes": FieldValue(get_property_text(properties, "description")),
    }


def merge_vevent(encoded: FieldValues, printed: FieldValues) -> FieldValues:
    start = encoded.get("start")
    has_printed_time = get_value(printed, "start") and not get_value(printed, "all_day")
    is_reliable = isinstance(start, FieldValue) and not (start.is_uncertain and has_printed_time)
    merged = prefer_encoded_values(encoded, printed)
    return replace_event_times(merged, encoded if is_reliable else printed)
