"""BM25 ranking of the sentences that account for every content word of a question."""

import re
from collections import Counter
from collections.abc import Iterator, Sequence, Set
from dataclasses import dataclass
from enum import IntEnum
from functools import cache
from itertools import pairwise
from typing import Literal

from rank_bm25 import BM25Plus

from inkhop_api.chat.keywords import (
    NUMBER,
    build_alternation,
    compile_template,
    contains_phrase,
    load_synonyms,
    normalize_text,
)
from inkhop_api.chat.question import (
    AnswerType,
    Question,
    list_content_words,
    list_significant_words,
)
from inkhop_api.chat.sentences import Sentence

MAX_RESULT_COUNT = 3
# The look-ahead excludes an age.
DURATION_TEMPLATE = (
    rf"{NUMBER} (?:\S+ )?<minutes|hours|days|weeks|long_units>(?! <age_endings>)|<durations>"
)
UNCOUNTED_TEMPLATE = f"<numbered_labels|currencies> {NUMBER}"
NAME_PATTERN = re.compile(r"\s[A-ZÀ-Þ]|^\w+$")
AGE_TEMPLATE = f"{NUMBER}(?= <long_units> old)"
ALTERNATIVES_TEMPLATE = r"\S+ or (?:<stop_words> )?\S+"

# One sentence, or two consecutive ones.
Passage = tuple[Sentence, ...]


class MatchLevel(IntEnum):
    NONE = 0
    SYNONYM = 1
    LITERAL = 2


@dataclass(frozen=True, eq=False)
class Term:
    """A word or a phrase of a question. A "hint" affects only the ranking."""

    stems: Sequence[str]
    synonyms: Set[str]
    role: Literal["content", "generic", "hint"]

    @property
    def is_light(self) -> bool:
        return bool(compile_template("<light_verbs>").fullmatch(" ".join(self.stems)))

    def match_sentence(self, sentence: Sentence) -> MatchLevel:
        if all(contains_phrase(sentence.search_text, word) for word in self.stems):
            return MatchLevel.LITERAL
        has_synonym = any(contains_phrase(sentence.search_text, phrase) for phrase in self.synonyms)
        return MatchLevel.SYNONYM if has_synonym else MatchLevel.NONE


@cache
def build_term_template() -> str:
    return rf"{build_alternation(load_synonyms())}|\S+"


def list_terms(question: Question) -> Iterator[Term]:
    # A whole quoted sentence shows its own numbers and negations, whichever the question has.
    rest = question.remove_matches(r"[0-9]\S*|<qualifiers>")
    content_words = set(rest.remove_matches(ALTERNATIVES_TEMPLATE).content_words)
    generic_words = set(rest.significant_words)
    hint_words = set(list_significant_words(question.full_text))
    # The 4 of "my 4 year old" must not rank "every 4 hours" above "not for children under 6".
    text = question.remove_matches(AGE_TEMPLATE).text
    for phrase in dict.fromkeys(compile_template(build_term_template()).findall(text)):
        stems, synonyms = phrase.split(), load_synonyms().get(phrase, set())
        if content_words.intersection(stems):
            yield Term(list_significant_words(phrase) or stems, synonyms, "content")
        elif phrase in generic_words or len(stems) > 1:
            yield Term([phrase], synonyms, "generic")
        elif phrase in hint_words or synonyms:
            yield Term(stems, synonyms, "hint")


def has_answer_type(passage: Passage, answer_type: AnswerType | None, *, is_named: bool) -> bool:
    """`is_named` is whether a content word says what is asked for, as in "how much luggage"."""

    def matches(template: str) -> bool:
        return any(sentence.matches(template) for sentence in passage)

    def has_type(other_type: AnswerType) -> bool:
        return has_answer_type(passage, other_type, is_named=is_named)

    times = [value for sentence in passage for value in sentence.times]
    match answer_type:
        case "clock":
            return bool(times) or (is_named and matches(f"(?:{DURATION_TEMPLATE}) <offsets>"))
        case "date":
            return any(sentence.date_spans for sentence in passage) or matches("<day_names>")
        case "time":
            is_relative = is_named and matches(f"{DURATION_TEMPLATE}|<offsets|time_words>")
            return has_type("clock") or has_type("date") or is_relative
        case "duration":
            return (
                matches(DURATION_TEMPLATE)
                or len(times) == 2
                or (is_named and matches("<end_labels>") and has_type("time"))
            )
        case "count":
            text = normalize_text(" ".join(sentence.undated_text for sentence in passage))
            return any(map(str.isdigit, compile_template(UNCOUNTED_TEMPLATE).sub("", text)))
        case "person":
            is_named = is_named and not passage[-1].text.endswith(",")
            return is_named or any(NAME_PATTERN.search(sentence.text) for sentence in passage)
        case "amount":
            has_money = any(sentence.amounts for sentence in passage) or matches("<free_of_charge>")
            return has_money or (is_named and (matches("<price_words>") or has_type("count")))
        case "place":
            return matches("<place_prepositions> [a-z]+|<place_nouns>")
        case _:
            return True


class SentenceSearch:
    def __init__(self, question: Question, sentences: Sequence[Sentence]) -> None:
        self._sentences = sentences
        self._terms = list(list_terms(question))
        self._content_terms = {term for term in self._terms if term.role == "content"}
        self._generic_terms = {term for term in self._terms if term.role == "generic"}
        self._previous_answer = question.previous_answer if question.is_follow_up else ""
        self._levels = {
            sentence: {
                term: level for term in self._terms if (level := term.match_sentence(sentence))
            }
            for sentence in sentences
        }

    @property
    def has_terms(self) -> bool:
        return bool(self._content_terms or self._generic_terms)

    def find_sentences(self, answer_type: AnswerType | None) -> list[Sentence]:
        """Return the best sentence and those that match equally, or else the best two in a row."""
        singles = [(item,) for item in self._sentences if not item.matches("^<salutations>")]
        if passages := self._rank_passages(singles, answer_type):
            best_sentences = [passage[0] for passage in passages[:MAX_RESULT_COUNT]]
            return remove_repetitions(sorted(best_sentences, key=self._sentences.index))
        pairs = [pair for pair in pairwise(self._sentences) if self._are_related(*pair)]
        return list(next(iter(self._rank_passages(pairs, answer_type)), ()))

    def find_related_sentence(self) -> Sentence | None:
        """Return the best sentence that has at least half of the content terms."""
        counts = {
            sentence: len(self._content_terms.intersection(levels))
            for sentence, levels in self._levels.items()
        }
        related = [
            sentence
            for sentence, count in counts.items()
            if 2 * count >= len(self._content_terms) > 0
        ]
        return max(related, key=self._score_sentences().__getitem__) if related else None

    def _rank_passages(
        self, passages: Sequence[Passage], answer_type: AnswerType | None
    ) -> list[Passage]:
        """Return the answering passages that match the same terms as the best one, best first."""
        answers = [passage for passage in passages if self._is_answer(passage, answer_type)]
        if not answers:
            return []
        scores = self._score_sentences()
        answers.sort(key=lambda passage: sum(map(scores.__getitem__, passage)), reverse=True)
        priority = max(map(self._get_priority, answers))
        answers = [passage for passage in answers if self._get_priority(passage) == priority]
        levels = self._get_levels(answers[0])
        return [passage for passage in answers if self._get_levels(passage) == levels]

    def _score_sentences(self) -> dict[Sentence, float]:
        """A term is one token of each sentence that has a synonym, and two if it is literal."""
        documents = [
            [*sentence.text.split(), *Counter(levels).elements()]
            for sentence, levels in self._levels.items()
        ]
        return dict(zip(self._levels, BM25Plus(documents).get_scores(self._terms), strict=True))

    def _get_levels(self, passage: Passage) -> dict[Term, MatchLevel]:
        return {
            term: level for sentence in passage for term, level in self._levels[sentence].items()
        }

    def _get_priority(self, passage: Passage) -> tuple[int, bool, bool]:
        generic_count = len(self._generic_terms.intersection(self._get_levels(passage)))
        return generic_count, not passage[-1].is_heading, self._is_in_previous_answer(passage)

    def _is_in_previous_answer(self, passage: Passage) -> bool:
        return all(sentence.text in self._previous_answer for sentence in passage)

    def _is_answer(self, passage: Passage, answer_type: AnswerType | None) -> bool:
        terms = set(self._get_levels(passage))
        generic_count = len(terms & self._generic_terms)
        if self._content_terms:
            has_terms = self._content_terms <= terms
        elif answer_type in (None, "person", "place"):
            # The "pay" of "what if I pay late?" does not account for the question.
            specific_terms = {term for term in self._generic_terms if not term.is_light}
            required = specific_terms or self._generic_terms
            has_terms = bool(terms) and 2 * len(terms & required) >= len(required)
        else:
            has_terms = generic_count > 0 or not self._generic_terms
        if not has_terms and (
            self.has_terms or not answer_type or not self._is_in_previous_answer(passage)
        ):
            return False
        is_named = bool(self._content_terms) or (answer_type == "clock" and generic_count > 0)
        return has_answer_type(passage, answer_type, is_named=is_named)

    def _are_related(self, first: Sentence, second: Sentence) -> bool:
        """Return whether both have a content term or a time, or `second` is only a value."""
        if all(
            self._content_terms.intersection(self._levels[sentence]) for sentence in (first, second)
        ):
            return True
        if not self._levels[first] and self.has_terms:
            return False
        # The name follows "Yours sincerely,".
        if first.text.endswith(","):
            return True
        stems = list_content_words(normalize_text(second.undated_text))
        return bool(first.times and second.times) or not any(map(str.isalpha, stems))


def remove_repetitions(sentences: Sequence[Sentence]) -> list[Sentence]:
    """Omit each sentence that is a part or a later copy of another."""
    unique = {sentence.normalized_text: sentence for sentence in reversed(sentences)}
    return [
        sentence
        for text, sentence in reversed(unique.items())
        if not any(text != other and contains_phrase(other, text) for other in unique)
    ]
