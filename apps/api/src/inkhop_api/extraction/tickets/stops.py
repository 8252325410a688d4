"""The names of the cities or stations at which a journey starts and ends."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import replace
from itertools import islice, pairwise
from typing import NamedTuple

from inkhop_api.extraction.field_values import FieldValue
from inkhop_api.extraction.layout.labels import MAX_MENTION_COUNT, Mention
from inkhop_api.extraction.line import Line
from inkhop_api.extraction.masking import MASK, mask_spans
from inkhop_api.extraction.ranking import Candidate, Evidence, rank_candidates
from inkhop_api.extraction.tickets.airports import find_city_airports, is_zone_city, tokenize_name
from inkhop_api.extraction.tickets.journey_times import DESTINATION_LABELS, ORIGIN_LABELS
from inkhop_api.extraction.tickets.ticket import Ticket, TimeMention
from inkhop_api.extraction.values.capitalization import restore_case
from inkhop_api.extraction.values.person_names import has_frequent_name, has_name_form
from inkhop_api.text_folding import fold_text

STOP_WEIGHTS = {
    "prior": -3.0,
    "has_own_label": 5.0,
    "has_opposite_label": -3.5,
    "has_other_label": -4.0,
    "route_side": 3.0,
    "belongs_to_time": 3.5,
    "has_expected_position": 1.5,
    "is_intermediate": -4.0,
    "is_known_stop": 1.5,
    "is_keyword": -3.0,
    "is_person": -2.5,
    "is_small_print": -2.0,
    "text_size": 0.5,
}
DASH_STRENGTH = 0.5
STOP_LABELS = frozenset((*ORIGIN_LABELS, *DESTINATION_LABELS))

# "Frankfurt (Main) Hbf", "St. Pölten", "Aix-en-Provence TGV"
NAME_PATTERN = re.compile(
    r"\b(?![a-zß-ÿа-я])[^\W\d]++\b(?:(?:[.'’+/-]|\.? ?\(|[.)]? |\))[^\W\d]++\b){0,6}[.)]?"
)
ABBREVIATION_PATTERN = re.compile(r"\.|^.{1,3}$")
ARROW_PATTERN = re.compile(r"[→➔➜➝⇒⟶▶►✈>›»]")
DASH_PATTERN = re.compile(r" ?[-–—/] ?")


class Route(NamedTuple):
    origin: FieldValue[str | None]
    destination: FieldValue[str | None]


def extract_named_route(
    ticket: Ticket, departure: TimeMention | None, arrival: TimeMention | None
) -> Route:
    lines = sorted(ticket.layout.lines, key=lambda line: line in ticket.small_print)
    mentions = (mention for line in lines for mention in find_names(ticket, line))
    names = list(islice(mentions, MAX_MENTION_COUNT))
    stops = [(name, collect_name_evidence(ticket, name)) for name in names]
    origin = rank_stops(ticket, stops, (departure, arrival), is_origin=True)
    destination = rank_stops(
        ticket, stops, (arrival, departure), is_origin=False, excluded_name=origin.value
    )
    # A name without a counterpart may be either stop, or a passenger who is named like a city.
    return Route(origin.flag_if(not destination.value), destination.flag_if(not origin.value))


def find_names(ticket: Ticket, line: Line) -> Iterator[Mention[str]]:
    if ticket.label_reader.is_label(line):
        return
    label_spans = [
        (label.start, label.end)
        for label in ticket.label_reader.find_labels(line)
        if label.list_names & STOP_LABELS or line.folded_text.startswith(":", label.end)
    ]
    connector_pattern = ticket.vocabulary.compile_template(" <tickets.route_connectors> ")
    connector_spans = [match.span() for match in connector_pattern.finditer(line.folded_text)]
    text = mask_spans(ticket.mask_schedule(line), [*label_spans, *connector_spans])
    for match in NAME_PATTERN.finditer(text):
        name, mention = match[0], ticket.create_mention(match[0], line, *match.span())
        if match.end() == len(text) and (continuation := ticket.find_continuation(mention)):
            name = f"{name} {continuation.text}"
        if len(name.encode()) > 2:
            yield replace(mention, value=restore_case(name))


def collect_name_evidence(ticket: Ticket, name: Mention[str]) -> Evidence:
    vocabulary, folded_name = ticket.vocabulary, fold_text(name.value)
    is_station = vocabulary.has_keyword(folded_name, "tickets.stations")
    airports = find_city_airports(name.value, vocabulary)
    # Many small airfields are named like a person or a common noun.
    is_known_stop = is_station or any(
        airport.is_international or is_zone_city(airport) for airport in airports
    )
    has_label = any(
        name.start <= label.start < name.end for label in ticket.label_reader.find_labels(name.line)
    )
    is_fare = vocabulary.has_keyword(folded_name, "tickets.fare_terms")
    return {
        "is_small_print": name.line in ticket.small_print,
        "text_size": ticket.measure_text_size(name.line),
        "has_other_label": name.has_direct_label("tickets.holder", "booking.vehicle"),
        "is_intermediate": vocabulary.has_keyword(name.line.folded_text[: name.end], "tickets.via"),
        "is_known_stop": is_known_stop,
        "is_keyword": is_fare or (has_label and not is_known_stop),
        "is_person": not (airports or is_station)
        and has_name_form(name.value)
        and has_frequent_name(name.value),
    }


def rank_stops(
    ticket: Ticket,
    stops: Sequence[tuple[Mention[str], Evidence]],
    times: tuple[TimeMention | None, TimeMention | None],
    *,
    is_origin: bool,
    excluded_name: str | None = None,
) -> FieldValue[str | None]:
    """`times` are those of this stop and of the other one."""
    time, other_time = times
    label_lists = (ORIGIN_LABELS, DESTINATION_LABELS)
    own_labels, opposite_labels = label_lists if is_origin else reversed(label_lists)
    plausible_stops = [
        (name, evidence)
        for name, evidence in stops
        if all(STOP_WEIGHTS[key] * strength >= 0 for key, strength in evidence.items())
        and not (excluded_name and have_same_city(name.value, excluded_name))
    ]
    known_stops = [name for name, item in plausible_stops if item["is_known_stop"]]
    plausible_names = [name for name, _ in plausible_stops]
    timed_name = time and find_name_of_time(ticket, plausible_names, time, other_time)
    links = [0, *(measure_link(ticket, *pair) for pair in pairwise(name for name, _ in stops)), 0]
    candidates = [
        Candidate(
            name.value,
            [name.line],
            {
                **evidence,
                "has_own_label": name.get_label_strength(*own_labels),
                "has_opposite_label": name.get_label_strength(*opposite_labels),
                "route_side": (links[index + 1] - links[index]) * (1 if is_origin else -1),
                "belongs_to_time": name is timed_name,
                "has_expected_position": any(
                    have_same_city(name.value, stop.value) for stop in known_stops[:1]
                ),
            },
            is_guess=bool(ABBREVIATION_PATTERN.search(name.value))
            and not evidence["is_known_stop"],
        )
        for index, (name, evidence) in enumerate(stops)
        if name.value != excluded_name
    ]
    return rank_candidates(candidates, STOP_WEIGHTS, is_equivalent=have_same_city)


def find_name_of_time(
    ticket: Ticket, names: Sequence[Mention[str]], time: TimeMention, other_time: TimeMention | None
) -> Mention[str] | None:
    """Return the nearest name, preferably in the row of `time`."""
    row_names = [name for name in names if ticket.are_in_one_row(name, time)]
    # A ticket's only time may be printed nearer to either stop.
    eligible_names = row_names or (names if other_time else [])
    return min(eligible_names, key=time.measure_distance, default=None)


def measure_link(ticket: Ticket, first: Mention[str], second: Mention[str]) -> float:
    """Return how strongly the text between two consecutive names marks them as a route."""
    if first.line is second.line:
        gap = ticket.mask_schedule(first.line)[first.end : second.start]
    elif ticket.are_in_one_row(first, second):
        row_lines = ticket.layout.get_row(first.line).lines
        inner_lines = row_lines[row_lines.index(first.line) + 1 : row_lines.index(second.line)]
        inner_text = "".join(map(ticket.mask_schedule, inner_lines))
        gap = first.line.text[first.end :] + inner_text + second.line.text[: second.start]
    else:
        return 0
    gap = gap.replace(MASK, "").strip()
    connectors = ticket.vocabulary.get_phrases("tickets.route_connectors")
    if ARROW_PATTERN.search(gap) or fold_text(gap) in connectors:
        return 1
    return DASH_STRENGTH if DASH_PATTERN.fullmatch(gap) else 0


def have_same_city(first_name: str, second_name: str) -> bool:
    """Return whether the names begin alike, as "Berlin Hbf" and "Berlin+City" do."""
    first_token, second_token = (
        next((token for token in tokenize_name(name) if len(token) > 3), name)
        for name in (first_name, second_name)
    )
    return first_token == second_token
