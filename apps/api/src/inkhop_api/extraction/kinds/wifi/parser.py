"""The name, the password and the security of a network."""

import re
from collections.abc import Iterator, Sequence

from inkhop_api.extraction.engine import CaptureContext
from inkhop_api.extraction.field_values import FieldValue, FieldValues
from inkhop_api.extraction.fields import MAX_SSID_BYTES
from inkhop_api.extraction.kinds.wifi.labelled_entries import Entry, EntryReader
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.layout.paragraphs import merge_adjacent_lines
from inkhop_api.extraction.ranking import Candidate, Evidence, rank_candidates
from inkhop_api.extraction.values.web_addresses import has_web_address
from inkhop_api.text_folding import fold_text

ENTRY_WEIGHTS = {"is_prose": -2.0, "is_message": -4.0, "is_respelled": -1.5}
SSID_WEIGHTS = {
    **ENTRY_WEIGHTS,
    "prior": -1.5,
    "has_label": 4.0,
    "follows_heading": 1.0,
    "has_colon": 1.0,
    "has_ssid_form": 2.0,
    "precedes_password": 2.0,
}
PASSWORD_WEIGHTS = {
    **ENTRY_WEIGHTS,
    "prior": -2.0,
    "has_label": 4.0,
    "label_mentions_wifi": 1.0,
    "has_colon": 0.5,
    "has_password_form": 2.0,
    "has_digit": 0.5,
    "is_last_value": 0.5,
    "has_ssid_form": -1.5,
    "is_too_short": -1.5,
    "follows_username": -1.5,
}
MIN_PASSWORD_LENGTH = 8
MAX_ENTRY_COUNT = 100

# Routers print long keys in groups of four, and signs are letter-spaced. No space is typed.
GROUPED_KEY_PATTERN = re.compile(
    r"(?=.*(?:[0-9][A-Za-z]|[A-Za-z][0-9]))(?:\w{4} ){2,}\w{1,4}|[0-9 ]+|(?:\S ){4,}\S"
)
# "Attic_7B3A Attic_7B3A_5G" and "Attic_2G / 5G" name two networks.
DUAL_BAND_PATTERN = re.compile(r"^((\S{4})\S*?)(?:(?:[ ,/]+| or )\2\S*| ?[,/] ?_?5 ?G(?:Hz)?)$")
SSID_FORM_TEMPLATE = (
    r"_|(?:2\.4|[25]) ?g(?:hz)?$|<wifi.ssid_parts>(?![0-9!])|^<wifi.router_brands>\S"
)
PASSWORD_FORM_PATTERN = re.compile(r"[!-?A-~][!-~]{7,62}")
# In a sentence, a value ends where its script or the clause does: "maple4471 to get online".
SENTENCE_TAIL_TEMPLATE = r"(?<=[!-~]{4})(?: ?[ぁ-힣]|[.,]? <wifi.sentence_tails>|[.,] )"
# Glyphs that many typefaces draw alike, where the neighbouring characters do not decide them.
HOMOGLYPH_PATTERN = re.compile(
    r"(?<=[0-9])[OIl]|[OI](?=[0-9])|(?<=[A-Z])[01l](?=[A-Z])|(?<=[a-z])(?:I|[01](?=[a-z]))"
)
# What each such glyph is if it belongs with its neighbours: digits, capitals or lower case.
AS_DIGIT = str.maketrans("OIl", "011")
AS_CAPITAL = str.maketrans("01l", "OII")
AS_LOWER_CASE = str.maketrans("01I", "oll")


def parse_wifi(sign_layout: Layout, context: CaptureContext) -> FieldValues:
    layout = merge_adjacent_lines(sign_layout)
    text = layout.folded_text
    entries = EntryReader(layout).list_entries()[:MAX_ENTRY_COUNT]
    is_open = layout.vocabulary.has_keyword(text, "wifi.open_network") or any(
        entry.label.role == "password"
        and fold_text(entry.value) in layout.vocabulary.get_phrases("wifi.no_password")
        for entry in entries
    )
    password = FieldValue(None) if is_open else extract_password(layout, entries)
    ssid = extract_ssid(layout, entries, password)
    is_wep = re.search(r"\bwep\b", text) and "wpa" not in text
    return {
        "ssid": ssid,
        "password": password,
        "security": FieldValue("nopass" if is_open else "WEP" if is_wep else "WPA"),
        "is_wpa3": FieldValue("wpa3" in text and "wpa2" not in text),
        "is_enterprise": FieldValue(needs_username(layout, entries, ssid.value)),
    }


def extract_password(layout: Layout, entries: Sequence[Entry]) -> FieldValue[str | None]:
    username_lines = {entry.line for entry in entries if entry.label.role == "username"}
    candidates: list[Candidate[str]] = []
    for entry in entries:
        if entry.label.role not in ("password", None):
            continue
        printed_value = remove_sentence_tail(layout, entry)
        joined_value = printed_value.replace(" ", "")
        value = joined_value if GROUPED_KEY_PATTERN.fullmatch(printed_value) else printed_value
        evidence = {
            **collect_evidence(layout, entry, value),
            "has_label": entry.label.role == "password",
            "label_mentions_wifi": entry.label.mentions_wifi,
            "has_password_form": bool(PASSWORD_FORM_PATTERN.fullmatch(value)),
            "has_digit": any(map(str.isdigit, value)),
            "is_last_value": entry is entries[-1] and not entry.label.role,
            "is_too_short": len(value) < MIN_PASSWORD_LENGTH,
            # On a router, the password after a username is that of the settings page.
            "follows_username": not username_lines.isdisjoint(
                (entry.line, layout.find_line_above(entry.line))
            ),
        }
        # A sign may be lettered in capitals, and may end its sentence with a period.
        spellings = [printed_value, joined_value, value.removesuffix(".")]
        spellings += [value.lower()] if value.isupper() else []
        candidates += create_candidates(entry, value, spellings, evidence)
    return rank_candidates(candidates, PASSWORD_WEIGHTS)


def extract_ssid(
    layout: Layout, entries: Sequence[Entry], password: FieldValue[str | None]
) -> FieldValue[str | None]:
    # A café's sign may call its network's name a username.
    has_ssid_label = any(map(is_labelled_ssid, entries))
    roles = ("ssid", "heading", None) if has_ssid_label else ("username", "heading", None)
    entries = [
        entry for entry in entries if entry.label.role in roles and not is_source(entry, password)
    ]
    preceding_lines = [
        entry.line
        for entry in entries
        for line in password.lines
        if layout.lines.index(entry.line) <= layout.lines.index(line)
    ]
    preceding_line = max(preceding_lines, key=layout.lines.index, default=None)
    candidates: list[Candidate[str]] = []
    for entry in entries:
        value = DUAL_BAND_PATTERN.sub(r"\1", remove_sentence_tail(layout, entry))
        evidence = {
            **collect_evidence(layout, entry, value),
            "has_label": is_labelled_ssid(entry),
            "follows_heading": bool(entry.label.role) and not is_labelled_ssid(entry),
            "precedes_password": entry.line is preceding_line and not is_labelled_ssid(entry),
        }
        if len(value.encode()) <= MAX_SSID_BYTES:
            spellings = [value.replace(" ", "_"), value.replace(" ", "")]
            candidates += create_candidates(entry, value, spellings, evidence)
    return rank_candidates(candidates, SSID_WEIGHTS, is_equivalent=are_bands_of_one_router)


def is_labelled_ssid(entry: Entry) -> bool:
    label = entry.label
    return label.role == "ssid" or (label.role == "heading" and label.has_colon)


def is_source(entry: Entry, password: FieldValue[str | None]) -> bool:
    """Return whether `password` was read from the text of `entry`, with or without its spaces."""
    spellings = (entry.value, entry.value.replace(" ", ""))
    return entry.line in password.lines and not entry.is_inline and password.value in spellings


def are_bands_of_one_router(ssid: str, other_ssid: str) -> bool:
    names = (
        re.sub(r"2[.,]?4|[25]|g(?:hz)?|[\W_]", "", name.lower()) for name in (ssid, other_ssid)
    )
    return len(set(names)) == 1


def remove_sentence_tail(layout: Layout, entry: Entry) -> str:
    tail = layout.vocabulary.compile_template(SENTENCE_TAIL_TEMPLATE).search(fold_text(entry.value))
    is_sentence = entry.is_inline and not entry.label.has_colon
    return entry.value[: tail.start()] if tail and is_sentence else entry.value


def collect_evidence(layout: Layout, entry: Entry, value: str) -> Evidence:
    label, text, vocabulary = entry.label, fold_text(value), layout.vocabulary
    is_explicit = entry.is_inline and label.has_colon
    is_labelled_token = label.role in ("ssid", "password") and " " not in value
    is_phrase = re.fullmatch(r"[^\d_]+", text) and vocabulary.has_keyword(text, "wifi.messages")
    is_contact_detail = has_web_address(entry.line.folded_text) or re.search(
        "[0-9]:[0-9]{2}", entry.line.text
    )
    # The token under a label is its value even if it is a greeting: "Password", "welcome".
    is_message = (
        (is_phrase and entry.is_inline) if is_labelled_token else (is_phrase or is_contact_detail)
    )
    return {
        "has_colon": label.has_colon,
        "has_ssid_form": label.role != "password"
        and vocabulary.has_match(text, SSID_FORM_TEMPLATE),
        "is_prose": " " in value and entry.is_inline and not label.has_colon,
        "is_message": bool(is_message) and not is_explicit,
    }


def create_candidates(
    entry: Entry, value: str, spellings: Sequence[str], evidence: Evidence
) -> Iterator[Candidate[str]]:
    """Yield `value`, and for a labelled one the `spellings` that OCR may have misread."""
    respelled_value = HOMOGLYPH_PATTERN.sub(swap_homoglyph, value)
    # A space after a capital or a digit may be an underscore, and a period may end a sentence.
    has_unclear_punctuation = bool(re.search(r"[A-Z0-9] |\.$", value))
    may_be_misread = respelled_value != value or has_unclear_punctuation or not value.isascii()
    is_guess = may_be_misread or not evidence["has_label"]
    yield Candidate(value, [entry.line], evidence, is_guess=is_guess)
    if evidence["has_label"] and not evidence["is_message"]:
        for spelling in (respelled_value, *spellings):
            yield Candidate(spelling, [entry.line], {**evidence, "is_respelled": True})


def swap_homoglyph(match: re.Match[str]) -> str:
    before, after = match.string[: match.start()][-1:], match.string[match.end() :][:1]
    if before.islower():
        return match[0].translate(AS_DIGIT if match[0] == "O" else AS_LOWER_CASE)
    return match[0].translate(AS_DIGIT if before.isdigit() or after.isdigit() else AS_CAPITAL)


def needs_username(layout: Layout, entries: Sequence[Entry], ssid: str | None) -> bool:
    """A router's sticker also prints a username, with a second password, for its settings page."""
    default_usernames = layout.vocabulary.get_phrases("wifi.default_usernames")
    has_username = any(
        entry.label.role == "username"
        and entry.value != ssid
        and (entry.label.has_colon or " " not in entry.value)
        and fold_text(entry.value) not in default_usernames
        for entry in entries
    )
    password_count = sum(entry.label.role == "password" for entry in entries)
    is_router = any(entry.label.role == "other" for entry in entries) or password_count > 1
    is_declared = layout.vocabulary.has_keyword(layout.folded_text, "wifi.enterprise_security")
    return is_declared or (has_username and password_count > 0 and not is_router)
