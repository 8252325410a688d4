"""The company on a business card."""

from rapidfuzz import fuzz

from inkhop_api.extraction.candidates import create_candidate
from inkhop_api.extraction.capitalization import restore_case
from inkhop_api.extraction.engine import Candidate
from inkhop_api.extraction.headings import Paragraph, get_font_size, have_similar_size
from inkhop_api.extraction.parsers.business_card.job_title import find_subtitle
from inkhop_api.extraction.parsers.business_card.person import Person
from inkhop_api.extraction.parsers.business_card.text_evidence import (
    Card,
    has_keyword,
    is_job_title,
    is_organization,
    measure_coverage,
    split_words,
)
from inkhop_api.text_folding import fold_text

SIZE_WEIGHT = 2.0
DOMAIN_WEIGHT = 3.0
LEGAL_FORM_WEIGHT = 3.0
ORGANIZATION_WEIGHT = 1.2
# The full name outranks the logo that abbreviates it.
SEVERAL_WORDS_WEIGHT = 0.4
SECOND_LINE_WEIGHT = 0.1
JOB_TITLE_WEIGHT = -3.0
DEPARTMENT_WEIGHT = -1.5
SENTENCE_WEIGHT = -1.0
MAX_WORD_COUNT = 6
MAX_DESCRIPTOR_WORD_COUNT = 2
MIN_MISREAD_SIMILARITY = 70
MIN_COMPANY_SCORE = 1.8
MIN_CERTAIN_COMPANY_SCORE = 3.2

LOGO_CHARACTERS = " >*•·|®™©"


def is_two_line_name(pair: Paragraph) -> bool:
    """Return whether `pair` is a wrapped name, or a name above a word such as "Consulting"."""
    upper, lower = pair.lines
    if has_keyword("legal_forms", upper.folded_text) or upper.folded_text in lower.folded_text:
        return False
    is_wrapped = have_similar_size(upper, lower) and upper.text.isupper() == lower.text.isupper()
    return len(lower.text.split()) <= MAX_DESCRIPTOR_WORD_COUNT and (
        is_wrapped or is_organization(lower.folded_text)
    )


def score_company(card: Card, paragraph: Paragraph) -> float:
    text, word_count = paragraph.folded_text, len(paragraph.text.split())
    is_sentence = word_count > MAX_WORD_COUNT or (
        has_keyword("sentence_words", text) and not is_organization(text)
    )
    return (
        SIZE_WEIGHT * max(map(get_font_size, paragraph.lines)) / card.max_font_size
        + DOMAIN_WEIGHT * measure_coverage(text, card.domain_names or card.mailbox_names)
        + LEGAL_FORM_WEIGHT * has_keyword("legal_forms", text)
        + ORGANIZATION_WEIGHT * has_keyword("organizations", text)
        + SEVERAL_WORDS_WEIGHT * (word_count > 1)
        + SECOND_LINE_WEIGHT * (len(paragraph.lines) > 1)
        + JOB_TITLE_WEIGHT * any(is_job_title(line.folded_text) for line in paragraph.lines)
        + DEPARTMENT_WEIGHT * has_keyword("departments", text)
        + SENTENCE_WEIGHT * is_sentence
    )


def find_company(card: Card, person: Person | None) -> Paragraph | None:
    lines = card.list_lines_except(person.paragraph if person else None)
    paragraphs = [Paragraph((line,)) for line in lines]
    paragraphs += filter(is_two_line_name, card.find_stacked_pairs(lines))
    subtitle = person and find_subtitle(card, person)

    def has_enough_evidence(paragraph: Paragraph) -> bool:
        # The line under a name is the job title, unless it clearly names a company.
        min_score = MIN_CERTAIN_COMPANY_SCORE if subtitle in paragraph.lines else MIN_COMPANY_SCORE
        return score_company(card, paragraph) >= min_score

    companies = filter(has_enough_evidence, paragraphs)
    return max(companies, key=lambda paragraph: score_company(card, paragraph), default=None)


def extract_company(card: Card, company: Paragraph) -> Candidate[str]:
    name = " ".join(restore_case(line.text.strip(LOGO_CHARACTERS)) for line in company.lines)
    letters = "".join(split_words(company.folded_text))
    # A logo's lettering is misread more often than the plain print of the domain.
    is_misread = letters not in card.domain_names and any(
        fuzz.ratio(letters, domain_name) >= MIN_MISREAD_SIMILARITY
        and abs(len(letters) - len(domain_name)) <= 1
        for domain_name in card.domain_names
    )
    is_uncertain = is_misread or score_company(card, company) < MIN_CERTAIN_COMPANY_SCORE
    return create_candidate(name, company.lines, is_uncertain=is_uncertain)


def infer_company(card: Card, person: Person | None) -> Candidate[str] | None:
    """Return the name in the card's domain, unless it is the person's own."""
    for domain_name in card.domain_names:
        if not (person and measure_coverage(fold_text(person.name), [domain_name])):
            name = restore_case(domain_name.replace("-", " ").upper())
            return Candidate(name, is_uncertain=True)
    return None
