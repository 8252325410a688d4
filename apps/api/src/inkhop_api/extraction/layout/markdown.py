"""Rendering of recognized lines as Markdown with headings, lists and joined paragraphs."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import groupby, pairwise

from inkhop_api.extraction.layout.columns import split_blocks
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.layout.paragraphs import group_runs
from inkhop_api.extraction.line import WIDE_CHARACTER_PATTERN, Line, join_lines

# Distances in line heights.
MAX_LINE_PITCH = 2.5
LIST_INDENT_RANGE = (0.45, 3.0)
MAX_LEFT_EDGE_OFFSET = 0.4

MIN_PARAGRAPH_PITCH_RATIO = 1.35
MIN_HEADING_SIZE_RATIO = 1.3
MAX_WRAPPED_SIZE_RATIO = 1.25
MAX_HEADING_TOKEN_COUNT = 6
# A shorter line is not taken to have wrapped merely because it reaches the margin.
MIN_WRAPPED_LINE_LENGTH = 30
MIN_PROSE_COLUMN_COUNT = 34
MAX_PROSE_CAPITAL_SHARE = 0.1

HEADING_MARKER = "## "
BULLET_PATTERN = re.compile(r"(?:[•·●○◦▪■‣・➢➤►→] ?|[-–—*>.](?: |(?=[^\W\d])))")
# OCR reads an empty check box as "口" or "ロ", and a crossed one as "区".
MARKERS_BY_PATTERN = {
    re.compile(r"(?:- )?(?:[□☐▢◻❏❑⬜]|\[[ _]?\]|\( ?\)|[口ロ](?![ぁ-鿿])) ?"): "- [ ] ",
    re.compile(r"(?:- )?(?:[☑☒⊠✅✓✔√]|\[ ?[xX×✓✔√] ?\]|区(?![ぁ-鿿]))\ufe0f? ?"): "- [x] ",
    BULLET_PATTERN: "- ",
}
MISREAD_BULLET_PATTERN = re.compile(r"^[eo°] (?=[A-Z])")
NUMBER_PATTERN = re.compile(r"\(?([0-9]{1,2})[.)] ?(?![0-9])")
SENTENCE_ENDINGS = (".", "!", "?", ":", "。")


@dataclass
class Element:
    """A paragraph, or a heading or list item if it has a `marker`."""

    marker: str
    text: str
    lines: list[Line]
    has_gap_above: bool


def render_markdown(layout: Layout, lines: Sequence[Line], *, is_list: bool = False) -> str:
    """Return `lines`, a subset of those of `layout`, column by column."""
    group_lines = group_list_items if is_list else group_elements
    blocks = [group_lines(join_rows(layout, block)) for block in split_blocks(lines)]
    return "\n\n".join(render_block(block, layout.body_text_size) for block in blocks)


def join_rows(layout: Layout, block: list[Line]) -> list[Line]:
    lines = sorted(block, key=lambda line: (layout.get_row_index(line), line.left))
    return [join_lines(list(row)) for _, row in groupby(lines, layout.get_row_index)]


def render_block(elements: list[Element], body_text_size: float) -> str:
    for element, following in pairwise(elements):
        if is_heading(element, following, body_text_size):
            element.marker = HEADING_MARKER
    separators = ["", *(choose_separator(*pair) for pair in pairwise(elements))]
    return "".join(
        separator + element.marker + element.text
        for separator, element in zip(separators, elements, strict=True)
    )


def choose_separator(upper: Element, lower: Element) -> str:
    markers = {upper.marker, lower.marker}
    are_list_items = markers.isdisjoint(("", HEADING_MARKER))
    are_adjacent_lines = markers == {""} and not lower.has_gap_above
    return "\n" if are_list_items or are_adjacent_lines else "\n\n"


def group_elements(lines: list[Line]) -> list[Element]:
    pitches = {lower: lower.center_y - upper.center_y for upper, lower in pairwise(lines)}
    # A letter has nearly as many gaps between its paragraphs as inside them.
    typical_pitch = sorted(pitches.values())[len(pitches) // 4] if pitches else 0
    right_margin = max(line.right for line in lines)
    indented_lines = find_indented_lines(lines)
    elements: list[Element] = []
    for line in lines:
        marker, text = split_marker(line.text)
        if elements and elements[-1].marker and MISREAD_BULLET_PATTERN.match(text):
            marker, text = "- ", MISREAD_BULLET_PATTERN.sub("", text)
        has_gap_above = line not in pitches or pitches[line] > min(
            MIN_PARAGRAPH_PITCH_RATIO * typical_pitch, MAX_LINE_PITCH * line.height
        )
        if not (marker or has_gap_above) and wraps_at_margin(
            elements[-1].lines[-1], line, right_margin
        ):
            elements[-1].text = join_wrapped_text(elements[-1].text, text)
            elements[-1].lines.append(line)
        else:
            implied_marker = "- " if line in indented_lines else ""
            elements.append(Element(marker or implied_marker, text, [line], has_gap_above))
    return elements


def group_list_items(lines: list[Line]) -> list[Element]:
    """Make each line an item, unless it is a heading or continues the item above it."""
    elements: list[Element] = []
    for line in lines:
        marker, text = split_marker(line.text)
        if elements and not marker and continues_item(elements[-1], line):
            elements[-1].text = join_wrapped_text(elements[-1].text, text)
        else:
            implied_marker = HEADING_MARKER if text.endswith(":") else "- "
            elements.append(Element(marker or implied_marker, text, [line], has_gap_above=False))
    return elements


def continues_item(item: Element, line: Line) -> bool:
    """A wrapped line starts in lower case, and is indented or follows a long, capitalized one."""
    upper = item.lines[0]
    is_indented = line.left - upper.left > MAX_LEFT_EDGE_OFFSET * line.height
    is_full = upper.width > line.width and item.text[0].isupper() and item.text.count(" ") > 2
    return item.marker != HEADING_MARKER and line.text[0].islower() and (is_indented or is_full)


def split_marker(text: str) -> tuple[str, str]:
    """Return the Markdown list marker that `text` starts with, if any, and the rest of `text`."""
    for pattern, marker in MARKERS_BY_PATTERN.items():
        if (bullet := pattern.match(text)) and text[bullet.end() :]:
            return marker, text[bullet.end() :]
    if (number := NUMBER_PATTERN.match(text)) and text[number.end() :]:
        return f"{number[1]}. ", text[number.end() :]
    return "", text


def share_left_edge(upper: Line, lower: Line) -> bool:
    return abs(lower.left - upper.left) <= MAX_LEFT_EDGE_OFFSET * lower.height


def find_indented_lines(lines: list[Line]) -> set[Line]:
    """Return the runs of equally indented lines, which are lists whose bullets OCR dropped."""
    runs = group_runs(lines, share_left_edge)
    min_indent, max_indent = LIST_INDENT_RANGE
    return {
        line
        for upper_run, run in pairwise(runs)
        if min_indent <= (run[0].left - upper_run[-1].left) / run[0].height <= max_indent
        and (run[1:] or BULLET_PATTERN.match(upper_run[-1].text))
        for line in run
    }


def is_prose(line: Line) -> bool:
    """A long line with fewer capitals and digits than an address or a list of names has."""
    if line.column_count < MIN_PROSE_COLUMN_COUNT or not line.is_mostly_letters:
        return False
    count = sum(character.isupper() or character.isdigit() for character in line.text)
    return count <= MAX_PROSE_CAPITAL_SHARE * len(line.text)


def wraps_at_margin(upper: Line, lower: Line, right_margin: float) -> bool:
    if upper.text_size > MAX_WRAPPED_SIZE_RATIO * lower.text_size:
        return False
    first_token = WIDE_CHARACTER_PATTERN.sub(" ", lower.text).partition(" ")[0]
    first_token_width = lower.width * (len(first_token) + 2) / len(lower.text)
    is_full = upper.right + first_token_width > right_margin
    if upper.column_count >= MIN_WRAPPED_LINE_LENGTH and is_full:
        return True
    is_long = upper.right + 2 * first_token_width + upper.height > right_margin
    return is_long and lower.text[0].islower() and not upper.text.endswith(SENTENCE_ENDINGS)


def join_wrapped_text(text: str, continuation: str) -> str:
    if text.endswith("-") and text[-2:-1].isalpha():
        return (text[:-1] if continuation[0].islower() else text) + continuation
    # Korean has spaces between words, although its characters are wide.
    separator = "" if re.match("[\u3000-鿿！-｠]", continuation) else " "
    return text + separator + continuation


def is_heading(element: Element, following: Element, body_text_size: float) -> bool:
    """A short line that stands apart, and is large or introduces a list or a paragraph."""
    line = element.lines[0]
    if element.marker or element.lines[1:] or not line.is_mostly_letters:
        return False
    if len(line.text.split()) > MAX_HEADING_TOKEN_COUNT or line.text.endswith(
        (".", ",", ";", "。")
    ):
        return False
    introduces_text = bool(following.marker or following.lines[1:])
    is_large = line.text_size >= MIN_HEADING_SIZE_RATIO * max(
        body_text_size, following.lines[0].text_size
    )
    return element.has_gap_above and not line.text[0].islower() and (is_large or introduces_text)
