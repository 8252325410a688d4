from unittest.mock import Mock

import pytest

from inkhop_api.engines import get_engines

ORIGIN = "https://preview.test"
OVERSIZED_CONTENT = bytes(5 * 1024 * 1024 + 1)
JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.fixture
def browser_client(start_client):
    client = start_client(cors_origins=[ORIGIN], translate_requests_per_minute=1)
    client.headers["Origin"] = ORIGIN
    return client


@pytest.mark.parametrize(
    ("path", "arguments", "expected_error"),
    [
        ("/chat", {"content": b"\xff\xd8\xff", "headers": JSON_HEADERS}, (400, "bad_request")),
        ("/chat", {"headers": {"X-Install-Id": ""}}, (401, "invalid_install_id")),
        ("/unknown", {}, (404, "not_found")),
        ("/languages", {}, (405, "method_not_allowed")),
        ("/extract", {"files": {"image": OVERSIZED_CONTENT}}, (413, "body_too_large")),
        ("/transcribe", {"files": {"audio": OVERSIZED_CONTENT}}, (413, "body_too_large")),
        ("/chat", {"content": [OVERSIZED_CONTENT]}, (413, "body_too_large")),
        ("/transcribe", {"files": {"audio": b"text"}}, (415, "unsupported_audio_type")),
        ("/chat", {"content": b"{", "headers": JSON_HEADERS}, (422, "invalid_request")),
        ("/chat", {"content": b"\xff\xd8\xff"}, (422, "invalid_request")),
    ],
)
def test_a_browser_can_read_every_error(browser_client, path, arguments, expected_error):
    response = browser_client.post(path, **arguments)

    assert (response.status_code, response.json()["code"]) == expected_error
    assert response.json().keys() == {"code", "message"}
    assert response.headers["Access-Control-Allow-Origin"] == ORIGIN


def test_a_browser_can_read_an_unexpected_failure(browser_client):
    engine = Mock(get_target_languages=Mock(side_effect=RuntimeError))
    browser_client.app.dependency_overrides[get_engines] = lambda: Mock(translation=engine)

    response = browser_client.get("/languages")

    assert (response.status_code, response.json()["code"]) == (500, "internal_error")
    assert response.headers["Access-Control-Allow-Origin"] == ORIGIN


def test_a_browser_can_read_retry_after(browser_client):
    browser_client.get("/languages")

    response = browser_client.get("/languages")

    assert response.status_code == 429
    assert response.headers["Access-Control-Expose-Headers"] == "Retry-After"


@pytest.mark.parametrize(("origin", "expected_status"), [(ORIGIN, 200), ("https://b.test", 400)])
def test_only_a_listed_origin_passes_the_preflight(browser_client, origin, expected_status):
    headers = {
        "Origin": origin,
        "Access-Control-Request-Method": "POST",
        "Access-Control-Request-Headers": "content-type,x-install-id",
    }

    assert browser_client.options("/chat", headers=headers).status_code == expected_status
