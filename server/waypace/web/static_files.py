"""Serves each `waypace/<feature>/static/` directory at `/static/<feature>/`."""

from pathlib import Path

from fastapi import FastAPI
from fastapi.staticfiles import StaticFiles

PACKAGE_DIRECTORY = Path(__file__).parents[1]


def mount_static_files(app: FastAPI) -> None:
    for directory in PACKAGE_DIRECTORY.glob("*/static"):
        app.mount(f"/static/{directory.parent.name}", StaticFiles(directory=directory))
