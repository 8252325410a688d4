"""Signs."""

from inkhop_api.extraction.barcodes.search import ALL_FORMATS
from inkhop_api.extraction.engine import CaptureContext
from inkhop_api.extraction.field_values import FieldValues, create_text_value
from inkhop_api.extraction.fields import DocumentFields
from inkhop_api.extraction.kinds.definition import KindDefinition
from inkhop_api.extraction.layout.markdown import SENTENCE_ENDINGS
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.layout.paragraphs import (
    group_paragraphs,
    have_similar_size,
    merge_adjacent_lines,
)
from inkhop_api.extraction.layout.titles import (
    MAX_TITLE_LENGTH,
    PAGE_TITLE_WEIGHTS,
    can_be_title,
    list_title_candidates,
)
from inkhop_api.extraction.line import Line
from inkhop_api.extraction.ranking import rank_candidates

EVIDENCE_WEIGHTS = {
    "prior": -3.5,
    "is_short": 3.0,
    "has_few_letters": 2.0,
    "is_upper_case": 1.5,
    "sign.notices": 2.5,
    "has_large_writing": 1.5,
    "has_date": -2.0,
    "is_poorly_read": -1.5,
}


def parse_sign(sign_layout: Layout, context: CaptureContext) -> FieldValues:
    """A phrase stays whole, since "NO" and "PARKING" apart would translate to the opposite."""
    layout = merge_adjacent_lines(sign_layout)
    phrases = group_paragraphs(layout, layout.lines, continues_phrase)
    titles = [
        item
        for item in phrases
        if can_be_title(item.lines[0]) and len(item.text) <= MAX_TITLE_LENGTH
    ]
    # The other phrases stay in the body, so a narrow margin is no reason for a flag.
    title = rank_candidates(
        list_title_candidates(layout, titles), PAGE_TITLE_WEIGHTS, is_equivalent=lambda *_: True
    )
    body_phrases = [phrase for phrase in phrases if phrase.lines != title.lines]
    body_lines = [line for phrase in body_phrases for line in phrase.lines]
    body = create_text_value("\n".join(phrase.text for phrase in body_phrases), body_lines)
    return {"title": title, "body": body}


def continues_phrase(upper: Line, lower: Line) -> bool:
    if upper.text.endswith(SENTENCE_ENDINGS):
        return False
    if lower.text[0].islower():
        return True
    is_single_token = " " not in upper.text
    if upper.text.isupper() and lower.text.isupper():
        return is_single_token or have_similar_size(upper, lower)
    return is_single_token and upper.text.istitle() and lower.text.istitle()


SIGN = KindDefinition(
    name="sign",
    description="A sign with a few words",
    field_model=DocumentFields,
    evidence_weights=EVIDENCE_WEIGHTS,
    parse_layout=parse_sign,
    # The text may be only the caption of a barcode.
    searched_barcode_formats=ALL_FORMATS,
    main_fields=("title", "body"),
    action_confidences={"saveNote": 0.6, "translate": 0.3},
    chat_intents=("full_text",),
)
