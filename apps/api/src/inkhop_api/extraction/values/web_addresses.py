"""The email addresses and websites in folded text."""

import re

from tldextract import TLDExtract

from inkhop_api.extraction.vocabulary import COMMON_VOCABULARY

# "M.Sc", "Lic.No" and "Co.Ltd" end in top-level domains.
MAX_ABBREVIATION_LENGTH = 6

FREQUENT_SUFFIXES = COMMON_VOCABULARY.get_phrases("web.frequent_suffixes")
SHARED_DOMAIN_NAMES = COMMON_VOCABULARY.get_phrases("web.shared_domains")

# OCR puts spaces around a dot, and reads a dot as a comma.
MISREAD_DOT_PATTERN = COMMON_VOCABULARY.compile_template(
    r" ?[.,] ?(?=<web.frequent_suffixes>(?:$|[./]))|(?<=www)[., ]{1,3}| \.(?=[a-z])"
)
HOST = r"(?:[a-z0-9-]{1,63}\.){1,6}[a-z]{2,}"
EMAIL_PATTERN = re.compile(
    r"(?<![a-z0-9_.+-])(?:e-?mail[.-])?"
    r"((?:(?:^|(?<=: )|(?<=:))(?!e?mail|correo)[a-z]{3,}\. )?[a-z0-9_.+-]+)"
    rf"(?: @ |@ ?| @)({HOST})"
)
# A network's name or a phone number in front of a social handle: "Instagram @ada.studio".
HANDLE_CONTEXT_PATTERN = COMMON_VOCABULARY.compile_template(
    r"<web.shared_domains>|(?:[0-9]+[.-])*[0-9]{1,4}"
)
PREFIX = r"https?:?//(?:www\.)?|www\."
WEBSITE_PATTERN = re.compile(
    rf"(?:(?P<prefix>{PREFIX})|(?<![a-z0-9@._-]))(?P<host>{HOST})(?![a-z0-9._-]*@)(?:/[!-~]*)?"
)

# These arguments select the bundled public suffix list. The defaults download one.
split_address = TLDExtract(suffix_list_urls=(), cache_dir=None, extra_suffixes=["example"])


def find_emails(folded_text: str) -> list[str]:
    if "@" not in folded_text:
        return []
    return [
        f"{local_part.lstrip('.-').replace(' ', '')}@{host}"
        for local_part, host in EMAIL_PATTERN.findall(MISREAD_DOT_PATTERN.sub(".", folded_text))
        if not HANDLE_CONTEXT_PATTERN.fullmatch(local_part)
    ]


def find_websites(folded_text: str) -> list[str]:
    text = MISREAD_DOT_PATTERN.sub(".", folded_text)
    matches = WEBSITE_PATTERN.finditer(EMAIL_PATTERN.sub("", text) if "@" in text else text)
    return [re.sub("^(https?)//", r"\1://", match[0]) for match in matches if is_website(match)]


def is_website(match: re.Match[str]) -> bool:
    """Most suffixes are also words, as in "open.now", so such a host must fill its text."""
    if match["prefix"] or (suffix := get_top_level_domain(match["host"])) in FREQUENT_SUFFIXES:
        return True
    if match[0] == match.string:
        return bool(suffix) and len(get_domain_name(match["host"])) > 2
    is_country_code = len(suffix) == 2
    return is_country_code and len(match["host"]) > MAX_ABBREVIATION_LENGTH


def find_explicit_addresses(folded_text: str) -> list[str]:
    """Omits a site without "www.", which may be a company's name or an item like "choc.milk.lt"."""
    websites = [website for website in find_websites(folded_text) if "ww." in website]
    return [*websites, *find_emails(folded_text)]


def has_web_address(folded_text: str) -> bool:
    return bool(find_emails(folded_text) or find_websites(folded_text))


def get_domain_name(address: str) -> str:
    """Return the registered name of an email or web address: "acme" for "a@mail.acme.co.uk"."""
    parts = split_address(address)
    # tldextract takes a misread suffix for the registered name.
    return parts.domain if parts.suffix else parts.subdomain.rpartition(".")[2]


def get_top_level_domain(address: str) -> str:
    """Return "uk" for "a@acme.co.uk", and "" if the top-level domain does not exist."""
    return split_address(address).suffix.rpartition(".")[2]


def is_shared_domain(address: str) -> bool:
    """Return whether `address` is at a mail provider or a social network."""
    return get_domain_name(address) in SHARED_DOMAIN_NAMES
