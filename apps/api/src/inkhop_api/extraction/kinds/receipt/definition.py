"""Receipts and paid invoices."""

from pydantic import Field

from inkhop_api.extraction.fields import (
    MAX_LIST_LENGTH,
    Amount,
    CurrencyCode,
    ExpenseCategory,
    LocalDate,
    Text,
)
from inkhop_api.extraction.kinds.definition import KindDefinition
from inkhop_api.extraction.kinds.receipt.evidence import EVIDENCE_WEIGHTS, collect_evidence
from inkhop_api.extraction.kinds.receipt.parser import parse_receipt
from inkhop_api.schemas import ApiModel


class ReceiptItem(ApiModel):
    name: Text
    amount: Amount | None = None


class ReceiptFields(ApiModel):
    merchant: Text | None = None
    date: LocalDate | None = None
    total: Amount | None = None
    currency: CurrencyCode | None = None
    tax: Amount | None = None
    category: ExpenseCategory = "other"
    items: list[ReceiptItem] = Field(default_factory=list, max_length=MAX_LIST_LENGTH)


RECEIPT = KindDefinition(
    name="receipt",
    description="A receipt or an invoice",
    field_model=ReceiptFields,
    evidence_weights=EVIDENCE_WEIGHTS,
    collect_evidence=collect_evidence,
    parse_layout=parse_receipt,
    main_fields=("total",),
    cross_checked_fields=("total",),
    action_confidences={"logExpense": 0.96},
    chat_intents=("arithmetic", "items"),
)
