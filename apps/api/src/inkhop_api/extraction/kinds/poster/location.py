"""The venue and the address on a poster."""

import math
import re
from collections.abc import Mapping, Sequence

from inkhop_api.extraction.field_values import FieldValue, has_low_confidence
from inkhop_api.extraction.kinds.poster.segments import SEPARATORS, Segment
from inkhop_api.extraction.layout.page import FindNeighbor, Layout
from inkhop_api.extraction.layout.paragraphs import is_wrapped
from inkhop_api.extraction.line import Line
from inkhop_api.extraction.ranking import Candidate, Evidence, rank_candidates, scale_count
from inkhop_api.extraction.values.addresses import is_address
from inkhop_api.extraction.values.capitalization import restore_case
from inkhop_api.extraction.vocabulary import Vocabulary
from inkhop_api.text_folding import contains_text, fold_text

MAX_PART_COUNT = 3
MAX_LOCATION_MARGIN = 5
LOCATION_INDICATORS = (
    "has_label",
    "has_venue_keyword",
    "is_address",
    "has_room_number",
    "follows_preposition",
)

LOCATION_WEIGHTS = {
    "prior": 1.5,
    "has_label": 5.0,
    "has_venue_keyword": 4.0,
    "is_address": 4.0,
    "has_room_number": 1.5,
    "follows_preposition": 2.0,
    "distance_from_date": -1.0,
    "is_above_date": -0.5,
    "is_in_row_of_date": 1.0,
    "text_size": 0.5,
    "is_credit": -4.0,
    "has_event_keyword": -2.0,
    "is_sentence": -3.0,
    "is_poorly_read": -1.0,
}

# A building and a room, "Science B204", or a street without a keyword, "Mexico 524".
ROOM_NUMBER_PATTERN = re.compile(r"[^\W\d]{2} [a-z]?[0-9]{3}[a-z]?$")
# Three words in lower case, two at the end, a full stop after a long word, or a price.
SENTENCE_PATTERN = re.compile(r"(?:\b[a-z]+,? ){2}[a-z]|(?: [a-z]+){2}$|[a-z]{5}\.$|[!?$€£。]")


def rank_locations(
    layout: Layout, segments: Sequence[Segment], date_lines: Sequence[Line]
) -> FieldValue[str | None]:
    vocabulary = layout.vocabulary
    names_by_line = {
        segment.line: segment
        for segment in segments
        if not SENTENCE_PATTERN.search(read_location_name(segment.text, vocabulary))
        and not vocabulary.has_keyword(segment.folded_text, "poster.credits")
    }
    candidates = []
    for segment in segments:
        parts = list_location_parts(layout, segment, names_by_line, date_lines)
        names = (restore_case(read_location_name(part.text, vocabulary)) for part in parts)
        evidence = collect_location_evidence(layout, segment, date_lines)
        lines = [part.line for part in parts]
        is_guess = not any(evidence[name] for name in LOCATION_INDICATORS)
        text = ", ".join(dict.fromkeys(names))
        candidates.append(Candidate(text, lines, evidence, is_guess=is_guess))
    return rank_candidates(
        candidates,
        LOCATION_WEIGHTS,
        is_equivalent=contains_text,
        max_alternative_margin=MAX_LOCATION_MARGIN,
    )


def is_location(folded_text: str, vocabulary: Vocabulary) -> bool:
    return has_venue_keyword(folded_text, vocabulary) or is_address(folded_text)


def has_venue_keyword(folded_text: str, vocabulary: Vocabulary) -> bool:
    return vocabulary.has_keyword(folded_text, "poster.venues") or any(
        stem in folded_text for stem in vocabulary.get_phrases("poster.venue_stems")
    )


def read_location_name(text: str, vocabulary: Vocabulary) -> str:
    """Return the capitalized name after a preposition such as "at", or else all of `text`."""
    pattern = vocabulary.compile_template("(?:^| )<poster.location_prepositions> ?")
    for match in pattern.finditer(fold_text(text)):
        name = text[match.end() :]
        if not name.islower() and not is_location(match.string[: match.start()], vocabulary):
            return name.strip(SEPARATORS) or text
    return text


def collect_location_evidence(
    layout: Layout, segment: Segment, date_lines: Sequence[Line]
) -> Evidence:
    vocabulary, line = layout.vocabulary, segment.line
    name = read_location_name(segment.text, vocabulary)
    folded_name = fold_text(name)
    gaps = [
        line.measure_distance(date_line) / max(line.height, layout.median_line_height)
        for date_line in date_lines
    ]
    return {
        "has_label": segment.field_name == "location",
        "has_venue_keyword": has_venue_keyword(folded_name, vocabulary),
        "is_address": is_address(folded_name),
        "has_room_number": bool(ROOM_NUMBER_PATTERN.search(folded_name)),
        "follows_preposition": name != segment.text,
        "distance_from_date": scale_count(min(gaps, default=1)),
        "is_above_date": all(line.bottom < date_line.center_y for date_line in date_lines),
        "is_in_row_of_date": layout.get_row_index(line) in map(layout.get_row_index, date_lines),
        "text_size": math.log2(layout.get_relative_height(line)),
        "is_credit": vocabulary.has_keyword(
            segment.folded_text, "poster.credits", "poster.sponsors"
        ),
        "has_event_keyword": vocabulary.has_keyword(folded_name, "poster.event_terms"),
        "is_sentence": bool(SENTENCE_PATTERN.search(name)),
        "is_poorly_read": has_low_confidence(line),
    }


def list_location_parts(
    layout: Layout,
    segment: Segment,
    names_by_line: Mapping[Line, Segment],
    date_lines: Sequence[Line],
) -> list[Segment]:
    """Return `segment` with the lines above and below it that belong to the same location."""

    def find_name(find_neighbor: FindNeighbor, line: Line) -> Segment | None:
        """A date may stand between a venue and its room."""
        neighbor = find_neighbor(line)
        if neighbor and neighbor in date_lines and neighbor not in names_by_line:
            neighbor = find_neighbor(neighbor)
            if neighbor and not is_location(neighbor.folded_text, layout.vocabulary):
                return None
        return names_by_line.get(neighbor) if neighbor else None

    parts = [segment]
    upper = find_name(layout.find_line_above, segment.line)
    if upper and are_one_location(upper, segment, layout.vocabulary):
        parts.insert(0, upper)
    while (
        len(parts) < MAX_PART_COUNT
        and (lower := find_name(layout.find_line_below, parts[-1].line))
        and are_one_location(parts[-1], lower, layout.vocabulary)
    ):
        parts.append(lower)
    return parts


def are_one_location(upper: Segment, lower: Segment, vocabulary: Vocabulary) -> bool:
    """True for a venue above its room, a name above its address, and a wrapped name."""
    texts = (upper.folded_text, lower.folded_text)
    if all(is_location(text, vocabulary) for text in texts):
        return True
    if lower.field_name or lower.is_beside_date or ":" in lower.line.folded_text:
        return False
    is_incomplete = upper.field_name == "location" or any(
        vocabulary.is_keyword(text, "poster.venues") for text in texts
    )
    return is_address(lower.folded_text.partition(",")[0]) or (
        is_incomplete and is_wrapped(upper.line, lower.line)
    )
