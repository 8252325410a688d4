"""The texts on a receipt or a bill that can be the merchant's name."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from functools import cached_property

from inkhop_api.extraction.dates.date_spans import find_dates
from inkhop_api.extraction.kinds.receipt.category import CATEGORIES
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.line import Line
from inkhop_api.extraction.values.addresses import is_address
from inkhop_api.extraction.values.web_addresses import find_explicit_addresses
from inkhop_api.extraction.vocabulary import Vocabulary
from inkhop_api.text_folding import fold_text

LEGAL_FORMS = "business_card.legal_forms"
CHAIN_LISTS = tuple(f"chains.{category}" for category in (*CATEGORIES, "other"))
BOILERPLATE_LISTS = tuple(
    f"receipt.{name}"
    for name in ("headings", "boilerplate", "column_headings", "tax", "date_labels")
)
PARTY_LABEL_LISTS = ("receipt.merchant_labels", "receipt.customer_labels")
HEADER_ROW_COUNT = 12
MAX_NAME_LINE_COUNT = 3
MAX_LINE_LENGTH = 100
MIN_PART_LENGTH = 4
MAX_BOILERPLATE_SHARE = 0.4

INTRODUCTION_TEMPLATE = r"<receipt.greetings>|^\W?<receipt.merchant_labels> ?[:\]]"
HEADING_TEMPLATE = r"(?:<receipt.greetings>|<receipt.merchant_labels>)\W*$"
# A leading tax identifier, or a branch, an address or a registration number and all that follows.
IDENTIFIER_PATTERN = re.compile(
    r"^\w+:? ?[0-9][0-9./-]{9,} "
    r"|(?:[(<{\[][^()]*[0-9]{3}|# ?[0-9]| [0-9-]{5}| [-·•|*@/] |,.*[0-9]).*"
)
# Eastern European companies quote their name after the legal form.
QUOTED_NAME_PATTERN = re.compile(r"\w ?[\"“”«„]([^\"“”»]{3,})[\"“”»]?$")
MISREAD_LETTER_PATTERN = re.compile(r"(?<=[A-Z]{2})0(?![0-9])|(?<![0-9])0(?=[A-Z]{2})")
PRICE_PATTERN = re.compile(r"(?:(?<![0-9.,])[0-9]+[.,][0-9]{2,3}|¥[0-9]+)\b.{0,3}$")
NON_NAME_PATTERN = re.compile(":|[0-9]{5}")
DECORATION_CHARACTERS = " *=~_-–·•:,<>[]|!\"'"


@dataclass(frozen=True)
class PrintedName:
    text: str
    lines: tuple[Line, ...]

    @cached_property
    def folded_text(self) -> str:
        return fold_text(self.text)


def find_names(layout: Layout) -> Iterator[PrintedName]:
    """Yield the name in each line, alone and with the lines below it, and each chain's name."""
    vocabulary = layout.vocabulary
    texts = {line: read_name(line, vocabulary) for line in list_source_lines(layout)}
    names = {line: text for line, text in texts.items() if can_be_name(text, line, vocabulary)}
    for line in texts:
        if chain := vocabulary.get_pattern(*CHAIN_LISTS).search(line.folded_text):
            yield PrintedName(line.text[chain.start() : chain.end()], (line,))
        lines = [line]
        while lines[-1] in names and len(lines) <= MAX_NAME_LINE_COUNT:
            yield PrintedName(" ".join(names[line] for line in lines), tuple(lines))
            lower = layout.find_line_below(lines[-1])
            if not lower or lower.top - lines[-1].bottom > lines[-1].height:
                break
            lines.append(lower)


def list_source_lines(layout: Layout) -> list[Line]:
    """Return the lines of the header, and those further down that name a company."""
    return [
        line
        for index, row in enumerate(layout.rows)
        if not PRICE_PATTERN.search(row.text)
        for line in row.lines
        if len(line.text) <= MAX_LINE_LENGTH
        and (
            index < HEADER_ROW_COUNT
            or layout.vocabulary.has_keyword(line.folded_text, LEGAL_FORMS)
            or layout.vocabulary.has_keyword(line.folded_text, *CHAIN_LISTS)
            or is_introduced(line, layout)
        )
    ]


def is_introduced(line: Line, layout: Layout) -> bool:
    """Return whether a greeting or a label such as "Sold by" precedes the name in `line`."""
    if layout.vocabulary.has_match(line.folded_text, INTRODUCTION_TEMPLATE):
        return True
    upper = layout.find_line_above(line)
    return upper is not None and layout.vocabulary.has_match(upper.folded_text, HEADING_TEMPLATE)


def read_name(line: Line, vocabulary: Vocabulary) -> str:
    """Return the text of `line` without a greeting, a branch or a registration number."""
    introduction = vocabulary.compile_template(INTRODUCTION_TEMPLATE).search(line.folded_text)
    text = line.text[introduction.end() :].rstrip(".") if introduction else line.text
    if quoted_name := QUOTED_NAME_PATTERN.search(text):
        return quoted_name[1].strip()
    name = IDENTIFIER_PATTERN.sub("", text.strip(DECORATION_CHARACTERS))
    legal_forms = list(
        vocabulary.get_pattern(LEGAL_FORMS).finditer(fold_text(name), MIN_PART_LENGTH)
    )
    # A short remainder is the misread end of the legal form.
    if legal_forms and len(name[legal_forms[-1].end() :].strip(" .")) >= MIN_PART_LENGTH:
        name = name[: legal_forms[-1].end()]
    return MISREAD_LETTER_PATTERN.sub("O", name).strip(DECORATION_CHARACTERS)


def can_be_name(text: str, line: Line, vocabulary: Vocabulary) -> bool:
    name = fold_text(text)
    if sum(map(str.isalpha, name)) <= max(len(name) / 2, 1) or NON_NAME_PATTERN.search(name):
        return False
    boilerplate = "".join(vocabulary.get_pattern(*BOILERPLATE_LISTS).findall(name))
    has_number = any(map(str.isdigit, line.text))
    return not (
        len(boilerplate) > (0 if has_number else MAX_BOILERPLATE_SHARE * len(name))
        or vocabulary.is_keyword(name, *PARTY_LABEL_LISTS)
        or (is_address(line.folded_text) and not vocabulary.has_keyword(name, LEGAL_FORMS))
        or find_explicit_addresses(name)
        or find_dates(name, vocabulary)
    )
