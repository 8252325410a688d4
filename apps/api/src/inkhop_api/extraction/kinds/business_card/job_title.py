"""The job title on a business card."""

from inkhop_api.extraction.field_values import FieldValue
from inkhop_api.extraction.kinds.business_card.card import Card, Segment, join_segment, measure_gap
from inkhop_api.extraction.kinds.business_card.person import split_at_job_titles
from inkhop_api.extraction.line import WIDE_CHARACTER_PATTERN
from inkhop_api.extraction.ranking import Candidate, rank_candidates
from inkhop_api.extraction.values.capitalization import restore_case
from inkhop_api.text_folding import contains_text

JOB_TITLE_WEIGHTS = {
    "prior": -3.0,
    "has_title_keyword": 3.0,
    # True for "Sales Manager" and false for "Overseas Sales".
    "names_position": 2.5,
    "proximity_to_name": 2.0,
    "is_subtitle": 2.0,
    "is_wrapped": 1.5,
    # A bilingual card repeats the name and the title in Latin letters.
    "differs_in_script": -2.0,
    "is_cut_short": -1.5,
    "is_sentence": -2.0,
    "is_organization": -1.0,
}

CONNECTOR = r"(?:&|<business_card.title_connectors>)"
WRAP_TEMPLATE = rf"(?:[,/-]|{CONNECTOR}|<business_card.title_modifiers>)\n|\n{CONNECTOR} "


def extract_job_title(
    card: Card, name: FieldValue[str | None], company: FieldValue[str | None]
) -> FieldValue[str | None]:
    wrapped_segments = [
        join_segment(upper, lower)
        for upper, lower in card.stacked_pairs
        if card.vocabulary.has_match(f"{upper.folded_text}\n{lower.folded_text}", WRAP_TEMPLATE)
    ]
    inline_segments = [item for item in split_at_job_titles(card) if item.lines == name.lines]
    candidates = [
        create_candidate(card, segment, name, company)
        for segment in (*wrapped_segments, *card.segments, *inline_segments)
        if not (segment.overlaps(name) or segment.overlaps(company))
        and (not segment.remainder or card.is_job_title(segment.folded_text))
    ]
    candidates.sort(key=lambda candidate: -len(candidate.value))
    return rank_candidates(candidates, JOB_TITLE_WEIGHTS, is_equivalent=contains_text)


def create_candidate(
    card: Card, segment: Segment, name: FieldValue[str | None], company: FieldValue[str | None]
) -> Candidate[str]:
    text, line = segment.folded_text, segment.lines[0]
    is_title = card.is_job_title(text)
    field_pattern = card.vocabulary.get_pattern("business_card.job_fields")
    names_position = is_title and card.is_job_title(field_pattern.sub("", text))
    # A Japanese or Korean card prints the position above the name, and other text under it.
    may_be_subtitle = not is_title or (names_position and not segment.is_cjk)
    proximities = (1 / (1 + measure_gap(name_line, line)) for name_line in name.lines)
    evidence = {
        "has_title_keyword": is_title,
        "names_position": names_position,
        "proximity_to_name": max(proximities, default=0),
        "is_subtitle": may_be_subtitle and line is card.find_subtitle(name),
        "is_wrapped": is_title and len(segment.lines) > 1,
        "differs_in_script": bool(name.value)
        and segment.is_cjk != bool(WIDE_CHARACTER_PATTERN.search(name.value or "")),
        "is_cut_short": bool(segment.remainder) and line not in (*name.lines, *company.lines),
        "is_sentence": not is_title and card.has_keyword(text, "sentence_markers"),
        "is_organization": card.has_trade_keyword(text),
    }
    title = restore_case(segment.text).strip(" ,/|")
    return Candidate(title, segment.lines, evidence, is_guess=not (is_title and name.value))
