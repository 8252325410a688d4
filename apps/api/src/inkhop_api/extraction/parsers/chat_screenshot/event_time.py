"""The day and the time that a conversation settles on. A later proposal replaces an earlier one."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import date

from inkhop_api.extraction.candidates import create_candidate
from inkhop_api.extraction.dates.date_spans import find_dates
from inkhop_api.extraction.dates.relative_days import find_relative_days
from inkhop_api.extraction.dates.schedule import (
    add_days,
    build_schedule,
    infer_period,
    resolve_event_date,
)
from inkhop_api.extraction.dates.time_spans import TimeSpan, find_times
from inkhop_api.extraction.engine import Candidate, CaptureContext, FieldCandidates
from inkhop_api.extraction.keywords import load_keywords
from inkhop_api.extraction.parsers.chat_screenshot.conversation import Message
from inkhop_api.text_folding import fold_text

KEYWORDS = load_keywords("chat_screenshot")

CLAUSE_END_PATTERN = re.compile(r"(?<=[.,!?] )|(?<=[。、，！？])")


@dataclass(frozen=True)
class Proposal:
    day: Candidate[date] | None
    times: Candidate[TimeSpan] | None
    is_question: bool


def remove_refusals(text: str) -> str:
    clauses = CLAUSE_END_PATTERN.split(text)
    return "".join(item for item in clauses if not KEYWORDS["refusals"].search(fold_text(item)))


def read_day(text: str, message: Message, context: CaptureContext) -> Candidate[date] | None:
    for span in reversed(find_dates(text)):
        if day := resolve_event_date(span, text, context):
            return create_candidate(day.value, message.lines, is_uncertain=day.is_ambiguous)
    if relative_days := find_relative_days(text, message.sent_on):
        value = add_days(message.sent_on, relative_days[-1].day_offset)
        has_alternatives = len({day.day_offset for day in relative_days}) > 1
        is_uncertain = has_alternatives or relative_days[-1].is_ambiguous
        return create_candidate(value, message.lines, is_uncertain=is_uncertain)
    return None


def read_proposal(message: Message, context: CaptureContext) -> Proposal:
    text = remove_refusals(message.text)
    spans = sorted(find_times(text), key=lambda span: span.is_bare_number)
    times = (
        create_candidate(spans[0], message.lines, is_uncertain=len(spans) > 1) if spans else None
    )
    return Proposal(read_day(text, message, context), times, "?" in fold_text(text))


def extract_schedule(messages: Sequence[Message], context: CaptureContext) -> FieldCandidates:
    day: Candidate[date] | None = None
    times: Candidate[TimeSpan] | None = None
    for message in messages:
        proposal = read_proposal(message, context)
        # Once there is a plan, a remark such as "I'll book it today" does not move it.
        if day and times and not (proposal.times or proposal.is_question):
            if proposal.day and proposal.day.value != day.value:
                day = replace(day, is_uncertain=True)
            continue
        day, times = proposal.day or day, proposal.times or times
    if not times:
        return build_schedule(day, None)
    folded_text = fold_text("\n".join(message.text for message in messages))
    day = day or Candidate(messages[-1].sent_on, is_uncertain=True)
    return build_schedule(day, infer_period(times, folded_text))
