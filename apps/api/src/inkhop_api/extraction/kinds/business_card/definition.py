"""Business cards."""

import re
from typing import Annotated, Literal

from pydantic import Field
from typing_extensions import TypeAliasType

from inkhop_api.extraction.barcodes.search import QR_FORMAT
from inkhop_api.extraction.engine import CaptureContext
from inkhop_api.extraction.field_values import FieldValue, FieldValues
from inkhop_api.extraction.fields import MAX_LIST_LENGTH, EmailAddress, PhoneNumber, Text
from inkhop_api.extraction.kinds.business_card.barcode import parse_mecard, parse_vcard
from inkhop_api.extraction.kinds.business_card.card import Card
from inkhop_api.extraction.kinds.business_card.company import extract_company
from inkhop_api.extraction.kinds.business_card.han_variants import restore_han_variants
from inkhop_api.extraction.kinds.business_card.job_title import extract_job_title
from inkhop_api.extraction.kinds.business_card.person import extract_name
from inkhop_api.extraction.kinds.business_card.phones import NUMBER, PHONE_LABEL, extract_phones
from inkhop_api.extraction.kinds.business_card.web_addresses import extract_web_addresses
from inkhop_api.extraction.kinds.definition import KindDefinition
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.layout.paragraphs import group_paragraphs, merge_adjacent_lines
from inkhop_api.extraction.line import Line
from inkhop_api.extraction.ranking import Candidate, rank_candidates, scale_count
from inkhop_api.extraction.values.addresses import is_address, remove_address_label
from inkhop_api.extraction.values.web_addresses import has_web_address
from inkhop_api.schemas import ApiModel

PhoneLabel = TypeAliasType("PhoneLabel", Literal["mobile", "work", "home"])


EVIDENCE_WEIGHTS = {
    "prior": -2.0,
    "has_phone": 4.5,
    "has_email": 4.0,
    "has_website": 1.0,
    "has_address": 3.0,
    "business_card.legal_forms": 1.5,
    "is_short": 1.5,
    "has_date": -3.5,
    "priced_rows": -1.0,
}


ADDRESS_WEIGHTS = {"length": 1.0}

TRAILING_PHONE_TEMPLATE = rf"\W{{1,4}}{PHONE_LABEL}[^0-9]{{1,8}}{NUMBER}"
PHONE_OR_TIME_PATTERN = re.compile(rf"{NUMBER}|[0-9](?:[:h][0-5][0-9]| ?[ap]m\b)")


class PhoneDetails(ApiModel):
    """What the card prints beside the entry of `phones` that equals `number`."""

    number: PhoneNumber
    label: PhoneLabel | None = None
    extension: Annotated[str, Field(pattern=r"^[0-9]{1,8}$")] | None = None


class BusinessCardFields(ApiModel):
    name: Text | None = None
    company: Text | None = None
    title: Text | None = None
    phones: list[PhoneNumber] = Field(default_factory=list, max_length=MAX_LIST_LENGTH)
    phone_details: list[PhoneDetails] = Field(default_factory=list, max_length=MAX_LIST_LENGTH)
    emails: list[EmailAddress] = Field(default_factory=list, max_length=MAX_LIST_LENGTH)
    website: Text | None = None
    address: Text | None = None


def parse_business_card(page_layout: Layout, context: CaptureContext) -> FieldValues:
    card_layout = restore_han_variants(page_layout)
    layout = merge_adjacent_lines(card_layout)
    emails, website = extract_web_addresses(layout)
    card = Card(layout, [address.value for address in (*emails, website) if address.value])
    name = extract_name(card)
    company = extract_company(card, name)
    return {
        "name": name,
        "title": extract_job_title(card, name, company),
        "company": company,
        **extract_phones(card_layout),
        "emails": emails,
        "website": website,
        "address": extract_address(layout),
    }


def is_address_part(line: Line) -> bool:
    """Any line with a number may continue an address, as in "New Delhi 110075"."""
    text = line.folded_text
    is_continuation = (
        line.letter_count and re.search("[0-9]", text) and not PHONE_OR_TIME_PATTERN.search(text)
    )
    return bool(is_address(text) or is_continuation) and not has_web_address(text)


def extract_address(layout: Layout) -> FieldValue[str | None]:
    phone_pattern = layout.vocabulary.compile_template(TRAILING_PHONE_TEMPLATE)
    candidates = []
    for paragraph in group_paragraphs(layout, list(filter(is_address_part, layout.lines))):
        if not any(is_address(line.folded_text) for line in paragraph.lines):
            continue
        parts = []
        for line in paragraph.lines:
            phone = phone_pattern.search(line.folded_text)
            parts.append(line.text[: phone.start() if phone else None].strip(" ,·•|"))
        address = remove_address_label(", ".join(parts), layout.vocabulary)
        candidates.append(
            Candidate(address, paragraph.lines, {"length": scale_count(len(address))})
        )
    return rank_candidates(candidates, ADDRESS_WEIGHTS)


BUSINESS_CARD = KindDefinition(
    name="businessCard",
    description="The contact details of a person or a business",
    field_model=BusinessCardFields,
    evidence_weights=EVIDENCE_WEIGHTS,
    parse_layout=parse_business_card,
    barcode_parsers=(parse_vcard, parse_mecard),
    searched_barcode_formats=QR_FORMAT,
    main_fields=("phones", "emails"),
    action_confidences={"addContact": 0.96, "createReminder": 0.45},
)
