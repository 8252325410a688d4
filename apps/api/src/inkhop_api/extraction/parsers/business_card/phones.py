"""The phone numbers of a business card, without its fax numbers and identifiers."""

import re
from collections.abc import Iterator

import phonenumbers

from inkhop_api.extraction.addresses import is_address
from inkhop_api.extraction.candidates import create_candidate
from inkhop_api.extraction.engine import Candidate
from inkhop_api.extraction.keywords import load_keywords
from inkhop_api.extraction.layout import Layout
from inkhop_api.extraction.line import Line

KEYWORDS = load_keywords("business_card")
MIN_DIGIT_COUNT = 7
MAX_DIGIT_COUNT = 15
MAX_POSTAL_CODE_DIGIT_COUNT = 9
MAX_LABEL_LENGTH = 16

NUMBER_PATTERN = re.compile(
    r"(?<![0-9#])\(?(?:\+ ?)?\(?[0-9](?:[ ()./·•-]{0,3}[0-9]){6,}(?![0-9]*(?:@|:[0-9]))"
)
# A date, a range of years or opening hours.
OTHER_NUMBER_PATTERN = re.compile(
    r"[0-9]{1,2}([./-])[0-9]{1,2}\1(?:19|20)[0-9]{2}\b.*|(?:19|20)[0-9]{2} ?- ?20[0-9]{2}"
    r"|20[0-9]{2}([./-])[01][0-9]\2[0-3][0-9]|[0-9]{1,2}\.[03]0 ?- ?[0-9]{1,2}\.[03]0"
)
FAX_LABEL = KEYWORDS["fax_labels"].pattern.pattern
PHONE_LABEL = KEYWORDS["phone_labels"].pattern.pattern
LEADING_FAX_PATTERN = re.compile(rf"(?:{FAX_LABEL})(?: no)?\W*$")
SHARED_LINE_PATTERN = re.compile(rf"(?:{PHONE_LABEL})\.? ?[/&・+e-] ?(?:{FAX_LABEL})")
TRAILING_LABEL_PATTERN = re.compile(rf" ?[(\[]?(?:(?P<fax>{FAX_LABEL})|{PHONE_LABEL})[)\].]?")


def extract_phones(layout: Layout) -> list[Candidate[str]]:
    phones: dict[str, Candidate[str]] = {}
    for row in layout.rows:
        for previous_line, line in zip([None, *row.lines], row.lines, strict=False):
            is_label = previous_line and not count_digits(previous_line.text)
            row_label = previous_line.folded_text if previous_line and is_label else ""
            for number in find_phone_numbers(line, row_label):
                candidate = create_candidate(number, [line], is_uncertain=has_wrong_length(number))
                phones.setdefault(phonenumbers.normalize_digits_only(number), candidate)
    return list(phones.values())


def find_phone_numbers(line: Line, row_label: str) -> Iterator[str]:
    """`row_label` is the text to the left of `line`, which labels a number that has no label."""
    text = line.folded_text
    matches = list(NUMBER_PATTERN.finditer(text))
    has_trailing_labels = matches and TRAILING_LABEL_PATTERN.fullmatch(text, matches[-1].end())
    label_start = 0
    for match in matches:
        label = (text[label_start : match.start()].strip() or row_label)[-MAX_LABEL_LENGTH:]
        trailing_label = has_trailing_labels and TRAILING_LABEL_PATTERN.match(text, match.end())
        label_start = trailing_label.end() if trailing_label else match.end()
        is_fax = trailing_label["fax"] if trailing_label else is_fax_label(label)
        if not is_fax and is_phone_number(match[0], label, text):
            yield from (re.sub("[·•]", " ", number) for number in split_numbers(match[0]))


def is_fax_label(label: str) -> bool:
    return bool(LEADING_FAX_PATTERN.search(label) and not SHARED_LINE_PATTERN.search(label))


def is_phone_number(number: str, label: str, line_text: str) -> bool:
    if KEYWORDS["identifier_labels"].search(label) or OTHER_NUMBER_PATTERN.fullmatch(number):
        return False
    # A single letter is no proof: OCR reads the postal mark 〒 as "T".
    has_phone_label = any(len(word) > 1 for word in KEYWORDS["phone_labels"].pattern.findall(label))
    is_postal_code = count_digits(number) <= MAX_POSTAL_CODE_DIGIT_COUNT and is_address(line_text)
    return has_phone_label or not is_postal_code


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
