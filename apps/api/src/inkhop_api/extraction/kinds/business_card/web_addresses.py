"""The email addresses and the website of a business card."""

import re
from collections.abc import Callable, Collection

from rapidfuzz.distance import Levenshtein

from inkhop_api.extraction.field_values import FieldValue, create_field_value
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.line import Line
from inkhop_api.extraction.ranking import Candidate, rank_candidates
from inkhop_api.extraction.values.web_addresses import (
    find_emails,
    find_websites,
    get_domain_name,
    get_top_level_domain,
    is_shared_domain,
)

WEBSITE_WEIGHTS = {
    "prior": 2.5,
    "has_email_domain": 1.0,
    "is_social_profile": -1.5,
    "is_unprinted": -4.0,
}
MAX_MISREAD_CHARACTER_COUNT = 2
MAX_ADDRESS_COUNT = 20

TOKEN_PATTERN = re.compile("[a-z]{3,}")


def extract_web_addresses(layout: Layout) -> tuple[list[FieldValue[str]], FieldValue[str | None]]:
    """Return the email addresses and the website."""
    emails, websites = index_addresses(layout, find_emails), index_addresses(layout, find_websites)
    email_domain_names = set(map(get_domain_name, emails))
    domain_names = email_domain_names.union(map(get_domain_name, websites))
    email_values = [
        create_field_value(email, [line], is_uncertain=may_be_misread(email, line, domain_names))
        for email, line in emails.items()
    ]
    candidates = [
        Candidate(
            website,
            [line],
            {
                "has_email_domain": get_domain_name(website) in email_domain_names,
                "is_social_profile": is_shared_domain(website),
            },
            is_guess=may_be_misread(website, line, domain_names),
        )
        for website, line in websites.items()
    ]
    candidates += [
        Candidate(email.partition("@")[2], [line], {"is_unprinted": True})
        for email, line in emails.items()
        if not is_shared_domain(email) and email.partition("@")[2] not in " ".join(websites)
    ]
    return email_values, rank_candidates(candidates, WEBSITE_WEIGHTS)


def index_addresses(layout: Layout, find_addresses: Callable[[str], list[str]]) -> dict[str, Line]:
    pairs = [(item, line) for line in layout.lines for item in find_addresses(line.folded_text)]
    tokens = TOKEN_PATTERN.findall(layout.folded_text)
    return {restore_doubled_letters(item, tokens): line for item, line in pairs[:MAX_ADDRESS_COUNT]}


def restore_doubled_letters(address: str, card_tokens: list[str]) -> str:
    """OCR merges doubled letters in small print, so spell each name as the card does."""
    names = [*TOKEN_PATTERN.findall(address.rpartition("@")[0]), get_domain_name(address)]
    for token in card_tokens:
        merged_token = re.sub(r"(.)\1", r"\1", token)
        if merged_token in names and card_tokens.count(merged_token) <= 1:
            address = re.sub(rf"\b{merged_token}\b", token, address, count=1)
    return address


def may_be_misread(address: str, line: Line, domain_names: Collection[str]) -> bool:
    """True if `address` was repaired, or its domain is unknown or nearly one of `domain_names`."""
    name = get_domain_name(address)
    mailbox = address.rpartition("@")[0]
    return (
        any(part not in line.folded_text for part in (mailbox, name))
        or not get_top_level_domain(address)
        or any(
            0 < Levenshtein.distance(name, other_name) <= MAX_MISREAD_CHARACTER_COUNT
            for other_name in domain_names
        )
    )
