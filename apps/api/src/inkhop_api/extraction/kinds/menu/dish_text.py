"""Whether the text of a menu's line is a heading, a name or a description."""

import re

from inkhop_api.extraction.kinds.menu.cells import Cell
from inkhop_api.extraction.kinds.menu.prices import has_text
from inkhop_api.extraction.ranking import Evidence
from inkhop_api.extraction.vocabulary import Vocabulary
from inkhop_api.text_folding import fold_text

MAX_NAME_TOKEN_COUNT = 6
# A weekday that is a whole line or its label, but not that of "Sunday roast".
WEEKDAY_TEMPLATE = r"\W*<full_weekday>(?:.{1,6}<full_weekday>)?(?:[\W\d]*$|[ ,./\d]*[:|-] ?)"

SENTENCE_END_PATTERN = re.compile(r"[a-z]{3}\.(?: |$)")
NUMBERING_PATTERN = re.compile(r"^(?:[\W_]+|[A-Z]?[0-9]{1,3}[a-z]?(?:[.)]| -) ?(?![0-9]))")
# Allergen and footnote references such as "(2, 4)", "(GF)" and "A,C,G", and dotted leaders.
REFERENCE_PATTERN = re.compile(
    r" ?\((?:[0-9]{1,2}|[A-Za-z]{1,2}(?=[,./)]))[0-9A-Z,./ ]{0,30}\)|\*+|[.·…]{3,}.*"
    r"| (?=\S*,)[A-Z0-9](?:[,.] ?[A-Za-z0-9]\b)+$"
)
# A description in the name's line follows a separator, or a name in capitals.
DESCRIPTION_START_PATTERN = re.compile(
    r"(?<=\w{2}) ?[(（]| [-–—|] |: |(?<=[A-ZÀ-Þ]{3}),? (?=[A-Z]?[a-zà-ÿ]+,?(?: [^A-Z ]+){2})"
)


def remove_weekday(text: str, vocabulary: Vocabulary) -> str:
    match = vocabulary.compile_template(WEEKDAY_TEMPLATE).match(fold_text(text))
    return text[match.end() :] if match else text


def is_heading(text: str, vocabulary: Vocabulary) -> bool:
    """Return whether `text` is only a weekday or the name of a section."""
    pattern = vocabulary.get_pattern("menu.sections", "menu.titles")
    remainder, section_count = pattern.subn("", fold_text(text))
    remainder = vocabulary.get_pattern("menu.heading_modifiers").sub("", remainder)
    is_section = section_count > 0 and not has_text(remainder, vocabulary)
    return is_section or bool(text and not remove_weekday(text, vocabulary))


def collect_text_evidence(cell: Cell, vocabulary: Vocabulary) -> Evidence:
    """Return what tells a name from a description. `cell` must have a label."""
    name, _ = split_name(cell.label, vocabulary)
    tokens = name.split()
    description_markers = (
        cell.label[0].islower() or cell.label[0] in "(（",
        any(separator in name for separator in ",、•") or " | " in cell.label,
        len(tokens) > MAX_NAME_TOKEN_COUNT,
        bool(SENTENCE_END_PATTERN.search(cell.line.text)),
    )
    has_connector = vocabulary.starts_with_keyword(fold_text(cell.label), "menu.connectors")
    return {
        "capitalized_share": sum(not token.islower() for token in tokens) / max(len(tokens), 1),
        "description_markers": sum(description_markers),
        "starts_with_connector": has_connector,
    }


def continues_name(name: str, text: str, vocabulary: Vocabulary) -> bool:
    """Return whether `text`, in the line below `name`, is the rest of that name."""
    is_cut_off = vocabulary.has_match(fold_text(name), r" (?:<menu.connectors>|&)$")
    return is_cut_off or (name.isupper() and text.isupper() and text.count(" ") <= 1)


def split_name(text: str, vocabulary: Vocabulary) -> tuple[str, str]:
    """Return the name in `text` without its number and footnotes, and the description after it."""
    plain_text = NUMBERING_PATTERN.sub("", remove_references(remove_weekday(text, vocabulary)))
    name, *description = DESCRIPTION_START_PATTERN.split(plain_text, maxsplit=1)
    return name.strip(), "".join(description)


def remove_references(text: str) -> str:
    return REFERENCE_PATTERN.sub("", text)
