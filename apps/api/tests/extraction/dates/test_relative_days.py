from datetime import date

import pytest

from inkhop_api.extraction.dates.relative_days import find_relative_days
from inkhop_api.extraction.vocabulary import load_vocabulary

VOCABULARY = load_vocabulary(frozenset({"de", "es", "fr", "it", "ja", "nl", "pt", "zh"}))
TUESDAY = date(2027, 1, 12)


@pytest.mark.parametrize(
    ("text", "expected_offset"),
    [
        ("tonight", 0),
        ("demain", 1),
        ("mañana por la mañana", 1),
        ("pasado mañana", 2),
        ("übermorgen", 2),
        ("明日", 1),
        ("Saturday", 4),
        ("Monday", 6),
        ("thurs at 7", 2),
        ("na sexta", 3),
        ("周五", 3),
        ("next Tuesday", 7),
        ("Friday next week", 10),
    ],
)
def test_a_relative_day_is_counted_from_the_reference(text, expected_offset):
    assert [day.day_offset for day in find_relative_days(text, VOCABULARY, TUESDAY)] == [
        expected_offset
    ]


@pytest.mark.parametrize("text", ["Guten Morgen!", "we sat in the sun"])
def test_a_homonym_is_not_a_day(text):
    assert find_relative_days(text, VOCABULARY, TUESDAY) == []


def test_next_with_a_weekday_of_the_current_week_is_ambiguous():
    assert find_relative_days("next Friday", VOCABULARY, TUESDAY)[0].is_ambiguous
