"""Recognition of the lines of a postal address."""

import re

from inkhop_api.extraction.vocabulary import COMMON_VOCABULARY, Vocabulary
from inkhop_api.text_folding import fold_text

STREET_ENDINGS = "|".join(map(re.escape, COMMON_VOCABULARY.get_phrases("address.street_endings")))
STREET_PATTERN = COMMON_VOCABULARY.compile_template(
    rf"<address.streets>|[a-z](?:{STREET_ENDINGS}) ?[0-9]"
    "|[가-힣][시구군] ?[가-힣0-9]{1,8}[로길동] ?[0-9]"
)
# Vertical Japanese text writes numbers in Han characters.
HOUSE_NUMBER_PATTERN = re.compile("[0-9]|[〇一二三四五六七八九十][丁番号条ー-]")
POSTAL_CODE_PATTERN = re.compile(
    r"[a-z][,.]? ?\b[a-z]{2}\.? ?[0-9]{5}(?:-[0-9]{4})?(?![ -]?[0-9])"  # Oakland, CA 94607
    r"|\b[a-z]{1,2}[0-9][a-z0-9]? [0-9][a-z]{2}\b(?<![ap]m)"  # EC1A 1BB
    r"|\b[a-z][0-9][a-z] ?[0-9][a-z][0-9]\b"  # K1A 0B1
    r"|,[a-z ]{4,}[ -]+(?:[0-9]{6}|[0-9]{3}-[0-9]{4})(?![ -]?[0-9])"  # Kita-ku, Osaka 530-0001
    r"|(?:^|[,·•|-] ?)[0-9]{5} [a-z]{3}"  # 10115 Berlin
    r"|(?:^|[,·•|] ?)[0-9]{4}(?: ?[a-z]{2}|-[0-9]{3}) [a-z]{3}"  # 1012 AB Amsterdam
)


def is_address(folded_text: str) -> bool:
    """Return whether `folded_text` has a street with a number, or a postal code."""
    return bool(HOUSE_NUMBER_PATTERN.search(folded_text)) and bool(
        STREET_PATTERN.search(folded_text) or POSTAL_CODE_PATTERN.search(folded_text)
    )


def remove_address_label(text: str, vocabulary: Vocabulary) -> str:
    label = vocabulary.compile_template(r"<address.labels>\.? ?: ?").match(fold_text(text))
    return text[label.end() :] if label else text
