"""The time zone that a photo names beside a time: "3pm ET", "18:00 GMT+2", "9am Berlin time"."""

import re
from collections import defaultdict
from collections.abc import Iterator
from functools import cache

from babel.core import get_global

from inkhop_api.extraction.dates.time_spans import find_times
from inkhop_api.extraction.field_values import FieldValue
from inkhop_api.extraction.keyword_files import read_lists
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.layout.rows import Row
from inkhop_api.extraction.ranking import Candidate, rank_candidates
from inkhop_api.extraction.vocabulary import build_phrase_pattern
from inkhop_api.text_folding import fold_text

TIME_ZONE_WEIGHTS = {
    "prior": 1.0,
    "is_in_printed_country": 1.5,
}

COUNTRIES_BY_ZONE: dict[str, str] = dict(get_global("zone_territories"))
NAMES_BY_ZONE = read_lists("time_zones.toml")
ZONE_NAME = build_phrase_pattern(
    fold_text(name) for names in NAMES_BY_ZONE.values() for name in names
)
ZONE_PATTERN = re.compile(
    r"(?:utc|gmt) ?(?P<offset>[+-](?:1[0-2]|0?[1-9]))(?::?00)?(?![0-9:])"
    rf"|(?P<name>{ZONE_NAME})(?![+-][0-9])|\b(?P<city>(?:(?:new|los|sao|hong) )?[a-z]+) time\b"
)


def read_time_zone(layout: Layout) -> FieldValue[str | None]:
    """Return an IANA name. An abbreviation that several countries use, as IST, is uncertain."""
    candidates = [item for row in layout.rows for item in list_zone_candidates(layout, row)]
    return rank_candidates(candidates, TIME_ZONE_WEIGHTS)


def list_zone_candidates(layout: Layout, row: Row) -> Iterator[Candidate[str]]:
    if not (matches := list(ZONE_PATTERN.finditer(row.folded_text))):
        return
    vocabulary = layout.vocabulary
    time_ends = {span.end for span in find_times(row.text, vocabulary)}
    is_labelled = vocabulary.has_keyword(row.folded_text, "dates.time_zone_labels")
    for match in matches:
        leading_text = row.folded_text[: match.start()].rstrip(" ,([")
        # The French "20h et 22h" names no zone.
        is_homonym = match[0] in vocabulary.get_phrases("dates.time_zone_homonyms")
        if is_homonym and not leading_text.endswith(("m", "m.")):
            continue
        if is_labelled or len(leading_text) in time_ends:
            for zone in list_zones(match):
                evidence = {
                    "is_in_printed_country": COUNTRIES_BY_ZONE.get(zone, "?") == layout.country
                }
                yield Candidate(zone, row.get_lines_in_span(*match.span()), evidence)
            # Further zones in the row belong to conversions of the first time.
            return


def list_zones(match: re.Match[str]) -> list[str]:
    if match["offset"]:
        # The sign of an "Etc" zone is inverted.
        return [f"Etc/GMT{-int(match['offset']):+}"]
    return find_named_zones(match["name"] or match["city"])


def find_named_zones(name: str) -> list[str]:
    """Return the zones that an abbreviation, a name or a city may stand for."""
    return load_zones_by_name().get(normalize_name(name), [])


def normalize_name(name: str) -> str:
    return re.sub("[ ._]", "", fold_text(name))


@cache
def load_zones_by_name() -> dict[str, list[str]]:
    zones_by_name = defaultdict(list)
    for zone, names in NAMES_BY_ZONE.items():
        for name in names:
            zones_by_name[normalize_name(name)].append(zone)
    zones_by_city = {normalize_name(zone.rpartition("/")[2]): [zone] for zone in COUNTRIES_BY_ZONE}
    return zones_by_city | zones_by_name
