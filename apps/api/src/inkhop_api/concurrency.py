"""Bounds on the duration of a request and on the CPU-bound work that may queue up."""

import asyncio
from collections.abc import AsyncIterator, Callable
from concurrent.futures import ThreadPoolExecutor
from contextlib import asynccontextmanager
from threading import BoundedSemaphore
from typing import TypeVar

from inkhop_api.errors import DeadlineExceededError, ServiceUnavailableError

RETRY_AFTER_SECONDS = 5

ResultT = TypeVar("ResultT")


@asynccontextmanager
async def enforce_deadline(deadline_seconds: float) -> AsyncIterator[None]:
    try:
        async with asyncio.timeout(deadline_seconds):
            yield
    except TimeoutError:
        raise DeadlineExceededError(
            "deadline_exceeded", f"the request did not finish within {deadline_seconds} s"
        ) from None


class WorkerPool:
    """Runs blocking jobs off the event loop, and rejects jobs beyond `max_job_count`."""

    def __init__(self, *, thread_count: int, max_job_count: int) -> None:
        self._executor = ThreadPoolExecutor(thread_count)
        self._job_slots = BoundedSemaphore(max_job_count)

    async def run_job(self, job: Callable[[], ResultT]) -> ResultT:
        if not self._job_slots.acquire(blocking=False):
            raise ServiceUnavailableError(
                "server_busy", "the job queue is full", retry_after_seconds=RETRY_AFTER_SECONDS
            )
        future = self._executor.submit(job)
        # A running job outlives a cancelled request, so the future releases the slot.
        future.add_done_callback(lambda _: self._job_slots.release())
        return await asyncio.wrap_future(future)
