"""Router stickers and Wi-Fi signs."""

from typing import Literal

from typing_extensions import TypeAliasType

from inkhop_api.extraction.fields import Ssid, Text
from inkhop_api.extraction.kinds.definition import KindDefinition
from inkhop_api.extraction.kinds.wifi.evidence import EVIDENCE_WEIGHTS, collect_evidence
from inkhop_api.extraction.kinds.wifi.parser import parse_wifi
from inkhop_api.schemas import ApiModel

WifiSecurity = TypeAliasType("WifiSecurity", Literal["WPA", "WEP", "nopass"])


class WifiFields(ApiModel):
    ssid: Ssid | None = None
    password: Text | None = None
    security: WifiSecurity = "WPA"
    is_hidden: bool = False
    is_wpa3: bool = False
    is_enterprise: bool = False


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
