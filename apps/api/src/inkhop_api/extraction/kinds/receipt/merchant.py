"""The merchant of a receipt, or the payee of a bill."""

import re
from collections.abc import Iterator
from functools import cached_property
from itertools import islice, pairwise

from rapidfuzz import fuzz

from inkhop_api.extraction.field_values import FieldValue, has_low_confidence
from inkhop_api.extraction.kinds.receipt.category import CATEGORIES
from inkhop_api.extraction.kinds.receipt.merchant_names import (
    BOILERPLATE_LISTS,
    CHAIN_LISTS,
    HEADER_ROW_COUNT,
    LEGAL_FORMS,
    QUOTED_NAME_PATTERN,
    PrintedName,
    find_names,
    is_introduced,
    read_name,
)
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.layout.paragraphs import have_similar_size, merge_adjacent_lines
from inkhop_api.extraction.line import Line
from inkhop_api.extraction.ranking import Candidate, Evidence, rank_candidates
from inkhop_api.extraction.values.addresses import is_address
from inkhop_api.extraction.values.capitalization import restore_case
from inkhop_api.text_folding import fold_text

MERCHANT_WEIGHTS = {
    "has_legal_form": 2.5,
    "has_company_number": 3.0,
    "has_business_type": 1.5,
    "has_chain_name": 2.0,
    "is_chain_name": 0.5,
    "is_introduced": 2.0,
    "is_repeated": 0.5,
    "spells_out_logo": 2.0,
    "is_generic": -3.0,
    "has_boilerplate": -1.5,
    "is_branch": -2.5,
    "is_sentence": -3.5,
    "is_short": -2.5,
    "is_poorly_read": -1.5,
    "is_first": 1.5,
    "text_size": 1.5,
    "row_position": -2.0,
    "is_above_details": 1.0,
    "is_below_address": -1.0,
    "is_customer": -4.0,
    "joins_unrelated_lines": -5.0,
    "is_fragment": -2.5,
}
BUSINESS_TYPE_LISTS = (
    "receipt.business_types",
    "business_card.organizations",
    "business_card.institutions",
    *(f"expense_category.{category}" for category in CATEGORIES),
)
MAX_CANDIDATE_COUNT = 80
MIN_LOGO_RELATIVE_SIZE = 1.3
MIN_DISTINCTIVE_BYTE_COUNT = 4
MIN_NAME_SIMILARITY = 80

CUSTOMER_TEMPLATE = r"^<receipt.customer_labels>|<receipt.customer_labels>\W*$"
# Several words in lower case, an exclamation, or seven words.
SENTENCE_PATTERN = re.compile(r"^[a-z]+ [a-z ]+$|[!。]|(?: \S+){6}")
# "(204810-X)", after the name or at the start of the next line.
COMPANY_NUMBER_PATTERN = re.compile(
    r"^.*[(<{]\D{0,12}[0-9]{4,}(?:[0-9]{2}|\W?[a-z])|\n\W*(?:co\D{1,16})?\w?\w?[0-9]{5,}-[a-z]\b"
)
# A registration, tax or phone number.
DETAILS_PATTERN = re.compile(r"[0-9][0-9 ./-]{4}[0-9]")


def extract_merchant(layout: Layout) -> FieldValue[str | None]:
    candidates = MerchantReader(merge_adjacent_lines(layout)).list_candidates()
    return rank_candidates(candidates, MERCHANT_WEIGHTS, is_equivalent=is_same_name)


def is_same_name(first: str, second: str) -> bool:
    """Return whether one name contains the other, apart from misread characters."""
    return fuzz.partial_ratio(first, second, processor=fold_text) >= MIN_NAME_SIMILARITY


def remove_separators(text: str) -> str:
    return re.sub(r"\W+", "", text)


def is_distinctive(name: PrintedName) -> bool:
    return len(remove_separators(name.folded_text).encode()) >= MIN_DISTINCTIVE_BYTE_COUNT


class MerchantReader:
    def __init__(self, layout: Layout) -> None:
        self._layout = layout
        self._vocabulary = layout.vocabulary
        self._names = list(islice(find_names(layout), MAX_CANDIDATE_COUNT))
        self._compact_text = remove_separators(layout.folded_text)
        line_pairs = {pair for name in self._names for pair in pairwise(name.lines)}
        self._wrapped_pairs = {pair for pair in line_pairs if self._is_wrapped(*pair)}

    def list_candidates(self) -> Iterator[Candidate[str]]:
        evidence_by_name = {
            name: {**self._collect_text_evidence(name), **self._collect_position_evidence(name)}
            for name in self._names
        }
        plausible_names = [
            name
            for name, evidence in evidence_by_name.items()
            if not any(evidence[key] for key in ("is_sentence", "is_short", "is_poorly_read"))
        ]
        for name, evidence in evidence_by_name.items():
            # The company that runs a shop is often printed under the name by which people know it.
            is_certain = (
                all(is_same_name(first.text, name.text) for first in plausible_names[:1])
                or evidence["has_company_number"]
                or evidence["has_chain_name"]
                or evidence["is_introduced"]
            )
            is_verified = bool(evidence["is_repeated"] or evidence["is_chain_name"])
            value = restore_case(name.text)
            yield Candidate(
                value, name.lines, evidence, is_guess=not is_certain, is_verified=is_verified
            )

    def _collect_text_evidence(self, name: PrintedName) -> Evidence:
        text, vocabulary = name.folded_text, self._vocabulary
        chain = vocabulary.get_pattern(*CHAIN_LISTS).search(text)
        is_quoted = name.text in QUOTED_NAME_PATTERN.findall(name.lines[0].text)
        has_legal_form = is_quoted or vocabulary.has_keyword(text, LEGAL_FORMS)
        occurrence_count = self._compact_text.count(remove_separators(text))
        return {
            "has_legal_form": has_legal_form,
            "has_business_type": vocabulary.has_keyword(text, *BUSINESS_TYPE_LISTS),
            "has_chain_name": bool(chain),
            "is_chain_name": bool(chain and chain[0] == text),
            "is_introduced": is_introduced(name.lines[0], self._layout),
            "is_repeated": is_distinctive(name) and occurrence_count > 1,
            # The name is often printed again below the logo, in full and more legibly.
            "spells_out_logo": any(
                logo.lines[-1].center_y < name.lines[0].top
                and len(logo.text) <= len(text)
                and is_distinctive(logo)
                and is_same_name(logo.folded_text, text)
                for logo in self._names[:3]
            ),
            "is_generic": self._is_generic(text),
            "has_boilerplate": vocabulary.has_keyword(text, *BOILERPLATE_LISTS),
            "is_branch": vocabulary.has_keyword(text, "receipt.branches"),
            "is_sentence": text.startswith("(")
            or (bool(SENTENCE_PATTERN.search(name.text)) and not has_legal_form),
            "is_short": not is_distinctive(name),
            "is_poorly_read": any(map(has_low_confidence, name.lines)),
        }

    def _collect_position_evidence(self, name: PrintedName) -> Evidence:
        layout, first_line = self._layout, name.lines[0]
        row_index = layout.get_row_index(first_line)
        lower = layout.find_line_below(name.lines[-1])
        lower_text = lower.folded_text if lower else ""
        return {
            "is_first": first_line is self._names[0].lines[0],
            "text_size": max(map(layout.measure_prominence, name.lines)),
            "row_position": min(row_index / HEADER_ROW_COUNT, 1),
            "is_above_details": bool(DETAILS_PATTERN.search(lower_text)) or is_address(lower_text),
            "has_company_number": bool(
                COMPANY_NUMBER_PATTERN.search(f"{name.lines[-1].folded_text}\n{lower_text}")
            ),
            "is_below_address": row_index > self._address_row_index,
            "is_customer": self._is_customer(first_line),
            "joins_unrelated_lines": len(set(pairwise(name.lines)) - self._wrapped_pairs),
            "is_fragment": any(
                (upper in name.lines) != (lower in name.lines)
                for upper, lower in self._wrapped_pairs
            ),
        }

    @cached_property
    def _address_row_index(self) -> int:
        rows = self._layout.rows[:HEADER_ROW_COUNT]
        indexes = (index for index, row in enumerate(rows) if is_address(row.folded_text))
        return next(indexes, HEADER_ROW_COUNT)

    def _is_customer(self, line: Line) -> bool:
        """Return whether a label such as "Bill to" is in `line`, to its left or above it."""
        is_inline = self._vocabulary.has_match(line.folded_text, CUSTOMER_TEMPLATE)
        return is_inline or self._layout.has_label(line, "receipt.customer_labels")

    def _is_wrapped(self, upper: Line, lower: Line) -> bool:
        """Return whether one name runs over both lines, as in a logo."""
        is_logo = not is_same_name(upper.text, lower.text) and all(
            self._layout.get_relative_text_size(line) >= MIN_LOGO_RELATIVE_SIZE
            and not self._vocabulary.has_keyword(line.folded_text, LEGAL_FORMS)
            for line in (upper, lower)
        )
        upper_text, lower_text = (read_name(line, self._vocabulary) for line in (upper, lower))
        is_incomplete = upper_text.endswith("&") or self._is_generic(fold_text(lower_text))
        return is_logo or (is_incomplete and have_similar_size(upper, lower))

    def _is_generic(self, folded_text: str) -> bool:
        """Return whether the words cannot be a name alone, as in "Trading Ltd" or "& Sons"."""
        remainder = re.sub(r"^&.*|(?:^|\()[^()]*\)(?!$)", "", folded_text)
        for list_names in ((LEGAL_FORMS,), BUSINESS_TYPE_LISTS):
            remainder = self._vocabulary.get_pattern(*list_names).sub("", remainder)
        return len(remove_separators(remainder)) <= 1
