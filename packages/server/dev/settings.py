"""The production settings, with development defaults and the project's .env file."""

from pathlib import Path

from pydantic import EmailStr, Field, SecretStr
from pydantic_settings import SettingsConfigDict

from sawa.config.settings import MIN_SECRET_KEY_LENGTH, Settings
from sawa.region.valhalla_config import LOOPBACK_HOST

SERVER_DIRECTORY = Path(__file__).parents[1]
PROJECT_DIRECTORY = SERVER_DIRECTORY.parents[1]
STATE_DIRECTORY = SERVER_DIRECTORY / "var"
CLOCK_OFFSET_PATH = STATE_DIRECTORY / "clock-offset"
API_PORT = 8000
INBOX_PORT = 8025
METRO_PORT = 8081


class DevelopmentSettings(Settings):
    model_config = SettingsConfigDict(env_file=PROJECT_DIRECTORY / ".env", extra="ignore")

    database_url: str = "postgresql:///sawa_dev"
    region_directory: Path = STATE_DIRECTORY / "region"
    secret_key: SecretStr = Field(
        default=SecretStr("a-secret-key-for-development-only"), min_length=MIN_SECRET_KEY_LENGTH
    )
    mail_sender: EmailStr = "sawa@example.com"
    smtp_host: str = LOOPBACK_HOST
    smtp_port: int = INBOX_PORT
    smtp_starttls: bool = False
    # Read by Metro, not by the server.
    sawa_api_url: str | None = None


def export_settings(settings: Settings) -> dict[str, str]:
    """Return `settings` as the environment variables of a child process."""
    return {
        name.upper(): value.get_secret_value() if isinstance(value, SecretStr) else str(value)
        for name, value in settings
        if value is not None
    }
