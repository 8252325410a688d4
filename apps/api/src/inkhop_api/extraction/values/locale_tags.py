"""The parts of a locale tag such as "de-CH" or "zh_Hant_TW", which may name no known locale."""

import re


def get_language(locale_tag: str) -> str:
    return re.split("[-_]", locale_tag)[0].lower()


def get_territory(locale_tag: str) -> str | None:
    match = re.match(r"[a-z]+(?:-[a-z]{4})?-([a-z]{2})\b", locale_tag.replace("_", "-").lower())
    return match[1].upper() if match else None
