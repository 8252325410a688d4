import secrets

import pytest

from inkhop_api.config import Settings, load_settings


@pytest.fixture
def load_from_environment(monkeypatch):
    def _load_from_environment(**variables):
        for name, value in ({"RATE_LIMIT_SECRET": secrets.token_hex()} | variables).items():
            monkeypatch.setenv(name, value)
        return load_settings(Settings)

    return _load_from_environment


@pytest.fixture
def get_refusal(load_from_environment, capsys):
    def get_error_output(**variables):
        with pytest.raises(SystemExit, match=r"^3$"):
            load_from_environment(**variables)
        return capsys.readouterr().err

    return get_error_output


def test_no_model_server_is_configured_by_default(load_from_environment):
    settings = load_from_environment()

    assert (settings.model_base_url, settings.transcription_base_url) == (None, None)


def test_origins_are_separated_by_commas(load_from_environment):
    settings = load_from_environment(CORS_ORIGINS="https://a.test, https://b.test")

    assert settings.cors_origins == ("https://a.test", "https://b.test")


def test_a_missing_secret_is_refused_in_one_line(get_refusal):
    expected_output = "Invalid settings. RATE_LIMIT_SECRET: Field required.\n"

    assert get_refusal(RATE_LIMIT_SECRET="") == expected_output


@pytest.mark.parametrize("secret", ["7f3a9c1e5b", "x" * 40, "please-change-this-before-production"])
def test_a_weak_secret_is_refused_without_being_printed(get_refusal, secret):
    output = get_refusal(RATE_LIMIT_SECRET=secret)

    assert "RATE_LIMIT_SECRET: must be at least 32 random characters" in output
    assert secret not in output


@pytest.mark.parametrize(
    ("name", "value", "missing_names"),
    [
        ("MODEL_BASE_URL", "http://models.test/v1", "MODEL_NAME"),
        ("MODEL_NAME", "vision-model", "MODEL_BASE_URL"),
        ("MODEL_API_KEY", "model-key", "MODEL_BASE_URL and MODEL_NAME"),
        ("CHAT_API_KEY", "model-key", "CHAT_BASE_URL and CHAT_MODEL_NAME"),
        ("TRANSCRIPTION_BASE_URL", "http://models.test/v1", "TRANSCRIPTION_MODEL_NAME"),
        ("TRANSCRIPTION_MODEL_NAME", "speech-model", "TRANSCRIPTION_BASE_URL"),
    ],
)
def test_incomplete_model_settings_are_refused(get_refusal, name, value, missing_names):
    assert f"{name} is set without {missing_names}." in get_refusal(**{name: value})


def test_another_database_system_is_refused(get_refusal):
    output = get_refusal(DATABASE_URL="sqlite:///inkhop.db")

    assert "DATABASE_URL: must start with postgresql://" in output
