"""Medicine boxes, blister packs and pharmacy labels."""

import re
from calendar import monthrange
from datetime import date

from inkhop_api.extraction.dates.event_days import EventDayReader
from inkhop_api.extraction.dates.names import load_calendar_names
from inkhop_api.extraction.engine import CaptureContext
from inkhop_api.extraction.field_values import FieldValue, FieldValues, create_field_value
from inkhop_api.extraction.keywords import load_keywords
from inkhop_api.extraction.layout.labels import find_labelled_values
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.layout.paragraphs import (
    Paragraph,
    are_stacked,
    get_font_size,
    group_paragraphs,
    merge_adjacent_lines,
)
from inkhop_api.extraction.line import Line
from inkhop_api.extraction.values.capitalization import restore_case
from inkhop_api.text_folding import fold_text

KEYWORDS = load_keywords("medicine")


STRENGTH_LINE_FACTOR = 1.15
MEDICAL_WORD_FACTOR = 0.6
MAX_CERTAIN_RIVAL_RATIO = 0.8
MIN_NAME_LENGTH = 3
MAX_NAME_LINE_COUNT = 2

NUMBER = r"[0-9]+(?:[.,][0-9]+)?"
DOSE = rf"{NUMBER} ?(?:mg|mcg|[µμu]g|i\.?u|u\.?i|i\.e|毫克)(?![a-z])"
STRENGTH_PATTERN = re.compile(
    rf"(?<![0-9.,])(?:{NUMBER} ?/ ?)?{DOSE}(?: ?[/+] ?(?:{DOSE}|(?:{NUMBER} ?)?(?:ml|g)\b))*"
)
# Grams and percentages are also pack sizes and discounts.
WEAK_STRENGTH_PATTERN = re.compile(r"(?<![0-9.,])[0-9](?:[.,][0-9]+)? ?(?:%|g\b)")
SUBSTANCE_PATTERN = re.compile(
    rf"[a-z]{{2}}(?:{'|'.join(KEYWORDS['substance_endings'].phrases)})\b"
)
VARIANT_PATTERN = re.compile(rf"(?:(?:{KEYWORDS['variants'].pattern.pattern})[ &+]*)+")
EXPIRY_MONTH = "(?P<month>1[0-2]|0?[1-9]|<month>)"
EXPIRY_MONTH_TEMPLATES = (
    (rf"{EXPIRY_MONTH}[ ./-]{{1,2}}(?:20)?(?P<year>[0-9]{{2}})(?![0-9]|[./-][0-9]|,? 20)"),
    (rf"20(?P<year>[0-9]{{2}})[ ./年-]{EXPIRY_MONTH}(?![./月-]?[0-9])"),
)


def parse_medicine(layout: Layout, context: CaptureContext) -> FieldValues:
    layout = merge_adjacent_lines(layout)
    return {
        "name": extract_name(layout),
        "strength": extract_strength(layout),
        "instructions": extract_instructions(layout),
        "expiry_date": extract_expiry_date(layout, context),
    }


def get_product_name(text: str) -> str:
    """Return the part of `text` before its strength and its dosage form."""
    patterns = (STRENGTH_PATTERN, WEAK_STRENGTH_PATTERN, KEYWORDS["forms"].pattern)
    matches = (pattern.search(fold_text(text)) for pattern in patterns)
    name = text[: min((match.start() for match in matches if match), default=None)]
    return " ".join(re.sub("[®™*]", " ", name).split())


def score_name(paragraph: Paragraph) -> float:
    return (
        paragraph.font_size
        * (STRENGTH_LINE_FACTOR if STRENGTH_PATTERN.search(paragraph.folded_text) else 1)
        * (
            MEDICAL_WORD_FACTOR
            if KEYWORDS["medical_words"].search(paragraph.lines[0].folded_text)
            else 1
        )
    )


def list_possible_names(layout: Layout) -> list[Paragraph]:
    """Only single words are stacked: a longer line above the drug's is the patient's name."""
    lines = [
        line
        for line in layout.lines
        if line.width > line.height
        and sum(map(str.isalpha, get_product_name(line.text))) >= MIN_NAME_LENGTH
    ]
    stacks = group_paragraphs(layout, [line for line in lines if " " not in line.text])
    return [
        *(Paragraph(stack.lines[:MAX_NAME_LINE_COUNT]) for stack in stacks),
        *(Paragraph((line,)) for line in lines if " " in line.text),
    ]


def is_drug_line(paragraph: Paragraph) -> bool:
    text = paragraph.folded_text
    return bool(STRENGTH_PATTERN.search(text) or SUBSTANCE_PATTERN.search(text))


def extract_name(layout: Layout) -> FieldValue[str] | None:
    if not (names := list_possible_names(layout)):
        return None
    if KEYWORDS["dispensing_words"].search(layout.folded_text):
        # A pharmacy's label prints its own name and the patient's larger than the drug's.
        names = list(filter(is_drug_line, names)) or names
    best, *rivals = sorted(names, key=score_name, reverse=True)
    has_rival = bool(rivals) and score_name(rivals[0]) > MAX_CERTAIN_RIVAL_RATIO * score_name(best)
    variants = [
        line
        for line in layout.lines
        if line not in best.lines
        and abs(line.center_y - best.lines[-1].center_y) < best.font_size
        and VARIANT_PATTERN.fullmatch(line.folded_text)
    ]
    lines = [*best.lines, *variants]
    name = " ".join(restore_case(get_product_name(line.text)) for line in lines)
    return create_field_value(name, lines, is_uncertain=has_rival)


def extract_strength(layout: Layout) -> FieldValue[str] | None:
    for pattern in (STRENGTH_PATTERN, WEAK_STRENGTH_PATTERN):
        for line in sorted(layout.lines, key=get_font_size, reverse=True):
            if match := pattern.search(line.folded_text):
                strength = line.text[match.start() : match.end()].replace("MG", "mg")
                return create_field_value(
                    strength, [line], is_uncertain=pattern is WEAK_STRENGTH_PATTERN
                )
    return None


def starts_other_section(line: Line) -> bool:
    return any(
        KEYWORDS[name].pattern.match(line.folded_text)
        for name in ("other_headings", "expiry_labels")
    )


def extract_instructions(layout: Layout) -> FieldValue[str] | None:
    """Return the printed directions word for word, without their heading."""
    for line in layout.lines:
        heading = KEYWORDS["instruction_headings"].pattern.match(line.folded_text)
        if not heading and not KEYWORDS["instruction_verbs"].pattern.match(line.folded_text):
            continue
        lines = [line]
        while (lower := layout.find_line_below(lines[-1])) and are_stacked(lines[-1], lower):
            if starts_other_section(lower):
                break
            lines.append(lower)
        text = Paragraph(tuple(lines)).text[heading.end() if heading else 0 :]
        if instructions := text.lstrip(" :：-】]"):
            return create_field_value(instructions, lines)
    return None


def extract_expiry_date(layout: Layout, context: CaptureContext) -> FieldValue[date] | None:
    """A pack that prints only a month expires on that month's last day."""
    names = load_calendar_names(layout.vocabulary)
    for value in find_labelled_values(layout, KEYWORDS["expiry_labels"]):
        text = fold_text(value.text).lstrip(" .:")
        for template in EXPIRY_MONTH_TEMPLATES:
            if match := names.compile_template(template).match(text):
                year = 2000 + int(match["year"])
                month = names.month_numbers.get(match["month"]) or int(match["month"])
                return create_field_value(
                    date(year, month, monthrange(year, month)[1]), [value.line]
                )
        if days := next(EventDayReader(layout, context).find_days(text), None):
            return create_field_value(days.first_day, [value.line], is_uncertain=days.is_ambiguous)
    return None
