"""The evidence that a photo shows a price tag or a product label."""

import re

from inkhop_api.extraction.kinds.label.prices import find_prices, is_prominent
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.ranking import Evidence

EVIDENCE_WEIGHTS = {
    "prior": -3.5,
    "has_prominent_price": 3.0,
    "has_package_size": 2.0,
    "has_article_number": 1.5,
    "label.price_tag": 1.5,
    "label.product_details": 3.0,
    "is_short": 1.5,
    "priced_rows": 0.5,
    "has_time": -1.5,
    "has_no_legible_text": 5.5,
}

PACKAGE_SIZE_PATTERN = re.compile(r"[0-9] ?(?:[cm]?l|k?g|gm|oz|lb|ct|pk|pack)\b")
ARTICLE_NUMBER_PATTERN = re.compile(r"[0-9]{5,6} ?[0-9]{5,7}")


def collect_evidence(layout: Layout) -> Evidence:
    return {
        "has_prominent_price": any(
            is_prominent(price.lines[0], layout) for price in find_prices(layout)
        ),
        "has_package_size": bool(PACKAGE_SIZE_PATTERN.search(layout.folded_text)),
        "has_article_number": bool(ARTICLE_NUMBER_PATTERN.search(layout.text)),
    }
