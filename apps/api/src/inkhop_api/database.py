"""The PostgreSQL engine. The database holds rate-limit counters only."""

import logging
from collections.abc import Callable
from typing import TypeVar

import anyio
from sqlalchemy import URL, Connection, Engine, create_engine, exc, make_url
from sqlalchemy.orm import DeclarativeBase

from inkhop_api.errors import ServiceUnavailableError

DATABASE_TIMEOUT_SECONDS = 2
RETRY_AFTER_SECONDS = 5

ResultT = TypeVar("ResultT")

logger = logging.getLogger(__name__)


class Base(DeclarativeBase):
    pass


def parse_database_url(database_url: str) -> URL:
    """Return a plain postgresql:// `database_url` with psycopg 3 as its driver."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str) -> Engine:
    timeout_ms = DATABASE_TIMEOUT_SECONDS * 1000
    return create_engine(
        parse_database_url(database_url),
        isolation_level="AUTOCOMMIT",
        pool_pre_ping=True,
        pool_timeout=DATABASE_TIMEOUT_SECONDS,
        connect_args={
            "connect_timeout": DATABASE_TIMEOUT_SECONDS,
            "tcp_user_timeout": timeout_ms,
            "options": f"-c statement_timeout={timeout_ms}",
        },
    )


async def run_queries(database: Engine, queries: Callable[[Connection], ResultT]) -> ResultT:
    """Run `queries` in a thread. Raise ServiceUnavailableError if `database` fails or stalls."""

    def run_on_connection() -> ResultT:
        with database.connect() as connection:
            return queries(connection)

    try:
        # The driver's timeouts miss a peer that acknowledges packets and never answers.
        with anyio.fail_after(DATABASE_TIMEOUT_SECONDS):
            return await anyio.to_thread.run_sync(run_on_connection, abandon_on_cancel=True)
    except (exc.DBAPIError, exc.TimeoutError, TimeoutError) as error:
        logger.warning("database failure: %s", type(error.__cause__ or error).__name__)
        raise ServiceUnavailableError(
            "database_unavailable",
            "the database is unreachable or not migrated",
            retry_after_seconds=RETRY_AFTER_SECONDS,
        ) from error
