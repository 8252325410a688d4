"""The person on a business card."""

import re
from collections.abc import Iterator
from dataclasses import dataclass, replace

from inkhop_api.extraction.field_values import FieldValue, create_field_value
from inkhop_api.extraction.kinds.business_card.phones import NUMBER_PATTERN, PHONE_LABEL
from inkhop_api.extraction.kinds.business_card.text_evidence import (
    KEYWORDS,
    Card,
    has_keyword,
    is_job_title,
    is_organization,
    measure_coverage,
)
from inkhop_api.extraction.layout.paragraphs import Paragraph, have_similar_size
from inkhop_api.extraction.line import Line
from inkhop_api.extraction.values.addresses import is_address
from inkhop_api.extraction.values.person_names import (
    format_name,
    has_name_form,
    is_cjk_name,
    remove_honorifics,
    starts_with_frequent_name,
)
from inkhop_api.text_folding import fold_text

SIZE_WEIGHT = 2.0
MAILBOX_WEIGHT = 3.0
HONORIFIC_WEIGHT = 2.5
FREQUENT_NAME_WEIGHT = 2.0
INITIAL_WEIGHT = 1.0
TITLE_BELOW_WEIGHT = 2.0
TITLE_ABOVE_WEIGHT = 1.0
# A card in Japanese or Chinese repeats the name in smaller Latin letters, which the email matches.
LARGE_CJK_WEIGHT = 4.5
DOMAIN_WEIGHT = -1.5
ORGANIZATION_WEIGHT = -4.5
SENTENCE_WEIGHT = -2.5
LOWERCASE_WORD_WEIGHT = -1.0
MIN_MAILBOX_COVERAGE = 0.4
MIN_CJK_NAME_LENGTH = 3
MIN_NAME_SCORE = 0.8
MIN_CERTAIN_NAME_SCORE = 3.0

ROMANIZATION_PATTERN = re.compile("(?<=[ぁ-힣])[A-Za-z ]{5,}$")
# A capital inside a word is often a misread letter, such as "B" for "ß".
MISREAD_CASE_PATTERN = re.compile(r"[a-z](?<!Mc)(?<!Mac)[A-Z]")
LABELLED_PHONE = rf"\W{{0,3}}(?:{PHONE_LABEL})?\W{{0,3}}{NUMBER_PATTERN.pattern}"
# A name before a comma or a phone number: "Ada Sample, Dr. Eng.", "Ada Sample 555 0142".
LEADING_NAME_PATTERN = re.compile(
    rf"(?P<name>[^,0-9]{{4,40}}?)(?:,| {LABELLED_PHONE})", re.IGNORECASE
)
INITIAL_PATTERN = re.compile(r"\b[A-Z]\. ")
# Punctuation, or the last space of a Chinese, Japanese or Korean text.
SEGMENT_SEPARATOR_PATTERN = re.compile(r" ?[,|/•·~] ?| [-–—] |(?<=[一-힣]) (?=[^ ]+$|[ -~]+$)")


@dataclass(frozen=True)
class Person:
    paragraph: Paragraph
    printed_name: str
    # A job title on the same line as the name.
    inline_title: str | None = None

    @property
    def name(self) -> str:
        name = ROMANIZATION_PATTERN.sub("", remove_honorifics(self.printed_name))
        return re.sub(r"\b- | -\b", "-", name)


def find_possible_people(card: Card) -> Iterator[Person]:
    for line in card.free_lines:
        paragraph = Paragraph((line,))
        yield Person(paragraph, line.text)
        for name, title in split_name_and_title(card, line):
            if is_job_title(fold_text(title)):
                yield Person(paragraph, name.strip(), title)
    for line in card.layout.lines:
        match = LEADING_NAME_PATTERN.match(line.text)
        is_other_field = is_address(line.folded_text) or is_organization(line.folded_text)
        if match and has_name_evidence(card, match["name"]) and not is_other_field:
            yield Person(Paragraph((line,)), match["name"])
    for pair in card.find_stacked_pairs(card.free_lines):
        if is_wrapped_name(card, pair):
            yield Person(pair, pair.text)


def split_name_and_title(card: Card, line: Line) -> Iterator[tuple[str, str]]:
    """Yield each way to read `line` as a name and a title."""
    text = line.text
    for separator in SEGMENT_SEPARATOR_PATTERN.finditer(text):
        before, after = text[: separator.start()], text[separator.end() :]
        yield before, after
        # In "Director, Key Accounts", the second part belongs to the title.
        if has_name_evidence(card, after):
            yield after, before
    for keyword in KEYWORDS["job_titles"].pattern.finditer(line.folded_text):
        if is_cjk_name(text[keyword.end() :]) and len(text) - keyword.end() >= MIN_CJK_NAME_LENGTH:
            yield text[keyword.end() :], text[: keyword.end()]
        elif has_name_evidence(card, text[: keyword.start()]):
            yield text[: keyword.start()], text[keyword.start() :]


def matches_mailbox(card: Card, text: str) -> bool:
    return measure_coverage(fold_text(text), card.mailbox_names) >= MIN_MAILBOX_COVERAGE


def has_name_evidence(card: Card, text: str) -> bool:
    return starts_with_frequent_name(text) or matches_mailbox(card, text)


def is_wrapped_name(card: Card, pair: Paragraph) -> bool:
    """Return whether the lower line continues a name that starts in the upper line."""
    upper, lower = pair.lines
    if upper.text.isupper() != lower.text.isupper() or is_cjk_name(pair.text):
        return False
    return " " not in upper.text + lower.text or (
        have_similar_size(upper, lower)
        and has_name_evidence(card, upper.text)
        and matches_mailbox(card, lower.text)
    )


def is_possible_name(name: str) -> bool:
    folded_name = fold_text(name)
    return has_name_form(name) and not (
        is_job_title(folded_name)
        or has_keyword("legal_forms", folded_name)
        or has_keyword("departments", folded_name)
    )


def score_person(card: Card, person: Person) -> float:
    lines, folded_name = person.paragraph.lines, fold_text(person.name)
    lower, upper = card.layout.find_line_below(lines[-1]), card.layout.find_line_above(lines[0])
    size_ratio = person.paragraph.font_size / card.max_font_size
    is_large = person.paragraph.font_size >= min(card.min_large_font_size, card.max_font_size)
    is_business = is_organization(fold_text(person.printed_name))
    return (
        SIZE_WEIGHT * size_ratio
        + MAILBOX_WEIGHT * matches_mailbox(card, person.name)
        + HONORIFIC_WEIGHT * (remove_honorifics(person.printed_name) != person.printed_name)
        + FREQUENT_NAME_WEIGHT * starts_with_frequent_name(person.name)
        + INITIAL_WEIGHT * bool(INITIAL_PATTERN.search(person.name))
        + TITLE_BELOW_WEIGHT
        * bool(person.inline_title or (lower and is_job_title(lower.folded_text)))
        + TITLE_ABOVE_WEIGHT * bool(upper and is_job_title(upper.folded_text))
        + LARGE_CJK_WEIGHT * (is_cjk_name(person.name) and is_large and not is_business)
        + DOMAIN_WEIGHT * measure_coverage(folded_name, card.domain_names)
        + ORGANIZATION_WEIGHT * is_business
        + LOWERCASE_WORD_WEIGHT * any(map(str.islower, person.name.split()))
        + SENTENCE_WEIGHT * has_keyword("sentence_words", folded_name)
    )


def find_person(card: Card) -> Person | None:
    people = [person for person in find_possible_people(card) if is_possible_name(person.name)]
    person = max(people, key=lambda person: score_person(card, person), default=None)
    return person if person and score_person(card, person) >= MIN_NAME_SCORE else None


def is_certain_person(card: Card, person: Person) -> bool:
    """A mailbox at a mail provider is no evidence, since it is as often named after a shop."""
    card = card if card.domain_names else replace(card, mailbox_names=[])
    return score_person(card, person) >= MIN_CERTAIN_NAME_SCORE


def extract_name(card: Card, person: Person) -> FieldValue[str]:
    return create_field_value(
        format_name(person.name),
        person.paragraph.lines,
        is_uncertain=not is_certain_person(card, person)
        or bool(MISREAD_CASE_PATTERN.search(person.name)),
    )
