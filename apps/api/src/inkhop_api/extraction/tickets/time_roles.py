"""The day and the time that have one role on a ticket, such as its departure or its check-out."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, time
from typing import TypeVar

from inkhop_api.extraction.dates.schedule import combine_day_and_time
from inkhop_api.extraction.field_values import FieldValue, convert_value
from inkhop_api.extraction.ranking import Candidate, Evidence, rank_candidates
from inkhop_api.extraction.tickets.ticket import DayMention, RangeSide, Ticket, TimeMention

DAY_WEIGHTS = {
    "prior": 2.0,
    "has_own_label": 3.0,
    "has_generic_label": 1.5,
    "has_other_label": -2.0,
    "has_unrelated_label": -7.0,
    "is_first": 1.5,
    "is_small_print": -2.0,
    "has_time": 1.0,
    "may_be_fraction": -3.5,
}
TIME_WEIGHTS = {
    "prior": -2.0,
    "has_own_label": 4.5,
    "has_generic_label": 2.0,
    "has_other_label": -4.5,
    "has_unrelated_label": -8.0,
    "is_first": 2.0,
    "day_proximity": 3.5,
    "belongs_to_other_day": -4.0,
    "is_day_boundary": -5.0,
}
MAX_DAY_DISTANCE = 10
# A ticket that is valid for whole days prints these.
DAY_BOUNDARIES = (time(0, 0), time(23, 59))

MentionT = TypeVar("MentionT", DayMention, TimeMention)


@dataclass(frozen=True)
class TimeRole:
    """The keyword lists that label a role, and those that label the ticket's other roles."""

    own_labels: tuple[str, ...]
    other_labels: tuple[str, ...]
    range_side: RangeSide = "start"


def rank_days(
    ticket: Ticket, role: TimeRole, days: Sequence[DayMention]
) -> FieldValue[DayMention | None]:
    today = ticket.context.captured_at.date()
    timed_lines = {item.day.line for item in ticket.times if item.day}
    # A day of purchase is never after the capture, and precedes the day of use.
    ordered_days = sorted(days, key=lambda day: (day.value < today, day.may_be_fraction))
    candidates = [
        Candidate(
            day,
            [day.line],
            {
                **evidence,
                "has_generic_label": day.get_label_strength("tickets.date", "tickets.validity"),
                "has_time": day.line in timed_lines,
                "is_small_print": day.line in ticket.small_print,
                "may_be_fraction": day.may_be_fraction,
            },
            is_guess=all(other.is_ambiguous for other in days if other == day),
            is_verified=days.count(day) > 1,
        )
        for day, evidence in collect_evidence(ticket, role, ordered_days)
    ]
    return rank_candidates(candidates, DAY_WEIGHTS)


def rank_times(
    ticket: Ticket, role: TimeRole, times: Sequence[TimeMention], day: DayMention | None
) -> FieldValue[TimeMention | None]:
    """Return the time of `role` on `day`."""
    day_mentions = [mention for mention in ticket.days if mention == day]

    def measure_proximity(mention: TimeMention) -> float:
        distances = map(mention.measure_distance, day_mentions)
        return 1 - min([MAX_DAY_DISTANCE, *distances]) / MAX_DAY_DISTANCE

    def belongs_to_other_day(mention: TimeMention) -> bool:
        return bool(mention.day and mention.day != day and not mention.day.may_be_fraction)

    candidates = [
        Candidate(
            mention,
            [mention.line],
            {
                **evidence,
                "has_generic_label": mention.get_label_strength("tickets.time")
                * (1 - evidence["has_other_label"]),
                "day_proximity": measure_proximity(mention),
                "belongs_to_other_day": belongs_to_other_day(mention),
                "is_day_boundary": mention.value in DAY_BOUNDARIES,
            },
            is_verified=times.count(mention) > 1,
        )
        for mention, evidence in collect_evidence(
            ticket, role, sorted(times, key=belongs_to_other_day)
        )
    ]
    return rank_candidates(candidates, TIME_WEIGHTS)


def rank_labelled_times(
    ticket: Ticket, role: TimeRole, day: DayMention | None
) -> FieldValue[TimeMention | None]:
    times = [item for item in ticket.times if item.get_label_strength(*role.own_labels)]
    return rank_times(ticket, role, times, day)


def collect_evidence(
    ticket: Ticket, role: TimeRole, mentions: Sequence[MentionT]
) -> list[tuple[MentionT, Evidence]]:
    """Return the evidence that days and times share, for those on the role's side of a range."""
    mentions = [item for item in mentions if item.range_side in (None, role.range_side)]
    first = next((item for item in mentions if can_have_role(ticket, role, item)), None)
    return [(item, {**weigh_labels(role, item), "is_first": item is first}) for item in mentions]


def weigh_labels(role: TimeRole, mention: DayMention | TimeMention) -> Evidence:
    """Only the strongest labels count, since weaker ones belong to neighboring values."""
    strengths = {
        "has_own_label": mention.get_label_strength(*role.own_labels),
        "has_other_label": mention.get_label_strength(*role.other_labels),
        "has_unrelated_label": mention.get_label_strength("tickets.other_dates"),
    }
    max_strength = max(strengths.values())
    return {name: value if value == max_strength else 0 for name, value in strengths.items()}


def is_labelled(evidence: Evidence) -> bool:
    return evidence["has_own_label"] > evidence["has_unrelated_label"]


def can_have_role(ticket: Ticket, role: TimeRole, mention: DayMention | TimeMention) -> bool:
    evidence = weigh_labels(role, mention)
    has_fitting_labels = is_labelled(evidence) or not any(evidence.values())
    return has_fitting_labels and mention.line not in ticket.small_print


def combine_mentions(
    day: FieldValue[DayMention | None], clock: FieldValue[TimeMention | None]
) -> FieldValue[datetime | None]:
    return combine_day_and_time(
        convert_value(day, lambda mention: mention.value),
        convert_value(clock, lambda mention: mention.value),
    )
