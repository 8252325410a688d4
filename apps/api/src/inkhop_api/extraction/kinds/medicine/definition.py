"""Medicine boxes, blister packs and pharmacy labels."""

from calendar import monthrange
from collections.abc import Iterator, Sequence
from datetime import date
from itertools import pairwise

from pydantic import Field

from inkhop_api.extraction.dates.event_days import EventDayReader
from inkhop_api.extraction.engine import CaptureContext
from inkhop_api.extraction.field_values import FieldValue, FieldValues, create_field_value
from inkhop_api.extraction.fields import MAX_LIST_LENGTH, LocalDate, Paragraph, Text
from inkhop_api.extraction.kinds.definition import KindDefinition
from inkhop_api.extraction.kinds.medicine.name import SUBSTANCE_PATTERN, extract_name
from inkhop_api.extraction.kinds.medicine.passages import SENTENCE_END_PATTERN
from inkhop_api.extraction.kinds.medicine.sentences import Sentence, list_statements
from inkhop_api.extraction.kinds.medicine.strength import STRENGTH_PATTERN, extract_strength
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.layout.paragraphs import merge_adjacent_lines
from inkhop_api.extraction.line import Line
from inkhop_api.extraction.ranking import Candidate, Evidence, rank_candidates
from inkhop_api.extraction.values.capitalization import capitalize_initial
from inkhop_api.schemas import ApiModel

EVIDENCE_WEIGHTS = {
    "prior": -2.0,
    "has_strength": 3.0,
    "has_substance": 3.0,
    "medicine.forms": 3.0,
    "medicine.medical_terms": 3.0,
    "has_trademark_sign": 2.5,
    "is_short": 1.5,
}


EXPIRY_WEIGHTS = {"prior": 3.0, "is_below_label": -1.5}

EXPIRY_MONTH = "(?P<month>1[0-2]|0?[1-9]|<month>)"
EXPIRY_MONTH_TEMPLATES = (
    rf"{EXPIRY_MONTH}[ ./-]{{1,2}}(?:20)?(?P<year>[0-9]{{2}})(?![0-9]|[./-][0-9]|,? 20)",
    rf"20(?P<year>[0-9]{{2}})[ ./年-]{EXPIRY_MONTH}(?![./月-]?[0-9])",
)


class MedicineFields(ApiModel):
    name: Text | None = None
    strength: Text | None = None
    instructions: Paragraph | None = None
    warnings: list[Text] = Field(default_factory=list, max_length=MAX_LIST_LENGTH)
    expiry_date: LocalDate | None = None


def collect_evidence(layout: Layout) -> Evidence:
    return {
        "has_strength": bool(STRENGTH_PATTERN.search(layout.folded_text)),
        "has_substance": bool(SUBSTANCE_PATTERN.search(layout.folded_text)),
    }


def parse_medicine(pack_layout: Layout, context: CaptureContext) -> FieldValues:
    layout = merge_adjacent_lines(pack_layout)
    statements = list_statements(layout)
    statement_lines = {line for statement in statements for line in statement.lines}
    name = extract_name(layout, statement_lines)
    return {
        "name": name,
        "strength": extract_strength(layout, name.lines, statement_lines),
        "instructions": join_directions(statements),
        "warnings": [
            create_field_value(capitalize_initial(statement.text), statement.lines)
            for statement in statements
            if statement.section == "warnings" and statement.is_whole
        ],
        "expiry_date": rank_candidates(find_expiry_dates(layout, context), EXPIRY_WEIGHTS),
    }


def join_directions(statements: Sequence[Sentence]) -> FieldValue[str]:
    """Return the whole directions, which are uncertain if a fragment had to be left out."""
    directions = [statement for statement in statements if statement.section == "directions"]
    sentences = [direction for direction in directions if direction.is_whole]
    # In capitals, nothing shows whether "TAKE" starts a direction or continues a warning.
    may_continue_warning = any(
        (upper.section, lower.section) == ("warnings", "directions") and upper.text[-1].isupper()
        for upper, lower in pairwise(statements)
    )
    text = "".join(
        sentence.text + (" " if SENTENCE_END_PATTERN.search(sentence.text) else "\n")
        for sentence in sentences
    )
    return create_field_value(
        text.replace("。 ", "。"),
        [line for sentence in sentences for line in sentence.lines],
        is_uncertain=may_continue_warning or len(sentences) < len(directions),
    )


def find_expiry_dates(layout: Layout, context: CaptureContext) -> Iterator[Candidate[date]]:
    """A pack that prints only a month expires on that month's last day."""
    vocabulary, day_reader = layout.vocabulary, EventDayReader(layout, context)
    for text, line, is_below_label in find_expiry_texts(layout):
        evidence = {"is_below_label": is_below_label}
        matches = (vocabulary.compile_template(item).match(text) for item in EXPIRY_MONTH_TEMPLATES)
        if match := next(filter(None, matches), None):
            year = 2000 + int(match["year"])
            month = vocabulary.parse_number("month", match["month"])
            yield Candidate(date(year, month, monthrange(year, month)[1]), [line], evidence)
        elif days := next(day_reader.find_days(text), None):
            yield Candidate(days.first_day, [line], evidence, is_guess=days.is_ambiguous)


def find_expiry_texts(layout: Layout) -> Iterator[tuple[str, Line, bool]]:
    pattern = layout.vocabulary.get_pattern("medicine.expiry_labels")
    for line in layout.lines:
        if label := pattern.search(line.folded_text):
            yield line.folded_text[label.end() :].lstrip(" .:]】"), line, False
            for neighbor in layout.list_value_lines(line):
                yield neighbor.folded_text.lstrip(" .:"), neighbor, neighbor.top > line.center_y


MEDICINE = KindDefinition(
    name="medicine",
    description="A medicine's box, label or leaflet",
    field_model=MedicineFields,
    evidence_weights=EVIDENCE_WEIGHTS,
    collect_evidence=collect_evidence,
    parse_layout=parse_medicine,
    main_fields=("name",),
    action_confidences={"createReminder": 0.9},
    chat_intents=("directions",),
)
