"""Detection of printed sentences that hold a value which the user has since corrected.

A request has only the current values, so a value counts as corrected if no sentence prints it.
"""

import re
from collections.abc import Iterator, Mapping, Sequence, Set
from datetime import time

from rapidfuzz import fuzz

from inkhop_api.chat.keywords import contains_phrase, normalize_text
from inkhop_api.chat.question import list_content_words
from inkhop_api.chat.sentences import DIGIT_RUN_PATTERN, Sentence
from inkhop_api.chat.topics import FieldTopic, ValueType
from inkhop_api.chat.values import parse_amount, parse_local_time

MIN_SIMILARITY = 75
MIN_COMPARED_LENGTH = 5
MAX_COMPARED_LENGTH = 200
MIN_COMPOSED_WORD_COUNT = 3
# A printed phone number may lack the country code and the area code of its field.
PHONE_SUFFIX_LENGTH = 7

TextsByTopic = Mapping[FieldTopic, Sequence[str]]
# A comparable part of a value. Each Python type is one kind of part: an amount, a year, a month
# with its day, a time on the 12-hour clock, or the end of a phone number.
ValueKey = object


def remove_corrected_sentences(
    sentences: Sequence[Sentence],
    texts_by_topic: TextsByTopic,
    keys_by_entry_name: Mapping[str, Set[ValueKey]],
) -> list[Sentence]:
    """`keys_by_entry_name` has the values of each item or event, by its normalized name."""
    printed_keys = {sentence: read_printed_keys(sentence) for sentence in sentences}
    replaced_keys = set(find_replaced_keys(printed_keys, texts_by_topic))
    outdated_sentences = {
        *find_reworded_sentences(sentences, texts_by_topic),
        *find_outdated_entries(printed_keys, keys_by_entry_name),
    }
    return [
        sentence
        for sentence, keys in printed_keys.items()
        if sentence not in outdated_sentences and not keys & replaced_keys
    ]


def read_field_keys(text: str, value_type: ValueType) -> set[ValueKey]:
    if value_type == "amount" and (amount := parse_amount(text)):
        return {amount}
    if value_type == "time" and (value := parse_local_time(text)):
        clocks = [] if value.time() == time.min else [time(value.hour % 12, value.minute)]
        return {value.year, (value.month, value.day), *clocks}
    return {get_phone_suffix(text)} if value_type == "phone" else set()


def read_printed_keys(sentence: Sentence) -> set[ValueKey]:
    dates = [reading for span in sentence.date_spans for reading in span.readings]
    return {
        *(amount.value for amount in sentence.amounts),
        *(reading.year for reading in dates if reading.year),
        *((reading.month, reading.day) for reading in dates),
        *(time(clock.hour % 12, clock.minute) for clock in sentence.times),
        *map(get_phone_suffix, DIGIT_RUN_PATTERN.findall(sentence.text)),
    }


def get_phone_suffix(text: str) -> str:
    return re.sub("[^0-9]", "", text)[-PHONE_SUFFIX_LENGTH:]


def select_same_type(keys: Set[ValueKey], reference: ValueKey) -> set[ValueKey]:
    return {key for key in keys if type(key) is type(reference)}


def find_replaced_keys(
    printed_keys: Mapping[Sentence, Set[ValueKey]], texts_by_topic: TextsByTopic
) -> Iterator[ValueKey]:
    """Yield the printed values that a corrected amount, time or phone number may have had."""
    field_keys = [
        (topic, key)
        for topic, texts in texts_by_topic.items()
        for text in texts
        for key in read_field_keys(text, topic.value_type)
    ]
    current_keys = {key for _, key in field_keys}
    for topic, key in field_keys:
        if any(key in keys for keys in printed_keys.values()):
            continue
        candidates = {
            sentence: other_keys
            for sentence, keys in printed_keys.items()
            if (other_keys := select_same_type(keys - current_keys, key))
        }
        labelled = [sentence for sentence in candidates if sentence.matches(topic.keyword_template)]
        for sentence in labelled or (list(candidates) if topic.may_lack_label else []):
            yield from candidates[sentence]


def find_outdated_entries(
    printed_keys: Mapping[Sentence, Set[ValueKey]], keys_by_entry_name: Mapping[str, Set[ValueKey]]
) -> Iterator[Sentence]:
    """Yield the sentences that name an item or an event with another price or time."""
    for sentence, keys in printed_keys.items():
        if keys and any(
            select_same_type(keys - entry_keys, key)
            for name, entry_keys in keys_by_entry_name.items()
            if contains_phrase(sentence.normalized_text, name)
            for key in entry_keys - keys
        ):
            yield sentence


def find_reworded_sentences(
    sentences: Sequence[Sentence], texts_by_topic: TextsByTopic
) -> Iterator[Sentence]:
    """Yield the sentences that resemble a corrected text or have its label, and are in no field."""
    values = [
        (topic, normalize_text(text))
        for topic, texts in texts_by_topic.items()
        for text in texts
        if topic.value_type in ("place", "prose", "text") and topic.field_name != "timeZone"
    ]
    printed_text = " ".join(sentence.normalized_text for sentence in sentences)
    field_text = " ".join(value for _, value in values)
    candidates = [
        sentence
        for sentence in sentences
        if not contains_phrase(field_text, sentence.normalized_text)
    ]
    for topic, value in values:
        is_prose = topic.value_type == "prose"
        if contains_phrase(printed_text, value) or (
            not is_prose and is_composed(value, printed_text)
        ):
            continue
        # "Gate A9" holds the gate, and "Gate closes 12:45" does not.
        label = topic.keyword_template + ("" if is_prose else " (?:[a-z]{1,3} )?[0-9]+")
        for sentence in candidates:
            if sentence.matches(label) or is_similar(value, sentence.normalized_text):
                yield sentence


def is_composed(value: str, printed_text: str) -> bool:
    """Return whether `value`, such as "Dinner with Lena", was put together from printed words."""
    has_words = all(contains_phrase(printed_text, word) for word in list_content_words(value))
    return has_words and len(value.split()) >= MIN_COMPOSED_WORD_COUNT


def is_similar(value: str, text: str) -> bool:
    if min(len(value), len(text)) < MIN_COMPARED_LENGTH:
        return False
    return bool(fuzz.partial_ratio(value[:MAX_COMPARED_LENGTH], text, score_cutoff=MIN_SIMILARITY))
