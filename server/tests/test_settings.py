import pytest
from pydantic import ValidationError

from dev.settings import DevSettings
from waypace.main import create_app


def test_server_refuses_to_start_without_a_signing_secret(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "postgresql://localhost/waypace")
    monkeypatch.setenv("REDIS_URL", "redis://localhost")
    monkeypatch.delenv("SIGNING_SECRET", raising=False)

    with pytest.raises(ValidationError, match="signing_secret"):
        create_app()


def test_public_url_ignores_a_trailing_slash(monkeypatch):
    monkeypatch.setenv("PUBLIC_URL", "https://run.example.com/")

    assert DevSettings().public_url == "https://run.example.com"
