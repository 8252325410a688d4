"""Signs, whose few words are spread over several lines."""

from inkhop_api.extraction.candidates import create_text_candidate
from inkhop_api.extraction.engine import CaptureContext, FieldCandidates
from inkhop_api.extraction.keywords import load_keywords
from inkhop_api.extraction.layout.markdown import SENTENCE_ENDINGS
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.layout.paragraphs import (
    Paragraph,
    have_similar_size,
    merge_adjacent_lines,
)
from inkhop_api.extraction.layout.titles import (
    MAX_TITLE_LENGTH,
    can_be_title,
    create_title,
    score_prominence,
)
from inkhop_api.extraction.line import Line
from inkhop_api.extraction.parsers.document import FALLBACK_SCORE

KEYWORDS = load_keywords("sign")

NOTICE_WEIGHT = 0.25
MAX_COUNTED_NOTICES = 2
SHORT_TEXT_WEIGHT = 0.06
MAX_SHORT_TEXT_LETTER_COUNT = 60
MAX_SIGN_LETTER_COUNT = 250


def score_sign(layout: Layout, context: CaptureContext) -> float:
    letter_count = sum(line.letter_count for line in layout.lines)
    if letter_count > MAX_SIGN_LETTER_COUNT:
        return 0
    is_short = letter_count <= MAX_SHORT_TEXT_LETTER_COUNT or layout.text.isupper()
    notice_count = min(KEYWORDS["notices"].count_distinct(layout.folded_text), MAX_COUNTED_NOTICES)
    return FALLBACK_SCORE + SHORT_TEXT_WEIGHT * is_short + NOTICE_WEIGHT * notice_count


def parse_sign(sign_layout: Layout, context: CaptureContext) -> FieldCandidates:
    """A phrase stays whole, since "NO" and "PARKING" apart would translate to the opposite."""
    layout = merge_adjacent_lines(sign_layout)
    phrases = group_phrases(layout)
    title = max(
        (
            phrase
            for phrase in phrases
            if can_be_title(phrase.lines[0]) and len(phrase.text) <= MAX_TITLE_LENGTH
        ),
        key=lambda phrase: max(score_prominence(line, layout) for line in phrase.lines),
        default=None,
    )
    body_phrases = [phrase for phrase in phrases if phrase is not title]
    body_lines = [line for phrase in body_phrases for line in phrase.lines]
    return {
        "title": create_title(title) if title else None,
        "body": create_text_candidate(
            "\n".join(phrase.text for phrase in body_phrases), body_lines
        ),
    }


def group_phrases(layout: Layout) -> list[Paragraph]:
    phrases: list[list[Line]] = []
    phrases_by_last_line: dict[Line, list[Line]] = {}
    for line in layout.lines:
        upper = layout.find_line_above(line)
        if upper and upper in phrases_by_last_line and continues_phrase(upper, line):
            phrase = phrases_by_last_line.pop(upper)
        else:
            phrases.append(phrase := [])
        phrase.append(line)
        phrases_by_last_line[line] = phrase
    return [Paragraph(tuple(phrase)) for phrase in phrases]


def continues_phrase(upper: Line, lower: Line) -> bool:
    if upper.text.endswith(SENTENCE_ENDINGS):
        return False
    if lower.text[0].islower():
        return True
    is_single_word = " " not in upper.text
    if upper.text.isupper() and lower.text.isupper():
        return is_single_word or have_similar_size(upper, lower)
    return is_single_word and upper.text.istitle() and lower.text.istitle()
