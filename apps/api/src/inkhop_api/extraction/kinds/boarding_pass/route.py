"""The origin and the destination that a boarding pass prints."""

import re
from collections.abc import Iterator
from typing import NamedTuple

from inkhop_api.extraction.dates.date_spans import find_dates
from inkhop_api.extraction.field_values import FieldValue, create_field_value
from inkhop_api.extraction.keywords import load_keywords
from inkhop_api.extraction.kinds.boarding_pass.airports import load_airports
from inkhop_api.extraction.layout.labels import find_labelled_values
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.layout.paragraphs import get_font_size
from inkhop_api.extraction.line import Line
from inkhop_api.extraction.values.capitalization import restore_case
from inkhop_api.text_folding import fold_text

KEYWORDS = load_keywords("boarding_pass")

SIZE_WEIGHT = 0.5
ISOLATED_CODE_WEIGHT = 1.5
CITY_WEIGHT = 1.5
LABEL_WEIGHT = 1.5
MIN_CODE_SCORE = 1.5

# A label such as the French "VOL" is an airport code too.
PRINTED_WORDS = {phrase for words in KEYWORDS.values() for phrase in words.phrases}
CODE_PATTERN = re.compile(r"(?<![A-Z0-9])[A-Z]{3}(?![A-Za-z0-9])")
CITY_PATTERN = re.compile(r"[^\W\d_]{2,}(?:[ ./-]+[^\W\d_]+){0,3}")


class AirportMention(NamedTuple):
    code: str
    line: Line
    score: float


def find_labelled_lines(layout: Layout, list_name: str) -> set[Line]:
    return {value.line for value in find_labelled_values(layout, KEYWORDS[list_name])}


def find_airport_mentions(layout: Layout) -> Iterator[AirportMention]:
    labelled_lines = find_labelled_lines(layout, "origin") | find_labelled_lines(
        layout, "destination"
    )
    for line in layout.lines:
        for code in CODE_PATTERN.findall(line.text):
            airport = load_airports().get(code)
            if not airport:
                continue
            has_city = bool(airport.city) and fold_text(airport.city) in layout.folded_text
            # OCR reads the aeroplane between two codes as one arbitrary character.
            is_isolated = f"({code})" in line.text or bool(
                re.fullmatch(r"\W*[A-Z]{3}(?:\W*(?:\w|to)?\W*[A-Z]{3})?\W*", line.text, re.ASCII)
            )
            is_word = code.lower() in PRINTED_WORDS or any(
                code in line.text[span.start : span.end]
                for span in find_dates(line.text, layout.vocabulary)
            )
            score = (
                SIZE_WEIGHT * get_font_size(line) / layout.median_line_height
                + ISOLATED_CODE_WEIGHT * is_isolated
                + CITY_WEIGHT * has_city
                + LABEL_WEIGHT * (line in labelled_lines)
            )
            if score >= MIN_CODE_SCORE and (not is_word or (has_city and is_isolated)):
                yield AirportMention(code, line, score)


def extract_city(layout: Layout, list_name: str) -> FieldValue[str] | None:
    for value in find_labelled_values(layout, KEYWORDS[list_name]):
        starts_line = KEYWORDS[list_name].pattern.match(value.label_line.folded_text)
        is_label = any(
            labels.pattern.fullmatch(fold_text(value.text)) for labels in KEYWORDS.values()
        )
        if starts_line and CITY_PATTERN.fullmatch(value.text) and not is_label:
            return create_field_value(restore_case(value.text), [value.line], is_uncertain=True)
    return None


def extract_route(layout: Layout) -> tuple[FieldValue[str] | None, FieldValue[str] | None]:
    """Return the two most prominent airport codes in reading order, or else the labelled cities."""
    mentions = list(find_airport_mentions(layout))
    best_mentions = {item.code: item for item in sorted(mentions, key=lambda item: item.score)}
    stops = sorted(best_mentions.values(), key=lambda item: -item.score)[:2]
    if len(stops) < 2:
        return extract_city(layout, "origin"), extract_city(layout, "destination")
    origin, destination = sorted(stops, key=mentions.index)
    origin_lines = find_labelled_lines(layout, "origin")
    if destination.line in origin_lines and origin.line not in origin_lines:
        origin, destination = destination, origin
    return (
        create_field_value(origin.code, [origin.line]),
        create_field_value(destination.code, [destination.line]),
    )
