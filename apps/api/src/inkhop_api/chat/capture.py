"""Read access to a capture whose fields may be invalid or half-typed."""

import re
from collections.abc import Mapping
from dataclasses import dataclass
from decimal import Decimal
from functools import cached_property

from price_parser import Price

from inkhop_api.chat.text_analysis import AnalyzedText, analyze_texts
from inkhop_api.extraction.fields import CaptureKind
from inkhop_api.extraction.kinds.definition import ChatIntent, FieldTopic
from inkhop_api.extraction.kinds.registry import KINDS

# These bound the text that one request translates. The cost of a line grows quadratically.
MAX_LINE_COUNT = 1000
MAX_TOTAL_LENGTH = 40_000
LINE_PART_PATTERN = re.compile(r"\S.{0,999}(?=\s|$)|\S{1,1000}")
TYPED_AMOUNT_PATTERN = re.compile(r"[0-9][0-9 .,]{0,15}")
CURRENCY_PATTERN = re.compile("[A-Z]{3}")
MARKDOWN_PREFIX_PATTERN = re.compile(r"^\s*(#+|[-*•]( \[[ x]\])?)\s+")


@dataclass(frozen=True)
class Item:
    """A dish on a menu or a line on a receipt."""

    name: str
    description: str
    amount: Decimal | None


@dataclass(frozen=True)
class Capture:
    kind: CaptureKind
    fields: Mapping[str, object]
    recognized_text: str
    locale: str | None

    def get_text(self, field_name: str) -> str:
        """Return the field on one line, a list joined by commas, or "" if it has no text."""
        value = self.fields.get(field_name)
        entries = value if isinstance(value, list) else [value]
        return ", ".join(filter(None, map(parse_text, entries)))

    def get_amount(self, field_name: str) -> Decimal | None:
        return parse_amount(self.fields.get(field_name))

    def has_intent(self, intent: ChatIntent) -> bool:
        return intent in KINDS[self.kind].chat_intents

    @property
    def topics(self) -> tuple[FieldTopic, ...]:
        return KINDS[self.kind].chat_topics

    @property
    def currency(self) -> str | None:
        code = self.get_text("currency").upper()
        return code if CURRENCY_PATTERN.fullmatch(code) else None

    @cached_property
    def items(self) -> list[Item]:
        entries = self.fields.get("items")
        items = []
        text_length = 0
        for entry in entries if isinstance(entries, list) else []:
            if not isinstance(entry, dict) or not (name := parse_text(entry.get("name"))):
                continue
            description = parse_text(entry.get("description"))
            text_length += len(name) + len(description)
            if text_length > MAX_TOTAL_LENGTH:
                break
            amount = parse_amount(entry.get("price") or entry.get("amount"))
            items.append(Item(name, description, amount))
        return items

    @cached_property
    def lines(self) -> list[str]:
        """The lines of the body, which holds the user's edits, or else of the recognized text."""
        body = self.fields.get("body")
        if isinstance(body, str) and body.strip():
            texts = [self.get_text("title"), body]
        else:
            texts = [self.recognized_text, self.get_text("notes"), self.get_text("instructions")]
        lines = (
            part
            for line in "\n".join(texts)[:MAX_TOTAL_LENGTH].splitlines()
            for part in LINE_PART_PATTERN.findall(parse_text(MARKDOWN_PREFIX_PATTERN.sub("", line)))
        )
        return list(dict.fromkeys(lines))[:MAX_LINE_COUNT]

    @cached_property
    def analyzed_names(self) -> list[AnalyzedText]:
        return analyze_texts([item.name for item in self.items], is_menu=True)

    @cached_property
    def analyzed_descriptions(self) -> list[AnalyzedText]:
        return analyze_texts([item.description for item in self.items], is_menu=True)


def parse_text(value: object) -> str:
    return " ".join(value.split()) if isinstance(value, str) else ""


def parse_amount(value: object) -> Decimal | None:
    """Return the positive amount in "23.40", "23,40" or "1 234.50", else None."""
    text = parse_text(value)
    if not TYPED_AMOUNT_PATTERN.fullmatch(text):
        return None
    return Price.fromstring(text).amount or None
