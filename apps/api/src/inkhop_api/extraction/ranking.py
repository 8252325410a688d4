"""The one way in which a field's value, or a photo's kind, is chosen among candidates.

A score is the weighted sum of a candidate's evidence. Scores are log-odds against "the photo shows
no such value", which scores 0.
"""

import math
import operator
from collections.abc import Callable, Iterable, Mapping, Sequence
from dataclasses import KW_ONLY, dataclass
from typing import Generic, TypeVar

from inkhop_api.extraction.field_values import FieldValue, has_low_confidence
from inkhop_api.extraction.line import Line

MIN_CERTAIN_MARGIN = 1
MAX_ALTERNATIVE_MARGIN = 7

ValueT = TypeVar("ValueT")

# The strength of each named piece of evidence: a bool, or a number of about the same size.
Evidence = Mapping[str, float]
Weights = Mapping[str, float]


@dataclass(frozen=True)
class Candidate(Generic[ValueT]):
    value: ValueT
    lines: Sequence[Line]
    evidence: Evidence
    _: KW_ONLY
    # Part of the value is assumed, so it is uncertain whatever its margin.
    is_guess: bool = False
    # Other text confirms the value, so a poorly read line does not make it uncertain.
    is_verified: bool = False


def rank_candidates(
    candidates: Iterable[Candidate[ValueT]],
    weights: Weights,
    *,
    is_equivalent: Callable[[ValueT, ValueT], bool] = operator.eq,
    max_alternative_margin: float = MAX_ALTERNATIVE_MARGIN,
) -> FieldValue[ValueT | None]:
    """Return the value with the highest positive score, or None, and the runners-up.

    The value is uncertain if its margin over 0, or over a value that is not equivalent to it, is
    narrow. Values must be hashable. Of equal scores, the earlier candidate wins.
    """
    scored_candidates = sorted(
        ((compute_score(candidate.evidence, weights), candidate) for candidate in candidates),
        key=lambda pair: -pair[0],
    )
    scores_by_value: dict[ValueT, float] = {}
    for score, candidate in scored_candidates:
        scores_by_value.setdefault(candidate.value, score)
    top_score = max([0, *scores_by_value.values()])
    margins = {value: top_score - score for value, score in scores_by_value.items()}
    values = [value for value, margin in margins.items() if margin < max_alternative_margin]
    if top_score == 0:
        return FieldValue(None, alternatives=values)

    _, top_candidate = scored_candidates[0]
    is_margin_narrow = top_score < MIN_CERTAIN_MARGIN or any(
        margins[value] < MIN_CERTAIN_MARGIN and not is_equivalent(top_candidate.value, value)
        for value in values[1:]
    )
    has_misread_line = any(map(has_low_confidence, top_candidate.lines))
    may_be_misread = has_misread_line and not top_candidate.is_verified
    is_uncertain = is_margin_narrow or may_be_misread or top_candidate.is_guess
    return FieldValue(top_candidate.value, top_candidate.lines, is_uncertain, values[1:])


def compute_score(evidence: Evidence, weights: Weights) -> float:
    """Every candidate has the optional weight "prior". Evidence without a weight raises."""
    weighted_evidence = (weights[name] * strength for name, strength in evidence.items())
    return weights.get("prior", 0) + sum(weighted_evidence)


def scale_count(count: float) -> float:
    """Return the strength of evidence that occurs `count` times: 1 for 1, 2 for 3, 3 for 7."""
    return math.log2(1 + count)
