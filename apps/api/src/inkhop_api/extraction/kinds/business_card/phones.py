"""The phone numbers of a business card, without its fax numbers and identifiers."""

import re
from collections.abc import Iterator
from typing import NamedTuple

import phonenumbers

from inkhop_api.extraction.field_values import FieldValue, create_field_value
from inkhop_api.extraction.keywords import load_keywords
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.layout.rows import Row
from inkhop_api.extraction.line import Line
from inkhop_api.extraction.values.addresses import is_address

KEYWORDS = load_keywords("business_card")
MIN_DIGIT_COUNT = 7
MAX_DIGIT_COUNT = 15
MAX_POSTAL_CODE_DIGIT_COUNT = 9
MAX_LABEL_LENGTH = 16
MAX_UNLABELLED_PHONE_COUNT = 2

DIGITS_BY_LETTER = {"o": "0", "i": "1", "l": "1", "s": "5"}
# Vertical Japanese text writes digits in Han characters.
HAN_DIGIT_TABLE = str.maketrans("〇○一二三四五六七八九ー―", "00123456789--")
MISREAD_DIGIT_PATTERN = re.compile(r"(?<=[0-9])[oils](?![a-z])|(?<=[0-9][.-])[oils](?=[0-9])")
NUMBER_PATTERN = re.compile(
    r"(?<![0-9#])(?![0-9]+@)\(?(?:\+ ?)?\(?[0-9](?:[ ()./·•-]{0,3}[0-9]){6,}(?![0-9]*:[0-9])"
)
# A date, a range of years or opening hours.
OTHER_NUMBER_PATTERN = re.compile(
    r"[0-9]{1,2}([./-])[0-9]{1,2}\1(?:19|20)[0-9]{2}\b.*|(?:19|20)[0-9]{2} ?- ?20[0-9]{2}"
    r"|20[0-9]{2}([./-])[01][0-9]\2[0-3][0-9]|[0-9]{1,2}\.[03]0 ?- ?[0-9]{1,2}\.[03]0"
)
JAPANESE_POSTAL_CODE_PATTERN = re.compile(r"[0-9]{3}-[0-9]{4}")
FAX_LABEL = KEYWORDS["fax_labels"].pattern.pattern
PHONE_LABEL = KEYWORDS["phone_labels"].pattern.pattern
FAX_LABEL_PATTERN = re.compile(rf"(?:{FAX_LABEL})(?: no)?\W*$")
SHARED_LINE_PATTERN = re.compile(rf"(?:{PHONE_LABEL})\.? ?[/&・+e-] ?(?:{FAX_LABEL})")
TRAILING_LABEL_PATTERN = re.compile(rf" ?[(\[]?(?:{FAX_LABEL}|{PHONE_LABEL})[)\].]?")


class PrintedNumber(NamedTuple):
    text: str
    label: str
    line: Line


def extract_phones(layout: Layout) -> list[FieldValue[str]]:
    phones: dict[str, FieldValue[str]] = {}
    for printed in (number for row in layout.rows for number in find_numbers(row)):
        if not is_phone_number(printed, layout):
            continue
        for number in split_numbers(printed.text):
            # A card with icons in place of labels lists its fax number last.
            may_be_fax = len(phones) >= MAX_UNLABELLED_PHONE_COUNT and not has_phone_label(printed)
            is_repaired = number not in printed.line.folded_text
            candidate = create_field_value(
                re.sub("[·•]", " ", number),
                [printed.line],
                is_uncertain=may_be_fax or is_repaired or has_wrong_length(number),
            )
            phones.setdefault(phonenumbers.normalize_digits_only(number), candidate)
    return list(phones.values())


def find_numbers(row: Row) -> Iterator[PrintedNumber]:
    """A label precedes its number, unless the line ends in a label: "555 0143 (fax)"."""
    row_label = ""
    for line in row.lines:
        text = line.folded_text.translate(HAN_DIGIT_TABLE)
        text = MISREAD_DIGIT_PATTERN.sub(lambda match: DIGITS_BY_LETTER[match[0]], text)
        matches = list(NUMBER_PATTERN.finditer(text))
        has_trailing_labels = matches and TRAILING_LABEL_PATTERN.fullmatch(text, matches[-1].end())
        gaps = [gap.strip() for gap in NUMBER_PATTERN.split(text)]
        labels = gaps[1:] if has_trailing_labels else [gaps[0] or row_label, *gaps[1:]]
        for match, label in zip(matches, labels, strict=False):
            yield PrintedNumber(match[0], label[-MAX_LABEL_LENGTH:], line)
        row_label = "" if count_digits(text) else text


def has_phone_label(number: PrintedNumber) -> bool:
    return bool(KEYWORDS["phone_labels"].search(number.label))


def is_postal_code(number: PrintedNumber, layout: Layout) -> bool:
    # No label can mark a Japanese one, because OCR reads the postal mark 〒 as "T".
    if JAPANESE_POSTAL_CODE_PATTERN.fullmatch(number.text) and re.search("[一-鿿]", layout.text):
        return True
    return (
        count_digits(number.text) <= MAX_POSTAL_CODE_DIGIT_COUNT
        and is_address(number.line.folded_text)
        and not has_phone_label(number)
    )


def is_phone_number(number: PrintedNumber, layout: Layout) -> bool:
    is_fax = FAX_LABEL_PATTERN.search(number.label) and not SHARED_LINE_PATTERN.search(number.label)
    return not (
        is_fax
        or KEYWORDS["identifier_labels"].search(number.label)
        or OTHER_NUMBER_PATTERN.fullmatch(number.text)
        or is_postal_code(number, layout)
    )


def split_numbers(text: str) -> list[str]:
    """Return the numbers in `text`: "5550 0142 / 5550 0177" has two, "089 / 5550 142" one."""
    is_too_long = count_digits(text) > MAX_DIGIT_COUNT
    splits = [
        (text[: separator.start()], text[separator.end() :])
        for separator in re.finditer(r" ?/ ?| [·•-] | " if is_too_long else " ?/ ?", text)
    ]
    splits = [parts for parts in splits if min(map(count_digits, parts)) >= MIN_DIGIT_COUNT]
    if not splits:
        return [] if is_too_long else [text]
    # The widest separator wins, and then the one nearest to the middle.
    parts = min(splits, key=lambda parts: (len("".join(parts)), max(map(count_digits, parts))))
    return [number for part in parts for number in split_numbers(part)]


def count_digits(text: str) -> int:
    return sum(map(str.isdigit, text))


def has_wrong_length(number: str) -> bool:
    """Only a number with a country code can be checked, since the card may be from anywhere."""
    return "+" in number and not phonenumbers.is_possible_number_string(number, "ZZ")
