"""The merchant's name in the header of a receipt."""

import re

from rapidfuzz import fuzz

from inkhop_api.extraction.dates.date_spans import find_dates
from inkhop_api.extraction.field_values import FieldValue, create_field_value, has_low_confidence
from inkhop_api.extraction.keywords import KeywordList, load_keywords
from inkhop_api.extraction.kinds.receipt.roles import KEYWORDS
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.layout.paragraphs import (
    are_stacked,
    have_similar_size,
    merge_adjacent_lines,
)
from inkhop_api.extraction.line import Line
from inkhop_api.extraction.values.addresses import is_address
from inkhop_api.extraction.values.capitalization import restore_case
from inkhop_api.extraction.values.money import find_amounts
from inkhop_api.text_folding import fold_text

LEGAL_FORMS = load_keywords("business_card")["legal_forms"]
BUSINESS_WORDS = (
    KEYWORDS["business_types"],
    load_keywords("business_card")["organizations"],
    *load_keywords("expense_category").values(),
)
TILL_WORDS = KeywordList(
    phrase
    for list_name in ("headings", "boilerplate", "column_headings", "tax", "date_labels")
    for phrase in KEYWORDS[list_name].phrases
)

HEADER_ROW_COUNT = 12
MAX_NAME_LENGTH = 80
MIN_LOGO_RELATIVE_SIZE = 1.3
MAX_TILL_WORD_SHARE = 0.4
MIN_LOGO_LENGTH = 4
MIN_NAME_SIMILARITY = 85

LEGAL_FORM_WEIGHT = 3.5
GREETING_WEIGHT = 2.0
FIRST_NAME_LINE_WEIGHT = 1.5
SIZE_WEIGHT = 1.2
ABOVE_ADDRESS_WEIGHT = 0.8
REPETITION_WEIGHT = 1.0
SPELLED_OUT_LOGO_WEIGHT = 1.5
BUSINESS_WORD_WEIGHT = 0.8
ROW_INDEX_PENALTY = 0.15
BELOW_ADDRESS_PENALTY = 1.5
LOW_CONFIDENCE_PENALTY = 1.0
TILL_WORD_PENALTY = 1.5
UNLIKE_NAME_PENALTY = 2.0
MIN_CERTAIN_SCORE = 1.5
MIN_CERTAIN_MARGIN = 0.7

# A leading tax identifier, or a branch or a registration number and whatever follows it.
IDENTIFIER_PATTERN = re.compile(
    r"^\w+:? ?[0-9][0-9./-]{9,} |(?:[(<{\[][^()]*[0-9]{3}|# ?[0-9]| [0-9]{5}| - |,.*[0-9]).*"
)
# Several words in lower case, an exclamation, or seven words.
UNLIKE_NAME_PATTERN = re.compile(r"^[a-z]+ [a-z ]+$|!|(?: \S+){6}")
DECORATION_CHARACTERS = " *=~_-–·•:,<>|\"'"
WEB_ADDRESS_PATTERN = re.compile(r"www\.|https?:|@[a-z0-9-]+\.")


def extract_merchant(receipt_layout: Layout) -> FieldValue[str] | None:
    layout = merge_adjacent_lines(receipt_layout)
    header_lines = list_header_lines(layout)
    name_lines = [line for line in header_lines if can_be_name(line)]
    if not name_lines:
        return None
    address_line = next((line for line in header_lines if is_address(line.folded_text)), None)
    scores = {
        line: score_text(line, layout)
        + score_position(line, layout, address_line)
        + FIRST_NAME_LINE_WEIGHT * (index == 0)
        + SPELLED_OUT_LOGO_WEIGHT * count_contained_lines(line, name_lines[:index])
        for index, line in enumerate(name_lines)
    }
    best_line = max(scores, key=lambda line: scores[line])
    lines = collect_name_lines(best_line, layout, name_lines)
    name = " ".join(map(read_name, lines))
    rival_scores = [
        score for line, score in scores.items() if not is_similar(read_name(line), name)
    ]
    min_score = max(MIN_CERTAIN_SCORE, max(rival_scores, default=0) + MIN_CERTAIN_MARGIN)
    # The company that runs a shop is often printed under the name by which people know it.
    is_uncertain = scores[best_line] < min_score or not is_similar(read_name(name_lines[0]), name)
    return create_field_value(restore_case(name), lines, is_uncertain=is_uncertain)


def list_header_lines(layout: Layout) -> list[Line]:
    """Return the lines of the top rows, without the rows of amounts and of labelled values."""
    return [
        line
        for row in layout.rows[:HEADER_ROW_COUNT]
        if not any(amount.has_decimals for amount in find_amounts(row.text))
        and not (row.lines[1:] and KEYWORDS["boilerplate"].pattern.match(row.folded_text))
        for line in row.lines
    ]


def read_name(line: Line) -> str:
    """Return the text of `line` without a greeting, a branch or a registration number."""
    greeting = KEYWORDS["greetings"].search(line.folded_text)
    text = line.text[greeting.end() :].rstrip("!.") if greeting else line.text
    name = IDENTIFIER_PATTERN.sub("", text).strip(DECORATION_CHARACTERS)
    legal_form_ends = [match.end() for match in LEGAL_FORMS.pattern.finditer(fold_text(name), 1)]
    return name[: legal_form_ends[-1] + 1].strip() if legal_form_ends else name


def can_be_name(line: Line) -> bool:
    if len(line.text) > MAX_NAME_LENGTH:
        return False
    name = fold_text(read_name(line))
    if sum(map(str.isalpha, name)) <= max(len(name) / 2, 1):
        return False
    till_word_length = len("".join(TILL_WORDS.pattern.findall(name)))
    has_number = any(map(str.isdigit, line.text))
    is_till_text = till_word_length > (0 if has_number else MAX_TILL_WORD_SHARE * len(name))
    return not (
        is_till_text
        or (is_address(line.folded_text) and not LEGAL_FORMS.search(name))
        or WEB_ADDRESS_PATTERN.search(name)
        or find_dates(name)
        or ":" in name
    )


def score_text(line: Line, layout: Layout) -> float:
    name = fold_text(read_name(line))
    legal_form = LEGAL_FORMS.search(name)
    occurrence_count = remove_separators(layout.folded_text).count(remove_separators(name))
    return (
        LEGAL_FORM_WEIGHT * bool(legal_form)
        + GREETING_WEIGHT * bool(KEYWORDS["greetings"].search(line.folded_text))
        + BUSINESS_WORD_WEIGHT * any(words.search(name) for words in BUSINESS_WORDS)
        + REPETITION_WEIGHT * (occurrence_count > 1)
        - TILL_WORD_PENALTY * bool(TILL_WORDS.search(name))
        - LOW_CONFIDENCE_PENALTY * has_low_confidence(line)
        - UNLIKE_NAME_PENALTY * bool(UNLIKE_NAME_PATTERN.search(read_name(line)) and not legal_form)
    )


def score_position(line: Line, layout: Layout, address_line: Line | None) -> float:
    row_index = layout.get_row_index(line)
    address_distance = layout.get_row_index(address_line) - row_index if address_line else 0
    return (
        SIZE_WEIGHT * min(layout.get_relative_text_size(line) - 1, 1)
        + ABOVE_ADDRESS_WEIGHT * (address_distance == 1)
        - BELOW_ADDRESS_PENALTY * (address_distance < 0)
        - ROW_INDEX_PENALTY * row_index
    )


def count_contained_lines(line: Line, upper_lines: list[Line]) -> int:
    """A till often prints the name again below the logo, in full and more legibly."""
    name = read_name(line)
    return sum(
        MIN_LOGO_LENGTH <= len(upper.text) <= len(name) and is_similar(upper.text, name)
        for upper in upper_lines
    )


def collect_name_lines(line: Line, layout: Layout, name_lines: list[Line]) -> list[Line]:
    """Return `line` with the lines above or below it over which the name wraps."""
    lines = [line]
    while upper := layout.find_line_above(lines[0]):
        if upper not in name_lines or not is_wrapped_name(upper, lines, layout):
            break
        lines.insert(0, upper)
    lower = layout.find_line_below(line)
    if lower and lower in name_lines and is_wrapped_name(line, [lower], layout):
        lines.append(lower)
    return lines


def is_wrapped_name(upper: Line, lower_lines: list[Line], layout: Layout) -> bool:
    lower = lower_lines[0]
    if not (are_stacked(upper, lower) and have_similar_size(upper, lower)):
        return False
    is_logo = not is_similar(upper.text, lower.text) and all(
        layout.get_relative_text_size(line) >= MIN_LOGO_RELATIVE_SIZE
        and not LEGAL_FORMS.search(line.folded_text)
        for line in (upper, lower)
    )
    ending = " ".join(map(read_name, lower_lines))
    return is_logo or upper.text.endswith("&") or is_name_ending(ending)


def is_name_ending(text: str) -> bool:
    """Return whether `text` has only words that cannot be a name alone, as in "Trading Ltd"."""
    remainder = re.sub(r"^&.*|(?:^|\()[^()]*\)", "", fold_text(text))
    for words in (LEGAL_FORMS, *BUSINESS_WORDS):
        remainder = words.pattern.sub("", remainder)
    return not remove_separators(remainder)


def is_similar(first_name: str, second_name: str) -> bool:
    return fuzz.partial_ratio(first_name, second_name, processor=fold_text) >= MIN_NAME_SIMILARITY


def remove_separators(text: str) -> str:
    return re.sub(r"\W+", "", text)
