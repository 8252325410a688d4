"""Fixed-window counters in PostgreSQL, shared by every server process."""

from contextlib import suppress
from dataclasses import dataclass
from datetime import timedelta
from functools import cache

import anyio
from sqlalchemy import Connection, Engine, Executable, bindparam, case, delete, func
from sqlalchemy.dialects.postgresql import insert

from inkhop_api.database import run_queries
from inkhop_api.errors import ServiceUnavailableError
from inkhop_api.rate_limit.models import RateLimitCounter

WINDOW_DURATION = timedelta(minutes=1)


@dataclass(frozen=True)
class WindowUsage:
    request_count: int
    remaining_duration: timedelta


@cache
def build_increment_statement() -> Executable:
    is_expired = RateLimitCounter.expires_at <= func.now()
    window_end = func.now() + WINDOW_DURATION
    return (
        insert(RateLimitCounter)
        .values(key=bindparam("key"), request_count=1, expires_at=window_end)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key],
            set_={
                "request_count": case((is_expired, 1), else_=RateLimitCounter.request_count + 1),
                "expires_at": case((is_expired, window_end), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter.request_count, RateLimitCounter.expires_at, func.now())
    )


def increment_counter(connection: Connection, key: bytes) -> WindowUsage:
    """Count one request under `key` atomically. A window starts with its first request."""
    result = connection.execute(build_increment_statement(), {"key": key})
    request_count, expires_at, now = result.one()
    return WindowUsage(request_count, expires_at - now)


def delete_expired_counters(connection: Connection) -> None:
    connection.execute(delete(RateLimitCounter).where(RateLimitCounter.expires_at <= func.now()))


async def delete_expired_counters_periodically(database: Engine) -> None:
    while True:
        # During a database outage the next iteration retries.
        with suppress(ServiceUnavailableError):
            await run_queries(database, delete_expired_counters)
        await anyio.sleep(WINDOW_DURATION.total_seconds())
