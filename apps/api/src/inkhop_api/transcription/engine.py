"""The interface that the built-in and the model-server transcription engines implement."""

from typing import Protocol

from inkhop_api.transcription.samples import Samples


class TranscriptionEngine(Protocol):
    async def transcribe_speech(self, samples: Samples, locale: str | None) -> str:
        """Return the words spoken in `samples`, or "" if there are none."""
        ...
