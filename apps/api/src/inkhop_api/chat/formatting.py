"""The building blocks of an answer: paragraphs, bullets, amounts and dates."""

from collections.abc import Sequence
from datetime import datetime
from decimal import Decimal

from babel.dates import format_date, format_time
from babel.numbers import format_currency, format_decimal

from inkhop_api.extraction.values.locale_tags import parse_locale_tag

MAX_BULLET_COUNT = 15
MAX_NAME_COUNT = 12
MAX_VALUE_LENGTH = 600


def join_paragraphs(*paragraphs: str | None) -> str:
    return "\n\n".join(filter(None, paragraphs))


def truncate_text(text: str) -> str:
    return text if len(text) <= MAX_VALUE_LENGTH else f"{text[:MAX_VALUE_LENGTH]}…"


def end_sentence(text: str) -> str:
    return text if text.endswith((".", "!", "?", "…")) else f"{text}."


def format_bullet(text: str, *details: str | None) -> str:
    """Return a bullet, with the `details` that are present on an indented second line."""
    detail_line = truncate_text(" · ".join(filter(None, details)))
    return f"- {truncate_text(text)}" + (f"\n  {detail_line}" if detail_line else "")


def format_list(introduction: str, bullets: Sequence[str]) -> str:
    omitted_count = len(bullets) - MAX_BULLET_COUNT
    return join_paragraphs(
        introduction,
        "\n".join(bullets[:MAX_BULLET_COUNT]),
        f"And {omitted_count} more." if omitted_count > 0 else None,
    )


def join_names(names: Sequence[str], conjunction: str = "and") -> str:
    """Return "a, b and c". `names` is not empty."""
    if len(names) > MAX_NAME_COUNT:
        names = [*names[:MAX_NAME_COUNT], f"{len(names) - MAX_NAME_COUNT} more"]
    *leading_names, last_name = names
    return f"{', '.join(leading_names)} {conjunction} {last_name}" if leading_names else last_name


def format_amount(amount: Decimal, currency: str | None) -> str:
    if currency:
        text = format_currency(amount, currency, locale="en", decimal_quantization=False)
    else:
        text = format_decimal(amount, "#,##0.00", locale="en", decimal_quantization=False)
    return text.removesuffix(".00")


def format_local_time(text: str, locale: str | None, *, includes_time: bool) -> str:
    """Return an ISO date or local time in English words. Other text is returned as typed."""
    try:
        value = datetime.fromisoformat(text)
    except ValueError:
        return text
    english_locale = "en_US" if parse_locale_tag(locale or "") == ("en", "US") else "en_GB"
    date_text = format_date(value, "full", locale=english_locale)
    if not includes_time or ":" not in text:
        return date_text
    return f"{date_text} at {format_time(value.time(), 'short', locale=english_locale)}"
