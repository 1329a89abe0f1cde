import re

import pytest
from sqlalchemy import select

from tests.factories import create_user, list_workouts
from tests.released.fixture_files import (
    FIXTURE_DIRECTORY,
    read_json_fixture,
    remove_derived_fields,
    select_released_fields,
)
from waypace.kit.metadata import load_metadata
from waypace.workouts.models import Workout

RESPONSES = read_json_fixture("responses.json")
DUMP = (FIXTURE_DIRECTORY / "database_0011.sql").read_text()
RENAMED_TABLES = {"password_reset_codes": "email_codes"}


def remove_cut_geometry(route):
    """Release 1.0.0 cut a shared route from a workout for its owner too."""
    if route["ownerDetails"]["isFromWorkout"]:
        return {key: route[key] for key in ("id", "name", "privacy", "ownerDetails")}
    return route


@pytest.mark.parametrize("released", RESPONSES, ids=lambda released: released["url"])
async def test_the_api_returns_the_released_content(create_released_client, released):
    client = await create_released_client(released["email"])

    body = (await client.get(released["url"])).json()

    expected_body = remove_derived_fields(released["body"])
    if released["url"] == "/routes/mine":
        expected_body = list(map(remove_cut_geometry, expected_body))
    assert select_released_fields(body, expected_body) == expected_body


async def test_the_owner_gets_back_the_whole_of_a_cut_route(create_released_client):
    routes = (await (await create_released_client()).get("/routes/mine")).json()

    (route,) = [route for route in routes if route["ownerDetails"]["isFromWorkout"]]

    assert route["distanceM"] == pytest.approx(5098, abs=1)


async def test_a_drive_home_loses_its_records(create_released_client):
    client = await create_released_client()

    records = (await client.get("/records")).json()["records"]

    assert {record["workoutTitle"] for record in records} == {"Töölönlahti loop"}


async def test_a_drive_home_is_offered_for_trimming(create_released_client):
    workouts = await list_workouts(await create_released_client())

    titles = [workout["title"] for workout in workouts if workout["suggestedTrim"]]

    assert titles == ["Run, then the drive home"]


@pytest.mark.parametrize("table_name", re.findall(r"INSERT INTO public\.(\w+)", DUMP))
async def test_the_rows_of_every_released_table_load(db_session, table_name):
    rows = await db_session.execute(
        select(load_metadata().tables[RENAMED_TABLES.get(table_name, table_name)])
    )

    assert rows.all() != []


async def test_an_account_signs_in_with_its_password(anonymous_client):
    credentials = {"email": "aino@example.com", "password": "correct horse"}

    response = await anonymous_client.post("/auth/session", json=credentials)

    assert response.status_code == 200


async def test_an_account_resets_its_password(anonymous_client, deliver_mails):
    await anonymous_client.post("/account/reset-code", json={"email": "aino@example.com"})
    code = re.search(r"\d{6}", (await deliver_mails())[-1]["body"])[0]

    body = {"email": "aino@example.com", "code": code, "newPassword": "battery staple"}
    response = await anonymous_client.post("/account/password-reset", json=body)

    assert response.status_code == 200


async def test_a_released_public_workout_gives_a_stranger_no_map(db_session, create_client):
    client = create_client(await create_user(db_session))
    query = select(Workout.id).where(Workout.privacy == "public", Workout.summary_polyline != "")

    responses = [
        await client.get(f"/shared-workouts/{id_}") for id_ in await db_session.scalars(query)
    ]

    assert {response.json()["polyline"] for response in responses} == {None}


async def test_a_zone_that_one_workout_needs_is_assigned_to_it(create_released_client):
    zones = (await (await create_released_client()).get("/privacy-zones")).json()

    assigned_lats = [round(zone["lat"], 2) for zone in zones if zone["workoutId"]]

    assert assigned_lats == [60.18]
