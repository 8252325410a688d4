"""The country in which a text was printed, which on a trip is not the phone's."""

import re
from collections import Counter

from babel import Locale
from babel.core import get_global
from phonenumbers import COUNTRY_CODE_TO_REGION_CODE, SUPPORTED_REGIONS

from inkhop_api.extraction.keywords.files import KEYWORDS_DIRECTORY, read_lists
from inkhop_api.extraction.locale_tags import get_territory
from inkhop_api.text_folding import fold_text

MARKER_PATTERNS = [
    (country, re.compile(rf"\b(?:{marker})\b", re.MULTILINE))
    for country, markers in read_lists(KEYWORDS_DIRECTORY / "countries.toml").items()
    for marker in markers
]
COUNTRIES_BY_NAME = {
    fold_text(name): country
    for country, name in Locale("en").territories.items()
    if country in SUPPORTED_REGIONS
}
# Country domains that are mostly used as generic ones.
GENERIC_DOMAINS = {"ai", "cc", "co", "fm", "gl", "io", "ly", "me", "to", "tv"}

CALLING_CODE_PATTERN = re.compile(r"\+([0-9]{1,3})[ ().-]{1,2}[0-9][0-9 ().-]{6}")
DOMAIN_PATTERN = re.compile(r"(?:www\.|@)[a-z0-9.-]{2,60}\.([a-z]{2})(?![a-z.])")
ADDRESS_ENDING_PATTERN = re.compile(r", ?([a-z][a-z ]{3,24})[ .0-9]*$", re.MULTILINE)


def detect_country(folded_text: str) -> str | None:
    """Return the ISO 3166 code that the addresses and identifiers in `folded_text` point to."""
    countries = [country for country, pattern in MARKER_PATTERNS if pattern.search(folded_text)]
    for calling_code in CALLING_CODE_PATTERN.findall(folded_text)[:1]:
        countries += COUNTRY_CODE_TO_REGION_CODE.get(int(calling_code), ())[:1]
    domains = set(DOMAIN_PATTERN.findall(folded_text)) - GENERIC_DOMAINS
    countries += sorted(map(str.upper, domains))
    names = ADDRESS_ENDING_PATTERN.findall(folded_text)
    countries += [COUNTRIES_BY_NAME[name] for name in names if name in COUNTRIES_BY_NAME]
    votes = Counter(country for country in countries if country in SUPPORTED_REGIONS)
    return votes.most_common(1)[0][0] if votes else None


def get_likely_country(language: str) -> str | None:
    """Return the country in which `language` has the most speakers."""
    return get_territory(get_global("likely_subtags").get(language, language))
