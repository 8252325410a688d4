"""The price of a booking, which unlike a receipt's total is seldom the sum of a column."""

from decimal import Decimal
from itertools import islice

from inkhop_api.extraction.field_values import FieldValue
from inkhop_api.extraction.layout.labels import MAX_MENTION_COUNT, Mention
from inkhop_api.extraction.line import Line
from inkhop_api.extraction.ranking import Candidate, rank_candidates
from inkhop_api.extraction.tickets.ticket import Ticket
from inkhop_api.extraction.values.money import PrintedAmount, find_amounts

PRICE_WEIGHTS = {
    "prior": -3.0,
    "has_total_label": 6.0,
    "has_price_label": 3.5,
    "has_component_label": -3.0,
    "has_currency_mark": 1.5,
    "has_decimals": 1.0,
    "is_largest": 1.5,
    "is_small_print": -3.0,
}
TOTAL_LABELS = ("booking.total", "receipt.total", "receipt.final_total")
COMPONENT_LABELS = ("booking.fees", "receipt.subtotal", "receipt.tax", "receipt.discount")
PRICE_LABELS = ("booking.price", "receipt.inclusive", *TOTAL_LABELS, *COMPONENT_LABELS)


def extract_total(ticket: Ticket, currency: str | None) -> FieldValue[Decimal | None]:
    prices = (
        price for line in ticket.layout.lines for price in find_prices(ticket, line, currency)
    )
    amounts = list(islice(prices, MAX_MENTION_COUNT))
    values = [item.value.value for item in amounts if item.line not in ticket.small_print]
    candidates = []
    for mention in amounts:
        amount = mention.value
        total_strength = mention.get_label_strength(*TOTAL_LABELS)
        price_strength = mention.get_label_strength("booking.price")
        component_strength = mention.get_label_strength(*COMPONENT_LABELS)
        evidence = {
            "is_small_print": mention.line in ticket.small_print,
            "has_total_label": total_strength,
            "has_price_label": max(price_strength - total_strength, 0),
            "has_component_label": component_strength > max(total_strength, price_strength),
            "has_currency_mark": bool(amount.currency_mark),
            "has_decimals": amount.has_decimals,
            "is_largest": amount.value == max(values, default=None),
        }
        is_repeated = values.count(amount.value) > 1
        candidates.append(
            Candidate(amount.value, [mention.line], evidence, is_verified=is_repeated)
        )
    return rank_candidates(candidates, PRICE_WEIGHTS)


def find_prices(ticket: Ticket, line: Line, currency: str | None) -> list[Mention[PrintedAmount]]:
    """Return the amounts with decimals or a currency mark, or else those labelled as a price."""
    numbers = [
        ticket.create_mention(amount, line, amount.start, amount.end)
        for amount in find_amounts(ticket.mask_schedule(line), currency)
        if not amount.is_negative
    ]
    formatted = [item for item in numbers if item.value.has_decimals or item.value.currency_mark]
    return formatted or [
        item for item in numbers if item.has_direct_label("booking.price", *TOTAL_LABELS)
    ]
