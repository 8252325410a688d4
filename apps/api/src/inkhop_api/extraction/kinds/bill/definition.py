"""Bills and invoices that ask for payment."""

from inkhop_api.extraction.fields import Amount, CurrencyCode, ExpenseCategory, LocalDate, Text
from inkhop_api.extraction.kinds.bill.barcode import parse_epc_code, parse_swiss_code
from inkhop_api.extraction.kinds.bill.evidence import EVIDENCE_WEIGHTS, collect_evidence
from inkhop_api.extraction.kinds.bill.parser import parse_bill
from inkhop_api.extraction.kinds.definition import KindDefinition
from inkhop_api.schemas import ApiModel


class BillFields(ApiModel):
    merchant: Text | None = None
    date: LocalDate | None = None
    due_date: LocalDate | None = None
    total: Amount | None = None
    currency: CurrencyCode | None = None
    tax: Amount | None = None
    category: ExpenseCategory = "other"
    payment_reference: Text | None = None
    account: Text | None = None


BILL = KindDefinition(
    name="bill",
    description="A bill or an invoice that asks for payment; its total is the amount due",
    field_model=BillFields,
    evidence_weights=EVIDENCE_WEIGHTS,
    collect_evidence=collect_evidence,
    parse_layout=parse_bill,
    barcode_parsers=(parse_epc_code, parse_swiss_code),
    main_fields=("total",),
    cross_checked_fields=("total", "account"),
    action_confidences={"createReminder": 0.95, "logExpense": 0.7},
    chat_intents=("arithmetic",),
)
