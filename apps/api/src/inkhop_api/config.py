"""Settings, read from environment variables."""

import re
import sys
from typing import Annotated, Literal, NamedTuple, NoReturn, Self, TypeVar, get_args

from pydantic import (
    BeforeValidator,
    HttpUrl,
    PositiveFloat,
    PositiveInt,
    SecretStr,
    ValidationError,
    field_validator,
    model_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

from inkhop_api.translation.schemas import LanguageCode

DEFAULT_MODEL_LANGUAGES = ("en", "es", "fr", "de", "it", "pt", "nl", "ja", "zh")
MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 6
PLACEHOLDER_PATTERN = re.compile("change|replace|placeholder|example|your.?secret", re.IGNORECASE)
# Uvicorn restarts a worker that exits with any other code.
STARTUP_FAILURE_EXIT_CODE = 3

Job = Literal["extraction", "translation", "chat", "transcription"]
# The settings that make up each ModelServer, in the order of its attributes.
SERVER_SETTING_NAMES = {
    "default": ("model_base_url", "model_name", "model_api_key"),
    **{job: (f"{job}_base_url", f"{job}_model_name", f"{job}_api_key") for job in get_args(Job)},
}

SettingsT = TypeVar("SettingsT", bound=BaseSettings)
EntryT = TypeVar("EntryT")


def split_comma_separated(value: object) -> object:
    return [entry.strip() for entry in value.split(",")] if isinstance(value, str) else value


CommaSeparated = Annotated[tuple[EntryT, ...], NoDecode, BeforeValidator(split_comma_separated)]


class ModelServer(NamedTuple):
    base_url: HttpUrl
    model_name: str
    api_key: SecretStr | None


class DatabaseSettings(BaseSettings):
    """The subset of the settings that migrations need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = "postgresql:///inkhop"

    @field_validator("database_url")
    @classmethod
    def validate_database_scheme(cls, url: str) -> str:
        if not url.startswith(("postgresql://", "postgres://")):
            raise ValueError("must start with postgresql://")
        return url


class Settings(DatabaseSettings):
    rate_limit_secret: SecretStr
    cors_origins: CommaSeparated[str] = ()
    log_level: Literal["INFO", "WARNING", "ERROR"] = "INFO"
    upload_timeout_seconds: PositiveFloat = 60

    extract_requests_per_minute: PositiveInt = 30
    chat_requests_per_minute: PositiveInt = 30
    transcribe_requests_per_minute: PositiveInt = 30
    translate_requests_per_minute: PositiveInt = 120
    address_limit_multiplier: PositiveInt = 20

    model_base_url: HttpUrl | None = None
    model_name: str | None = None
    model_api_key: SecretStr | None = None
    model_languages: CommaSeparated[LanguageCode] = DEFAULT_MODEL_LANGUAGES
    extraction_base_url: HttpUrl | None = None
    extraction_model_name: str | None = None
    extraction_api_key: SecretStr | None = None
    translation_base_url: HttpUrl | None = None
    translation_model_name: str | None = None
    translation_api_key: SecretStr | None = None
    chat_base_url: HttpUrl | None = None
    chat_model_name: str | None = None
    chat_api_key: SecretStr | None = None
    transcription_base_url: HttpUrl | None = None
    transcription_model_name: str | None = None
    transcription_api_key: SecretStr | None = None

    @field_validator("rate_limit_secret")
    @classmethod
    def validate_secret_strength(cls, secret: SecretStr) -> SecretStr:
        value = secret.get_secret_value()
        if (
            len(value) < MIN_SECRET_LENGTH
            or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS
            or PLACEHOLDER_PATTERN.search(value)
        ):
            raise ValueError(
                f"must be at least {MIN_SECRET_LENGTH} random characters, not a placeholder; "
                "generate it with `openssl rand -hex 32`"
            )
        return secret

    @model_validator(mode="after")
    def validate_model_servers(self) -> Self:
        for names in SERVER_SETTING_NAMES.values():
            set_names = [name.upper() for name in names if getattr(self, name)]
            # Only the API key is optional.
            missing_names = [name.upper() for name in names[:-1] if not getattr(self, name)]
            if set_names and missing_names:
                raise ValueError(f"{set_names[0]} is set without {' and '.join(missing_names)}")
        return self

    def get_model_server(self, job: Job) -> ModelServer | None:
        """Return the server for `job`. The default server's model does not take audio."""
        for prefix in [job] if job == "transcription" else [job, "default"]:
            server = ModelServer(*(getattr(self, name) for name in SERVER_SETTING_NAMES[prefix]))
            if server.base_url:
                return server
        return None


def abort_startup(message: str) -> NoReturn:
    print(message, file=sys.stderr)
    sys.exit(STARTUP_FAILURE_EXIT_CODE)


def load_settings(settings_type: type[SettingsT]) -> SettingsT:
    """Read `settings_type` from the environment, or exit with one line that names each fault."""
    try:
        return settings_type()
    except ValidationError as error:
        descriptions = []
        for detail in error.errors():
            prefix = f"{str(detail['loc'][0]).upper()}: " if detail["loc"] else ""
            descriptions.append(prefix + detail["msg"].removeprefix("Value error, "))
        abort_startup(f"Invalid settings. {'. '.join(descriptions)}.")
