"""Router stickers and Wi-Fi signs."""

import re
from collections.abc import Sequence
from typing import NamedTuple

from inkhop_api.extraction.engine import CaptureContext
from inkhop_api.extraction.field_values import FieldValue, FieldValues, create_field_value
from inkhop_api.extraction.keywords import load_keywords
from inkhop_api.extraction.kinds.wifi.labelled_entries import Entry, find_entries, is_value_line
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.line import Line

KEYWORDS = load_keywords("wifi")


WIFI_LABEL_WEIGHT = 1.0
HEADING_WEIGHT = -2.0
COLON_WEIGHT = 0.5
PROSE_WEIGHT = -2.0
SHORT_PASSWORD_WEIGHT = -1.5
MIN_ENTRY_SCORE = -2.0
MIN_CERTAIN_ENTRY_SCORE = -0.5
MAX_RIVAL_SCORE_GAP = 0.5
MIN_PASSWORD_LENGTH = 8

# Routers print long keys in groups of four, which are typed without the spaces.
GROUPED_KEY_PATTERN = re.compile(r"(?=.*[0-9])(?:\w{4} ){2,}\w{1,4}|[0-9 ]+")
# "Attic_7B3A Attic_7B3A_5G" names two networks.
DUAL_BAND_PATTERN = re.compile(r"^((\S{4})\S*?)[ ,/]+\2\S*$")
# An icon or a label in an unknown script, read as arbitrary characters.
UNREAD_LABEL_PATTERN = re.compile(r"^(?:[^:：]*[:：] ?|.*[^ -ɏ] ?(?=[!-~]{4,}$))")
UNLABELLED_PASSWORD_PATTERN = re.compile(r"(?!www\.|http|@)[!-~]{8,}")
# Glyphs that many typefaces draw alike, where the neighbouring characters do not decide them,
# and a space that may be an underscore.
CONFUSABLE_PATTERN = re.compile(
    r"[0-9][OIl]|[OI][0-9]|[A-Z][01l][A-Z]|[a-z]I|[a-z][01][a-z]|[A-Z0-9] "
)


class Credential(NamedTuple):
    text: str
    line: Line
    is_guess: bool


def parse_wifi(layout: Layout, context: CaptureContext) -> FieldValues:
    text = layout.folded_text
    is_open = bool(KEYWORDS["open_network"].search(text))
    entries = [entry for entry in find_entries(layout) if score_entry(entry) >= MIN_ENTRY_SCORE]
    password = None if is_open else find_password(layout, entries)
    ssid = find_ssid(layout, entries, password)
    is_wep = re.search(r"\bwep\b", text) and "wpa" not in text
    return {
        "ssid": ssid and create_credential_candidate(ssid),
        "password": password and create_credential_candidate(password),
        "security": FieldValue("nopass" if is_open else "WEP" if is_wep else "WPA"),
        "is_wpa3": FieldValue("wpa3" in text and "wpa2" not in text),
    }


def score_entry(entry: Entry) -> float:
    label = entry.label
    has_spaces = " " in entry.value and not GROUPED_KEY_PATTERN.fullmatch(entry.value)
    is_prose = has_spaces and not label.has_colon and (entry.is_inline or label.role == "password")
    return (
        WIFI_LABEL_WEIGHT * label.mentions_wifi
        + HEADING_WEIGHT * (label.role == "heading")
        + COLON_WEIGHT * label.has_colon
        + PROSE_WEIGHT * is_prose
        + SHORT_PASSWORD_WEIGHT
        * (label.role == "password" and len(entry.value) < MIN_PASSWORD_LENGTH)
    )


def select_entry(entries: Sequence[Entry]) -> Credential | None:
    if not (entry := max(entries, key=score_entry, default=None)):
        return None
    value = DUAL_BAND_PATTERN.sub(r"\1", entry.value)
    has_rival = entry.label.role == "password" and any(
        rival.value != entry.value
        and score_entry(rival) >= score_entry(entry) - MAX_RIVAL_SCORE_GAP
        for rival in entries
    )
    return Credential(value, entry.line, has_rival or score_entry(entry) < MIN_CERTAIN_ENTRY_SCORE)


def list_unlabelled_values(layout: Layout, entries: Sequence[Entry]) -> list[Credential]:
    labelled_lines = {entry.line for entry in entries if entry.label.role != "heading"}
    return [
        Credential(value, line, is_guess=True)
        for line in layout.lines
        if line not in labelled_lines and is_value_line(line)
        for part in line.text.split(" / ")
        if len(value := UNREAD_LABEL_PATTERN.sub("", part)) > 1
    ]


def find_password(layout: Layout, entries: Sequence[Entry]) -> Credential | None:
    if password := select_entry([entry for entry in entries if entry.label.role == "password"]):
        is_grouped = GROUPED_KEY_PATTERN.fullmatch(password.text)
        return password._replace(text=password.text.replace(" ", "")) if is_grouped else password
    values = [
        value
        for value in reversed(list_unlabelled_values(layout, entries))
        if UNLABELLED_PASSWORD_PATTERN.fullmatch(value.text)
    ]
    return max(values, key=lambda value: any(map(str.isdigit, value.text)), default=None)


def find_ssid(
    layout: Layout, entries: Sequence[Entry], password: Credential | None
) -> Credential | None:
    ssid_entries = [
        entry
        for entry in entries
        if entry.label.role == "ssid"
        or (entry.label.role == "heading" and (entry.is_inline or not password))
    ]
    if ssid_entries or not password:
        return select_entry(ssid_entries)
    earlier_values = [
        value
        for value in list_unlabelled_values(layout, entries)
        if value.text != password.text
        and (value.line is password.line or value.line.center_y < password.line.top)
    ]
    return earlier_values[-1] if earlier_values else None


def create_credential_candidate(credential: Credential) -> FieldValue[str]:
    text = re.sub(" ?_ ?", "_", credential.text)
    is_uncertain = (
        credential.is_guess or not text.isascii() or bool(CONFUSABLE_PATTERN.search(text))
    )
    return create_field_value(text, [credential.line], is_uncertain=is_uncertain)
