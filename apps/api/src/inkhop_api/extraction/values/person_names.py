"""The form of a person's name."""

import re

from inkhop_api.extraction.values.capitalization import restore_case
from inkhop_api.extraction.vocabulary import COMMON_VOCABULARY
from inkhop_api.text_folding import fold_text

PARTICLES = COMMON_VOCABULARY.get_phrases("names.particles")
GIVEN_NAMES = COMMON_VOCABULARY.get_phrases("names.given_names")
MAX_NAME_WORD_COUNT = 4

HONORIFICS_PATTERN = COMMON_VOCABULARY.compile_template(r"(?:<names.honorifics>(?:\. ?| ))+")
DEGREES_PATTERN = COMMON_VOCABULARY.compile_template(r"[ ,(]+<names.degrees>.*")
# Credentials that no list holds: "Ada Sample, CRS, GRI", or without vowels "Ada Sample RDH".
ACRONYMS_PATTERN = re.compile(
    r"(?:(?:,|(?<=[a-z]{3})\.) ?[A-Za-z][A-Z.][A-Za-z.®-]{1,4}| [B-DF-HJ-NP-TV-XZ]{3,5})+,?$"
)
NAME_WORD_PATTERN = re.compile(r"[^\W\d_]+(?:['’.-][^\W\d_]+)*\.?")
# A family name in Han characters, then a given name in Han characters or kana; or a Korean name.
CJK_NAME_PATTERN = re.compile(r"[一-鿿][一-鿿々ヶケノ]{0,3}[一-鿿々ぁ-ゖァ-ー]{1,4}|[가-힣]{3}")
# A frequent family name, or what precedes a given name in kana or one of two characters.
JAPANESE_FAMILY_NAME_PATTERN = COMMON_VOCABULARY.compile_template(
    r"<names.family_names>(?<=..)|.+?(?=[ぁ-ー]+$)|.{2,}(?=..$)"
)


def remove_honorifics(text: str) -> str:
    """Return `text` without the honorifics before a name and the degrees after it."""
    if honorifics := HONORIFICS_PATTERN.match(fold_text(text)):
        text = text[honorifics.end() :]
    if degrees := DEGREES_PATTERN.search(fold_text(text)):
        text = text[: degrees.start()]
    return ACRONYMS_PATTERN.sub("", text).strip(" ,")


def is_cjk_name(text: str) -> bool:
    return bool(CJK_NAME_PATTERN.fullmatch("".join(text.split())))


def has_name_form(text: str) -> bool:
    """Return whether `text` could be a full name, whatever its words mean."""
    # As the first or the last word, "Al" or "Le" is a name and not a particle.
    words = text.split()
    words[1:-1] = [word for word in words[1:-1] if fold_text(word) not in PARTICLES]
    return is_cjk_name(text) or (
        2 <= len(words) <= MAX_NAME_WORD_COUNT
        and all(NAME_WORD_PATTERN.fullmatch(word) for word in words)
        and (text.islower() or sum(word[0].isupper() for word in words) >= max(len(words) - 1, 2))
    )


def starts_with_frequent_name(text: str) -> bool:
    first_word = re.split(r"[ -]", fold_text(text))[0]
    return first_word in GIVEN_NAMES or bool(
        COMMON_VOCABULARY.get_pattern("names.family_names").match(text.replace(" ", ""))
    )


def format_name(name: str) -> str:
    """Return `name` in title case, or a Japanese one with a single space after the family name."""
    if not is_cjk_name(name):
        return restore_case(name.upper()) if name.islower() else restore_case(name)
    if name.count(" ") == 1:
        return name
    characters = "".join(name.split())
    family_name = JAPANESE_FAMILY_NAME_PATTERN.match(characters)
    return f"{family_name[0]} {characters[family_name.end() :]}" if family_name else characters
