"""Normalization of a typed or transcribed question, and keyword matching on it."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cached_property

from rapidfuzz.distance import OSA
from text_to_num import alpha2digit

from inkhop_api.chat.schemas import MAX_QUESTION_LENGTH, ChatTurn
from inkhop_api.text_folding import fold_text
from inkhop_api.translation.languages import ENGLISH, create_stemmer

RECENT_TURN_COUNT = 8
MAX_CONTENT_WORD_COUNT = 20
# A keyword tolerates one edit from 6 letters and two from 9. Shorter ones are too alike.
MIN_LENGTHS_PER_EDIT = (6, 9)
WORD_PATTERN = re.compile(r"(?<!\S)-\d+|\d+(?:[.,]\d+)?|[%€$£¥]|[^\W\d_]+")
CLITIC_PATTERN = re.compile(r"'(?:s|m|re|ve|ll|d)\b")
NEGATIVE_CONTRACTION_PATTERN = re.compile(r"\b(?:\w+n't|cannot|cant|dont|doesnt|isnt|arent)\b")
MISHEARD_WORDS = {
    "diary": "dairy",
    "derry": "dairy",
    "gait": "gate",
    "tipp": "tip",
    "spit": "split",
    "spilt": "split",
    "cheep": "cheap",
    "vegetation": "vegetarian",
    "veterinarian": "vegetarian",
    "percent": "%",
}
STOP_WORD_PATTERN = re.compile(
    r"a|about|again|all|also|am|an|and|any|anything|anywhere|appears?|are|at|be|by|can|capture"
    r"|card|could|did|do|does|er|exactly|find|for|from|get|give|got|has|have|he|hello|her|here"
    r"|hey|hi|him|his|how|i|if|in|is|it|its|just|know|like|many|me|mention|mentioned|mentions"
    r"|much|my|need|now|of|ok|okay|on|or|our|photo|please|said|say|says|see|shall|she|should|show"
    r"|so|some|something|tell|that|the|their|them|then|there|these|they|this|those|to|uh|um|us"
    r"|want|was|we|were|what|whats|when|where|which|who|will|with|word|would|you|your|1|[%€$£¥]"
    r"|actually|possibly|really|maybe|available"
)

stem_search_word = create_stemmer("ing|ed|es?|(?<!s)s", ("ies$", "y"))


@dataclass(frozen=True)
class Question:
    # Folded, without punctuation, and with numbers as digits.
    words: Sequence[str]
    previous: "Question | None" = None
    previous_answer: str = ""

    @property
    def text(self) -> str:
        return " ".join(self.words)

    @property
    def content_words(self) -> list[str]:
        words = [word for word in self.words if not STOP_WORD_PATTERN.fullmatch(word)]
        return words[:MAX_CONTENT_WORD_COUNT]

    @property
    def is_elliptical(self) -> bool:
        return self.text.startswith(("and ", "what about ", "how about ", "what if ", "or "))

    @cached_property
    def stems(self) -> list[str]:
        return [ENGLISH.stem_word(word) for word in self.words]

    def has_keyword(self, keywords: str) -> bool:
        return bool(self.find_keyword_words(keywords))

    def find_keyword_words(self, keywords: str) -> set[str]:
        """Return the words that match any of `keywords`, which are phrases separated by "|"."""
        matched_words: set[str] = set()
        for keyword in filter(None, keywords.split("|")):
            keyword_stems = [ENGLISH.stem_word(word) for word in keyword.split()]
            for start in range(len(self.words) - len(keyword_stems) + 1):
                end = start + len(keyword_stems)
                if all(map(is_similar_word, self.stems[start:end], keyword_stems)):
                    matched_words.update(self.words[start:end])
        return matched_words

    def get_other_words(self, keywords: str) -> list[str]:
        """Return the content words that match none of `keywords`."""
        matched_words = self.find_keyword_words(keywords)
        return [word for word in self.content_words if word not in matched_words]

    def has_only_keywords(self, keywords: str) -> bool:
        return self.has_keyword(keywords) and not self.get_other_words(keywords)


def is_similar_word(word: str, keyword: str) -> bool:
    # A prefix can invert the meaning ("inexpensive"), so the first letter must be the same.
    if word[0] != keyword[0]:
        return False
    max_edit_count = sum(len(keyword) >= length for length in MIN_LENGTHS_PER_EDIT)
    return OSA.distance(word, keyword, score_cutoff=max_edit_count) <= max_edit_count


def count_matching_words(words: Sequence[str], text: str) -> int:
    """Return how many of `words` occur in `text`, allowing for inflection and misspelling."""
    stems = set(map(stem_search_word, split_words(text)))
    return sum(
        any(is_similar_word(word_stem, stem) for stem in stems)
        for word_stem in map(stem_search_word, words)
    )


def split_words(text: str) -> list[str]:
    return WORD_PATTERN.findall(CLITIC_PATTERN.sub("", fold_text(text)))


def normalize_words(text: str) -> list[str]:
    text = NEGATIVE_CONTRACTION_PATTERN.sub("not", fold_text(text[:MAX_QUESTION_LENGTH]))
    text = alpha2digit(text.replace("per cent", "percent"), "en", threshold=0)
    return [MISHEARD_WORDS.get(word, word) for word in split_words(text)]


def parse_question(text: str, history: Sequence[ChatTurn]) -> Question:
    """Return `text` as a question that links to the recent questions in `history`."""
    previous, previous_answer = None, ""
    for turn in history[-RECENT_TURN_COUNT:]:
        if turn.role == "user":
            previous = Question(normalize_words(turn.text), previous, previous_answer)
        else:
            previous_answer = turn.text
    return Question(normalize_words(text), previous, previous_answer)
