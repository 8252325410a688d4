"""Division of a block's tokens into the longest phrases that the lexicon knows."""

from collections.abc import Iterator, Sequence, Set
from functools import cache
from typing import NamedTuple

from inkhop_api.translation.lexicon import CONTENT_ROLES, FOOD_ROLES, Role
from inkhop_api.translation.phrase_index import Match, PhraseIndex
from inkhop_api.translation.tokens import Token

MAX_COMPOUND_LENGTH = 40
MAX_COMPOUND_PART_COUNT = 4
# The most letters that stemming removes from a part of a compound.
MAX_INFLECTION_LENGTH = 5
MIN_SPACED_PART_LENGTH = 3
MIN_KATAKANA_PART_LENGTH = 2
MIN_FOOD_SUFFIX_LENGTH = 5
MAX_FOOD_SUFFIX_LENGTH = 18
PHRASE_COST = 1.0
INFLECTED_PHRASE_COST = 1.1
UNKNOWN_TOKEN_COST = 3.0


class Segment(NamedTuple):
    tokens: Sequence[Token]
    # None for a number, punctuation or an unknown word.
    match: Match | None


def split_segments(tokens: Sequence[Token], index: PhraseIndex) -> list[Segment]:
    """Return the segmentation with the fewest unknown tokens and the fewest phrases."""
    get_stem = cache(index.get_stem)
    stems = [get_stem(token.folded) for token in tokens]
    # Entry i describes the cheapest segmentation of tokens[i:].
    costs = [0.0] * (len(tokens) + 1)
    first_phrases: dict[int, Segment] = {}
    for start in reversed(range(len(tokens))):
        costs[start] = UNKNOWN_TOKEN_COST + costs[start + 1]
        for end, match in find_phrases(tokens, stems, start, index):
            cost = (INFLECTED_PHRASE_COST if match.is_inflected else PHRASE_COST) + costs[end]
            if cost <= costs[start]:
                costs[start] = cost
                first_phrases[start] = Segment(tokens[start:end], match)

    segments: list[Segment] = []
    start = 0
    while start < len(tokens):
        segment = first_phrases.get(start) or Segment([tokens[start]], None)
        if segment.match or not index.language.has_compounds:
            segments.append(segment)
        else:
            token = tokens[start]
            segments += split_compound(token, index) or split_food_suffix(token, index) or [segment]
        start += len(segment.tokens)
    return segments


def find_phrases(
    tokens: Sequence[Token], stems: Sequence[str], start: int, index: PhraseIndex
) -> Iterator[tuple[int, Match]]:
    """Yield the end index and the match of each phrase that begins at `start`, shortest first."""
    separator = index.language.word_separator
    key, spelling = stems[start], tokens[start].spelling
    for end in range(start + 1, len(tokens) + 1):
        if match := index.find_match(key, spelling):
            yield end, match
        if key not in index.key_prefixes or end == len(tokens):
            return
        key += separator + stems[end]
        spelling += separator + tokens[end].spelling


def split_compound(
    token: Token, index: PhraseIndex, max_part_count: int = MAX_COMPOUND_PART_COUNT
) -> list[Segment] | None:
    """Return the parts of a compound such as "Kürbiscremesuppe", or None if one is unknown."""
    length = len(token.folded)
    if length > MAX_COMPOUND_LENGTH or not token.folded.isalpha():
        return None
    is_spaced = bool(index.language.word_separator)
    min_length = MIN_SPACED_PART_LENGTH if is_spaced else MIN_KATAKANA_PART_LENGTH
    for part_length in range(find_max_part_length(token.folded, index), min_length - 1, -1):
        if max_part_count == 1 and part_length < length:
            break
        if not (part := match_compound_part(slice_token(token, 0, part_length), index)):
            continue
        if part_length == length:
            return [part]
        remainder = slice_token(token, part_length, length)
        if remaining_parts := split_compound(remainder, index, max_part_count - 1):
            return [part, *remaining_parts]
    return None


def find_max_part_length(word: str, index: PhraseIndex) -> int:
    """Return an upper bound on the length of the known part that `word` starts with."""
    stem = index.get_stem(word)
    for key_length in range(len(stem), 1, -1):
        if stem[:key_length] in index.keys:
            return min(len(word), key_length + MAX_INFLECTION_LENGTH)
    return 0


def split_food_suffix(token: Token, index: PhraseIndex) -> list[Segment] | None:
    """Split off the last part of a compound if it is a food: "Spreewaldgurken" are cucumbers."""
    length = len(token.folded)
    # The unknown prefix is copied from the source, where a "ß" would shift its offsets.
    if length > MAX_COMPOUND_LENGTH or length != token.end - token.start:
        return None
    first_start = max(MIN_SPACED_PART_LENGTH, length - MAX_FOOD_SUFFIX_LENGTH)
    for start in range(first_start, length - MIN_FOOD_SUFFIX_LENGTH + 1):
        suffix = match_compound_part(slice_token(token, start, length), index, FOOD_ROLES)
        if suffix:
            return [Segment([slice_token(token, 0, start)], None), suffix]
    return None


def match_compound_part(
    part: Token, index: PhraseIndex, roles: Set[Role] = CONTENT_ROLES
) -> Segment | None:
    # Stemming also removes a linking element, such as the "s" of "Kalbsleber".
    match = index.find_match(index.get_stem(part.folded), part.spelling)
    if match is None:
        return None
    concepts = tuple(concept for concept in match.concepts if concept.role in roles)
    return Segment([part], match._replace(concepts=concepts)) if concepts else None


def slice_token(token: Token, start: int, end: int) -> Token:
    spelling, folded = token.spelling[start:end], token.folded[start:end]
    return Token(spelling, folded, token.start + start, token.start + end)
