"""The kind "other": price tags, product labels, and photos with next to no text."""

from inkhop_api.extraction.engine import CaptureContext
from inkhop_api.extraction.field_values import FieldValues, create_field_value
from inkhop_api.extraction.kinds.document.parser import create_body, parse_document
from inkhop_api.extraction.kinds.label.prices import (
    KEYWORDS,
    TagPrice,
    find_prices,
)
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.layout.paragraphs import Paragraph, group_paragraphs
from inkhop_api.extraction.layout.titles import can_be_title, create_title
from inkhop_api.extraction.values.currency import extract_currency

MIN_CERTAIN_PROMINENCE_RATIO = 1.2
TYPICAL_NAME_LENGTH = 25
MAX_NAME_LINE_COUNT = 2


def parse_label(layout: Layout, context: CaptureContext) -> FieldValues:
    currency = extract_currency(layout, context)
    if not (prices := find_prices(layout, currency.value if currency else None)):
        return parse_document(layout, context)
    price, *other_prices = prices
    has_rival = any(
        other.value != price.value
        and other.prominence * MIN_CERTAIN_PROMINENCE_RATIO > price.prominence
        for other in other_prices
    )
    name = find_product_name(layout, prices)
    used_lines = [*price.lines, *(name.lines if name else ())]
    return {
        "title": create_title(name) if name else None,
        "body": create_body(layout, [line for line in layout.lines if line not in used_lines]),
        "price": create_field_value(
            price.value, price.lines, is_uncertain=has_rival or price.is_guess
        ),
        "currency": currency,
    }


def find_product_name(layout: Layout, prices: list[TagPrice]) -> Paragraph | None:
    """Return the text with the most letters for its distance from the main price.

    The packaging around a shelf tag has larger print, so size is no guide.
    """
    price_lines = {line for price in prices for line in price.lines}
    lines = [line for line in layout.lines if can_be_title(line) and line not in price_lines]
    main_line = prices[0].lines[0]

    def score_name(paragraph: Paragraph) -> float:
        distance = min(abs(line.center_y - main_line.center_y) for line in paragraph.lines)
        words = KEYWORDS["price_tag"].pattern.sub("", paragraph.folded_text)
        return min(len(words), TYPICAL_NAME_LENGTH) / (distance + 2 * main_line.height)

    names = [
        Paragraph(group.lines[:MAX_NAME_LINE_COUNT]) for group in group_paragraphs(layout, lines)
    ]
    return max(names, key=score_name, default=None)
