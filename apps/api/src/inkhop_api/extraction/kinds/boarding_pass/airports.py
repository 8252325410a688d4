"""The boarding pass fields that follow from a flight number and its airports."""

from functools import cache
from typing import NamedTuple

import airportsdata

from inkhop_api.extraction.field_values import FieldValue, FieldValues


class Airport(NamedTuple):
    name: str
    city: str
    time_zone: str


@cache
def load_airports() -> dict[str, Airport]:
    """Return the airports by IATA code."""
    return {
        code: Airport(record["name"], record["city"], record["tz"])
        for code, record in airportsdata.load("IATA").items()
    }


def get_city_name(code_or_city: str) -> str:
    airport = load_airports().get(code_or_city)
    return airport.city if airport and airport.city else code_or_city


def describe_flight(
    flight_number: FieldValue[str] | None,
    origin: FieldValue[str] | None,
    destination: FieldValue[str] | None,
) -> FieldValues:
    """`origin` and `destination` hold IATA codes, or city names if the pass prints no codes."""
    route = " → ".join(get_city_name(stop.value) for stop in (origin, destination) if stop)
    title = f"{flight_number.value} {route}" if flight_number else route
    candidates = {
        "title": FieldValue(title),
        "flight_number": flight_number,
        "origin": origin,
        "destination": destination,
        "location": origin,
    }
    if origin and (airport := load_airports().get(origin.value)):
        location = f"{airport.name} ({origin.value})"
        candidates["location"] = FieldValue(location, origin.lines, origin.is_uncertain)
        candidates["time_zone"] = FieldValue(airport.time_zone, is_uncertain=origin.is_uncertain)
    return candidates
