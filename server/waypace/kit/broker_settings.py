"""The only settings that the scheduler needs."""

from typing import Literal

from pydantic_settings import BaseSettings, SettingsConfigDict


class BrokerSettings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    redis_url: str
    # Prefixes every Redis key, queue and channel, so that deployments can share one Redis.
    redis_key_prefix: str = "waypace"
    log_level: Literal["INFO", "WARNING", "ERROR"] = "INFO"
