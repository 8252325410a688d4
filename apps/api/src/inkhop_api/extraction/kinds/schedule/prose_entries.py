"""The entries of a letter, which names its dates in sentences."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import replace
from itertools import dropwhile, islice, pairwise

from inkhop_api.extraction.dates.event_days import EventDayReader
from inkhop_api.extraction.dates.schedule import DayRange
from inkhop_api.extraction.dates.time_spans import TimeSpan, find_times
from inkhop_api.extraction.kinds.poster.location import is_location
from inkhop_api.extraction.kinds.poster.segments import split_at_dates
from inkhop_api.extraction.kinds.schedule.entry import Entry
from inkhop_api.extraction.layout.labels import MAX_MENTION_COUNT
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.layout.paragraphs import group_paragraphs, is_sentence
from inkhop_api.extraction.layout.rows import Row
from inkhop_api.extraction.values.capitalization import capitalize_initial
from inkhop_api.extraction.vocabulary import Vocabulary
from inkhop_api.text_folding import fold_text

# The periods of "4 p.m. in" and "St. Mary" end no sentence.
SENTENCE_END_PATTERN = re.compile(r"(?<!\b[A-Z][a-z])[.!?] (?![a-zа-яα-ω0-9])|。")


def list_prose_paragraphs(layout: Layout) -> Iterator[Row]:
    """Yield the lines of each paragraph from its first one of prose to its last full stop."""
    for paragraph in group_paragraphs(layout, layout.lines):
        lines = list(dropwhile(lambda line: not is_sentence(line), paragraph.lines))
        while lines and not lines[-1].text.endswith((".", "!", "。")):
            lines.pop()
        if lines:
            yield Row(lines)


def read_prose_entries(paragraph: Row, reader: EventDayReader) -> Iterator[Entry]:
    """An entry's text runs from the sentence with its date to the sentence with the next date."""
    vocabulary = reader.layout.vocabulary
    all_days = islice(reader.find_days(paragraph.folded_text), MAX_MENTION_COUNT)
    printed_days = [days for days in all_days if not days.first_span.may_be_fraction]
    sentence_starts = [
        match.end()
        for match in SENTENCE_END_PATTERN.finditer(paragraph.text)
        if not any(days.first_span.start < match.end() < days.end for days in printed_days)
    ]
    previous_ends = [0, *(days.end for days in printed_days)]
    starts = [
        max([previous_end, *(start for start in sentence_starts if start <= days.first_span.start)])
        for days, previous_end in zip(printed_days, previous_ends, strict=False)
    ]
    for days, (start, end) in zip(
        printed_days, pairwise([*starts, len(paragraph.text)]), strict=True
    ):
        text = paragraph.text[start:end]
        sentence_end = min([end, *(offset for offset in sentence_starts if offset >= days.end)])
        title, location = read_subject(paragraph.text[start:sentence_end], vocabulary)
        # The subjects and the times of two dates in one sentence may be confused.
        boundaries = {0, *sentence_starts, len(paragraph.text)}
        is_uncertain = days.is_ambiguous or not {start, end} <= boundaries
        day_range = DayRange(days.first_day, days.last_day)
        lines = paragraph.get_lines_in_span(start, end)
        yield Entry(day_range, read_times(text, vocabulary), title, location, lines, is_uncertain)


def read_times(text: str, vocabulary: Vocabulary) -> TimeSpan | None:
    """The second time of "leaves at 8am and returns at 4pm" is the end."""
    spans: Sequence[TimeSpan] = [
        span for span in find_times(text, vocabulary) if not span.is_bare_number
    ]
    for first, second in pairwise(spans[:2]):
        if vocabulary.has_keyword(fold_text(text[first.end : second.start]), "poster.end_labels"):
            return replace(first, end_time=second.start_time)
    return spans[0] if spans else None


def read_subject(sentence: str, vocabulary: Vocabulary) -> tuple[str | None, str | None]:
    """Return the title and the location in "The fair will be on 3 May at 2pm in the gym"."""
    location_pattern = vocabulary.compile_template("<schedule.place_prepositions> ")
    subject_pattern = vocabulary.compile_template(
        r"(?:<schedule.leading_phrases>\W*)*(.*?)(?:\W*<schedule.trailing_phrases>){0,3}\W*"
    )
    titles, locations = [], []
    for part in split_at_dates(sentence, vocabulary):
        folded_part = fold_text(part)
        if not (subject := subject_pattern.fullmatch(folded_part)) or not subject[1]:
            continue
        if (preposition := location_pattern.match(folded_part)) and is_location(
            folded_part, vocabulary
        ):
            locations.append(capitalize_initial(part[preposition.end() : subject.end(1)]))
        else:
            titles.append(capitalize_initial(part[subject.start(1) : subject.end(1)]))
    return next(iter(titles), None), next(iter(locations), None)
