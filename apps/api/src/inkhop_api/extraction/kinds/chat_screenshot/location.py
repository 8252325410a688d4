"""The meeting place in a conversation: a proper name after "at", or one with a word like "Café"."""

import re
from collections.abc import Iterator, Sequence

from inkhop_api.extraction.dates.date_spans import DateSpan, find_dates
from inkhop_api.extraction.dates.relative_days import RelativeDay, find_relative_days
from inkhop_api.extraction.dates.time_spans import TimeSpan, find_times
from inkhop_api.extraction.field_values import FieldValue
from inkhop_api.extraction.kinds.chat_screenshot.conversation import Message
from inkhop_api.extraction.kinds.poster.location import is_location
from inkhop_api.extraction.masking import mask_spans
from inkhop_api.extraction.ranking import Candidate, Evidence, rank_candidates
from inkhop_api.extraction.vocabulary import Vocabulary
from inkhop_api.text_folding import fold_text

MAX_LOCATION_MARGIN = 3
MAX_PREPOSITION_LENGTH = 20

LOCATION_WEIGHTS = {
    "prior": -1.5,
    "follows_preposition": 2.0,
    "has_venue_keyword": 2.0,
    "has_several_tokens": 1.0,
    "answers_where": 2.0,
    "is_superseded": -2.5,
}

CAPITALIZED_TOKEN = r"(?!I\b)[A-ZÀ-ÞČĐİŁŘŚŞŠŻŽΆ-ΩЀ-Я][\w'’&-]*"
PROPER_NAME_PATTERN = re.compile(
    rf"\b(?:[0-9]+ )?{CAPITALIZED_TOKEN}"
    rf"(?: (?:(?:&|of|da|de|del|des|di|do|du|la) )?{CAPITALIZED_TOKEN}| [0-9]+\w?\b)*"
)
LOWER_CASE_NAME_TEMPLATE = (
    r"(?=<chat_screenshot.definite_prepositions>)\w+ (?P<name>[a-z']+(?: [a-z']+){1,3})(?! ?[a-z'])"
)
# Han characters, katakana or Hangul before a particle of place, or after the Chinese "at".
CJK_NAME_PATTERN = re.compile(
    r"(?<=在)[一-鿿]{2,12}?(?=[见見等吃]|碰面|集合)|[一-鿿ァ-ー]{2,12}(?=で(?![すしきも])|に?集合)"
    r"|[가-힣]{2,12}(?=에서)"
)


def mask_schedule(message: Message, vocabulary: Vocabulary) -> str:
    """Return the text without days and times, whose capitals would extend a name."""
    text = message.text
    spans: list[DateSpan | TimeSpan | RelativeDay] = [
        *find_dates(text, vocabulary),
        *(span for span in find_times(text, vocabulary) if not span.is_bare_number),
        *find_relative_days(text, vocabulary, message.sent_on),
    ]
    return mask_spans(text, [(span.start, span.end) for span in spans])


def find_locations(message: Message, vocabulary: Vocabulary) -> Iterator[tuple[str, Evidence]]:
    folded_text, masked_text = fold_text(message.text), mask_schedule(message, vocabulary)
    preposition_pattern = vocabulary.compile_template("<chat_screenshot.location_prepositions> $")
    for match in PROPER_NAME_PATTERN.finditer(masked_text):
        name, leading_text = match[0], folded_text[: match.start()][-MAX_PREPOSITION_LENGTH:]
        evidence = {
            "follows_preposition": bool(preposition_pattern.search(leading_text)),
            "has_venue_keyword": " " in name and is_location(fold_text(name), vocabulary),
            "has_several_tokens": sum(token[0].isupper() for token in name.split()) > 1,
        }
        if any(evidence.values()):
            yield name, evidence
    lower_case_pattern = vocabulary.compile_template(LOWER_CASE_NAME_TEMPLATE)
    for match in lower_case_pattern.finditer(fold_text(masked_text)):
        if (name := message.text[slice(*match.span("name"))])[0].islower():
            yield name, {"follows_preposition": True}
    for name in CJK_NAME_PATTERN.findall(masked_text):
        if not vocabulary.has_keyword(name, "chat_screenshot.conversation_terms"):
            yield name, {"follows_preposition": True}


def rank_locations(messages: Sequence[Message], vocabulary: Vocabulary) -> FieldValue[str | None]:
    candidates = []
    is_superseded = False
    for previous, message in reversed(list(zip([None, *messages], messages, strict=False))):
        question = fold_text(previous.text) if previous else ""
        answers_where = vocabulary.has_keyword(question, "poster.location_labels")
        locations = dict(find_locations(message, vocabulary))
        candidates += [
            Candidate(
                name,
                message.lines,
                {**evidence, "answers_where": answers_where, "is_superseded": is_superseded},
            )
            for name, evidence in locations.items()
        ]
        is_superseded |= any(sum(evidence.values()) > 1 for evidence in locations.values())
    return rank_candidates(candidates, LOCATION_WEIGHTS, max_alternative_margin=MAX_LOCATION_MARGIN)
