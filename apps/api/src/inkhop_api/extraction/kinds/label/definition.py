"""Price tags, product labels, and photos with next to no text."""

import re
from collections.abc import Iterator

from inkhop_api.extraction.barcodes.search import ALL_FORMATS
from inkhop_api.extraction.engine import CaptureContext
from inkhop_api.extraction.field_values import FieldValues
from inkhop_api.extraction.fields import Amount, CurrencyCode, DocumentFields
from inkhop_api.extraction.kinds.definition import KindDefinition
from inkhop_api.extraction.kinds.document.definition import create_body, parse_document
from inkhop_api.extraction.kinds.label.prices import PRICE_WEIGHTS, find_prices, is_prominent
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.layout.paragraphs import Paragraph, group_paragraphs
from inkhop_api.extraction.layout.titles import can_be_title
from inkhop_api.extraction.line import Line
from inkhop_api.extraction.ranking import Candidate, Evidence, rank_candidates, scale_count
from inkhop_api.extraction.values.capitalization import restore_case
from inkhop_api.extraction.values.currency import extract_currency

EVIDENCE_WEIGHTS = {
    "prior": -3.5,
    "has_prominent_price": 3.0,
    "has_package_size": 2.0,
    "label.price_tag": 1.5,
    "label.product_details": 3.0,
    "is_short": 1.5,
    "priced_rows": 0.5,
    "has_time": -1.5,
    "has_no_legible_text": 5.5,
}

PACKAGE_SIZE_PATTERN = re.compile(r"[0-9] ?(?:[cm]?l|k?g|gm|oz|lb|ct|pk|pack)\b")


# The packaging around a shelf tag has larger print, so size is no evidence.
PRODUCT_NAME_WEIGHTS = {"prior": 3.0, "length": 5.0, "distance_from_price": -1.5}
TYPICAL_NAME_LENGTH = 25
MAX_NAME_LINE_COUNT = 2


class LabelFields(DocumentFields):
    price: Amount | None = None
    currency: CurrencyCode | None = None


def collect_evidence(layout: Layout) -> Evidence:
    prominent_lines = [line for line in layout.lines if is_prominent(line, layout)]
    return {
        "has_prominent_price": bool(find_prices(layout, prominent_lines)),
        "has_package_size": bool(PACKAGE_SIZE_PATTERN.search(layout.folded_text)),
    }


def parse_label(layout: Layout, context: CaptureContext) -> FieldValues:
    currency = extract_currency(layout, context)
    prices = find_prices(layout, layout.lines, currency.value)
    price = rank_candidates(prices, PRICE_WEIGHTS)
    if not price.value:
        return {**parse_document(layout, context), "price": price}
    price_lines = {line for candidate in prices for line in candidate.lines}
    text_lines = [line for line in layout.lines if can_be_title(line) and line not in price_lines]
    names = list_product_names(layout, text_lines, price.lines[0])
    title = rank_candidates(names, PRODUCT_NAME_WEIGHTS)
    used_lines = [*price.lines, *title.lines]
    return {
        "title": title,
        "body": create_body(layout, [line for line in layout.lines if line not in used_lines]),
        "price": price,
        "currency": currency,
    }


def list_product_names(
    layout: Layout, lines: list[Line], price_line: Line
) -> Iterator[Candidate[str]]:
    for paragraph in group_paragraphs(layout, lines):
        name = Paragraph(paragraph.lines[:MAX_NAME_LINE_COUNT])
        distance = min(abs(line.center_y - price_line.center_y) for line in name.lines)
        own_text = layout.vocabulary.get_pattern("label.price_tag").sub("", name.folded_text)
        evidence = {
            "length": min(len(own_text) / TYPICAL_NAME_LENGTH, 1),
            "distance_from_price": scale_count(distance / price_line.height),
        }
        yield Candidate(restore_case(name.text), name.lines, evidence)


LABEL = KindDefinition(
    name="other",
    description="A price tag, a product label, or anything else",
    field_model=LabelFields,
    evidence_weights=EVIDENCE_WEIGHTS,
    collect_evidence=collect_evidence,
    parse_layout=parse_label,
    # The text may be only the caption of a barcode.
    searched_barcode_formats=ALL_FORMATS,
    main_fields=("title", "price"),
    cross_checked_fields=("price",),
    action_confidences={"saveNote": 0.7, "logExpense": 0.6},
    chat_intents=("arithmetic", "full_text"),
)
