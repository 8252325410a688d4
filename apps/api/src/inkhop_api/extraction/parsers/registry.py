"""The parser and the classifier evidence of each capture kind."""

from collections.abc import Callable
from dataclasses import dataclass

from inkhop_api.extraction.engine import CaptureContext, FieldCandidates
from inkhop_api.extraction.fields import CaptureKind
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.parsers.boarding_pass.parser import (
    parse_boarding_pass,
    score_boarding_pass,
)
from inkhop_api.extraction.parsers.business_card.parser import (
    parse_business_card,
    score_business_card,
)
from inkhop_api.extraction.parsers.chat_screenshot.parser import (
    parse_chat_screenshot,
    score_chat_screenshot,
)
from inkhop_api.extraction.parsers.document import (
    parse_document,
    score_document,
    score_whiteboard,
)
from inkhop_api.extraction.parsers.label.parser import parse_label, score_label
from inkhop_api.extraction.parsers.medicine import parse_medicine, score_medicine
from inkhop_api.extraction.parsers.menu.parser import parse_menu, score_menu
from inkhop_api.extraction.parsers.poster.parser import parse_poster, score_poster
from inkhop_api.extraction.parsers.receipt.parser import parse_receipt, score_receipt
from inkhop_api.extraction.parsers.sign import parse_sign, score_sign
from inkhop_api.extraction.parsers.wifi.parser import parse_wifi, score_wifi


@dataclass(frozen=True)
class KindParser:
    # The sum of the evidence for the kind: 0 for none, 0.5 for plausible, 1 or more for clear.
    score: Callable[[Layout, CaptureContext], float]
    parse: Callable[[Layout, CaptureContext], FieldCandidates]
    # The phone's text lines are trusted only if they fill at least one of `main_fields`
    # and leave none of `cross_checked_fields` uncertain.
    main_fields: tuple[str, ...]
    cross_checked_fields: tuple[str, ...] = ()


# The classifier tries the kinds in this order.
PARSERS: dict[CaptureKind, KindParser] = {
    "receipt": KindParser(score_receipt, parse_receipt, ("total",), ("total",)),
    "businessCard": KindParser(score_business_card, parse_business_card, ("phones", "emails")),
    "poster": KindParser(score_poster, parse_poster, ("start",)),
    "chatScreenshot": KindParser(score_chat_screenshot, parse_chat_screenshot, ("start",)),
    "boardingPass": KindParser(score_boarding_pass, parse_boarding_pass, ("start",)),
    "wifi": KindParser(score_wifi, parse_wifi, ("ssid",)),
    "medicine": KindParser(score_medicine, parse_medicine, ("name",)),
    "document": KindParser(score_document, parse_document, ("title", "body")),
    "whiteboard": KindParser(score_whiteboard, parse_document, ("title", "body")),
    "sign": KindParser(score_sign, parse_sign, ("title", "body")),
    "other": KindParser(score_label, parse_label, ("title", "price"), ("price",)),
    "menu": KindParser(score_menu, parse_menu, ("items",)),
}
