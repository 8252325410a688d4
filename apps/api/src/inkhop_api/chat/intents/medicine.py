"""Questions about taking a medicine. An answer only ever quotes the label."""

from inkhop_api.chat.capture import Capture
from inkhop_api.chat.formatting import format_bullet, format_list, join_paragraphs
from inkhop_api.chat.intents.text import find_lines
from inkhop_api.chat.question import Question

DIRECTION_KEYWORDS = (
    "take|taking|taken|dose|dosage|direction|instruction|use|apply|give|often|how many|how much"
)
DOSE_KEYWORDS = "tablet|pill|capsule|drop|medicine|medication|time|day|daily|per|supposed"
SAFETY_KEYWORDS = "safe|overdose|side effect|pregnant|alcohol|drive|child|children|mix|allergic"
PHARMACIST_ADVICE = "I can only repeat what's printed. If in doubt, ask a pharmacist or doctor."


def answer_medicine_question(question: Question, capture: Capture) -> str | None:
    if not capture.has_intent("directions"):
        return None
    if not question.has_keyword(f"{DIRECTION_KEYWORDS}|{SAFETY_KEYWORDS}"):
        return None
    # A word-by-word translation could distort a dose, so the label is quoted untranslated.
    instructions = capture.get_text("instructions")
    directions = (
        format_list("The directions on the label are:", [format_bullet(instructions)])
        if instructions
        else "I can't find any directions on this label."
    )
    words = question.get_other_words(f"{DIRECTION_KEYWORDS}|{DOSE_KEYWORDS}")
    if not words:
        return join_paragraphs(directions, PHARMACIST_ADVICE)
    if lines := find_lines(words, capture):
        quotation = format_list("The label says:", [format_bullet(line.text) for line in lines])
        has_directions = any(line.text == instructions for line in lines)
        return join_paragraphs(quotation, None if has_directions else directions, PHARMACIST_ADVICE)
    return join_paragraphs("I can't find that on the label.", directions, PHARMACIST_ADVICE)
