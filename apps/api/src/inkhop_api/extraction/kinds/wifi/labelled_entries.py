"""The "label: value" entries of a router sticker or a Wi-Fi sign."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from typing import Literal

from inkhop_api.extraction.keywords import KeywordList, load_keywords
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.line import Line

KEYWORDS = load_keywords("wifi")
# The columns of a table are much further apart than its rows.
HORIZONTAL_GAP_DISCOUNT = 4

# "heading" is a label such as "Free Wi-Fi", which the network's name may follow.
Role = Literal["ssid", "password", "heading", "other"]

# The first list that matches a label decides its role.
ROLES_BY_LIST_NAME: dict[str, Role] = {
    "other_labels": "other",
    "password_labels": "password",
    # A café's sign may call its network's name a username.
    "username_labels": "heading",
    "ssid_labels": "ssid",
    "wifi_words": "heading",
}
ROLE_WORDS = KeywordList(phrase for name in ROLES_BY_LIST_NAME for phrase in KEYWORDS[name].phrases)
ROLE_WORD = rf"(?:{ROLE_WORDS.pattern.pattern})(?:(?<=wpa|sid)[123])?"
FILLER = rf"(?:{KEYWORDS['label_fillers'].pattern.pattern})"
SUFFIX = rf"(?:(?:2[.,]4|5|6) ?g(?:hz)?|{KEYWORDS['label_suffixes'].pattern.pattern})"
QUOTES = '"“”„«»「」'
GAP = "[ /()&-]{0,3}"
LABEL_ENDINGS = (
    # A leader, an arrow, a spaced dash and an opening quote do the work of a colon.
    rf"\.? ?(?P<colon>[:=;\]】…→⇒▶►]|\.\.+|-+>|(?<= )[-|>] |(?=[{QUOTES}]\w)) ?",
    r"[.!]?$",
    r"\.? ",
    # A label in Chinese, Japanese or Korean needs no separator.
    r"(?<![ -~])",
    # "ID.corner", "PW12345678", "Password-maple"
    r"(?<=id|pw)[._)-]|(?<=pw)(?=[0-9])|(?<=password)-",
)
# A run of label words, as in "Wi-Fi name (SSID)", that is not part of a value such as "Loft_Wifi".
LABEL_PATTERN = re.compile(
    rf"(?<![a-z0-9_-])(?:(?:{ROLE_WORD}|{FILLER}|{SUFFIX}){GAP}){{0,6}}"
    rf"{ROLE_WORD}(?:{GAP}{SUFFIX})*\)?(?:{'|'.join(LABEL_ENDINGS)})"
)
QUOTED_PATTERN = re.compile(f"[{QUOTES}] ?(.+?) ?[{QUOTES}]")
# Dots or an arrow before a value, and a smiley or a remark in brackets after it.
DECORATION_PATTERN = re.compile(r"^(?:[ :：…→⇒▶►»•·]|\.{2,}|[-–—=.>]+ )+| (?:\(\D{6,}|[:;]-?)\)$")


@dataclass(frozen=True)
class Label:
    role: Role
    start: int
    end: int
    has_colon: bool
    mentions_wifi: bool


@dataclass(frozen=True)
class Entry:
    label: Label
    value: str
    line: Line
    is_inline: bool


def find_labels(line: Line) -> list[Label]:
    labels: list[Label] = []
    for match in LABEL_PATTERN.finditer(line.folded_text):
        roles = [
            role for name, role in ROLES_BY_LIST_NAME.items() if KEYWORDS[name].search(match[0])
        ]
        if not roles:
            continue
        mentions_wifi = bool(KEYWORDS["wifi_words"].search(match[0]))
        label = Label(roles[0], *match.span(), match["colon"] is not None, mentions_wifi)
        # The value of the previous label may hold label words too: "Network: Cafe WiFi".
        introduces_value = label.has_colon or (
            label.role == "password" and label.end < len(line.text)
        )
        if not labels or (introduces_value and (label.has_colon or label.start > labels[-1].end)):
            labels.append(label)
    return labels


def is_value_line(line: Line, role: Role | None = None) -> bool:
    """Return whether `line` can be the value of a label with `role`, not a label or a remark."""
    return not line.folded_text.startswith("(") and not any(
        label.has_colon or (label.start == 0 and (role, label.role) != ("ssid", "heading"))
        for label in find_labels(line)
    )


def follows_username(layout: Layout, line: Line) -> bool:
    """On a router, the password after a username is that of the settings page."""
    upper = layout.find_line_above(line)
    text = f"{upper.folded_text if upper else ''} {line.folded_text}"
    return bool(KEYWORDS["username_labels"].search(text)) and (
        len(KEYWORDS["password_labels"].pattern.findall(layout.folded_text)) > 1
    )


def find_entries(layout: Layout) -> Iterator[Entry]:
    """Yield each label with the text after it, or else with the line to its right or below it."""
    for line in layout.lines:
        labels = find_labels(line)
        if labels and follows_username(layout, line):
            labels = [label for label in labels if label.role != "password" or label.mentions_wifi]
        value_ends = [*(label.start for label in labels[1:]), None]
        for label, value_end in zip(labels, value_ends, strict=False):
            text = line.text[label.end : value_end].rstrip(" ,/|" if value_end else " ")
            # Without a colon the entry is a sentence, whose period is not part of the value.
            if value := read_value(text if label.has_colon else text.removesuffix(".")):
                yield Entry(label, value, line, is_inline=True)
            elif value_line := find_value_line(layout, line, label.role):
                yield Entry(label, read_value(value_line.text), value_line, is_inline=False)


def read_value(text: str) -> str:
    """Return the quoted part of `text`, or else `text` without a leader and a remark."""
    quoted = QUOTED_PATTERN.search(text)
    return quoted[1] if quoted else DECORATION_PATTERN.sub("", text).strip(QUOTES)


def find_value_line(layout: Layout, label_line: Line, role: Role) -> Line | None:
    right, lower = layout.find_line_right_of(label_line), layout.find_line_below(label_line)
    neighbors = [
        line for line in (right, lower) if line and len(line.text) > 1 and is_value_line(line, role)
    ]
    return min(
        neighbors,
        key=lambda line: (
            max(line.left - label_line.right, 0) / HORIZONTAL_GAP_DISCOUNT
            + abs(line.center_y - label_line.center_y)
        ),
        default=None,
    )
