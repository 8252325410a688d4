"""A performance, a visit, a table or an appointment."""

from dataclasses import replace
from datetime import datetime

from inkhop_api.extraction.dates.schedule import EARLIEST_MORNING_HOUR, add_days, add_twelve_hours
from inkhop_api.extraction.dates.time_zones import read_time_zone
from inkhop_api.extraction.field_values import FieldValue, FieldValues
from inkhop_api.extraction.kinds.booking.details import extract_seat
from inkhop_api.extraction.kinds.booking.names import describe_location, rank_titles, rank_venues
from inkhop_api.extraction.kinds.booking.phrases import find_phrases
from inkhop_api.extraction.tickets.mentions import DayMention, TimeMention
from inkhop_api.extraction.tickets.moments import (
    MentionT,
    Moment,
    combine_moment,
    rank_days,
    rank_labelled_times,
    rank_times,
)
from inkhop_api.extraction.tickets.ticket import Ticket
from inkhop_api.text_folding import fold_text

START = Moment(("booking.start",), ("booking.doors", "booking.end"))
DOORS = Moment(("booking.doors",), ("booking.end",))
VENUE_LISTS = ("booking.venues", "booking.attractions")


def parse_event(ticket: Ticket) -> FieldValues:
    day = rank_days(ticket, replace(START, other_labels=DOORS.other_labels), ticket.days)
    clock = rank_times(ticket, START, ticket.times, day.value)
    if not clock.value and (doors := rank_labelled_times(ticket, DOORS, day.value)).value:
        clock = doors
    start = combine_moment(day, infer_evening(ticket, clock))
    phrases = find_phrases(ticket)
    venue = rank_venues(ticket, phrases, VENUE_LISTS, start.lines)
    is_meal = ticket.vocabulary.has_keyword(ticket.layout.folded_text, "booking.tables")
    is_attraction = ticket.vocabulary.has_keyword(
        fold_text(venue.value or ""), "booking.attractions"
    )
    title = rank_titles(ticket, phrases, venue, start.lines, is_visit=is_meal or is_attraction)
    return {
        "title": title if title.value else replace(venue, alternatives=title.alternatives),
        "start": start,
        "end": extract_end(ticket, start, day.value, clock.value),
        "all_day": FieldValue(bool(day.value and not clock.value)),
        "time_zone": read_start_time_zone(ticket, clock.value) if clock.value else None,
        "location": describe_location(ticket, phrases, venue, title.value),
        "seat": extract_seat(ticket),
        "category": FieldValue("food" if is_meal else "other"),
    }


def infer_evening(
    ticket: Ticket, clock: FieldValue[TimeMention | None]
) -> FieldValue[TimeMention | None]:
    """On a ticket in English, "7:30" is more often in the evening than in the morning."""
    mention = clock.value
    if not mention or not mention.is_period_ambiguous or ticket.layout.language != "en":
        return clock
    if mention.value.hour >= EARLIEST_MORNING_HOUR:
        return clock
    evening = replace(mention, value=add_twelve_hours(mention.value))
    return FieldValue(evening, clock.lines, True, [mention, *clock.alternatives])


def extract_end(
    ticket: Ticket,
    start: FieldValue[datetime | None],
    day: DayMention | None,
    clock: TimeMention | None,
) -> FieldValue[datetime] | None:
    if not start.value or not day:
        return None
    last_day = None if day.get_label_strength("tickets.validity") else find_end(ticket.days, day)
    if not clock:
        end = last_day and datetime.combine(last_day.value, start.value.time())
    elif end_clock := find_end(ticket.times, clock):
        is_shifted = clock.value != start.value.time()
        end_time = add_twelve_hours(end_clock.value) if is_shifted else end_clock.value
        overnight_day = add_days(day.value, end_time <= start.value.time())
        end = datetime.combine(last_day.value if last_day else overnight_day, end_time)
    else:
        end = None
    return FieldValue(end, start.lines, start.is_uncertain) if end else None


def find_end(mentions: list[MentionT], start: MentionT) -> MentionT | None:
    """Return the end of the range that `start` begins, or else a mention labelled as the end."""
    range_ends = (item for item in mentions if item.range_side == "end" and item.line is start.line)
    labelled_ends = (
        item for item in mentions if item.has_direct_label("booking.end") and item != start
    )
    return next(range_ends, None) or next(labelled_ends, None)


def read_start_time_zone(ticket: Ticket, clock: TimeMention) -> FieldValue[str | None]:
    """A zone in another row may be that of the purchase."""
    return read_time_zone(replace(ticket.layout, rows=[ticket.layout.get_row(clock.line)]))
