"""The whole sentences of a text, and the values that each holds."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace
from datetime import time
from functools import cached_property
from itertools import islice

from inkhop_api.chat.keywords import compile_template, normalize_text
from inkhop_api.chat.moments import WEEKDAY_NAMES, find_weekdays
from inkhop_api.chat.text_analysis import analyze_texts
from inkhop_api.extraction.dates.date_spans import DateSpan, find_dates
from inkhop_api.extraction.dates.time_spans import TimeSpan, find_times
from inkhop_api.extraction.kinds.medicine import passages
from inkhop_api.extraction.kinds.medicine.sentences import classify_sentence, list_sentences
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.layout.rows import group_rows
from inkhop_api.extraction.line import Line
from inkhop_api.extraction.masking import mask_spans
from inkhop_api.extraction.schemas import BoundingBox
from inkhop_api.extraction.values.addresses import is_address
from inkhop_api.extraction.values.money import PrintedAmount, find_amounts
from inkhop_api.extraction.values.web_addresses import find_emails, find_websites, has_web_address
from inkhop_api.extraction.vocabulary import Vocabulary
from inkhop_api.text_folding import fold_text

MAX_SENTENCE_COUNT = 1000
MAX_HEADING_LENGTH = 60
# The cost of translating a sentence grows quadratically with its length.
SENTENCE_PART_PATTERN = re.compile(r"\S.{0,999}(?=\s|$)|\S{1,1000}")
# A long line without final punctuation is wrapped if the next one ends a sentence.
FULL_LINE_BREAK_PATTERN = re.compile(r"^(\w.{44,}\w)\n(?=\w.*\w\.(?:\s|$))", re.MULTILINE)
MARKDOWN_PATTERN = re.compile(r"^#+ |(?<=^[-*] )\[[ x]\] ")
DIGIT_RUN_PATTERN = re.compile(r"(?<![\w.,/-])[+(]{0,2}[0-9](?:[ ()./-]{0,2}[0-9]){6,14}(?![\w:/])")
PHONE_FORMAT_PATTERN = re.compile(r"[+(].*|0[0-9]{1,4} [0-9 ]{6,}|[0-9]{3}[-.][0-9]{3}[-.][0-9]{4}")
# Plain text has no geometry, so its lines are laid out in one column, all of one size.
LINE_WIDTH = 100_000
PARAGRAPH_GAP = passages.MAX_UNFINISHED_WRAP_GAP + 1
PAGE_REGION = BoundingBox(x=0, y=0, width=1, height=1)


@dataclass(frozen=True, eq=False)
class Sentence:
    text: str
    vocabulary: Vocabulary
    # Further words that it is found by: its heading, its role and its English glosses.
    context: str = ""
    translation: str | None = None
    # Set if the text is from a field, and so is no quotation of the photo.
    field_name: str | None = None
    is_heading: bool = False

    @cached_property
    def normalized_text(self) -> str:
        return normalize_text(self.text)

    @cached_property
    def search_text(self) -> str:
        """The normalized text and context, with a name for each type of value in the text."""
        values_by_name = {
            "address": is_address(fold_text(self.undated_text)),
            "email address": self.emails,
            "website": find_websites(fold_text(self.text)),
            "telephone number": self.phone_number,
            "until": any(span.end_time for span in self.time_spans),
        }
        names = [name for name, value in values_by_name.items() if value]
        for span in find_weekdays(self.text, self.vocabulary):
            names += [WEEKDAY_NAMES[weekday] for weekday in span.weekdays]
        return f"{self.normalized_text} {normalize_text(' '.join([self.context, *names]))}"

    @cached_property
    def date_spans(self) -> list[DateSpan]:
        return [span for span in find_dates(self.text, self.vocabulary) if not span.may_be_fraction]

    @cached_property
    def time_spans(self) -> list[TimeSpan]:
        return find_times(self.text, self.vocabulary)

    @property
    def times(self) -> list[time]:
        bounds = (bound for span in self.time_spans for bound in (span.start_time, span.end_time))
        return [bound for bound in bounds if bound is not None]

    @cached_property
    def undated_text(self) -> str:
        """The text with its dates and times masked."""
        spans: list[DateSpan | TimeSpan] = [*self.date_spans, *self.time_spans]
        return mask_spans(self.text, [(span.start, span.end) for span in spans])

    @cached_property
    def amounts(self) -> list[PrintedAmount]:
        amounts = find_amounts(self.undated_text)
        return [amount for amount in amounts if amount.is_formatted_as_money]

    @cached_property
    def phone_number(self) -> str | None:
        """The first run of digits that its label or its format marks as a phone number."""
        for match in DIGIT_RUN_PATTERN.finditer(self.undated_text):
            label = normalize_text(self.text[: match.start()])
            has_label = compile_template("<phone_labels>").search(label)
            if has_label or PHONE_FORMAT_PATTERN.fullmatch(match[0]):
                return match[0]
        return None

    @property
    def voice_number(self) -> str | None:
        return self.phone_number if self.phone_number and not self.matches("^<fax>") else None

    @property
    def emails(self) -> list[str]:
        return find_emails(fold_text(self.text))

    def matches(self, template: str) -> bool:
        return bool(compile_template(template).search(self.search_text))


def read_sentences(
    texts: Sequence[str], vocabulary: Vocabulary, *, is_menu: bool = False
) -> list[Sentence]:
    """Return the sentences of the lines in `texts`, with translations. A blank line is a break."""
    texts = FULL_LINE_BREAK_PATTERN.sub(r"\1 ", "\n".join(texts)).split("\n")
    lines = list(lay_out_lines(texts, vocabulary))
    parts = (
        replace(sentence, text=part)
        for start in range(0, len(lines), passages.MAX_LINE_COUNT)
        for sentence in join_lines(lines[start : start + passages.MAX_LINE_COUNT], vocabulary)
        for part in SENTENCE_PART_PATTERN.findall(sentence.text)
    )
    sentences = list(islice(parts, MAX_SENTENCE_COUNT))
    analyses = analyze_texts([sentence.text for sentence in sentences], is_menu=is_menu)
    return [
        replace(
            sentence,
            context=f"{sentence.context} {analysis.english_text}",
            translation=analysis.translation,
        )
        for sentence, analysis in zip(sentences, analyses, strict=True)
    ]


def lay_out_lines(texts: Sequence[str], vocabulary: Vocabulary) -> Iterator[Line]:
    top, previous_text = 0, ""
    for text in texts:
        # A web address starts in lower case and "8 May" ends in a verb, yet neither is wrapped.
        if passages.is_unfinished(previous_text, vocabulary):
            dates = find_dates(previous_text, vocabulary)
            is_break = bool(dates) and dates[-1].end == len(previous_text) and text[:1].isupper()
        else:
            is_break = " " not in text and has_web_address(fold_text(text))
        top += 1 + (PARAGRAPH_GAP if is_break or not text or text.startswith("#") else 0)
        if plain_text := MARKDOWN_PATTERN.sub("", text):
            yield Line(plain_text, 0, top, LINE_WIDTH, top + 1, PAGE_REGION)
        previous_text = text


def join_lines(lines: Sequence[Line], vocabulary: Vocabulary) -> Iterator[Sentence]:
    """Yield the sentences of `list_sentences`, and the headings and labels that it omits."""
    layout = Layout(group_rows(lines), None, vocabulary)
    next_index, heading = 0, ""
    for sentence in list_sentences(layout):
        text = sentence.text
        indexes = [layout.get_row_index(line) for line in sentence.lines]
        if indexes and indexes[0] >= next_index:
            for line in lines[next_index : indexes[0]]:
                heading = line.text[:MAX_HEADING_LENGTH]
                yield Sentence(line.text, vocabulary, is_heading=True)
            first_text = sentence.lines[0].text
            if label := first_text.removesuffix(passages.split_heading(first_text, vocabulary)[1]):
                text, heading = label + text, ""
        role = classify_sentence(sentence, vocabulary)
        context = [heading if sentence.section else "", "" if role == "other" else role]
        yield Sentence(text, vocabulary, " ".join(context))
        next_index = max([next_index - 1, *indexes]) + 1
    yield from (Sentence(line.text, vocabulary) for line in lines[next_index:])
