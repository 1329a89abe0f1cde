"""Settings for development. Each can be overridden by its environment variable."""

from pathlib import Path

from pydantic import SecretStr

from waypace.kit.settings import Settings


class DevSettings(Settings):
    database_url: str = "postgresql://localhost:5432/waypace_dev"
    redis_url: str = "redis://localhost:6379/0"
    redis_key_prefix: str = "waypace-dev"
    signing_secret: SecretStr = SecretStr("development-only-signing-secret-0000")
    cors_origins: list[str] = ["http://localhost:5173", "http://127.0.0.1:5173"]  # noqa: RUF012
    smtp_port: int = 1025
    address_rate_limit: str = "1000/minute"
    api_port: int = 8000
    mailbox_directory: Path = Path("var/mail")
