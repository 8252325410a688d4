"""The title of a poster: its most prominent text that is not a date, an address or a credit."""

import re
from collections.abc import Sequence

from inkhop_api.extraction.dates.date_spans import find_dates
from inkhop_api.extraction.dates.names import load_calendar_names
from inkhop_api.extraction.field_values import FieldValue, create_field_value
from inkhop_api.extraction.keywords import load_keywords
from inkhop_api.extraction.kinds.poster.labelled_lines import find_form_value
from inkhop_api.extraction.kinds.poster.location import SEPARATORS, WEB_ADDRESS_PATTERN
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.layout.paragraphs import Paragraph, group_paragraphs
from inkhop_api.extraction.line import Line
from inkhop_api.extraction.values.addresses import is_address
from inkhop_api.extraction.values.capitalization import restore_case
from inkhop_api.text_folding import fold_text

KEYWORDS = load_keywords("poster")

# Each factor multiplies the font size.
EVENT_WORD_FACTOR = 1.25
BOTTOM_FACTOR = 0.65
OTHER_FIELD_FACTOR = 0.5
SHORT_TEXT_FACTOR = 0.5
LONG_TEXT_FACTOR = 0.6
MIN_TITLE_LENGTH = 4
MAX_TITLE_LENGTH = 90
MAX_TITLE_PART_LETTER_COUNT = 16
MIN_TITLE_PART_SIZE_RATIO = 0.4
MAX_TITLE_PART_GAP_RATIO = 0.7
MAX_CERTAIN_RIVAL_RATIO = 0.6


def get_title_text(layout: Layout, paragraph: Paragraph) -> str:
    """Return the text before any date and its weekday, as in "Craft fair, Friday 14 May"."""
    if not (dates := find_dates(paragraph.text, layout.vocabulary)):
        return paragraph.text.strip(SEPARATORS).removesuffix(".")
    words = re.split("[ ,]+", paragraph.text[: dates[0].start])
    text = " ".join(
        word
        for word in words
        if fold_text(word).rstrip(".") not in load_calendar_names(layout.vocabulary).weekday_numbers
    )
    return text.strip(SEPARATORS) if len(text.strip()) >= MIN_TITLE_LENGTH else ""


def score_title(layout: Layout, paragraph: Paragraph, schedule_lines: Sequence[Line]) -> float:
    text = paragraph.folded_text
    is_other_field = (
        paragraph.lines[0] in schedule_lines
        or is_address(text)
        or KEYWORDS["credits"].search(text)
        or WEB_ADDRESS_PATTERN.search(text)
    )
    return (
        paragraph.font_size
        * (1 - (1 - BOTTOM_FACTOR) * layout.get_relative_top(paragraph.lines[0]))
        * (EVENT_WORD_FACTOR if KEYWORDS["event_words"].search(text) else 1)
        * (OTHER_FIELD_FACTOR if is_other_field else 1)
        * (SHORT_TEXT_FACTOR if len(text.encode()) < MIN_TITLE_LENGTH else 1)
        * (LONG_TEXT_FACTOR if len(text) > MAX_TITLE_LENGTH else 1)
    )


def extend_title(layout: Layout, title: Paragraph, lines: Sequence[Line]) -> Paragraph:
    """Add the short, large `lines` that adjoin `title`, since a title often mixes font sizes."""

    def is_title_part(line: Line, gap: float) -> bool:
        return (
            line in lines
            and gap <= MAX_TITLE_PART_GAP_RATIO * (line.height + title.font_size) / 2
            and line.letter_count <= MAX_TITLE_PART_LETTER_COUNT
            and line.height >= MIN_TITLE_PART_SIZE_RATIO * title.font_size
            and line.height > layout.median_line_height
        )

    parts = list(title.lines)
    upper, lower = layout.find_line_above(parts[0]), layout.find_line_below(parts[-1])
    if upper and is_title_part(upper, parts[0].top - upper.bottom):
        parts.insert(0, upper)
    if lower and is_title_part(lower, lower.top - parts[-1].bottom):
        parts.append(lower)
    return Paragraph(tuple(parts))


def extract_title(
    layout: Layout, schedule_lines: Sequence[Line]
) -> tuple[FieldValue[str] | None, Sequence[Line]]:
    """Return the title, and the lines that it was read from."""
    labelled = find_form_value(layout, KEYWORDS["title_labels"])
    if labelled and labelled.position != "below":
        return create_field_value(restore_case(labelled.text), [labelled.line]), [labelled.line]

    lines = [
        line
        for line in layout.lines
        if line.letter_count > 1
        and line.folded_text not in load_calendar_names(layout.vocabulary).weekday_numbers
    ]
    separate_lines = [
        line
        for line in lines
        if line in schedule_lines or KEYWORDS["credits"].search(line.folded_text)
    ]
    heading_lines = [line for line in lines if line not in separate_lines]
    paragraphs = group_paragraphs(layout, heading_lines)
    paragraphs += [Paragraph((line,)) for line in separate_lines]
    scores = {
        paragraph: score_title(layout, paragraph, schedule_lines)
        for paragraph in paragraphs
        if get_title_text(layout, paragraph)
    }
    if not scores:
        return None, []
    best, *rivals = sorted(scores, key=lambda paragraph: -scores[paragraph])
    title = extend_title(layout, best, heading_lines)
    is_uncertain = any(
        scores[rival] > MAX_CERTAIN_RIVAL_RATIO * scores[best]
        for rival in rivals
        if rival.lines[0] not in title.lines
    )
    text = restore_case(get_title_text(layout, title))
    return create_field_value(text, title.lines, is_uncertain=is_uncertain), title.lines
