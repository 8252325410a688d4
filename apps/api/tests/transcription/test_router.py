import numpy as np
import pytest

from benchmarks.audio_encoding import encode_audio

EXPECTED_REPLY = {
    "text": "Which dishes are vegetarian?",
    "isUncertain": False,
    "isTruncated": False,
}

random_generator = np.random.default_rng(0)


@pytest.mark.parametrize(
    ("muxer", "codec", "sample_rate", "layout"),
    [
        ("wav", "pcm_s16le", 16_000, "mono"),
        ("wav", "pcm_f32le", 48_000, "stereo"),
        ("ipod", "aac", 44_100, "stereo"),
        ("webm", "libopus", 48_000, "mono"),
    ],
)
def test_a_spoken_question_is_transcribed(
    client, question_samples, muxer, codec, sample_rate, layout
):
    audio = encode_audio(question_samples, muxer, codec, sample_rate, layout)

    response = client.post("/transcribe", files={"audio": audio})

    assert response.json() == EXPECTED_REPLY


def test_quiet_speech_is_transcribed(client, question_samples):
    response = client.post("/transcribe", files={"audio": encode_audio(question_samples / 30)})

    assert response.json() == EXPECTED_REPLY


def test_long_silence_around_a_question_adds_no_words(client, question_samples):
    audio = encode_audio(np.pad(question_samples, 12 * 16_000))

    response = client.post("/transcribe", files={"audio": audio})

    assert response.json() == EXPECTED_REPLY


def test_speech_after_a_long_pause_is_kept(client, two_questions):
    response = client.post("/transcribe", files={"audio": encode_audio(two_questions)})

    assert response.json()["text"] == "Which dishes are vegetarian which dishes are vegetarian?"


def test_speech_in_loud_noise_is_uncertain(client, question_samples):
    noise = np.random.default_rng(0).normal(0, question_samples.std(), len(question_samples))

    response = client.post("/transcribe", files={"audio": encode_audio(question_samples + noise)})

    assert response.json()["isUncertain"]


@pytest.mark.parametrize(
    "samples",
    [
        pytest.param(np.zeros(32_000), id="silence"),
        pytest.param(np.zeros(100), id="shorter than a frame"),
        pytest.param(random_generator.normal(0, 2000, 32_000), id="hiss"),
        pytest.param(8000 * np.sin(np.arange(32_000) / 6), id="hum"),
        pytest.param(np.pad(random_generator.normal(0, 8000, 400), 16_000), id="click"),
        pytest.param(np.pad(random_generator.normal(0, 4000, 8000), 16_000), id="noise burst"),
    ],
)
def test_a_recording_without_speech_gives_no_words(client, samples):
    response = client.post("/transcribe", files={"audio": encode_audio(samples)})

    assert (response.status_code, response.json()["code"]) == (422, "no_speech_found")
