"""The name of a medicine."""

import re
from collections.abc import Collection, Iterator

from inkhop_api.extraction.field_values import FieldValue, has_low_confidence
from inkhop_api.extraction.kinds.medicine.passages import FORM, is_detail, split_heading
from inkhop_api.extraction.kinds.medicine.strength import (
    STRENGTH_PATTERN,
    WEAK_STRENGTH_PATTERN,
    repair_digits,
)
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.layout.paragraphs import Paragraph, group_paragraphs
from inkhop_api.extraction.line import Line
from inkhop_api.extraction.ranking import Candidate, rank_candidates
from inkhop_api.extraction.values.capitalization import restore_case
from inkhop_api.extraction.vocabulary import COMMON_VOCABULARY, Vocabulary
from inkhop_api.text_folding import contains_text

MEDICINE_NAME_WEIGHTS = {
    "size_ratio": 5.0,
    "is_largest": 1.0,
    "is_first": 0.5,
    "is_stacked": 0.5,
    "has_strength_or_form": 1.5,
    "has_substance": 0.5,
    # A pharmacy's label prints its own name and the patient's larger than the drug's.
    "is_dispensed_drug": 3.5,
    "has_medical_keyword": -3.0,
    "is_organization": -5.0,
    "is_poorly_read": -1.0,
}
MIN_LARGEST_SIZE_RATIO = 0.88
MIN_NAME_LENGTH = 3
MAX_NAME_LINE_COUNT = 2
MAX_CANDIDATE_LINE_COUNT = 100

SUBSTANCE_ENDINGS = "|".join(COMMON_VOCABULARY.get_phrases("medicine.substance_endings"))
SUBSTANCE_PATTERN = re.compile(rf"\w\w(?:{SUBSTANCE_ENDINGS})[aeo]?\b")
# A label, a pack size as in "21 Amoxicillin", a strength or a dosage form.
DELIMITER_TEMPLATE = (
    rf"{STRENGTH_PATTERN.pattern}|{WEAK_STRENGTH_PATTERN.pattern}|{FORM}"
    r"|^\W?<medicine.name_labels> ?[:\]】]|^[0-9]{1,3}(?: ?x|[.)])? (?=[^\W\d]{3})"
)


def extract_name(layout: Layout, sentence_lines: Collection[Line]) -> FieldValue[str | None]:
    vocabulary = layout.vocabulary
    names = {
        line: name
        for line in layout.lines[:MAX_CANDIDATE_LINE_COUNT]
        if line.width > line.height and line not in sentence_lines
        if (name := read_product_name(line, vocabulary))
    }
    paragraphs = list(list_paragraphs(layout, names))
    max_font_size = max((paragraph.font_size for paragraph in paragraphs), default=1)
    is_dispensed = vocabulary.has_keyword(layout.folded_text, "medicine.dispensing_terms")
    variant_pattern = vocabulary.compile_template("(?:<medicine.variants>[ &+]*)+")
    variant_lines = [line for line in names if variant_pattern.fullmatch(line.folded_text)]
    candidates = []
    for paragraph in paragraphs:
        text = repair_digits(paragraph.folded_text)
        has_strength, has_substance = STRENGTH_PATTERN.search(text), SUBSTANCE_PATTERN.search(text)
        evidence = {
            "size_ratio": paragraph.font_size / max_font_size,
            "is_largest": paragraph.font_size >= MIN_LARGEST_SIZE_RATIO * max_font_size,
            "is_first": paragraph.lines[0] is next(iter(names)),
            "is_poorly_read": any(map(has_low_confidence, paragraph.lines)),
            "is_stacked": len(paragraph.lines) > 1,
            "has_strength_or_form": bool(has_strength)
            or vocabulary.has_keyword(text, "medicine.forms"),
            "has_substance": bool(has_substance),
            "is_dispensed_drug": is_dispensed and bool(has_strength or has_substance),
            "has_medical_keyword": not has_strength
            and vocabulary.has_keyword(paragraph.lines[0].folded_text, "medicine.medical_terms"),
            "is_organization": vocabulary.has_keyword(
                text, "medicine.manufacturers", "business_card.legal_forms"
            )
            and not (has_strength or has_substance),
        }
        lines = [*paragraph.lines, *(line for line in variant_lines if is_variant(line, paragraph))]
        candidates.append(Candidate(" ".join(names[line] for line in lines), lines, evidence))
    return rank_candidates(candidates, MEDICINE_NAME_WEIGHTS, is_equivalent=contains_text)


def read_product_name(line: Line, vocabulary: Vocabulary) -> str | None:
    """Return the first part of `line` that is neither a quantity nor a dosage form."""
    _, body = split_heading(line.text, vocabulary)
    if not body or is_detail(line.folded_text, vocabulary):
        return None
    pattern = vocabulary.compile_template(DELIMITER_TEMPLATE)
    masked_text = pattern.sub(lambda match: "\n" * len(match[0]), repair_digits(line.folded_text))
    for part in re.finditer(".+", masked_text):
        name = re.sub("[®™* ]+", " ", line.text[part.start() : part.end()]).strip(" .,:-(")
        is_continuation = vocabulary.compile_template(" ?<medicine.connectors> ").match(part[0])
        if sum(map(str.isalpha, name)) >= MIN_NAME_LENGTH and not is_continuation:
            return restore_case(name)
    return None


def list_paragraphs(layout: Layout, lines: Collection[Line]) -> Iterator[Paragraph]:
    """Only single tokens are stacked: a longer line above the drug's is the patient's name."""
    token_lines = [
        line
        for line in lines
        if " " not in line.text
        and not layout.vocabulary.has_keyword(line.folded_text, "medicine.manufacturers")
    ]
    for stack in group_paragraphs(layout, token_lines):
        yield Paragraph(stack.lines[:MAX_NAME_LINE_COUNT])
    yield from (Paragraph((line,)) for line in lines)


def is_variant(line: Line, name: Paragraph) -> bool:
    """Return whether `line`, such as "forte", is close enough to `name` to be a part of it."""
    return line not in name.lines and abs(line.center_y - name.lines[-1].center_y) < name.font_size
