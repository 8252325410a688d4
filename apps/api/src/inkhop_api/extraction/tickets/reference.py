"""The booking reference of a ticket."""

import re
from collections.abc import Iterator
from itertools import islice

from inkhop_api.extraction.field_values import FieldValue
from inkhop_api.extraction.layout.labels import MAX_MENTION_COUNT, Mention
from inkhop_api.extraction.line import Line
from inkhop_api.extraction.ranking import Candidate, Evidence, rank_candidates
from inkhop_api.extraction.tickets.ticket import Ticket

REFERENCE_WEIGHTS = {
    "prior": -3.5,
    "has_reference_label": 5.0,
    "has_ticket_label": 2.5,
    "has_other_label": -6.0,
    "has_code_form": 2.0,
    "has_locator_form": 1.0,
    "is_quantity": -3.0,
    "is_pronounceable": -3.0,
}
CODE_LABELS = ("tickets.reference", "tickets.ticket_number", "tickets.number")

# "K7RM4P", "TCL-4821-QX", "4471 902 338", and "T9C 13U7B" with a space that OCR inserted.
REFERENCE_PATTERN = re.compile(
    r"(?: [a-z]{2,3} )?[ :：#№°º.-]*"
    r"(?P<code>[A-Z0-9]+(?:(?:[./-]| -?)[A-Z0-9]+){0,5}|[a-z0-9-]{6,40}$)"
    r"(?![A-Za-z0-9:]|,[0-9])"
)
CODE_PATTERN = re.compile(r"(?=.*[0-9]).{5,}|[A-Z]{6}")
LOCATOR_PATTERN = re.compile(r"(?=.*[0-9])(?=.*[A-Z])[A-Z0-9-]{6,16}")
PRICE_PATTERN = re.compile(r"[0-9]+\.[0-9]{2}(?: [A-Z]{3})?")
TRAILING_TEXT_PATTERN = re.compile(r"(?<=\S{5})(?: [A-Z]{3,}\b.*)")
# Two words before a code are the rest of a label that OCR split, as in "NUM BER K7RM4P".
LEADING_TOKENS_PATTERN = re.compile(r"[A-Z]+ [A-Z]+ ")
MAX_LOCATOR_LENGTH = 10


def extract_reference(ticket: Ticket) -> FieldValue[str | None]:
    codes = (mention for line in ticket.layout.lines for mention in find_codes(ticket, line))
    mentions = list(islice(codes, MAX_MENTION_COUNT))
    candidates = [
        Candidate(
            mention.value,
            [mention.line],
            collect_reference_evidence(mention),
            is_guess=not mention.has_direct_label(*CODE_LABELS)
            or bool(LEADING_TOKENS_PATTERN.match(mention.value)),
            is_verified=mentions.count(mention) > 1,
        )
        for mention in mentions
        if mention.get_label_strength(*CODE_LABELS) or LOCATOR_PATTERN.fullmatch(mention.value)
    ]
    return rank_candidates(candidates, REFERENCE_WEIGHTS)


def collect_reference_evidence(mention: Mention[str]) -> Evidence:
    is_pronounceable = mention.value.isalpha() and not has_consonant_run(mention.value)
    has_colon = any(":" in label.line.text[label.end :] for label in mention.labels)
    return {
        "has_reference_label": mention.get_label_strength("tickets.reference"),
        "has_ticket_label": mention.get_label_strength("tickets.ticket_number"),
        "has_other_label": mention.has_direct_label("tickets.other_numbers"),
        "has_code_form": bool(CODE_PATTERN.fullmatch(mention.value)),
        "has_locator_form": bool(LOCATOR_PATTERN.fullmatch(mention.value)),
        "is_quantity": mention.is_quantity,
        "is_pronounceable": is_pronounceable and not has_colon,
    }


def find_codes(ticket: Ticket, line: Line) -> Iterator[Mention[str]]:
    """Yield the codes that start `line` or follow one of its labels."""
    text = ticket.mask_labels(line)
    for offset in (0, *(label.end for label in ticket.label_reader.find_labels(line))):
        match = REFERENCE_PATTERN.match(text, offset)
        if match and can_be_code(code := normalize_code(match["code"])):
            yield ticket.create_mention(code, line, *match.span("code"))


def normalize_code(printed_code: str) -> str:
    code = TRAILING_TEXT_PATTERN.sub("", printed_code)
    joined_code = code.replace(" ", "")
    is_split_locator = not joined_code.isdigit() and len(joined_code) <= MAX_LOCATOR_LENGTH
    return joined_code if is_split_locator else code.replace(" -", "-")


def can_be_code(text: str) -> bool:
    """Without a digit, only six capitals or an unpronounceable token are taken for a code."""
    if re.search("[0-9]", text):
        return not PRICE_PATTERN.fullmatch(text)
    is_random = text.islower() and has_consonant_run(text, 5)
    return text.isalpha() and (is_random or bool(CODE_PATTERN.fullmatch(text)))


def has_consonant_run(text: str, length: int = 3) -> bool:
    return bool(re.search(f"[^aeiou]{{{length}}}", text.lower()))
