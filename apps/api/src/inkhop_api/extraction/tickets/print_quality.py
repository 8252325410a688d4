"""The small print of a ticket, and the keywords that its kerning splits."""

import re

from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.line import Line
from inkhop_api.language_detection import load_keyword_tokens
from inkhop_api.text_folding import fold_text

MIN_SENTENCE_TOKEN_COUNT = 10
MIN_SENTENCE_LOWER_CASE_COUNT = 4
MAX_HEADING_TOKEN_COUNT = 5
MIN_HEADING_SIZE = 1.4

TOKEN_PATTERN = re.compile(r"[^\W\d]{3,}")
SPLIT_TOKEN_PATTERN = re.compile(r"\b([A-Z]) ([a-zà-ž]{2,})")


def find_small_print(layout: Layout) -> set[Line]:
    """Return the lines of sentences and paragraphs, as opposed to names, labels and values."""
    sentences = {line for line in layout.lines if is_sentence(line, layout)}
    return sentences | {
        line
        for line in layout.lines
        if layout.find_line_above(line) in sentences
        and line.text[0].islower()
        and not re.search("[0-9]{4}", line.text)
    }


def is_sentence(line: Line, layout: Layout) -> bool:
    tokens = TOKEN_PATTERN.findall(line.text)
    is_heading = len(tokens) <= MAX_HEADING_TOKEN_COUNT and is_heading_size(line, layout)
    has_sentence_case = sum(map(str.islower, tokens)) >= MIN_SENTENCE_LOWER_CASE_COUNT
    return len(tokens) >= MIN_SENTENCE_TOKEN_COUNT or (has_sentence_case and not is_heading)


def is_heading_size(line: Line, layout: Layout) -> bool:
    return layout.get_relative_text_size(line) >= MIN_HEADING_SIZE


def join_split_keywords(layout: Layout) -> Layout:
    """Return `layout` with "J uly" and "R eference" as single tokens."""
    keyword_sets = list(map(load_keyword_tokens, layout.vocabulary.languages))

    def join_token(match: re.Match[str]) -> str:
        is_keyword, is_ending_a_keyword = (
            any(fold_text(token) in keywords for keywords in keyword_sets)
            for token in (match[1] + match[2], match[2])
        )
        return match[1] + match[2] if is_keyword and not is_ending_a_keyword else match[0]

    return layout.convert_text(lambda text: SPLIT_TOKEN_PATTERN.sub(join_token, text))
