from uuid import uuid4

import pytest

CHAT_BODY = {"captureId": str(uuid4()), "kind": "menu", "fields": {}, "question": "Any soup?"}


@pytest.fixture
def chat_settings(model_stub):
    model_stub.queue_completion({"answer": "No soup."})
    return {"chat_base_url": model_stub.settings["model_base_url"], "chat_model_name": "chat-model"}


@pytest.fixture
def default_settings(closed_port):
    return {
        "model_base_url": f"http://127.0.0.1:{closed_port}/v1",
        "model_name": "vision-model",
        "model_api_key": "default-key",
    }


def test_the_server_of_a_job_overrides_the_default_server(
    start_client, model_stub, default_settings, chat_settings
):
    start_client(**default_settings, **chat_settings).post("/chat", json=CHAT_BODY)

    assert model_stub.requests[0].json["model"] == "chat-model"


def test_the_server_of_a_job_does_not_get_the_default_key(
    start_client, model_stub, default_settings, chat_settings
):
    start_client(**default_settings, **chat_settings).post("/chat", json=CHAT_BODY)

    assert model_stub.requests[0].headers["Authorization"] == "Bearer none"


def test_a_job_without_a_server_uses_its_builtin_engine(start_client, chat_settings):
    body = {"blocks": ["Uscita"], "targetLang": "en"}

    response = start_client(**chat_settings).post("/translate", json=body)

    assert response.json()["blocks"] == [{"source": "Uscita", "target": "Exit"}]


def test_transcription_does_not_use_the_default_server(start_client, default_settings, read_sample):
    files = {"audio": read_sample("question-vegetarian.wav")}

    assert start_client(**default_settings).post("/transcribe", files=files).status_code == 200
