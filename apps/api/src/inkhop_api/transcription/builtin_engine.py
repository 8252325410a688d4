"""Transcription without a model server."""

from anyio import CapacityLimiter, to_process

from inkhop_api.concurrency import create_busy_error
from inkhop_api.transcription.moonshine import recognize_words
from inkhop_api.transcription.samples import Samples

MAX_WAITING_JOB_COUNT = 10


class BuiltinTranscriptionEngine:
    """The model runs in a child process that the first question starts.

    A server that gets no spoken questions thus does not hold it, and a crash in its native code
    fails one request instead of the server.
    """

    def __init__(self) -> None:
        self._limiter = CapacityLimiter(1)

    async def transcribe_speech(self, samples: Samples, locale: str | None) -> str:
        if self._limiter.statistics().tasks_waiting >= MAX_WAITING_JOB_COUNT:
            raise create_busy_error("the job queue is full")
        return await to_process.run_sync(recognize_words, samples, limiter=self._limiter)
