"""The strength of a medicine."""

import re
from collections.abc import Collection, Iterator

from inkhop_api.extraction.field_values import FieldValue
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.layout.paragraphs import Paragraph, get_font_size
from inkhop_api.extraction.line import Line
from inkhop_api.extraction.ranking import Candidate, rank_candidates
from inkhop_api.extraction.values.misread_digits import restore_digits

STRENGTH_WEIGHTS = {
    "prior": 1.0,
    "size_ratio": 3.0,
    "is_beside_name": 1.5,
    # Grams and percentages are also pack sizes and discounts.
    "has_weak_unit": -2.0,
    "is_in_sentence": -1.5,
}

SPACE_GROUPED_NUMBER = (
    r"(?<![a-z-])(?:[1-9][0-9]{0,2}(?: [0-9]00)?(?: 000)+|[12] [0-9]{2}0"
    # Only international units run higher, so "28 500 mg" is a pack size and a strength.
    r"|[1-9][0-9]? [0-9]00(?= ?[iu](?!g)))"
)
DECIMAL_FRACTION = r"(?:0[.,] ?|(?<![\w.])[.,])[0-9]{1,4}"
NUMBER = (
    rf"(?:{SPACE_GROUPED_NUMBER}|{DECIMAL_FRACTION}|[1-9][0-9]{{0,6}}(?:[.,'][0-9]{{1,3}}){{0,2}})"
)
UNIT = (
    r"(?:mg|mcg|[µμu]g|(?:micro|milli)gram(?:me)?s?|i\.?u|u\.?i|i\. ?e|units|meq|mmol"
    r"|[мm]г|мкг|ме|ед|毫克|微克|밀리그[램람]|มก|㎎)(?![a-zа-я])"
)
DOSE = rf"{NUMBER} ?{UNIT}"
# A match never starts inside a number.
START = r"(?<![0-9])(?<![0-9][.,'])"
STRENGTH_PATTERN = re.compile(
    rf"{START}(?:{NUMBER} ?[/+-] ?){{0,2}}{DOSE}"
    rf"(?: ?[/+] ?(?:{DOSE}|(?:{NUMBER} ?)?(?:ml|g|мл|г)\b)){{0,3}}"
)
WEAK_STRENGTH_PATTERN = re.compile(
    rf"{START}(?:{DECIMAL_FRACTION}|[1-9](?:[.,][0-9]{{1,3}})?|[12]0(?= ?%)) ?(?:%|[gг]\b)"
)
MISREAD_NUMBER_PATTERN = re.compile(
    rf"(?:(?<![a-z])[oils][.,]?o{{0,2}})?[0-9][0-9oil.,]{{0,6}}?(?= ?{UNIT})"
)
# What precedes a number may be its first digits or its decimal point: "28 500 mg", "Tab.5 mg".
AMBIGUOUS_PREFIX_PATTERN = re.compile(r"(?:\b[0-9]{1,3}[.,]? |[.,]|[0-9][a-z])$")


def repair_digits(folded_text: str) -> str:
    """Return `folded_text`, at the same length, with "4o0 mg" as "400 mg"."""
    return restore_digits(folded_text, MISREAD_NUMBER_PATTERN)


def extract_strength(
    layout: Layout, name_lines: Collection[Line], sentence_lines: Collection[Line]
) -> FieldValue[str | None]:
    max_font_size = max(map(get_font_size, layout.lines))
    candidates = []
    for phrase in list_phrases(layout):
        line, text = phrase.lines[0], repair_digits(phrase.folded_text)
        matches = list(STRENGTH_PATTERN.finditer(text)) or WEAK_STRENGTH_PATTERN.finditer(text)
        for match in matches:
            evidence = {
                "size_ratio": get_font_size(line) / max_font_size,
                "is_beside_name": line in name_lines,
                "has_weak_unit": match.re is WEAK_STRENGTH_PATTERN,
                "is_in_sentence": line in sentence_lines,
            }
            is_guess = (
                match[0] not in phrase.folded_text
                or line in sentence_lines
                or bool(AMBIGUOUS_PREFIX_PATTERN.search(text[: match.start()]))
            )
            strength = format_strength(match[0])
            candidates.append(Candidate(strength, phrase.lines, evidence, is_guess=is_guess))
    return rank_candidates(candidates, STRENGTH_WEIGHTS, is_equivalent=are_equal_strengths)


def list_phrases(layout: Layout) -> Iterator[Paragraph]:
    """Yield each line, with its unit if a box prints that in another size beside or below it."""
    for line in layout.lines:
        neighbors = layout.list_value_lines(line) if line.text[-1].isdigit() else []
        units = [item for item in neighbors if re.match(UNIT, item.folded_text)]
        yield Paragraph((line, *units[:1]))


def format_strength(folded_strength: str) -> str:
    """Add the leading zero, without which ".5 mg" is misread as "5 mg"."""
    strength = re.sub(r"(?<![0-9a-z])0?([.,]) ?(?=[0-9])", r"0\1", folded_strength)
    return re.sub(r"i\.?u|u\.?i|i\. ?e|ме|ед", lambda unit: unit[0].upper(), strength)


def are_equal_strengths(strength: str, other_strength: str) -> bool:
    return strength.replace(" ", "") == other_strength.replace(" ", "")
