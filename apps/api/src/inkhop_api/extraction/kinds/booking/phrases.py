"""The pieces of text on a ticket that may name an event, a venue, a hotel or a room."""

import re
from collections.abc import Iterator, Sequence
from itertools import chain, islice
from typing import NamedTuple

from inkhop_api.extraction.layout.labels import MAX_MENTION_COUNT, Mention
from inkhop_api.extraction.layout.paragraphs import is_wrapped
from inkhop_api.extraction.line import Line
from inkhop_api.extraction.masking import MASK
from inkhop_api.extraction.tickets.small_print import is_heading_size
from inkhop_api.extraction.tickets.ticket import Ticket
from inkhop_api.text_folding import fold_text

PUNCTUATION = " ,;:|/*·•-–—>^"

# "Film: ", whether or not a keyword list holds the label.
INLINE_LABEL_PATTERN = re.compile(rf"[^:0-9{MASK}]{{2,32}}[:：]")
# "Hotel de la Paix" in "Your booking at Hotel de la Paix is confirmed".
PROPER_NAME_PATTERN = re.compile(
    r"(?<= )[A-ZÀ-Þ][a-zà-ÿ]+(?:(?: (?:&|d[eiu]|de[lrs]|l[ae]|of|the)){0,2} [A-ZÀ-Þ][\w'’-]+){1,5}"
)


class Phrase(NamedTuple):
    mention: Mention[str]
    lines: Sequence[Line]
    follows_preposition: bool = False

    @property
    def folded_text(self) -> str:
        return fold_text(self.mention.value)


def find_phrases(ticket: Ticket) -> list[Phrase]:
    lines = [line for line in ticket.layout.lines if not ticket.label_reader.is_label(line)]
    phrases = chain(
        *(find_line_phrases(ticket, line) for line in lines),
        *(find_proper_names(ticket, line) for line in lines),
    )
    # A stacked date leaves its month and its weekday on lines of their own.
    date_part_pattern = ticket.vocabulary.compile_template("<month>|<weekday>")
    names = (phrase for phrase in phrases if not date_part_pattern.fullmatch(phrase.folded_text))
    return list(islice(names, 2 * MAX_MENTION_COUNT))


def find_line_phrases(ticket: Ticket, line: Line) -> Iterator[Phrase]:
    """Yield the text of `line` without its label and dates, and with the line that continues it."""
    text = ticket.mask_schedule(line)
    preposition = ticket.vocabulary.compile_template("<booking.prepositions> ").match(text)
    prefix = preposition or match_inline_label(ticket, line, text)
    segments = text[prefix.end() if prefix else 0 :].split(MASK)
    value = max((segment.strip(PUNCTUATION) for segment in segments), key=len)
    start = text.rindex(value)
    mention = ticket.create_mention(value, line, start, start + len(value))
    is_labelled = prefix or mention.has_direct_label("booking.venue")
    if not value or (line in ticket.small_print and not is_labelled):
        return
    if continuation := find_heading_continuation(ticket, line):
        joined = ticket.create_mention(f"{value} {continuation.text}", line, start, mention.end)
        yield Phrase(joined, [line, continuation], bool(preposition))
    yield Phrase(mention, [line], bool(preposition))


def match_inline_label(ticket: Ticket, line: Line, text: str) -> re.Match[str] | None:
    """A colon is part of a title, as in "Dune: Part Two", unless a keyword precedes it."""
    match, labels = INLINE_LABEL_PATTERN.match(text), ticket.label_reader.find_labels(line)
    return match if match and labels and labels[0].start < match.end() else None


def find_heading_continuation(ticket: Ticket, line: Line) -> Line | None:
    lower = ticket.layout.find_line_below(line)
    if not lower or not is_heading_size(line, ticket.layout):
        return None
    is_plain_text = ticket.mask_labels(lower) == lower.text and lower not in ticket.small_print
    return lower if is_plain_text and is_wrapped(line, lower) and lower.text != line.text else None


def find_proper_names(ticket: Ticket, line: Line) -> Iterator[Phrase]:
    preposition_pattern = ticket.vocabulary.compile_template(" <booking.prepositions> $")
    for match in PROPER_NAME_PATTERN.finditer(ticket.mask_schedule(line)):
        follows_preposition = bool(preposition_pattern.search(line.folded_text, 0, match.start()))
        if follows_preposition or line in ticket.small_print:
            yield Phrase(
                ticket.create_mention(match[0], line, *match.span()), [line], follows_preposition
            )
