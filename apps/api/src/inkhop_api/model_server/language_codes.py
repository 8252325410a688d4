import re


def parse_language_code(locale_tag: str | None) -> str | None:
    """Return the ISO 639-1 code that `locale_tag` starts with ("pt" for "pt-BR"), or None."""
    match = re.match(r"[a-z]{2}(?=[-_]|$)", (locale_tag or "").lower())
    return match[0] if match else None
