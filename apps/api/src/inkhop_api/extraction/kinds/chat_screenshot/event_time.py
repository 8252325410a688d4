"""The day and the time that a conversation settles on. A later proposal replaces an earlier one."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import date

from inkhop_api.extraction.dates.event_days import EventDayReader, EventDays
from inkhop_api.extraction.dates.relative_days import find_relative_days
from inkhop_api.extraction.dates.schedule import (
    add_days,
    build_schedule,
    infer_period,
)
from inkhop_api.extraction.dates.time_spans import TimeSpan, find_times
from inkhop_api.extraction.field_values import FieldValue, FieldValues, create_field_value
from inkhop_api.extraction.keywords import load_keywords
from inkhop_api.extraction.kinds.chat_screenshot.conversation import Message
from inkhop_api.extraction.vocabulary import Vocabulary
from inkhop_api.text_folding import fold_text

KEYWORDS = load_keywords("chat_screenshot")

CLAUSE_END_PATTERN = re.compile(r"(?<=[.,!?] )|(?<=[。、，！？])")
AGREEMENT = KEYWORDS["agreements"].pattern.pattern
# The position before a time that no prefix marks as one: "6.30", "Friday 2-4?", "10 works".
PROPOSED_HOUR_PATTERN = re.compile(
    rf"(?<!\S)(?=[0-9]{{1,2}}(?:\.(?:15|30|45)|(?:\.00|-[0-9]{{1,2}})? ?(?:\?|{AGREEMENT})))"
)


@dataclass(frozen=True)
class Plan:
    day: FieldValue[date] | None = None
    last_day: date | None = None
    times: FieldValue[TimeSpan] | None = None
    has_printed_date: bool = False


def remove_refusals(folded_text: str) -> str:
    clauses = CLAUSE_END_PATTERN.split(folded_text)
    return "".join(clause for clause in clauses if not KEYWORDS["refusals"].search(clause))


def read_day(
    text: str, message: Message, days: EventDays | None, vocabulary: Vocabulary
) -> FieldValue[date] | None:
    if days:
        return create_field_value(days.first_day, message.lines, is_uncertain=days.is_ambiguous)
    if relative_days := find_relative_days(text, vocabulary, message.sent_on):
        value = add_days(message.sent_on, relative_days[-1].day_offset)
        has_alternatives = len({day.day_offset for day in relative_days}) > 1
        is_uncertain = has_alternatives or relative_days[-1].is_ambiguous
        return create_field_value(value, message.lines, is_uncertain=is_uncertain)
    return None


def read_proposal(message: Message, day_reader: EventDayReader) -> Plan:
    vocabulary = day_reader.layout.vocabulary
    text = remove_refusals(fold_text(message.text))
    days = next(day_reader.find_days(text), None)
    time_text = text if days else PROPOSED_HOUR_PATTERN.sub("at ", text)
    spans = sorted(
        find_times(text, vocabulary) or find_times(time_text, vocabulary),
        key=lambda span: span.is_bare_number,
    )
    # Of "Wednesday at 4pm or Thursday at 9am", `read_day` takes the last day.
    if not days and len(spans) == len(find_relative_days(text, vocabulary, message.sent_on)):
        spans.reverse()
    return Plan(
        read_day(text, message, days, vocabulary),
        days.last_day if days else None,
        create_field_value(spans[0], message.lines, is_uncertain=len(spans) > 1) if spans else None,
        has_printed_date=days is not None,
    )


def confirms_day(proposal: Plan, plan: Plan) -> bool:
    """After "Friday 12 March", a plain "Friday" means that day and not the coming Friday."""
    if not (proposal.day and plan.day) or proposal.has_printed_date:
        return False
    day_count = (plan.day.value - proposal.day.value).days
    return day_count >= 0 and day_count % 7 == 0


def update_times(
    times: FieldValue[TimeSpan] | None, proposed: FieldValue[TimeSpan] | None
) -> FieldValue[TimeSpan] | None:
    """After "7-9pm", "see you at 7" adds nothing. Another time may be a remark, not a change."""
    if not (times and proposed):
        return proposed or times
    if f"{times.value.start_time:%I:%M}" != f"{proposed.value.start_time:%I:%M}":
        return replace(proposed, is_uncertain=True)
    return times if proposed.value.is_period_ambiguous or times.value.end_time else proposed


def update_plan(plan: Plan, proposal: Plan, *, is_question: bool) -> Plan:
    times = update_times(plan.times, proposal.times)
    if not proposal.day or confirms_day(proposal, plan):
        return replace(plan, times=times)
    # Once there is a plan, a remark such as "I'll book it today" only casts doubt on it.
    if plan.day and plan.times and not (proposal.times or is_question):
        is_uncertain = plan.day.is_uncertain or proposal.day.value != plan.day.value
        return replace(plan, day=replace(plan.day, is_uncertain=is_uncertain))
    return replace(proposal, times=times)


def extract_schedule(messages: Sequence[Message], day_reader: EventDayReader) -> FieldValues:
    plan = Plan()
    for message in messages:
        is_question = "?" in fold_text(message.text)
        plan = update_plan(plan, read_proposal(message, day_reader), is_question=is_question)
    if not plan.times:
        # A plan nearly always has a time, which may be in a wording that was not understood.
        uncertain_day = plan.day and replace(plan.day, is_uncertain=True)
        return build_schedule(uncertain_day, None, plan.last_day)
    folded_text = fold_text("\n".join(message.text for message in messages))
    day = plan.day or FieldValue(messages[-1].sent_on, is_uncertain=True)
    return build_schedule(
        day, infer_period(plan.times, folded_text, day_reader.layout.vocabulary), plan.last_day
    )
