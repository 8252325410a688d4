"""The text of a poster's lines without their labels, dates and times."""

import re
from dataclasses import dataclass
from functools import cached_property

from inkhop_api.extraction.dates.date_spans import find_dates, repair_zeros
from inkhop_api.extraction.dates.time_spans import find_times
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.line import Line
from inkhop_api.extraction.masking import MASK, mask_spans
from inkhop_api.extraction.values.web_addresses import has_web_address
from inkhop_api.extraction.vocabulary import Vocabulary
from inkhop_api.text_folding import fold_text

MAX_LINE_COUNT = 300
MAX_LINE_LENGTH = 200
SEPARATORS = " ,:：·•|/-–—>~*`"

# A label ends with its line, with punctuation or, in Chinese, Japanese and Korean, with a space.
LABEL_TEMPLATE = (
    r"\W*(?:(?P<title><poster.title_labels>)|(?P<location>(?:[ /]*<poster.location_labels>){1,2}))"
    r"(?:$| ?[:?】\]|] ?|(?<=[一-힣]) )"
)
# Masked dates and times with the words that belong to them: "on Friday, ... from ... ET".
DATE_PHRASE_TEMPLATE = (
    "(?:(?:<weekday>|<dates.time_prefixes>|<dates.date_prefixes>|<dates.range_connectors>"
    r"|\b[ap]m|(?=[一-힣])(?:<dates.morning>|<dates.afternoon>)"
    "|<poster.date_prepositions>|<poster.date_labels>|<poster.doors>)[ .,:?]{0,3}){0,4}"
    "(?:[0-9]{1,2}(?:,| &| <dates.list_connectors>) (?:<weekday> )?){0,9}"
    rf"{MASK}+(?:[ .,]{{0,2}}\(?<weekday>\)?| ?\(.?\)| [ecmp][sd]?t\b)?\.?"
)
NON_CONTENT_TEMPLATE = r"[\W\d]*(?:<weekday>|<month>|<poster.app_controls>)[\W\d]*"


@dataclass(frozen=True, eq=False)
class Segment:
    text: str
    line: Line
    # The field that a label before or above the text names: "title" or "location".
    field_name: str | None
    is_beside_date: bool

    @cached_property
    def folded_text(self) -> str:
        return fold_text(self.text)


def list_segments(layout: Layout) -> list[Segment]:
    label_pattern = layout.vocabulary.compile_template(LABEL_TEMPLATE)
    field_names: dict[Line, str | None] = {}
    segments = []
    for line in layout.lines[:MAX_LINE_COUNT]:
        text = line.text[:MAX_LINE_LENGTH]
        if label := label_pattern.match(line.folded_text):
            value_line = line if text[label.end() :] else find_value_line(layout, line)
            if value_line:
                text, field_names[value_line] = text[label.end() :], label.lastgroup
        parts = split_at_dates(text, layout.vocabulary)
        segments += [
            Segment(part, line, field_names.get(line), is_beside_date=len(parts) > 1)
            for part in parts
            if is_content(part, layout.vocabulary)
        ]
    return segments


def find_value_line(layout: Layout, label_line: Line) -> Line | None:
    """In a row of several labels without colons, each value is below its label."""
    if ":" not in label_line.folded_text and len(layout.get_row(label_line).lines) > 2:
        return layout.find_line_below(label_line)
    neighbors = layout.list_value_lines(label_line)
    return next((line for line in neighbors if not line.folded_text.endswith(":")), None)


def split_at_dates(text: str, vocabulary: Vocabulary) -> list[str]:
    """Return the parts of `text` around its dates and times. Some may be empty."""
    offsets = [(span.start, span.end) for span in find_dates(text, vocabulary)]
    times = [span for span in find_times(text, vocabulary) if offsets or not span.is_bare_number]
    offsets += [(span.start, span.end) for span in times]
    if offsets:
        folded_text = mask_spans(repair_zeros(fold_text(text)), offsets)
        pattern = vocabulary.compile_template(DATE_PHRASE_TEMPLATE)
        text = mask_spans(text, [match.span() for match in pattern.finditer(folded_text)])
    return [part.strip(SEPARATORS).rstrip(" (") for part in re.split(f"{MASK}+", text)]


def is_content(text: str, vocabulary: Vocabulary) -> bool:
    """False for a web address, a lone weekday, and a button of the app that shows the poster."""
    folded_text = fold_text(text)
    return sum(map(str.isalpha, text)) > 1 and not (
        has_web_address(folded_text) or vocabulary.has_full_match(folded_text, NON_CONTENT_TEMPLATE)
    )
