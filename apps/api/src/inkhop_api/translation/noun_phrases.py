"""Assembly of noun phrases in the target's order: "risotto ai funghi" is "mushroom risotto"."""

from collections.abc import Callable, Sequence

from inkhop_api.translation.languages import Language
from inkhop_api.translation.lexicon import ADPOSITION_ROLES, FOOD_ROLES, NOUN_ROLES, Role
from inkhop_api.translation.phrases import Phrase, create_phrase

# A longer head is a description, such as "fried eggs over potatoes", and takes no noun in front.
MAX_HEAD_WORD_COUNT = 2
OBJECT_ROLES = NOUN_ROLES | {Role.TIME, Role.UNIT, Role.NUMBER, Role.PLAIN, Role.WARNING, None}

PairMerger = Callable[[Phrase, Phrase], Phrase | None]


def build_noun_phrases(phrases: list[Phrase], source: Language, target: Language) -> list[Phrase]:
    def merge_compound(left: Phrase, right: Phrase) -> Phrase | None:
        are_foods = left.role in FOOD_ROLES and right.role in FOOD_ROLES
        is_compound = are_foods or left.role is right.role is Role.NOUN
        return attach_noun(right, left, target) if is_compound else None

    def merge_trailing_adjective(left: Phrase, right: Phrase) -> Phrase | None:
        is_modified = left.role in NOUN_ROLES and right.role is Role.ADJECTIVE
        return attach_adjective(left, right, target) if is_modified else None

    def merge_leading_adjective(left: Phrase, right: Phrase) -> Phrase | None:
        return merge_trailing_adjective(right, left)

    def merge_quantity(left: Phrase, right: Phrase) -> Phrase | None:
        is_quantity = left.role is Role.NUMBER and right.role is Role.UNIT
        return Phrase(target.join_words(left.text, right.text), Role.UNIT) if is_quantity else None

    if source.is_head_first:
        phrases = merge_pairs(phrases, merge_trailing_adjective)
        phrases = merge_pairs(phrases, merge_leading_adjective)
        phrases = merge_linked_foods(phrases, target)
    else:
        if not source.word_separator:
            # の and 的 follow the modifier, so the two nouns are already in compound order.
            phrases = [phrase for phrase in phrases if phrase.role is not Role.OF]
        phrases = merge_pairs(phrases, merge_compound)
        phrases = merge_pairs(phrases, merge_leading_adjective)
        phrases = merge_pairs(phrases, merge_trailing_adjective)
    return merge_pairs(phrases, merge_quantity)


def merge_pairs(phrases: Sequence[Phrase], merge_pair: PairMerger) -> list[Phrase]:
    """Replace adjacent phrases by the result of `merge_pair` until no pair merges."""
    merged_phrases: list[Phrase] = []
    for phrase in phrases:
        while merged_phrases and (merged := merge_pair(merged_phrases[-1], phrase)):
            merged_phrases.pop()
            phrase = merged
        merged_phrases.append(phrase)
    return merged_phrases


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
