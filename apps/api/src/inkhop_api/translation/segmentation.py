"""Division of a block's tokens into the longest phrases that the lexicon knows."""

from collections.abc import Sequence, Set
from dataclasses import dataclass

from inkhop_api.translation.lexicon import CONTENT_ROLES, FOOD_ROLES, Role
from inkhop_api.translation.phrase_index import Match, PhraseIndex, create_match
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


@dataclass(slots=True)
class Segment:
    start: int
    end: int
    token_count: int
    # None for a number, punctuation or an unknown word.
    match: Match | None


def split_segments(tokens: Sequence[Token], index: PhraseIndex) -> list[Segment]:
    """Return the segmentation with the fewest unknown tokens and the fewest phrases."""
    first_phrases = find_first_phrases(tokens, index)
    segments: list[Segment] = []
    start = 0
    while start < len(tokens):
        token = tokens[start]
        end, match = first_phrases.get(start, (start + 1, None))
        parts = None
        if not match and index.language.has_compounds and token.folded.isalpha():
            parts = split_compound(token, index) or split_food_suffix(token, index)
        segments += parts or [Segment(token.start, tokens[end - 1].end, end - start, match)]
        start = end
    return segments


def find_first_phrases(tokens: Sequence[Token], index: PhraseIndex) -> dict[int, tuple[int, Match]]:
    """Map each `start` to the end and the match that begin the cheapest split of tokens[start:]."""
    separator, token_count = index.language.word_separator, len(tokens)
    stems = [index.get_stem(token.folded) for token in tokens]
    costs = [0.0] * (token_count + 1)
    first_phrases = {}
    for start in reversed(range(token_count)):
        key, spelling, end = stems[start], tokens[start].spelling, start + 1
        costs[start] = UNKNOWN_TOKEN_COST + costs[end]
        while True:
            if key in index.keys and (match := index.find_match(key, spelling)):
                cost = (INFLECTED_PHRASE_COST if match.is_inflected else PHRASE_COST) + costs[end]
                if cost <= costs[start]:
                    costs[start], first_phrases[start] = cost, (end, match)
            if end == token_count or key not in index.key_prefixes:
                break
            key += separator + stems[end]
            spelling += separator + tokens[end].spelling
            end += 1
    return first_phrases


def split_compound(
    token: Token, index: PhraseIndex, max_part_count: int = MAX_COMPOUND_PART_COUNT
) -> list[Segment] | None:
    """Return the parts of a compound such as "Kürbiscremesuppe", or None if one is unknown."""
    length = len(token.folded)
    if length > MAX_COMPOUND_LENGTH:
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
            return [Segment(token.start, token.start + start, 1, None), suffix]
    return None


def match_compound_part(
    part: Token, index: PhraseIndex, roles: Set[Role] = CONTENT_ROLES
) -> Segment | None:
    # Stemming also removes a linking element, such as the "s" of "Kalbsleber".
    key = index.get_stem(part.folded)
    match = index.find_match(key, part.spelling) if key in index.keys else None
    if match is None or match.roles.isdisjoint(roles):
        return None
    concepts = tuple(concept for concept in match.concepts if concept.role in roles)
    match = create_match(concepts, match.stem_concepts, match.is_inflected)
    return Segment(part.start, part.end, 1, match)


def slice_token(token: Token, start: int, end: int) -> Token:
    spelling, folded = token.spelling[start:end], token.folded[start:end]
    return Token(spelling, folded, token.start + start, token.start + end)
