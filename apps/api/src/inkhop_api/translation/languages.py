"""The languages of the lexicon, with the grammar that matching and word order depend on."""

import re
from collections.abc import Callable
from dataclasses import dataclass

from opencc import OpenCC

KATAKANA_TO_HIRAGANA = {code: code - 0x60 for code in range(ord("ァ"), ord("ヶ") + 1)}
MIN_STEM_LENGTH = 3


@dataclass(frozen=True, eq=False)
class Language:
    code: str
    # Maps the inflections and the spelling variants of a folded word to one key.
    stem_word: Callable[[str], str]
    word_separator: str = " "
    # Set where a noun precedes its modifiers: the "de" of "sopa de tomate".
    modifier_link: str | None = None
    has_compounds: bool = False
    is_verb_final: bool = False
    has_postpositions: bool = False

    @property
    def is_head_first(self) -> bool:
        return self.modifier_link is not None

    def join_words(self, *texts: str) -> str:
        return self.word_separator.join(texts)


def create_stemmer(suffix_pattern: str, *substitutions: tuple[str, str]) -> Callable[[str], str]:
    """Return a function that applies `substitutions`, then removes `suffix_pattern`."""
    suffix_rule = (rf"(?<=\w{{{MIN_STEM_LENGTH}}})(?:{suffix_pattern})$", "")
    rules = [(re.compile(pattern), text) for pattern, text in (*substitutions, suffix_rule)]

    def stem_word(word: str) -> str:
        for pattern, replacement in rules:
            word = pattern.sub(replacement, word)
        return word

    return stem_word


ENGLISH = Language("en", create_stemmer("(?<=[sxoh])es|(?<!s)s", ("ies$", "y")))
SPANISH = Language("es", create_stemmer("[aeo]s?|s", ("ces$", "z")), modifier_link="de")
FRENCH = Language("fr", create_stemmer("e{0,2}[sx]?"), modifier_link="de")
GERMAN = Language(
    "de",
    create_stemmer("(?<=el)n|(?:(?<!s)s)?(?:ern|e[mnrs]?){0,2}", ("(?<=[aou])e", "")),
    has_compounds=True,
    is_verb_final=True,
)
ITALIAN = Language("it", create_stemmer("h?i?[aeio]"), modifier_link="di")
PORTUGUESE = Language(
    "pt",
    create_stemmer("[aeo]s?|s", ("[oa]es$", "ao"), ("ns$", "m"), (r"(?<=\w\w[aeo])is$", "l")),
    modifier_link="de",
)
DUTCH = Language(
    "nl",
    create_stemmer("s?(?:jes?|en|e)?|(?<=e[lnr])tjes?", (r"([a-z])(?=\1)", "")),
    has_compounds=True,
    is_verb_final=True,
)
JAPANESE = Language(
    "ja",
    lambda word: word.translate(KATAKANA_TO_HIRAGANA),
    word_separator="",
    has_compounds=True,
    is_verb_final=True,
    has_postpositions=True,
)
CHINESE = Language("zh", OpenCC("t2s").convert, word_separator="")

LANGUAGES = (ENGLISH, SPANISH, FRENCH, GERMAN, ITALIAN, PORTUGUESE, DUTCH, JAPANESE, CHINESE)
LANGUAGES_BY_CODE = {language.code: language for language in LANGUAGES}
