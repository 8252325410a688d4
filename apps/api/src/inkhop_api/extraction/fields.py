"""The value types and the field models that several capture kinds share."""

import datetime
from typing import Annotated, Literal
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field, NaiveDatetime, PlainSerializer, WithJsonSchema
from typing_extensions import TypeAliasType

from inkhop_api.schemas import ApiModel

MAX_SSID_BYTES = 32
MAX_TEXT_LENGTH = 1000
MAX_PARAGRAPH_LENGTH = 20_000
MAX_BODY_LENGTH = 100_000
MAX_LIST_LENGTH = 1000
TIME_ZONES = available_timezones()
AMOUNT_PATTERN = r"^([1-9][0-9]{0,11}(\.[0-9]{1,2})?|0\.(0[1-9]|[1-9][0-9]?))$"
EMAIL_PATTERN = r"^[^\s@.,;:<>()]+(\.[^\s@.,;:<>()]+)*@([^\s@.,;:<>()]+\.)+[^\s@.,;:<>()]{2,}$"
LOCAL_DATE_TIME_PATTERN = r"^[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}:[0-9]{2}$"


def validate_ssid_length(ssid: str) -> str:
    if (byte_count := len(ssid.encode())) > MAX_SSID_BYTES:
        raise ValueError(f"ssid has {byte_count} bytes; the limit is {MAX_SSID_BYTES}")
    return ssid


def validate_time_zone(time_zone: str) -> str:
    if time_zone not in TIME_ZONES:
        raise ValueError("time zone is not an IANA name")
    return time_zone


# TypeAliasType gives each of these a named schema in openapi.json.
CaptureKind = TypeAliasType(
    "CaptureKind",
    Literal[
        "businessCard",
        "receipt",
        "bill",
        "poster",
        "schedule",
        "chatScreenshot",
        "boardingPass",
        "booking",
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
Text = Annotated[str, Field(max_length=MAX_TEXT_LENGTH)]
TimeZone = Annotated[Text, AfterValidator(validate_time_zone)]
Paragraph = Annotated[str, Field(max_length=MAX_PARAGRAPH_LENGTH)]
Body = Annotated[str, Field(max_length=MAX_BODY_LENGTH)]


class EventFields(ApiModel):
    title: Text | None = None
    start: LocalDateTime | None = None
    end: LocalDateTime | None = None
    all_day: bool = False
    time_zone: TimeZone | None = None
    location: Text | None = None
    notes: Paragraph | None = None


class DocumentFields(ApiModel):
    title: Text | None = None
    body: Body | None = None
