from uuid import uuid4

import pytest

from inkhop_api.chat.builtin_engine import build_reply
from inkhop_api.chat.schemas import ChatRequest, ChatTurn

# A Saturday.
LOCAL_TIME = "2027-01-09T12:00"
EVENT_FIELDS = {
    "title": "Harbour Jazz Night",
    "start": "2027-03-13T19:30:00",
    "end": None,
    "allDay": False,
    "location": "Pier Hall",
}
NOTE_FIELDS = {
    "title": "Launch plan",
    "body": "## Milestones\n- 22 January: samples approved\n- Budget is with Priya",
}
FIELDS_BY_KIND = {
    "schedule": {
        "title": "Spring term",
        "events": [
            {"title": "Farm visit", "start": "2027-03-02T00:00:00", "allDay": True},
            {"title": "Concert", "start": "2027-03-18T18:00:00", "location": "Gym"},
        ],
    },
    "menu": {
        "title": "Nonna Ada",
        "currency": "EUR",
        "items": [
            {"name": "Bruschetta al pomodoro", "price": "7"},
            {"name": "Vitello tonnato", "price": "12"},
            {"name": "Risotto ai funghi", "price": "15"},
            {"name": "Ravioli della casa", "price": "13.50"},
            {"name": "Acqua minerale", "price": "2"},
        ],
    },
    "receipt": {
        "merchant": "Caffè Lumina",
        "date": "2027-01-09",
        "total": "23.40",
        "currency": "EUR",
        "tax": None,
        "items": [
            {"name": "Cappuccino", "amount": "3.40"},
            {"name": "Torta al limone", "amount": "20.00"},
        ],
    },
    "bill": {
        "merchant": "Alder Valley Water",
        "date": "2027-01-05",
        "dueDate": "2027-01-26",
        "total": "92.40",
        "currency": "GBP",
        "paymentReference": "AV31204477",
        "account": "10203040",
    },
    "booking": {
        "title": "Hotel Alder",
        "start": "2027-02-14T15:00:00",
        "location": "Quay Street 8",
        "bookingReference": "AL-2041",
    },
    "businessCard": {
        "name": "Mara Lindqvist",
        "company": "Fjord Studio",
        "title": "Design Lead",
        "phones": ["+46 8 555 0100"],
        "emails": ["mara@fjord.example"],
        "address": "Kajgatan 4, Stockholm",
    },
    "poster": EVENT_FIELDS,
    "chatScreenshot": EVENT_FIELDS,
    "boardingPass": {
        "flightNumber": "TP 1351",
        "origin": "LHR",
        "destination": "LIS",
        "start": "2027-02-02T08:05:00",
        "boardingTime": "2027-02-02T07:35:00",
        "seat": "14C",
        "gate": "B32",
    },
    "medicine": {
        "name": "Ibuprofen",
        "strength": "200 mg",
        "instructions": "Take 1 tablet every 6 hours with food.",
        "expiryDate": "2028-05-31",
    },
    "document": NOTE_FIELDS,
    "whiteboard": NOTE_FIELDS,
    "sign": {"title": "Chiuso il lunedì", "body": "Vietato fumare"},
    "wifi": {"ssid": "CasaLimone_5G", "security": "WPA", "isHidden": False, "isWpa3": False},
    "other": {"title": "Linen shirt", "body": "Size M", "price": "39.90", "currency": "GBP"},
}


@pytest.fixture(scope="session")
def get_reply():
    """Ask each question in one thread about a sample capture, and return the last reply."""

    def _get_reply(
        kind, *questions, recognized_text=None, locale=None, local_time=None, **field_overrides
    ):
        history = []
        for question in questions:
            request = ChatRequest(
                capture_id=uuid4(),
                kind=kind,
                fields=FIELDS_BY_KIND[kind] | field_overrides,
                question=question,
                recognized_text=recognized_text,
                locale=locale,
                local_time=local_time,
                history=history,
            )
            reply = build_reply(request)
            history += [
                ChatTurn(role="user", text=question),
                ChatTurn(role="assistant", text=reply.answer),
            ]
        return reply

    return _get_reply


@pytest.fixture(scope="session")
def ask_questions(get_reply):
    """Return only the answer of `get_reply`."""
    return lambda *arguments, **options: get_reply(*arguments, **options).answer
