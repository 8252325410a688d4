"""Read access to the capture of a request: its fields, its items and its sentences."""

import re
from collections import defaultdict
from collections.abc import Mapping
from dataclasses import replace
from datetime import datetime
from decimal import Decimal
from functools import cached_property
from itertools import accumulate

from babel.numbers import get_currency_name, get_currency_symbol

from inkhop_api.chat.corrections import ValueKey, read_field_keys, remove_corrected_sentences
from inkhop_api.chat.dishes import Dish, read_dishes
from inkhop_api.chat.keywords import contains_phrase, get_phrases, normalize_text
from inkhop_api.chat.question import list_significant_words
from inkhop_api.chat.schemas import ChatRequest
from inkhop_api.chat.sentences import Sentence, read_sentences
from inkhop_api.chat.topics import get_subjects, load_topics
from inkhop_api.chat.values import parse_amount, parse_local_time, parse_text
from inkhop_api.extraction.kinds.definition import ChatIntent
from inkhop_api.extraction.kinds.registry import KINDS
from inkhop_api.extraction.vocabulary import Vocabulary, load_vocabulary
from inkhop_api.language_detection import detect_languages

# These bound the text that one request analyzes.
MAX_LINE_COUNT = 1000
MAX_TOTAL_LENGTH = 20_000
MAX_PROSE_LENGTH = 5000
MAX_VALUE_COUNT = 50
CURRENCY_PATTERN = re.compile("[A-Z]{3}")


class Capture:
    def __init__(self, request: ChatRequest) -> None:
        self.kind = request.kind
        self.fields: Mapping[str, object] = request.fields
        self.locale = request.locale
        self.now = parse_local_time(request.local_time)
        self.topics = load_topics(request.kind, self.get_text("bookingType"))
        self._recognized_text = request.recognized_text or ""

    def has_intent(self, intent: ChatIntent) -> bool:
        return intent in KINDS[self.kind].chat_intents

    def get_texts(self, field_name: str) -> list[str]:
        """Return the non-empty texts of a single-value or a list field, each on one line."""
        value = self.fields.get(field_name)
        entries = value[:MAX_VALUE_COUNT] if isinstance(value, list) else [value]
        return list(filter(None, map(parse_text, entries)))

    def get_text(self, field_name: str) -> str:
        return ", ".join(self.get_texts(field_name))

    def get_amount(self, field_name: str) -> Decimal | None:
        return parse_amount(self.fields.get(field_name))

    def get_local_time(self, field_name: str) -> datetime | None:
        return parse_local_time(self.fields.get(field_name))

    def has_clock_time(self, field_name: str) -> bool:
        return ":" in self.get_text(field_name) and not self.fields.get("allDay")

    def get_entries(self, field_name: str) -> list[Mapping[str, object]]:
        """Return the leading objects of a list field whose texts fit in `MAX_TOTAL_LENGTH`."""
        value = self.fields.get(field_name)
        entries = [entry for entry in value if entry] if isinstance(value, list) else []
        ends = accumulate(
            sum(len(parse_text(text)) for text in entry.values()) for entry in entries
        )
        return [entry for entry, end in zip(entries, ends, strict=True) if end <= MAX_TOTAL_LENGTH]

    @property
    def title(self) -> str:
        return self.get_text("name") or self.get_text("merchant") or self.get_text("title")

    @property
    def currency(self) -> str | None:
        code = self.get_text("currency").upper()
        return code if CURRENCY_PATTERN.fullmatch(code) else None

    @property
    def subject_words(self) -> set[str]:
        """The words for the capture and its currency. Another currency is a content word."""
        currency_names = get_phrases("currencies")
        if code := self.currency:
            currency_names = [
                code,
                get_currency_name(code, locale="en"),
                get_currency_symbol(code, "en"),
            ]
        phrases = [self.title, *get_subjects(self.kind), *currency_names]
        stems = list_significant_words(normalize_text(", ".join(phrases)))
        return {word for word in stems if not word[0].isdigit()}

    @cached_property
    def lines(self) -> list[str]:
        """The lines of the body, which holds the user's edits, or else of the recognized text."""
        body = self.fields.get("body")
        text = f"{self.title}\n\n{body}" if parse_text(body) else self._recognized_text
        return list(map(parse_text, text[:MAX_TOTAL_LENGTH].splitlines()[:MAX_LINE_COUNT]))

    @cached_property
    def vocabulary(self) -> Vocabulary:
        return load_vocabulary(detect_languages("\n".join(self.lines)).possible)

    @cached_property
    def dishes(self) -> list[Dish]:
        entries, is_purchase = self.get_entries("items"), self.has_intent("arithmetic")
        return read_dishes(
            entries, self.lines, self.vocabulary, self.currency, is_purchase=is_purchase
        )

    @cached_property
    def sentences(self) -> list[Sentence]:
        """The sentences that no correction contradicts, and then those that only a field has."""
        texts_by_topic = {topic: self.get_texts(topic.field_name) for topic in self.topics}
        field_sentences = []
        for topic in self.topics:
            if topic.value_type == "prose":
                prose = self.read_field_sentences(topic.field_name)
                texts_by_topic[topic] = [sentence.text for sentence in prose]
                field_sentences += prose
        sentences = remove_corrected_sentences(
            self._text_sentences, texts_by_topic, self._read_entry_keys()
        )
        return sentences + [
            sentence
            for sentence in field_sentences
            if not any(
                contains_phrase(other.normalized_text, sentence.normalized_text)
                for other in sentences
            )
        ]

    def read_field_sentences(self, field_name: str) -> list[Sentence]:
        value = self.fields.get(field_name)
        text = value if isinstance(value, str) else "\n\n".join(self.get_texts(field_name))
        lines = list(map(parse_text, text[:MAX_PROSE_LENGTH].splitlines()))
        printed_text = " ".join(sentence.text for sentence in self._text_sentences)
        return [
            sentence if sentence.text in printed_text else replace(sentence, field_name=field_name)
            for sentence in read_sentences(lines, self.vocabulary)[:MAX_VALUE_COUNT]
        ]

    @cached_property
    def _text_sentences(self) -> list[Sentence]:
        sentences = read_sentences(self.lines, self.vocabulary, is_menu=self.has_intent("diets"))
        if not self.get_text("body"):
            return sentences
        printed_text = get_letters(self._recognized_text)
        return [
            sentence
            if get_letters(sentence.text) in printed_text
            else replace(sentence, field_name="body")
            for sentence in sentences
        ]

    def _read_entry_keys(self) -> dict[str, set[ValueKey]]:
        keys_by_name = defaultdict[str, set[ValueKey]](set)
        for item in self.get_entries("items"):
            keys = read_field_keys(parse_text(item.get("price") or item.get("amount")), "amount")
            keys_by_name[normalize_text(parse_text(item.get("name")))] |= keys
        for event in self.get_entries("events"):
            for field_name in ("start", "end"):
                keys = read_field_keys(parse_text(event.get(field_name)), "time")
                keys_by_name[normalize_text(parse_text(event.get("title")))] |= keys
        return keys_by_name


def get_letters(text: str) -> str:
    """Return the letters and digits of `text`, which joining lines and recasing a title keep."""
    return "".join(filter(str.isalnum, text.casefold()))
