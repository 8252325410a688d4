"""Values that a ticket or a booking prints next to a label, as in "Venue: Town Hall"."""

import re

from inkhop_api.extraction.keywords import KeywordList
from inkhop_api.extraction.layout.labels import LabelledValue, find_labelled_values
from inkhop_api.extraction.layout.page import Layout

MAX_LABEL_HEIGHT_RATIO = 1.4

# In Japanese and Chinese, a space ends a label too.
LABEL_END_PATTERN = re.compile("[:】]|(?<=[一-鿿]) ")


def find_form_value(layout: Layout, labels: KeywordList) -> LabelledValue | None:
    """Return the first value whose label is a whole line or ends in a colon.

    Elsewhere, words such as "place" and "event" are prose.
    """
    for value in find_labelled_values(layout, labels):
        label = LABEL_END_PATTERN.split(value.label_line.folded_text)[0].strip(" ?¿【■●")
        is_heading = value.label_line.height > MAX_LABEL_HEIGHT_RATIO * value.line.height
        if labels.pattern.fullmatch(label) and value.line.is_mostly_letters and not is_heading:
            return value
    return None
