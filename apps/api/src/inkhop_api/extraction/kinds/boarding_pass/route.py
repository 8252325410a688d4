"""The origin and the destination of a flight, and the fields that follow from them."""

import re

from inkhop_api.extraction.field_values import FieldValue, FieldValues
from inkhop_api.extraction.layout.labels import Mention
from inkhop_api.extraction.ranking import Candidate, Evidence, rank_candidates
from inkhop_api.extraction.tickets.airports import (
    find_city_airports,
    infer_city_time_zone,
    load_airports,
    tokenize_name,
)
from inkhop_api.extraction.tickets.journey_times import DESTINATION_LABELS, ORIGIN_LABELS, STOP
from inkhop_api.extraction.tickets.stops import Route, extract_named_route
from inkhop_api.extraction.tickets.ticket import Ticket
from inkhop_api.extraction.vocabulary import Vocabulary

AIRPORT_WEIGHTS = {
    "prior": -2.5,
    "is_isolated": 3.0,
    "has_printed_city": 3.0,
    "is_keyword": -4.0,
    "has_own_label": 2.0,
    "has_opposite_label": -4.0,
    "position": 2.0,
}
# The app fills these too, after an edit. A title drops the spaces and the arrow that it ends in.
FLIGHT_FORMATS = {"title": "{flight} {origin} → {destination}", "location": "{name} ({code})"}

CODE_PATTERN = re.compile(r"(?<![A-ZÀ-Ž0-9])[A-Z]{3}(?![A-Za-zÀ-ž0-9])")
# OCR reads the aeroplane between two codes as one arbitrary character.
CODE_LINE_PATTERN = re.compile(
    r"\W*[A-Z]{3}(?:(?:\w|\W++(?:(?:\w|to)\W++)?)[A-Z]{3})?\W*", re.ASCII
)


def extract_route(ticket: Ticket) -> Route:
    """Return IATA codes, or the names of the cities for which the pass prints no code."""
    codes = [
        (code, collect_code_evidence(ticket, code))
        for code in ticket.find_mentions(CODE_PATTERN)
        if code.value in load_airports()
    ]
    top_codes = select_code_pair(codes)
    origin = rank_codes(codes, ORIGIN_LABELS, DESTINATION_LABELS, top_codes)
    other_codes = [(item, evidence) for item, evidence in codes if item.value != origin.value]
    destination = rank_codes(other_codes, DESTINATION_LABELS, ORIGIN_LABELS, top_codes[::-1])
    cities = extract_named_route(ticket, None, None)
    return Route(
        origin if origin.value else verify_city(cities.origin, ticket.vocabulary),
        destination if destination.value else verify_city(cities.destination, ticket.vocabulary),
    )


def verify_city(city: FieldValue[str | None], vocabulary: Vocabulary) -> FieldValue[str | None]:
    return city.flag_if(not find_city_airports(city.value or "", vocabulary))


def select_code_pair(codes: list[tuple[Mention[str], Evidence]]) -> list[str]:
    """Return the two most plausible codes in reading order, or none if there are fewer."""
    first = rank_codes(codes, STOP.own_labels, (), []).value
    other_codes = [(item, evidence) for item, evidence in codes if item.value != first]
    second = rank_codes(other_codes, STOP.own_labels, (), []).value
    reading_order = [mention.value for mention, _ in codes]
    return sorted([first, second], key=reading_order.index) if first and second else []


def collect_code_evidence(ticket: Ticket, code: Mention[str]) -> Evidence:
    line, airport = code.line, load_airports()[code.value]
    is_label = any(
        label.start <= code.start < label.end for label in ticket.label_reader.find_labels(line)
    )
    common_tokens = ticket.vocabulary.get_phrases("boarding_pass.non_airport_tokens")
    city_token = max(tokenize_name(airport.city), key=len, default="")
    is_city_printed = len(city_token) > len(code.value) and city_token in ticket.layout.folded_text
    # The name before the code may be in another language: "Londres LHR".
    preceding_name = CODE_PATTERN.split(ticket.mask_labels(line)[: code.start])[-1]
    line_cities = {item.city for item in find_city_airports(preceding_name, ticket.vocabulary)}
    return {
        "is_isolated": f"({code.value})" in line.text
        or bool(CODE_LINE_PATTERN.fullmatch(line.text)),
        "has_printed_city": is_city_printed or airport.city in line_cities,
        "is_keyword": is_label or code.value.lower() in common_tokens,
    }


def rank_codes(
    codes: list[tuple[Mention[str], Evidence]],
    own_labels: tuple[str, ...],
    opposite_labels: tuple[str, ...],
    ordered_codes: list[str],
) -> FieldValue[str | None]:
    """The reading order supports the first of `ordered_codes` and opposes the second."""
    positions = dict(zip(ordered_codes, (1, -1), strict=False))
    candidates = [
        Candidate(
            code.value,
            [code.line],
            {
                **evidence,
                "has_own_label": code.get_label_strength(*own_labels),
                "has_opposite_label": code.get_label_strength(*opposite_labels) == 1
                and not code.has_direct_label(*own_labels),
                "position": positions.get(code.value, 0),
            },
            is_verified=bool(evidence["has_printed_city"]),
        )
        for code, evidence in codes
    ]
    return rank_candidates(candidates, AIRPORT_WEIGHTS)


def infer_time_zone(stop: FieldValue[str | None], vocabulary: Vocabulary) -> FieldValue[str | None]:
    if airport := load_airports().get(stop.value or ""):
        return FieldValue(airport.time_zone, is_uncertain=stop.is_uncertain)
    return infer_city_time_zone(stop.value or "", vocabulary).flag_if(stop.is_uncertain)


def get_city(stop: FieldValue[str | None]) -> FieldValue[str | None]:
    airport = load_airports().get(stop.value or "")
    return FieldValue((airport.city if airport else None) or stop.value, stop.lines)


def describe_flight(flight_number: FieldValue[str | None], route: Route) -> FieldValues:
    origin_city, destination_city = map(get_city, route)
    title = FLIGHT_FORMATS["title"].format(
        flight=flight_number.value or "",
        origin=origin_city.value or "",
        destination=destination_city.value or "",
    )
    airport = load_airports().get(route.origin.value or "")
    code = route.origin.value
    location = FLIGHT_FORMATS["location"].format(name=airport.name, code=code) if airport else code
    return {
        "title": FieldValue(" ".join(title.rstrip(" →").split())),
        "flight_number": flight_number,
        "origin": route.origin,
        "destination": route.destination,
        "origin_city": origin_city,
        "destination_city": destination_city,
        "location": FieldValue(location, route.origin.lines, route.origin.is_uncertain),
    }
