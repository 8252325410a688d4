"""Transcription by a speech model."""

import wave
from io import BytesIO

from inkhop_api.model_server.client import ModelClient
from inkhop_api.transcription.engine import Transcript
from inkhop_api.transcription.samples import SAMPLE_RATE_HZ, Samples


def encode_wav(samples: Samples) -> bytes:
    buffer = BytesIO()
    with wave.open(buffer, "wb") as writer:
        writer.setnchannels(1)
        writer.setsampwidth(samples.itemsize)
        writer.setframerate(SAMPLE_RATE_HZ)
        writer.writeframes(samples.tobytes())
    return buffer.getvalue()


class ModelTranscriptionEngine:
    def __init__(self, client: ModelClient) -> None:
        self._client = client

    async def transcribe_speech(self, samples: Samples) -> Transcript:
        return Transcript(await self._client.transcribe_wav(encode_wav(samples)))
