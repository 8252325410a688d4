"""Look-up of the value that a printed label introduces."""

from collections.abc import Iterator
from dataclasses import dataclass
from typing import Literal

from inkhop_api.extraction.keywords import KeywordList
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.line import Line

LABEL_SEPARATORS = " :：="


@dataclass(frozen=True)
class LabelledValue:
    text: str
    line: Line
    label_line: Line
    position: Literal["inline", "right", "below"]


def find_labelled_values(layout: Layout, labels: KeywordList) -> Iterator[LabelledValue]:
    """Yield, for each label, the rest of its line, the line to its right and the line below.

    The caller takes the first value that has the form it expects.
    """
    for line in layout.lines:
        if not (match := labels.search(line.folded_text)):
            continue
        if inline_text := line.text[match.end() :].lstrip(LABEL_SEPARATORS):
            yield LabelledValue(inline_text, line, line, "inline")
        if right_line := layout.find_line_right_of(line):
            yield LabelledValue(right_line.text.lstrip(LABEL_SEPARATORS), right_line, line, "right")
        if lower_line := layout.find_line_below(line):
            yield LabelledValue(lower_line.text, lower_line, line, "below")
