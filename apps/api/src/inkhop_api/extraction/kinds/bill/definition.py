"""Bills and invoices that ask for payment."""

from inkhop_api.extraction.fields import Amount, CurrencyCode, ExpenseCategory, LocalDate, Text
from inkhop_api.extraction.kinds.bill.barcode import parse_epc_code, parse_swiss_code
from inkhop_api.extraction.kinds.bill.evidence import EVIDENCE_WEIGHTS, collect_evidence
from inkhop_api.extraction.kinds.bill.parser import parse_bill
from inkhop_api.extraction.kinds.definition import FieldTopic, KindDefinition
from inkhop_api.extraction.kinds.shared_topics import CURRENCY
from inkhop_api.schemas import ApiModel

CHAT_TOPICS = (
    FieldTopic("merchant", "payee", "payee|who|whom|company|sender", "name|from"),
    FieldTopic(
        "dueDate",
        "due date",
        "due date|deadline|when is|when do|when should|when must|by when",
        "when|due|date|day|late|overdue",
        "It's due on {value}",
    ),
    FieldTopic("date", "bill date", "bill date|invoice date|issued|dated|sent"),
    FieldTopic("total", "amount due", "amount|total|owe|balance|how much", "cost|price"),
    FieldTopic("paymentReference", "reference", "reference|ref|invoice number", "quote"),
    FieldTopic("account", "account", "account|iban|bank", "where|transfer"),
    FieldTopic("tax", "tax", "tax|vat|gst|how much tax|how much vat"),
    CURRENCY,
)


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
    chat_topics=CHAT_TOPICS,
    chat_intents=("arithmetic",),
)
