"""A performance, a visit, a table or an appointment."""

from dataclasses import replace

from inkhop_api.extraction.dates.schedule import DayRange, build_schedule, infer_period
from inkhop_api.extraction.dates.time_spans import TimeSpan
from inkhop_api.extraction.dates.time_zones import read_time_zone
from inkhop_api.extraction.field_values import FieldValue, FieldValues, convert_value
from inkhop_api.extraction.kinds.booking.details import extract_seat
from inkhop_api.extraction.kinds.booking.names import describe_location, rank_titles, rank_venues
from inkhop_api.extraction.kinds.booking.phrases import find_phrases
from inkhop_api.extraction.tickets.ticket import DayMention, Ticket, TimeMention
from inkhop_api.extraction.tickets.time_roles import (
    MentionT,
    TimeRole,
    rank_days,
    rank_labelled_times,
    rank_times,
)
from inkhop_api.text_folding import fold_text

START = TimeRole(("booking.start",), ("booking.doors", "booking.end"))
DOORS = TimeRole(("booking.doors",), ("booking.end",))
VENUE_LISTS = ("booking.venues", "booking.attractions")


def parse_event(ticket: Ticket) -> FieldValues:
    day = rank_days(ticket, replace(START, other_labels=DOORS.other_labels), ticket.days)
    clock = rank_times(ticket, START, ticket.times, day.value)
    if not clock.value and (doors := rank_labelled_times(ticket, DOORS, day.value)).value:
        clock = doors
    start_lines = [*day.lines, *clock.lines]
    phrases = find_phrases(ticket)
    venue = rank_venues(ticket, phrases, VENUE_LISTS, start_lines)
    is_restaurant = ticket.vocabulary.has_keyword(ticket.layout.folded_text, "booking.tables")
    is_attraction = ticket.vocabulary.has_keyword(
        fold_text(venue.value or ""), "booking.attractions"
    )
    title = rank_titles(
        ticket, phrases, venue, start_lines, is_visit=is_restaurant or is_attraction
    )
    return {
        "title": title if title.value else replace(venue, alternatives=title.alternatives),
        **extract_schedule(ticket, day, clock),
        "time_zone": read_start_time_zone(ticket, clock.value) if clock.value else None,
        "location": describe_location(ticket, phrases, venue, title.value),
        "seat": extract_seat(ticket),
        "category": FieldValue("food" if is_restaurant else "other"),
    }


def extract_schedule(
    ticket: Ticket, day: FieldValue[DayMention | None], clock: FieldValue[TimeMention | None]
) -> FieldValues:
    def read_days(first: DayMention) -> DayRange:
        is_validity = first.get_label_strength("tickets.validity")
        last = None if is_validity else find_end(ticket.days, first)
        return DayRange(first.value, last.value if last else None)

    def read_times(first: TimeMention) -> TimeSpan:
        end_time = last.value if (last := find_end(ticket.times, first)) else None
        # Only in English is "7:30" often in the evening.
        is_ambiguous = first.is_period_ambiguous and ticket.layout.language == "en"
        return TimeSpan(first.start, first.end, first.value, end_time, is_ambiguous, False)

    times = infer_period(convert_value(clock, read_times), "", ticket.vocabulary)
    return build_schedule(convert_value(day, read_days), times)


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
