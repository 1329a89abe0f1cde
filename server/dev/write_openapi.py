"""Writes openapi.json, from which the app's API types are generated."""

import json
from pathlib import Path

from dev.settings import DevSettings
from waypace.main import create_app

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"

if __name__ == "__main__":
    document = create_app(DevSettings()).openapi()
    OPENAPI_PATH.write_text(json.dumps(document, indent=2) + "\n")
