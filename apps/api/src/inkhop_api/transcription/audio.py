"""Validation and decoding of the uploaded recording, in memory."""

import re
from collections.abc import Iterator
from io import BytesIO

import av
import numpy as np
from av.container import InputContainer

from inkhop_api.errors import ContentTooLargeError, InvalidInputError, UnsupportedMediaTypeError
from inkhop_api.transcription.samples import SAMPLE_RATE_HZ, Samples

MAX_INPUT_SAMPLE_RATE_HZ = 192_000
MAX_DURATION_SECONDS = 30
# A recorder that is stopped at the limit writes slightly more than the limit.
DURATION_TOLERANCE_SECONDS = 1

SIGNATURES_BY_DEMUXER = {"mp4": rb"....ftyp", "webm": rb"\x1a\x45\xdf\xa3", "wav": rb"RIFF....WAVE"}
CODECS = ("aac", "opus", "vorbis", "pcm_u8", "pcm_s16le", "pcm_s24le", "pcm_s32le", "pcm_f32le")
# No protocol is named "none", so a container cannot make FFmpeg open a file or a URL.
FFMPEG_OPTIONS = {"protocol_whitelist": "none", "codec_whitelist": ",".join(CODECS)}


def select_demuxer(audio_bytes: bytes) -> str:
    """Select by file signature, because FFmpeg's probing also accepts playlists and scripts."""
    for demuxer, signature in SIGNATURES_BY_DEMUXER.items():
        if re.match(signature, audio_bytes, re.DOTALL):
            return demuxer
    raise UnsupportedMediaTypeError("unsupported_audio_type", "audio must be M4A, WebM or WAV")


def select_audio_stream(container: InputContainer) -> av.AudioStream:
    for stream in container.streams.audio:
        if stream.codec_context and stream.codec_context.name in CODECS:
            return stream
    raise UnsupportedMediaTypeError(
        "unsupported_audio_type", "audio must have an AAC, Opus, Vorbis or PCM track"
    )


def decode_frames(container: InputContainer) -> Iterator[av.AudioFrame]:
    """Yield resampled frames. The duration is counted, since a header may omit or misstate it."""
    resampler = av.AudioResampler(format="s16", layout="mono", rate=SAMPLE_RATE_HZ)
    duration_seconds = 0.0
    for frame in container.decode(select_audio_stream(container)):
        if not 0 < frame.sample_rate <= MAX_INPUT_SAMPLE_RATE_HZ:
            raise UnsupportedMediaTypeError(
                "unsupported_audio_type",
                f"audio must have a sample rate of at most {MAX_INPUT_SAMPLE_RATE_HZ} Hz",
            )
        duration_seconds += frame.samples / frame.sample_rate
        if duration_seconds > MAX_DURATION_SECONDS + DURATION_TOLERANCE_SECONDS:
            raise ContentTooLargeError(
                "audio_too_long", f"audio exceeds the limit of {MAX_DURATION_SECONDS} s"
            )
        yield from resampler.resample(frame)
    yield from resampler.resample(None)


def decode_audio(audio_bytes: bytes) -> Samples:
    if not audio_bytes:
        raise InvalidInputError("empty_audio", "audio has 0 bytes")
    demuxer = select_demuxer(audio_bytes)
    try:
        with av.open(
            BytesIO(audio_bytes), "r", format=demuxer, container_options=FFMPEG_OPTIONS
        ) as container:
            chunks = [frame.to_ndarray().tobytes() for frame in decode_frames(container)]
    except (av.FFmpegError, OSError, ValueError):
        raise InvalidInputError("corrupt_audio", "audio is truncated or corrupt") from None
    return np.frombuffer(b"".join(chunks), np.int16)
