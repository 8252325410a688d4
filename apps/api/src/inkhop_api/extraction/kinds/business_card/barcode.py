"""Contacts encoded as vCard or MECARD."""

import re
from collections import defaultdict
from collections.abc import Iterable
from typing import Any

from inkhop_api.extraction.barcodes.components import get_property_text, read_component
from inkhop_api.extraction.engine import CaptureContext
from inkhop_api.extraction.field_values import FieldValue, FieldValues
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


def parse_vcard(payload: str, context: CaptureContext) -> FieldValues | None:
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
        "name": FieldValue(remove_honorifics(name)),
        "company": FieldValue(next(iter(companies), "")),
        "title": FieldValue(get_property_text(properties, "title")),
        "phones": [
            FieldValue(entry.value.removeprefix("tel:").partition(";")[0])
            for entry in properties.get("tel", [])
            if not is_fax_number(entry.params, entry.singletonparams)
        ],
        "emails": [FieldValue(email) for email in get_values("email")],
        "website": FieldValue(get_property_text(properties, "url")),
        "address": FieldValue(next(iter(addresses), "")),
    }


def parse_mecard(payload: str, context: CaptureContext) -> FieldValues | None:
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
        "name": FieldValue(remove_honorifics(name)),
        "company": FieldValue(get_first_value("ORG")),
        "title": FieldValue(get_first_value("TITLE")),
        "phones": [FieldValue(phone) for phone in values["TEL"]],
        "emails": [FieldValue(email) for email in values["EMAIL"]],
        "website": FieldValue(get_first_value("URL")),
        "address": FieldValue(join_parts(get_first_value("ADR").split(","), ", ")),
    }
