from pathlib import Path
from typing import Annotated, Literal

from fastapi import Depends
from fastapi.requests import HTTPConnection
from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_KEY_LENGTH = 32
MIN_SECRET_KEY_DISTINCT_CHARACTERS = 10


class DatabaseSettings(BaseSettings):
    """The environment variables of the commands that use only PostgreSQL."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://")


class Settings(DatabaseSettings):
    """The environment variables of the API and the worker."""

    database_pool_size: int = Field(default=10, ge=1)
    redis_url: str = Field(pattern=r"^rediss?://")
    secret_key: SecretStr
    attachment_directory: Path
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_sender: str

    @field_validator("secret_key")
    @classmethod
    def check_secret_key_strength(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value()
        if len(value) < MIN_SECRET_KEY_LENGTH or len(set(value)) < MIN_SECRET_KEY_DISTINCT_CHARACTERS:
            raise ValueError(
                f"SECRET_KEY must be at least {MIN_SECRET_KEY_LENGTH} random characters; "
                "generate one with `openssl rand -hex 32`"
            )
        return secret_key


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


SettingsDependency = Annotated[Settings, Depends(get_settings)]
