"""The contact and the messages of a chat, without the app's own text."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import date
from math import inf

from inkhop_api.extraction.dates.date_spans import find_dates
from inkhop_api.extraction.dates.resolution import (
    is_day_first_locale,
    is_plausible_date,
    resolve_date,
)
from inkhop_api.extraction.dates.schedule import add_days
from inkhop_api.extraction.dates.time_spans import find_times
from inkhop_api.extraction.engine import CaptureContext
from inkhop_api.extraction.field_values import FieldValue
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.layout.paragraphs import group_paragraphs
from inkhop_api.extraction.layout.rows import group_rows
from inkhop_api.extraction.layout.screenshots import remove_status_bar
from inkhop_api.extraction.layout.titles import can_be_title
from inkhop_api.extraction.line import Line
from inkhop_api.extraction.ranking import Candidate, rank_candidates
from inkhop_api.extraction.vocabulary import Vocabulary

# Fractions of the image's height and width.
MAX_HEADER_TOP = 0.12
MIN_COMPOSER_TOP = 0.4
MAX_SEPARATOR_CENTER_OFFSET = 0.06
MAX_TIMESTAMP_GAP_MINUTES = 45
MIN_TIMESTAMP_CLUSTER_SIZE = 3
MAX_TIMESTAMP_RELATIVE_HEIGHT = 0.9
MAX_CONTACT_TOKEN_COUNT = 5
MAX_CONTACT_CANDIDATE_COUNT = 2
CONTACT_WEIGHTS = {"height": 8.0}

# OCR reads the delivery ticks after a timestamp as a few arbitrary characters.
TIMESTAMP_PATTERN = re.compile(
    r"(?:[上下]午|午[前後])? ?([0-9]{1,2}):([0-9]{2})(?: ?[ap]\.?m\.?)? ?[^?!.]{0,2}$"
)
# The back arrow and the initial in the avatar, which precede the contact's name.
AVATAR_PATTERN = re.compile(r"^\W*(?:(\w) (?=\1))?")
# "Delivered", "Read 9:12 PM", "last seen yesterday at 23:05"
STATUS_TEMPLATE = (
    r"[\W\d]*<chat_screenshot.statuses>(?:\W*(?:<dates.today>|<dates.yesterday>|<weekday>)"
    r"(?: \D{1,7}(?= [0-9]+:))?)?(?:[\W\d]|[ap]\.? ?m)*"
)


@dataclass(frozen=True)
class Message:
    text: str
    lines: Sequence[Line]
    sent_on: date


@dataclass(frozen=True)
class Conversation:
    contact: FieldValue[str | None]
    messages: list[Message]


def is_composer(line: Line, vocabulary: Vocabulary) -> bool:
    hint = line.folded_text.strip(" .…+")
    return line.region.y > MIN_COMPOSER_TOP and vocabulary.is_keyword(
        hint, "chat_screenshot.composer_hints"
    )


def is_status(line: Line, vocabulary: Vocabulary) -> bool:
    return vocabulary.has_full_match(line.folded_text, STATUS_TEMPLATE)


def find_timestamp_offsets(layout: Layout) -> dict[Line, int]:
    """Return where the timestamp starts in each line that is one or ends in one.

    A time at the end of a message is a timestamp if other lines end in nearly the same time, or
    if its minute is not a multiple of 5, as that of a plan would be.
    """
    matches = {
        line: match
        for line in layout.lines
        if (match := TIMESTAMP_PATTERN.search(line.folded_text))
    }
    minutes = {line: int(match[1]) % 12 * 60 + int(match[2]) for line, match in matches.items()}

    def is_in_cluster(line: Line) -> bool:
        gaps = (abs(other_minutes - minutes[line]) for other_minutes in minutes.values())
        return sum(gap <= MAX_TIMESTAMP_GAP_MINUTES for gap in gaps) >= MIN_TIMESTAMP_CLUSTER_SIZE

    def is_time_proposal(line: Line) -> bool:
        has_message_size = layout.get_relative_height(line) > MAX_TIMESTAMP_RELATIVE_HEIGHT
        return has_message_size and minutes[line] % 15 == 0

    return {
        line: match.start()
        for line, match in matches.items()
        if minutes[line] % 5
        or is_in_cluster(line)
        or (match.start() == 0 and not is_time_proposal(line))
    }


def read_day_separator(line: Line, vocabulary: Vocabulary, context: CaptureContext) -> date | None:
    """Return the day that a centred line such as "Yesterday 18:28" gives the messages below it."""
    if abs(line.region.x + line.region.width / 2 - 0.5) > MAX_SEPARATOR_CENTER_OFFSET:
        return None
    today = context.captured_at.date()
    text = TIMESTAMP_PATTERN.sub("", line.folded_text).strip(" ,·•")
    if text in vocabulary.get_phrases("dates.today"):
        return today
    if text in vocabulary.get_phrases("dates.yesterday"):
        return add_days(today, -1)
    if (weekday := vocabulary.find_number("weekday", text)) is not None:
        return add_days(today, -((today.weekday() - weekday) % 7))
    for span in find_dates(text, vocabulary):
        is_day_first = is_day_first_locale(context.locale)
        day = resolve_date(span, today, is_day_first=is_day_first, direction="past")
        other_tokens = (text[: span.start] + text[span.end :]).replace(",", " ").split()
        is_only_date = all(
            vocabulary.has_keyword(token, "weekday") or len(token) <= 2 for token in other_tokens
        )
        if day.value and is_only_date and is_plausible_date(day.value, today, "future"):
            return day.value
    return None


def rank_contacts(layout: Layout, lines: Sequence[Line]) -> FieldValue[str | None]:
    candidates = [
        Candidate(
            AVATAR_PATTERN.sub("", line.text), [line], {"height": layout.get_relative_height(line)}
        )
        for line in lines
        if line.region.y < MAX_HEADER_TOP
        and can_be_title(line)
        and len(line.text.split()) <= MAX_CONTACT_TOKEN_COUNT
        and not re.search("[?!]", line.text)
        and not find_times(line.text, layout.vocabulary)
    ]
    return rank_candidates(candidates[:MAX_CONTACT_CANDIDATE_COUNT], CONTACT_WEIGHTS)


def read_conversation(layout: Layout, context: CaptureContext) -> Conversation:
    timestamp_offsets = find_timestamp_offsets(layout)
    layout = remove_status_bar(layout)
    keyboard_top = min(
        (line.top for line in layout.lines if is_composer(line, layout.vocabulary)), default=inf
    )

    sent_on = context.captured_at.date()
    days_by_line: dict[Line, date] = {}
    for line in layout.lines:
        if separator_day := read_day_separator(line, layout.vocabulary, context):
            sent_on = separator_day
        elif (
            line.center_y < keyboard_top
            and timestamp_offsets.get(line) != 0
            and not is_status(line, layout.vocabulary)
        ):
            days_by_line[line] = sent_on

    contact = rank_contacts(layout, list(days_by_line))
    lines = [line for line in days_by_line if line not in contact.lines]
    paragraphs = group_paragraphs(replace(layout, rows=group_rows(lines)), lines) if lines else []
    messages = [
        Message(
            " ".join(line.text[: timestamp_offsets.get(line)].strip() for line in paragraph.lines),
            paragraph.lines,
            days_by_line[paragraph.lines[0]],
        )
        for paragraph in paragraphs
    ]
    return Conversation(contact, messages)
