from threading import Event

import pytest
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.config import Config
from alembic.migration import MigrationContext
from sqlalchemy import event

from inkhop_api.database import Base
from scripts.prepare_database import ALEMBIC_CONFIG_PATH, prepare_database


@pytest.fixture
def unreachable_database_url(closed_port):
    return f"postgresql://127.0.0.1:{closed_port}/inkhop"


@pytest.mark.parametrize("path", ["/languages", "/health/ready"])
def test_an_unreachable_database_asks_for_a_retry(start_client, unreachable_database_url, path):
    response = start_client(database_url=unreachable_database_url).get(path)

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")
    assert response.headers["Retry-After"] == "5"


def test_the_process_is_live_without_its_database(start_client, unreachable_database_url):
    client = start_client(database_url=unreachable_database_url)

    assert client.get("/health/live").status_code == 200


def test_terminated_connections_are_replaced_without_a_failed_request(
    start_client, scratch_database_url, scratch_connection
):
    client = start_client(database_url=scratch_database_url)
    client.get("/languages")

    terminations = scratch_connection.execute(
        "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
        "WHERE datname = current_database() AND usename = user AND pid <> pg_backend_pid()"
    )

    assert terminations.rowcount > 0
    assert client.get("/languages").status_code == 200


def test_a_blocked_statement_times_out(start_client, scratch_database_url, scratch_connection):
    client = start_client(database_url=scratch_database_url)

    with scratch_connection.transaction():
        scratch_connection.execute("LOCK TABLE rate_limit_counters")
        response = client.get("/languages")

    assert response.status_code == 503


@pytest.mark.parametrize("path", ["/languages", "/health/ready"])
def test_a_database_that_never_answers_asks_for_a_retry(start_client, path):
    client = start_client()
    recovery_event = Event()
    event.listen(
        client.app.state.database, "before_cursor_execute", lambda *_: recovery_event.wait(60)
    )

    response = client.get(path)
    recovery_event.set()

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")


def test_a_server_is_not_ready_before_the_migrations(
    start_client, scratch_database_url, monkeypatch
):
    monkeypatch.setenv("DATABASE_URL", scratch_database_url)
    command.downgrade(Config(ALEMBIC_CONFIG_PATH), "base")

    assert start_client(database_url=scratch_database_url).get("/health/ready").status_code == 503


def test_the_migrations_match_the_models(start_client, scratch_database_url):
    database = start_client(database_url=scratch_database_url).app.state.database

    with database.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []


def test_preparing_an_unreachable_database_names_the_fix(unreachable_database_url, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", unreachable_database_url)

    with pytest.raises(SystemExit, match=r"^Cannot create database inkhop .* Start PostgreSQL"):
        prepare_database()
