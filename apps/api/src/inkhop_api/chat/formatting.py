"""The building blocks of an answer: paragraphs, bullets, amounts and dates."""

from collections.abc import Sequence
from datetime import datetime, time, timedelta
from decimal import ROUND_HALF_UP, Decimal

from babel.dates import format_date, format_time
from babel.numbers import format_currency, format_decimal, get_currency_precision

from inkhop_api.extraction.values.locale_tags import parse_locale_tag

# Enough for every dish of a long menu.
MAX_ENTRY_COUNT = 150
DEFAULT_DECIMAL_COUNT = 2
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


def format_list(introduction: str, bullets: Sequence[str], max_count: int = MAX_ENTRY_COUNT) -> str:
    omitted_count = len(bullets) - max_count
    return join_paragraphs(
        introduction,
        "\n".join(bullets[:max_count]),
        f"And {omitted_count} more." if omitted_count > 0 else None,
    )


def join_names(names: Sequence[str], conjunction: str = "and") -> str:
    """Return "a, b and c". `names` is not empty."""
    if len(names) > MAX_ENTRY_COUNT:
        names = [*names[:MAX_ENTRY_COUNT], f"{len(names) - MAX_ENTRY_COUNT} more"]
    *leading_names, last_name = names
    return f"{', '.join(leading_names)} {conjunction} {last_name}" if leading_names else last_name


def get_minor_unit(currency: str | None) -> Decimal:
    decimal_count = get_currency_precision(currency) if currency else DEFAULT_DECIMAL_COUNT
    return Decimal(1).scaleb(-decimal_count)


def round_amount(amount: Decimal, currency: str | None) -> Decimal:
    return amount.quantize(get_minor_unit(currency), ROUND_HALF_UP)


def format_amount(amount: Decimal, currency: str | None) -> str:
    if currency:
        text = format_currency(amount, currency, locale="en", decimal_quantization=False)
    else:
        text = format_decimal(amount, "#,##0.00", locale="en", decimal_quantization=False)
    return text.removesuffix(".00")


def format_count(count: int, noun: str) -> str:
    return f"{count} {noun}{'' if count == 1 else 's'}"


def format_duration(duration: timedelta) -> str:
    hour_count, minute_count = divmod(duration.seconds // 60, 60)
    counts = {"day": duration.days, "hour": hour_count, "minute": minute_count}
    parts = [format_count(count, unit) for unit, count in counts.items() if count]
    return " ".join(parts) or "0 minutes"


def select_english_locale(locale: str | None) -> str:
    return "en_US" if parse_locale_tag(locale or "") == ("en", "US") else "en_GB"


def format_clock(value: time, locale: str | None) -> str:
    return format_time(value, "short", locale=select_english_locale(locale))


def format_local_time(value: datetime, locale: str | None, *, includes_time: bool) -> str:
    date_text = format_date(value, "full", locale=select_english_locale(locale))
    return f"{date_text} at {format_clock(value.time(), locale)}" if includes_time else date_text
