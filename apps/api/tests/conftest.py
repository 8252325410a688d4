from contextlib import ExitStack
from pathlib import Path
from uuid import uuid4

import numpy as np
import pytest
from fastapi.testclient import TestClient

from inkhop_api.config import Settings
from inkhop_api.main import create_app
from inkhop_api.transcription.audio import decode_audio

SAMPLES_DIRECTORY = Path(__file__).parents[3] / "dev" / "samples"

pytest_plugins = [
    "tests.fixtures.database",
    "tests.fixtures.live_server",
    "tests.fixtures.model_stub",
]


@pytest.fixture(scope="session", autouse=True)
def clear_settings_environment():
    """Keep the developer's own settings, such as a model server's address, out of the tests."""
    with pytest.MonkeyPatch.context() as monkeypatch:
        for name in Settings.model_fields.keys() - {"database_url"}:
            monkeypatch.delenv(name.upper(), raising=False)
        yield


@pytest.fixture(scope="session")
def build_app(database_url):
    """Build an app with the given settings. Its random secret isolates its rate-limit counters."""

    def _build_app(**overrides):
        defaults = {"database_url": database_url, "rate_limit_secret": uuid4().hex}
        return create_app(Settings(**defaults | overrides))

    return _build_app


@pytest.fixture
def start_client(build_app):
    """Start an app with the given settings, and return an authenticated client of it."""
    with ExitStack() as exit_stack:
        yield lambda **overrides: exit_stack.enter_context(
            TestClient(build_app(**overrides), headers={"X-Install-Id": str(uuid4())})
        )


@pytest.fixture(scope="session")
def shared_client(build_app):
    with TestClient(build_app(address_limit_multiplier=10_000)) as test_client:
        yield test_client


@pytest.fixture
def client(shared_client):
    """A client of the app with default settings, authenticated as a new install."""
    shared_client.headers["X-Install-Id"] = str(uuid4())
    return shared_client


@pytest.fixture(scope="session")
def read_sample():
    return lambda name: (SAMPLES_DIRECTORY / name).read_bytes()


@pytest.fixture(scope="session")
def question_samples(read_sample):
    return decode_audio(read_sample("question-vegetarian.wav"))


@pytest.fixture(scope="session")
def two_questions(question_samples):
    return np.concatenate([question_samples, np.zeros(20 * 16_000, np.int16), question_samples])
