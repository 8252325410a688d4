"""Business cards."""

from typing import Annotated, Literal

from pydantic import Field
from typing_extensions import TypeAliasType

from inkhop_api.extraction.fields import MAX_LIST_LENGTH, EmailAddress, PhoneNumber, Text
from inkhop_api.extraction.kinds.business_card.barcode import parse_mecard, parse_vcard
from inkhop_api.extraction.kinds.business_card.evidence import EVIDENCE_WEIGHTS
from inkhop_api.extraction.kinds.business_card.parser import parse_business_card
from inkhop_api.extraction.kinds.definition import KindDefinition
from inkhop_api.schemas import ApiModel

PhoneLabel = TypeAliasType("PhoneLabel", Literal["mobile", "work", "home"])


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


BUSINESS_CARD = KindDefinition(
    name="businessCard",
    description="The contact details of a person or a business",
    field_model=BusinessCardFields,
    evidence_weights=EVIDENCE_WEIGHTS,
    parse_layout=parse_business_card,
    barcode_parsers=(parse_vcard, parse_mecard),
    main_fields=("phones", "emails"),
    action_confidences={"addContact": 0.96, "createReminder": 0.45},
)
