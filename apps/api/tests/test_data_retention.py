"""A sentinel string goes through every route and failure path, and must appear nowhere after."""

import json
import os
import sys
from contextlib import ExitStack
from dataclasses import replace
from io import BytesIO
from unittest.mock import Mock
from uuid import uuid4

import httpx
import pytest
from PIL import Image, ImageDraw

SENTINEL = "Quokka4471"
INSTALL_ID = str(uuid4())
# Starlette's default writes an upload of this size to a temporary file.
PADDING = SENTINEL.encode() * 200_000
TEXT_LINE = {"text": SENTINEL, "boundingBox": {"x": 0, "y": 0, "width": 1, "height": 0.2}}
TRANSLATE_BODY = {"blocks": [SENTINEL], "targetLang": "en", "sourceLang": "de"}
CHAT_BODY = {
    "captureId": str(uuid4()),
    "kind": "document",
    "fields": {"title": SENTINEL, SENTINEL: SENTINEL},
    "question": f"Where is {SENTINEL}?",
    "recognizedText": SENTINEL,
}


def draw_sentinel_photo():
    image = Image.new("RGB", (480, 160), "white")
    ImageDraw.Draw(image).text((40, 50), SENTINEL, fill="black", font_size=48)
    buffer = BytesIO()
    image.save(buffer, "JPEG", comment=SENTINEL)
    return buffer.getvalue()


def build_upload(field_name, content, **form):
    return {"files": {field_name: (SENTINEL, content)}, "data": form}


def build_raw_body(content_type):
    return {"content": SENTINEL, "headers": {"Content-Type": content_type}}


PHOTO = draw_sentinel_photo()
REJECTED_REQUESTS = [
    (f"/{SENTINEL}?query={SENTINEL}", {}, 404),
    ("/chat", {"json": CHAT_BODY, "headers": {"X-Install-Id": SENTINEL}}, 401),
    ("/chat", {"json": CHAT_BODY | {"kind": SENTINEL, "captureId": SENTINEL}}, 422),
    ("/chat", build_raw_body("application/json"), 422),
    ("/translate", {"json": {"blocks": [SENTINEL * 100], "targetLang": SENTINEL}}, 422),
    ("/translate", {"json": TRANSLATE_BODY | {"targetLang": "xx"}}, 422),
    ("/extract", build_raw_body(f"multipart/form-data; boundary={SENTINEL}"), 400),
    ("/extract", build_upload("image", PADDING * 3), 413),
    ("/extract", build_upload("image", PADDING), 415),
    ("/extract", build_upload("image", PHOTO[:200]), 422),
    ("/extract", build_upload("image", PHOTO, textLines=SENTINEL, capturedAt=SENTINEL), 422),
    ("/transcribe", build_upload("audio", PADDING), 415),
    ("/transcribe", build_upload("audio", b"RIFF\0\0\0\0WAVE" + PADDING), 422),
    ("/transcribe", build_upload("audio", PADDING, locale=SENTINEL), 422),
]
ENGINE_METHODS = {
    "/extract": ("extraction", "extract_field_values"),
    "/translate": ("translation", "get_target_languages"),
    "/chat": ("chat", "answer_question"),
    "/transcribe": ("transcription", "transcribe_speech"),
}


@pytest.fixture(scope="module")
def valid_requests(read_sample):
    return {
        "/extract": build_upload("image", PHOTO + PADDING),
        "/translate": {"json": TRANSLATE_BODY},
        "/chat": {"json": CHAT_BODY},
        "/transcribe": build_upload("audio", read_sample("question-vegetarian.wav") + PADDING),
    }


@pytest.fixture(scope="module")
def written_paths():
    """The paths that Python code opens for writing, except bytecode and the null device."""
    paths = []

    def record_write(event, arguments):
        is_write = event == "open" and arguments[2] & (os.O_WRONLY | os.O_RDWR)
        if (
            is_write
            and not isinstance(arguments[0], int)
            and arguments[0] != os.devnull
            and "__pycache__" not in str(arguments[0])
        ):
            paths.append(arguments[0])

    sys.addaudithook(record_write)
    return paths


@pytest.fixture
def start_server(build_app, serve_app):
    with ExitStack() as exit_stack:

        def _start_server(**settings):
            app = build_app(**settings)
            host, port = serve_app(app)
            headers = {"X-Install-Id": INSTALL_ID}
            client = httpx.Client(
                base_url=f"http://{host}:{port}", headers=headers, timeout=60, trust_env=False
            )
            exit_stack.enter_context(client).get("/health/ready")
            return app, client

        yield _start_server


@pytest.fixture
def assert_no_trace(written_paths, caplog, capfd):
    """Send a request, and check its status, the logs, the error body and the file system."""

    def send_and_check(client, path, arguments, expected_status):
        written_paths.clear()
        response = client.post(path, **arguments)
        # A request is logged after its response, and before the next request is served.
        client.get("/health/live")

        output = caplog.text + "".join(capfd.readouterr())
        assert response.status_code == expected_status
        assert f" {expected_status} " in output
        for private_value in (SENTINEL, INSTALL_ID, "127.0.0.1"):
            assert private_value not in output
        assert response.is_success or SENTINEL not in response.text + str(response.headers)
        assert written_paths == []

    return send_and_check


@pytest.mark.parametrize("path", ENGINE_METHODS)
def test_a_successful_request_leaves_no_trace(start_server, assert_no_trace, valid_requests, path):
    _, client = start_server()

    assert_no_trace(client, path, valid_requests[path], 200)


def test_text_lines_leave_no_trace(start_server, assert_no_trace):
    _, client = start_server()
    upload = build_upload("image", PHOTO, textLines=json.dumps([TEXT_LINE]))

    assert_no_trace(client, "/extract", upload, 200)


def test_rejected_requests_leave_no_trace(start_server, assert_no_trace):
    _, client = start_server()

    for path, arguments, expected_status in REJECTED_REQUESTS:
        assert_no_trace(client, path, arguments, expected_status)


def test_a_rate_limited_request_leaves_no_trace(start_server, assert_no_trace):
    _, client = start_server(chat_requests_per_minute=1)
    client.post("/chat")

    assert_no_trace(client, "/chat", {"json": CHAT_BODY}, 429)


def test_a_database_failure_leaves_no_trace(start_server, assert_no_trace, closed_port):
    _, client = start_server(database_url=f"postgresql://127.0.0.1:{closed_port}/inkhop")

    assert_no_trace(client, "/chat", {"json": CHAT_BODY}, 503)


def test_exceptions_that_quote_the_input_leave_no_trace(
    start_server, assert_no_trace, valid_requests
):
    app, client = start_server()

    for path, (job, method_name) in ENGINE_METHODS.items():
        failing_engine = Mock(**{f"{method_name}.side_effect": ValueError(SENTINEL)})
        app.state.engines = replace(app.state.engines, **{job: failing_engine})
        assert_no_trace(client, path, valid_requests[path], 500)


@pytest.mark.parametrize("model_status", [200, 400])
def test_model_failures_that_quote_the_input_leave_no_trace(
    start_server, assert_no_trace, valid_requests, model_stub, model_status
):
    _, client = start_server(**model_stub.settings)

    for path, arguments in valid_requests.items():
        model_stub.queue_response(model_status, {"error": {"message": SENTINEL}})
        assert_no_trace(client, path, arguments, 502)


def test_the_database_holds_only_hashed_counters(
    start_server, valid_requests, scratch_database_url, scratch_connection
):
    _, client = start_server(database_url=scratch_database_url)
    for path, arguments in valid_requests.items():
        client.post(path, **arguments)

    tables = scratch_connection.execute("SELECT tablename FROM pg_tables WHERE schemaname='public'")
    rows = scratch_connection.execute("SELECT * FROM rate_limit_counters").fetchall()

    assert sorted(tables) == [("alembic_version",), ("rate_limit_counters",)]
    assert [(len(key), count) for key, count, _expires_at in rows] == [(32, 1)] * 8
    for private_value in (SENTINEL, INSTALL_ID, "127.0.0.1"):
        assert private_value not in str(rows)
