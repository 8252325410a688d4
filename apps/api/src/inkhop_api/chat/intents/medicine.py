"""Questions about taking a medicine. An answer gives no dose that the label does not print."""

import math

from inkhop_api.chat.capture import Capture
from inkhop_api.chat.formatting import format_count
from inkhop_api.chat.keywords import compile_template
from inkhop_api.chat.question import Question
from inkhop_api.chat.replies import decline_question, quote_sentences
from inkhop_api.chat.schemas import ChatReply
from inkhop_api.chat.search import MAX_RESULT_COUNT, SentenceSearch
from inkhop_api.chat.sentences import Sentence

PHARMACIST_ADVICE = "I can only repeat what's printed. If in doubt, ask a pharmacist or doctor."
COUNT = "[1-9][0-9]{0,2}"
PACK_SIZE_TEMPLATE = (
    f"({COUNT}) (?:(?!<strength_units>)[a-z]+ ){{0,3}}(?:[0-9.]+ <strength_units> )?<dosage_forms>"
)


def answer_supply_question(question: Question, capture: Capture) -> ChatReply | None:
    """Answer how many a pack holds, and how long it lasts at the rate that the user states."""
    if not capture.has_intent("directions") or question.answer_type not in ("count", "duration"):
        return None
    pack = find_pack_size(capture)
    if question.matches("<pack_contents>") and not pack:
        return decline_question(advice=PHARMACIST_ADVICE)
    rest = question.remove_matches(f"{COUNT}|<supply|twice|per_day>")
    if not pack or not question.matches("<supply>") or rest.content_words:
        return None
    sentence, unit_count = pack
    factors = [int(count) for count in compile_template(COUNT).findall(question.text)]
    factors += [2] if question.matches("<twice>") else []
    if not factors and question.answer_type == "count":
        return quote_sentences([sentence])
    is_daily_rate = factors and question.matches("<per_day>")
    if not is_daily_rate or question.matches(f"{COUNT} <days|weeks|supply>"):
        return None
    daily_count = math.prod(factors)
    duration_text = format_count(unit_count // daily_count, "day")
    return quote_sentences(
        [sentence],
        f"At {daily_count} a day, the pack lasts {duration_text}.",
        advice="Check that against the directions on the label.",
    )


def find_pack_size(capture: Capture) -> tuple[Sentence, int] | None:
    for sentence in capture.sentences:
        match = compile_template(PACK_SIZE_TEMPLATE).search(sentence.search_text)
        if match and not sentence.matches("<directions|warnings>"):
            return sentence, int(match[1])
    return None


def answer_medicine_question(question: Question, capture: Capture) -> ChatReply | None:
    if not capture.has_intent("directions"):
        return None
    if not (sentences := find_label_sentences(question, capture)):
        return None
    return quote_sentences(sentences, advice=PHARMACIST_ADVICE)


def find_label_sentences(question: Question, capture: Capture) -> list[Sentence]:
    if question.matches("<warnings>") and not question.remove_matches("<warnings>").content_words:
        warnings = capture.read_field_sentences("warnings")
        return warnings or [
            sentence for sentence in capture.sentences if sentence.matches("<warnings>")
        ]
    if question.matches_only("<purpose>"):
        return [
            sentence
            for sentence in capture.sentences
            if sentence.matches("<indications>") and not sentence.matches("<warnings|negations>")
        ][:MAX_RESULT_COUNT]
    # A total in milligrams is a dose that the label does not print.
    if question.matches("<strength_units>") and question.matches("<per_day>|[2-9] <dosage_forms>"):
        return []
    search = SentenceSearch(question, capture.sentences)
    # A prohibition answers "how many for a child?" as well as a number does.
    answer_type = question.answer_type if question.answer_type == "duration" else None
    if search.has_terms and (sentences := search.find_sentences(answer_type)):
        return sentences
    rest = question.remove_matches("<directions|dose_words|light_verbs>|[0-9]+")
    if question.matches("<directions>") and not (
        rest.significant_words or question.matches("<not_directions>")
    ):
        return capture.read_field_sentences("instructions")
    return []
