"""The company on a business card."""

import re
from collections.abc import Iterator
from dataclasses import replace
from itertools import product

from rapidfuzz import fuzz

from inkhop_api.extraction.field_values import FieldValue, create_field_value
from inkhop_api.extraction.kinds.business_card.job_title import find_subtitle
from inkhop_api.extraction.kinds.business_card.person import Person
from inkhop_api.extraction.kinds.business_card.text_evidence import (
    KEYWORDS,
    MAX_FREE_LINE_COUNT,
    Card,
    has_keyword,
    has_trade_word,
    is_free_line,
    is_job_title,
    is_organization,
    measure_coverage,
    split_words,
)
from inkhop_api.extraction.layout.paragraphs import Paragraph, get_font_size, have_similar_size
from inkhop_api.extraction.line import WIDE_CHARACTER_PATTERN
from inkhop_api.extraction.values.capitalization import restore_case
from inkhop_api.text_folding import fold_text

SIZE_WEIGHT = 2.0
LARGE_TEXT_WEIGHT = 0.8
DOMAIN_WEIGHT = 3.0
LEGAL_FORM_WEIGHT = 3.0
ORGANIZATION_WEIGHT = 1.2
# A Japanese or Chinese name outranks its translation and its logo, which the domain matches.
CJK_ORGANIZATION_WEIGHT = 2.5
SEVERAL_WORDS_WEIGHT = 0.4
EXTRA_LINE_WEIGHT = 0.1
JOB_TITLE_WEIGHT = -3.0
ABBREVIATION_WEIGHT = -1.5
DEPARTMENT_WEIGHT = -1.5
SENTENCE_WEIGHT = -1.4
MAX_WORD_COUNT = 6
MAX_NAME_PART_WORD_COUNT = 2
MIN_DOMAIN_COVERAGE = 0.6
MIN_MISREAD_SIMILARITY = 70
MIN_COMPANY_SCORE = 1.8
MIN_SUBTITLE_SCORE = 3.2
MIN_CERTAIN_MARGIN = 0.5

LOGO_CHARACTERS = " >*•·|®™©"
SEGMENT_SEPARATOR_PATTERN = re.compile(
    rf" ?[|•·] ?|, (?!{KEYWORDS['legal_forms'].pattern.pattern})| (?:at|[@–—-]) ", re.IGNORECASE
)


def is_two_line_name(card: Card, pair: Paragraph) -> bool:
    """Return whether `pair` is a wrapped name, or a name with its trade or its legal form."""
    upper, lower = pair.lines
    if legal_form := KEYWORDS["legal_forms"].search(upper.folded_text):
        return legal_form[0] == upper.folded_text
    if upper.folded_text in lower.folded_text or is_cjk(pair):
        return False
    if have_similar_size(upper, lower):
        part, is_same_style = lower, upper.text.isupper() == lower.text.isupper()
    else:
        part = min(pair.lines, key=get_font_size)
        is_same_style = get_font_size(part) >= card.min_large_font_size
    return len(part.text.split()) <= MAX_NAME_PART_WORD_COUNT and (
        is_same_style or is_organization(part.folded_text)
    )


def is_cjk(paragraph: Paragraph) -> bool:
    return bool(WIDE_CHARACTER_PATTERN.search(paragraph.text))


def is_confirmed_company(card: Card, folded_text: str) -> bool:
    return has_keyword("legal_forms", folded_text) or (
        measure_coverage(folded_text, card.company_identifiers) >= MIN_DOMAIN_COVERAGE
    )


def is_abbreviation(card: Card, folded_text: str) -> bool:
    """Return whether `folded_text` is a logo word that another line spells out in full."""
    return folded_text.isalpha() and any(
        len(line.text) > len(folded_text)
        and measure_coverage(line.folded_text, [folded_text]) == 1
        and is_organization(line.folded_text)
        for line in card.free_lines
    )


def find_possible_companies(card: Card, person: Person | None) -> Iterator[Paragraph]:
    """Yield names of up to three lines, and those that share a line with a title or an address."""
    lines = card.list_lines_except(person.paragraph if person else None)
    yield from (Paragraph((line,)) for line in lines)
    pairs = [pair for pair in card.find_stacked_pairs(lines) if is_two_line_name(card, pair)]
    yield from pairs
    for upper_pair, lower_pair in product(pairs, pairs):
        if upper_pair.lines[1] is lower_pair.lines[0]:
            yield Paragraph((*upper_pair.lines, lower_pair.lines[1]))
    for line in card.layout.lines[:MAX_FREE_LINE_COUNT]:
        for text in SEGMENT_SEPARATOR_PATTERN.split(line.text, maxsplit=2):
            segment = replace(line, text=text)
            if (
                text != line.text
                and not (person and person.name in text)
                # One word of an address that matches the domain is a town.
                and (" " in text or is_job_title(line.folded_text))
                and is_free_line(segment)
                and is_confirmed_company(card, segment.folded_text)
            ):
                yield Paragraph((segment,))


def score_company(card: Card, paragraph: Paragraph) -> float:
    text, word_count = paragraph.folded_text, len(paragraph.text.split())
    font_size = max(map(get_font_size, paragraph.lines))
    is_sentence = word_count > MAX_WORD_COUNT or (
        has_keyword("sentence_words", text) and not is_organization(text)
    )
    return (
        SIZE_WEIGHT * min(font_size / card.max_font_size, 1)
        + LARGE_TEXT_WEIGHT * (font_size >= card.min_large_font_size)
        + DOMAIN_WEIGHT * measure_coverage(text, card.company_identifiers)
        + LEGAL_FORM_WEIGHT * has_keyword("legal_forms", text)
        + ORGANIZATION_WEIGHT * has_trade_word(text)
        + CJK_ORGANIZATION_WEIGHT * (is_cjk(paragraph) and is_organization(text))
        + SEVERAL_WORDS_WEIGHT * (word_count > 1)
        + EXTRA_LINE_WEIGHT * (len(paragraph.lines) - 1)
        + JOB_TITLE_WEIGHT * any(is_job_title(line.folded_text) for line in paragraph.lines)
        + ABBREVIATION_WEIGHT * is_abbreviation(card, text)
        + DEPARTMENT_WEIGHT * has_keyword("departments", text)
        + SENTENCE_WEIGHT * is_sentence
    )


def rank_companies(card: Card, person: Person | None) -> list[Paragraph]:
    """Return the plausible names of the company, the best first."""
    # The line under a name is the job title, unless it clearly names a company.
    subtitle = person and find_subtitle(card, person)
    scores = {name: score_company(card, name) for name in find_possible_companies(card, person)}
    return [
        name
        for name in sorted(scores, key=lambda name: -scores[name])
        if scores[name] >= (MIN_SUBTITLE_SCORE if subtitle in name.lines else MIN_COMPANY_SCORE)
    ]


def extract_company(card: Card, company: Paragraph, *rivals: Paragraph) -> FieldValue[str]:
    """A name is certain only if a legal form or the domain confirms it, and no rival is close."""
    name = " ".join(restore_case(line.text.strip(LOGO_CHARACTERS)) for line in company.lines)
    letters = "".join(split_words(company.folded_text))
    # A logo's lettering is misread more often than the plain print of the domain.
    is_misread = letters not in card.domain_names and any(
        fuzz.ratio(letters, domain_name) >= MIN_MISREAD_SIMILARITY
        and abs(len(letters) - len(domain_name)) <= 1
        for domain_name in card.domain_names
    )
    min_rival_score = score_company(card, company) - MIN_CERTAIN_MARGIN
    has_rival = any(
        rival.folded_text not in company.folded_text
        and score_company(card, rival) > min_rival_score
        for rival in rivals
    )
    is_uncertain = is_misread or has_rival or not is_confirmed_company(card, company.folded_text)
    return create_field_value(name, company.lines, is_uncertain=is_uncertain)


def infer_company(card: Card, person: Person | None) -> FieldValue[str] | None:
    """Return the name in the card's domain, unless it is the person's own."""
    for domain_name in card.domain_names:
        if not (person and measure_coverage(fold_text(person.name), [domain_name])):
            name = restore_case(domain_name.replace("-", " ").upper())
            return FieldValue(name, is_uncertain=True)
    return None
