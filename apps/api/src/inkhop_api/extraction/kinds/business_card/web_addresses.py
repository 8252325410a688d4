"""The email addresses and the website of a business card."""

import re

from babel import Locale
from email_validator import EmailNotValidError, validate_email
from rapidfuzz.distance import Levenshtein

from inkhop_api.extraction.field_values import FieldValue, create_field_value
from inkhop_api.extraction.keywords import load_keywords
from inkhop_api.extraction.layout.page import Layout

KEYWORDS = load_keywords("business_card")
MAX_MISREAD_CHARACTER_COUNT = 2

COUNTRY_DOMAINS = {str(code).lower() for code in Locale("en").territories} | {"uk"}
TOP_LEVEL_DOMAINS = KEYWORDS["top_level_domains"].phrases | COUNTRY_DOMAINS
PUBLIC_SUFFIXES = KEYWORDS["second_level_domains"].phrases | TOP_LEVEL_DOMAINS

# OCR puts spaces around "@" and before a dot, and reads a dot as a comma.
LOOSE_PUNCTUATION_PATTERN = re.compile(
    rf"(?: ?[.,] ?)(?=(?:{KEYWORDS['top_level_domains'].pattern.pattern})(?:$|[./]))"
    r"|(?<=www)[., ]{1,3}| \.(?=[a-z])"
)
DOMAIN = r"(?:[a-z0-9-]+\.)+[a-z]{2,}"
EMAIL_PATTERN = re.compile(
    rf"(?<![a-z0-9_.+-])(?:e-?mail[.-])?([a-z0-9_.+-]+)(?: @ |@ ?| @)({DOMAIN})"
)
# A network's name or a phone number in front of a social handle: "Instagram @ada.studio".
HANDLE_CONTEXT_PATTERN = re.compile(
    rf"{KEYWORDS['shared_domains'].pattern.pattern}|(?:[0-9]+[.-])*[0-9]{{1,4}}"
)
WEBSITE_PATTERN = re.compile(
    rf"(?:(?P<prefix>https?://(?:www\.)?|www\.)|(?<![a-z0-9@._-]))(?P<domain>{DOMAIN})"
    r"(?![a-z0-9._-]*@)(?:/[!-~]*)?"
)


def repair_punctuation(folded_text: str) -> str:
    return LOOSE_PUNCTUATION_PATTERN.sub(".", folded_text)


def has_known_ending(domain: str) -> bool:
    return domain.rpartition(".")[2] in TOP_LEVEL_DOMAINS


def get_domain_name(address: str) -> str:
    """Return the registered name of an email or web address: "acme" for "a@mail.acme.co.uk"."""
    host = re.sub(r"^(?:[^/]*@|https?://)?(?:www\.(?=[^/]*\.))?", "", address).partition("/")[0]
    labels = host.split(".")[:-1]
    return next((label for label in reversed(labels) if label not in PUBLIC_SUFFIXES), labels[0])


def is_shared_domain(address: str) -> bool:
    return get_domain_name(address) in KEYWORDS["shared_domains"].phrases


def is_valid_email(address: str) -> bool:
    try:
        validate_email(address, check_deliverability=False)
    except EmailNotValidError:
        return False
    return has_known_ending(address)


def find_emails(folded_text: str) -> list[str]:
    matches = EMAIL_PATTERN.findall(repair_punctuation(folded_text)) if "@" in folded_text else []
    return [
        f"{local_part.lstrip('.-')}@{domain}"
        for local_part, domain in matches
        if not HANDLE_CONTEXT_PATTERN.fullmatch(local_part)
    ]


def find_websites(folded_text: str) -> list[str]:
    return [
        match[0]
        for match in WEBSITE_PATTERN.finditer(
            EMAIL_PATTERN.sub("", repair_punctuation(folded_text))
        )
        # The length excludes abbreviations such as "M.Sc" and "Lic.No".
        if match["prefix"] or (has_known_ending(match["domain"]) and len(match["domain"]) > 5)
    ]


def have_conflicting_domains(addresses: list[str]) -> bool:
    """Return whether two domains differ so little that one of them is probably misread."""
    names = {get_domain_name(address) for address in addresses}
    return any(
        0 < Levenshtein.distance(name, other_name) <= MAX_MISREAD_CHARACTER_COUNT
        for name in names
        for other_name in names
    )


def extract_web_addresses(layout: Layout) -> tuple[list[FieldValue[str]], FieldValue[str] | None]:
    """Return the email addresses and the website. A social profile ranks last as a website."""
    emails = {email: line for line in layout.lines for email in find_emails(line.folded_text)}
    websites = {url: line for line in layout.lines for url in find_websites(line.folded_text)}
    has_conflict = have_conflicting_domains([*emails, *websites])
    email_candidates = [
        create_field_value(email, [line], is_uncertain=has_conflict or not is_valid_email(email))
        for email, line in emails.items()
    ]
    if not websites:
        return email_candidates, None
    url = min(
        websites, key=lambda url: (is_shared_domain(url), not url.startswith(("www", "http")))
    )
    return email_candidates, create_field_value(url, [websites[url]], is_uncertain=has_conflict)
