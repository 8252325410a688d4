"""The form of a person's name."""

import re

from inkhop_api.extraction.values.capitalization import restore_case
from inkhop_api.extraction.vocabulary import COMMON_VOCABULARY
from inkhop_api.text_folding import fold_text

PARTICLES = COMMON_VOCABULARY.get_phrases("names.particles")
GIVEN_NAMES = COMMON_VOCABULARY.get_phrases("names.given_names")
FAMILY_NAMES = COMMON_VOCABULARY.get_phrases("names.family_names")
MAX_NAME_TOKEN_COUNT = 4

HONORIFICS_PATTERN = COMMON_VOCABULARY.compile_template(r"(?:<names.honorifics>(?:\. ?| ))+")
DEGREES_PATTERN = COMMON_VOCABULARY.compile_template(r"(?:(?<=[a-z]{3})\.)?[ ,(]+<names.degrees>")
# Credentials that no list holds: "Ada Sample, CRS, GRI", or without vowels "Ada Sample RDH".
ACRONYMS_PATTERN = re.compile(r"(?:, ?[A-Za-z][A-Z.][A-Za-z.®-]{0,4}| [B-DF-HJ-NP-TV-XZ]{3,5})+,?$")
# After a full name, only the letter case tells the degrees "MEng" and "MA" from "Meng" and "Ma".
CASED_DEGREES_PATTERN = re.compile(
    r"^(\S+ .*?\S)[ ,]+(?:[BCDIMP][A-Z][a-z]{1,4}[A-Z]?|(?:PG)?(?:Dip|Cert)[A-Z]\w*"
    r"|(?<=[a-z] )(?:[BM][AS]|[CEPR]A|PE|DO|OD|[AFM][CIR][A-Z]{1,3}))\b.*"
)
NAME_TOKEN_PATTERN = re.compile(r"[^\W\d_ぁ-힣]+(?:['’.-][^\W\d_]+)*\.?")
NICKNAME_PATTERN = re.compile(r' [("“]\w+[)"”](?= )')
# A family name in Han characters, then a given name in Han characters or kana; or a Korean name.
CJK_NAME_PATTERN = re.compile(
    r"[一-鿿﨑][一-鿿﨑々ヶケノ]{0,3}[一-鿿々ぁ-ゖァ-ー]{1,4}|[가-힣]{2,3}|(?:남궁|황보|제갈|선우)[가-힣]{2}"
)
THAI_NAME_PATTERN = re.compile("[ก-๎]{3,12} [ก-๎]{3,20}")
CJK_FAMILY_NAME_PATTERN = COMMON_VOCABULARY.get_pattern("names.cjk_family_names")
# A frequent family name, or what precedes a given name in kana or one of two characters.
JAPANESE_FAMILY_NAME_PATTERN = COMMON_VOCABULARY.compile_template(
    r"(?![가-힣])(?:<names.cjk_family_names>(?<=..)(?=.)|.+?(?=[ぁ-ー]+$)|.{2,}(?=..$))"
)
# Sans-serif typefaces draw "I" as "l", which starts no name before one of these consonants.
MISREAD_INITIAL_PATTERN = re.compile(r"(?:\b|(?<=Mc)|(?<=Mac))l(?=[bcdfgkmnprstvz])")


def remove_honorifics(text: str) -> str:
    """Return `text` without the honorifics before a name and the degrees after it."""
    if honorifics := HONORIFICS_PATTERN.match(fold_text(text)):
        text = text[honorifics.end() :]
    if degrees := DEGREES_PATTERN.search(fold_text(text)):
        text = text[: degrees.start()]
    return ACRONYMS_PATTERN.sub("", CASED_DEGREES_PATTERN.sub(r"\1", text)).strip(" ,")


def is_cjk_name(text: str) -> bool:
    return bool(CJK_NAME_PATTERN.fullmatch("".join(text.split())))


def has_name_form(text: str) -> bool:
    """Return whether `text` could be a full name, whatever its tokens mean."""
    if is_cjk_name(text) or THAI_NAME_PATTERN.fullmatch(text):
        return True
    tokens = NICKNAME_PATTERN.sub("", text).split()
    # As the first or the last token, "Al" or "Le" is a name and not a particle.
    tokens[1:-1] = [token for token in tokens[1:-1] if fold_text(token) not in PARTICLES]
    capitalized_count = sum(token[0].isupper() for token in tokens)
    return (
        2 <= len(tokens) <= MAX_NAME_TOKEN_COUNT
        and all(map(NAME_TOKEN_PATTERN.fullmatch, tokens))
        and (text.islower() or capitalized_count >= max(len(tokens) - 1, 2))
    )


def has_frequent_name(text: str) -> bool:
    """Return whether `text` starts or ends with a frequent name, since either may come first."""
    tokens = re.split(r"[ -]", fold_text(text).strip())
    return any(
        token in GIVEN_NAMES or token in FAMILY_NAMES for token in (tokens[0], tokens[-1])
    ) or bool(CJK_FAMILY_NAME_PATTERN.match(text.replace(" ", "")))


def format_name(name: str) -> str:
    """Return `name` in title case, or a Japanese one with a single space after the family name."""
    if not is_cjk_name(name):
        name = restore_case(
            name.upper() if name.islower() else MISREAD_INITIAL_PATTERN.sub("I", name)
        )
        # The family name alone may be in capitals.
        return " ".join(map(restore_case, name.split()))
    characters = "".join(name.split())
    is_korean = "가" <= characters[0] <= "힣"
    if name.count(" ") == 1 and not is_korean:
        return name
    family_name = JAPANESE_FAMILY_NAME_PATTERN.match(characters)
    return f"{family_name[0]} {characters[family_name.end() :]}" if family_name else characters
