"""The phone numbers of a business card, without its fax numbers and identifiers."""

import re
from collections.abc import Iterable, Iterator
from dataclasses import dataclass, replace
from itertools import islice
from typing import NamedTuple

import phonenumbers

from inkhop_api.extraction.field_values import FieldValue, FieldValues
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.line import Line
from inkhop_api.extraction.normalization import normalize_phone_number
from inkhop_api.extraction.ranking import Candidate, Evidence, rank_candidates
from inkhop_api.extraction.values.addresses import is_address
from inkhop_api.extraction.values.misread_digits import restore_digits

PHONE_WEIGHTS = {
    "prior": 1.5,
    "has_phone_label": 2.0,
    "has_other_label": -6.0,
    "is_date_or_hours": -6.0,
    "is_japanese_postal_code": -6.0,
    "may_be_postal_code": -2.0,
    # A registration number is one run of digits, on a card whose phone numbers have groups.
    "lacks_grouping": -2.0,
    # A card with icons in place of labels lists its fax number last.
    "follows_two_phones": -1.0,
}
MIN_DIGIT_COUNT = 7
MAX_DIGIT_COUNT = 15
MAX_POSTAL_CODE_DIGIT_COUNT = 9
MAX_LABEL_LENGTH = 24
MAX_NUMBER_COUNT = 20

LABEL_NAMES = ("mobile", "home", "work")
PHONE_LABEL = (
    f"(?:{'|'.join(f'<business_card.{name}_labels>' for name in (*LABEL_NAMES, 'phone'))})"
)
# "Tel/Fax" is a phone number too.
FAX_LABEL_TEMPLATE = (
    r"(?P<shared>[^\W\d]\.? ?[/&・·+] ?|tel\W{1,3}|\w e )?<business_card.fax_labels>(?: no)?\W*$"
)
IDENTIFIER_LABEL_TEMPLATE = (
    rf"<business_card.identifier_labels>(?!.*{PHONE_LABEL}(?:(?<=\w\w)|\W))\D*$"
)
TRAILING_LABEL_TEMPLATE = rf" ?[(\[]?(?:<business_card.fax_labels>|{PHONE_LABEL})[)\].]?"
NUMBER = r"(?<![0-9#])(?![0-9]+@)\(?(?:\+ ?)?\(?[0-9](?:[ ()./·•-]{0,3}[0-9]){6,}(?![0-9]*:[0-9])"
EXTENDED_NUMBER_TEMPLATE = (
    rf"({NUMBER})(?:[ ,(/-]{{0,3}}(?:<business_card.extension_labels>|#)[ .:]{{0,3}}"
    r"([0-9]{1,6})(?![ .-]?[0-9])\)?)?"
)

# Vertical Japanese text writes digits in Han characters.
HAN_DIGIT_TABLE = str.maketrans("〇○一二三四五六七八九ー―‐丨", "00123456789----")
VERTICAL_DASH_PATTERN = re.compile("(?<=[〇一二三四五六七八九])[|1il]")
MISREAD_DIGIT_PATTERN = re.compile(
    r"(?<=[0-9])[oils](?![a-z])|(?<=[0-9][.-])[oils](?=[0-9])|(?:(?<=[.:] )|(?<=[:(]))o(?=[0-9])"
)
DATE_OR_HOURS_PATTERN = re.compile(
    r"[0-9]{1,2}([./-])[0-9]{1,2}\1(?:19|20)[0-9]{2}\b.*|(?:19|20)[0-9]{2} ?- ?20[0-9]{2}"
    r"|20[0-9]{2}([./-])[01][0-9]\2[0-3][0-9]|[0-9]{1,2}\.[03]0 ?- ?[0-9]{1,2}\.[03]0"
)
# Printed without a label under a certification seal: "10820345(05)".
SEAL_NUMBER_PATTERN = re.compile(r"[0-9]{7,9}(?: ?\([0-9]{2})?")
# The block number may follow the code: "100-0005 1-2-3 Marunouchi".
JAPANESE_POSTAL_CODE_PATTERN = re.compile(r"[0-9]{3} ?- ?[0-9]{4}(?: [0-9]{1,4}(?:-[0-9]{1,3})*)?")
JAPAN_PATTERN = re.compile(r"[ぁ-ヿ一-鿿]|japan|tokyo|osaka|-(?:ku|shi|ken)\b|\+ ?81|\.jp\b")
POSTAL_CODE_PATTERN = re.compile(r"[0-9]{3}-[0-9]{4}|[0-9]{4}-[0-9]{3}|[0-9]{5}-[0-9]{3,4}")


@dataclass(frozen=True)
class PrintedNumber:
    text: str
    extension: str | None
    # The folded text beside the number.
    label: str
    line: Line


class Phone(NamedTuple):
    number: FieldValue[str | None]
    label: str | None
    extension: str | None


def create_phone_fields(phones: Iterable[Phone]) -> FieldValues:
    numbers, details = [], []
    for number, label, extension in phones:
        numbers.append(number)
        if label or extension:
            normalized_number = normalize_phone_number(number.value or "")
            entry = {"number": normalized_number, "label": label, "extension": extension}
            details.append(FieldValue(entry))
    return {"phones": numbers, "phone_details": details}


def extract_phones(layout: Layout) -> FieldValues:
    phones: dict[str, Phone] = {}
    numbers = list(islice(find_numbers(layout), MAX_NUMBER_COUNT))
    for number in numbers:
        evidence = {
            **collect_evidence(number, numbers, layout),
            "follows_two_phones": len(phones) > 1,
        }
        is_repaired = number.text not in number.line.folded_text
        candidate = Candidate(
            re.sub("[·•]", " ", number.text),
            [number.line],
            evidence,
            is_guess=is_repaired or has_wrong_length(number.text),
        )
        if (field_value := rank_candidates([candidate], PHONE_WEIGHTS)).value:
            phone = Phone(field_value, read_label(number, layout), number.extension)
            phones.setdefault(phonenumbers.normalize_digits_only(number.text), phone)
    return create_phone_fields(phones.values())


def find_numbers(layout: Layout) -> Iterator[PrintedNumber]:
    """A label precedes its number, unless the line ends in a label: "555 0143 (fax)"."""
    number_pattern = layout.vocabulary.compile_template(EXTENDED_NUMBER_TEMPLATE)
    label_pattern = layout.vocabulary.compile_template(TRAILING_LABEL_TEMPLATE)
    for row in layout.rows:
        row_label = ""
        for line in row.lines:
            text = VERTICAL_DASH_PATTERN.sub("-", line.folded_text).translate(HAN_DIGIT_TABLE)
            text = restore_digits(text, MISREAD_DIGIT_PATTERN)
            parts = number_pattern.split(text)
            gaps, digit_runs, extensions = parts[::3], parts[1::3], parts[2::3]
            has_trailing_labels = label_pattern.fullmatch(gaps[-1]) and ":" not in gaps[0]
            labels = (
                gaps[1:] if has_trailing_labels else [gaps[0].strip(" :") or row_label, *gaps[1:]]
            )
            for digit_run, extension, label in zip(digit_runs, extensions, labels, strict=False):
                number = PrintedNumber(
                    digit_run, extension, label.strip()[-MAX_LABEL_LENGTH:], line
                )
                for part in split_numbers(digit_run):
                    is_last = digit_run.endswith(part)
                    yield replace(number, text=part, extension=extension if is_last else None)
            row_label = "" if count_digits(text) else text


def collect_evidence(
    number: PrintedNumber, numbers: list[PrintedNumber], layout: Layout
) -> Evidence:
    vocabulary, line = layout.vocabulary, number.line
    phone_label_pattern = vocabulary.compile_template(rf"{PHONE_LABEL}\D{{0,12}}$")
    fax_label = vocabulary.compile_template(FAX_LABEL_TEMPLATE).search(number.label)
    is_shared_with_fax = bool(fax_label and fax_label["shared"])
    is_identifier = vocabulary.has_match(number.label, IDENTIFIER_LABEL_TEMPLATE)
    digit_count = count_digits(number.text)
    is_in_address = digit_count <= MAX_POSTAL_CODE_DIGIT_COUNT and is_address(line.folded_text)
    is_beside_city = line.letter_count > 1 and POSTAL_CODE_PATTERN.fullmatch(number.text)
    is_ungrouped = (
        number.text.isdigit() if number.label else SEAL_NUMBER_PATTERN.fullmatch(number.text)
    )
    return {
        "has_phone_label": bool(
            phone_label_pattern.search(number.label) or is_shared_with_fax or number.extension
        ),
        "has_other_label": bool((fax_label and not is_shared_with_fax) or is_identifier),
        "is_date_or_hours": bool(DATE_OR_HOURS_PATTERN.fullmatch(number.text)),
        # Its label is no evidence, because OCR reads the postal mark 〒 as "T".
        "is_japanese_postal_code": bool(
            JAPANESE_POSTAL_CODE_PATTERN.fullmatch(number.text)
            and JAPAN_PATTERN.search(layout.folded_text)
            and not re.search("tel|phone|電話", number.label)
        ),
        "may_be_postal_code": bool(is_in_address or is_beside_city) and "+" not in number.text,
        "lacks_grouping": bool(is_ungrouped)
        and any(
            not other.text.lstrip("+").isdigit() and phone_label_pattern.search(other.label)
            for other in numbers
        ),
    }


def read_label(number: PrintedNumber, layout: Layout) -> str | None:
    for name in LABEL_NAMES:
        if layout.vocabulary.has_match(number.label, rf"<business_card.{name}_labels>\D{{0,12}}$"):
            return name
    return None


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
