"""Questions about the text of a capture: a summary, its dates, a word's lines or meaning."""

from collections.abc import Sequence

from inkhop_api.chat.capture import Capture
from inkhop_api.chat.dishes import analyze_dishes, format_dishes
from inkhop_api.chat.field_topics import DATE_FIELDS, SUBJECT_KEYWORDS
from inkhop_api.chat.formatting import format_bullet, format_list
from inkhop_api.chat.intents.fields import format_field
from inkhop_api.chat.question import Question, count_matching_words
from inkhop_api.chat.text_analysis import AnalyzedText, analyze_texts
from inkhop_api.extraction.dates.date_spans import find_dates
from inkhop_api.extraction.vocabulary import load_vocabulary
from inkhop_api.language_detection import detect_languages

SUMMARY_KEYWORDS = (
    "say|summary|summarize|sum up|read|read out|overview|about|mean|translate|english|into|written"
    "|explain|detail|main point|key point|what is this|what this|what is it|text|whiteboard|note"
)
WEEKDAY_NAMES = ("monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday")
DATE_KEYWORDS = "date|day|deadline|when|list"


def answer_summary_question(question: Question, capture: Capture) -> str | None:
    if not question.has_only_keywords(f"{SUMMARY_KEYWORDS}|{SUBJECT_KEYWORDS}"):
        return None
    field_bullets = [
        format_bullet(f"{topic.label.capitalize()}: {value}")
        for topic in capture.topics
        if (value := format_field(topic.field_name, capture))
    ]
    is_free_text = capture.has_intent("full_text")
    if capture.lines and (is_free_text or not field_bullets):
        return format_list("It says:", format_lines(analyze_lines(capture)))
    if bullets := [*field_bullets, *format_dishes(analyze_dishes(capture))]:
        return format_list("Here's what I can see:", bullets)
    return "I can't find any text in this capture."


def answer_dates_question(question: Question, capture: Capture) -> str | None:
    asks_for_list = "dates" in question.words
    has_date_field = any(topic.field_name in DATE_FIELDS for topic in capture.topics)
    if capture.has_intent("diets") or (has_date_field and not asks_for_list):
        return None
    if not (asks_for_list or question.has_only_keywords(DATE_KEYWORDS)):
        return None
    vocabulary = load_vocabulary(detect_languages("\n".join(capture.lines)).possible)
    lines = [
        line
        for line in analyze_lines(capture)
        if find_dates(line.text, vocabulary)
        or count_matching_words(WEEKDAY_NAMES, line.searchable_text)
    ]
    if not lines:
        return "I can't find any dates in this capture."
    return format_list("Here's where a date comes up:", format_lines(lines))


def answer_search_question(question: Question, capture: Capture) -> str | None:
    lines = find_lines(question.get_other_words(SUMMARY_KEYWORDS), capture)
    return format_list("Here's where that comes up:", format_lines(lines)) if lines else None


def answer_definition_question(question: Question, capture: Capture) -> str | None:
    """Translate a foreign word of the question that the capture does not contain."""
    if not question.has_keyword("what|mean|translate"):
        return None
    phrase = " ".join(question.get_other_words(SUMMARY_KEYWORDS))
    [analyzed_phrase] = analyze_texts([phrase], is_menu=capture.has_intent("diets"))
    is_fully_known = not any(term.is_unknown_word for term in analyzed_phrase.terms)
    if (
        not capture.has_intent("definitions")
        or not is_fully_known
        or not analyzed_phrase.translation
    ):
        return None
    introduction = "I can't find it in this capture, but here's what it means:"
    return format_list(introduction, format_lines([analyzed_phrase]))


def analyze_lines(capture: Capture) -> list[AnalyzedText]:
    return analyze_texts(capture.lines, is_menu=capture.has_intent("diets"))


def find_lines(words: Sequence[str], capture: Capture) -> list[AnalyzedText]:
    """Return the lines that hold the most of `words`, as printed or in English."""
    lines = analyze_lines(capture)
    counts = [count_matching_words(words, line.searchable_text) for line in lines]
    required_count = max([1, *counts])
    return [line for line, count in zip(lines, counts, strict=True) if count == required_count]


def format_lines(lines: Sequence[AnalyzedText]) -> list[str]:
    return [format_bullet(line.text, line.translation) for line in lines]
