"""The concepts in data/<domain>/<topic>.psv. docs/translation-and-chat.md describes the format."""

import csv
from collections.abc import Mapping
from dataclasses import dataclass
from enum import StrEnum, auto
from functools import cache
from pathlib import Path

from inkhop_api.translation.languages import ENGLISH, LANGUAGES, Language

DATA_DIRECTORY = Path(__file__).parent / "data"


class Domain(StrEnum):
    COMMON = auto()
    MENU = auto()
    SIGNS = auto()
    # A block with one of these words is never translated.
    MEDICINE = auto()


class Role(StrEnum):
    """The part of speech of a concept, as far as word order depends on it."""

    DISH = auto()
    CUT = auto()
    FOOD = auto()
    NOUN = auto()
    ADJECTIVE = auto()
    VERB = auto()
    AUXILIARY = auto()
    TIME = auto()
    UNIT = auto()
    NUMBER = auto()
    PLAIN = auto()
    PARTICLE = auto()
    ARTICLE = auto()
    OF = auto()
    TO = auto()
    WITH = auto()
    WITHOUT = auto()
    PREPOSITION = auto()
    AND = auto()
    OR = auto()
    PLEASE = auto()
    NEGATION = auto()
    PROHIBITION = auto()
    WARNING = auto()


FOOD_ROLES = frozenset({Role.DISH, Role.CUT, Role.FOOD})
NOUN_ROLES = FOOD_ROLES | {Role.NOUN}
INFLECTED_ROLES = NOUN_ROLES | {Role.ADJECTIVE, Role.TIME, Role.UNIT, Role.PLAIN}
ADPOSITION_ROLES = frozenset({Role.TO, Role.WITH, Role.WITHOUT, Role.PREPOSITION})
CONNECTIVE_ROLES = ADPOSITION_ROLES | {Role.OF, Role.AND, Role.OR}
NEGATIVE_ROLES = frozenset({Role.NEGATION, Role.PROHIBITION})
PREDICATE_ROLES = NEGATIVE_ROLES | {Role.VERB, Role.AUXILIARY, Role.PLEASE, Role.WARNING}
CONTENT_ROLES = INFLECTED_ROLES | {Role.VERB, Role.PROHIBITION, Role.WARNING}


@dataclass(frozen=True, eq=False)
class Concept:
    domain: Domain
    role: Role
    tags: frozenset[str]
    # The first synonym of a language is the one that translations use.
    synonyms: Mapping[Language, list[str]]

    def get_text(self, language: Language) -> str:
        return self.synonyms[language][0]

    @property
    def is_negative(self) -> bool:
        return self.role in NEGATIVE_ROLES or self.get_text(ENGLISH).startswith(("no ", "do not "))


def read_concepts(path: Path) -> list[Concept]:
    with path.open(encoding="utf-8", newline="") as file:
        return [
            Concept(
                domain=Domain(path.parent.name),
                role=Role(row["role"]),
                tags=frozenset(row["tags"].split()),
                synonyms={language: row[language.code].split(";") for language in LANGUAGES},
            )
            for row in csv.DictReader(file, delimiter="|")
        ]


@cache
def load_concepts() -> tuple[Concept, ...]:
    paths = sorted(DATA_DIRECTORY.glob("*/*.psv"))
    return tuple(concept for path in paths for concept in read_concepts(path))


@cache
def get_concept(english_text: str) -> Concept:
    """Return the first concept that translates to `english_text`, a constant of the caller."""
    return next(concept for concept in load_concepts() if concept.get_text(ENGLISH) == english_text)
