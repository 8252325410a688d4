"""The order of verbs, adpositions, prohibitions and warnings within a clause."""

from collections.abc import Sequence
from itertools import groupby

from inkhop_api.translation.languages import Language
from inkhop_api.translation.lexicon import ADPOSITION_ROLES, NOUN_ROLES, Role
from inkhop_api.translation.phrases import Phrase, create_phrase

PREDICATE_ROLES = frozenset({Role.VERB, Role.NEGATION, Role.PLEASE})
OBJECT_ROLES = NOUN_ROLES | {Role.TIME, Role.UNIT, Role.NUMBER, Role.PARTICLE, Role.VERB, None}


def reorder_clauses(phrases: Sequence[Phrase], source: Language, target: Language) -> list[Phrase]:
    """Bring each clause into English order, and from there into the order of `target`."""
    result: list[Phrase] = []
    for is_boundary, group in groupby(phrases, key=is_clause_boundary):
        clause = list(group)
        if not is_boundary:
            if source.has_postpositions:
                clause = swap_adpositions(clause[::-1])[::-1]
            clause = convert_trailing_prohibition(clause, target)
            if source.is_verb_final:
                clause = move_predicate_to_front(clause, source)
            clause = mark_negative_commands(attach_notice(clause, target), target)
            if target.has_postpositions:
                clause = swap_adpositions(move_predicate_to_end(clause))
            if not target.word_separator:
                clause = swap_possessives(clause)
        result.extend(clause)
    return result


def is_clause_boundary(phrase: Phrase) -> bool:
    return phrase.role is None and not phrase.text.replace(" ", "").isalnum()


def swap_adpositions(clause: Sequence[Phrase]) -> list[Phrase]:
    """Swap each adposition with the object that follows it."""
    result = list(clause)
    for index in reversed(range(len(clause) - 1)):
        if clause[index].role in ADPOSITION_ROLES and clause[index + 1].role in OBJECT_ROLES:
            result[index], result[index + 1] = result[index + 1], result[index]
    return result


def swap_possessives(clause: Sequence[Phrase]) -> list[Phrase]:
    """Turn "A of B" into "B の A"."""
    result = list(clause)
    for index in range(1, len(clause) - 1):
        if clause[index].role is Role.OF:
            result[index - 1], result[index + 1] = result[index + 1], result[index - 1]
    return result


def count_predicate_phrases(clause: Sequence[Phrase]) -> int:
    """Return the length of the run at the start of `clause` such as "please do not touch"."""
    count = 0
    while count < len(clause) and clause[count].role in PREDICATE_ROLES:
        count += 1
    return count


def move_predicate_to_front(clause: list[Phrase], source: Language) -> list[Phrase]:
    """Turn "please door close" into "please close door"."""
    object_count = len(clause) - count_predicate_phrases(clause[::-1])
    objects, predicate = clause[:object_count], clause[object_count:]
    if source.has_postpositions:
        predicate.reverse()
    roles = [phrase.role for phrase in objects]
    if Role.AUXILIARY in roles:
        prefix_count = roles.index(Role.AUXILIARY) + 1
    elif Role.NEGATION in roles:
        prefix_count = roles.index(Role.NEGATION) + 1
    else:
        prefix_count = count_predicate_phrases(objects)
    return [*objects[:prefix_count], *predicate, *objects[prefix_count:]]


def move_predicate_to_end(clause: list[Phrase]) -> list[Phrase]:
    predicate_count = count_predicate_phrases(clause)
    return [*clause[predicate_count:], *reversed(clause[:predicate_count])]


def convert_trailing_prohibition(clause: list[Phrase], target: Language) -> list[Phrase]:
    """Turn "ducks feed prohibited" into "do not feed ducks"."""
    verbs = [phrase for phrase in clause if phrase.role is Role.VERB]
    if clause[-1].role is not Role.PROHIBITION or len(verbs) != 1:
        return clause
    objects = [phrase for phrase in clause[:-1] if phrase.role not in (Role.VERB, Role.AUXILIARY)]
    return [create_phrase("do not", target), *verbs, *objects]


def attach_notice(clause: list[Phrase], target: Language) -> list[Phrase]:
    """Turn "prohibited to feed" into "do not feed", and "caution step" into "caution: step"."""
    notice, *subject = clause
    if notice.role not in (Role.PROHIBITION, Role.WARNING) or not subject:
        return clause
    if len(subject) > 1 and subject[0].role in (Role.OF, Role.TO):
        subject = subject[1:]
    if notice.role is Role.PROHIBITION and subject[0].role is Role.VERB:
        return [create_phrase("do not", target), *subject]
    if notice.role is Role.PROHIBITION and len(subject) == 1 and not target.is_head_first:
        return [*subject, notice]
    if subject[0].role in ADPOSITION_ROLES:
        return [notice, *subject]
    return [notice._replace(text=f"{notice.text}:"), *subject]


def mark_negative_commands(clause: list[Phrase], target: Language) -> list[Phrase]:
    """Turn "not touch", "no touch" and "touch not" into "do not touch"."""
    if all(phrase.role is not Role.NEGATION for phrase in clause):
        return clause
    not_text, no_text = create_phrase("not", target).text, create_phrase("no", target).text
    result = list(clause)
    for index in range(len(result) - 1):
        left, right = result[index : index + 2]
        if left.text in (not_text, no_text) and right.role is Role.VERB:
            result[index] = create_phrase("do not", target)
        elif index == 0 and left.role is Role.VERB and right.text == not_text:
            result[:2] = create_phrase("do not", target), left
    return result
