"""Settings, read from environment variables with the same names in upper case."""

from pathlib import Path
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from waypace.kit.broker_settings import BrokerSettings

Origin = Annotated[str, AfterValidator(lambda url: url.rstrip("/"))]


class DatabaseSettings(BaseSettings):
    """The subset that migrations and database commands need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str


class MapSettings(BaseSettings):
    """The subset that the map import needs."""

    map_data_directory: Path = Path("var/maps")


class Settings(MapSettings, BrokerSettings, DatabaseSettings):
    # The most connections that one API process opens.
    database_pool_size: int = Field(default=20, ge=1)
    signing_secret: SecretStr = Field(min_length=32)
    # The origin under which browsers reach this server; share links start with it.
    public_url: Origin = "http://localhost:8000"
    cors_origins: list[str] = []
    upload_directory: Path = Path("var/uploads")
    smtp_host: str = "localhost"
    smtp_port: int = 25
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from: str = "Waypace <no-reply@localhost>"
    support_email: str = "support@localhost"
    # Named on the public privacy and account deletion pages, with `support_email`.
    operator_name: str = "Waypace"
    operator_address: str | None = None
    # Unauthenticated account requests per client address, in the notation of `limits`.
    address_rate_limit: str = "60/minute"
    # Multiplies every HTTP rate limit, for load tests.
    rate_limit_multiplier: int = Field(default=1, ge=1)

    def get_user_directory(self, user_id: UUID) -> Path:
        """All files of a user are stored here, so that the account purge removes them."""
        return self.upload_directory / str(user_id)
