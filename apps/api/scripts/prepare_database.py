"""Create the database named by DATABASE_URL if it is missing, then migrate it."""

import sys
from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import URL, NullPool, create_engine, exc, text

from inkhop_api.config import DatabaseSettings, load_settings
from inkhop_api.database import parse_database_url

ALEMBIC_CONFIG_PATH = Path(__file__).parents[1] / "alembic.ini"


def create_missing_database(url: URL) -> None:
    server = create_engine(
        url.set(database="postgres"), isolation_level="AUTOCOMMIT", poolclass=NullPool
    )
    with server.connect() as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(query, {"name": url.database}):
            quoted_name = server.dialect.identifier_preparer.quote(str(url.database))
            connection.exec_driver_sql(f"CREATE DATABASE {quoted_name}")


def prepare_database() -> None:
    url = parse_database_url(load_settings(DatabaseSettings).database_url)
    try:
        create_missing_database(url)
    except exc.DBAPIError as error:
        cause = str(error.orig).splitlines()[0]
        sys.exit(
            f"Cannot create database {url.database} ({cause}). Start PostgreSQL and set "
            "DATABASE_URL to an address whose role may create databases."
        )
    command.upgrade(Config(ALEMBIC_CONFIG_PATH), "head")


if __name__ == "__main__":
    prepare_database()
