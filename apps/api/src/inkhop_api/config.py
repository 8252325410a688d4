"""Settings, read from environment variables."""

from typing import Annotated

from pydantic import Field, HttpUrl, PositiveInt, SecretStr, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The subset of the settings that migrations need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = "postgresql:///inkhop"


class Settings(DatabaseSettings):
    rate_limit_secret: Annotated[SecretStr, Field(min_length=32)]
    cors_origins: Annotated[list[str], NoDecode] = []

    extract_requests_per_minute: PositiveInt = 30
    chat_requests_per_minute: PositiveInt = 30
    transcribe_requests_per_minute: PositiveInt = 30
    translate_requests_per_minute: PositiveInt = 120
    address_limit_multiplier: PositiveInt = 20

    model_base_url: HttpUrl | None = None
    model_name: str | None = None
    model_api_key: SecretStr | None = None
    transcription_base_url: HttpUrl | None = None
    transcription_model_name: str | None = None

    @field_validator("cors_origins", mode="before")
    @classmethod
    def split_cors_origins(cls, value: str | list[str]) -> list[str]:
        return [origin.strip() for origin in value.split(",")] if isinstance(value, str) else value
