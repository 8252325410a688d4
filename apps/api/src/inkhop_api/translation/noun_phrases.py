"""Assembly of noun phrases in the target's order: "risotto ai funghi" is "mushroom risotto"."""

from collections.abc import Sequence, Set
from itertools import product

from inkhop_api.translation.languages import Language
from inkhop_api.translation.lexicon import ADPOSITION_ROLES, FOOD_ROLES, NOUN_ROLES, Role
from inkhop_api.translation.phrases import Phrase, create_phrase

# A longer head is a description, such as "fried eggs over potatoes", and takes no noun in front.
MAX_HEAD_WORD_COUNT = 2
OBJECT_ROLES = NOUN_ROLES | {Role.TIME, Role.UNIT, Role.NUMBER, Role.PLAIN, Role.WARNING, None}
# The roles of two adjacent phrases that merge.
COMPOUND_PAIRS = {*product(FOOD_ROLES, FOOD_ROLES), (Role.NOUN, Role.NOUN)}
TRAILING_ADJECTIVE_PAIRS = {(role, Role.ADJECTIVE) for role in NOUN_ROLES}
LEADING_ADJECTIVE_PAIRS = {(Role.ADJECTIVE, role) for role in NOUN_ROLES}
QUANTITY_PAIRS = {(Role.NUMBER, Role.UNIT)}


def build_noun_phrases(phrases: list[Phrase], source: Language, target: Language) -> list[Phrase]:
    if source.is_head_first:
        phrases = merge_pairs(phrases, TRAILING_ADJECTIVE_PAIRS, target)
        phrases = merge_pairs(phrases, LEADING_ADJECTIVE_PAIRS, target)
        phrases = merge_linked_foods(phrases, target)
    else:
        if not source.word_separator:
            # の and 的 follow the modifier, so the two nouns are already in compound order.
            phrases = [phrase for phrase in phrases if phrase.role is not Role.OF]
        phrases = merge_pairs(phrases, COMPOUND_PAIRS, target)
        phrases = merge_pairs(phrases, LEADING_ADJECTIVE_PAIRS, target)
        phrases = merge_pairs(phrases, TRAILING_ADJECTIVE_PAIRS, target)
    return merge_pairs(phrases, QUANTITY_PAIRS, target)


def merge_pairs(
    phrases: Sequence[Phrase], role_pairs: Set[tuple[Role, Role]], target: Language
) -> list[Phrase]:
    """Merge adjacent phrases until no two have the roles of one of `role_pairs`."""
    merged_phrases: list[Phrase] = []
    for phrase in phrases:
        while merged_phrases and (merged_phrases[-1].role, phrase.role) in role_pairs:
            phrase = merge_phrases(merged_phrases.pop(), phrase, target)
        merged_phrases.append(phrase)
    return merged_phrases


def merge_phrases(left: Phrase, right: Phrase, target: Language) -> Phrase:
    if right.role is Role.UNIT:
        return Phrase(target.join_words(left.text, right.text), Role.UNIT)
    if right.role is Role.ADJECTIVE:
        return attach_adjective(left, right, target)
    attach_modifier = attach_adjective if left.role is Role.ADJECTIVE else attach_noun
    return attach_modifier(right, left, target)


def attach_adjective(noun: Phrase, adjective: Phrase, target: Language) -> Phrase:
    if target.is_head_first:
        return Phrase(target.join_words(noun.text, adjective.text), noun.role)
    prefix = adjective.text + target.word_separator
    return Phrase(
        prefix + noun.text, noun.role, prefix + noun.modifier_text, prefix + noun.adjective_prefix
    )


def attach_noun(head: Phrase, modifier: Phrase, target: Language) -> Phrase:
    if target.modifier_link:
        return Phrase(target.join_words(head.text, target.modifier_link, modifier.text), head.role)
    prefix = head.adjective_prefix + modifier.modifier_text + target.word_separator
    return Phrase(
        prefix + head.text.removeprefix(head.adjective_prefix),
        head.role,
        prefix + head.modifier_text.removeprefix(head.adjective_prefix),
    )


def merge_linked_foods(phrases: Sequence[Phrase], target: Language) -> list[Phrase]:
    """Resolve the "de" and the "a" between foods of a head-first source, innermost first."""
    result = list(phrases)
    for index in reversed(range(1, len(result) - 1)):
        if index + 1 >= len(result):
            continue
        head, link, modifier = result[index - 1 : index + 2]
        if head.role not in FOOD_ROLES or modifier.role not in FOOD_ROLES | {Role.NUMBER}:
            continue
        if accepts_modifier(head, link, modifier):
            count = count_modifier_phrases(result[index + 1 :]) if head.role is Role.DISH else 1
            modifier = join_phrases(result[index + 1 : index + 1 + count], target)
            result[index - 1 : index + 1 + count] = [attach_noun(head, modifier, target)]
        elif link.role is Role.TO and not modifier.text[0].isdigit():
            result[index] = create_phrase("with", target)
    return result


def accepts_modifier(head: Phrase, link: Phrase, modifier: Phrase) -> bool:
    if len(head.text.removeprefix(head.adjective_prefix).split()) > MAX_HEAD_WORD_COUNT:
        return False
    if link.role is Role.OF:
        return modifier.role in (Role.FOOD, Role.CUT)
    return link.role is Role.TO and head.role is Role.DISH and modifier.role is Role.FOOD


def count_modifier_phrases(phrases: Sequence[Phrase]) -> int:
    """Return 3 if `phrases` begin with a pair such as "ricotta e spinaci", else 1."""
    pair_roles = [Role.FOOD, Role.AND, Role.FOOD]
    return len(pair_roles) if [phrase.role for phrase in phrases[:3]] == pair_roles else 1


def join_phrases(phrases: Sequence[Phrase], target: Language) -> Phrase:
    text = target.join_words(*(phrase.text for phrase in phrases))
    singular_text = target.join_words(*(phrase.modifier_text for phrase in phrases))
    return Phrase(text, phrases[0].role, singular_text)


def swap_adpositions(phrases: Sequence[Phrase]) -> list[Phrase]:
    """Swap each adposition with the object that follows it: "without onion" is "玉ねぎ抜き"."""
    result = list(phrases)
    for index in reversed(range(len(phrases) - 1)):
        if phrases[index].role in ADPOSITION_ROLES and phrases[index + 1].role in OBJECT_ROLES:
            result[index], result[index + 1] = result[index + 1], result[index]
    return result


def swap_possessives(phrases: Sequence[Phrase]) -> list[Phrase]:
    """Turn "A of B" into "B の A"."""
    result = list(phrases)
    for index in range(1, len(phrases) - 1):
        if phrases[index].role is Role.OF:
            result[index - 1], result[index + 1] = result[index + 1], result[index - 1]
    return result
