"""What the server knows about one capture kind."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass
from typing import Literal

from inkhop_api.extraction.engine import CaptureContext
from inkhop_api.extraction.field_values import FieldValues, prefer_encoded_values
from inkhop_api.extraction.fields import CaptureKind
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.ranking import Evidence, Weights
from inkhop_api.extraction.schemas import ActionType
from inkhop_api.schemas import ApiModel

# The questions that chat answers for only some kinds.
ChatIntent = Literal[
    "arithmetic", "diets", "directions", "events", "full_text", "items", "password"
]
# Returns None if the payload is not in its format.
BarcodeParser = Callable[[str, CaptureContext], FieldValues | None]


@dataclass(frozen=True, kw_only=True)
class KindDefinition:
    name: CaptureKind
    # The subjects that belong to the kind, as a model server is told.
    description: str
    field_model: type[ApiModel]

    # The table may also weigh the evidence of the page and of other kinds, and any keyword list.
    evidence_weights: Weights
    collect_evidence: Callable[[Layout], Evidence] = lambda _: {}

    parse_layout: Callable[[Layout, CaptureContext], FieldValues]
    barcode_parsers: tuple[BarcodeParser, ...] = ()
    merge_barcode: Callable[[FieldValues, FieldValues], FieldValues] = prefer_encoded_values
    # The formats to search the image for if the phone's text lines give this kind.
    searched_barcode_formats: str | None = None

    # The phone's text lines replace the server's OCR only if they fill one of `main_fields`, leave
    # none of `cross_checked_fields` uncertain, and fill none of `verbatim_fields`, which a phone's
    # language correction may have altered.
    main_fields: tuple[str, ...]
    cross_checked_fields: tuple[str, ...] = ()
    verbatim_fields: tuple[str, ...] = ()

    action_confidences: Mapping[ActionType, float]
    # These are left out, instead of ranked lower, if the field that they require is empty.
    optional_actions: tuple[ActionType, ...] = ()
    # The fields that chat answers from are in chat/data/topics.toml.
    chat_intents: tuple[ChatIntent, ...] = ()
