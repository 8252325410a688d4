"""Contacts encoded as vCard or MECARD."""

import re
from collections import defaultdict
from collections.abc import Iterable
from typing import Any

from inkhop_api.extraction.barcodes.components import get_property_text, read_component
from inkhop_api.extraction.engine import Candidate, CaptureContext, FieldCandidates
from inkhop_api.extraction.values.person_names import remove_honorifics

MECARD_PREFIX = "MECARD:"
MECARD_PROPERTY_PATTERN = re.compile(r"([A-Za-z-]+):((?:\\.|[^;\\])*)")
ADDRESS_PART_NAMES = ("box", "extended", "street", "city", "region", "code", "country")


def join_parts(parts: Iterable[str | list[str]], separator: str) -> str:
    """vobject returns a list in place of each part that contains an unescaped comma."""
    texts = (part if isinstance(part, str) else join_parts(part, separator) for part in parts)
    return separator.join(text.strip() for text in texts if text.strip())


def is_fax_number(parameters: dict[str, list[str]], bare_parameters: list[str]) -> bool:
    """vCard 3 and 4 write `TYPE=FAX`; vCard 2.1 writes a bare `FAX`."""
    types = ",".join([*parameters.get("TYPE", []), *bare_parameters]).upper()
    return "FAX" in types and "VOICE" not in types


def parse_vcard(payload: str, context: CaptureContext) -> FieldCandidates | None:
    if not (properties := read_component(payload, "VCARD")):
        return None

    def get_values(name: str) -> list[Any]:
        return [entry.value for entry in properties.get(name, [])]

    names = [join_parts([n.given, n.additional, n.family], " ") for n in get_values("n")]
    companies = [join_parts(units[:1], ", ") for units in get_values("org")]
    addresses = [
        join_parts([getattr(address, name) for name in ADDRESS_PART_NAMES], ", ")
        for address in get_values("adr")
    ]
    name = get_property_text(properties, "fn") or next(iter(names), "")
    return {
        "name": Candidate(remove_honorifics(name)),
        "company": Candidate(next(iter(companies), "")),
        "title": Candidate(get_property_text(properties, "title")),
        "phones": [
            Candidate(entry.value.removeprefix("tel:").partition(";")[0])
            for entry in properties.get("tel", [])
            if not is_fax_number(entry.params, entry.singletonparams)
        ],
        "emails": [Candidate(email) for email in get_values("email")],
        "website": Candidate(get_property_text(properties, "url")),
        "address": Candidate(next(iter(addresses), "")),
    }


def parse_mecard(payload: str, context: CaptureContext) -> FieldCandidates | None:
    if not payload.upper().startswith(MECARD_PREFIX):
        return None
    values: defaultdict[str, list[str]] = defaultdict(list)
    for name, escaped_value in MECARD_PROPERTY_PATTERN.findall(payload, len(MECARD_PREFIX)):
        values[name.upper()].append(re.sub(r"\\(.)", r"\1", escaped_value))

    def get_first_value(name: str) -> str:
        return next(iter(values[name]), "")

    # The name is encoded as "family,given".
    name = join_parts(reversed(get_first_value("N").split(",")), " ")
    return {
        "name": Candidate(remove_honorifics(name)),
        "company": Candidate(get_first_value("ORG")),
        "title": Candidate(get_first_value("TITLE")),
        "phones": [Candidate(phone) for phone in values["TEL"]],
        "emails": [Candidate(email) for email in values["EMAIL"]],
        "website": Candidate(get_first_value("URL")),
        "address": Candidate(join_parts(get_first_value("ADR").split(","), ", ")),
    }
