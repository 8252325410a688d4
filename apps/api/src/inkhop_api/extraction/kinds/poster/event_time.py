"""The choice of the event's start and end among the times that a poster prints."""

from collections.abc import Sequence
from dataclasses import replace
from datetime import date
from functools import partial
from typing import NamedTuple

from inkhop_api.extraction.dates.date_patterns import RANGE_CONNECTOR
from inkhop_api.extraction.dates.event_days import EventDayReader
from inkhop_api.extraction.dates.mentions import RowMention, find_time_mentions
from inkhop_api.extraction.dates.time_spans import TimeSpan
from inkhop_api.extraction.field_values import FieldValue
from inkhop_api.extraction.layout.paragraphs import group_runs
from inkhop_api.extraction.line import Line
from inkhop_api.extraction.ranking import Candidate, rank_candidates, scale_count
from inkhop_api.extraction.vocabulary import Vocabulary

TIME_WEIGHTS = {
    "prior": 3.0,
    "rows_from_day": -0.5,
    "is_bare_number": -1.5,
    "is_bare_number_in_other_row": -1.5,
    "has_unrounded_minute": -2.0,
    "has_start_label": 1.0,
    "is_doors_time": -1.5,
    "has_other_label": -3.0,
}


class EventTimes(NamedTuple):
    span: TimeSpan
    # The date that is printed with the end time.
    last_day: date | None


def rank_times(reader: EventDayReader, day_line: Line) -> FieldValue[EventTimes | None]:
    layout, vocabulary = reader.layout, reader.layout.vocabulary
    mentions = find_time_mentions(layout)
    candidates = []
    for group in group_runs(mentions, partial(is_continuation, vocabulary=vocabulary)):
        first, times = group[0], join_times(group, reader)
        row_count = abs(layout.get_row_index(first.lines[0]) - layout.get_row_index(day_line))
        evidence = {
            "rows_from_day": scale_count(row_count),
            "is_bare_number": times.span.is_bare_number,
            "is_bare_number_in_other_row": times.span.is_bare_number and row_count > 0,
            "has_unrounded_minute": times.span.start_time.minute not in (*range(0, 60, 5), 59),
            "has_start_label": vocabulary.has_keyword(first.row.folded_text, "poster.start_labels"),
            "is_doors_time": is_doors_time(first, mentions, vocabulary),
            "has_other_label": vocabulary.has_keyword(
                first.leading_text, "poster.other_dates", "poster.other_times", "poster.end_labels"
            ),
        }
        lines = [*first.lines, *group[-1].lines]
        # The day's ranking decides whether a poorly read `day_line` can be trusted.
        candidates.append(Candidate(times, lines, evidence, is_verified=set(lines) == {day_line}))
    return rank_candidates(
        candidates,
        TIME_WEIGHTS,
        is_equivalent=lambda top, other: top.span.start_time == other.span.start_time,
    )


def is_doors_time(
    mention: RowMention[TimeSpan], mentions: Sequence[RowMention[TimeSpan]], vocabulary: Vocabulary
) -> bool:
    """The word "doors" may precede or follow its time, which is the earliest in its row."""
    return vocabulary.has_keyword(mention.row.folded_text, "poster.doors") and all(
        mention.value.start_time <= other.value.start_time
        for other in mentions
        if other.row is mention.row
    )


def is_continuation(
    first: RowMention[TimeSpan], second: RowMention[TimeSpan], vocabulary: Vocabulary
) -> bool:
    """Return whether `second` is the next slot of a programme, or follows a dash or "Ends"."""
    if first.value.end_time or second.value.end_time:
        return first.value.end_time == second.value.start_time
    if second.row is not first.row:
        return vocabulary.has_keyword(second.leading_text, "poster.end_labels")
    pattern = vocabulary.compile_template(rf"{RANGE_CONNECTOR}.*[0-9]|.*<poster.end_labels>")
    return bool(pattern.match(second.leading_text, first.end))


def join_times(group: Sequence[RowMention[TimeSpan]], reader: EventDayReader) -> EventTimes:
    first, last = group[0], group[-1]
    if first is last:
        return EventTimes(first.value, None)
    end_days = reader.find_days(last.leading_text[first.end if last.row is first.row else 0 :])
    return EventTimes(
        replace(first.value, end_time=last.value.end_time or last.value.start_time),
        next((days.first_day for days in end_days), None),
    )
