"""The development entry point of the API: it passes in the fakes."""

import json
import logging
from typing import Any

import typer
import uvicorn
from fastapi import FastAPI

from dev.fake_purchase_verifier import FakePurchaseVerifier
from dev.settings import DevSettings
from waypace.main import create_app

LISTED_MAIL_COUNT = 5


def create_dev_app() -> FastAPI:
    # Takes precedence over the production format, which omits exception messages.
    logging.basicConfig()
    settings = DevSettings()
    app = create_app(settings, purchase_verifier=FakePurchaseVerifier())

    @app.get("/dev/mails", include_in_schema=False)
    def list_mails() -> list[dict[str, Any]]:
        """The newest mails of the development SMTP server, for the preview's control panel."""
        paths = sorted(settings.mailbox_directory.glob("*.json"), reverse=True)[:LISTED_MAIL_COUNT]
        return [{"id": path.stem} | json.loads(path.read_bytes()) for path in paths]

    return app


def main(host: str = "127.0.0.1", reload: bool = False) -> None:
    uvicorn.run(
        "dev.api:create_dev_app",
        factory=True,
        host=host,
        port=DevSettings().api_port,
        # Node closes an idle connection after 5 s, as uvicorn would, and a request can meet both.
        timeout_keep_alive=60,
        reload=reload,
        reload_dirs=["waypace", "dev"] if reload else None,
    )


if __name__ == "__main__":
    typer.run(main)
