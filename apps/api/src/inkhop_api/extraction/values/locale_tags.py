"""The parts of a locale tag such as "de-CH" or "zh_Hant_TW", which may name no known locale."""

import re

from babel.core import parse_locale

# Babel rejects extensions, which start with a one-character subtag: "en_US_u_fw_mon".
EXTENSIONS_PATTERN = re.compile("_._.*")
UNDETERMINED_LANGUAGE = "und"


def parse_locale_tag(locale_tag: str) -> tuple[str, str | None]:
    """Return the language and the territory of `locale_tag`."""
    try:
        return parse_locale(EXTENSIONS_PATTERN.sub("", locale_tag.replace("-", "_")))[:2]
    except ValueError:
        return UNDETERMINED_LANGUAGE, None


def get_language(locale_tag: str) -> str:
    return parse_locale_tag(locale_tag)[0]


def get_territory(locale_tag: str) -> str | None:
    """Return the country code of `locale_tag`. A region such as the "419" of "es-419" has none."""
    territory = parse_locale_tag(locale_tag)[1]
    return territory if territory and territory.isalpha() else None


def parse_language_code(locale_tag: str | None) -> str | None:
    """Return the language of `locale_tag` if it is an ISO 639-1 code."""
    language = get_language(locale_tag or "")
    return language if len(language) == 2 and language.isascii() else None
