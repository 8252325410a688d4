"""The choice of the event's day among the dates that a poster prints."""

import math
from collections.abc import Iterator

from inkhop_api.extraction.dates.event_days import EventDayReader, extend_backwards
from inkhop_api.extraction.dates.mentions import find_day_mentions
from inkhop_api.extraction.dates.relative_days import find_relative_days
from inkhop_api.extraction.dates.resolution import is_plausible_date
from inkhop_api.extraction.dates.schedule import DayRange, add_days
from inkhop_api.extraction.dates.time_spans import find_times
from inkhop_api.extraction.field_values import FieldValue
from inkhop_api.extraction.ranking import Candidate, rank_candidates

DAY_WEIGHTS = {
    "prior": 3.0,
    "text_size": 1.5,
    "is_upcoming": 2.0,
    "has_date_label": 1.5,
    "has_other_label": -4.5,
    "is_near_other_label": -2.0,
    "has_time": 1.5,
    "is_range": 1.0,
    "may_be_fraction": -3.5,
}


def rank_days(reader: EventDayReader) -> FieldValue[DayRange | None]:
    candidates = list(list_printed_days(reader)) or list_relative_days(reader)
    return rank_candidates(candidates, DAY_WEIGHTS)


def list_printed_days(reader: EventDayReader) -> Iterator[Candidate[DayRange]]:
    layout, today = reader.layout, reader.context.captured_at.date()
    has_keyword = layout.vocabulary.has_keyword
    undated_label_pattern = layout.vocabulary.compile_template(r"(?m)<poster.other_dates>[^\d\n]*$")
    for mention in find_day_mentions(reader):
        days, lines = mention.value, mention.lines
        has_weekday = days.first_span.weekday == days.first_day.weekday()
        is_upcoming = is_plausible_date(days.last_day or days.first_day, today, "upcoming")
        upper_line = layout.find_line_above(lines[0])
        heading = upper_line.folded_text if upper_line else ""
        nearby_text = f"{heading}\n{mention.row.folded_text[mention.end :]}"
        evidence = {
            "text_size": math.log2(layout.get_relative_height(lines[0])),
            "is_upcoming": is_upcoming,
            "has_date_label": has_keyword(mention.leading_text, "poster.date_labels"),
            "has_other_label": has_keyword(
                mention.leading_text, "poster.other_dates", "poster.end_labels"
            ),
            "is_near_other_label": bool(undated_label_pattern.search(nearby_text)),
            "has_time": bool(find_times(mention.row.text, layout.vocabulary)),
            "is_range": days.last_day is not None,
            "may_be_fraction": days.first_span.may_be_fraction,
        }
        value = DayRange(days.first_day, days.last_day)
        if (first_day := extend_backwards(days.first_day, mention.leading_text)) < days.first_day:
            value = DayRange(first_day, days.first_day)
        is_guess = days.is_ambiguous or not is_upcoming
        yield Candidate(value, lines, evidence, is_guess=is_guess, is_verified=has_weekday)
        for day in filter(None, days.other_readings):
            yield Candidate(DayRange(day), lines, evidence)


def list_relative_days(reader: EventDayReader) -> Iterator[Candidate[DayRange]]:
    """These are guesses, since "this Friday" may have been printed weeks ago."""
    today = reader.context.captured_at.date()
    for row in reader.layout.rows:
        for day in find_relative_days(row.text, reader.layout.vocabulary, today):
            lines = row.get_lines_in_span(day.start, day.end)
            yield Candidate(DayRange(add_days(today, day.day_offset)), lines, {}, is_guess=True)
