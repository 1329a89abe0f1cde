# SLOT: the feature owner replaces this file.
from fastapi import FastAPI

from waypace.settings import Settings


def mount_socket_server(app: FastAPI, settings: Settings) -> None:
    pass
