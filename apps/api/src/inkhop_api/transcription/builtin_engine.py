"""Transcription without a model server."""

import asyncio

from anyio import Semaphore, to_process

from inkhop_api.concurrency import create_busy_error
from inkhop_api.transcription.engine import Transcript
from inkhop_api.transcription.recognizer import recognize_speech
from inkhop_api.transcription.samples import Samples

MAX_WAITING_JOB_COUNT = 10


class BuiltinTranscriptionEngine:
    """The decoder holds the GIL, so it runs in a child process that the first question starts."""

    def __init__(self) -> None:
        self._process_slot = Semaphore(1)

    async def transcribe_speech(self, samples: Samples) -> Transcript:
        if self._process_slot.statistics().tasks_waiting >= MAX_WAITING_JOB_COUNT:
            raise create_busy_error("the job queue is full")
        await self._process_slot.acquire()
        job = asyncio.create_task(to_process.run_sync(recognize_speech, samples))
        job.add_done_callback(lambda _: self._process_slot.release())
        # Cancelling the job would kill the process, which on a busy host would then never load.
        return await asyncio.shield(job)
