"""The development entry point of the API: it passes in the fakes."""

import logging

import typer
import uvicorn
from fastapi import FastAPI

from dev.fake_purchase_verifier import FakePurchaseVerifier
from dev.settings import DevSettings
from waypace.main import create_app


def create_dev_app() -> FastAPI:
    # Takes precedence over the production format, which omits exception messages.
    logging.basicConfig()
    return create_app(DevSettings(), purchase_verifier=FakePurchaseVerifier())


def main(host: str = "127.0.0.1", reload: bool = False) -> None:
    uvicorn.run(
        "dev.api:create_dev_app",
        factory=True,
        host=host,
        port=DevSettings().api_port,
        reload=reload,
        reload_dirs=["waypace", "dev"] if reload else None,
    )


if __name__ == "__main__":
    typer.run(main)
