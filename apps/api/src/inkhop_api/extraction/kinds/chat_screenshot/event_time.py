"""The day and the time that a conversation settles on. A later proposal replaces an earlier one."""

import re
from collections import ChainMap, Counter
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace
from datetime import date

from inkhop_api.extraction.dates.event_days import EventDayReader
from inkhop_api.extraction.dates.relative_days import find_relative_days
from inkhop_api.extraction.dates.schedule import DayRange, add_days, build_schedule, infer_period
from inkhop_api.extraction.dates.time_spans import TimeSpan, find_times
from inkhop_api.extraction.field_values import FieldValues
from inkhop_api.extraction.kinds.chat_screenshot.conversation import Message
from inkhop_api.extraction.ranking import Candidate, rank_candidates
from inkhop_api.text_folding import fold_text

PLAN_WEIGHTS = {
    "prior": 4.0,
    "is_proposal": 0.5,
    "is_superseded": -3.0,
    "is_repeated": 1.0,
    "is_for_other_day": -1.0,
}

CLAUSE_END_PATTERN = re.compile(r"(?<=[.,!?] )|(?<=[。、，！？])")
# The position before a time that no prefix marks as one: "6.30", "Friday 2-4?", "10 works".
PROPOSED_HOUR_TEMPLATE = (
    r"(?<!\S)(?=[0-9]{1,2}"
    r"(?:\.(?:15|30|45)|(?:\.00|-[0-9]{1,2})? ?(?:\?|<chat_screenshot.agreements>)))"
)
PROPOSAL_LISTS = (
    "chat_screenshot.agreements",
    "chat_screenshot.changes",
    "chat_screenshot.refusals",
)


@dataclass(frozen=True)
class Statement:
    """The days and the times that a message names without refusing them."""

    message: Message
    is_ambiguous_by_day: dict[DayRange, bool]
    times: list[TimeSpan]
    # False for a remark such as "I'll book it today".
    is_proposal: bool


def extract_schedule(messages: Sequence[Message], reader: EventDayReader) -> FieldValues:
    statements: list[Statement] = []
    named_days: set[date] = set()
    for message in messages:
        statements.append(read_statement(message, reader, named_days))
        named_days |= {days.first_day for days in statements[-1].is_ambiguous_by_day}
    days = rank_candidates(list_day_candidates(statements), PLAN_WEIGHTS)
    times = rank_candidates(list_time_candidates(statements, days.value), PLAN_WEIGHTS)
    if not (days.value or times.value):
        return {}
    # A plan nearly always has both, so the missing one is in a phrase that was not understood.
    if not days.value:
        days = replace(days, value=DayRange(messages[-1].sent_on), is_uncertain=True)
    folded_text = fold_text("\n".join(message.text for message in messages))
    times = infer_period(times, folded_text, reader.layout.vocabulary)
    return build_schedule(days.flag_if(not times.value), times)


def read_statement(message: Message, reader: EventDayReader, named_days: set[date]) -> Statement:
    vocabulary, folded_text = reader.layout.vocabulary, fold_text(message.text)
    text = "".join(
        clause
        for clause in CLAUSE_END_PATTERN.split(folded_text)
        if not vocabulary.has_keyword(clause, "chat_screenshot.refusals")
    )
    days = {
        DayRange(item.first_day, item.last_day): item.is_ambiguous
        for item in reader.find_days(text)
    }
    times = find_times(text, vocabulary)
    if not days:
        prefixed_text = vocabulary.compile_template(PROPOSED_HOUR_TEMPLATE).sub("at ", text)
        times = times or find_times(prefixed_text, vocabulary)
        for relative_day in find_relative_days(text, vocabulary, message.sent_on):
            day = add_days(message.sent_on, relative_day.day_offset)
            # After "Friday 12 March", a plain "Friday" means that day and not the coming Friday.
            same_days = [
                other for other in named_days if other >= day and other.weekday() == day.weekday()
            ]
            days[DayRange(max([day, *same_days]))] = relative_day.is_ambiguous and not same_days
    times = [span for span in times if not span.is_bare_number] or times
    is_proposal = "?" in folded_text or vocabulary.has_keyword(folded_text, *PROPOSAL_LISTS)
    return Statement(message, days, times, is_proposal or bool(days and times))


def list_day_candidates(statements: Sequence[Statement]) -> Iterator[Candidate[DayRange]]:
    """Yield the last day first, so that it wins a tie."""
    counts = Counter(days for item in statements for days in item.is_ambiguous_by_day)
    # The first mention decides: "Friday works" does not settle which one "next Friday" is.
    is_ambiguous_by_day = dict(ChainMap(*(item.is_ambiguous_by_day for item in statements)))
    is_superseded = False
    for item in reversed(statements):
        for days in reversed(item.is_ambiguous_by_day):
            evidence = {
                "is_proposal": item.is_proposal,
                "is_superseded": is_superseded,
                "is_repeated": counts[days] > 1,
            }
            lines, is_guess = item.message.lines, is_ambiguous_by_day[days]
            yield Candidate(days, lines, evidence, is_guess=is_guess, is_verified=counts[days] > 1)
        is_superseded |= item.is_proposal and bool(item.is_ambiguous_by_day)


def list_time_candidates(
    statements: Sequence[Statement], agreed_days: DayRange | None
) -> Iterator[Candidate[TimeSpan]]:
    """Yield the last time first. After "7-9pm", "see you at 7" stands for the same span."""
    spans = [span for item in statements for span in item.times]
    spans.sort(key=lambda span: (span.end_time is not None, not span.is_period_ambiguous))
    complete_spans = {format_clock(span): span for span in spans}
    counts = Counter(map(format_clock, spans))
    is_superseded = False
    for item in reversed(statements):
        days_by_span = dict(zip(item.times, item.is_ambiguous_by_day, strict=False))
        for span in reversed(item.times):
            evidence = {
                "is_proposal": item.is_proposal,
                "is_superseded": is_superseded,
                "is_repeated": counts[format_clock(span)] > 1,
                "is_for_other_day": bool(list(days_by_span)[1:])
                and days_by_span.get(span) != agreed_days,
            }
            complete_span = complete_spans[format_clock(span)]
            is_same_time = span.is_period_ambiguous or span.start_time == complete_span.start_time
            value = complete_span if is_same_time else span
            yield Candidate(
                value, item.message.lines, evidence, is_verified=evidence["is_repeated"]
            )
        is_superseded |= item.is_proposal and bool(item.times)


def format_clock(span: TimeSpan) -> str:
    return f"{span.start_time:%I:%M}"
