from datetime import UTC, datetime, timedelta

import pytest
from fastapi.routing import iter_route_contexts

from tests.contract.openapi import OPERATIONS
from waypace.main import MAX_BODY_BYTES_BY_PATH

PUBLIC_OPERATIONS = {
    "POST /auth/register",
    "POST /auth/session",
    "POST /auth/refresh",
    "POST /auth/sign-out",
    "POST /account/reset-code",
    "POST /account/password-reset",
    "POST /account/claim-code",
    "POST /account/claim",
    "GET /health",
    "GET /health/ready",
    "GET /maps/tiles/{theme}/{zoom}/{x}/{y}",
}


async def find_accessible_operations(client):
    return {
        str(operation)
        for operation in OPERATIONS
        if (await client.request(operation.method, operation.example_url)).status_code != 401
    }


async def test_only_public_operations_accept_a_missing_token(anonymous_client):
    assert await find_accessible_operations(anonymous_client) == PUBLIC_OPERATIONS


async def test_only_public_operations_accept_an_expired_token(client, time_machine):
    time_machine.move_to(datetime.now(UTC) + timedelta(minutes=16))

    assert await find_accessible_operations(client) == PUBLIC_OPERATIONS


@pytest.mark.parametrize("path", MAX_BODY_BYTES_BY_PATH)
@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer invalid"}], ids=str)
async def test_large_body_is_not_read_without_a_valid_token(anonymous_client, path, headers):
    unread_chunks = [b"{}"]

    async def generate_chunks():
        yield unread_chunks.pop()

    response = await anonymous_client.post(path, content=generate_chunks(), headers=headers)

    assert response.status_code == 401
    assert unread_chunks == [b"{}"]


def test_only_public_pages_are_outside_the_openapi_file(shared_app):
    served_operations = {
        f"{method} {route.path}"
        for route in iter_route_contexts(shared_app.routes)
        for method in route.methods or ()
        if method != "HEAD"
    }

    undocumented_operations = served_operations - set(map(str, OPERATIONS))

    assert undocumented_operations == {
        "GET /c/{invite_token}",
        "GET /i/{invite_token}",
        "GET /r/{share_token}",
        "GET /live",
        "GET /privacy",
        "GET /delete-account",
        "GET /openapi.json",
    }
