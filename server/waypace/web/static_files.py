# SLOT: the feature owner replaces this file.
from fastapi import FastAPI


def mount_static_files(app: FastAPI) -> None:
    pass
