"""The country in which a text was printed, which on a trip is not the phone's."""

import re
from collections import Counter
from collections.abc import Iterator

import phonenumbers
from babel import Locale
from babel.core import get_global

from inkhop_api.extraction.keyword_files import read_lists
from inkhop_api.extraction.values.locale_tags import get_territory
from inkhop_api.extraction.values.web_addresses import find_explicit_addresses, get_top_level_domain
from inkhop_api.text_folding import fold_text

# Each marker ends in an empty group that is named after its country.
MARKERS = "|".join(
    f"(?:{marker})(?P<{country}{index}>)"
    for country, markers in read_lists("countries.toml").items()
    for index, marker in enumerate(markers)
)
MARKER_PATTERN = re.compile(rf"(?<![a-zα-ωа-џ0-9])(?:{MARKERS})(?![a-zα-ωа-џ0-9])", re.MULTILINE)
COUNTRIES_BY_PLACE_NAME = {
    # Time zones are named after major cities.
    **{
        zone.rpartition("/")[2].replace("_", " ").lower(): country
        for zone, country in get_global("zone_territories").items()
    },
    **{fold_text(name): country for country, name in Locale("en").territories.items()},
    **{
        fold_text(name): country
        for country, names in read_lists("places.toml").items()
        for name in names
    },
}
AMBIGUOUS_PLACE_NAMES = {"center", "georgia", "jersey", "jordan", "turkey"}
# Country domains that are mostly used as generic ones.
GENERIC_DOMAINS = {"ai", "cc", "co", "fm", "gl", "io", "ly", "me", "to", "tv"}

CALLING_CODE_PATTERN = re.compile(r"\+([0-9]{1,3})[ ().-]{1,2}[0-9][0-9 ().-]{6}")
NORTH_AMERICAN_PHONE_PATTERN = re.compile(
    r"(?<![0-9-])(?:\([2-9][0-9]{2}\)[ -]?|[2-9][0-9]{2}[.-])[0-9]{3}[.-][0-9]{4}(?![0-9-])"
)
ADDRESS_ENDING_PATTERN = re.compile(
    r"(?:, ?|[0-9]{4} |[0-9]{2}-[0-9]{3} |[0-9]{4} ?[a-z]{2} )([a-z][a-z ]{2,24}[a-z])[ .,0-9]*$",
    re.MULTILINE,
)


def count_country_votes(folded_text: str) -> Counter[str]:
    codes = find_country_codes(folded_text)
    return Counter(code for code in codes if code and code in phonenumbers.SUPPORTED_REGIONS)


def find_country_codes(folded_text: str) -> Iterator[str | None]:
    """Yield a code for each piece of evidence, the most reliable first."""
    group_names = dict.fromkeys(match.lastgroup for match in MARKER_PATTERN.finditer(folded_text))
    yield from (name[:2] for name in group_names if name)
    if calling_code := CALLING_CODE_PATTERN.search(folded_text):
        yield phonenumbers.region_code_for_country_code(int(calling_code[1]))
    if phone := NORTH_AMERICAN_PHONE_PATTERN.search(folded_text):
        yield phonenumbers.region_code_for_number(phonenumbers.parse(phone[0], "US"))
    domains = set(map(get_top_level_domain, find_explicit_addresses(folded_text)))
    yield from sorted(domain.upper() for domain in domains - GENERIC_DOMAINS if len(domain) == 2)
    place_names = set(ADDRESS_ENDING_PATTERN.findall(folded_text)) - AMBIGUOUS_PLACE_NAMES
    yield from map(COUNTRIES_BY_PLACE_NAME.get, sorted(place_names))


def get_likely_country(language: str) -> str | None:
    """Return the country in which `language` has the most speakers."""
    return get_territory(get_global("likely_subtags").get(language, language))
