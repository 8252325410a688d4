"""The seat, the room, and other short values that only their labels identify."""

import re
from collections.abc import Sequence

from inkhop_api.extraction.field_values import FieldValue
from inkhop_api.extraction.kinds.booking.phrases import Phrase
from inkhop_api.extraction.layout.labels import Mention
from inkhop_api.extraction.ranking import Candidate, rank_candidates
from inkhop_api.extraction.tickets.ticket import Ticket
from inkhop_api.extraction.values.capitalization import restore_case

DETAIL_WEIGHTS = {
    "prior": 1.0,
    "is_small_print": -3.0,
}
ROOM_WEIGHTS = {
    "has_label": 3.0,
    "has_keyword": 2.5,
    "is_count": -3.0,
}
SEAT_LABELS = ("booking.section", "booking.row", "booking.seat")

CODE = r"(?:[A-Z]{1,3}-?[0-9]{1,5}|0{0,2}[1-9][0-9]{0,4}[A-Z]?|[A-Z]{1,2})(?![\w%'’°-ӿ])"
# "12A", "F", "A1, A2"; not the count in "2 seats".
DETAIL_PATTERN = re.compile(
    rf"(?<![\w.,]){CODE}(?:, ?{CODE}(?! \w{{3}}))*+(?! [a-z]{{3}})", re.ASCII
)
ROOM_COUNT_PATTERN = re.compile(r"[0-9](?![0-9])(?: ?/.*| \w+)?")
# The ", 3 nights" of "Superior Double, 3 nights".
TRAILING_COUNT_PATTERN = re.compile(r" ?[,·(] ?[0-9].*")


def extract_seat(ticket: Ticket) -> FieldValue[str | None]:
    """Return "Coach 4, Seat 12A" with the printed labels, or "12A" if there is only a seat."""
    seat = join_details(ticket, SEAT_LABELS)
    has_only_seat = seat.value == join_details(ticket, SEAT_LABELS[-1:]).value
    number = DETAIL_PATTERN.search(seat.value) if seat.value and has_only_seat else None
    return FieldValue(number[0], seat.lines, seat.is_uncertain) if number else seat


def join_details(ticket: Ticket, label_lists: Sequence[str]) -> FieldValue[str | None]:
    codes = ticket.find_mentions(DETAIL_PATTERN)
    details = [rank_details(ticket, codes, label_list) for label_list in label_lists]
    return FieldValue(
        ", ".join(dict.fromkeys(detail.value for detail in details if detail.value)) or None,
        [line for detail in details for line in detail.lines],
        any(detail.is_uncertain for detail in details),
    )


def rank_details(
    ticket: Ticket, codes: Sequence[Mention[str]], label_list: str
) -> FieldValue[str | None]:
    """Return a code after its printed label, as in "Gleis 2"."""
    pattern = ticket.vocabulary.get_pattern(label_list)
    candidates = [
        Candidate(
            f"{restore_case(label.line.text[keyword.start() : keyword.end()])} {code.value}",
            [code.line],
            {"is_small_print": code.line in ticket.small_print},
        )
        for code in codes
        # A row or a section may be a letter, and a seat has a number.
        if label_list != "booking.seat" or not code.value.isalpha()
        for label in code.labels
        if label.strength == 1
        and (keyword := pattern.search(label.line.folded_text, label.start, label.end))
    ]
    return rank_candidates(candidates, DETAIL_WEIGHTS)


def extract_room(ticket: Ticket, phrases: Sequence[Phrase]) -> FieldValue[str | None]:
    candidates = []
    for phrase in phrases:
        room = restore_case(TRAILING_COUNT_PATTERN.sub("", phrase.mention.value))
        evidence = {
            "has_label": phrase.mention.has_direct_label("booking.room"),
            "has_keyword": ticket.vocabulary.has_keyword(phrase.folded_text, "booking.room_types"),
            "is_count": bool(ROOM_COUNT_PATTERN.fullmatch(room)),
        }
        if evidence["has_label"] or evidence["has_keyword"]:
            candidates.append(Candidate(room, phrase.lines, evidence))
    return rank_candidates(candidates, ROOM_WEIGHTS)
