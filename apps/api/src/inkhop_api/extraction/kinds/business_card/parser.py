import re

from inkhop_api.extraction.dates.time_spans import find_times
from inkhop_api.extraction.engine import CaptureContext
from inkhop_api.extraction.field_values import FieldValue, FieldValues, create_field_value
from inkhop_api.extraction.kinds.business_card.company import (
    extract_company,
    infer_company,
    rank_companies,
)
from inkhop_api.extraction.kinds.business_card.job_title import extract_job_title
from inkhop_api.extraction.kinds.business_card.person import (
    extract_name,
    find_person,
    is_certain_person,
)
from inkhop_api.extraction.kinds.business_card.phones import (
    NUMBER_PATTERN,
    PHONE_LABEL,
    extract_phones,
)
from inkhop_api.extraction.kinds.business_card.text_evidence import (
    build_card,
    has_web_address,
    is_organization,
)
from inkhop_api.extraction.kinds.business_card.web_addresses import (
    extract_web_addresses,
)
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.layout.paragraphs import group_paragraphs, merge_adjacent_lines
from inkhop_api.extraction.line import Line
from inkhop_api.extraction.values.addresses import is_address, remove_address_label
from inkhop_api.extraction.vocabulary import Vocabulary

TRAILING_PHONE_PATTERN = re.compile(rf"\W+(?:{PHONE_LABEL})[^0-9]{{1,8}}{NUMBER_PATTERN.pattern}")


def parse_business_card(layout: Layout, context: CaptureContext) -> FieldValues:
    phones = extract_phones(layout)
    layout = merge_adjacent_lines(layout)
    emails, website = extract_web_addresses(layout)
    card = build_card(layout, [address.value for address in (*emails, website) if address])

    address = extract_address(layout)
    person = find_person(card)
    companies = rank_companies(card, person)
    if person and not is_certain_person(card, person) and (shops := rank_companies(card, None)):
        # The heading of a shop's card may have the form of a person's name.
        is_shop = is_organization(shops[0].folded_text) or (address and not companies)
        if is_shop and person.paragraph.lines[0] in shops[0].lines:
            companies, person = shops, None
    lines = card.list_lines_except(*companies[:1], person.paragraph if person else None)
    return {
        "name": extract_name(card, person) if person else None,
        "title": extract_job_title(card, person, lines),
        "company": extract_company(card, *companies) if companies else infer_company(card, person),
        "phones": phones,
        "emails": emails,
        "website": website,
        "address": address,
    }


def is_address_part(line: Line, vocabulary: Vocabulary) -> bool:
    """Any line with a number may continue an address, as in "New Delhi 110075"."""
    text = line.folded_text
    has_other_number = NUMBER_PATTERN.search(text) or find_times(text, vocabulary)
    is_continuation = line.letter_count and re.search("[0-9]", text) and not has_other_number
    return bool(is_address(text) or is_continuation) and not has_web_address(line)


def extract_address(layout: Layout) -> FieldValue[str] | None:
    paragraphs = group_paragraphs(
        layout, [line for line in layout.lines if is_address_part(line, layout.vocabulary)]
    )
    addresses = [
        paragraph
        for paragraph in paragraphs
        if any(is_address(line.folded_text) for line in paragraph.lines)
    ]
    if not addresses:
        return None
    address = max(addresses, key=lambda paragraph: len(paragraph.text))
    parts = []
    for line in address.lines:
        phone = TRAILING_PHONE_PATTERN.search(line.folded_text)
        parts.append(line.text[: phone.start() if phone else None].strip(" ,·•|"))
    return create_field_value(
        remove_address_label(", ".join(parts), layout.vocabulary), address.lines
    )
