"""Payment QR codes: the EPC's for SEPA transfers, and the Swiss QR-bill. Each line is a field."""

import re
from decimal import Decimal

from stdnum import iban

from inkhop_api.extraction.engine import CaptureContext
from inkhop_api.extraction.field_values import FieldValue, FieldValues

EPC_LINE_COUNT = 11
SWISS_LINE_COUNT = 30
AMOUNT_PATTERN = re.compile(r"[0-9]{1,9}(?:\.[0-9]{1,2})?")


def split_payload(payload: str, line_count: int) -> list[str]:
    """Return exactly `line_count` lines, since a code may omit its last ones."""
    lines = [line.strip() for line in payload.splitlines()]
    return (lines + [""] * line_count)[:line_count]


def parse_epc_code(payload: str, context: CaptureContext) -> FieldValues | None:
    tag, *_, payee, account, amount, _, reference, message = split_payload(payload, EPC_LINE_COUNT)
    if tag != "BCD" or not account:
        return None
    return create_field_values(payee, account, amount[3:], amount[:3], reference or message)


def parse_swiss_code(payload: str, context: CaptureContext) -> FieldValues | None:
    lines = split_payload(payload, SWISS_LINE_COUNT)
    tag, _, _, account, _, payee, *_, reference, message = lines
    if tag != "SPC" or not account:
        return None
    amount, currency = lines[18:20]
    return create_field_values(payee, account, amount, currency, reference or message)


def create_field_values(
    payee: str, account: str, amount: str, currency: str, reference: str
) -> FieldValues:
    is_valid = iban.is_valid(account, check_country=False)
    return {
        "merchant": FieldValue(payee),
        "total": FieldValue(Decimal(amount)) if AMOUNT_PATTERN.fullmatch(amount) else None,
        "currency": FieldValue(currency),
        "payment_reference": FieldValue(reference),
        "account": FieldValue(iban.format(account), is_uncertain=not is_valid),
    }
