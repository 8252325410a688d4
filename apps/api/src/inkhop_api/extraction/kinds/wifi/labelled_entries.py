"""The values on a router sticker or a Wi-Fi sign, each with the label that introduces it."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from typing import Literal

from rapidfuzz import fuzz, process

from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.line import Line
from inkhop_api.extraction.vocabulary import Vocabulary

# The columns of a table are much further apart than its rows.
HORIZONTAL_GAP_DISCOUNT = 4
MIN_MISREAD_LABEL_SIMILARITY = 80
MAX_LINE_COUNT = 100

# "heading" is a label such as "Free Wi-Fi", which the network's name may follow.
Role = Literal["ssid", "password", "username", "heading", "other"]

# The first list that matches a label decides its role.
ROLES_BY_LIST_NAME: dict[str, Role] = {
    "wifi.other_labels": "other",
    "wifi.password_labels": "password",
    "wifi.code_labels": "password",
    "wifi.username_labels": "username",
    "wifi.ssid_labels": "ssid",
    "wifi.wifi_terms": "heading",
}
KEYWORD = rf"(?:{'|'.join(f'<{name}>' for name in ROLES_BY_LIST_NAME)})(?:(?<=wpa|sid)[123])?"
SUFFIX = r"(?:(?:2[.,]4|2|5|6) ?g(?:hz)?|<wifi.label_suffixes>|[12ag](?=\)? ?:))"
QUOTES = '"“”„«»「」『』'
GAP = "[ /()&-]{0,3}"
# The label in a second language, as in "Password / Salasana:", or a remark in brackets.
TRANSLATION = r"(?: ?[/(|] ?[^\W\d][^:=0-9]{1,24}(?=[:=]))?"
# A leader, an arrow, a spaced dash and an opening quote do the work of a colon.
COLON = rf":-(?= )|[:=;\]】…→⇒▶►]|\.\.+|-+>|(?<= )[-|>] |(?=[{QUOTES}]\w)"
LABEL_ENDINGS = (
    rf"{TRANSLATION}\.? ?(?P<colon>{COLON}) ?",
    r"[.!?]?$",
    r"\.? ",
    # A label in Chinese, Japanese, Korean or Thai needs no separator.
    r"(?<=[ก-힣])",
    # "ID.corner", "PW12345678", "Password-maple"
    r"(?<=id|pw)[._)-]|(?<=pw)(?=[0-9])|(?<=password)[.-]",
)
# A run of keywords, as in "Wi-Fi name (SSID)", that is not part of a value such as "Loft_Wifi".
LABEL_TEMPLATE = (
    rf"(?<![a-z0-9_-])(?:(?:{KEYWORD}|<wifi.label_fillers>|{SUFFIX}){GAP}){{0,6}}"
    rf"{KEYWORD}(?:{GAP}{SUFFIX}){{0,3}}\)?(?:{'|'.join(LABEL_ENDINGS)})"
)
COMBINED_LABEL_TEMPLATE = r"(?:<wifi.ssid_labels>|wi-?fi) ?(?:[/&]|and) ?<wifi.password_labels>"
# The last token before a colon, or else the only or first token of a line.
LEADING_TOKEN_PATTERN = re.compile(r"(?:[^:]{0,20}[ -])?(\w{5,}) ?: ?|(\w{5,}[^\W\d])(?: |$)")
QUOTED_PATTERN = re.compile(f"[{QUOTES}] ?(.+?) ?[{QUOTES}]|^['‘](.+)['’]$")
# Dots or an arrow before a value, and a smiley or a remark in brackets after it.
DECORATION_PATTERN = re.compile(
    r"^(?:[ :：…→⇒▶►»•·]|\.{2,}|[-–—=.>]+ )+| (?:\(\D{6,40}|\((?:2\.4|5) ?G(?:Hz)?|[:;]-?)\)$"
    "| ?[♥♡❤☺★☆]+$"
)
# An icon or a label in an unknown script, read as arbitrary characters.
UNREAD_LABEL_PATTERN = re.compile(r"^(?:[^:：]*[:：] ?|.*[^ -ɏ] ?(?=[!-~]{4,}$)|\S (?=\S{4,}$))")


@dataclass(frozen=True)
class Label:
    role: Role | None
    start: int = 0
    end: int = 0
    has_colon: bool = False
    mentions_wifi: bool = False


@dataclass(frozen=True)
class Entry:
    label: Label
    value: str
    line: Line
    is_inline: bool = False


def find_labels(line: Line, vocabulary: Vocabulary) -> list[Label]:
    labels: list[Label] = []
    for match in vocabulary.compile_template(LABEL_TEMPLATE).finditer(line.folded_text):
        if vocabulary.has_match(match[0], COMBINED_LABEL_TEMPLATE):
            # Its two values are told apart by their order, as unlabelled ones are.
            return [] if line.text[match.end() :] else [Label("heading", *match.span())]
        roles = (
            role
            for name, role in ROLES_BY_LIST_NAME.items()
            if vocabulary.has_keyword(match[0], name)
        )
        mentions_wifi = vocabulary.has_keyword(match[0], "wifi.wifi_terms")
        label = Label(next(roles, None), *match.span(), match["colon"] is not None, mentions_wifi)
        # The value of the previous label may hold keywords too: "Network: Cafe WiFi".
        introduces_password = label.end < len(line.text) and vocabulary.has_keyword(
            match[0], "wifi.password_labels"
        )
        if not labels or label.has_colon or (introduces_password and label.start > labels[-1].end):
            labels.append(label)
    return labels


def find_misread_labels(line: Line, vocabulary: Vocabulary) -> list[Label]:
    """Return the label at the start of `line` that is a letter or two from a keyword, if any."""
    if match := LEADING_TOKEN_PATTERN.match(line.folded_text):
        for list_name, role in ROLES_BY_LIST_NAME.items():
            keywords = [
                keyword for keyword in vocabulary.get_phrases(list_name) if len(keyword) > 6
            ]
            if process.extractOne(
                match[1] or match[2],
                keywords,
                scorer=fuzz.ratio,
                score_cutoff=MIN_MISREAD_LABEL_SIMILARITY,
            ):
                return [Label(role, *match.span(), has_colon=bool(match[1]))]
    return []


def read_value(text: str) -> str:
    """Return the quoted part of `text`, or else `text` without a leader and a remark."""
    quoted = QUOTED_PATTERN.search(text)
    value = (quoted[1] or quoted[2]) if quoted else DECORATION_PATTERN.sub("", text).strip(QUOTES)
    return re.sub(" ?_ ?", "_", value)


def read_unlabelled_values(line: Line) -> list[str]:
    parts = re.split(" [/|] ", line.text, maxsplit=2)
    return [read_value(UNREAD_LABEL_PATTERN.sub("", part)) for part in parts]


class EntryReader:
    def __init__(self, layout: Layout) -> None:
        self.layout = layout
        self.labels = {
            line: find_labels(line, layout.vocabulary) for line in layout.lines[:MAX_LINE_COUNT]
        }
        # A value such as "MyPassword" also resembles a keyword, so a well-read label excludes it.
        roles = {label.role for labels in self.labels.values() for label in labels}
        for line, labels in self.labels.items():
            if not labels:
                misread_labels = find_misread_labels(line, layout.vocabulary)
                labels += (label for label in misread_labels if label.role not in roles)

    def list_entries(self) -> list[Entry]:
        """Return the labelled entries, and then the remaining lines as entries without a role."""
        entries = list(self._find_labelled_entries(are_captions=False))
        if not any(entry.label.role == "password" for entry in entries):
            # A framed sign may print each label as a caption under its value.
            captioned_entries = list(self._find_labelled_entries(are_captions=True))
            if {"ssid", "password"} <= {
                entry.label.role for entry in captioned_entries if not entry.is_inline
            }:
                entries = captioned_entries
        assigned_lines = {entry.line for entry in entries if entry.label.role != "heading"}
        return entries + [
            Entry(Label(None, has_colon=":" in line.text), value, line)
            for line in self.labels
            if line not in assigned_lines and self._is_value_line(line, None)
            for value in read_unlabelled_values(line)
            if len(value) > 1
        ]

    def _find_labelled_entries(self, *, are_captions: bool) -> Iterator[Entry]:
        """Yield each label with the text after it, or else with the nearest line."""
        for line, labels in self.labels.items():
            value_ends = [*(label.start for label in labels[1:]), None]
            for label, value_end in zip(labels, value_ends, strict=False):
                text = line.text[label.end : value_end].rstrip(" ,;/|、，-" if value_end else " ")
                # Without a colon the entry is a sentence, whose period is not part of the value.
                if value := read_value(text if label.has_colon else text.removesuffix(".")):
                    yield Entry(label, value, line, is_inline=True)
                elif value_line := self._find_value_line(line, label, are_captions):
                    is_title = label.role == "heading" and not label.has_colon
                    value = (
                        read_unlabelled_values(value_line)[0]
                        if is_title
                        else read_value(value_line.text)
                    )
                    yield Entry(label, value, value_line)

    def _find_value_line(self, label_line: Line, label: Label, is_caption: bool) -> Line | None:
        find_neighbor = self.layout.find_line_above if is_caption else self.layout.find_line_below
        right = self.layout.find_line_right_of(label_line)
        # The colon of an aligned table is a line of its own.
        if right and len(right.text) == 1:
            right = self.layout.find_line_right_of(right)
        neighbor = find_neighbor(label_line)
        # A remark or a translation may stand between a label and its value.
        if neighbor and self._is_annotation(neighbor, label):
            neighbor = find_neighbor(neighbor)
        return min(
            (line for line in (right, neighbor) if line and self._is_value_line(line, label.role)),
            key=lambda line: (
                max(line.left - label_line.right, 0) / HORIZONTAL_GAP_DISCOUNT
                + abs(line.center_y - label_line.center_y)
            ),
            default=None,
        )

    def _is_annotation(self, line: Line, label: Label) -> bool:
        return line.folded_text.startswith("(") or any(
            (other.role, other.start, other.end) == (label.role, 0, len(line.text))
            for other in self.labels.get(line, [])
        )

    def _is_value_line(self, line: Line, role: Role | None) -> bool:
        """Return whether `line` can be the value of a label with `role`."""
        is_label = any(
            label.has_colon
            or (label.start == 0 and not (label.role == "heading" and role in ("ssid", "password")))
            for label in self.labels.get(line, [])
        )
        return len(line.text) > 1 and not (is_label or line.folded_text.startswith("("))
