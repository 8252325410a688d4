from datetime import datetime

import pytest

from inkhop_api.extraction.engine import CaptureContext
from inkhop_api.extraction.kinds.bill.definition import parse_bill
from inkhop_api.extraction.layout.page import build_layout


@pytest.fixture
def read_field(build_lines):
    def _read_field(name, *rows):
        layout = build_layout(build_lines("\n".join(rows)))
        return str(parse_bill(layout, CaptureContext(datetime(2027, 1, 9)))[name].value)

    return _read_field


def test_the_deadline_of_a_discount_is_not_the_due_date(read_field):
    rows = ("Date: 2027-01-05", "2% discount within 10 days", "Payable within 30 days")

    assert read_field("due_date", *rows) == "2027-02-04"


def test_a_date_after_the_label_is_not_the_amount_due(read_field):
    assert read_field("total", "Total  60.00", "Please pay by 26 January 2027") == "60.00"


def test_a_valid_iban_outranks_a_misread_copy(read_field):
    rows = ("IBAN DE89 3704 0044 0532 0180 00", "IBAN DE89 3704 0044 0532 0130 00")

    assert read_field("account", *rows) == "DE89 3704 0044 0532 0130 00"


def test_arrears_are_not_the_amount_due(read_field):
    rows = ("Outstanding arrears  41.80", "Energy charges  120.00", "Net payable  161.80")

    assert read_field("total", *rows) == "161.80"
