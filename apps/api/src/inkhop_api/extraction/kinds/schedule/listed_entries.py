"""The entries of an agenda, a table or a fixture list, where position joins a time to its day."""

from collections.abc import Iterator, Sequence
from dataclasses import replace
from itertools import groupby, pairwise

from inkhop_api.extraction.dates.event_days import EventDayReader
from inkhop_api.extraction.dates.mentions import RowMention, find_time_mentions
from inkhop_api.extraction.dates.schedule import DayRange, move_to_afternoon
from inkhop_api.extraction.dates.time_spans import TimeSpan
from inkhop_api.extraction.field_values import FieldValue
from inkhop_api.extraction.kinds.poster.event_time import is_doors_time
from inkhop_api.extraction.kinds.schedule.days import ListedDays, find_listed_days
from inkhop_api.extraction.kinds.schedule.descriptions import DescriptionReader
from inkhop_api.extraction.kinds.schedule.entry import Entry
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.ranking import Candidate, rank_candidates, scale_count
from inkhop_api.extraction.vocabulary import Vocabulary

DAY_OF_TIME_WEIGHTS = {
    "prior": 11.0,
    "precedes_in_row": 4.0,
    "vertical_distance": -1.0,
    "horizontal_distance": -1.0,
    "is_below": -7.0,
}

DayMention = RowMention[ListedDays]
TimeMention = RowMention[TimeSpan]


def read_listed_entries(reader: EventDayReader) -> Iterator[Entry]:
    layout = reader.layout
    days, times = find_listed_days(reader), list_entry_times(layout)
    if times and not days:
        # An agenda without a date is presumably today's.
        today = ListedDays((DayRange(reader.context.captured_at.date()),), is_ambiguous=True)
        days = [RowMention(today, times[0].row, times[0].start, times[0].end)]
    rankings = {time: rank_days_of_time(layout, time, days) for time in times}
    # One time in a row of its own applies to every day: "All shows start at 8pm".
    is_time_shared = len(times) == 1 and all(day.row is not times[0].row for day in days)
    descriptions = DescriptionReader(layout, days, times)
    for day in days:
        own_times = merge_row_times(
            [time for time in times if rankings[time].value is day], layout.vocabulary
        )
        if is_time_shared or day.value.ranges[1:] or not own_times:
            span = times[0].value if is_time_shared else next(iter(own_times.values()), None)
            description = descriptions.read_description([day])
            for day_range in day.value.ranges:
                yield Entry(day_range, span, *description, day.value.is_ambiguous)
            continue
        for time, span in zip(own_times, order_periods(list(own_times.values())), strict=True):
            description = descriptions.read_description(
                [time] if len(own_times) > 1 else [day, time]
            )
            is_uncertain = day.value.is_ambiguous or rankings[time].is_uncertain
            yield Entry(day.value.ranges[0], span, *description, is_uncertain)


def list_entry_times(layout: Layout) -> list[TimeMention]:
    return [
        mention
        for mention in find_time_mentions(layout)
        if not mention.value.is_bare_number
        and not layout.vocabulary.has_keyword(mention.leading_text, "poster.other_times")
    ]


def merge_row_times(
    times: Sequence[TimeMention], vocabulary: Vocabulary
) -> dict[TimeMention, TimeSpan]:
    """Return a day's entries. A row may also hold a time for the doors, and a column of ends."""
    spans: dict[TimeMention, TimeSpan] = {}
    for _, group in groupby(times, key=lambda time: time.row):
        row_times = list(group)
        starts = [time for time in row_times if not is_doors_time(time, row_times, vocabulary)]
        first, *other_times = starts or row_times
        spans[first] = first.value
        for time in other_times:
            if time.leading_text[first.end :].strip():
                spans[time] = time.value
            elif not first.value.end_time and time.value.start_time > first.value.start_time:
                spans[first] = replace(first.value, end_time=time.value.start_time)
    return spans


def order_periods(spans: Sequence[TimeSpan]) -> Sequence[TimeSpan]:
    """A day's times ascend, so "8:30, 11:00, 2:00" starts in the morning and passes noon."""
    noon_index = next(
        (
            index
            for index, (previous, span) in enumerate(pairwise(spans), start=1)
            if span.start_time < previous.start_time or span.start_time.hour >= 12
        ),
        None,
    )
    if noon_index is None:
        return spans
    return [
        replace(
            move_to_afternoon(span) if index >= noon_index and span.start_time.hour < 12 else span,
            is_period_ambiguous=False,
        )
        if span.is_period_ambiguous
        else span
        for index, span in enumerate(spans)
    ]


def rank_days_of_time(
    layout: Layout, time: TimeMention, days: Sequence[DayMention]
) -> FieldValue[DayMention | None]:
    preceding_days = [day for day in days if day.row is time.row and day.start < time.start]
    time_line, line_height = time.lines[0], layout.median_line_height
    candidates = []
    for day in days:
        line = day.lines[0]
        horizontal_gap = max(-line.measure_horizontal_overlap(time_line), 0)
        evidence = {
            "precedes_in_row": day in preceding_days[-1:],
            "vertical_distance": scale_count(abs(line.center_y - time_line.center_y) / line_height),
            "horizontal_distance": scale_count(horizontal_gap / line_height),
            "is_below": line.top > time_line.center_y and day.row is not time.row,
        }
        candidates.append(Candidate(day, (), evidence))
    return rank_candidates(
        candidates, DAY_OF_TIME_WEIGHTS, is_equivalent=lambda top, other: top.value == other.value
    )
