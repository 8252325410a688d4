"""The frames that each clause of a sign must fit, such as a prohibition and an activity.

A frame is a pattern over one symbol per phrase, in the order of the source.
"""

import re
from collections.abc import Sequence
from itertools import dropwhile

from inkhop_api.translation.languages import CHINESE, ENGLISH, Language
from inkhop_api.translation.lexicon import ADPOSITION_ROLES, CONNECTIVE_ROLES, NOUN_ROLES, Role
from inkhop_api.translation.phrases import Phrase, create_phrase

SYMBOLS: dict[Role | None, str] = {
    Role.PLEASE: "P",
    Role.NEGATION: "N",
    Role.PROHIBITION: "X",
    Role.AUXILIARY: "A",
    Role.VERB: "V",
    Role.PLAIN: "s",
    Role.NUMBER: "#",
    Role.UNIT: "#",
    **dict.fromkeys(CONNECTIVE_ROLES, "c"),
}
DEFAULT_SYMBOL = "w"
TERMS = "[swc#]*"
COMPLEMENTS = "[swc#V]*P?"

# A command is written as its `topic`, then "please", the negation, the verb and the remainder.
COMMAND_FRAMES = (
    f"(?P<topic>[swc#A]*)P?[NX]?P?V{COMPLEMENTS}",  # En caso de incendio no use el ascensor
    f"(?P<topic>)P?VN{COMPLEMENTS}",  # Ne touchez pas les fruits
    f"(?P<topic>)P?V{TERMS}(Ns?|X(c{TERMS})?)P?",  # Pisar el césped está prohibido
)
# Im Brandfall Aufzug nicht benutzen. The noun of "De winkel sluit om zes uur" is no object.
VERB_FINAL_FRAME = (
    f"(?!w+Vc)(?P<topic>{TERMS}A|{TERMS}(?=P)|s*)P?{TERMS}([NX]{TERMS})?V[NX]?P?(c{TERMS})?"
)
# 请勿向窗外抛物
CHINESE_FRAME = f"(?P<topic>{TERMS}A?)(P?[NX]|P|(?<=A)){TERMS}V{COMPLEMENTS}"
# Two negations, a negated "must", a passive, and a clause that is cut off after "with" or "and".
AMBIGUOUS_PATTERN = re.compile("[NX].*[NX]|A.*N.*V|AA.*V|cP?$")
# Other languages mark the object of these verbs with an adposition: "pisar na grama".
TRANSITIVE_VERBS = frozenset({"approach", "enter", "feed", "get on", "lean on", "touch", "walk on"})
OBJECT_MARKERS = frozenset({"of", "in", "on", "to", "against"})


def arrange_clause(clause: list[Phrase], source: Language, target: Language) -> list[Phrase] | None:
    """Return `clause` with its predicate in the order of `target`, or None if no frame fits."""
    warning, clause = split_warning(remove_redundant_words(clause), source)
    if is_ambiguous(clause, source):
        return None
    if "V" not in encode_roles(clause):
        return [*warning, *arrange_statement(clause, target)]
    command = arrange_command(clause, source, target)
    return command and [*warning, *command]


def is_ambiguous(clause: Sequence[Phrase], source: Language) -> bool:
    symbols = encode_roles(clause)
    plain_glosses = [phrase.gloss for phrase in clause if phrase.role is Role.PLAIN]
    return (
        bool(AMBIGUOUS_PATTERN.search(symbols))
        # "Los perros no pueden entrar" only starts like "no dogs allowed".
        or ("A" in symbols and any(gloss.startswith("no ") for gloss in plain_glosses))
        # "Hunde dürfen nicht in den Laden" leaves out the verb that English needs.
        or ("V" not in symbols and any(phrase.gloss == "must not" for phrase in clause))
        # The glossary cannot tell which noun each of several postpositions governs.
        or (source.has_postpositions and sum(item.role in ADPOSITION_ROLES for item in clause) > 1)
    )


def encode_roles(phrases: Sequence[Phrase]) -> str:
    return "".join(SYMBOLS.get(phrase.role, DEFAULT_SYMBOL) for phrase in phrases)


def is_bare_command(clause: Sequence[Phrase]) -> bool:
    """Return whether `clause` has a verb without a "please", "must" or negation of its own."""
    return set(encode_roles(clause)) & set("VPNXA") == {"V"}


def remove_redundant_words(clause: Sequence[Phrase]) -> list[Phrase]:
    """Remove the "is" and the "to" of "it is forbidden to feed", and the "to" of "until to"."""
    roles = [None, *(phrase.role for phrase in clause), None]

    def is_redundant(index: int) -> bool:
        if roles[index] in (Role.OF, Role.TO):
            is_prohibition_link = roles[index - 1 : index + 1] == [Role.PROHIBITION, Role.OF]
            is_doubled = Role.PREPOSITION in (roles[index - 1], roles[index + 1])
            return is_prohibition_link or is_doubled or roles[index + 1] is Role.VERB
        return roles[index] is Role.AUXILIARY and Role.PROHIBITION in roles

    return [phrase for index, phrase in enumerate(clause, start=1) if not is_redundant(index)]


def split_warning(clause: list[Phrase], source: Language) -> tuple[list[Phrase], list[Phrase]]:
    """Return a heading such as "caution:", if `clause` has one, and the rest of the clause."""
    if len(clause) > 1:
        if clause[0].role is Role.WARNING and clause[1].role not in CONNECTIVE_ROLES:
            return [append_colon(clause[0])], clause[1:]
        is_trailing = clause[-1].role is Role.WARNING and clause[-2].role in NOUN_ROLES
        if is_trailing and not source.is_head_first:
            return [append_colon(clause[-1])], clause[:-1]
    return [], clause


def append_colon(phrase: Phrase) -> Phrase:
    return phrase._replace(text=f"{phrase.text}:")


def arrange_statement(clause: list[Phrase], target: Language) -> list[Phrase]:
    """A clause without a verb keeps its order. Only its negation is reworded to suit a noun."""
    result = [
        create_phrase("prohibited", target) if phrase.gloss.endswith("do not") else phrase
        for phrase in clause
    ]
    if target is ENGLISH and (index := encode_roles(result).find("NA")) >= 0:
        result[index : index + 2] = result[index + 1], result[index]
    if result[-1].role is Role.NEGATION:
        result.insert(0, result.pop())
    if len(result) > 1 and result[0].gloss == "not" and result[1].role in NOUN_ROLES:
        result[0] = create_phrase("no", target)
    if re.match("X[^cP]", encode_roles(result)):
        result[0] = append_colon(result[0])
    elif target.has_postpositions and result[0].role in (Role.NEGATION, Role.PLEASE):
        result.append(result.pop(0))
    return result


def arrange_command(
    clause: list[Phrase], source: Language, target: Language
) -> list[Phrase] | None:
    frames = list(COMMAND_FRAMES)
    if source.is_verb_final or source is CHINESE:
        frames.insert(0, VERB_FINAL_FRAME if source.is_verb_final else CHINESE_FRAME)
    symbols = encode_roles(clause)
    match = next(filter(None, (re.fullmatch(frame, symbols) for frame in frames)), None)
    if match is None:
        return None

    topic_length = len(match["topic"])
    predicate_indexes = [symbols.index(symbol) for symbol in "PNXV" if symbol in symbols]
    predicate = [reword_negation(clause[index], target) for index in predicate_indexes]
    remainder = [phrase for index, phrase in enumerate(clause) if index not in predicate_indexes]
    topic, complements = remainder[:topic_length], remainder[topic_length:]
    # "Take 2 ..." may be a dose.
    if encode_roles(complements).startswith("#"):
        return None
    markers = OBJECT_MARKERS if predicate[-1].gloss in TRANSITIVE_VERBS else {"of"}
    complements = list(dropwhile(lambda phrase: phrase.gloss in markers, complements))
    if target.has_postpositions:
        return [*topic, *complements, *reversed(predicate)]
    return [*topic, *predicate, *complements]


def reword_negation(phrase: Phrase, target: Language) -> Phrase:
    """In front of a verb, "no", "not" and "prohibited" are "do not"."""
    is_generic = phrase.role is Role.PROHIBITION or phrase.gloss in ("no", "not", "nothing")
    return create_phrase("do not", target) if is_generic else phrase
