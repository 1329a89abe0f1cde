"""The operations of openapi.json, so that a new endpoint is tested without being listed."""

import json
import re
from dataclasses import dataclass
from pathlib import Path
from uuid import UUID

DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    definition: dict

    def __str__(self):
        return f"{self.method} {self.path}"

    @property
    def example_url(self):
        return re.sub(r"{\w+}", str(UUID(int=1)), self.path)

    @property
    def body_schema(self):
        content = self.definition.get("requestBody", {}).get("content", {})
        return resolve_reference(content.get("application/json", {}).get("schema", {}))


def resolve_reference(schema):
    if "$ref" in schema:
        return DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    return schema


OPERATIONS = [
    Operation(method.upper(), path, definition)
    for path, definitions in DOCUMENT["paths"].items()
    for method, definition in definitions.items()
]
