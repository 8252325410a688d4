"""The meeting place in a conversation: a proper name after "at", or one with a word like "Café"."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass

from inkhop_api.extraction.dates.date_spans import find_dates, mask_span
from inkhop_api.extraction.dates.relative_days import find_relative_days
from inkhop_api.extraction.dates.time_spans import find_times
from inkhop_api.extraction.field_values import FieldValue, create_field_value
from inkhop_api.extraction.keywords import load_keywords
from inkhop_api.extraction.kinds.chat_screenshot.conversation import Message
from inkhop_api.extraction.values.addresses import is_address
from inkhop_api.extraction.vocabulary import Vocabulary
from inkhop_api.text_folding import fold_text

KEYWORDS = load_keywords("chat_screenshot")
VENUES = load_keywords("poster")["venues"]

PREPOSITION_WEIGHT = 2
VENUE_WEIGHT = 2
SEVERAL_WORDS_WEIGHT = 1
MIN_SCORE = 2
MIN_CERTAIN_SCORE = 3

CAPITALIZED_WORD = r"(?!I\b)[A-ZÀ-Þ][\w'’&-]*"
PROPER_NAME_PATTERN = re.compile(
    rf"\b(?:[0-9]+ )?{CAPITALIZED_WORD}"
    rf"(?: (?:(?:&|of|da|de|del|des|di|do|du|la) )?{CAPITALIZED_WORD}| [0-9]+\w?\b)*"
)
PREPOSITION_PATTERN = re.compile(rf"(?:{KEYWORDS['location_prepositions'].pattern.pattern}) $")
LOWERCASE_NAME_PATTERN = re.compile(
    rf"(?=(?:{KEYWORDS['definite_prepositions'].pattern.pattern}))\w+ "
    r"(?P<name>[a-z']+(?: [a-z']+){1,3})(?! ?[a-z'])"
)
# Han characters and katakana before a particle of place, or after the Chinese "at".
CJK_NAME_PATTERN = re.compile(
    r"(?<=在)[一-鿿]{2,12}?(?=[见見等吃]|碰面|集合)|[一-鿿ァ-ー]{2,12}(?=で(?![すしきも])|に?集合)"
)


@dataclass(frozen=True)
class Place:
    name: str
    message: Message
    score: int


def mask_schedule(message: Message, vocabulary: Vocabulary) -> str:
    """Return the text without days and times, whose capitals would extend a name."""
    text = message.text
    offsets = [(span.start, span.end) for span in find_dates(text, vocabulary)]
    offsets += [
        (span.start, span.end) for span in find_times(text, vocabulary) if not span.is_bare_number
    ]
    offsets += [
        (day.start, day.end) for day in find_relative_days(text, vocabulary, message.sent_on)
    ]
    for start, end in offsets:
        text = mask_span(text, start, end)
    return text


def find_places(message: Message, vocabulary: Vocabulary) -> Iterator[Place]:
    folded_text, masked_text = fold_text(message.text), mask_schedule(message, vocabulary)
    for match in PROPER_NAME_PATTERN.finditer(masked_text):
        name, has_several_words = fold_text(match[0]), " " in match[0]
        score = (
            PREPOSITION_WEIGHT * bool(PREPOSITION_PATTERN.search(folded_text, 0, match.start()))
            + VENUE_WEIGHT * bool(has_several_words and (VENUES.search(name) or is_address(name)))
            + SEVERAL_WORDS_WEIGHT * has_several_words
        )
        yield Place(match[0], message, score)
    for match in LOWERCASE_NAME_PATTERN.finditer(fold_text(masked_text)):
        yield Place(message.text[match.start("name") : match.end("name")], message, MIN_SCORE)
    for match in CJK_NAME_PATTERN.finditer(masked_text):
        if not KEYWORDS["conversation_words"].search(match[0]):
            yield Place(match[0], message, MIN_SCORE)


def extract_location(messages: Sequence[Message], vocabulary: Vocabulary) -> FieldValue[str] | None:
    """Return the last place that is certainly one, or else the last that may be one."""
    places = [place for message in reversed(messages) for place in find_places(message, vocabulary)]
    best = max(places, key=lambda place: min(place.score, MIN_CERTAIN_SCORE), default=None)
    if not best or best.score < MIN_SCORE:
        return None
    return create_field_value(
        best.name, best.message.lines, is_uncertain=best.score < MIN_CERTAIN_SCORE
    )
