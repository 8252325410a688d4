"""Behaviour that needs a real socket: stalled uploads and clients that disconnect."""

import asyncio
import json
from contextlib import ExitStack, closing
from http.client import HTTPConnection
from threading import Event
from unittest.mock import Mock
from uuid import uuid4

import pytest

from inkhop_api.engines import get_engines, load_builtin_translation_engine

TIMEOUT_SECONDS = 60
HEADERS = {"X-Install-Id": str(uuid4()), "Content-Type": "application/json"}
CHAT_BODY = json.dumps(
    {"captureId": str(uuid4()), "kind": "menu", "fields": {}, "question": "Any soup?"}
)
TRANSLATE_BODY = json.dumps({"blocks": ["Uscita"], "targetLang": "en"})
PADDING = " " * 100_000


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


@pytest.fixture
def send_request():
    """Send a POST request, and return its connection without waiting for the response."""
    with ExitStack() as exit_stack:

        def _send_request(address, path, body, headers=HEADERS):
            connection = HTTPConnection(*address, timeout=TIMEOUT_SECONDS)
            exit_stack.enter_context(closing(connection)).request("POST", path, body, headers)
            return connection

        yield _send_request


@pytest.fixture
def stalled_engine():
    return StalledChatEngine()


@pytest.fixture
def stalled_chat_address(build_app, serve_app, stalled_engine):
    app = build_app()
    engines = Mock(chat=stalled_engine, translation=load_builtin_translation_engine())
    app.dependency_overrides[get_engines] = lambda: engines
    return serve_app(app)


@pytest.fixture
def buffered_connection(stalled_chat_address, stalled_engine, send_request, monkeypatch):
    """The connection of an unanswered request whose body fills the server's upload buffer."""
    body = CHAT_BODY + PADDING * 2
    monkeypatch.setattr("inkhop_api.body_limits.MAX_BUFFERED_BYTES", len(body))
    connection = send_request(stalled_chat_address, "/chat", body)
    assert stalled_engine.started.wait(TIMEOUT_SECONDS)
    return connection


def read_error(connection):
    response = connection.getresponse()
    return response.status, json.load(response)["code"]


def test_a_stalled_upload_times_out(build_app, serve_app, send_request):
    address = serve_app(build_app(upload_timeout_seconds=0.1))

    connection = send_request(address, "/chat", "{", HEADERS | {"Content-Length": "1000"})

    assert read_error(connection) == (408, "upload_timeout")


def test_the_install_id_is_checked_before_the_body_arrives(build_app, serve_app, send_request):
    connection = send_request(serve_app(build_app()), "/chat", "{", {"Content-Length": "1000"})

    assert read_error(connection) == (401, "invalid_install_id")


def test_the_rate_limit_is_checked_before_the_body_arrives(build_app, serve_app, send_request):
    address = serve_app(build_app(chat_requests_per_minute=1))
    send_request(address, "/chat", CHAT_BODY).getresponse()

    connection = send_request(address, "/chat", "{", HEADERS | {"Content-Length": "1000"})

    assert read_error(connection) == (429, "rate_limited")


@pytest.mark.usefixtures("buffered_connection")
def test_a_large_body_is_refused_while_the_buffer_is_full(stalled_chat_address, send_request):
    connection = send_request(stalled_chat_address, "/translate", TRANSLATE_BODY + PADDING)

    assert read_error(connection) == (503, "server_busy")


@pytest.mark.usefixtures("buffered_connection")
def test_a_small_body_is_read_while_the_buffer_is_full(stalled_chat_address, send_request):
    connection = send_request(stalled_chat_address, "/translate", TRANSLATE_BODY)

    assert connection.getresponse().status == 200


def test_a_disconnect_frees_the_buffer(
    stalled_chat_address, stalled_engine, buffered_connection, send_request
):
    buffered_connection.close()
    assert stalled_engine.cancelled.wait(TIMEOUT_SECONDS)

    connection = send_request(stalled_chat_address, "/translate", TRANSLATE_BODY + PADDING)

    assert connection.getresponse().status == 200


def test_a_disconnect_cancels_the_request_before_its_deadline(stalled_engine, buffered_connection):
    buffered_connection.close()

    assert stalled_engine.cancelled.wait(timeout=10)
