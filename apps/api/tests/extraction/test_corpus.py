"""Extraction from the invented photos in corpus/, with the server's own OCR."""

from pathlib import Path
from uuid import uuid4

import pytest

from benchmarks.extraction.corpus import load_corpus
from benchmarks.extraction.scoring import score_reply

CORPUS_DIRECTORY = Path(__file__).parent / "corpus"

# The present results on corpus/synthetic. Tighten them when a change improves on them.
MAX_WRONG_FIELD_COUNT = 5
MAX_UNOFFERED_FIELD_COUNT = 5
MAX_SILENT_ERROR_COUNT = 0
MAX_FALSE_FLAG_COUNT = 18


@pytest.fixture(scope="module")
def score_photo(shared_client):
    def _score_photo(photo):
        response = shared_client.post(
            "/extract",
            headers={"X-Install-Id": str(uuid4())},
            files={"image": photo.path.read_bytes()},
            data={"locale": photo.locale, "capturedAt": photo.captured_at},
        )
        return score_reply(photo, response.json())

    return _score_photo


@pytest.fixture(scope="module")
def photo_scores(score_photo):
    return [score_photo(photo) for photo in load_corpus(CORPUS_DIRECTORY / "synthetic")]


@pytest.fixture(scope="module")
def field_scores(photo_scores):
    return [field for score in photo_scores for field in score.fields]


@pytest.mark.parametrize(
    "photo", load_corpus(CORPUS_DIRECTORY / "cases"), ids=lambda photo: photo.path.stem
)
def test_a_case_gives_its_kind_and_every_labelled_field(score_photo, photo):
    score = score_photo(photo)

    assert score.is_kind_correct
    assert [field.name for field in score.fields if not field.is_correct] == []


def test_every_synthetic_photo_gets_its_kind(photo_scores):
    assert all(score.is_kind_correct for score in photo_scores)


def test_wrong_fields_do_not_increase(field_scores):
    assert sum(not field.is_correct for field in field_scores) <= MAX_WRONG_FIELD_COUNT


def test_fields_whose_right_value_is_not_offered_do_not_increase(field_scores):
    assert sum(not field.is_offered for field in field_scores) <= MAX_UNOFFERED_FIELD_COUNT


def test_silent_errors_do_not_increase(field_scores):
    assert sum(field.is_silent_error for field in field_scores) <= MAX_SILENT_ERROR_COUNT


def test_false_flags_do_not_increase(field_scores):
    false_flag_count = sum(field.is_correct and field.is_flagged for field in field_scores)

    assert false_flag_count <= MAX_FALSE_FLAG_COUNT
