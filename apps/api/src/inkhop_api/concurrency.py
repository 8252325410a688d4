"""Bounds on the duration of a request and on the CPU-bound work that may queue up."""

import asyncio
from collections.abc import AsyncIterator, Callable
from concurrent.futures import ThreadPoolExecutor
from contextlib import asynccontextmanager, suppress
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


def create_busy_error(message: str) -> ServiceUnavailableError:
    return ServiceUnavailableError("server_busy", message, retry_after_seconds=RETRY_AFTER_SECONDS)


class WorkerPool:
    """Runs blocking jobs off the event loop.

    A job is rejected beyond `max_job_count`, or if it has not started within
    `queue_timeout_seconds`. Overload thus gives a 503, which the app retries, and not a 504.
    """

    def __init__(
        self, *, thread_count: int, max_job_count: int, queue_timeout_seconds: float = 15
    ) -> None:
        self._executor = ThreadPoolExecutor(thread_count)
        self._job_slots = BoundedSemaphore(max_job_count)
        self._queue_timeout_seconds = queue_timeout_seconds

    async def run_job(self, job: Callable[[], ResultT]) -> ResultT:
        if not self._job_slots.acquire(blocking=False):
            raise create_busy_error("the job queue is full")
        future = self._executor.submit(job)
        # A running job outlives a cancelled request, so the future releases the slot.
        future.add_done_callback(lambda _: self._job_slots.release())
        with suppress(TimeoutError):
            return await asyncio.wait_for(asyncio.wrap_future(future), self._queue_timeout_seconds)
        # Only a job that has not started can be cancelled.
        if future.cancel():
            raise create_busy_error(f"the job was queued for {self._queue_timeout_seconds} s")
        return await asyncio.wrap_future(future)
