import pytest

TRANSLATE_REQUEST = {"blocks": ["Ausgang"], "targetLang": "en"}
VALID_CONTENT = {"sourceLang": "de", "translations": ["Exit"]}


def request_failure(client):
    response = client.post("/translate", json=TRANSLATE_REQUEST)
    return response.status_code, response.json()["code"]


@pytest.mark.parametrize(
    "content", [None, "", "I can't help with that.", '{"translations": ["Ex', {"text": "Exit"}]
)
def test_content_that_does_not_match_the_schema_is_invalid(model_client, model_stub, content):
    model_stub.queue_completion(content)

    assert request_failure(model_client) == (502, "invalid_model_reply")


def test_a_truncated_reply_is_invalid_even_if_it_parses(model_client, model_stub):
    model_stub.queue_completion(VALID_CONTENT, finish_reason="length")

    assert request_failure(model_client) == (502, "invalid_model_reply")


@pytest.mark.parametrize("body", ["<html>Sign in</html>", {}, {"choices": []}])
def test_a_response_that_is_not_a_completion_is_invalid(model_client, model_stub, body):
    model_stub.queue_response(200, body)

    assert request_failure(model_client) == (502, "invalid_model_reply")


@pytest.mark.parametrize("signal", [{"refusal": "No."}, {"finish_reason": "content_filter"}])
def test_a_refusal_is_reported_as_such(model_client, model_stub, signal):
    model_stub.queue_completion(None, **signal)

    assert request_failure(model_client) == (502, "model_refused")


@pytest.mark.parametrize(
    ("status_code", "expected_failure"),
    [
        (401, (502, "model_server_error")),
        (429, (503, "model_server_unavailable")),
        (500, (502, "model_server_error")),
        (503, (503, "model_server_unavailable")),
        (504, (504, "deadline_exceeded")),
    ],
)
def test_an_error_status_is_classified_without_a_retry(
    model_client, model_stub, status_code, expected_failure
):
    model_stub.queue_response(status_code, {"error": {"message": "failed"}})

    assert request_failure(model_client) == expected_failure
    assert len(model_stub.requests) == 1


def test_an_unreachable_model_server_asks_for_a_retry(start_client, closed_port):
    client = start_client(model_base_url=f"http://127.0.0.1:{closed_port}/v1", model_name="model")

    response = client.post("/translate", json=TRANSLATE_REQUEST)

    assert (response.status_code, response.headers["Retry-After"]) == (503, "10")


def test_the_deadline_aborts_a_stalled_call(model_client, model_stub, monkeypatch):
    monkeypatch.setattr("inkhop_api.translation.router.DEADLINE_SECONDS", 1)
    model_stub.is_stalled = True

    assert request_failure(model_client) == (504, "deadline_exceeded")
    assert model_stub.connection_closed.wait(timeout=10)


def test_the_configured_key_and_model_are_sent(start_client, model_stub):
    client = start_client(**model_stub.settings, model_api_key="model-key")
    model_stub.queue_completion(VALID_CONTENT)

    client.post("/translate", json=TRANSLATE_REQUEST)

    assert model_stub.requests[0].headers["Authorization"] == "Bearer model-key"
    assert model_stub.requests[0].json["model"] == "vision-model"


def test_reasoning_is_turned_off(model_client, model_stub):
    model_stub.queue_completion(VALID_CONTENT)

    model_client.post("/translate", json=TRANSLATE_REQUEST)

    assert model_stub.requests[0].json["reasoning_effort"] == "none"
    assert model_stub.requests[0].json["chat_template_kwargs"] == {"enable_thinking": False}


def test_an_unrelated_key_in_the_environment_is_not_sent(start_client, model_stub, monkeypatch):
    monkeypatch.setenv("OPENAI_API_KEY", "unrelated-key")
    model_stub.queue_completion(VALID_CONTENT)

    start_client(**model_stub.settings).post("/translate", json=TRANSLATE_REQUEST)

    assert "unrelated-key" not in str(model_stub.requests[0].headers)
