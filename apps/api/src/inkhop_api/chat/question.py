"""A question as normalized words, from which a handler removes those that it accounts for."""

import re
from collections.abc import Sequence, Set
from dataclasses import dataclass, replace
from typing import Literal, Self

from rapidfuzz import process
from rapidfuzz.distance import OSA

from inkhop_api.chat.keywords import (
    NUMBER,
    compile_template,
    convert_number_words,
    get_phrases,
    normalize_text,
)
from inkhop_api.chat.schemas import MAX_QUESTION_LENGTH, ChatTurn

RECENT_TURN_COUNT = 8
# Shorter stems are too alike for one edit to indicate a misspelling.
MIN_CORRECTED_LENGTH = 7
# The stemmer keeps the suffixes of "blurry" and "chocolatey".
ADJECTIVE_SUFFIX_PATTERN = re.compile("(?<=[a-z]{4})(?:i|ey)$")
REMOVED_WORD = "_"

AnswerType = Literal["duration", "clock", "date", "time", "count", "amount", "place", "person"]
# The first match applies. "time" is a date or a clock time.
TEMPLATES_BY_ANSWER_TYPE: dict[AnswerType, str] = {
    "duration": "<asks_duration>",
    "clock": "<asks_clock>",
    "date": "<asks_date>",
    "time": "<asks_time>|^when|when$",
    "count": "<asks_count>",
    "place": "<asks_place>",
    "person": r"^(?:\S+ ){0,2}<asks_person>|<asks_person> <stop_words>",
    "amount": "<asks_amount>|<amount_endings>$|^<payment_openers> .* <payment_verbs>$",
}
TIME_TYPES = ("clock", "date", "time")
STOP_LISTS = "|".join(["stop_words", *(f"asks_{name}" for name in TEMPLATES_BY_ANSWER_TYPE)])


def list_significant_words(normalized_text: str) -> list[str]:
    """Return the generic words and the content words."""
    return compile_template(f"<{STOP_LISTS}>").sub("", normalized_text).split()


def list_content_words(normalized_text: str) -> list[str]:
    return compile_template(f"<{STOP_LISTS}|generic_words>").sub("", normalized_text).split()


@dataclass(frozen=True)
class Question:
    source_text: str
    text: str
    # `text` before any removal, in which words are classified.
    full_text: str
    # The words for the capture itself, such as "flight", which every answer accounts for.
    subject_words: Set[str]
    previous: "Question | None" = None
    previous_answer: str = ""

    @property
    def content_words(self) -> list[str]:
        """The remaining words that an answer must account for."""
        return self._select_remaining(list_content_words(self.full_text))

    @property
    def significant_words(self) -> list[str]:
        return self._select_remaining(list_significant_words(self.full_text))

    @property
    def answer_type(self) -> AnswerType | None:
        for answer_type, template in TEMPLATES_BY_ANSWER_TYPE.items():
            if compile_template(template).search(self.full_text):
                return answer_type
        return None

    @property
    def thread(self) -> "list[Question]":
        """This question, and the earlier ones that it continues with "and" or "what about"."""
        if self.previous and self.matches("^<follow_up_openers>|<follow_up_endings>$"):
            return [self, *self.previous.thread]
        return [self]

    @property
    def thread_answer_type(self) -> AnswerType | None:
        return next(filter(None, (question.answer_type for question in self.thread)), None)

    @property
    def is_follow_up(self) -> bool:
        return len(self.thread) > 1 or bool(self.previous and self.matches("<pronouns>"))

    def matches(self, template: str) -> bool:
        return bool(self.find_match(template))

    def find_match(self, template: str) -> re.Match[str] | None:
        return compile_template(template).search(self.text)

    def remove_matches(self, template: str) -> Self:
        return replace(self, text=compile_template(template).sub(REMOVED_WORD, self.text))

    def matches_only(self, template: str) -> bool:
        return self.matches(template) and not self.remove_matches(template).significant_words

    def split_at(self, template: str) -> list[Self]:
        parts = compile_template(template).split(self.text)
        return [replace(self, text=part.strip()) for part in parts]

    def replace_text(self, normalized_text: str) -> Self:
        text = " ".join(normalized_text.replace(REMOVED_WORD, "").split())
        return replace(self, text=text, full_text=text)

    def _select_remaining(self, stems: Sequence[str]) -> list[str]:
        selected_words = set(stems) - self.subject_words
        return [word for word in self.text.split() if word in selected_words]


def parse_question(
    source_text: str, history: Sequence[ChatTurn], subject_words: Set[str], known_words: Set[str]
) -> Question:
    """Return a question that links to those in `history`, spelled as in `known_words`."""
    previous, previous_answer = None, ""

    def create_question(source_text: str) -> Question:
        source_text = expand_number_follow_up(source_text[:MAX_QUESTION_LENGTH], previous)
        stems = normalize_text(source_text).split()
        text = " ".join(correct_spelling(word, known_words) for word in stems)
        is_habitual = compile_template(r"<habit_openers> (?:\S+ )?<meals>").search(text)
        subjects = subject_words - set(get_phrases("meals") if is_habitual else ())
        return Question(source_text, text, text, subjects, previous, previous_answer)

    for turn in history[-RECENT_TURN_COUNT:]:
        if turn.role == "user":
            previous = create_question(turn.text)
        else:
            previous_answer = turn.text
    return create_question(source_text)


def correct_spelling(word: str, known_words: Set[str]) -> str:
    if word in known_words or not word.isalpha() or not list_content_words(word):
        return word
    if (noun := ADJECTIVE_SUFFIX_PATTERN.sub("", word)) in known_words:
        return noun
    if len(word) < MIN_CORRECTED_LENGTH:
        return word
    match = process.extractOne(word, list(known_words), scorer=OSA.distance, score_cutoff=1)
    return match[0] if match else word


def expand_number_follow_up(source_text: str, previous: Question | None) -> str:
    """Return the previous question with its only number replaced, for "what about 3?"."""
    pattern = compile_template(f"<follow_up_openers> ({NUMBER})")
    if not previous or not (match := pattern.fullmatch(normalize_text(source_text))):
        return source_text
    text, number_count = re.subn(NUMBER, match[1], convert_number_words(previous.source_text))
    return text if number_count == 1 else source_text
