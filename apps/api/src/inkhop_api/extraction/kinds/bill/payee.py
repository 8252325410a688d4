"""The payee of a bill, which may start with its addressee and name its sender in the footer."""

from dataclasses import replace

from inkhop_api.extraction.field_values import FieldValue
from inkhop_api.extraction.kinds.receipt.merchant import (
    extract_merchant,
    is_same_name,
    remove_separators,
)
from inkhop_api.extraction.kinds.receipt.merchant_names import read_name
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.values.web_addresses import (
    find_websites,
    get_domain_name,
    has_web_address,
    is_shared_domain,
)
from inkhop_api.text_folding import fold_text

MIN_DOMAIN_NAME_LENGTH = 4


def extract_payee(layout: Layout) -> FieldValue[str | None]:
    """The merchant is uncertain if the bill's website belongs to another printed name."""
    merchant = extract_merchant(layout)
    domain_names = list_domain_names(layout)
    if not merchant.value or any(
        is_same_name(name, remove_separators(fold_text(merchant.value))) for name in domain_names
    ):
        return merchant
    owner_names = [
        read_name(line, layout.vocabulary)
        for line in layout.lines
        if not has_web_address(line.folded_text)
        and remove_separators(line.folded_text).startswith(domain_names)
    ]
    alternatives = list(dict.fromkeys([*owner_names[:1], *merchant.alternatives]))
    return replace(merchant, alternatives=alternatives).flag_if(bool(owner_names))


def list_domain_names(layout: Layout) -> tuple[str, ...]:
    """Return the registered names of the printed websites, without their hyphens."""
    names = (
        remove_separators(get_domain_name(website))
        for line in layout.lines
        for website in find_websites(line.folded_text)
        if not is_shared_domain(website)
    )
    return tuple(name for name in names if len(name) >= MIN_DOMAIN_NAME_LENGTH)
