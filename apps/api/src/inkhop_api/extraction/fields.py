"""The fields of each capture kind. The app's form and storage schemas are generated from these."""

import datetime
from typing import Annotated, Literal

from pydantic import AfterValidator, Field, NaiveDatetime, PlainSerializer, WithJsonSchema
from typing_extensions import TypeAliasType

from inkhop_api.schemas import ApiModel

MAX_SSID_BYTES = 32
AMOUNT_PATTERN = r"^([1-9][0-9]{0,11}(\.[0-9]{1,2})?|0\.(0[1-9]|[1-9][0-9]?))$"
EMAIL_PATTERN = r"^[^\s@.,;:<>()]+(\.[^\s@.,;:<>()]+)*@([^\s@.,;:<>()]+\.)+[^\s@.,;:<>()]{2,}$"
LOCAL_DATE_TIME_PATTERN = r"^[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}:[0-9]{2}$"


def validate_ssid_length(ssid: str) -> str:
    if (byte_count := len(ssid.encode())) > MAX_SSID_BYTES:
        raise ValueError(f"ssid has {byte_count} bytes; the limit is {MAX_SSID_BYTES}")
    return ssid


# TypeAliasType gives each of these a named schema in openapi.json.
CaptureKind = TypeAliasType(
    "CaptureKind",
    Literal[
        "businessCard",
        "receipt",
        "poster",
        "chatScreenshot",
        "boardingPass",
        "menu",
        "sign",
        "medicine",
        "document",
        "whiteboard",
        "wifi",
        "other",
    ],
)
ExpenseCategory = TypeAliasType(
    "ExpenseCategory", Literal["food", "travel", "lodging", "office", "other"]
)
WifiSecurity = TypeAliasType("WifiSecurity", Literal["WPA", "WEP", "nopass"])
Amount = TypeAliasType("Amount", Annotated[str, Field(pattern=AMOUNT_PATTERN)])
CurrencyCode = TypeAliasType("CurrencyCode", Annotated[str, Field(pattern=r"^[A-Z]{3}$")])
EmailAddress = TypeAliasType("EmailAddress", Annotated[str, Field(pattern=EMAIL_PATTERN)])
PhoneNumber = TypeAliasType(
    "PhoneNumber", Annotated[str, Field(pattern=r"^\+?[0-9][0-9 -]{1,28}[0-9]$")]
)
LocalDate = TypeAliasType("LocalDate", datetime.date)
LocalDateTime = TypeAliasType(
    "LocalDateTime",
    Annotated[
        NaiveDatetime,
        PlainSerializer(lambda value: value.isoformat(timespec="seconds"), when_used="json"),
        WithJsonSchema({"type": "string", "pattern": LOCAL_DATE_TIME_PATTERN}),
    ],
)
Ssid = Annotated[str, Field(min_length=1), AfterValidator(validate_ssid_length)]


class BusinessCardFields(ApiModel):
    name: str | None = None
    company: str | None = None
    title: str | None = None
    phones: list[PhoneNumber] = Field(default_factory=list)
    emails: list[EmailAddress] = Field(default_factory=list)
    website: str | None = None
    address: str | None = None


class ReceiptItem(ApiModel):
    name: str
    amount: Amount | None = None


class ReceiptFields(ApiModel):
    merchant: str | None = None
    date: LocalDate | None = None
    total: Amount | None = None
    currency: CurrencyCode | None = None
    tax: Amount | None = None
    category: ExpenseCategory = "other"
    items: list[ReceiptItem] = Field(default_factory=list)


class EventFields(ApiModel):
    title: str | None = None
    start: LocalDateTime | None = None
    end: LocalDateTime | None = None
    all_day: bool = False
    location: str | None = None
    notes: str | None = None


class BoardingPassFields(EventFields):
    flight_number: str | None = None
    origin: str | None = None
    destination: str | None = None
    seat: str | None = None
    gate: str | None = None
    booking_reference: str | None = None
    time_zone: str | None = None


class MenuItem(ApiModel):
    name: str
    description: str | None = None
    price: Amount | None = None


class MenuFields(ApiModel):
    title: str | None = None
    items: list[MenuItem] = Field(default_factory=list)
    currency: CurrencyCode | None = None


class MedicineFields(ApiModel):
    name: str | None = None
    strength: str | None = None
    instructions: str | None = None
    expiry_date: LocalDate | None = None


class DocumentFields(ApiModel):
    title: str | None = None
    body: str | None = None


class WifiFields(ApiModel):
    ssid: Ssid | None = None
    password: str | None = None
    security: WifiSecurity = "WPA"
    is_hidden: bool = False
    is_wpa3: bool = False


class LabelFields(DocumentFields):
    price: Amount | None = None
    currency: CurrencyCode | None = None


FIELD_MODELS: dict[CaptureKind, type[ApiModel]] = {
    "businessCard": BusinessCardFields,
    "receipt": ReceiptFields,
    "poster": EventFields,
    "chatScreenshot": EventFields,
    "boardingPass": BoardingPassFields,
    "menu": MenuFields,
    "sign": DocumentFields,
    "medicine": MedicineFields,
    "document": DocumentFields,
    "whiteboard": DocumentFields,
    "wifi": WifiFields,
    "other": LabelFields,
}
