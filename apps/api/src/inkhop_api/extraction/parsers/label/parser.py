"""The kind "other": price tags, product labels, and photos with next to no text."""

import re

from inkhop_api.extraction.candidates import create_candidate
from inkhop_api.extraction.engine import CaptureContext, FieldCandidates
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.layout.paragraphs import Paragraph, group_paragraphs
from inkhop_api.extraction.layout.titles import can_be_title, create_title
from inkhop_api.extraction.parsers.document import create_body, parse_document
from inkhop_api.extraction.parsers.label.prices import (
    KEYWORDS,
    MIN_PROMINENT_RELATIVE_HEIGHT,
    TagPrice,
    find_prices,
)
from inkhop_api.extraction.values.currency import extract_currency
from inkhop_api.extraction.values.currency_marks import CURRENCY_MARK_PATTERN

PRICE_WEIGHT = 0.4
PROMINENT_PRICE_WEIGHT = 0.3
PACKAGE_SIZE_WEIGHT = 0.25
ARTICLE_NUMBER_WEIGHT = 0.2
PRICE_TAG_WORD_WEIGHT = 0.15
PRODUCT_DETAIL_WEIGHT = 0.5
MAX_COUNTED_KEYWORDS = 2
NO_LEGIBLE_TEXT_SCORE = 0.5
MIN_LEGIBLE_COLUMN_COUNT = 3
MAX_PRICE_TAG_TEXT_LENGTH = 400
MIN_CERTAIN_PROMINENCE_RATIO = 1.2
TYPICAL_NAME_LENGTH = 25
MAX_NAME_LINE_COUNT = 2

PACKAGE_SIZE_PATTERN = re.compile(r"[0-9] ?(?:[cm]?l|k?g|gm|oz|lb|ct|pk|pack)\b")
ARTICLE_NUMBER_PATTERN = re.compile(r"[0-9]{5,6} ?[0-9]{5,7}")


def score_label(layout: Layout, context: CaptureContext) -> float:
    if sum(line.column_count for line in layout.lines) < MIN_LEGIBLE_COLUMN_COUNT:
        return NO_LEGIBLE_TEXT_SCORE
    product_score = PRODUCT_DETAIL_WEIGHT * count_keywords(layout, "product_details")
    return max(product_score, score_price_tag(layout))


def score_price_tag(layout: Layout) -> float:
    if len(layout.text) > MAX_PRICE_TAG_TEXT_LENGTH:
        return 0
    prices = find_prices(layout)
    if not prices and not CURRENCY_MARK_PATTERN.search(layout.text):
        return 0
    is_price_prominent = any(
        price.prominence >= MIN_PROMINENT_RELATIVE_HEIGHT and not price.is_guess for price in prices
    )
    return (
        PRICE_WEIGHT * bool(prices)
        + PROMINENT_PRICE_WEIGHT * is_price_prominent
        + PRICE_TAG_WORD_WEIGHT * count_keywords(layout, "price_tag")
        + PACKAGE_SIZE_WEIGHT * bool(PACKAGE_SIZE_PATTERN.search(layout.folded_text))
        + ARTICLE_NUMBER_WEIGHT * bool(ARTICLE_NUMBER_PATTERN.search(layout.text))
    )


def count_keywords(layout: Layout, list_name: str) -> int:
    return min(KEYWORDS[list_name].count_distinct(layout.folded_text), MAX_COUNTED_KEYWORDS)


def parse_label(layout: Layout, context: CaptureContext) -> FieldCandidates:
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
        "price": create_candidate(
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
