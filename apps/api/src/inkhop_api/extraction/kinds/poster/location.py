"""The venue and the address on a poster."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from inkhop_api.extraction.dates.date_spans import find_dates
from inkhop_api.extraction.dates.names import load_calendar_names
from inkhop_api.extraction.dates.time_spans import find_times
from inkhop_api.extraction.field_values import FieldValue, create_field_value
from inkhop_api.extraction.keywords import load_keywords
from inkhop_api.extraction.kinds.poster.labelled_lines import find_form_value
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.line import Line
from inkhop_api.extraction.values.addresses import is_address
from inkhop_api.extraction.values.capitalization import restore_case
from inkhop_api.extraction.vocabulary import Vocabulary
from inkhop_api.text_folding import fold_text

KEYWORDS = load_keywords("poster")

LABEL_WEIGHT = 5.0
VENUE_WEIGHT = 2.0
ADDRESS_WEIGHT = 2.5
PREPOSITION_WEIGHT = 1.0
ROOM_NUMBER_WEIGHT = 1.4
# Divided by the number of rows between the text and the date or time.
PROXIMITY_WEIGHT = 1.0
BELOW_DATE_WEIGHT = 0.3
CREDIT_WEIGHT = -2.5
EVENT_WORD_WEIGHT = -0.7
SENTENCE_WEIGHT = -1.5
MIN_SCORE = 1.0
MIN_CERTAIN_SCORE = 2.75
MIN_LETTER_COUNT = 3
MAX_PART_DISTANCE_IN_LINE_HEIGHTS = 4.5
MAX_PART_LENGTH = 45

SEPARATORS = " ,·•|/-–—】"
PREPOSITION_PATTERN = re.compile(rf"(?:{KEYWORDS['location_prepositions'].pattern.pattern}) ")
WEB_ADDRESS_PATTERN = re.compile(r"www\.|https?:|@\w|[a-z]{3}\.[a-z]{2,3}\b")
# A building and a room: "Science B204".
ROOM_NUMBER_PATTERN = re.compile(r"(?:[a-z]{2,} ){1,2}[a-z]?[0-9]{3}[a-z]?")
# Three words in lower case, two at the end, or a full stop after a long word.
SENTENCE_PATTERN = re.compile(r"(?:\b[a-z]+,? ){2}[a-z]|(?: [a-z]+){2}$|[a-z]{5}[.!]$")


@dataclass(frozen=True)
class Place:
    line: Line
    text: str
    score: float
    # True if the text itself, apart from its position, is evidence of a place.
    is_explicit: bool


def remove_schedule(text: str, vocabulary: Vocabulary) -> str:
    """Return what follows the last date or time in `text`, or else what precedes the first."""
    offsets = [(span.start, span.end) for span in find_dates(text, vocabulary)]
    offsets += [(span.start, span.end) for span in find_times(text, vocabulary)]
    if not offsets:
        return text
    before, after = text[: min(offsets)[0]], text[max(offsets)[1] :].strip(SEPARATORS)
    return after or (before if KEYWORDS["venues"].search(fold_text(before)) else "")


def score_place(line: Line, text: str, row_offset: int, *, is_labelled: bool) -> Place:
    """`row_offset` counts the rows from the date or time down to `line`."""
    folded_text = fold_text(text)
    preposition = PREPOSITION_PATTERN.match(folded_text)
    text_score = (
        LABEL_WEIGHT * is_labelled
        + VENUE_WEIGHT * bool(KEYWORDS["venues"].search(folded_text))
        + ADDRESS_WEIGHT * is_address(folded_text)
        + ROOM_NUMBER_WEIGHT * bool(ROOM_NUMBER_PATTERN.fullmatch(folded_text))
        + PREPOSITION_WEIGHT * bool(preposition)
        + CREDIT_WEIGHT * bool(KEYWORDS["credits"].search(folded_text))
        + EVENT_WORD_WEIGHT * bool(KEYWORDS["event_words"].search(folded_text))
        + SENTENCE_WEIGHT * bool(SENTENCE_PATTERN.search(text))
    )
    position_score = PROXIMITY_WEIGHT / max(abs(row_offset), 1) + BELOW_DATE_WEIGHT * (
        row_offset >= 0
    )
    name = text[preposition.end() if preposition else 0 :].strip(SEPARATORS)
    return Place(line, name, text_score + position_score, is_explicit=text_score >= MIN_SCORE)


def list_places(
    layout: Layout, lines: Sequence[Line], schedule_lines: Sequence[Line]
) -> list[Place]:
    labelled = find_form_value(layout, KEYWORDS["location_labels"])
    schedule_rows = [layout.get_row_index(line) for line in schedule_lines]
    places = []
    for line in lines:
        is_labelled = labelled is not None and line is labelled.line
        text = labelled.text if labelled and is_labelled else line.text
        if line in schedule_lines or any(
            not span.is_bare_number for span in find_times(text, layout.vocabulary)
        ):
            text = remove_schedule(text, layout.vocabulary)
        word = fold_text(text).strip("().:")
        if (
            sum(map(str.isalpha, text)) >= MIN_LETTER_COUNT
            and word not in load_calendar_names(layout.vocabulary).weekday_numbers
            and word not in KEYWORDS["location_labels"].phrases
            and not WEB_ADDRESS_PATTERN.search(word)
        ):
            row_offsets = [layout.get_row_index(line) - index for index in schedule_rows]
            row_offset = min(row_offsets, key=abs, default=-len(layout.rows) - 1)
            places.append(score_place(line, text, row_offset, is_labelled=is_labelled))
    return places


def is_part_of_location(layout: Layout, place: Place, best: Place) -> bool:
    """Return whether `place` is a room or an address near `best`, or the name above an address."""
    is_near = (
        abs(place.line.center_y - best.line.center_y)
        < MAX_PART_DISTANCE_IN_LINE_HEIGHTS * best.line.height
        and place.line.measure_horizontal_overlap(best.line) > 0
    )
    if not is_near or len(place.text) > MAX_PART_LENGTH:
        return False
    return place.is_explicit or (
        place.line is layout.find_line_above(best.line)
        and place.score > 0
        and is_address(fold_text(best.text.partition(",")[0]))
    )


def extract_location(
    layout: Layout, lines: Sequence[Line], schedule_lines: Sequence[Line]
) -> tuple[FieldValue[str] | None, list[Line]]:
    """Return the location among `lines`, and the lines that it was read from."""
    places = list_places(layout, lines, schedule_lines)
    best = max(places, key=lambda place: place.score, default=None)
    if not best or best.score < MIN_SCORE:
        return None, []
    parts = [place for place in places if place is best or is_part_of_location(layout, place, best)]
    text = ", ".join(dict.fromkeys(restore_case(part.text) for part in parts))
    part_lines = [part.line for part in parts]
    return create_field_value(
        text, part_lines, is_uncertain=best.score < MIN_CERTAIN_SCORE
    ), part_lines
