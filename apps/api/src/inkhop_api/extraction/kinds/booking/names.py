"""The title of an event, and the name and the address of a venue or a hotel."""

import re
from collections.abc import Sequence
from dataclasses import replace

from inkhop_api.extraction.field_values import FieldValue, has_low_confidence
from inkhop_api.extraction.kinds.booking.phrases import Phrase
from inkhop_api.extraction.layout.labels import Mention
from inkhop_api.extraction.layout.page import follow_lines
from inkhop_api.extraction.layout.titles import is_large
from inkhop_api.extraction.line import Line
from inkhop_api.extraction.ranking import Candidate, Evidence, rank_candidates
from inkhop_api.extraction.tickets.reference import CODE_LABELS
from inkhop_api.extraction.tickets.ticket import Ticket
from inkhop_api.extraction.values.addresses import is_address
from inkhop_api.extraction.values.capitalization import restore_case
from inkhop_api.extraction.values.person_names import has_frequent_name, has_name_form
from inkhop_api.extraction.values.web_addresses import has_web_address
from inkhop_api.text_folding import contains_text

NAME_WEIGHTS = {
    "has_own_label": 8.0,
    "has_other_label": -4.0,
    "is_boilerplate": -4.0,
    "is_fragment": -3.0,
    "is_poorly_read": -2.0,
    "is_person": -2.5,
    "has_code": -4.0,
    "relative_top": -1.5,
}
VENUE_WEIGHTS = {
    **NAME_WEIGHTS,
    "prior": -1.0,
    "start_distance": -4.0,
    "has_keyword": 5.5,
    "has_generic_keyword": 3.0,
    "follows_preposition": 4.0,
    "precedes_address": 5.0,
    "is_address": 3.5,
    "text_size": 1.0,
}
TITLE_WEIGHTS = {
    **NAME_WEIGHTS,
    "prior": 1.5,
    "start_distance": -2.0,
    "is_venue": -3.0,
    "is_visited": 7.0,
    "precedes_details": 2.0,
    "is_address": -4.0,
    "text_size": 2.0,
}
# An unlabelled venue is certain with two of these, or with one in large type.
VENUE_INDICATORS = ("has_keyword", "follows_preposition", "precedes_address")
MAX_START_DISTANCE = 15
MAX_DISTANCE_IN_LINES = 2
MIN_NAME_BYTE_COUNT = 4
BOILERPLATE_LISTS = ("booking.headings", "booking.boilerplate", "tickets.fare_terms")

# "Havnestien 8, Oslo", whose street has no keyword.
STREET_AND_CITY_PATTERN = re.compile(r"\D{7,40} [0-9]{1,3}[a-z]?, ?(?:[0-9]{4,5} )?\D{3,30}")
# A reference, a price, or a long number other than a year.
CODE_PATTERN = re.compile(
    r"(?<![0-9])(?!(?:19|20)[0-9]{2}\b)[0-9]{4}|[0-9][a-z]+[0-9]|[0-9][.,][0-9]{2}|[€$£#]"
)


def rank_venues(
    ticket: Ticket,
    phrases: Sequence[Phrase],
    keyword_lists: Sequence[str],
    start_lines: Sequence[Line],
) -> FieldValue[str | None]:
    """`keyword_lists` hold words such as "Theatre" that are part of a venue's name."""
    keyword_pattern = ticket.vocabulary.get_pattern(*keyword_lists)
    addresses = list_addresses(phrases)
    candidates = []
    for phrase in phrases:
        keyword = keyword_pattern.search(phrase.folded_text)
        evidence = {
            **collect_name_evidence(ticket, phrase, "booking.venue", start_lines),
            "has_keyword": bool(keyword and keyword[0] != phrase.folded_text),
            "has_generic_keyword": not keyword
            and ticket.vocabulary.has_keyword(phrase.folded_text, "poster.venues"),
            "follows_preposition": phrase.follows_preposition,
            "precedes_address": phrase not in addresses
            and bool(find_address(ticket, addresses, phrase.lines[-1], 1)),
        }
        indicators = [evidence[name] for name in VENUE_INDICATORS]
        indicators.append(is_large(phrase.mention.line, ticket.layout))
        is_guess = sum(map(bool, indicators)) < 2 and not evidence["has_own_label"]
        name = restore_case(phrase.mention.value)
        candidates.append(Candidate(name, phrase.lines, evidence, is_guess=is_guess))
    return rank_candidates(candidates, VENUE_WEIGHTS, is_equivalent=is_either_contained)


def rank_titles(
    ticket: Ticket,
    phrases: Sequence[Phrase],
    venue: FieldValue[str | None],
    start_lines: Sequence[Line],
    *,
    is_visit: bool,
) -> FieldValue[str | None]:
    """If `is_visit`, the booking is named after `venue`, unless that is a bare address."""
    is_visit = is_visit and not any(
        list(address.lines) == list(venue.lines) for address in list_addresses(phrases)
    )
    preceding_lines = {
        upper_line
        for line in (*venue.lines, *start_lines)
        for upper_line in follow_lines(line, ticket.layout.find_line_above, MAX_DISTANCE_IN_LINES)
    }
    candidates = []
    for phrase in phrases:
        title = restore_case(phrase.mention.value)
        names_venue = bool(venue.value and is_either_contained(title, venue.value))
        evidence = {
            **collect_name_evidence(ticket, phrase, "booking.title", start_lines),
            "is_venue": names_venue and not is_visit,
            "is_visited": is_visit and title == venue.value,
            "precedes_details": phrase.lines[-1] in preceding_lines,
        }
        is_heading = evidence["precedes_details"] and is_large(phrase.mention.line, ticket.layout)
        is_certain_visit = evidence["is_visited"] and not venue.is_uncertain
        is_guess = not (evidence["has_own_label"] or is_heading or is_certain_visit)
        candidates.append(Candidate(title, phrase.lines, evidence, is_guess=is_guess))
    return rank_candidates(candidates, TITLE_WEIGHTS, is_equivalent=is_either_contained)


def collect_name_evidence(
    ticket: Ticket, phrase: Phrase, label_list: str, start_lines: Sequence[Line]
) -> Evidence:
    mention, text, folded_text = phrase.mention, phrase.mention.value, phrase.folded_text
    is_holder = mention.has_direct_label("tickets.holder")
    # A label such as "Event name" is in both lists.
    has_own_label = mention.has_direct_label(label_list) and not (
        is_holder and has_frequent_name(text)
    )
    # Above a name, "E-ticket" or "Booking" is a heading.
    has_label = any(
        item.strength == 1 and item.list_names - {*CODE_LABELS} for item in mention.labels
    )
    has_address = is_address_phrase(phrase)
    has_number = bool(CODE_PATTERN.search(folded_text))
    start_mentions = (Mention(None, line, 0, len(line.text), ()) for line in start_lines)
    start_distance = min(map(mention.measure_distance, start_mentions), default=0)
    return {
        "text_size": ticket.measure_text_size(mention.line),
        "has_own_label": has_own_label,
        "has_other_label": has_label and not (has_own_label or has_address),
        "is_boilerplate": ticket.vocabulary.has_keyword(folded_text, *BOILERPLATE_LISTS),
        # The rest of a sentence, or a few letters of a logo.
        "is_fragment": text[0].islower() or len(text.encode()) < MIN_NAME_BYTE_COUNT,
        "is_poorly_read": has_low_confidence(mention.line),
        "is_person": has_name_form(text) and has_frequent_name(text),
        "has_code": (has_number and not has_address) or has_web_address(folded_text),
        "is_address": has_address,
        "start_distance": min(start_distance / MAX_START_DISTANCE, 1),
        "relative_top": ticket.layout.get_relative_top(mention.line),
    }


def is_either_contained(first: str, second: str) -> bool:
    return contains_text(first, second) or contains_text(second, first)


def is_address_phrase(phrase: Phrase) -> bool:
    has_label = phrase.mention.has_direct_label("booking.address")
    text = phrase.folded_text
    return has_label or is_address(text) or bool(STREET_AND_CITY_PATTERN.fullmatch(text))


def list_addresses(phrases: Sequence[Phrase]) -> list[Phrase]:
    return list(filter(is_address_phrase, phrases))


def find_address(
    ticket: Ticket, addresses: Sequence[Phrase], line: Line, max_line_count: int
) -> Phrase | None:
    lower_lines = follow_lines(line, ticket.layout.find_line_below, max_line_count)
    return next((address for address in addresses if address.mention.line in lower_lines), None)


def describe_location(
    ticket: Ticket, phrases: Sequence[Phrase], venue: FieldValue[str | None], title: str | None
) -> FieldValue[str | None]:
    """Return `venue` followed by its address, if any."""
    if not venue.value:
        return venue
    addresses = list_addresses(phrases)
    if address := find_address(ticket, addresses, venue.lines[-1], MAX_DISTANCE_IN_LINES):
        return append_address(venue, address)

    # A distant address is probably the venue's on its own confirmation, but the promoter's on the
    # ticket for a show.
    is_venue_confirmation = not title or is_either_contained(title, venue.value)
    if not is_venue_confirmation or len(addresses) != 1 or addresses[0].mention.line in venue.lines:
        return venue
    location = append_address(venue, addresses[0])
    return replace(location, is_uncertain=True, alternatives=[venue.value, *venue.alternatives])


def append_address(venue: FieldValue[str | None], address: Phrase) -> FieldValue[str | None]:
    location = f"{venue.value}, {restore_case(address.mention.value)}"
    return replace(venue, value=location, lines=[*venue.lines, *address.lines])
