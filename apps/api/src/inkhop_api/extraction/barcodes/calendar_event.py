"""Events encoded as an iCalendar VEVENT."""

from datetime import date, datetime, time

from inkhop_api.extraction.barcodes.components import get_property_text, read_component
from inkhop_api.extraction.dates.schedule import add_days
from inkhop_api.extraction.engine import Candidate, CaptureContext, FieldCandidates


def convert_to_local_time(value: date) -> Candidate[datetime]:
    """A time in UTC is uncertain, because the request does not name the event's time zone."""
    if isinstance(value, datetime):
        return Candidate(value.replace(tzinfo=None), is_uncertain=value.tzname() == "UTC")
    return Candidate(datetime.combine(value, time.min))


def parse_vevent(payload: str, context: CaptureContext) -> FieldCandidates | None:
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
        "title": Candidate(get_property_text(properties, "summary")),
        "start": convert_to_local_time(start),
        "end": convert_to_local_time(end) if end != start else None,
        "all_day": Candidate(is_all_day),
        "location": Candidate(get_property_text(properties, "location")),
        "notes": Candidate(get_property_text(properties, "description")),
    }
