import socket
import struct

import numpy as np
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from benchmarks.audio_encoding import encode_audio
from inkhop_api.errors import ApiError
from inkhop_api.transcription.audio import decode_audio

WAV_SAMPLE_RATE_OFFSET = 24


def get_rejection(audio_bytes):
    try:
        decode_audio(bytes(audio_bytes))
    except ApiError as error:
        return error.status_code, error.code
    return None


def test_an_empty_file_is_rejected():
    assert get_rejection(b"") == (422, "empty_audio")


def test_a_photo_is_rejected(read_sample):
    assert get_rejection(read_sample("receipt.jpg")) == (415, "unsupported_audio_type")


@pytest.mark.parametrize(
    ("muxer", "codec"),
    [("ogg", "libopus"), ("flac", "flac"), ("matroska", "flac"), ("wav", "pcm_alaw")],
)
def test_another_container_or_codec_is_rejected(question_samples, muxer, codec):
    audio = encode_audio(question_samples, muxer, codec)

    assert get_rejection(audio) == (415, "unsupported_audio_type")


def test_a_playlist_opens_no_connection():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        listener.setblocking(False)
        url = f"http://127.0.0.1:{listener.getsockname()[1]}/segment.aac"
        playlist = f"#EXTM3U\n#EXT-X-TARGETDURATION:5\n#EXTINF:5,\n{url}\n#EXT-X-ENDLIST\n"

        assert get_rejection(playlist.encode()) == (415, "unsupported_audio_type")
        with pytest.raises(BlockingIOError):
            listener.accept()


def test_a_concat_script_reads_no_file(read_sample, tmp_path, monkeypatch):
    (tmp_path / "local.wav").write_bytes(read_sample("question-vegetarian.wav"))
    monkeypatch.chdir(tmp_path)

    rejection = get_rejection(b"ffconcat version 1.0\nfile local.wav\n")

    assert rejection == (415, "unsupported_audio_type")


@pytest.mark.parametrize(
    ("muxer", "codec", "byte_count"),
    [("ipod", "aac", 5000), ("webm", "libopus", 60), ("wav", "pcm_s16le", 30)],
)
def test_a_truncated_file_is_rejected(question_samples, muxer, codec, byte_count):
    audio = encode_audio(question_samples, muxer, codec)

    assert get_rejection(audio[:byte_count]) == (422, "corrupt_audio")


def test_a_recording_stopped_just_after_30_seconds_is_accepted():
    assert len(decode_audio(encode_audio(np.zeros(484_000)))) == 484_000


def test_a_recording_of_32_seconds_is_rejected():
    assert get_rejection(encode_audio(np.zeros(32 * 16_000))) == (413, "audio_too_long")


@pytest.mark.parametrize(
    ("sample_rate", "expected_rejection"),
    [(1, (413, "audio_too_long")), (1_000_000_007, (415, "unsupported_audio_type"))],
)
def test_an_extreme_sample_rate_is_rejected(sample_rate, expected_rejection):
    audio = bytearray(encode_audio(np.zeros(16_000)))
    struct.pack_into("<I", audio, WAV_SAMPLE_RATE_OFFSET, sample_rate)

    assert get_rejection(audio) == expected_rejection


@pytest.mark.parametrize(
    ("muxer", "codec"), [("ipod", "aac"), ("webm", "libopus"), ("wav", "pcm_s16le")]
)
@settings(derandomize=True, deadline=None, max_examples=60)
@given(mutations=st.dictionaries(st.integers(0, 599), st.integers(0, 255), min_size=1))
def test_a_corrupted_file_is_decoded_or_rejected(muxer, codec, mutations):
    audio = bytearray(encode_audio(np.zeros(3200), muxer, codec))
    for offset, byte in mutations.items():
        audio[offset] = byte

    rejection = get_rejection(audio)

    assert rejection is None or rejection[0] in (413, 415, 422)
