"""Posters and invitations."""

from inkhop_api.extraction.fields import EventFields
from inkhop_api.extraction.kinds.definition import KindDefinition
from inkhop_api.extraction.kinds.poster.barcode import merge_vevent, parse_vevent
from inkhop_api.extraction.kinds.poster.evidence import EVIDENCE_WEIGHTS
from inkhop_api.extraction.kinds.poster.parser import parse_poster

POSTER = KindDefinition(
    name="poster",
    description="A poster, an invitation or a ticket for one event",
    field_model=EventFields,
    evidence_weights=EVIDENCE_WEIGHTS,
    parse_layout=parse_poster,
    barcode_parsers=(parse_vevent,),
    merge_barcode=merge_vevent,
    main_fields=("start",),
    action_confidences={"createEvent": 0.95, "createReminder": 0.5},
)
