"""The small print of a ticket, and the keywords that its kerning splits."""

import re

from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.layout.paragraphs import is_sentence
from inkhop_api.extraction.line import Line
from inkhop_api.language_detection import load_keyword_tokens
from inkhop_api.text_folding import fold_text

MIN_HEADING_SIZE = 1.4

SPLIT_TOKEN_PATTERN = re.compile(r"\b([A-Z]) ([a-zà-ž]{2,})")


def find_small_print(layout: Layout) -> set[Line]:
    """Return the lines of sentences and paragraphs, as opposed to names, labels and values."""
    sentences = {
        line for line in layout.lines if is_sentence(line) and not is_heading_size(line, layout)
    }
    return sentences | {
        line
        for line in layout.lines
        if layout.find_line_above(line) in sentences
        and line.text[0].islower()
        and not re.search("[0-9]{4}", line.text)
    }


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
