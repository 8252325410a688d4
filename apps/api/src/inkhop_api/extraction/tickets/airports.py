"""The world's airports, by IATA code and by the name of their city."""

import re
from collections import defaultdict
from functools import cache
from typing import NamedTuple

import airportsdata
from babel import Locale

from inkhop_api.extraction.field_values import FieldValue
from inkhop_api.extraction.keyword_files import read_lists
from inkhop_api.extraction.ranking import Candidate, rank_candidates
from inkhop_api.extraction.vocabulary import Vocabulary
from inkhop_api.text_folding import fold_text

CITY_NAMES_BY_CODE = read_lists("airport_cities.toml")
CITY_ZONE_WEIGHTS = {
    "prior": 0.5,
    "is_named_after_city": 3.0,
    "is_international": 1.5,
}


class Airport(NamedTuple):
    name: str
    city: str
    time_zone: str
    is_international: bool


@cache
def load_airports() -> dict[str, Airport]:
    """Return the airports by IATA code."""
    return {
        code: Airport(
            record["name"],
            record["city"],
            record["tz"],
            is_international="International" in record["name"] or code in CITY_NAMES_BY_CODE,
        )
        for code, record in airportsdata.load("IATA").items()
    }


def tokenize_name(name: str) -> tuple[str, ...]:
    return tuple(re.findall(r"[^\W_]+", fold_text(name)))


@cache
def load_airports_by_city() -> dict[tuple[str, ...], list[Airport]]:
    airports_by_city = defaultdict(list)
    for airport in load_airports().values():
        airports_by_city[tokenize_name(airport.city)].append(airport)
    return airports_by_city | {
        tokenize_name(name): [load_airports()[code]]
        for code, names in CITY_NAMES_BY_CODE.items()
        for name in names
    }


@cache
def load_english_city_names(language: str) -> dict[tuple[str, ...], tuple[str, ...]]:
    """Return the cities that time zones are named after, by their names in `language`."""
    return {
        tokenize_name(names["city"]): get_zone_city(zone)
        for zone, names in Locale(language).time_zones.items()
        if "city" in names
    }


def get_zone_city(time_zone: str) -> tuple[str, ...]:
    return tokenize_name(time_zone.rpartition("/")[2])


def is_zone_city(airport: Airport) -> bool:
    return tokenize_name(airport.city) == get_zone_city(airport.time_zone)


def find_city_airports(place_name: str, vocabulary: Vocabulary) -> list[Airport]:
    """Return the airports of every city whose name starts `place_name`, as in "Londra Gatwick"."""
    translations = list(map(load_english_city_names, sorted(vocabulary.languages)))
    tokens = tokenize_name(place_name)
    for token_count in range(len(tokens), 0, -1):
        name = tokens[:token_count]
        for city in (*(names[name] for names in translations if name in names), name):
            if airports := load_airports_by_city().get(city):
                return airports
    return []


def infer_city_time_zone(city_name: str, vocabulary: Vocabulary) -> FieldValue[str | None]:
    """The zone is uncertain if cities of similar rank share the name, or the city is minor."""
    candidates = [
        Candidate(
            airport.time_zone,
            (),
            {
                "is_named_after_city": is_zone_city(airport),
                "is_international": airport.is_international,
            },
        )
        for airport in find_city_airports(city_name, vocabulary)
    ]
    return rank_candidates(candidates, CITY_ZONE_WEIGHTS)
