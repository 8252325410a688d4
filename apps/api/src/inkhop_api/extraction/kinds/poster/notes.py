"""A poster's remaining text, without logos, fragments and the app that shows it."""

import re
from collections.abc import Collection, Sequence
from itertools import accumulate, takewhile

from inkhop_api.extraction.field_values import FieldValue, create_text_value, has_low_confidence
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.layout.paragraphs import Paragraph, group_paragraphs
from inkhop_api.extraction.line import Line
from inkhop_api.extraction.values.web_addresses import has_web_address

MAX_NOTES_LENGTH = 300

# A price or a phone number.
DETAIL_PATTERN = re.compile(r"[$€£¥] ?[0-9]|[0-9] ?[$€£円원]|[0-9][0-9 ./-]{7}[0-9]")
# Three words, or ten characters of a script without spaces.
PHRASE_PATTERN = re.compile(r"(?:[^\W\d]{2}\W*? .*?){2}[^\W\d]{2}|[ก-๛ぁ-鿿]{10}")
# The name of an account, alone or before the first word of its caption.
CAPTION_START_PATTERN = re.compile(r"[a-z][a-z0-9._]{5,}(?: [A-Z]|$)")


def extract_notes(
    layout: Layout, assigned_lines: Collection[Line], daily_hours: Sequence[Line]
) -> FieldValue[str]:
    """Return `daily_hours` and as many paragraphs as fit, preferring practical details."""
    lines = [
        line
        for line in list_lines_before_caption(layout, assigned_lines)
        if line not in assigned_lines
        and line not in daily_hours
        and not has_low_confidence(line)
        and not layout.vocabulary.has_keyword(line.folded_text, "poster.sponsors")
    ]
    paragraphs = [
        paragraph
        for paragraph in group_paragraphs(layout, lines)
        if len(paragraph.text) <= MAX_NOTES_LENGTH
    ]
    notes = [paragraph for paragraph in paragraphs if has_detail(layout, paragraph)]
    notes += [item for item in paragraphs if item not in notes and is_description(item)]
    lengths = accumulate(len(note.text) for note in notes)
    notes = sorted(
        notes[: sum(length <= MAX_NOTES_LENGTH for length in lengths)], key=paragraphs.index
    )
    if daily_hours:
        notes.insert(0, Paragraph(list(dict.fromkeys(daily_hours))))
    note_lines = [line for note in notes for line in note.lines]
    return create_text_value("\n".join(dict.fromkeys(note.text for note in notes)), note_lines)


def list_lines_before_caption(layout: Layout, assigned_lines: Collection[Line]) -> list[Line]:
    """In a screenshot of a social network, a caption may follow the last of `assigned_lines`."""
    texts = (line.folded_text for line in layout.lines)
    if not any(layout.vocabulary.is_keyword(text, "poster.app_controls") for text in texts):
        return layout.lines
    bottom = max((line.bottom for line in assigned_lines), default=0)
    return list(takewhile(lambda line: line.top < bottom or not starts_caption(line), layout.lines))


def starts_caption(line: Line) -> bool:
    return bool(CAPTION_START_PATTERN.match(line.text)) and not has_web_address(line.folded_text)


def has_detail(layout: Layout, paragraph: Paragraph) -> bool:
    text = paragraph.folded_text
    # A keyword such as "Tickets:" says nothing without its value.
    has_value = " " in text and not text.endswith(":")
    return bool(DETAIL_PATTERN.search(text) or has_web_address(text)) or (
        has_value and layout.vocabulary.has_keyword(text, "poster.credits")
    )


def is_description(paragraph: Paragraph) -> bool:
    return any(PHRASE_PATTERN.search(line.text) for line in paragraph.lines)
