"""The passenger's name, given name first."""

import re
from collections.abc import Iterator

from inkhop_api.extraction.field_values import FieldValue
from inkhop_api.extraction.ranking import Candidate, rank_candidates
from inkhop_api.extraction.tickets.journey_times import STOP
from inkhop_api.extraction.tickets.ticket import Ticket
from inkhop_api.extraction.values.person_names import format_name, has_frequent_name, has_name_form

PASSENGER_WEIGHTS = {
    "prior": -2.0,
    "has_label": 4.0,
    "is_surname_first": 2.5,
    "has_title": 3.0,
    "has_frequent_name": 2.5,
}
NAME_PATTERN = re.compile(r"[^\W\d]+(?:(?:[.,]? | ?/ ?|[,'’-])[^\W\d]+){1,6}+(?!\w)")
TITLE_PATTERN = re.compile(r"\b(?:mrs?|ms|miss|mstr|dr|hr|herr|frau|mme|sra?|chd)\b\.?", re.I)


def format_passenger_name(printed_name: str) -> str:
    """Return "LINDQVIST/MAYA MS" or "Lindqvist, Maya" as "Maya Lindqvist"."""
    surname, _, given_names = TITLE_PATTERN.sub("", printed_name).replace(",", "/").partition("/")
    return format_name(" ".join(f"{given_names} {surname}".split()))


def extract_passenger(ticket: Ticket) -> FieldValue[str | None]:
    return rank_candidates(list_passenger_candidates(ticket), PASSENGER_WEIGHTS)


def list_passenger_candidates(ticket: Ticket) -> Iterator[Candidate[str]]:
    for line in ticket.layout.lines:
        match = (
            None if line in ticket.small_print else NAME_PATTERN.search(ticket.mask_labels(line))
        )
        if not match or not has_name_form(name := format_passenger_name(match[0])):
            continue
        mention = ticket.create_mention(name, line, *match.span())
        evidence = {
            "has_label": mention.has_direct_label("tickets.holder"),
            "is_surname_first": "/" in match[0],
            "has_title": bool(TITLE_PATTERN.search(match[0])),
            "has_frequent_name": has_frequent_name(name),
        }
        if any(evidence.values()) and not mention.has_direct_label(*STOP.own_labels):
            yield Candidate(name, [line], evidence)
