"""Tokenization of text blocks and of the lexicon's phrases."""

import re
import unicodedata
from dataclasses import dataclass

from inkhop_api.text_folding import fold_text

KANA_RANGE = "\u3041-\u30ff"
HAN_RANGE = "\u3005\u3400-\u9fff"
SPACED_LETTER = rf"[^\W\d_{KANA_RANGE}{HAN_RANGE}]"
WIDTH_VARIANT_PATTERN = re.compile("[\uff00-\uffef]+")
# Latin letters of other languages. Folded, the Vietnamese "cơm" would be the Portuguese "com".
FOREIGN_LETTER_PATTERN = re.compile("[ā-őŕ-ɏḀ-ỿ]")
TOKEN_PATTERN = re.compile(
    rf"""
    (?P<token>
        \d+(?:[.,:h]\d+)*(?:[a-z]{{1,2}}\b)?  # a number, with a unit such as "cl"
      | {SPACED_LETTER}+
      | [ァ-ヺー]+                            # a katakana word
      | \S                                   # a hiragana or Han character, or punctuation
    )
    (?:(?<={SPACED_LETTER})['-](?={SPACED_LETTER}))?  # an elision or a hyphen separates words
    """,
    re.VERBOSE,
)


@dataclass(slots=True)
class Token:
    # Lower case, with accents, and with "ß" and "œ" spelled out.
    spelling: str
    folded: str
    start: int
    end: int


def normalize_text(text: str) -> str:
    """Compose accents, and map half-width and full-width characters to their usual forms."""
    # NFKC on the whole text would also rewrite amounts: "1½" as "11⁄2".
    text = WIDTH_VARIANT_PATTERN.sub(lambda match: unicodedata.normalize("NFKC", match[0]), text)
    return unicodedata.normalize("NFC", text)


def split_tokens(text: str) -> list[Token]:
    """Return the tokens of `text`, which `normalize_text` has produced."""
    tokens = []
    for match in TOKEN_PATTERN.finditer(fold_text(text)):
        start, end = match.span("token")
        spelling, folded = text[start:end].casefold(), match["token"]
        if spelling != folded:
            spelling = spelling.replace("œ", "oe")
            folded = spelling if FOREIGN_LETTER_PATTERN.search(spelling) else fold_text(spelling)
        tokens.append(Token(spelling, folded, start, end))
    return tokens
