"""Pages with two or more dated entries."""

from pydantic import Field

from inkhop_api.extraction.fields import MAX_LIST_LENGTH, LocalDateTime, Text, TimeZone
from inkhop_api.extraction.kinds.definition import KindDefinition
from inkhop_api.extraction.kinds.schedule.evidence import EVIDENCE_WEIGHTS, collect_evidence
from inkhop_api.extraction.kinds.schedule.parser import parse_schedule
from inkhop_api.schemas import ApiModel


class ScheduleEvent(ApiModel):
    title: Text | None = None
    start: LocalDateTime
    end: LocalDateTime | None = None
    all_day: bool = False
    location: Text | None = None


class ScheduleFields(ApiModel):
    title: Text | None = None
    time_zone: TimeZone | None = None
    events: list[ScheduleEvent] = Field(default_factory=list, max_length=MAX_LIST_LENGTH)


SCHEDULE = KindDefinition(
    name="schedule",
    description="Two or more dated entries: an agenda, a fixture list or a letter with dates",
    field_model=ScheduleFields,
    evidence_weights=EVIDENCE_WEIGHTS,
    collect_evidence=collect_evidence,
    parse_layout=parse_schedule,
    main_fields=("events",),
    action_confidences={"createEvent": 0.95, "createReminder": 0.3},
    chat_intents=("events",),
)
