"""The interface that the built-in and the model-server transcription engines implement."""

from typing import NamedTuple, Protocol

from inkhop_api.transcription.samples import Samples


class Transcript(NamedTuple):
    text: str
    is_uncertain: bool = False
    is_truncated: bool = False


class TranscriptionEngine(Protocol):
    async def transcribe_speech(self, samples: Samples) -> Transcript: ...
