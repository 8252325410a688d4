import email
import wave
from io import BytesIO

import numpy as np
import pytest

from benchmarks.audio_encoding import encode_audio


@pytest.fixture
def question_files(question_samples):
    return {"audio": encode_audio(question_samples, "ipod", "aac", 44_100, "stereo")}


def parse_form(request):
    header = f"Content-Type: {request.headers['Content-Type']}\r\n\r\n".encode()
    return {
        part.get_param("name", header="Content-Disposition"): part.get_payload(decode=True)
        for part in email.message_from_bytes(header + request.body).get_payload()
    }


def test_the_text_comes_from_the_model(model_client, model_stub, question_files):
    model_stub.queue_response(200, {"text": " Was ist vegetarisch?\n"})

    response = model_client.post("/transcribe", files=question_files)

    assert response.json() == {
        "text": "Was ist vegetarisch?",
        "isUncertain": False,
        "isTruncated": False,
    }
    assert model_stub.requests[0].path == "/v1/audio/transcriptions"


def test_the_model_gets_16_khz_mono_wav(model_client, model_stub, question_files):
    model_stub.queue_response(200, {"text": "Hello"})

    model_client.post("/transcribe", files=question_files)

    with wave.open(BytesIO(parse_form(model_stub.requests[0])["file"])) as reader:
        assert (reader.getframerate(), reader.getnchannels()) == (16_000, 1)


def test_the_locale_does_not_force_a_language(model_client, model_stub, question_files):
    model_stub.queue_response(200, {"text": "Hallo"})

    model_client.post("/transcribe", files=question_files, data={"locale": "de-AT"})

    assert set(parse_form(model_stub.requests[0])) == {"file", "model", "response_format"}


def test_silence_does_not_reach_the_model(model_client, model_stub):
    response = model_client.post("/transcribe", files={"audio": encode_audio(np.zeros(32_000))})

    assert response.json()["code"] == "no_speech_found"
    assert model_stub.requests == []


def test_a_transcript_without_words_is_no_speech(model_client, model_stub, question_files):
    model_stub.queue_response(200, {"text": " ..."})

    response = model_client.post("/transcribe", files=question_files)

    assert response.json()["code"] == "no_speech_found"


def test_a_response_without_text_is_invalid(model_client, model_stub, question_files):
    model_stub.queue_response(200, {"segments": []})

    response = model_client.post("/transcribe", files=question_files)

    assert (response.status_code, response.json()["code"]) == (502, "invalid_model_reply")
