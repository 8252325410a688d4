"""The job title on a business card."""

import re
from collections.abc import Sequence

from inkhop_api.extraction.field_values import FieldValue, create_field_value
from inkhop_api.extraction.kinds.business_card.person import Person
from inkhop_api.extraction.kinds.business_card.text_evidence import (
    KEYWORDS,
    Card,
    has_keyword,
    is_job_title,
)
from inkhop_api.extraction.layout.paragraphs import Paragraph
from inkhop_api.extraction.line import Line
from inkhop_api.extraction.values.capitalization import restore_case
from inkhop_api.extraction.values.person_names import is_cjk_name

CONNECTOR = rf"(?:&|{KEYWORDS['title_connectors'].pattern.pattern})"
WRAP_PATTERN = re.compile(rf"(?:[,/-]|{CONNECTOR})\n|\n{CONNECTOR} ", re.IGNORECASE)


def find_subtitle(card: Card, person: Person) -> Line | None:
    name_line = person.paragraph.lines[-1]
    lower = card.layout.find_line_below(name_line)
    # Under a name in Han characters stands its romanization.
    if not lower or (is_cjk_name(person.name) and lower.text.isascii()):
        return None
    return lower if lower.top - name_line.bottom < name_line.height else None


def measure_distance(line: Line, other_line: Line) -> float:
    horizontal_gap = max(-line.measure_horizontal_overlap(other_line), 0)
    return abs(line.center_y - other_line.center_y) + horizontal_gap


def names_position(line: Line) -> bool:
    """Return True for "Sales Manager" and False for "Overseas Sales"."""
    return is_job_title(KEYWORDS["job_fields"].pattern.sub("", line.folded_text))


def select_title_line(card: Card, person: Person | None, lines: Sequence[Line]) -> Line | None:
    """Return the job title in `lines` that is nearest to the name, or else the line under it."""
    title_lines = [line for line in lines if is_job_title(line.folded_text)]
    title_lines = list(filter(names_position, title_lines)) or title_lines
    if not person:
        return next(iter(title_lines), None)
    if title_lines:
        return min(title_lines, key=lambda line: measure_distance(line, person.paragraph.lines[-1]))
    subtitle = find_subtitle(card, person)
    if subtitle and subtitle in lines and not has_keyword("sentence_words", subtitle.folded_text):
        return subtitle
    return None


def extract_job_title(
    card: Card, person: Person | None, lines: Sequence[Line]
) -> FieldValue[str] | None:
    if person and person.inline_title:
        return create_field_value(restore_case(person.inline_title), person.paragraph.lines)
    if not (line := select_title_line(card, person, lines)):
        return None
    lower = card.layout.find_line_below(line)
    is_wrapped = lower and lower in lines and WRAP_PATTERN.search(f"{line.text}\n{lower.text}")
    title = Paragraph((line, lower) if lower and is_wrapped else (line,))
    is_uncertain = not (person and is_job_title(line.folded_text))
    return create_field_value(
        restore_case(title.text).rstrip(","), title.lines, is_uncertain=is_uncertain
    )
