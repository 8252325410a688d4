import re

import pytest

from inkhop_api.chat.restrictions import RESTRICTIONS
from inkhop_api.translation.languages import LANGUAGES
from inkhop_api.translation.lexicon import load_concepts
from inkhop_api.translation.phrase_index import load_phrase_index
from inkhop_api.translation.segmentation import split_segments
from inkhop_api.translation.tokens import HAN_RANGE, KANA_RANGE, normalize_text, split_tokens

each_language = pytest.mark.parametrize("language", LANGUAGES, ids=lambda language: language.code)


def list_phrases(language):
    return [phrase for concept in load_concepts() for phrase in concept.synonyms[language]]


@each_language
def test_no_phrase_is_empty_or_padded(language):
    assert [
        phrase for phrase in list_phrases(language) if phrase.strip() != phrase or not phrase
    ] == []


@each_language
def test_every_phrase_matches_as_a_whole(language):
    def matches_whole(phrase):
        segments = split_segments(split_tokens(normalize_text(phrase)), load_phrase_index(language))
        return len(segments) == 1 and segments[0].match

    assert [phrase for phrase in list_phrases(language) if not matches_whole(phrase)] == []


@each_language
def test_no_phrase_is_in_the_script_of_another_column(language):
    foreign_script = {"ja": "[a-z]{2}", "zh": f"[{KANA_RANGE}]"}.get(
        language.code, f"[{KANA_RANGE}{HAN_RANGE}]"
    )

    assert [phrase for phrase in list_phrases(language) if re.search(foreign_script, phrase)] == []


def test_every_tag_is_one_that_chat_reads():
    ingredients = {tag for restriction in RESTRICTIONS for tag in restriction.excluded_tags}
    known_tags = {form for tag in ingredients for form in (tag, f"{tag}?", f"no-{tag}")}
    known_tags |= {"veg", "side", "stock", "drink", "dessert", "optional"}

    assert {tag for concept in load_concepts() for tag in concept.tags} - known_tags == set()


def test_pork_is_also_tagged_as_meat():
    pork_concepts = [concept for concept in load_concepts() if "pork" in concept.tags]

    assert all("meat" in concept.tags for concept in pork_concepts)
