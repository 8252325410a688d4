"""The title of a poster: a prominent run of stacked lines that is not a place or a credit."""

import math
from collections.abc import Iterator, Sequence
from itertools import product
from statistics import fmean

from inkhop_api.extraction.field_values import FieldValue, has_low_confidence
from inkhop_api.extraction.kinds.poster.location import is_location
from inkhop_api.extraction.kinds.poster.segments import Segment
from inkhop_api.extraction.layout.page import Layout, follow_lines
from inkhop_api.extraction.layout.paragraphs import get_font_size
from inkhop_api.extraction.layout.titles import is_large
from inkhop_api.extraction.line import Line
from inkhop_api.extraction.ranking import Candidate, Evidence, rank_candidates
from inkhop_api.extraction.values.capitalization import restore_case
from inkhop_api.text_folding import contains_text

MAX_MAIN_LINE_COUNT = 8
MAX_ADJOINING_COUNT = 3
TYPICAL_COLUMN_COUNTS = range(5, 70)

TITLE_WEIGHTS = {
    "prior": 4.0,
    "has_label": 6.0,
    "size_below_largest": -4.5,
    "size_spread": -3.0,
    "mixes_case": -1.0,
    "omitted_line_similarity": -3.5,
    "relative_top": -2.0,
    "has_event_keyword": 0.5,
    "is_only_event_keyword": -1.5,
    "follows_introduction": 1.5,
    "is_quoted": 1.0,
    "is_lower_case": -1.5,
    "is_credit": -2.5,
    "is_location": -1.5,
    "is_beside_date": -1.5,
    "is_fragment": -2.0,
    "follows_connector": -4.5,
    "has_untypical_length": -2.0,
    "is_poorly_read": -1.5,
}


def rank_titles(layout: Layout, segments: Sequence[Segment]) -> FieldValue[str | None]:
    candidates = list_title_candidates(layout, segments)
    return rank_candidates(candidates, TITLE_WEIGHTS, is_equivalent=contains_text)


def list_title_candidates(layout: Layout, segments: Sequence[Segment]) -> Iterator[Candidate[str]]:
    segments_by_line = {segment.line: segment for segment in reversed(segments)}
    undated_lines = {segment.line for segment in segments if not segment.is_beside_date}
    lines = sorted(segments_by_line, key=lambda line: (-get_font_size(line), line.top))
    labelled_lines = [segment.line for segment in segments if segment.field_name == "title"]
    if not (largest_line := min(lines, key=is_logo, default=None)):
        return
    # The title may be in decorative lettering that was misread or not read at all.
    may_be_unread = has_low_confidence(largest_line) or not is_large(largest_line, layout)

    def is_adjacent(line: Line, neighbor: Line) -> bool:
        max_gap = (line.height + neighbor.height) / 2
        return neighbor in undated_lines and line.measure_vertical_gap(neighbor) <= max_gap

    for main_line in lines[:MAX_MAIN_LINE_COUNT] + labelled_lines[:1]:
        upper_lines = follow_lines(
            main_line, layout.find_line_above, MAX_ADJOINING_COUNT, is_adjacent
        )
        lower_lines = follow_lines(
            main_line, layout.find_line_below, MAX_ADJOINING_COUNT, is_adjacent
        )
        stack = [*reversed(upper_lines), main_line, *lower_lines]
        main_index = len(upper_lines)
        for start, end in product(range(main_index + 1), range(main_index + 1, len(stack) + 1)):
            run = [segments_by_line[line] for line in stack[start:end]]
            sizes = [math.log2(get_font_size(segment.line)) for segment in run]
            omitted_lines = stack[:start][-1:] + stack[end : end + 1]
            evidence = {
                "size_below_largest": max(math.log2(get_font_size(largest_line)) - max(sizes), 0),
                "size_spread": max(sizes) - min(sizes),
                "omitted_line_similarity": sum(
                    measure_title_similarity(layout, line, max(sizes)) for line in omitted_lines
                ),
                **collect_text_evidence(layout, run),
            }
            text = restore_case(" ".join(segment.text for segment in run)).removesuffix(".")
            # Stacked lettering sets each word of a title in a size of its own.
            is_lone_token = " " not in text and any(
                is_large(line, layout) for line in omitted_lines
            )
            is_incomplete = is_lone_token or any(
                is_beside_connector(layout, line) for line in stack[start:end]
            )
            is_guess = (may_be_unread or is_incomplete) and not evidence["has_label"]
            yield Candidate(text, stack[start:end], evidence, is_guess=is_guess)


def is_logo(line: Line) -> bool:
    return has_low_confidence(line) and line.column_count < TYPICAL_COLUMN_COUNTS.start


def is_beside_connector(layout: Layout, line: Line) -> bool:
    """Staggered lettering sets a word such as "of" in a smaller size beside the rest."""
    left_line = layout.find_line_left_of(line)
    return bool(
        left_line and layout.vocabulary.is_keyword(left_line.folded_text, "poster.connectors")
    )


def measure_title_similarity(layout: Layout, line: Line, title_log_size: float) -> float:
    """Return 1 for a line of the title's size, and 0 for a credit or at half or twice that size."""
    if layout.vocabulary.has_keyword(line.folded_text, "poster.credits"):
        return 0
    return max(1 - abs(math.log2(get_font_size(line)) - title_log_size), 0)


def collect_text_evidence(layout: Layout, run: Sequence[Segment]) -> Evidence:
    vocabulary = layout.vocabulary
    text = " ".join(segment.folded_text for segment in run)
    upper_line = layout.find_line_above(run[0].line)
    upper_text = upper_line.folded_text if upper_line else ""
    leading_connector = vocabulary.compile_template("^(?:&|<poster.connectors>) ")
    trailing_connector = vocabulary.compile_template(" (?:&|<poster.connectors>)$")
    is_introduced = vocabulary.has_keyword(upper_text, "poster.introductions")
    return {
        "has_label": all(segment.field_name == "title" for segment in run),
        "relative_top": layout.get_relative_top(run[0].line),
        "has_event_keyword": vocabulary.has_keyword(text, "poster.event_terms"),
        "is_only_event_keyword": vocabulary.is_keyword(text, "poster.event_terms"),
        "follows_introduction": is_introduced,
        "follows_connector": not is_introduced and bool(trailing_connector.search(upper_text)),
        "mixes_case": len({segment.text.isupper() for segment in run}) > 1,
        "is_quoted": text[0] in '"“„«「『《',
        "is_lower_case": run[0].text[0].islower(),
        "is_credit": vocabulary.has_keyword(text, "poster.credits", "poster.introductions"),
        "is_location": is_location(text, vocabulary),
        "is_beside_date": any(segment.is_beside_date for segment in run),
        "is_fragment": bool(leading_connector.search(text) or trailing_connector.search(text)),
        "has_untypical_length": sum(segment.line.column_count for segment in run)
        not in TYPICAL_COLUMN_COUNTS,
        "is_poorly_read": fmean(has_low_confidence(segment.line) for segment in run),
    }
