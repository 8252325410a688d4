"""Parsers for field values that may be invalid or half-typed."""

import re
from datetime import datetime
from decimal import Decimal

from price_parser import Price

TYPED_AMOUNT_PATTERN = re.compile(r"[0-9][0-9 .,]{0,15}")
# Date arithmetic on these years cannot overflow.
VALID_YEARS = range(1900, 2200)


def parse_text(value: object) -> str:
    return " ".join(value.split()) if isinstance(value, str) else ""


def parse_amount(value: object) -> Decimal | None:
    """Return the positive amount in "23.40", "23,40" or "1 234.50", else None."""
    text = parse_text(value)
    if not TYPED_AMOUNT_PATTERN.fullmatch(text):
        return None
    return Price.fromstring(text).amount or None


def parse_local_time(value: object) -> datetime | None:
    """Return an ISO date or time without its time zone, else None."""
    try:
        local_time = datetime.fromisoformat(parse_text(value))
    except ValueError:
        return None
    return local_time.replace(tzinfo=None) if local_time.year in VALID_YEARS else None
