"""Deployment settings, read from environment variables."""

from pathlib import Path

from pydantic import EmailStr, Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_KEY_LENGTH = 32
PLACEHOLDER_PREFIX = "change-me"


class RegionSettings(BaseSettings):
    """The settings of the commands that import and serve the region."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str
    valhalla_url: str = "http://127.0.0.1:8002"
    region_directory: Path = Path("var/region")


class Settings(RegionSettings):
    secret_key: SecretStr = Field(min_length=MIN_SECRET_KEY_LENGTH)
    celery_broker_url: str | None = None
    mail_sender: EmailStr
    smtp_host: str
    smtp_port: int = 587
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    smtp_starttls: bool = True

    @field_validator("secret_key")
    @classmethod
    def reject_placeholder(cls, secret_key: SecretStr) -> SecretStr:
        if secret_key.get_secret_value().startswith(PLACEHOLDER_PREFIX):
            raise ValueError("SECRET_KEY is a placeholder; generate one: openssl rand -hex 32")
        return secret_key

    @property
    def broker_url(self) -> str:
        return self.celery_broker_url or f"sqla+{self.database_url}"
