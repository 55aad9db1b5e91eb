"""Settings, read from the environment."""

from pathlib import Path
from typing import Annotated, Any

from flask import current_app
from limits import parse_many
from pydantic import (
    AfterValidator,
    BeforeValidator,
    Field,
    IPvAnyNetwork,
    SecretStr,
    ValidationError,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

MIN_SECRET_KEY_LENGTH = 32


def split_commas(value: Any) -> Any:
    if isinstance(value, str):
        return [part.strip() for part in value.split(",") if part.strip()]
    return value


def check_secret_length(secret: SecretStr) -> SecretStr:
    if len(secret) < MIN_SECRET_KEY_LENGTH:
        raise ValueError(f"must have at least {MIN_SECRET_KEY_LENGTH} characters")
    return secret


def check_rate_limit(value: str) -> str:
    # Flask-Limiter would log a malformed limit and then apply none.
    parse_many(value)
    return value


RateLimit = Annotated[str, AfterValidator(check_rate_limit)]
CommaSeparated = BeforeValidator(split_commas)
Sha256Fingerprint = Annotated[str, Field(pattern=r"^([0-9A-F]{2}:){31}[0-9A-F]{2}$")]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    secret_key: Annotated[SecretStr, AfterValidator(check_secret_length)]
    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    database_pool_size: int = Field(default=10, ge=1)
    redis_url: str = Field(default="redis://localhost:6379/0", repr=False)
    media_directory: Path = Path("media")

    mail_server: str = "localhost"
    mail_port: int = 25
    mail_use_tls: bool = False
    mail_use_ssl: bool = False
    mail_username: str | None = None
    mail_password: SecretStr | None = None
    mail_default_sender: str = "Kitpoint <kitpoint@localhost>"

    require_tls: bool = True
    trusted_proxies: Annotated[list[IPvAnyNetwork], NoDecode, CommaSeparated] = []

    access_token_lifetime_seconds: int = Field(default=15 * 60, ge=1)
    sign_in_limit_per_email: RateLimit = "10 per 15 minutes; 50 per day"
    sign_in_limit_per_address: RateLimit = "600 per 15 minutes"
    max_sockets_per_worker: int = Field(default=250, ge=0)

    passkey_domain: str | None = None
    passkey_extra_origins: Annotated[list[str], NoDecode, CommaSeparated] = []
    apple_app_ids: Annotated[list[str], NoDecode, CommaSeparated] = []
    android_package_name: str = "com.kitpoint.terminal"
    android_certificate_fingerprints: Annotated[
        list[Sha256Fingerprint], NoDecode, CommaSeparated
    ] = []


def load_settings() -> Settings:
    """Read the environment, or exit with a message that names each invalid setting."""
    try:
        return Settings.model_validate({})
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit("Invalid settings:\n  " + "\n  ".join(problems)) from None


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings
