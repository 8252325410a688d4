import asyncio
from threading import Event
from unittest.mock import Mock

import anyio
import pytest

from inkhop_api.concurrency import WorkerPool
from inkhop_api.errors import ServiceUnavailableError

pytestmark = pytest.mark.anyio


@pytest.fixture
def release_event():
    event = Event()
    yield event
    event.set()


async def submit_job(pool, job):
    task = asyncio.create_task(pool.run_job(job))
    await anyio.lowlevel.checkpoint()
    return task


async def occupy_thread(pool, release_event):
    start_event = Event()
    task = await submit_job(pool, lambda: (start_event.set(), release_event.wait()))
    await asyncio.to_thread(start_event.wait)
    return task


async def cancel_task(task):
    task.cancel()
    await asyncio.wait([task])


async def test_a_job_beyond_the_limit_is_rejected(release_event):
    pool = WorkerPool(thread_count=1, max_job_count=1)
    await occupy_thread(pool, release_event)

    with pytest.raises(ServiceUnavailableError) as error_info:
        await pool.run_job(Mock())

    assert error_info.value.headers == {"Retry-After": "5"}


async def test_a_cancelled_job_leaves_the_queue_and_never_runs(release_event):
    pool = WorkerPool(thread_count=1, max_job_count=2)
    await occupy_thread(pool, release_event)
    cancelled_job = Mock()
    await cancel_task(await submit_job(pool, cancelled_job))

    next_task = await submit_job(pool, lambda: "result")
    release_event.set()

    assert await next_task == "result"
    cancelled_job.assert_not_called()


async def test_a_running_job_keeps_its_slot_after_its_request_is_cancelled(release_event):
    pool = WorkerPool(thread_count=1, max_job_count=1)
    await cancel_task(await occupy_thread(pool, release_event))

    with pytest.raises(ServiceUnavailableError):
        await pool.run_job(Mock())


async def test_a_job_that_waits_too_long_is_rejected(release_event):
    pool = WorkerPool(thread_count=1, max_job_count=2, queue_timeout_seconds=0.2)
    await occupy_thread(pool, release_event)

    with pytest.raises(ServiceUnavailableError):
        await pool.run_job(Mock())


async def test_the_queue_timeout_does_not_apply_to_a_running_job(release_event):
    pool = WorkerPool(thread_count=1, max_job_count=1, queue_timeout_seconds=0.2)

    assert await pool.run_job(lambda: release_event.wait(timeout=0.4)) is False
