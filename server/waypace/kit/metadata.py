"""Collects the tables of every feature package."""

from importlib import import_module
from pathlib import Path

from sqlalchemy import MetaData

from waypace.kit.database import Base


def load_metadata() -> MetaData:
    """Import each `<feature>/models.py` and return the metadata that they populate."""
    for models_path in sorted(Path(__file__).parents[1].glob("*/models.py")):
        import_module(f"waypace.{models_path.parent.name}.models")
    return Base.metadata
