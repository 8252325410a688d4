"""Router stickers and Wi-Fi signs."""

from typing import Literal

from typing_extensions import TypeAliasType

from inkhop_api.extraction.fields import Ssid, Text
from inkhop_api.extraction.kinds.definition import KindDefinition
from inkhop_api.extraction.kinds.wifi.parser import parse_wifi
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.ranking import Evidence
from inkhop_api.schemas import ApiModel

WifiSecurity = TypeAliasType("WifiSecurity", Literal["WPA", "WEP", "nopass"])


EVIDENCE_WEIGHTS = {
    "prior": -4.0,
    "wifi.wifi_terms": 4.5,
    "wifi.ssid_labels": 2.0,
    "wifi.password_labels": 3.0,
    "has_labelled_password": 2.0,
    "is_short": 1.5,
    "has_few_letters": 1.5,
}

LABELLED_PASSWORD_TEMPLATE = r"<wifi.password_labels> ?[:=]"


class WifiFields(ApiModel):
    ssid: Ssid | None = None
    password: Text | None = None
    security: WifiSecurity = "WPA"
    is_hidden: bool = False
    is_wpa3: bool = False
    is_enterprise: bool = False


def collect_evidence(layout: Layout) -> Evidence:
    has_password = layout.vocabulary.has_match(layout.folded_text, LABELLED_PASSWORD_TEMPLATE)
    return {"has_labelled_password": has_password}


WIFI = KindDefinition(
    name="wifi",
    description="A router sticker, or a notice with a network password",
    field_model=WifiFields,
    evidence_weights=EVIDENCE_WEIGHTS,
    collect_evidence=collect_evidence,
    parse_layout=parse_wifi,
    main_fields=("ssid",),
    verbatim_fields=("password",),
    action_confidences={"joinWifi": 0.97},
    chat_intents=("password",),
)
