"""The fields that a question can ask about, from data/topics.toml."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache, cached_property
from typing import Literal

from inkhop_api.chat.keywords import build_alternation, get_phrases, normalize_text, read_data_file
from inkhop_api.chat.question import AnswerType
from inkhop_api.extraction.fields import CaptureKind

ValueType = Literal["amount", "phone", "place", "prose", "text", "time"]


@dataclass(frozen=True, eq=False)
class FieldTopic:
    """The data file describes the attributes."""

    field_name: str
    label: str
    value_type: ValueType = "text"
    keywords: Sequence[str] = ()
    weak_keywords: Sequence[str] = ()
    default_for: Sequence[AnswerType] = ()
    may_lack_label: bool = False
    answer: str = "The {label} is {value}"

    @cached_property
    def keyword_template(self) -> str:
        return build_alternation(map(normalize_text, self.keywords))

    @cached_property
    def any_keyword_template(self) -> str:
        days = get_phrases("day_parts") if "time" in self.default_for else []
        return build_alternation(map(normalize_text, [*self.keywords, *self.weak_keywords, *days]))


@cache
def load_topic(name: str) -> FieldTopic:
    return FieldTopic(**read_data_file("topics")["topics"][name])


def load_topics(kind: CaptureKind, booking_type: str = "") -> list[FieldTopic]:
    table = read_data_file("topics")["kinds"][kind]
    return list(map(load_topic, table.get(f"{booking_type}_topics", table["topics"])))


def get_subjects(kind: CaptureKind) -> list[str]:
    subjects: list[str] = read_data_file("topics")["kinds"][kind]["subjects"]
    return subjects
