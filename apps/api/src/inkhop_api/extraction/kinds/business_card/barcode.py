"""Contacts encoded as vCard or MECARD."""

import re
from collections.abc import Iterable, Iterator
from typing import Any
from urllib.parse import unquote

from inkhop_api.extraction.barcodes.components import Properties, get_property_text, read_component
from inkhop_api.extraction.engine import CaptureContext
from inkhop_api.extraction.field_values import FieldValue, FieldValues
from inkhop_api.extraction.kinds.business_card.phones import Phone, create_phone_fields
from inkhop_api.extraction.values.person_names import remove_honorifics
from inkhop_api.extraction.vocabulary import COMMON_VOCABULARY
from inkhop_api.text_folding import fold_text

MECARD_PREFIX = "MECARD:"
MECARD_PROPERTY_PATTERN = re.compile(r"([A-Za-z-]+):((?:\\.|[^;\\])*)")
MECARD_PART_PATTERN = re.compile(r"(?:\\.|[^,\\])+")
# A dialing pause, or a label in any language, between a number and its last digits.
EXTENSION_PATTERN = re.compile(
    r"(?<=[0-9])(?: -)?[ (]{0,3}(?:[;,#]|[^\W\d])\D{0,12}([0-9]{1,8})[)#]?$"
)
LABELS_BY_TYPE = {"cell": "mobile", "mobile": "mobile", "home": "home", "work": "work"}
ADDRESS_PART_NAMES = ("box", "extended", "street", "city", "region", "code", "country")


def join_parts(parts: Iterable[str | list[str]], separator: str) -> str:
    """vobject returns a list in place of each part that contains an unescaped comma."""
    texts = (part if isinstance(part, str) else join_parts(part, separator) for part in parts)
    return separator.join(text.strip() for text in texts if text.strip())


def read_phone(value: str, types: str = "") -> Phone:
    """`value` is free text or a tel: URI. `types` holds its vCard types, in lower case."""
    text = re.sub(r"^tel:|;(?!ext=|[0-9])[^;]*", "", value.strip(), flags=re.IGNORECASE)
    match = EXTENSION_PATTERN.search(text)
    label = next((label for name, label in LABELS_BY_TYPE.items() if name in types), None)
    number, extension = (text[: match.start()], match[1]) if match else (text, None)
    return Phone(FieldValue(number), label, extension)


def read_vcard_phones(properties: Properties) -> Iterator[Phone]:
    for entry in properties.get("tel", []):
        # vCard 3 and 4 write `TYPE=FAX`; vCard 2.1 writes a bare `FAX`.
        types = ",".join([*entry.params.get("TYPE", []), *entry.singletonparams]).lower()
        if "fax" not in types or "voice" in types:
            yield read_phone(entry.value, types)


def read_email(value: str) -> FieldValue[str]:
    """`value` is an address, possibly in angle brackets, or a mailto: URI."""
    scheme, _, path = value.partition("?")[0].strip(" <>").rpartition(":")
    return FieldValue(unquote(path) if scheme else path.rpartition("<")[2])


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
        "name": FieldValue(read_name(name)),
        "company": FieldValue(next(iter(companies), "")),
        "title": FieldValue(get_property_text(properties, "title")),
        **create_phone_fields(read_vcard_phones(properties)),
        "emails": list(map(read_email, get_values("email"))),
        "website": FieldValue(get_property_text(properties, "url")),
        "address": FieldValue(next(iter(addresses), "")),
    }


def parse_mecard(payload: str, context: CaptureContext) -> FieldValues | None:
    if not payload.upper().startswith(MECARD_PREFIX):
        return None
    properties = MECARD_PROPERTY_PATTERN.findall(payload, len(MECARD_PREFIX))

    def get_values(name: str) -> list[str]:
        return [unescape_text(value) for key, value in properties if key.upper() == name]

    def get_parts(name: str) -> list[str]:
        """Return the first value of `name`, split at its unescaped commas."""
        value = next((value for key, value in properties if key.upper() == name), "")
        return list(map(unescape_text, MECARD_PART_PATTERN.findall(value)))

    return {
        # The name is encoded as "family,given".
        "name": FieldValue(read_name(join_parts(reversed(get_parts("N")), " "))),
        "company": FieldValue(",".join(get_parts("ORG"))),
        "title": FieldValue(",".join(get_parts("TITLE"))),
        **create_phone_fields(map(read_phone, get_values("TEL"))),
        "emails": list(map(read_email, get_values("EMAIL"))),
        "website": FieldValue(",".join(get_parts("URL"))),
        "address": FieldValue(join_parts(get_parts("ADR"), ", ")),
    }


def unescape_text(text: str) -> str:
    return re.sub(r"\\(.)", r"\1", text)


def read_name(text: str) -> str:
    """A business may be encoded as the name, and its legal form is not a degree."""
    is_business = COMMON_VOCABULARY.has_keyword(fold_text(text), "business_card.legal_forms")
    return text if is_business else remove_honorifics(text)
