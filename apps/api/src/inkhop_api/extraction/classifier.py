"""Choice of the capture kind by each kind's table of evidence weights."""

from inkhop_api.extraction.engine import CaptureContext
from inkhop_api.extraction.fields import CaptureKind
from inkhop_api.extraction.kinds.document.definition import DOCUMENT
from inkhop_api.extraction.kinds.page_evidence import collect_page_evidence
from inkhop_api.extraction.kinds.registry import KINDS
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.ranking import Candidate, Evidence, rank_candidates, scale_count

MAX_PLAUSIBLE_KIND_MARGIN = 2

KIND_WEIGHTS = {
    f"{kind.name}:{evidence_name}": weight
    for kind in KINDS.values()
    for evidence_name, weight in kind.evidence_weights.items()
}
# A weight named after a keyword list, such as "receipt.total", applies to the count of its phrases.
WEIGHTED_LIST_NAMES = {
    name for kind in KINDS.values() for name in kind.evidence_weights if "." in name
}


def collect_evidence(layout: Layout, context: CaptureContext) -> Evidence:
    evidence = {"prior": 1, **collect_page_evidence(layout, context)}
    for kind in KINDS.values():
        evidence |= kind.collect_evidence(layout)
    for list_name in WEIGHTED_LIST_NAMES:
        keyword_count = layout.vocabulary.count_keywords(layout.folded_text, list_name)
        evidence[list_name] = scale_count(keyword_count)
    return evidence


def list_plausible_kinds(layout: Layout, context: CaptureContext) -> list[CaptureKind]:
    """Return at least one kind, the most plausible first."""
    evidence = collect_evidence(layout, context)
    candidates = [
        Candidate(
            kind.name, (), {f"{kind.name}:{name}": evidence[name] for name in kind.evidence_weights}
        )
        for kind in sorted(KINDS.values(), key=lambda kind: kind.name)
    ]
    ranking = rank_candidates(
        candidates, KIND_WEIGHTS, max_alternative_margin=MAX_PLAUSIBLE_KIND_MARGIN
    )
    kinds = (ranking.value or DOCUMENT.name, *ranking.alternatives)
    return list(dict.fromkeys(filter(None, kinds)))
