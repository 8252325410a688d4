import os
from contextlib import ExitStack
from pathlib import Path
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import make_url

from inkhop_api.config import DatabaseSettings, Settings
from inkhop_api.main import create_app
from scripts.prepare_database import prepare_database

SAMPLES_DIRECTORY = Path(__file__).parents[3] / "dev" / "samples"


@pytest.fixture(scope="session")
def database_url():
    """The address of a migrated database named after DATABASE_URL's, with the suffix _test."""
    url = make_url(DatabaseSettings().database_url)
    test_url = url.set(database=f"{url.database}_test").render_as_string(hide_password=False)
    os.environ["DATABASE_URL"] = test_url
    prepare_database()
    return test_url


@pytest.fixture(scope="session")
def start_client(database_url):
    """Start an app with the given settings. Its random secret isolates its rate-limit counters."""
    with ExitStack() as exit_stack:

        def start(**overrides):
            settings = {"database_url": database_url, "rate_limit_secret": uuid4().hex} | overrides
            app = create_app(Settings(**settings))
            return exit_stack.enter_context(TestClient(app, headers={"X-Install-Id": str(uuid4())}))

        yield start


@pytest.fixture(scope="session")
def shared_client(start_client):
    return start_client(address_limit_multiplier=10_000)


@pytest.fixture
def client(shared_client):
    """A client of the app with default settings, authenticated as a new install."""
    shared_client.headers["X-Install-Id"] = str(uuid4())
    return shared_client


@pytest.fixture(scope="session")
def read_sample():
    return lambda name: (SAMPLES_DIRECTORY / name).read_bytes()
