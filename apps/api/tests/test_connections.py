"""Behaviour that needs a real socket: stalled uploads and clients that disconnect."""

import asyncio
import json
from contextlib import closing
from http.client import HTTPConnection
from threading import Event
from uuid import uuid4

TIMEOUT_SECONDS = 60
HEADERS = {"X-Install-Id": str(uuid4()), "Content-Type": "application/json"}


class StalledChatEngine:
    def __init__(self):
        self.started = Event()
        self.cancelled = Event()

    async def answer_question(self, _request):
        self.started.set()
        try:
            await asyncio.Future()
        finally:
            self.cancelled.set()


def test_a_stalled_upload_times_out(build_app, serve_app):
    address = serve_app(build_app(upload_timeout_seconds=0.1))

    with closing(HTTPConnection(*address, timeout=TIMEOUT_SECONDS)) as connection:
        connection.request("POST", "/chat", b"{", HEADERS | {"Content-Length": "1000"})
        response = connection.getresponse()

        assert (response.status, json.load(response)["code"]) == (408, "upload_timeout")


def test_a_disconnect_cancels_the_request_before_its_deadline(build_app, serve_app, monkeypatch):
    engine = StalledChatEngine()
    monkeypatch.setattr("inkhop_api.engines.load_builtin_chat_engine", lambda: engine)
    body = {"captureId": str(uuid4()), "kind": "menu", "fields": {}, "question": "Any soup?"}

    with closing(HTTPConnection(*serve_app(build_app()))) as connection:
        connection.request("POST", "/chat", json.dumps(body), HEADERS)
        assert engine.started.wait(TIMEOUT_SECONDS)

    assert engine.cancelled.wait(timeout=10)
