"""The account to pay into, and the reference to quote."""

import re
from collections.abc import Iterator

from stdnum import iban, iso11649
from stdnum.ch import esr

from inkhop_api.extraction.dates.date_spans import find_dates
from inkhop_api.extraction.field_values import FieldValue
from inkhop_api.extraction.layout.labels import LabelReader, Mention
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.ranking import Candidate, rank_candidates

ACCOUNT_WEIGHTS = {"is_iban": 6.0, "is_valid_iban": 2.0, "has_label": 2.0, "is_near_bank": 2.0}
REFERENCE_WEIGHTS = {
    "is_structured": 10.0,
    "has_reference_label": 5.0,
    "has_general_label": 3.5,
    "is_invoice_number": 3.0,
    "is_customer_number": -3.0,
}
# The keyword list of each label in `REFERENCE_WEIGHTS`.
REFERENCE_LABELS = {
    "has_reference_label": "bill.references",
    "has_general_label": "bill.general_references",
    "is_invoice_number": "bill.invoice_numbers",
    "is_customer_number": "bill.customer_numbers",
}
IDENTIFIER_LABELS = (
    *REFERENCE_LABELS.values(),
    "bill.accounts",
    "tickets.number",
    "receipt.date_labels",
)
MIN_IBAN_LENGTH = 15
MIN_ACCOUNT_LENGTH = 5

IDENTIFIER_PATTERN = re.compile(
    # An IBAN or a creditor reference, without the letters of a "BIC" that follows it.
    r"(?:(?<=IBAN)|\b)[A-Z]{2}[0-9O]{2}(?: ?[A-Z0-9]){5,30}(?<![A-Z]{2})\b"
    # A code with a digit, and the groups of digits after it.
    r"|(?<![\w,.])(?:\+\+\+)?(?!IBAN)[A-Z/-]{0,12}[0-9][A-Z0-9/.-]{0,30}(?: [0-9]{2,}\b){0,8}"
    r"(?<![/.-])(?:\+\+\+)?(?![\w%]|[,.][0-9])"
)
IBAN_PATTERN = re.compile(r"(?!RF)[A-Z]{2}[0-9O]{2}[A-Z0-9]{11,30}")
SWISS_REFERENCE_PATTERN = re.compile(r"[0-9]{27}")
CREDITOR_REFERENCE_PATTERN = re.compile(r"RF[0-9]{2}\w+")
AMOUNT_PATTERN = re.compile(r"[0-9]+\.[0-9]{2}\b")
MISREAD_DIGITS = str.maketrans("OI", "01")


def find_identifiers(layout: Layout) -> Iterator[Mention[str]]:
    label_reader = LabelReader(layout, IDENTIFIER_LABELS)
    for line in layout.lines:
        for match in IDENTIFIER_PATTERN.finditer(line.text):
            if len(match[0]) > 1 and not is_date_or_amount(match[0], layout):
                yield label_reader.create_mention(match[0], line, *match.span())


def is_date_or_amount(text: str, layout: Layout) -> bool:
    return bool(AMOUNT_PATTERN.match(text)) or any(
        span.has_year and span.end - span.start == len(text)
        for span in find_dates(text, layout.vocabulary)
    )


def repair_iban(compact_text: str) -> str | None:
    """Return the valid IBAN that starts `compact_text`, in which OCR may have read 0 as O."""
    readings = (compact_text, compact_text[:2] + compact_text[2:].translate(MISREAD_DIGITS))
    prefixes = (text[:end] for text in readings for end in range(MIN_IBAN_LENGTH, len(text) + 1))
    return next((prefix for prefix in prefixes if iban.is_valid(prefix, check_country=False)), None)


def extract_account(layout: Layout, identifiers: list[Mention[str]]) -> FieldValue[str | None]:
    """Return the payee's bank account, or else the customer's account with the payee."""
    candidates = []
    for identifier in identifiers:
        text, row_index = identifier.value.replace(" ", ""), layout.get_row_index(identifier.line)
        is_near_bank = any(
            layout.vocabulary.has_keyword(row.folded_text, "bill.bank_details")
            for row in layout.rows[max(row_index - 1, 0) : row_index + 2]
        )
        is_labelled = "bill.accounts" in identifier.list_names
        valid_iban = repair_iban(text) if IBAN_PATTERN.fullmatch(text) else None
        is_iban = bool(IBAN_PATTERN.fullmatch(text) and (valid_iban or is_near_bank or is_labelled))
        if not (is_iban or (is_labelled and len(text) >= MIN_ACCOUNT_LENGTH)):
            continue
        evidence = {
            "is_iban": is_iban,
            "is_valid_iban": bool(valid_iban),
            "has_label": is_labelled,
            "is_near_bank": is_near_bank,
        }
        candidates.append(
            Candidate(
                iban.format(valid_iban or text) if is_iban else identifier.value,
                [identifier.line],
                evidence,
                is_guess=is_iban and not valid_iban,
                is_verified=bool(valid_iban),
            )
        )
    return rank_candidates(candidates, ACCOUNT_WEIGHTS)


def verify_reference(compact_text: str) -> bool | None:
    """Return whether the check digits are right, or None for a reference without any."""
    if SWISS_REFERENCE_PATTERN.fullmatch(compact_text):
        return esr.is_valid(compact_text)
    if CREDITOR_REFERENCE_PATTERN.fullmatch(compact_text):
        return iso11649.is_valid(compact_text)
    return None


def extract_reference(identifiers: list[Mention[str]]) -> FieldValue[str | None]:
    """Return the payment reference, or else the invoice number."""
    candidates = []
    for identifier in identifiers:
        is_valid = verify_reference(identifier.value.replace(" ", ""))
        evidence = {
            # Belgian references are printed between plus signs.
            "is_structured": is_valid is not None or identifier.value.startswith("+++"),
            **{name: label in identifier.list_names for name, label in REFERENCE_LABELS.items()},
        }
        is_part_of_date = "receipt.date_labels" in identifier.list_names
        if any(evidence.values()) and not is_part_of_date:
            candidates.append(
                Candidate(
                    identifier.value,
                    [identifier.line],
                    evidence,
                    is_guess=is_valid is False,
                    is_verified=bool(is_valid),
                )
            )
    return rank_candidates(candidates, REFERENCE_WEIGHTS)
