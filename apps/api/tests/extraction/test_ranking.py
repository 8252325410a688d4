import pytest

from inkhop_api.extraction.ranking import Candidate, rank_candidates

WEIGHTS = {"prior": -1, "has_label": 3, "is_large": 0.5, "is_small_print": -9}


def create_candidate(value, *evidence_names, lines=(), **options):
    return Candidate(value, lines, dict.fromkeys(evidence_names, True), **options)


def test_the_highest_score_wins_and_the_others_are_alternatives():
    candidates = [
        create_candidate("third"),
        create_candidate("first", "has_label"),
        create_candidate("second", "is_large"),
    ]

    ranking = rank_candidates(candidates, WEIGHTS)

    assert (ranking.value, ranking.alternatives) == ("first", ["second", "third"])


def test_a_wide_margin_is_certain():
    candidates = [create_candidate("first", "has_label"), create_candidate("second")]

    assert not rank_candidates(candidates, WEIGHTS).is_uncertain


def test_a_narrow_margin_is_uncertain():
    candidates = [
        create_candidate("first", "has_label", "is_large"),
        create_candidate("second", "has_label"),
    ]

    assert rank_candidates(candidates, WEIGHTS).is_uncertain


def test_a_score_just_above_zero_is_uncertain():
    assert rank_candidates([create_candidate("first", "is_large")], {"is_large": 0.5}).is_uncertain


def test_an_equivalent_value_does_not_narrow_the_margin():
    candidates = [
        create_candidate("Alder", "has_label"),
        create_candidate("Alder Ltd", "has_label"),
    ]

    ranking = rank_candidates(candidates, WEIGHTS, is_equivalent=lambda name, other: name in other)

    assert not ranking.is_uncertain


def test_without_a_positive_score_the_value_is_only_an_alternative():
    ranking = rank_candidates([create_candidate("first")], WEIGHTS)

    assert (ranking.value, ranking.alternatives) == (None, ["first"])


def test_an_implausible_value_is_no_alternative():
    assert (
        rank_candidates([create_candidate("first", "is_small_print")], WEIGHTS).alternatives == []
    )


def test_a_guess_is_uncertain_whatever_its_margin():
    candidate = create_candidate("first", "has_label", is_guess=True)

    assert rank_candidates([candidate], WEIGHTS).is_uncertain


@pytest.mark.parametrize(("is_verified", "expected"), [(False, True), (True, False)])
def test_a_poorly_read_value_is_uncertain_unless_verified(build_lines, is_verified, expected):
    lines = build_lines("12.50", confidence=0.5)
    candidate = create_candidate("12.50", "has_label", lines=lines, is_verified=is_verified)

    assert rank_candidates([candidate], WEIGHTS).is_uncertain is expected


def test_evidence_without_a_weight_raises():
    with pytest.raises(KeyError, match="is_bold"):
        rank_candidates([create_candidate("first", "is_bold")], WEIGHTS)
