import json

import pytest

from tests.contract.openapi import OPERATIONS, resolve_reference
from tests.factories import build_mutation

JSON_HEADERS = {"Content-Type": "application/json"}
LIMIT_KEYWORDS_BY_TYPE = {"string": {"maxLength", "format", "enum", "const"}, "array": {"maxItems"}}


def find_unlimited_fields(schema, field_path):
    schema = resolve_reference(schema)
    limit_keywords = LIMIT_KEYWORDS_BY_TYPE.get(schema.get("type"))
    if limit_keywords and limit_keywords.isdisjoint(schema):
        yield field_path
    for name, property_schema in schema.get("properties", {}).items():
        yield from find_unlimited_fields(property_schema, f"{field_path}.{name}")
    variants = schema.get("anyOf", []) + schema.get("oneOf", [])
    for child_schema in [*variants, schema.get("items"), schema.get("additionalProperties")]:
        if isinstance(child_schema, dict):
            yield from find_unlimited_fields(child_schema, field_path)


def test_every_request_string_and_list_has_a_limit():
    unlimited_fields = []
    for operation in OPERATIONS:
        unlimited_fields += find_unlimited_fields(operation.body_schema, f"{operation} body")
        for parameter in operation.definition.get("parameters", []):
            field_path = f"{operation} {parameter['name']}"
            unlimited_fields += find_unlimited_fields(parameter["schema"], field_path)

    assert unlimited_fields == []


@pytest.mark.parametrize(
    ("path", "size_bytes"), [("/routes", 256 * 1024 + 1), ("/workouts/sync", 20 * 1024**2 + 1)]
)
async def test_declared_size_over_the_limit_is_refused_without_the_body(client, path, size_bytes):
    response = await client.post(path, headers={"Content-Length": str(size_bytes)})

    assert response.status_code == 413
    assert response.json()["code"] == "content_too_large"


async def test_endless_chunked_body_is_refused(client):
    async def generate_chunks():
        while True:
            yield b" " * 65_536

    response = await client.post("/routes", content=generate_chunks(), headers=JSON_HEADERS)

    assert response.status_code == 413
    assert response.json()["code"] == "content_too_large"


async def test_sync_accepts_20_mib(client):
    body = b'{"mutations": []}'.ljust(20 * 1024**2)

    response = await client.post("/workouts/sync", content=body, headers=JSON_HEADERS)

    assert response.status_code == 200


@pytest.mark.parametrize("path", ["/routes", "/workouts/sync"])
@pytest.mark.parametrize(
    "body",
    [b"[" * 100_000 + b"]" * 100_000, b"1" * 100_000, b'{"name": "\xff"}', b'{"name":'],
    ids=["deep_nesting", "overlong_integer", "invalid_utf8", "truncated"],
)
async def test_unparsable_json_gets_422(client, path, body):
    response = await client.post(path, content=body, headers=JSON_HEADERS)

    assert response.status_code == 422
    assert [error["code"] for error in response.json()["fieldErrors"]] == ["json_invalid"]


async def test_no_body_field_accepts_a_lone_surrogate(client):
    accepting_fields = []
    for operation in OPERATIONS:
        if field_names := operation.body_schema.get("properties", {}).keys():
            body = json.dumps(dict.fromkeys(field_names, "surrogate\ud800@example.com"))
            response = await client.request(
                operation.method, operation.example_url, content=body, headers=JSON_HEADERS
            )
            refused_names = {error["field"] for error in response.json()["fieldErrors"]}
            # A dependency can report the unknown id in the URL before the body is validated.
            if response.status_code != 404:
                accepting_fields += [f"{operation} {name}" for name in field_names - refused_names]

    assert accepting_fields == []


@pytest.mark.parametrize("field_name", ["kind", "title"])
@pytest.mark.parametrize(
    "value",
    ["\ud800", "\x00", json.loads("[" * 150 + "]" * 150)],
    ids=["surrogate", "nul", "nested"],
)
async def test_unstorable_value_rejects_only_its_mutation(client, field_name, value):
    body = json.dumps({"mutations": [build_mutation(**{field_name: value}), build_mutation()]})

    response = await client.post("/workouts/sync", content=body, headers=JSON_HEADERS)

    assert [result["status"] for result in response.json()["results"]] == ["rejected", "stored"]
