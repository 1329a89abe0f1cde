"""Schemathesis generates valid and invalid requests for every operation of openapi.json.

FUZZ_EXAMPLE_COUNT and FUZZ_SEED select a longer or a different run.
"""

import json
import os
from datetime import UTC, datetime, timedelta

import hypothesis
import pytest
import requests
import schemathesis
from hypothesis import strategies

from dev.seed.map_region import import_sample_region
from tests.contract.openapi import DOCUMENT, OPERATIONS
from tests.factories import build_straight_track, create_user, create_workout
from tests.plans.plan_driver import PLAN_REQUEST
from tests.routes.factories import create_route
from waypace.kit.settings import MapSettings

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "12"))
SEED = int(os.environ.get("FUZZ_SEED", "1"))
MAX_GENERATED_LENGTH = 500


def cap_string_length(schema):
    """Generating against a limit of 100,000 characters takes seconds per request."""
    if "maxLength" in schema:
        schema["maxLength"] = min(schema["maxLength"], MAX_GENERATED_LENGTH)
    return schema


SCHEMA = schemathesis.openapi.from_dict(
    json.loads(json.dumps(DOCUMENT), object_hook=cap_string_length)
)
SCHEMA.config.generation.update(with_security_parameters=False)


@pytest.fixture(scope="module")
def map_data_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("maps")
    import_sample_region(MapSettings(map_data_directory=directory))
    return directory


@pytest.fixture
def settings(settings, map_data_directory):
    settings.map_data_directory = map_data_directory
    settings.rate_limit_multiplier = 1_000
    return settings


@pytest.fixture
async def existing_ids(operation, client, db_session, user):
    """Values of path parameters with which a request gets past the 404."""
    other_user = await create_user(db_session)
    workout = await create_workout(db_session, user, track=build_straight_track(), privacy="public")
    route = await create_route(db_session, user, share_token="share-token")
    ids = {
        "person_id": str(other_user.id),
        "workout_id": str(workout.id),
        "route_id": str(route.id),
        "share_token": route.share_token,
    }
    if operation.path.startswith("/plans"):
        target_date = datetime.now(UTC).date() + timedelta(weeks=12)
        response = await client.post("/plans", json=PLAN_REQUEST | {"targetDate": str(target_date)})
        plan = response.raise_for_status().json()
        ids |= {"plan_id": plan["id"], "session_id": plan["sessions"][-2]["id"]}
    return ids


async def send_case(client, case):
    request = requests.Request(**case.as_transport_kwargs(str(client.base_url))).prepare()
    return await client.request(
        request.method, request.url, headers=dict(request.headers), content=request.body
    )


@pytest.mark.parametrize("operation", OPERATIONS, ids=str)
@hypothesis.seed(SEED)
@hypothesis.settings(
    max_examples=EXAMPLE_COUNT,
    phases=[hypothesis.Phase.generate],
    deadline=None,
    suppress_health_check=list(hypothesis.HealthCheck),
)
@hypothesis.given(data=strategies.data())
async def test_no_request_causes_a_server_error(operation, client, db_session, existing_ids, data):
    schema_operation = SCHEMA[operation.path][operation.method]
    case = data.draw(
        strategies.one_of(map(schema_operation.as_strategy, schemathesis.GenerationMode))
    )
    if data.draw(strategies.booleans()):
        for name in case.path_parameters.keys() & existing_ids.keys():
            case.path_parameters[name] = existing_ids[name]

    async with db_session.begin_nested() as savepoint:
        response = await send_case(client, case)
        await savepoint.rollback()

    assert response.status_code < 500
